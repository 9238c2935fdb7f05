import type { Feature } from '#platform/feature';
import { serveParentPage } from './serve';

export const parentPage: Feature = { pages: serveParentPage };
