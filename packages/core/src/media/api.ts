import * as z from 'zod';
import { endpoint } from '../shared/endpoint';
import { id } from '../shared/fields';
import { MEDIA_KINDS, mediaSchema } from './schema';

export const mediaApi = {
  upload: endpoint({
    method: 'POST',
    path: '/media',
    summary: 'Upload a file, to attach it to a post, an album or a message within a week',
    access: 'staff',
    multipart: z.object({ kind: z.enum(MEDIA_KINDS) }),
    response: mediaSchema,
  }),
  parentUpload: endpoint({
    method: 'POST',
    path: '/parent/media',
    summary: 'Upload a photo or a document, to attach it to a message',
    access: 'parent',
    module: 'chat',
    multipart: z.object({ kind: z.enum(['image', 'document']) }),
    response: mediaSchema,
  }),
  download: endpoint({
    method: 'GET',
    path: '/media/:id/:part',
    summary: "A file's bytes, by the signed `url` or `thumbnailUrl` of its Media. It honours `Range`",
    access: 'public',
    params: z.object({ id, part: z.enum(['file', 'thumbnail']) }),
    query: z.object({
      viewer: z.string().default(''),
      expires: z.string().default(''),
      signature: z.string().default(''),
    }),
  }),
};
