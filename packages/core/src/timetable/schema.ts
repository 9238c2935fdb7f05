import * as z from 'zod';
import { registerSlotSchema } from '../attendance/schema';
import { defineFaults } from '../shared/faults';
import { blankable, id, line, localDate, localTime, weekday } from '../shared/fields';
import { webLink } from '../shared/web-link';
import { seen } from '../shared/merge-edit';

export const MAX_SLOTS_PER_CLASS = 150;

export const timetableFaults = defineFaults({
  slotOverlaps: 409,
  slotOverlapsElsewhere: 409,
  endNotAfterStart: 422,
  unknownTeacher: 422,
  tooManySlots: 422,
  noLessonLink: 409,
  lessonNotToday: 409,
  teacherNotInClass: 422,
  lessonsWouldOverlap: 409,
});

export const slotSchema = registerSlotSchema.extend({
  classId: id,
  /** The first and last day on which the lesson stood like this. Null leaves that end open. */
  since: localDate.nullable(),
  until: localDate.nullable(),
});
export type Slot = z.output<typeof slotSchema>;

export const slotInputSchema = z
  .object({
    weekday,
    startTime: localTime,
    endTime: localTime,
    subject: line(),
    teacherId: id,
    remoteUrl: blankable(webLink),
  })
  .refine((slot) => slot.startTime < slot.endTime, {
    path: ['endTime'],
    message: 'endNotAfterStart',
    when: ({ issues }) =>
      !issues.some(({ path = [] }) => [undefined, 'startTime', 'endTime'].includes(path[0] as string)),
  });
export type SlotInput = z.output<typeof slotInputSchema>;

export const slotChangeSchema = slotInputSchema.safeExtend({ seen });
export type SlotChange = z.output<typeof slotChangeSchema>;

/** With an `id` of the client's making, a repeated request adds nothing. */
export const newSlotSchema = slotInputSchema.safeExtend({ id: id.optional(), classId: id });
export type NewSlot = z.output<typeof newSlotSchema>;
