import type { Feature } from '#platform/feature';

export const newsfeed: Feature = {};
