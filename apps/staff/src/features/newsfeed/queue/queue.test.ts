import { randomUUID } from 'node:crypto';
import { postsApi } from '@rollbook/core/newsfeed/api';
import fc from 'fast-check';
import { beforeAll, expect, test, vi } from 'vitest';
import { ApiError } from '@/src/services/api-error';
import { useTestServer as serverForThisFile } from '../../../../../server/testing/harness';
import { upload } from '../../../../../server/testing/media';
import { createPostQueue } from './queue';

const server = serverForThisFile();
let oaks;
beforeAll(async () => void (oaks = await server.daycare()));

const until = (check) => vi.waitFor(check, { interval: 2, timeout: 10_000 });

/** A device whose calls reach the real server, through a network that the test controls. Waits take no time. */
async function tablet() {
  const { id: classId } = await oaks.addClass(randomUUID());
  const values = new Map();
  const net = { online: true, calls: [], dropped: [], fault: (_name): any => undefined };
  const device = {
    disk: {
      keys: async () => [...values.keys()],
      get: async (key) => values.get(key) ?? null,
      set: async (key, value) => void values.set(key, value),
      remove: async (key) => void values.delete(key),
    },
    cachePrefix: 'cache/',
    lock: (_, work) => work(),
    now: () => new Date(),
    newId: randomUUID,
    after(_, run) {
      const timer = setTimeout(run, 1);
      return () => clearTimeout(timer);
    },
  };
  async function through(name, work) {
    if (!net.online) throw new ApiError(0, { code: 'offline' });
    net.calls.push(name);
    const fault = net.fault(name);
    if (fault instanceof ApiError) throw fault;
    const answer = await work();
    if (fault === 'lostReply') throw new ApiError(0, { code: 'timeout' });
    return answer;
  }
  const call = (name, endpoint, input) =>
    through(name, async () => {
      server.setNow(server.app.clock().getTime() + 1);
      const { status, body } = await oaks.manager.attempt(endpoint, input);
      if (status >= 300) throw new ApiError(status, body);
    });
  const transport = {
    upload: (file) => through(`upload ${file.name}`, async () => (await upload(oaks.manager, 'document')).id),
    publish: (body) => call(`publish ${body.body}`, postsApi.create, { body }),
    edit: (id, body) => call('edit', postsApi.update, { params: { id }, body }),
    remove: (id) => call('remove', postsApi.remove, { params: { id } }),
    isReachable: async () => net.online,
    mayRetry: ({ status }: any, failures) => (status === 0 || status >= 500) && failures <= 3,
    showSent: async () => undefined,
    dropFile: async (file) => net.dropped.push(file.name),
  };
  return {
    net,
    values,
    start: (userId = 'marta') => createPostQueue({ device, transport, userId, onChange: () => undefined }),
    post: (body, type: any = 'text') => ({
      id: randomUUID(),
      classId,
      type,
      body,
      url: null,
      wholeClass: true,
      childIds: [],
    }),
    published: async () =>
      (await oaks.manager.call(postsApi.list, { query: { classId } })).items.map((post) => post.body).reverse(),
  };
}

const file = (name) => ({ id: name, name, kind: 'document' as const, mime: '', sizeBytes: 1, durationSec: null });
const drained = (queue) => until(() => expect(queue.unsent().size).toBe(0));

test('offline posts outlive a restart and another user, and go in order with only their last wording', async () => {
  const { net, values, start, post, published } = await tablet();
  net.online = false;
  const [one, two, three] = [post('One', 'document'), post('Two'), post('Three', 'document')];
  const before = start();
  await before.publish(one, [file('menu')]);
  await before.publish(two, []);
  await before.publish(three, [file('wrong')]);
  await before.edit(one, { body: 'First' });
  await before.remove(three);
  before.stop();

  net.online = true;
  const colleague = start('gabor');
  await colleague.publish(post('His'), []);
  await drained(colleague);
  expect(await published()).toEqual(['His']);

  start();
  await until(() => expect(net.dropped).toEqual(['menu', 'wrong']));
  expect(await published()).toEqual(['His', 'First', 'Two']);
  expect(net.calls).toEqual(['publish His', 'upload menu', 'publish First', 'edit', 'publish Two', 'remove']);
  expect(values.size).toBe(0);
});

test('after three retries a post fails, lets later ones by, stays failed over a restart, and goes with Retry', async () => {
  const { net, start, post, published } = await tablet();
  net.fault = (name) => name === 'upload b' && new ApiError(500, { code: 'serverError' });
  const stuck = post('Stuck', 'document');
  const before = start();
  await before.publish(stuck, [file('a'), file('b')]);
  await before.publish(post('Next'), []);
  await until(() => expect([...before.unsent().keys()]).toEqual([stuck.id]));
  expect(net.calls).toEqual(['upload a', ...Array(4).fill('upload b'), 'publish Next']);
  before.stop();

  net.fault = () => undefined;
  const queue = start();
  await until(() => expect(queue.unsent().get(stuck.id)?.fault.code).toBe('serverError'));
  expect([await published(), net.dropped]).toEqual([['Next'], []]);
  await queue.retry(stuck.id);
  await drained(queue);
  expect(await published()).toEqual(['Next', 'Stuck']);
});

test('a refusal fails at once with its cause, and Discard removes the post and its files', async () => {
  const { net, values, start, post, published } = await tablet();
  const refused = { ...post('Private', 'document'), wholeClass: false, childIds: [oaks.children[0].id] };
  const queue = start();
  await queue.publish(refused, [file('report')]);
  await until(() => expect(queue.unsent().get(refused.id).fault.code).toBe('childNotInClass'));
  expect(net.calls).toEqual(['upload report', 'publish Private']);
  await queue.discard(refused.id);
  await until(() => expect(net.dropped).toEqual(['report']));
  expect([await published(), values.size]).toEqual([[], 0]);
});

test('whatever replies are lost, the server ends with each post once, as last worded', async () => {
  const step = fc.record({
    act: fc.constantFrom('publish', 'publish', 'edit', 'edit', 'remove', 'toggle', 'settle'),
    which: fc.nat(),
  });
  const property = fc.asyncProperty(
    fc.array(step, { minLength: 6, maxLength: 14 }),
    fc.array(fc.boolean(), { minLength: 20, maxLength: 20 }),
    async (steps, losses) => {
      const { net, start, post, published } = await tablet();
      const lost = [...losses];
      net.fault = () => lost.shift() && 'lostReply';
      const queue = start();
      const wanted = [];
      for (const [n, { act, which }] of steps.entries()) {
        const target = wanted[which % wanted.length];
        if (act === 'toggle') net.online = !net.online;
        if (act === 'settle') await published();
        if (act === 'publish') await queue.publish({ ...wanted[wanted.push(post(`Post ${n}`)) - 1] }, []);
        if (act === 'edit' && target) await queue.edit({ ...target }, { body: (target.body = `Edit ${n}`) });
        if (act === 'remove' && target) await queue.remove(wanted.splice(wanted.indexOf(target), 1)[0]);
      }
      net.online = true;
      await until(async () => {
        for (const id of queue.unsent().keys()) await queue.retry(id);
        expect(queue.unsent().size).toBe(0);
      });
      queue.stop();
      expect((await published()).sort()).toEqual(wanted.map((each) => each.body).sort());
    },
  );
  await fc.assert(property, { seed: 1, numRuns: 25 });
});

test("holds back an edit that meets a colleague's, but not one that meets its own whose reply was lost", async () => {
  const { net, start, post } = await tablet();
  const [queue, draft] = [start(), post('Boots')];
  const params = { id: draft.id };
  const stored = async () => (await oaks.manager.call(postsApi.read, { params })).body;
  const settled = () => until(() => expect(queue.unsent().size).toBe(0));
  await queue.publish(draft, []);
  await settled();

  for (const [before, after] of [
    ['Boots', 'Boots'],
    ['Boots', 'Gloves'],
  ]) {
    net.fault = () => ((net.online = false), 'lostReply');
    await queue.edit({ ...draft, body: before }, { body: 'Hats' });
    await until(async () => expect(await stored()).toBe('Hats'));
    await queue.edit({ ...draft, body: 'Hats' }, { body: after });
    Object.assign(net, { online: true, fault: () => undefined });
    await settled();
    expect(await stored()).toBe(after);
  }

  await oaks.manager.call(postsApi.update, { params, body: { body: 'Scarves' } });
  await queue.edit({ ...draft, body: 'Gloves' }, { body: 'Mittens' });
  await until(() => expect(queue.unsent().get(draft.id).fault).toMatchObject({ theirs: { body: 'Scarves' } }));
  expect(await stored()).toBe('Scarves');
  await queue.retry(draft.id);
  await settled();
  expect(await stored()).toBe('Mittens');
});
