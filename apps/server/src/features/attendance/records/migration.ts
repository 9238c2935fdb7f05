import type { Counts } from '@rollbook/core/attendance/records';
import type { AttendanceRecord, Reason, Status } from '@rollbook/core/attendance/schema';
import type { LocalDate } from '@rollbook/core/shared/dates';
import { sql } from 'kysely';
import { index, mentions, ownedTable, partOf, required, type Migration } from '#platform/database/migrations';
import type { Flag, Owned } from '#platform/database/tables';

declare module '#platform/database/tables' {
  interface Tables {
    /** A row for each child, date and slot that has a record or once had a mark. Only `records/store.ts` writes it. */
    attendanceRecords: Owned & {
      childId: string;
      date: LocalDate;
      /** Empty for the whole day, since a unique index would let nulls repeat. */
      slotId: string;
      classId: string;
      inLesson: Flag;

      // The record. Its status is null, and it is counted as `none`, when a cleared mark is all that is left.
      status: Status | null;
      reason: Reason | null;
      approval: AttendanceRecord['approval'];
      requestId: string | null;
      counted: keyof Counts | 'none';

      // The staff mark. A stamp with no status is the tombstone of a cleared mark.
      markStatus: Status | null;
      markReason: Reason | null;
      markNote: string | null;
      wentHome: Flag;
      /** JSON, or null for none. */
      visits: string | null;
      seenAt: string | null;
      handedTo: string | null;
      handedAt: string | null;
      stamp: number | null;
      userId: string | null;
      deviceId: string | null;
      fillId: string | null;
      /** The class's version when the mark was last written. */
      version: number | null;
    };
  }
}

/** What release 0.1.0 derived at each read: a record for each mark, each requested day and each lesson taken on one. */
const copyRecords = sql`
  with requested as (
    select r.*, e."classId" from "requestDays" r
    left join enrolments e on e."childId" = r."childId" and e."from" <= r.date and (e."to" is null or e."to" >= r.date)
  ), taken as (
    select distinct "classId", date, "slotId" from marks where "slotId" <> '' and status is not null
  ), covered as (
    select "institutionId", "childId", date, '' as "slotId", "classId" from requested where "classId" is not null
    union all
    select r."institutionId", r."childId", r.date, t."slotId", r."classId"
    from requested r join taken t on t."classId" = r."classId" and t.date = r.date
  ), wanted as (
    select "institutionId", "childId", date, "slotId", "classId", 1 as "takesRequest" from marks where status is not null
    union all
    select c.*, 1 from covered c where not exists (
      select 1 from marks m
      where m."childId" = c."childId" and m.date = c.date and m."slotId" = c."slotId" and m.status is not null)
  ), everything as (
    select * from wanted
    union all
    select "institutionId", "childId", date, "slotId", "classId", 0 from marks m where status is null and not exists (
      select 1 from covered c where m."childId" = c."childId" and m.date = c.date and m."slotId" = c."slotId")
  ), facts as (
    select k.*, m.status as "markStatus", m.reason as "markReason", m.note as "markNote", m."wentHome", m.stamp,
      m."userId", m."deviceId", m."fillId", r."requestId", r.approval as asked, r.reason as "askedReason",
      case when m.status is null or (r.approval = 'approved' and m.reason = 'other') then r.reason else m.reason end as reason,
      coalesce(m.status, case when r."requestId" is not null then 'absent' end) as status
    from everything k
    left join marks m on m."childId" = k."childId" and m.date = k.date and m."slotId" = k."slotId"
    left join "requestDays" r on r."childId" = k."childId" and r.date = k.date and k."takesRequest" = 1
  ), decided as (
    select *, case when status = 'absent' and (asked = 'requested' or reason = "askedReason") then asked else 'none' end as approval
    from facts
  )
  insert into "attendanceRecords" ("institutionId", "childId", date, "slotId", "classId", "inLesson", status, reason, approval,
    "requestId", counted, "markStatus", "markReason", "markNote", "wentHome", stamp, "userId", "deviceId", "fillId")
  select "institutionId", "childId", date, "slotId", "classId", case when "slotId" = '' then 0 else 1 end, status, reason, approval,
    "requestId", case when reason = 'holiday' and approval = 'approved' then 'excluded' else coalesce(status, 'none') end,
    "markStatus", "markReason", "markNote", coalesce("wentHome", 0), stamp, "userId", "deviceId", "fillId"
  from decided`;

export const recordsMigration: Migration = async (db) => {
  await ownedTable(db, 'attendanceRecords')
    .addColumn('childId', 'text', partOf('children'))
    .addColumn('date', 'text', required)
    .addColumn('slotId', 'text', required)
    .addColumn('classId', 'text', partOf('classes'))
    .addColumn('inLesson', 'integer', required)
    .addColumn('status', 'text')
    .addColumn('reason', 'text')
    .addColumn('approval', 'text', required)
    .addColumn('requestId', 'text')
    .addColumn('counted', 'text', required)
    .addColumn('markStatus', 'text')
    .addColumn('markReason', 'text')
    .addColumn('markNote', 'text')
    .addColumn('wentHome', 'integer', required)
    .addColumn('stamp', 'bigint')
    .addColumn('userId', 'text', mentions('users'))
    .addColumn('deviceId', 'text')
    .addColumn('fillId', 'text')
    .addPrimaryKeyConstraint('attendanceRecords_key', ['childId', 'date', 'slotId'])
    .execute();
  await copyRecords.execute(db);
  await index(db, 'attendanceRecords', ['classId', 'inLesson', 'counted', 'date']).execute();
  await index(db, 'attendanceRecords', ['classId', 'requestId', 'date', 'approval'])
    .where('requestId', 'is not', null)
    .execute();
  await index(db, 'attendanceRecords', ['userId']).where('userId', 'is not', null).execute();
  for (const table of ['marks', 'requestDays']) await db.schema.dropTable(table).execute();
  await sql`update "absenceRequests" set approval = 'withdrawn' where days = '[]'`.execute(db);
};
