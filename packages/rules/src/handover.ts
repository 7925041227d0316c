import { DAY_MS, type DayRange, laterDay } from './days'
import type { BookingState } from './lifecycle'
import { daysTouched, type Span, spansOverlap } from './zones'

/** When one unit was with the renter. A booking has one for each of its units, oldest first. */
export interface Custody {
  unitId: string
  /** The pickup, or the swap to this unit. Null until then. */
  outAt: number | null
  /** The return, or the swap to the next unit. Null until then. */
  backAt: number | null
}

export interface HeldTime extends Span, DayRange {
  state: 'accepted' | 'picked_up' | 'ended'
  /** Where its share of the booked time begins. After a swap while overdue that is the booked end: it has none. */
  bookedFrom: number
}

const UNDO_WINDOW_MS = DAY_MS

/**
 * What a booking holds of the unit at this place among its custodies. The overdue stretch is not part of it, since
 * that follows the clock. The last hold touches the booking's first day, even if the car was back before the start.
 */
export const heldTime = (booked: Span, custodies: Custody[], position: number, zone: string): HeldTime => {
  const { outAt = null, backAt = null } = custodies[position] ?? {}
  const handedOver = outAt ?? booked.start
  const start = position === 0 ? Math.min(booked.start, handedOver) : handedOver
  const end = backAt ?? booked.end
  const days = daysTouched({ start, end }, zone)
  const isLast = position === custodies.length - 1
  return {
    state: backAt !== null ? 'ended' : outAt === null ? 'accepted' : 'picked_up',
    start,
    end,
    from: days.from,
    to: isLast ? laterDay(days.to, daysTouched(booked, zone).from) : days.to,
    bookedFrom: Math.min(Math.max(start, booked.start), booked.end),
  }
}

const timeOut = ({ outAt, backAt }: Custody): Span => ({ start: outAt ?? Infinity, end: backAt ?? Infinity })

/** Whether two custodies would put one unit with two renters at once. A car that is out stays out until it is back. */
export const custodiesClash = (a: Custody, b: Custody): boolean =>
  a.unitId === b.unitId && spansOverlap(timeOut(a), timeOut(b))

interface Undoable {
  state: BookingState
  /** When the pickup or the return was entered. */
  enteredAt: number
  end: number
  swapped: boolean
}

/** The instant from which a booking's pickup or return can no longer be undone. Null where it never can. */
export const undoDeadline = ({ state, enteredAt, end, swapped }: Undoable): number | null => {
  if (state === 'returned') {
    return Math.max(enteredAt + UNDO_WINDOW_MS, end)
  }
  return state === 'picked_up' && !swapped ? enteredAt + UNDO_WINDOW_MS : null
}
