import { historyApi, type ChildDay } from '@rollbook/core/attendance/history/api';
import { kindOf, totalsOf } from '@rollbook/core/attendance/month-sheet/sheet';
import { BLANK_CODES, kindCode } from '@rollbook/core/attendance/month-sheet/text';
import { rateOf } from '@rollbook/core/attendance/records';
import { monthOf, type LocalDate } from '@rollbook/core/shared/dates';
import { router } from 'expo-router';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { Loaded } from '@/components/ui/Loaded';
import { MonthGrid } from '@/components/ui/MonthGrid';
import { MonthStepper } from '@/components/ui/Stepper';
import { Text } from '@/components/ui/Text';
import { Touch } from '@/components/ui/Touch';
import { useFormats, useT } from '@/src/locales/language';
import { useApi } from '@/src/services/queries';
import { colors, radii, sizes, space, tones } from '@/src/theme/tokens';
import { KIND_TONES } from '../month-sheet/kind-tones';
import { TotalsByKind, TotalTiles } from '../month-sheet/TotalsView';
import { useStandingText } from '../today/useStandingText';

function Day({ date, day, current }: { date: LocalDate; day: ChildDay | undefined; current: boolean }) {
  const words = useT('attendanceWords');
  const sheetText = useT('monthSheet');
  const formats = useFormats();
  const standingText = useStandingText();
  const number = Number(date.slice(8));
  const kind = day && kindOf(day.record, day);
  if (!day || (!kind && day.closed)) {
    return (
      <View style={[styles.day, day && styles.closed, current && styles.current]}>
        <Text color="hint">{number}</Text>
      </View>
    );
  }
  const { ink, tint } = kind ? tones[KIND_TONES[kind]] : ({ ink: 'navy', tint: 'white' } as const);
  const label = [
    formats.date(date, 'long'),
    kind && standingText(day.record, day.record?.wentHome),
    day.closed ? words('closed') : !day.booked && sheetText('notBooked'),
  ];
  return (
    <Touch
      aria-label={label.filter(Boolean).join(', ')}
      onPress={() => router.push(`/class/${day.classId}/attendance?date=${date}`)}
      style={[styles.day, day.future ? styles.future : { backgroundColor: colors[tint] }, current && styles.current]}
    >
      <Text color="navy">{number}</Text>
      <Text variant="small" color={ink}>
        {kind ? kindCode(kind, formats.language) : !day.booked && BLANK_CODES.notBooked}
      </Text>
    </Touch>
  );
}

export function ChildCalendar({ childId, today }: { childId: string; today: LocalDate }) {
  const t = useT('childPage');
  const formats = useFormats();
  const [month, setMonth] = useState(monthOf(today).from);
  const query = useApi(historyApi.childDays, { params: { id: childId }, query: monthOf(month) });
  return (
    <Card style={styles.card}>
      <MonthStepper month={month} onChange={setMonth} />
      <Loaded query={query}>
        {({ days, lastYear }) => {
          const totals = totalsOf(days.filter((day) => !day.future).map((day) => kindOf(day.record, day)));
          return (
            <>
              <MonthGrid
                month={month}
                renderDay={(date) => (
                  <Day date={date} day={days.find((each) => each.date === date)} current={date === today} />
                )}
              />
              <TotalTiles totals={totals} />
              <Text color="navy">{t('lastYear', { ...lastYear, rate: formats.rate(rateOf(lastYear)) })}</Text>
              <TotalsByKind totals={totals} />
            </>
          );
        }}
      </Loaded>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: space.md },
  day: {
    minHeight: sizes.touch + 2,
    alignItems: 'center',
    paddingTop: space.xs,
    borderRadius: radii.segment,
    borderWidth: sizes.rim,
    borderColor: colors.clear,
  },
  closed: { backgroundColor: colors.idle },
  future: { borderColor: colors.divider },
  current: { borderColor: colors.navy },
});
