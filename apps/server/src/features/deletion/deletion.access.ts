import { deletionApi } from '@rollbook/core/deletion/api';

/** In Owls, so that an erasure under way changes nothing that other entries use. */
const newChild = (world) => world.addChild(world.owls.id, { firstName: 'Ottilie', lastName: 'Quarrington' });
const ofChild = async (world) => ({ params: { id: (await newChild(world)).id } });
const recorded = async (world) => ({
  params: { id: (await world.manager.call(deletionApi.recordForChild, await ofChild(world))).id },
});

export const access = [
  { endpoint: deletionApi.list, role: 'manager', own: true },
  // Anybody may ask for their own deletion. Only a manager of Little Oaks may name its next one.
  {
    endpoint: deletionApi.requestOwn,
    role: 'account',
    input: ({ teacher }) => ({ body: { successorId: teacher.memberId } }),
  },
  { endpoint: deletionApi.recordForChild, role: 'manager', input: ofChild },
  {
    endpoint: deletionApi.recordForParent,
    role: 'manager',
    input: async (world) => ({ params: { id: (await newChild(world)).parentIds[0] } }),
  },
  { endpoint: deletionApi.eraseNow, role: 'manager', input: recorded },
];
