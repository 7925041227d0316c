import { type Booking, type BookingDetail, endpoints } from '@rental/contract'
import { type BookingState, DAY_MS } from '@rental/rules'
import type { QueryClient } from '@tanstack/react-query'
import { newestListed, storeInLists } from '@/services/bookingLists'
import { serverNow } from '@/services/clock'
import { type AnswerTo, type BodyOf, call, type QueryOf } from '@/services/data/api'
import { amend, type Read, read, type Root } from '@/services/data/read'
import { refetchAfterEvent } from '@/services/data/refetch'
import { type Effects, type Write, write } from '@/services/data/write'
import { toFailure } from '@/services/failure'

const SHOWS_BOOKINGS: Root[] = ['home', 'bookings', 'allotment', 'stats', 'renters']

/** The fleet shows how many units are free today. */
export const STALE_AFTER_BOOKING: Root[] = [...SHOWS_BOOKINGS, 'cars']

interface BookingChange {
  id: string
  state: BookingState
}

/** Not if it never had a unit, nor if it is a request for another day that has just got one. */
const mayTouchToday = (client: QueryClient, { id, state }: BookingChange): boolean => {
  const known = newestListed(client, id)?.data
  const wasLaterRequest = known?.state === 'requested' && Date.parse(known.start_at) > serverNow() + 2 * DAY_MS
  return !['requested', 'rejected', 'expired'].includes(state) && !(state === 'accepted' && wasLaterRequest)
}

export const onBookingChanged = (client: QueryClient, change: BookingChange): void => {
  refetchAfterEvent(client, mayTouchToday(client, change) ? STALE_AFTER_BOOKING : SHOWS_BOOKINGS)
  // A request opens its renter's conversation, or becomes the booking that it links to.
  if (change.state === 'requested') {
    refetchAfterEvent(client, ['conversations'])
  }
}

export const readBooking = (id: string): Read<BookingDetail> =>
  read('bookings', endpoints.readBooking, { params: { id } })

/** What is about to be done is never judged by an earlier answer. */
const NEVER_KEPT = { staleTime: 0, gcTime: 0 }

export const listSubstitutes = (id: string): Read<AnswerTo<'listSubstitutes'>> =>
  read('bookings', endpoints.listSubstitutes, { params: { id } }, NEVER_KEPT)

export const previewUndo = (id: string): Read<AnswerTo<'previewUndo'>> =>
  read('bookings', endpoints.previewUndo, { params: { id } }, NEVER_KEPT)

export const previewDates = (id: string, query: QueryOf<'previewDates'>): Read<AnswerTo<'previewDates'>> =>
  read('bookings', endpoints.previewDates, { params: { id }, query }, NEVER_KEPT)

/** Puts a booking, as the server has just given it, wherever it is cached. */
export const storeBooking = (client: QueryClient, booking: Booking): void => {
  amend(client, readBooking(booking.id).queryKey, (detail) => ({ ...detail, ...booking, renter: detail.renter }))
  storeInLists(client, booking)
}

/** For any write that answers with the booking. */
export const AFTER_BOOKING_WRITE: Effects<Booking> = { stale: STALE_AFTER_BOOKING, store: storeBooking }

const fetchBooking = async (client: QueryClient, id: string): Promise<BookingDetail> => {
  const booking = await call(endpoints.readBooking, { params: { id } })
  client.setQueryData(readBooking(id).queryKey, booking)
  return booking
}

/** "Already handled" and "No unit free" are explained from the booking, so it is read again before they are shown. */
const withFreshRefusals = (id: string, action: Write<Booking>): Write<Booking> => async (context) => {
  try {
    return await action(context)
  } catch (error) {
    const { code } = toFailure(error)
    if (code === 'no_unit_free') {
      await fetchBooking(context.client, id)
    } else if (code === 'already_handled') {
      await fetchBooking(context.client, id).catch(() => undefined)
    }
    throw error
  }
}

type ActionName = {
  [Name in keyof typeof endpoints]: (typeof endpoints)[Name]['path'] extends `/bookings/:id/${string}`
    ? AnswerTo<Name> extends Booking ? Name : never
    : never
}[keyof typeof endpoints]

/** An action on one booking, from its route's name. `more` holds the route's other parameters. */
const action = <Name extends ActionName>(name: Name) =>
  (id: string, body: BodyOf<Name>, more?: Record<string, string>): Write<Booking> => {
    const endpoint = endpoints[name] as typeof endpoints.cancelBooking
    const input = { params: { ...more, id }, body: body as BodyOf<'cancelBooking'> }
    return withFreshRefusals(id, write(endpoint, input, AFTER_BOOKING_WRITE))
  }

export const acceptBooking = action('acceptBooking')
export const rejectBooking = action('rejectBooking')
export const pickUpBooking = action('pickUpBooking')
export const returnBooking = action('returnBooking')
export const cancelBooking = action('cancelBooking')
export const changeBookingUnit = action('changeBookingUnit')
export const swapUnit = action('swapUnit')
export const correctHandover = action('correctHandover')
export const undoHandover = action('undoHandover')
export const changeDates = action('changeDates')
export const acceptChange = action('acceptChange')
export const rejectChange = action('rejectChange')
