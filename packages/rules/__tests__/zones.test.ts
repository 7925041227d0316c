import { expect, test } from '@jest/globals'
import {
  addDays, canonicalZone, clockAt, dayOf, daysTouched, eachDay, instantAt, spansOverlap, startOfDay, timeOfDay,
} from '../src'

const ms = Date.parse

test('a return at 00:30 on 1 April in Jakarta belongs to April', () => {
  expect(dayOf(ms('2027-03-31T17:30Z'), 'Asia/Jakarta')).toBe('2027-04-01')
})

test('a booking that ends at midnight does not touch the new day', () => {
  const span = { start: ms('2027-05-04T10:00+07:00'), end: ms('2027-05-06T00:00+07:00') }
  expect(daysTouched(span, 'Asia/Jakarta')).toEqual({ from: '2027-05-04', to: '2027-05-05' })
  expect(daysTouched({ ...span, end: span.end + 1 }, 'Asia/Jakarta').to).toBe('2027-05-06')
})

test.each([
  ['skips midnight', 'America/Santiago', '2024-09-08', '2024-09-08T01:00-03:00'],
  ['turns back at midnight', 'America/Santiago', '2024-04-07', '2024-04-07T00:00-04:00'],
  ['skips midnight', 'America/Havana', '2024-03-10', '2024-03-10T01:00-04:00'],
  ['has two midnights', 'America/Havana', '2024-11-03', '2024-11-03T00:00-04:00'],
  ['skips the hour before midnight', 'America/Nuuk', '2024-03-31', '2024-03-31T00:00-01:00'],
  ['is 45 minutes off the hour', 'Asia/Kathmandu', '2024-06-01', '2024-06-01T00:00+05:45'],
])('a day starts at its first instant where the clock %s (%s)', (_, zone, day, instant) => {
  expect(startOfDay(day, zone)).toBe(ms(instant))
})

test.each([
  'Asia/Jakarta', 'Europe/Berlin', 'America/Santiago', 'America/Havana', 'Asia/Beirut', 'Africa/Cairo',
  'Atlantic/Azores', 'Australia/Lord_Howe', 'Pacific/Auckland', 'Pacific/Kiritimati', 'Pacific/Pago_Pago',
])('every day of a year in %s starts where Intl says that the day before ends', (timeZone) => {
  const { format } = new Intl.DateTimeFormat('sv', { timeZone })
  for (const day of eachDay({ from: '2024-01-01', to: '2024-12-31' })) {
    const start = startOfDay(day, timeZone)
    expect([format(start - 1), format(start), dayOf(start, timeZone)]).toEqual([addDays(day, -1), day, day])
  }
})

test('today ends at the next local midnight, also when it lasts 25 hours', () => {
  expect(clockAt(ms('2027-10-31T00:00+02:00'), 'Europe/Berlin'))
    .toMatchObject({ today: '2027-10-31', endOfToday: ms('2027-11-01T00:00+01:00') })
})

test('spans that only meet do not overlap', () => {
  expect(spansOverlap({ start: 0, end: 10 }, { start: 10, end: 20 })).toBe(false)
  expect(spansOverlap({ start: 0, end: 11 }, { start: 10, end: 20 })).toBe(true)
})

test('a zone is known in any case, and an unknown one is refused', () => {
  expect(canonicalZone('asia/makassar')).toBe('Asia/Makassar')
  expect(['Mars/Olympus', '', '+07:00', 'constructor', '__proto__'].map(canonicalZone)).toEqual([null, null, null, null, null])
  expect(() => clockAt(0, 'Mars/Olympus')).toThrow('Unknown time zone')
})

test('a day and a time name an instant in the zone, also across a clock change', () => {
  expect(instantAt('2027-04-01', '00:30', 'Asia/Jakarta')).toBe(ms('2027-03-31T17:30Z'))
  expect(timeOfDay(ms('2027-03-31T17:30Z'), 'Asia/Jakarta')).toBe('00:30')
  expect(timeOfDay(instantAt('2027-03-28', '02:30', 'Europe/Berlin'), 'Europe/Berlin')).toBe('03:30')
  expect(instantAt('2027-10-31', '02:30', 'Europe/Berlin')).toBe(ms('2027-10-31T02:30+02:00'))
})
