import { rmSync } from 'node:fs';
import { basename, join } from 'node:path';
import { filesIn, root, step } from './steps.js';

const source = join(root, 'apps/server/src');
const outdir = join(root, 'dist/server');

/** Bundles our own code and leaves every library to Node. */
const librariesStayOutside = {
  name: 'libraries',
  setup: (build) =>
    build.onResolve({ filter: /^[^.#/]/ }, ({ path, kind }) =>
      path.startsWith('@rollbook/') || kind === 'entry-point' ? null : { external: true },
    ),
};

/** Writes `dist/server/cli.js`, and each `x.worker.ts` as `dist/server/x.worker.js`. */
export const buildServer = () =>
  step(
    {
      title: 'Building the server',
      inputs: ['apps/server/src', 'packages/core/src', 'scripts/build-server.js'],
      stamp: 'dist/server/.built',
    },
    async () => {
      const { build } = await import('esbuild');
      const entries = [join(source, 'cli.ts'), ...filesIn(source).filter((file) => file.endsWith('.worker.ts'))];
      rmSync(outdir, { recursive: true, force: true });
      await build({
        entryPoints: entries.map((file) => ({ in: file, out: basename(file, '.ts') })),
        outdir,
        bundle: true,
        splitting: true,
        format: 'esm',
        platform: 'node',
        target: 'node20',
        plugins: [librariesStayOutside],
      });
    },
  );
