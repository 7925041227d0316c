import { expect, test } from '@jest/globals'
import { planFor, unitOptions } from '../src'
import { accepted, at, block, clock, day, ended, override, pickedUp, request, stockOf, unit } from './fixtures'

const idsFor = (stock, want) => unitOptions(stock, want, clock).map((option) => option.unit.id)
const want = request(at(4, 10), at(7, 10))
const placed = accepted('placed', 'A', want.start, want.end)

test.each([
  ['is the same', 4, 7], ['encloses it', 3, 8], ['sits inside it', 5, 6],
  ['shares its start', 4, 5], ['shares its end', 6, 7], ['crosses its start', 3, 5], ['crosses its end', 6, 8],
])('once a booking has the only unit, one that %s is refused', (_, from, to) => {
  const stock = stockOf(['A'], { holds: [placed] })
  expect(idsFor(stock, request(at(from, 10), at(to, 10)))).toEqual([])
  expect(idsFor(stock, request(at(from, 10), at(to, 10), { limit: 'none' }))).toEqual([])
})

test('a closed day refuses a request, unless it ends at that midnight', () => {
  const stock = stockOf(['A'], { overrides: [override(7, 0)] })
  expect(idsFor(stock, want)).toEqual([])
  expect(idsFor(stock, request(at(4, 10), at(7)))).toEqual(['A'])
})

test('an unreturned car cannot be given today', () => {
  const stock = stockOf(['A'], { holds: [pickedUp('late', 'A', at(-3), at(-1, 10))] })
  expect(idsFor(stock, request(at(0, 20), at(2), { limit: 'none' }))).toEqual([])
  expect(idsFor(stock, request(at(1), at(2)))).toEqual(['A'])
})

test('with no turnaround, a car that is back can be given at once', () => {
  const stock = stockOf(['A'], { holds: [ended('back', 'A', at(-3), clock.now)] })
  expect(unitOptions(stock, request(clock.now, at(2)), clock)).toMatchObject([{ caution: null }])
})

test('retired units and units blocked on any day are left out', () => {
  const blocks = [block('B', 7, 9), block('C', 1, null), block('D', 8, null)]
  expect(idsFor(stockOf([unit('A', { retiredOn: day(0) }), 'B', 'C', 'D'], { blocks }), want)).toEqual(['D'])
})

test('a block that ended yesterday does not refuse a request that began yesterday', () => {
  expect(idsFor(stockOf(['A'], { blocks: [block('A', -1, -1)] }), request(at(-1, 23), at(1)))).toEqual(['A'])
})

test('the closest fit comes first, then empty units in the order added, then an overdue one, then a tight one', () => {
  const holds = [
    accepted('a', 'tight', at(2), at(4, 10)),
    accepted('b', 'loose', at(1), at(2)),
    accepted('c', 'close', at(8), at(9)),
    pickedUp('d', 'overdue', at(-2), at(-1)),
  ]
  const stock = stockOf(['tight', 'overdue', 'older', 'newer', 'loose', 'close'], { holds })
  expect(idsFor(stock, want)).toEqual(['close', 'loose', 'older', 'newer', 'overdue', 'tight'])
})

test('each caution names its cause, and an overdue car ranks below a tight one', () => {
  const late = pickedUp('late', 'A', at(-2), at(0, 9))
  const before = accepted('before', 'B', at(0, 20), at(1, 10))
  const stock = stockOf(['A', 'B', 'C'], { holds: [late, accepted('after', 'B', at(2, 18), at(3)), before] })
  expect(unitOptions(stock, request(at(1, 14), at(2, 14)), clock)).toEqual([
    { unit: unit('C'), caution: null, neighbour: null },
    { unit: unit('B'), caution: 'tight', neighbour: before },
    { unit: unit('A'), caution: 'overdue', neighbour: late },
  ])
})

test('a booking does not stand in its own way, and keeps its unit unless it must leave', () => {
  const stock = stockOf(['A', 'B'], { holds: [placed, accepted('close', 'B', at(8), at(9))] })
  const same = { ...want, id: 'placed' }
  expect(idsFor(stock, same)).toEqual(['B', 'A'])
  expect(idsFor(stock, { ...same, leavesUnit: true })).toEqual(['B'])
  expect(planFor(stock, same, clock, { makeRoom: false }).unitId).toBe('A')
  expect(planFor(stock, same, clock, { makeRoom: true }).unitId).toBe('A')
})

test('a named unit is the only option', () => {
  expect(idsFor(stockOf(['A', 'B']), { ...want, unitId: 'B' })).toEqual(['B'])
})
