import { hash } from 'node:crypto';
import { countedAs, type Standing } from '@rollbook/core/attendance/records';
import type { Visit, AbsenceRequest, AttendanceRecord, Mark } from '@rollbook/core/attendance/schema';
import { flag, type Tables } from '#platform/database/tables';

export const WHOLE_DAY = '';

export type RecordRow = Omit<Tables['attendanceRecords'], 'institutionId' | 'version'>;
export type RecordKey = Pick<RecordRow, 'childId' | 'date' | 'slotId'>;

export const KEY_COLUMNS = ['childId', 'date', 'slotId'] as const;
export const VALUE_COLUMNS = [
  ...(['classId', 'inLesson', 'status', 'reason', 'approval', 'requestId', 'counted'] as const),
  ...(['markStatus', 'markReason', 'markNote', 'wentHome', 'stamp', 'userId', 'deviceId', 'fillId'] as const),
  ...(['visits', 'seenAt', 'handedTo', 'handedAt'] as const),
];
export const RECORD_COLUMNS = [...KEY_COLUMNS, ...VALUE_COLUMNS];

/** The part of a row that the API's record shows. */
export const SHOWN_COLUMNS = [
  ...KEY_COLUMNS,
  ...(['classId', 'status', 'reason', 'approval', 'requestId', 'stamp'] as const),
  ...(['markStatus', 'markNote', 'wentHome', 'visits'] as const),
];
export type ShownRow = Pick<RecordRow, (typeof SHOWN_COLUMNS)[number]>;

export const keyOf = ({ childId, date, slotId }: RecordKey) => `${childId} ${date} ${slotId}`;

/** The class that holds a row's record. A row that is only a tombstone holds nothing. */
export const holderOf = (row: RecordRow | undefined) => (row?.status ? row.classId : undefined);

export const visitsOf = ({ visits }: Pick<RecordRow, 'visits'>): Visit[] =>
  visits ? (JSON.parse(visits) as Visit[]) : [];

export function markOf(row: RecordRow | undefined): Mark | undefined {
  if (!row || row.stamp === null) return undefined;
  return {
    childId: row.childId,
    date: row.date,
    slotId: row.slotId || null,
    classId: row.classId,
    status: row.markStatus,
    reason: row.markReason,
    note: row.markNote,
    wentHome: row.wentHome === 1,
    visits: visitsOf(row),
    seenAt: row.seenAt,
    handedTo: row.handedTo,
    handedAt: row.handedAt,
    stamp: row.stamp,
    userId: row.userId,
    deviceId: row.deviceId ?? '',
    fillId: row.fillId,
  };
}

export const marksOf = (rows: RecordRow[]): Mark[] => rows.flatMap((row) => markOf(row) ?? []);

interface RowFacts {
  classId: string;
  standing: Standing | null;
  mark: Mark | undefined;
  request: { id: string } | undefined;
}

export const rowOf = (
  { childId, date, slotId }: RecordKey,
  { classId, standing, mark, request }: RowFacts,
): RecordRow => ({
  childId,
  date,
  slotId,
  classId,
  inLesson: flag(slotId !== WHOLE_DAY),
  status: standing?.status ?? null,
  reason: standing?.reason ?? null,
  approval: standing?.approval ?? 'none',
  requestId: (standing && request?.id) ?? null,
  counted: standing ? countedAs(standing) : 'none',
  markStatus: mark?.status ?? null,
  markReason: mark?.reason ?? null,
  markNote: mark?.note ?? null,
  wentHome: flag(mark?.wentHome ?? false),
  visits: mark?.visits.length ? JSON.stringify(mark.visits) : null,
  seenAt: mark?.seenAt ?? null,
  handedTo: mark?.handedTo ?? null,
  handedAt: mark?.handedAt ?? null,
  stamp: mark?.stamp ?? null,
  userId: mark?.userId ?? null,
  deviceId: mark?.deviceId ?? null,
  fillId: mark?.fillId ?? null,
});

/** A name-based UUID (version 8), so that a record keeps its id even when it is cleared and made again. */
function idOf(key: RecordKey) {
  const hex = hash('sha256', keyOf(key));
  return `${hex.slice(0, 8)}-${hex.slice(8, 12)}-8${hex.slice(12, 15)}-8${hex.slice(15, 18)}-${hex.slice(18, 30)}`;
}

/** The rows' records as the API gives them, by date. One with no mark carries the note of its request. */
export function recordsOf(rows: ShownRow[], requests: Pick<AbsenceRequest, 'id' | 'note'>[]): AttendanceRecord[] {
  const notes = new Map<string | null, string | null>(requests.map(({ id, note }) => [id, note]));
  const records = rows.flatMap((row): AttendanceRecord[] => {
    const { childId, classId, date, status, reason, approval, requestId, stamp } = row;
    if (!status) return [];
    const note = row.markStatus ? row.markNote : (notes.get(requestId) ?? null);
    const slotId = row.slotId || null;
    return [
      {
        id: idOf(row),
        childId,
        classId,
        date,
        slotId,
        status,
        reason,
        note,
        approval,
        wentHome: row.wentHome === 1,
        visits: visitsOf(row),
        requestId,
        stamp,
      },
    ];
  });
  return records.sort((a, b) => (a.date < b.date ? -1 : Number(a.date > b.date)));
}
