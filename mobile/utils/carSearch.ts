import type { FleetRow } from '@rental/contract'
import { plateKey } from '@rental/rules'

export const plateMatches = (plate: string, search: string): boolean => plateKey(plate).includes(plateKey(search))

/** Every word must be in the name, in any order. Case and spacing are ignored, as they are in plates. */
export const nameMatches = ({ make, model, year }: FleetRow, search: string): boolean =>
  search.split(/\s+/).every((word) => plateMatches(`${make}${model}${year}`.replaceAll('-', ''), word.replaceAll('-', '')))
