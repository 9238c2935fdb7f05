import * as z from 'zod';
import { defineFaults } from '../shared/faults';
import { blankable, id, instant, line, localDate, text } from '../shared/fields';
import { seen } from '../shared/merge-edit';

export const ANSWERS = ['yes', 'no'] as const;
export type Answer = (typeof ANSWERS)[number];

const MAX_DESCRIPTION_LENGTH = 5000;
const MAX_CLASSES = 500;

/** `2027-03-05T17:00` is on the location's wall clock. With `Z` or an offset it is that very moment. */
const dateTime = z.iso
  .datetime({ local: true, offset: true, error: (issue) => (issue.input ? 'badDateTime' : 'required') })
  .refine((value) => localDate.safeParse(value.slice(0, 10)).success, 'badDateTime');

export const eventInputSchema = z.object({
  classIds: z.array(id).min(1).max(MAX_CLASSES),
  title: line(150),
  start: dateTime,
  end: dateTime,
  place: blankable(line(200)),
  description: blankable(text(MAX_DESCRIPTION_LENGTH)),
  rsvpDeadline: blankable(dateTime),
});
export type EventInput = z.output<typeof eventInputSchema>;

export const eventChangeSchema = eventInputSchema.extend({ seen });
export type EventChange = z.output<typeof eventChangeSchema>;

export const newEventSchema = eventInputSchema.extend({ id: id.optional() });

const wallClock = z.object({ date: localDate, time: z.string() });
export type WallClock = z.output<typeof wallClock>;

export const occasionSchema = z.object({
  id,
  title: z.string(),
  start: instant,
  end: instant,
  place: z.string().nullable(),
  description: z.string().nullable(),
  rsvpDeadline: instant.nullable(),
  timeZone: z.string(),
  /** The three moments as the wall clock of `timeZone` shows them. */
  local: z.object({ start: wallClock, end: wallClock, rsvpDeadline: wallClock.nullable() }),
});
/** What staff and parents alike are told of an event. */
export type Occasion = z.output<typeof occasionSchema>;

export const eventSchema = occasionSchema.extend({ classIds: z.array(id) });
export type SchoolEvent = z.output<typeof eventSchema>;

export const eventDetailSchema = eventSchema.extend({
  counts: z.object({ yes: z.int(), no: z.int(), noAnswer: z.int() }),
  /** Whether the caller may change it and send reminders: all of its classes are the caller's. */
  editable: z.boolean(),
  remindedAt: instant.nullable(),
  /** How many of the invited get no mail, because they have no address or the server sends none. */
  notEmailed: z.int(),
});
export type EventDetail = z.output<typeof eventDetailSchema>;

export const answerSchema = z.object({ answer: z.enum(ANSWERS) });

export const rsvpSchema = answerSchema.extend({ eventId: id, parentId: id, answeredAt: instant });

/** An invited parent, with the names of that parent's children in the invited classes. */
export const guestSchema = z.object({
  parentId: id,
  name: z.string(),
  childNames: z.array(z.string()),
  answer: z.enum(ANSWERS).nullable(),
});
export type NamedGuest = z.output<typeof guestSchema>;

/** `emailed` of the `sent` were also handed to the outbox for mail. */
export const followUpSchema = z.object({ sent: z.int(), emailed: z.int() });
export type FollowUp = z.output<typeof followUpSchema>;

export const invitationSchema = occasionSchema.extend({
  answer: z.enum(ANSWERS).nullable(),
  open: z.boolean(),
  /** When its time or place last changed. `earlierStart` is set once it has moved to another day. */
  change: z.object({ at: instant, earlierStart: wallClock.nullable() }).nullable(),
  /** The latest follow-up message, in the parent's language. */
  reminder: z.object({ body: z.string(), sentAt: instant }).nullable(),
});
export type Invitation = z.output<typeof invitationSchema>;

export const eventFaults = defineFaults({
  badDateTime: 422,
  skippedTime: 422,
  deadlineAfterEnd: 422,
  mixedTimeZones: 422,
  answersClosed: 409,
  justReminded: 429,
});
