import { join } from 'node:path';
import { childrenApi } from '@rollbook/core/children/api';
import { startSmtp } from '../apps/server/testing/smtp';
import { button, DESKTOP, expect, expectAccessible, field, shown, signIn, test as base } from './support';

const CZECH = join(import.meta.dirname, '../apps/server/src/features/roster-import/fixtures/czech-excel.csv');

const test = base.extend<{ smtp: Awaited<ReturnType<typeof startSmtp>> }>({
  async smtp({ playwright: _ }, provide) {
    const smtp = await startSmtp();
    await provide(smtp);
    await smtp.stop();
  },
  settings: ({ smtp }, provide) => provide({ SMTP_URL: smtp.url }),
});

test('a director imports an old Excel export, then pastes cells without a header', async ({ page, product, smtp }) => {
  const { manager, bees } = await product.daycare({ children: 0 });
  await signIn(page, manager);
  await page.goto('/import');
  const chooser = page.waitForEvent('filechooser');
  await button(page, 'Choose a file').click();
  await (await chooser).setFiles(CZECH);

  await expect(button(page, 'Answer the question first')).toBeDisabled();
  await button(page, /Šťastná/)
    .first()
    .click();
  await expect(shown(page, 'Chalupová, Růžena')).toBeVisible();
  await expect(shown(page, 'Row 7')).toBeVisible();
  await expect(shown(page, 'Ondřej Čermák: 31.02.2022')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Import 4 children').click();
  await expect(shown(page, '4 children added')).toBeVisible();
  expect(smtp.mails).toEqual([]);
  await button(page, 'Send invites').click();
  await expect(shown(page, '2 invites are waiting to go by email')).toBeVisible();
  await expect.poll(() => smtp.mails).toHaveLength(2);
  expect(await (await page.request.get(smtp.mails[0].link)).text()).toContain('Report an absence');

  await page.setViewportSize(DESKTOP);
  await page.goto(`/import?classId=${bees.id}`);
  await field(page, 'Or paste cells from a spreadsheet').fill('Reed Ava\t4/3/2022\nŠťastná Žofie\t4/3/2022');
  await button(page, 'Read the pasted cells').click();
  await button(page, 'Column 1: Not imported').click();
  await button(page, 'Child: Full name').click();
  await button(page, '4 Mar 2022').click();
  await button(page, 'Reed').click();
  await expect(button(page, 'Import 1 child')).toBeEnabled();
  await expect(shown(page, /^This child is already in another class/)).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Import 1 child').click();
  await expect(shown(page, '1 child added')).toBeVisible();
  const { items } = await manager.call(childrenApi.list, { query: { classId: bees.id } });
  expect(items).toMatchObject([{ firstName: 'Ava', lastName: 'Reed', birthDate: '2022-03-04' }]);
});
