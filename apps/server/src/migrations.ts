import { oidcMigration } from '#features/accounts/oidc/migration';
import { attendanceMigration } from '#features/attendance/migration';
import { recordsMigration } from '#features/attendance/records/migration';
import { wholeDayMigration } from '#features/attendance/register/migration';
import { requestsMigration } from '#features/attendance/requests/migration';
import { changesMigration } from '#features/attendance/sync/migration';
import { billingMigration } from '#features/billing/migration';
import { officeMigration } from '#features/billing/office-migration';
import { chatMigration } from '#features/chat/migration';
import { unreadMigration } from '#features/chat/unread-migration';
import { hiddenChildrenMigration } from '#features/children/migration';
import { peopleMigration } from '#features/children/people-migration';
import { parentLinksMigration } from '#features/contacts/migration';
import { deletionMigration } from '#features/deletion/migration';
import { pagingMigration } from '#features/deletion/paging-migration';
import { eventsMigration } from '#features/events/migration';
import { galleryMigration } from '#features/gallery/migration';
import { gradebookMigration } from '#features/gradebook/migration';
import { mediaMigration } from '#features/media/migration';
import { classroomMigration } from '#features/newsfeed/classroom-migration';
import { newsfeedMigration } from '#features/newsfeed/migration';
import { slotPeriodsMigration } from '#features/timetable/migration';
import { baseMigration } from '#platform/database/base-migration';
import type { Migrations } from '#platform/database/migrate';
import { operationsMigration } from '#platform/database/operations-migration';
import { rateLimitsMigration } from '#platform/rate-limit';

/** Every migration, in the order in which it runs. A new one goes at the end, and a released one never changes. */
export const migrations: Migrations = {
  '0001-base': baseMigration,
  '0010-rate-limits': rateLimitsMigration,
  '0100-attendance': attendanceMigration,
  '0110-requests': requestsMigration,
  '0200-media': mediaMigration,
  '0220-events': eventsMigration,
  '0230-gradebook': gradebookMigration,
  '0240-newsfeed': newsfeedMigration,
  '0250-gallery': galleryMigration,
  '0260-chat': chatMigration,
  '0270-billing': billingMigration,
  '0280-sign-in-providers': oidcMigration,
  '0290-deletion': deletionMigration,
  '0300-attendance-records': recordsMigration,
  '0301-hidden-children': hiddenChildrenMigration,
  '0302-changes-since': changesMigration,
  '0303-whole-day': wholeDayMigration,
  '0310-operations': operationsMigration,
  '0311-people': peopleMigration,
  '0312-parent-links': parentLinksMigration,
  '0313-unread-messages': unreadMigration,
  '0314-classroom': classroomMigration,
  '0315-office': officeMigration,
  '0330-slot-periods': slotPeriodsMigration,
  '0340-erasure-pages': pagingMigration,
};
