import { attendanceApi } from '@rollbook/core/attendance/api';
import { requestsApi } from '@rollbook/core/attendance/requests/api';
import { reportsApi } from '@rollbook/core/reports/api';
import { addDays } from '@rollbook/core/shared/dates';
import {
  expectMarked,
  expectTally,
  markAbsent,
  markPresent,
  markRestPresent,
  openRegister,
  row,
  rows,
  wholeRowsOnScreen,
} from './register-page';
import { button, DESKTOP, expect, expectAccessible, field, shown, signIn, test, today } from './support';

/** The server's records of a day as "status reason approval note", in the order of the children. */
const stored = ({ manager, bees, children }, date = today()) =>
  expect.poll(async () => {
    const { items } = await manager.call(attendanceApi.records, { query: { classId: bees.id, from: date, to: date } });
    return children.map((child) => {
      const { status, reason, approval, note } = items.find((record) => record.childId === child.id) ?? {};
      return [status, reason, approval !== 'none' && approval, note].filter(Boolean).join(' ');
    });
  });

test.describe('on a touch screen', () => {
  test.use({ hasTouch: true });

  test('24 children with two absences take five taps from the register, and a swipe changes the day', async ({
    page,
    product,
  }) => {
    const school = await product.daycare({ children: 24 });
    const { children } = school;
    await signIn(page, await school.addTeacher(), null);
    await button(page, 'Attendance').tap();
    await expectTally(page, 0, 0, 24);
    await expect.poll(() => wholeRowsOnScreen(page)).toBeGreaterThanOrEqual(8);

    const taps = [
      button(row(page, children[1]), 'Absent'),
      button(row(page, children[1]), 'Sick'),
      button(row(page, children[3]), 'Absent'),
      button(row(page, children[3]), 'Home day'),
      button(page, 'Mark the rest present (22)'),
    ];
    for (const target of taps) await target.tap();
    await stored(school).toEqual(['present', 'absent sick', 'present', 'absent homeDay', ...Array(20).fill('present')]);
    await expect(shown(page, 'All saved')).toBeVisible();
    await expectTally(page, 22, 2, 0);
    await expectAccessible(page);
    await button(page, 'Undo').tap();
    await stored(school).toEqual(['', 'absent sick', '', 'absent homeDay', ...Array(20).fill('')]);

    // The finger starts on a Present button, which must not count as a tap.
    const { x, y } = await button(row(page, children[2]), 'Present').boundingBox();
    const touch = await page.context().newCDPSession(page);
    const at = (moved) => [{ x: x + 10 + moved, y: y + 20 }];
    await touch.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: at(0) });
    for (let moved = 15; moved <= 165; moved += 15) {
      await touch.send('Input.dispatchTouchEvent', { type: 'touchMove', touchPoints: at(moved) });
    }
    // It comes to rest first, or the browser would take the next tap as stopping a fling.
    await touch.send('Input.dispatchTouchEvent', {
      type: 'touchEnd',
      touchPoints: [],
      timestamp: Date.now() / 1000 + 0.2,
    });
    await expect(shown(page, /This is a past day/)).toBeVisible();
    await expectTally(page, 0, 0, 24);
    await button(page, 'Back to today').tap();
    await expectTally(page, 0, 2, 22);

    await openRegister(page, school.bees.id);
    await expect.poll(() => wholeRowsOnScreen(page)).toBeGreaterThanOrEqual(8);
    const lowest = row(page, children[(await wholeRowsOnScreen(page)) - 1]);
    await button(lowest, 'Absent').tap();
    await expect(button(lowest, 'Save')).toBeInViewport({ ratio: 1 });
  });

  test('a note is saved when the teacher goes on to mark the next child', async ({ page, product }) => {
    const school = await product.daycare({ children: 2 });
    const [anna, bence] = school.children;
    await signIn(page, await school.addTeacher());
    for (const name of ['Absent', 'Sick']) await button(row(page, anna), name).tap();
    await field(row(page, anna), 'Note').fill('Fever');
    await button(row(page, bence), 'Present').tap();
    await stored(school).toEqual(['absent sick Fever', 'present']);
  });
});

test('an absence needs a reason, and approval leaves only a holiday out of the rate', async ({ page, product }) => {
  const school = await product.daycare();
  const [anna, bence, chloe] = school.children;
  const tomorrow = addDays(today(), 1);
  const rate = async () => (await school.manager.call(reportsApi.attendance, { query: {} })).total.rate;
  await signIn(page, await school.addTeacher());

  await button(row(page, anna), 'Absent').click();
  await field(row(page, anna), 'Note').fill('At the seaside');
  await button(row(page, anna), 'Save').click();
  await expect(row(page, anna).getByRole('alert')).toHaveText('Choose a reason');
  await expectAccessible(page);
  await markRestPresent(page);
  await stored(school).toEqual(['', 'present', 'present']);

  await page.reload();
  await expect(field(row(page, anna), 'Note')).toHaveValue('At the seaside');
  await button(row(page, anna), 'Holiday').click();
  await stored(school).toEqual(['absent holiday At the seaside', 'present', 'present']);
  expect(await rate()).toBeCloseTo(2 / 3);
  await button(row(page, anna), 'Approve now').click();
  await button(page.getByRole('dialog'), 'Save').click();
  await expect(row(page, anna)).toContainText('Holiday · Approved');
  await expect.poll(rate).toBe(1);

  const parent = await school.parentOf(bence);
  await parent.call(requestsApi.parentCreate, {
    body: { childId: bence.id, from: tomorrow, to: tomorrow, reason: 'sick' },
  });
  await button(page, 'Approve').click();
  await stored(school, tomorrow).toEqual(['', 'absent sick approved', '']);
  const report = await school.manager.call(reportsApi.attendance, { query: { from: today(), to: tomorrow } });
  expect(report.items).toMatchObject([{ present: 2, absent: 1, excluded: 1 }]);

  await button(page, 'Next day').click();
  await expect(row(page, bence)).toContainText('Sick · Approved');
  await expect(row(page, chloe)).toContainText('Expected');
  await expect(button(rows(page), 'Present')).toHaveCount(0);
  await expectAccessible(page);
});

test('the keyboard alone takes the register, and a colleague sees it live', async ({ page, product, browser }) => {
  const school = await product.daycare({ children: 6 });
  const colleague = await (await browser.newContext({ baseURL: product.url })).newPage();
  await signIn(colleague, await school.addTeacher(undefined, 'Gábor'));
  await page.setViewportSize(DESKTOP);
  await signIn(page, await school.addTeacher());
  await expectTally(page, 0, 0, 6);
  const press = async (...keys) => {
    for (const key of keys) await page.keyboard.press(key);
  };

  await press('ArrowDown', 'p', '1', 'p', 'a');
  await expect(row(page, school.children[3])).toContainText('Needs a reason');
  await press(...Array(7).fill('Tab'));
  await page.keyboard.type('Papa rang at 1');
  await press('Enter', '4', 'p', 'p', 'ArrowUp', 'ArrowLeft', 'Delete');
  await stored(school).toEqual(['present', 'absent sick', '', 'absent other Papa rang at 1', 'present', 'present']);
  await expectAccessible(page);

  await expectMarked(colleague, school.children[1], 'Absent');
  await expectTally(colleague, 3, 2, 1);
  await markPresent(colleague, school.children[2]);
  await expectMarked(page, school.children[2], 'Present');
  await colleague.context().close();
});

test.describe('on a laptop set to New York', () => {
  test.use({ timezoneId: 'America/New_York' });

  test('a mark lands on the chosen day, and names follow the reader’s alphabet', async ({ page, product }) => {
    const school = await product.daycare({ children: 1 });
    const day = addDays(today(), -2);
    await signIn(page, school.manager);
    await openRegister(page, school.bees.id, day);
    await markAbsent(page, school.children[0], 'Sick');
    await stored(school, day).toEqual(['absent sick']);
    await stored(school, addDays(day, -1)).toEqual(['']);
    await button(page, /^Choose a day/).click();
    await expect(page.getByRole('dialog').getByRole('button', { pressed: true })).toHaveText(
      String(Number(day.slice(8))),
    );

    const alphabets = {
      cs: ['Cibulka', 'Čermák', 'Dvořák', 'Horák', 'Chalupa', 'Žák'],
      hu: ['Ábel', 'Czeglédi', 'Csonka', 'Zubor', 'Zsoldos'],
      el: ['Άλκης', 'Βλάχος', 'Ώττας'],
    };
    for (const [language, names] of Object.entries(alphabets)) {
      const group = await school.addClass(language);
      for (const lastName of [...names].reverse()) await school.addChild(group.id, { lastName });
      await page.evaluate((chosen) => localStorage.setItem('language', JSON.stringify(chosen)), language);
      await openRegister(page, group.id);
      await expect(rows(page)).toContainText(names);
    }
  });
});
