import { postsApi } from '@rollbook/core/newsfeed/api';

const draft = ({ bees }) => ({ body: { classId: bees.id, type: 'text', body: 'We planted beans' } });

const existing = async (world) => ({ params: { id: (await world.teacher.call(postsApi.create, draft(world))).id } });

const afterPosting = (world) => existing(world).then(() => ({}));

export const access = [
  { endpoint: postsApi.list, own: true, input: afterPosting },
  { endpoint: postsApi.parentList, own: true, input: afterPosting },
  { endpoint: postsApi.read, input: existing },
  { endpoint: postsApi.create, input: draft },
  { endpoint: postsApi.update, input: async (world) => ({ ...(await existing(world)), body: { body: 'Peas' } }) },
  { endpoint: postsApi.remove, input: existing },
];
