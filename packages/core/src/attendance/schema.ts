import * as z from 'zod';
import { contactSchema } from '../children/schema';
import { weekdaysSchema } from '../institution/schema';
import { defineFaults } from '../shared/faults';
import { id, instant, localDate, localTime, weekday } from '../shared/fields';

export const attendanceFaults = defineFaults({
  chooseReason: { status: 422, en: 'Choose a reason', el: 'Επιλέξτε αιτία', cs: 'Vyberte důvod', hu: 'Válasszon okot' },
  futureDate: {
    status: 422,
    en: 'A future day cannot be marked',
    el: 'Δεν γίνεται καταχώριση για μελλοντική ημέρα',
    cs: 'Budoucí den nelze označit',
    hu: 'Jövőbeli napot nem lehet jelölni',
  },
  childTwice: {
    status: 422,
    en: 'A child is listed twice',
    el: 'Ένα παιδί εμφανίζεται δύο φορές',
    cs: 'Dítě je uvedeno dvakrát',
    hu: 'Egy gyermek kétszer szerepel',
  },
  notEnrolled: {
    status: 422,
    en: 'The child is not in this class on that day',
    el: 'Το παιδί δεν ανήκει στην τάξη εκείνη την ημέρα',
    cs: 'Dítě ten den do této třídy nepatří',
    hu: 'A gyermek azon a napon nem tagja ennek a csoportnak',
  },
  notPresent: {
    status: 422,
    en: 'The child is not marked present',
    el: 'Το παιδί δεν έχει σημειωθεί ως παρόν',
    cs: 'Dítě není označeno jako přítomné',
    hu: 'A gyermek nincs jelenlévőként jelölve',
  },
  unknownSlot: {
    status: 422,
    en: 'The class has no such lesson on that day',
    el: 'Η τάξη δεν έχει αυτό το μάθημα εκείνη την ημέρα',
    cs: 'Třída ten den takovou hodinu nemá',
    hu: 'A csoportnak aznap nincs ilyen órája',
  },
  notYourEdit: {
    status: 403,
    en: 'Somebody else made this change',
    el: 'Την αλλαγή την έκανε άλλος χρήστης',
    cs: 'Tuto změnu provedl někdo jiný',
    hu: 'Ezt a módosítást valaki más végezte',
  },
  requestWithdrawn: {
    status: 409,
    en: 'The parent withdrew this request',
    el: 'Ο γονέας απέσυρε το αίτημα',
    cs: 'Rodič vzal omluvenku zpět',
    hu: 'A szülő visszavonta a kérelmet',
  },
  requestOverlaps: {
    status: 409,
    en: 'Another request already covers some of these days',
    el: 'Άλλο αίτημα καλύπτει ήδη κάποιες από αυτές τις ημέρες',
    cs: 'Některé z těchto dnů už pokrývá jiná omluvenka',
    hu: 'E napok egy részére már van másik kérelem',
  },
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

/** What staff stored for one child, date and slot. */
export const markSchema = markValueSchema.extend({
  childId: id,
  classId: id,
  date: localDate,
  slotId: id.nullable(),
  wentHome: z.boolean(),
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
  /** The days that it covers, in order: the open days of its range on which the child is enrolled. */
  days: z.array(localDate),
  reason,
  note: z.string().nullable(),
  approval: requestApproval,
  decidedByName: z.string().nullable(),
  decidedAt: instant.nullable(),
  decisionNote: z.string().nullable(),
  createdAt: instant,
});
export type AbsenceRequest = z.output<typeof absenceRequestSchema>;

/** A child's attendance on a day or in a slot, derived from the staff mark and the live request. */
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
  requestId: id.nullable(),
  stamp: stamp.nullable(),
});
export type AttendanceRecord = z.output<typeof attendanceRecordSchema>;

export const pupilSchema = z.object({
  id,
  firstName: z.string(),
  lastName: z.string(),
  birthDate: localDate,
  /** When the child is enrolled in this class. A null end is open. */
  spans: z.array(z.object({ from: localDate, to: localDate.nullable() })),
  contacts: z.array(contactSchema),
});
export type Pupil = z.output<typeof pupilSchema>;

export const lessonSchema = z.object({
  id,
  weekday,
  startTime: localTime,
  endTime: localTime,
  subject: z.string(),
  teacherId: id.nullable(),
  teacherName: z.string().nullable(),
  remoteUrl: z.string().nullable(),
});
export type Lesson = z.output<typeof lessonSchema>;

/** Everything needed to show and mark a class offline, from `from` to `to`. */
export const registerSchema = z.object({
  classId: id,
  /** Rises with every change to anything below, so that an older copy never replaces a newer one. */
  version: z.int(),
  from: localDate,
  to: localDate,
  /** Everyone enrolled on or after `from`, and anyone else with a mark or request below. */
  children: z.array(pupilSchema),
  /** This class's marks with their tombstones, and marks that another class holds for days enrolled here. */
  marks: z.array(markSchema),
  /** Every waiting request, and the others that end on or after `from`. */
  requests: z.array(absenceRequestSchema),
  ...weekdaysSchema.shape,
  /** The location's closures that end on or after `from`. */
  closures: z.array(z.object({ id, from: localDate, to: localDate, name: z.string() })),
  slots: z.array(lessonSchema),
});
export type Register = z.output<typeof registerSchema>;
