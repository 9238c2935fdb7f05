import { readFile, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { brotliCompress, constants, gzip } from 'node:zlib';
import { EXPO_ENV, filesIn, root, runQuietly, step } from './steps.js';

const output = join(root, 'dist/web');

/** The service worker keeps the whole app on the device, so that it opens with the server down. */
async function writeServiceWorker() {
  const { generateSW } = await import('workbox-build');
  await generateSW({
    globDirectory: output,
    globPatterns: ['**/*.{html,js,css,woff2,png,svg,ico,webmanifest}'],
    // Sentry is fetched only where it is switched on.
    globIgnores: ['**/sentry-*.js', 'notification-tap.js'],
    importScripts: ['notification-tap.js'],
    dontCacheBustURLsMatching: /^(_expo|assets)\//,
    maximumFileSizeToCacheInBytes: 8 * 2 ** 20,
    navigateFallback: '/index.html',
    navigateFallbackDenylist: [/^\/api\//, /^\/p\//],
    swDest: join(output, 'service-worker.js'),
    inlineWorkboxRuntime: true,
    clientsClaim: true,
    sourcemap: false,
  });
}

async function compress(file) {
  const bytes = await readFile(file);
  await writeFile(`${file}.gz`, await promisify(gzip)(bytes));
  await writeFile(
    `${file}.br`,
    await promisify(brotliCompress)(bytes, { params: { [constants.BROTLI_PARAM_QUALITY]: 11 } }),
  );
}

export const buildWeb = () =>
  step(
    {
      title: 'Building the web app (about a minute the first time)',
      inputs: ['apps/staff', 'packages/core/src', 'package-lock.json', 'scripts/build-web.js'],
      stamp: 'dist/web/.built',
    },
    async () => {
      await rm(output, { recursive: true, force: true });
      runQuietly('npx expo export --platform web --output-dir ../../dist/web', {
        cwd: join(root, 'apps/staff'),
        env: EXPO_ENV,
      });
      await writeServiceWorker();
      await Promise.all(
        filesIn(output, null)
          .filter((file) => /\.(js|css|html|svg)$/.test(file))
          .map(compress),
      );
    },
  );
