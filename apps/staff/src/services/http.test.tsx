import { accountsApi } from '@rollbook/core/accounts/api';
import { attendanceApi } from '@rollbook/core/attendance/api';
import { classesApi } from '@rollbook/core/classes/api';
import { faultText } from '@rollbook/core/shared/faults';
import { useConnection } from '@/src/state/connection';
import { startStandIn } from '@/testing/stand-in';
import { request, setCredentials } from './http';

let api;
const onExpired = jest.fn();
const failureOf = (call) =>
  call.then(
    () => undefined,
    (error) => error,
  );
const profile = () => request(accountsApi.profile);

beforeEach(() => {
  api = startStandIn();
  onExpired.mockClear();
  setCredentials({ ...api.tokens(), onExpired });
});
afterEach(() => jest.useRealTimers());

it('waits for a slow answer, gives up at 20 s, and works on a retry', async () => {
  jest.useFakeTimers();
  api.switches.delayMs = 19_999;
  const slow = profile();
  await jest.advanceTimersByTimeAsync(19_999);
  expect((await slow).user).toEqual(api.tables.user);

  api.switches.delayMs = 60_000;
  const stuck = failureOf(profile());
  await jest.advanceTimersByTimeAsync(20_000);
  expect(await stuck).toMatchObject({ status: 0, code: 'timeout' });
  expect(useConnection.getState().online).toBe(false);

  api.switches.delayMs = 0;
  await profile();
  expect(useConnection.getState().online).toBe(true);
});

it('refreshes once for all the calls that met a 401, and repeats them', async () => {
  api.expireToken();
  const answers = await Promise.all([profile(), profile(), profile()]);
  expect(answers.map((answer) => answer.user.id)).toEqual(Array(3).fill(api.tables.user.id));
  expect(api.callsTo(accountsApi.refresh)).toHaveLength(1);
  expect(onExpired).not.toHaveBeenCalled();
});

it('ends the session when the refresh is refused too', async () => {
  api.switches.refuse = 401;
  expect(await failureOf(profile())).toMatchObject({ status: 401 });
  expect(api.callsTo(accountsApi.refresh)).toHaveLength(1);
  expect(onExpired).toHaveBeenCalledTimes(1);
});

it('signs nobody out when the refresh cannot reach the server', async () => {
  setCredentials({ userId: api.tables.user.id, onExpired });
  api.switches.offline = true;
  expect(await failureOf(profile())).toMatchObject({ status: 0, code: 'offline' });
  expect(onExpired).not.toHaveBeenCalled();
});

it('reads a 403 as "Not allowed", with no refresh', async () => {
  api.on(classesApi.create, jest.fn());
  const error = await failureOf(
    request(classesApi.create, { body: { name: 'Owls', locationId: api.tables.locations[0].id } }),
  );
  expect([error.status, faultText(error.code, 'en')]).toEqual([403, 'Not allowed']);
  expect(api.callsTo(accountsApi.refresh)).toEqual([]);
});

it('passes on the fields of a 422', async () => {
  const { id, classId } = api.tables.children[0];
  const body = {
    kind: 'mark',
    id,
    deviceId: 'a',
    classId,
    date: '2027-03-04',
    marks: [{ childId: id, status: 'absent' }],
  };
  const error = await failureOf(request(attendanceApi.edit, { body } as any));
  expect(error).toMatchObject({ status: 422, fields: { 'marks.0.reason': 'chooseReason' } });
  expect(api.tables.marks).toEqual([]);
});

it.each([
  [413, 'tooLarge'],
  [429, 'tooManyRequests'],
])('reads a %i as %s, and stays online', async (status, code) => {
  api.switches.refuse = status;
  expect(await failureOf(profile())).toMatchObject({ status, code });
  expect(useConnection.getState().online).toBe(true);
});
