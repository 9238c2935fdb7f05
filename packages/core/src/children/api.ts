import * as z from 'zod';
import { endpoint } from '../shared/endpoint';
import { byId, id, listOf, localDate } from '../shared/fields';
import {
  bookingSchema,
  childChangeSchema,
  childDetailSchema,
  childSchema,
  leaverSchema,
  moveSchema,
  newChildSchema,
} from './schema';

export const childrenApi = {
  list: endpoint({
    method: 'GET',
    path: '/children',
    summary: 'The children enrolled in a class on a day, today by default',
    access: 'staff',
    query: z.object({ classId: id, date: localDate.optional() }),
    response: listOf(childSchema),
  }),
  create: endpoint({
    method: 'POST',
    path: '/children',
    summary: 'Add a child and invite the new contacts',
    access: 'manager',
    body: newChildSchema,
    response: childSchema,
  }),
  get: endpoint({
    method: 'GET',
    path: '/children/:id',
    summary: "A child with contacts, and enrolments in the caller's classes",
    access: 'staff',
    params: byId,
    response: childDetailSchema,
  }),
  update: endpoint({
    method: 'PUT',
    path: '/children/:id',
    summary: 'Edit a child and replace the contacts. New contacts and changed addresses are invited',
    access: 'manager',
    params: byId,
    body: childChangeSchema,
    response: childSchema,
  }),
  move: endpoint({
    method: 'POST',
    path: '/children/moves',
    summary: 'From a day on, children are in a class or have left. A planned leaving stands unless `bringBack` is set',
    access: 'manager',
    body: moveSchema,
    response: listOf(childSchema),
  }),
  book: endpoint({
    method: 'POST',
    path: '/children/booked-days',
    summary: 'From a day on, children come on these weekdays. Later changes that were planned are replaced',
    access: 'manager',
    body: bookingSchema,
    response: listOf(childSchema),
  }),
  leavers: endpoint({
    method: 'GET',
    path: '/classes/:id/leavers',
    summary: 'The children who have left the institution from a class',
    access: 'staff',
    params: byId,
    response: listOf(leaverSchema),
  }),
};
