const UNCOMPILED = [
  '(@[^/]+/)?[^/]*react-native[^/]*',
  '@react-navigation',
  '@gorhom',
  '@noble',
  '@reduxjs',
  '@hookform',
  'immer',
  'nanoid',
  'react-redux',
  'standard-navigation',
  'uuid',
];

module.exports = {
  preset: '@react-native/jest-preset',
  roots: ['<rootDir>/test/app', '<rootDir>/src'],
  cacheDirectory: '<rootDir>/.cache/jest',
  resolver: 'react-native-reanimated/jest/resolver',
  setupFiles: ['react-native-gesture-handler/jestSetup', '<rootDir>/test/support/setClock.ts'],
  setupFilesAfterEnv: ['<rootDir>/test/support/setUpJest.ts'],
  transform: {
    '^.+\\.(js|ts|tsx)$': ['babel-jest', {plugins: ['@babel/plugin-transform-dynamic-import']}],
    '^.+\\.mjs$': 'babel-jest',
  },
  transformIgnorePatterns: [`node_modules/(?!(${UNCOMPILED.join('|')})/)`],
  moduleNameMapper: {
    '\\.svg$': '<rootDir>/test/support/svgStandIn.ts',
    '^@gorhom/bottom-sheet$': '@gorhom/bottom-sheet/src',
  },
  // With nothing cached, more workers would each compile the same files.
  maxWorkers: 1,
  workerIdleMemoryLimit: '1GB',
  // A file's first test also compiles the screens that it opens.
  testTimeout: 300000,
};
