import { type Booking, type BookingDetail, endpoints } from '@rental/contract'
import type { BookingState } from '@rental/rules'
import type { QueryClient } from '@tanstack/react-query'
import { storeInLists } from '@/services/bookingLists'
import { type AnswerTo, type BodyOf, call, type QueryOf } from '@/services/data/api'
import { amend, type Read, read, type Root } from '@/services/data/read'
import { refetchAfterEvent } from '@/services/data/refetch'
import { type Effects, type Write, write } from '@/services/data/write'
import { toFailure } from '@/services/failure'

/** A booking that never had a unit leaves the fleet's counts as they are. */
const STALE_AFTER_REQUEST: Root[] = ['home', 'bookings', 'allotment', 'stats', 'renters', 'conversations']
const STATES_WITHOUT_UNIT: BookingState[] = ['requested', 'rejected', 'expired']

export const STALE_AFTER_BOOKING: Root[] = [...STALE_AFTER_REQUEST, 'cars']

export const onBookingChanged = (client: QueryClient, { state }: { state: BookingState }): void =>
  refetchAfterEvent(client, STATES_WITHOUT_UNIT.includes(state) ? STALE_AFTER_REQUEST : STALE_AFTER_BOOKING)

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
