import { type Hold, isLive, type Stay, untilEndOfToday } from '../holds'
import type { Stock } from '../stock'
import type { Clock } from '../zones'

/**
 * The time that a booking asks for on one model. If the stock has a live hold with the same id, that is the booking's
 * present place: it is never in its way, and its days are not newly touched.
 */
export interface Want extends Stay {
  id: string
  /** What a day's `booked` may not pass. `none` skips that test, as a change of unit within one model does. */
  limit: 'open' | 'in_service' | 'none'
  /** Only this unit will do: the user named it, or it is out with the renter. */
  unitId?: string
  /** Not the unit that the booking has now: a swap, a change of unit, or the rescue of a booking at risk. */
  leavesUnit?: boolean
  /** A direct booking, which may not overlap an ended hold either. */
  clearOfEnded?: boolean
  /** The undo of a return: the car never came back, so it is out whatever blocks it has. */
  ignoresBlocks?: boolean
}

/** The hold that the wanted one replaces: the booking's live one or, for the undo of a return, its last. */
export const replacedHold = (stock: Stock, want: Want): Hold | null => {
  const own = stock.holds.filter((hold) => hold.id === want.id)
  const last = want.ignoresBlocks ? own.sort((a, b) => a.end - b.end || a.start - b.start).at(-1) : undefined
  return own.find(isLive) ?? last ?? null
}

/** A swap while overdue asks for time that ends before it starts. */
export const isOverdueSwap = (want: Want): boolean => want.end <= want.start

/** The time that the wanted hold would take. */
export const wantedStay = (want: Want, clock: Clock): Stay =>
  (isOverdueSwap(want) ? untilEndOfToday(want, clock) : want)
