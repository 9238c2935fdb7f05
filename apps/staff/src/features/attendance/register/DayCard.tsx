import { addDays } from '@rollbook/core/shared/dates';
import { memo, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Row } from '@/components/layout/Flex';
import { cardStyle } from '@/components/ui/Card';
import { DateDialog } from '@/components/ui/DatePicker';
import { Stepper } from '@/components/ui/Stepper';
import { Text } from '@/components/ui/Text';
import { Touch } from '@/components/ui/Touch';
import { useFormats, useT } from '@/src/locales/language';
import { colors, radii, sizes, space, type ColorName } from '@/src/theme/tokens';
import { SyncPill } from '../sync/SyncPill';
import { useIsFuture, useRegisterStore, useSheet } from './store';
import { useRoomy } from './useRoomy';

function DayStepper() {
  const t = useT('register');
  const shared = useT('common');
  const formats = useFormats();
  const store = useRegisterStore();
  const date = useSheet((state) => state.date);
  const today = useSheet((state) => state.today);
  const [picking, setPicking] = useState(false);
  const weekday = date === today ? shared('today') : formats.date(date, 'weekday');
  const day = formats.date(date, date.slice(0, 4) === today.slice(0, 4) ? 'dayMonth' : 'medium');
  return (
    <View style={styles.stepper}>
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

const Figure = memo(function Figure({ value, label, ink }: { value: string | number; label: string; ink: ColorName }) {
  const roomy = useRoomy();
  return (
    <Text variant={roomy ? 'body' : 'small'} color={ink} center style={styles.figure}>
      <Text variant={roomy ? 'title' : 'heading'} color={ink}>
        {value}
      </Text>
      {roomy ? ' ' : '\n'}
      {label}
    </Text>
  );
});

type Counted = 'present' | 'absent' | 'notMarked' | 'expectedCount';

const Count = memo(function Count({ of, count, ink }: { of: Counted; count: number | null; ink: ColorName }) {
  const t = useT('register');
  return <Figure value={count ?? '–'} label={t(of, { count: count ?? 0 })} ink={ink} />;
});

function Tally() {
  const t = useT('register');
  const formats = useFormats();
  const { present, absent, notMarked, rate } = useSheet((state) => state.tally);
  const loaded = useSheet((state) => state.loaded);
  const closed = useSheet((state) => state.closed !== null);
  const future = useIsFuture();
  const figure = (of: Counted, count: number, ink: ColorName) => (
    <Count of={of} count={loaded ? count : null} ink={ink} />
  );
  return (
    <View role="status" aria-label={t('tally')} style={styles.tally}>
      {future ? figure('expectedCount', closed ? 0 : notMarked, 'navy') : figure('present', present, 'good')}
      {figure('absent', absent, 'bad')}
      {!future && figure('notMarked', notMarked, 'waiting')}
      {!future && <Figure value={formats.rate(rate)} label={t('rate')} ink="navy" />}
    </View>
  );
}

/** Any day but an open today says so, in a band that cannot scroll away. */
function DayFlag() {
  const t = useT('register');
  const store = useRegisterStore();
  const date = useSheet((state) => state.date);
  const today = useSheet((state) => state.today);
  const closed = useSheet((state) => state.closed);
  const lines = [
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
  return (
    <View style={cardStyle}>
      <Row spread gap="xs" style={[styles.top, roomy && styles.roomy]}>
        <DayStepper />
        {roomy && <Tally />}
        <View style={styles.sync}>
          <SyncPill />
        </View>
      </Row>
      {!roomy && <Tally />}
      {children}
      <DayFlag />
    </View>
  );
}

const styles = StyleSheet.create({
  top: { paddingRight: space.sm, paddingTop: 2 },
  roomy: { paddingHorizontal: space.sm, paddingTop: space.sm },
  // A fixed width keeps the arrows under the finger from one day to the next.
  stepper: { width: 196 },
  date: { flex: 1, minHeight: sizes.touch, justifyContent: 'center', marginHorizontal: -space.md },
  sync: { flexShrink: 1, flexBasis: 170, alignItems: 'flex-end' },
  tally: { flexGrow: 1, flexShrink: 1, flexDirection: 'row', paddingHorizontal: space.sm, paddingBottom: 6 },
  figure: { flexGrow: 1, flexShrink: 1 },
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
