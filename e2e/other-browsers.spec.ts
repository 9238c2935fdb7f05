import { attendanceApi } from '@rollbook/core/attendance/api';
import { postsApi } from '@rollbook/core/newsfeed/api';
import { PASSWORD } from '../apps/server/testing/daycare';
import { OTHER_BROWSERS, personAt, type Driver } from './other-browsers';
import { expect, test, today } from './support';

/** No driver reaches the system's file dialog, so the page's next one answers with a drawn photo. */
function answerFileDialog() {
  HTMLInputElement.prototype.click = function () {
    const canvas = document.createElement('canvas');
    canvas.getContext('2d').fillRect(20, 20, 100, 100);
    canvas.toBlob((blob) => {
      const chosen = new DataTransfer();
      chosen.items.add(new File([blob], 'zahrádka.png', { type: 'image/png' }));
      this.files = chosen.files;
      this.dispatchEvent(new Event('change'));
    });
  };
}

let driver: Driver;
test.afterEach(() => driver?.close().finally(() => (driver = undefined)));

for (const { name, installed, start } of OTHER_BROWSERS) {
  test(`in ${name} a teacher signs in, marks offline, reloads, syncs and posts a photo`, async ({ product }) => {
    test.skip(!installed && !process.env.ALL_BROWSERS, `${name} is not installed`);
    const { addTeacher, bees } = await product.daycare({ children: 1 });
    const teacher = await addTeacher();
    driver = await start();
    const { tap, fill, sees, waitsUntil } = personAt(driver);

    await driver.open(product.url);
    await fill('Email', teacher.email);
    await fill('Password', PASSWORD);
    await tap('Sign in with email');
    await tap('Attendance');
    await sees(/Anna Adler/);
    await waitsUntil(() => navigator.serviceWorker.controller !== null);

    await product.stop();
    await tap('Present', '[data-testid=child-row]');
    await sees(/Pending/);
    await driver.reload();
    await sees(/Anna Adler[^]*Pending/);
    await product.start();
    const records = async () =>
      (await teacher.call(attendanceApi.records, { query: { classId: bees.id, from: today(), to: today() } })).items;
    await expect.poll(records, { timeout: 30_000 }).toMatchObject([{ status: 'present' }]);

    const posts = async () => (await teacher.call(postsApi.list, { query: { classId: bees.id } })).items;
    await tap('Newsfeed');
    await tap('New post');
    await tap('Photo');
    await driver.run(answerFileDialog);
    await tap('Library');
    await waitsUntil(() => document.querySelector('[aria-label^="Remove: zahr"]') !== null);
    await tap('Publish');
    await expect.poll(posts).toMatchObject([{ media: [{ kind: 'image', name: 'zahrádka.png' }] }]);
    if (name !== 'Firefox') return;

    // Firefox records only WebM and Ogg, which the iOS app cannot play.
    await tap('New post');
    await tap('Audio');
    await tap('Record');
    await sees(/0:02 \//);
    await tap('Stop');
    await tap('Attach');
    await tap('Publish');
    await expect.poll(async () => (await posts())[0].media).toMatchObject([{ mime: 'audio/wav' }]);
  });
}
