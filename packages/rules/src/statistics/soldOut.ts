import { addDays, type Day } from '../days'
import { heldStay } from '../holds'
import { bookedPerDay, type Stock, stockDays } from '../stock'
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

const isSoldOut = (open: number, booked: number): boolean => open > 0 && booked >= open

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

/** What the calendar's `booked` would be on each day if ended holds counted as live ones do. */
const bookedWithEnded = (model: UsedModel, days: ListedDays, clock: Clock): ArrayLike<number> => {
  const { holds, usage, endedStays, turnaroundMinutes } = model
  if (turnaroundMinutes === null) {
    return usage.calendar.map(({ booked }, index) => booked + (usage.ended[index] ?? 0))
  }
  const liveStays = holds.filter((hold) => hold.state !== 'ended').map((hold) => heldStay(hold, clock))
  return bookedPerDay([...liveStays, ...endedStays], days.dates, turnaroundMinutes)
}

/**
 * Of a period's days, for each model that has any; most requests first. A past day is judged with the holds that have
 * ended since. The `id` of the runs is a model's.
 */
export const soldOutRows = (
  { models, days }: UsedFleet,
  turnedAway: (DayRuns & { id: string })[],
  clock: Clock,
): SoldOut[] => {
  const requestsFor = byId(turnedAway)
  return models.flatMap((model) => {
    const requests = requestsFor.get(model.car_model_id)
    if (!requests) {
      return []
    }
    const bookedThen = bookedWithEnded(model, days, clock)
    const soldOut = model.usage.calendar.map(({ date, open, booked }, index) =>
      isSoldOut(open, date < clock.today ? bookedThen[index] ?? 0 : booked))
    const { dates, runs } = askedFor(soldOut, requests, days)
    return runs.length > 0 ? { car_model_id: model.car_model_id, dates, requests: runs.length } : []
  }).sort(mostFirst('requests'))
}

/** A model's turned-away requests with what each would have earned, and its stock on their days from today on. */
export interface ModelAhead extends Stock, DayRuns {
  car_model_id: string
  nets: number[]
}

/** Of the days from today on, for each model that has any; highest net first. The runs are counted from today. */
export const soldOutAhead = (models: ModelAhead[], clock: Clock): (SoldOut & { net: number })[] => {
  const lastIndex = models.flatMap((model) => model.lasts).reduce((a, b) => Math.max(a, b), 0)
  const days = listDays({ from: clock.today, to: addDays(clock.today, lastIndex) })
  return models.flatMap((model) => {
    const soldOut = stockDays(model, days, clock, days.dates).map(({ open, booked }) => isSoldOut(open, booked))
    const { dates, runs } = askedFor(soldOut, model, days)
    const net = sumOf(runs, (run) => model.nets[run] ?? 0)
    return runs.length > 0 ? { car_model_id: model.car_model_id, dates, requests: runs.length, net } : []
  }).sort(mostFirst('net'))
}
