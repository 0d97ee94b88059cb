const { basename } = require('node:path');

/** In each workspace, a folder imports only those in later rows. Folders in one row don't import each other. */
const LAYERS = {
  frontend: [
    ['app'],
    ['components'],
    ['hooks'],
    ['editor', 'viewer'],
    ['scene', 'stores'],
    ['services'],
    ['config', 'assets'],
  ],
  plan: [
    ['printing', 'photoDraft', 'checks', 'sample'],
    ['fit'],
    ['drawing', 'snapping', 'walking', 'edits'],
    ['measuring', 'storeys'],
    ['layout', 'schema'],
    ['api', 'catalogue'],
    ['geometry', 'units'],
    ['model'],
  ],
};

const inFolders = (folders) => `^((?:src/)?(?:${folders.join('|')})/)`;

const layerRules = (rows) => [
  ...rows.map((row, i) => ({
    name: 'imports-run-one-way',
    from: { path: inFolders(row) },
    to: { path: inFolders(rows.slice(0, i + 1).flat()), pathNot: '^$1' },
  })),
  { name: 'folder-has-no-layer', from: { path: '^\\w+/', pathNot: inFolders(rows.flat()) }, to: {} },
];

// It runs once in each workspace, as `@/` means another folder in each.
const rows = LAYERS[basename(process.cwd())];

module.exports = {
  forbidden: [
    { name: 'no-circles', from: {}, to: { circular: true } },
    { name: 'unresolved', from: {}, to: { couldNotResolve: true, path: '^(\\.|@/)' } },
    ...(rows ? layerRules(rows) : []),
  ].map((rule) => ({ ...rule, severity: 'error' })),
  options: {
    exclude: 'node_modules|^(__tests__|tests|\\.expo)/',
    tsPreCompilationDeps: true,
    tsConfig: { fileName: 'tsconfig.json' },
    skipAnalysisNotInRules: true,
  },
};
