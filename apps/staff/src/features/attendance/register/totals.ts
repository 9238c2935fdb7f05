import { standingOf } from '@rollbook/core/attendance/records';
import { tallyOf, type Tally } from '@rollbook/core/attendance/register/day-list';
import type { MarkValue } from '@rollbook/core/attendance/schema';
import type { Row } from './sheet';

/** A mark on its way to the disk. Its button and the totals answer at once, and "Pending" waits for the disk. */
export interface Tapped {
  key: string;
  value: MarkValue;
}

export interface Totals extends Tally {
  /** The children whom this class has in its care at the moment. */
  hereNow: number;
}

/** A new status ends whatever visit or hand-over the row had. */
const withTap = (row: Row, { key, value }: Tapped): Row =>
  row.key === key && row.mark?.status !== value.status
    ? { ...row, standing: standingOf(value, row.request), mark: undefined, awayWith: null }
    : row;

export function totalsOf(rowsByChild: Record<string, Row>, tapped: Tapped | null = null): Totals {
  const rows = Object.values(rowsByChild).map((row) => (tapped ? withTap(row, tapped) : row));
  const isHere = ({ standing, mark, awayWith }: Row) => standing?.status === 'present' && !mark?.wentHome && !awayWith;
  return { ...tallyOf(rows.filter((row) => !row.isGuest)), hereNow: rows.filter(isHere).length };
}
