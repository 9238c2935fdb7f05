import { parse } from 'csv-parse/sync';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { LANGUAGES } from '../../locales/languages';
import { addDays, eachDay, monthOf, weekdayOf } from '../../shared/dates';
import { formatsFor } from '../../shared/format';
import { rollGroupOf } from '../roll-call/rules';
import { REASONS } from '../schema';
import { classDay, hasNoWord, locationDay, unendedBefore, whereaboutsOf } from '../today/location-day';
import { sheetCsv } from './csv';
import { sheetHtml } from './html';
import { DAY_KINDS, monthSheet, unfinishedDays } from './sheet';
import { kindCode } from './text';

fc.configureGlobal({ seed: 20270301, numRuns: 100 });

const MARCH = monthOf('2027-03-01');
const TODAY = '2027-03-17';

const childOf = (id, from = '2026-09-01', to = null) => ({
  id,
  firstName: id,
  lastName: 'Černá',
  birthDate: '2022-05-04',
  spans: [{ from, to }],
  contacts: [],
  bookings: [],
  guestFrom: null,
});
const mark = (childId, date, value, rest = {}) => ({
  childId,
  date,
  classId: 'bees',
  slotId: null,
  note: null,
  wentHome: false,
  visits: [],
  handedTo: null,
  stamp: 1,
  status: REASONS.includes(value) ? 'absent' : value,
  reason: REASONS.includes(value) ? value : null,
  ...rest,
});
const request = (childId, days, reason, approval) => ({
  id: `${childId} ${days[0]}`,
  childId,
  days,
  reason,
  approval,
  note: null,
});
const register = (parts): any => ({
  classId: 'bees',
  ...MARCH,
  children: [childOf('Zoe')],
  keptDays: [],
  marks: [],
  requests: [],
  openWeekdays: [1, 2, 3, 4, 5],
  earlierWeekdays: [],
  closures: [],
  ...parts,
});

const anyDay = fc.constantFrom(...eachDay(MARCH));
const anyRange = fc.tuple(anyDay, anyDay).map((days) => ({ from: days.toSorted()[0], to: days.toSorted()[1] }));
const anyRegister = fc
  .record({
    openWeekdays: fc.subarray([1, 2, 3, 4, 5, 6, 7], { minLength: 1 }),
    closures: fc.array(anyRange, { maxLength: 2 }),
    lives: fc.array(
      fc.record({
        span: anyRange,
        values: fc.array(fc.constantFrom(undefined, null, 'present', 'present', ...REASONS), {
          minLength: 31,
          maxLength: 31,
        }),
        asked: fc.tuple(anyRange, fc.constantFrom(...REASONS), fc.constantFrom('requested', 'approved', 'rejected')),
      }),
      { maxLength: 5 },
    ),
  })
  .map(({ lives, ...opening }) =>
    register({
      ...opening,
      children: lives.map(({ span }, n) => childOf(`c${n}`, span.from, span.to)),
      marks: lives.flatMap(({ span, values }, n) =>
        eachDay(span).flatMap((date, i) =>
          date > TODAY || values[i] === undefined ? [] : mark(`c${n}`, date, values[i]),
        ),
      ),
      requests: lives.map(({ asked: [range, reason, approval] }, n) =>
        request(`c${n}`, eachDay(range), reason, approval),
      ),
    }),
  );

describe('the month sheet', () => {
  it('adds up the same by child and by day, and counts each present mark once', () =>
    fc.assert(
      fc.property(anyRegister, (held) => {
        const { days, children, totals } = monthSheet(held, MARCH, TODAY);
        for (const kind of DAY_KINDS) {
          for (const parts of [days, children]) {
            expect(parts.map((part) => part.totals[kind]).reduce((a, b) => a + b, 0)).toBe(totals[kind]);
          }
        }
        expect(totals.present).toBe(held.marks.filter((each) => each.status === 'present').length);
      }),
    ));

  it('calls a day forgotten exactly when it is past and open and an enrolled child has neither mark nor request', () =>
    fc.assert(
      fc.property(anyRegister, (held) => {
        const within = (date) => (range) => range.from <= date && date <= range.to;
        const covered = (id, date) =>
          held.marks.some((each) => each.childId === id && each.date === date && each.status) ||
          held.requests.some((each) => each.childId === id && each.approval !== 'rejected' && each.days.includes(date));
        const expected = eachDay(MARCH).filter(
          (date) =>
            date < TODAY &&
            held.openWeekdays.includes(weekdayOf(date)) &&
            !held.closures.some(within(date)) &&
            held.children.some((child) => child.spans.some(within(date)) && !covered(child.id, date)),
        );
        const forgotten = monthSheet(held, MARCH, TODAY).days.filter((day) => day.forgotten);
        expect(forgotten.map((day) => day.date)).toEqual(expected);
        expect(unfinishedDays(held, TODAY).map((day) => day.date)).toEqual(
          expected.filter((date) => date >= addDays(TODAY, -14)),
        );
      }),
    ));

  it('leaves approved holidays and days still to come out of the rate', () => {
    const marks = [mark('Zoe', '2027-03-01', 'present'), mark('Zoe', '2027-03-02', 'holiday')];
    const requests = [
      request('Zoe', ['2027-03-03'], 'holiday', 'approved'),
      request('Zoe', ['2027-03-18'], 'sick', 'approved'),
    ];
    const { totals, days } = monthSheet(register({ marks, requests }), MARCH, TODAY);
    expect(totals).toMatchObject({ present: 1, holiday: 1, excluded: 1, sick: 0, rate: 0.5 });
    expect(days[17].kinds.get('Zoe')).toBe('sick');
    expect(monthSheet(register({}), MARCH, TODAY).totals.rate).toBeNull();
  });

  it('never calls a day forgotten that the copy does not reach, or that was closed at the time', () => {
    const dates = (parts) => unfinishedDays(register(parts), TODAY).map((day) => day.date);
    expect(dates({ from: '2027-03-11', to: '2027-03-15' })).toEqual(['2027-03-11', '2027-03-12', '2027-03-15']);
    const earlierWeekdays = [{ to: '2027-03-15', openWeekdays: [1] }];
    expect(dates({ earlierWeekdays })).toEqual(['2027-03-08', '2027-03-15', '2027-03-16']);
  });

  it.each(LANGUAGES)('has a different code for each kind of day in %s', (language) => {
    expect(new Set(DAY_KINDS.map((kind) => kindCode(kind, language))).size).toBe(DAY_KINDS.length);
  });
});

describe('its exports', () => {
  const named = (firstName) => monthSheet(register({ children: [{ ...childOf('Zoe'), firstName }] }), MARCH, TODAY);
  const anyName = fc.string({ unit: fc.constantFrom(...'=+-@＝\t\r\n",;\'<>&aŽώő ') });

  it('keeps any name in one cell that starts no formula, whichever separator the spreadsheet expects', () =>
    fc.assert(
      fc.property(anyName, fc.constantFrom(...LANGUAGES), (name, language) => {
        const text = sheetCsv(named(name), language);
        const rows = parse(text, { bom: true, delimiter: language === 'en' ? ',' : ';' });
        expect([`${name} Černá`, `'${name} Černá`]).toContain(rows[1][0]);
        const eitherWay = parse(text, { bom: true, delimiter: [',', ';'] });
        for (const cell of eitherWay.flat()) expect(cell).not.toMatch(/^[=+\-@＝\t\r]/);
      }),
    ));

  it.each([
    ['en', /^\uFEFFChild,Date of birth,2027-03-01,.*\r\nZoe Černá,2022-05-04,Present,Present,Sick,.*,66\.7\r\n/],
    ['el', /^\uFEFFΠαιδί;.*\r\nZoe Černá;2022-05-04;Παρόν;Παρόν;Ασθένεια;.*;"66,7"\r\n/],
    ['cs', /^\uFEFFDítě;.*\r\nZoe Černá;2022-05-04;Zde;Zde;Nemoc;.*;"66,7"\r\n/],
    ['hu', /^\uFEFFGyermek;.*\r\nZoe Černá;2022-05-04;Jelen;Jelen;Betegség;.*;"66,7"\r\n/],
  ] as const)('writes CSV as Excel reads it in %s', (language, expected) => {
    const marks = ['present', 'present', 'sick'].map((value, n) => mark('Zoe', addDays(MARCH.from, n), value));
    expect(sheetCsv(monthSheet(register({ marks }), MARCH, TODAY), language)).toMatch(expected);
  });

  it('prints what users typed as text', () => {
    const typed = '<b>Ice & "cream"</b>';
    const sheet = { ...named(typed), closures: [{ id: 'c', ...MARCH, name: typed }] };
    const page = sheetHtml(sheet, { title: typed, place: typed, asOf: TODAY }, formatsFor('el'));
    expect(page).not.toContain('<b>Ice');
    expect(page.split('&lt;b&gt;Ice &amp; &quot;cream&quot;')).toHaveLength(7);
  });
});

describe("a location's day", () => {
  const BEES = new Set(['bees']);
  const dayOf = (registers, date) =>
    locationDay(
      registers.map((each) => classDay(each, date)),
      date,
    );
  const rowOf = (parts, date: any = TODAY) => dayOf([register(parts)], date)[0];

  it('counts a child who moved after being marked once, also while one copy is behind', () => {
    const marked = mark('Zoe', TODAY, 'present');
    const bees = register({ children: [childOf('Zoe', '2026-09-01', '2027-03-16')], marks: [marked] });
    const marks = [{ ...marked, classId: 'owls' }];
    const owls = register({ classId: 'owls', children: [childOf('Zoe', TODAY)], marks });
    for (const both of [
      [bees, owls],
      [owls, bees],
    ]) {
      expect(dayOf(both, TODAY)).toMatchObject([{ classId: 'owls', standing: { status: 'present' } }]);
    }
    expect(dayOf([{ ...owls, marks: [] }, bees], TODAY)).toMatchObject([{ standing: { status: 'present' } }]);
    expect([{ ...bees, marks }, owls].map((each) => monthSheet(each, MARCH, TODAY).totals.present)).toEqual([0, 1]);
  });

  it('asks for a call only about a child who is expected and unexplained', () => {
    expect(hasNoWord(rowOf({}))).toBe(true);
    expect(hasNoWord(rowOf({ marks: [mark('Zoe', TODAY, 'other')] }))).toBe(true);
    expect(hasNoWord(rowOf({ requests: [request('Zoe', [TODAY], 'sick', 'rejected')] }))).toBe(true);
    expect(hasNoWord(rowOf({}, '2027-03-13'))).toBe(false);
    expect(hasNoWord(rowOf({ requests: [request('Zoe', [TODAY], 'other', 'requested')] }))).toBe(false);
    for (const [value, rest] of [
      ['present'],
      ['sick'],
      ['other', { note: 'Dentist' }],
      ['present', { slotId: 'music' }],
    ]) {
      expect(hasNoWord(rowOf({ marks: [mark('Zoe', TODAY, value, rest)] }))).toBe(false);
    }
  });

  it('counts a child out of the building only on an undisputed word', () =>
    fc.assert(
      fc.property(
        anyRegister,
        anyDay,
        fc.boolean(),
        fc.boolean(),
        fc.boolean(),
        (held, date, disputed, wentHome, inLesson) => {
          const marks = held.marks.map((each) => ({ ...each, wentHome: wentHome && each.status === 'present' }));
          if (inLesson) marks.push(...held.children.map(({ id }) => mark(id, date, 'present', { slotId: 'music' })));
          const rows = dayOf([{ ...held, marks }], date);
          expect(rows.map((row) => row.child)).toEqual(
            held.children.filter(({ spans: [span] }) => span.from <= date && date <= span.to),
          );
          for (const row of rows) {
            const group = rollGroupOf(row, disputed, BEES);
            const status = disputed ? undefined : row.standing?.status;
            expect(group === 'inside').toBe(status === 'present' && !wentHome);
            expect(group === 'wentHome').toBe(status === 'present' && wentHome);
            expect(group === 'away').toBe(status === 'absent' && !inLesson);
          }
        },
      ),
    ));

  it('lists a child who is not booked apart, and misses the child nowhere', () => {
    const children = [{ ...childOf('Zoe'), bookings: [{ from: '2026-09-01', weekdays: [2, 4] }] }];
    const row = rowOf({ children });
    expect([hasNoWord(row), rollGroupOf(row, false, BEES), whereaboutsOf(row)]).toEqual([false, 'notBooked', null]);
    expect(rollGroupOf(rowOf({ children, marks: [mark('Zoe', TODAY, 'present')] }), false, BEES)).toBe('inside');
    const inLesson = [mark('Zoe', TODAY, 'present', { slotId: 'music' })];
    expect(rollGroupOf(rowOf({ children, marks: inLesson }), false, BEES)).toBe('unsure');

    const marks = ['02', '04', '09', '11'].map((day) => mark('Zoe', `2027-03-${day}`, 'present'));
    const sheet = monthSheet(register({ children, marks }), MARCH, TODAY);
    expect(sheet.totals).toMatchObject({ present: 4, notMarked: 1, rate: 1 });
    expect(sheetCsv(sheet, 'en')).toContain('Not booked,Present,Not booked,Present,Not booked,Closed');
    expect(sheetHtml(sheet, { title: '', place: '', asOf: TODAY }, formatsFor('en'))).toContain(
      'Unfinished days: 16 March<',
    );
  });

  it('keeps a handed-over child with the giver until the server has it, and counts the child once', () => {
    const marks = [mark('Zoe', TODAY, 'present', { handedTo: 'owls', stamp: 5 })];
    const bees = register({ marks });
    const owls = register({ classId: 'owls', marks, children: [{ ...childOf('Zoe'), spans: [], guestFrom: 'Bees' }] });
    const groups = (lists, ...called) =>
      locationDay(lists, TODAY).map((row) => rollGroupOf(row, false, new Set(called)));
    expect(groups([classDay(bees, TODAY, () => true)], 'bees')).toEqual(['inside']);
    expect(groups([classDay(bees, TODAY)], 'bees')).toEqual(['handedOver']);
    expect(groups([classDay(owls, TODAY)], 'owls')).toEqual(['inside']);
    expect(groups([classDay(bees, TODAY), classDay(owls, TODAY)], 'bees', 'owls')).toEqual(['inside']);
    // The receiver's copy is behind, or has handed the child back and not yet said so.
    expect(groups([classDay(bees, TODAY), []], 'bees', 'owls')).toEqual(['inside']);
    expect(
      groups([classDay({ ...owls, marks: [{ ...marks[0], handedTo: null }] }, TODAY, () => true)], 'owls'),
    ).toEqual(['inside']);
  });

  it("lists the visits that nobody ended on the class's last day, but no mark without a time", () => {
    const open = { visits: [{ arrivedAt: '2027-03-12T07:00:00.000Z', leftAt: null, collectedBy: null }] };
    const marks = [
      mark('Zoe', '2027-03-11', 'present', open),
      mark('Anna', '2027-03-12', 'present', open),
      mark('Ben', '2027-03-12', 'present'),
      mark('Cleo', '2027-03-12', 'present', { ...open, wentHome: true }),
      mark('Zoe', '2027-03-15', 'present', open),
    ];
    expect(unendedBefore(register({ marks }), '2027-03-15').map((each) => each.childId)).toEqual(['Anna']);
  });
});
