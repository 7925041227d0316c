const onPhone = (platform) => {
  const { watchPlugins: _, ...preset } = require(`jest-expo/${platform}/jest-preset`)
  return {
    ...preset,
    displayName: platform,
    testMatch: ['<rootDir>/__tests__/**/*.test.ts?(x)'],
    resolver: 'react-native-worklets/jest/resolver.js',
    moduleNameMapper: { ...preset.moduleNameMapper, '^@/(.*)$': '<rootDir>/$1' },
    modulePathIgnorePatterns: ['<rootDir>/dist/'],
    transform: {
      ...preset.transform,
      '\\.[jt]sx?$': [
        'babel-jest',
        { ...preset.transform['\\.[jt]sx?$'][1], configFile: require.resolve('./babel.config.js') },
      ],
    },
    transformIgnorePatterns: preset.transformIgnorePatterns.map((pattern) =>
      pattern.replace('(?!(', '(?!(nanoid|gifted-charts-core|')),
    setupFiles: [...preset.setupFiles, 'react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/__tests__/support/setup.tsx'],
  }
}

// Expo's own fetch needs a phone; without this, calls succeed with no data.
process.env.EXPO_PUBLIC_USE_RN_FETCH = '1'

module.exports = {
  projects: [onPhone('ios'), onPhone('android')],
  globalSetup: '<rootDir>/../testing/globalSetup.cjs',
  testTimeout: 120_000,
}
