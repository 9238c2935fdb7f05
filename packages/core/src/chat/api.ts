import * as z from 'zod';
import { endpoint } from '../shared/endpoint';
import { byId, id, listOf } from '../shared/fields';
import {
  conversationSchema,
  emergencySchema,
  listedConversationSchema,
  messageQuerySchema,
  messageSchema,
  newMessageSchema,
  overviewSchema,
  position,
  threadSchema,
} from './schema';

const staff = { module: 'chat', access: 'staff' } as const;
const parent = { module: 'chat', access: 'parent' } as const;

const start = {
  method: 'POST',
  summary: "A child's ordinary thread, made if there is none. It is listed once it has a message",
  body: z.object({ childId: id }),
  response: conversationSchema,
} as const;

const messages = {
  method: 'GET',
  summary: 'Messages, newest first. With `after`, those since that id, oldest first, and `next` is the next `after`',
  params: byId,
  query: messageQuerySchema,
  response: listOf(messageSchema),
} as const;

const send = {
  method: 'POST',
  summary: 'Send text, an uploaded file or both. The same `clientId` again answers with the stored message',
  params: byId,
  body: newMessageSchema,
  response: messageSchema,
} as const;

const markRead = {
  method: 'PUT',
  summary: 'The caller has read up to this message',
  params: byId,
  body: z.object({ messageId: z.int().min(0) }),
} as const;

const overview = {
  method: 'GET',
  summary: "The number of the caller's unread threads, and the emergencies that are still open",
  response: overviewSchema,
} as const;

export const chatApi = {
  list: endpoint({
    ...staff,
    method: 'GET',
    path: '/chat/conversations',
    summary: "The caller's threads, by their newest message",
    query: z.object({ locationId: id.optional(), cursor: position.optional() }),
    response: listOf(listedConversationSchema),
  }),
  start: endpoint({ ...staff, ...start, path: '/chat/conversations' }),
  get: endpoint({
    ...staff,
    method: 'GET',
    path: '/chat/conversations/:id',
    summary: "A thread with the parents' numbers, and what became of its SMS",
    params: byId,
    response: threadSchema,
  }),
  messages: endpoint({ ...staff, ...messages, path: '/chat/conversations/:id/messages' }),
  send: endpoint({ ...staff, ...send, path: '/chat/conversations/:id/messages' }),
  markRead: endpoint({ ...staff, ...markRead, path: '/chat/conversations/:id/read' }),
  overview: endpoint({ ...staff, ...overview, path: '/chat/overview', query: z.object({ locationId: id.optional() }) }),
  emergency: endpoint({
    ...staff,
    method: 'POST',
    path: '/chat/emergency',
    summary:
      "Open an urgent thread and text and mail the child's parents. A 429 holds the same answer: the rest has gone out",
    body: emergencySchema,
    response: threadSchema,
  }),
  resendSms: endpoint({
    ...staff,
    method: 'POST',
    path: '/chat/conversations/:id/sms',
    summary: "Text the emergency to a contact's present number. It does nothing unless that contact has `canResend`",
    params: byId,
    body: z.object({ parentId: id }),
    response: threadSchema,
  }),
  parentList: endpoint({
    ...parent,
    method: 'GET',
    path: '/parent/conversations',
    summary: "The threads about the parent's children, by their newest message",
    query: z.object({ cursor: position.optional() }),
    response: listOf(listedConversationSchema),
  }),
  parentStart: endpoint({ ...parent, ...start, path: '/parent/conversations' }),
  parentMessages: endpoint({ ...parent, ...messages, path: '/parent/conversations/:id/messages' }),
  parentSend: endpoint({ ...parent, ...send, path: '/parent/conversations/:id/messages' }),
  parentMarkRead: endpoint({ ...parent, ...markRead, path: '/parent/conversations/:id/read' }),
  parentOverview: endpoint({ ...parent, ...overview, path: '/parent/chat/overview' }),
};
