import { expect, test } from '@jest/globals'
import { acceptableUnits, handoverProblem, suitableUnits } from '../src'
import { accepted, at, block, clock, day, override, pickedUp, request, stockOf, unit } from './fixtures'

const withHold = (stock, wanted, unitId) => ({ ...stock, holds: [{ ...wanted, unitId, state: 'accepted', pickedUpOn: null }] })

const ids = (units) => units.map(({ id }) => id)
const wanted = request(at(4, 10), at(7, 10))

test.each([
  ['is the same', 4, 7], ['encloses it', 3, 8], ['sits inside it', 5, 6],
  ['shares its start', 4, 5], ['shares its end', 6, 7], ['crosses its start', 3, 5], ['crosses its end', 6, 8],
])('once a request has the only unit, one that %s is refused', (_, from, to) => {
  const stock = withHold(stockOf(['A']), wanted, 'A')
  const second = { ...request(at(from, 10), at(to, 10)), id: 'second' }
  expect(acceptableUnits(stock, second, clock)).toEqual([])
  expect(suitableUnits(stock, second, clock)).toEqual([])
})

test('a closed day refuses a request, unless it ends at that midnight', () => {
  const stock = stockOf(['A'], { overrides: [override(7, 0)] })
  expect(acceptableUnits(stock, wanted, clock)).toEqual([])
  expect(ids(acceptableUnits(stock, request(at(4, 10), at(7)), clock))).toEqual(['A'])
})

test('an unreturned car can be neither given today nor handed over', () => {
  const stock = stockOf(['A'], { holds: [pickedUp('late', 'A', at(-3), at(-1, 10))] })
  expect(suitableUnits(stock, request(at(0, 20), at(2)), clock)).toEqual([])
  expect(ids(acceptableUnits(stock, request(at(1), at(2)), clock))).toEqual(['A'])
  expect(handoverProblem(stock, 'A', clock)).toBe('still_out')
})

test('only a block that covers today stops a handover', () => {
  const stock = stockOf(['A', 'B'], { blocks: [block('A', 0, 0), block('B', 1, null)] })
  expect([handoverProblem(stock, 'A', clock), handoverProblem(stock, 'B', clock)]).toEqual(['blocked', null])
})

test('retired units and units blocked on any day are left out', () => {
  const stock = stockOf([unit('A', { retiredOn: day(0) }), 'B', 'C', 'D'], { blocks: [block('B', 7, 9), block('C', 1, null), block('D', 8, null)] })
  expect(ids(suitableUnits(stock, wanted, clock))).toEqual(['D'])
})

test('a block that ended yesterday does not refuse a request that began yesterday', () => {
  expect(ids(acceptableUnits(stockOf(['A'], { blocks: [block('A', -1, -1)] }), request(at(-1, 23), at(1)), clock))).toEqual(['A'])
})

test('the tightest fit comes first, then empty units in the order added, and a same-day turnaround last', () => {
  const holds = [accepted('a', 'sameDay', at(2), at(4, 10)), accepted('b', 'loose', at(1), at(2)), accepted('c', 'tight', at(8), at(9))]
  const stock = stockOf(['sameDay', 'older', 'newer', 'loose', 'tight'], { holds })
  expect(ids(acceptableUnits(stock, wanted, clock))).toEqual(['tight', 'loose', 'older', 'newer', 'sameDay'])
})

test('a booking does not stand in its own way', () => {
  expect(ids(suitableUnits(withHold(stockOf(['A', 'B']), wanted, 'A'), wanted, clock))).toEqual(['A', 'B'])
})
