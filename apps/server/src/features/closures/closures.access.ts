import { closuresApi } from '@rollbook/core/closures/api';

const easter = { name: 'Easter', from: '2027-03-26', to: '2027-03-29' };

async function existing({ manager, location }) {
  const { id } = await manager.call(closuresApi.create, { body: { ...easter, locationId: location.id } });
  return { params: { id } };
}

export const access = [
  {
    // Every teacher of the location may read its closures. The feature's test covers a teacher of another location.
    endpoint: closuresApi.list,
    role: 'staff',
    own: true,
    input: ({ location }) => ({ query: { locationId: location.id } }),
  },
  {
    endpoint: closuresApi.create,
    role: 'manager',
    input: ({ location }) => ({ body: { ...easter, locationId: location.id } }),
  },
  {
    endpoint: closuresApi.update,
    role: 'manager',
    input: async (world) => ({ ...(await existing(world)), body: easter }),
  },
  { endpoint: closuresApi.remove, role: 'manager', input: existing },
];
