import { afterEach, expect, it, onTestFinished, vi } from 'vitest';
import { readConfig } from '#platform/config';
import { freshInstallation } from '#testing/harness';
import { seedDemo } from './index';

afterEach(() => vi.useRealTimers());

// The demo tells its story relative to today, so it has to hold on awkward days too.
it.skipIf(process.env.TEST_DATABASE_URL).each([
  ['just after midnight on a Monday, the first of a month', '2027-02-28T23:10:00Z'],
  ['on the Sunday of a clock change, late in a month', '2027-10-31T15:00:00Z'],
])('fills the sample daycare %s', async (_, now) => {
  const { env, remove } = await freshInstallation();
  onTestFinished(remove);
  vi.useFakeTimers({ toFake: ['Date'], now: new Date(now) });
  expect((await seedDemo(readConfig(env))).manager.email).toBe('manager@example.com');
});
