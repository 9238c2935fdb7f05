import { historyApi } from '@rollbook/core/attendance/history/api';
import type { HistoryEntry } from '@rollbook/core/attendance/history/schema';
import type { MarkValue } from '@rollbook/core/attendance/schema';
import { Column } from '@/components/layout/Flex';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { Loaded } from '@/components/ui/Loaded';
import { Pill } from '@/components/ui/Pill';
import { Text } from '@/components/ui/Text';
import { useFormats, useT } from '@/src/locales/language';
import { usePagedApi } from '@/src/services/queries';
import { useVisitsText } from '../today/useVisitsText';

/** An edit that reached the server this much later than its tap was made offline, and shows both times. */
const LATE_MS = 2 * 60_000;

function Change({ entry, timeZone }: { entry: HistoryEntry; timeZone: string }) {
  const t = useT('childPage');
  const words = useT('attendanceWords');
  const more = useT('dayHistory');
  const formats = useFormats();
  const visitsText = useVisitsText(timeZone, { collectors: true });
  const timeOf = (at: string) => formats.instant(at, 'dateTime', timeZone);

  function markText({ status, reason, note }: MarkValue) {
    const state = words(reason ?? status ?? 'notMarked');
    return note ? `${state} (${note})` : state;
  }

  function states(): (string | null)[] {
    if (entry.kind === 'mark') return [entry.before, entry.after].map(markText);
    if (entry.kind === 'wentHome')
      return [entry.before, entry.after].map((gone) => words(gone ? 'wentHome' : 'present'));
    if (entry.kind === 'visits')
      return [entry.before, entry.after].map((visits) => visitsText(visits) || more('noTimes'));
    if (entry.kind === 'handOver') return [entry.before, entry.after].map((name) => name ?? more('ownClass'));
    return [entry.before, entry.after].map((approval) => approval && words(approval));
  }

  function subject() {
    if (entry.kind === 'request')
      return [t('request'), words(entry.reason), formats.range({ from: entry.date, to: entry.to }, 'medium')];
    return [formats.date(entry.date), 'slotId' in entry ? entry.slotId && t('lesson') : more(entry.kind)];
  }

  const tappedAt = entry.tappedAt ?? entry.at;
  const isLate = Date.parse(entry.at) - Date.parse(tappedAt) > LATE_MS;
  const trail = [entry.byName ?? t('erased'), timeOf(tappedAt), isLate && more('syncedAt', { time: timeOf(entry.at) })];
  return (
    <ListRow
      inset
      title={subject().filter(Boolean).join(' · ')}
      aside={entry.lost && <Pill tone="bad" label={t('lost')} />}
    >
      <Text color="navy">{states().filter(Boolean).join(' → ')}</Text>
      <Text variant="small">{trail.filter(Boolean).join(' · ')}</Text>
    </ListRow>
  );
}

export function ChildHistory({ childId, timeZone }: { childId: string; timeZone: string }) {
  const t = useT('childPage');
  const query = usePagedApi(historyApi.childHistory, { params: { id: childId }, query: {} });
  return (
    <Card title={t('history')}>
      <Loaded query={query}>
        {(entries) => (
          <Column gap="sm">
            {entries.length === 0 && <Text>{t('noHistory')}</Text>}
            {entries.map((entry, index) => (
              <Change key={index} entry={entry} timeZone={timeZone} />
            ))}
            {query.hasNextPage && (
              <Button
                kind="secondary"
                label={t('earlier')}
                busy={query.isFetchingNextPage}
                onPress={() => void query.fetchNextPage()}
              />
            )}
          </Column>
        )}
      </Loaded>
    </Card>
  );
}
