import { type Booking, endpoints, type Home } from '@rental/contract'
import type { QueryClient } from '@tanstack/react-query'
import { amend, type Read, read, type Root } from '@/services/data/read'

export const HOME_KEY: [Root, string] = ['home', endpoints.readHome.path]

/** Of each list of handovers. A large fleet has dozens a day, and every event would fetch them all again. */
const FIRST_HANDOVERS = 4

const LISTS = ['requests', 'changes', 'overdue', 'at_risk', 'pickups', 'returns', 'tomorrow'] as const

export const readHome = (): Read<Home> => read('home', endpoints.readHome, { query: { limit: FIRST_HANDOVERS } })

export const readWholeHome = (): Read<Home> => read('home', endpoints.readHome, { query: { limit: undefined } })

export const bookingsOnHome = (home: Home): Booking[] => LISTS.flatMap((name) => home[name])

const withBooking = (home: Home, booking: Booking): Home => {
  const next = { ...home }
  for (const name of LISTS) {
    const stays = (row: Booking): boolean =>
      row.state === booking.state && (name !== 'changes' || booking.change?.state === 'pending')
    next[name] = home[name].flatMap((row) => (row.id !== booking.id ? [row] : stays(row) ? [booking] : []))
  }
  const count = (name: keyof Home['counts']): number => home.counts[name] - home[name].length + next[name].length
  return { ...next, counts: { pickups: count('pickups'), returns: count('returns'), tomorrow: count('tomorrow') } }
}

/** A booking that has changed state leaves Home, until the refetch tells whether it has a new place there. */
export const storeOnHome = (client: QueryClient, booking: Booking): void =>
  amend<Home>(client, HOME_KEY, (home) => withBooking(home, booking))
