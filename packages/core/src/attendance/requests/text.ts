import type { Language } from '../../locales/languages';
import { translator } from '../../locales/translator';
import { daysBetween, type LocalDate } from '../../shared/dates';
import { formatsFor } from '../../shared/format';
import type { AbsenceRequest, RequestApproval } from '../schema';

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
  const words = translator('attendanceWords', language);
  const style = Math.abs(daysBetween(today, request.from)) > DAYS_WITHOUT_YEAR ? 'medium' : 'short';
  const days = words('days', { count: request.days.length }).replace(' ', '\u00a0');
  return [words(request.reason), formatsFor(language).range(request, style), days].join(' · ');
}
