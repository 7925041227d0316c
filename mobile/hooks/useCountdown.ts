import { ANSWER_WINDOW_MS, MINUTE_MS } from '@rental/rules'
import { useFormat } from '@/hooks/useFormat'
import { useNow } from '@/hooks/useNow'

const URGENT_MS = 10 * MINUTE_MS

/** A request's time to answer, each second. `share` is the part of the 60 minutes that is left. */
export const useCountdown = (expiresAt: string): { text: string, urgent: boolean, share: number } => {
  const left = Math.min(ANSWER_WINDOW_MS, Math.max(0, Date.parse(expiresAt) - useNow()))
  return { text: useFormat().countdown(left), urgent: left < URGENT_MS, share: left / ANSWER_WINDOW_MS }
}

/** How long ago something was due, to the minute. */
export const useLateness = (dueAt: string): string =>
  useFormat().duration(Math.max(MINUTE_MS, useNow(MINUTE_MS) - Date.parse(dueAt)))
