/** These ship JSX or ES modules, so they are transformed along with React Native's own packages. */
const UNCOMPILED = '@exodus|@ui-kitten|@shopify|gifted-charts-core';

// The app's screens, rendered as each phone platform would render them.
module.exports = {
  testTimeout: 120_000,
  projects: ['ios', 'android'].map(platform => {
    const [skipped, ...others] = require(
      `jest-expo/${platform}/jest-preset`
    ).transformIgnorePatterns;
    return {
      displayName: platform,
      preset: `jest-expo/${platform}`,
      rootDir: __dirname,
      testMatch: ['<rootDir>/__tests__/native/*.test.tsx'],
      setupFiles: ['<rootDir>/__tests__/native/setup.ts'],
      moduleNameMapper: {
        '^@evcek/ports$': '@evcek/adapters/src',
        // The entry that Metro takes. Jest's own choice cannot be turned into worklets.
        '^(react-native-gesture-handler)/(ReanimatedSwipeable)$': '$1/src/components/$2',
      },
      transformIgnorePatterns: [skipped.replace('(?!(', `(?!(${UNCOMPILED}|`), ...others],
    };
  }),
};
