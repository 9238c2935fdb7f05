import { randomUUID } from 'node:crypto';
import { requestsApi } from '@rollbook/core/attendance/requests/api';
import { expect, it } from 'vitest';
import { march, registerWorld } from '#testing/attendance';
import { useTestServer } from '#testing/harness';

const server = useTestServer();

/** It is Wednesday the 3rd, and a parent has asked for Monday to Thursday. */
async function asked(approved = true) {
  server.setNow('2027-03-03T08:00:00Z');
  const oaks = await registerWorld(server, { children: 1 });
  const parent = await oaks.parentOf(oaks.children[0]);
  const request = await parent.call(requestsApi.parentCreate, { body: oaks.asking(oaks.children[0], 1, 4) });
  if (approved) await oaks.tablet.decide(request, 'approved');
  const params = { id: request.id };
  return {
    ...oaks,
    parent,
    request,
    endOn: (day) => parent.attempt(requestsApi.parentLastDay, { params, body: { to: march(day) } }),
    days: async () => (await oaks.records(1, 31)).map(({ date, approval }) => `${Number(date.slice(8))} ${approval}`),
  };
}

const APPROVED = ['1 approved', '2 approved', '3 approved', '4 approved'];

it('keeps the approval of the days that remain, and lets added days wait, however often it is asked', async () => {
  const { endOn, days, requests, request } = await asked();
  await endOn(8);
  await endOn(8);
  expect(await days()).toEqual([...APPROVED, '5 requested', '8 requested']);
  expect(await requests()).toMatchObject([{ continuesId: request.id }, { id: request.id }]);
  await endOn(3);
  expect(await days()).toEqual(APPROVED.slice(0, 3));
});

it('adds no day for a weekend, and none that another request has', async () => {
  const { endOn, days, phone, children, tablet, requests } = await asked();
  await endOn(5);
  await tablet.decide((await requests())[0], 'approved');
  await endOn(7);
  expect(await days()).toEqual([...APPROVED, '5 approved']);
  await phone(children[0], 9, 9);
  expect((await endOn(10)).body.code).toBe('requestOverlaps');
});

it('lets a parent give up today but no earlier day, and staff correct those too', async () => {
  const { endOn, days, manager, request, tablet } = await asked();
  expect((await endOn(1)).body.fields).toEqual({ to: 'daysAlreadyPast' });
  await endOn(2);
  await manager.call(requestsApi.lastDay, { params: { id: request.id }, body: { to: march(1) } });
  expect(await days()).toEqual(['1 approved']);
  await tablet.send(tablet.draft({ kind: 'lastDay', requestId: request.id, to: null }));
  expect(await days()).toEqual([]);
});

it('keeps the days already missed when a waiting request is withdrawn', async () => {
  const { parent, request, days } = await asked(false);
  for (let time = 0; time < 2; time++) await parent.call(requestsApi.parentWithdraw, { params: { id: request.id } });
  expect(await days()).toEqual(['1 requested', '2 requested']);
});

it('records a phoned request once after a lost reply, by the queue or the route, and keeps a staff note from the family', async () => {
  const { tablet, manager, asking, children, requests, parent } = await asked();
  const edit = tablet.draft({ kind: 'ask', ...asking(children[0], 10, 11), note: 'Sounded unsure', approveNow: true });
  const body = { id: randomUUID(), ...asking(children[0], 15, 15) };
  for (let time = 0; time < 2; time++) {
    await tablet.send(edit);
    await manager.call(requestsApi.create, { body });
  }
  expect(await requests()).toMatchObject([
    { id: body.id },
    { id: edit.id, approval: 'approved', parentName: null },
    {},
  ]);
  expect(JSON.stringify(await parent.call(requestsApi.parentList))).not.toContain('Sounded');
});
