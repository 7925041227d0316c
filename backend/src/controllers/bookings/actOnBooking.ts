import type { Booking } from '@rental/contract'
import type { BookingAction } from '@rental/rules'
import { type LockedBooking, withBooking } from '../../models/bookings/writes'
import type { Scope } from '../../models/scope'
import type { Broadcast } from '../../realtime/broadcast'

interface BookingCall {
  scope: Scope
  broadcast: Broadcast
  params: { id: string }
}

/** The frame of every action on a booking: lock, check the state, do the work, commit, and only then tell everyone. */
export const actOnBooking = async <Action extends BookingAction>(
  { scope, broadcast, params }: BookingCall,
  action: Action,
  work: (locked: Scope, booking: LockedBooking<Action>) => Promise<Booking>,
): Promise<Booking> => {
  const booking = await withBooking(scope, params.id, action, work)
  broadcast.bookingChanged(booking)
  return booking
}
