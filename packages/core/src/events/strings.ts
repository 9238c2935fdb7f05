import { formatsFor } from '../shared/format';
import { defineStrings, type Language } from '../shared/strings';
import type { Occasion, WallClock } from './schema';

/** What the app, the parent's page and mail all say. */
export const eventWords = defineStrings('eventWords', {
  yes: { en: 'Yes', el: 'Ναι', cs: 'Ano', hu: 'Igen' },
  no: { en: 'No', el: 'Όχι', cs: 'Ne', hu: 'Nem' },
  noAnswer: { en: 'No answer', el: 'Χωρίς απάντηση', cs: 'Bez odpovědi', hu: 'Nincs válasz' },
  upcoming: { en: 'Upcoming', el: 'Προσεχείς', cs: 'Nadcházející', hu: 'Közelgő' },
  past: { en: 'Past', el: 'Περασμένες', cs: 'Proběhlé', hu: 'Korábbi' },
  answerBy: {
    en: 'Answers close {{when}}',
    el: 'Απαντήσεις έως {{when}}',
    cs: 'Odpovědi do: {{when}}',
    hu: 'Válaszadási határidő: {{when}}',
  },
  closed: {
    en: 'Answers closed {{when}}',
    el: 'Οι απαντήσεις έκλεισαν: {{when}}',
    cs: 'Odpovědi uzavřeny: {{when}}',
    hu: 'A válaszadás lezárult: {{when}}',
  },
  reminder: {
    en: 'You have not answered the invitation to “{{title}}” yet. Please let us know whether you are coming.',
    el: 'Δεν έχετε απαντήσει ακόμη στην πρόσκληση «{{title}}». Πείτε μας αν θα έρθετε.',
    cs: 'Na pozvánku „{{title}}“ jste zatím neodpověděli. Dejte nám prosím vědět, zda přijdete.',
    hu: 'Még nem válaszolt erre a meghívóra: „{{title}}”. Kérjük, jelezze, hogy eljön-e.',
  },
});

export const ANSWER_TONES = { yes: 'good', no: 'bad' } as const;

const momentText = ({ date, time }: WallClock, language: Language) =>
  `${formatsFor(language).date(date, 'full')}, ${time}`;

export function whenText({ local: { start, end } }: Occasion, language: Language): string {
  const until = start.date === end.date ? `–${end.time}` : ` – ${momentText(end, language)}`;
  return momentText(start, language) + until;
}

export const deadlineText = ({ local }: Occasion, open: boolean, language: Language): string =>
  eventWords.in(language)(open ? 'answerBy' : 'closed', {
    when: momentText(local.rsvpDeadline ?? local.start, language),
  });
