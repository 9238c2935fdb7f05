import { eventsApi } from '@rollbook/core/events/api';

const picnic = ({ bees }) => ({
  classIds: [bees.id],
  title: 'Picnic',
  start: '2027-03-12T15:00',
  end: '2027-03-12T17:00',
});

async function existing(world) {
  const { id } = await world.manager.call(eventsApi.create, { body: picnic(world) });
  return { params: { id } };
}

export const access = [
  { endpoint: eventsApi.list, role: 'staff', own: true, input: (world) => existing(world).then(() => ({ query: {} })) },
  { endpoint: eventsApi.create, role: 'staff', input: (world) => ({ body: picnic(world) }) },
  { endpoint: eventsApi.get, role: 'staff', input: existing },
  {
    endpoint: eventsApi.update,
    role: 'staff',
    input: async (world) => ({ ...(await existing(world)), body: picnic(world) }),
  },
  { endpoint: eventsApi.remove, role: 'staff', input: existing },
  { endpoint: eventsApi.rsvps, role: 'staff', input: existing },
  { endpoint: eventsApi.guests, role: 'staff', input: existing },
  { endpoint: eventsApi.remind, role: 'staff', input: existing },
  // An invitation names no class or child. The feature's test shows that each family gets only its own.
  { endpoint: eventsApi.parentList, role: 'parent', own: true, input: () => ({ query: {} }) },
  {
    endpoint: eventsApi.parentAnswer,
    role: 'parent',
    input: async (world) => ({ ...(await existing(world)), body: { answer: 'yes' } }),
  },
];
