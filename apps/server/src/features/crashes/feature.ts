import type { Feature } from '#platform/feature';

export const crashes: Feature = {};
