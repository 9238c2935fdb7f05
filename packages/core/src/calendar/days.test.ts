import { expect, test } from 'vitest';
import { calendarDays, weekOf } from './days';

const MARCH = { from: '2027-03-01', to: '2027-03-31' } as const;
const location = { openWeekdays: [1, 2, 3, 4, 5], earlierWeekdays: [] };
const daysWith = (kind, sources) =>
  calendarDays(MARCH, location, { closures: [], events: [], slots: [], ...sources })
    .filter((day) => day[kind].length > 0)
    .map((day) => Number(day.date.slice(8)));

test('lessons repeat weekly, except on a closure or a closed weekday', () => {
  const sources = { slots: [{ weekday: 1 }, { weekday: 6 }], closures: [{ from: '2027-03-13', to: '2027-03-15' }] };
  expect(daysWith('slots', sources)).toEqual([1, 8, 22, 29]);
  expect(daysWith('closures', sources)).toEqual([13, 14, 15]);
});

test.each([
  ['2027-03-06 23:30', '2027-03-06 23:45', [6]],
  ['2027-03-05 18:00', '2027-03-06 00:00', [5]],
  ['2027-03-05 18:00', '2027-03-07 00:01', [5, 6, 7]],
  ['2027-02-27 09:00', '2027-03-02 12:00', [1, 2]],
])('an event from %s to %s is on %j', (from, to, days) => {
  const [start, end] = [from, to].map((text) => ({ date: text.slice(0, 10), time: text.slice(11) }));
  expect(daysWith('events', { events: [{ local: { start, end } }] })).toEqual(days);
});

test('a week runs from Monday to Sunday', () => {
  for (const date of ['2027-03-22', '2027-03-28'] as const)
    expect(weekOf(date)).toEqual({ from: '2027-03-22', to: '2027-03-28' });
});
