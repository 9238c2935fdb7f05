import * as z from 'zod';
import { endpoint } from '../shared/endpoint';
import { byId, id, listOf } from '../shared/fields';
import { newPostSchema, postChangeSchema, postSchema } from './schema';

export const POSTS_PER_PAGE = 20;

/** Repeats the `next` of the page before. */
export const postCursor = z.string().regex(/^[\dT:.-]{23}Z_[\da-f-]{36}$/);

/** The writes name no module, so that a queued post still arrives after Newsfeed was switched off. */
export const postsApi = {
  list: endpoint({
    method: 'GET',
    path: '/posts',
    summary: "The posts of the caller's classes, newest first",
    access: 'staff',
    module: 'newsfeed',
    query: z.object({ locationId: id.optional(), classId: id.optional(), cursor: postCursor.optional() }),
    response: listOf(postSchema),
  }),
  read: endpoint({
    method: 'GET',
    path: '/posts/:id',
    summary: 'One post',
    access: 'staff',
    module: 'newsfeed',
    params: byId,
    response: postSchema,
  }),
  create: endpoint({
    method: 'POST',
    path: '/posts',
    summary: 'Publish to one class or several, or to chosen children. A repeated `id` answers with the first post',
    access: 'staff',
    body: newPostSchema,
    response: postSchema,
  }),
  update: endpoint({
    method: 'PATCH',
    path: '/posts/:id',
    summary: "Change a post's text, link or audience, as its author or a manager",
    access: 'staff',
    params: byId,
    body: postChangeSchema,
    response: postSchema,
  }),
  remove: endpoint({
    method: 'DELETE',
    path: '/posts/:id',
    summary: 'Delete a post and its files, as its author or a manager',
    access: 'staff',
    params: byId,
  }),
  parentList: endpoint({
    method: 'GET',
    path: '/parent/posts',
    summary: "The posts for the parent's children, newest first",
    access: 'parent',
    module: 'newsfeed',
    query: z.object({ cursor: postCursor.optional() }),
    response: listOf(postSchema),
  }),
};
