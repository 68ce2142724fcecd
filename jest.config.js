// The device timezone of every test, whatever the machine's. It differs from that of the test cities.
process.env.TZ = 'UTC';

const ES_MODULE_PACKAGES = ['p-timeout', 'p-map', 'any-ascii', 'supercluster', 'kdbush', 'robust-predicates'];

const REACT_NATIVE_PACKAGES = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  'standard-navigation',
  '@sentry/react-native',
  '@gluestack-ui',
  '@gorhom',
  '@shopify/flash-list',
];

function matchTests(directories) {
  return directories.map((directory) => `<rootDir>/__tests__/${directory}/**/*.test.js`);
}

function listSupportFiles(names) {
  return names.map((name) => `<rootDir>/__tests__/support/${name}.js`);
}

function createPhoneProject(platform, directories) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: matchTests(directories),
    testEnvironment: '<rootDir>/__tests__/support/environment.js',
    resolver: '<rootDir>/__tests__/support/resolver.js',
    setupFilesAfterEnv: listSupportFiles(['setup', 'consoleGuard', 'indexGuardSetup']),
    transformIgnorePatterns: [
      `/node_modules/(?!(${[...REACT_NATIVE_PACKAGES, ...ES_MODULE_PACKAGES].join('|')}))`,
      '/node_modules/react-native-reanimated/plugin/',
      '/node_modules/@react-native/babel-preset/',
    ],
  };
}

const nodeProject = {
  displayName: 'node',
  testMatch: matchTests(['unit', 'rules', 'server', 'commands']),
  setupFilesAfterEnv: listSupportFiles(['indexGuardSetup']),
  transform: {
    '\\.js$': ['babel-jest', { configFile: false, presets: [['@babel/preset-env', { targets: { node: 'current' } }]] }],
  },
  transformIgnorePatterns: [`/node_modules/(?!(${ES_MODULE_PACKAGES.join('|')}))`],
};

module.exports = {
  projects: [
    nodeProject,
    createPhoneProject('ios', ['app', 'screens', 'acceptance', 'journeys']),
    createPhoneProject('android', ['acceptance']),
  ],
  maxWorkers: 2,
  testTimeout: 120000,
  workerIdleMemoryLimit: '2GB',
};
