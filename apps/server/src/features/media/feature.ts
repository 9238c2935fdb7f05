import { mediaApi } from '@rollbook/core/media/api';
import type { Feature } from '#platform/feature';
import { slowRoute } from '#platform/http/route';
import { mediaErasure } from './erasure';
import { receiveUpload } from './receive';
import { orphansJob, releasedJob } from './sweep';

export const media: Feature = {
  erasure: mediaErasure,
  jobs: [releasedJob, orphansJob],
  routes: [mediaApi.upload, mediaApi.parentUpload].map((endpoint) =>
    slowRoute(endpoint, ({ app, caller, request }) => receiveUpload(app, caller, request, endpoint.multipart)),
  ),
};
