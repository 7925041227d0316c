import { addDays, type Clock, type Day, dayOf, instantAt, MINUTE_MS, timeOfDay } from '@rental/rules'
import type { Gap } from '@/utils/timeline'

const STEP_MS = 15 * MINUTE_MS
const USUAL_PICKUP = '09:00'

const nextStep = (ms: number): number => Math.ceil(ms / STEP_MS) * STEP_MS

/** The same time of day, this many days on. */
export const daysLater = (instant: string, days: number, zone: string): string => {
  const ms = Date.parse(instant)
  return new Date(instantAt(addDays(dayOf(ms, zone), days), timeOfDay(ms, zone), zone)).toISOString()
}

/**
 * Where a new booking's form starts: at the time given, on the morning of the day given, or at the next quarter hour.
 */
export const firstStart = (
  { startAt, date }: { startAt?: string, date?: Day },
  { now, today, zone }: Clock,
): string => {
  const morning = date && date !== today ? instantAt(date, USUAL_PICKUP, zone) : NaN
  const asked = [Date.parse(startAt ?? ''), morning].find(Number.isFinite)
  return new Date(asked ?? nextStep(now)).toISOString()
}

/**
 * Where a booking starts that is asked for by a tap in a gap: at the first of the `wishes` that leaves the turnaround
 * before the next bar, or else at the last; but not before the unit is ready.
 */
export const startInGap = (gap: Gap, wishes: number[], turnaroundMinutes: number | null): number => {
  const turnaround = (turnaroundMinutes ?? 0) * MINUTE_MS
  const ready = gap.start + (gap.followsRental ? turnaround : 0)
  const wished = wishes.find((wish) => wish + turnaround < gap.end) ?? wishes.at(-1) ?? ready
  return Math.max(wished, nextStep(ready))
}
