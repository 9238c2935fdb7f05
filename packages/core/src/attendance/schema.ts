import * as z from 'zod';
import { bookingsSchema } from '../children/bookings';
import { contactSchema } from '../children/schema';
import { weekdaysSchema } from '../institution/schema';
import { defineFaults } from '../shared/faults';
import { id, instant, localDate, localTime, weekday } from '../shared/fields';

export const attendanceFaults = defineFaults({
  chooseReason: 422,
  futureDate: 422,
  childTwice: 422,
  notEnrolled: 422,
  notPresent: 422,
  unknownSlot: 422,
  notYourEdit: 403,
  requestWithdrawn: 409,
  requestOverlaps: 409,
  timeOutsideDay: 422,
  leftBeforeArrived: 422,
  visitsOverlap: 422,
  notANeighbour: 422,
});

export const REASONS = ['sick', 'holiday', 'homeDay', 'other'] as const;
export const MAX_NOTE_LENGTH = 500;

export const reason = z.enum(REASONS);
export type Reason = z.output<typeof reason>;

export const status = z.enum(['present', 'absent']);
export type Status = z.output<typeof status>;

/** The server's time in milliseconds, made to rise strictly for each record. */
export const stamp = z.int().nonnegative();

/** A null status is a cleared mark. */
export const markValueSchema = z.object({
  status: status.nullable(),
  reason: reason.nullable(),
  note: z.string().nullable(),
});
export type MarkValue = z.output<typeof markValueSchema>;

/** One stay in the building. A time that nobody recorded is null. */
export const visitSchema = z.object({
  arrivedAt: instant.nullable(),
  leftAt: instant.nullable(),
  collectedBy: z.string().nullable(),
});
export type Visit = z.output<typeof visitSchema>;

/** What staff stored for one child, date and slot. */
export const markSchema = markValueSchema.extend({
  childId: id,
  classId: id,
  date: localDate,
  slotId: id.nullable(),
  wentHome: z.boolean(),
  /** In order of time. Only a whole day's Present has any. */
  visits: z.array(visitSchema),
  /** When somebody last saw the child inside, where that is later than the last arrival. */
  seenAt: instant.nullable(),
  /** The class that looks after the child for the rest of the day, and since when. */
  handedTo: id.nullable(),
  handedAt: instant.nullable(),
  stamp,
  /** Null once the author's account is erased. */
  userId: id.nullable(),
  deviceId: z.string(),
  /** The fill that wrote this mark, for as long as its Undo may clear it. */
  fillId: id.nullable(),
});
export type Mark = z.output<typeof markSchema>;

export const requestApproval = z.enum(['requested', 'approved', 'rejected', 'withdrawn']);
export type RequestApproval = z.output<typeof requestApproval>;

export const absenceRequestSchema = z.object({
  id,
  childId: id,
  parentId: id.nullable(),
  parentName: z.string().nullable(),
  from: localDate,
  to: localDate,
  /** The days that it covers, in order: the days of its range on which the child is expected. */
  days: z.array(localDate),
  reason,
  note: z.string().nullable(),
  approval: requestApproval,
  /** The approved request to which this one adds days. */
  continuesId: id.nullable(),
  decidedByName: z.string().nullable(),
  decidedAt: instant.nullable(),
  decisionNote: z.string().nullable(),
  createdAt: instant,
});
export type AbsenceRequest = z.output<typeof absenceRequestSchema>;

/** A child's attendance on a day or in a slot, as it follows from the staff mark and the live request. */
export const attendanceRecordSchema = z.object({
  /** The same for one child, date and slot, whatever it is derived from. */
  id,
  childId: id,
  classId: id,
  date: localDate,
  slotId: id.nullable(),
  status,
  reason: reason.nullable(),
  note: z.string().nullable(),
  approval: z.enum(['none', 'requested', 'approved', 'rejected']),
  wentHome: z.boolean(),
  visits: z.array(visitSchema),
  requestId: id.nullable(),
  stamp: stamp.nullable(),
});
export type AttendanceRecord = z.output<typeof attendanceRecordSchema>;

export const registerChildSchema = z.object({
  id,
  firstName: z.string(),
  lastName: z.string(),
  birthDate: localDate,
  /** When the child is enrolled in this class. A null end is open. */
  spans: z.array(z.object({ from: localDate, to: localDate.nullable() })),
  /** Set for a child who is leaving the institution, and not for one who only moves to another class. */
  lastDay: localDate.nullable().default(null),
  bookings: bookingsSchema,
  /** Empty, like the care note, once the child is no longer in this class. */
  contacts: z.array(contactSchema),
  careNote: z.string().nullable(),
  /** The name of the child's own class, for a child who was handed to this one today. */
  guestFrom: z.string().nullable(),
});
export type RegisterChild = z.output<typeof registerChildSchema>;

export const registerSlotSchema = z.object({
  id,
  weekday,
  startTime: localTime,
  endTime: localTime,
  subject: z.string(),
  teacherId: id.nullable(),
  teacherName: z.string().nullable(),
  remoteUrl: z.string().nullable(),
});
export type RegisterSlot = z.output<typeof registerSlotSchema>;

/** Everything needed to show and mark a class offline, from `from` to `to`. */
export const registerSchema = z.object({
  classId: id,
  /** Rises with every change to anything below, so that an older copy never replaces a newer one. */
  version: z.int(),
  from: localDate,
  to: localDate,
  /** Everyone enrolled on or after `from`, and anyone else with a mark or request below. */
  children: z.array(registerChildSchema),
  /** This class's marks with their tombstones, marks that another class holds for days enrolled here, and today's guests'. */
  marks: z.array(markSchema),
  /** Requested days that nobody marked, and that a back-dated move or leaving left with their earlier class. */
  keptDays: z.array(z.object({ childId: id, date: localDate, classId: id })).default([]),
  /** Every waiting request, and the others that end on or after `from`. */
  requests: z.array(absenceRequestSchema),
  ...weekdaysSchema.shape,
  /** The location's closures that end on or after `from`. */
  closures: z.array(z.object({ id, from: localDate, to: localDate, name: z.string() })),
  slots: z.array(registerSlotSchema),
  /** Lessons that are off the timetable, but that marks above belong to. */
  formerSlots: z.array(registerSlotSchema.pick({ id: true, startTime: true, subject: true })),
});
export type Register = z.output<typeof registerSchema>;
