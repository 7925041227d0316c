import { type Booking, bookingSchema, endpoints, type Home } from '@rental/contract'
import { hashKey, type QueryClient, type QueryKey } from '@tanstack/react-query'
import { listBookings } from '@/services/bookingLists'
import { readFleet } from '@/services/cars'
import { listConversations } from '@/services/chat'
import { amend, type Pages, withItems } from '@/services/data/read'
import { bookingsOnHome, readHome } from '@/services/home'

/** Upcoming and Ongoing, each with the time by which the server orders it. Requests are in Home's answer. */
const LISTS = [
  { state: 'accepted', by: 'start_at' },
  { state: 'picked_up', by: 'end_at' },
] as const

/** A list that no change has touched is not fetched again for its age. */
const UNTIL_CHANGED = { staleTime: Infinity }

/** Fetches those lists of the day's work that are missing or out of date, so that they open offline. */
export const fetchOfflineLists = (client: QueryClient): Promise<unknown> => Promise.all([
  client.prefetchQuery({ ...readHome(), ...UNTIL_CHANGED }),
  client.prefetchQuery({ ...readFleet(), ...UNTIL_CHANGED }),
  client.prefetchInfiniteQuery({ ...listConversations(), ...UNTIL_CHANGED }),
  ...LISTS.map(({ state }) => client.prefetchInfiniteQuery({ ...listBookings({ state }), ...UNTIL_CHANGED })),
])

/** Each row goes into the first page that reaches its time. One beyond the loaded pages is left for its own page. */
const withFresh = (list: Pages<Booking>, fresh: Booking[], { state, by }: (typeof LISTS)[number]): Pages<Booking> => {
  const freshIds = new Set(fresh.map(({ id }) => id))
  const pageFor = (row: Booking): unknown =>
    list.pages.find(({ items, next_cursor }) => !next_cursor || row[by] <= (items.at(-1)?.[by] ?? ''))
  const joining = fresh.filter((row) => row.state === state)
  return withItems(list, (items, page) => [
    ...items.filter(({ id }) => !freshIds.has(id)),
    ...joining.filter((row) => pageFor(row) === page),
  ].sort((a, b) => (a[by] + a.id < b[by] + b.id ? -1 : 1)))
}

const bookingsIn = (path: unknown, answer: unknown): Booking[] => {
  if (path === endpoints.readHome.path) {
    return [...new Map(bookingsOnHome(answer as Home).map((row) => [row.id, row])).values()]
  }
  // Parsing drops the detail's extra fields.
  const row = path === endpoints.readBooking.path && bookingSchema.safeParse(answer).data
  return row ? [row] : []
}

/**
 * Copies the bookings that Home or a booking's screen has just fetched into those lists that wait for a refetch.
 * What the user has seen is then in its list offline too, at no cost in calls. Gives the function that stops it.
 */
export const feedOfflineLists = (client: QueryClient): (() => void) => client.getQueryCache().subscribe((event) => {
  if (event.type !== 'updated' || event.action.type !== 'success' || event.action.manual) {
    return
  }
  const fresh = bookingsIn(event.query.queryKey[1], event.action.data)
  for (const list of fresh.length > 0 ? LISTS : []) {
    const { queryKey } = listBookings({ state: list.state })
    const cached = client.getQueryState(queryKey)
    if (cached?.isInvalidated && cached.fetchStatus === 'idle') {
      // A prefix also matches the lists with more filters, which these rows may not pass.
      const isThisList = (key: QueryKey): boolean => hashKey(key) === hashKey(queryKey)
      amend(client, queryKey, (pages, key) => (isThisList(key) ? withFresh(pages, fresh, list) : pages))
    }
  }
})
