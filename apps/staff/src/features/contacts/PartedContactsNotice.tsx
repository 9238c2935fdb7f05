import { contactsApi } from '@rollbook/core/contacts/api';
import type { PartedContact } from '@rollbook/core/contacts/schema';
import { useState } from 'react';
import { Column } from '@/components/layout/Flex';
import { Button } from '@/components/ui/Button';
import { Callout } from '@/components/ui/Callout';
import { Dialog } from '@/components/ui/Dialog';
import { Text } from '@/components/ui/Text';
import { useAction } from '@/components/ui/useAction';
import { useT } from '@/src/locales/language';
import { change, useApi } from '@/src/services/queries';
import { useIsManager } from '@/src/state/workspace';

function PartedDialog({ contacts, onClose }: { contacts: PartedContact[]; onClose: () => void }) {
  const t = useT('partedContacts');
  const { run, busy, failure } = useAction();
  const footer = (
    <Column grow gap="sm">
      {failure}
      <Button label={t('done')} busy={busy} onPress={() => run(() => change(contactsApi.acknowledgeParted))} />
      <Button kind="secondary" label={t('later')} onPress={onClose} />
    </Column>
  );
  return (
    <Dialog title={t('title')} onClose={onClose} footer={footer}>
      <Text variant="long">{t('about')}</Text>
      {contacts.map(({ id, email, phone, childNames }) => (
        <Column key={id} gap="xs">
          <Text variant="row">{[email, phone].filter(Boolean).join(' · ')}</Text>
          <Text>{childNames.join(', ')}</Text>
          {email && phone && <Callout text={t('unassigned')} />}
        </Column>
      ))}
    </Dialog>
  );
}

/** Tells managers which families lost their link in the upgrade, until one of them has seen to it. */
export function PartedContactsNotice() {
  const t = useT('partedContacts');
  const enabled = useIsManager();
  const [open, setOpen] = useState(false);
  // Only an upgrade fills the list, so an empty one is not asked for again.
  const { data } = useApi(contactsApi.parted, undefined, {
    enabled,
    staleTime: ({ state }) => (state.data?.items.length ? 0 : 'static'),
  });
  if (!enabled || !data?.items.length) return null;
  return (
    <>
      <Callout banner text={t('summary')}>
        <Button kind="secondary" label={t('show')} onPress={() => setOpen(true)} />
      </Callout>
      {open && <PartedDialog contacts={data.items} onClose={() => setOpen(false)} />}
    </>
  );
}
