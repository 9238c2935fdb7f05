import { accountsApi } from '@rollbook/core/accounts/api';
import { attendanceApi } from '@rollbook/core/attendance/api';
import { staffApi } from '@rollbook/core/staff/api';
import { client } from '../apps/server/testing/client';
import { PASSWORD, signUp } from '../apps/server/testing/daycare';
import { markPresent, openRegister } from './register-page';
import { appIsKept, button, DESKTOP, expect, expectAccessible, field, shown, signIn, test, today } from './support';

const signInForm = (page) => button(page, 'Sign in with email');

test('a newcomer creates an account and an institution, then switches to Greek', async ({ page }) => {
  await page.goto('/');
  await expect(button(page, 'Create account')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Create account').click();
  await field(page, 'Your name').fill('Marta Manager');
  await field(page, 'Email').fill(' Marta@Example.com');
  await field(page, 'Password').fill('short');
  await button(page, 'Create account').click();
  await expect(shown(page, 'Use at least 8 characters')).toBeVisible();
  await field(page, 'Password').fill(PASSWORD);
  await button(page, 'Create account').click();

  await button(page, 'Create institution').click();
  await field(page, 'Institution name').fill('Little Oaks');
  await button(page, /^Currency/).click();
  await field(page, 'Search').fill('euro');
  await button(page, 'EUR · Euro').click();
  await expectAccessible(page);
  await button(page, 'Finish setup').click();
  await expect(shown(page, 'No classes yet — add your first class')).toBeVisible();

  await button(page, 'More').click();
  await button(page, 'Settings').click();
  await expect(shown(page, 'marta@example.com')).toBeVisible();
  await expectAccessible(page);
  await page.evaluate(() => (window['sameVisit'] = true));
  await button(page, 'Ελληνικά').click();
  await expect(page.getByRole('heading', { name: 'Ρυθμίσεις' })).toBeVisible();
  await expect(button(page, 'Αποσύνδεση')).toBeVisible();
  await button(page, 'Τάξεις').click();
  await expect(page.getByRole('heading', { name: 'Τάξεις' })).toBeVisible();
  expect(await page.evaluate(() => window['sameVisit'])).toBe(true);
});

test('an invited teacher sees only her class, resets her password by link, and is thrown out when removed', async ({
  page,
  browser,
  product,
}) => {
  const oaks = await product.daycare({ children: 0 });
  await oaks.addClass('Owls');
  await page.setViewportSize(DESKTOP);
  await signIn(page, oaks.manager);
  await button(page.getByRole('navigation'), 'Staff').click();
  await button(page, 'Invite').click();
  const dialog = page.getByRole('dialog');
  await field(dialog, 'Email').fill('tereza@example.com');
  await button(dialog, 'Bees').click();
  await expectAccessible(page);
  await button(dialog, 'Create invitation').click();
  await expect(shown(dialog, 'Not emailed')).toBeVisible();
  await expect(button(dialog, 'Copy link')).toBeVisible();
  const invitation = await field(dialog, 'Invitation link').inputValue();
  await button(dialog, 'Done').click();
  const row = page.getByRole('row', { name: /tereza@example\.com/ });
  await expect(row).toContainText('Invited');
  await expectAccessible(page);

  const teacher = await (await browser.newContext()).newPage();
  await teacher.goto(invitation);
  await expect(teacher.getByRole('heading', { name: 'Little Oaks' })).toBeVisible();
  await field(teacher, 'Your name').fill('Tereza Teacher');
  await field(teacher, 'Password').fill('soon forgotten');
  await button(teacher, 'Create account and join').click();
  await button(teacher, 'Classes').click();
  await expect(button(teacher, /^Bees/)).toBeVisible();
  await expect(teacher.getByText('Owls')).toHaveCount(0);
  await expect(button(teacher, 'Staff')).toHaveCount(0);
  await expect(row).toContainText('Active');

  await row.click();
  await button(dialog, 'Owls').click();
  await button(dialog, 'Save').click();
  await expect(row).toContainText('Bees, Owls');
  await expect(button(teacher, /^Owls/)).toBeVisible();

  await row.click();
  await button(dialog, 'Password reset link').click();
  const reset = await field(dialog, 'Password reset link').inputValue();
  await teacher.goto(reset);
  await field(teacher, 'New password').fill('a better password');
  await button(teacher, 'Save and sign in').click();
  await expect(teacher.getByRole('navigation')).toBeVisible();
  await client(product.url).call(accountsApi.signIn, {
    body: { provider: 'password', email: 'tereza@example.com', password: 'a better password' },
  });

  await button(dialog, 'Remove from staff').click();
  await button(page, 'Remove').click();
  await expect(row).toHaveCount(0);
  await expect(signInForm(teacher)).toBeVisible();
  await expect.poll(() => teacher.evaluate(() => JSON.stringify(localStorage))).not.toContain('Bees');

  await field(teacher, 'Email').fill('tereza@example.com');
  await field(teacher, 'Password').fill('a better password');
  await signInForm(teacher).click();
  await expect(shown(teacher, /^You are no longer on the staff of Little Oaks/)).toBeVisible();

  await teacher.goto(reset);
  await expect(shown(teacher, /^This link has expired or was already used/)).toBeVisible();
  await teacher.context().close();
});

test('an existing account joins, stays signed in over a restart, and a sign-out made offline holds', async ({
  page,
  context,
  product,
}) => {
  const [oaks, person] = await Promise.all([product.daycare({ children: 1 }), signUp(product.url, { name: 'Milan' })]);
  const { inviteUrl } = await oaks.manager.call(staffApi.invite, { body: { email: person.email, role: 'manager' } });
  await page.goto(inviteUrl);
  await button(page, 'I already have an account').click();
  await field(page, 'Password').fill(PASSWORD);
  await signInForm(page).click();
  await button(page, 'Join').click();
  await expect(page.getByRole('navigation')).toBeVisible();
  await appIsKept(page);

  await product.stop();
  await product.start();
  await page.goto('/staff');
  await expect(shown(page, oaks.manager.email)).toBeVisible();

  await openRegister(page, oaks.bees.id);
  const [cookie] = await context.cookies();
  await product.stop();
  await markPresent(page, oaks.children[0]);
  await expect(shown(page, 'Pending')).toBeVisible();
  await page.goto('/settings');
  await expect(shown(page, /1 Pending/)).toBeVisible();
  await button(page, 'Sign out').click();
  await expect(shown(page, '1 change has not been sent')).toBeVisible();
  await button(page, 'Sign out anyway').click();
  await expect(signInForm(page)).toBeVisible();
  await product.start();
  await page.goto('/staff');
  await expect(signInForm(page)).toBeVisible();
  const renewal = () => client(product.url).attempt(accountsApi.refresh, { body: { refreshToken: cookie.value } });
  await expect.poll(async () => (await renewal()).status).toBe(401);

  const query = { classId: oaks.bees.id, from: today(), to: today() };
  const records = async () => (await oaks.manager.call(attendanceApi.records, { query })).items;
  expect(await records()).toEqual([]);
  await signIn(page, person);
  await expect.poll(records).toMatchObject([{ status: 'present' }]);
});
