import { mergeEdit } from '@rollbook/core/shared/merge-edit';
import { staffApi } from '@rollbook/core/staff/api';
import { staffFaults } from '@rollbook/core/staff/schema';
import { makeResetLink } from '#features/accounts/reset';
import type { Feature } from '#platform/feature';
import { route } from '#platform/http/route';
import { staffErasure } from './erasure';
import { sendInvitation, withdrawSecondInvitation } from './invitations';
import { getMember, listMembers } from './queries';
import { addMember, lockStaff, removeMember, updateMember } from './service';

export const staff: Feature = {
  erasure: staffErasure,
  on: () => ({ memberJoining: withdrawSecondInvitation }),
  routes: [
    route(staffApi.list, async ({ db, now }) => ({ items: await listMembers(db, now) })),

    route(staffApi.invite, async ({ app, db, caller, body }) => {
      await lockStaff(db, caller);
      return sendInvitation(db, app, caller, await addMember(db, body));
    }),

    route(staffApi.update, async ({ db, caller, params, body, now }) => {
      await lockStaff(db, caller);
      const member = await getMember(db, now, params.id);
      await updateMember(db, member, mergeEdit(member, body, { locationIds: 'set', classIds: 'set' }));
      return getMember(db, now, params.id);
    }),

    route(staffApi.reinvite, async ({ app, db, caller, params }) => {
      await lockStaff(db, caller);
      return sendInvitation(db, app, caller, params.id);
    }),

    route(staffApi.resetLink, async ({ app, db, caller, params, now }) => {
      await lockStaff(db, caller);
      const { userId } = await getMember(db, now, params.id);
      if (!userId) throw staffFaults.notJoined();
      return makeResetLink(db, app, userId, caller.memberId);
    }),

    route(staffApi.remove, async ({ db, caller, params, now }) => {
      await lockStaff(db, caller);
      await removeMember(db, await getMember(db, now, params.id));
    }),
  ],
};
