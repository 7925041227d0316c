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

export const readBooking = (id: string): Read<BookingDetail> =>
  read('bookings', endpoints.readBooking, { params: { id } })

/** The detail again, for an at-risk card's way out. Home may show several, so only its model's stock stales it. */
export const readRescue = (id: string): Read<BookingDetail> =>
  read('rescues', endpoints.readBooking, { params: { id } })

/** What else goes stale when a booking takes a unit or gives one up. `known` is the booking as it was cached. */
const staleAfterUnitChange = (client: QueryClient, known?: Booking): Root[] => {
  const rescues = client.getQueriesData<BookingDetail>({ queryKey: ['rescues'] })
  const touchesRescue = !known || rescues.some(([, detail]) => !detail || detail.car_model_id === known.car_model_id)
  // The fleet shows only today's free units.
  const isLaterRequest = known?.state === 'requested' && Date.parse(known.start_at) > serverNow() + 2 * DAY_MS
  return [...touchesRescue ? ['rescues' as const] : [], ...isLaterRequest ? [] : ['cars' as const]]
}

export const onBookingChanged = (client: QueryClient, { id, state }: { id: string, state: BookingState }): void => {
  refetchAfterEvent(client, SHOWS_BOOKINGS)
  if (state === 'requested') {
    // It opens its renter's conversation, or becomes the booking that this links to.
    refetchAfterEvent(client, ['conversations'])
  } else if (state !== 'rejected' && state !== 'expired') {
    const known = newestListed(client, id)?.data ?? client.getQueryData(readBooking(id).queryKey)
    refetchAfterEvent(client, staleAfterUnitChange(client, known))
  }
}

/** What is about to be done is never judged by an earlier answer. */
const NEVER_KEPT = { staleTime: 0, gcTime: 0 }

export const listSubstitutes = (id: string): Read<AnswerTo<'listSubstitutes'>> =>
  read('bookings', endpoints.listSubstitutes, { params: { id } }, NEVER_KEPT)

export const previewUndo = (id: string): Read<AnswerTo<'previewUndo'>> =>
  read('bookings', endpoints.previewUndo, { params: { id } }, NEVER_KEPT)

export const previewDates = (id: string, query: QueryOf<'previewDates'>): Read<AnswerTo<'previewDates'>> =>
  read('bookings', endpoints.previewDates, { params: { id }, query }, NEVER_KEPT)

/** Puts a booking, as the server has just given it, wherever it is cached. */
const storeBooking = (client: QueryClient, booking: Booking): void => {
  amend(client, readBooking(booking.id).queryKey, (detail) => ({ ...detail, ...booking, renter: detail.renter }))
  storeInLists(client, booking)
}

/** For any write that answers with the booking. */
export const AFTER_BOOKING_WRITE: Effects<Booking> = {
  stale: [...SHOWS_BOOKINGS, 'cars'],
  store: (client, booking) => {
    storeBooking(client, booking)
    refetchAfterEvent(client, staleAfterUnitChange(client, booking))
  },
}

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
    refetchAfterEvent(context.client, ['rescues'])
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
