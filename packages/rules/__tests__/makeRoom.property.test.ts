import { expect, test } from '@jest/globals'
import fc from 'fast-check'
import { acceptableUnits, fullDays, planRoom } from '../src'
import { clock } from './fixtures'
import { shuffledFleet, smallCase } from './fleets'
import { costOf, faultsOf, leastCost } from './plans'

test('on small fleets the plan matches exhaustive search in existence, moves and new turnarounds', () => {
  const needsRoom = smallCase.filter(({ stock, wanted }) =>
    fullDays(stock, wanted, clock).length === 0 && acceptableUnits(stock, wanted, clock).length === 0)
  const movesSeen = new Set()
  fc.assert(fc.property(needsRoom, ({ stock, wanted }) => {
    const plan = planRoom(stock, wanted, clock)
    expect(costOf(stock, wanted, plan)).toEqual(leastCost(stock, wanted))
    expect(plan ? faultsOf(stock, wanted, plan) : []).toEqual([])
    movesSeen.add(plan?.moves.length ?? 'no plan')
  }), { seed: 1, numRuns: 400 })
  expect([...movesSeen]).toEqual(expect.arrayContaining(['no plan', 1, 2, 3]))
})

test('on small fleets with hardly an idle day, long chains of moves are still the shortest', () => {
  let mostMoves = 0
  fc.assert(fc.property(fc.integer(), fc.integer({ min: 2, max: 4 }), (seed, units) => {
    const { stock, wanted } = shuffledFleet(seed, { units, perUnit: 8 - units, longestDays: 6, idlePercent: 10, requestDays: 9 })
    const plan = planRoom(stock, wanted, clock)
    expect(costOf(stock, wanted, plan)).toEqual(leastCost(stock, wanted))
    mostMoves = Math.max(mostMoves, plan.moves.length)
  }), { seed: 4, numRuns: 60 })
  expect(mostMoves).toBeGreaterThan(4)
})

test('a plan has no moves exactly when a plain accept works, and then names the same unit', () => {
  fc.assert(fc.property(smallCase, ({ stock, wanted }) => {
    const plan = planRoom(stock, wanted, clock)
    expect(plan?.moves.length === 0 ? plan.unitId : undefined).toBe(acceptableUnits(stock, wanted, clock)[0]?.id)
  }), { seed: 2, numRuns: 300 })
})

test('with no blocks, a request that can fit in a large, nearly full fleet always gets a valid plan', () => {
  const shape = fc.noBias(fc.record({
    units: fc.integer({ min: 2, max: 60 }),
    perUnit: fc.integer({ min: 5, max: 30 }),
    longestDays: fc.integer({ min: 2, max: 20 }),
    idlePercent: fc.constantFrom(0, 5, 30),
    requestDays: fc.integer({ min: 2, max: 60 }),
  }))
  let mostMoves = 0
  fc.assert(fc.property(fc.integer(), shape, (seed, sizes) => {
    const { stock, wanted } = shuffledFleet(seed, sizes)
    const plan = planRoom(stock, wanted, clock)
    expect(plan).not.toBeNull()
    expect(faultsOf(stock, wanted, plan)).toEqual([])
    mostMoves = Math.max(mostMoves, plan.moves.length)
  }), { seed: 3, numRuns: 40 })
  expect(mostMoves).toBeGreaterThan(20)
})
