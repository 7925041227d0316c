import { MINUTE_MS } from '../days'
import { ANSWER_WINDOW_MS } from '../lifecycle'

/** The states of a booking that was accepted once, whatever became of it. */
export const EVER_ACCEPTED_STATES = ['accepted', 'picked_up', 'returned', 'cancelled'] as const

/** Where one band of response times ends and the next begins, in minutes. The last ends when a request expires. */
export const RESPONSE_BAND_ENDS = [5, 15, 30, 45, ANSWER_WINDOW_MS / MINUTE_MS]

/** Null with nothing under the line: no data is not 0. */
export const ratioOf = (above: number, below: number): number | null => (below === 0 ? null : above / below)

export const sumOf = <Item>(items: readonly Item[], value: (item: Item) => number): number => items.reduce((sum, item) => sum + value(item), 0)
