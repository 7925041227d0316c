import type { Booking, Home } from '@rental/contract'
import type { UseQueryResult } from '@tanstack/react-query'
import { useLatestPassed } from '@/hooks/useNow'
import { useRead } from '@/hooks/useRead'
import { readHome } from '@/services/home'
import { answerDueAt, standingOf } from '@/utils/bookingStanding'

/** All that waits for an answer, most urgent first: requests, and renters' changes of dates. Home has all of both. */
export const useRequests = (): { query: UseQueryResult<Home>, items: Booking[] } => {
  const query = useRead(readHome())
  const asked = query.data ? [...query.data.requests, ...query.data.changes] : []
  const now = useLatestPassed(asked.map(answerDueAt))
  const stillWaits = (booking: Booking): boolean => {
    const { state, change } = standingOf(booking, now)
    return state === 'requested' || change !== null
  }
  return { query, items: asked.filter(stillWaits).sort((a, b) => answerDueAt(a) - answerDueAt(b)) }
}
