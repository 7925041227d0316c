import type { Day, DayRange } from '../days'

/** Null with nothing under the line: no data is not 0. */
export const ratioOf = (above: number, below: number): number | null => (below === 0 ? null : above / below)

export const sumOf = <Item>(items: readonly Item[], value: (item: Item) => number): number =>
  items.reduce((sum, item) => sum + value(item), 0)

/** The sum of one figure over the rows whose day lies in the range. */
export const sumWithin = <Row extends { day: Day }>(
  rows: Row[],
  range: DayRange,
  value: (row: Row) => number,
): number => sumOf(rows, (row) => (row.day >= range.from && row.day <= range.to ? value(row) : 0))

/** For `sort`: the largest of one figure first. */
export const mostFirst = <Name extends string>(figure: Name) =>
  (a: Record<Name, number>, b: Record<Name, number>): number => b[figure] - a[figure]
