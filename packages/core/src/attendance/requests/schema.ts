import * as z from 'zod';
import { MAX_NOTE_LENGTH, REASONS } from '../schema';
import { defineFaults } from '../../shared/faults';
import { blankable, id, localDate, rangeOfAtMost, text } from '../../shared/fields';

export const MAX_DAYS_BACK = 30;
export const MAX_REQUEST_DAYS = 92;

export const requestFaults = defineFaults({
  tooFarBack: 422,
  noEnrolledDay: 422,
  notAContact: 422,
  nothingToWithdraw: 409,
  daysAlreadyPast: 422,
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

export const phonedRequestFields = {
  ...asked.shape,
  parentId: id.nullable().default(null),
  approveNow: z.boolean().default(false),
};

export const phonedRequestSchema = z
  .object({
    /** Made by the client, so that saving again after a lost reply answers with the same request. */
    id: id.optional(),
    ...phonedRequestFields,
  })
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
