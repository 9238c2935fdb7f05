import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import AxeBuilder from '@axe-core/playwright';
import { expect, test as base, type Page } from '@playwright/test';
import { dateIn } from '@rollbook/core/shared/dates';
import { daycare, PASSWORD } from '../apps/server/testing/daycare';
import { spawnServer } from '../apps/server/testing/process';
import { offsetTo, shiftClock } from './shift-clock.js';

export { expect };

export const PHONE = { width: 390, height: 844 };
export const DESKTOP = { width: 1280, height: 800 };

/** Where the clocks of test, server and page start, unless a test says otherwise: 08:00 on a Wednesday in Prague. */
const WEDNESDAY_MORNING = '2027-03-03T07:00:00Z';

/** Today at the test daycare, which is in Prague. */
export const today = () => dateIn('Europe/Prague', new Date());

/** The built product on an empty data folder. `stop` and `start` keep its port and data. */
export async function startProduct(settings = {}, startsAt = WEDNESDAY_MORNING, release = { spawnServer, daycare }) {
  const offset = offsetTo(startsAt);
  shiftClock(offset);
  const env = {
    NODE_OPTIONS: `--import=${new URL('server-clock.js', import.meta.url)}`,
    CLOCK_OFFSET: String(offset),
    ...settings,
  };
  const DATA_DIR = mkdtempSync(join(tmpdir(), 'rollbook-e2e-'));
  let running = await release.spawnServer({ DATA_DIR, ...env });
  const { url } = running;
  return {
    url,
    env,
    offset,
    dataDir: DATA_DIR,
    output: () => running.output(),
    daycare: (options?) => release.daycare(url, options),
    stop: (signal?) => running.stop(signal),
    start: async () => void (running = await release.spawnServer({ DATA_DIR, ...env, PORT: new URL(url).port })),
    /** Restarts the server with its clock further on. Move the page's with `page.clock`. */
    async skipAhead(ms: number) {
      await running.stop();
      env.CLOCK_OFFSET = String(Number(env.CLOCK_OFFSET) + ms);
      shiftClock(Number(env.CLOCK_OFFSET));
      await this.start();
    },
    async remove() {
      await running.stop('SIGKILL');
      rmSync(DATA_DIR, { recursive: true, force: true });
    },
  };
}

/** Each test has a server of its own, and fails on an uncaught error in any page of its default context. */
export const test = base.extend<{
  product: Awaited<ReturnType<typeof startProduct>>;
  settings: object;
  startsAt: string;
}>({
  settings: [{}, { option: true }],
  startsAt: [WEDNESDAY_MORNING, { option: true }],
  product: async ({ settings, startsAt }, provide) => {
    const product = await startProduct(settings, startsAt);
    await provide(product);
    await product.remove();
  },
  baseURL: ({ product }, provide) => provide(product.url),
  context: async ({ context, product }, provide) => {
    await context.addInitScript(shiftClock, product.offset);
    const errors = [];
    context.on('weberror', (event) => errors.push(event.error().message));
    await provide(context);
    expect(errors).toEqual([]);
  },
});

export const button = (scope, name) => scope.getByRole('button', { name, exact: typeof name === 'string' });
export const field = (scope, name) => scope.getByRole('textbox', { name, exact: typeof name === 'string' });
/** Screens behind the current one stay in the page, hidden. */
export const shown = (scope, text) =>
  scope.getByText(text, { exact: typeof text === 'string' }).filter({ visible: true });

/** Signs in and opens a section of the menu. With `section` null it stays where the app lands. */
export async function signIn(page: Page, { email }, section: string | null = 'Attendance') {
  if (!page.url().endsWith('/sign-in')) await page.goto('/sign-in');
  await field(page, 'Email').fill(email);
  await field(page, 'Password').fill(PASSWORD);
  await button(page, 'Sign in with email').click();
  await expect(page.getByRole('navigation')).toBeVisible();
  if (section) await button(page.getByRole('navigation'), section).click();
}

/** Waits until the service worker holds the whole app, so that it can be opened offline. */
export const appIsKept = (page: Page) => page.waitForFunction(() => navigator.serviceWorker.controller !== null);

export async function expectAccessible(page: Page) {
  const { violations } = await new AxeBuilder({ page })
    .withTags(['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'])
    .analyze();
  expect(violations.map(({ id, nodes }) => `${id}: ${nodes.map((node) => node.html).join('\n')}`)).toEqual([]);
}
