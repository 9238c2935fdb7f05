import { randomUUID } from 'node:crypto';
import { childrenApi } from '@rollbook/core/children/api';
import { eventsApi } from '@rollbook/core/events/api';
import { institutionApi } from '@rollbook/core/institution/api';
import { postsApi } from '@rollbook/core/newsfeed/api';
import { expect, test } from 'vitest';
import { useTestServer } from '#testing/harness';
import { sampleAudio, upload } from '#testing/media';

const server = useTestServer();

async function open() {
  const oaks = await server.daycare();
  const teacher = await oaks.addTeacher();
  const draft = (fields) => ({ body: { classId: oaks.bees.id, type: 'text', body: 'Hello', ...fields } });
  return {
    ...oaks,
    teacher,
    post: (fields = {}, author = teacher) => author.call(postsApi.create, draft(fields)),
    refusal: async (fields) => (await teacher.attempt(postsApi.create, draft(fields))).body,
  };
}

const seenBy = async (parent) => (await parent.call(postsApi.parentList)).items.map((post) => post.body);
const pageOf = async (parent, query = '') =>
  (await fetch(`${server.url}${new URL(parent.url).pathname}/news${query}`)).text();

test('pages newest first through posts of one instant, while new ones arrive, and filters by location', async () => {
  const { manager, teacher, post, location, addClass, parentOf, children } = await open();
  const far = await manager.call(institutionApi.addLocation, { body: { name: 'Žižkov', timeZone: location.timeZone } });
  const foxes = await addClass('Foxes', far.id);
  const ids = [];
  for (let n = 0; n < 25; n++) {
    server.setNow(`2027-03-01T08:0${Math.floor(n / 9)}:00Z`);
    ids.push((await post({ body: `Post ${n}` })).id);
  }
  const elsewhere = await post({ classId: foxes.id }, manager as never);

  const first = await manager.call(postsApi.list, { query: { locationId: location.id } });
  server.setNow('2027-03-01T08:05:00Z');
  await post();
  const second = await manager.call(postsApi.list, { query: { locationId: location.id, cursor: first.next } });
  const all = [...first.items, ...second.items];
  expect([first.items.length, second.next]).toEqual([20, undefined]);
  expect(all.map((each) => each.id).sort()).toEqual(ids.sort());
  expect(all.map((each) => each.createdAt)).toEqual(
    all
      .map((each) => each.createdAt)
      .sort()
      .reverse(),
  );
  expect((await manager.call(postsApi.list, { query: { locationId: far.id } })).items).toEqual([elsewhere]);
  expect((await teacher.call(postsApi.list, { query: { locationId: far.id } })).items).toEqual([]);
  expect((await teacher.attempt(postsApi.list, { query: { cursor: 'x' } })).status).toBe(422);

  const parent = await parentOf(children[0]);
  const [, older] = /href="(\?cursor=[^"]+)"/.exec(await pageOf(parent));
  expect((await pageOf(parent, older)).match(/<article/g)).toHaveLength(6);
});

test('a repeat answers with the first post, also when both arrive at once and Newsfeed is off', async () => {
  const { manager, teacher, post, bees, institution } = await open();
  const fields = { id: randomUUID(), type: 'audio', mediaIds: [(await upload(teacher, 'audio', sampleAudio(10))).id] };
  const setModules = (modules) =>
    server.app.database.unscoped
      .updateTable('institutions')
      .set({ enabledModules: JSON.stringify(modules) })
      .where('id', '=', institution.id)
      .execute();
  await setModules([]);
  const [one, two] = await Promise.all([post(fields), post(fields)]);
  expect(one).toEqual(two);
  expect(one.media).toMatchObject([{ kind: 'audio', durationSec: 10 }]);
  expect((await teacher.attempt(postsApi.list)).body.code).toBe('moduleOff');
  await setModules(['newsfeed']);
  expect((await teacher.call(postsApi.list)).items).toEqual([one]);
  expect((await manager.attempt(postsApi.create, { body: { ...fields, classId: bees.id } })).status).toBe(403);
});

test('refuses content that does not fit its type, and stores nothing', async () => {
  const { teacher, manager, refusal, addChild, addClass } = await open();
  const stranger = await addChild((await addClass('Owls')).id);
  const [pdf, others] = [await upload(teacher, 'document'), await upload(manager, 'image')];
  expect((await refusal({ body: ' ' })).fields).toEqual({ body: 'required' });
  expect((await refusal({ body: 'a'.repeat(5001) })).fields).toEqual({ body: 'tooLong' });
  expect((await refusal({ type: 'link' })).fields).toEqual({ url: 'required' });
  expect((await refusal({ type: 'link', url: 'javascript:alert(1)' })).fields).toEqual({ url: 'badLink' });
  expect((await refusal({ type: 'photo' })).fields).toEqual({ mediaIds: 'fileMissing' });
  expect((await refusal({ type: 'feedback' })).fields).toEqual({ childIds: 'chooseOne' });
  expect((await refusal({ type: 'lessonLive' })).fields).toEqual({ type: 'badValue' });
  expect((await refusal({ childIds: [stranger.id] })).code).toBe('childNotInClass');
  expect((await refusal({ type: 'photo', mediaIds: [pdf.id] })).code).toBe('wrongKindOfFile');
  expect((await refusal({ type: 'photo', mediaIds: [others.id] })).code).toBe('fileGone');
  expect((await teacher.call(postsApi.list)).items).toEqual([]);
});

test('the author and managers edit and delete, and an edit leaves alone what it does not name', async () => {
  const { teacher, manager, post, addTeacher, children } = await open();
  const colleague = await addTeacher();
  const link = await post({ type: 'link', url: 'example.com/songs', childIds: [children[0].id] });
  const params = { id: link.id };
  expect(link.url).toBe('https://example.com/songs');
  expect((await colleague.attempt(postsApi.update, { params, body: { body: 'Mine' } })).status).toBe(403);
  expect((await colleague.attempt(postsApi.remove, { params })).status).toBe(403);
  expect((await teacher.call(postsApi.update, { params, body: { body: link.body } })).editedAt).toBeNull();
  expect(await manager.call(postsApi.update, { params, body: { body: 'Songs' } })).toEqual({
    ...link,
    body: 'Songs',
    editedAt: link.createdAt,
  });
  expect((await teacher.attempt(postsApi.update, { params, body: { url: null } })).status).toBe(422);
  expect(await teacher.call(postsApi.update, { params, body: { childIds: [] } })).toMatchObject({ wholeClass: true });

  const photo = await post({ type: 'photo', mediaIds: [(await upload(teacher, 'image')).id] });
  expect((await fetch(server.url + photo.media[0].url)).status).toBe(200);
  await teacher.call(postsApi.remove, { params: { id: photo.id } });
  expect((await fetch(server.url + photo.media[0].url)).status).toBe(404);
});

test("a family sees its class's posts from when its start was known until it left, and nothing of other chosen children", async () => {
  const { manager, post, children, parentOf, addChild, bees } = await open();
  const [anna, bence, chloe] = children;
  const newcomer = await addChild(bees.id, { startsOn: '2027-03-02' });
  await manager.call(childrenApi.move, { body: { childIds: [chloe.id], classId: null, from: '2027-03-02' } });
  await post({ body: 'Monday' });
  server.setNow('2027-03-01T09:00:00Z');
  await post({ type: 'feedback', body: '<b>Well done</b>', childIds: [anna.id, bence.id] });
  // Tuesday in Prague, and still Monday in UTC.
  server.setNow('2027-03-01T23:30:00Z');
  await post({ body: 'Tuesday' });
  await post({ body: 'Too late', childIds: [chloe.id] });
  const later = await addChild(bees.id, { startsOn: '2027-03-09' });
  server.setNow('2027-03-03T08:00:00Z');
  await post({ body: 'Welcome', childIds: [later.id] });

  const annas = await parentOf(anna);
  expect(await seenBy(annas)).toEqual(['Tuesday', '<b>Well done</b>', 'Monday']);
  expect(await seenBy(await parentOf(chloe))).toEqual(['Monday']);
  expect(await seenBy(await parentOf(newcomer))).toEqual(['Tuesday', 'Monday']);
  expect(await seenBy(await parentOf(later))).toEqual(['Welcome']);
  const page = await pageOf(annas);
  expect(page).toContain('&lt;b&gt;Well done');
  for (const answer of [page, JSON.stringify(await annas.call(postsApi.parentList))]) {
    expect(answer).toContain('Anna Adler');
    for (const trace of [bence.id, bence.firstName]) expect(answer).not.toContain(trace);
  }
});

test('a post never widens to the class when its chosen child is erased', async () => {
  const { post, children, parentOf } = await open();
  await post({ childIds: [children[0].id] });
  await server.app.database.unscoped.deleteFrom('children').where('id', '=', children[0].id).execute();
  expect(await seenBy(await parentOf(children[1]))).toEqual([]);
});

test("an event's post follows its classes, and goes with it", async () => {
  const { manager, bees, addClass } = await open();
  const owls = await addClass('Owls');
  const body = { classIds: [bees.id], title: 'Fair', start: '2027-03-05T15:00', end: '2027-03-05T17:00' };
  const event = await manager.call(eventsApi.create, { body });
  async function announceTo(classIds) {
    await manager.call(eventsApi.update, { params: event, body: { ...body, classIds } });
    return (await manager.call(postsApi.list)).items;
  }
  expect(await announceTo([bees.id, owls.id])).toHaveLength(2);
  const posts = await announceTo([owls.id]);
  expect(posts).toMatchObject([{ classId: owls.id, event: { id: event.id, title: 'Fair' } }]);
  expect((await manager.attempt(postsApi.update, { params: posts[0], body: { body: 'x' } })).status).toBe(409);
  await manager.call(eventsApi.remove, { params: { id: event.id } });
  expect((await manager.call(postsApi.list)).items).toEqual([]);
});

test('a post to several classes shows once to each reader, and is edited and deleted as one', async () => {
  const { manager, teacher, bees, children, post, refusal, addClass, addChild, addTeacher, parentOf } = await open();
  const [owls, foxes] = [await addClass('Owls'), await addClass('Foxes')];
  const otherClassIds = [owls.id, foxes.id];
  const [{ name, email, phone }] = children[0].parents;
  await addChild(owls.id, { parents: [{ name, email, phone }] });
  const sibling = await addChild(owls.id);
  await addChild(foxes.id, { parents: sibling.parents.map(({ name, email, phone }) => ({ name, email, phone })) });
  expect((await refusal({ otherClassIds })).code).toBe('forbidden');
  expect((await refusal({ otherClassIds, childIds: [children[0].id] })).fields).toEqual({
    childIds: 'wholeClassesOnly',
  });

  const draft = { id: randomUUID(), otherClassIds, type: 'photo', mediaIds: [(await upload(manager, 'image')).id] };
  const sent = await post(draft, manager as never);
  expect(await post(draft, manager as never)).toEqual(sent);
  const staff = [manager, teacher, await addTeacher(otherClassIds)];
  const parents = [await parentOf(children[0]), await parentOf(sibling)];
  const feeds = () =>
    Promise.all([
      ...staff.map((each) => each.call(postsApi.list)),
      ...parents.map((each) => each.call(postsApi.parentList)),
    ]);
  const [
    ,
    ,
    {
      items: [copy],
    },
    {
      items: [asParent],
    },
  ] = await feeds();
  expect([copy.classId, ...copy.otherClassIds].sort()).toEqual([bees.id, ...otherClassIds].sort());
  expect(asParent.otherClassIds).toEqual([]);

  await manager.call(postsApi.update, { params: copy, body: { body: 'Snow' } });
  for (const feed of await feeds()) expect(feed.items).toMatchObject([{ body: 'Snow', mediaIds: draft.mediaIds }]);
  const narrowed = await manager.attempt(postsApi.update, { params: sent, body: { childIds: [children[0].id] } });
  expect(narrowed.body.code).toBe('wholeClassesOnly');
  await manager.call(postsApi.remove, { params: copy });
  for (const feed of await feeds()) expect(feed.items).toEqual([]);
  expect((await fetch(server.url + sent.media[0].url)).status).toBe(404);
});

test("an edit does not overwrite a colleague's newer words or audience", async () => {
  const { manager, teacher, post, children } = await open();
  const params = await post();
  await manager.call(postsApi.update, { params, body: { body: 'Hi', childIds: [children[0].id] } });
  for (const [change, seen] of [
    [{ body: 'Good morning' }, { body: 'Hello' }],
    [{ childIds: [children[1].id] }, { childIds: [] }],
  ])
    expect((await teacher.attempt(postsApi.update, { params, body: { ...change, seen } })).body.code).toBe(
      'changedMeanwhile',
    );
});
