import { addDays, type Day, earlierDay } from '../days'
import type { Hold } from '../holds'
import type { Stock } from '../stock'
import type { Clock } from '../zones'

/** The time that a booking is to be given on a unit, where that may have begun. */
export type Claim = Pick<Hold, 'start' | 'from' | 'isDirect'>

/** A turnaround of up to 24 hours reaches so many days back. */
const TURNAROUND_DAYS = 2

/**
 * The first day on which a model's ended holds matter to the planner, or null. They stand in the way of a direct
 * booking that has begun, and with a turnaround of any booking. That is the claim, or one that a plan could move.
 */
export const endedHoldsSince = (
  { holds, turnaroundMinutes }: Stock,
  { now, today }: Pick<Clock, 'now' | 'today'>,
  claim?: Claim,
): Day | null => {
  const hasTurnaround = turnaroundMinutes !== null
  const movable: Claim[] = holds.filter((hold) => hold.state === 'accepted' && hold.end > now)
  const begun = movable.concat(claim ?? []).filter(({ start, isDirect }) => start <= now && (isDirect || hasTurnaround))
  return hasTurnaround || begun.length > 0
    ? addDays(begun.map(({ from }) => from).reduce(earlierDay, today), -TURNAROUND_DAYS)
    : null
}
