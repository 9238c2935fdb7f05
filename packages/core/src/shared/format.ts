import { LANGUAGE_TABLE, type Language } from '../locales/languages';
import { addDays, atUtcMidnight, withMidnightAsZero, type DateRange, type LocalDate } from './dates';

const DATE_STYLES = {
  /** 04/03/2027 */
  numeric: { day: '2-digit', month: '2-digit', year: 'numeric' },
  /** 4 Mar 2027 */
  medium: { day: 'numeric', month: 'short', year: 'numeric' },
  /** 4 March */
  dayMonth: { day: 'numeric', month: 'long' },
  /** Thu 4 Mar */
  short: { weekday: 'short', day: 'numeric', month: 'short' },
  /** Thursday 4 March */
  long: { weekday: 'long', day: 'numeric', month: 'long' },
  /** Thursday 4 March 2027 */
  full: { weekday: 'long', day: 'numeric', month: 'long', year: 'numeric' },
  /** March 2027 */
  month: { month: 'long', year: 'numeric' },
  /** Mar */
  monthShort: { month: 'short' },
  /** Thursday */
  weekday: { weekday: 'long' },
  /** Thu */
  weekdayShort: { weekday: 'short' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

const TIME = { hour: '2-digit', minute: '2-digit', hourCycle: 'h23' } satisfies Intl.DateTimeFormatOptions;
const INSTANT_STYLES = { time: TIME, dateTime: { day: 'numeric', month: 'short', ...TIME } } as const;
const A_SUNDAY = '2023-01-01';

export type DateStyle = keyof typeof DATE_STYLES;
export type Formats = ReturnType<typeof createFormats>;

function createFormats(language: Language) {
  const locale = LANGUAGE_TABLE[language].locale;
  const formatters = new Map<string, Intl.DateTimeFormat>();
  const collator = new Intl.Collator(locale, { numeric: true });
  const percent = new Intl.NumberFormat(locale, { style: 'percent', maximumFractionDigits: 1 });

  function formatter(style: string, options: Intl.DateTimeFormatOptions, timeZone: string | undefined) {
    const key = `${style} ${timeZone}`;
    const found = formatters.get(key) ?? new Intl.DateTimeFormat(locale, { ...options, timeZone });
    formatters.set(key, found);
    return found;
  }

  const date = (day: LocalDate, style: DateStyle = 'medium') =>
    formatter(style, DATE_STYLES[style], 'UTC').format(atUtcMidnight(day));

  return {
    language,
    locale,
    date,
    range: ({ from, to }: DateRange, style: DateStyle = 'short') =>
      from === to ? date(from, style) : `${date(from, style)} – ${date(to, style)}`,
    /** 1 is Monday. */
    weekday: (weekday: number, style: 'weekday' | 'weekdayShort' = 'weekdayShort') =>
      date(addDays(A_SUNDAY, weekday), style),
    instant: (at: string | number | Date, style: keyof typeof INSTANT_STYLES, timeZone?: string) =>
      withMidnightAsZero(formatter(style, INSTANT_STYLES[style], timeZone).format(new Date(at))),
    rate: (rate: number | null) => (rate === null ? '–' : percent.format(rate)),
    compare: (a: string, b: string) => collator.compare(a, b),
    /** Greek capitals drop their accents. */
    capitals: (text: string) => text.toLocaleUpperCase(language),
  };
}

const byLanguage = new Map<Language, Formats>();

/** Dates, rates and sort order in a language. Intl objects are slow to build, so each is built once. */
export function formatsFor(language: Language): Formats {
  const found = byLanguage.get(language) ?? createFormats(language);
  byLanguage.set(language, found);
  return found;
}
