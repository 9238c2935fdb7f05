import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { applyDayEdit, valueOf } from './edits';
import { countsOf, rateOf, standingOf } from './records';
import { REASONS } from './schema';

const SETTINGS = { seed: 1, numRuns: 300 };

describe('the record for a mark and a request', () => {
  const none = [undefined, 'rejected', 'withdrawn'];
  it.each([
    ...none.map((approval) => [null, approval, null]),
    [null, 'requested', 'absent holiday requested'],
    [null, 'approved', 'absent holiday approved'],
    ...[...none, 'requested', 'approved'].map((approval) => ['present', approval, 'present null none']),
    ...none.map((approval) => ['sick', approval, 'absent sick none']),
    ['sick', 'requested', 'absent sick requested'],
    ['other', 'requested', 'absent other requested'],
    ['sick', 'approved', 'absent sick none'],
    ['other', 'approved', 'absent holiday approved'],
    ['holiday', 'approved', 'absent holiday approved'],
  ])('mark %s, holiday %s: %s', (marked, approval, expected) => {
    const isReason = REASONS.includes(marked);
    const mark = { status: isReason ? 'absent' : marked, reason: isReason ? marked : null, note: null };
    const standing = standingOf(mark, approval && { approval, reason: 'holiday', note: null });
    expect(standing && `${standing.status} ${standing.reason} ${standing.approval}`).toBe(expected);
  });
});

it('rates all records but approved holidays, and nothing as null', () => {
  const record = (status, reason = null, approval = 'none') => ({ status, reason, approval, note: null });
  const away = [
    record('absent', 'holiday', 'approved'),
    record('absent', 'holiday', 'requested'),
    record('absent', 'sick', 'approved'),
  ];
  expect(countsOf([record('present'), null, ...away])).toEqual({ present: 1, absent: 2, excluded: 1 });
  expect([rateOf({ present: 4, absent: 1 }), rateOf({ present: 0, absent: 0 })]).toEqual([0.8, null]);
});

describe('edits', () => {
  const childIds = ['a', 'b', 'c', 'd'];
  const input = fc.record({
    childId: fc.constantFrom(...childIds),
    status: fc.constantFrom('present', 'absent', null),
    reason: fc.constantFrom(...REASONS),
    note: fc.constantFrom(null, 'Fever'),
    base: fc.option(fc.nat(6)),
  });
  const tap = fc.record({ device: fc.constantFrom('tablet', 'phone'), input });
  const taps = fc.array(tap, { maxLength: 12 });

  function apply(day, deviceId, fields) {
    const edit = { id: 'edit', deviceId, classId: 'bees', date: '2027-03-01', slotId: null, ...fields };
    const outcome = applyDayEdit({ ...day, heldBy: () => undefined, unbooked: new Set(), dayMarks: day.marks }, edit, {
      userId: 'réka',
      nextStamp: (previous = 0) => previous + 1,
    });
    for (const { after } of outcome.writes) day.marks.set(after.childId, after);
    return outcome;
  }
  const mark = (day, { device, input }) => apply(day, device, { kind: 'mark', marks: [input] });
  function dayAfter(history) {
    const day = { enrolled: new Set(childIds), marks: new Map(), liveRequests: new Map() };
    for (const each of history) mark(day, each);
    return day;
  }
  const valueIn = (day, childId) => valueOf(day.marks.get(childId) ?? { status: null });

  it('either shows the mark, or reports it lost to a later one of another device', () => {
    fc.assert(
      fc.property(taps, tap, (history, last) => {
        const day = dayAfter(history);
        const held = day.marks.get(last.input.childId);
        const { conflicts } = mark(day, last);
        if (conflicts.length === 0) return void expect(valueIn(day, last.input.childId)).toEqual(valueOf(last.input));
        expect(day.marks.get(last.input.childId)).toBe(held);
        expect(held.deviceId).not.toBe(last.device);
        expect(held.stamp).toBeGreaterThan(last.input.base ?? -1);
        expect(valueOf(held)).not.toEqual(valueOf(last.input));
      }),
      SETTINGS,
    );
  });

  it('a fill changes no mark and no requested child, and its Undo restores every value', () => {
    fc.assert(
      fc.property(taps, fc.subarray(childIds), (history, asked) => {
        const day = dayAfter(history);
        for (const id of asked) day.liveRequests.set(id, { id, reason: 'sick', note: null });
        const before = childIds.map((id) => valueIn(day, id));
        apply(day, 'tablet', { kind: 'fill', childIds });
        expect(childIds.map((id) => valueIn(day, id).status)).toEqual(
          before.map(({ status }, n) => status ?? (asked.includes(childIds[n]) ? null : 'present')),
        );
        apply(day, 'tablet', { id: 'undo', kind: 'undoFill', fillId: 'edit' });
        expect(childIds.map((id) => valueIn(day, id))).toEqual(before);
      }),
      SETTINGS,
    );
  });
});
