import type { Language } from '../../locales/languages';
import { translator } from '../../locales/translator';
import type { DayKind, SheetDay } from './sheet';

const SIGNS = { present: '✓', notMarked: '?' };

/** What stands for each kind of day in a narrow cell. */
export const kindCode = (kind: DayKind, language: Language): string =>
  kind === 'present' || kind === 'notMarked' ? SIGNS[kind] : translator('dayCodes', language)(kind);

export const BLANK_CODES = { notEnrolled: '–', notBooked: '·' };

/** What stands in the cell of a child who has nothing to mark on a day. */
export function blankCode(day: SheetDay, childId: string): string | null {
  if (day.notBooked.has(childId)) return BLANK_CODES.notBooked;
  return day.closed || day.kinds.has(childId) ? null : BLANK_CODES.notEnrolled;
}

export const kindName = (kind: DayKind, language: Language): string =>
  kind === 'excluded' ? translator('monthSheet', language)(kind) : translator('attendanceWords', language)(kind);
