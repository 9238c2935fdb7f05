import { afterAll, beforeAll, describe, expect, onTestFinished, test } from 'vitest';
import { SAFEGUARDS } from './safeguards';
import { openSchool } from './school';
import { simulate } from './simulate';

let school;
beforeAll(async () => void (school = await openSchool()));
afterAll(() => school.close());

test('nothing is lost, doubled or leaked under seeded faults', async () => {
  const faults = 'dropRequest dropReply lateRequest lateReply 401 429 500 portal kill unwritten switchUser access move';
  const outcomes =
    'batch 413 marks full unchanged oldApp restore stillHere applied lost skipped metRequest refused refusal';
  const unseen = new Set(`${faults} ${outcomes}`.split(' '));
  // Thirty seeds, and more until the rare outcomes have occurred too.
  for (let seed = 1; seed <= 30 || (unseen.size > 0 && seed <= 200); seed++) {
    const { violation, counts } = await simulate(school, seed);
    expect(violation, `seed ${seed}`).toBeUndefined();
    for (const name of Object.keys(counts)) unseen.delete(name);
  }
  expect([...unseen]).toEqual([]);
});

test('a seed repeats exactly, on another server too', async () => {
  const other = await openSchool();
  onTestFinished(other.close);
  expect(other.children).toMatchObject(school.children.map(({ id }) => ({ id })));
  for (const seed of [7, 8, 9]) expect(await simulate(other, seed)).toEqual(await simulate(school, seed));
});

test('a kill at each storage write of a short run loses nothing', async () => {
  const run = (write, moment) => simulate(school, 4, { steps: 14, killAt: { write, moment } });
  const { counts } = await run(0, 'before');
  expect(counts.applied).toBeGreaterThan(2);
  for (let write = 1; write <= counts.write; write++) {
    for (const moment of ['before', 'after']) {
      expect((await run(write, moment)).violation, `${moment} write ${write}`).toBeUndefined();
    }
  }
});

describe('the simulation fails without the safeguard that', () => {
  test.each(Object.entries(SAFEGUARDS))('%s', async (_, broken) => {
    let kind = '';
    for (let seed = 1; seed <= 600 && !broken.caughtAs.test(kind); seed++) {
      kind = (await simulate(school, seed, { broken })).violation?.kind ?? '';
    }
    expect(kind).toMatch(broken.caughtAs);
  });
});
