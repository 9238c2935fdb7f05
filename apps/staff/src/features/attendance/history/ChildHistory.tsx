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

function Change({ entry, timeZone }: { entry: HistoryEntry; timeZone: string }) {
  const t = useT('childPage');
  const words = useT('attendanceWords');
  const formats = useFormats();

  function markText({ status, reason, note }: MarkValue) {
    const state = words(reason ?? status ?? 'notMarked');
    return note ? `${state} (${note})` : state;
  }

  function states(): (string | null)[] {
    if (entry.kind === 'mark') return [entry.before, entry.after].map(markText);
    if (entry.kind === 'wentHome')
      return [entry.before, entry.after].map((gone) => words(gone ? 'wentHome' : 'present'));
    return [entry.before, entry.after].map((approval) => approval && words(approval));
  }

  const subject =
    entry.kind === 'request'
      ? [t('request'), words(entry.reason), formats.range({ from: entry.date, to: entry.to }, 'medium')]
      : [formats.date(entry.date), entry.slotId && t('lesson')];
  return (
    <ListRow
      inset
      title={subject.filter(Boolean).join(' · ')}
      aside={entry.lost && <Pill tone="bad" label={t('lost')} />}
    >
      <Text color="navy">{states().filter(Boolean).join(' → ')}</Text>
      <Text variant="small">{`${entry.byName ?? t('erased')} · ${formats.instant(entry.at, 'dateTime', timeZone)}`}</Text>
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
