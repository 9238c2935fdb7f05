import { LANGUAGE_TABLE, LANGUAGES, type Language } from '@rollbook/core/locales/languages';
import { translator } from '@rollbook/core/locales/translator';
import { colors } from '@rollbook/core/shared/colors';
import { html, type Content } from '@rollbook/core/shared/html';
import { form } from './parts';
import type { Section, Visit } from './section';

export const STYLESHEET_PATH = '/p/style.css';
export const LANGUAGE_ACTION = 'language';

const documentOf = (language: Language, title: string, body: Content) =>
  html`<!doctype html>
    <html lang="${language}">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <meta name="theme-color" content="${colors.amber}" />
        <title>${title}</title>
        <link rel="icon" href="/icon.svg" />
        <link rel="stylesheet" href="${STYLESHEET_PATH}" />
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

/** What surrounds every section: whose page it is, the other sections, and the choice of language. */
export async function framed(
  { db, parent, home }: Visit,
  sections: Section[],
  current: Section | undefined,
  content: Content,
) {
  const { language } = parent;
  const t = translator('parentPage', language);
  const institution = (await db.institution()).name;
  const links = sections.map(
    (each) =>
      html`<a class="chip" href="${home}/${each.name}" ${each === current && html`aria-current="page"`}
        >${each.title(language)}</a
      >`,
  );
  const languages = LANGUAGES.map(
    (each) =>
      html`<button
        class="chip"
        name="language"
        value="${each}"
        lang="${each}"
        ${each === language && html`aria-current="true"`}
      >
        ${LANGUAGE_TABLE[each].name}
      </button>`,
  );
  return documentOf(
    language,
    current ? `${current.title(language)} · ${institution}` : institution,
    html`<header>
        <h1>${institution}</h1>
        <p>${parent.name}</p>
      </header>
      ${links.length > 1 && html`<nav class="chips" aria-label="${t('sections')}">${links}</nav>`}
      <main>${content}</main>
      <footer>
        ${form(LANGUAGE_ACTION, html`<div class="chips" role="group" aria-label="${t('language')}">${languages}</div>`)}
        <p>${t('keepPrivate')}</p>
      </footer>`,
  );
}
