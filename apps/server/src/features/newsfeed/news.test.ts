import { childrenApi } from '@rollbook/core/children/api';
import { galleryApi } from '@rollbook/core/gallery/api';
import { postsApi } from '@rollbook/core/newsfeed/api';
import { expect, it } from 'vitest';
import { countFamilyAlbums, familiesWithAlbums, isFamilyAlbumFile } from '#features/gallery/news';
import { useTestServer } from '#testing/harness';
import { upload } from '#testing/media';
import { countFamilyPosts, familiesWithPosts, isFamilyPostFile } from './news';

const server = useTestServer();

it('counts what is new for exactly the families that can open it, and a post to two classes once', async () => {
  const { manager, institution, bees, children, addClass, addChild } = await server.daycare();
  const [anna, bence, leaver] = children;
  const owls = await addClass('Owls');
  const [{ name, email, phone }] = anna.parents;
  await addChild(owls.id, { parents: [{ name, email, phone }] });
  const newcomer = await addChild(bees.id, { startsOn: '2027-03-08' });
  await manager.call(childrenApi.move, { body: { childIds: [leaver.id], classId: null, from: '2027-03-01' } });

  const [inPost, inAlbum] = [(await upload(manager)).id, (await upload(manager)).id];
  const forAnna = { classId: bees.id, childIds: [anna.id, leaver.id] };
  await manager.call(postsApi.create, {
    body: { classId: bees.id, otherClassIds: [owls.id], type: 'text', body: 'Hi' },
  });
  await manager.call(postsApi.create, { body: { ...forAnna, type: 'photo', mediaIds: [inPost] } });
  await manager.call(galleryApi.create, { body: { ...forAnna, title: 'Snow', mediaIds: [inAlbum] } });

  const db = server.app.database.read(institution.id);
  const period = { since: '2027-02-28T08:00:00.000Z', until: server.app.clock().toISOString() };
  const [posts, albums] = [await familiesWithPosts(db, period), await familiesWithAlbums(db, period)];
  for (const [child, postCount, albumCount] of [
    [anna, 2, 1],
    [bence, 1, 0],
    [newcomer, 1, 0],
    [leaver, 0, 0],
  ]) {
    const [parentId] = child.parentIds;
    const countIn = (rows) => rows.find((row) => row.parentId === parentId)?.count ?? 0;
    expect([countIn(posts), await countFamilyPosts(db, parentId, period.since)]).toEqual([postCount, postCount]);
    expect([countIn(albums), await countFamilyAlbums(db, parentId, period.since)]).toEqual([albumCount, albumCount]);
    expect(await isFamilyPostFile(db, parentId, inPost)).toBe(child === anna);
    expect(await isFamilyAlbumFile(db, parentId, inAlbum)).toBe(child === anna);
    expect(await countFamilyPosts(db, parentId, period.until)).toBe(0);
  }
});
