import fc from 'fast-check';
import { expect, test } from 'vitest';
import { addDays } from '../shared/dates';
import { bookedDaysOn, isBooked, withBookedDays } from './bookings';

test('a day has the weekdays of the last change that began on or before it', () => {
  const date = fc.nat(20).map((days) => addDays('2027-03-01', days));
  const change = fc.record({ from: date, weekdays: fc.option(fc.subarray([1, 2, 3], { minLength: 1 })) });
  fc.assert(
    fc.property(fc.array(change), date, (changes, day) => {
      const bookings = changes.reduce((held, { weekdays, from }) => withBookedDays(held, weekdays, from), []);
      expect(bookedDaysOn(bookings, day)).toEqual(changes.filter(({ from }) => from <= day).at(-1)?.weekdays ?? null);
    }),
    { seed: 1 },
  );
});

test('every day is booked until a pattern begins', () => {
  const bookings = withBookedDays([], [1], '2027-03-03');
  expect((['2027-03-02', '2027-03-08', '2027-03-09'] as const).map((day) => isBooked(bookings, day))).toEqual([
    true,
    true,
    false,
  ]);
});
