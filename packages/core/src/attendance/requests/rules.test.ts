import fc from 'fast-check';
import { expect, it } from 'vitest';
import { addDays, eachDay, isWithin, weekdayOf } from '../../shared/dates';
import { afterWithdrawal, coveredDays, refittedDays } from './rules';

const SETTINGS = { seed: 1, numRuns: 200 };

const date = fc.nat(30).map((days) => addDays('2027-03-10', days));
const range = fc.tuple(date, fc.nat(12)).map(([from, days]) => ({ from, to: addDays(from, days) }));
const enrolment = fc.record({
  from: fc.oneof(fc.constant('2026-09-01'), date),
  to: fc.option(date, { freq: 2 }),
  openWeekdays: fc.subarray([1, 2, 3, 4, 5, 6, 7], { minLength: 1 }),
  earlierWeekdays: fc.constant([]),
  closures: fc.array(range, { maxLength: 2 }),
});

it('covers the open enrolled days, or all enrolled days when none is open', () => {
  fc.assert(
    fc.property(range, enrolment, (asked, at) => {
      const enrolled = eachDay(asked).filter((day) => isWithin(day, at));
      const isClosed = (day) =>
        !at.openWeekdays.includes(weekdayOf(day)) || at.closures.some((each) => isWithin(day, each));
      expect(coveredDays(asked, [at])).toEqual(
        enrolled.every(isClosed) ? enrolled : enrolled.filter((day) => !isClosed(day)),
      );
    }),
    SETTINGS,
  );
});

it('refitting keeps the past, takes no day of another request, and is stable', () => {
  fc.assert(
    fc.property(range, enrolment, enrolment, date, fc.array(date), (asked, before, after, today, others) => {
      const days = coveredDays(asked, [before]);
      const taken = new Set(others.filter((day) => !days.includes(day)));
      const refitted = refittedDays({ ...asked, days }, [after], today, taken);
      expect(refitted.filter((day) => day < today)).toEqual(days.filter((day) => day < today));
      expect(refitted.filter((day) => taken.has(day) || !isWithin(day, asked))).toEqual([]);
      expect(refittedDays({ ...asked, days: refitted }, [after], today, taken)).toEqual([...new Set(refitted)].sort());
    }),
    SETTINGS,
  );
});

it('withdrawing an approved request leaves exactly the days before today', () => {
  fc.assert(
    fc.property(range, date, (asked, today) => {
      const request = { approval: 'approved', to: asked.to, days: eachDay(asked) };
      const left = afterWithdrawal(request, today) ?? request;
      expect(left.approval === 'approved' ? left.days : []).toEqual(request.days.filter((day) => day < today));
    }),
    SETTINGS,
  );
});
