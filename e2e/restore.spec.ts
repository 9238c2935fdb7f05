import { readdirSync, rmSync } from 'node:fs';
import { join } from 'node:path';
import { rollbook } from '../apps/server/testing/command';
import { button, expect, expectAccessible, shown, signIn, test } from './support';

test('a manager learns to which moment the data went back, and what to redo', async ({ page, product }, testInfo) => {
  const { manager } = await product.daycare();
  const env = { ...product.env, DATA_DIR: product.dataDir };
  const file = testInfo.outputPath('oaks.tar');
  expect((await rollbook(['backup', file], env)).code).toBe(0);
  await product.stop();
  for (const name of readdirSync(product.dataDir)) rmSync(join(product.dataDir, name), { recursive: true });
  expect((await rollbook(['restore', file], env)).code).toBe(0);
  await product.start();

  await signIn(page, manager, null);
  await expect(shown(page, /^Data restored to 3 Mar.* 08:0\d$/)).toBeVisible();
  await button(page, 'What to redo').click();
  await expect(shown(page, /confirm the next invoice number/)).toBeVisible();
  await expectAccessible(page);
  await button(page, 'All done').click();
  await expect(shown(page, /^Data restored/)).toHaveCount(0);
});
