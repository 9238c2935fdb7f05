import { dayList } from '@rollbook/core/attendance/register/day-list';
import { packMarks } from '@rollbook/core/attendance/sync/packed-marks';
import { addDays, eachDay, weekdayOf } from '@rollbook/core/shared/dates';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { allowanceOf, DAYS_KEPT, pack, withChanges } from './copy';
import { copySchema, outcomeSchema, syncReplySchema } from './stored';

const TODAY = '2027-03-15';
const DAYS = eachDay({ from: addDays(TODAY, -DAYS_KEPT), to: TODAY }).filter((date) => weekdayOf(date) <= 5);
const uuid = () => crypto.randomUUID();

function classOf(size, firstName = 'Jiří') {
  const [classId, userId, deviceId] = [uuid(), uuid(), uuid()];
  const children = Array.from({ length: size }, () => ({
    id: uuid(),
    firstName,
    lastName: 'Dvořák',
    birthDate: '2022-05-04',
    spans: [{ from: '2026-09-01', to: null }],
    lastDay: null,
    contacts: [{ id: uuid(), name: 'Šárka Dvořáková', email: 'sarka@example.com', phone: '+420601555000' }],
  }));
  const marks = DAYS.flatMap((date) => {
    const fillId = uuid();
    const stamp = Date.parse(date);
    return children.map(({ id }) => ({
      childId: id,
      classId,
      date,
      slotId: null,
      status: 'present',
      reason: null,
      note: null,
      wentHome: true,
      stamp,
      userId,
      deviceId,
      fillId,
    }));
  });
  const calendar = { openWeekdays: [1, 2, 3, 4, 5], earlierWeekdays: [], closures: [], slots: [] };
  const register = {
    classId,
    version: 7,
    from: DAYS[0],
    to: TODAY,
    children,
    marks,
    keptDays: [],
    requests: [],
    ...calendar,
  };
  return copySchema.parse({ format: 2, register, syncedAt: `${TODAY}T07:00:00.000Z` });
}

const reread = (text) => copySchema.parse(JSON.parse(text));

it('keeps two weeks of 150 classes within the budget, in characters that WebKit counts once', () => {
  const copy = classOf(24);
  const text = pack(copy, allowanceOf(24, Array(150).fill({ childCount: 24 })), TODAY);
  expect(text).toMatch(/^[ -~]+$/);
  expect(reread(text)).toEqual(copy);
});

it('drops the oldest days until a copy fits, but never today', () => {
  const copy = classOf(24);
  fc.assert(
    fc.property(fc.integer({ min: 1000, max: 30_000 }), (size) => {
      const text = pack(copy, size, TODAY);
      const { from, marks } = reread(text).register;
      expect(text.length <= size || from === TODAY).toBe(true);
      expect(marks).toEqual(copy.register.marks.filter((mark) => mark.date >= from));
    }),
    { seed: 1, numRuns: 30 },
  );
});

it("reads a later release's fields, reasons and kinds as the nearest that it knows", () => {
  const { register } = classOf(1);
  const marks = packMarks([{ ...register.marks[0], status: 'absent', reason: 'dentist' as never }]);
  const reply = syncReplySchema.parse({
    weather: 'fine',
    results: [{ id: 'edit', conflicts: [{ kind: 'asleep', childId: 'zoe' }], refused: [] }],
    changes: [{ kind: 'full', register: { ...register, marks, meals: [] } }, { kind: 'patch' }],
  });
  expect(reply.results[0].conflicts).toEqual([{ kind: 'unknown', childId: 'zoe' }]);
  expect(reply.changes).toMatchObject([{ register: { marks: [{ reason: 'other' }] } }, null]);
});

it('never lets a late answer replace a newer register', () => {
  const { register } = classOf(1);
  const asked = { classId: register.classId, from: DAYS[0], version: 5 };
  expect(withChanges(register, asked, { kind: 'full', register: { ...register, version: 6 } })).toBe(register);
  expect(withChanges(register, asked, { kind: 'marks', version: 6, marks: [] })).toBe(register);
  expect(withChanges(register, { ...asked, version: 8 }, { kind: 'marks', version: 9, marks: [] })).toBeUndefined();
});

it('opens a copy and a notice as release 0.1.0 stored them', () => {
  const [classId, childId, id, at] = [uuid(), uuid(), uuid(), '2027-03-15T07:00:00.000Z'];
  const mark = {
    childId,
    classId,
    date: TODAY,
    slotId: null,
    status: 'present',
    reason: null,
    note: null,
    wentHome: true,
    stamp: 5,
    userId: null,
    deviceId: 'tablet',
    fillId: null,
  };
  const children = [
    {
      id: childId,
      firstName: 'Zoe',
      lastName: 'Černá',
      birthDate: '2022-05-04',
      spans: [{ from: '2026-09-01', to: null }],
      contacts: [],
    },
  ];
  const calendar = { openWeekdays: [1, 2, 3, 4, 5], earlierWeekdays: [], closures: [], slots: [] };
  const register = {
    classId,
    version: 3,
    from: TODAY,
    to: '2027-04-14',
    children,
    marks: [mark],
    requests: [],
    ...calendar,
  };
  const copy = copySchema.parse({ format: 1, register, whole: true, syncedAt: at });
  expect(dayList(copy.register, TODAY)).toMatchObject([{ expected: true, mark: { ...mark, visits: [] } }]);

  const edit = { id, deviceId: 'tablet', kind: 'fill', classId, date: TODAY, slotId: null, childIds: [childId] };
  const entry = {
    format: 1,
    id,
    at,
    edit,
    classId,
    days: { from: TODAY, to: TODAY },
    children: [{ id: childId, name: 'Zoe Černá' }],
  };
  const [mine, theirs] = [
    { status: 'present', reason: null, note: null },
    { status: 'absent', reason: 'sick', note: null },
  ];
  const outcome = {
    format: 1,
    entry,
    conflicts: [{ kind: 'skipped', childId, mine, theirs, stamp: null, byName: null, at: null }],
    refused: [],
  };
  expect(outcomeSchema.parse(outcome)).toEqual(outcome);
});
