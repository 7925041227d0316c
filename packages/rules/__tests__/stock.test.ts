import { expect, test } from '@jest/globals'
import fc from 'fast-check'
import { addDays, endedHoldsSince, fullDays, stockDays } from '../src'
import { accepted, at, block, clock, day, ended, override, pickedUp, request, stockOf, unit } from './fixtures'
import { smallCase } from './fleets'
import { oracleFor } from './oracle'

const calendar = (stock, from, to) => stockDays(stock, { from: day(from), to: day(to) }, clock)
const figures = (stock, name, from = 0, to = 3) => calendar(stock, from, to).map((each) => each[name])

test('a booking takes every day that it touches, but not the one at whose midnight it ends', () => {
  const stock = stockOf(['A', 'B'], { holds: [accepted('a', 'A', at(1, 10), at(2, 10)), accepted('b', 'B', at(2, 10), at(3))] })
  expect(figures(stock, 'free')).toEqual([2, 1, 0, 2])
})

test('an overdue car holds today and no later day', () => {
  expect(figures(stockOf(['A'], { holds: [pickedUp('a', 'A', at(-3), at(-1, 10))] }), 'free')).toEqual([0, 1, 1, 1])
})

test('a unit counts from the day it is added until the day before it is retired', () => {
  expect(figures(stockOf([unit('A', { addedOn: day(-3), retiredOn: day(-1) })]), 'in_service', -4, 0)).toEqual([0, 1, 1, 0, 0])
})

test('blocks include both ends, may have no end, and take a unit out once where they overlap', () => {
  const stock = stockOf(['A', 'B'], { blocks: [block('A', 1, 2), block('A', 2, 2), block('B', 2, null)] })
  expect(figures(stock, 'in_service')).toEqual([2, 1, 0, 1])
})

test('a blocked unit that is out with a renter is subtracted once', () => {
  const stock = stockOf(['A', 'B'], { blocks: [block('A', 0, 2)], holds: [pickedUp('a', 'A', at(-1), at(1, 10))] })
  expect(figures(stock, 'in_service')).toEqual([2, 2, 1, 2])
  expect(figures(stock, 'free')).toEqual([1, 1, 1, 2])
})

test('returning a blocked unit changes today and no past day', () => {
  const stock = stockOf(['A'], { blocks: [block('A', -3, null)], holds: [ended('a', 'A', at(-2), at(0, 9))] })
  expect(figures(stock, 'open', -3, 0)).toEqual([0, 1, 1, 0])
})

test('an override never opens more than is in service', () => {
  const stock = stockOf(['A', 'B'], { blocks: [block('A', 1, 1)], overrides: [override(0, 1), override(1, 2)] })
  expect(figures(stock, 'open')).toEqual([1, 1, 2, 2])
})

test('closing a booked day makes it short', () => {
  const stock = stockOf(['A', 'B'], { overrides: [override(1, 0, 'Nyepi')], holds: [accepted('a', 'A', at(1), at(2))] })
  expect(calendar(stock, 1, 1)).toEqual([{ date: day(1), in_service: 2, open: 0, booked: 1, free: 0, short: 1, override: 0, note: 'Nyepi' }])
})

test('full days are named from today on', () => {
  const stock = stockOf(['A'], { overrides: [override(-1, 0), override(1, 0)], holds: [accepted('a', 'A', at(3), at(5))] })
  expect(fullDays(stock, request(at(-1), at(4)), clock)).toEqual([day(1), day(3)])
  expect(fullDays(stock, request(at(-2), at(0)), clock)).toEqual([])
})

test('a returned booking takes no stock, and one picked up the evening before takes that day', () => {
  const holds = [ended('a', 'A', at(-2), at(0, 9)), pickedUp('b', 'B', at(-1, 23.7), at(1))]
  expect(figures(stockOf(['A', 'B'], { holds }), 'booked', -2, 1)).toEqual([0, 1, 1, 0])
})

test('with a turnaround, two bookings that lie far enough apart need one unit on their day', () => {
  const holds = [accepted('a', 'A', at(1), at(2, 10)), accepted('b', 'B', at(2, 13), at(3))]
  const bookedWith = (turnaroundMinutes) => figures(stockOf(['A', 'B'], { holds, turnaroundMinutes }), 'booked', 2, 2)
  expect([null, 0, 180, 181].flatMap(bookedWith)).toEqual([2, 1, 1, 2])
})

test('any window of the calendar matches counting each day by its definition', () => {
  fc.assert(fc.property(smallCase('accept'), fc.nat(8), fc.nat(8), (each, first, length) => {
    const oracle = oracleFor(each)
    const from = addDays(each.clock.today, first)
    for (const { date, in_service, booked } of stockDays(each.stock, { from, to: addDays(from, length) }, each.clock)) {
      expect({ booked, inService: in_service }).toEqual(oracle.figuresOn(date))
    }
  }), { seed: 1, numRuns: 300 })
})

test('ended holds matter only with a turnaround, or to a direct booking that has begun', () => {
  const since = (fields, claim?) => endedHoldsSince(stockOf(['A'], fields), clock, claim)
  const begun = accepted('a', 'A', at(-3), at(1))
  const direct = (hold) => ({ ...hold, isDirect: true })

  expect(since({ holds: [begun, direct(accepted('b', 'A', at(2), at(3)))] }, begun)).toBeNull()
  expect(since({ holds: [direct(pickedUp('out', 'A', at(-3), at(1))), direct(accepted('no-show', 'A', at(-6), at(-5)))] })).toBeNull()
  expect([since({ holds: [direct(begun)] }), since({}, direct(begun))]).toEqual([day(-5), day(-5)])
  expect([since({ turnaroundMinutes: 0 }), since({ turnaroundMinutes: 60, holds: [begun] })]).toEqual([day(-2), day(-5)])
})
