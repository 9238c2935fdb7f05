import type { Language } from '../locales/languages';
import { translator } from '../locales/translator';
import { formatsFor } from '../shared/format';
import type { Invitation, Occasion, WallClock } from './schema';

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

/** What a parent is told of an event whose time or place is no longer that of the first invitation. */
export function changeText({ change, open, answer }: Invitation, language: Language): string | undefined {
  if (!change) return undefined;
  const t = translator('eventWords', language);
  if (!change.earlierStart) return t('changed');
  const moved = t('moved', { when: momentText(change.earlierStart, language) });
  return open && !answer ? `${moved} ${t('answerAgain')}` : moved;
}

export const cancelledText = ({ title }: Occasion, language: Language): string =>
  translator('eventWords', language)('cancelled', { title });
