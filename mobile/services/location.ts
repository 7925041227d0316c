import * as Location from 'expo-location'
import { REQUEST_TIMEOUT_MS } from '@/config/settings'

export interface Pin {
  lat: number
  lng: number
}

export type Located = { pin: Pin } | { problem: 'denied' | 'unavailable' }

const readPosition = async (): Promise<Located> => {
  const { coords } = await Location.getCurrentPositionAsync({ accuracy: Location.Accuracy.High })
  return { pin: { lat: coords.latitude, lng: coords.longitude } }
}

/**
 * Asks for permission, so call it only when the user sets or shares a pin.
 * `t('location.' + problem)` explains a failure.
 */
export const locate = async (): Promise<Located> => {
  let timer: ReturnType<typeof setTimeout> | undefined
  try {
    if (!(await Location.requestForegroundPermissionsAsync()).granted) {
      return { problem: 'denied' }
    }
    // Indoors a fix may never come.
    return await Promise.race([readPosition(), new Promise<never>((_, reject) => {
      timer = setTimeout(reject, REQUEST_TIMEOUT_MS)
    })])
  } catch {
    return { problem: 'unavailable' }
  } finally {
    clearTimeout(timer)
  }
}
