import { requestsApi } from '@rollbook/core/attendance/requests/api';

const on = (date, { children }) => ({ body: { childId: children[0].id, from: date, to: date, reason: 'sick' } });

export const access = [
  { endpoint: requestsApi.list, role: 'staff', input: ({ bees }) => ({ query: { classId: bees.id } }) },
  { endpoint: requestsApi.create, role: 'staff', input: (world) => on('2027-04-05', world) },
  {
    endpoint: requestsApi.lastDay,
    role: 'staff',
    input: async (world) => ({
      params: { id: (await world.parent.call(requestsApi.parentCreate, on('2027-04-12', world))).id },
      body: { to: '2027-04-13' },
    }),
  },
  {
    endpoint: requestsApi.parentLastDay,
    role: 'parent',
    input: async (world) => ({
      params: { id: (await world.parent.call(requestsApi.parentCreate, on('2027-04-19', world))).id },
      body: { to: '2027-04-20' },
    }),
  },
  { endpoint: requestsApi.parentChildren, role: 'parent', own: true },
  { endpoint: requestsApi.parentCreate, role: 'parent', input: (world) => on('2027-04-06', world) },
  { endpoint: requestsApi.parentList, role: 'parent', own: true },
  {
    endpoint: requestsApi.parentWithdraw,
    role: 'parent',
    input: async (world) => ({
      params: { id: (await world.parent.call(requestsApi.parentCreate, on('2027-04-07', world))).id },
    }),
  },
];
