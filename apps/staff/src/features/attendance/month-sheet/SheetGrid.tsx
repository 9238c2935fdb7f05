import { DAY_KINDS, presentOn, type MonthSheet, type SheetDay } from '@rollbook/core/attendance/month-sheet/sheet';
import { blankCode, kindCode, kindName } from '@rollbook/core/attendance/month-sheet/text';
import { fullName, namesakesIn } from '@rollbook/core/children/names';
import type { LocalDate } from '@rollbook/core/shared/dates';
import { router } from 'expo-router';
import { ScrollView, StyleSheet, View, type TextStyle } from 'react-native';
import { useWide } from '@/components/layout/Flex';
import { Text } from '@/components/ui/Text';
import { useTextScale } from '@/components/ui/text-scale';
import { Touch } from '@/components/ui/Touch';
import { useFormats, useT } from '@/src/locales/language';
import { colors, radii, sizes, space, tones, type ColorName } from '@/src/theme/tokens';
import { KIND_TONES } from './kind-tones';
import { useScrollWith, type SharedScroll } from './shared-scroll';

/** A thumb needs 44 points. With a mouse the whole month fits a laptop's screen instead. */
const PHONE = { name: 124, day: sizes.touch, idle: 24, sum: 32, row: sizes.touch };
const DESK = { name: 130, day: 24, idle: 16, sum: 24, row: 38 };

/** The names take a smaller share of large text, to leave room for some days. */
function useMeasures() {
  const scale = useTextScale();
  const { name, day, idle, sum, row } = useWide() ? DESK : PHONE;
  // A phone scales a line's height by itself.
  const cell = { height: row * scale, lineHeight: row - 1 };
  return {
    name: name * Math.sqrt(scale),
    day: day * scale,
    idle: idle * scale,
    sum: sum * scale,
    row: row * scale,
    cell,
  };
}

/** A day with nobody on its list, or a closed one with no record, has nothing to open and takes little room. */
const isIdle = (day: SheetDay) => (day.closed || day.kinds.size === 0) && ![...day.kinds.values()].some(Boolean);

interface CellProps {
  text: string | number | null;
  size: TextStyle;
  ink?: ColorName;
  tint?: ColorName;
}

function Cell({ text, size, ink = 'navy', tint = 'clear' }: CellProps) {
  return (
    <Text variant="small" color={ink} style={[styles.cell, size, { backgroundColor: colors[tint] }]}>
      {text}
    </Text>
  );
}

interface Props {
  sheet: MonthSheet;
  /** The rows to draw. A sheet is cut into blocks, so that the days' numbers are never far away. */
  roster: MonthSheet['children'];
  /** The last block ends with the totals. */
  last: boolean;
  classId: string;
  today: LocalDate;
  scroll: SharedScroll;
}

/** Every cell of a day opens that day, so the column is one button: 31 stops for a keyboard instead of hundreds. */
function DayColumn({ day, roster, last, classId, today }: Omit<Props, 'sheet' | 'scroll'> & { day: SheetDay }) {
  const shared = useT('tally');
  const words = useT('attendanceWords');
  const formats = useFormats();
  const { row, cell, ...widths } = useMeasures();
  const idle = isIdle(day);
  const current = day.date === today;
  const style = [styles.column, { width: idle ? widths.idle : widths.day }, day.closed && styles.closed];

  const content = (
    <>
      <View style={[styles.head, { height: row }, day.forgotten && styles.forgotten, current && styles.today]}>
        <Text variant="small" color={current ? 'brightGold' : idle ? 'hint' : 'navy'} style={idle && styles.idle}>
          {Number(day.date.slice(8))}
        </Text>
        {!idle && (
          <Text variant="small" color={current ? 'brightGold' : 'secondary'}>
            {formats.date(day.date, 'weekdayShort').slice(0, 2)}
          </Text>
        )}
      </View>
      {!idle &&
        roster.map(({ id }) => {
          const kind = day.kinds.get(id);
          if (!kind) return <Cell key={id} size={cell} ink="hint" text={blankCode(day, id)} />;
          const { ink, tint } = tones[KIND_TONES[kind]];
          const text = kindCode(kind, formats.language);
          return <Cell key={id} size={cell} text={text} ink={ink} tint={day.future ? 'clear' : tint} />;
        })}
      {last && !idle && <Cell size={cell} text={presentOn(day)} tint="inset" />}
    </>
  );
  if (idle) {
    return (
      <View aria-hidden style={style}>
        {content}
      </View>
    );
  }
  const label = [
    formats.date(day.date, 'long'),
    day.closed && words('closed'),
    day.totals.notMarked > 0 && shared('notMarked', { count: day.totals.notMarked }),
  ];
  return (
    <Touch
      aria-label={label.filter(Boolean).join(', ')}
      onPress={() => router.push(`/class/${classId}/attendance?date=${day.date}`)}
      style={[style, styles.stretch]}
    >
      {content}
    </Touch>
  );
}

/** Names stay put while the days scroll. A name opens the child's page, which also reads each day aloud. */
export function SheetGrid({ sheet, scroll, ...block }: Props) {
  const t = useT('monthSheet');
  const formats = useFormats();
  const wide = useWide();
  const measures = useMeasures();
  const { language } = formats;
  const { roster, last, today } = block;
  const namesakes = namesakesIn(sheet.children);
  const line = [styles.name, { height: measures.row }];

  // The current month opens on its last few days, and another on its first with anything to show.
  const current = sheet.days.findIndex((day) => day.date === today);
  const passed = wide
    ? []
    : sheet.days.slice(
        0,
        Math.max(
          0,
          current - 3,
          sheet.days.findIndex((day) => !isIdle(day)),
        ),
      );
  const start = passed.reduce((sum, day) => sum + (isIdle(day) ? measures.idle : measures.day), 0);
  const scrolling = useScrollWith(scroll, start);

  return (
    <View style={styles.grid}>
      <View style={[styles.names, { width: measures.name }, wide && styles.wideNames]}>
        <View style={line}>
          <Text variant="label">{t('child')}</Text>
        </View>
        {roster.map((child) => {
          const born = namesakes.has(child.id) && formats.date(child.birthDate, 'numeric');
          const detail = [formats.rate(child.totals.rate), born].filter(Boolean).join(' · ');
          const totals = DAY_KINDS.map((kind) => `${kindName(kind, language)} ${child.totals[kind]}`);
          return (
            <Touch
              key={child.id}
              aria-label={[fullName(child), detail, ...totals].join(', ')}
              onPress={() => router.push(`/child/${child.id}`)}
              style={line}
            >
              <Text variant="small" color="navy" numberOfLines={1}>
                {fullName(child)}
              </Text>
              <Text variant="small" color="bronze" numberOfLines={1}>
                {detail}
              </Text>
            </Touch>
          );
        })}
        {last && (
          <View style={line}>
            <Text variant="small" color="navy">
              {t('total')}
            </Text>
            <Text variant="small" color="bronze">
              {formats.rate(sheet.totals.rate)}
            </Text>
          </View>
        )}
      </View>
      <ScrollView {...scrolling} horizontal style={styles.days} contentContainerStyle={styles.stretch}>
        {sheet.days.map((day) => (
          <DayColumn key={day.date} day={day} {...block} />
        ))}
        {DAY_KINDS.filter((kind) => sheet.totals[kind] > 0).map((kind) => (
          <View key={kind} aria-hidden style={[styles.column, styles.sum, { minWidth: measures.sum }]}>
            <Cell size={measures.cell} text={kindCode(kind, language)} {...tones[KIND_TONES[kind]]} />
            {roster.map((child) => (
              <Cell key={child.id} size={measures.cell} text={child.totals[kind] || null} />
            ))}
            {last && <Cell size={measures.cell} text={sheet.totals[kind]} />}
          </View>
        ))}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  grid: {
    flexDirection: 'row',
    overflow: 'hidden',
    borderRadius: radii.row,
    borderWidth: sizes.rim,
    borderColor: colors.rim,
    backgroundColor: colors.card,
  },
  names: { borderRightWidth: 1, borderColor: colors.gold },
  wideNames: { minWidth: '15%' },
  name: { justifyContent: 'center', paddingHorizontal: space.sm, borderBottomWidth: 1, borderColor: colors.divider },
  days: { flex: 1 },
  stretch: { flexGrow: 1 },
  column: { borderRightWidth: 1, borderColor: colors.divider },
  closed: { backgroundColor: colors.idle, borderColor: colors.white },
  idle: { fontSize: 10 },
  sum: { backgroundColor: colors.inset, borderColor: colors.rim },
  head: { alignItems: 'center', justifyContent: 'center', borderBottomWidth: 1, borderColor: colors.divider },
  forgotten: { backgroundColor: colors.amber },
  today: { backgroundColor: colors.navy },
  cell: { textAlign: 'center', borderBottomWidth: 1, borderColor: colors.divider },
});
