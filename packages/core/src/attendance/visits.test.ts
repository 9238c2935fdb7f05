import fc from 'fast-check';
import { expect, it } from 'vitest';
import { dateIn, instantAt, timeIn } from '../shared/dates';
import { arrival, departed, isSeenAfter, seenInside } from './visits';

const timeOf = (minute) => new Date(Date.parse('2027-03-01T07:00:00Z') + minute * 60_000).toISOString();

it('keeps a child inside whom somebody saw last, in whatever order the taps arrive', () => {
  const taps = fc.uniqueArray(fc.record({ minute: fc.integer({ min: 1, max: 12 }), leaves: fc.boolean() }), {
    selector: (tap) => tap.minute,
    minLength: 1,
  });
  fc.assert(
    fc.property(taps, (arriving) => {
      const presence = arriving.reduce(
        (held, { minute, leaves }) => {
          if (!leaves) return seenInside(held, timeOf(minute));
          return isSeenAfter(held, timeOf(minute)) ? held : departed(held, timeOf(minute), null);
        },
        arrival(timeOf(0)),
      );
      const last = arriving.reduce((a, b) => (a.minute > b.minute ? a : b));
      if (!last.leaves) expect(presence.wentHome).toBe(false);
      const times = presence.visits.flatMap(({ arrivedAt, leftAt }) => [arrivedAt, leftAt]).filter(Boolean);
      expect(times).toEqual([...times].sort());
      expect(presence.visits.at(-1).leftAt === null).toBe(!presence.wentHome);
    }),
    { seed: 1, numRuns: 2000 },
  );
});

it('finds the instant of a wall-clock time, also on the days when clocks change', () => {
  const zones = fc.constantFrom('Europe/Budapest', 'America/New_York', 'Asia/Kolkata', 'Pacific/Auckland');
  const dates = fc.constantFrom('2027-03-14', '2027-03-28', '2027-10-31', '2027-01-01');
  fc.assert(
    fc.property(zones, dates, fc.constantFrom('00:15', '07:42', '23:59'), (zone, date, time) => {
      const instant = new Date(instantAt(zone, date, time));
      expect([dateIn(zone, instant), timeIn(zone, instant)]).toEqual([date, time]);
    }),
    { seed: 1 },
  );
});
