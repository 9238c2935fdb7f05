import fc from 'fast-check';
import { expect, it } from 'vitest';
import { addDays, dateIn, daysBetween, eachDay, monthOf, weekdayOf } from './dates';
import { formatsFor } from './format';

it('steps through days without a gap or a double, across clock changes and leap years', () => {
  fc.assert(
    fc.property(fc.integer({ min: -4000, max: 4000 }), fc.integer({ min: 0, max: 90 }), (start, length) => {
      const from = addDays('2027-03-28', start);
      const to = addDays(from, length);
      const days = eachDay({ from, to });
      expect([daysBetween(from, to), new Set(days).size, days.at(-1)]).toEqual([length, length + 1, to]);
      expect(weekdayOf(addDays(from, 1))).toBe((weekdayOf(from) % 7) + 1);
    }),
    { seed: 1 },
  );
});

it('finds months across a year end', () => {
  expect(monthOf('2027-12-31', 2)).toEqual({ from: '2028-02-01', to: '2028-02-29' });
});

it.each([
  ['Europe/Athens', '2027-03-01T21:59:59Z', '2027-03-01'],
  ['Europe/Athens', '2027-03-01T22:00:00Z', '2027-03-02'],
  ['America/New_York', '2027-03-02T04:59:00Z', '2027-03-01'],
  ['Asia/Kathmandu', '2027-03-01T18:15:00Z', '2027-03-02'],
])('gives the date in %s at %s', (zone, instant, date) => {
  expect(dateIn(zone, new Date(instant))).toBe(date);
});

it('writes Greek capitals without accents', () => {
  expect(formatsFor('el').capitals('Σήμερα')).toBe('ΣΗΜΕΡΑ');
});
