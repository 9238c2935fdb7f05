import { randomUUID } from 'node:crypto';
import { accountsApi } from '@rollbook/core/accounts/api';
import { chatApi } from '@rollbook/core/chat/api';
import { childrenApi } from '@rollbook/core/children/api';
import { contactsApi } from '@rollbook/core/contacts/api';
import { galleryApi } from '@rollbook/core/gallery/api';
import { postsApi } from '@rollbook/core/newsfeed/api';
import { staffApi } from '@rollbook/core/staff/api';
import fc from 'fast-check';
import { beforeAll, describe, expect, it } from 'vitest';
import { useTestServer } from '#testing/harness';
import { samplePdf, sampleVideo, upload } from '#testing/media';
import { rangeOf } from './route';

const server = useTestServer();
let oaks, manager;

beforeAll(async () => {
  oaks = await server.daycare();
  manager = oaks.manager;
});

const get = (path, headers = {}) => fetch(server.url + path, { headers });
const post = (author, classId, { id }) =>
  author.call(postsApi.create, { body: { classId, type: 'photo', mediaIds: [id] } });

describe('signed addresses', () => {
  it('serve a document as a download that can run nothing', async () => {
    const { headers } = await get((await upload(manager, 'document', samplePdf(), 'Μενού (1).pdf')).url);
    expect(Object.fromEntries(headers)).toMatchObject({
      'content-type': 'application/pdf',
      'x-content-type-options': 'nosniff',
      'content-security-policy': expect.stringContaining('sandbox'),
      'content-disposition': `attachment; filename="_____ _1_.pdf"; filename*=UTF-8''${encodeURIComponent('Μενού ')}%281%29.pdf`,
    });
  });

  it('serve ranges', async () => {
    const { url, sizeBytes } = await upload(manager, 'video');
    const part = await get(url, { range: 'bytes=10-19' });
    expect([part.status, part.headers.get('content-range')]).toEqual([206, `bytes 10-19/${sizeBytes}`]);
    expect(Buffer.from(await part.arrayBuffer())).toEqual(sampleVideo().subarray(10, 20));
    expect((await get(url, { range: `bytes=${sizeBytes}-` })).status).toBe(416);
    const head = await fetch(server.url + url, { method: 'HEAD' });
    expect(head.headers.get('content-length')).toBe(String(sizeBytes));
    expect(rangeOf('bytes=-4', 10)).toEqual({ start: 6, end: 9 });
  });

  it('never read outside the file', () => {
    const bound = fc.option(fc.nat(30), { nil: '' });
    const property = fc.property(bound, bound, fc.integer({ min: 1, max: 20 }), (first, last, size) => {
      const range = rangeOf(`bytes=${first}-${last}`, size);
      expect(!range || (range.start >= 0 && range.start <= range.end && range.end < size)).toBe(true);
    });
    fc.assert(property, { seed: 1, numRuns: 500 });
  });

  it('work only as given, stay the same for a while and then expire', async () => {
    const [media, other] = [await upload(manager), await upload(manager)];
    const { id } = await post(manager, oaks.bees.id, media);
    const again = async () => (await manager.call(postsApi.read, { params: { id } })).media[0].url;
    for (const path of [
      media.url.split('?')[0],
      media.url.replace(media.id, other.id),
      media.url.replace('expires=', 'expires=9'),
      media.url.replace(/viewer=[^&]+/, /viewer=[^&]+/.exec((await upload(await oaks.addTeacher())).url)[0]),
      media.thumbnailUrl.replace('thumbnail', 'file'),
    ])
      expect((await get(path)).status).toBe(403);

    server.setNow('2027-03-01T08:29:00Z');
    expect(await again()).toBe(media.url);
    server.setNow('2027-03-01T09:00:00Z');
    expect(await (await get(media.url)).json()).toMatchObject({ code: 'addressExpired' });
    expect((await get(await again())).status).toBe(200);
  });
});

describe('an address that somebody was given', () => {
  /** A post, an album and a message with a photo each, and their addresses as a teacher and a parent got them. */
  async function sharedPhotos() {
    const group = await oaks.addClass(randomUUID());
    const child = await oaks.addChild(group.id);
    const [teacher, parent] = [await oaks.addTeacher([group.id]), await oaks.parentOf(child)];
    const posted = await post(teacher, group.id, await upload(teacher));
    const album = await teacher.call(galleryApi.create, {
      body: { classId: group.id, title: 'Snow', mediaIds: [(await upload(teacher)).id] },
    });
    const thread = await teacher.call(chatApi.start, { body: { childId: child.id } });
    const message = await teacher.call(chatApi.send, {
      params: { id: thread.id },
      body: { clientId: randomUUID(), body: '', mediaId: (await upload(teacher)).id },
    });
    const given = {
      teacher: [posted.media[0], album.cover, message.media],
      parent: [
        (await parent.call(postsApi.parentList)).items[0].media[0],
        (await parent.call(galleryApi.parentList)).items[0].cover,
        (await parent.call(chatApi.parentList)).items[0].lastMessage.media,
      ],
    };
    const opens = (who) => Promise.all(given[who].map(async ({ url }) => (await get(url)).ok));
    expect([...(await opens('teacher')), ...(await opens('parent'))]).not.toContain(false);
    return { group, child, teacher, parent, posted, given, opens };
  }
  const [ALL, NONE] = [Array(3).fill(true), Array(3).fill(false)];

  it.each([
    ['is removed', ({ teacher }) => manager.call(staffApi.remove, { params: { id: teacher.memberId } })],
    [
      'leaves the class',
      ({ teacher }) => manager.call(staffApi.update, { params: { id: teacher.memberId }, body: { classIds: [] } }),
    ],
    [
      'signs out',
      ({ teacher }) => teacher.call(accountsApi.signOut, { body: { refreshToken: teacher.tokens.refreshToken } }),
    ],
  ])('ends at once when the teacher %s', async (_, end) => {
    const shared = await sharedPhotos();
    await end(shared);
    expect([await shared.opens('teacher'), await shared.opens('parent')]).toEqual([NONE, ALL]);
  });

  it("ends at once when the parent's link is replaced", async () => {
    const { parent, opens } = await sharedPhotos();
    await manager.call(contactsApi.link, { params: { id: parent.parentId } });
    expect([await opens('teacher'), await opens('parent')]).toEqual([ALL, NONE]);
  });

  it('ends for just the post that is addressed to another child, and the thread of a child who moves', async () => {
    const { group, child, teacher, posted, opens } = await sharedPhotos();
    const childIds = [(await oaks.addChild(group.id)).id];
    await teacher.call(postsApi.update, { params: { id: posted.id }, body: { childIds } });
    await manager.call(childrenApi.move, { body: { childIds: [child.id], classId: oaks.bees.id, from: '2027-03-01' } });
    expect([(await opens('parent'))[0], await opens('teacher')]).toEqual([false, [true, true, false]]);
  });

  it('lets a browser keep the bytes, and show them for as long as the access lasts', async () => {
    const { teacher, given } = await sharedPhotos();
    const { thumbnailUrl } = given.teacher[0];
    const { headers } = await get(thumbnailUrl);
    expect(headers.get('cache-control')).toBe('private, no-cache');
    const again = async () => (await get(thumbnailUrl, { 'if-none-match': headers.get('etag') })).status;
    expect(await again()).toBe(304);
    await manager.call(staffApi.remove, { params: { id: teacher.memberId } });
    expect(await again()).toBe(403);
  });
});
