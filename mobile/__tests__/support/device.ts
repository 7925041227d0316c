// What the fakes in setup.tsx read and record. It is reset before each test.
export const networkListeners = new Set()

const fresh = () => ({
  secureStore: new Map(),
  /** Null when the user denies permission. */
  position: { latitude: -6.26012, longitude: 106.81345 },
  locationAsked: 0,
  /** What the image picker answers: `{ uri, width, height, fileSize }`, where `uri` is a file's path. */
  pickedImages: [],
  /** The sizes that images were resized to. */
  resizes: [],
  /** `success` or `warning`, in order. */
  haptics: [],
  /** The files handed to the share sheet: `{ name, text, mimeType }`. */
  shared: [],
  /** What Android's date or time dialog was last opened with. */
  androidPicker: undefined,
  timeZone: 'Asia/Jakarta',
  hasNetwork: true,
  /** Each call that the app made, as `POST /cars`. */
  calls: [],
  /** Given such a call, answers `request` or `answer` to lose that on the way. */
  lose: (_call) => undefined,
})

export const device = { serverUrl: '', ...fresh() }

export const resetDevice = () => Object.assign(device, fresh())
