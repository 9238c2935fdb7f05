import { postsApi } from '@rollbook/core/newsfeed/api';
import { sampleImage } from '../apps/server/testing/media';
import { appIsKept, button, expect, expectAccessible, field, shown, signIn, test } from './support';

test.use({ permissions: ['microphone'] });

async function compose(page, type) {
  await button(page, 'New post').click();
  await button(page.getByRole('dialog'), type).click();
}

const cards = (page) => page.getByRole('article');

test('a teacher records ten seconds, and the class and its parents can play them', async ({ page, product }) => {
  const oaks = await product.daycare();
  await signIn(page, await oaks.addTeacher(), null);
  await expect(shown(page, /^No posts yet/)).toBeVisible();

  await compose(page, 'Audio');
  await button(page, 'Publish').click();
  await expect(shown(page, 'Attach something first')).toBeVisible();
  await button(page, 'Record').click();
  // Stopped from inside the page, as a click from outside may arrive a second late on a busy machine.
  await page.waitForFunction(() => {
    if (!document.querySelector('[role=timer]').textContent.startsWith('0:10')) return false;
    [...document.querySelectorAll('button')].find((each) => each.textContent === 'Stop').click();
    return true;
  });
  await button(page, 'Attach').click();
  await expect(button(page, 'Whole class')).toHaveAttribute('aria-pressed', 'true');
  await expectAccessible(page);
  await button(page, 'Publish').click();

  await expect(shown(cards(page), '0:10')).toBeVisible();
  await expect(shown(page, 'Pending')).toBeHidden();
  await button(cards(page), 'Play').click();
  await expect(shown(cards(page), /^0:0[1-9] \/ 0:10$/)).toBeVisible();
  await expectAccessible(page);

  await page.goto(`${(await oaks.parentOf(oaks.children[0])).url}/news`);
  await expect(shown(page, 'Recording · 0:10')).toBeVisible();
  await page.locator('audio').evaluate((audio: HTMLAudioElement) => audio.play());
  await expect
    .poll(() => page.locator('audio').evaluate((audio: HTMLAudioElement) => audio.currentTime))
    .toBeGreaterThan(0);
  await expectAccessible(page);
});

test('offline posts and edits are Pending, survive a reload with their files, and arrive in order', async ({
  page,
  product,
}) => {
  const oaks = await product.daycare();
  const teacher = await oaks.addTeacher();
  const post = (author, body) => author.call(postsApi.create, { body: { classId: oaks.bees.id, type: 'text', body } });
  await post(teacher, 'Bring boots');
  await signIn(page, teacher, null);
  await expect(shown(page, 'Bring boots')).toBeVisible();
  await post(oaks.manager, 'Closed on Friday');
  await expect(cards(page).first()).toContainText('Closed on Friday');
  await expect(button(cards(page).first(), 'Edit post')).toBeHidden();
  await appIsKept(page);
  await product.stop();

  await compose(page, 'Photo');
  const choosing = page.waitForEvent('filechooser');
  await button(page, 'Library').click();
  await (await choosing).setFiles({ name: 'garden.jpg', mimeType: 'image/jpeg', buffer: await sampleImage() });
  await expect(button(page, 'Remove: garden.jpg')).toBeVisible();
  await button(page, 'Publish').click();

  await compose(page, 'Feedback');
  await field(page, 'Message').fill('Anna tied her laces');
  await button(page, 'Publish').click();
  await expect(shown(page, 'Choose at least one')).toBeVisible();
  await button(page, 'Anna Adler').click();
  await button(page, 'Publish').click();

  await button(cards(page).filter({ hasText: 'Bring boots' }), 'Edit post').click();
  await field(page, 'Message').fill('Bring boots and a hat');
  await button(page, 'Save').click();
  await expect(shown(page, 'Pending')).toHaveCount(3);

  await page.reload();
  const inOrder = [/Anna tied her laces/, /photo/i, /Closed on Friday/, /Bring boots and a hat/];
  const photoWidth = () =>
    cards(page)
      .locator('img')
      .evaluate((image) => image.naturalWidth);
  await expect(cards(page)).toHaveText(inOrder);
  await expect(shown(page, 'Pending')).toHaveCount(3);
  await expect(shown(page, "You're offline")).toBeVisible();
  await expect.poll(photoWidth).toBe(64);

  await product.start();
  await expect(shown(page, 'Pending')).toHaveCount(0);
  await expect(cards(page)).toHaveText(inOrder);
  await expect(cards(page).first()).toContainText('For Anna Adler');
  await expect(cards(page).locator('img')).toHaveAttribute('src', /signature=/);
  await expect.poll(photoWidth).toBe(64);
  const { items } = await (await oaks.parentOf(oaks.children[1])).call(postsApi.parentList);
  expect(items.map((each) => each.body)).toEqual(['', 'Closed on Friday', 'Bring boots and a hat']);

  await compose(page, 'Document');
  const picking = page.waitForEvent('filechooser');
  await button(page, 'Choose a file').click();
  await (await picking).setFiles({ name: 'menu.pdf', mimeType: 'application/pdf', buffer: Buffer.from('Soup') });
  await expect(button(page, 'Remove: menu.pdf')).toBeVisible();
  await button(page, 'Publish').click();
  await expect(cards(page).first()).toContainText('Not published. A document must be a PDF, DOCX or XLSX file');
  await expectAccessible(page);
  await button(cards(page), 'Discard').click();
  await button(page.getByRole('dialog'), 'Discard').click();
  await button(cards(page).filter({ hasText: 'laces' }), 'Delete post').click();
  await button(page.getByRole('dialog'), 'Delete').click();
  await expect(cards(page)).toHaveText(inOrder.slice(1));
});

test('a manager posts to all classes at once, and reaches New post from the keyboard', async ({ page, product }) => {
  const { manager, bees, addClass, addChild, parentOf } = await product.daycare({ children: 1 });
  const owl = await addChild((await addClass('Owls')).id);
  await manager.call(postsApi.create, { body: { classId: bees.id, type: 'text', body: 'Bring boots' } });
  await signIn(page, manager, null);
  await compose(page, 'Text');
  await button(page, 'All classes').click();
  await field(page, 'Message').fill('Closed on Friday');
  await button(page, 'Publish').click();
  await expect.poll(async () => (await (await parentOf(owl)).call(postsApi.parentList)).items).toHaveLength(1);
  await expect(cards(page)).toHaveText([/Bees, Owls.*Closed on Friday/, /Bring boots/]);
  await expect(page.getByRole('main').getByRole('button', { name: /post$/ }).first()).toHaveAccessibleName('New post');
});
