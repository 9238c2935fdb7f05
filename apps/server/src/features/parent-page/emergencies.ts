import { places } from '@rollbook/core/contacts/places';
import { translator } from '@rollbook/core/locales/translator';
import { formatsFor } from '@rollbook/core/shared/format';
import { html } from '@rollbook/core/shared/html';
import { openEmergencies } from '#features/chat/reads';
import { live, written } from './parts';
import { isOn, type Visit } from './section';

/** The family's emergencies, for the top of the page: all that are open, or only those with something unread. */
export async function emergencies(visit: Visit, which: 'open' | 'unread') {
  const { app, db, parent, now, home } = visit;
  const t = translator('parentMessages', parent.language);
  const threads = isOn(visit, { module: 'chat' }) ? await openEmergencies(db, app, parent, now) : [];
  const cards = threads
    .filter((thread) => which === 'open' || thread.unread)
    .map(({ id, childName, timeZone, firstMessage: first }) => {
      const at = first && formatsFor(parent.language).instant(first.createdAt, 'dateTime', timeZone);
      return html`<section class="card emergency" role="alert">
        <div>
          <h2>${t('emergency', { child: childName })}</h2>
          ${first && html`<p>${first.authorName} · ${at}</p>`}
        </div>
        ${first && written(first.body)}
        <a class="button danger" href="${home}${places.thread(id)}">${t('answer')}</a>
      </section>`;
    });
  return live('emergencies', cards);
}
