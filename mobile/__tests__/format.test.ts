import { clockOffset } from '@/services/clock'
import { createFormat } from '@/utils/format'

const BUSINESS = { currency: 'IDR', currency_decimals: 0, time_zone: 'Asia/Jakarta' }
const english = createFormat(BUSINESS, 'en')
const indonesian = createFormat(BUSINESS, 'id')

beforeEach(() => clockOffset.set(Date.parse('2027-03-03T02:00:00Z') - Date.now()))

test.each([
  [0, '0', '0'],
  [100, '100', '100'],
  [1000, '1K', '1 rb'],
  [350_000, '350K', '350 rb'],
  [999_999, '1M', '1 jt'],
  [1_250_000, '1.25M', '1,25 jt'],
  [10_500_000, '10.5M', '10,5 jt'],
  [2_000_000_000, '2B', '2 M'],
])('%d is shortened to %s and %s', (amount, en, id) => {
  expect([english.shortMoney(amount), indonesian.shortMoney(amount)]).toEqual([en, id])
})

test('instants are shown in the business\'s zone, with the year only when it is another', () => {
  expect(english.dateTime('2027-03-31T17:30:00Z')).toBe('Thu 1 Apr, 00:30')
  expect(indonesian.dateTime('2027-05-05T03:00:00Z')).toBe('Rab 5 Mei, 10.00')
  expect(english.span('2027-12-31T03:00:00Z', '2028-01-02T03:00:00Z')).toBe('31 Dec, 10:00 – 2 Jan 2028, 10:00')
  expect([english.recent('2027-03-02T17:00:00Z'), english.recent('2027-03-02T16:59:00Z')]).toEqual(['00:00', '2 Mar, 23:59'])
})

test('a range of days names its month and year once where it can', () => {
  expect(english.dayRange({ from: '2027-03-06', to: '2027-03-09' })).toBe('6 – 9 Mar')
  expect(english.dayRange({ from: '2026-03-30', to: '2026-04-02' })).toBe('30 Mar – 2 Apr 2026')
  expect(english.dayRange({ from: '2026-04-01', to: '2027-03-31' })).toBe('1 Apr 2026 – 31 Mar 2027')
})

test('durations keep their two largest units, and a countdown stops at zero', () => {
  expect([45_000, 3_600_000, 12_000_000, 187_200_000].map(english.duration)).toEqual(['45 s', '1 h', '3 h 20 min', '2 d 4 h'])
  expect([3_600_000, 67_900, -5].map(english.countdown)).toEqual(['60:00', '01:07', '00:00'])
})

test('only none is 0%, and only all is 100%', () => {
  expect([null, 0, 0.004, 0.005, 0.996, 1].map(english.percent)).toEqual(['–', '0%', '<1%', '1%', '>99%', '100%'])
})
