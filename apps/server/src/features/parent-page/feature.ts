import type { Feature } from '#platform/feature';
import { announceClosures } from './closures';
import { dailyMailJob } from './daily-mail';
import { serveParentPage } from './serve';

export const parentPage: Feature = {
  pages: serveParentPage,
  jobs: [dailyMailJob],
  on: (app) => ({ calendarChanged: (db, { locationId, now }) => announceClosures(db, app, locationId, now) }),
};
