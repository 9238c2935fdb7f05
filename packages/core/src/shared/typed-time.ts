import { searchable } from './text';

/** The words for before and after noon in English, Greek, Czech and Hungarian, without dots or accents. */
const MORNING = /^(am?|πμ|dop|de)$/;
const AFTERNOON = /^(pm?|μμ|odp|du)$/;
/** "O'clock", which says nothing about the half of the day. */
const PADDING = /^(h|hod|ora)?$/;

const TYPED = /^(\D*?)(\d{1,2})(?:(?:\s*[:.,h]\s*|\s+)?([0-5]\d)(?::00)?)?(\D*)$/;

/** Reads a time as people type it (`9`, `9.30`, `930`, `9:30 pm`, `du. 3`) into `HH:mm`. Null when it is not one. */
export function readTypedTime(text: string): string | null {
  const [, before = '', hours, minutes = '00', after = ''] = TYPED.exec(searchable(text)) ?? [];
  if (!hours) return null;
  const word = `${before}${after}`.replace(/[.\s]/g, '');
  let hour = Number(hours);
  if (MORNING.test(word) && hour <= 12) hour %= 12;
  else if (AFTERNOON.test(word) && hour > 0) hour = hour < 12 ? hour + 12 : hour;
  else if (!PADDING.test(word)) return null;
  return hour < 24 ? `${String(hour).padStart(2, '0')}:${minutes}` : null;
}
