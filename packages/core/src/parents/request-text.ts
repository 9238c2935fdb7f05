import type { AbsenceRequest, RequestApproval } from '../attendance/schema';
import { attendanceWords } from '../attendance/strings';
import { daysBetween, type LocalDate } from '../shared/dates';
import { formatsFor } from '../shared/format';
import { defineStrings, type Language } from '../shared/strings';

/** What the staff's and the parent's forms call a request's fields. */
export const requestFields = defineStrings('requestFields', {
  from: { en: 'First day', el: 'Πρώτη ημέρα', cs: 'První den', hu: 'Első nap' },
  to: { en: 'Last day', el: 'Τελευταία ημέρα', cs: 'Poslední den', hu: 'Utolsó nap' },
  toHint: {
    en: 'Leave it empty for a single day',
    el: 'Αφήστε το κενό για μία μόνο ημέρα',
    cs: 'Pro jediný den nechte prázdné',
    hu: 'Egyetlen nap esetén hagyja üresen',
  },
  reason: { en: 'Reason', el: 'Αιτία', cs: 'Důvod', hu: 'Ok' },
  note: {
    en: 'Note (optional)',
    el: 'Σημείωση (προαιρετικά)',
    cs: 'Poznámka (nepovinné)',
    hu: 'Megjegyzés (nem kötelező)',
  },
});

export const APPROVAL_TONES = {
  requested: 'waiting',
  approved: 'good',
  rejected: 'bad',
  withdrawn: 'neutral',
} as const satisfies Record<RequestApproval, string>;

const DAYS_WITHOUT_YEAR = 180;

/** "Holiday · Mon 8 Mar – Fri 12 Mar · 5 days". Distant dates name their year, so that a mistyped one shows. */
export function describeRequest(
  request: Pick<AbsenceRequest, 'reason' | 'from' | 'to' | 'days'>,
  language: Language,
  today: LocalDate,
) {
  const words = attendanceWords.in(language);
  const style = Math.abs(daysBetween(today, request.from)) > DAYS_WITHOUT_YEAR ? 'medium' : 'short';
  const days = words('days', { count: request.days.length }).replace(' ', '\u00a0');
  return [words(request.reason), formatsFor(language).range(request, style), days].join(' · ');
}
