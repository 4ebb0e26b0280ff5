/** Packages that publish only ES modules, which Jest has to transform. */
const ES_MODULE_PACKAGES = [
  '@mapbox',
  'cookie',
  'dom-serializer',
  'domelementtype',
  'domhandler',
  'domutils',
  'entities',
  'fastify-type-provider-zod',
  'htmlparser2',
  'pbf',
  'uuid',
];

const REACT_NATIVE_PACKAGES = [
  '[^/]*react-native[^/]*',
  '@gorhom',
  '@react-navigation',
  '@shopify',
  'standard-navigation',
];

function ignoreAllExcept(packageNames) {
  return [`node_modules/(?!(.*/)?(${packageNames.join('|')})/)`];
}

const moduleNameMapper = {
  '^@/(.*)$': '<rootDir>/src/$1',
  '^@test/(.*)$': '<rootDir>/test/$1',
};

module.exports = {
  testTimeout: 120_000,
  projects: [
    {
      displayName: 'app',
      preset: '@react-native/jest-preset',
      roots: ['<rootDir>/src'],
      resolver: 'react-native-worklets/jest/resolver.js',
      setupFilesAfterEnv: ['<rootDir>/test/setUpAppTests.cjs'],
      transform: {'\\.([cm]?js|tsx?)$': 'babel-jest'},
      transformIgnorePatterns: ignoreAllExcept([
        ...ES_MODULE_PACKAGES,
        ...REACT_NATIVE_PACKAGES,
      ]),
      moduleNameMapper: {
        ...moduleNameMapper,
        // Metro also loads this package from its source.
        '^@gorhom/bottom-sheet$': '@gorhom/bottom-sheet/src',
      },
    },
    {
      displayName: 'node',
      roots: [
        '<rootDir>/core',
        '<rootDir>/dev',
        '<rootDir>/scripts',
        '<rootDir>/server',
      ],
      transform: {
        '\\.(m?js|ts)$': [
          'babel-jest',
          {
            configFile: false,
            presets: [
              ['@babel/preset-env', {targets: {node: 'current'}}],
              '@babel/preset-typescript',
            ],
          },
        ],
      },
      transformIgnorePatterns: ignoreAllExcept(ES_MODULE_PACKAGES),
      moduleNameMapper,
    },
  ],
};
