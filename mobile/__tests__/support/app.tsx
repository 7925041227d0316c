// Runs the whole app against a real server: one for each test file, with its clock standing at START when a test begins.
import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native'
import App from '@/App'
import { languageStore } from '@/lang/i18n'
import { navigationRef } from '@/navigation/routes'
import { tokenStore } from '@/services/session'
import { START, startTestServer } from '../../../testing/server'
import { device, networkListeners } from './device'

export { device }

export const server = {}

beforeAll(async () => {
  Object.assign(server, await startTestServer())
  device.serverUrl = server.url
})
beforeEach(() => server.setClock(START))
afterAll(() => server.stop())

/** Goes to a screen of `navigation/routes.ts`; a tab by its name alone. */
export const navigate = (name, params?) => act(async () => {
  const isTab = ['Home', 'Fleet', 'Bookings', 'Chats', 'Statistics'].includes(name)
  navigationRef.navigate(...isTab ? ['Tabs', { screen: name }, { pop: true }] : [name, params])
})

/** Starts the app afresh. A second call in one test is a restart, which keeps the phone's storage. */
export const startApp = () => {
  if (!screen.isDetached) {
    screen.unmount()
  }
  tokenStore.set(undefined)
  languageStore.set('en')
  render(<App />)
}

/** Starts the app, signed in as `user` if there is one, waits for its first screen, and goes on to `route`. */
export const renderApp = async (user?, route?, params?) => {
  if (user) {
    device.secureStore.set('token', user.token)
  }
  startApp()
  await waitFor(() => expect(navigationRef.isReady() && navigationRef.getCurrentRoute().name).toMatch(/^(?!Starting)/))
  if (route) {
    await navigate(route, params)
  }
}

/** Waits until that control is there and enabled, then taps it. */
export const press = async (name, role = 'button') => fireEvent.press(await screen.findByRole(role, { name, disabled: false }))

/** Types into fields by their labels. */
export const fill = async (values) => {
  for (const [label, value] of Object.entries(values)) {
    fireEvent.changeText(await screen.findByLabelText(label), value)
  }
}

/** Airplane mode, and back. */
export const setNetwork = (isConnected) => act(async () => {
  device.hasNetwork = isConnected
  networkListeners.forEach((listener) => listener({ isConnected }))
})
