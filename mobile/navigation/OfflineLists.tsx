import { endpoints } from '@rental/contract'
import { useCars } from '@/hooks/useCars'
import { usePagedRead } from '@/hooks/useRead'

/** Keeps the lists of the day's work in the cache, so that they open offline even if their tabs were never visited. */
const OfflineLists = (): null => {
  usePagedRead('bookings', endpoints.listBookings, { query: { state: 'requested' } })
  usePagedRead('bookings', endpoints.listBookings, { query: { state: 'accepted' } })
  usePagedRead('bookings', endpoints.listBookings, { query: { state: 'picked_up' } })
  usePagedRead('conversations', endpoints.listConversations, {})
  useCars()
  return null
}

export default OfflineLists
