import NetInfo from '@react-native-community/netinfo'
import { focusManager, onlineManager } from '@tanstack/react-query'
import axios from 'axios'
import { AppState } from 'react-native'
import { API_URL } from '@/config/settings'
import { createStore } from '@/utils/store'

const PROBE_TIMEOUT_MS = 8000
const PROBE_EVERY_MS = 3000

/** True while the phone has a network and the server answers. */
export const onlineStore = createStore(true)

let hasNetwork = true
let serverAnswers = true
let probing = false

const publish = (): void => {
  onlineManager.setOnline(hasNetwork && serverAnswers)
  onlineStore.set(hasNetwork && serverAnswers)
}

/** One lost answer does not mean offline: the health route decides. */
export const probeServer = async (): Promise<void> => {
  if (probing || !hasNetwork) {
    return
  }
  probing = true
  serverAnswers = await axios.get(`${API_URL}/health`, { timeout: PROBE_TIMEOUT_MS }).then(() => true, () => false)
  probing = false
  publish()
}

/** Follows the network, the server and the app's focus, until the returned function is called. */
export const watchConnection = (): (() => void) => {
  serverAnswers = true
  // Both libraries would otherwise judge by themselves, and netinfo by calling Google.
  onlineManager.setEventListener(() => undefined)
  NetInfo.configure({ reachabilityUrl: `${API_URL}/health`, reachabilityShouldRun: () => false })
  const stopNetInfo = NetInfo.addEventListener(({ isConnected }) => {
    hasNetwork = isConnected !== false
    publish()
  })
  const focus = AppState.addEventListener('change', (state) => focusManager.setFocused(state === 'active'))
  const timer = setInterval(() => serverAnswers || probeServer(), PROBE_EVERY_MS)
  return () => {
    stopNetInfo()
    focus.remove()
    clearInterval(timer)
  }
}
