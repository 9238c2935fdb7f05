import { galleryApi } from '@rollbook/core/gallery/api';
import { upload } from '#testing/media';

async function existing({ teacher, bees }) {
  const { id: mediaId } = await upload(teacher);
  const body = { classId: bees.id, title: 'Autumn', mediaIds: [mediaId] };
  return { params: { id: (await teacher.call(galleryApi.create, { body })).id, mediaId } };
}

export const access = [
  { endpoint: galleryApi.list, role: 'staff', input: ({ bees }) => ({ query: { classId: bees.id } }) },
  { endpoint: galleryApi.get, role: 'staff', input: existing },
  {
    endpoint: galleryApi.create,
    role: 'staff',
    input: ({ bees }) => ({ body: { classId: bees.id, title: 'Winter' } }),
  },
  {
    endpoint: galleryApi.update,
    role: 'staff',
    input: async (world) => ({ ...(await existing(world)), body: { title: 'Spring' } }),
  },
  { endpoint: galleryApi.remove, role: 'staff', input: existing },
  {
    endpoint: galleryApi.addItems,
    role: 'staff',
    input: async (world) => ({ ...(await existing(world)), body: { mediaIds: [(await upload(world.teacher)).id] } }),
  },
  { endpoint: galleryApi.removeItem, role: 'staff', input: existing },
  { endpoint: galleryApi.parentList, role: 'parent', own: true, input: async (world) => void (await existing(world)) },
  { endpoint: galleryApi.parentGet, role: 'parent', input: existing },
];
