import type { Day, DayRange } from '../days'
import type { Indexes, Stock, StockUnit } from '../stock'
import type { Clock } from '../zones'
import { ratioOf, sumOf } from './sums'
import { type DayRuns, fleetIndexes, type ListedDays, listDays, sumBetween, type Usage, usageOf } from './usage'

/** The bookings that were returned in a period on one unit. `kilometres` are those of their last holds. */
export interface UnitEarnings {
  id: string
  earnings: number
  fees: number
  rentals: number
  billed_days: number
  kilometres: number
}

/** One model with its stock on a period's days. */
export interface ModelHistory extends Stock {
  car_model_id: string
  make: string
  model: string
  year: number
  photo: string | null
}

/** What is stored about a fleet's stock in a period, and maybe on more days. An `id` is a unit's. */
export interface StockRecords {
  models: ModelHistory[]
  endedRuns: (DayRuns & { id: string })[]
}

/** What is stored about a fleet's earnings in one period. An `id` is a unit's. */
export interface UnitRecords {
  unitEarnings: UnitEarnings[]
  /** What the period's returned bookings drove on units that they were swapped off. */
  beforeSwaps: { id: string, kilometres: number }[]
}

/** What a unit, a model or a fleet earned, and on how many days it could have. */
export interface Yield {
  earnings: number
  rentals: number
  fleet_unit_days: number
  earnings_per_unit_day: number | null
}

export interface UsageFigures {
  booked_unit_days: number
  open_unit_days: number
  utilisation: number | null
}

export interface UnitFigures extends Yield {
  booked_days: number
  kilometres: number
  /** Of its days in the fleet up to today, the share that was booked. */
  utilisation: number | null
}

export interface CountedUnit {
  unit: StockUnit
  figures: UnitFigures
  /** It was in the fleet in the period, or has a figure there all the same. */
  tookPart: boolean
}

export interface UsedModel extends ModelHistory {
  usage: Usage
}

/** A fleet with its use on each day of one period. */
export interface UsedFleet {
  days: ListedDays
  models: UsedModel[]
}

export interface CountedModel extends UsedModel {
  counted: CountedUnit[]
}

/** The same, with the figures of each unit. */
export interface CountedFleet extends UsedFleet {
  models: CountedModel[]
}

export const yieldOf = (units: CountedUnit[]): Yield => {
  const earnings = sumOf(units, ({ figures }) => figures.earnings)
  const unitDays = sumOf(units, ({ figures }) => figures.fleet_unit_days)
  return {
    earnings,
    rentals: sumOf(units, ({ figures }) => figures.rentals),
    fleet_unit_days: unitDays,
    earnings_per_unit_day: ratioOf(earnings, unitDays),
  }
}

/** Of some models, from one index of the days up to another; with a `step` of 7, on one day of the week. */
export const usageBetween = (models: UsedModel[], indexes: Indexes, step?: number): UsageFigures => {
  const booked = sumOf(models, ({ usage }) => sumBetween(usage.booked, indexes, step))
  const open = sumOf(models, ({ usage }) => sumBetween(usage.open, indexes, step))
  return { booked_unit_days: booked, open_unit_days: open, utilisation: ratioOf(booked, open) }
}

export const byId = <Row extends { id: string }>(rows: Row[]): Map<string, Row> =>
  new Map(rows.map((row) => [row.id, row]))

export const fleetUsage = (range: DayRange, records: StockRecords, clock: Clock): UsedFleet => {
  const days = listDays(range)
  const endedRuns = byId(records.endedRuns)
  return { days, models: records.models.map((model) => ({ usage: usageOf(model, endedRuns, days, clock), ...model })) }
}

export const countUnits = ({ days, models }: UsedFleet, records: UnitRecords, today: Day): CountedModel[] => {
  const unitEarnings = byId(records.unitEarnings)
  const beforeSwaps = byId(records.beforeSwaps)

  const countUnit = (unit: StockUnit, usage: Usage): CountedUnit => {
    const { earnings = 0, rentals = 0, kilometres: onLastHolds = 0 } = unitEarnings.get(unit.id) ?? {}
    const kilometres = onLastHolds + (beforeSwaps.get(unit.id)?.kilometres ?? 0)
    const held = usage.held.get(unit.id) ?? []
    const [first, after] = fleetIndexes(unit, days, today)
    const unitDays = after - first
    const bookedInFleet = sumBetween(held, [first, after])
    const bookedDays = sumBetween(held, [0, first]) + bookedInFleet + sumBetween(held, [after, days.dates.length])
    const wasInFleet = unit.addedOn <= days.to && (unit.retiredOn === null || unit.retiredOn > days.from)
    return {
      unit,
      tookPart: wasInFleet || rentals + bookedDays + kilometres > 0,
      figures: {
        earnings,
        rentals,
        kilometres,
        booked_days: bookedDays,
        fleet_unit_days: unitDays,
        earnings_per_unit_day: ratioOf(earnings, unitDays),
        utilisation: ratioOf(bookedInFleet, unitDays),
      },
    }
  }

  return models.map((model) => ({ counted: model.units.map((unit) => countUnit(unit, model.usage)), ...model }))
}
