import { Card } from '@/components/ui/Card';
import { Pill } from '@/components/ui/Pill';
import { Text } from '@/components/ui/Text';
import { ProviderRow } from '@/src/features/accounts/provider/ProviderRow';
import { staffStrings } from '@/src/features/staff/strings';
import { useT } from '@/src/locales/language';
import { useWorkspace } from '@/src/state/workspace';
import { settingsStrings } from './strings';

export function AccountCard() {
  const t = useT(settingsStrings);
  const tStaff = useT(staffStrings);
  const { user, role } = useWorkspace();
  return (
    <Card label={t('account')} title={user.name} aside={<Pill label={tStaff(role)} />}>
      <Text>{user.email}</Text>
      <ProviderRow />
    </Card>
  );
}
