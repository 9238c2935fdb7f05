import { childrenApi } from '@rollbook/core/children/api';

export const access = [
  { endpoint: childrenApi.list, role: 'staff', input: ({ bees }) => ({ query: { classId: bees.id } }) },
  {
    endpoint: childrenApi.create,
    role: 'manager',
    input: ({ bees }) => ({ body: { classId: bees.id, firstName: 'New', lastName: 'Child', birthDate: '2023-01-01' } }),
  },
  { endpoint: childrenApi.leavers, role: 'staff', input: ({ bees }) => ({ params: { id: bees.id } }) },
  { endpoint: childrenApi.get, role: 'staff', input: ({ children }) => ({ params: { id: children[0].id } }) },
  {
    endpoint: childrenApi.update,
    role: 'manager',
    input: ({ children }) => ({ params: { id: children[0].id }, body: children[0] }),
  },
  {
    endpoint: childrenApi.book,
    role: 'manager',
    input: ({ children }) => ({ body: { childIds: [children[0].id], bookedDays: null, from: '2027-07-01' } }),
  },
  {
    endpoint: childrenApi.move,
    role: 'manager',
    input: async ({ addChild, bees }) => ({
      body: { childIds: [(await addChild(bees.id)).id], classId: null, from: '2027-07-01' },
    }),
  },
];
