/** The API's folders. Each may import only those before it. */
const API_LAYERS = [
  'common',
  'settings',
  'database',
  'jobs',
  'domain-events',
  'access',
  'health',
  'webhooks',
  'mail',
  'users',
  'auth',
  'ledger',
  'live',
  'events',
  'photos',
  'vision',
  'bravos',
  'gallery',
  'orders',
  'requests',
  'today',
  'sales',
  'maps',
  'scouting',
  'demo',
  'installation',
  'backup',
  'cli',
];

/** The app's folders, likewise. */
const APP_LAYERS = ['services', 'hooks', 'components', 'screens'];

const layered = (root, layers, dependencyTypesNot = []) =>
  layers.slice(0, -1).map((layer, at) => ({
    name: `${layer}-imports-only-lower-folders`,
    from: { path: `^${root}/${layer}/` },
    to: {
      path: `^${root}/(${layers.slice(at + 1).join('|')})/`,
      dependencyTypesNot,
    },
  }));

const rules = [
  { name: 'no-cycles', from: {}, to: { circular: true } },
  { name: 'no-unresolved-imports', from: {}, to: { couldNotResolve: true } },
  ...layered('backend/src', API_LAYERS),
  // A hook may name a component's types, or load a screen's lazy chunk.
  ...layered('frontend/src', APP_LAYERS, ['type-only', 'dynamic-import']),
  {
    name: 'every-api-folder-has-a-layer',
    from: {},
    to: { path: `^backend/src/(?!(${API_LAYERS.join('|')})/).+/` },
  },
  {
    name: 'only-the-root-module-knows-the-demo',
    from: { pathNot: '^backend/src/(demo/|app\\.module\\.ts)' },
    to: { path: '^backend/src/demo/' },
  },
  {
    name: 'sql-lives-in-repositories',
    from: {
      pathNot: [
        '\\.repository\\.ts$',
        '^backend/src/(database|installation|jobs|backup|ledger)/',
        '^backend/src/live/live-log\\.ts$',
      ],
    },
    to: { path: ['sql-template-tag', '^backend/src/database/prepared'] },
  },
  {
    name: 'the-two-sides-share-only-the-contract',
    from: { path: '^(backend|frontend|contract)/' },
    to: { path: '^(backend|frontend)/', pathNot: '^$1/' },
  },
];

module.exports = {
  forbidden: rules.map((rule) => ({ ...rule, severity: 'error' })),
  options: {
    doNotFollow: { path: 'node_modules' },
    exclude: { path: '\\.spec\\.ts$' },
    // Imports of types count too.
    tsPreCompilationDeps: true,
    tsConfig: { fileName: 'tsconfig.imports.json' },
    enhancedResolveOptions: {
      exportsFields: ['exports'],
      conditionNames: ['import', 'require', 'node', 'default', 'types'],
      mainFields: ['main', 'module', 'types'],
    },
  },
};
