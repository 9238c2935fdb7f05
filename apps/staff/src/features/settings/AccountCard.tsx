import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { useT } from '@/src/locales/language';
import { useWorkspace } from '@/src/state/workspace';
import { settingsStrings } from './strings';

export function AccountCard() {
  const t = useT(settingsStrings);
  const { user } = useWorkspace();
  return (
    <Card label={t('account')} title={user.name}>
      <Text>{user.email}</Text>
    </Card>
  );
}
