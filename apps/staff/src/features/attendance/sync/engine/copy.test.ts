import { addDays } from '@rollbook/core/shared/dates';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { allowanceOf, pack, withStored } from './copy';

const TODAY = '2027-03-15';
const seeded = { seed: 1, numRuns: 8 };
const id = () => crypto.randomUUID();

function copyOf(childCount, days, marksADay = 1): any {
  const contact = { id: id(), name: 'Alexandra Papadopoulou', email: 'alexandra@example.com', phone: '+306912345678' };
  const children = Array.from({ length: childCount }, () => ({
    id: id(),
    firstName: 'Konstantinos',
    lastName: 'Papadopoulos',
    birthDate: '2022-05-04',
    spans: [{ from: '2026-09-01', to: null }],
    contacts: [contact, contact],
  }));
  const mark = { status: 'present', reason: null, note: null, wentHome: false, stamp: 1804060803955, slotId: null };
  const ids = { classId: id(), userId: id(), deviceId: id(), fillId: id() };
  const marks = Array.from({ length: (days + 1) * marksADay }, (_, index) =>
    children.map((child) => ({ ...mark, ...ids, childId: child.id, date: addDays(TODAY, -(index % (days + 1))) })),
  ).flat();
  const register = { version: 1, from: addDays(TODAY, -days), to: TODAY, children, marks, requests: [] };
  return { format: 1, isComplete: true, syncedAt: '2027-03-15T08:00:00.000Z', register };
}

test('every class of a manager of up to 60 fits the storage budget, with all of today', () => {
  const sizes = fc.array(fc.integer({ min: 0, max: 35 }), { minLength: 1, maxLength: 60, size: 'max' });
  fc.assert(
    fc.property(sizes, (counts) => {
      const classes = counts.map((childCount) => ({ childCount }));
      let total = 0;
      for (const { childCount } of classes) {
        const { size, days } = allowanceOf(childCount, classes);
        const text = pack(copyOf(childCount, days), size, TODAY);
        expect(JSON.parse(text).register.marks.filter((mark) => mark.date === TODAY)).toHaveLength(childCount);
        total += text.length;
      }
      expect(total).toBeLessThan(2_500_000);
    }),
    seeded,
  );
});

test('a class with many lessons gives up isComplete days, oldest first', () => {
  const { size, days } = allowanceOf(30, [{ childCount: 30 }]);
  const text = pack(copyOf(30, days, 8), size, TODAY);
  const { from, marks } = JSON.parse(text).register;
  expect(text.length).toBeLessThanOrEqual(size);
  expect(from > addDays(TODAY, -days) && from < TODAY).toBe(true);
  expect(marks.filter((mark) => mark.date <= from)).toHaveLength(240);
});

test("another tab's later copy that has a gap takes no mark away", () => {
  const mine = copyOf(2, 0);
  const [kept, replaced] = mine.register.marks;
  const later = { ...replaced, status: null, stamp: replaced.stamp + 1 };
  const stored = { ...mine, isComplete: false, register: { ...mine.register, version: 3, marks: [later] } };
  expect(withStored(mine, stored)).toMatchObject({ isComplete: false, register: { version: 3, marks: [later, kept] } });
});
