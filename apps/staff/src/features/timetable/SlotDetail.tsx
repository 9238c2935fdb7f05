import clipboardCheck from '@iconify-icons/mdi/clipboard-check-outline';
import type { RegisterSlot } from '@rollbook/core/attendance/schema';
import type { LocalDate } from '@rollbook/core/shared/dates';
import { timesText } from '@rollbook/core/timetable/times';
import { router } from 'expo-router';
import { Column } from '@/components/layout/Flex';
import { Button } from '@/components/ui/Button';
import { Dialog } from '@/components/ui/Dialog';
import { Text } from '@/components/ui/Text';
import { useFaultText, useFormats, useT } from '@/src/locales/language';
import { useToday } from '@/src/state/clock';
import { useModule, type LocatedClass } from '@/src/state/workspace';
import { StartLesson } from './StartLesson';

interface Props {
  group: LocatedClass;
  slot: RegisterSlot;
  /** The line that says which day this is. */
  day: string;
  /** The day whose register it opens. */
  date: LocalDate;
  onClose: () => void;
}

export function SlotDetail({ group, slot, day, date, onClose }: Props) {
  const t = useT('timetable');
  const formats = useFormats();
  const faultText = useFaultText();
  const today = useToday(group.location.timeZone);
  const hasRegister = useModule('attendance') && date <= today;

  function openRegister() {
    onClose();
    router.push(`/class/${group.id}/attendance?date=${date}&slotId=${slot.id}`);
  }

  return (
    <Dialog title={slot.subject} onClose={onClose}>
      <Column gap="xs">
        <Text variant="row">{`${day} · ${timesText(slot)}`}</Text>
        <Text>{[group.name, slot.teacherName].filter(Boolean).join(' · ')}</Text>
        {slot.remoteUrl && (
          <Text variant="small" color="hint" selectable>
            {slot.remoteUrl}
          </Text>
        )}
      </Column>
      {slot.remoteUrl &&
        !group.archived &&
        (date === today ? (
          <StartLesson id={slot.id} url={slot.remoteUrl} />
        ) : (
          <Text color="hint">{faultText('lessonNotToday')}</Text>
        ))}
      {hasRegister && (
        <Button
          kind="secondary"
          icon={clipboardCheck}
          label={date === today ? t('takeAttendance') : t('attendanceOn', { date: formats.date(date, 'short') })}
          onPress={openRegister}
        />
      )}
    </Dialog>
  );
}
