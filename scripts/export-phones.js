// Bundles the iOS and Android apps, which catches imports that only the web accepts.
import { join } from 'node:path';
import { EXPO_ENV, root, run } from './steps.js';

run('npx expo export --platform ios --platform android --no-bytecode --no-minify --output-dir ../../.cache/phones', {
  cwd: join(root, 'apps/staff'),
  env: EXPO_ENV,
});
