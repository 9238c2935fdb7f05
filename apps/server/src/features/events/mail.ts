import { takesAnswers } from '@rollbook/core/events/rules';
import type { Occasion } from '@rollbook/core/events/schema';
import { deadlineText, whenText } from '@rollbook/core/events/text';
import type { Language } from '@rollbook/core/locales/languages';
import { translator } from '@rollbook/core/locales/translator';
import { groupBy } from '@rollbook/core/shared/collections';
import type { App } from '#platform/app';
import type { WriteScope } from '#platform/database/scope';
import { canMail, queueMail } from '#platform/outbox/mail';
import type { Guest } from './queries';

type Kind = 'invitation' | 'reminder' | 'change' | 'cancellation';

function letterOf(kind: Kind, event: Occasion, language: Language, institution: string, now: Date) {
  const t = translator('eventMail', language);
  const { title } = event;
  const subject = t(kind, { title });
  const stands = kind !== 'cancellation';
  const paragraphs = [
    kind === 'reminder' ? translator('eventWords', language)('reminder', { title }) : subject,
    [whenText(event, language), event.place].filter(Boolean).join('\n'),
    stands && event.description,
    stands && takesAnswers(event, now) && `${t('how')}\n${deadlineText(event, true, language)}`,
    institution,
  ];
  return { subject, text: paragraphs.filter(Boolean).join('\n\n') };
}

/** Writes to each guest who has an address, in the guest's language, unless the event is over. Answers how many that was. */
export async function mailGuests(db: WriteScope, app: App, kind: Kind, event: Occasion, guests: Guest[], now: Date) {
  if (!canMail(app) || event.end < now.toISOString()) return 0;
  const { name } = await db.institution();
  const mails = [...groupBy(guests, (guest) => guest.language)].flatMap(([language, readers]) => {
    const letter = letterOf(kind, event, language, name, now);
    return readers.flatMap(({ id, email }) =>
      email ? { topic: `event.${kind}`, subjectId: id, to: email, ...letter } : [],
    );
  });
  await queueMail(db, app, mails);
  return mails.length;
}
