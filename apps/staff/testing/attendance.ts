import { randomUUID } from 'node:crypto';
import { attendanceApi } from '@rollbook/core/attendance/api';
import { editSchema, isDayEdit, type DayEdit, type Decision, type Edit } from '@rollbook/core/attendance/edit-schema';
import { applyDayEdit } from '@rollbook/core/attendance/edits';
import { dayOf } from '@rollbook/core/attendance/register/day-list';
import { applyDecision } from '@rollbook/core/attendance/requests/decisions';
import { attendanceFaults, type Register } from '@rollbook/core/attendance/schema';
import { syncApi } from '@rollbook/core/attendance/sync/api';
import { packMarks } from '@rollbook/core/attendance/sync/packed-marks';
import { dateIn, END_OF_TIME, isWithin } from '@rollbook/core/shared/dates';
import { Fault, faults } from '@rollbook/core/shared/faults';
import { changedRequests, idOf, upsert } from '@/src/features/attendance/sync/engine/view';
import type { Tables } from './tables';

/** The register and its edits. Gives the means to act as a colleague or a parent. */
export function serveAttendance({ tables, on, emit }: { tables: Tables; on; emit }) {
  const colleagueId = randomUUID();
  const outcomes = new Map();
  let version = 1;

  function locationOf(classId) {
    const group = tables.classes.find((each) => each.id === classId);
    if (!group) throw faults.forbidden();
    return tables.locations.find((each) => each.id === group.locationId);
  }

  const classOf = (childId) => tables.children.find((child) => child.id === childId).classId;

  const registerOf = (classId, range): Register => ({
    classId,
    version,
    ...range,
    children: tables.children.filter((child) => child.classId === classId).map(({ classId, ...child }) => child),
    marks: tables.marks.filter((mark) => mark.classId === classId && isWithin(mark.date, range)),
    keptDays: [],
    formerSlots: [],
    requests: tables.requests.filter((request) => classOf(request.childId) === classId),
    openWeekdays: locationOf(classId).openWeekdays,
    earlierWeekdays: [],
    closures: tables.closures,
    slots: tables.slots,
  });

  function markDay(edit: DayEdit, userId) {
    const { classId, date, slotId } = edit;
    if (date > dateIn(locationOf(classId).timeZone, tables.now())) throw attendanceFaults.futureDate();
    const { writes, ...outcome } = applyDayEdit(
      dayOf(registerOf(classId, { from: date, to: date }), date, slotId),
      edit,
      {
        userId,
        timeZone: locationOf(classId).timeZone,
        now: tables.now(),
        nextStamp: (previous = 0) => Math.max(previous + 1, tables.now().getTime()),
      },
    );
    const replaced = new Set(writes.map((write) => write.before));
    tables.marks = [...tables.marks.filter((mark) => !replaced.has(mark)), ...writes.map((write) => write.after)];
    return { classId, ...outcome };
  }

  function decide(edit: Decision) {
    const request = tables.requests.find((each) => each.id === edit.requestId);
    if (!request) throw faults.notFound();
    const outcome = applyDecision(request, tables.requests, edit);
    if (outcome.result === 'changed') {
      const who = { decidedByName: tables.user.name, decidedAt: tables.now().toISOString() };
      Object.assign(request, { approval: edit.approval, decisionNote: edit.note, ...who });
    }
    return {
      classId: classOf(request.childId),
      conflicts: outcome.result === 'conflict' ? [outcome.conflict] : [],
      refused: outcome.result === 'refused' ? [outcome.refusal] : [],
    };
  }

  function changeRequests(edit) {
    const classId = classOf(edit.childId ?? tables.requests.find((each) => each.id === edit.requestId).childId);
    const changed = changedRequests(
      registerOf(classId, { from: '1900-01-01', to: END_OF_TIME }),
      edit,
      tables.now().toISOString(),
    );
    tables.requests = upsert(tables.requests, changed, idOf);
    return { classId, conflicts: [], refused: [] };
  }

  function apply(edit: Edit, userId) {
    if (!outcomes.has(edit.id)) {
      const outcome = isDayEdit(edit)
        ? markDay(edit, userId)
        : edit.kind === 'decide'
          ? decide(edit)
          : changeRequests(edit);
      outcomes.set(edit.id, outcome);
      emit({ type: 'attendance.changed', classId: outcome.classId, version: ++version });
    }
    const { classId, ...outcome } = outcomes.get(edit.id);
    return { id: edit.id, ...outcome };
  }

  function resultOf(edit) {
    try {
      return apply(editSchema.parse(edit), tables.user.id);
    } catch (error) {
      if (!(error instanceof Fault)) throw error;
      return { id: edit.id, conflicts: [], refused: [], refusal: error.code };
    }
  }

  function changesOf({ classId, from, to = END_OF_TIME }) {
    if (!tables.classes.some((each) => each.id === classId)) return { kind: 'forbidden' };
    const register = registerOf(classId, { from, to });
    return { kind: 'full', register: { ...register, marks: packMarks(register.marks) } };
  }

  on(attendanceApi.edit, ({ body }) => apply(body, tables.user.id));
  on(syncApi.sync, ({ body }) => ({
    results: body.edits.map(resultOf),
    changes: body.wanted.map(changesOf),
    serverTime: tables.now().toISOString(),
  }));

  return {
    editAsColleague: (edit) => apply(editSchema.parse({ id: randomUUID(), deviceId: 'other', ...edit }), colleagueId),

    /** A parent asks for these days. */
    requestAbsence(childId, days, rest = {}) {
      const undecided = { approval: 'requested', decidedByName: null, decidedAt: null, decisionNote: null } as const;
      const request = {
        id: randomUUID(),
        childId,
        parentId: null,
        continuesId: null,
        parentName: 'Pat Parent',
        from: days[0],
        to: days.at(-1),
        days,
        reason: 'sick' as const,
        note: null,
        createdAt: tables.now().toISOString(),
        ...undecided,
        ...rest,
      };
      tables.requests.push(request);
      emit({ type: 'attendance.changed', classId: classOf(childId), version: ++version });
      emit({ type: 'absence.requested', classId: classOf(childId), requestId: request.id });
      return request;
    },
  };
}
