import { expect, test } from '@jest/globals'
import fc from 'fast-check'
import { atRiskIds, fits, fullDays, planFor, rangesMeet, unitOptions } from '../src'
import { at, clock, request, stockOf } from './fixtures'
import { between, shuffledFleet, smallCase, WANT_KINDS } from './fleets'
import { oracleFor } from './oracle'

const makeRoom = ({ stock, want, clock: now }) => planFor(stock, want, now, { makeRoom: true })

/** The stock once a plan is carried out. */
const carriedOut = (stock, { id, start, end, from, to }, plan) => {
  const targets = new Map(plan.moves.map((move) => [move.bookingId, move.toUnitId]))
  const others = stock.holds
    .filter((hold) => hold.id !== id)
    .map((hold) => ({ ...hold, unitId: targets.get(hold.id) ?? hold.unitId }))
  const placed = { id, start, end, from, to, unitId: plan.unitId, state: 'accepted', outAt: null }
  return { ...stock, holds: [...others, placed] }
}

const sameDayPairs = ({ holds }) =>
  holds.flatMap((a, index) => holds.slice(0, index).filter((b) => a.unitId === b.unitId && rangesMeet(a, b)))

test.each(WANT_KINDS)('%s: the full days and the units that fit plainly follow their definitions', (kind) => {
  fc.assert(fc.property(smallCase(kind), (each) => {
    const { stock, want } = each
    const oracle = oracleFor(each)
    const unitIds = unitOptions(stock, want, each.clock).map(({ unit }) => unit.id)
    const plain = planFor(stock, want, each.clock, { makeRoom: false })
    expect(fullDays(stock, want, each.clock)).toEqual(oracle.fullDays())
    expect([...unitIds].sort()).toEqual(oracle.plainUnitIds())
    expect(plain ? oracle.faultsOf(plain) : unitIds).toEqual([])
    expect(plain?.moves ?? []).toEqual([])
  }), { seed: 1, numRuns: 100 })
})

test.each(WANT_KINDS)('%s: the plan matches exhaustive search in existence, cautions and moves', (kind) => {
  const needsThought = smallCase(kind).filter(({ stock, want, clock: now }) =>
    fullDays(stock, want, now).length === 0 && unitOptions(stock, want, now)[0]?.caution !== null)
  const movesSeen = new Set()
  fc.assert(fc.property(needsThought, (each) => {
    const oracle = oracleFor(each)
    const plan = makeRoom(each)
    expect(oracle.costOf(plan)).toEqual(oracle.leastCost())
    expect(plan ? oracle.faultsOf(plan) : []).toEqual([])
    expect(fits(each.stock, each.want, each.clock)).toBe(plan !== null)
    movesSeen.add(plan?.moves.length ?? 'no plan')
  }), { seed: 2, numRuns: 80 })
  expect([...movesSeen]).toEqual(expect.arrayContaining(['no plan', 1, 2]))
})

test('the bookings at risk follow their definition, and a new booking’s plan adds no other', () => {
  fc.assert(fc.property(smallCase('accept', 'direct'), (each) => {
    const before = [...atRiskIds(each.stock, each.clock)]
    const plan = makeRoom(each)
    const after = plan ? atRiskIds(carriedOut(each.stock, each.want, plan), each.clock) : []
    expect(before).toEqual(oracleFor(each).atRiskIds())
    expect([...before, 'new']).toEqual(expect.arrayContaining([...after]))
  }), { seed: 3, numRuns: 300 })
})

test('on small fleets with hardly an idle day, long chains of moves are still the shortest', () => {
  let mostMoves = 0
  fc.assert(fc.property(fc.integer(), between(2, 4), (seed, units) => {
    const sizes = { units, perUnit: 8 - units, longestDays: 6, idlePercent: 10, requestDays: 9 }
    const each = { ...shuffledFleet(seed, sizes), clock }
    const oracle = oracleFor(each)
    const plan = makeRoom(each)
    expect(oracle.costOf(plan)).toEqual(oracle.leastCost())
    mostMoves = Math.max(mostMoves, plan.moves.length)
  }), { seed: 4, numRuns: 30 })
  expect(mostMoves).toBeGreaterThan(4)
})

test('with no blocks, a request that can fit in a large, nearly full fleet gets a plan with no caution', () => {
  const shape = fc.record({
    units: between(2, 60),
    perUnit: between(5, 20),
    longestDays: between(2, 20),
    idlePercent: fc.constantFrom(0, 5, 30),
    requestDays: between(2, 40),
  })
  let mostMoves = 0
  fc.assert(fc.property(fc.integer(), shape, fc.constantFrom(null, 0), (seed, sizes, turnaroundMinutes) => {
    const { stock, want } = shuffledFleet(seed, sizes)
    const each = { stock: { ...stock, turnaroundMinutes }, want, clock }
    const oracle = oracleFor(each)
    const plan = makeRoom(each)
    expect(oracle.faultsOf(plan)).toEqual([])
    expect(oracle.costOf(plan)).toEqual([0, 0, 0, plan.moves.length])
    mostMoves = Math.max(mostMoves, plan.moves.length)
  }), { seed: 5, numRuns: 12 })
  expect(mostMoves).toBeGreaterThan(20)
})

test('five units take every one of 260 requests that the days allow, and no car goes out on the day it returns', () => {
  const roll = fc.record({ firstDay: between(1, 100), days: between(1, 5), out: between(7, 20), back: between(7, 20) })
  let stock = stockOf(['A', 'B', 'C', 'D', 'E'])
  let plansWithMoves = 0
  fc.sample(roll, { seed: 6, numRuns: 260 }).forEach(({ firstDay, days, out, back }, index) => {
    const want = request(at(firstDay, out), at(firstDay + days, back), { id: `request${index}` })
    const plan = makeRoom({ stock, want, clock })
    expect(plan === null).toBe(fullDays(stock, want, clock).length > 0)
    stock = plan ? carriedOut(stock, want, plan) : stock
    plansWithMoves += plan?.moves.length > 0 ? 1 : 0
  })
  expect(stock.holds.length).toBeGreaterThan(100)
  expect(plansWithMoves).toBeGreaterThan(5)
  expect(sameDayPairs(stock)).toEqual([])
})
