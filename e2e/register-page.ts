import type { Page } from '@playwright/test';
import { button, expect, field } from './support';

const nameOf = (child) => (typeof child === 'string' ? child : `${child.firstName} ${child.lastName}`);

/** A child's row, by the child or the full name. */
export const row = (page: Page, child) => page.getByRole('group', { name: nameOf(child), exact: true });

export const rows = (page: Page) => page.getByTestId('child-row').filter({ visible: true });

const tally = (page: Page) => page.getByRole('status', { name: 'Totals' });

export async function openRegister(page: Page, classId, date?) {
  await page.goto(`/class/${classId}/attendance${date ? `?date=${date}` : ''}`);
  await expect(rows(page).first()).toBeVisible();
}

export const expectMarked = (page: Page, child, status: 'Present' | 'Absent') =>
  expect(button(row(page, child), status)).toHaveAttribute('aria-pressed', 'true');

/** Today's register counts those who are here now and those who went home, and any other those who were present. */
export const expectTally = (page: Page, present, absent, notMarked, wentHome = 0) =>
  expect(tally(page)).toHaveText(
    new RegExp(`^${present}\\s(present|here now${wentHome}\\swent home)${absent}\\sabsent${notMarked}\\snot marked`),
  );

export async function markPresent(page: Page, child) {
  await button(row(page, child), 'Present').click();
  await expectMarked(page, child, 'Present');
  await expect(row(page, child)).toContainText(/Pending|Saved|Not saved|In \d/);
}

/** One edit, or two with a note. It leaves the row closed. */
export async function markAbsent(page: Page, child, reason = 'Sick', note?) {
  const line = row(page, child);
  await button(line, 'Absent').click();
  await button(line, reason).click();
  await expect(button(line, reason)).toHaveAttribute('aria-pressed', 'true');
  if (note) await field(line, 'Note').fill(note);
  await button(line, 'Save').click();
}

export const markRestPresent = (page: Page) => button(page, /^Mark the rest present/).click();

/** How many rows need no scrolling, with neither end hidden behind a bar. */
export const wholeRowsOnScreen = (page: Page) =>
  rows(page).evaluateAll(
    (all) =>
      all.filter((each) => {
        const { left, width, top, bottom } = each.getBoundingClientRect();
        return [top + 1, bottom - 1].every((y) => each.contains(document.elementFromPoint(left + width / 2, y)));
      }).length,
  );
