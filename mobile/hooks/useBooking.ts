import type { Booking, BookingDetail } from '@rental/contract'
import { useQueryClient, type UseQueryResult } from '@tanstack/react-query'
import { useMemo } from 'react'
import { useLatestPassed } from '@/hooks/useNow'
import { useRead } from '@/hooks/useRead'
import { newestListed } from '@/services/bookingLists'
import { readBooking } from '@/services/bookings'
import { type Standing, standingOf, turningPoints } from '@/utils/bookingStanding'

/** A booking's detail, or only its row from a list while the detail is out of reach. */
export type ShownBooking = Booking & Partial<Omit<BookingDetail, 'renter'>> & {
  renter: Partial<BookingDetail['renter']>
}

type ReadStatus = Pick<UseQueryResult, 'error' | 'dataUpdatedAt' | 'isFetching' | 'isFetchedAfterMount' | 'refetch'>
type BookingRead = ReadStatus & { data: ShownBooking | undefined }

/** Starts from a list's row where that knows more, so that a booking opens at once and offline. */
export const useBooking = (id: string): BookingRead => {
  const client = useQueryClient()
  const query = useRead(readBooking(id), { staleTime: 0 })
  const { data, error, dataUpdatedAt, isFetching, isFetchedAfterMount, refetch } = query
  const listed = useMemo(() => newestListed(client, id), [client, id])
  const listKnowsMore = listed && listed.dataUpdatedAt > dataUpdatedAt && listed.data.state !== data?.state
  return { error, isFetching, isFetchedAfterMount, refetch, ...(listKnowsMore ? listed : { data, dataUpdatedAt }) }
}

export const useStanding = (booking: Booking): Standing => standingOf(booking, useLatestPassed(turningPoints(booking)))
