import fc from 'fast-check'
import { editedDays, previewBlock, previewEdit, settingOf, stockDays } from '../src'
import { accepted, at, block, clock, day, override, pickedUp, stockOf } from './fixtures'

const WEEK = { from: day(0), to: day(6) }

describe('previewEdit', () => {
  const stock = stockOf(['a', 'b', 'c'], {
    blocks: [block('c', 2, 3)],
    overrides: [override(1, 1, 'Wedding'), override(4, 2), override(5, null, 'Long weekend')],
    holds: [accepted('x', 'a', at(1, 10), at(4, 10)), accepted('y', 'b', at(3, 10), at(5, 10))],
  })

  it('foretells the calendar that saving gives, and lists no day that stays the same', () => {
    const edits = fc.record({
      from: fc.nat(6).map(day),
      to: fc.nat(6).map(day),
      weekdays: fc.option(fc.subarray([1, 2, 3, 4, 5, 6, 7])),
      open_units: fc.constantFrom(0, 1, 2, 3, 'all', null),
      note: fc.constantFrom(null, 'Wedding'),
    })
    fc.assert(fc.property(edits, (edit) => {
      const before = stockDays(stock, WEEK, clock)
      const saved = { ...stock, overrides: [...stock.overrides, ...editedDays(edit).map((date) => ({ date, ...settingOf(edit) }))] }
      const changed = stockDays(saved, WEEK, clock).filter((after, index) => JSON.stringify(after) !== JSON.stringify(before[index]))
      expect(previewEdit(before, edit, settingOf(edit)).map(({ after }) => after)).toEqual(changed)
    }), { seed: 1, numRuns: 300 })
  })
})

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
})
