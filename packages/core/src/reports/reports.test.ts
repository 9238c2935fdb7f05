import fc from 'fast-check';
import { expect, it } from 'vitest';
import { addDays, eachDay, weekdayOf } from '../shared/dates';
import { formatsFor } from '../shared/format';
import { axisLabels, axisTop, GRID_LINES } from './axes';
import { monthsIn, weeksIn } from './periods';
import { reportHtml } from './report-html';
import { attendanceSection } from './sections';

const seeded = { seed: 7, numRuns: 60 };

it('splits a period into months and weeks that hold each of its days once', () => {
  fc.assert(
    fc.property(fc.nat(1500), fc.nat(200), (offset, length) => {
      const from = addDays('2026-01-01', offset);
      const period = { from, to: addDays(from, length) };
      const days = eachDay(period);
      const startsWhere = (isStart) => days.filter((day) => day === from || isStart(day));
      for (const split of [monthsIn, weeksIn]) expect(split(period).flatMap(eachDay)).toEqual(days);
      expect(monthsIn(period).map((part) => part.from)).toEqual(startsWhere((day) => day.endsWith('-01')));
      expect(weeksIn(period).map((part) => part.from)).toEqual(startsWhere((day) => weekdayOf(day) === 1));
    }),
    seeded,
  );
});

it('tops an axis with whole steps that the tallest bar fits under', () => {
  fc.assert(
    fc.property(fc.array(fc.nat().map((cents) => cents / 100)), (values) => {
      const top = axisTop({ labels: [], series: [{ name: '', color: '', values }] });
      expect(top % GRID_LINES).toBe(0);
      expect(top).toBeGreaterThanOrEqual(Math.max(1, ...values));
      expect(top).toBeLessThanOrEqual(2 * Math.max(GRID_LINES, ...values));
    }),
    seeded,
  );
});

it('labels the latest bar that has room on a narrow axis, and every bar on a wide one', () => {
  const labels = Array.from({ length: 10 }, (_, n) => `${n + 10} December`);
  const shown = (width) => axisLabels({ labels, series: [] }, width, 7).map(({ label }) => label);
  expect(shown(260)).toEqual(['13 December', '17 December']);
  expect(shown(900)).toEqual(labels);
});

it("prints classes in the reader's alphabet, with their names as text", () => {
  const none = { present: 0, absent: 0, excluded: 0, rate: null };
  const figures = { ...none, lessons: none };
  const items = ['Chrousti', '<b>Čmeláci</b>', 'Housenky'].map((className) => ({
    ...figures,
    className,
    classId: '',
    locationId: '',
    archived: className === 'Housenky',
  }));
  const formats = formatsFor('cs');
  const page = reportHtml(
    { title: '</title>', subtitle: '' },
    [attendanceSection({ items, total: figures }, formats, [])],
    formats,
  );
  expect(page).toMatch(/&lt;b&gt;Čmeláci.*Housenky · v archivu.*Chrousti/s);
  expect(page.match(/<\/title>/g)).toHaveLength(1);
});
