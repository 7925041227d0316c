import { type Booking, endpoints, type Home } from '@rental/contract'
import type { QueryClient } from '@tanstack/react-query'
import { amend, type Read, read, type Root } from '@/services/data/read'

export const HOME_KEY: [Root, string] = ['home', endpoints.readHome.path]

const LISTS = ['requests', 'overdue', 'at_risk', 'pickups', 'returns'] as const

export const readHome = (): Read<Home> => read('home', endpoints.readHome, {})

export const bookingsOnHome = (home: Home): Booking[] => LISTS.flatMap((name) => home[name])

/** A booking that has changed state leaves Home, until the refetch tells whether it has a new place there. */
export const storeOnHome = (client: QueryClient, booking: Booking): void => {
  const update = (rows: Booking[]): Booking[] => rows
    .filter((row) => row.id !== booking.id || row.state === booking.state)
    .map((row) => (row.id === booking.id ? booking : row))
  amend<Home>(client, HOME_KEY, (home) =>
    ({ ...home, ...Object.fromEntries(LISTS.map((name) => [name, update(home[name])])) }))
}
