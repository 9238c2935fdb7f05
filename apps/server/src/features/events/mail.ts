import { places } from '@rollbook/core/contacts/places';
import { takesAnswers } from '@rollbook/core/events/rules';
import type { Occasion } from '@rollbook/core/events/schema';
import { cancelledText, deadlineText, whenText } from '@rollbook/core/events/text';
import type { Language } from '@rollbook/core/locales/languages';
import { translator } from '@rollbook/core/locales/translator';
import { groupBy } from '@rollbook/core/shared/collections';
import { mailParents } from '#features/contacts/mail';
import type { App } from '#platform/app';
import type { WriteScope } from '#platform/database/scope';
import type { Guest } from './queries';

type Kind = 'invitation' | 'reminder' | 'change' | 'move' | 'cancellation';

function letterOf(kind: Kind, event: Occasion, language: Language, now: Date) {
  const t = translator('eventMail', language);
  const { title } = event;
  const subject = kind === 'cancellation' ? cancelledText(event, language) : t(kind, { title });
  const stands = kind !== 'cancellation';
  const paragraphs = [
    kind === 'reminder' ? translator('eventWords', language)('reminder', { title }) : subject,
    [whenText(event, language), event.place].filter(Boolean).join('\n'),
    kind === 'move' && takesAnswers(event, now) && translator('eventWords', language)('answerAgain'),
    stands && event.description,
    stands && takesAnswers(event, now) && deadlineText(event, true, language),
  ];
  return { subject, text: paragraphs.filter(Boolean).join('\n\n') };
}

/** Writes to each guest who has an address, in the guest's language, unless the event is over. Answers how many that was. */
export async function mailGuests(db: WriteScope, app: App, kind: Kind, event: Occasion, guests: Guest[], now: Date) {
  if (event.end < now.toISOString()) return 0;
  const filing = { topic: `event.${kind}`, place: places.event(event.id) };
  const mails = [...groupBy(guests, (guest) => guest.language)].flatMap(([language, readers]) => {
    const letter = letterOf(kind, event, language, now);
    return readers.map(({ id }) => ({ ...filing, parentId: id, write: () => letter }));
  });
  return (await mailParents(db, app, mails)).length;
}
