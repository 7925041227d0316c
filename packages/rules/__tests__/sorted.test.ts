import { expect, test } from '@jest/globals'
import fc from 'fast-check'
import { firstInOrder } from '../src/sorted'

test('the first few in order are those of a whole sort, equal ones as they came', () => {
  const byRank = (a, b) => a.rank - b.rank
  fc.assert(fc.property(fc.array(fc.nat(9), { size: 'medium' }), fc.integer({ min: 1, max: 20 }), (ranks, count) => {
    const items = ranks.map((rank, place) => ({ rank, place }))
    expect(firstInOrder(items, count, byRank)).toEqual([...items].sort(byRank).slice(0, count))
  }), { seed: 1 })
})
