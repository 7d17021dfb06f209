const UNTRANSPILED =
  'react-native|@react-native|expo|@expo|@react-navigation|standard-navigation|@orpc|@maplibre|@shopify|flatbush|flatqueue|iso-3166';

/** Screens are tested as each phone renders them. Pure logic (`*.test.ts`) runs under Vitest. */
module.exports = {
  testTimeout: 60_000,
  projects: ['ios', 'android'].map((platform) => {
    const { watchPlugins, ...preset } = require(`jest-expo/${platform}/jest-preset`);
    return {
      ...preset,
      testMatch: ['<rootDir>/src/**/*.test.tsx'],
      setupFiles: [...preset.setupFiles, '<rootDir>/src/testing/nativeModules.ts'],
      transform: { ...preset.transform, '\\.mjs$': preset.transform['\\.[jt]sx?$'] },
      transformIgnorePatterns: [`/node_modules/(?!(${UNTRANSPILED}))`, '/node_modules/@react-native/babel-preset/'],
      moduleNameMapper: {
        ...preset.moduleNameMapper,
        '^lucide-react-native/icons/(.*)$': '<rootDir>/../../node_modules/lucide-react-native/dist/cjs/icons/$1.js',
      },
    };
  }),
};
