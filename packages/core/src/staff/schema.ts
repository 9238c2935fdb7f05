import * as z from 'zod';
import { defineFaults } from '../shared/faults';
import { email, id, instant } from '../shared/fields';

export const staffFaults = defineFaults({
  alreadyOnStaff: 409,
  lastManager: 409,
  alreadyJoined: 409,
  notJoined: 409,
});

export const role = z.enum(['manager', 'teacher']);
export type Role = z.output<typeof role>;

export const memberSchema = z.object({
  id,
  institutionId: id,
  userId: id.nullable(),
  email: z.string(),
  name: z.string().nullable(),
  role,
  locationIds: z.array(id),
  classIds: z.array(id),
  status: z.enum(['invited', 'active', 'removed']),
  /** The live invitation. Null once the person has joined or the link has died. `mail` is null if none was sent. */
  invitation: z.object({ expiresAt: instant, mail: z.enum(['queued', 'sent', 'failed']).nullable() }).nullable(),
});
export type Member = z.output<typeof memberSchema>;

export const invitedMemberSchema = memberSchema.extend({ inviteToken: z.string(), inviteUrl: z.string() });
export type InvitedMember = z.output<typeof invitedMemberSchema>;

const ids = z.array(id).max(1000);

/** What a member may do, and where. */
export const assignmentSchema = z.object({ role, locationIds: ids, classIds: ids });
export type Assignment = z.output<typeof assignmentSchema>;

export const invitationSchema = z.object({
  /** Made by the client, so that a repeat after a lost answer gives a new link to the same invitation. */
  id: id.optional(),
  email,
  role,
  locationIds: ids.default([]),
  classIds: ids.default([]),
});
