import { randomUUID } from 'node:crypto'
import { addDays, type Day, type DayRange, eachDay, plateKey } from '@rental/rules'
import type { Insertable } from 'kysely'
import type { AllotmentOverridesTable, CarModelsTable, CarUnitsTable, UnitBlocksTable } from '../../database/tables'
import { CATALOGUE, type CatalogueCar } from './catalogue'
import { LONGEST_LEAD_DAYS, type World } from './plan'

export interface SampleUnit {
  row: Insertable<CarUnitsTable> & { id: string }
  /** For each day, the instant until which it is spoken for: forever, or until a booking is cancelled. */
  takenUntil: Map<Day, number>
}

export interface SampleCar {
  row: Insertable<CarModelsTable> & CatalogueCar & { id: string }
  units: SampleUnit[]
  blocks: Insertable<UnitBlocksTable>[]
  overrides: Insertable<AllotmentOverridesTable>[]
}

const BLOCKS = [
  { reason: 'service', note: 'Oil change and tune-up', days: 1 },
  { reason: 'service', note: 'New tyres and brake pads', days: 2 },
  { reason: 'repair', note: 'Air conditioner', days: 3 },
  { reason: 'rented_outside', note: 'Wedding party', days: 2 },
  { reason: 'own_use', note: 'Family trip', days: 3 },
] as const

const OVERRIDE_NOTES = ['Kept for a hotel partner', 'Kept for walk-in customers']

export const takeDays = (unit: SampleUnit, days: Day[], until = Infinity): void =>
  days.forEach((day) => unit.takenUntil.set(day, until))

/** Whether the unit is in the fleet on all these days, and spoken for on none. */
export const isFreeOn = (unit: SampleUnit, days: Day[]): boolean =>
  days.every((day) => day >= unit.row.added_on && !unit.takenUntil.has(day))

/** Runs of days at uneven gaps, from `firstDay` to the last day that can be requested. */
const nowAndThen = ({ random, clock }: World, firstDay: Day, meanGap: number): Day[] => {
  const days: Day[] = []
  const horizon = addDays(clock.today, LONGEST_LEAD_DAYS)
  let day = addDays(firstDay, random.int(1, meanGap))
  while (day <= horizon) {
    days.push(day)
    day = addDays(day, random.int(7, 2 * meanGap))
  }
  return days
}

const lasting = (from: Day, days: number): DayRange => ({ from, to: addDays(from, days - 1) })

const createUnit = ({ random, businessId }: World, carId: string, number: number, addedOn: Day): SampleUnit => {
  const digits = 1001 + number * 7 + random.int(0, 6)
  const plate = `AB ${digits} ${random.pick([...'ABEFHJKNQ'])}${random.pick([...'ADEHNSUXY'])}`
  return {
    row: {
      id: randomUUID(),
      business_id: businessId,
      car_model_id: carId,
      plate,
      plate_key: plateKey(plate),
      added_on: addedOn,
    },
    takenUntil: new Map(),
  }
}

const blocksOf = (
  world: World,
  unit: SampleUnit,
): SampleCar['blocks'] => nowAndThen(world, unit.row.added_on, 80).map((from) => {
  const { days, ...block } = world.random.pick(BLOCKS)
  const range = lasting(from, days)
  takeDays(unit, eachDay(range))
  return {
    ...block,
    business_id: world.businessId,
    car_model_id: unit.row.car_model_id,
    car_unit_id: unit.row.id,
    first_day: from,
    last_day: range.to,
  }
})

/** Each override opens one unit fewer than the model has, and `closed` is the one that stays at home. */
const overridesOf = (
  world: World,
  closed: SampleUnit,
  openUnits: number,
): SampleCar['overrides'] => nowAndThen(world, world.openedOn, 40).flatMap((from) => {
  const days = eachDay(lasting(from, world.random.int(2, 4)))
  const note = world.random.pick(OVERRIDE_NOTES)
  takeDays(closed, days)
  return days.map((date) => ({
    business_id: world.businessId,
    car_model_id: closed.row.car_model_id,
    date,
    open_units: openUnits,
    note,
  }))
})

/**
 * A model's first unit is there from the start and never blocked, so no day is closed to requests.
 * Its last may be bought later.
 */
export const createFleet = (world: World): SampleCar[] => {
  const { random, clock, openedOn } = world
  let unitNumber = 0
  return world.units.map((count, index) => {
    const id = randomUUID()
    const newestYear = Math.min(Number(openedOn.slice(0, 4)), Number(clock.today.slice(0, 4)) - 1)
    const year = newestYear - 2 * Math.floor(index / CATALOGUE.length) - index % 2
    const units = Array.from({ length: count }, (_, place) => {
      const boughtLater = place > 1 && place === count - 1 && random.chance(0.5)
      const addedOn = addDays(openedOn, boughtLater ? random.int(1, world.historyDays / 2) : 0)
      return createUnit(world, id, unitNumber++, addedOn)
    })
    const last = units.slice(1).at(-1)
    return {
      row: {
        ...CATALOGUE[index % CATALOGUE.length] as CatalogueCar,
        id,
        business_id: world.businessId,
        year,
        photos: world.photos?.slice(index, index + 1) ?? [],
      },
      units,
      blocks: units.slice(1).flatMap((unit) => blocksOf(world, unit)),
      overrides: last ? overridesOf(world, last, count - 1) : [],
    }
  })
}
