import { describe, expect, test } from '@jest/globals'
import { atRiskIds, fits, obstaclesTo, planFor, unitOptions } from '../src'
import { accepted, at, block, clock, day, ended, override, pickedUp, request, stockOf, unit } from './fixtures'
import { oracleFor } from './oracle'

const makeRoom = (stock, want) => planFor(stock, want, clock, { makeRoom: true })
const plainly = (stock, want) => planFor(stock, want, clock, { makeRoom: false })
const twoUnits = (holds, fields = {}) => stockOf(['A', 'B'], { holds, ...fields })
const oneUnit = (holds, fields = {}) => stockOf(['A'], { holds, ...fields })

/** A plan with no caution. `moves` gives each moved booking's new unit. */
const onto = (unitId, moves = {}) => ({
  unitId,
  caution: null,
  moves: Object.entries(moves).map(([bookingId, toUnitId]) => ({ bookingId, toUnitId, atRisk: false })),
})

const elsewhere = ({ id, start, end }) => request(start, end, { id, limit: 'none', leavesUnit: true })
const until = ({ id, start, unitId }, end) => request(start, end, { id, unitId })

describe('making room for a request', () => {
  const want = request(at(1), at(4))
  const first = accepted('first', 'A', at(1), at(2))
  const onB = [accepted('second', 'B', at(2), at(3)), accepted('third', 'B', at(3), at(4))]
  const planWith = (holds, fields = {}) => makeRoom(twoUnits(holds, fields), want)
  const firstMoves = onto('A', { first: 'B' })
  const theOthersMove = onto('B', { second: 'A', third: 'A' })

  test('moves nothing where it fits as things stand', () => {
    expect(planWith([first])).toEqual(onto('B'))
  })

  test('moves one booking rather than two, and only when asked to', () => {
    expect(planWith([first, ...onB])).toEqual(firstMoves)
    expect(plainly(twoUnits([first, ...onB]), want)).toBeNull()
  })

  test('finds no plan when a day is full', () => {
    expect(planWith([first, ...onB], { overrides: [override(2, 1)] })).toBeNull()
  })

  test('leaves a car that is out where it is', () => {
    expect(planWith([pickedUp('first', 'A', at(0), at(2)), ...onB])).toEqual(theOthersMove)
  })

  test('may move a booking that has begun, but not onto the hours of a no-show', () => {
    const holds = [accepted('first', 'A', at(0, 8), at(2)), ...onB]
    expect(planWith([...holds, accepted('noShow', 'B', at(-1), at(0))])).toEqual(firstMoves)
    expect(planWith([...holds, accepted('noShow', 'B', at(-1), at(0, 9))])).toEqual(theOthersMove)
  })

  test('moves no direct booking onto the hours of an ended hold', () => {
    const begun = accepted('first', 'A', at(0, 8), at(2))
    const others = [ended('back', 'B', at(-1), at(0, 9)), ...onB]
    expect(planWith([begun, ...others])).toEqual(firstMoves)
    expect(planWith([{ ...begun, isDirect: true }, ...others])).toEqual(theOthersMove)
  })

  test('puts no other booking behind an overdue car, even if that leaves no plan', () => {
    const holds = [pickedUp('late', 'B', at(-2), at(-1)), first, ...onB]
    expect(planWith(holds)).toEqual({ ...theOthersMove, caution: 'overdue' })
    expect(planWith(holds, { blocks: [block('A', 3, 3)] })).toBeNull()
  })

  test('leaves bookings that are at risk already where they are', () => {
    const holds = [first, ...onB, accepted('underBlock', 'B', at(5), at(6))]
    expect(planWith(holds, { blocks: [block('B', 5, 5)] })).toEqual(firstMoves)
  })

  test('trades a chain of 300 interlocked bookings between two units when nothing less will do', () => {
    const chain = Array.from({ length: 300 }, (_, index) =>
      accepted(`link${index}`, 'BA'[index % 2], at(2 + index), at(4 + index)))
    const stock = twoUnits([pickedUp('out', 'A', at(0), at(2)), ...chain])
    const twoDays = request(at(1), at(3))
    const plan = makeRoom(stock, twoDays)
    expect(plan.moves.map((move) => move.bookingId)).toEqual(chain.map((link) => link.id))
    expect(oracleFor({ stock, want: twoDays, clock }).faultsOf(plan)).toEqual([])
  })

  test('does not offer days on which each unit is blocked in turn', () => {
    const stock = twoUnits([], { blocks: [block('A', 2, 2), block('B', 3, 3)] })
    const both = request(at(2, 9), at(3, 18))
    expect(obstaclesTo(stock, both, clock).days).toEqual([])
    expect([fits(stock, both, clock), makeRoom(stock, both)]).toEqual([false, null])
  })
})

describe('a caution', () => {
  const late = pickedUp('late', 'A', at(-2), at(0, 1))

  test('sends tomorrow’s renter to the unit that is not overdue', () => {
    expect(plainly(twoUnits([late]), request(at(1, 9), at(2, 9)))).toEqual(onto('B'))
  })

  test('stays with a plain accept, while a plan avoids an overdue car', () => {
    const stock = twoUnits([late, accepted('later', 'B', at(3), at(5))])
    const want = request(at(1, 9), at(4))
    expect(plainly(stock, want)).toEqual({ unitId: 'A', caution: 'overdue', moves: [] })
    expect(makeRoom(stock, want)).toEqual(onto('B', { later: 'A' }))
  })

  test('is worth a move where a car would go out on the day it returns', () => {
    const stock = twoUnits([pickedUp('out', 'A', at(0), at(1, 10)), accepted('later', 'B', at(3), at(5))])
    const want = request(at(1, 14), at(4))
    expect(plainly(stock, want)).toEqual({ unitId: 'A', caution: 'tight', moves: [] })
    expect(makeRoom(stock, want)).toEqual(onto('B', { later: 'A' }))
  })

  test('is kept where no plan avoids it', () => {
    const stock = twoUnits([pickedUp('out', 'A', at(0), at(1, 10))], { blocks: [block('B', 3, 3)] })
    expect(makeRoom(stock, request(at(1, 14), at(4)))).toEqual({ unitId: 'A', caution: 'tight', moves: [] })
  })
})

describe('the rescue of a booking at risk', () => {
  const late = pickedUp('late', 'A', at(-2), at(0, 1))
  const waiting = accepted('waiting', 'A', at(0, 12.5), at(5))

  test('gives it the free car, and moves the later booking to the overdue one', () => {
    const stock = twoUnits([late, waiting, accepted('later', 'B', at(3), at(6))])
    expect(atRiskIds(stock, clock)).toEqual(new Set(['waiting']))
    expect(unitOptions(stock, elsewhere(waiting), clock)).toEqual([])
    expect(makeRoom(stock, elsewhere(waiting))).toEqual(onto('B', { later: 'A' }))
  })

  test('says so when it puts a later booking at risk', () => {
    const stock = twoUnits([late, waiting, accepted('later', 'B', at(1, 9), at(6))])
    expect(makeRoom(stock, elsewhere(waiting)).moves).toEqual([{ bookingId: 'later', toUnitId: 'A', atRisk: true }])
  })

  test('never puts an earlier booking at risk', () => {
    const tomorrow = accepted('waiting', 'A', at(1, 12), at(5))
    const stock = twoUnits([late, tomorrow, accepted('earlier', 'B', at(1, 9), at(6))])
    expect(makeRoom(stock, elsewhere(tomorrow))).toBeNull()
  })

  test('takes it from under a block', () => {
    const blocked = accepted('blocked', 'A', at(2), at(5))
    const stock = twoUnits([blocked, accepted('other', 'B', at(4), at(6))], { blocks: [block('A', 2, 2)] })
    expect(atRiskIds(stock, clock)).toEqual(new Set(['blocked']))
    expect(makeRoom(stock, elsewhere(blocked))).toEqual(onto('B', { other: 'A' }))
  })

  test('is not needed for a no-show, or for a booking that starts after tomorrow', () => {
    const holds = [late, accepted('noShow', 'A', at(0, 2), at(0, 9)), accepted('later', 'A', at(2), at(3))]
    expect(atRiskIds(oneUnit(holds), clock)).toEqual(new Set())
  })
})

describe('a car that is out', () => {
  const out = pickedUp('out', 'A', at(-1, 10), at(2, 10))

  test('is extended without meeting itself, and moves the booking in its way', () => {
    expect(plainly(oneUnit([out]), until(out, at(4, 10)))).toEqual(onto('A'))
    const stock = twoUnits([out, accepted('next', 'A', at(3), at(5))])
    expect(makeRoom(stock, until(out, at(4, 10)))).toEqual(onto('A', { next: 'B' }))
  })

  test('is held to a block or a closed day only on the days that it adds', () => {
    const fitsWith = (fields) => fits(oneUnit([out], fields), until(out, at(4, 10)), clock)
    expect(fitsWith({ blocks: [block('A', 0, 2)], overrides: [override(2, 0)] })).toBe(true)
    expect(fitsWith({ blocks: [block('A', 2, 3)] })).toBe(false)
    expect(fitsWith({ overrides: [override(3, 0)] })).toBe(false)
  })

  test('is extended though its early pickup overlaps a no-show', () => {
    const early = pickedUp('early', 'A', at(-1, 9.5), at(2, 10))
    const stock = oneUnit([accepted('noShow', 'A', at(-2), at(-1, 10)), early])
    expect(fits(stock, until(early, at(4)), clock)).toBe(true)
  })

  test('is swapped while overdue only for a unit that is free to the end of today', () => {
    const late = pickedUp('late', 'A', at(-2), at(0, 1))
    const swap = { ...request(clock.now, late.end), id: 'late', limit: 'none', leavesUnit: true, unitId: 'B' }
    expect(plainly(twoUnits([late]), swap)).toEqual(onto('B'))
    expect(fits(twoUnits([late, pickedUp('other', 'B', at(-1), at(0, 13))]), swap, clock)).toBe(false)
    expect(makeRoom(twoUnits([late, accepted('tonight', 'B', at(0, 20), at(1))]), swap))
      .toEqual(onto('B', { tonight: 'A' }))
  })

  test('needs its turnaround after a swap before another booking gets it', () => {
    const swap = request(clock.now, out.end, { id: 'out', limit: 'none', leavesUnit: true, unitId: 'B' })
    const nextAt = (hour) => twoUnits([out, accepted('next', 'B', at(0, hour), at(1))], { turnaroundMinutes: 180 })
    expect([fits(nextAt(14), swap, clock), fits(nextAt(15), swap, clock)]).toEqual([false, true])
  })
})

describe('the undo of a return', () => {
  const back = ended('back', 'A', at(-2), at(-1))
  const undoUntil = (end) =>
    request(back.start, end, { id: 'back', limit: 'in_service', unitId: 'A', ignoresBlocks: true })

  test('takes the unit back under a block, and moves the booking that took it', () => {
    const stock = twoUnits([back, accepted('since', 'A', at(2), at(3))], { blocks: [block('A', 0, 0)] })
    expect(makeRoom({ ...stock, turnaroundMinutes: 180 }, undoUntil(at(5)))).toEqual(onto('A', { since: 'B' }))
  })

  test('is refused while the unit is out again, also after the booked end', () => {
    const stock = twoUnits([back, pickedUp('again', 'A', at(0, 11), at(3))])
    expect(fits(stock, undoUntil(at(0, 9)), clock)).toBe(false)
    expect(obstaclesTo(stock, undoUntil(at(0, 9)), clock).bookingIds).toEqual(['again'])
  })
})

describe('a direct booking', () => {
  const direct = (start, end) => request(start, end, { limit: 'in_service', clearOfEnded: true })

  test('takes a closed day', () => {
    expect(fits(oneUnit([], { overrides: [override(1, 0)] }), direct(at(1), at(2)), clock)).toBe(true)
  })

  test('may lie in the past, on a unit that nobody had then, whatever that unit does now', () => {
    const holds = [ended('before', 'A', at(-6), at(-4)), pickedUp('late', 'B', at(-1), at(0, 1))]
    const stock = stockOf(['A', unit('B', { addedOn: day(-1) })], { holds, blocks: [block('B', -9, null)] })
    expect(plainly(stock, direct(at(-5), at(-3)))).toEqual(onto('B'))
    expect(obstaclesTo(stock, direct(at(-5), at(-0.5)), clock).bookingIds).toEqual(['before', 'late'])
  })
})

describe('with a turnaround of three hours', () => {
  const morning = accepted('morning', 'A', at(1), at(2, 10))
  const withTurnaround = (holds, fields = {}) => oneUnit(holds, { turnaroundMinutes: 180, ...fields })

  test('a car goes out again on the day it returns, but no sooner than that', () => {
    const fitsAt = (hour) => fits(withTurnaround([morning]), request(at(2, hour), at(3)), clock)
    expect([fitsAt(12.9), fitsAt(13)]).toEqual([false, true])
  })

  test('the hours count across midnight, and after a return that has happened', () => {
    const night = accepted('night', 'A', at(1), at(1, 23))
    expect(fits(withTurnaround([night]), request(at(2, 1), at(3)), clock)).toBe(false)
    expect(fits(withTurnaround([ended('back', 'A', at(-1), at(0, 11))]), request(at(0, 13), at(3)), clock)).toBe(false)
  })

  test('a pair that is tight already stops neither other plans nor a change at the booking’s other end', () => {
    const noon = accepted('noon', 'A', at(2, 11), at(3))
    const longer = request(noon.start, at(4), { id: 'noon' })
    expect(plainly(withTurnaround([morning, noon]), longer)).toEqual({ unitId: 'A', caution: 'tight', moves: [] })
    const stock = twoUnits([morning, noon, accepted('later', 'B', at(4), at(5))], { turnaroundMinutes: 180 })
    expect(makeRoom(stock, request(at(3), at(6)))).toEqual(onto('B', { later: 'A' }))
  })

  test('new dates may not make a day that the booking has already any shorter', () => {
    const evening = accepted('evening', 'B', at(2, 14), at(3))
    const stock = twoUnits([morning, evening], { turnaroundMinutes: 180, overrides: [override(2, 1)] })
    const endingAt = (hour) => request(morning.start, at(2, hour), { id: 'morning' })
    expect(fits(stock, endingAt(11), clock)).toBe(true)
    expect(obstaclesTo(stock, endingAt(12), clock).days).toEqual([day(2)])
  })
})

describe('a refusal', () => {
  const morning = accepted('morning', 'A', at(1), at(2, 10))

  test('names the changeover when only the whole-day rule stands in the way', () => {
    expect(obstaclesTo(oneUnit([morning]), request(at(2, 14), at(4)), clock))
      .toEqual({ days: [day(2)], bookingIds: [], changeovers: [{ unitId: 'A', backAt: at(2, 10) }] })
  })

  test('gives the request’s own end as the return when the other booking comes after it', () => {
    const stock = oneUnit([accepted('evening', 'A', at(2, 18), at(4))])
    expect(obstaclesTo(stock, request(at(1), at(2, 9)), clock).changeovers).toEqual([{ unitId: 'A', backAt: at(2, 9) }])
  })

  test('names a changeover between two other bookings that would free a unit', () => {
    const stock = twoUnits([morning, accepted('evening', 'B', at(2, 18), at(4))])
    expect(obstaclesTo(stock, request(at(1), at(4)), clock).changeovers).toEqual([{ unitId: 'A', backAt: at(2, 10) }])
  })

  test('names the booking, and no changeover, when the hours overlap', () => {
    expect(obstaclesTo(oneUnit([morning]), request(at(2, 9), at(4)), clock))
      .toEqual({ days: [day(2)], bookingIds: ['morning'], changeovers: [] })
  })
})
