import fc from 'fast-check'
import { HALF_HOUR, HOUR } from './time'

/** Seeded choices, drawn as a game goes, so that each can depend on what has happened. */
export const diceOf = (seed) => {
  const [numbers] = fc.sample(fc.infiniteStream(fc.noBias(fc.nat())), { seed, numRuns: 1 })
  const between = (least, most) => least + numbers.next().value % (most - least + 1)
  const pick = (items) => items[between(0, Math.max(0, items.length - 1))]
  return {
    between,
    pick,
    chance: (percent) => between(0, 99) < percent,
    /** A length of time, in milliseconds. */
    hours: (least, most) => between(least * HOUR / HALF_HOUR, most * HOUR / HALF_HOUR) * HALF_HOUR,
    weighted: (weights) => pick(Object.entries(weights).flatMap(([name, weight]) => Array(weight).fill(name))),
  }
}
