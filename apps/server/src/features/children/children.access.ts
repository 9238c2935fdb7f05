import { childrenApi } from '@rollbook/core/children/api';

export const access = [
  { endpoint: childrenApi.list, input: ({ bees }) => ({ query: { classId: bees.id } }) },
  {
    endpoint: childrenApi.create,
    input: ({ bees }) => ({ body: { classId: bees.id, firstName: 'New', lastName: 'Child', birthDate: '2023-01-01' } }),
  },
];
