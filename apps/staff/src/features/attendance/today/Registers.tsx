import { isOpen } from '@rollbook/core/attendance/records';
import { headcountOf } from '@rollbook/core/attendance/today/location-day';
import type { Class } from '@rollbook/core/classes/schema';
import type { LocalDate } from '@rollbook/core/shared/dates';
import { router } from 'expo-router';
import { memo } from 'react';
import { Column } from '@/components/layout/Flex';
import { Card } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { Pill } from '@/components/ui/Pill';
import { useFormats, useT } from '@/src/locales/language';
import type { RegisterView } from '../sync/hooks';
import { classRows } from './class-rows';
import { useHeadcountText } from './useHeadcountText';

interface LineProps {
  group: Class;
  register: RegisterView | undefined;
  today: LocalDate;
}

/** A child who was handed over is "here now" in the class that has the child. */
const ClassLine = memo(function ClassLine({ group, register, today }: LineProps) {
  const t = useT('today');
  const shared = useT('tally');
  const words = useT('attendanceWords');
  const formats = useFormats();
  const headcountText = useHeadcountText();
  const rows = register ? classRows(register, today, formats) : [];
  const own = headcountOf(rows.filter((row) => !row.child.guestFrom));
  const { hereNow } = headcountOf(rows.filter((row) => row.withClassId === group.id));
  const handedOver = headcountOf(rows.filter((row) => row.withClassId !== group.id)).hereNow;

  function pill() {
    if (!register) return <Pill tone="bad" label={t('notCached')} />;
    if (rows.length === 0) return <Pill label={t('noChildren')} />;
    if (!isOpen(register, today)) return <Pill label={words('closed')} />;
    if (own.notMarked > 0) return <Pill tone="waiting" label={shared('notMarked', { count: own.notMarked })} />;
    return <Pill tone="good" label={t('complete')} />;
  }

  return (
    <ListRow
      inset
      title={group.name}
      detail={rows.length > 0 ? headcountText({ ...own, hereNow }, handedOver) : undefined}
      aside={pill()}
      onPress={() => router.push(`/class/${group.id}/attendance`)}
    />
  );
});

export interface RegistersProps {
  classes: Class[];
  registers: Map<string, RegisterView>;
  today: LocalDate;
}

export function Registers({ classes, registers, today }: RegistersProps) {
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
