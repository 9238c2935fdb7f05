import { Card } from '@/components/ui/Card';
import { Pill } from '@/components/ui/Pill';
import { Text } from '@/components/ui/Text';
import { ProviderRow } from '@/src/features/accounts/provider/ProviderRow';
import { useT } from '@/src/locales/language';
import { useWorkspace } from '@/src/state/workspace';

export function AccountCard() {
  const t = useT('settings');
  const tStaff = useT('staff');
  const { user, role } = useWorkspace();
  return (
    <Card label={t('account')} title={user.name} aside={<Pill label={tStaff(role)} />}>
      <Text>{user.email}</Text>
      <ProviderRow />
    </Card>
  );
}
