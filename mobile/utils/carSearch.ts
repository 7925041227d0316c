import type { FleetRow } from '@rental/contract'
import { foldText } from '@rental/rules'

export const plateMatches = (plate: string, search: string): boolean => foldText(plate).includes(foldText(search))

/** Every word must be in the name, in any order, whatever its case, accents or punctuation. */
export const nameMatches = ({ make, model, year }: Pick<FleetRow, 'make' | 'model' | 'year'>, search: string): boolean => {
  const name = foldText(`${make}${model}${year}`)
  return search.split(/\s+/).every((word) => name.includes(foldText(word)))
}
