import { LANGUAGE_TABLE, LANGUAGES, type Language } from '@rollbook/core/locales/languages';
import { translator } from '@rollbook/core/locales/translator';
import { language as languageSchema, parseInput } from '@rollbook/core/shared/fields';
import { html } from '@rollbook/core/shared/html';
import { changeSettings, settingsOf } from '#features/contacts/settings';
import { flag } from '#platform/database/tables';
import { canMail } from '#platform/outbox/mail';
import { badge, button, card, form, hidden, live } from '../parts';
import { isOn, type Section, type Visit } from '../section';
import { absences } from './absences';
import { albums } from './albums';
import { invoices } from './invoices';

async function listed(visit: Visit) {
  const rows = [];
  for (const section of [albums, invoices, absences].filter((each) => isOn(visit, each)))
    rows.push({ section, count: (await section.count?.(visit)) ?? 0 });
  return rows;
}

/** Each language is named in itself, for a parent who cannot read the present one. */
export function languageChoice(language: Language) {
  const chips = LANGUAGES.map(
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
  const label = translator('parentPage', language)('language');
  return form('language', html`<div class="chips languages" role="group" aria-label="${label}">${chips}</div>`);
}

async function dailyMailCard({ db, parent: { parentId, language } }: Visit) {
  const t = translator('parentMore', language);
  const { dailyMail } = await settingsOf(db, parentId);
  return card(t('dailyMail'), [
    html`<p>${t(dailyMail ? 'isOn' : 'isOff')}</p>
      <p class="hint">${t('always')}</p>`,
    form('dailyMail', [
      hidden('wanted', dailyMail ? 'no' : 'yes'),
      button('secondary', t(dailyMail ? 'switchOff' : 'switchOn')),
    ]),
  ]);
}

export const more: Section = {
  name: 'more',
  title: (language) => translator('parentMore', language)('title'),
  count: async (visit) => (await listed(visit)).reduce((sum, { count }) => sum + count, 0),

  async render(visit) {
    const { language } = visit.parent;
    const t = translator('parentPage', language);
    const links = (await listed(visit)).map(
      ({ section, count }) =>
        html`<a class="card row" href="${visit.home}/${section.name}">${section.title(language)} ${badge(count)}</a>`,
    );
    return [
      live('sections', links),
      canMail(visit.app) && (await dailyMailCard(visit)),
      card(t('language'), languageChoice(language)),
      html`<p class="foot">${t('keepPrivate')}</p>`,
    ];
  },

  actions: {
    language: {
      async run({ db, parent }, posted) {
        const language = parseInput(languageSchema, posted.get('language'));
        await db.update('parents').set({ language }).where('id', '=', parent.parentId).execute();
      },
    },
    dailyMail: {
      done: (language) => translator('parentMore', language)('saved'),
      run: ({ db, parent }, posted) =>
        changeSettings(db, parent.parentId, { dailyMail: flag(posted.get('wanted') === 'yes') }),
    },
  },
};
