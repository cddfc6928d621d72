const preset = require('jest-expo/jest-preset');

// Packages that ship only as ES modules, or as untranspiled source.
const transpiled = 'rettime|until-async|@open-draft|@shopify/flash-list|@rapideditor|@notifee|d3-|internmap';

const [babelJest, babelOptions] = preset.transform['\\.[jt]sx?$'];
const babel = [babelJest, { ...babelOptions, plugins: [require.resolve('./test/import-as-require')] }];

module.exports = {
  preset: 'jest-expo',
  moduleNameMapper: {
    '^@/(.*)$': '<rootDir>/src/$1',
    // msw hides this entry from the "react-native" export condition.
    '^msw/node$': require.resolve('msw/node').replace(/\.mjs$/, '.js'),
  },
  setupFiles: ['./test/native-mocks.js'],
  testTimeout: 240_000,
  transform: { '\\.[jt]sx?$': babel, '\\.mjs$': babel },
  transformIgnorePatterns: preset.transformIgnorePatterns.map((pattern) =>
    pattern.replace('(?!(', `(?!(${transpiled}|`),
  ),
};
