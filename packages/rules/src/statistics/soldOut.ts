import { type Day, dayOfNumber } from '../days'
import { heldStay, isLive, type Stay } from '../holds'
import { bookedPerDay, openAndBooked, type Stock } from '../stock'
import type { Clock } from '../zones'
import { byId, type UsedFleet, type UsedModel } from './fleet'
import { mostFirst, sumOf } from './sums'
import { type DayRuns, eachDayOfRuns, type ListedDays, listDays } from './usage'

/** Sold-out days of one model, and the number of rejected or expired requests that had asked for them. */
export interface SoldOut {
  car_model_id: string
  dates: Day[]
  requests: number
}

const isSoldOut = (open = 0, booked = 0): boolean => open > 0 && booked >= open

/** The sold-out days that some of the requests had asked for, and the indexes of those requests. */
const askedFor = (soldOut: boolean[], turnedAway: DayRuns, days: ListedDays): { dates: Day[], runs: number[] } => {
  const asked = new Uint8Array(days.dates.length)
  const runs = new Set<number>()
  eachDayOfRuns(turnedAway, days, (index, run) => {
    if (soldOut[index]) {
      asked[index] = 1
      runs.add(run)
    }
  })
  return { dates: days.dates.filter((_, index) => asked[index]), runs: [...runs] }
}

/** Ended holds with their times, in epoch milliseconds. */
export interface StayRuns extends DayRuns {
  starts: number[]
  ends: number[]
}

/** What is stored about a period's sold-out days. An `id` is a model's. */
export interface SoldOutRecords {
  turnedAway: (DayRuns & { id: string })[]
  /** Needed only with a turnaround: without one, each ended hold takes a unit for the day. */
  endedStays: (StayRuns & { id: string })[]
}

const staysOf = ({ firsts, lasts, starts, ends }: StayRuns): Stay[] => starts.map((start, run) =>
  ({ start, end: ends[run] ?? start, from: dayOfNumber(firsts[run] ?? 0), to: dayOfNumber(lasts[run] ?? 0) }))

/** What the calendar's `booked` would be on each day if ended holds counted as live ones do. */
const bookedWithEnded = (model: UsedModel, ended: StayRuns | undefined, days: ListedDays, clock: Clock): number[] => {
  const { holds, usage, turnaroundMinutes } = model
  if (!ended) {
    return usage.calendar.booked.map((booked, index) => booked + (usage.ended[index] ?? 0))
  }
  const liveStays = holds.filter(isLive).map((hold) => heldStay(hold, clock))
  return bookedPerDay(liveStays.concat(staysOf(ended)), days.dates, turnaroundMinutes)
}

/**
 * Of a period's days, for each model that has any; most requests first. A past day is judged with the holds that have
 * ended since.
 */
export const soldOutRows = ({ models, days }: UsedFleet, records: SoldOutRecords, clock: Clock): SoldOut[] => {
  const requestsFor = byId(records.turnedAway)
  const endedOf = byId(records.endedStays)
  return models.flatMap((model) => {
    const requests = requestsFor.get(model.car_model_id)
    if (!requests) {
      return []
    }
    const bookedThen = bookedWithEnded(model, endedOf.get(model.car_model_id), days, clock)
    const { open, booked } = model.usage.calendar
    const soldOut = days.dates.map((date, index) =>
      isSoldOut(open[index], (date < clock.today ? bookedThen : booked)[index]))
    const { dates, runs } = askedFor(soldOut, requests, days)
    return runs.length > 0 ? { car_model_id: model.car_model_id, dates, requests: runs.length } : []
  }).sort(mostFirst('requests'))
}

/** A model's turned-away requests with what each would have earned, and its stock on their days from today on. */
export interface ModelAhead extends Stock, DayRuns {
  car_model_id: string
  nets: number[]
}

/** Of the days from today on, for each model that has any; highest net first. */
export const soldOutAhead = (models: ModelAhead[], clock: Clock): (SoldOut & { net: number })[] => {
  const lastDay = models.flatMap((model) => model.lasts).reduce((a, b) => Math.max(a, b), 0)
  const days = listDays({ from: clock.today, to: dayOfNumber(lastDay) })
  return models.filter((model) => model.nets.length > 0).flatMap((model) => {
    const { open, booked } = openAndBooked(model, days.dates, clock)
    const soldOut = open.map((units, index) => isSoldOut(units, booked[index]))
    const { dates, runs } = askedFor(soldOut, model, days)
    const net = sumOf(runs, (run) => model.nets[run] ?? 0)
    return runs.length > 0 ? { car_model_id: model.car_model_id, dates, requests: runs.length, net } : []
  }).sort(mostFirst('net'))
}
