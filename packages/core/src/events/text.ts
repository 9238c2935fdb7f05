import type { Language } from '../locales/languages';
import { translator } from '../locales/translator';
import { formatsFor } from '../shared/format';
import type { Occasion, WallClock } from './schema';

export const ANSWER_TONES = { yes: 'good', no: 'bad' } as const;

const momentText = ({ date, time }: WallClock, language: Language) =>
  `${formatsFor(language).date(date, 'full')}, ${time}`;

export function whenText({ local: { start, end } }: Occasion, language: Language): string {
  const until = start.date === end.date ? `–${end.time}` : ` – ${momentText(end, language)}`;
  return momentText(start, language) + until;
}

export const deadlineText = ({ local }: Occasion, open: boolean, language: Language): string =>
  translator('eventWords', language)(open ? 'answerBy' : 'closed', {
    when: momentText(local.rsvpDeadline ?? local.start, language),
  });
