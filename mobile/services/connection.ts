import NetInfo from '@react-native-community/netinfo'
import { focusManager, onlineManager } from '@tanstack/react-query'
import axios from 'axios'
import { AppState } from 'react-native'
import { API_URL } from '@/config/settings'
import { createStore } from '@/utils/store'

const PROBE_TIMEOUT_MS = 8000
const PROBE_EVERY_MS = 3000

/** False from the loss of the network or of the server, until either is seen to be back. */
export const onlineStore = createStore(true)

let probing = false
/** Counts NetInfo's reports, so that a probe which was sent before the latest one is not believed. */
let reports = 0

const publish = (online: boolean): void => {
  onlineManager.setOnline(online)
  onlineStore.set(online)
}

/** The health route decides. One lost answer does not mean offline, and NetInfo can miss a network's return. */
export const probeServer = async (): Promise<void> => {
  if (probing) {
    return
  }
  probing = true
  const sentAfter = reports
  const answers = await axios.get(`${API_URL}/health`, { timeout: PROBE_TIMEOUT_MS }).then(() => true, () => false)
  probing = false
  if (sentAfter === reports) {
    publish(answers)
  }
}

const probeIfOffline = (): void => void (onlineStore.get() || probeServer())

/** Follows the network, the server and the app's focus, until the returned function is called. */
export const watchConnection = (): (() => void) => {
  let hadNetwork: boolean | undefined
  // Both libraries would otherwise judge by themselves, and netinfo by calling Google.
  onlineManager.setEventListener(() => undefined)
  NetInfo.configure({ reachabilityUrl: `${API_URL}/health`, reachabilityShouldRun: () => false })
  const stopNetInfo = NetInfo.addEventListener(({ isConnected }) => {
    const hasNetwork = isConnected !== false
    // A report of the same state, such as a change of signal, says nothing about the server.
    if (hasNetwork !== hadNetwork) {
      hadNetwork = hasNetwork
      reports += 1
      publish(hasNetwork)
    }
  })
  const focus = AppState.addEventListener('change', (state) => {
    focusManager.setFocused(state === 'active')
    probeIfOffline()
  })
  const timer = setInterval(probeIfOffline, PROBE_EVERY_MS)
  return () => {
    stopNetInfo()
    focus.remove()
    clearInterval(timer)
  }
}
