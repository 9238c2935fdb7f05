import type { Feature } from '#platform/feature';

export const events: Feature = {};
