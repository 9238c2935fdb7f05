import { crashesApi } from '@rollbook/core/crashes/api';
import type { Feature } from '#platform/feature';
import { route } from '#platform/http/route';
import { serveRelay } from './relay';

export const crashes: Feature = {
  routes: [route(crashesApi.status, ({ app }) => Promise.resolve({ enabled: Boolean(app.config.SENTRY_DSN) }))],
  pages: serveRelay,
};
