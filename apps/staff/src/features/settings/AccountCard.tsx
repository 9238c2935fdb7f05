import keyIcon from '@iconify-icons/mdi/key-outline';
import pencil from '@iconify-icons/mdi/pencil-outline';
import { useState } from 'react';
import { Card } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { Pill } from '@/components/ui/Pill';
import { Text } from '@/components/ui/Text';
import { ProviderRow } from '@/src/features/accounts/provider/ProviderRow';
import { useT } from '@/src/locales/language';
import { useWorkspace } from '@/src/state/workspace';
import { NameDialog, PasswordDialog } from './AccountDialogs';

export function AccountCard() {
  const t = useT('settings');
  const tStaff = useT('staff');
  const tAccounts = useT('accounts');
  const [changing, setChanging] = useState<'name' | 'password'>();
  const close = () => setChanging(undefined);
  const { user, role } = useWorkspace();
  return (
    <Card label={t('account')} title={user.name} aside={<Pill label={tStaff(role)} />}>
      <Text>{user.email}</Text>
      <ListRow inset icon={pencil} title={tAccounts('changeName')} onPress={() => setChanging('name')} />
      <ListRow inset icon={keyIcon} title={tAccounts('changePassword')} onPress={() => setChanging('password')} />
      <ProviderRow />
      {changing === 'name' && <NameDialog onClose={close} />}
      {changing === 'password' && <PasswordDialog onClose={close} />}
    </Card>
  );
}
