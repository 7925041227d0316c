// Each worker has a real server, and each test starts at START with a running clock. Build the web bundle first.
import { test as base, expect } from '@playwright/test'
import { START, startTestServer } from '../testing/server'

export { expect }

export const test = base.extend({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern
  server: [async ({}, use) => {
    const server = await startTestServer({ frozen: false })
    await use(server)
    await server.stop()
  }, { scope: 'worker' }],

  /** Moves the server's clock and the page's together. */
  clock: [async ({ server, context }, use) => {
    const set = async (instant) => {
      await server.setClock(instant)
      await context.clock.setSystemTime(server.now())
    }
    await set(START)
    await use({ set, advance: (ms) => set(server.now() + ms) })
  }, { auto: true }],

  /** Fails the test if the page throws, or asks anything of another host. */
  faults: [async ({ context }, use) => {
    const faults = []
    context.on('weberror', (fault) => faults.push(fault.error().stack))
    context.on('request', (request) => /^(data:|blob:|http:\/\/127\.0\.0\.1:)/.test(request.url()) || faults.push(`Left loopback: ${request.url()}`))
    await use(faults)
    expect(faults).toEqual([])
  }, { auto: true }],

  /** Where the page finds the app and the API. */
  origin: ({ server }, use) => use(server.url),

  app: async ({ page, origin }, use) => {
    // Screens that are covered stay in the page.
    const shown = (locator) => locator.filter({ visible: true })
    await use({
      /** Opens a path of `navigation/routes.ts`, signed in as `user` if there is one. */
      open: async (user?, path = '') => {
        await page.goto(`${origin}/health`)
        await page.evaluate((token) => (token ? localStorage.setItem('token', token) : localStorage.clear()), user?.token)
        await page.goto(`${origin}/app/${path}`)
      },
      /** One of the five tabs, by its route name. */
      tab: (name) => page.getByTestId(`tab-${name}`),
      button: (name) => page.getByRole('button', { name, exact: typeof name === 'string' }),
      field: (label) => shown(page.getByLabel(label, { exact: true })),
      text: (text) => shown(page.getByText(text, { exact: typeof text === 'string' })),
      /** Types into fields by their labels. */
      fill: async (values) => {
        for (const [label, value] of Object.entries(values)) {
          await page.getByRole('textbox', { name: label, exact: true }).fill(value)
        }
      },
    })
  },
})
