import pencil from '@iconify-icons/mdi/pencil-outline';
import plus from '@iconify-icons/mdi/plus';
import video from '@iconify-icons/mdi/video-outline';
import type { RegisterSlot } from '@rollbook/core/attendance/schema';
import { timesText } from '@rollbook/core/timetable/times';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { Pill } from '@/components/ui/Pill';
import { Text } from '@/components/ui/Text';
import { Touch } from '@/components/ui/Touch';
import { useFormats, useT } from '@/src/locales/language';
import { colors, radii, sizes, space } from '@/src/theme/tokens';

interface Props {
  slots: RegisterSlot[];
  openWeekdays: number[];
  /** Today's weekday. */
  current: number;
  onOpen: (slot: RegisterSlot) => void;
  /** Without a slot, it adds one. It is left out while the timetable cannot be changed. */
  onEdit?: (weekday: number, slot?: RegisterSlot) => void;
}

function Lesson({ slot, onOpen, onEdit }: Pick<Props, 'onOpen' | 'onEdit'> & { slot: RegisterSlot }) {
  const t = useT('timetable');
  const edit = useT('common')('edit');
  return (
    <View style={styles.lesson}>
      <Touch onPress={() => onOpen(slot)} style={styles.texts}>
        <Text variant="strong">{slot.subject}</Text>
        <Text variant="small">{timesText(slot)}</Text>
        {slot.teacherName && <Text variant="small">{slot.teacherName}</Text>}
        {slot.remoteUrl && <Pill tone="good" icon={video} label={t('remote')} />}
      </Touch>
      {onEdit && (
        <IconButton icon={pencil} label={`${edit}: ${slot.subject}`} onPress={() => onEdit(slot.weekday, slot)} />
      )}
    </View>
  );
}

/** A column for each weekday that is open or has lessons. */
export function TimetableWeek({ slots, openWeekdays, current, ...actions }: Props) {
  const t = useT('timetable');
  const formats = useFormats();
  const { onEdit } = actions;
  const weekdays = [...new Set([...openWeekdays, ...slots.map((slot) => slot.weekday)])].sort();
  return (
    <ScrollView horizontal contentContainerStyle={styles.week}>
      {weekdays.map((weekday) => {
        const name = formats.weekday(weekday, 'weekday');
        const own = slots.filter((slot) => slot.weekday === weekday);
        return (
          <Card key={weekday} role="group" aria-label={name} style={styles.day}>
            <Text
              variant="row"
              level={2}
              color={weekday === current ? 'brightGold' : 'navy'}
              style={[styles.heading, weekday === current && styles.today]}
            >
              {name}
            </Text>
            {!openWeekdays.includes(weekday) && <Text variant="small">{t('closedWeekday')}</Text>}
            {own.map((slot) => (
              <Lesson key={slot.id} slot={slot} {...actions} />
            ))}
            {onEdit && (
              <IconButton
                icon={plus}
                label={`${t('add')}: ${name}`}
                style={styles.add}
                onPress={() => onEdit(weekday)}
              />
            )}
          </Card>
        );
      })}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  week: { flexGrow: 1, gap: space.xs, paddingBottom: space.sm },
  day: { flexGrow: 1, width: 142, padding: 6, gap: space.xs, borderRadius: radii.row },
  heading: { padding: space.sm, borderRadius: radii.segment },
  today: { backgroundColor: colors.navy },
  lesson: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    borderRadius: radii.segment,
    backgroundColor: colors.inset,
  },
  texts: {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: 104,
    minHeight: sizes.touch,
    alignItems: 'flex-start',
    gap: 2,
    padding: space.sm,
  },
  add: { alignSelf: 'center', marginTop: 'auto' },
});
