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
    own: true,
    input: ({ location }) => ({ query: { locationId: location.id } }),
  },
  { endpoint: closuresApi.create, input: ({ location }) => ({ body: { ...easter, locationId: location.id } }) },
  { endpoint: closuresApi.update, input: async (world) => ({ ...(await existing(world)), body: easter }) },
  { endpoint: closuresApi.remove, input: existing },
];
