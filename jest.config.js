const IGNORED_MODULE_PATHS = [
  '<rootDir>/(dev/)?(functions/lib|dist)/',
  '<rootDir>/.emulator-data/',
];

// These packages publish ES modules or Flow, which Jest cannot load untransformed.
const UNTRANSPILED_PACKAGES = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  'standard-navigation',
  'firebase',
  '@firebase',
  '@shopify/flash-list',
  '@gorhom',
  '@formatjs',
  'd3-',
];
const NODE_ES_MODULE_PACKAGES = [
  'fontkit',
  'unpdf',
  'restructure',
  'unicode-',
  'linebreak',
  'png-js',
  'dfa',
  'brotli',
  'iconv-lite',
  '@noble',
  '@formatjs',
  'd3-',
  'openid-client',
  'oauth4webapi',
  'jose',
];

const nodeProject = {
  testEnvironment: 'node',
  modulePathIgnorePatterns: IGNORED_MODULE_PATHS,
  transform: { '\\.(tsx?|[cm]?js)$': '<rootDir>/tests/support/esbuildTransformer.js' },
  transformIgnorePatterns: [`/node_modules/(?!${NODE_ES_MODULE_PACKAGES.join('|')})`],
  // unpdf exports this file for `import` only.
  moduleNameMapper: { '^unpdf/pdfjs$': '<rootDir>/node_modules/unpdf/dist/pdfjs.mjs' },
};

// Metro resolves these to their sources. In their CommonJS builds, Babel compiles worklets wrongly.
const WORKLET_PACKAGE_SOURCES = {
  '^@gorhom/bottom-sheet$': '@gorhom/bottom-sheet/src',
  '^react-native-gesture-handler$': 'react-native-gesture-handler/src',
  '^react-native-gesture-handler/jest-utils$': 'react-native-gesture-handler/src/jestUtils',
  '^react-native-gesture-handler/ReanimatedSwipeable$':
    'react-native-gesture-handler/src/components/ReanimatedSwipeable',
};

function createPhoneProject(platform) {
  const preset = require(`jest-expo/${platform}/jest-preset`);
  // The preset's watch plugins are a global option, which Jest rejects inside a project.
  const { watchPlugins, ...projectOptions } = preset;
  return {
    ...projectOptions,
    displayName: platform,
    modulePathIgnorePatterns: IGNORED_MODULE_PATHS,
    testMatch: ['<rootDir>/src/**/*.test.tsx', '<rootDir>/src/services/**/*.test.ts'],
    moduleNameMapper: { ...preset.moduleNameMapper, ...WORKLET_PACKAGE_SOURCES },
    transform: { ...preset.transform, '\\.mjs$': preset.transform['\\.[jt]sx?$'] },
    transformIgnorePatterns: [
      `/node_modules/(?!${UNTRANSPILED_PACKAGES.join('|')})`,
      '/node_modules/@react-native/babel-preset/',
    ],
    setupFilesAfterEnv: ['<rootDir>/tests/support/setUpPhoneTests.js'],
  };
}

module.exports = {
  // A first render transforms its imports, and a first call starts a Cloud Functions process.
  testTimeout: 120_000,
  projects: [
    {
      ...nodeProject,
      displayName: 'unit',
      testMatch: ['<rootDir>/{src,functions/src,dev,benchmarks}/**/*.test.ts'],
      testPathIgnorePatterns: ['/node_modules/', '<rootDir>/src/services/'],
    },
    createPhoneProject('ios'),
    createPhoneProject('android'),
    {
      ...nodeProject,
      displayName: 'emulator',
      testMatch: ['<rootDir>/tests/{rules,functions}/**/*.test.ts'],
      setupFiles: ['<rootDir>/tests/support/setUpEmulatorTests.ts'],
    },
  ],
};
