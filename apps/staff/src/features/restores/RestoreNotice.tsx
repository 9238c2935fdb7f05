import { restoresApi, type Restore } from '@rollbook/core/restores/api';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Column } from '@/components/layout/Flex';
import { Button } from '@/components/ui/Button';
import { Callout } from '@/components/ui/Callout';
import { Dialog } from '@/components/ui/Dialog';
import { Text } from '@/components/ui/Text';
import { useAction } from '@/components/ui/useAction';
import { useFormats, useT } from '@/src/locales/language';
import { useEvent } from '@/src/services/events';
import { change, useApi } from '@/src/services/queries';
import { useIsManager, useLocation, useModule } from '@/src/state/workspace';
import { space } from '@/src/theme/tokens';

const TO_REDO = ['redoStaff', 'redoLinks', 'redoDeletions', 'redoInvoices'] as const;

function Notice({ restore }: { restore: Restore }) {
  const t = useT('restores');
  const hasBilling = useModule('billing');
  const { timeZone } = useLocation();
  const moment = useFormats().instant(restore.madeAt, 'dateTime', timeZone);
  const [open, setOpen] = useState(false);
  const { run, busy, failure } = useAction();
  const steps = TO_REDO.filter((step) => hasBilling || step !== 'redoInvoices');

  const footer = (
    <Column grow gap="sm">
      {failure}
      <Button
        label={t('done')}
        busy={busy}
        onPress={() => run(() => change(restoresApi.acknowledge, { params: { id: restore.id } }))}
      />
      <Button kind="secondary" label={t('later')} onPress={() => setOpen(false)} />
    </Column>
  );
  return (
    <>
      <View style={styles.margin}>
        <Callout text={t('summary', { moment })}>
          <Button kind="secondary" label={t('show')} onPress={() => setOpen(true)} />
        </Callout>
      </View>
      {open && (
        <Dialog title={t('title')} onClose={() => setOpen(false)} footer={footer}>
          <Text variant="long">{t('moment', { moment })}</Text>
          <Text variant="long">{t(restore.carriedOver ? 'carriedOver' : 'redo')}</Text>
          {!restore.carriedOver &&
            steps.map((step, position) => <Text key={step} variant="long">{`${position + 1}. ${t(step)}`}</Text>)}
        </Dialog>
      )}
    </>
  );
}

/** Tells managers to which moment a restore took the data back, and what to redo, until one of them has done it. */
export function RestoreNotice() {
  const enabled = useIsManager();
  // A restore needs the server stopped, so only a new connection can bring a notice.
  const { data, refetch } = useApi(restoresApi.pending, undefined, {
    enabled,
    staleTime: ({ state }) => (state.data?.restore ? 0 : 'static'),
  });
  useEvent('connected', () => void (enabled && refetch()));
  return enabled && data?.restore ? <Notice restore={data.restore} /> : null;
}

const styles = StyleSheet.create({ margin: { padding: space.sm } });
