import { addDays, type Clock, type Day, dayOf, instantAt, MINUTE_MS, timeOfDay } from '@rental/rules'

const STEP_MS = 15 * MINUTE_MS
const USUAL_PICKUP = '09:00'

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
  return new Date(asked ?? Math.ceil(now / STEP_MS) * STEP_MS).toISOString()
}
