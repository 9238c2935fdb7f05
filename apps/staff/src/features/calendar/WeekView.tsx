import { weekOf } from '@rollbook/core/calendar/days';
import { addDays } from '@rollbook/core/shared/dates';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { LoadState } from '@/components/ui/Loaded';
import { Stepper } from '@/components/ui/Stepper';
import { Text } from '@/components/ui/Text';
import { useFormats, useT } from '@/src/locales/language';
import { colors, radii, space } from '@/src/theme/tokens';
import { DayItems } from './DayItems';
import type { ViewProps } from './MonthView';

/** From this width, seven columns beside the sidebar can each hold a long word. */
const COLUMNS_FROM = 1200;

export function WeekView({ query, date, today, onChange }: ViewProps) {
  const t = useT('calendar');
  const formats = useFormats();
  const columns = useWindowDimensions().width >= COLUMNS_FROM;
  return (
    <>
      <Card style={styles.stepper}>
        <Stepper
          previousLabel={t('previousWeek')}
          nextLabel={t('nextWeek')}
          onStep={(step) => onChange(addDays(date, step * 7))}
        >
          <Text variant="row" center aria-live="polite" style={styles.range}>
            {formats.range(weekOf(date), 'medium')}
          </Text>
        </Stepper>
      </Card>
      <LoadState query={query} />
      <View style={[styles.week, columns && styles.columns]}>
        {query.data?.map((day) => (
          <Card
            key={day.date}
            role="group"
            aria-label={formats.date(day.date, 'long')}
            style={[styles.day, columns && styles.column]}
          >
            <Text
              variant="strong"
              level={2}
              color={day.date === today ? 'brightGold' : 'navy'}
              style={[styles.heading, day.date === today && styles.today]}
            >
              {formats.date(day.date, columns ? 'short' : 'long')}
            </Text>
            <DayItems day={day} tight={columns} brief={!columns} />
          </Card>
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  stepper: { paddingVertical: space.xs, paddingHorizontal: space.sm },
  range: { flexShrink: 1 },
  week: { gap: space.sm },
  columns: { flexDirection: 'row', gap: space.xs },
  day: { padding: space.md, gap: space.sm },
  column: { flex: 1, padding: 6, borderRadius: radii.row },
  heading: { paddingVertical: space.xs, paddingHorizontal: 6, borderRadius: radii.segment },
  today: { backgroundColor: colors.navy },
});
