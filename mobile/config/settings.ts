import Constants from 'expo-constants'
import { Platform } from 'react-native'

const extra: { apiUrl?: string, hasAndroidMapsKey?: boolean } = Constants.expoConfig?.extra ?? {}

/** In development the server is taken to run beside Metro, on its default port. */
const besideMetro = (): string => `http://${Constants.expoConfig?.hostUri?.replace(/:\d+$/, '') ?? 'localhost'}:4000`

export const API_URL = Platform.OS === 'web'
  ? window.location.origin
  : (extra.apiUrl ?? besideMetro()).replace(/\/+$/, '')

/** A release build for phones never sends a token in the clear. */
export const API_URL_IS_SAFE = __DEV__ || Platform.OS === 'web' || /^https:\/\//i.test(API_URL)

/** On Android the map crashes without a Google key. */
export const CAN_DRAW_MAP = Platform.OS === 'ios' || extra.hasAndroidMapsKey === true

export const REQUEST_TIMEOUT_MS = 15_000
