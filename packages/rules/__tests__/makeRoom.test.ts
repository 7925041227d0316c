import { expect, test } from '@jest/globals'
import { planRoom } from '../src'
import { accepted, at, block, clock, override, pickedUp, request, stockOf } from './fixtures'
import { faultsOf } from './plans'

const wanted = request(at(1), at(4))
const first = accepted('first', 'A', at(1), at(2))
const onB = [accepted('second', 'B', at(2), at(3)), accepted('third', 'B', at(3), at(4))]
const planFor = (holds, fields = {}) => planRoom(stockOf(['A', 'B'], { holds, ...fields }), wanted, clock)
const firstMoves = { unitId: 'A', moves: [{ bookingId: 'first', toUnitId: 'B' }] }
const theOthersMove = { unitId: 'B', moves: [{ bookingId: 'second', toUnitId: 'A' }, { bookingId: 'third', toUnitId: 'A' }] }

test('a request that fits as things stand moves nothing', () => {
  expect(planFor([first])).toEqual({ unitId: 'B', moves: [] })
})

test('one booking moves rather than two', () => {
  expect(planFor([first, ...onB])).toEqual(firstMoves)
})

test('there is no plan when a day is full', () => {
  expect(planFor([first, ...onB], { overrides: [override(2, 1)] })).toBeNull()
})

test('a car that is out stays where it is', () => {
  expect(planFor([pickedUp('first', 'A', at(0), at(2)), ...onB])).toEqual(theOthersMove)
})

test('nothing moves onto an overdue car', () => {
  expect(planFor([accepted('first', 'A', at(0, 18), at(2)), pickedUp('late', 'B', at(-2), at(-1)), ...onB])).toEqual(theOthersMove)
})

test('a booking that has begun may move, but not onto the hours of a no-show', () => {
  const holds = [accepted('first', 'A', at(0, 8), at(2)), ...onB]
  expect(planFor([...holds, accepted('noShow', 'B', at(-1), at(0, 8))])).toEqual(firstMoves)
  expect(planFor([...holds, accepted('noShow', 'B', at(-1), at(0, 9))])).toEqual(theOthersMove)
})

test('nothing moves under a block, even if that leaves no plan', () => {
  expect(planFor([accepted('long', 'B', at(2), at(5))], { blocks: [block('A', 1, 1), block('A', 4, 4)] })).toBeNull()
})

test('bookings already at risk stay put and prevent no plan', () => {
  const atRisk = [pickedUp('late', 'A', at(-2), at(-1)), accepted('behindLate', 'A', at(0, 14), at(2)), accepted('underBlock', 'B', at(5), at(6))]
  expect(planFor([...atRisk, pickedUp('out', 'B', at(0), at(1)), ...onB], { blocks: [block('B', 5, 5)] })).toEqual(theOthersMove)
})

test('of plans with as many moves, the one with no same-day turnaround wins', () => {
  const holds = [accepted('first', 'A', at(0, 18), at(2)), accepted('second', 'B', at(3), at(4, 10))]
  expect(planFor([...holds, accepted('later', 'A', at(4, 14), at(5))])).toEqual(firstMoves)
  expect(planFor([...holds, pickedUp('earlier', 'B', at(-1), at(0, 14))])).toEqual({ unitId: 'B', moves: [{ bookingId: 'second', toUnitId: 'A' }] })
})

test('two units swap a chain of 300 interlocked bookings when nothing less will do', () => {
  const chain = Array.from({ length: 300 }, (_, index) => accepted(`link${index}`, 'BA'[index % 2], at(2 + index), at(4 + index)))
  const stock = stockOf(['A', 'B'], { holds: [pickedUp('out', 'A', at(0), at(2)), ...chain] })
  const twoDays = request(at(1), at(3))
  const plan = planRoom(stock, twoDays, clock)
  expect(plan.moves.map((move) => move.bookingId)).toEqual(chain.map((link) => link.id))
  expect(faultsOf(stock, twoDays, plan)).toEqual([])
})
