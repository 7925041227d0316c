/** A calendar day in the business's zone, as `YYYY-MM-DD`. Days sort and compare as strings. */
export type Day = string

/** A run of days, both ends included. */
export interface DayRange {
  from: Day
  to: Day
}

export const MINUTE_MS = 60_000
export const HOUR_MS = 60 * MINUTE_MS
export const DAY_MS = 24 * HOUR_MS

const twoDigits = (value: number): string => (value < 10 ? `0${value}` : `${value}`)

/**
 * The day that a UTC clock shows at this instant.
 * Calendars call it for every cell, and `toISOString` is several times slower.
 */
export const utcDay = (ms: number): Day => {
  const date = new Date(ms)
  if (Number.isNaN(date.getTime())) {
    throw new RangeError(`Not a time: ${ms}`)
  }
  const year = String(date.getUTCFullYear()).padStart(4, '0')
  return `${year}-${twoDigits(date.getUTCMonth() + 1)}-${twoDigits(date.getUTCDate())}`
}

/** The time that a UTC clock shows at this instant, as `09:30`. */
export const utcTime = (ms: number): string => {
  const date = new Date(ms)
  return `${twoDigits(date.getUTCHours())}:${twoDigits(date.getUTCMinutes())}`
}

export const addDays = (day: Day, count: number): Day => utcDay(Date.parse(day) + count * DAY_MS)

/** Days since 1970. */
export const dayNumber = (day: Day): number => Date.parse(day) / DAY_MS

/** Negative when `to` comes first. */
export const daysBetween = (from: Day, to: Day): number => dayNumber(to) - dayNumber(from)

export const dayCount = ({ from, to }: DayRange): number => Math.max(0, daysBetween(from, to) + 1)

export const eachDay = (range: DayRange): Day[] => {
  const first = Date.parse(range.from)
  return Array.from({ length: dayCount(range) }, (_, index) => utcDay(first + index * DAY_MS))
}

export const earlierDay = (a: Day, b: Day): Day => (a < b ? a : b)

export const laterDay = (a: Day, b: Day): Day => (a > b ? a : b)

export const rangesMeet = (a: DayRange, b: DayRange): boolean => a.from <= b.to && b.from <= a.to

/** 1 is Monday and 7 is Sunday. */
export const weekdayOf = (day: Day): number => new Date(day).getUTCDay() || 7

/** The whole month of this day, or the month `shift` months from it. */
export const monthOf = (day: Day, shift = 0): DayRange => {
  const date = new Date(day)
  const year = date.getUTCFullYear()
  const month = date.getUTCMonth() + shift
  return { from: utcDay(Date.UTC(year, month, 1)), to: utcDay(Date.UTC(year, month + 1, 0)) }
}

/** Days that follow each other and read the same, with the first of their items. */
export interface DayRun<Item> extends DayRange {
  first: Item
}

/** Joins items that are in the order of their dates into runs. */
export const runsOf = <Item extends { date: Day }>(items: Item[], reading: (item: Item) => unknown): DayRun<Item>[] => {
  const runs: DayRun<Item>[] = []
  for (const item of items) {
    const run = runs.at(-1)
    if (run && reading(run.first) === reading(item) && daysBetween(run.to, item.date) === 1) {
      run.to = item.date
    } else {
      runs.push({ from: item.date, to: item.date, first: item })
    }
  }
  return runs
}
