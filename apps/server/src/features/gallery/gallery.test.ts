import { randomUUID } from 'node:crypto';
import { childrenApi } from '@rollbook/core/children/api';
import { deletionApi } from '@rollbook/core/deletion/api';
import { galleryApi } from '@rollbook/core/gallery/api';
import { expect, it } from 'vitest';
import { useTestServer } from '#testing/harness';
import { sampleAudio, sampleVideo, upload } from '#testing/media';

const server = useTestServer();

async function gallery() {
  const oaks = await server.daycare();
  const { manager, bees } = oaks;
  const photo = async () => (await upload(manager)).id;
  const create = async (body = {}) =>
    manager.call(galleryApi.create, {
      body: { classId: bees.id, title: 'Autumn', coverMediaId: await photo(), ...body },
    });
  const add = ({ id }, mediaIds) => manager.attempt(galleryApi.addItems, { params: { id }, body: { mediaIds } });
  const open = ({ id }) => manager.call(galleryApi.get, { params: { id } });
  return { ...oaks, photo, create, add, open };
}

const albumsOf = async (parent) => (await parent.call(galleryApi.parentList)).items;
const titlesOf = async (parent) => (await albumsOf(parent)).map((album) => album.title).sort();
const statusOf = async (media) => (await fetch(server.url + media.url)).status;

it('keeps items in order, follows the cover, and deletes files with what held them', async () => {
  const { manager, photo, create, add, open } = await gallery();
  const album = await create();
  const params = { id: album.id };
  const [clip, second] = [(await upload(manager, 'video')).id, await photo()];
  await add(album, [clip, second]);
  expect((await add(album, [second])).body.mediaIds).toEqual([album.coverMediaId, clip, second]);
  expect((await add(album, [(await upload(manager, 'audio', sampleAudio())).id])).body.code).toBe('wrongKindOfFile');

  await manager.call(galleryApi.removeItem, { params: { ...params, mediaId: album.coverMediaId } });
  const { cover, media } = await open(album);
  expect([cover.id, await statusOf(cover), await statusOf(album.cover)]).toEqual([second, 200, 404]);

  await manager.call(galleryApi.remove, { params });
  expect(await Promise.all(media.map(statusOf))).toEqual([404, 404]);
});

it('makes one album of a repeated create', async () => {
  const { manager, bees, photo, create } = await gallery();
  const body = { id: randomUUID(), coverMediaId: await photo() };
  await Promise.all([create(body), create(body)]);
  const { items } = await manager.call(galleryApi.list, { query: { classId: bees.id } });
  expect(items).toMatchObject([{ ...body, mediaIds: [body.coverMediaId] }]);
});

it('holds at most 100 items, also when several arrive at once', async () => {
  const { manager, create, add, open } = await gallery();
  const clips = await Promise.all(
    Array.from({ length: 103 }, async () => (await upload(manager, 'video', sampleVideo())).id),
  );
  const album = await create({ mediaIds: clips.slice(0, 97) });
  const answers = await Promise.all(clips.slice(97).map((id) => add(album, [id])));
  expect(answers.filter(({ body }) => body.code === 'albumFull')).toHaveLength(4);
  expect((await open(album)).media).toHaveLength(100);
});

it('pages albums without repeating or skipping any', async () => {
  const { manager, bees, create } = await gallery();
  for (let n = 0; n < 26; n++) await create({ coverMediaId: null });
  const first = await manager.call(galleryApi.list, { query: { classId: bees.id } });
  const rest = await manager.call(galleryApi.list, { query: { classId: bees.id, cursor: first.next } });
  expect([first.items.length, rest.items.length, rest.next]).toEqual([24, 2, undefined]);
  expect(new Set([...first.items, ...rest.items].map(({ id }) => id)).size).toBe(26);
});

it('shows a family only its own albums, and nothing of the others chosen', async () => {
  const { manager, children, parentOf, addClass, addChild, create } = await gallery();
  const [anna, bence, chloe] = children;
  await create({ title: 'All' });
  const two = await create({ title: 'Two <b>', childIds: [anna.id, bence.id] });
  const [hers, others] = [await parentOf(anna), await parentOf(chloe)];
  expect([await titlesOf(hers), await titlesOf(others)]).toEqual([['All', 'Two <b>'], ['All']]);
  expect(JSON.stringify(await albumsOf(hers))).not.toContain(bence.id);
  expect((await others.attempt(galleryApi.parentGet, { params: { id: two.id } })).status).toBe(404);

  const pageOf = async ({ url }) => (await fetch(`${url}/albums?album=${two.id}`)).text();
  expect(await pageOf(hers)).toContain(two.coverMediaId);
  expect(await pageOf(hers)).not.toContain('<b>');
  expect(await pageOf(others)).not.toContain(two.coverMediaId);

  const change = (body) => manager.attempt(galleryApi.update, { params: { id: two.id }, body });
  expect((await change({ title: 'Pair' })).body).toMatchObject({ wholeClass: false, childIds: two.childIds });
  expect((await change({ wholeClass: false, childIds: [] })).body.fields).toEqual({ childIds: 'chooseOne' });
  const owl = await addChild((await addClass('Owls')).id);
  expect((await change({ childIds: [owl.id] })).body.code).toBe('childNotInClass');
  await change({ wholeClass: true });
  expect(await titlesOf(others)).toEqual(['All', 'Pair']);
});

it.each(['the whole class', 'chosen children'])(
  'shows a leaver nothing added later to an album for %s',
  async (audience) => {
    const { manager, children, parentOf, photo, create, add } = await gallery();
    const album = await create({ childIds: audience === 'chosen children' ? children.map((child) => child.id) : [] });
    await manager.call(childrenApi.move, { body: { childIds: [children[0].id], classId: null, from: '2027-03-02' } });
    server.setNow('2027-03-01T23:30:00Z');
    await add(album, [await photo()]);
    expect(await albumsOf(await parentOf(children[0]))).toMatchObject([{ mediaIds: [album.coverMediaId] }]);
  },
);

it('shows a family that starts next week what is added from now on, and no earlier history', async () => {
  const { bees, parentOf, addChild, photo, create, add } = await gallery();
  const album = await create();
  server.setNow('2027-03-02T08:00:00Z');
  const newcomer = await parentOf(await addChild(bees.id, { startsOn: '2027-03-09' }));
  expect(await albumsOf(newcomer)).toEqual([]);
  const later = await photo();
  await add(album, [later]);
  expect(await albumsOf(newcomer)).toMatchObject([{ mediaIds: [later], cover: { id: later } }]);
});

it('keeps an album limited to one child when a form that was open changes its title', async () => {
  const { manager, children, create } = await gallery();
  const params = await create();
  const seen = { title: 'Autumn', wholeClass: true, childIds: [] };
  const save = (body) => manager.attempt(galleryApi.update, { params, body: { ...seen, ...body, seen } });
  const limited = { wholeClass: false, childIds: [children[0].id] };
  await save(limited);
  expect((await save({ title: 'Leaves' })).body).toMatchObject({ title: 'Leaves', ...limited });
  expect((await save({ ...limited, childIds: [children[1].id] })).body.fields).toEqual({
    childIds: 'changedMeanwhile',
  });
});

it('never widens an album whose last chosen child is erased', async () => {
  const { manager, children, parentOf, create, open } = await gallery();
  const [all, hers] = [await create({ title: 'All' }), await create({ childIds: [children[0].id] })];
  const request = await manager.call(deletionApi.recordForChild, { params: { id: children[0].id } });
  await manager.call(deletionApi.eraseNow, { params: { id: request.id } });
  await server.runJob('erasure');
  expect(await titlesOf(await parentOf(children[1]))).toEqual(['All']);
  await expect.poll(() => statusOf(hers.cover)).toBe(404);
  expect(await statusOf((await open(all)).cover)).toBe(200);
});
