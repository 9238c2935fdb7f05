import deleteClock from '@iconify-icons/mdi/delete-clock-outline';
import { router } from 'expo-router';
import { Card } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { useT } from '@/src/locales/language';
import { useIsManager } from '@/src/state/workspace';
import { RequestDeletionButton } from './RequestDeletionButton';

export function DeletionCard() {
  const t = useT('deletion');
  const isManager = useIsManager();
  return (
    <Card label={t('personalData')}>
      {isManager && (
        <ListRow inset icon={deleteClock} title={t('requests')} onPress={() => router.push('/deletion-requests')} />
      )}
      <RequestDeletionButton />
    </Card>
  );
}
