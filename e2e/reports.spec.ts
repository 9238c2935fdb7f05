import { randomUUID } from 'node:crypto';
import { requestsApi } from '@rollbook/core/attendance/requests/api';
import { invoicesApi } from '@rollbook/core/billing/api';
import { chatApi } from '@rollbook/core/chat/api';
import { institutionApi } from '@rollbook/core/institution/api';
import { postsApi } from '@rollbook/core/newsfeed/api';
import { settingsApi } from '@rollbook/core/settings/api';
import { addDays } from '@rollbook/core/shared/dates';
import { withBilling } from '../apps/server/testing/billing';
import { startSentryReceiver } from '../apps/server/testing/sentry';
import { holdPrint } from './print';
import {
  appIsKept,
  button,
  DESKTOP,
  expect,
  expectAccessible,
  field,
  shown,
  signIn,
  startProduct,
  test,
  today,
} from './support';

test.use({ viewport: DESKTOP });

const totalOf = (page, table) => page.getByRole('table', { name: table }).getByRole('row').last().getByRole('cell');

test('a manager reads the reports by location and exports them', async ({ page, product }) => {
  const oaks = withBilling(await product.daycare({ children: 1, startsOn: addDays(today(), -7) }));
  const { call } = oaks.manager;
  const other = await call(institutionApi.addLocation, { body: { name: 'Žižkov', timeZone: 'Europe/Prague' } });
  const child = await oaks.addChild((await oaks.addClass('Owls', other.id)).id);
  await oaks.sent({ dueDate: addDays(today(), -1) });
  const { id } = await oaks.sent({ childId: child.id, dueDate: today() });
  await call(invoicesApi.pay, { params: { id }, body: {} });
  await call(postsApi.create, { body: { classId: oaks.bees.id, type: 'text', body: 'Hello' } });

  await signIn(page, oaks.manager, 'Reports');
  const totals = totalOf(page, 'Invoices per month');
  await expect(totals).toHaveText(['€335.50', '€0.00', '€335.50']);
  await button(page, 'All locations').click();
  await expect(totals).toHaveText(['€671.00', '€335.50', '€335.50']);
  await expect(shown(page, '800')).toBeVisible();
  await expectAccessible(page);

  const printed = holdPrint(page);
  await button(page, 'Export PDF').click();
  expect(await (await printed).evaluate(({ body }) => body.innerText)).toMatch(/All locations.*Total\s+€671.00/s);

  await button(page, 'Activity').click();
  await expect(shown(page, 'Owls · Žižkov')).toBeVisible();
  await expect(totalOf(page, 'Posts per week')).toHaveText(['1']);
  await expectAccessible(page);
  await field(page, 'From').fill(addDays(today(), 2));
  await expect(shown(page, 'The end is before the start')).toBeVisible();
  await expect(button(page, 'Export PDF')).toBeDisabled();
});

test('each module goes with its switch and comes back', async ({ page, product }) => {
  const { manager, bees } = await product.daycare({ children: 1 });
  const menu = page.getByRole('navigation');
  const sections = ['Newsfeed', 'Attendance', 'Calendar', 'Events', 'Chat', 'Invoices', 'Reports'];
  const classTabs = ['Timetable', 'Gradebook', 'Gallery'];
  async function flip(name, on) {
    const box = button(page.getByRole('main'), new RegExp(`^${name}`));
    await box.click();
    await expect(box).toHaveAttribute('aria-pressed', String(on));
    if (sections.includes(name)) await expect(button(menu, name)).toHaveCount(Number(on));
  }
  /** Follows an address as the browser's Back button does, without loading the app again. */
  const follow = (path) =>
    page.evaluate((to) => {
      history.pushState(null, '', to);
      dispatchEvent(new PopStateEvent('popstate'));
    }, path);

  await signIn(page, manager, 'Settings');
  await flip('Newsfeed', false);
  await expectAccessible(page);
  await page.goto('/newsfeed');
  await expect(page).toHaveURL('/attendance');
  await button(menu, 'Settings').click();
  for (const name of [...sections.slice(1), ...classTabs]) await flip(name, false);

  const ofClass = ['attendance', ...classTabs].map((tab) => `/class/${bees.id}/${tab.toLowerCase()}`);
  const records = ['event', 'album', 'chat', 'invoice', 'plan'].map((kind) => `/${kind}/${randomUUID()}`);
  for (const path of [...sections.map((name) => `/${name.toLowerCase()}`), ...ofClass, ...records, '/post/new']) {
    await follow(path);
    await expect(page, path).toHaveURL('/classes');
  }

  await button(menu, 'Settings').click();
  for (const name of [...sections, ...classTabs]) await flip(name, true);

  // Another manager's switch closes the screen at once.
  await button(menu, 'Reports').click();
  await expect(button(page, 'Export PDF')).toBeVisible();
  await manager.call(settingsApi.switchModule, { params: { name: 'reports' }, body: { enabled: false } });
  await expect(page).toHaveURL('/newsfeed');
});

test('notifications name no child and open their place, and no DSN means no Sentry', async ({
  page,
  context,
  product,
}) => {
  const oaks = await product.daycare({ children: 1 });
  const [teacher, [child]] = [await oaks.addTeacher(), oaks.children];
  const fetched = [];
  context.on('request', (request) => fetched.push(request.url()));
  const cdp = await context.newCDPSession(page);
  const { browserContextId } = (await cdp.send('Target.getTargetInfo')).targetInfo;
  const permit = (setting) =>
    cdp.send('Browser.setPermission', { browserContextId, permission: { name: 'notifications' }, setting });

  await permit('denied');
  await signIn(page, teacher, 'Settings');
  await expect(shown(page, /Notifications are blocked/)).toBeVisible();
  await expect(shown(page, 'MODULES')).toHaveCount(0);
  await permit('granted');
  await button(page, /Notify me/).click();
  await expect(shown(page, /Notifications are blocked/)).toHaveCount(0);
  await appIsKept(page);

  const absence = { childId: child.id, from: addDays(today(), 1), to: addDays(today(), 1), reason: 'sick' };
  await teacher.call(requestsApi.create, { body: absence });
  await teacher.call(chatApi.emergency, { body: { childId: child.id, body: 'Mine' } });
  await (
    await oaks.parentOf(child)
  ).call(requestsApi.parentCreate, { body: { ...absence, from: today(), to: today() } });
  const thread = await oaks.manager.call(chatApi.emergency, { body: { childId: child.id, body: 'Anna fell' } });
  const [worker] = context.serviceWorkers();
  const listed = () =>
    worker.evaluate('registration.getNotifications().then((all) => all.map((n) => n.title + ": " + n.body).sort())');
  await expect.poll(listed).toEqual(['Emergency: Bees', 'New absence request: Bees']);

  await worker.evaluate(`registration.getNotifications({ tag: 'thread.urgent/${thread.id}' }).then(([notification]) =>
    dispatchEvent(new NotificationEvent('notificationclick', { notification })))`);
  await expect(page).toHaveURL(`/chat/${thread.id}`);

  expect(fetched.filter((url) => url.endsWith('/api/crashes'))).toHaveLength(1);
  const kept = await worker.evaluate(
    'caches.keys().then(([name]) => caches.open(name)).then((cache) => cache.keys()).then((all) => all.map(({ url }) => url))',
  );
  expect([...fetched, ...(kept as string[])].filter((url) => url.includes('sentry'))).toEqual([]);
});

test('Sentry hears where the app failed and nothing about people', async ({ browser }) => {
  const sentry = await startSentryReceiver();
  const product = await startProduct({ SENTRY_DSN: sentry.dsn });
  const context = await browser.newContext({ baseURL: product.url, viewport: DESKTOP, serviceWorkers: 'block' });
  try {
    const { manager } = await product.daycare({ children: 1 });
    const page = await context.newPage();
    const sent = [];
    page.on('request', (request) => request.url().includes('/envelope/') && sent.push(request.postData()));
    await page.goto('/sign-in?token=secret-token');
    await signIn(page, manager);
    await page.waitForFunction('window.onerror?.__SENTRY_INSTRUMENTED__');
    await page.evaluate((email) => {
      console.error('Anna Adler has a fever');
      setTimeout(() => {
        throw new RangeError(`Anna Adler, ${email}\n    at Anna (https://oaks.example/p/secret-token:1:1)`);
      });
      void Promise.reject({ note: 'Anna has a fever' });
    }, manager.email);
    await expect.poll(() => sentry.requests.length).toBe(2);

    // An answer that the screen cannot draw reaches the error boundary.
    await page.route('**/api/reports/financial*', (route) => route.fulfill({ json: { name: 'Anna Adler' } }));
    await button(page.getByRole('navigation'), 'Reports').click();
    await expect(shown(page, /This screen could not open/)).toBeVisible();
    await expect.poll(() => sentry.requests.length).toBe(3);

    const errors = sentry.events().map(({ exception }) => exception.values[0]);
    expect(errors.map(({ type }) => type).sort()).toEqual(['RangeError', 'TypeError', 'UnhandledRejection']);
    expect(errors[2].stacktrace.frames.at(-1)).toMatchObject({ filename: expect.stringMatching(/^index-\w+\.js$/) });
    expect(sentry.events()[2]).toMatchObject({ environment: 'web', release: expect.stringMatching(/^rollbook@\d/) });
    for (const traffic of [sentry.requests, sent]) {
      expect(JSON.stringify(traffic)).not.toMatch(/Anna|Marta|Oaks|fever|token|example|Mozilla|\/sign-in|\/reports/i);
    }
  } finally {
    await context.close();
    await product.remove();
    sentry.close();
  }
});
