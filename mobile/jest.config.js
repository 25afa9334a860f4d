// Ahead of UTC, so that code that confuses the local day with the UTC day fails.
process.env.TZ = 'Asia/Jakarta';

const UNTRANSPILED_PACKAGES = [
  '@?react-native',
  '@?expo',
  '@formatjs',
  '@gorhom',
  '@shopify',
  'standard-navigation',
];

function createProject(platform, directories) {
  const caller = { name: 'metro', bundler: 'metro', engine: 'hermes', platform };
  return {
    preset: `jest-expo/${platform}`,
    testMatch: directories.map((directory) => `<rootDir>/${directory}/**/__tests__/*.test.ts?(x)`),
    setupFilesAfterEnv: ['<rootDir>/test/setupTests.ts'],
    resolver: 'react-native-worklets/jest/resolver',
    moduleNameMapper: { '^@/(.*)$': '<rootDir>/src/$1' },
    transformIgnorePatterns: [`node_modules/(?!${UNTRANSPILED_PACKAGES.join('|')})`],
    transform: {
      // React Compiler runs on the source as in the app, but it breaks jest.mock factories.
      '[/\\\\](__tests__|test|node_modules)[/\\\\].*\\.[jt]sx?$': ['babel-jest', { caller }],
      '\\.[jt]sx?$': ['babel-jest', { caller: { ...caller, supportsReactCompiler: true } }],
    },
  };
}

module.exports = {
  projects: [
    createProject('android', ['src']),
    // Only these directories hold code that differs by platform.
    createProject('ios', ['src/components', 'src/device', 'src/hooks']),
  ],
  // Jest's default leaves one core idle, which on two cores doubles the duration.
  maxWorkers: '100%',
  // React Native loads its components lazily, so with a cold cache a test also transforms them.
  testTimeout: 180_000,
};
