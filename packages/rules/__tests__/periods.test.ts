import { expect, test } from '@jest/globals'
import fc from 'fast-check'
import {
  addDays, clockChangesIn, comparedPeriod, comparedStretch, COMPARISONS, eachDay, HOUR_MS, monthOf, monthPeriod, stretchesOf,
} from '../src'

const range = (text: string): { from: string, to: string } => ({ from: text.slice(0, 10), to: text.slice(-10) })

test.each([
  ['2027-03-01 2027-03-31', 'days', '2027-01-29 2027-02-28'],
  ['2027-03-01 2027-03-31', 'months', '2027-02-01 2027-02-28'],
  ['2027-02-01 2027-02-28', 'months', '2027-01-01 2027-01-31'],
  ['2027-03-01 2027-03-13', 'months', '2027-02-01 2027-02-13'],
  ['2027-03-01 2027-03-30', 'months', '2027-02-01 2027-02-28'],
  ['2027-03-30 2027-03-31', 'months', '2027-02-28 2027-02-28'],
  ['2027-01-15 2027-03-10', 'months', '2026-10-15 2026-12-10'],
  ['2028-02-01 2028-02-29', 'year', '2027-02-01 2027-02-28'],
  ['2029-02-01 2029-02-28', 'year', '2028-02-01 2028-02-29'],
  ['2025-06-01 2027-03-13', 'year', '2024-06-01 2026-03-13'],
] as const)('%s by %s is compared with %s', (period, comparison, compared) => {
  expect(comparedPeriod(range(period), comparison)).toEqual(range(compared))
})

test('a day that the earlier month lacks has no bar, and a last day takes the rest of a longer month', () => {
  const [march, april] = [monthOf('2027-03-01'), monthOf('2027-04-01')]
  expect(comparedStretch(range('2027-03-28'), march, 'months')).toEqual(range('2027-02-28'))
  expect(comparedStretch(range('2027-03-29'), march, 'months')).toBeNull()
  expect(comparedStretch(range('2027-04-30'), april, 'months')).toEqual(range('2027-03-30 2027-03-31'))
})

test('the compared bars of a period from a first cover the compared period, each day once', () => {
  const periods = fc.tuple(fc.nat(40), fc.nat(500)).map(([month, length]) => {
    const { from } = monthOf('2027-01-01', month)
    return { from, to: addDays(from, length) }
  })
  fc.assert(fc.property(periods, fc.constantFrom(...COMPARISONS), (period, comparison) => {
    const bars = stretchesOf(period).flatMap((stretch) => comparedStretch(stretch, period, comparison) ?? [])
    expect(bars.flatMap(eachDay)).toEqual(eachDay(comparedPeriod(period, comparison)))
  }), { seed: 1 })
})

test('the present month ends today, and any other is whole', () => {
  const periods = ['2027-02-10', '2027-03-31', '2027-04-01'].map((day) => monthPeriod(day, '2027-03-13'))
  expect(periods).toEqual(['2027-02-01 2027-02-28', '2027-03-01 2027-03-13', '2027-04-01 2027-04-30'].map(range))
})

test('a year in Berlin has two clock changes, and one in Jakarta none', () => {
  const year = { start: Date.parse('2027-01-01'), end: Date.parse('2028-01-01') }
  expect(clockChangesIn(year, 'Europe/Berlin')).toEqual({
    instants: [Date.parse('2027-03-28T01:00Z'), Date.parse('2027-10-31T01:00Z')],
    leadsMs: [HOUR_MS, 2 * HOUR_MS, HOUR_MS],
  })
  expect(clockChangesIn(year, 'Asia/Jakarta')).toEqual({ instants: [], leadsMs: [7 * HOUR_MS] })
})
