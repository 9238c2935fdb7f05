import type { Feature } from '#platform/feature';
import { accounts } from './accounts/feature';
import { attendance } from './attendance/feature';
import { billing } from './billing/feature';
import { chat } from './chat/feature';
import { childSearch } from './child-search/feature';
import { children } from './children/feature';
import { classes } from './classes/feature';
import { closures } from './closures/feature';
import { contacts } from './contacts/feature';
import { crashes } from './crashes/feature';
import { deletion } from './deletion/feature';
import { downloads } from './downloads/feature';
import { events } from './events/feature';
import { gallery } from './gallery/feature';
import { gradebook } from './gradebook/feature';
import { institution } from './institution/feature';
import { media } from './media/feature';
import { newsfeed } from './newsfeed/feature';
import { parentPage } from './parent-page/feature';
import { reports } from './reports/feature';
import { restores } from './restores/feature';
import { rosterImport } from './roster-import/feature';
import { settings } from './settings/feature';
import { staff } from './staff/feature';
import { timetable } from './timetable/feature';
import { workspace } from './workspace/feature';

/** Each feature comes after those that it builds on. */
const layered: Feature[] = [
  accounts,
  institution,
  closures,
  settings,
  classes,
  staff,
  contacts,
  children,
  media,
  attendance,
  events,
  newsfeed,
  gallery,
  timetable,
  gradebook,
  chat,
  billing,
  downloads,
  parentPage,
  childSearch,
  reports,
  restores,
  rosterImport,
  workspace,
  crashes,
];

export const features: Feature[] = [...layered, deletion(layered)];
