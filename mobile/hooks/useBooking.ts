import { type Booking, type BookingDetail, endpoints, type Home, type Page } from '@rental/contract'
import { type InfiniteData, type QueryClient, type QueryKey, useQueryClient, type UseQueryResult } from '@tanstack/react-query'
import { useMemo } from 'react'
import { useLatestPassed } from '@/hooks/useNow'
import { readKey, useRead } from '@/hooks/useRead'
import { type Standing, standingOf, turningPoints } from '@/utils/bookingStanding'

/** A booking's detail, or only its row from a list while the detail is out of reach. */
export type ShownBooking = Booking & Partial<Omit<BookingDetail, 'renter'>> & { renter: Partial<BookingDetail['renter']> }

type BookingRead = Pick<UseQueryResult, 'error' | 'dataUpdatedAt' | 'isFetching' | 'isFetchedAfterMount' | 'refetch'> & { data: ShownBooking | undefined }

export const bookingKey = (id: string): QueryKey => readKey('bookings', endpoints.readBooking, { params: { id } })

export const bookingsOnHome = (home: Home): Booking[] => [...home.requests, ...home.overdue, ...home.at_risk, ...home.pickups, ...home.returns]

const newestListed = (client: QueryClient, id: string): { data: Booking, dataUpdatedAt: number } | undefined => {
  const copiesIn = <Data>(queryKey: QueryKey, rowsOf: (data: Data) => Booking[]): { data: Booking, dataUpdatedAt: number }[] =>
    client.getQueryCache().findAll({ queryKey }).flatMap(({ state: { data, dataUpdatedAt } }) =>
      (data ? rowsOf(data as Data) : []).filter((row) => row.id === id).map((row) => ({ data: row, dataUpdatedAt })))
  return [
    ...copiesIn(['home', endpoints.readHome.path], bookingsOnHome),
    ...copiesIn<Page<Booking> | InfiniteData<Page<Booking>>>(['bookings', endpoints.listBookings.path], (list) => ('pages' in list ? list.pages : [list]).flatMap((page) => page.items)),
  ].sort((a, b) => b.dataUpdatedAt - a.dataUpdatedAt)[0]
}

/** Starts from a list's row where that knows more, so that a booking opens at once and offline. */
export const useBooking = (id: string): BookingRead => {
  const client = useQueryClient()
  const { data, error, dataUpdatedAt, isFetching, isFetchedAfterMount, refetch } = useRead('bookings', endpoints.readBooking, { params: { id } }, { staleTime: 0 })
  const listed = useMemo(() => newestListed(client, id), [client, id])
  const listKnowsMore = listed && listed.dataUpdatedAt > dataUpdatedAt && listed.data.state !== data?.state
  return { error, isFetching, isFetchedAfterMount, refetch, ...(listKnowsMore ? listed : { data, dataUpdatedAt }) }
}

export const useStanding = (booking: Booking): Standing => standingOf(booking, useLatestPassed(turningPoints(booking)))
