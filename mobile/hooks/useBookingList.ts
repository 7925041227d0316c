import type { Booking } from '@rental/contract'
import { useLatestPassed } from '@/hooks/useNow'
import { type PagedRows, usePagedRead } from '@/hooks/useRead'
import { type BookingFilter, listBookings } from '@/services/bookingLists'
import { standingOf } from '@/utils/bookingStanding'

/** A list of pending requests drops one the moment its countdown ends, also offline. */
export const useBookingList = (filter: BookingFilter): PagedRows<Booking> => {
  const { query, items } = usePagedRead(listBookings(filter))
  const pendingOnly = filter.state === 'requested'
  const now = useLatestPassed(pendingOnly ? items.map((booking) => Date.parse(booking.expires_at)) : [])
  return {
    query,
    items: pendingOnly ? items.filter((booking) => standingOf(booking, now).state === 'requested') : items,
  }
}
