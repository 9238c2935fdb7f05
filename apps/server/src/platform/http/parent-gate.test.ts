import { requestsApi } from '@rollbook/core/attendance/requests/api';
import { expect, it } from 'vitest';
import { useTestServer } from '#testing/harness';

const server = useTestServer();

const statusesOf = (count, attempt) => Promise.all(Array.from({ length: count }, async () => (await attempt()).status));

it('slows an address that keeps trying dead links, and still lets a good link in', async () => {
  const oaks = await server.daycare({ children: 1 });
  const parent = await oaks.parentOf(oaks.children[0]);
  const statuses = await statusesOf(101, () => fetch(`${server.url}/p/dead`));
  expect(statuses.filter((status) => status !== 404)).toEqual([429]);
  expect((await fetch(parent.url)).status).toBe(200);
});

it('limits the changes made with one link, until the period has passed', async () => {
  const oaks = await server.daycare({ children: 1 });
  const parent = await oaks.parentOf(oaks.children[0]);
  const ask = () => parent.attempt(requestsApi.parentCreate, { body: {} });
  expect((await statusesOf(301, ask)).filter((status) => status !== 422)).toEqual([429]);
  server.setNow('2027-03-01T08:11:00Z');
  expect((await ask()).status).toBe(422);
});
