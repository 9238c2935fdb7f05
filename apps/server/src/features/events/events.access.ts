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
  { endpoint: eventsApi.list, own: true, input: (world) => existing(world).then(() => ({ query: {} })) },
  { endpoint: eventsApi.create, input: (world) => ({ body: picnic(world) }) },
  { endpoint: eventsApi.get, input: existing },
  { endpoint: eventsApi.update, input: async (world) => ({ ...(await existing(world)), body: picnic(world) }) },
  { endpoint: eventsApi.remove, input: existing },
  { endpoint: eventsApi.rsvps, input: existing },
  { endpoint: eventsApi.remind, input: existing },
  // An invitation names no class or child. The feature's test shows that each family gets only its own.
  { endpoint: eventsApi.parentList, own: true, input: () => ({ query: {} }) },
  {
    endpoint: eventsApi.parentAnswer,
    input: async (world) => ({ ...(await existing(world)), body: { answer: 'yes' } }),
  },
];
