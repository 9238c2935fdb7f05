import type { Feature } from '#platform/feature';
import { downloadRoute } from './route';

export const downloads: Feature = { routes: [downloadRoute] };
