import type { Language } from '@rollbook/core/locales/languages';
import { translator } from '@rollbook/core/locales/translator';
import { chunks } from '@rollbook/core/shared/collections';
import { addDays, eachDay, weekdayOf, type DateRange, type LocalDate } from '@rollbook/core/shared/dates';
import { formatsFor } from '@rollbook/core/shared/format';
import { html } from '@rollbook/core/shared/html';
import type { loadFamilyDays } from '#features/attendance/history/family-days';
import { pill, type Tone } from './parts';

export type ChildDays = Awaited<ReturnType<typeof loadFamilyDays>>[number];
type FamilyDay = ChildDays['days'][number];

const FRIDAY = 5;

/** From the Monday of a period's first week to the Sunday of its last. */
export const wholeWeeks = ({ from, to }: DateRange): DateRange => ({
  from: addDays(from, 1 - weekdayOf(from)),
  to: addDays(to, 7 - weekdayOf(to)),
});

/** A day in a word or two. A day on which the child is expected and has no record has none. */
function stateOf(day: FamilyDay, language: Language): { tone: Tone; text: string } | undefined {
  const words = translator('attendanceWords', language);
  if (day.status === 'present') return { tone: 'good', text: words('present') };
  if (day.status === 'absent')
    return { tone: day.approval === 'requested' ? 'waiting' : 'bad', text: words(day.reason ?? 'absent') };
  if (!day.enrolled) return { tone: 'neutral', text: '–' };
  if (day.closed) return { tone: 'neutral', text: words('closed') };
  return day.booked ? undefined : { tone: 'neutral', text: translator('parentToday', language)('notBooked') };
}

/** Where a child is today, with the time if there is one. */
export function todayPill({ days, timeZone }: ChildDays, today: LocalDate, language: Language) {
  const t = translator('parentToday', language);
  const words = translator('attendanceWords', language);
  const at = (instant: string) => ({ time: formatsFor(language).instant(instant, 'time', timeZone) });
  const day = days.find(({ date }) => date === today);
  if (!day || (!day.enrolled && !day.status)) return pill('neutral', t('notEnrolled'));
  const visit = day.visits.at(-1);
  if (day.status === 'present' && day.wentHome)
    return pill('neutral', visit?.leftAt ? t('leftAt', at(visit.leftAt)) : words('wentHome'));
  if (day.status === 'present' && visit?.arrivedAt) return pill('good', t('hereSince', at(visit.arrivedAt)));
  const state = stateOf(day, language);
  return pill(state?.tone ?? 'waiting', state?.text ?? words('notMarked'));
}

function dayText(day: FamilyDay, timeZone: string, language: Language) {
  const time = (instant: string | null) => (instant ? formatsFor(language).instant(instant, 'time', timeZone) : '');
  const timed = day.status === 'present' ? day.visits.filter((visit) => visit.arrivedAt ?? visit.leftAt) : [];
  if (timed.length === 0) return html`<span>${stateOf(day, language)?.text}</span>`;
  return timed.map((visit) => html`<span>${time(visit.arrivedAt)}–<wbr />${time(visit.leftAt)}</span>`);
}

/** A row of days for each week of a period. A weekend day shows only if the child is expected or has a record on one. */
export function weekRows({ days, timeZone }: ChildDays, period: DateRange, today: LocalDate, language: Language) {
  const formats = formatsFor(language);
  const byDate = new Map(days.map((day) => [day.date, day]));
  const used = days
    .filter((day) => day.status !== null || (day.enrolled && day.booked && !day.closed))
    .map((day) => weekdayOf(day.date));
  const isShown = (date: LocalDate) => weekdayOf(date) <= FRIDAY || used.includes(weekdayOf(date));
  const isInside = (date: LocalDate) => date >= period.from && date <= period.to;

  function cell(date: LocalDate) {
    const day = byDate.get(date);
    if (!day || !isInside(date)) return html`<li aria-hidden="true"></li>`;
    const look = stateOf(day, language)?.tone ?? 'open';
    return html`<li class="${look}" ${date === today && html`aria-current="date"`}>
      <b>${formats.date(date, 'weekdayShort')} ${Number(date.slice(8))}</b>
      ${dayText(day, timeZone, language)}
    </li>`;
  }

  return chunks(eachDay(wholeWeeks(period)), 7)
    .map((week) => week.filter(isShown))
    .filter((week) => week.some(isInside))
    .map(
      (week) =>
        html`<ol class="week">
          ${week.map(cell)}
        </ol>`,
    );
}
