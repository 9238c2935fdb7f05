import { gradebookApi } from '@rollbook/core/gradebook/api';

const counting = { name: 'Counting', date: '2027-03-01', scale: 'num10' };

const existing = async ({ manager, bees }) =>
  (await manager.call(gradebookApi.create, { body: { ...counting, classId: bees.id } })).id;

export const access = [
  { endpoint: gradebookApi.list, role: 'staff', input: ({ bees }) => ({ query: { classId: bees.id } }) },
  { endpoint: gradebookApi.create, role: 'staff', input: ({ bees }) => ({ body: { ...counting, classId: bees.id } }) },
  {
    endpoint: gradebookApi.update,
    role: 'staff',
    input: async (world) => ({ params: { id: await existing(world) }, body: counting }),
  },
  { endpoint: gradebookApi.remove, role: 'staff', input: async (world) => ({ params: { id: await existing(world) } }) },
  {
    endpoint: gradebookApi.grade,
    role: 'staff',
    input: async (world) => ({
      params: { assessmentId: await existing(world), childId: world.children[0].id },
      body: { value: '9' },
    }),
  },
];
