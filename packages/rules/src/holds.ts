import { type DayRange, MINUTE_MS, rangesMeet } from './days'
import type { Clock, Span } from './zones'

/** The time that a booking asks for, and the days that this touches. */
export interface Stay extends Span, DayRange {}

/**
 * One unit kept for one booking. It starts at the booked start, an earlier pickup or a swap. It ends at the booked
 * end while it is live, and then at the swap or the return. After a swap while overdue, `start` lies after `end`.
 */
export interface Hold extends Stay {
  /** The booking's id. A booking that was swapped has several holds. */
  id: string
  unitId: string
  state: 'accepted' | 'picked_up' | 'ended'
  /** When the unit was handed over. */
  outAt: number | null
  /** Of a direct booking, which a plan may not move onto the time of an ended hold. */
  isDirect?: boolean
}

/** A live hold takes the stock of its unit's model. */
export const isLive = (hold: Hold): boolean => hold.state !== 'ended'

export const isOverdueHold = (hold: Hold, clock: Clock): boolean => hold.state === 'picked_up' && clock.now >= hold.end

export const untilEndOfToday = ({ start, from }: Stay, clock: Clock): Stay =>
  ({ start, end: clock.endOfToday, from, to: clock.today })

/** The time that a hold takes as of now: an overdue one keeps its unit to the end of today. */
export const heldStay = (hold: Hold, clock: Clock): Stay =>
  (isOverdueHold(hold, clock) ? untilEndOfToday(hold, clock) : hold)

/** Whether two stays touch the same day or, with a turnaround, overlap or lie less than that apart. */
export const areTight = (a: Stay, b: Stay, turnaroundMinutes: number | null): boolean => {
  if (turnaroundMinutes === null) {
    return rangesMeet(a, b)
  }
  const turnaround = turnaroundMinutes * MINUTE_MS
  return a.start < b.end + turnaround && b.start < a.end + turnaround
}
