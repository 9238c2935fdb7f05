import { dateIn, type LocalDate } from '../shared/dates';
import type { Mark, Visit } from './schema';

/** A child who is back within this time never left: the departure was a slip. */
const SLIP_MS = 2 * 60_000;
/** A device's corrected clock may run ahead of the server's by this much. */
const CLOCK_LEAD_MS = 60_000;

export type Presence = Pick<Mark, 'wentHome' | 'visits' | 'seenAt' | 'handedTo' | 'handedAt'>;

export const NO_PRESENCE: Presence = { wentHome: false, visits: [], seenAt: null, handedTo: null, handedAt: null };

const UNTIMED: Visit = { arrivedAt: null, leftAt: null, collectedBy: null };

export const presenceOf = ({ wentHome, visits, seenAt, handedTo, handedAt }: Presence): Presence => ({
  wentHome,
  visits,
  seenAt,
  handedTo,
  handedAt,
});

export const isHereNow = (mark: Mark | undefined): boolean => mark?.status === 'present' && !mark.wentHome;

/** The child arrived at a known time, and nobody has recorded a departure. */
export const isUnended = (mark: Mark | undefined): boolean =>
  isHereNow(mark) && Boolean(mark?.visits.at(-1)?.arrivedAt);

/** Where and when an edit is applied. */
export interface Moment {
  timeZone: string;
  now: Date;
}

/** An instant as a visit's time on a date. Null if it lies on another day or in the future. */
export function timeOn(date: LocalDate, at: string | undefined, { timeZone, now }: Moment): string | null {
  if (!at || Date.parse(at) > now.getTime() + CLOCK_LEAD_MS) return null;
  const time = new Date(Math.min(Date.parse(at), now.getTime()));
  return dateIn(timeZone, time) === date ? time.toISOString() : null;
}

export const arrival = (at: string | null): Presence => ({
  ...NO_PRESENCE,
  visits: at ? [{ ...UNTIMED, arrivedAt: at }] : [],
});

/** The last moment at which anybody saw the child inside, or an empty text. */
export const lastSeen = ({ seenAt, visits }: Presence): string =>
  [seenAt ?? '', visits.at(-1)?.arrivedAt ?? ''].sort()[1] ?? '';

const withLast = (visits: Visit[], change: Partial<Visit>) => [
  ...visits.slice(0, -1),
  { ...UNTIMED, ...visits.at(-1), ...change },
];

/** Somebody saw the child inside. A sighting from before the recorded departure changes nothing. */
export function seenInside(presence: Presence, at: string | null): Presence {
  const { wentHome, visits } = presence;
  if (!wentHome) return at && at > lastSeen(presence) ? { ...presence, seenAt: at } : presence;
  const leftAt = visits.at(-1)?.leftAt;
  if (at && leftAt && at < leftAt) return presence;
  const back = { ...presence, wentHome: false, seenAt: at && at > lastSeen(presence) ? at : presence.seenAt };
  if (leftAt && !(at && Date.parse(at) - Date.parse(leftAt) <= SLIP_MS))
    return { ...back, seenAt: null, visits: [...visits, { ...UNTIMED, arrivedAt: at }] };
  const reopened = withLast(visits, { leftAt: null, collectedBy: null });
  return { ...back, visits: reopened.length === 1 && !reopened[0]?.arrivedAt ? [] : reopened };
}

/** Whether a departure that was tapped at `at` comes too early to end the stay, however late it arrives. */
export const isSeenAfter = (presence: Presence, at: string | null): boolean =>
  !presence.wentHome && at !== null && at < lastSeen(presence);

/** The child went home. If a colleague has ended the visit already, the first time and the first name stay. */
export function departed(presence: Presence, at: string | null, collectedBy: string | null): Presence {
  const { wentHome, visits } = presence;
  if (!wentHome)
    return {
      ...presence,
      wentHome: true,
      visits: at || collectedBy ? withLast(visits, { leftAt: at, collectedBy }) : visits,
    };
  const isSameVisit = !at || at >= lastSeen(presence);
  return collectedBy && isSameVisit && !visits.at(-1)?.collectedBy
    ? { ...presence, visits: withLast(visits, { collectedBy }) }
    : presence;
}

/** Corrects the visit at `index`, or adds one after the last. Gives the new presence, or the fault code that refuses it. */
export function corrected(presence: Presence, index: number, change: Partial<Visit>, date: LocalDate, moment: Moment) {
  const times = [change.arrivedAt, change.leftAt].flatMap((time) => time ?? []);
  if (times.some((time) => !timeOn(date, time, moment))) return 'timeOutsideDay';
  const position = Math.min(index, presence.visits.length);
  const { arrivedAt, leftAt, collectedBy } = presence.visits[position] ?? UNTIMED;
  const { arrivedAt: from = arrivedAt, leftAt: to = leftAt, collectedBy: by = collectedBy } = change;
  if (from && to && to < from) return 'leftBeforeArrived';
  const visits = [...presence.visits];
  visits[position] = { arrivedAt: from, leftAt: to, collectedBy: by };
  const inOrder = visits.flatMap((visit) => [visit.arrivedAt, visit.leftAt]).flatMap((time) => time ?? []);
  if (inOrder.some((time, at) => time < (inOrder[at - 1] ?? ''))) return 'visitsOverlap';
  const isLast = position === visits.length - 1;
  const isNewStay = position > 0 && position === presence.visits.length;
  return {
    ...presence,
    visits,
    wentHome: isLast && (change.leftAt !== undefined || isNewStay) ? to !== null : presence.wentHome,
  };
}
