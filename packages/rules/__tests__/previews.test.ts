import { previewBlock } from '../src'
import { accepted, at, block, clock, day, pickedUp, stockOf } from './fixtures'

describe('previewBlock', () => {
  it('counts an overdue car as out today, but not tomorrow', () => {
    const stock = stockOf(['a'], { holds: [pickedUp('late', 'a', at(-3, 10), at(-1, 10))] })
    expect(previewBlock(stock, block('a', 0, 0), clock)).toMatchObject({ stillOut: [{ id: 'late' }], atRisk: [], shortDays: [] })
    expect(previewBlock(stock, block('a', 1, null), clock).stillOut).toEqual([])
  })

  it('offers no spare that is blocked itself, and finds short days however far an open end reaches', () => {
    const stock = stockOf(['a', 'b'], { blocks: [block('b', 700, 700)], holds: [accepted('far', 'a', at(700, 10), at(701, 10))] })
    expect(previewBlock(stock, block('a', 1, null), clock)).toMatchObject({ atRisk: [{ hold: { id: 'far' }, spare: null }], shortDays: [{ date: day(700), short: 1 }] })
  })

  it('offers no spare that is overdue, and none twice within the turnaround', () => {
    const pair = [accepted('first', 'a', at(1), at(1, 10)), accepted('second', 'a', at(1, 11), at(2))]
    const holds = [...pair, pickedUp('late', 'b', at(-3), at(-1))]
    const stock = stockOf(['a', 'b', 'c'], { holds, turnaroundMinutes: 120 })
    expect(previewBlock(stock, block('a', 1, 1), clock).atRisk).toMatchObject([{ spare: { id: 'c' } }, { spare: null }])
  })
})
