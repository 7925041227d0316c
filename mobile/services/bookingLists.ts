import { type Booking, type BookingSource, endpoints, type Home, type Page } from '@rental/contract'
import type { DayRange } from '@rental/rules'
import type { QueryClient, QueryKey } from '@tanstack/react-query'
import type { QueryOf } from '@/services/data/api'
import {
  amend, type PagedRead, pagedRead, type Pages, type Read, read, type Root, withItems,
} from '@/services/data/read'
import { bookingsOnHome, HOME_KEY, storeOnHome } from '@/services/home'

export type BookingFilter = Omit<QueryOf<'listBookings'>, 'cursor' | 'limit'>

export const listBookings = (filter: BookingFilter): PagedRead<Booking> =>
  pagedRead('bookings', endpoints.listBookings, { query: filter })

export const readFirstBookings = (filter: BookingFilter, limit: number): Read<Page<Booking>> =>
  read('bookings', endpoints.listBookings, { query: { ...filter, limit } })

export interface SearchFilters {
  dates?: DayRange
  source?: BookingSource
  carId?: string
}

export const hasFilters = (filters: SearchFilters): boolean => Object.values(filters).some(Boolean)

/** Each pause in the typing makes a search, and those must not crowd the offline lists out of the cache. */
const SEARCH_KEPT_MS = 60_000

/** Across all states. */
export const searchBookings = (text: string, { dates, source, carId }: SearchFilters): PagedRead<Booking> => {
  const list = listBookings({ q: text, ...dates, source, car_model_id: carId, order: 'start' })
  return Object.assign(list, { gcTime: SEARCH_KEPT_MS })
}

type CachedList = Page<Booking> | Pages<Booking>

const LISTS_KEY: [Root, string] = ['bookings', endpoints.listBookings.path]

const filterOf = (key: QueryKey): BookingFilter => (key[2] as { query: BookingFilter }).query

const rowsOf = (list: CachedList): Booking[] => ('pages' in list ? list.pages : [list]).flatMap((page) => page.items)

/** Brings a booking's rows up to date, and takes it off the lists of the state that it has left. */
export const storeInLists = (client: QueryClient, booking: Booking): void => {
  amend<CachedList>(client, LISTS_KEY, (list, key) => {
    const belongs = filterOf(key).state?.split(',').includes(booking.state) ?? true
    const update = (rows: Booking[]): Booking[] =>
      rows.flatMap((row) => (row.id !== booking.id ? [row] : belongs ? [booking] : []))
    return 'pages' in list ? withItems(list, update) : { ...list, items: update(list.items) }
  })
  storeOnHome(client, booking)
}

export interface ListedBooking {
  data: Booking
  dataUpdatedAt: number
}

/** The booking's row in whichever cached list was fetched last. */
export const newestListed = (client: QueryClient, id: string): ListedBooking | undefined => {
  const copiesIn = <Data>(queryKey: QueryKey, rowsIn: (data: Data) => Booking[]): ListedBooking[] =>
    client.getQueryCache().findAll({ queryKey }).flatMap(({ state: { data, dataUpdatedAt } }) => {
      const row = data ? rowsIn(data as Data).find((booking) => booking.id === id) : undefined
      return row ? [{ data: row, dataUpdatedAt }] : []
    })
  const copies = [...copiesIn<Home>(HOME_KEY, bookingsOnHome), ...copiesIn(LISTS_KEY, rowsOf)]
  return copies.sort((a, b) => b.dataUpdatedAt - a.dataUpdatedAt)[0]
}
