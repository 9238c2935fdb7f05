import { randomUUID } from 'node:crypto';
import { chatApi } from '@rollbook/core/chat/api';
import { sampleImage, samplePdf } from '../apps/server/testing/media';
import { startSmsGateway } from '../apps/server/testing/sms';
import { markPresent, openRegister, rows } from './register-page';
import {
  appIsKept,
  button,
  DESKTOP,
  expect,
  expectAccessible,
  field,
  PHONE,
  shown,
  signIn,
  test as base,
} from './support';

const test = base.extend<{ gateway: Awaited<ReturnType<typeof startSmsGateway>> }>({
  gateway: async ({}, provide) => {
    const gateway = await startSmsGateway();
    await provide(gateway);
    gateway.close();
  },
  settings: ({ gateway }, provide) => provide({ SMS_URL: gateway.url }),
});

test.use({ viewport: PHONE });

const bubbles = (page) => page.getByTestId('message').filter({ visible: true });

const say = (who, id, body) =>
  who.call(who.parentId ? chatApi.parentSend : chatApi.send, {
    params: { id },
    body: { clientId: randomUUID(), body },
  });

async function write(page, text) {
  await field(page, 'Message').fill(text);
  await button(page, 'Send').click();
}

test('a teacher and a parent talk, and nothing is lost or doubled across a restart', async ({
  page,
  context,
  product,
}) => {
  const oaks = await product.daycare();
  const parent = await oaks.parentOf(oaks.children[0]);
  let deaf = false;
  await page.routeWebSocket(/realtime/, (socket) => {
    if (deaf) return socket.close();
    socket.connectToServer().onMessage((message) => deaf || socket.send(message));
  });
  await signIn(page, await oaks.addTeacher(), 'Chat');
  await expect(shown(page, /^No conversations yet/)).toBeVisible();
  await button(page, 'New message').first().click();
  await button(page, 'Anna Adler · Bees').click();

  for (const [source, name, buffer] of [
    ['Library', 'tower.jpg', await sampleImage()],
    ['File', 'menu.pdf', samplePdf()],
  ] as const) {
    await button(page, 'Attach a photo or file').click();
    const choosing = page.waitForEvent('filechooser');
    await button(page, source).click();
    await (await choosing).setFiles({ name, buffer, mimeType: source === 'File' ? 'application/pdf' : 'image/jpeg' });
    await expect(button(page, 'Remove')).toBeVisible();
    await write(page, `From the ${source}`);
    await expect(bubbles(page).first()).toContainText(`From the ${source}`);
  }
  await expect(button(bubbles(page), 'Photo')).toBeVisible();

  const home = await context.newPage();
  await home.goto(`${parent.url}/messages`);
  await expect(home.getByRole('link', { name: /menu\.pdf/ })).toBeVisible();
  await write(home, 'Děkuji, ευχαριστώ');
  await expect(shown(home, 'Your message was sent')).toBeVisible();
  await expectAccessible(home);
  await home.close();
  await expect(bubbles(page).first()).toContainText('Děkuji, ευχαριστώ');
  await expectAccessible(page);

  // The server stores a message and stops, and neither its answer nor its event arrives.
  deaf = true;
  await page.route(
    '**/messages',
    async (route) => {
      await route.fetch();
      await product.stop();
      await route.abort();
    },
    { times: 1 },
  );
  await write(page, 'Only once');
  await expect(shown(page, "You're offline")).toBeVisible();
  await expect(field(page, 'Message')).toHaveValue('Only once');

  await product.start();
  const [{ id }] = (await parent.call(chatApi.parentList)).items;
  for (const body of ['Missed 1', 'Missed 2']) await say(parent, id, body);
  deaf = false;
  await expect(bubbles(page).first()).toContainText('Missed 2', { timeout: 30_000 });
  await expect(field(page, 'Message')).toHaveValue('');
  await expect(bubbles(page)).toHaveText([/Missed 2$/, /Missed 1$/, /Only once$/, /ευχαριστώ$/, /File$/, /Library$/]);

  await field(page, 'Message').fill('Half a thought');
  await button(page, 'Back').click();
  await expect(button(page, /Anna Adler/)).not.toContainText('Unread');
  await say(parent, id, 'Good night');
  await expect(button(page, /Anna Adler/)).toContainText(/Good night.*Unread/, { timeout: 30_000 });
  await expectAccessible(page);
  await button(page, /Anna Adler/).click();
  await expect(field(page, 'Message')).toHaveValue('Half a thought');
});

test('an emergency shows for each number what became of its SMS', async ({ page, product, gateway }) => {
  const oaks = await product.daycare({ children: 1 });
  const [fresh, spent, refused] = ['+420602000001', oaks.children[0].parents[0].phone, '+420602000003'];
  const parents = [
    { name: 'Eva', phone: fresh },
    { name: 'Jan', phone: spent },
    { name: 'Iva', phone: refused },
    { name: 'Ota', email: 'ota@example.com' },
  ];
  await oaks.addChild(oaks.bees.id, { firstName: 'Žofie', lastName: 'Černá', parents });
  gateway.answers.set(refused, 400);
  await signIn(page, await oaks.addTeacher(), 'Chat');

  await button(page, 'Emergency').click();
  await button(page, 'Alert the parents').click();
  await expect(shown(page, 'Fill this in')).toHaveCount(2);
  await button(page, 'Child: Choose').click();
  await button(page, 'Žofie Černá · Bees').click();
  await field(page, 'What happened?').fill('Má horečku. Έχει πυρετό.');
  await expectAccessible(page);
  for (let count = 0; count < 5; count++)
    await oaks.manager.call(chatApi.emergency, { body: { childId: oaks.children[0].id, body: 'Call us' } });
  await button(page, 'Alert the parents').click();

  const result = (name) => page.getByRole('group', { name });
  await expect(result('Eva')).toContainText('The gateway took the SMS');
  await expect(result('Jan')).toContainText('SMS not sent: the limit is five a day');
  await expect(result('Iva')).toContainText('SMS not sent: the gateway did not take it');
  await expect(result('Ota')).toContainText('SMS not sent: no phone number');
  expect(gateway.takenFor(fresh)).toMatchObject([{ text: expect.stringContaining('Má horečku. Έχει πυρετό.') }]);
  await expectAccessible(page);

  gateway.answers.clear();
  await button(result('Iva'), 'Send the SMS again').click();
  await expect(result('Iva')).toContainText('The gateway took the SMS');

  const id = new URL(page.url()).pathname.split('/').at(-1);
  for (let count = 1; count <= 15; count++) await say(oaks.manager, id, `Update ${count}`);
  await expect(bubbles(page).first()).toContainText('Update 15');
  await expect(button(result('Urgent'), /^Call Jan/)).toContainText(spent);
  await expect(result('Urgent')).toBeInViewport({ ratio: 1 });
  await button(page, 'Back').click();
  await expect(button(page, /Žofie Černá/)).toContainText('Urgent');
});

test('an emergency whose answer is lost is raised once, and never reads as offline', async ({
  page,
  product,
  gateway,
}) => {
  const oaks = await product.daycare({ children: 2 });
  await page.routeWebSocket(/realtime/, () => undefined);
  await signIn(page, oaks.manager, 'Chat');
  let cut = false;
  await page.route('**/api/**', async (route) => {
    const isEmergency = route.request().url().includes('/chat/emergency');
    if (!cut) return route.continue();
    if (isEmergency) await route.fetch();
    await route.abort();
  });
  async function raiseUnanswered(child) {
    await button(page, 'Emergency').click();
    await button(page, 'Child: Choose').click();
    await button(page, `${child.firstName} ${child.lastName} · Bees`).click();
    await field(page, 'What happened?').fill('A fall');
    cut = true;
    await button(page, 'Alert the parents').click();
    await expect(shown(page, /^No answer from the server yet/)).toBeVisible();
    await expect(shown(page, /offline/)).toHaveCount(0);
  }

  await raiseUnanswered(oaks.children[0]);
  cut = false;
  await expect(bubbles(page)).toHaveText([/A fall$/], { timeout: 15_000 });
  await button(page, 'Back').click();

  await raiseUnanswered(oaks.children[1]);
  await field(page, 'What happened?').fill('A fall, please call');
  cut = false;
  await button(page, 'Alert the parents').click();
  await expect(bubbles(page)).toHaveText([/please call$/, /A fall$/]);
  expect(oaks.children.map(({ parents }) => gateway.takenFor(parents[0].phone).length)).toEqual([1, 1]);
});

test("on a desktop a parent's urgent reply shows on any screen, and opens beside the list", async ({
  page,
  product,
}) => {
  await page.setViewportSize(DESKTOP);
  const oaks = await product.daycare({ children: 2 });
  const [teacher, adler, baker] = [
    await oaks.addTeacher(),
    ...(await Promise.all(oaks.children.map((child) => oaks.parentOf(child)))),
  ];
  const { id } = await teacher.call(chatApi.emergency, { body: { childId: oaks.children[0].id, body: 'A fever' } });
  await signIn(page, teacher);
  const chatTab = button(page.getByRole('navigation'), /^Chat/);

  await say(adler, id, 'On my way');
  const other = await baker.call(chatApi.parentStart, { body: { childId: oaks.children[1].id } });
  await say(baker, other.id, 'A lost hat');
  await expect(chatTab).toContainText('2');
  await expectAccessible(page);
  await button(page, /^Urgent reply: Anna Adler.*On my way/).click();
  await expect(bubbles(page).first()).toContainText('On my way');
  await expect(button(page, 'Dismiss')).toHaveCount(0);
  await expect(chatTab).toContainText('1');
  await expect(button(page, /Bees ·/)).toHaveText([/^Anna Adler/, /^Bence Baker/]);

  await button(page, /^Bence Baker/).click();
  await expect(bubbles(page)).toHaveText([/A lost hat$/]);
  await page.reload();
  await expect(bubbles(page)).toHaveText([/A lost hat$/]);
  await expect(chatTab).not.toContainText('1');
  await expectAccessible(page);
});

test('a token refresh that times out in Chat signs nobody out and keeps what is pending', async ({
  page,
  context,
  product,
}) => {
  const oaks = await product.daycare({ children: 12 });
  await signIn(page, await oaks.addTeacher());
  await openRegister(page, oaks.bees.id);
  await appIsKept(page);
  await context.route('**/api/attendance/sync', (route) => route.abort());
  for (const child of oaks.children) await markPresent(page, child);

  // A reload drops the access token, so Chat's first call needs a refresh, which is never answered.
  await context.route('**/api/auth/refresh', () => undefined);
  await page.addInitScript(() => {
    const { set } = Object.getOwnPropertyDescriptor(XMLHttpRequest.prototype, 'timeout');
    Object.defineProperty(XMLHttpRequest.prototype, 'timeout', {
      set(ms) {
        set.call(this, ms / 20);
      },
    });
  });
  await page.goto('/chat');
  await expect(shown(page, /^You're offline/)).toBeVisible();
  await expect(button(page, 'Retry')).toBeVisible();
  await expect(button(page, 'Emergency')).toBeVisible();

  await openRegister(page, oaks.bees.id);
  await expect(shown(page, /12 Pending/)).toBeVisible();
  await expect(rows(page).first()).toContainText('Pending');
});
