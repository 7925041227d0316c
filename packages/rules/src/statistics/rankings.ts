import type { Day } from '../days'
import { groupBy } from '../groups'
import {
  type CountedFleet, type CountedModel, type CountedUnit, type ModelHistory, type UnitFigures, usageBetween,
  type UsageFigures, type Yield, yieldOf,
} from './fleet'
import { mostFirst } from './sums'
import { type IdleRun, type ListedDays, longestIdleRun } from './usage'

// Rows are put together with `assign`: spreading several objects into one is many times slower.

/** What a row was in the compared period. The ratios are null for a car that was not in the fleet then. */
interface Earlier {
  previous_earnings: number
  previous_rentals: number
  previous_earnings_per_unit_day: number | null
  previous_utilisation: number | null
}

interface UnitName {
  car_model_id: string
  car_unit_id: string
  plate: string
}

type CarName = Pick<ModelHistory, 'car_model_id' | 'make' | 'model' | 'year' | 'photo'>

export type CarRow = CarName & Yield & UsageFigures & Earlier

export type UnitRow = UnitName & UnitFigures & Earlier & { previous_kilometres: number }

const asEarlier = (figures?: Yield & { utilisation: number | null }): Earlier => ({
  previous_earnings: figures?.earnings ?? 0,
  previous_rentals: figures?.rentals ?? 0,
  previous_earnings_per_unit_day: figures?.earnings_per_unit_day ?? null,
  previous_utilisation: figures?.utilisation ?? null,
})

const nameOf = ({ car_model_id }: CountedModel, { unit }: CountedUnit): UnitName =>
  ({ car_model_id, car_unit_id: unit.id, plate: unit.plate })

const figuresOf = (model: CountedModel, { dates }: ListedDays): Yield & UsageFigures =>
  Object.assign(yieldOf(model.counted), usageBetween([model], [0, dates.length]))

/** These models, by earnings. */
export const carRows = (models: CountedModel[], days: ListedDays, before: CountedFleet): CarRow[] => {
  const earlier = new Map(before.models.map((model) => [model.car_model_id, figuresOf(model, before.days)]))
  return models.map((counted) => {
    const { car_model_id, make, model, year, photo } = counted
    const name = { car_model_id, make, model, year, photo }
    return Object.assign(name, figuresOf(counted, days), asEarlier(earlier.get(car_model_id)))
  }).sort(mostFirst('earnings'))
}

/** The units that took part in the period, by earnings. */
export const unitRows = ({ models }: CountedFleet, before: CountedFleet): UnitRow[] => {
  const unitsBefore = before.models.flatMap((model) => model.counted)
  const earlier = new Map(unitsBefore.map(({ unit, figures }) => [unit.id, figures]))
  const rowOf = (model: CountedModel, counted: CountedUnit): UnitRow => {
    const figures = earlier.get(counted.unit.id)
    const previous_kilometres = figures?.kilometres ?? 0
    return Object.assign(nameOf(model, counted), counted.figures, asEarlier(figures), { previous_kilometres })
  }
  return models
    .flatMap((model) => model.counted.filter((unit) => unit.tookPart).map((unit) => rowOf(model, unit)))
    .sort(mostFirst('earnings'))
}

/** The units that stood for `IDLE_DAYS` or more, the longest first. */
export const idleRows = ({ models, days }: CountedFleet, today: Day): (UnitName & IdleRun)[] =>
  models.flatMap((model) => {
    const blocks = groupBy(model.blocks, (block) => block.unitId)
    return model.counted.flatMap((counted) => {
      const run = longestIdleRun(counted.unit, blocks.get(counted.unit.id) ?? [], model.usage, days, today)
      return run ? Object.assign(nameOf(model, counted), run) : []
    })
  }).sort(mostFirst('days'))
