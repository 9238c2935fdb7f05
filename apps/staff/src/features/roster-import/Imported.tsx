import { contactsApi } from '@rollbook/core/contacts/api';
import type { ImportResult } from '@rollbook/core/roster-import/schema';
import { chunks } from '@rollbook/core/shared/collections';
import { router } from 'expo-router';
import { useState } from 'react';
import { Button } from '@/components/ui/Button';
import { Callout } from '@/components/ui/Callout';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { useAction } from '@/components/ui/useAction';
import { goBack } from '@/src/features/frame/navigation';
import { StaffScreen, type StaffScreenProps } from '@/src/features/frame/StaffScreen';
import { useT } from '@/src/locales/language';
import { request } from '@/src/services/http';
import { Problems } from './Preview';

/** Each call is one short transaction, and a retry goes on from the call that failed. */
const INVITES_PER_CALL = 100;

export function Imported({ frame, result }: { frame: StaffScreenProps; result: ImportResult }) {
  const t = useT('rosterImport');
  const tCommon = useT('common');
  const sending = useAction();
  const [{ waiting, emailed, notEmailed }, setInvites] = useState({
    waiting: result.stored?.parentIds ?? [],
    emailed: 0,
    notEmailed: 0,
  });

  async function invite() {
    for (const parentIds of chunks(waiting, INVITES_PER_CALL)) {
      const sent = await request(contactsApi.invite, { body: { parentIds, keepLinks: true } });
      setInvites((before) => ({
        waiting: before.waiting.slice(parentIds.length),
        emailed: before.emailed + sent.emailed,
        notEmailed: before.notEmailed + sent.notEmailed,
      }));
    }
  }

  return (
    <StaffScreen {...frame} narrow>
      <Card hero title={t('added', { count: result.stored?.added ?? 0 })}>
        {emailed > 0 && <Callout tone="good" text={t('emailed', { count: emailed })} />}
        {notEmailed > 0 && <Callout text={t('notEmailed', { count: notEmailed })} />}
        {notEmailed > 0 && (
          <Button kind="secondary" label={t('printLinks')} onPress={() => router.replace('/contacts')} />
        )}
        {sending.failure}
        {waiting.length > 0 && (
          <>
            <Text variant="long">{t('uninvited', { count: waiting.length })}</Text>
            <Button kind="main" label={t('sendInvites')} busy={sending.busy} onPress={() => sending.run(invite)} />
          </>
        )}
        <Button
          kind={waiting.length > 0 ? 'secondary' : 'main'}
          label={tCommon('done')}
          disabled={sending.busy}
          onPress={() => goBack('/classes')}
        />
      </Card>
      <Problems problems={result.problems} />
    </StaffScreen>
  );
}
