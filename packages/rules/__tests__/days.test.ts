import { expect, test } from '@jest/globals'
import fc from 'fast-check'
import { addDays, dayCount, daysBetween, eachDay, earlierDay, laterDay, monthOf, rangesMeet, utcDay, weekdayOf } from '../src'

test('an instant has the day of its ISO form', () => {
  const instants = fc.date({ min: new Date('0001-01-01'), max: new Date('9999-12-31'), noInvalidDate: true })
  fc.assert(fc.property(instants, (date) => utcDay(date.getTime()) === date.toISOString().slice(0, 10)), { seed: 1 })
})

test('text that is no day is refused', () => {
  expect(() => addDays('soon', 1)).toThrow(RangeError)
})

test.each([
  ['2027-12-31', 1, '2028-01-01'],
  ['2028-02-28', 1, '2028-02-29'],
  ['2027-03-01', -1, '2027-02-28'],
  ['2028-01-01', 366, '2029-01-01'],
])('%s plus %i days is %s', (from, count, to) => {
  expect(addDays(from, count)).toBe(to)
  expect(daysBetween(from, to)).toBe(count)
})

test('a range includes both ends, and is empty when reversed', () => {
  expect(eachDay({ from: '2028-02-28', to: '2028-03-01' })).toEqual(['2028-02-28', '2028-02-29', '2028-03-01'])
  expect(dayCount({ from: '2027-03-08', to: '2027-03-08' })).toBe(1)
  expect(eachDay({ from: '2027-03-08', to: '2027-03-01' })).toEqual([])
})

test('ranges meet when they share a day', () => {
  const week = { from: '2027-03-08', to: '2027-03-14' }
  expect(rangesMeet(week, { from: '2027-03-14', to: '2027-03-20' })).toBe(true)
  expect(rangesMeet(week, { from: '2027-03-15', to: '2027-03-20' })).toBe(false)
  expect([earlierDay(week.to, week.from), laterDay(week.to, week.from)]).toEqual([week.from, week.to])
})

test('weeks run from Monday, 1, to Sunday, 7', () => {
  expect(eachDay({ from: '2027-03-08', to: '2027-03-14' }).map(weekdayOf)).toEqual([1, 2, 3, 4, 5, 6, 7])
})

test('months shift from their last day and across years', () => {
  expect(monthOf('2028-03-31', -1)).toEqual({ from: '2028-02-01', to: '2028-02-29' })
  expect(monthOf('2027-01-15', -1)).toEqual({ from: '2026-12-01', to: '2026-12-31' })
  expect(monthOf('2027-04-30')).toEqual({ from: '2027-04-01', to: '2027-04-30' })
})
