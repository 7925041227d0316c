import type { Car, FleetRow } from '@rental/contract'
import { foldText } from '@rental/rules'

type Named = Pick<FleetRow, 'make' | 'model'> & { year?: number }

export const plateMatches = (plate: string, search: string): boolean => foldText(plate).includes(foldText(search))

/** Every word must be in the name, in any order, whatever its case, accents or punctuation. */
export const nameMatches = ({ make, model, year }: Named, search: string): boolean => {
  const name = foldText(`${make}${model}${year ?? ''}`)
  return search.split(/\s+/).every((word) => name.includes(foldText(word)))
}

export const carMatches = (car: Car, search: string): boolean =>
  nameMatches(car, search) || car.units.some((unit) => unit.status !== 'retired' && plateMatches(unit.plate, search))
