import plus from '@iconify-icons/mdi/plus';
import video from '@iconify-icons/mdi/video-outline';
import type { RegisterSlot } from '@rollbook/core/attendance/schema';
import { weekdayOf } from '@rollbook/core/shared/dates';
import { timetableApi } from '@rollbook/core/timetable/api';
import { latestWeekday, timesText } from '@rollbook/core/timetable/times';
import { useState } from 'react';
import * as z from 'zod';
import { Column, Row, useWide } from '@/components/layout/Flex';
import { Button } from '@/components/ui/Button';
import { Callout } from '@/components/ui/Callout';
import { EditableRow } from '@/components/ui/EditableRow';
import { EmptyState } from '@/components/ui/EmptyState';
import { LoadState } from '@/components/ui/Loaded';
import { Pill } from '@/components/ui/Pill';
import { Text } from '@/components/ui/Text';
import { useRegister } from '@/src/features/attendance/sync/hooks';
import { ClassScreen } from '@/src/features/frame/ClassScreen';
import { useFaultText, useFormats, useT } from '@/src/locales/language';
import { useAddressState } from '@/src/services/address-state';
import { useApi } from '@/src/services/queries';
import { useToday } from '@/src/state/clock';
import { useOnline } from '@/src/state/connection';
import type { LocatedClass } from '@/src/state/workspace';
import { SlotDetail } from './SlotDetail';
import { SlotEditor } from './SlotEditor';
import { TimetableWeek } from './TimetableWeek';
import { WeekdayChips } from './WeekdayChips';

/** It reads the device's copy of the register, so it works offline. Editing needs a connection. */
export function TimetableScreen({ group }: { group: LocatedClass }) {
  const t = useT('timetable');
  const formats = useFormats();
  const faultText = useFaultText();
  const online = useOnline();
  const today = useToday(group.location.timeZone);
  const register = useRegister(group.id, { from: today, to: today });
  const teachers = useApi(timetableApi.teachers, { query: { classId: group.id } }).data?.items;
  const wide = useWide();
  const [chosen, setChosen] = useAddressState('weekday', z.string().regex(/^[1-7]$/));
  const [openId, setOpenId] = useState<string>();
  const [editing, setEditing] = useState<{ weekday: number; slot?: RegisterSlot }>();

  const { openWeekdays } = group.location;
  const weekday = Number(chosen ?? openWeekdays.find((each) => each >= weekdayOf(today)) ?? openWeekdays[0] ?? 1);
  // The copy has no name for somebody who was only invited when it was made, and still names one who has lost the class.
  const all = register.data?.slots.map((slot) =>
    teachers ? { ...slot, teacherName: teachers.find(({ id }) => id === slot.teacherId)?.name ?? null } : slot,
  );
  const slots = (all ?? []).filter((slot) => slot.weekday === weekday);
  const open = all?.find((slot) => slot.id === openId);
  const mayEdit = online && !group.archived;
  const add = mayEdit && <Button icon={plus} label={t('add')} onPress={() => setEditing({ weekday })} />;

  function onChanged(changed: number) {
    setEditing(undefined);
    setChosen(String(changed));
    register.refetch();
  }

  const day = (
    <>
      <WeekdayChips value={weekday} onChange={(next) => setChosen(String(next))} />
      {slots.length === 0 ? (
        <EmptyState text={t(all?.length === 0 && mayEdit ? 'empty' : 'emptyDay')}>{add}</EmptyState>
      ) : (
        <Column gap="sm">
          <Text variant="label" color="deepBronze" level={2}>
            {`${formats.weekday(weekday, 'weekday')} · ${t('lessonCount', { count: slots.length })}`}
          </Text>
          {!openWeekdays.includes(weekday) && <Callout text={t('closedWeekday')} />}
          {slots.map((slot) => (
            <EditableRow
              key={slot.id}
              title={slot.subject}
              detail={[timesText(slot), slot.teacherName].filter(Boolean).join(' · ')}
              aside={slot.remoteUrl && <Pill tone="good" icon={video} label={t('remote')} />}
              onPress={() => setOpenId(slot.id)}
              onEdit={mayEdit ? () => setEditing({ weekday, slot }) : undefined}
            />
          ))}
          {add}
        </Column>
      )}
    </>
  );
  const week = all?.length ? (
    <>
      {add && <Row>{add}</Row>}
      <TimetableWeek
        slots={all}
        openWeekdays={openWeekdays}
        current={weekdayOf(today)}
        onOpen={({ id }) => setOpenId(id)}
        onEdit={mayEdit ? (weekday, slot) => setEditing({ weekday, slot }) : undefined}
      />
    </>
  ) : (
    <EmptyState text={t('empty')}>{add}</EmptyState>
  );

  return (
    <ClassScreen group={group} tab="timetable">
      <LoadState query={register} />
      {all && !mayEdit && <Callout tone="neutral" text={faultText(group.archived ? 'classArchived' : 'offline')} />}
      {all && (wide ? week : day)}
      {open && (
        <SlotDetail
          group={group}
          slot={open}
          day={formats.weekday(open.weekday, 'weekday')}
          date={latestWeekday(open.weekday, today)}
          onClose={() => setOpenId(undefined)}
        />
      )}
      {editing && <SlotEditor {...editing} group={group} onChanged={onChanged} onClose={() => setEditing(undefined)} />}
    </ClassScreen>
  );
}
