import * as z from 'zod';
import { endpoint } from '../shared/endpoint';
import { byId, id, listOf, localDate } from '../shared/fields';
import { newSlotSchema, slotChangeSchema, slotSchema } from './schema';

const forStaff = { access: 'staff', module: 'timetable' } as const;

export const timetableApi = {
  list: endpoint({
    ...forStaff,
    method: 'GET',
    path: '/slots',
    summary:
      "The timetable of the caller's classes, by weekday and time, or with `from` each lesson as it stood on the days from then on. Archived classes are left out",
    query: z.object({
      locationId: id.optional(),
      classId: id.optional(),
      from: localDate.optional(),
      to: localDate.optional(),
    }),
    response: listOf(slotSchema),
  }),
  teachers: endpoint({
    ...forStaff,
    method: 'GET',
    path: '/teachers',
    summary:
      'Who can be given a slot, in any class or in one. Only managers see invited members, who are named by their address',
    query: z.object({ classId: id.optional() }),
    response: listOf(z.object({ id, name: z.string() })),
  }),
  create: endpoint({
    ...forStaff,
    method: 'POST',
    path: '/slots',
    summary: 'Add a weekly slot, unless it overlaps another of its teacher',
    body: newSlotSchema,
    response: slotSchema,
  }),
  update: endpoint({
    ...forStaff,
    method: 'PUT',
    path: '/slots/:id',
    summary:
      'Edit a slot. On another weekday, or renamed after attendance was taken, it gets a new id, and earlier attendance stays with the old one',
    params: byId,
    body: slotChangeSchema,
    response: slotSchema,
  }),
  remove: endpoint({
    ...forStaff,
    method: 'DELETE',
    path: '/slots/:id',
    summary: 'Take a slot off the timetable. Its attendance is kept',
    params: byId,
  }),
  start: endpoint({
    ...forStaff,
    method: 'POST',
    path: '/slots/:id/start',
    summary:
      'Post "Lesson live" to the class, once while the lesson lasts and only on its weekday. `posted` is false with Newsfeed off',
    params: byId,
    response: z.object({ remoteUrl: z.string(), posted: z.boolean() }),
  }),
};
