/** These ship JSX or ES modules, so they are transformed along with React Native's own packages. */
const UNCOMPILED = '@exodus|@ui-kitten|@shopify|gifted-charts-core';
const SCRIPTS = '\\.[jt]sx?$';

// The app as each phone platform would run it, with stand-ins for the native modules.
module.exports = {
  testTimeout: 300_000,
  // One for each platform. More would each transform the same files on a first run.
  maxWorkers: 2,
  projects: ['ios', 'android'].map(platform => {
    const { transform, transformIgnorePatterns } = require(`jest-expo/${platform}/jest-preset`);
    const [skipped, ...others] = transformIgnorePatterns;
    const [babel, options] = transform[SCRIPTS];
    return {
      displayName: platform,
      preset: `jest-expo/${platform}`,
      rootDir: __dirname,
      testMatch: ['<rootDir>/__tests__/native/*.test.tsx'],
      setupFiles: ['<rootDir>/__tests__/native/setup.ts'],
      moduleNameMapper: {
        '^@evcek/ports$': '@evcek/adapters/src',
        // The entries that Metro takes. Jest's own choice cannot be turned into worklets.
        '^(react-native-gesture-handler)/(ReanimatedSwipeable)$': '$1/src/components/$2',
        '^(react-native-gesture-handler)/jest-utils$': '$1/src/jestUtils',
        '^(react-native-gesture-handler)$': '$1/src',
      },
      // As in a phone's bundle, `import()` runs a module that is already there.
      transform: {
        [SCRIPTS]: [babel, { ...options, plugins: ['@babel/plugin-transform-dynamic-import'] }],
      },
      transformIgnorePatterns: [skipped.replace('(?!(', `(?!(${UNCOMPILED}|`), ...others],
    };
  }),
};
