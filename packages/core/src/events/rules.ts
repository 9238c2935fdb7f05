import type { Occasion } from './schema';

type Timed = Pick<Occasion, 'start' | 'rsvpDeadline'>;

/** With no deadline, answers close at the start. */
const answersCloseAt = (event: Timed): string => event.rsvpDeadline ?? event.start;

export const takesAnswers = (event: Timed, now: Date): boolean => now.toISOString() <= answersCloseAt(event);

/** A wall-clock moment as the API takes it. */
export const joinMoment = ({ date, time }: Record<'date' | 'time', string>) => `${date}T${time}`;
