import * as z from 'zod';
import { lessonSchema } from '../attendance/schema';
import { defineFaults } from '../shared/faults';
import { blankable, id, line, localTime, weekday } from '../shared/fields';
import { webLink } from '../shared/web-link';

export const MAX_SLOTS_PER_CLASS = 150;

export const timetableFaults = defineFaults({
  slotOverlaps: {
    status: 409,
    en: 'This overlaps another of the teacher’s lessons: {{subject}}, {{className}}, {{time}}',
    el: 'Συμπίπτει με άλλο μάθημα του ίδιου εκπαιδευτικού: {{subject}}, {{className}}, {{time}}',
    cs: 'Překrývá se s jinou hodinou téhož učitele: {{subject}}, {{className}}, {{time}}',
    hu: 'Ütközik a pedagógus egy másik foglalkozásával: {{subject}}, {{className}}, {{time}}',
  },
  slotOverlapsElsewhere: {
    status: 409,
    en: 'This overlaps a lesson that the teacher has in another class',
    el: 'Συμπίπτει με μάθημα του ίδιου εκπαιδευτικού σε άλλη τάξη',
    cs: 'Překrývá se s hodinou, kterou má učitel v jiné třídě',
    hu: 'Ütközik a pedagógus egy másik csoportban tartott foglalkozásával',
  },
  endNotAfterStart: {
    status: 422,
    en: 'The end must be after the start',
    el: 'Η λήξη πρέπει να είναι μετά την έναρξη',
    cs: 'Konec musí být po začátku',
    hu: 'A végének a kezdés után kell lennie',
  },
  unknownTeacher: {
    status: 422,
    en: 'Choose somebody who is on the staff',
    el: 'Επιλέξτε ένα μέλος του προσωπικού',
    cs: 'Vyberte někoho ze zaměstnanců',
    hu: 'A munkatársak közül válasszon',
  },
  tooManySlots: {
    status: 422,
    en: 'A class can have at most {{most}} lessons a week',
    el: 'Μια τάξη μπορεί να έχει έως {{most}} μαθήματα την εβδομάδα',
    cs: 'Třída může mít nejvýše {{most}} hodin týdně',
    hu: 'Egy csoportnak hetente legfeljebb {{most}} foglalkozása lehet',
  },
  noLessonLink: {
    status: 409,
    en: 'This lesson has no link',
    el: 'Το μάθημα δεν έχει σύνδεσμο',
    cs: 'Tato hodina nemá odkaz',
    hu: 'Ehhez a foglalkozáshoz nincs link',
  },
});

export const slotSchema = lessonSchema.extend({ classId: id });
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

/** With an `id` of the client's making, a repeated request adds nothing. */
export const newSlotSchema = slotInputSchema.safeExtend({ id: id.optional(), classId: id });
export type NewSlot = z.output<typeof newSlotSchema>;
