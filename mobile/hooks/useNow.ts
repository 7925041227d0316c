import { type Day, dayOf, MINUTE_MS } from '@rental/rules'
import { useCallback, useSyncExternalStore } from 'react'
import { useSession } from '@/context/SessionContext'
import { clockOffset, serverNow } from '@/services/clock'

const useTicks = (everyMs: number): ((onTick: () => void) => () => void) => useCallback((onTick) => {
  const timer = setInterval(onTick, everyMs)
  const unsubscribe = clockOffset.subscribe(onTick)
  return () => {
    clearInterval(timer)
    unsubscribe()
  }
}, [everyMs])

/** The server's time in milliseconds, rounded down to a multiple of `stepMs`. Renders once each step. */
export const useNow = (stepMs = 1000): number =>
  useSyncExternalStore(useTicks(Math.min(stepMs / 4, 1000)), () => Math.floor(serverNow() / stepMs) * stepMs)

/** Today in the business's zone. Renders only when the day changes. */
export const useToday = (): Day => {
  const zone = useSession().business.time_zone
  return useSyncExternalStore(useTicks(MINUTE_MS / 6), () => dayOf(serverNow(), zone))
}

/**
 * The latest of these instants that has passed, or 0.
 * It stands for "now" in comparisons with them, and renders only when one passes.
 */
export const useLatestPassed = (instants: readonly number[]): number => useSyncExternalStore(useTicks(500), () => {
  const now = serverNow()
  return instants.reduce((latest, instant) => (instant <= now && instant > latest ? instant : latest), 0)
})
