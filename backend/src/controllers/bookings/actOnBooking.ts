import { type Booking, idField } from '@rental/contract'
import type { BookingAction } from '@rental/rules'
import { type BookingRecord, type LockedBooking, requireState, withBooking } from '../../models/bookings/locked'
import { findBooking } from '../../models/bookings/view'
import { type Actor, applyMoves, type Entry, saveBooking } from '../../models/bookings/writes'
import type { Scope } from '../../models/scope'
import type { BookingNews, Broadcast } from '../../realtime/broadcast'
import { found } from '../../utils/errors'

interface BookingCall {
  scope: Scope
  broadcast: Broadcast
  params: { id: string }
  /** Absent where the marketplace acts for the renter. */
  user?: { id: string }
  request?: { body?: { unit_id?: unknown } }
}

/** One locked booking, and the ways to write it. */
export interface Desk<Action extends BookingAction> {
  scope: Scope
  booking: LockedBooking<Action>
  /** First moves the other bookings, as the entry's placement says. */
  save: (entry: Entry) => Promise<Booking>
  /** The answer of an action that turns out to change nothing. */
  unchanged: () => Promise<Booking>
}

interface Steps<Action extends BookingAction> {
  action: Action
  /** Throws where this caller may not act on this booking, whatever its state. */
  guard?: (booking: BookingRecord) => void
  /** True for the repeat of a call that has already worked. It gets the booking as it is, whatever its state. */
  isRepeat?: (booking: BookingRecord, scope: Scope) => boolean | Promise<boolean>
}

/** The frame of every action on a booking: lock, check the state, do the work, commit, and only then tell everyone. */
export const actOnBooking = async <Action extends BookingAction>(
  call: BookingCall,
  steps: Action | Steps<Action>,
  work: (desk: Desk<Action>) => Promise<Booking>,
): Promise<Booking> => {
  const { action, guard, isRepeat }: Steps<Action> = typeof steps === 'string' ? { action: steps } : steps
  const actor: Actor = call.user ? { userId: call.user.id } : 'renter'
  const sentUnit = call.request?.body?.unit_id
  const unitId = sentUnit ? idField.safeParse(sentUnit).data : undefined
  const changed = new Map<string, BookingNews>()

  const target = { bookingId: call.params.id, unitId, action }
  const answer = await withBooking(call.scope, target, async (scope, booking) => {
    const unchanged = async (): Promise<Booking> => found(await findBooking(scope, booking.id))
    guard?.(booking)
    if (await isRepeat?.(booking, scope)) {
      return unchanged()
    }
    requireState(booking, action, scope.clock.now)
    return work({
      scope,
      booking,
      unchanged,
      save: async (entry) => {
        const moved = entry.placement ? await applyMoves(scope, actor, entry.placement) : []
        moved.forEach((other) => changed.set(other.id, other))
        const saved = await saveBooking(scope, booking, actor, entry)
        changed.set(saved.id, entry.kind === 'change_asked' ? { ...saved, change_asked: true } : saved)
        return saved
      },
    })
  })
  changed.forEach((booking) => call.broadcast.bookingChanged(booking))
  return answer
}
