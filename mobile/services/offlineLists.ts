import type { QueryClient } from '@tanstack/react-query'
import { listBookings } from '@/services/bookingLists'
import { readFleet } from '@/services/cars'
import { listConversations } from '@/services/chat'
import { readHome } from '@/services/home'

/** A list that no change has touched is not fetched again for its age. */
const UNTIL_CHANGED = { staleTime: Infinity }

/** Fetches those lists of the day's work that are missing or out of date, so that they open offline. */
export const fetchOfflineLists = (client: QueryClient): Promise<unknown> => Promise.all([
  client.prefetchQuery({ ...readHome(), ...UNTIL_CHANGED }),
  client.prefetchQuery({ ...readFleet(), ...UNTIL_CHANGED }),
  client.prefetchInfiniteQuery({ ...listConversations(), ...UNTIL_CHANGED }),
  ...['requested', 'accepted', 'picked_up'].map((state) =>
    client.prefetchInfiniteQuery({ ...listBookings({ state }), ...UNTIL_CHANGED })),
])
