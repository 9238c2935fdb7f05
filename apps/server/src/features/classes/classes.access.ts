import { classesApi } from '@rollbook/core/classes/api';

export const access = [
  { endpoint: classesApi.list, role: 'staff', own: true },
  {
    endpoint: classesApi.create,
    role: 'manager',
    input: ({ location }) => ({ body: { name: 'Foxes', locationId: location.id } }),
  },
  {
    endpoint: classesApi.update,
    role: 'manager',
    input: ({ bees }) => ({ params: { id: bees.id }, body: { name: 'Bees' } }),
  },
];
