import { colors } from '@rollbook/core/shared/colors';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '@/components/ui/Text';
import { Touch } from '@/components/ui/Touch';
import { useFormats, useT } from '@/src/locales/language';
import { radii, sizes, space, type ColorName } from '@/src/theme/tokens';
import type { Sheet } from './sheet';
import { useChoices, useRegisterStore, useSheet, useTotals, type Filter } from './store';
import type { Totals } from './totals';

interface FigureProps {
  of: Exclude<Filter, 'all'>;
  label: 'hereNow' | 'wentHome' | 'present' | 'absent' | 'notMarked' | 'expectedCount';
  count: (totals: Totals, sheet: Sheet) => number;
  ink: ColorName;
}

/** A total that is also the filter for the children behind it. It renders again only when its own count changes. */
const Figure = memo(function Figure({ of, label, count: countOf, ink }: FigureProps) {
  const t = useT('register');
  const store = useRegisterStore();
  const count = useTotals((totals, sheet) => (sheet.loaded ? countOf(totals, sheet) : null));
  const selected = useChoices((state) => state.filter === of);
  const color = selected ? 'brightGold' : ink;
  return (
    <Touch
      selected={selected}
      onPress={() => store.setState({ filter: selected ? 'all' : of })}
      style={[styles.figure, selected && styles.selected]}
    >
      <Text variant="small" color={color} center>
        <Text variant="heading" color={color}>
          {count ?? '–'}
        </Text>
        {'\n'}
        {t(label, { count: count ?? 0 })}
      </Text>
    </Touch>
  );
});

const FIGURES = {
  hereNow: { of: 'hereNow', label: 'hereNow', ink: 'good', count: (totals) => totals.hereNow },
  wentHome: { of: 'wentHome', label: 'wentHome', ink: 'secondary', count: (totals) => totals.wentHome },
  present: { of: 'present', label: 'present', ink: 'good', count: (totals) => totals.present },
  absent: { of: 'absent', label: 'absent', ink: 'bad', count: (totals) => totals.absent },
  notMarked: { of: 'notMarked', label: 'notMarked', ink: 'waiting', count: (totals) => totals.notMarked },
  expected: {
    of: 'notMarked',
    label: 'expectedCount',
    ink: 'navy',
    count: (totals, { closed }) => (closed ? 0 : totals.notMarked),
  },
} satisfies Record<string, FigureProps>;

const SHOWN = {
  live: ['hereNow', 'wentHome', 'absent', 'notMarked'],
  future: ['expected', 'absent'],
  other: ['present', 'absent', 'notMarked'],
} as const;

function Rate() {
  const t = useT('register');
  const formats = useFormats();
  const rate = useTotals((totals) => totals.rate);
  return (
    <View style={styles.figure}>
      <Text variant="small" color="navy" center>
        <Text variant="heading">{formats.rate(rate)}</Text>
        {'\n'}
        {t('rate')}
      </Text>
    </View>
  );
}

export function Tally() {
  const t = useT('register');
  const kind = useSheet(({ isLive, date, today }) => (isLive ? 'live' : date > today ? 'future' : 'other'));
  return (
    <View role="status" aria-label={t('tally')} style={styles.tally}>
      {SHOWN[kind].map((name) => (
        <Figure key={name} {...FIGURES[name]} />
      ))}
      {kind === 'other' && <Rate />}
    </View>
  );
}

const styles = StyleSheet.create({
  tally: { flexGrow: 1, flexShrink: 1, flexDirection: 'row', paddingHorizontal: space.xs, paddingBottom: space.xs },
  figure: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: sizes.touch,
    minHeight: sizes.touch,
    justifyContent: 'center',
    paddingHorizontal: 2,
    borderRadius: radii.row,
  },
  selected: { backgroundColor: colors.navy },
});
