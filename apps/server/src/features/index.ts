import type { Feature } from '#platform/feature';
import { accounts } from './accounts/feature';
import { attendance } from './attendance/feature';
import { billing } from './billing/feature';
import { chat } from './chat/feature';
import { children } from './children/feature';
import { classes } from './classes/feature';
import { closures } from './closures/feature';
import { crashes } from './crashes/feature';
import { deletion } from './deletion/feature';
import { events } from './events/feature';
import { gallery } from './gallery/feature';
import { gradebook } from './gradebook/feature';
import { institution } from './institution/feature';
import { media } from './media/feature';
import { newsfeed } from './newsfeed/feature';
import { oversight } from './oversight/feature';
import { parents } from './parents/feature';
import { reports } from './reports/feature';
import { requests } from './requests/feature';
import { rosterImport } from './roster-import/feature';
import { settings } from './settings/feature';
import { staff } from './staff/feature';
import { timetable } from './timetable/feature';

export const features: Feature[] = [
  accounts,
  institution,
  staff,
  classes,
  children,
  parents,
  rosterImport,
  attendance,
  requests,
  reports,
  closures,
  oversight,
  media,
  newsfeed,
  gallery,
  timetable,
  events,
  gradebook,
  chat,
  billing,
  deletion,
  settings,
  crashes,
];
