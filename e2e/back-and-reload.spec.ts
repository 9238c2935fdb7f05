import { PASSWORD } from '../apps/server/testing/daycare';
import { button, DESKTOP, expect, field, PHONE, signIn, test } from './support';

const title = (page) => page.getByRole('heading', { level: 1 });
const menu = (page, name) => button(page.getByRole('navigation'), name);

/** Buttons that lead to another screen and change no data. */
const LINKS =
  /^(Newsfeed|Attendance|Classes|Calendar|Events|Chat|Staff|Invoices|Reports|Settings|More|Bees|Anna Adler|Add child|New invoice|Billing plans|Roll call|Locations)/;
/** Buttons that change what a screen shows. */
const VIEWS = /^(Previous (day|week|month)|Week|Month|Paid|Draft|Activity|Past|Children|Timetable|Gradebook|Gallery)$/;

function seeded(seed) {
  let state = seed;
  return (count) => Math.floor(((state = (state * 48271) % 2147483647) / 2147483647) * count);
}

/** Where the person is: the address, the title, what is selected, and the month that the screen names first. */
const placeOf = (page) =>
  page.evaluate(() => {
    const visible = (selector) => [...document.querySelectorAll(selector)].filter((each) => each.checkVisibility());
    const [main] = visible('main') as HTMLElement[];
    return {
      address: location.pathname + location.search,
      title: visible('h1').map((each) => each.textContent),
      selected: visible('[aria-pressed=true]').map((each) => each.textContent.replace(/\d+/g, '')),
      month: /\b(Jan|Feb|Mar|Nov|Dec)/.exec(main?.innerText ?? '')?.[0],
      loading: !main || visible('[role=progressbar][aria-label=Loading]').length > 0,
    };
  });

async function settled(page) {
  let last;
  await expect(async () => {
    const [before, now] = [last, (last = await placeOf(page))];
    expect(now).toEqual({ ...before, loading: false });
  }).toPass({ intervals: [150] });
  return last;
}

for (const [seed, viewport] of [
  [20270303, PHONE],
  [19580817, DESKTOP],
] as const) {
  test(`Back retraces a random walk, and a reload changes nothing, at ${viewport.width} wide`, async ({
    page,
    product,
  }) => {
    const random = seeded(Number(process.env.SEED ?? seed));
    const { manager } = await product.daycare({ children: 1 });
    await page.setViewportSize(viewport);
    await signIn(page, manager, null);
    const stepNumber = () => page.evaluate(() => (window as any).navigation.currentEntry.index);
    const trail = [await settled(page)];
    const expectHere = (after) => expect.poll(() => placeOf(page), { message: after }).toEqual(trail.at(-1));

    async function goBack() {
      await page.goBack();
      trail.pop();
      await expectHere('Back');
    }

    async function tap(choices) {
      const chosen = choices.nth(random(await choices.count()));
      const name = (await chosen.getAttribute('aria-label')) ?? (await chosen.innerText());
      const [from, step] = [trail.at(-1), await stepNumber()];
      await chosen.click();
      const now = await settled(page);
      // The tabs of a class are one step, like the filters of a list.
      const screenOf = ({ address }) => address.replace(/\?.*/, '').replace(/^(\/class\/[^/]+)\/(?!month).*/, '$1');
      const moved = screenOf(now) !== screenOf(from);
      expect(await stepNumber(), `${name} on ${from.address}`).toBe(step + Number(moved));
      trail[trail.length - Number(!moved)] = now;
    }

    for (let move = 0; move < Number(process.env.MOVES ?? 22); move++) {
      const [roll, main] = [random(10), page.getByRole('main')];
      // In Settings the switches of the modules have the same names.
      const inSettings = trail.at(-1).address === '/settings';
      const [views, links] = [button(main, VIEWS), button(main, inSettings ? /^Locations/ : LINKS)];
      const sections = button(page.getByRole('navigation'), LINKS);
      if (roll === 0) {
        await page.reload();
        await expectHere('Reload');
      } else if (roll < 5 && !inSettings && (await views.count())) await tap(views);
      else if (roll < 7 && (await links.count())) await tap(links);
      else if (roll < 9 && (await sections.count())) await tap(sections);
      else if (trail.length > 1) await goBack();
    }
    expect(trail.length).toBeGreaterThan(2);
    while (trail.length > 1) await goBack();
  });
}

test('Back leads to the first screen, and Cancel on a form leaves its address in place', async ({ page, product }) => {
  const { manager } = await product.daycare({ children: 0 });
  await page.setViewportSize(DESKTOP);
  await signIn(page, manager, 'Classes');
  await expect(title(page)).toHaveText('Classes');
  await page.goBack();
  await expect(title(page)).toHaveText('Newsfeed');

  await menu(page, 'Events').click();
  await button(page, /event/).first().click();
  await field(page, 'Title').fill('Spring fair');
  await expect(menu(page, 'Events')).toHaveAttribute('aria-pressed', 'true');
  // The stack hears of typed text two renders later. On a busy machine a script, unlike a person, can be faster.
  await page.evaluate('new Promise((resolve) => requestIdleCallback(resolve))');
  await page.goBack();
  await button(page, 'Cancel').click();
  await expect(page).toHaveURL('/event/new');
  await expect(field(page, 'Title')).toHaveValue('Spring fair');

  await page.goBack();
  await button(page, 'Discard').click();
  await expect(page).toHaveURL('/events');
  await expect(title(page)).toHaveText('Events');
  await page.goBack();
  await expect(title(page)).toHaveText('Newsfeed');
});

test('sign-in leads to the opened address or the Newsfeed, and the app opens on the last section', async ({
  page,
  product,
}) => {
  const { manager, bees } = await product.daycare();
  await page.setViewportSize(DESKTOP);
  const address = `/class/${bees.id}/attendance?date=2027-01-05`;
  await page.goto(address);
  await field(page, 'Email').fill(manager.email);
  await field(page, 'Password').fill(PASSWORD);
  await button(page, 'Sign in with email').click();
  await expect(title(page)).toHaveText('Bees');
  await expect(page).toHaveURL(address);

  await menu(page, 'Settings').click();
  await expect(page).toHaveURL('/settings');
  await page.goto('/');
  await expect(title(page)).toHaveText('Settings');
  await button(page, 'Sign out').click();
  await expect(page).toHaveURL('/sign-in');
  await signIn(page, manager, null);
  await expect(page).toHaveURL('/newsfeed');
});

test("the keyboard's focus enters a screen at its title, and returns to where it left", async ({ page, product }) => {
  const { manager } = await product.daycare();
  await signIn(page, manager, null);
  await expect(title(page)).toBeFocused();
  await page.keyboard.press('Tab');
  await expect(button(page, 'New post').first()).toBeFocused();

  await menu(page, 'Classes').press('Enter');
  await button(page, /^Bees/).press('Enter');
  await expect(title(page).filter({ hasText: 'Bees' })).toBeFocused();
  await button(page, 'Back').press('Enter');
  await expect(button(page, /^Bees/)).toBeFocused();
});
