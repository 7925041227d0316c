import { type Booking, type BookingDetail, type BookingEvent, endpoints } from '@rental/contract'
import { useQueryClient } from '@tanstack/react-query'
import { createContext, useContext, useRef } from 'react'
import { useSession } from '@/context/SessionContext'
import { bookingKey } from '@/hooks/useBooking'
import type { WriteOptions } from '@/hooks/useWrite'
import { call } from '@/services/api'
import { toFailure } from '@/services/failure'
import { STALE_AFTER } from '@/services/queryKeys'

/** Told whether the latest action found the booking already handled. Without a listener, that is a toast. */
export const BeatenContext = createContext<((beaten: boolean) => void) | null>(null)

interface BookingAction<Input> {
  /** What it adds to the booking's history. */
  event: BookingEvent['kind']
  send: (input: Input, params: { id: string }) => Promise<Booking>
  /** Whether the booking holds what was sent: the same account may have sent something else from another phone. */
  holds?: (booking: Booking, input: Input) => boolean
  onDone: (booking: Booking) => void
  /** Nothing is left to do: it is done, or someone else was first. */
  onSettled?: () => void
}

/**
 * The options of a `useWrite` or `useSaveForm` that acts on a booking. An answer can be lost after the server has acted,
 * and a repeat is then refused as already handled, so in both cases the booking's history decides what happened.
 */
export const useBookingAction = <Input>(id: string, { event, send, holds, onDone, onSettled }: BookingAction<Input>): WriteOptions<Input, Booking> => {
  const client = useQueryClient()
  const { me } = useSession()
  const reportBeaten = useContext(BeatenContext)
  const wentUnanswered = useRef(false)

  const sendAndVerify = async (input: Input): Promise<Booking> => {
    try {
      const booking = await send(input, { id })
      client.setQueryData<BookingDetail>(bookingKey(id), (shown) => shown && { ...shown, ...booking, renter: shown.renter })
      return booking
    } catch (error) {
      const failure = toFailure(error)
      wentUnanswered.current ||= failure.canRetry
      const unclear = failure.canRetry || failure.code === 'already_handled'
      if (!unclear && failure.code !== 'no_unit_free') {
        throw failure
      }
      // "No unit free" is explained from the booking's stock, so without that it counts as unanswered.
      const truth = await call(endpoints.readBooking, { params: { id } }).catch((unread: unknown) => Promise.reject(unclear ? failure : unread))
      client.setQueryData(bookingKey(id), truth)
      if (wentUnanswered.current && truth.events.some(({ kind, user_id }) => kind === event && user_id === me.id) && (holds?.(truth, input) ?? true)) {
        return truth
      }
      throw failure
    }
  }

  return {
    send: sendAndVerify,
    stale: STALE_AFTER.booking,
    onDone: (booking) => {
      reportBeaten?.(false)
      onDone(booking)
      onSettled?.()
    },
    onFail: ({ code }) => {
      if (code !== 'already_handled') {
        return false
      }
      reportBeaten?.(true)
      onSettled?.()
      return reportBeaten !== null
    },
  }
}
