import { hash } from 'node:crypto';
import { isLive, standingOf } from '@rollbook/core/attendance/records';
import type { AbsenceRequest, AttendanceRecord, Mark } from '@rollbook/core/attendance/schema';
import { groupBy, unique } from '@rollbook/core/shared/collections';
import { isWithin, type DateRange, type LocalDate } from '@rollbook/core/shared/dates';
import { loadLiveRequests } from '#features/requests/queries';
import type { Scope } from '#platform/database/scope';
import { loadChildEnrolments, loadClassEnrolments, type Enrolment } from './enrolments';
import { loadChildMarks, loadClassMarks } from './marks';

type Place = Pick<AttendanceRecord, 'childId' | 'classId' | 'date' | 'slotId'>;

const keyOf = ({ childId, date, slotId }: Omit<Place, 'classId'>) => `${childId} ${date} ${slotId ?? ''}`;

/** A name-based UUID (version 8), so that a record keeps its id without being stored. */
function idOf(key: string) {
  const hex = hash('sha256', key);
  return `${hex.slice(0, 8)}-${hex.slice(8, 12)}-8${hex.slice(12, 15)}-8${hex.slice(15, 18)}-${hex.slice(18, 30)}`;
}

export function recordOf(place: Place, mark: Mark | undefined, request: AbsenceRequest | undefined) {
  const standing = standingOf(mark, request);
  if (!standing) return undefined;
  return {
    id: idOf(keyOf(place)),
    childId: place.childId,
    classId: mark?.status ? mark.classId : place.classId,
    date: place.date,
    slotId: place.slotId,
    status: standing.status,
    reason: standing.reason,
    note: standing.note,
    approval: standing.approval,
    wentHome: mark?.wentHome ?? false,
    requestId: request?.id ?? null,
    stamp: mark?.stamp ?? null,
  } satisfies AttendanceRecord;
}

interface Sources {
  marks: Mark[];
  requests: AbsenceRequest[];
  enrolments: Enrolment[];
}

/**
 * A record for each mark and each requested day. A request also counts in each lesson whose register was taken that
 * day, which no later change to the timetable can alter.
 */
export function deriveRecords({ marks, requests, enrolments }: Sources, period: DateRange): AttendanceRecord[] {
  const places = new Map<string, { place: Place; mark?: Mark; request?: AbsenceRequest }>();
  for (const mark of marks) places.set(keyOf(mark), { place: mark, mark });

  const lessons = groupBy(
    marks.filter((mark) => mark.slotId && mark.status),
    (mark) => mark.date,
  );
  const cover = (request: AbsenceRequest, date: LocalDate) => {
    const { childId } = request;
    const classId = enrolments.find((each) => each.childId === childId && isWithin(date, each))?.classId;
    const taken = lessons.get(date) ?? [];
    for (const slotId of [null, ...unique(taken.map((mark) => mark.slotId))]) {
      const key = keyOf({ childId, date, slotId });
      const mark = places.get(key)?.mark;
      const isOurs = !slotId || taken.some((each) => each.slotId === slotId && each.classId === classId);
      if (mark?.status) places.set(key, { place: mark, mark, request });
      else if (classId && isOurs) places.set(key, { place: { childId, classId, date, slotId }, mark, request });
    }
  };
  for (const request of requests.filter(isLive)) {
    for (const date of request.days) if (isWithin(date, period)) cover(request, date);
  }

  const records: AttendanceRecord[] = [];
  for (const { place, mark, request } of places.values()) {
    const record = recordOf(place, mark, request);
    if (record) records.push(record);
  }
  return records.sort((a, b) => (a.date < b.date ? -1 : Number(a.date > b.date)));
}

/** The records that a class holds in a period, by date. */
export async function loadClassRecords(db: Scope, classId: string, period: DateRange): Promise<AttendanceRecord[]> {
  const own = await loadClassMarks(db, classId, period);
  const enrolments = await loadClassEnrolments(db, classId, period);
  const requests = await loadLiveRequests(db, unique([...own, ...enrolments].map((each) => each.childId)), period);
  // After a backdated move, another class may hold the mark for a requested day.
  const askedFor = unique(requests.map((request) => request.childId));
  const theirs = askedFor.length > 0 ? await loadChildMarks(db, askedFor, period) : [];
  const marks = [...own, ...theirs.filter((mark) => mark.classId !== classId)];
  return deriveRecords({ marks, requests, enrolments }, period).filter((record) => record.classId === classId);
}

/** A child's records in a period, over all her classes, by date. Lessons are those in which she has a mark. */
export async function loadChildRecords(db: Scope, childId: string, period: DateRange): Promise<AttendanceRecord[]> {
  const marks = await loadChildMarks(db, [childId], period);
  const requests = await loadLiveRequests(db, [childId], period);
  const enrolments = await loadChildEnrolments(db, [childId], period);
  return deriveRecords({ marks, requests, enrolments }, period);
}
