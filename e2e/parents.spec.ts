import { existsSync, mkdtempSync, readdirSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { test as plainTest } from '@playwright/test';
import { requestsApi } from '@rollbook/core/attendance/requests/api';
import { addDays } from '@rollbook/core/shared/dates';
import { spawnServer } from '../apps/server/testing/process';
import { holdPrint } from './print';
import { button, expect, expectAccessible, field, shown, signIn, test, today } from './support';

const cardOf = (page, name) => page.getByRole('group', { name: `Absence request: ${name}` });

const link = (page, name) => page.getByRole('link', { name });

async function ask(page, reason, from, to = '') {
  await page.getByRole('radio', { name: reason }).check();
  await page.getByLabel('First day').fill(from);
  await page.getByRole('textbox', { name: 'Last day' }).fill(to);
  await button(page, 'Send request').click();
}

test('a parent asks, the teacher decides on the register, and the parent sees it', async ({
  page,
  context,
  product,
}) => {
  const oaks = await product.daycare();
  const { url } = await oaks.parentOf(oaks.children[0]);
  await signIn(page, await oaks.addTeacher());
  await expect(shown(page, 'Anna Adler')).toBeVisible();

  const parent = await context.newPage();
  await parent.setViewportSize({ width: 320, height: 568 });
  await parent.goto(url);
  await link(parent, 'Report an absence').click();
  await parent.getByLabel('Note (optional)').fill('At her grandparents');
  await ask(parent, 'Holiday', addDays(today(), 7), today());
  await expect(parent.getByLabel('Last day')).toHaveAccessibleDescription('The end is before the start');
  await expectAccessible(parent);
  await parent.getByLabel('Last day').fill(addDays(today(), 13));
  await button(parent, 'Send request').click();
  await expect(shown(parent, 'Awaiting approval')).toBeVisible();

  const card = cardOf(page, 'Anna Adler');
  await expect(card).toContainText(/Holiday.*At her grandparents/);
  await button(card, 'Approve').click();
  await expect(card).toBeHidden();
  await expect(shown(parent, /Your request was sent/)).toBeVisible();
  await parent.reload();
  await expect(shown(parent, 'Approved')).toBeVisible();
  await expect(shown(parent, /Your request was sent/)).toBeHidden();

  await link(parent, 'Report an absence').click();
  await ask(parent, 'Home day', addDays(today(), 1));
  await button(card, 'Reject').click();
  await field(page, 'Reason for the parent (optional)').fill('It is photo day');
  await button(page.getByRole('dialog'), 'Reject').click();
  await expect(card).toBeHidden();
  await parent.reload();
  await expect(parent.getByRole('article').filter({ hasText: 'Home day' })).toContainText(/Rejected.*It is photo day/s);

  await shown(parent, 'Change last day').click();
  await parent.getByLabel('Last day').fill(addDays(today(), 8));
  await button(parent, 'Save').click();
  await expect(parent.getByRole('article').filter({ hasText: 'Holiday' })).toContainText(/Approved.*2\sdays/s);

  await shown(parent, 'Withdraw').click();
  await expectAccessible(parent);
  await button(parent, 'Yes, withdraw').click();
  await expect(parent.getByRole('article').filter({ hasText: 'Holiday' })).toBeHidden();

  await button(parent, 'Ελληνικά').click();
  await expect(link(parent, 'Σήμερα')).toBeVisible();
  expect(await parent.evaluate(() => document.documentElement.scrollWidth)).toBe(320);
  const rowsOf = (links) => new Set(links.map((link) => link.offsetTop)).size;
  expect(await parent.getByRole('navigation').getByRole('link').evaluateAll(rowsOf)).toBe(1);
});

test('staff record a phoned request, and decide with the server away', async ({ page, product }) => {
  const oaks = await product.daycare();
  const [anna] = oaks.children;
  const parent = await oaks.parentOf(anna);
  const body = { childId: anna.id, from: today(), to: today(), reason: 'homeDay' };
  await parent.call(requestsApi.parentCreate, { body });
  await signIn(page, oaks.manager);
  await page.goto('/requests');

  await button(page, 'Record a phoned request').click();
  await button(page, 'Child: Choose').click();
  await button(page, 'Anna Adler').click();
  await button(page, 'Sick').click();
  await button(page, 'Save').click();
  await expect(shown(page.getByRole('dialog'), /Awaiting approval: Home day/)).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Child: Anna Adler').click();
  await button(page, 'Bence Baker').click();
  await button(page, 'Save').click();
  await expect(cardOf(page, 'Bence Baker')).toContainText(/Approved.*Sick.*Decided by Marta Manager/);
  await expectAccessible(page);

  await product.stop();
  await button(cardOf(page, 'Anna Adler'), 'Reject').click();
  await button(page.getByRole('dialog'), 'Reject').click();
  await button(cardOf(page, 'Anna Adler'), 'Approve instead').click();
  await expect(cardOf(page, 'Anna Adler')).toContainText(/Approved.*Pending/);
  await product.start();
  await expect(cardOf(page, 'Anna Adler')).not.toContainText('Pending');
  expect((await parent.call(requestsApi.parentList)).items).toMatchObject([{ approval: 'approved' }]);
});

test("a manager makes a parent's link, and revokes it", async ({ page, context, product }) => {
  const oaks = await product.daycare({ children: 1 });
  await signIn(page, oaks.manager);
  await page.goto(`/child/${oaks.children[0].id}/edit`);
  await button(page, 'Private link: Pat Adler').click();
  await expect(shown(page.getByRole('dialog'), 'Not emailed')).toBeVisible();
  await button(page, 'Make a new link').click();
  const parent = await context.newPage();
  await parent.goto(await field(page, 'Private link').inputValue());
  await expect(shown(parent, 'Anna')).toBeVisible();
  await expectAccessible(page);

  await button(page, 'Revoke the link').click();
  await button(page.getByRole('dialog', { name: 'Revoke the link?' }), 'Revoke the link').click();
  await expect(field(page, 'Private link')).toBeHidden();
  await expect(shown(parent, 'This link no longer works')).toBeVisible();
});

test('a manager prints slips for those who have not opened a link', async ({ page, context, product }) => {
  const oaks = await product.daycare({ children: 2 });
  await oaks.addChild(oaks.bees.id, { parents: [{ name: 'Νίκος', phone: '+420601555999', language: 'el' }] });
  const [opened, unopened] = [await oaks.parentOf(oaks.children[0]), await oaks.parentOf(oaks.children[1])];
  await fetch(opened.url);
  await signIn(page, oaks.manager, null);
  await page.goto('/contacts');
  await expect(button(page, 'Opened · 1')).toBeVisible();
  await expectAccessible(page);

  const printing = holdPrint(page);
  await button(page, 'Print slips (2)').click();
  const paper = await context.newPage();
  await paper.setContent(await (await printing).evaluate((printed) => printed.documentElement.outerHTML));
  await expect(paper.getByRole('article')).toHaveText([/Pat Baker.*Scan this code/s, /Νίκος.*σαρώστε/s]);
  const urls = [...(await paper.locator('code').allTextContents()), opened.url, unopened.url];
  for (const url of urls) expect((await fetch(url)).status).toBe(200);
  await page.reload();
  await expect(button(page, 'Opened · 3')).toBeVisible();
});

plainTest('the demo leaves the real data alone, and what it prints lets everybody in', async ({ page }) => {
  const DATA_DIR = mkdtempSync(join(tmpdir(), 'rollbook-real-'));
  const demo = await spawnServer({ DATA_DIR, DATABASE_URL: 'never read', SMTP_URL: 'never read' }, 'demo');
  try {
    await expect.poll(demo.output).toContain('Ctrl+C');
    await page.goto(/Parent +(\S+)/.exec(demo.output())[1]);
    await expect(shown(page, 'Awaiting approval').first()).toBeVisible();

    for (const [role, seesOwls] of [
      ['Manager', true],
      ['Teacher', false],
    ]) {
      const [, email, password] = new RegExp(`${role} +(\\S+) +password: (.+)`).exec(demo.output());
      const own = await page.context().browser().newPage();
      await own.goto(demo.url);
      await field(own, 'Email').fill(email);
      await field(own, 'Password').fill(password);
      await button(own, 'Sign in with email').click();
      await expect(own.getByRole('navigation')).toBeVisible();
      await own.goto(`${demo.url}/requests`);
      await expect(cardOf(own, 'Zoe Carter').first()).toBeVisible();
      await expect(cardOf(own, 'Ema Růžičková')).toHaveCount(seesOwls ? 1 : 0);
      await own.close();
    }
  } finally {
    await demo.stop();
  }
  expect(readdirSync(DATA_DIR)).toEqual([]);
  expect(existsSync(/Data folder: (.+)/.exec(demo.output())[1])).toBe(false);
  rmSync(DATA_DIR, { recursive: true });
});
