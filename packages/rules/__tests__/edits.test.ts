import { expect, test } from '@jest/globals'
import fc from 'fast-check'
import {
  addDays, calendarTerms, changedByPercent, type DayEdit, type DayTerms, eachDay, editedDays, editedLimit, editedTerms,
  NO_LIMIT, previewDay, stockDay, type TermsRun, termsSetOn, USUAL_TERMS, withTerms,
} from '../src'

const BASE_PRICE = 300_000
const day = (offset: number): string => addDays('2027-03-01', offset)
const MONTH = eachDay({ from: day(0), to: day(29) })

const edits: fc.Arbitrary<DayEdit> = fc.record({
  open_units: fc.constantFrom(0, 2, 'all' as const, null),
  keep_closed: fc.boolean(),
  note: fc.constantFrom('Wedding', null),
  daily_price: fc.constantFrom(300_000, 500_000, null),
  price_percent: fc.constantFrom(30, null),
  min_days: fc.constantFrom(1, 3, null),
  handover: fc.boolean(),
}, { requiredKeys: [] })

const selections = fc.record({
  from: fc.nat(29).map(day),
  to: fc.nat(29).map(day),
  weekdays: fc.option(fc.subarray([1, 2, 3, 4, 5, 6, 7])),
})

test('runs hold what a record of each day would, with no run for the usual terms', () => {
  fc.assert(fc.property(fc.array(fc.tuple(selections, edits)), (steps) => {
    let runs: TermsRun[] = []
    const byDay = new Map<string, DayTerms>(MONTH.map((date) => [date, USUAL_TERMS]))
    for (const [selection, edit] of steps) {
      const dates = editedDays(selection)
      runs = withTerms(runs, dates, (before) => editedTerms(before, edit, BASE_PRICE))
      dates.forEach((date) => byDay.set(date, editedTerms(byDay.get(date) ?? USUAL_TERMS, edit, BASE_PRICE)))
    }
    expect(MONTH.map((date) => termsSetOn(runs, date))).toMatchObject([...byDay.values()])
    expect(runs).not.toContainEqual(expect.objectContaining({ ...USUAL_TERMS }))
  }), { seed: 1, numRuns: 200 })
})

test('a preview gives the day that saving would, and the same object where nothing changes', () => {
  const shownAfter = (...steps: DayEdit[]) => ({
    ...stockDay(day(0), 3, 1, steps.reduce(editedLimit, NO_LIMIT)),
    ...calendarTerms(steps.reduce((terms: DayTerms, edit) => editedTerms(terms, edit, BASE_PRICE), USUAL_TERMS), BASE_PRICE),
  })
  fc.assert(fc.property(edits, edits, (earlier, edit) => {
    const before = shownAfter(earlier)
    const previewed = previewDay(before, edit, BASE_PRICE)
    expect(previewed).toEqual(shownAfter(earlier, edit))
    expect(previewed === before).toBe(JSON.stringify(previewed) === JSON.stringify(before))
  }), { seed: 1, numRuns: 300 })
})

test.each([[333_335, 30, 433_336], [333_335, -10, 300_002], [100_010, 15, 115_012], [200_000, 12.5, 225_000]])(
  '%i changed by %d percent is %i',
  (price, percent, changed) => expect(changedByPercent(price, percent)).toBe(changed),
)
