import { remembering } from './remembering'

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

/** Days since 1970. Rounding changes no value, but lets the engine keep it as a small integer. */
export const dayNumber = remembering((day: Day): number => Math.round(Date.parse(day) / DAY_MS))

/** The reverse. Calendars and searches ask for the same few days over and over. */
export const dayOfNumber = remembering((number: number): Day => new Date(number * DAY_MS).toISOString().slice(0, -14))

/** The day that a UTC clock shows at this instant. */
export const utcDay = (ms: number): Day => dayOfNumber(Math.floor(ms / DAY_MS))

/** The time that a UTC clock shows at this instant, as `09:30`. */
export const utcTime = (ms: number): string => {
  const date = new Date(ms)
  return `${twoDigits(date.getUTCHours())}:${twoDigits(date.getUTCMinutes())}`
}

export const addDays = (day: Day, count: number): Day => dayOfNumber(dayNumber(day) + count)

/** Negative when `to` comes first. */
export const daysBetween = (from: Day, to: Day): number => dayNumber(to) - dayNumber(from)

export const dayCount = ({ from, to }: DayRange): number => Math.max(0, daysBetween(from, to) + 1)

export const eachDay = (range: DayRange): Day[] => {
  const days: Day[] = []
  for (let number = dayNumber(range.from), last = dayNumber(range.to); number <= last; number += 1) {
    days.push(dayOfNumber(number))
  }
  return days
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
