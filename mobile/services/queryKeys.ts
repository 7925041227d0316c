import type { QueryClient } from '@tanstack/react-query'

/** The first element of every query key. */
export type QueryRoot = 'me' | 'business' | 'home' | 'cars' | 'bookings' | 'allotment' | 'stats' | 'renters' | 'conversations' | 'messages' | 'staff'

/** What each kind of change makes stale, whether this phone made it or the socket told of it. */
export const STALE_AFTER = {
  booking: ['home', 'bookings', 'cars', 'allotment', 'stats', 'renters', 'conversations'],
  stock: ['home', 'bookings', 'cars', 'allotment', 'stats'],
  business: ['me', 'business', 'bookings'],
  chat: ['home', 'conversations'],
  /** Anything may have happened unheard. */
  gap: ['me', 'business', 'home', 'cars', 'bookings', 'allotment', 'stats', 'renters', 'conversations', 'messages', 'staff'],
} as const satisfies Record<string, readonly QueryRoot[]>

/** Refetches what is on show under these roots, and marks the rest stale. */
export const refresh = async (client: QueryClient, roots: readonly QueryRoot[]): Promise<void> => {
  const filter = { predicate: ({ queryKey }: { queryKey: readonly unknown[] }) => roots.includes(queryKey[0] as QueryRoot) }
  // A first load that is under way may predate the change, and invalidating alone would keep it.
  await client.cancelQueries(filter)
  await client.invalidateQueries(filter)
}
