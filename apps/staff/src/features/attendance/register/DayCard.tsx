import { addDays } from '@rollbook/core/shared/dates';
import { useState, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Row } from '@/components/layout/Flex';
import { cardStyle } from '@/components/ui/Card';
import { DateDialog } from '@/components/ui/DatePicker';
import { Stepper } from '@/components/ui/Stepper';
import { Text } from '@/components/ui/Text';
import { MOST_GROWTH, TextGrowth, useTextScale } from '@/components/ui/text-scale';
import { Touch } from '@/components/ui/Touch';
import { useFormats, useT } from '@/src/locales/language';
import { colors, radii, sizes, space } from '@/src/theme/tokens';
import { SyncPill } from '../sync/SyncPill';
import { SlotPicker, useSlotOptions } from './SlotPicker';
import { useRegisterStore, useSheet } from './store';
import { Tally } from './Tally';
import { useRoomy } from './useRoomy';

/** From this width the date, the lesson and the state of sync share a line. */
const ONE_LINE_WIDTH = 380;
const [ARROWS_WIDTH, DATE_WIDTH] = [72, 112];

function DayStepper() {
  const t = useT('register');
  const shared = useT('common');
  const formats = useFormats();
  const store = useRegisterStore();
  const date = useSheet((state) => state.date);
  const today = useSheet((state) => state.today);
  // A fixed width keeps the arrows under the finger from one day to the next.
  const width = ARROWS_WIDTH + DATE_WIDTH * Math.min(useTextScale(), MOST_GROWTH.bar);
  const [picking, setPicking] = useState(false);
  const weekday = date === today ? shared('today') : formats.date(date, 'weekday');
  const day = formats.date(date, date.slice(0, 4) === today.slice(0, 4) ? 'dayMonth' : 'medium');
  return (
    <View style={{ width }}>
      <Stepper
        previousLabel={t('previousDay')}
        nextLabel={t('nextDay')}
        onStep={(step) => store.goTo(addDays(date, step))}
      >
        <Touch
          aria-label={`${t('chooseDay')}: ${weekday}, ${day}`}
          onPress={() => setPicking(true)}
          style={styles.date}
        >
          <Text variant="label" center numberOfLines={1}>
            {weekday}
          </Text>
          <Text variant="row" center aria-live="polite">
            {day}
          </Text>
        </Touch>
      </Stepper>
      {picking && (
        <DateDialog
          title={t('chooseDay')}
          value={date}
          today={today}
          onChange={store.goTo}
          onClose={() => setPicking(false)}
        />
      )}
    </View>
  );
}

/** A lesson, and any day but an open today, says so, in a band that cannot scroll away. */
function DayFlag() {
  const t = useT('register');
  const store = useRegisterStore();
  const date = useSheet((state) => state.date);
  const today = useSheet((state) => state.today);
  const closed = useSheet((state) => state.closed);
  const lesson = useSlotOptions().chosen;
  const lines = [
    lesson?.value && lesson.label,
    date !== today && t(date < today ? 'pastDay' : 'futureDay'),
    closed && (closed.name ? t('closedFor', { name: closed.name }) : t('closedDay')),
  ].filter(Boolean);
  if (lines.length === 0) return null;
  return (
    <Row style={styles.flag}>
      <Text color="white" style={styles.flagText}>
        {lines.join(' · ')}
      </Text>
      {date !== today && (
        <Touch onPress={() => store.goTo(today)} style={styles.back}>
          <Text color="brightGold" style={styles.underlined}>
            {t('backToToday')}
          </Text>
        </Touch>
      )}
    </Row>
  );
}

/** The date, the totals and the state of sync. On a wide screen its children are the register's buttons. */
export function DayCard({ children }: { children?: ReactNode }) {
  const roomy = useRoomy();
  const { width, fontScale } = useWindowDimensions();
  const narrow = width / fontScale < ONE_LINE_WIDTH;
  return (
    <TextGrowth value={MOST_GROWTH.bar}>
      <View style={cardStyle}>
        <Row spread gap="xs" style={[styles.top, roomy && styles.roomy]}>
          <DayStepper />
          {!narrow && <SlotPicker />}
          {roomy && <Tally />}
          <View style={styles.sync}>
            <SyncPill />
          </View>
        </Row>
        {narrow && (
          <Row style={styles.below}>
            <SlotPicker />
          </Row>
        )}
        {!roomy && <Tally />}
        {children}
        <DayFlag />
      </View>
    </TextGrowth>
  );
}

const styles = StyleSheet.create({
  top: { paddingRight: space.sm, paddingTop: 2 },
  below: { justifyContent: 'center' },
  roomy: { paddingHorizontal: space.sm, paddingTop: space.sm },
  date: { flex: 1, minHeight: sizes.touch, justifyContent: 'center', marginHorizontal: -space.md },
  sync: { flexShrink: 1, minWidth: 84, alignItems: 'flex-end' },
  flag: {
    paddingHorizontal: space.lg,
    backgroundColor: colors.navy,
    borderBottomLeftRadius: radii.card - 1,
    borderBottomRightRadius: radii.card - 1,
  },
  flagText: { flex: 1, paddingVertical: space.xs },
  back: { minHeight: sizes.touch, justifyContent: 'center' },
  underlined: { textDecorationLine: 'underline' },
});
