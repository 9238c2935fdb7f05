import type { Feature } from '#platform/feature';

export const gradebook: Feature = {};
