import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { attendanceApi } from '@rollbook/core/attendance/api';
import { requestsApi } from '@rollbook/core/attendance/requests/api';
import { childrenApi } from '@rollbook/core/children/api';
import { institutionApi } from '@rollbook/core/institution/api';
import { addDays, monthOf, weekdayOf } from '@rollbook/core/shared/dates';
import { formatsFor } from '@rollbook/core/shared/format';
import { parse } from 'csv-parse/sync';
import { expectMarked, markAbsent, markRestPresent, openRegister } from './register-page';
import { appIsKept, button, DESKTOP, expect, expectAccessible, field, shown, signIn, test, today } from './support';

const formats = formatsFor('en');

const mark = (who, child, date, reason?) =>
  who.call(attendanceApi.edit, {
    body: {
      id: randomUUID(),
      deviceId: 'tablet',
      kind: 'mark',
      classId: child.classId,
      date,
      marks: [{ childId: child.id, status: reason ? 'absent' : 'present', reason }],
    },
  });

/** Open today, whatever day it is: Anna is present, Bence sick and Chloe not marked in Bees, and Daniel present in Owls. */
async function morning(product, startsOn = today()) {
  const oaks = await product.daycare({ startsOn });
  const { manager, location, children } = oaks;
  await manager.call(institutionApi.updateLocation, {
    params: { id: location.id },
    body: { ...location, openWeekdays: [1, 2, 3, 4, 5, 6, 7] },
  });
  const owls = await oaks.addClass('Owls');
  await mark(manager, children[0], today());
  await mark(manager, children[1], today(), 'sick');
  await mark(manager, await oaks.addChild(owls.id, { startsOn: today() }), today());
  return { ...oaks, owls };
}

test('Today shows who is here, whom to call and what was left unfinished, also offline', async ({ page, product }) => {
  const lastOpenDay = [1, 2, 3].map((back) => addDays(today(), -back)).find((date) => weekdayOf(date) < 6);
  const { manager, children, parentOf } = await morning(product, lastOpenDay);
  const tomorrow = addDays(today(), 1);
  const parent = await parentOf(children[0]);
  await signIn(page, manager);

  await expect(button(page, /^2\s*Here now$/)).toBeVisible();
  await expect(shown(page, 'Attendance today: 66.7%')).toBeVisible();
  await expect(button(page, /^Bees\s*1 here now · 1 absent\s*1 not marked/)).toBeVisible();
  await expect(button(page, /^Owls.*Complete/)).toBeVisible();
  await expect(button(page, /^Call /)).toHaveAccessibleName('Call Pat Carter, +420601555002');
  await parent.call(requestsApi.parentCreate, {
    body: { childId: children[0].id, from: tomorrow, to: tomorrow, reason: 'holiday' },
  });
  await expect(button(page, /^1 absence request/)).toBeVisible();
  await expectAccessible(page);
  await button(page, /^1\s*Absent$/).click();
  await expect(page.getByRole('dialog')).toContainText('Bence BakerBees · Sick');
  await button(page, 'Close').click();

  await appIsKept(page);
  await product.stop();
  await page.reload();
  await expect(button(page, /^2\s*Here now$/)).toBeVisible();
  await button(page, /3 not marked/).click();
  await expect(page).toHaveURL(new RegExp(`date=${lastOpenDay}$`));
  await markRestPresent(page);
  await expectMarked(page, children[2], 'Present');
  await button(page, 'Back').click();
  await expect(shown(page, 'Who is here')).toBeVisible();
  await expect(shown(page, 'Unfinished registers')).toHaveCount(0);
});

test('the roll call works with the server stopped, and only "Went home" reaches attendance', async ({
  page,
  product,
}) => {
  const { manager, bees, addClass } = await morning(product);
  const records = async () =>
    (await manager.call(attendanceApi.records, { query: { classId: bees.id, from: today(), to: today() } })).items;
  const before = await records();
  await signIn(page, manager);
  await expect(button(page, /^2\s*Here now$/)).toBeVisible();
  await appIsKept(page);
  // The device hears of a new class, and loses the server before it has the class's register.
  await page.context().route('**/api/attendance/sync', (route) => route.fulfill({ status: 503 }));
  await addClass('Foxes');
  await page.reload();
  await expect(button(page, /^Foxes/)).toBeVisible();
  await product.stop();
  await page.context().unrouteAll();
  await page.reload();

  await button(page, 'Roll call').click();
  await expect(page.getByRole('heading', { level: 2 })).toHaveText([
    'Should be in the building · 2',
    'May be in the building · 1',
    'Absent today · 1',
  ]);
  await expect(page.getByRole('alert')).toContainText('not counted here: Foxes');
  await expect(shown(page, /^Last sync \d\d:\d\d$/)).toBeVisible();
  await button(page, /^Anna Adler/).click();
  await button(page, /^Chloe Carter/).click();
  await expect(shown(page, '2 of 3 counted')).toBeVisible();
  await page.reload();
  await button(page, /^Daniel Dunn/).click();
  await expect(shown(page, '1 of 2 counted')).toBeVisible();
  await button(page, /^Continue the 08:0\d count$/).click();
  await expect(shown(page, '3 of 3 counted')).toBeVisible();
  await expect(shown(page, 'The list is incomplete')).toBeVisible();
  await expectAccessible(page);

  await button(page, 'Bees').click();
  await expect(shown(page, 'Everyone is counted')).toBeVisible();
  await button(page, /^Bence Baker/).click();
  await expect(shown(page, '3 of 3 counted')).toBeVisible();
  await button(page, 'Clear ticks').click();
  await button(page.getByRole('dialog'), 'Clear ticks').click();
  await expect(shown(page, '0 of 1 counted')).toBeVisible();
  await button(page, 'Contacts and more: Anna Adler').click();
  await expect(button(page, /^Call Pat Adler/)).toBeVisible();
  await button(page, 'Went home').click();
  await expect(shown(page, 'Went home · 1')).toBeVisible();

  await product.start();
  await expect(shown(page, 'All saved')).toBeVisible({ timeout: 60_000 });
  expect(await records()).toMatchObject(before.map(({ status }) => ({ status, wentHome: status === 'present' })));
  await button(page, 'Came back').click();
  await expect(shown(page, 'Should be in the building · 1')).toBeVisible();
  await expect.poll(records).toMatchObject(before.map(({ status }) => ({ status, wentHome: false, visits: [] })));
});

test("a teacher's roll call follows hand-overs and booked days, and says that it is not the building's", async ({
  page,
  product,
}) => {
  const { manager, bees, owls, children, addChild, addTeacher } = await morning(product);
  const [anna, , chloe] = children;
  const guest = await addChild(owls.id, { firstName: 'Zita', lastName: 'Fehér', startsOn: today(), careNote: 'Nuts' });
  await mark(manager, guest, today());
  const bookedDays = [(weekdayOf(today()) % 7) + 1];
  await manager.call(childrenApi.book, { body: { childIds: [chloe.id], bookedDays, from: today() } });
  const handOver = ({ id, classId }, toClassId) =>
    manager.call(attendanceApi.edit, {
      body: {
        id: randomUUID(),
        deviceId: 'tablet',
        kind: 'handOver',
        classId,
        date: today(),
        childIds: [id],
        toClassId,
      },
    });
  await signIn(page, await addTeacher());
  await page.goto('/today');
  await expect(shown(page, 'Every child is here or has a reason')).toBeVisible();
  await button(page, 'Roll call').click();
  await handOver(guest, bees.id);
  await handOver(anna, owls.id);

  await expect(page.getByRole('heading', { level: 2 })).toHaveText([
    'Should be in the building · 1',
    'With another class · 1',
    'Absent today · 1',
    'Not booked today · 1',
  ]);
  await button(page, /^Zita Fehér\s*Owls, now with Bees\s*Nuts/).click();
  await expect(shown(page, 'This list is counted')).toBeVisible();
  await expect(shown(page, 'Your classes only')).toBeVisible();
  await button(page, 'Back').click();
  await button(page, 'Roll call').click();
  await expect(shown(page, '0 of 1 counted')).toBeVisible();
});

test('requests are rejected, approved together, changed and recorded with the server away', async ({
  page,
  product,
}) => {
  const { manager, children, parentOf, addTeacher } = await product.daycare();
  const [anna, bence, chloe] = children;
  const day = (ahead) => addDays(today(), ahead);
  const ask = async (child, from, to, note?) =>
    (await parentOf(child)).call(requestsApi.parentCreate, {
      body: { childId: child.id, from: day(from), to: day(to), reason: 'holiday', note },
    });
  const cardOf = (name) => page.getByRole('group', { name: `Absence request: ${name}` }).filter({ visible: true });
  const dialog = page.getByRole('dialog').last();
  await ask(anna, 7, 8);
  await signIn(page, await addTeacher());
  await button(cardOf('Anna Adler'), 'Reject').click();
  await field(page, 'Reason for the parent (optional)').fill('Photo day');
  await ask(bence, 1, 2, `${'We are going away. '.repeat(24)}The end`);
  await ask(chloe, 5, 6);
  await expect(shown(page, '2 more')).toBeVisible();
  await button(dialog, 'Reject').click();
  await expect(shown(page, '1 more')).toBeVisible();
  await expect(shown(page, 'All saved')).toBeVisible();
  expect((await cardOf('Bence Baker').boundingBox()).height).toBeLessThan(90);
  await expectAccessible(page);

  await appIsKept(page);
  await product.stop();
  await button(cardOf('Bence Baker'), /^Bence Baker/).click();
  await expect(dialog).toContainText(/The end.*Asked by Pat Baker · Sent 3 Mar/);
  await button(dialog, 'Approve several').click();
  await button(dialog, 'Approve (2)').click();
  await button(dialog.getByRole('group', { name: /Bence Baker/ }), 'Change').click();
  await field(dialog, 'Last day').fill(day(1));
  await button(dialog, 'Save').click();
  await button(dialog.getByRole('group', { name: /Chloe Carter/ }), 'Change').click();
  await button(dialog, 'Cancel the request').click();
  await button(page.getByRole('dialog', { name: 'Cancel the whole request?' }), 'Cancel the request').click();
  await expect(dialog).toContainText('Withdrawn');

  await page.goto('/requests');
  await button(page, 'Record a phoned request').click();
  await button(page, 'Child: Choose').click();
  await button(page, 'Chloe Carter').click();
  await button(page, 'Sick').click();
  await button(page, 'Save').click();
  await expect(cardOf('Chloe Carter').filter({ hasText: 'Sick' })).toContainText('Pending');
  await product.start();
  await expect(shown(page, 'All saved')).toBeVisible({ timeout: 60_000 });
  const { items } = await manager.call(requestsApi.list, { query: {} });
  expect(items.toSorted((a, b) => a.from.localeCompare(b.from))).toMatchObject([
    { childId: chloe.id, reason: 'sick', approval: 'approved', parentId: null },
    { childId: bence.id, approval: 'approved', to: day(1) },
    { childId: chloe.id, approval: 'withdrawn' },
    { childId: anna.id, approval: 'rejected', decisionNote: 'Photo day' },
  ]);
});

test.describe('on a laptop on New York time', () => {
  test.use({ timezoneId: 'America/New_York', viewport: DESKTOP });

  test("a day marked in Prague is that day on the sheet, in its exports and on the child's page", async ({
    page,
    product,
  }) => {
    const { from } = monthOf(today(), -1);
    const [ninth, tenth] = [addDays(from, 8), addDays(from, 9)];
    const { manager, bees, children, addChild, addClass, addTeacher, parentOf } = await product.daycare({
      children: 1,
      startsOn: from,
    });
    const [anna] = children;
    await addChild(bees.id, { firstName: '=1+1', lastName: '<i>Ώττας</i>' });
    await mark(manager, anna, from);
    const tomorrow = addDays(today(), 1);
    await (
      await parentOf(anna)
    ).call(requestsApi.parentCreate, {
      body: { childId: anna.id, from: tomorrow, to: tomorrow, reason: 'homeDay' },
    });
    const blocked = [];
    page.on(
      'console',
      (message) => /Content.Security.Policy|sandbox/i.test(message.text()) && blocked.push(message.text()),
    );
    await signIn(page, await addTeacher());
    await openRegister(page, bees.id, tenth);
    await markAbsent(page, anna, 'Sick');
    await expect(shown(page, 'All saved')).toBeVisible();

    await page.goto(`/class/${bees.id}/month`);
    await button(page, 'Previous month').click();
    const day = button(page, new RegExp(`^${formats.date(tenth, 'long')}`));
    await expect(shown(day, 'S')).toBeVisible();
    await expectAccessible(page);

    const [download] = await Promise.all([page.waitForEvent('download'), button(page, 'Save CSV').click()]);
    expect(download.suggestedFilename()).toBe(`Bees ${from.slice(0, 7)}.csv`);
    const rows = parse<Record<string, string>>(readFileSync(await download.path()), { bom: true, columns: true });
    expect(rows.map((row) => row.Child)).toEqual(["'=1+1 <i>Ώττας</i>", 'Anna Adler', 'Total']);
    expect(rows[1]).toMatchObject({
      [tenth]: 'Sick',
      [ninth]: expect.stringMatching(/Not marked|Closed/),
      'Rate (%)': '50',
    });

    // The page hears of the frame's load first, and holds back the print dialog to read what would be printed.
    const printed = page.evaluateHandle(
      () =>
        new Promise<Document>((resolve) => {
          const hold = ({ target }) =>
            target.contentWindow && (target.contentWindow.print = () => resolve(target.contentDocument));
          document.addEventListener('load', hold, true);
        }),
    );
    await button(page, 'Print or PDF').click();
    const paper = await (
      await printed
    ).evaluate(({ body }) => {
      const { rows } = body.querySelector('table');
      return {
        name: rows[1].cells[0].textContent,
        tenth: [rows[0], rows[2]].map((row) => row.cells[10].firstChild.textContent),
        align: getComputedStyle(rows[1].cells[0]).textAlign,
      };
    });
    expect(paper).toEqual({ name: '=1+1 <i>Ώττας</i>', tenth: ['10', 'S'], align: 'left' });
    expect(blocked).toEqual([]);

    await day.click();
    await expect(page).toHaveURL(new RegExp(`attendance\\?date=${tenth}$`));
    await expectMarked(page, anna, 'Absent');
    await page.goBack();

    await button(page, /^Anna Adler, 50%/).click();
    await expect(button(page, /^Call Pat Adler/)).toBeVisible();
    await expect(button(page, 'Edit')).toHaveCount(0);
    await button(page, 'Previous month').click();
    await expect(
      button(page, `${formats.date(tenth, 'long')}, Sick${weekdayOf(tenth) > 5 ? ', Closed' : ''}`),
    ).toBeVisible();
    await expect(shown(page, 'Last 12 months: 50% (present 1, absent 1)')).toBeVisible();
    await button(page, 'Approve').click();
    await expectAccessible(page);

    await button(page, 'Export attendance').click();
    await button(page, 'Last month').click();
    const [exported] = await Promise.all([page.waitForEvent('download'), button(page, 'Save CSV').click()]);
    expect(readFileSync(await exported.path(), 'utf8')).toMatch(
      new RegExp(`^\ufeffChild,.*,${tenth},Bees,Absent,Sick,`, 's'),
    );
    await expectAccessible(page);
    await button(page, 'Close').click();

    await button(page, 'History of changes').click();
    await expect(shown(page, 'Not marked → Sick').locator('..')).toContainText(
      new RegExp(`^${formats.date(tenth)}.*Tereza Teacher`),
    );
    await expect(shown(page, 'Awaiting approval → Approved')).toBeVisible();
    await expectAccessible(page);

    const stranger = await addChild((await addClass('Owls')).id);
    await page.goto(`/child/${stranger.id}`);
    await expect(shown(page, 'Not allowed')).toBeVisible();

    await appIsKept(page);
    await product.stop();
    await page.goto('/today');
    await button(page, 'Find a child').click();
    await field(page, 'Name').fill('adler an');
    await button(page, /^Anna Adler/).click();
    await expect(button(page, /^Call Pat Adler/)).toBeVisible();
  });
});
