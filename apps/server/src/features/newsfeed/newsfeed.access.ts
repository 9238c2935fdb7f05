import { postsApi } from '@rollbook/core/newsfeed/api';

const draft = ({ bees }) => ({ body: { classId: bees.id, type: 'text', body: 'We planted beans' } });

const existing = async (world) => ({ params: { id: (await world.teacher.call(postsApi.create, draft(world))).id } });

const afterPosting = (world) => existing(world).then(() => ({}));

export const access = [
  { endpoint: postsApi.list, role: 'staff', own: true, input: afterPosting },
  { endpoint: postsApi.parentList, role: 'parent', own: true, input: afterPosting },
  { endpoint: postsApi.read, role: 'staff', input: existing },
  { endpoint: postsApi.create, role: 'staff', input: draft },
  {
    endpoint: postsApi.update,
    role: 'staff',
    input: async (world) => ({ ...(await existing(world)), body: { body: 'Peas' } }),
  },
  { endpoint: postsApi.remove, role: 'staff', input: existing },
];
