import { fullName } from '../../children/names';
import { translator } from '../../locales/translator';
import type { CsvCell } from '../../shared/csv';
import type { LocalDate } from '../../shared/dates';
import type { Formats } from '../../shared/format';
import { DAY_KINDS } from '../month-sheet/sheet';
import { kindName } from '../month-sheet/text';
import { REASONS } from '../schema';
import {
  exportTotalsOf,
  hoursOf,
  minutesOf,
  sumOfTotals,
  type ExportChild,
  type ExportDay,
  type ExportTotals,
} from './days';

const STATES = ['present', 'absent', 'notMarked', 'requested', 'approved', 'rejected', ...REASONS] as const;

/** The columns that the CSV file and the printed sheet share, and the totals of the children written so far. */
export function exportColumns(formats: Formats, dateText: (date: LocalDate) => string) {
  const { language } = formats;
  const t = translator('attendanceExport', language);
  const sheetText = translator('monthSheet', language);
  const words = translator('attendanceWords', language);
  // A look-up in the catalogue is slow, and a location's year has 100,000 cells.
  const stateText = new Map<string | null | undefined, string>(STATES.map((state) => [state, words(state)]));
  const noDeparture = t('noDeparture');
  const written: { who: CsvCell[]; totals: ExportTotals }[] = [];

  function dayCells({ date, className, timeZone, standing, visits }: ExportDay): CsvCell[] {
    const timeOf = (instant: string | null) => (instant ? formats.instant(instant, 'time', timeZone) : '');
    const times = visits.map(({ arrivedAt, leftAt }) => ({ from: timeOf(arrivedAt), to: timeOf(leftAt) }));
    const last = times.at(-1);
    const minutes = minutesOf(visits);
    const between = times.slice(1).map(({ from }, index) => `${times[index]?.to || '?'}–${from || '?'}`);
    return [
      dateText(date),
      className,
      ...[standing?.status ?? 'notMarked', standing?.reason, standing?.approval].map(
        (state) => stateText.get(state) ?? null,
      ),
      times[0]?.from ?? null,
      last?.from && !last.to ? noDeparture : (last?.to ?? null),
      between.join(', '),
      minutes === null ? null : hoursOf(minutes),
    ];
  }

  const totalCells = (totals: ExportTotals): CsvCell[] => [
    ...DAY_KINDS.map((kind) => totals[kind]),
    totals.rate === null ? null : Math.round(totals.rate * 1000) / 10,
    hoursOf(totals.minutes),
    totals.untimed,
  ];

  const childHeads = [sheetText('child'), sheetText('birthDate')];
  return {
    childHeads,
    dayHeads: (
      ['date', 'class', 'status', 'reason', 'approval', 'arrived', 'left', 'outBetween', 'hours'] as const
    ).map((key) => t(key)),
    totalHeads: [
      ...childHeads,
      ...DAY_KINDS.map((kind) => kindName(kind, language)),
      `${words('rate')} (%)`,
      t('hours'),
      t('untimed'),
    ],
    /** A child's name and rows. The child's totals are kept for `totalRows`. */
    take(child: ExportChild) {
      const who = [fullName(child), dateText(child.birthDate)];
      written.push({ who, totals: exportTotalsOf(child.days) });
      return { who, rows: child.days.map(dayCells) };
    },
    /** A row for each child, and unless there is only one, a row for all. */
    totalRows(): CsvCell[][] {
      const all = { who: [sheetText('total'), null], totals: sumOfTotals(written.map((each) => each.totals)) };
      return (written.length === 1 ? written : [...written, all]).map(({ who, totals }) => [
        ...who,
        ...totalCells(totals),
      ]);
    },
  };
}
