import type { Booking } from '@rental/contract'
import { useBookingList } from '@/hooks/useBookingList'
import { useLatestPassed } from '@/hooks/useNow'
import { type PagedRows, useRead } from '@/hooks/useRead'
import { readHome } from '@/services/home'
import { answerDueAt, standingOf } from '@/utils/bookingStanding'

/** All that waits for an answer, most urgent first: requests, and renters' changes of dates. */
export const useRequests = (): PagedRows<Booking> => {
  const { query, items } = useBookingList({ state: 'requested' })
  const asked = useRead(readHome()).data?.changes ?? []
  const now = useLatestPassed(asked.map(answerDueAt))
  const changes = asked.filter((booking) => standingOf(booking, now).change && !items.some(({ id }) => id === booking.id))
  return { query, items: [...items, ...changes].sort((a, b) => answerDueAt(a) - answerDueAt(b)) }
}
