import { router } from 'expo-router';
import { StyleSheet } from 'react-native';
import { Pill } from '@/components/ui/Pill';
import { Touch } from '@/components/ui/Touch';
import { useT } from '@/src/locales/language';
import { sizes, type Tone } from '@/src/theme/tokens';
import { useSyncState } from './hooks';
import { dotted } from './useWording';

/** The state of sync: its most urgent part as `label`, and all of it as `whole`. "All saved" means that nothing needs attention. */
export function useSyncSummary(): { label: string; whole: string; tone: Tone } {
  const t = useT('sync');
  const { online, pendingCount, posts, conflicts, notSaved, isBehind, mustUpdate } = useSyncState();
  const failures = notSaved.length + posts.failed;
  const failed = failures > 0 && t('notSavedCount', { count: failures });
  const waiting = dotted(!online && t('offline'), pendingCount > 0 && t('pendingCount', { count: pendingCount }));
  const toCheck = conflicts.length > 0 && t('toCheckCount', { count: conflicts.length });
  const update = mustUpdate && t('updateApp');
  const behind = online && isBehind && t('catchingUp');
  const label = update || failed || waiting || toCheck || behind;
  if (!label) return { label: t('allSaved'), whole: t('allSaved'), tone: 'good' };
  return { label, whole: dotted(update, waiting, failed, toCheck, behind), tone: failed || update ? 'bad' : 'waiting' };
}

export function SyncPill() {
  const { label, tone } = useSyncSummary();
  return (
    <Touch onPress={() => router.push('/sync')} style={styles.target}>
      <Pill label={label} tone={tone} />
    </Touch>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: sizes.touch, flexShrink: 1, flexDirection: 'row', alignItems: 'center' },
});
