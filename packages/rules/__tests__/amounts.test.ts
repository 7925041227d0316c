import { expect, test } from '@jest/globals'
import fc from 'fast-check'
import { formatAmount, formatMoney, looksLikeShorthand, parseAmount } from '../src'

const money = (currency: string, currency_decimals: number) => ({ currency, currency_decimals })
const RUPIAH = money('IDR', 0)

test.each([
  '350000', '350.000', '350,000', ' 350 000 ', '350\u202f000', "350'000", '３５００００',
  '\u200e350.000\u200b', '\u202aRp\u00a0350.000\u202c', '350’000', 'Rp 350.000,–',
  'Rp 350.000', 'Rp350.000', 'rp. 350.000,-', 'IDR 350,000', '350000 IDR', '350.000 rupiah', 'Rp 350.000,00', '350,000.00',
])('%j is 350000 with no decimals', (typed) => {
  expect(parseAmount(typed, RUPIAH)).toEqual({ value: 350_000 })
})

test('a reading may end in km, and a price may not', () => {
  expect(parseAmount('350.000 km')).toEqual({ value: 350_000 })
  expect(parseAmount('Rp 350.000')).toEqual({ problem: 'not_a_number' })
  expect(parseAmount('350.000 km', RUPIAH)).toEqual({ problem: 'not_a_number' })
})

test.each(['MYR 90000', '$350,000', 'US$350,000', 'RM90000', '90000 SGD', '€ 350.000'])('%j is not rupiah', (typed) => {
  expect(parseAmount(typed, RUPIAH)).toEqual({ problem: 'other_currency' })
})

test('a price far under the usual one is taken for shorthand', () => {
  const doubted = [0, 150, 1500, 3000, 150_000].filter((amount) => looksLikeShorthand(amount, 300_000))
  expect(doubted).toEqual([150, 1500])
})

test.each([
  ['45', 4500], ['45.5', 4550], ['45,50', 4550], ['0.05', 5], ['$1,234.56', 123_456], ['$ 1.234,56', 123_456],
  ['1 234,56', 123_456], ['1,234', 123_400], ['1.234,00', 123_400], ['USD 45.00', 4500],
])('%j is %i with two decimals', (typed, value) => {
  expect(parseAmount(typed, money('USD', 2))).toEqual({ value })
})

test.each([
  ['350.00', 0, 'no_decimals'], ['350,5', 0, 'no_decimals'], ['350.000,50', 0, 'no_decimals'], ['1.350.00', 0, 'no_decimals'],
  ['3500.000', 0, 'unclear_separators'], ['1.350,000', 0, 'unclear_separators'], ['350.0000', 0, 'unclear_separators'],
  ['0.350', 2, 'unclear_separators'], ['1.234.56', 2, 'unclear_separators'], ['4.55', 1, 'unclear_separators'],
  ['', 0, 'not_a_number'], ['Rp', 0, 'not_a_number'], ['-350000', 0, 'not_a_number'], ['350rb', 0, 'not_a_number'],
  ['2 mio', 0, 'not_a_number'], ['1e6', 0, 'not_a_number'], ['9'.repeat(20), 0, 'not_a_number'],
])('%j with %i decimals is refused as %s', (typed, decimals, problem) => {
  expect(parseAmount(typed, money('IDR', decimals))).toEqual({ problem })
})

test.each([
  [1_350_000, 0, 'id', '1.350.000'], [1_350_000, 0, 'en', '1,350,000'], [123_456, 2, 'id', '1.234,56'],
  [5, 2, 'en', '0.05'], [0, 0, 'en', '0'], [-1500, 0, 'id', '-1.500'], [-0.2, 0, 'en', '0'], [999.5, 0, 'en', '1,000'],
])('%d with %i decimals in %s is written %s', (value, decimals, language, text) => {
  expect(formatAmount(value, decimals, language)).toBe(text)
})

test('money has its sign or code in front, on the same line', () => {
  expect(formatMoney(350_000, { currency: 'IDR', currency_decimals: 0 }, 'id')).toBe('Rp\u00a0350.000')
  expect(formatMoney(4550, { currency: 'USD', currency_decimals: 2 }, 'en')).toBe('USD\u00a045.50')
})

test('a saved amount that is shown and saved again stays the same', () => {
  const amounts = fc.oneof(fc.nat(99_999), fc.nat(99_999).map((value) => value * 1000), fc.maxSafeNat())
  fc.assert(fc.property(amounts, fc.nat(2), fc.constantFrom('en', 'id'), (value, decimals, language) => {
    const rupiah = money('IDR', decimals)
    expect(parseAmount(formatAmount(value, decimals, language), rupiah)).toEqual({ value })
    expect(parseAmount(formatMoney(value, rupiah, language), rupiah)).toEqual({ value })
  }), { seed: 1, numRuns: 500 })
})
