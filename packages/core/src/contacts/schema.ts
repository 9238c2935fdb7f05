import * as z from 'zod';
import { parentSchema } from '../children/schema';
import { id, language } from '../shared/fields';

export const MAX_INVITES = 20_000;

const mailStatus = z.enum(['queued', 'sent', 'failed']);

export const linkStateSchema = z.object({
  /** True while the parent has a link that works. */
  active: z.boolean(),
  inviteStatus: parentSchema.shape.inviteStatus,
  /** Why no invitation can be mailed, or null when one can. */
  cannotMail: z.enum(['noMailServer', 'noAddress']).nullable(),
  /** What became of the mail that holds the working link. Null when that link was not mailed. */
  mail: z.object({ status: mailStatus }).nullable(),
});
export type LinkState = z.output<typeof linkStateSchema>;

export const LINK_STANDINGS = ['notOpened', 'none', 'opened', 'revoked'] as const;

export const listedContactSchema = z.object({
  id,
  name: z.string(),
  email: z.string().nullable(),
  phone: z.string().nullable(),
  language,
  children: z.array(z.object({ id, name: z.string(), classId: id, className: z.string() })),
  link: z.enum(LINK_STANDINGS),
  /** What became of the latest invitation that holds a working link. */
  mail: mailStatus.nullable(),
});
export type ListedContact = z.output<typeof listedContactSchema>;

/** A revoked contact is left out, so that handing out links in bulk never undoes a revocation. */
export const needsLink = ({ link }: ListedContact): boolean => link === 'none' || link === 'notOpened';

/** A contact that release 0.1.0 shared among families, as it was stored, and the children who now have one each. */
export const partedContactSchema = z.object({
  id,
  email: z.string().nullable(),
  phone: z.string().nullable(),
  childNames: z.array(z.string()),
});
export type PartedContact = z.output<typeof partedContactSchema>;
