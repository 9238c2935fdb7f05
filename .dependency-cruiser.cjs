const TESTS = '\\.(test|access)\\.tsx?$|/testing/';

const forbid = (name, from, to) => ({ name, severity: 'error', from: { path: from, pathNot: TESTS }, to });

/** Features in their layers, lowest first. A feature imports from its own layer and from those below it. */
const LAYERS = [
  [
    'frame',
    'crashes',
    'accounts',
    'institution',
    'closures',
    'classes',
    'staff',
    'children',
    'enrolments',
    'contacts',
    'media',
  ],
  [
    'attendance',
    'roster',
    'audience',
    'newsfeed',
    'gallery',
    'timetable',
    'events',
    'calendar',
    'gradebook',
    'chat',
    'billing',
  ],
];
const featuresOf = (names) => `^(apps/[^/]+/src/features|packages/core/src)/(${names.join('|')})/`;

/** Any feature that is not listed works across modules, and so stands on top. */
const layerRules = LAYERS.map((layer, level) =>
  forbid('imports-run-downwards', featuresOf(layer), {
    path: featuresOf(['[^/]+']),
    pathNot: featuresOf([...LAYERS.slice(0, level + 1).flat(), 'shared', 'locales']),
  }),
);

module.exports = {
  forbidden: [
    ...layerRules,
    {
      name: 'no-circle-of-features',
      severity: 'error',
      scope: 'folder',
      from: { path: '^(apps/[^/]+/src/features|packages/core/src)/[^/]+$' },
      to: { circular: true },
    },
    forbid('every-import-resolves', '^(apps|packages)', { couldNotResolve: true, path: '^[.#]|^@(rollbook)?/' }),
    forbid('core-is-pure', '^packages/core', { path: '^apps|node_modules/(react|expo|kysely|fastify)' }),
    forbid('core-needs-no-node', '^packages/core', { dependencyTypes: ['core'] }),
    forbid('app-knows-no-server', '^apps/staff', { path: '^apps/server' }),
    forbid('server-knows-no-app', '^apps/server', { path: '^apps/staff' }),
    forbid('platform-knows-no-feature', '^apps/server/src/platform', { path: '^apps/server/src/features' }),
    forbid('shared-parts-know-no-feature', '^apps/staff/(components|src/(services|state|theme|locales))', {
      path: '^(apps/staff|@)/src/features',
    }),
    forbid('only-services-use-axios', '^apps/staff/(app|components|src/features)', { path: 'node_modules/axios' }),
    forbid('source-needs-no-test-code', '^(apps|packages)', { path: TESTS }),
  ],
  options: {
    doNotFollow: { path: 'node_modules' },
    exclude: { path: `\\.expo|${TESTS}` },
    tsConfig: { fileName: 'tsconfig.json' },
    tsPreCompilationDeps: true,
    enhancedResolveOptions: { exportsFields: ['exports'], conditionNames: ['import', 'require', 'default'] },
  },
};
