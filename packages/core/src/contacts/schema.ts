import * as z from 'zod';
import { parentSchema } from '../children/schema';

export const MAX_INVITES = 20_000;

export const linkStateSchema = z.object({
  /** True while the parent has a link that works. */
  active: z.boolean(),
  inviteStatus: parentSchema.shape.inviteStatus,
  /** Why no invitation can be mailed, or null when one can. */
  cannotMail: z.enum(['noMailServer', 'noAddress']).nullable(),
  /** What became of the mail that holds the working link. Null when that link was not mailed. */
  mail: z.object({ status: z.enum(['queued', 'sent', 'failed']) }).nullable(),
});
export type LinkState = z.output<typeof linkStateSchema>;
