import type { Day } from '@rental/rules'

/** Each of these models on each of these days, which are in order. */
export interface Cells {
  carIds: string[]
  dates: Day[]
}
