import AsyncStorage from '@react-native-async-storage/async-storage';
import { deletionApi } from '@rollbook/core/deletion/api';
import type { OwnRequest } from '@rollbook/core/deletion/schema';
import { staffApi } from '@rollbook/core/staff/api';
import { useState } from 'react';
import { Column } from '@/components/layout/Flex';
import { Button } from '@/components/ui/Button';
import { Callout } from '@/components/ui/Callout';
import { Checkbox } from '@/components/ui/Checkbox';
import { Dialog } from '@/components/ui/Dialog';
import { LoadState } from '@/components/ui/Loaded';
import { Select } from '@/components/ui/Select';
import { Text } from '@/components/ui/Text';
import { toast } from '@/components/ui/Toast';
import { useAction } from '@/components/ui/useAction';
import { useT } from '@/src/locales/language';
import { request } from '@/src/services/http';
import { useApi } from '@/src/services/queries';
import { signOut } from '@/src/services/session';
import { useSession } from '@/src/state/session';

/** Signing out keeps a user's drafts and unsent edits for the next sign-in. This user will not return. */
async function forgetOnDevice(userId: string) {
  const keys = await AsyncStorage.getAllKeys();
  await AsyncStorage.multiRemove(keys.filter((key) => key.includes(userId)));
}

function RequestDialog({ onClose }: { onClose: () => void }) {
  const t = useT('deletion');
  const workspace = useSession((state) => state.profile?.workspace);
  const isManager = workspace?.role === 'manager';
  const staff = useApi(staffApi.list, undefined, { enabled: isManager });
  const [choice, setChoice] = useState<OwnRequest>({ eraseInstitution: false });
  const { run, busy, failure } = useAction();
  const colleagues = staff.data?.items.filter(({ id, status }) => status === 'active' && id !== workspace?.memberId);
  const isOnlyManager = isManager && colleagues?.every(({ role }) => role !== 'manager');

  async function send() {
    const { userId } = await request(deletionApi.requestOwn, { body: isOnlyManager ? choice : {} });
    await signOut();
    toast(t('requested'));
    if (userId) await forgetOnDevice(userId);
  }

  const footer = (
    <Column grow gap="sm">
      {failure}
      <Button kind="danger" label={t('deleteMine')} busy={busy} onPress={() => run(send)} />
    </Column>
  );
  return (
    <Dialog title={t('request')} onClose={onClose} footer={footer}>
      <Text variant="long">{t('requestAbout')}</Text>
      {isManager && <LoadState query={staff} />}
      {isOnlyManager && colleagues && (
        <>
          <Callout text={t('onlyManager')} />
          {colleagues.length > 0 && (
            <Select
              label={t('successor')}
              options={colleagues.map(({ id, name, email }) => ({ value: id, label: name ?? email }))}
              value={choice.successorId}
              onChange={(successorId) => setChoice({ successorId, eraseInstitution: false })}
            />
          )}
          <Checkbox
            label={t('eraseInstitution')}
            detail={t('eraseInstitutionAbout')}
            value={choice.eraseInstitution}
            onChange={(eraseInstitution) => setChoice({ eraseInstitution })}
          />
        </>
      )}
    </Dialog>
  );
}

/** For any account, with or without a membership. */
export function RequestDeletionButton() {
  const t = useT('deletion');
  const [open, setOpen] = useState(false);
  return (
    <>
      <Button kind="secondary" label={t('request')} onPress={() => setOpen(true)} />
      {open && <RequestDialog onClose={() => setOpen(false)} />}
    </>
  );
}
