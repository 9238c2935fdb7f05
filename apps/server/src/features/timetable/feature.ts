import { timetableApi } from '@rollbook/core/timetable/api';
import { requireClass } from '#features/classes/access';
import { classIdsAt } from '#features/classes/queries';
import { requireLocation } from '#features/institution/queries';
import { BY_CLASS } from '#platform/erasure';
import type { Feature } from '#platform/feature';
import { route } from '#platform/http/route';
import { startLesson } from './live';
import { listSlots, listTeachers } from './queries';
import { addSlot, changeSlot, checkTimetablesOf, releaseTeacher, removeSlot } from './service';

export const timetable: Feature = {
  erasure: { texts: [{ ...BY_CLASS, table: 'slots', text: ['subject'] }] },
  on: () => ({
    classPlaced: (db, { classId, now }) => checkTimetablesOf(db, [classId], now),
    classesWithdrawn: (db, { memberId, classIds }) => releaseTeacher(db, memberId, classIds),
    timeZoneChanged: async (db, { locationId, now }) => checkTimetablesOf(db, await classIdsAt(db, locationId), now),
  }),
  routes: [
    route(timetableApi.list, async ({ db, caller, query, now }) => {
      if (query.locationId) await requireLocation(db, caller, query.locationId);
      if (query.classId) await requireClass(db, caller, query.classId, now);
      return { items: await listSlots(db, caller, query) };
    }),
    route(timetableApi.teachers, async ({ db, caller, query: { classId }, now }) => {
      if (classId) await requireClass(db, caller, classId, now);
      return { items: await listTeachers(db, caller, classId) };
    }),
    route(timetableApi.create, ({ db, caller, body, now }) => addSlot(db, caller, body, now)),
    route(timetableApi.update, ({ db, caller, params, body, now }) => changeSlot(db, caller, params.id, body, now)),
    route(timetableApi.remove, ({ db, caller, params, now }) => removeSlot(db, caller, params.id, now)),
    route(timetableApi.start, ({ db, caller, params, now }) => startLesson(db, caller, params.id, now)),
  ],
};
