import { hasNoWord, type ClassRow } from '@rollbook/core/attendance/today/location-day';
import { fullName } from '@rollbook/core/children/names';
import { Card } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { Text } from '@/components/ui/Text';
import { Contacts } from '@/src/features/contacts/Contacts';
import { useT } from '@/src/locales/language';
import { ShortList } from './ShortList';
import { useRowText } from './useRowText';
import { useStandingText } from './useStandingText';

export function NoWord({ rows }: { rows: ClassRow[] }) {
  const t = useT('today');
  const rowText = useRowText(rows);
  const standingText = useStandingText();
  if (!rows.some((row) => row.expected)) return null;
  // A gap in a register that has been taken says more than a register that nobody has opened yet.
  const begun = new Set(rows.filter((row) => row.mark?.status === 'present').map((row) => row.classId));
  const toCall = rows.filter(hasNoWord).sort((a, b) => Number(begun.has(b.classId)) - Number(begun.has(a.classId)));
  return (
    <Card hero label={`${t('expected')} · ${toCall.length}`} title={t('noWord')}>
      {toCall.length === 0 ? (
        <Text>{t('allAccounted')}</Text>
      ) : (
        <ShortList items={toCall} first={5}>
          {(row) => (
            <ListRow
              key={row.child.id}
              inset
              title={fullName(row.child)}
              detail={`${rowText(row)} · ${standingText(row.standing)}`}
              aside={<Contacts contacts={row.child.contacts} />}
            />
          )}
        </ShortList>
      )}
    </Card>
  );
}
