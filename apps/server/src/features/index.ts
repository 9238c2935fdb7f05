import type { Feature } from '#platform/feature';
import { accounts } from './accounts/feature';
import { attendance } from './attendance/feature';
import { children } from './children/feature';
import { classes } from './classes/feature';
import { closures } from './closures/feature';
import { institution } from './institution/feature';
import { oversight } from './oversight/feature';
import { parents } from './parents/feature';
import { reports } from './reports/feature';
import { requests } from './requests/feature';
import { rosterImport } from './roster-import/feature';
import { staff } from './staff/feature';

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
];
