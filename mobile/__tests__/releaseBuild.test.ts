const releaseBuiltFor = (apiUrl) => {
  let settings
  jest.isolateModules(() => {
    jest.doMock('expo-constants', () => ({ expoConfig: { extra: { apiUrl } } }))
    globalThis.__DEV__ = false
    settings = jest.requireActual('@/config/settings')
    globalThis.__DEV__ = true
  })
  return settings
}

test.each([
  ['https://rental.example.com/', true],
  ['http://rental.example.com', false],
  [undefined, false],
])('a release build for %s may run: %s', (apiUrl, safe) => {
  expect(releaseBuiltFor(apiUrl).API_URL_IS_SAFE).toBe(safe)
})
