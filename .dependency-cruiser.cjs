const TESTS = '\\.(test|access)\\.tsx?$|/testing/';

const forbid = (name, from, to) => ({ name, severity: 'error', from: { path: from, pathNot: TESTS }, to });

module.exports = {
  forbidden: [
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
    exclude: { path: '\\.expo' },
    tsPreCompilationDeps: true,
    enhancedResolveOptions: { exportsFields: ['exports'], conditionNames: ['import', 'require', 'default'] },
  },
};
