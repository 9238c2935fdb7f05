import type { Feature } from '#platform/feature';

export const oversight: Feature = {};
