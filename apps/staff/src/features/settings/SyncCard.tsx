import syncIcon from '@iconify-icons/mdi/sync';
import { router } from 'expo-router';
import { ListRow } from '@/components/ui/ListRow';
import { Pill } from '@/components/ui/Pill';
import { useSyncSummary } from '@/src/features/attendance/sync/SyncPill';
import { useT } from '@/src/locales/language';

export function SyncCard() {
  const t = useT('sync');
  const summary = useSyncSummary();
  return (
    <ListRow icon={syncIcon} title={t('title')} aside={<Pill {...summary} />} onPress={() => router.push('/sync')} />
  );
}
