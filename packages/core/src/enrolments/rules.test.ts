import fc from 'fast-check';
import { expect, it } from 'vitest';
import { addDays, eachDay, isWithin } from '../shared/dates';
import { withMove, withStart } from './rules';

const FIRST = '2027-02-20';
const DAYS = eachDay({ from: addDays(FIRST, -1), to: addDays(FIRST, 21) });
const day = fc.integer({ min: 0, max: 20 }).map((offset) => addDays(FIRST, offset));
const move = fc.record({ classId: fc.constantFrom('bees', 'owls', 'foxes', null), from: day });
const moves = fc.array(move, { maxLength: 8 });
const STARTED = [{ classId: 'bees', from: DAYS[0], to: null }];
const replay = (list, first = STARTED) =>
  list.reduce((held, each) => withMove(held, { ...each, bringBack: true }, FIRST), first);
const classesOn = (enrolments, date) => enrolments.filter((each) => isWithin(date, each)).map((each) => each.classId);
const check = (property) => fc.assert(property, { seed: 1, numRuns: 300 });

function expectWellFormed(enrolments) {
  enrolments.forEach(({ classId, from, to }, index) => {
    const next = enrolments[index + 1];
    if (to !== null) expect(from <= to).toBe(true);
    if (!next) return;
    expect(to !== null && to < next.from).toBe(true);
    if (next.classId === classId) expect(addDays(to, 1)).not.toBe(next.from);
  });
}

it('puts a child, on each day, in the one class of the last move that reaches that day', () => {
  check(
    fc.property(moves, (list) => {
      const enrolments = replay(list);
      expectWellFormed(enrolments);
      for (const date of DAYS) {
        const classId = [...STARTED, ...list].filter(({ from }) => from <= date).at(-1)?.classId;
        expect(classesOn(enrolments, date)).toEqual(classId ? [classId] : []);
      }
    }),
  );
});

it('leaves no trace of a wrong move that another corrects, nor of a repeat', () => {
  check(
    fc.property(moves, move, move, (list, right, { classId }) => {
      expect(replay([...list, { ...right, classId }, right, right])).toEqual(replay([...list, right]));
    }),
  );
});

it('corrects the first day, unless it would pass the end of the first stay', () => {
  check(
    fc.property(moves, day, (list, from) => {
      const held = replay(list, []);
      if (held[0]?.to && from > held[0].to) return void expect(() => withStart(held, 'bees', from)).toThrow(/last day/);
      const changed = withStart(held, 'bees', from);
      expectWellFormed(changed);
      expect(changed).toEqual([{ classId: 'bees', to: null, ...held[0], from }, ...held.slice(1)]);
    }),
  );
});

it('moves a child who starts later without bringing the start forward', () => {
  const later = [{ classId: 'bees', from: '2027-10-01', to: null }] as const;
  expect(withMove(later, { classId: 'owls', from: '2027-09-01' }, FIRST)).toEqual([
    { classId: 'owls', from: '2027-10-01', to: null },
  ]);
});

it('never adds or removes a day when it moves a child who has not left', () => {
  const enrolledDays = (enrolments) => DAYS.filter((date) => classesOn(enrolments, date).length > 0);
  check(
    fc.property(moves, move, (earlier, { from }) => {
      const before = replay(earlier);
      const after = withMove(before, { classId: 'foxes', from }, DAYS[0]);
      expect(enrolledDays(after)).toEqual(enrolledDays(before));
      expect(after.at(-1).to).toBe(before.at(-1).to);
    }),
  );
});
