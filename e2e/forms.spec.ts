import { accountsApi } from '@rollbook/core/accounts/api';
import { childrenApi } from '@rollbook/core/children/api';
import { staffApi } from '@rollbook/core/staff/api';
import { PASSWORD } from '../apps/server/testing/daycare';
import { button, expect, expectAccessible, field, shown, signIn, test } from './support';

/** The next matching call reaches the server, and its reply never reaches the page. */
async function loseReply(page, path) {
  await page.route(path, (route) => route.fetch().then(() => route.abort()), { times: 1 });
}

test("a child's form keeps a colleague's change, shows a clash, and books days", async ({ page, product }) => {
  const { manager, bees, children } = await product.daycare({ children: 2 });
  const [anna] = children;
  const params = { id: anna.id };
  await signIn(page, manager, null);
  await page.goto(`/child/${anna.id}/edit`);
  await field(page, 'First name').fill('Anička');
  await field(page, 'Care note').fill('Nuts');
  await button(page, 'Wed').click();
  const parents = [{ ...anna.parents[0], phone: '+420601555777' }];
  await manager.call(childrenApi.update, { params, body: { ...anna, firstName: 'Anne', parents } });

  await button(page, 'Save').click();
  await expect(shown(page, /^Somebody else has just changed this to “Anne”/)).toBeVisible();
  await expect(field(page, 'First name')).toHaveValue('Anička');
  await expectAccessible(page);
  await button(page, 'Save').click();
  await expect(shown(page, 'Saved: Anička Adler')).toBeVisible();
  const stored = () => manager.call(childrenApi.get, { params });
  expect(await stored()).toMatchObject({ firstName: 'Anička', careNote: 'Nuts', bookedDays: [3], parents });

  await button(page, 'Choose several').click();
  await button(page, 'Select all').click();
  await button(page, 'Booked days').click();
  await button(page, 'Fri').click();
  await button(page, 'Save').click();
  await expect.poll(async () => (await stored()).bookedDays).toEqual([5]);

  await page.goto(`/child/new?classId=${bees.id}`);
  await field(page, 'First name').fill('anicka');
  await field(page, 'Last name').fill('Adler');
  await field(page, 'Date of birth').fill('4 May 2022');
  await button(page, 'Save').click();
  await expect(shown(page, /^Anička Adler \(Bees\) is already here/)).toBeVisible();
  await button(page, 'Add anyway').click();
  await expect(page.getByRole('group', { name: '3 children' })).toBeVisible();
});

test('joining and importing read as successes after a lost reply', async ({ page, product }) => {
  const { manager } = await product.daycare({ children: 0 });
  const { inviteUrl } = await manager.call(staffApi.invite, { body: { email: 'milan@example.com', role: 'manager' } });
  await page.goto(inviteUrl);
  await field(page, 'Your name').fill('Milan');
  await field(page, 'Password').fill(PASSWORD);
  await loseReply(page, '**/api/auth/accounts');
  await button(page, 'Create account and join').click();
  await expect(shown(page, /offline/)).not.toHaveCount(0);
  await button(page, 'Create account and join').click();
  await expect(page.getByRole('navigation')).toBeVisible();

  await page.goto('/import');
  await field(page, 'Or paste cells from a spreadsheet').fill(
    'First name,Last name,Born,Class\nIvy,Vale,25.3.2022,Bees',
  );
  await button(page, 'Read the pasted cells').click();
  await expect(button(page, 'Import 1 child')).toBeEnabled();
  await loseReply(page, '**/api/roster-imports');
  await button(page, 'Import 1 child').click();
  await expect(shown(page, /offline/)).not.toHaveCount(0);
  await button(page, 'Import 1 child').click();
  await expect(shown(page, '1 child added')).toBeVisible();
});

test('inviting and removing a member read as successes after a lost reply', async ({ page, product }) => {
  const { manager, addTeacher } = await product.daycare({ children: 0 });
  await addTeacher();
  await signIn(page, manager, null);
  await page.goto('/staff');
  await button(page, /Tereza Teacher/).click();
  await loseReply(page, '**/api/members/*');
  // The live update would otherwise tell the screen what the lost reply did not.
  await page.route('**/api/members', (route) => route.abort());
  for (const fails of [true, false]) {
    await button(page, 'Remove from staff').click();
    await button(page, 'Remove').click();
    await expect(fails ? shown(page.getByRole('dialog'), /offline/) : page.getByRole('dialog')).toHaveCount(
      Number(fails),
    );
  }

  await page.unrouteAll();
  await page.reload();
  await button(page, 'Invite').click();
  await field(page, 'Email').fill('milan@example.com');
  await loseReply(page, '**/api/members');
  await button(page, 'Create invitation').click();
  await expect(shown(page, /offline/)).not.toHaveCount(0);
  await button(page, 'Create invitation').click();
  await expect(button(page, 'Copy link')).toBeVisible();
});

test("a new device takes the account's language, and ticking a module keeps the focus", async ({ page, product }) => {
  const { manager } = await product.daycare({ children: 0 });
  await manager.call(accountsApi.update, { body: { language: 'cs' } });
  await signIn(page, manager, null);
  await expect(page.locator('html')).toHaveAttribute('lang', 'cs');
  await page.goto('/settings');
  await button(page, 'English').click();
  const gallery = button(page.getByRole('main'), 'Gallery');
  await gallery.press('Enter');
  await expect(gallery).toHaveAttribute('aria-pressed', 'false');
  await expect(gallery).toBeFocused();
});
