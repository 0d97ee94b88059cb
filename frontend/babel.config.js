module.exports = {
  presets: ['babel-preset-expo'],
  // Our own modules import in no circle and reassign no export, so a folder's index can copy what it passes on.
  overrides: [{ test: (path) => !path?.includes('node_modules'), assumptions: { constantReexports: true } }],
  // Jest has no `import()` of its own.
  env: { test: { plugins: ['@babel/plugin-transform-dynamic-import'] } },
};
