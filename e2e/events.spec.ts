import { eventsApi } from '@rollbook/core/events/api';
import { addDays } from '@rollbook/core/shared/dates';
import { button, expect, expectAccessible, field, shown, signIn, test, today } from './support';

test('a teacher invites ten parents, sees four answer, and reminds the other six', async ({
  page,
  context,
  product,
}) => {
  const { children, parentOf, addTeacher } = await product.daycare({ children: 10 });
  const parents = await Promise.all(children.map((child) => parentOf(child)));
  await signIn(page, await addTeacher(), null);
  await page.goto('/events');
  await button(page, 'Add event').click();
  await field(page, 'Title').fill('Spring picnic');
  await field(page, 'Start date').fill(addDays(today(), 7));
  await field(page, 'Start time').fill('3 pm');
  await field(page, 'End time').fill('14.30');
  await field(page, 'RSVP deadline').fill(addDays(today(), 5));
  await button(page, 'Save and invite').click();
  await expect(shown(page, 'The end is before the start')).toBeVisible();
  await expectAccessible(page);
  await field(page, 'End time').fill('17');
  await button(page, 'Save and invite').click();
  await expect(shown(page, /, 15:00–17:00$/)).toBeVisible();
  await expect(shown(page, 'No answer 10')).toBeVisible();

  const params = { id: page.url().split('/').at(-1) };
  for (const parent of parents.slice(0, 4))
    await parent.call(eventsApi.parentAnswer, { params, body: { answer: 'yes' } });
  await expect(shown(page, 'Yes 4')).toBeVisible();
  await expect(page.getByRole('listitem')).toHaveText([/^Pat AdlerAnna Adler/, /Baker/, /Carter/, /Dunn/]);
  await expect(shown(page, /^Not emailed: 10 of the invited/)).toBeVisible();
  await button(page, 'Remind non-responders').dblclick();
  await expect(shown(page, '6 messages sent to parents’ pages. Not emailed.')).toBeVisible();
  await expect(shown(page, 'No answer 6')).toBeVisible();
  await expectAccessible(page);

  const hers = await context.newPage();
  await hers.goto(`${parents[4].url}/invitations`);
  await expect(shown(hers, /^You have not answered the invitation to “Spring picnic”/)).toBeVisible();
  await expectAccessible(hers);
  await button(hers, 'No').click();
  await expect(shown(hers, 'Your answer: No')).toBeVisible();
  await hers.close();
  await expect(shown(page, 'No 1')).toBeVisible();

  await button(page, 'Edit event').click();
  await field(page, 'Start date').fill(addDays(today(), -8));
  await field(page, 'RSVP deadline').fill(addDays(today(), -8));
  await button(page, 'Save').click();
  await button(page.getByRole('dialog', { name: 'Save an event in the past?' }), 'Cancel').click();
  await field(page, 'Start date').fill(addDays(today(), 8));
  await field(page, 'RSVP deadline').fill(addDays(today(), 8));
  await button(page, 'Save').click();
  await button(page.getByRole('dialog', { name: 'Move it to another day?' }), 'Save').click();
  await expect(shown(page, 'No answer 10')).toBeVisible();
  await expect(shown(page, /^Answers close .*, 15:00$/)).toBeVisible();

  await button(page, 'Edit event').click();
  await field(page, 'RSVP deadline').fill(addDays(today(), -1));
  await button(page, 'Save').click();
  await expect(button(page, 'Remind non-responders')).toBeDisabled();
  await button(page, 'Back').click();
  await button(page, /^Spring picnic/).click();
  await button(page, 'Delete').click();
  await button(page.getByRole('dialog'), 'Delete').click();
  await expect(shown(page, /^No upcoming events/)).toBeVisible();
});

test('Remind is disabled when the deadline passes on an open screen', async ({ page, product }) => {
  const { manager, bees } = await product.daycare({ children: 1 });
  const at = (time) => `${today()}T${time}`;
  const body = { classIds: [bees.id], title: 'Tea', start: at('15:00'), end: at('16:00'), rsvpDeadline: at('08:05') };
  const { id } = await manager.call(eventsApi.create, { body });
  await signIn(page, manager, null);
  await page.goto(`/event/${id}`);
  await expect(button(page, 'Remind non-responders')).toBeEnabled();
  await product.skipAhead(6 * 60_000);
  await expect(button(page, 'Remind non-responders')).toBeDisabled({ timeout: 20_000 });
});
