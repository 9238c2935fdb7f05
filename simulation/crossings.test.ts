import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { createEngine } from '../apps/staff/src/features/attendance/sync/engine/engine';
import { memoryDevice } from './plain-tablet';

const [classId, childId, userId] = [randomUUID(), randomUUID(), randomUUID()];
const date = new Date().toISOString().slice(0, 10);
const markAs = (status) => ({ kind: 'mark', classId, date, marks: [{ childId, status, base: null }] });

/** An engine whose calls wait in `calls` until the test answers them. */
function openTab(disk = new Map(), now = () => new Date()) {
  const calls = [];
  const sync = (body) => new Promise((answer, fail) => calls.push({ body, answer, fail }));
  const engine = createEngine({ device: { ...memoryDevice(disk), now }, transport: { sync }, userId, onChange() {} });
  const nextCall = async () => (await expect.poll(() => calls.length).toBeGreaterThan(0), calls.shift());
  return { engine, nextCall };
}

test('a notice goes when another tab delivers a later mark, and the queue goes on', async () => {
  const disk = new Map();
  const { engine, nextCall } = openTab(disk);
  const id = await engine.submit(markAs('present'));
  const mine = { status: 'present', reason: null, note: null };
  const conflicts = [{ kind: 'metRequest', childId, mine, requestId: randomUUID(), reason: 'sick' }];
  (await nextCall()).answer({ results: [{ id, conflicts, refused: [] }], changes: [] });
  await expect.poll(() => engine.snapshot().notices.conflicts).toHaveLength(1);

  await engine.submit(markAs(null));
  (await nextCall()).fail({ status: 401 });
  const key = [...disk.keys()].find((each) => each.startsWith('queue/'));
  disk.delete(key);
  await engine.storageChanged(key);
  await expect.poll(() => [...disk.keys()].filter((each) => each.startsWith('notices/'))).toEqual([]);

  const third = await engine.submit(markAs('present'));
  expect((await nextCall()).body.edits).toMatchObject([{ id: third }]);
  await engine.stop({ wipeCache: true });
});

test('a notice stays when another tab delivers it together with an earlier mark of the same instant', async () => {
  const [disk, instant] = [new Map(), new Date()];
  const { engine, nextCall } = openTab(disk, () => instant);
  await engine.submit(markAs(null));
  (await nextCall()).fail({ status: 401 });
  const id = await engine.submit(markAs('present'));

  const keys = [...disk.keys()].filter((each) => each.startsWith('queue/')).sort();
  const mine = { status: 'present', reason: null, note: null };
  const conflicts = [{ kind: 'metRequest', childId, mine, requestId: randomUUID(), reason: 'sick' }];
  const notice = { format: 1, entry: JSON.parse(disk.get(keys[1])), conflicts, refused: [] };
  disk.set(`notices/${userId}/${id}`, JSON.stringify(notice));
  for (const key of keys) disk.delete(key);
  await engine.storageChanged(keys[1]);

  // The lane takes its turns in order, so a dismissal would have come before this edit.
  await engine.submit({ ...markAs('present'), marks: [{ childId: randomUUID(), status: 'present', base: null }] });
  expect(engine.snapshot().notices.conflicts).toMatchObject([{ entry: { id } }]);
  expect(disk.has(`notices/${userId}/${id}`)).toBe(true);
  await engine.stop({ wipeCache: true });
});

test('a reply counts although the classes were told again while it was on its way', async () => {
  const { engine, nextCall } = openTab();
  const classes = [{ id: classId, timeZone: 'UTC', childCount: 0, archived: false }];
  await engine.setClasses(classes);
  const call = await nextCall();
  await engine.setClasses(classes);
  const lists = {
    children: [],
    marks: [],
    requests: [],
    openWeekdays: [],
    earlierWeekdays: [],
    closures: [],
    slots: [],
  };
  const register = { classId, version: 4, from: call.body.wanted[0].from, to: date, ...lists };
  call.answer({ results: [], changes: [{ kind: 'full', register }] });
  await expect.poll(() => engine.snapshot().view(classId, { from: date, to: date })?.version).toBe(4);
  await engine.stop({ wipeCache: true });
});
