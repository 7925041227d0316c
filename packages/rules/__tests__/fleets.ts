import fc from 'fast-check'
import { HOUR_MS } from '../src'
import { accepted, at, block, clock, day, override, pickedUp, request, stockOf, unit } from './fixtures'

const between = (min, max) => fc.noBias(fc.integer({ min, max }))
const sometimes = (arbitrary, oneIn) => fc.tuple(between(1, oneIn), arbitrary).map(([roll, value]) => (roll === 1 ? [value] : []))

/** Times are in quarter days, so that bookings often meet end to start, at midnight and at this very instant. */
const QUARTER_MS = 6 * HOUR_MS

const smallUnit = fc.record({
  firstStart: between(-8, 8),
  bookings: fc.array(fc.record({ length: between(1, 9), gap: between(0, 12) }), { minLength: 1, maxLength: 3 }),
  isOut: fc.boolean(),
  blocks: sometimes(fc.record({ from: between(-1, 7), days: fc.option(between(0, 2)) }), 3),
})

const holdsOf = (unitId, { firstStart, bookings, isOut }) => {
  let next = at(0) + firstStart * QUARTER_MS
  return bookings.map(({ length, gap }, index) => {
    const start = next
    next += (length + gap) * QUARTER_MS
    const make = index === 0 && isOut && start <= clock.now ? pickedUp : accepted
    return make(`${unitId}${index}`, unitId, start, start + length * QUARTER_MS)
  })
}

/** Up to four units, with blocks, overrides, a retired unit, no-shows, and cars that are out or overdue. */
export const smallCase = fc.record({
  units: fc.array(smallUnit, { minLength: 2, maxLength: 4 }),
  retired: sometimes(fc.constant(unit('retired', { retiredOn: day(0) })), 4),
  overrides: sometimes(fc.tuple(between(0, 6), between(0, 4)), 8),
  start: between(1, 16),
  length: between(2, 14),
}).map(({ units, retired, overrides, start, length }) => ({
  stock: stockOf([...retired, ...units.map((_, index) => 'ABCD'[index])], {
    holds: units.flatMap((each, index) => holdsOf('ABCD'[index], each)),
    blocks: units.flatMap((each, index) => each.blocks.map(({ from, days }) => block('ABCD'[index], from, days === null ? null : from + days))),
    overrides: overrides.map(([offset, openUnits]) => override(offset, openUnits)),
  }),
  wanted: request(at(0) + start * QUARTER_MS, at(0) + (start + length) * QUARTER_MS),
}))

/**
 * A fleet in which the request is known to fit. Each unit is filled with bookings, one of which is the request;
 * that one is taken out, and the rest are dealt at random to units that are idle at their start.
 */
export const shuffledFleet = (seed, { units, perUnit, longestDays, idlePercent, requestDays }) => {
  const rolls = fc.sample(between(0, 9999), { seed, numRuns: 4 * units * (perUnit + 1) })
  const roll = (count) => rolls.pop() % count
  const ids = Array.from({ length: units }, (_, index) => `U${index}`)
  const idleFrom = new Map(ids.map((id) => [id, roll(longestDays)]))
  const holds = ids.filter((id) => idleFrom.get(id) > 0).map((id) => pickedUp(`out${id}`, id, at(-1), at(idleFrom.get(id))))
  const rentals = ids.flatMap((id, unitIndex) => {
    let to = idleFrom.get(id)
    return Array.from({ length: perUnit }, (_, index) => {
      const isRequest = unitIndex === 0 && index === 2
      const from = to + (roll(100) < idlePercent ? 1 : 0)
      to = from + (isRequest ? requestDays : 1 + roll(longestDays))
      return { from, to, isRequest }
    })
  }).sort((a, b) => a.from - b.from)
  rentals.filter(({ isRequest }) => !isRequest).forEach(({ from, to }, index) => {
    const idle = ids.filter((id) => idleFrom.get(id) <= from)
    const id = idle[roll(idle.length)]
    idleFrom.set(id, to)
    holds.push(accepted(`b${index}`, id, at(from), at(to)))
  })
  const { from, to } = rentals.find(({ isRequest }) => isRequest)
  return { stock: stockOf(ids, { holds }), wanted: request(at(from), at(to)) }
}
