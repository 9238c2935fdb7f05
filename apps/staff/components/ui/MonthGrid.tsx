import type { LocalDate } from '@rollbook/core/shared/dates';
import { createContext, lazy, Suspense, use, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useFormats } from '@/src/locales/language';
import { colors } from '@/src/theme/tokens';
import { Spinner } from './Loaded';
import { Text } from './Text';
import { MOST_GROWTH, TextGrowth } from './text-scale';

const Calendar = lazy(() => import('react-native-calendars/src/calendar'));

type RenderDay = (date: LocalDate) => ReactNode;

/** The calendar memoizes its days, so the caller's way of drawing one reaches them through context. */
const DayRenderer = createContext<RenderDay>(() => null);

function Day({ date }: { date?: { dateString: string } }) {
  const renderDay = use(DayRenderer);
  return <View style={styles.day}>{date && renderDay(date.dateString as LocalDate)}</View>;
}

function Weekdays() {
  const formats = useFormats();
  return (
    <View aria-hidden style={styles.weekdays}>
      {[1, 2, 3, 4, 5, 6, 7].map((weekday) => (
        <Text key={weekday} variant="small" center style={styles.weekday}>
          {formats.weekday(weekday)}
        </Text>
      ))}
    </View>
  );
}

const THEME = { calendarBackground: colors.clear, weekVerticalMargin: 1 };

/** A month in weeks from Monday. `month` is any day of it; the caller draws each day. */
export function MonthGrid({ month, renderDay }: { month: LocalDate; renderDay: RenderDay }) {
  return (
    <DayRenderer value={renderDay}>
      {/* Seven columns leave large text no room. */}
      <TextGrowth value={MOST_GROWTH.bar}>
        <Suspense fallback={<Spinner />}>
          <Calendar
            key={month}
            current={month}
            firstDay={1}
            hideExtraDays
            customHeader={Weekdays}
            dayComponent={Day}
            theme={THEME}
            style={styles.calendar}
          />
        </Suspense>
      </TextGrowth>
    </DayRenderer>
  );
}

const styles = StyleSheet.create({
  calendar: { paddingLeft: 0, paddingRight: 0 },
  weekdays: { flexDirection: 'row' },
  weekday: { flex: 1 },
  day: { alignSelf: 'stretch', paddingHorizontal: 1 },
});
