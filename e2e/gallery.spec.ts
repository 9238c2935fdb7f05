import { galleryApi } from '@rollbook/core/gallery/api';
import { sampleImage, sampleVideo } from '../apps/server/testing/media';
import { appIsKept, button, expect, expectAccessible, field, shown, signIn, test } from './support';

const photo = async (name, width = 640) => ({ name, mimeType: 'image/jpeg', buffer: await sampleImage(width, 480) });

async function fromLibrary(page, scope, files) {
  const chooser = page.waitForEvent('filechooser');
  await button(scope, 'Library').click();
  await (await chooser).setFiles(files);
}

const widthOf = (picture) => expect.poll(() => picture.evaluate((image) => image.naturalWidth));
const playedOf = (player) => expect.poll(() => player.evaluate((element) => element.currentTime));

test('a teacher fills an album for one child, and only that family sees it', async ({ page, product }) => {
  const oaks = await product.daycare();
  const [anna, bence] = oaks.children;
  const teacher = await oaks.addTeacher();
  await signIn(page, teacher, 'Classes');
  await button(page, /Bees/).click();
  await button(page, 'Gallery').click();
  await expect(shown(page, 'No albums yet — add your first album')).toBeVisible();

  await button(page, 'New album').click();
  const dialog = page.getByRole('dialog');
  await field(dialog, 'Title').fill('Autumn walk');
  await fromLibrary(page, dialog, await photo('cover.jpg'));
  await widthOf(dialog.locator('img')).toBe(640);
  await button(dialog, 'Chosen children').click();
  await button(dialog, 'Save').click();
  await expect(shown(dialog, 'Choose at least one')).toBeVisible();
  await button(dialog, 'Anna Adler').click();
  await expectAccessible(page);
  await button(dialog, 'Save').click();
  await expect(shown(page, '1 of 100')).toBeVisible();

  await fromLibrary(page, page, [
    await photo('wide.jpg', 1600),
    { name: 'clip.webm', mimeType: 'video/webm', buffer: sampleVideo() },
    { name: 'notes.jpg', mimeType: 'image/jpeg', buffer: Buffer.from('no picture') },
    { name: 'huge.jpg', mimeType: 'image/jpeg', buffer: Buffer.alloc(20 * 2 ** 20 + 1) },
  ]);
  await expect(shown(page, 'huge.jpg: This file is too large. The limit is 20 MB')).toBeVisible();
  await expect(shown(page, /This is not a readable picture/)).toBeVisible();
  await expect(shown(page, '3 of 100')).toBeVisible();
  await widthOf(button(page, 'Photo 2').locator('img')).toBe(720);
  await expectAccessible(page);
  await button(page, 'Leave out notes.jpg').click();

  await button(page, 'Photo 2').click();
  await widthOf(dialog.getByRole('img', { name: 'Photo' })).toBe(1600);
  await button(dialog, 'Use as cover').click();
  await expect(button(dialog, 'Cover')).toBeDisabled();
  await expectAccessible(page);
  await page.keyboard.press('ArrowRight');
  await playedOf(dialog.locator('video')).toBeGreaterThan(0);
  await button(dialog, 'Previous').click();
  const finger = (pageX) => [{ identifier: 0, pageX, pageY: 400 }];
  const picture = dialog.getByRole('img', { name: 'Photo' });
  await picture.dispatchEvent('touchstart', { touches: finger(80), changedTouches: finger(80) });
  await picture.dispatchEvent('touchend', { touches: [], changedTouches: finger(300) });
  await expect(shown(dialog, '1 / 3')).toBeVisible();
  await button(dialog, 'Delete').click();
  await button(page.getByRole('dialog', { name: 'Delete this from the album?' }), 'Delete').click();
  await expect(shown(page, '1 / 2')).toBeVisible();

  await page.goto(`${(await oaks.parentOf(bence)).url}/albums`);
  await expect(shown(page, /No albums yet/)).toBeVisible();
  await page.goto(`${(await oaks.parentOf(anna)).url}/albums`);
  await expectAccessible(page);
  await page.getByRole('link', { name: /Autumn walk/ }).click();
  await widthOf(page.getByRole('img', { name: 'Photo' })).toBe(720);
  await page.locator('video').evaluate((video: HTMLVideoElement) => video.play());
  await playedOf(page.locator('video')).toBeGreaterThan(0);
  await page.getByRole('link', { name: 'Photo' }).click();
  await widthOf(page.locator('img')).toBe(1600);
});

test('an upload is tried four times, then waits for Retry; one made offline arrives once after a restart', async ({
  page,
  product,
}) => {
  const { manager, bees } = await product.daycare();
  const album = await manager.call(galleryApi.create, { body: { classId: bees.id, title: 'Winter' } });
  await signIn(page, manager, null);
  await page.goto(`/album/${album.id}`);

  let attempts = 0;
  await page.route('**/api/media', (route) => (++attempts <= 4 ? route.abort() : route.continue()));
  await fromLibrary(page, page, await photo('snow.jpg'));
  await expect(shown(page, /^(Uploading|Pending)$/)).toBeVisible();
  await expect(shown(page, 'Failed')).toBeVisible();
  expect(attempts).toBe(4);
  await button(page, 'Retry').click();
  await widthOf(button(page, 'Photo 1').locator('img')).toBe(640);

  await appIsKept(page);
  await page.route(
    '**/api/albums/*/items',
    async (route) => {
      await route.fetch();
      await product.stop();
      await route.abort();
    },
    { times: 1 },
  );
  await fromLibrary(page, page, [await photo('sledge.jpg'), await photo('hill.jpg')]);
  await expect
    .poll(() =>
      fetch(`${product.url}/api/health`).then(
        () => 'up',
        () => 'down',
      ),
    )
    .toBe('down');
  await page.reload();
  await expect(shown(page, '1 more is waiting')).toBeVisible();
  await product.start();
  await expect(shown(page, /^(Uploading|Pending|1 more is waiting)$/)).toHaveCount(0, { timeout: 15_000 });
  await expect(shown(page, '3 of 100')).toBeVisible();

  await button(page, 'Edit album').click();
  await button(page, 'Delete album').click();
  await button(page.getByRole('dialog', { name: /Winter/ }), 'Delete album').click();
  await expect(shown(page, 'No albums yet — add your first album')).toBeVisible();
});
