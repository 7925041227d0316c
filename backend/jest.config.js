export default {
  testMatch: ['<rootDir>/__tests__/**/*.test.ts'],
  transform: { '\\.ts$': '@swc/jest' },
  extensionsToTreatAsEsm: ['.ts'],
  globalSetup: '<rootDir>/../testing/globalSetup.cjs',
  testTimeout: 60_000,
}
