import { staffApi } from '@rollbook/core/staff/api';
import { newEmail } from '#testing/daycare';

const invitation = ({ bees }) => ({ body: { email: newEmail(), role: 'teacher', classIds: [bees.id] } });
const someoneInvited = async (world) => ({
  params: { id: (await world.manager.call(staffApi.invite, invitation(world))).id },
});

export const access = [
  { endpoint: staffApi.list, role: 'manager', own: true },
  { endpoint: staffApi.invite, role: 'manager', input: invitation },
  {
    endpoint: staffApi.update,
    role: 'manager',
    input: async (world) => ({ ...(await someoneInvited(world)), body: { classIds: [] } }),
  },
  { endpoint: staffApi.reinvite, role: 'manager', input: someoneInvited },
  { endpoint: staffApi.resetLink, role: 'manager', input: ({ teacher }) => ({ params: { id: teacher.memberId } }) },
  { endpoint: staffApi.remove, role: 'manager', input: someoneInvited },
];
