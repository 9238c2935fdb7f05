import { unfinishedDays } from '@rollbook/core/attendance/month-sheet/sheet';
import type { Register } from '@rollbook/core/attendance/schema';
import { unendedBefore } from '@rollbook/core/attendance/today/location-day';
import { fullName, sortedByName } from '@rollbook/core/children/names';
import type { LocalDate } from '@rollbook/core/shared/dates';
import { router } from 'expo-router';
import { Card } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { Pill } from '@/components/ui/Pill';
import { useFormats, useT } from '@/src/locales/language';
import type { RegistersProps } from './Registers';
import { remembered } from './remembered';
import { ShortList } from './ShortList';

const NAMES_SHOWN = 3;

const unfinishedOf = remembered(unfinishedDays);

const unendedOf = remembered((register: Register, today: LocalDate) => {
  const marks = unendedBefore(register, today);
  const children = register.children.filter((child) => marks.some((mark) => mark.childId === child.id));
  return marks[0] ? [{ date: marks[0].date, children }] : [];
});

/** What `find` finds in each class, latest day first. */
const latestFirst = <Day extends { date: LocalDate }>(
  { classes, registers, today }: RegistersProps,
  find: (register: Register, today: LocalDate) => Day[],
) =>
  classes
    .flatMap((group) => {
      const register = registers.get(group.id);
      return register ? find(register, today).map((day) => ({ group, ...day })) : [];
    })
    .sort((a, b) => Number(a.date < b.date) - Number(a.date > b.date));

const openDay = (classId: string, date: LocalDate) => router.push(`/class/${classId}/attendance?date=${date}`);

export function UnfinishedRegisters(props: RegistersProps) {
  const t = useT('today');
  const shared = useT('tally');
  const formats = useFormats();
  const unfinished = latestFirst(props, unfinishedOf);
  if (unfinished.length === 0) return null;
  return (
    <Card hero label={t('earlierDays')} title={t('unfinished')}>
      <ShortList items={unfinished} first={4}>
        {({ group, date, totals }) => (
          <ListRow
            key={`${group.id} ${date}`}
            inset
            title={group.name}
            detail={formats.date(date, 'long')}
            aside={<Pill tone="waiting" label={shared('notMarked', { count: totals.notMarked })} />}
            onPress={() => openDay(group.id, date)}
          />
        )}
      </ShortList>
    </Card>
  );
}

/** The visits that nobody ended on each class's last day. The row leads to that day, where the times can be entered. */
export function UnendedVisits(props: RegistersProps) {
  const t = useT('today');
  const formats = useFormats();
  const unended = latestFirst(props, unendedOf);
  if (unended.length === 0) return null;
  return (
    <Card hero label={t('earlierDays')} title={t('noDeparture')}>
      <ShortList items={unended} first={4}>
        {({ group, date, children }) => {
          const names = sortedByName(children, formats).slice(0, NAMES_SHOWN).map(fullName).join(', ');
          return (
            <ListRow
              key={group.id}
              inset
              title={children.length > NAMES_SHOWN ? `${names} +${children.length - NAMES_SHOWN}` : names}
              detail={`${group.name} · ${formats.date(date, 'long')}`}
              onPress={() => openDay(group.id, date)}
            />
          );
        }}
      </ShortList>
    </Card>
  );
}
