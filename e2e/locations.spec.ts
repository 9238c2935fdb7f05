import { randomUUID } from 'node:crypto';
import { invoicesApi, plansApi } from '@rollbook/core/billing/api';
import { chatApi } from '@rollbook/core/chat/api';
import { childrenApi } from '@rollbook/core/children/api';
import { eventsApi } from '@rollbook/core/events/api';
import { institutionApi } from '@rollbook/core/institution/api';
import { postsApi } from '@rollbook/core/newsfeed/api';
import { addDays } from '@rollbook/core/shared/dates';
import { button, DESKTOP, expect, field, shown, signIn, test, today } from './support';

test.use({ viewport: DESKTOP });

/** Two locations, each with a class, a child and something in every list, all named after their location. */
async function twoLocations(product) {
  const oaks = await product.daycare({ children: 0 });
  const { manager } = oaks;
  const second = await manager.call(institutionApi.addLocation, {
    body: { ...oaks.location, id: undefined, name: 'Žižkov' },
  });
  async function fill(locationId, word) {
    const { id: classId } = await oaks.addClass(`${word} class`, locationId);
    const { id: childId } = await oaks.addChild(classId, { firstName: word, lastName: 'Child' });
    const thread = await manager.call(chatApi.start, { body: { childId } });
    await manager.call(chatApi.send, { params: thread, body: { clientId: randomUUID(), body: 'Hello' } });
    await manager.call(postsApi.create, { body: { classId, type: 'text', body: `${word} news` } });
    const times = { start: `${today()}T00:00`, end: `${addDays(today(), 2)}T12:00` };
    await manager.call(eventsApi.create, { body: { classIds: [classId], title: `${word} party`, ...times } });
    const lines = [{ description: 'Fee', qty: '1', unitPrice: '10' }];
    await manager.call(invoicesApi.create, { body: { childId, lines, dueDate: today() } });
    await manager.call(plansApi.create, { body: { childId, lines, dayOfMonth: 1 } });
    return { childId, thread };
  }
  return { ...oaks, north: await fill(oaks.location.id, 'North'), south: await fill(second.id, 'South') };
}

async function switchTo(page, name) {
  await button(page, /^Location: /).click();
  await button(page.getByRole('dialog'), name).click();
}

test('the location switcher filters every list', async ({ page, product }) => {
  await signIn(page, (await twoLocations(product)).manager, null);
  for (const [location, here, elsewhere] of [
    ['Žižkov', /South/, /North/],
    ['Vinohrady', /North/, /South/],
  ]) {
    await switchTo(page, location);
    for (const section of ['Newsfeed', 'Classes', 'Calendar', 'Events', 'Chat', 'Invoices', 'Billing plans']) {
      await button(section === 'Billing plans' ? page : page.getByRole('navigation'), section).click();
      const heading = page.getByRole('heading', { name: section, exact: true });
      await expect(heading).toBeVisible();
      await expect(shown(page, here).first(), section).toBeVisible();
      await expect(shown(page, elsewhere), section).toHaveCount(0);
    }
  }
});

test('a form acts only on the child or class that it shows', async ({ page, product }) => {
  const { manager, north, south } = await twoLocations(product);
  await signIn(page, manager, null);
  await switchTo(page, 'Vinohrady');
  await page.goto(`/chat/${south.thread.id}`);
  await button(page, 'New emergency about South Child').click();
  await expect(shown(page, 'South Child · South class')).toBeVisible();

  await manager.call(childrenApi.move, { body: { childIds: [north.childId], classId: null, from: today() } });
  await page.goto(`/chat/emergency?childId=${north.childId}`);
  await field(page, 'What happened?').fill('Please call');
  await button(page, 'Alert the parents').click();
  await expect(shown(page, 'Fill this in')).toBeVisible();
  expect((await manager.call(chatApi.list)).items.map((thread) => thread.urgent)).toEqual([false, false]);

  await page.goto('/events');
  await button(page, 'Add event').click();
  await field(page, 'Title').fill('Picnic');
  await switchTo(page, 'Vinohrady');
  await button(page.getByRole('dialog'), 'Cancel').click();
  await expect(button(page, 'Location: Vinohrady')).toBeVisible();
  await expect(shown(page, 'South class')).toBeVisible();
});
