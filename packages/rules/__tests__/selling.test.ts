import { describe, expect, test } from '@jest/globals'
import {
  type DayTerms, keepingPrices, listTariff, notBookableCause, quote, type SellingTerms, type Span, USUAL_TERMS,
} from '../src'

const ZONE = 'Asia/Jakarta'
const march = (time: string): number => Date.parse(`2027-03-${time}+07:00`)
const span = (start: string, end: string): Span => ({ start: march(start), end: march(end) })
const clock = { now: march('10T09:00'), zone: ZONE }

const termsWith = (days: Record<string, Partial<DayTerms>>, rules: Partial<SellingTerms> = {}): SellingTerms => ({
  dailyPrice: 300_000,
  driverPrice: null,
  runs: Object.entries(days)
    .map(([day, set]) => ({ from: `2027-03-${day}`, to: `2027-03-${day}`, ...USUAL_TERMS, ...set })),
  noticeMinutes: null,
  handoverHours: null,
  ...rules,
})

describe('prices by date', () => {
  const holiday = termsWith({ 20: { dailyPrice: 390_000 }, 21: { dailyPrice: 390_000 }, 23: { dailyPrice: 900_000 } })
  const tariff = listTariff(holiday, { driverPrice: 100_000, feePercent: 10 })

  test('billed day n takes the price of the start\'s date + n − 1, so the day of the return may be free', () => {
    expect(quote(span('19T22:00', '23T22:00'), ZONE, tariff)).toEqual({
      days: 4,
      lines: [
        { from: '2027-03-19', days: 1, daily_price: 300_000 },
        { from: '2027-03-20', days: 2, daily_price: 390_000 },
        { from: '2027-03-22', days: 1, daily_price: 300_000 },
      ],
      dailyPrice: 300_000,
      total: 1_780_000,
      platformFee: 178_000,
    })
  })

  test('new dates keep the price of the dates already billed, and pay today\'s for the others', () => {
    const agreed = [{ from: '2027-03-19', days: 2, daily_price: 250_000 }]
    expect(quote(span('18T10:00', '22T10:00'), ZONE, keepingPrices(tariff, agreed)).lines).toEqual([
      { from: '2027-03-18', days: 1, daily_price: 300_000 },
      { from: '2027-03-19', days: 2, daily_price: 250_000 },
      { from: '2027-03-21', days: 1, daily_price: 390_000 },
    ])
  })
})

describe('selling rules', () => {
  const terms = termsWith(
    { 20: { minDays: 3 }, 25: { handover: false } },
    { noticeMinutes: 120, handoverHours: { from: '08:00', to: '20:00' } },
  )

  test.each([
    ['20T10:00', '22T10:00', 'min_days'],
    ['20T10:00', '22T10:01', null],
    ['19T10:00', '21T10:00', null],
    ['25T10:00', '26T10:00', 'no_handover'],
    ['24T10:00', '25T10:00', 'no_handover'],
    ['24T10:00', '26T10:00', null],
    ['10T10:59', '11T10:00', 'notice'],
    ['10T11:00', '11T10:00', null],
    ['12T07:59', '13T10:00', 'hours'],
    ['12T08:00', '13T20:01', 'hours'],
    ['12T08:00', '13T20:00:30', null],
  ])('%s to %s gives %s', (start, end, cause) => {
    expect(notBookableCause(terms, span(start, end), clock)).toBe(cause)
  })

  test('a return at midnight falls on the new date', () => {
    expect(notBookableCause({ ...terms, handoverHours: null }, span('24T10:00', '25T00:00'), clock)).toBe('no_handover')
  })

  test.each([['22:00', null], ['00:00', null], ['06:00', null], ['06:01', 'hours'], ['21:59', 'hours']])(
    'with hours from 22:00 to 06:00, %s gives %s',
    (time, cause) => {
      const night = termsWith({}, { handoverHours: { from: '22:00', to: '06:00' } })
      expect(notBookableCause(night, span(`12T${time}`, '14T23:00'), clock)).toBe(cause)
    },
  )

  test.each([
    ['an extension of a rental that has started', span('09T06:00', '11T10:00'), span('09T06:00', '12T10:00'), null],
    ['a longer rental that is still short', span('20T10:00', '21T10:00'), span('20T10:00', '22T10:00'), null],
    ['a new start before a kept return', span('23T10:00', '25T22:00'), span('22T10:00', '25T22:00'), null],
    ['a rental cut short', span('20T10:00', '23T10:00'), span('20T10:00', '22T10:00'), 'min_days'],
    ['a start moved onto a minimum', span('19T10:00', '20T10:00'), span('20T10:00', '21T10:00'), 'min_days'],
    ['a return moved onto a closed office', span('23T10:00', '24T10:00'), span('23T10:00', '25T10:00'), 'no_handover'],
    ['a start moved too near', span('11T10:00', '12T10:00'), span('10T10:00', '12T10:00'), 'notice'],
  ])('a change is tested only for what it changes: %s', (_, present, wanted, cause) => {
    expect(notBookableCause(terms, wanted, clock, present)).toBe(cause)
  })
})
