import { signUp, PASSWORD } from '../apps/server/testing/daycare';
import { button, DESKTOP, expect, expectAccessible, field, PHONE, shown, signIn, test } from './support';

test.use({ viewport: DESKTOP });

const storedOn = (page) => page.evaluate(() => JSON.stringify({ ...localStorage }));

async function askForDeletion(page) {
  await button(page, 'Request data deletion').click();
  await expect(button(page, 'Delete my data')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Delete my data').click();
}

test("a child and a teacher are erased, and leave the teacher's device", async ({ page, browser, product }) => {
  const oaks = await product.daycare();
  const teacher = await oaks.addTeacher();
  const device = await browser.newContext({ baseURL: product.url, viewport: PHONE });
  const phone = await device.newPage();
  await signIn(phone, teacher);
  await expect.poll(() => storedOn(phone)).toContain('Adler');

  await signIn(page, oaks.manager, null);
  await page.goto(`/child/${oaks.children[0].id}`);
  await button(page, 'Record a deletion request').click();
  await shown(page, 'Child: Anna Adler').click();
  await expectAccessible(page);
  await button(page, 'Hide and erase').click();
  await expect(button(page, 'Erase now: Pat Adler')).toBeVisible();
  await expect.poll(() => storedOn(phone)).not.toContain('Adler');
  await expect.poll(() => storedOn(page)).not.toContain('Adler');

  await phone.goto('/settings');
  await askForDeletion(phone);
  await expect(phone).toHaveURL(/sign-in/);
  await expect.poll(() => storedOn(phone)).not.toContain(teacher.userId);
  await device.close();

  for (const name of ['Tereza Teacher', 'Anna Adler']) {
    await button(page, `Erase now: ${name}`).click();
    await button(page.getByRole('dialog'), 'Erase now').click();
    await expect(shown(page, name)).toHaveCount(0);
  }
  await expect(shown(page, 'Erased')).toHaveCount(2);
  await expectAccessible(page);
});

test('the only manager names a successor, and an account with no membership can ask too', async ({ page, product }) => {
  const oaks = await product.daycare({ children: 0 });
  const teacher = await oaks.addTeacher();
  await signIn(page, oaks.manager, 'Settings');
  await askForDeletion(page);
  await expect(shown(page, /Name a successor/)).toBeVisible();
  await button(page, /Who takes over/).click();
  await shown(page, teacher.name).click();
  await button(page, 'Delete my data').click();
  await expect(shown(page, 'Your data will be erased within 30 days')).toBeVisible();

  await field(page, 'Email').fill((await signUp(product.url)).email);
  await field(page, 'Password').fill(PASSWORD);
  await button(page, 'Sign in with email').click();
  await askForDeletion(page);
  await expect(page).toHaveURL(/sign-in/);
  await signIn(page, teacher, 'Settings');
  await button(page, 'Deletion requests').click();
  await expect(button(page, 'Erase now: Marta Manager')).toBeVisible();
});
