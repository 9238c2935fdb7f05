import { randomUUID } from 'node:crypto';
import { chatApi } from '@rollbook/core/chat/api';
import { sampleImage } from '../apps/server/testing/media';
import { startSmtp } from '../apps/server/testing/smtp';
import { button, expect, expectAccessible, field, shown, signIn, test } from './support';

const photo = async (name) => ({ name, mimeType: 'image/jpeg', buffer: await sampleImage(640, 480) });
const tab = (page, name) => page.getByRole('navigation').getByRole('link', { name });
const expectLoaded = (image) => expect.poll(() => image.evaluate((each) => each.naturalWidth)).toBeGreaterThan(0);

test('a teacher and a parent exchange messages and photos without a reload', async ({ page, context, product }) => {
  const oaks = await product.daycare({ children: 1 });
  const teacher = await oaks.addTeacher();
  const { url } = await oaks.parentOf(oaks.children[0]);
  const thread = await teacher.call(chatApi.start, { body: { childId: oaks.children[0].id } });
  const home = await context.newPage();
  await home.goto(url);
  await signIn(page, teacher, null);
  await page.goto(`/chat/${thread.id}`);

  await field(page, 'Message').fill('Anna needs slippers');
  await button(page, 'Send').click();
  await tab(home, 'Messages 1').click();
  await expect(shown(home, 'Anna needs slippers')).toBeVisible();
  await field(home, 'Message').fill('Are these right?');

  await button(page, 'Attach a photo or file').click();
  const choosing = page.waitForEvent('filechooser');
  await button(page, 'Library').click();
  await (await choosing).setFiles(await photo('shelf.jpg'));
  await expect(button(page, 'Remove')).toBeVisible();
  await button(page, 'Send').click();
  await expectLoaded(home.getByRole('log').getByRole('img', { name: 'Photo' }));
  await expect(field(home, 'Message')).toHaveValue('Are these right?');

  await home.getByLabel('Photo or document (optional)').setInputFiles(await photo('slippers.jpg'));
  await button(home, 'Send').click();
  await expect(shown(page, 'Are these right?')).toBeVisible();
  await expect(page.locator('img[src*="/api/media/"]')).toHaveCount(2);
  await expectAccessible(home);

  // What was sent while the page had no connection arrives once it has one again.
  await product.stop();
  await product.start();
  await teacher.call(chatApi.send, { params: thread, body: { clientId: randomUUID(), body: 'Perfect' } });
  await expect(shown(home, 'Perfect')).toBeVisible({ timeout: 40_000 });
});

const withMail = test.extend<{ smtp: Awaited<ReturnType<typeof startSmtp>> }>({
  smtp: async ({}, provide) => {
    const smtp = await startSmtp();
    await provide(smtp);
    await smtp.stop();
  },
  settings: ({ smtp }, provide) => provide({ SMTP_URL: smtp.url }),
});

withMail('a parent with only an email reaches an emergency from the mail', async ({ page, browser, product, smtp }) => {
  const oaks = await product.daycare({ children: 0 });
  const email = 'helen@example.com';
  const child = await oaks.addChild(oaks.bees.id, { parents: [{ name: 'Helen Carter', email }] });
  await page.goto((await smtp.mailTo(email)).link);
  const thread = await oaks.manager.call(chatApi.emergency, { body: { childId: child.id, body: 'Anna has a fever' } });
  await expect(page.getByRole('alert')).toContainText(/Emergency: Anna Adler.*Anna has a fever/s);
  await expectAccessible(page);

  const plain = await (await browser.newContext({ javaScriptEnabled: false })).newPage();
  await plain.goto((await smtp.mailTo(email, 2)).link);
  await expect(plain.getByRole('log')).toContainText('Anna has a fever');
  await field(plain, 'Message').fill('On my way');
  await button(plain, 'Send').click();
  await expect(plain.getByRole('log')).toContainText('On my way');
  expect((await oaks.manager.call(chatApi.get, { params: thread })).lastMessage.body).toBe('On my way');
  await plain.context().close();

  for (const section of ['absences', 'month', 'news', 'albums', 'invitations', 'invoices', 'more']) {
    await page.goto(`${smtp.mailsTo(email)[0].link}/${section}`);
    await expectAccessible(page);
  }
});
