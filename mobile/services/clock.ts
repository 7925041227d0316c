import { createStore } from '@/utils/store'

/** The header counts whole seconds, so smaller differences are noise. */
const TOLERANCE_MS = 2000

/** How far the server's clock is ahead of the phone's, in milliseconds. */
export const clockOffset = createStore(0)

export const serverNow = (): number => Date.now() + clockOffset.get()

export const noteServerDate = (header: unknown): void => {
  const offset = Date.parse(String(header)) + 500 - Date.now()
  if (Math.abs(offset - clockOffset.get()) > TOLERANCE_MS) {
    clockOffset.set(offset)
  }
}
