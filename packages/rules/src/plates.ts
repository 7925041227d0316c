import { groupBy } from './groups'
import { asTyped } from './text'

/**
 * Two plates are the same when their keys are: their letters and digits, in capitals.
 * Accents stay, since `TÖL` and `TOL` are different districts.
 */
export const plateKey = (plate: string): string =>
  asTyped(plate).toUpperCase().replace(/[\ufe00-\ufe0f]|[^\p{L}\p{M}\p{N}]/gu, '')

/** The first plate that repeats an earlier one, or one of `takenKeys`. */
export const firstDuplicatePlate = (plates: string[], takenKeys: string[] = []): string | undefined => {
  const seen = new Set(takenKeys)
  return plates.find((plate) => seen.size === seen.add(plateKey(plate)).size)
}

/**
 * The other units that have each unit's plate, by its id; a unit with none is left out. Give it the units that are
 * not retired. Twins come from the first release, which told plates apart by their punctuation.
 */
export const findTwins = <Unit extends { id: string, plate: string }>(units: Unit[]): Map<string, Unit[]> => {
  const unitsByKey = groupBy(units, (unit) => plateKey(unit.plate))
  // A plate of punctuation alone names no car, so it is nobody's twin.
  unitsByKey.delete('')
  const groups = [...unitsByKey.values()].filter((group) => group.length > 1)
  return new Map(groups.flatMap((group) => group.map((unit) => [unit.id, group.filter((other) => other !== unit)])))
}
