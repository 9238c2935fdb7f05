import * as z from 'zod';
import { MAX_NOTE_LENGTH, REASONS } from '../attendance/schema';
import { defineFaults } from '../shared/faults';
import { blankable, id, localDate, rangeOfAtMost, text } from '../shared/fields';

export const MAX_DAYS_BACK = 30;
const MAX_REQUEST_DAYS = 92;

export const requestFaults = defineFaults({
  tooFarBack: {
    status: 422,
    en: `A request can start at most ${MAX_DAYS_BACK} days ago`,
    el: `Ένα αίτημα μπορεί να ξεκινά το πολύ πριν από ${MAX_DAYS_BACK} ημέρες`,
    cs: `Omluvenka může začínat nejvýše ${MAX_DAYS_BACK} dní zpět`,
    hu: `A kérelem legfeljebb ${MAX_DAYS_BACK} nappal ezelőtt kezdődhet`,
  },
  noEnrolledDay: {
    status: 422,
    en: 'The child is not enrolled on these days',
    el: 'Το παιδί δεν είναι εγγεγραμμένο αυτές τις ημέρες',
    cs: 'Dítě není v těchto dnech zapsáno',
    hu: 'A gyermek ezeken a napokon nincs beíratva',
  },
  notAContact: {
    status: 422,
    en: "This person is not one of the child's contacts",
    el: 'Το άτομο αυτό δεν είναι στις επαφές του παιδιού',
    cs: 'Tato osoba není mezi kontakty dítěte',
    hu: 'Ez a személy nem szerepel a gyermek kapcsolattartói között',
  },
  nothingToWithdraw: {
    status: 409,
    en: 'This request has no days left to withdraw',
    el: 'Το αίτημα δεν έχει άλλες ημέρες για απόσυρση',
    cs: 'V této omluvence už nezbývají dny, které lze vzít zpět',
    hu: 'Ebben a kérelemben már nincs visszavonható nap',
  },
});

const asked = z.object({
  childId: id,
  from: localDate,
  to: localDate,
  reason: z.enum(REASONS, 'chooseReason'),
  note: blankable(text(MAX_NOTE_LENGTH)),
});

export const newRequestSchema = asked.superRefine(rangeOfAtMost(MAX_REQUEST_DAYS));
export type NewRequest = z.output<typeof newRequestSchema>;

export const phonedRequestSchema = asked
  .extend({ parentId: id.nullable().default(null), approveNow: z.boolean().default(false) })
  .superRefine(rangeOfAtMost(MAX_REQUEST_DAYS));
export type PhonedRequest = z.output<typeof phonedRequestSchema>;

export const ownChildSchema = z.object({
  id,
  firstName: z.string(),
  lastName: z.string(),
  classId: id,
  className: z.string(),
  /** The date at the child's location. */
  today: localDate,
  /** False once the child has left. */
  enrolled: z.boolean(),
});
export type OwnChild = z.output<typeof ownChildSchema>;
