import type { Booking } from '@rental/contract'
import type { BookingAction } from '@rental/rules'
import { findBooking } from '../models/bookingView'
import { type LockedBooking, withBooking } from '../models/bookingWrites'
import type { Scope } from '../models/scope'
import type { Broadcast } from '../realtime/broadcast'
import { found } from '../utils/errors'

interface BookingCall {
  scope: Scope
  broadcast: Broadcast
  params: { id: string }
}

/** The frame of every action on a booking: lock, check the state, do the work, commit, and only then tell everyone. */
export const actOnBooking = async (
  { scope, broadcast, params }: BookingCall,
  action: BookingAction,
  work: (locked: Scope, booking: LockedBooking) => Promise<void>,
): Promise<Booking> => {
  const booking = await withBooking(scope, params.id, action, async (locked, row) => {
    await work(locked, row)
    return found(await findBooking(locked, row.id))
  })
  broadcast.bookingChanged(booking)
  return booking
}
