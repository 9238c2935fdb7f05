/** The parts that a manager can switch off. Classes, staff and settings are always on. */
export const MODULES = [
  'attendance',
  'newsfeed',
  'gallery',
  'timetable',
  'calendar',
  'events',
  'gradebook',
  'chat',
  'billing',
  'reports',
] as const;

export type ModuleName = (typeof MODULES)[number];
