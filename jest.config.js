const babel = ['babel-jest', { presets: ['babel-preset-expo'] }];
const ES_MODULE_PACKAGES = [
  'clipper2-ts',
  'flatbush',
  'flatqueue',
  'polylabel',
  'tinyqueue',
  'color-name',
  'three',
  'delaunator',
  'robust-predicates',
];
const NATIVE_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  'standard-navigation',
];

const onNode = (displayName, testMatch, aliasedFolders = []) => ({
  displayName,
  testMatch,
  testEnvironment: 'node',
  transform: { '\\.[jt]s$': babel },
  transformIgnorePatterns: [`/node_modules/(?!${[...ES_MODULE_PACKAGES, 'expo/virtual'].join('|')})`],
  moduleNameMapper: { '^@/(.*)$': aliasedFolders.map((folder) => `<rootDir>/${folder}/$1`) },
  modulePathIgnorePatterns: ['<rootDir>/dist'],
});

const onPhone = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  rootDir: 'frontend',
  testMatch: ['<rootDir>/__tests__/**/*.test.tsx'],
  setupFilesAfterEnv: ['<rootDir>/__tests__/phoneSetup.js'],
  transformIgnorePatterns: [`/node_modules/(?!${[...ES_MODULE_PACKAGES, ...NATIVE_PACKAGES, 'uuid'].join('|')})`],
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1' },
});

module.exports = {
  testTimeout: 60_000,
  projects: [
    onNode('plan', ['<rootDir>/plan/tests/**/*.test.ts']),
    onNode('backend', ['<rootDir>/backend/tests/**/*.test.ts'], ['backend/src']),
    onNode('frontend', ['<rootDir>/frontend/__tests__/**/*.test.ts'], ['frontend']),
    onNode('together', ['<rootDir>/e2e/**/*.test.ts'], ['frontend', 'backend/src']),
    onPhone('ios'),
    onPhone('android'),
  ],
};
