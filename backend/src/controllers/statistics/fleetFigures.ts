import type { CarFigures, Stats } from '@rental/contract'
import {
  type Clock, type DayRange, type Days, earlierDay, indexesOf, longestIdleRun, ratioOf, type Returned, type Runs, soldOutDays, type StockUnit, sumOf,
  type Usage, usageOf, weekdayOf,
} from '@rental/rules'
import type { Slice, UnitEarnings } from '../../models/statistics/earnings'
import type { ModelHistory } from '../../models/statistics/fleetHistory'

type UsageFigures = Pick<Stats, 'booked_unit_days' | 'open_unit_days' | 'utilisation'>

interface FleetHistory {
  models: ModelHistory[]
  returned: (Returned & { id: string })[]
  turnedDown: { id: string, runs: Runs }[]
  earned: UnitEarnings[]
}

interface FleetFigures {
  /** Of any stretch of the period or of the one before. */
  usageIn: (range: DayRange) => UsageFigures
  panels: Pick<Stats, 'weekdays' | 'top_cars' | 'units' | 'sold_out' | 'idle_units'>
}

const byId = <Row extends { id: string }>(rows: Row[]): Map<string, Row> => new Map(rows.map((row) => [row.id, row]))

const sumBetween = (values: ArrayLike<number>, [start, after]: [number, number], step = 1): number => {
  let sum = 0
  for (let place = start; place < after; place += step) {
    sum += values[place] ?? 0
  }
  return sum
}

const usageBetween = (usages: Usage[], places: [number, number], step?: number): UsageFigures => {
  const booked_unit_days = sumOf(usages, ({ booked }) => sumBetween(booked, places, step))
  const open_unit_days = sumOf(usages, ({ open }) => sumBetween(open, places, step))
  return { booked_unit_days, open_unit_days, utilisation: ratioOf(booked_unit_days, open_unit_days) }
}

const mostEarned = (a: { earnings: number }, b: { earnings: number }): number => b.earnings - a.earnings

/** All that follows from which unit was where on each day. `days` covers the slice and the period before it. */
export const fleetFigures = (history: FleetHistory, slice: Slice, days: Days, clock: Clock): FleetFigures => {
  const [returned, turnedDown, earned] = [byId(history.returned), byId(history.turnedDown), byId(history.earned)]
  const models = history.models.map((model) => ({ ...model, usage: usageOf(model, returned, days, clock) }))
  const usages = models.map((model) => model.usage)
  const places = indexesOf(days.dates, slice)
  const untilToday = { from: slice.from, to: earlierDay(slice.to, clock.today) }

  const unitRow = ({ id, plate, addedOn, retiredOn }: StockUnit, usage: Usage): Stats['units'] => {
    const { earnings = 0, rentals = 0, kilometres = 0 } = earned.get(id) ?? {}
    const booked_days = sumBetween(usage.held.get(id) ?? [], places)
    const wasInFleet = addedOn <= slice.to && (retiredOn === null || retiredOn > slice.from)
    return wasInFleet || rentals > 0 || booked_days > 0 ? [{ car_unit_id: id, plate, earnings, rentals, kilometres, booked_days }] : []
  }
  const cars = models.map((model) => ({ ...model, rows: model.units.flatMap((unit) => unitRow(unit, model.usage)) }))
    .filter(({ rows }) => rows.length > 0 || slice.carId)

  return {
    usageIn: (range) => usageBetween(usages, indexesOf(days.dates, range)),
    panels: {
      weekdays: [1, 2, 3, 4, 5, 6, 7].map((weekday) =>
        ({ weekday, ...usageBetween(usages, [places[0] + (weekday - weekdayOf(slice.from) + 7) % 7, places[1]], 7) })),
      top_cars: cars.map(({ car_model_id, make, model, year, photo, usage, rows }): CarFigures => ({
        car_model_id, make, model, year, photo, ...usageBetween([usage], places),
        earnings: sumOf(rows, (row) => row.earnings), rentals: sumOf(rows, (row) => row.rentals),
      })).sort(mostEarned),
      units: slice.carId ? cars.flatMap(({ rows }) => rows).sort(mostEarned) : [],
      sold_out: models.flatMap(({ car_model_id, usage }) => {
        const runs = turnedDown.get(car_model_id)?.runs
        return runs ? { car_model_id, ...soldOutDays(usage, runs, days, slice) } : []
      }).filter(({ requests }) => requests > 0).sort((a, b) => b.requests - a.requests),
      idle_units: models.flatMap(({ car_model_id, units, usage }) => units.flatMap((unit) => {
        const run = longestIdleRun(unit, usage, days, untilToday)
        return run ? { car_model_id, car_unit_id: unit.id, plate: unit.plate, ...run } : []
      })).sort((a, b) => b.days - a.days),
    },
  }
}
