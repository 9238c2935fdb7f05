import { requestsApi } from '@rollbook/core/requests/api';

const on = (date, { children }) => ({ body: { childId: children[0].id, from: date, to: date, reason: 'sick' } });

export const access = [
  { endpoint: requestsApi.list, input: ({ bees }) => ({ query: { classId: bees.id } }) },
  { endpoint: requestsApi.create, input: (world) => on('2027-04-05', world) },
  { endpoint: requestsApi.parentChildren, own: true },
  { endpoint: requestsApi.parentCreate, input: (world) => on('2027-04-06', world) },
  { endpoint: requestsApi.parentList, own: true },
  {
    endpoint: requestsApi.parentWithdraw,
    input: async (world) => ({
      params: { id: (await world.parent.call(requestsApi.parentCreate, on('2027-04-07', world))).id },
    }),
  },
];
