import { deletionApi } from '@rollbook/core/deletion/api';

/** In Owls, so that an erasure under way changes nothing that other entries use. */
const newChild = (world) => world.addChild(world.owls.id, { firstName: 'Ottilie', lastName: 'Quarrington' });
const ofChild = async (world) => ({ params: { id: (await newChild(world)).id } });
const recorded = async (world) => ({
  params: { id: (await world.manager.call(deletionApi.recordForChild, await ofChild(world))).id },
});

export const access = [
  { endpoint: deletionApi.list, own: true },
  // Anybody may ask for herself. Only a manager of Little Oaks may name its next one.
  { endpoint: deletionApi.requestOwn, input: ({ teacher }) => ({ body: { successorId: teacher.memberId } }) },
  { endpoint: deletionApi.recordForChild, input: ofChild },
  {
    endpoint: deletionApi.recordForParent,
    input: async (world) => ({ params: { id: (await newChild(world)).parentIds[0] } }),
  },
  { endpoint: deletionApi.eraseNow, input: recorded },
];
