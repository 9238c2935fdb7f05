import fc from 'fast-check';
import { expect, it } from 'vitest';
import { addDays, eachDay } from '../shared/dates';
import { MONDAY_TO_FRIDAY } from './schema';
import { openWeekdaysOn, withWeekdays } from './weekdays';

it('applies new weekdays from today and never to an earlier day', () => {
  const step = fc.record({ wait: fc.nat(3), chosen: fc.constantFrom(MONDAY_TO_FRIDAY, [1, 2, 3, 4], [6, 7]) });
  const days = eachDay({ from: '2027-02-27', to: '2027-03-25' });
  const property = fc.property(fc.array(step, { maxLength: 7 }), (steps) => {
    let location = { openWeekdays: MONDAY_TO_FRIDAY, earlierWeekdays: [] };
    let today = days[2];
    for (const { wait, chosen } of steps) {
      today = addDays(today, wait);
      const expected = days.map((date) => (date < today ? openWeekdaysOn(location, date) : chosen));
      location = withWeekdays(location, chosen, today);
      expect(days.map((date) => openWeekdaysOn(location, date))).toEqual(expected);
    }
  });
  fc.assert(property, { seed: 1 });
});
