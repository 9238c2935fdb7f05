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
  await field(page, 'RSVP deadline').fill(addDays(today(), -1));
  await button(page, 'Save').click();
  await expect(button(page, 'Remind non-responders')).toBeDisabled();
  await button(page, 'Back').click();
  await button(page, /^Spring picnic/).click();
  await button(page, 'Delete').click();
  await button(page.getByRole('dialog'), 'Delete').click();
  await expect(shown(page, /^No upcoming events/)).toBeVisible();
});
