import { staffApi } from '@rollbook/core/staff/api';
import { makeLink } from '#features/accounts/links';
import type { Feature } from '#platform/feature';
import { route } from '#platform/http/route';
import { addMember } from './service';

export const staff: Feature = {
  routes: [
    route(staffApi.invite, async ({ app, db, caller, body }) => {
      const member = await addMember(db, body);
      const link = await makeLink(db, app, { purpose: 'invite', memberId: member.id, makerMemberId: caller.memberId });
      return { ...member, inviteToken: link.token, inviteUrl: link.url };
    }),
  ],
};
