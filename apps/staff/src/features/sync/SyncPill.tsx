import { router } from 'expo-router';
import { StyleSheet } from 'react-native';
import { Pill } from '@/components/ui/Pill';
import { Touch } from '@/components/ui/Touch';
import { useT } from '@/src/locales/language';
import { sizes, type Tone } from '@/src/theme/tokens';
import { useSyncState } from './hooks';
import { syncStrings } from './strings';
import { dotted } from './useWording';

/** The state of sync in a few words. It reads "All saved" only when nothing needs her. */
export function useSyncSummary(): { label: string; tone: Tone } {
  const t = useT(syncStrings);
  const { online, pendingCount, conflicts, notSaved } = useSyncState();
  const pending = pendingCount > 0 && t('pendingCount', { count: pendingCount });
  if (notSaved.length > 0)
    return { label: dotted(t('notSavedCount', { count: notSaved.length }), pending), tone: 'bad' };
  if (pending || !online) return { label: dotted(!online && t('offline'), pending), tone: 'waiting' };
  if (conflicts.length > 0) return { label: t('toCheckCount', { count: conflicts.length }), tone: 'waiting' };
  return { label: t('allSaved'), tone: 'good' };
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
