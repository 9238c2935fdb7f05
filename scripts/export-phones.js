// Bundles the iOS and Android apps, which catches imports that only the web accepts, and generates their projects.
import assert from 'node:assert/strict';
import { cpSync, existsSync, mkdirSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { basename, join } from 'node:path';
import { EXPO_ENV, root, run } from './steps.js';

const app = join(root, 'apps/staff');

// React Native ships no Hermes compiler for Linux on Arm.
const noBytecode = process.platform === 'linux' && process.arch !== 'x64' ? '--no-bytecode --no-minify' : '';
run(`npx expo export --platform ios --platform android ${noBytecode} --output-dir ../../.cache/phones`, {
  cwd: app,
  env: EXPO_ENV,
});

// Prebuild rewrites package.json, so it gets a copy.
const copy = join(root, '.cache/prebuild');
const copiedApp = join(copy, 'apps/staff');
rmSync(copy, { recursive: true, force: true });
mkdirSync(copy, { recursive: true });
cpSync(app, copiedApp, { recursive: true, filter: (path) => !/^(node_modules|android|ios)$/.test(basename(path)) });
for (const shared of ['node_modules', 'packages', 'apps/staff/node_modules']) {
  if (existsSync(join(root, shared))) symlinkSync(join(root, shared), join(copy, shared), 'junction');
}
run('npx expo prebuild --no-install', { cwd: copiedApp, env: { ...EXPO_ENV, CI: '1', EXPO_NO_GIT_STATUS: '1' } });

const generated = (path) => readFileSync(join(copiedApp, path), 'utf8');
assert.doesNotMatch(generated('ios/Rollbook/Rollbook.entitlements'), /aps-environment/);
assert.match(generated('ios/Rollbook/AppDelegate.swift'), /isExcludedFromBackup = true/);
assert.match(generated('android/app/src/main/AndroidManifest.xml'), /android:allowBackup="false"/);
rmSync(copy, { recursive: true });
