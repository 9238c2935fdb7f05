import * as z from 'zod';
import { endpoint } from '../shared/endpoint';
import { byId, id, listOf, localDate, rangeOfAtMost } from '../shared/fields';
import {
  answerSchema,
  eventChangeSchema,
  eventDetailSchema,
  eventSchema,
  followUpSchema,
  guestSchema,
  invitationSchema,
  newEventSchema,
  occasionSchema,
  rsvpSchema,
} from './schema';

const pageSchema = z.object({
  /** An event is past once it has ended. Past events come latest first, all others earliest first. */
  when: z.enum(['upcoming', 'past']).optional(),
  cursor: z
    .string()
    .regex(/^[\d:.TZ-]{24}_[\da-f-]{36}$/)
    .optional(),
});
export type EventPage = z.output<typeof pageSchema>;

const forStaff = { access: 'staff', module: 'events' } as const;
const forParents = { access: 'parent', module: 'events' } as const;

export const eventsApi = {
  list: endpoint({
    ...forStaff,
    method: 'GET',
    path: '/events',
    summary: "The events of the caller's classes. `from` and `to` keep those that touch a period",
    query: pageSchema
      .extend({ locationId: id.optional(), from: localDate.optional(), to: localDate.optional() })
      .superRefine(rangeOfAtMost(Infinity)),
    response: listOf(eventSchema),
  }),
  create: endpoint({
    ...forStaff,
    method: 'POST',
    path: '/events',
    summary: "Create an event and invite its classes' parents",
    body: newEventSchema,
    response: eventDetailSchema,
  }),
  get: endpoint({
    ...forStaff,
    method: 'GET',
    path: '/events/:id',
    summary: 'An event with its counts of answers',
    params: byId,
    response: eventDetailSchema,
  }),
  update: endpoint({
    ...forStaff,
    method: 'PUT',
    path: '/events/:id',
    summary: 'Edit an event. Moving it to another day clears the answers and asks everyone again',
    params: byId,
    body: eventChangeSchema,
    response: eventDetailSchema,
  }),
  remove: endpoint({
    ...forStaff,
    method: 'DELETE',
    path: '/events/:id',
    summary: 'Delete an event with its answers and posts',
    params: byId,
  }),
  rsvps: endpoint({
    ...forStaff,
    method: 'GET',
    path: '/events/:id/rsvps',
    summary: "The answers of the parents in the caller's classes",
    params: byId,
    response: listOf(rsvpSchema),
  }),
  guests: endpoint({
    ...forStaff,
    method: 'GET',
    path: '/events/:id/guests',
    summary: "The invited parents in the caller's classes by name, each with the answer or null",
    params: byId,
    response: listOf(guestSchema),
  }),
  remind: endpoint({
    ...forStaff,
    method: 'POST',
    path: '/events/:id/remind',
    summary: 'Send a follow-up message to each invited parent who has not answered',
    params: byId,
    response: followUpSchema,
  }),
  parentList: endpoint({
    ...forParents,
    method: 'GET',
    path: '/parent/events',
    summary:
      "A parent's invitations, each with the answer and the latest reminder, and the coming events that were cancelled",
    query: pageSchema,
    response: listOf(invitationSchema).extend({ cancelled: z.array(occasionSchema) }),
  }),
  parentAnswer: endpoint({
    ...forParents,
    method: 'POST',
    path: '/parent/events/:id/rsvp',
    summary: 'Answer an invitation, or change the answer',
    params: byId,
    body: answerSchema,
    response: rsvpSchema,
  }),
};
