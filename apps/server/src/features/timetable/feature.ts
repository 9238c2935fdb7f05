import type { Feature } from '#platform/feature';

export const timetable: Feature = {};
