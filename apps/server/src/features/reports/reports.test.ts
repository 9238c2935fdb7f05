import { randomUUID } from 'node:crypto';
import { eventsApi } from '@rollbook/core/events/api';
import { institutionApi } from '@rollbook/core/institution/api';
import { postsApi } from '@rollbook/core/newsfeed/api';
import { reportsApi } from '@rollbook/core/reports/api';
import { describe, expect, it } from 'vitest';
import { withBilling } from '#testing/billing';
import { useTestServer } from '#testing/harness';

const server = useTestServer();

/** Little Oaks in Prague, with a second location in Athens. */
async function twoLocations() {
  const oaks = withBilling(await server.daycare());
  const athens = await oaks.manager.call(institutionApi.addLocation, {
    body: { name: 'Plaka', timeZone: 'Europe/Athens' },
  });
  const owls = await oaks.addClass('Owls', athens.id);
  return { ...oaks, athens, owls, report: (kind, query) => oaks.manager.call(reportsApi[kind], { query }) };
}

const costing = (unitPrice, rest?) => ({ lines: [{ description: 'Fee', qty: '1', unitPrice }], ...rest });

describe('the financial report', () => {
  it('counts issued, paid and overdue each by its own date, without drafts or voids', async () => {
    server.setNow('2027-03-20T08:00:00Z');
    const { sent, draft, step, report } = await twoLocations();
    const paid = await sent(costing('0.10', { dueDate: '2027-03-30' }));
    await sent(costing('0.20', { dueDate: '2027-04-30' }));
    await sent(costing('400', { dueDate: '2027-05-02' }));
    await draft(costing('5000'));
    await step('void', await sent(costing('60000')));
    server.setNow('2027-04-10T08:00:00Z');
    await step('pay', paid, {});

    // Nothing has listed the invoices since the second one fell due.
    server.setNow('2027-05-02T08:00:00Z');
    expect(await report('financial', { from: '2027-02-01' })).toEqual({
      from: '2027-02-01',
      to: '2027-05-02',
      currency: 'EUR',
      items: [
        { month: '2027-02', issued: '0.00', paid: '0.00', overdue: '0.00' },
        { month: '2027-03', issued: '400.30', paid: '0.00', overdue: '0.00' },
        { month: '2027-04', issued: '0.00', paid: '0.10', overdue: '0.20' },
        { month: '2027-05', issued: '0.00', paid: '0.00', overdue: '0.00' },
      ],
      total: { issued: '400.30', paid: '0.10', overdue: '0.20' },
    });
  });

  it("turns the month at each location's own midnight, and shows no other institution's money", async () => {
    server.setNow('2027-03-31T21:30:00Z');
    const { sent, addChild, owls, athens, location, report } = await twoLocations();
    await (await twoLocations()).sent();
    const inAthens = await addChild(owls.id);
    await sent(costing('1', { dueDate: '2027-04-15' }));
    await sent(costing('20', { dueDate: '2027-04-15', childId: inAthens.id }));
    const issued = async (locationId?) =>
      (await report('financial', { from: '2027-03-01', locationId })).items.map((item) => item.issued);
    expect(await issued(location.id)).toEqual(['1.00']);
    expect(await issued(athens.id)).toEqual(['0.00', '20.00']);
    expect(await issued()).toEqual(['1.00', '20.00']);
  });
});

describe('the activity report', () => {
  it("counts posts in weeks that start on the location's Monday", async () => {
    const { manager, bees, owls, athens, report } = await twoLocations();
    server.setNow('2027-03-07T22:30:00Z');
    for (const { id } of [bees, bees, owls]) {
      await manager.call(postsApi.create, { body: { id: randomUUID(), classId: id, type: 'text', body: 'Hello' } });
    }
    expect((await report('activity', { from: '2027-03-03' })).weeks).toEqual([
      { from: '2027-03-03', to: '2027-03-07', posts: 2 },
      { from: '2027-03-08', to: '2027-03-08', posts: 1 },
    ]);
    expect((await report('activity', { locationId: athens.id })).weeks.map((week) => week.posts)).toEqual([0, 1]);
  });

  it('counts a parent of siblings once per event, and only events of the period and location', async () => {
    const { manager, bees, children, addChild, parentOf, athens, report } = await twoLocations();
    const parents = [{ name: 'Eva Twin', email: 'eva@example.com' }];
    const twin = await addChild(bees.id, { parents });
    await addChild(bees.id, { parents });
    for (const day of ['2027-03-31', '2027-04-01']) {
      const body = { classIds: [bees.id], title: 'Picnic', start: `${day}T00:30`, end: `${day}T11:00` };
      const { id } = await manager.call(eventsApi.create, { body });
      for (const [child, answer] of [
        [twin, 'yes'],
        [children[0], 'no'],
      ]) {
        await (await parentOf(child)).call(eventsApi.parentAnswer, { params: { id }, body: { answer } });
      }
    }
    const rsvps = async (query) => (await report('activity', query)).rsvps;
    expect(await rsvps({ to: '2027-03-31' })).toEqual({ yes: 1, no: 1, noAnswer: 2, rate: 0.5 });
    expect(await rsvps({ from: '2027-03-01', to: '2027-04-01' })).toEqual({ yes: 2, no: 2, noAnswer: 4, rate: 0.5 });
    expect(await rsvps({ to: '2027-03-31', locationId: athens.id })).toEqual({
      yes: 0,
      no: 0,
      noAnswer: 0,
      rate: null,
    });
    expect((await rsvps({})).rate).toBeNull();
  });
});

it('refuses an open-ended period that runs backwards or is too long', async () => {
  const { manager } = await server.daycare({ children: 0 });
  for (const endpoint of [reportsApi.financial, reportsApi.activity]) {
    const refusal = async (from) => (await manager.attempt(endpoint, { query: { from } })).body.fields;
    expect(await refusal('2027-03-02')).toEqual({ to: 'endBeforeStart' });
    expect(await refusal('2000-01-01')).toEqual({ to: 'rangeTooLong' });
  }
});
