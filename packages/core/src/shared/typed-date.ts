import type { LocalDate } from './dates';
import { localDate } from './fields';

export type DateOrder = 'dmy' | 'mdy';

/** Reads a date as people type it: `4. 3. 2022`, `04/03/2022`, `2022.03.04.` or `2022-3-4`. Null if it is no real date. */
export function readTypedDate(text: string, order: DateOrder): LocalDate | null {
  const parts = /^(\d{1,4})[\s./-]+(\d{1,2})[\s./-]+(\d{1,4})\.?$/.exec(text.trim());
  if (!parts) return null;
  const [, a = '', b = '', c = ''] = parts;
  const [year, month, day] = a.length === 4 ? [a, b, c] : order === 'dmy' ? [c, b, a] : [c, a, b];
  return localDate.safeParse(`${year}-${month.padStart(2, '0')}-${day.padStart(2, '0')}`).data ?? null;
}
