import { classesApi } from '@rollbook/core/classes/api';

export const access = [
  { endpoint: classesApi.list, own: true },
  { endpoint: classesApi.create, input: ({ location }) => ({ body: { name: 'Foxes', locationId: location.id } }) },
  { endpoint: classesApi.update, input: ({ bees }) => ({ params: { id: bees.id }, body: { name: 'Bees' } }) },
];
