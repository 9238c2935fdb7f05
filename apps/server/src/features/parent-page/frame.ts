import type { Language } from '@rollbook/core/locales/languages';
import { colors } from '@rollbook/core/shared/colors';
import { html, type Content } from '@rollbook/core/shared/html';
import { SCRIPT, STYLESHEET } from './assets';
import { emergencies } from './emergencies';
import type { Section, Visit } from './section';
import { today } from './sections/today';
import { tabBar } from './tabs';

const documentOf = (language: Language, title: string, body: Content) =>
  html`<!doctype html>
    <html lang="${language}">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
        <meta name="theme-color" content="${colors.amber}" />
        <title>${title}</title>
        <link rel="icon" href="/icon.svg" />
        <link rel="stylesheet" href="${STYLESHEET.address}" />
      </head>
      <body>
        ${body}
      </body>
    </html>`;

/** A page with one message, for when we do not know who is asking. */
export const messagePage = (language: Language, title: string, text: string) =>
  documentOf(
    language,
    title,
    html`<main>
      <div class="card">
        <h1>${title}</h1>
        <p>${text}</p>
      </div>
    </main>`,
  );

/** What surrounds every section: whose page it is, any emergency, and the tabs. */
export async function framed(visit: Visit, current: Section, content: Content) {
  const { language, name } = visit.parent;
  const institution = (await visit.db.institution()).name;
  return documentOf(
    language,
    `${current.title(language)} · ${institution}`,
    html`<header>
        <p class="label">${institution}</p>
        <h1>${current === today ? name : current.title(language)}</h1>
      </header>
      <main>${await emergencies(visit, current === today ? 'open' : 'unread')}${content}</main>
      ${await tabBar(visit, current)}
      <script src="${SCRIPT.address}" defer></script>`,
  );
}
