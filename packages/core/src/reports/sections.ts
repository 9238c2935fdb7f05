import { translator } from '../locales/translator';
import { colors } from '../shared/colors';
import type { LocalDate } from '../shared/dates';
import type { Formats } from '../shared/format';
import { formatMoney } from '../shared/money';
import type { ActivityReport, AttendanceReport, FinancialReport } from './api';

export interface Chart {
  labels: string[];
  /** Each has a value per label. They only size the bars; the exact figures are in the table. */
  series: { name: string; color: string; values: number[] }[];
}

/** One part of a report in the reader's language. The screen and the PDF both draw it, so they cannot differ. */
export interface Section {
  title: string;
  tiles?: { label: string; value: string; navy?: boolean }[];
  chart?: Chart;
  table?: { head: string[]; rows: string[][]; total: string[] };
  note?: string;
}

const AMOUNTS = [
  { kind: 'issued', color: colors.navy },
  { kind: 'paid', color: colors.gold },
  { kind: 'overdue', color: colors.bad },
] as const;

const totalLabel = ({ language }: Formats) => translator('monthSheet', language)('total');

export function invoicesSection({ items, total, currency }: FinancialReport, formats: Formats): Section {
  const t = translator('reports', formats.language);
  const title = t('invoices');
  if (Object.values(total).every((amount) => Number(amount) === 0)) return { title, note: t('noInvoices') };
  const money = (amount: string) => formatMoney(amount, currency, formats.language);
  const amountsOf = (figures: typeof total) => AMOUNTS.map(({ kind }) => money(figures[kind]));
  const firstOf = (month: string) => `${month}-01` as LocalDate;
  return {
    title,
    tiles: AMOUNTS.map(({ kind }) => ({ label: t(kind), value: money(total[kind]), navy: kind === 'issued' })),
    chart: {
      labels: items.map(({ month }) =>
        items.length > 12 ? `${month.slice(5)}/${month.slice(2, 4)}` : formats.date(firstOf(month), 'monthShort'),
      ),
      series: AMOUNTS.map(({ kind, color }) => ({
        name: t(kind),
        color,
        values: items.map((item) => Number(item[kind])),
      })),
    },
    table: {
      head: [t('month'), ...AMOUNTS.map(({ kind }) => t(kind))],
      rows: items.map((item) => [formats.date(firstOf(item.month), 'month'), ...amountsOf(item)]),
      total: [totalLabel(formats), ...amountsOf(total)],
    },
    note: t('invoicesNote'),
  };
}

/** Each class is followed by the name of its location, if that is among `locations`. */
export function attendanceSection(
  { items, total }: AttendanceReport,
  formats: Formats,
  locations: readonly { id: string; name: string }[],
): Section {
  const t = translator('reports', formats.language);
  const title = t('attendance');
  if (items.length === 0) return { title, note: t('noClasses') };
  const withLessons = total.lessons.rate !== null;
  const figuresOf = ({ present, absent, rate, lessons }: typeof total) => [
    String(present),
    String(absent),
    formats.rate(rate),
    ...(withLessons ? [formats.rate(lessons.rate)] : []),
  ];
  const nameOf = ({ className, locationId, archived }: (typeof items)[number]) =>
    [className, locations.find(({ id }) => id === locationId)?.name, archived && t('archived')]
      .filter(Boolean)
      .join(' · ');
  const rate = translator('attendanceWords', formats.language)('rate');
  return {
    title,
    table: {
      head: [t('class'), t('present'), t('absent'), rate, ...(withLessons ? [t('inLessons')] : [])],
      rows: [...items]
        .sort((a, b) => formats.compare(a.className, b.className))
        .map((item) => [nameOf(item), ...figuresOf(item)]),
      total: [totalLabel(formats), ...figuresOf(total)],
    },
    note: t('attendanceNote'),
  };
}

export function postsSection({ weeks }: ActivityReport, formats: Formats): Section {
  const t = translator('reports', formats.language);
  const title = t('postsPerWeek');
  const values = weeks.map(({ posts }) => posts);
  const total = values.reduce((sum, posts) => sum + posts, 0);
  if (total === 0) return { title, note: t('noPosts') };
  return {
    title,
    chart: {
      labels: weeks.map(({ from }) => formats.date(from, 'dayMonth')),
      series: [{ name: t('posts'), color: colors.navy, values }],
    },
    table: {
      head: [t('week'), t('posts')],
      rows: weeks.map((week) => [formats.range(week, 'medium'), String(week.posts)]),
      total: [totalLabel(formats), String(total)],
    },
  };
}

export function rsvpSection({ rsvps }: ActivityReport, formats: Formats): Section {
  const t = translator('reports', formats.language);
  const words = translator('eventWords', formats.language);
  const title = t('rsvps');
  if (rsvps.rate === null) return { title, note: t('noInvitations') };
  const counts = (['yes', 'no', 'noAnswer'] as const).map((key) => ({ label: words(key), value: String(rsvps[key]) }));
  const rate = { label: t('rsvpRate'), value: formats.rate(rsvps.rate), navy: true };
  return { title, tiles: [...counts, rate], note: t('rsvpsNote') };
}
