import { accountsApi } from '@rollbook/core/accounts/api';
import { attendanceApi } from '@rollbook/core/attendance/api';
import { dayList } from '@rollbook/core/attendance/register/day-list';
import { requestsApi } from '@rollbook/core/attendance/requests/api';
import { syncApi } from '@rollbook/core/attendance/sync/api';
import { staffApi } from '@rollbook/core/staff/api';
import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { emit } from '@/src/services/events';
import { http, request, setCredentials } from '@/src/services/http';
import { signInWith, signOut } from '@/src/services/session';
import { setClockOffset, todayIn } from '@/src/state/clock';
import { useConnection } from '@/src/state/connection';
import { useSession } from '@/src/state/session';
import { PASSWORD } from '../../../../../server/testing/daycare';
import { useTestServer as serverForThisFile } from '../../../../../server/testing/harness';
import { draftOfUnsaved } from './engine/remedies';
import { startSync } from './start';
import { useEngine } from './store';

// The app's own session, HTTP and sync code against the real server. Only the phone's modules are stood in for.
const disk = vi.hoisted(() => ({ values: new Map(), full: false }));
vi.mock('@react-native-async-storage/async-storage', () => ({
  default: {
    getAllKeys: async () => [...disk.values.keys()],
    getItem: async (key) => disk.values.get(key) ?? null,
    removeItem: async (key) => void disk.values.delete(key),
    multiRemove: async (keys) => keys.forEach((key) => disk.values.delete(key)),
    async setItem(key, value) {
      if (disk.full) throw new Error('database or disk is full');
      disk.values.set(key, value);
    },
  },
}));
vi.mock('expo-secure-store', () => {
  let secret = null;
  return {
    AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 0,
    getItemAsync: async () => secret,
    setItemAsync: async (_, value) => void (secret = value),
    deleteItemAsync: async () => void (secret = null),
  };
});
vi.mock('react-native', () => ({ AppState: {} }));
vi.mock('@/src/services/server-url', () => ({ API_URL: '' }));

const server = serverForThisFile();
const TODAY = '2027-03-01';
const DAY = { from: TODAY, to: TODAY } as const;
const { getAdapter, AxiosError } = await import('axios');
const wire = getAdapter('http');
const unreachable = (code = 'ERR_NETWORK') => Promise.reject(new AxiosError('No answer', code));
let network;
let calls;
let stop;

beforeEach(() => {
  disk.values.clear();
  disk.full = false;
  calls = [];
  network = wire;
  http.defaults.baseURL = `${server.url}/api`;
  http.defaults.proxy = false;
  http.defaults.adapter = (config) => {
    calls.push(config);
    return network(config);
  };
});

afterEach(() => {
  stop();
  setCredentials(undefined);
  useSession.setState({ profile: null });
});

const engine = () => useEngine.getState().engine;
const queued = () => engine().snapshot().queue.items;
const view = (classId) => engine().snapshot().view(classId, DAY);
const syncs = () => calls.filter((call) => call.url === syncApi.sync.path).map((call) => JSON.parse(call.data));
const sent = () => syncs().flatMap((body) => body.edits);
const keysUnder = (prefix) => [...disk.values.keys()].filter((key) => key.startsWith(prefix));
const drained = () => expect.poll(queued).toEqual([]);
const goOffline = () => void (network = () => unreachable());

function goOnline() {
  network = wire;
  emit({ type: 'resumed' });
}

async function signIn({ email, userId }) {
  const body = { provider: 'password', email, password: PASSWORD } as const;
  const { workspace } = await signInWith(() => request(accountsApi.signIn, { body }));
  stop = startSync(userId);
  await expect.poll(() => workspace.classes.every((each) => view(each.id))).toBe(true);
}

function restart() {
  stop();
  stop = startSync(useSession.getState().profile.user.id);
}

function mark(child, value = {}) {
  const base = view(child.classId).marks.find((each) => each.childId === child.id)?.stamp ?? null;
  const marks = [{ childId: child.id, status: 'present' as const, base, ...value }];
  return engine().submit({ kind: 'mark', classId: child.classId, date: TODAY, marks });
}

const markElsewhere = (who, child, value) =>
  who.call(attendanceApi.edit, {
    body: {
      id: crypto.randomUUID(),
      deviceId: 'another',
      kind: 'mark',
      classId: child.classId,
      date: TODAY,
      marks: [{ childId: child.id, ...value }],
    },
  });

async function stored({ manager, bees }) {
  const { items } = await manager.call(attendanceApi.records, { query: { classId: bees.id, ...DAY } });
  return Object.fromEntries(items.map((record) => [record.childId, record.reason ?? record.status]));
}

const allPresent = (children) => Object.fromEntries(children.map((child) => [child.id, 'present']));

async function morning(children = 3) {
  const site = await server.daycare({ children });
  const teacher = await site.addTeacher();
  await signIn(teacher);
  return { ...site, teacher };
}

test('marks whose replies are lost are sent again and stored once', async () => {
  const site = await morning();
  const answered = new Set();
  network = async (config) => {
    const response = await wire(config);
    const fresh = JSON.parse(config.data ?? '{}').edits?.filter(({ id }) => !answered.has(id)) ?? [];
    if (fresh.length === 0) return response;
    for (const { id } of fresh) answered.add(id);
    return unreachable();
  };
  for (const child of site.children) await mark(child);
  await drained();

  expect(sent().length).toBeGreaterThanOrEqual(6);
  expect(await stored(site)).toEqual(allPresent(site.children));
  const history = await server.app.database.read(site.institution.id).from('attendanceHistory').selectAll().execute();
  expect(history).toHaveLength(3);
  expect(engine().snapshot().notices).toEqual({ conflicts: [], notSaved: [] });
});

test("a register opened earlier sends only the row touched, and then shows the colleague's mark", async () => {
  const site = await morning();
  const [bence, lili] = site.children;
  await markElsewhere(site.manager, bence, { status: 'absent', reason: 'sick' });
  await mark(lili);
  await drained();

  expect(sent().map((edit) => edit.marks.map((each) => each.childId))).toEqual([[lili.id]]);
  expect(await stored(site)).toEqual({ [bence.id]: 'sick', [lili.id]: 'present' });
  await expect.poll(() => view(site.bees.id).marks).toHaveLength(2);
});

test('a tap changes one row, and its own event causes no read', async () => {
  const site = await morning();
  const [first, second] = site.children;
  await mark(first);
  await drained();
  const before = view(site.bees.id);
  calls = [];
  await mark(second);
  emit({ type: 'attendance.changed', classId: site.bees.id, version: before.version + 1 });
  await drained();
  engine().watch([site.bees.id], DAY);

  const after = view(site.bees.id);
  expect(calls.map((call) => call.method)).toEqual(['post']);
  expect(after.children).toBe(before.children);
  expect(after.requests).toBe(before.requests);
  expect(after.marks[0]).toBe(before.marks[0]);

  emit({ type: 'resumed' });
  await expect.poll(() => engine().snapshot().sourceFor(site.bees.id, DAY).fetching).toBe(false);
  expect(view(site.bees.id)).toBe(after);
});

test('edits outlive an expired sign-in, and one for a withdrawn class does not hold up the rest', async () => {
  const site = await server.daycare({ children: 4 });
  const owls = await site.addClass('Owls');
  const owl = await site.addChild(owls.id);
  const teacher = await site.addTeacher([site.bees.id, owls.id]);
  await signIn(teacher);
  goOffline();
  const ids = [];
  for (const child of site.children.toSpliced(1, 0, owl)) ids.push(await mark(child));
  await site.manager.call(staffApi.update, { params: { id: teacher.memberId }, body: { classIds: [site.bees.id] } });

  server.setNow('2027-03-20T08:00:00Z');
  await stored(site);
  server.setNow('2027-04-05T08:00:00Z');
  goOnline();
  await expect.poll(() => useSession.getState().profile).toBeNull();
  expect(keysUnder('queue/')).toHaveLength(5);

  calls = [];
  await signInWith(() =>
    request(accountsApi.signIn, { body: { provider: 'password', ...teacher, password: PASSWORD } }),
  );
  stop = startSync(teacher.userId);
  await expect.poll(() => keysUnder('queue/')).toEqual([]);
  expect(sent().map((edit) => edit.id)).toEqual(ids);
  expect(await stored(site)).toEqual(allPresent(site.children));

  restart();
  const children = [{ name: `${owl.firstName} ${owl.lastName}` }];
  await expect
    .poll(() => engine().snapshot().notices.notSaved)
    .toMatchObject([{ code: 'forbidden', entry: { children } }]);
  expect(keysUnder('cache/').filter((key) => key.includes(owls.id))).toEqual([]);
});

test('a token refresh that times out signs nobody out and keeps every edit', async () => {
  const site = await morning(12);
  goOffline();
  for (const child of site.children) await mark(child);
  server.setNow('2027-03-01T10:00:00Z');
  network = (config) => (config.url === accountsApi.refresh.path ? unreachable('ETIMEDOUT') : wire(config));

  await expect(request(accountsApi.profile)).rejects.toMatchObject({ status: 0 });
  expect(useConnection.getState().online).toBe(false);
  expect(useSession.getState().profile.user.id).toBe(site.teacher.userId);
  expect(queued()).toHaveLength(12);
  expect([view(site.bees.id).pending.size, view(site.bees.id).marks.length]).toEqual([12, 12]);

  goOnline();
  await drained();
  expect(await stored(site)).toEqual(allPresent(site.children));
});

test("the next user of a tablet sees and sends none of the last one's edits", async () => {
  const site = await morning();
  const marek = await site.addTeacher([(await site.addClass('Owls')).id], 'Marek');
  goOffline();
  for (const child of site.children) await mark(child);
  await signOut();
  expect(keysUnder('cache/')).toEqual([]);

  network = wire;
  calls = [];
  await signIn(marek);
  expect([queued(), sent(), view(site.bees.id), await stored(site)]).toEqual([[], [], undefined, {}]);

  await signOut();
  await signIn(site.teacher);
  await expect.poll(() => stored(site)).toEqual(allPresent(site.children));
});

test.each([
  ['a page', 200, '<html>Welcome to Wi-Fi</html>'],
  ['JSON', 200, '{"ok":true}'],
  ['a JSON refusal', 403, '{"code":"blocked"}'],
])('a captive portal that answers with %s settles nothing', async (_, status, data) => {
  const site = await morning(1);
  network = async (config) => ({ status, data, config, headers: {} });
  await mark(site.children[0]);
  engine().resume();
  await expect.poll(() => sent().length).toBeGreaterThan(1);
  expect(queued()).toHaveLength(1);
  expect(engine().snapshot().notices.notSaved).toEqual([]);
  expect(dayList(view(site.bees.id), TODAY)).toHaveLength(1);

  goOnline();
  await drained();
  expect(await stored(site)).toEqual(allPresent(site.children));
});

test('an edit that finds no room is not Pending but "Not saved", until the row is marked again', async () => {
  const site = await morning(1);
  disk.full = true;
  await expect(mark(site.children[0])).rejects.toMatchObject({ code: 'storageFull' });
  expect([queued(), view(site.bees.id).marks, keysUnder('cache/')]).toEqual([[], [], []]);
  expect(engine().snapshot().notices.notSaved).toMatchObject([{ code: 'storageFull' }]);

  disk.full = false;
  await mark(site.children[0]);
  await expect.poll(() => engine().snapshot().notices.notSaved).toEqual([]);
});

test('an edit stored in format 1 is sent, and one in an unknown format is listed and kept', async () => {
  const site = await morning(1);
  const [child] = site.children;
  const id = crypto.randomUUID();
  const marks = [{ childId: child.id, status: 'absent', reason: 'sick', note: null, base: null }];
  const edit = { id, deviceId: 'tablet', userId: site.teacher.userId, kind: 'mark', classId: child.classId };
  const entry = {
    format: 1,
    id,
    at: '2027-03-01T07:00:00.000Z',
    edit: { ...edit, date: TODAY, slotId: null, marks },
    classId: child.classId,
    days: DAY,
    children: [{ id: child.id, name: 'Anna Adler' }],
  };
  const lane = `queue/${site.teacher.userId}/attendance/`;
  const unknown = JSON.stringify({ ...entry, format: 99 });
  disk.values.set(`${lane}0000000001-unknown`, unknown).set(`${lane}0000000002-${id}`, JSON.stringify(entry));
  restart();

  await expect.poll(() => stored(site)).toEqual({ [child.id]: 'sick' });
  expect(engine().snapshot().queue.unreadable).toEqual([`${lane}0000000001-unknown`]);
  await engine().dismiss(`${lane}0000000001-unknown`);
  expect(engine().snapshot().queue.unreadable).toEqual([]);
  expect([...disk.values.values()]).toContain(unknown);
});

const conflicts = () => engine().snapshot().notices.conflicts;
const SICK = { status: 'absent', reason: 'sick' } as const;

test('a slip that is corrected offline to what a colleague marked raises no notice', async () => {
  const site = await morning(1);
  const [child] = site.children;
  goOffline();
  await mark(child);
  await mark(child, SICK);
  await markElsewhere(site.manager, child, SICK);
  goOnline();
  await drained();
  expect([conflicts(), keysUnder('notices/'), syncs().at(-1).edits.length]).toEqual([[], [], 2]);
});

test('several lost edits of one row raise one notice with the last value, which goes when the row is marked again', async () => {
  const site = await morning(1);
  const [child] = site.children;
  goOffline();
  await mark(child, SICK);
  await mark(child, { ...SICK, note: 'Fever' });
  await markElsewhere(site.manager, child, { status: 'present' });
  goOnline();
  await drained();
  expect(conflicts()).toMatchObject([{ conflict: { kind: 'lost', mine: { note: 'Fever' } } }]);

  goOffline();
  await mark(child, { status: 'absent', reason: 'holiday' });
  expect(conflicts()).toEqual([]);
});

test('a notice goes when the colleague comes round to the same value', async () => {
  const site = await morning(1);
  const [child] = site.children;
  await markElsewhere(site.manager, child, { status: 'present' });
  await mark(child, SICK);
  await expect.poll(conflicts).toHaveLength(1);
  await markElsewhere(site.manager, child, SICK);
  goOnline();
  await expect.poll(conflicts).toEqual([]);
});

test('an undone fill raises no notice', async () => {
  const site = await morning(1);
  const day = { classId: site.bees.id, date: TODAY };
  goOffline();
  const fillId = await engine().submit({ kind: 'fill', ...day, childIds: [site.children[0].id] });
  await engine().submit({ kind: 'undoFill', ...day, fillId });
  await markElsewhere(site.manager, site.children[0], SICK);
  goOnline();
  await drained();
  expect(conflicts()).toEqual([]);
});

test('a proxy that fails every sync meets a back-off, however often the app reconnects', async () => {
  const site = await morning(1);
  network = async (config) =>
    config.url === syncApi.sync.path ? { status: 502, data: 'Bad gateway', config, headers: {} } : wire(config);
  const start = performance.now();
  calls = [];
  await mark(site.children[0]);
  for (let turn = 0; turn < 40; turn++) {
    emit({ type: 'resumed' });
    await new Promise((resolve) => setTimeout(resolve, 10));
  }
  expect(syncs().length).toBeLessThanOrEqual(6 + (performance.now() - start) / 250);
  expect(queued()).toHaveLength(1);
});

test('a server that asks for a newer app leaves the queue whole', async () => {
  const site = await morning(1);
  network = (config) => wire({ ...config, data: config.data?.replace(/"protocol":\d+/, '"protocol":0') });
  await mark(site.children[0]);
  await expect.poll(() => engine().snapshot().mustUpdate).toBe(true);
  expect([queued().length, engine().snapshot().notices.notSaved]).toEqual([1, []]);
  goOnline();
  await drained();
  expect(engine().snapshot().mustUpdate).toBe(false);
});

test('an approval of a request that was withdrawn meanwhile offers no Retry', async () => {
  const site = await morning(1);
  const parent = await site.parentOf(site.children[0]);
  const body = { childId: site.children[0].id, from: '2027-03-02', to: '2027-03-02', reason: 'sick' } as const;
  const { id } = await parent.call(requestsApi.parentCreate, { body });
  await parent.call(requestsApi.parentWithdraw, { params: { id } });
  await engine().submit({ kind: 'decide', requestId: id, approval: 'approved' });
  await drained();
  const [row] = engine().snapshot().notices.notSaved;
  expect([row.code, draftOfUnsaved(row)]).toEqual(['requestWithdrawn', undefined]);
});

test("correcting the device's clock does not move the app's", async () => {
  await morning(1);
  const now = vi.spyOn(Date, 'now');
  const serverTime = Date.parse(`${TODAY}T08:00:00Z`);
  for (const days of [-3, 3]) {
    now.mockReturnValue(serverTime + days * 86_400_000);
    setClockOffset(serverTime - Date.now());
    now.mockReturnValue(serverTime + 30_000);
    expect(todayIn('Europe/Prague')).toBe(TODAY);
  }
  now.mockRestore();
});
