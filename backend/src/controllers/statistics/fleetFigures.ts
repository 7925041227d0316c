import type { CarFigures, Stats } from '@rental/contract'
import {
  type DayRange, type Days, daysBetween, earlierDay, longestIdleRun, ratioOf, soldOutDays, sumOf, type Usage, usageOf, weekdayOf,
} from '@rental/rules'
import { earningsByUnit, type Slice } from '../../models/earnings'
import { loadModels, type ModelHistory, returnedRuns, turnedDownRuns } from '../../models/fleetHistory'
import type { Scope } from '../../models/scope'

type UsageFigures = Pick<Stats, 'booked_unit_days' | 'open_unit_days' | 'utilisation'>

export interface FleetFigures {
  /** Of any stretch of the period or of the one before. */
  usageIn: (range: DayRange) => UsageFigures
  panels: Pick<Stats, 'weekdays' | 'top_cars' | 'units' | 'sold_out' | 'idle_units'>
}

const NOTHING_EARNED = { earnings: 0, rentals: 0, kilometres: 0 }

const placesOf = (days: Days, { from, to }: DayRange): number[] => {
  const first = daysBetween(days.from, from)
  return Array.from({ length: daysBetween(from, to) + 1 }, (_, index) => first + index)
}

const usageAt = ({ booked, open }: Pick<Usage, 'booked' | 'open'>, places: number[]): UsageFigures => {
  const booked_unit_days = sumOf(places, (place) => booked[place] ?? 0)
  const open_unit_days = sumOf(places, (place) => open[place] ?? 0)
  return { booked_unit_days, open_unit_days, utilisation: ratioOf(booked_unit_days, open_unit_days) }
}

const mostEarned = (a: { earnings: number }, b: { earnings: number }): number => b.earnings - a.earnings

/** All that follows from which unit was where on each day. `days` covers the slice and the period before it. */
export const readFleetFigures = async (scope: Scope, slice: Slice, days: Days): Promise<FleetFigures> => {
  const whole = { ...slice, from: days.from }
  const [histories, returned, turnedDown, earned] = await Promise.all([
    loadModels(scope, whole), returnedRuns(scope, whole), turnedDownRuns(scope, slice, days), earningsByUnit(scope, slice),
  ])
  const places = placesOf(days, slice)
  const models = histories.map((history) => ({ ...history, usage: usageOf(history, returned, days, scope.clock) }))
  const fleetOn = (figure: 'booked' | 'open'): number[] => days.dates.map((_, place) => sumOf(models, ({ usage }) => usage[figure][place] ?? 0))
  const fleet = { booked: fleetOn('booked'), open: fleetOn('open') }

  const unitsOf = ({ units, usage }: ModelHistory & { usage: Usage }): Stats['units'] => units.flatMap(({ id, plate, addedOn, retiredOn }) => {
    const held = usage.held.get(id)
    const row = { car_unit_id: id, plate, ...earned.get(id) ?? NOTHING_EARNED, booked_days: sumOf(places, (place) => held?.[place] ?? 0) }
    const wasInFleet = addedOn <= slice.to && (retiredOn === null || retiredOn > slice.from)
    return wasInFleet || row.rentals > 0 || row.booked_days > 0 ? row : []
  })
  const cars = models.map((model) => ({ model, units: unitsOf(model) })).filter(({ units }) => units.length > 0 || slice.carId)
  const untilToday = { from: slice.from, to: earlierDay(slice.to, scope.clock.today) }
  const firstWeekday = weekdayOf(days.from)

  return {
    usageIn: (range) => usageAt(fleet, placesOf(days, range)),
    panels: {
      weekdays: [1, 2, 3, 4, 5, 6, 7].map((weekday) => ({ weekday, ...usageAt(fleet, places.filter((place) => (firstWeekday + place) % 7 === weekday % 7)) })),
      top_cars: cars.map(({ model: { car_model_id, make, model, year, photo, usage }, units }): CarFigures => ({
        car_model_id, make, model, year, photo, ...usageAt(usage, places),
        earnings: sumOf(units, (unit) => unit.earnings), rentals: sumOf(units, (unit) => unit.rentals),
      })).sort(mostEarned),
      units: slice.carId ? cars.flatMap(({ units }) => units).sort(mostEarned) : [],
      sold_out: models.flatMap(({ car_model_id, usage }) => {
        const runs = turnedDown.get(car_model_id)
        return runs ? { car_model_id, ...soldOutDays(usage, runs, days, slice) } : []
      }).filter(({ requests }) => requests > 0).sort((a, b) => b.requests - a.requests),
      idle_units: models.flatMap((model) => model.units.flatMap((unit) => {
        const run = longestIdleRun(unit, model, model.usage, days, untilToday)
        return run ? { car_model_id: model.car_model_id, car_unit_id: unit.id, plate: unit.plate, ...run } : []
      })).sort((a, b) => b.days - a.days),
    },
  }
}
