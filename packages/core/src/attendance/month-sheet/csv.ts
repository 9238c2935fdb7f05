import { fullName } from '../../children/names';
import type { Language } from '../../locales/languages';
import { translator } from '../../locales/translator';
import { csvOf } from '../../shared/csv';
import { DAY_KINDS, presentOn, type MonthSheet, type SheetDay, type Totals } from './sheet';
import { kindName } from './text';

/** A row per child and a column per day, in words, then the totals. Its last row counts who was present. */
export function sheetCsv(sheet: MonthSheet, language: Language): string {
  const t = translator('monthSheet', language);
  const words = translator('attendanceWords', language);

  function cell(day: SheetDay, childId: string) {
    const kind = day.kinds.get(childId);
    if (!kind && day.notBooked.has(childId)) return t('notBooked');
    if (!kind) return kind === null && day.closed ? words('closed') : null;
    return day.future ? t('planned', { kind: kindName(kind, language) }) : kindName(kind, language);
  }

  const figures = (totals: Totals) => [
    ...DAY_KINDS.map((kind) => totals[kind]),
    totals.rate === null ? null : Math.round(totals.rate * 1000) / 10,
  ];

  return csvOf(
    [
      [
        t('child'),
        t('birthDate'),
        ...sheet.days.map((day) => day.date),
        ...DAY_KINDS.map((kind) => kindName(kind, language)),
        `${words('rate')} (%)`,
      ],
      ...sheet.children.map((child) => [
        fullName(child),
        child.birthDate,
        ...sheet.days.map((day) => cell(day, child.id)),
        ...figures(child.totals),
      ]),
      [t('total'), null, ...sheet.days.map(presentOn), ...figures(sheet.totals)],
    ],
    language,
  );
}
