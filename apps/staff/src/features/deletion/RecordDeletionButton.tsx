import { fullName, type Named } from '@rollbook/core/children/names';
import type { Contact } from '@rollbook/core/children/schema';
import { deletionApi } from '@rollbook/core/deletion/api';
import { router } from 'expo-router';
import { useState } from 'react';
import { Column, Row } from '@/components/layout/Flex';
import { Button } from '@/components/ui/Button';
import { Choice } from '@/components/ui/Choices';
import { Dialog } from '@/components/ui/Dialog';
import { Text } from '@/components/ui/Text';
import { useAction } from '@/components/ui/useAction';
import { useT } from '@/src/locales/language';
import { change } from '@/src/services/queries';

interface Props {
  child: Named & { id: string; parents: Contact[] };
}

function RecordDialog({ child, onClose }: Props & { onClose: () => void }) {
  const t = useT('deletion');
  const [chosenId, setChosenId] = useState<string>();
  const { run, busy, failure } = useAction();
  const isChild = chosenId === child.id;
  const options = [
    { value: child.id, label: `${t('child')}: ${fullName(child)}` },
    ...child.parents.map(({ id, name }) => ({ value: id, label: `${t('parent')}: ${name}` })),
  ];

  async function record(id: string) {
    await change(isChild ? deletionApi.recordForChild : deletionApi.recordForParent, { params: { id } });
    onClose();
    router.replace('/deletion-requests');
  }

  const footer = chosenId && (
    <Column grow gap="sm">
      {failure}
      <Button kind="danger" label={t('recordIt')} busy={busy} onPress={() => run(() => record(chosenId))} />
    </Column>
  );
  return (
    <Dialog title={t('record')} onClose={onClose} footer={footer}>
      <Choice label={t('whose')} options={options} value={chosenId} onChange={setChosenId} />
      {chosenId && <Text variant="long">{t(isChild ? 'childAbout' : 'parentAbout')}</Text>}
    </Dialog>
  );
}

/** Lets a manager record the request of a family, which has no account to ask from. */
export function RecordDeletionButton({ child }: Props) {
  const t = useT('deletion');
  const [open, setOpen] = useState(false);
  return (
    <Row>
      <Button kind="secondary" label={t('record')} onPress={() => setOpen(true)} />
      {open && <RecordDialog child={child} onClose={() => setOpen(false)} />}
    </Row>
  );
}
