import { router } from 'expo-router';
import { Column, Grid } from '@/components/layout/Flex';
import { Button } from '@/components/ui/Button';
import { useT } from '@/src/locales/language';
import type { NotSaved } from './engine/notices';
import { useConflicts, useNotSaved } from './hooks';
import { ConflictCard, NotSavedCard } from './NoticeCards';

/** More would push the children off the screen. */
const MOST_SHOWN = 2;

/** What did not go as the teacher meant it, in one class or in all. Each stays until it is answered. */
export function SyncNotices({ classId }: { classId?: string }) {
  const t = useT('sync');
  const belongs = ({ entry }: Pick<NotSaved, 'entry'>) => !classId || (entry?.classId ?? classId) === classId;
  const notices = [...useNotSaved(), ...useConflicts()].filter(belongs);
  if (notices.length === 0) return null;
  const Cards = notices.length > 1 ? Grid : Column;
  return (
    <Column gap="sm">
      <Cards>
        {notices
          .slice(0, MOST_SHOWN)
          .map((each) =>
            'conflict' in each ? (
              <ConflictCard key={each.id} notice={each} />
            ) : (
              <NotSavedCard key={each.id} row={each} />
            ),
          )}
      </Cards>
      {notices.length > MOST_SHOWN && (
        <Button kind="secondary" label={t('seeAll', { count: notices.length })} onPress={() => router.push('/sync')} />
      )}
    </Column>
  );
}
