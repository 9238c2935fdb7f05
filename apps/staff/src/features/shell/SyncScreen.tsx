import { useState, type ReactNode } from 'react';
import { Column } from '@/components/layout/Flex';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { Pill } from '@/components/ui/Pill';
import { Text } from '@/components/ui/Text';
import { wakeQueues } from '@/src/backlog/running';
import { useSyncState, useUnsent } from '@/src/features/attendance/sync/hooks';
import { ConflictCard, NotSavedCard } from '@/src/features/attendance/sync/NoticeCards';
import { useEngine } from '@/src/features/attendance/sync/store';
import { useSyncSummary } from '@/src/features/attendance/sync/SyncPill';
import { useWording } from '@/src/features/attendance/sync/useWording';
import { homeFor } from '@/src/features/frame/menu';
import { StaffScreen } from '@/src/features/frame/StaffScreen';
import { UnsentWork } from '@/src/features/unsent/UnsentWork';
import { useT } from '@/src/locales/language';
import { probe } from '@/src/services/reachability';
import { useWorkspace } from '@/src/state/workspace';

const PAGE = 30;

function Section<Item>({ label, items, row }: { label: string; items: Item[]; row: (item: Item) => ReactNode }) {
  const t = useT('sync');
  const [shown, setShown] = useState(PAGE);
  if (items.length === 0) return null;
  return (
    <Column gap="sm">
      <Text variant="label" color="deepBronze" level={2}>
        {label}
      </Text>
      {items.slice(0, shown).map(row)}
      {items.length > shown && <Button kind="secondary" label={t('showMore')} onPress={() => setShown(shown + PAGE)} />}
    </Column>
  );
}

export function SyncScreen() {
  const t = useT('sync');
  const shared = useT('common');
  const wording = useWording();
  const { online, pendingCount, lastSyncAt, conflicts, notSaved, mustUpdate } = useSyncState();
  const unsent = useUnsent();
  const sending = useEngine(({ snapshot }) => snapshot?.isSending);

  function retry() {
    void probe();
    wakeQueues();
    useEngine.getState().engine?.retry();
  }

  return (
    <StaffScreen narrow title={t('title')} parent={homeFor(useWorkspace())}>
      <Card title={useSyncSummary().whole}>
        <Text variant="long">
          {t(mustUpdate ? 'updateAbout' : online && pendingCount === 0 ? 'nothingWaits' : 'keptHere')}
        </Text>
        <Text variant="small">{lastSyncAt ? t('lastSync', { when: wording.time(lastSyncAt) }) : t('neverSynced')}</Text>
        <Button label={t('retryNow')} busy={sending && unsent.length > 0} onPress={retry} />
      </Card>
      <UnsentWork />
      <Section label={t('notSaved')} items={notSaved} row={(row) => <NotSavedCard key={row.id} row={row} />} />
      <Section label={t('toCheck')} items={conflicts} row={(each) => <ConflictCard key={each.id} notice={each} />} />
      <Section
        label={t('unsent')}
        items={unsent}
        row={(entry) => (
          <ListRow
            key={entry.id}
            title={wording.who(entry)}
            detail={wording.what(entry)}
            aside={<Pill tone="waiting" label={shared('pending')} />}
          >
            <Text variant="small" color="hint">
              {wording.when(entry)}
            </Text>
          </ListRow>
        )}
      />
    </StaffScreen>
  );
}
