import { unfinishedDays } from '@rollbook/core/attendance/month-sheet/sheet';
import { isOpen } from '@rollbook/core/attendance/records';
import { dayList, tallyOf } from '@rollbook/core/attendance/register/day-list';
import type { Register } from '@rollbook/core/attendance/schema';
import type { Class } from '@rollbook/core/classes/schema';
import type { LocalDate } from '@rollbook/core/shared/dates';
import { router } from 'expo-router';
import { memo, useMemo } from 'react';
import { Column } from '@/components/layout/Flex';
import { Card } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { Pill } from '@/components/ui/Pill';
import { useFormats, useT } from '@/src/locales/language';
import { ShortList } from './ShortList';

interface LineProps {
  group: Class;
  register: Register | undefined;
  today: LocalDate;
}

const ClassLine = memo(function ClassLine({ group, register, today }: LineProps) {
  const t = useT('today');
  const shared = useT('tally');
  const words = useT('attendanceWords');
  const rows = register ? dayList(register, today) : [];
  const { present, absent, notMarked } = tallyOf(rows);

  function pill() {
    if (!register) return <Pill tone="bad" label={t('notCached')} />;
    if (rows.length === 0) return <Pill label={t('noChildren')} />;
    if (!isOpen(register, today)) return <Pill label={words('closed')} />;
    if (notMarked > 0) return <Pill tone="waiting" label={shared('notMarked', { count: notMarked })} />;
    return <Pill tone="good" label={t('complete')} />;
  }

  return (
    <ListRow
      inset
      title={group.name}
      detail={rows.length > 0 ? `${t('present', { count: present })} · ${t('absent', { count: absent })}` : undefined}
      aside={pill()}
      onPress={() => router.push(`/class/${group.id}/attendance`)}
    />
  );
});

interface Props {
  classes: Class[];
  registers: Map<string, Register>;
  today: LocalDate;
}

export function Registers({ classes, registers, today }: Props) {
  const t = useT('today');
  return (
    <Card hero label={t('registers')}>
      <Column gap="sm">
        {classes.map((group) => (
          <ClassLine key={group.id} group={group} register={registers.get(group.id)} today={today} />
        ))}
      </Column>
    </Card>
  );
}

/** A register keeps its identity until it changes, so one class's mark does not recount the others' fortnights. */
const counted = new WeakMap<Register, { today: LocalDate; days: ReturnType<typeof unfinishedDays> }>();

function unfinishedOf(register: Register, today: LocalDate) {
  const known = counted.get(register);
  const days = known?.today === today ? known.days : unfinishedDays(register, today);
  counted.set(register, { today, days });
  return days;
}

export function UnfinishedRegisters({ classes, registers, today }: Props) {
  const t = useT('today');
  const shared = useT('tally');
  const formats = useFormats();
  const unfinished = useMemo(
    () =>
      classes
        .flatMap((group) => {
          const register = registers.get(group.id);
          return register ? unfinishedOf(register, today).map((day) => ({ group, ...day })) : [];
        })
        .sort((a, b) => b.date.localeCompare(a.date)),
    [classes, registers, today],
  );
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
            onPress={() => router.push(`/class/${group.id}/attendance?date=${date}`)}
          />
        )}
      </ShortList>
    </Card>
  );
}
