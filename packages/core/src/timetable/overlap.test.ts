import { TZDate } from '@date-fns/tz';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { findOverlap } from './overlap';

const NOW = new Date('2027-03-01T08:00:00Z');
const at = (timeZone, weekday, startTime, endTime) => ({ timeZone, weekday, startTime, endTime });
const overlap = (a, b) => findOverlap(a, [b], NOW) !== undefined;
const clock = (quarters) => new Date(quarters * 15 * 60_000).toISOString().slice(11, 16);

/** Every time that a slot is held in a year, as real instants. */
const held = ({ timeZone, weekday, startTime, endTime }) =>
  Array.from({ length: 53 }, (_, week) =>
    [startTime, endTime].map((time) => {
      const [hours, minutes] = time.split(':').map(Number);
      return new TZDate(2027, 2, weekday + week * 7, hours, minutes, timeZone).getTime();
    }),
  );

test('slots overlap exactly when two of their lessons share a moment', () => {
  const zone = fc.constantFrom(
    'Europe/Prague',
    'Europe/Athens',
    'America/New_York',
    'Asia/Kolkata',
    'Pacific/Auckland',
  );
  const slot = fc
    .tuple(zone, fc.integer({ min: 2, max: 3 }), fc.integer({ min: 0, max: 60 }), fc.integer({ min: 1, max: 35 }))
    .map(([timeZone, weekday, start, length]) => at(timeZone, weekday, clock(start), clock(start + length)));
  const outcomes = new Set();
  fc.assert(
    fc.property(slot, slot, (a, b) => {
      const others = held(b);
      const shared = held(a).some(([start, end]) => others.some(([from, to]) => start < to && from < end));
      expect([overlap(a, b), overlap(b, a)]).toEqual([shared, shared]);
      outcomes.add(shared);
    }),
    { seed: 1, numRuns: 80 },
  );
  expect(outcomes.size).toBe(2);
});

test.each([
  ['touching', false, at('Europe/Prague', 1, '09:00', '10:00'), at('Europe/Prague', 1, '10:00', '11:00')],
  ['one inside the other', true, at('Europe/Prague', 1, '09:00', '12:00'), at('Europe/Prague', 1, '10:00', '10:01')],
  [
    'the same figures an hour apart',
    false,
    at('Europe/Prague', 1, '09:00', '10:00'),
    at('Europe/Athens', 1, '09:00', '10:00'),
  ],
  [
    'only in the weeks between two clock changes',
    true,
    at('Europe/Prague', 1, '14:00', '15:00'),
    at('America/New_York', 1, '09:00', '10:00'),
  ],
  [
    'across the end of the week',
    true,
    at('Europe/Prague', 7, '23:00', '23:45'),
    at('Europe/Athens', 1, '00:15', '01:00'),
  ],
])('%s: %s', (_, expected, a, b) => {
  expect([overlap(a, b), overlap(b, a)]).toEqual([expected, expected]);
});
