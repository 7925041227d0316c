import moment from 'moment-timezone'
import { addDays, type Day, DAY_MS, type DayRange, MINUTE_MS, utcDay, utcTime } from './days'
import { remembering } from './remembering'

export const DEFAULT_TIME_ZONE = 'Asia/Jakarta'

/** `[start, end)` in epoch milliseconds. */
export interface Span {
  start: number
  end: number
}

/** One reading of the clock, as a business sees it. Rules never read the clock themselves. */
export interface Clock {
  now: number
  zone: string
  today: Day
  /** The first instant of tomorrow. */
  endOfToday: number
}

/** The zone's proper IANA spelling, or null when there is no such zone. */
export const canonicalZone = (name: string): string | null =>
  (/^[A-Za-z][\w/+-]*$/.test(name) && moment.tz.zone(name)?.name) || null

const offsetsOf = remembering((zone: string) => moment.tz.zone(zone))

/** The instant at which a UTC clock would show what the zone's clocks show at `ms`. */
export const wallClock = (ms: number, zone: string): number => {
  const offsets = offsetsOf(zone)
  if (!offsets) {
    throw new RangeError(`Unknown time zone: ${zone}`)
  }
  return ms - offsets.utcOffset(ms) * MINUTE_MS
}

export const dayOf = (ms: number, zone: string): Day => utcDay(wallClock(ms, zone))

/**
 * The day's first instant, also where a clock change skips or repeats midnight: it tries midnight at the
 * offsets of the day before and the day after, and takes the earlier one that is not still yesterday.
 */
export const startOfDay = (day: Day, zone: string): number => {
  const midnight = Date.parse(day)
  const guesses = [midnight - DAY_MS, midnight + DAY_MS].map((near) => midnight - (wallClock(near, zone) - near))
  return Math.min(...guesses.filter((guess) => wallClock(guess, zone) >= midnight))
}

/** What the zone's clocks show at `ms`, as `09:30`. */
export const timeOfDay = (ms: number, zone: string): string => utcTime(wallClock(ms, zone))

/** When the zone's clocks show `time` on `day`. A skipped time moves forward, and a repeated one is the first. */
export const instantAt = (day: Day, time: string, zone: string): number => moment.tz(`${day}T${time}`, zone).valueOf()

/** The first instant of the day after. */
export const endOfDay = (day: Day, zone: string): number => startOfDay(addDays(day, 1), zone)

export const spanOfDays = ({ from, to }: DayRange, zone: string): Span =>
  ({ start: startOfDay(from, zone), end: endOfDay(to, zone) })

/** The time between two instants as the API and the database give them. */
export const spanOfTimes = ({ start_at, end_at }: { start_at: string, end_at: string }): Span =>
  ({ start: Date.parse(start_at), end: Date.parse(end_at) })

/** A span that ends at 00:00 does not touch the new day. */
export const daysTouched = ({ start, end }: Span, zone: string): DayRange => ({
  from: dayOf(start, zone),
  to: dayOf(Math.max(start, end - 1), zone),
})

export const spansOverlap = (a: Span, b: Span): boolean => a.start < b.end && b.start < a.end

const endsOfDays = remembering((zone: string) => remembering((day: Day) => endOfDay(day, zone)))

export const clockAt = (now: number, zone: string): Clock => {
  const today = dayOf(now, zone)
  return { now, zone, today, endOfToday: endsOfDays(zone)(today) }
}
