import { type Day, dayNumber, dayOfNumber } from '../days'
import { groupBy } from '../groups'
import type { Hold } from '../holds'
import type { Stock } from '../stock'
import type { StockRecords } from './fleet'

// A blocked unit counts as in service on the days that it was out. A run of days does not tell when the unit was handed
// over, so the few ended holds that meet a block are needed whole.

export interface UnitDay {
  unitId: string
  day: Day
}

/** The last days of the runs that meet a block of their unit. */
export const endsUnderBlocks = (models: Stock[], endedRuns: StockRecords['endedRuns']): UnitDay[] => {
  const blocksOf = groupBy(models.flatMap((model) => model.blocks), (block) => block.unitId)
  return endedRuns.flatMap(({ id, firsts, lasts }) => {
    const ends = new Set<number>()
    for (const block of blocksOf.get(id) ?? []) {
      const [from, to] = [dayNumber(block.from), block.to === null ? Infinity : dayNumber(block.to)]
      for (let run = 0; run < lasts.length; run += 1) {
        const last = lasts[run] ?? 0
        if (last >= from && (firsts[run] ?? 0) <= to) {
          ends.add(last)
        }
      }
    }
    return [...ends].map((last) => ({ unitId: id, day: dayOfNumber(last) }))
  })
}

/** The models, each with those of these holds that are its units'. */
export const withEnded = <Model extends Stock>(models: Model[], ended: Hold[]): Model[] => {
  const endedOf = groupBy(ended, (hold) => hold.unitId)
  return models.map((model) =>
    ({ ...model, holds: model.holds.concat(model.units.flatMap((unit) => endedOf.get(unit.id) ?? [])) }))
}
