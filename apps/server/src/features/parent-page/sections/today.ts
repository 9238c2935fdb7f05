import type { OwnChild } from '@rollbook/core/attendance/requests/schema';
import { places } from '@rollbook/core/contacts/places';
import { translator } from '@rollbook/core/locales/translator';
import { unique } from '@rollbook/core/shared/collections';
import { earliest, latest, type LocalDate } from '@rollbook/core/shared/dates';
import { formatsFor } from '@rollbook/core/shared/format';
import { html } from '@rollbook/core/shared/html';
import { loadFamilyDays } from '#features/attendance/history/family-days';
import { listFamilyRequests, listOwnChildren } from '#features/attendance/requests/queries';
import { closedText, familyClosures } from '../closures';
import { todayPill, weekRows, wholeWeeks, type ChildDays } from '../days';
import { live, notice, plainCard } from '../parts';
import { isCurrent, requestCard } from '../requests';
import { isOn, type Section, type Visit } from '../section';
import { absences } from './absences';
import { languageChoice } from './more';

const MOST_REQUESTS = 6;
const MOST_CLOSURES = 5;

/** `record` is missing while Attendance is switched off. */
type Child = OwnChild & { record?: ChildDays };

function childrenCard(visit: Visit, children: Child[], date: LocalDate) {
  const { language } = visit.parent;
  const rows = children.map(
    ({ firstName, className, record, today }) =>
      html`<div class="child spread">
        <div>
          <h3>${firstName}</h3>
          <p class="hint">${className}</p>
        </div>
        ${record && todayPill(record, today, language)}
      </div>`,
  );
  const heading = translator('parentToday', language)('today', { date: formatsFor(language).date(date, 'dayMonth') });
  const ask = translator('parentAbsences', language)('ask');
  return plainCard([
    html`<h2 class="label">${heading}</h2>`,
    rows,
    isOn(visit, absences) && html`<a class="button main" href="${visit.home}${places.absences}">${ask}</a>`,
  ]);
}

async function requestCards(visit: Visit, children: OwnChild[]) {
  if (!isOn(visit, absences)) return [];
  const { items } = await listFamilyRequests(visit.db, visit.parent.parentId);
  const current = items
    .flatMap((request) => {
      const child = children.find(({ id }) => id === request.childId);
      return child && isCurrent(request, child) ? { request, child } : [];
    })
    .sort((a, b) => a.request.from.localeCompare(b.request.from));
  const all = translator('parentToday', visit.parent.language)('allRequests');
  return [
    current.slice(0, MOST_REQUESTS).map(({ request, child }) => requestCard(visit, request, child, { others: items })),
    current.length > MOST_REQUESTS &&
      html`<a class="button secondary" href="${visit.home}${places.absences}">${all}</a>`,
  ];
}

async function closureCards({ db, parent: { parentId, language } }: Visit, today: LocalDate) {
  const closures = await familyClosures(db, today).where('parentId', '=', parentId).limit(MOST_CLOSURES).execute();
  const locations = await db.from('locations').select('id').limit(2).execute();
  return closures.map(
    (closure) =>
      html`<section class="card quiet">
        <h2>${closedText(closure, language)}</h2>
        <p>${closure.name}${locations.length > 1 && ` · ${closure.place}`}</p>
      </section>`,
  );
}

function weekCard({ parent: { language }, home }: Visit, { id, firstName, today, record }: Child) {
  if (!record) return null;
  const t = translator('parentToday', language);
  return plainCard([
    html`<div class="spread">
      <h2 class="label">${t('week', { child: firstName })}</h2>
      <a class="aside" href="${home}/month?child=${id}">${t('month')}</a>
    </div>`,
    weekRows(record, wholeWeeks({ from: today, to: today }), today, language),
  ]);
}

async function cardsOf(visit: Visit) {
  const { db, now } = visit;
  const { parentId, language } = visit.parent;
  const all = await listOwnChildren(db, parentId, now);
  const enrolled = all.filter((child) => child.enrolled);
  if (enrolled.length === 0) return notice('neutral', translator('parentAbsences', language)('noChildren'));
  // Siblings at locations in different time zones may not share a date.
  const dates = unique(enrolled.map((child) => child.today));
  const period = wholeWeeks({ from: earliest(dates), to: latest(dates) });
  const records = isOn(visit, absences) ? await loadFamilyDays(db, parentId, period, now) : [];
  const children = enrolled.map((child) => ({ ...child, record: records.find(({ childId }) => childId === child.id) }));
  return [
    childrenCard(visit, children, earliest(dates)),
    await requestCards(visit, all),
    await closureCards(visit, earliest(dates)),
    children.map((child) => weekCard(visit, child)),
  ];
}

export const today: Section = {
  name: 'today',
  title: (language) => translator('parentToday', language)('title'),
  render: async (visit) => [live('today', await cardsOf(visit)), languageChoice(visit.parent.language)],
};
