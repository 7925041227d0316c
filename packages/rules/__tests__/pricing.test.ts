import { expect, test } from '@jest/globals'
import fc from 'fast-check'
import { billedDays, netOf, platformFee, quote } from '../src'
import { at } from './fixtures'

test.each([
  ['an hour', 'Asia/Jakarta', '2027-03-08T10:00+07:00', '2027-03-08T11:00+07:00', 1],
  ['24 hours', 'Asia/Jakarta', '2027-03-08T10:00+07:00', '2027-03-09T10:00+07:00', 1],
  ['stray milliseconds', 'Asia/Jakarta', '2027-03-08T02:00:00.000+07:00', '2027-03-09T02:00:00.001+07:00', 1],
  ['a minute more', 'Asia/Jakarta', '2027-03-08T10:00+07:00', '2027-03-09T10:01+07:00', 2],
  ['10:00 to 10:00 over 25 hours', 'Europe/Berlin', '2027-10-30T10:00+02:00', '2027-10-31T10:00+01:00', 1],
  ['10:00 to 10:30 over 23.5 hours', 'Europe/Berlin', '2027-03-27T10:00+01:00', '2027-03-28T10:30+02:00', 2],
  ['a rental inside the repeated hour', 'Europe/Berlin', '2027-10-31T02:45+02:00', '2027-10-31T02:15+01:00', 1],
])('billed days for %s', (_, zone, start, end, days) => {
  expect(billedDays({ start: Date.parse(start), end: Date.parse(end) }, zone)).toBe(days)
})

test('a driver is an extra on each day, and totals pass 32 bits', () => {
  expect(quote({ start: at(1, 10), end: at(91, 10) }, 'Asia/Jakarta', { dailyPrice: 50_000_000, driverPrice: 200_000, feePercent: 10 }))
    .toMatchObject({ days: 90, total: 4_518_000_000, platformFee: 451_800_000 })
})

test.each([[50_004, 10, 5000], [50_005, 10, 5001], [3000, 1.15, 35], [900_000, 0, 0]])('the fee on %i at %d percent is %i', (total, percent, fee) => {
  expect(platformFee(total, percent)).toBe(fee)
})

test('the fee is exact up to the largest booking', () => {
  fc.assert(fc.property(fc.bigInt(0n, 366n * 100_000_000n), fc.bigInt(0n, 10_000n), (total, hundredths) =>
    BigInt(platformFee(Number(total), Number(hundredths) / 100)) === (total * hundredths + 5000n) / 10_000n), { seed: 1, numRuns: 1000 })
})

test('the business keeps the total less the fee', () => {
  expect(netOf({ total: 900_000, platform_fee: 90_000 })).toBe(810_000)
})
