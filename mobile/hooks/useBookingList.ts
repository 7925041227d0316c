import { type Booking, endpoints } from '@rental/contract'
import { useLatestPassed } from '@/hooks/useNow'
import { type PagedRead, usePagedRead } from '@/hooks/useRead'
import type { BookingFilter } from '@/navigation/routes'
import { standingOf } from '@/utils/bookingStanding'

/** A list of pending requests drops one the moment its countdown ends, also offline. */
export const useBookingList = (filter: BookingFilter): PagedRead<Booking> => {
  const { query, items } = usePagedRead('bookings', endpoints.listBookings, { query: filter })
  const pendingOnly = filter.state === 'requested'
  const now = useLatestPassed(pendingOnly ? items.map((booking) => Date.parse(booking.expires_at)) : [])
  return { query, items: pendingOnly ? items.filter((booking) => standingOf(booking, now).state === 'requested') : items }
}
