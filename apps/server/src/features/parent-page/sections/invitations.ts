import { eventsApi } from '@rollbook/core/events/api';
import { ANSWERS, answerSchema, type Invitation, type Occasion } from '@rollbook/core/events/schema';
import { ANSWER_TONES, cancelledText, changeText, deadlineText, whenText } from '@rollbook/core/events/text';
import type { Language } from '@rollbook/core/locales/languages';
import { translator } from '@rollbook/core/locales/translator';
import { id, parseInput } from '@rollbook/core/shared/fields';
import { html } from '@rollbook/core/shared/html';
import { answerInvitation, countOpenInvitations, findInvitation, listInvitations } from '#features/events/invitations';
import { button, card, fitting, form, hidden, notice, pill, written } from '../parts';
import type { Section } from '../section';

function invitationCard(invitation: Invitation, language: Language) {
  const t = translator('invitationsPage', language);
  const words = translator('eventWords', language);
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
  const change = changeText(invitation, language);
  return card(invitation.title, [
    change && notice('waiting', change),
    open && !answer && reminder && notice('waiting', reminder.body),
    html`<p><strong>${whenText(invitation, language)}</strong><br />${invitation.place}</p>`,
    written(invitation.description),
    html`<div class="spread">${open && html`<h3>${t('question')}</h3>`}${standing}</div>`,
    open && html`<div class="chips">${choices}</div>`,
    html`<p class="hint">${deadlineText(invitation, open, language)}</p>`,
  ]);
}

const cancelledCard = (event: Occasion, language: Language) =>
  card(event.title, [
    html`<p class="notice bad">${cancelledText(event, language)}</p>`,
    html`<p><s>${whenText(event, language)}</s></p>`,
  ]);

export const invitations: Section = {
  name: 'invitations',
  module: 'events',
  title: (language) => translator('invitationsPage', language)('title'),
  count: ({ db, parent, now }) => countOpenInvitations(db, parent.parentId, now),

  async render({ db, parent, now, query }) {
    const { language } = parent;
    const t = translator('invitationsPage', language);
    const { when = 'upcoming', cursor } = eventsApi.parentList.query.catch({}).parse(Object.fromEntries(query));
    const { items, next, cancelled = [] } = await listInvitations(db, parent, { when, cursor }, now);
    const askedId = query.get('event');
    const asked = askedId && (await findInvitation(db, parent, askedId, now));
    const calledOff = cancelled.find((event) => event.id === askedId);
    const one = asked ? invitationCard(asked, language) : calledOff && cancelledCard(calledOff, language);
    if (one) return [one, html`<a class="button secondary" href="?when=upcoming">${t('all')}</a>`];

    const { cards, cutAfter } = fitting(items, (each) => invitationCard(each, language));
    const further = cutAfter ? `${cutAfter.start}_${cutAfter.id}` : next;
    const other = when === 'past' ? 'upcoming' : 'past';
    return [
      cancelled.map((event) => cancelledCard(event, language)),
      cards.length + cancelled.length > 0 ? cards : notice('neutral', t('none')),
      further && html`<a class="button secondary" href="?when=${when}&cursor=${further}">${t('more')}</a>`,
      html`<a class="button secondary" href="?when=${other}">${translator('eventWords', language)(other)}</a>`,
    ];
  },

  actions: {
    rsvp: {
      done: (language) => translator('invitationsPage', language)('answered'),
      async run({ db, parent, now }, posted) {
        const { answer } = parseInput(answerSchema, Object.fromEntries(posted));
        await answerInvitation(db, parent.parentId, parseInput(id, posted.get('eventId')), answer, now);
      },
    },
  },
};
