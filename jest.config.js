const moduleNameMapper = {
  '^@/(.*)$': '<rootDir>/src/$1',
  '^@domain/(.*)$': '<rootDir>/domain/$1',
};
const modulePathIgnorePatterns = ['<rootDir>/.local'];

const nodeProject = {
  displayName: 'node',
  testEnvironment: 'node',
  // Selects the Firestore build that phones run. The emulator corrupts the Node build's gRPC
  // listen stream under concurrent writes.
  testEnvironmentOptions: { customExportConditions: ['react-native'] },
  testMatch: ['<rootDir>/test/{domain,app,rules,functions,sync}/**/*.test.ts'],
  transform: { '\\.(ts|m?js)$': '<rootDir>/test/support/esbuildTransformer.js' },
  transformIgnorePatterns: ['/node_modules/(?!(@?firebase|(.+/)?uuid)/)'],
  setupFiles: ['<rootDir>/test/support/setupNode.ts'],
  moduleNameMapper,
  modulePathIgnorePatterns,
};

function createPhoneProject(platform) {
  const { watchPlugins, ...preset } = require(`jest-expo/${platform}/jest-preset`);
  const [transformer, babelOptions] = preset.transform['\\.[jt]sx?$'];
  const babelTransform = [transformer, { ...babelOptions, presets: ['babel-preset-expo'] }];
  return {
    ...preset,
    displayName: platform,
    testMatch: ['<rootDir>/test/native/**/*.test.{ts,tsx}'],
    transform: { ...preset.transform, '\\.[jt]sx?$': babelTransform, '\\.mjs$': babelTransform },
    transformIgnorePatterns: [
      '/node_modules/(?!@?(react-native|expo|react-navigation|firebase/|sentry|gorhom|legendapp|standard-navigation))',
      '/node_modules/@react-native/babel-preset/',
    ],
    setupFiles: ['<rootDir>/test/native/support/saveNodeGlobals.js', ...preset.setupFiles],
    setupFilesAfterEnv: ['<rootDir>/test/native/support/setupPhone.js'],
    moduleNameMapper: { ...preset.moduleNameMapper, ...moduleNameMapper },
    modulePathIgnorePatterns,
  };
}

module.exports = {
  projects: [nodeProject, createPhoneProject('ios'), createPhoneProject('android')],
  testTimeout: 120_000,
  maxWorkers: 2,
  // The Firebase SDKs keep idle connections open.
  forceExit: true,
};
