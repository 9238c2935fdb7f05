import type { Feature } from '#platform/feature';

export const closures: Feature = {};
