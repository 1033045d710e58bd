const NODE_TEST_DIRECTORIES = ['src/domain', 'src/content', 'functions/src', 'dev', 'scripts'];

/** Packages that ship untranspiled code or only ES modules. Each entry is a name prefix. */
const TRANSFORMED_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  '@react-navigation',
  '@?expo',
  '@gorhom',
  '@shopify/flash-list',
  'd3-',
  'internmap',
  'marked',
];

const sharedConfig = {
  transform: { '\\.(m?js|tsx?)$': 'babel-jest' },
  modulePathIgnorePatterns: ['<rootDir>/build', '<rootDir>/dev/build', '<rootDir>/functions/build'],
  transformIgnorePatterns: [
    `/node_modules/(?!${TRANSFORMED_PACKAGES.join('|')})`,
    '/node_modules/react-native-(reanimated|worklets)/plugin/',
    '/node_modules/@react-native/babel-preset/',
  ],
};

function createPhoneProject(platform) {
  return {
    ...sharedConfig,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    transform: { '\\.mjs$': 'babel-jest' },
    testMatch: ['<rootDir>/src/**/*.test.ts?(x)'],
    testPathIgnorePatterns: NODE_TEST_DIRECTORIES.map((directory) => `<rootDir>/${directory}/`),
    setupFilesAfterEnv: ['<rootDir>/test/support/app/setup.ts'],
  };
}

module.exports = {
  testTimeout: 60_000,
  projects: [
    {
      ...sharedConfig,
      displayName: 'node',
      testMatch: NODE_TEST_DIRECTORIES.map((directory) => `<rootDir>/${directory}/**/*.test.ts`),
    },
    createPhoneProject('ios'),
    createPhoneProject('android'),
    {
      ...sharedConfig,
      displayName: 'server',
      testMatch: ['<rootDir>/test/(functions|rules)/**/*.test.ts'],
      setupFiles: ['<rootDir>/test/support/emulatorEnvironment.ts'],
    },
  ],
};
