import type { Feature } from '#platform/feature';

export const rosterImport: Feature = {};
