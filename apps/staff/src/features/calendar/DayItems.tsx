import { inTimeOrder, type CalendarDay } from '@rollbook/core/calendar/days';
import type { LocalDate } from '@rollbook/core/shared/dates';
import type { Slot } from '@rollbook/core/timetable/schema';
import { timesText } from '@rollbook/core/timetable/times';
import { router } from 'expo-router';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { Column } from '@/components/layout/Flex';
import { Button } from '@/components/ui/Button';
import { Dialog } from '@/components/ui/Dialog';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touch } from '@/components/ui/Touch';
import { SlotDetail } from '@/src/features/timetable/SlotDetail';
import { useFormats, useT } from '@/src/locales/language';
import { useClass, useLocation } from '@/src/state/workspace';
import { colors, radii, sizes, space } from '@/src/theme/tokens';
import { KINDS, type Kind } from './kinds';

/** A school's day has hundreds of lessons, so they come a few at a time. */
const LESSONS = { brief: 3, first: 8, more: 40 };

interface ItemProps {
  kind: Kind;
  title: string;
  detail: string;
  /** For a column of the week, which has no room for an icon. */
  tight: boolean;
  onPress: () => void;
}

function Item({ kind, title, detail, tight, onPress }: ItemProps) {
  const { icon, ink, tint } = KINDS[kind];
  return (
    <Touch onPress={onPress} style={[styles.item, tight && styles.tight, { backgroundColor: colors[tint] }]}>
      {!tight && <Icon icon={icon} size={20} color={ink} />}
      <Column grow style={styles.texts}>
        <Text variant={tight ? 'strong' : 'row'} color="navy">
          {title}
        </Text>
        <Text variant="small">{detail}</Text>
      </Column>
    </Touch>
  );
}

function SlotItem({ slot, date, tight }: { slot: Slot; date: LocalDate; tight: boolean }) {
  const formats = useFormats();
  const group = useClass(slot.classId);
  const [open, setOpen] = useState(false);
  if (!group) return null;
  const detail = `${timesText(slot)}${tight ? '\n' : ' · '}${group.name}`;
  return (
    <>
      <Item kind="slots" tight={tight} title={slot.subject} detail={detail} onPress={() => setOpen(true)} />
      {open && (
        <SlotDetail
          group={group}
          slot={slot}
          day={formats.date(date, 'long')}
          date={date}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
}

interface Props {
  day: CalendarDay;
  tight?: boolean;
  /** For days in one list, where a crowded one would push the others out of sight. */
  brief?: boolean;
}

/** A day's holidays, events and lessons. Each opens its detail. */
export function DayItems({ day, tight = false, brief }: Props) {
  const t = useT('calendar');
  const words = useT('attendanceWords');
  const formats = useFormats();
  const location = useLocation();
  const [asked, setAsked] = useState(0);
  const [closureId, setClosureId] = useState<string>();
  const { date, closures, events, slots } = day;
  const shown = asked + (brief && slots.length > LESSONS.first ? LESSONS.brief : LESSONS.first);
  const closure = closures.find(({ id }) => id === closureId);
  if (closures.length + events.length + slots.length === 0)
    return (
      <Text color="hint" style={styles.tight}>
        {day.open ? t('nothing') : words('closed')}
      </Text>
    );
  return (
    <Column gap="xs">
      {closures.map(({ id, name }) => (
        <Item
          key={id}
          kind="closures"
          tight={tight}
          title={name}
          detail={t('holiday')}
          onPress={() => setClosureId(id)}
        />
      ))}
      {inTimeOrder({ date, events, slots: slots.slice(0, shown) }).map((entry) =>
        entry.kind === 'slot' ? (
          <SlotItem key={entry.slot.id} slot={entry.slot} date={date} tight={tight} />
        ) : (
          <Item
            key={entry.event.id}
            kind="events"
            tight={tight}
            title={entry.event.title}
            detail={`${timesText(entry.times)}${tight ? '\n' : ' · '}${t('event')}`}
            onPress={() => router.push(`/event/${entry.event.id}`)}
          />
        ),
      )}
      {slots.length > shown && (
        <Button
          kind="plain"
          label={t('more', { left: slots.length - shown })}
          onPress={() => setAsked(asked + LESSONS.more)}
          style={tight && styles.tight}
        />
      )}
      {closure && (
        <Dialog title={closure.name} onClose={() => setClosureId(undefined)}>
          <Text variant="row">{formats.range(closure, 'long')}</Text>
          <Text>{t('closedText', { location: location.name })}</Text>
        </Dialog>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  item: {
    minHeight: sizes.touch,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.md,
    paddingVertical: 6,
    borderRadius: radii.segment,
  },
  tight: { paddingHorizontal: 6 },
  texts: { gap: 0 },
});
