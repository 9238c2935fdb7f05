import { addDays, type LocalDate } from '../shared/dates';
import { DATE_ORDERS, readTypedDate, type DateOrder } from '../shared/typed-date';
import type { Question } from './schema';

const SPREADSHEET_EPOCH = '1899-12-30';

export function readBirthDate(cell: string, order: DateOrder, today: LocalDate): LocalDate | null {
  const serial = /^(\d{5})([.,]\d+)?$/.exec(cell)?.[1];
  if (serial) return addDays(SPREADSHEET_EPOCH, Number(serial));
  return readTypedDate(cell, order, Number(today.slice(0, 4)));
}

/** The order that the dates themselves prove, or else a question. A two-digit year comes first only in Hungarian. */
export function findDateOrder(
  cells: string[],
  today: LocalDate,
  country: string | null,
): { order: DateOrder; question?: Question } {
  const mayBeYearFirst = cells.some(
    (cell) => /^\d\d\D+\d*\D+\d\d?\.?$/.test(cell) && (country === 'HU' || cell.endsWith('.')),
  );
  const orders = DATE_ORDERS.filter((order) => order !== 'ymd' || mayBeYearFirst);
  const dates = [...new Set(cells)]
    .map((cell) => ({ cell, by: new Map(orders.map((order) => [order, readBirthDate(cell, order, today)])) }))
    .filter(({ by }) => [...by.values()].some(Boolean));
  const fitting = orders.filter((order) => dates.every(({ by }) => by.get(order)));
  const open = fitting.length > 0 ? fitting : orders;
  const [order = 'dmy'] = open;
  const disputed = dates.filter(({ by }) => open.some((other) => by.get(other) !== by.get(order)));
  const example = disputed.find(({ by }) => open.every((each) => by.get(each))) ?? disputed[0];
  if (!example) return { order };
  const options = open.map((value) => ({ value, reading: [example.by.get(value) ?? []].flat() }));
  return { order, question: { field: 'dateOrder', example: example.cell, options } };
}
