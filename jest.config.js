const expoPreset = require('jest-expo/jest-preset');
const { availableParallelism } = require('node:os');

const scriptPattern = '\\.[jt]sx?$';
const [babelTransformer, babelOptions] = expoPreset.transform[scriptPattern];

const moduleNameMapper = { '^@/(.*)$': '<rootDir>/app/src/$1' };

const pdfkitPackages = [
  '@noble',
  'brotli',
  'dfa',
  'fontkit',
  'linebreak',
  'png-js',
  'restructure',
  'unicode-',
];
const esmPackages = ['entities', 'flatbush', 'flatqueue', 'geoflatbush', 'unpdf', ...pdfkitPackages];
const reactNativePackages = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  'standard-navigation',
  '@shopify/flash-list',
  'react-error-boundary',
];

/** @type {import('jest').Config} */
module.exports = {
  // A cold cache makes the first rendering test transform React Native.
  testTimeout: 120_000,
  maxWorkers: Math.min(availableParallelism(), 4),
  projects: [
    {
      displayName: 'node',
      testEnvironment: 'node',
      moduleNameMapper,
      testMatch: ['<rootDir>/{core,server,dev,test,scripts,bench}/**/*.test.ts'],
      transform: { '\\.m?[jt]s$': ['@swc/jest', { jsc: { target: 'es2022' } }] },
      transformIgnorePatterns: [`/node_modules/(?!(${esmPackages.join('|')}))`],
      setupFiles: ['<rootDir>/test/setup/propertyTests.ts'],
    },
    {
      displayName: 'app',
      preset: 'jest-expo',
      moduleNameMapper,
      testMatch: ['<rootDir>/app/**/*.test.{ts,tsx}'],
      transform: {
        // Metro handles `import()` itself, so Expo's Babel preset leaves it in place.
        [scriptPattern]: [
          babelTransformer,
          { ...babelOptions, plugins: ['@babel/plugin-transform-dynamic-import'] },
        ],
      },
      resolver: 'react-native-worklets/jest/resolver',
      transformIgnorePatterns: [
        `/node_modules/(?!(${[...reactNativePackages, ...esmPackages].join('|')}))`,
        '/node_modules/react-native-reanimated/plugin/',
        '/node_modules/@react-native/babel-preset/',
      ],
      setupFiles: [
        'react-native-gesture-handler/jestSetup',
        '<rootDir>/test/setup/viewMocks.ts',
        '<rootDir>/test/setup/propertyTests.ts',
      ],
    },
  ],
};
