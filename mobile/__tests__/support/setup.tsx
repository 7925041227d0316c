// Fakes for the phone's own parts. The app's code, HTTP and the socket are real.
import { configure } from '@testing-library/react-native'
import { device as mockDevice, networkListeners as mockListeners, resetDevice } from './device'

configure({ asyncUtilTimeout: 30_000 })

// Answers from a real server arrive when they like, which React would report for each one.
const printError = console.error
console.error = (message, ...rest) => /not wrapped in act|not configured to support act/.test(String(message)) || printError(message, ...rest)

const realFetch = globalThis.fetch
globalThis.fetch = async (request, options) => {
  const call = `${request.method} ${new URL(request.url).pathname}`
  mockDevice.calls.push(call)
  const lost = mockDevice.hasNetwork ? mockDevice.lose(call) : 'request'
  const answer = lost === 'request' ? undefined : await realFetch(request, options)
  if (lost) {
    throw new TypeError('Network request failed')
  }
  return answer
}

jest.mock('@/config/settings', () => Object.defineProperty({ ...jest.requireActual('@/config/settings'), __esModule: true }, 'API_URL', { get: () => mockDevice.serverUrl }))
jest.mock('@/services/imagePart', () => ({ imagePart: async (uri) => new Blob([require('node:fs').readFileSync(uri)]) }))

jest.mock('@react-native-async-storage/async-storage', () => require('@react-native-async-storage/async-storage/jest/async-storage-mock'))
jest.mock('react-native-keyboard-controller', () => require('react-native-keyboard-controller/jest'))
jest.mock('react-native-safe-area-context', () => require('react-native-safe-area-context/jest/mock').default)
jest.mock('expo-font', () => ({ useFonts: () => [true, null], isLoaded: () => true, loadAsync: async () => {} }))

jest.mock('@react-native-community/netinfo', () => ({
  configure: () => {},
  addEventListener: (listener) => {
    mockListeners.add(listener)
    listener({ isConnected: mockDevice.hasNetwork })
    return () => mockListeners.delete(listener)
  },
}))

// Both keep their props, so a test fires `press` on the map, and answers the picker with `pick`.
jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: { open: (props) => (mockDevice.androidPicker = props) },
}))
jest.mock('react-native-maps', () => ({ __esModule: true, default: ({ ref: _, ...props }) => require('react').createElement('MapView', props), Marker: 'Marker' }))

jest.mock('expo-secure-store', () => ({
  getItemAsync: async (key) => mockDevice.secureStore.get(key) ?? null,
  setItemAsync: async (key, value) => mockDevice.secureStore.set(key, value),
  deleteItemAsync: async (key) => mockDevice.secureStore.delete(key),
}))

jest.mock('expo-localization', () => ({ getLocales: () => [{ languageCode: 'en' }], getCalendars: () => [{ timeZone: mockDevice.timeZone }] }))

jest.mock('expo-haptics', () => ({
  NotificationFeedbackType: { Success: 'success', Warning: 'warning' },
  notificationAsync: async (type) => mockDevice.haptics.push(type),
}))

jest.mock('expo-location', () => ({
  Accuracy: {},
  requestForegroundPermissionsAsync: async () => {
    mockDevice.locationAsked += 1
    return { granted: mockDevice.position !== null }
  },
  getCurrentPositionAsync: async () => ({ coords: mockDevice.position }),
}))

jest.mock('expo-file-system', () => ({
  Paths: {},
  File: function File(_folder, name) {
    const uri = { name }
    return { uri, create: () => {}, write: (bytes) => Object.assign(uri, { bytes }) }
  },
}))
jest.mock('expo-sharing', () => ({ shareAsync: async (file, { mimeType }) => mockDevice.shared.push({ ...file, mimeType }) }))

jest.mock('expo-image-picker', () => ({ launchImageLibraryAsync: async () => ({ assets: mockDevice.pickedImages }) }))

jest.mock('expo-image-manipulator', () => ({
  SaveFormat: {},
  ImageManipulator: {
    manipulate: (uri) => ({ resize: (size) => mockDevice.resizes.push(size), renderAsync: async () => ({ saveAsync: async () => ({ uri }) }) }),
  },
}))

// The cache, toasts and charts leave timers that would outlive the test file.
const timers = new Set()
const realSetTimeout = globalThis.setTimeout
globalThis.setTimeout = Object.assign((...values) => {
  const timer = realSetTimeout(...values)
  timers.add(timer)
  return timer
}, realSetTimeout)
afterAll(() => timers.forEach(clearTimeout))

beforeEach(async () => {
  resetDevice()
  await require('@react-native-async-storage/async-storage').clear()
})
