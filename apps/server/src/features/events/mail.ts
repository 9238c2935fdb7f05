import { takesAnswers } from '@rollbook/core/events/rules';
import type { Occasion } from '@rollbook/core/events/schema';
import { deadlineText, eventWords, whenText } from '@rollbook/core/events/strings';
import { groupBy } from '@rollbook/core/shared/collections';
import { defineStrings, type Language } from '@rollbook/core/shared/strings';
import type { App } from '#platform/app';
import type { WriteScope } from '#platform/database/scope';
import { canMail, queueMail } from '#platform/outbox/mail';
import type { Guest } from './queries';

const strings = defineStrings('eventMail', {
  invitation: {
    en: 'Invitation: {{title}}',
    el: 'Πρόσκληση: {{title}}',
    cs: 'Pozvánka: {{title}}',
    hu: 'Meghívó: {{title}}',
  },
  reminder: {
    en: 'Reminder: {{title}}',
    el: 'Υπενθύμιση: {{title}}',
    cs: 'Připomínka: {{title}}',
    hu: 'Emlékeztető: {{title}}',
  },
  change: {
    en: 'New time or place: {{title}}',
    el: 'Αλλαγή ώρας ή τόπου: {{title}}',
    cs: 'Změna času nebo místa: {{title}}',
    hu: 'Új időpont vagy helyszín: {{title}}',
  },
  cancellation: {
    en: 'Cancelled: {{title}}',
    el: 'Ακυρώθηκε: {{title}}',
    cs: 'Zrušeno: {{title}}',
    hu: 'Elmarad: {{title}}',
  },
  how: {
    en: 'Answer under Invitations on your private page. Use the link that we gave you, or ask us for a new one.',
    el: 'Απαντήστε στις Προσκλήσεις της προσωπικής σας σελίδας. Χρησιμοποιήστε τον σύνδεσμο που σας δώσαμε ή ζητήστε μας νέο.',
    cs: 'Odpovězte na své soukromé stránce v části Pozvánky. Použijte odkaz, který od nás máte, nebo si řekněte o nový.',
    hu: 'Személyes oldalán, a Meghívók alatt válaszolhat. Használja a tőlünk kapott hivatkozást, vagy kérjen újat.',
  },
});

type Kind = 'invitation' | 'reminder' | 'change' | 'cancellation';

function letterOf(kind: Kind, event: Occasion, language: Language, institution: string, now: Date) {
  const t = strings.in(language);
  const { title } = event;
  const subject = t(kind, { title });
  const stands = kind !== 'cancellation';
  const paragraphs = [
    kind === 'reminder' ? eventWords.in(language)('reminder', { title }) : subject,
    [whenText(event, language), event.place].filter(Boolean).join('\n'),
    stands && event.description,
    stands && takesAnswers(event, now) && `${t('how')}\n${deadlineText(event, true, language)}`,
    institution,
  ];
  return { subject, text: paragraphs.filter(Boolean).join('\n\n') };
}

/** Writes to each guest who has an address, in her language, unless the event is over. Answers how many that was. */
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
