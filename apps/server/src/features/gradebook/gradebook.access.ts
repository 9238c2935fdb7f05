import { gradebookApi } from '@rollbook/core/gradebook/api';

const counting = { name: 'Counting', date: '2027-03-01', scale: 'num10' };

const existing = async ({ manager, bees }) =>
  (await manager.call(gradebookApi.create, { body: { ...counting, classId: bees.id } })).id;

export const access = [
  { endpoint: gradebookApi.list, input: ({ bees }) => ({ query: { classId: bees.id } }) },
  { endpoint: gradebookApi.create, input: ({ bees }) => ({ body: { ...counting, classId: bees.id } }) },
  {
    endpoint: gradebookApi.update,
    input: async (world) => ({ params: { id: await existing(world) }, body: counting }),
  },
  { endpoint: gradebookApi.remove, input: async (world) => ({ params: { id: await existing(world) } }) },
  {
    endpoint: gradebookApi.grade,
    input: async (world) => ({
      params: { assessmentId: await existing(world), childId: world.children[0].id },
      body: { value: '9' },
    }),
  },
];
