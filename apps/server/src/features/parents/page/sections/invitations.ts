import { eventsApi } from '@rollbook/core/events/api';
import { ANSWERS, answerSchema, type Invitation } from '@rollbook/core/events/schema';
import { ANSWER_TONES, deadlineText, eventWords, whenText } from '@rollbook/core/events/strings';
import { id, parseInput } from '@rollbook/core/shared/fields';
import { html } from '@rollbook/core/shared/html';
import { defineStrings, type Language } from '@rollbook/core/shared/strings';
import { answerInvitation, listInvitations } from '#features/events/invitations';
import { button, card, form, hidden, notice, pill, written } from '../parts';
import type { Section } from '../section';

const strings = defineStrings('invitationsPage', {
  title: { en: 'Invitations', el: 'Προσκλήσεις', cs: 'Pozvánky', hu: 'Meghívók' },
  none: {
    en: 'There are no invitations here.',
    el: 'Δεν υπάρχουν προσκλήσεις εδώ.',
    cs: 'Nejsou tu žádné pozvánky.',
    hu: 'Itt nincs meghívó.',
  },
  question: { en: 'Are you coming?', el: 'Θα έρθετε;', cs: 'Přijdete?', hu: 'Eljön?' },
  yours: {
    en: 'Your answer: {{answer}}',
    el: 'Η απάντησή σας: {{answer}}',
    cs: 'Vaše odpověď: {{answer}}',
    hu: 'Az Ön válasza: {{answer}}',
  },
  answered: {
    en: 'Thank you, we have your answer.',
    el: 'Ευχαριστούμε, λάβαμε την απάντησή σας.',
    cs: 'Děkujeme, vaši odpověď máme.',
    hu: 'Köszönjük, megkaptuk a válaszát.',
  },
  more: { en: 'More', el: 'Περισσότερες', cs: 'Další', hu: 'Továbbiak' },
});

function invitationCard(invitation: Invitation, language: Language) {
  const t = strings.in(language);
  const words = eventWords.in(language);
  const { answer, open, reminder } = invitation;
  const choices = ANSWERS.map((each) =>
    form('rsvp', [
      hidden('eventId', invitation.id),
      hidden('answer', each),
      button(each === answer ? 'action' : 'secondary', words(each)),
    ]),
  );
  const standing = answer
    ? pill(ANSWER_TONES[answer], t('yours', { answer: words(answer) }))
    : pill('waiting', words('noAnswer'));
  return card(invitation.title, [
    open && !answer && reminder && notice('waiting', reminder.body),
    html`<p><strong>${whenText(invitation, language)}</strong><br />${invitation.place}</p>`,
    written(invitation.description),
    html`<div class="spread">${open && html`<h3>${t('question')}</h3>`}${standing}</div>`,
    open && html`<div class="chips">${choices}</div>`,
    html`<p class="hint">${deadlineText(invitation, open, language)}</p>`,
  ]);
}

export const invitations: Section = {
  name: 'invitations',
  module: 'events',
  title: (language) => strings.in(language)('title'),

  async render({ db, parent, now, query }) {
    const { language } = parent;
    const t = strings.in(language);
    const { when = 'upcoming', cursor } = eventsApi.parentList.query.catch({}).parse(Object.fromEntries(query));
    const { items, next } = await listInvitations(db, parent, { when, cursor }, now);
    const other = when === 'past' ? 'upcoming' : 'past';
    return [
      items.length > 0 ? items.map((each) => invitationCard(each, language)) : notice('neutral', t('none')),
      next && html`<a class="button secondary" href="?when=${when}&cursor=${next}">${t('more')}</a>`,
      html`<a class="button secondary" href="?when=${other}">${eventWords.in(language)(other)}</a>`,
    ];
  },

  actions: {
    rsvp: {
      done: (language) => strings.in(language)('answered'),
      async run({ db, parent, now }, posted) {
        const { answer } = parseInput(answerSchema, Object.fromEntries(posted));
        await answerInvitation(db, parent.parentId, parseInput(id, posted.get('eventId')), answer, now);
      },
    },
  },
};
