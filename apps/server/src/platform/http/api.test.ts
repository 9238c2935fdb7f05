import { once } from 'node:events';
import { request } from 'node:http';
import { classesApi } from '@rollbook/core/classes/api';
import { staffApi } from '@rollbook/core/staff/api';
import { expect, it, onTestFinished, vi } from 'vitest';
import { useTestServer } from '#testing/harness';
import { listenAs } from '#testing/socket';
import { routes } from '../../server';

const server = useTestServer();

it('describes every route in the OpenAPI document', async () => {
  const document = await (await fetch(`${server.url}/api/openapi.json`)).json();
  expect(Object.values(document.paths).flatMap(Object.keys)).toHaveLength(routes.length);
  expect(document.paths['/classes'].post.requestBody.content['application/json'].schema.required).toEqual([
    'name',
    'locationId',
  ]);
});

it.each([
  ['', 'required'],
  ['   ', 'required'],
  ['x'.repeat(101), 'tooLong'],
  ['nul\0byte', 'badValue'],
  [7, 'badValue'],
])('answers a bad field with 422 and its cause, and stores nothing (%#)', async (name, cause) => {
  const { manager, location } = await server.daycare({ children: 0 });
  const answer = await manager.attempt(classesApi.create, { body: { name, locationId: location.id } });
  expect(answer).toMatchObject({ status: 422, body: { code: 'invalid', fields: { name: cause } } });
  expect((await manager.call(classesApi.list)).items).toHaveLength(1);
});

it.each([
  ['{"broken', 422, 'malformed'],
  [JSON.stringify({ name: 'x'.repeat(2 ** 20) }), 413, 'tooLarge'],
  [JSON.stringify({ name: 'x'.repeat(2 ** 25) }), 413, 'tooLarge'],
])('refuses a body that it cannot take (%#)', async (body, status, code) => {
  const response = await fetch(`${server.url}/api/auth/accounts`, {
    method: 'POST',
    headers: { 'content-type': 'application/json' },
    body,
  });
  expect([response.status, (await response.json()).code]).toEqual([status, code]);
});

it('names the content type that it wants', async () => {
  const response = await fetch(`${server.url}/api/auth/accounts`, {
    method: 'POST',
    body: new URLSearchParams({ a: 'b' }),
  });
  expect([response.status, (await response.json()).code]).toEqual([422, 'wrongContentType']);
});

it('answers an unknown API path with JSON, not with the web app', async () => {
  const response = await fetch(`${server.url}/api/nothing`);
  expect([response.status, (await response.json()).code]).toEqual([404, 'notFound']);
});

it("sends a class's events only to its teachers and the managers", async () => {
  const [oaks, elsewhere] = [await server.daycare(), await server.daycare()];
  const owls = await oaks.addClass('Owls');
  const members = [oaks.manager, await oaks.addTeacher(), await oaks.addTeacher([owls.id]), elsewhere.manager];
  const [manager, ofBees, ofOwls, outsider] = await Promise.all(members.map((member) => listenAs(server.url, member)));
  await oaks.addChild(oaks.bees.id);
  await oaks.addChild(owls.id);
  const classesHeard = ({ events }) => events.flatMap((event) => event.classId ?? []);
  await expect
    .poll(() => [manager, ofBees, ofOwls, outsider].map(classesHeard))
    .toEqual([[oaks.bees.id, owls.id], [oaks.bees.id], [owls.id], []]);
});

it('closes a socket whose token is no good', async () => {
  const { closed } = await listenAs(server.url, { tokens: { accessToken: 'guess' } });
  expect(await closed).toBe(4401);
});

it('compresses a long answer, but none that holds a link', async () => {
  const { manager, addClass, location } = await server.daycare({ children: 0 });
  const classes = await Promise.all(Array.from({ length: 12 }, (_, n) => addClass(`Class ${n}`)));
  for (const encoding of ['br', 'gzip']) {
    const { headers, body } = await manager.attempt(classesApi.list, { headers: { 'accept-encoding': encoding } });
    expect([headers.get('content-encoding'), body.items.length]).toEqual([encoding, 13]);
  }
  const classIds = classes.map(({ id }) => id);
  const body = { email: 'new@example.com', role: 'teacher', locationIds: [location.id], classIds };
  const { headers } = await manager.attempt(staffApi.invite, { body });
  expect(Number(headers.get('content-length'))).toBeGreaterThan(500);
  expect(headers.get('content-encoding')).toBeNull();
});

it('closes a request whose body has stalled', async () => {
  vi.useFakeTimers({ toFake: ['setInterval'] });
  onTestFinished(() => void vi.useRealTimers());
  const headers = { 'content-type': 'application/json', 'content-length': 500 };
  const sending = request(`${server.url}/api/auth/accounts`, { method: 'POST', headers });
  sending.write('{"name":');
  await once(server.http.server, 'request');
  vi.advanceTimersByTime(30_000);
  expect((await once(sending, 'error'))[0].code).toBe('ECONNRESET');
});
