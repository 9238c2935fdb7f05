import { staffApi } from '@rollbook/core/staff/api';
import { startProvider } from '../apps/server/testing/oidc';
import { appIsKept, button, DESKTOP, expect, expectAccessible, field, shown, signIn, test as base } from './support';

const test = base.extend<{ provider: Awaited<ReturnType<typeof startProvider>> }>({
  provider: async ({}, provide) => {
    const provider = await startProvider();
    await provide(provider);
    provider.close();
  },
  settings: ({ provider }, provide) => provide(provider.settings),
});

test.use({ viewport: DESKTOP });

test('a teacher joins through the provider, and her manager connects it on the same device', async ({
  page,
  product,
  provider,
}) => {
  provider.register(product.url);
  const { manager, location, bees } = await product.daycare({ children: 0 });
  provider.people.set('tereza', { name: 'Tereza Malá', email: 'tereza@example.com' });
  provider.people.set('marta', { email: manager.email });
  const body = { email: 'tereza@example.com', role: 'teacher', locationIds: [location.id], classIds: [bees.id] };
  const { inviteToken } = await manager.call(staffApi.invite, { body });

  const toProvider = button(page, 'Continue with School ID');
  const openSettings = () => button(page.getByRole('navigation'), 'Settings').click();
  async function allow(login) {
    await field(page, 'Login').fill(login);
    await button(page, 'Allow').click();
  }

  await page.goto(`/join#${inviteToken}`);
  await appIsKept(page);
  provider.state.failing = true;
  await toProvider.click();
  await expect(shown(page, /cannot be reached/)).toBeVisible();
  provider.state.failing = false;
  await toProvider.click();
  await button(page, 'Cancel').click();
  await expect(shown(page, /was cancelled/)).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Go back').click();

  await toProvider.click();
  await allow('tereza');
  await openSettings();
  await expect(shown(page, 'tereza@example.com')).toBeVisible();
  await button(page, 'Sign out').click();

  // The provider still has Tereza's session, and must ask all the same.
  await toProvider.click();
  await allow('marta');
  await expect(shown(page, /already has a Rollbook account/)).toBeVisible();
  await button(page, 'Go back').click();
  await signIn(page, manager, 'Settings');
  await button(page, 'Connect School ID').click();
  await allow('marta');
  await expect(shown(page, 'You can sign in with School ID')).toBeVisible();
  await button(page, 'Sign out').click();

  await toProvider.click();
  await allow('marta');
  await openSettings();
  await expect(shown(page, manager.email)).toBeVisible();
  expect(product.output()).not.toMatch(/code=|eyJ/);
});
