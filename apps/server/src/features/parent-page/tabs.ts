import { translator } from '@rollbook/core/locales/translator';
import { html } from '@rollbook/core/shared/html';
import { badge, live } from './parts';
import { isOn, type Section, type Visit } from './section';
import { invitations } from './sections/invitations';
import { messages } from './sections/messages';
import { month } from './sections/month';
import { more } from './sections/more';
import { news } from './sections/news';
import { today } from './sections/today';
import { absences } from './sections/absences';

/** Each icon is a path of lines on a square of 24. */
const TABS = [
  { section: today, icon: 'M3 11l9-8 9 8M5 10v10h5v-6h4v6h5V10' },
  { section: news, icon: 'M3 4h18v16H3zM7 8h4v4H7zM15 8h2M15 12h2M7 16h10' },
  { section: messages, icon: 'M3 4h18v13H9l-5 4v-4H3z' },
  { section: invitations, icon: 'M4 5h16v16H4zM8 2v5M16 2v5M8 14l3 3 5-6' },
  { section: more, icon: 'M4 6h16M4 12h16M4 18h16' },
];

function tabOf(current: Section) {
  if (current === absences || current === month) return today;
  return TABS.some(({ section }) => section === current) ? current : more;
}

/** The bar at the foot of the page, with a count on each tab that holds something new. */
export async function tabBar(visit: Visit, current: Section) {
  const { language } = visit.parent;
  const links = [];
  for (const { section, icon } of TABS.filter((tab) => isOn(visit, tab.section))) {
    const count = (await section.count?.(visit)) ?? 0;
    links.push(
      html`<a href="${visit.home}/${section.name}" ${section === tabOf(current) && html`aria-current="page"`}>
        <svg viewBox="0 0 24 24" aria-hidden="true"><path d="${icon}" /></svg>
        <span>${section.title(language)}</span> ${badge(count)}
      </a>`,
    );
  }
  return html`<nav aria-label="${translator('parentPage', language)('sections')}">${live('tabs', links)}</nav>`;
}
