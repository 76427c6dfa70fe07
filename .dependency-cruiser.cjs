const LAYERS = ['app', 'screens', 'widgets', 'features', 'shared'];

const forbid = (name, from, to) => ({name, severity: 'error', from: {path: from}, to: {path: to}});

const upwardImports = LAYERS.slice(1).map((layer, index) =>
  forbid(
    `${layer}-imports-upward`,
    `^src/${layer}/`,
    `^src/(${LAYERS.slice(0, index + 1).join('|')})/`,
  ),
);

/**
 * Keeps the folders under `root` free of circles. `layers` names, lowest first, those that others
 * import: each may import only the ones before it. A folder left out may import any that is named,
 * and none may import it. Types and table definitions may come from anywhere.
 */
const folderLayers = (root, layers) =>
  [...layers, `(?!(?:${layers.join('|')})/)[^/]+`].map((folder, index) => ({
    name: 'folder-imports-upward',
    severity: 'error',
    from: {path: `^${root}/(${folder})/`},
    to: {
      path: `^${root}/[^/]+/`,
      pathNot: [`^${root}/(${['$1', ...layers.slice(0, index)].join('|')})/`, '/tables\\.ts$'],
      dependencyTypesNot: ['type-only'],
    },
  }));

module.exports = {
  forbidden: [
    {name: 'cycle', severity: 'error', from: {}, to: {circular: true}},
    ...upwardImports,
    ...folderLayers('src/features', [
      'localisation',
      'toasts',
      'http',
      'storage',
      'redux',
      'clock',
      'cache',
      'session',
      'drafts',
      'outbox',
      'subjects',
      'live',
    ]),
    ...folderLayers('src/features/api', [
      'audit',
      'patients',
      'visits',
      'vitals',
      'orders',
      'reports',
      'labValues',
      'medicines',
      'prescriptions',
      'chart',
      'followUps',
      'appointments',
      'accounts',
      'clinic',
      'queue',
      'bills',
    ]),
    ...folderLayers('src/widgets', [
      'forms',
      'logo',
      'toasts',
      'outbox',
      'notices',
      'documents',
      'tokenLink',
      'bills',
      'session',
      'signIn',
      'patients',
      'exports',
      'centres',
      'followUps',
      'appointments',
      'vitals',
      'labValues',
      'visits',
      'reports',
      'paper',
      'orders',
      'prescribing',
      'chart',
      'pharmacy',
      'letters',
      'records',
      'queue',
    ]),
    forbid('shipped-imports-tooling', '', '^(dev|test|bench|scripts)/'),
    forbid('app-imports-server', '^(src/|web/|App|index)', '^server/'),
    forbid('app-imports-browser-entry', '^(src/|App|index)', '^web/'),
    forbid(
      'screens-import-phone-device',
      '^(web/|App|src/(?!shared/native/))',
      '^src/shared/native/',
    ),
    ...folderLayers('server/src/features', [
      'hours',
      'accounts',
      'patients',
      'notices',
      'medicines',
      'centres',
      'visits',
      'orders',
      'observations',
      'queue',
      'chart',
      'prescriptions',
      'followUps',
      'paper',
      'merges',
      'audit',
      'clinics',
      'history',
      'letters',
      'bills',
    ]),
    forbid('server-imports-app', '^server/', '^(src/|web/|node_modules/react)'),
    forbid('contract-imports-a-side', '^contract/', '^(src|web|server)/'),
    forbid(
      'server-shared-imports-a-feature',
      '^server/src/shared/',
      '^server/src/features/(?!.*tables)',
    ),
  ],
  options: {
    doNotFollow: {path: 'node_modules'},
    tsPreCompilationDeps: true,
  },
};
