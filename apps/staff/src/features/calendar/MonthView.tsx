import type { CalendarDay } from '@rollbook/core/calendar/days';
import type { LocalDate } from '@rollbook/core/shared/dates';
import { StyleSheet, View } from 'react-native';
import { Row, useWide } from '@/components/layout/Flex';
import { SideBySide } from '@/components/layout/SideBySide';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { LoadState, type Loadable } from '@/components/ui/Loaded';
import { MonthGrid } from '@/components/ui/MonthGrid';
import { MonthStepper } from '@/components/ui/Stepper';
import { Text } from '@/components/ui/Text';
import { Touch } from '@/components/ui/Touch';
import { useFormats, useT } from '@/src/locales/language';
import { colors, radii, sizes, space } from '@/src/theme/tokens';
import { DayItems } from './DayItems';
import { KINDS, type Kind } from './kinds';

export interface ViewProps {
  query: Loadable<CalendarDay[]>;
  date: LocalDate;
  today: LocalDate;
  onChange: (date: LocalDate) => void;
}

const kindsIn = (days: CalendarDay[]) =>
  (Object.keys(KINDS) as Kind[]).filter((kind) => days.some((day) => day[kind].length > 0));

function Cell({ cell, query, date, today, onChange }: ViewProps & { cell: LocalDate }) {
  const t = useT('timetable');
  const formats = useFormats();
  const wide = useWide();
  const day = query.data?.find((each) => each.date === cell);
  const selected = cell === date;
  const label = [
    formats.date(cell, 'long'),
    ...(day?.closures.map((closure) => closure.name) ?? []),
    ...(day?.events.map((event) => event.title) ?? []),
    day?.slots.length && t('lessonCount', { count: day.slots.length }),
  ];
  return (
    <Touch
      aria-label={label.filter(Boolean).join(', ')}
      selected={selected}
      onPress={() => onChange(cell)}
      style={[
        styles.cell,
        wide && styles.tall,
        day && !day.open && styles.closed,
        cell === today && styles.today,
        selected && styles.selected,
      ]}
    >
      <Text variant="row" color={selected ? 'brightGold' : 'navy'}>
        {Number(cell.slice(8))}
      </Text>
      <View style={styles.signs}>
        {kindsIn(day ? [day] : []).map((kind) => (
          <Icon
            key={kind}
            icon={KINDS[kind].icon}
            size={wide ? 18 : 14}
            color={selected ? 'brightGold' : KINDS[kind].ink}
          />
        ))}
      </View>
    </Touch>
  );
}

export function MonthView(view: ViewProps) {
  const t = useT('calendar');
  const formats = useFormats();
  const { query, date, onChange } = view;
  const day = query.data?.find((each) => each.date === date);
  return (
    <SideBySide>
      <Card style={styles.card}>
        <MonthStepper month={date} onChange={onChange} />
        <MonthGrid month={date} renderDay={(cell) => <Cell {...view} cell={cell} />} />
        <Row wrap gap="md" style={styles.legend}>
          {kindsIn(query.data ?? []).map((kind) => (
            <Row key={kind} gap="xs">
              <Icon icon={KINDS[kind].icon} size={14} color={KINDS[kind].ink} />
              <Text variant="small">{t(KINDS[kind].label)}</Text>
            </Row>
          ))}
        </Row>
      </Card>
      <>
        <LoadState query={query} />
        {day && (
          <Card title={formats.date(date, 'long')}>
            <DayItems key={date} day={day} />
          </Card>
        )}
      </>
    </SideBySide>
  );
}

const styles = StyleSheet.create({
  card: { padding: space.md, gap: space.xs },
  cell: {
    minHeight: sizes.touch,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.segment,
    borderWidth: sizes.rim,
    borderColor: colors.clear,
  },
  tall: { minHeight: 64 },
  closed: { backgroundColor: colors.idle },
  today: { borderColor: colors.navy },
  selected: { backgroundColor: colors.navy },
  signs: { flexDirection: 'row', alignItems: 'center', minHeight: 18 },
  legend: { justifyContent: 'center' },
});
