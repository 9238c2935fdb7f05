import { staffApi } from '@rollbook/core/staff/api';
import { newEmail } from '#testing/daycare';

const invitation = ({ bees }) => ({ body: { email: newEmail(), role: 'teacher', classIds: [bees.id] } });
const someoneInvited = async (world) => ({
  params: { id: (await world.manager.call(staffApi.invite, invitation(world))).id },
});

export const access = [
  { endpoint: staffApi.list, own: true },
  { endpoint: staffApi.invite, input: invitation },
  { endpoint: staffApi.update, input: async (world) => ({ ...(await someoneInvited(world)), body: { classIds: [] } }) },
  { endpoint: staffApi.reinvite, input: someoneInvited },
  { endpoint: staffApi.resetLink, input: ({ teacher }) => ({ params: { id: teacher.memberId } }) },
  { endpoint: staffApi.remove, input: someoneInvited },
];
