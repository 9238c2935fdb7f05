import { createServer, request } from 'node:http';
import { markPresent, row } from './register-page';
import { appIsKept, button, expect, field, signIn, test } from './support';

test('a new release is taken when the app comes to the front, but not while a row is open', async ({
  page,
  product,
}) => {
  // A relay in front of the server, which can make the service worker look like a later release's.
  let release = '';
  const relay = createServer((incoming, outgoing) => {
    const isWorker = incoming.url === '/service-worker.js';
    const headers = isWorker ? {} : incoming.headers;
    const forwarded = request(product.url + incoming.url, { method: incoming.method, headers }, (answer) => {
      const { 'content-length': length, ...rest } = answer.headers;
      outgoing.writeHead(answer.statusCode, isWorker ? rest : answer.headers);
      if (isWorker) outgoing.write(release);
      answer.pipe(outgoing);
    });
    incoming.pipe(forwarded.on('error', () => outgoing.destroy()));
  });
  await new Promise<void>((resolve) => relay.listen(0, '127.0.0.1', resolve));
  const oaks = await product.daycare({ children: 1 });
  const [child] = oaks.children;
  await page.clock.install({ time: new Date() });
  await page.goto(`http://127.0.0.1:${(relay.address() as any).port}/sign-in`);
  await signIn(page, await oaks.addTeacher());
  await appIsKept(page);
  await markPresent(page, child);
  await button(row(page, child), /^Anna/).click();
  await field(page, 'Note').fill('Half typ');

  release = '// The next release.\n';
  await page.evaluate('window.isOldPage = true; document.dispatchEvent(new Event("visibilitychange"))');
  await expect
    .poll(() => page.evaluate(async () => Boolean((await navigator.serviceWorker.getRegistration()).waiting)))
    .toBe(true);
  await page.clock.fastForward(120_000);
  await expect(field(page, 'Note')).toHaveValue('Half typ');
  expect(await page.evaluate('window.isOldPage')).toBe(true);

  await button(row(page, child), 'Save').click();
  await expect(field(page, 'Note')).toBeHidden();
  const reloaded = page.waitForEvent('load');
  await page.clock.fastForward(120_000);
  await reloaded;
  await expect(row(page, child)).toContainText('Half typ');
  expect(await page.evaluate('window.isOldPage')).toBeUndefined();
  relay.closeAllConnections();
  relay.close();
});
