import fc from 'fast-check'
import { addDays, clockAt, daysTouched, HOUR_MS, startOfDay } from '../src'
import { accepted, at, pickedUp, request, stockOf, TODAY, unit } from './fixtures'

export const between = (min, max) => fc.noBias(fc.integer({ min, max }))
const oneOf = (...values) => fc.noBias(fc.constantFrom(...values))
const sometimes = (arbitrary, oneIn) =>
  fc.tuple(between(1, oneIn), arbitrary).map(([roll, value]) => (roll === 1 ? [value] : []))

/** Times are in quarter days, so that bookings often meet end to start, at midnight and at this very instant. */
const QUARTER_MS = 6 * HOUR_MS

/** Noon in Jakarta; in Santiago, two days before a midnight is skipped; and in London, before an hour is repeated. */
const CLOCKS = [[TODAY, 'Asia/Jakarta'], ['2027-09-03', 'America/Santiago'], ['2027-10-30', 'Europe/London']]
  .map(([today, zone]) => clockAt(startOfDay(today, zone) + 2 * QUARTER_MS, zone))

const smallUnit = fc.record({
  firstStart: between(-10, 6),
  bookings: fc.array(fc.record({ length: between(1, 9), gap: between(0, 9) }), { minLength: 1, maxLength: 3 }),
  firstState: oneOf('accepted', 'picked_up', 'picked_up', 'ended'),
  isDirect: oneOf(false, false, true),
  blocks: sometimes(fc.record({ from: between(-1, 7), days: oneOf(0, 0, 1, 2, null) }), 4),
})

const stayAt = (clock, first, length) => {
  const span = { start: clock.now + first * QUARTER_MS, end: clock.now + (first + length) * QUARTER_MS }
  return { ...span, ...daysTouched(span, clock.zone) }
}

const holdsOf = (clock, unitId, { firstStart, bookings, firstState, isDirect }) => {
  let next = firstStart
  return bookings.map(({ length, gap }, index) => {
    const first = next
    next += length + gap
    const state = index === 0 && first < 0 ? firstState : 'accepted'
    const stay = stayAt(clock, first, state === 'ended' ? Math.min(length, -first) : length)
    const outAt = state === 'accepted' ? null : stay.start
    return { id: `${unitId}${index}`, unitId, state, outAt, isDirect, ...stay }
  })
}

/** What each write asks of the planner. Those that change a booking give nothing if the stock has none of its kind. */
const WANTS = {
  accept: ({ clock, start, length }) => ({ id: 'new', limit: 'open', ...stayAt(clock, start - 1, length + 1) }),
  named: (roll) => ({ ...WANTS.accept(roll), unitId: 'A' }),
  direct: ({ clock, start, length }) =>
    ({ id: 'new', limit: 'in_service', clearOfEnded: true, ...stayAt(clock, start - 9, length) }),
  changeUnit: ({ pick, movable }) => pick(movable, () => ({ limit: 'none', leavesUnit: true })),
  newDates: ({ pick, movable, clock, start, length }) => pick(movable, (hold) => {
    const first = Math.max(0, (hold.start - clock.now) / QUARTER_MS + (start % 5) - 2)
    return { limit: 'open', ...stayAt(clock, first, length) }
  }),
  extend: ({ pick, out, clock, length }) => pick(out, (hold) => {
    const { end, to } = stayAt(clock, 0, length)
    return { limit: 'open', unitId: hold.unitId, end, to }
  }),
  swap: ({ pick, out, clock, start }) => pick(out, () =>
    ({ limit: 'none', leavesUnit: true, start: clock.now, from: clock.today, unitId: start % 2 ? 'A' : 'B' })),
  undo: ({ pick, returned, clock, length }) => pick(returned, (hold) => {
    const { end, to } = stayAt(clock, 0, length)
    return { limit: 'in_service', unitId: hold.unitId, ignoresBlocks: true, end, to }
  }),
}

const wantOf = (kind, holds, roll) => WANTS[kind]({
  ...roll,
  movable: holds.filter((hold) => hold.state === 'accepted' && hold.end > roll.clock.now),
  out: holds.filter((hold) => hold.state === 'picked_up'),
  returned: holds.filter((hold) => hold.state === 'ended'),
  pick: (among, change) => {
    const hold = among[roll.which % among.length]
    const { id, start, end, from, to, isDirect } = hold ?? {}
    return hold && { id, start, end, from, to, clearOfEnded: isDirect, ...change(hold) }
  },
})

export const WANT_KINDS = Object.keys(WANTS)

/**
 * Up to four units, with blocks, overrides, a retired unit, no-shows, cars that are out, overdue or back, and pairs
 * that are tight already; and a write of one of these kinds.
 */
export const smallCase = (...kinds) => fc.record({
  kind: oneOf(...kinds),
  clock: oneOf(...CLOCKS),
  turnaroundMinutes: oneOf(null, null, null, 0, 180, 420, 1440),
  units: fc.array(smallUnit, { minLength: 2, maxLength: 4 }),
  retired: sometimes(fc.constant('retired'), 4),
  overrides: sometimes(fc.tuple(between(0, 6), between(0, 4)), 8),
  start: between(0, 14),
  length: between(1, 12),
  which: between(0, 11),
}).map(({ kind, turnaroundMinutes, units, retired, overrides, ...roll }) => {
  const { clock } = roll
  const day = (offset) => addDays(clock.today, offset)
  const ids = units.map((_, index) => 'ABCD'[index])
  const holds = units.flatMap((each, index) => holdsOf(clock, ids[index], each))
  const stock = stockOf([...retired.map((id) => unit(id, { retiredOn: clock.today })), ...ids], {
    holds,
    turnaroundMinutes,
    blocks: units.flatMap((each, index) => each.blocks.map(({ from, days }) =>
      ({ unitId: ids[index], from: day(from), to: days === null ? null : day(from + days) }))),
    overrides: overrides.map(([offset, openUnits]) => ({ date: day(offset), openUnits, note: null })),
  })
  return { stock, want: wantOf(kind, holds, roll), clock }
}).filter(({ want }) => want !== undefined)

/**
 * A fleet in which the request is known to fit. Each unit is filled with bookings, one of which is the request;
 * that one is taken out, and the rest are dealt at random to units that are idle at their start.
 */
export const shuffledFleet = (seed, { units, perUnit, longestDays, idlePercent, requestDays }) => {
  const rolls = fc.sample(between(0, 9999), { seed, numRuns: 4 * units * (perUnit + 1) })
  const roll = (count) => rolls.pop() % count
  const ids = Array.from({ length: units }, (_, index) => `U${index}`)
  const idleFrom = new Map(ids.map((id) => [id, roll(longestDays)]))
  const holds = ids.filter((id) => idleFrom.get(id) > 0)
    .map((id) => pickedUp(`out${id}`, id, at(-1), at(idleFrom.get(id))))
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
  return { stock: stockOf(ids, { holds }), want: request(at(from), at(to)) }
}
