import { BOOKING_STATES, COMPARISONS, dayCount, type DayRange } from '@rental/rules'
import { z } from 'zod'
import { bookingsFilter } from './bookingLists'
import { defineEndpoints } from './endpoint'
import { dayField, idField, under } from './fields'
import { LIMITS } from './limits'
import { wordAmong } from './statsFilters'

/** Both days included. The server and the app's form for a custom period check it alike. */
export const statsPeriod = z.object({ from: dayField, to: dayField }).pipe(
  z.object({ from: z.string(), to: z.string() })
    .refine(({ from, to }) => to >= from, under('to', 'reversed_range'))
    .refine((period) => dayCount(period) <= LIMITS.statsDays, under('to', 'range_too_long')),
)

/** The media type of each format of the export. */
export const EXPORT_TYPES = {
  csv: 'text/csv',
  xlsx: 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
} as const
export type ExportFormat = keyof typeof EXPORT_TYPES

export const exportName = ({ from, to }: DayRange, format: ExportFormat): string =>
  `earnings-${from}-to-${to}.${format}`

const sliceQuery = z.object({ from: dayField.optional(), to: dayField.optional(), car_model_id: idField.optional() })

const statsQuery = sliceQuery.extend({ compare: wordAmong(COMPARISONS).default('days') })

const exportQuery = sliceQuery.extend({ format: wordAmong(['csv', 'xlsx']).default('csv') })

const range = z.object({ from: z.string(), to: z.string() })

/** From 0 to 1, unrounded. Null with nothing under the line. */
const ratio = z.number().nullable()

const usage = z.object({ booked_unit_days: z.int(), open_unit_days: z.int(), utilisation: ratio })

/** Of the bookings returned in a period. `earnings` is what is left after the platform's fee. */
const takings = z.object({ earnings: z.int(), rentals: z.int() })

const yields = takings.extend({
  /** The period's days up to today on which a unit belonged to the fleet, blocked or closed ones too. */
  fleet_unit_days: z.int(),
  /** Unrounded. Null with no such day. */
  earnings_per_unit_day: z.number().nullable(),
})

/** A row's figures in the compared period. */
const earlier = z.object({
  previous_earnings: z.int(),
  previous_rentals: z.int(),
  previous_earnings_per_unit_day: z.number().nullable(),
  previous_utilisation: ratio,
})

const decisions = z.object({
  /** Requests that were ever accepted. Direct bookings and withdrawn requests count in neither figure. */
  accepted_requests: z.int(),
  /** Those together with the rejected and the expired. */
  decided_requests: z.int(),
})

const headlineSchema = range.extend({
  ...yields.shape,
  ...usage.shape,
  gross: z.int(),
  fees: z.int(),
  billed_days: z.int(),
  missed_earnings: z.int(),
  /** The bookings created in the period, by their state now. */
  bookings_by_state: z.record(z.enum(BOOKING_STATES), z.int()),
  ...decisions.shape,
  acceptance_rate: ratio,
  /** Those that were accepted or rejected, and how long they waited in all. */
  answered_requests: z.int(),
  total_response_seconds: z.number(),
  avg_response_seconds: z.number().nullable(),
})
export type Headline = z.infer<typeof headlineSchema>

const carFiguresSchema = yields.extend({
  ...usage.shape,
  ...earlier.shape,
  car_model_id: z.string(),
  make: z.string(),
  model: z.string(),
  year: z.int(),
  photo: z.string().nullable(),
})
export type CarFigures = z.infer<typeof carFiguresSchema>

const unitName = z.object({ car_model_id: z.string(), car_unit_id: z.string(), plate: z.string() })

const unitFiguresSchema = unitName.extend({
  ...yields.shape,
  ...earlier.shape,
  booked_days: z.int(),
  /** Of its `fleet_unit_days`, the share that was booked. */
  utilisation: ratio,
  /** Driven on this unit, by the bookings returned in the period. */
  kilometres: z.int(),
  previous_kilometres: z.int(),
})
export type PlateFigures = z.infer<typeof unitFiguresSchema>

const soldOut = z.object({ car_model_id: z.string(), dates: z.array(z.string()), requests: z.int() })

export const statsSchema = headlineSchema.extend({
  /** The period that `compare` names. */
  previous: headlineSchema,
  /** Of all bookings that are out or still to start, whatever the period. No-shows are left out, and counted apart. */
  upcoming_earnings: z.int(),
  upcoming_bookings: z.int(),
  no_shows: z.int(),
  /** The net of the accepted, picked-up and returned bookings whose booked end is in the period, without no-shows. */
  on_the_books: z.int(),
  bookings_on_the_books: z.int(),
  by_source: z.object({ marketplace: takings, direct: takings }),
  /** By day up to 92 days, else by month. */
  series: z.array(range.extend({
    ...usage.shape,
    ...decisions.shape,
    earnings: z.int(),
    /** The same stretch of the compared period. Null for a day that the earlier month lacks. */
    previous: range.extend({ earnings: z.int() }).nullable(),
  })),
  /** All seven; 1 is Monday. */
  weekdays: z.array(usage.extend({ weekday: z.int() })),
  /** Answers that took from `from_minutes` to just under `to_minutes`. */
  response_bands: z.array(z.object({ from_minutes: z.int(), to_minutes: z.int(), count: z.int() })),
  /** Every model that was in the fleet or earned in the period, deleted ones too, by earnings. */
  top_cars: z.array(carFiguresSchema),
  /** Every unit that was in the fleet or was used in the period, by earnings. */
  units: z.array(unitFiguresSchema),
  /** 24 counts of expired requests, by the local hour in which they came. */
  expired_by_hour: z.array(z.int()),
  /** The five most given, without regard to case. */
  reject_reasons: z.array(z.object({ reason: z.string(), count: z.int() })),
  /** The period's sold-out days that a rejected or expired request had asked for. Most requests first. */
  sold_out: z.array(soldOut),
  /** Sold-out days from today on that a rejected or expired request of this period had asked for. Highest net first. */
  sold_out_ahead: z.array(soldOut.extend({ net: z.int() })),
  /** Each unit's longest run of days on sale with no booking, if 7 or more. Longest first. */
  idle_units: z.array(unitName.extend({ ...range.shape, days: z.int() })),
})
export type Stats = z.infer<typeof statsSchema>

const netSum = z.object({ count: z.int(), net: z.int() })

const listSumsSchema = z.object({
  /** Of all the list's bookings, also those that are in no sum. */
  count: z.int(),
  /** Returned. */
  earned: netSum,
  /** Accepted or out, without no-shows. */
  expected: netSum,
  /** Expired. */
  missed: netSum,
  rejected: netSum,
})
export type ListSums = z.infer<typeof listSumsSchema>

export const statsEndpoints = defineEndpoints({
  readStats: {
    method: 'get', path: '/stats', access: 'owner',
    summary: 'The figures of a period of at most 1,830 days: the last 30 unless asked',
    query: statsQuery, response: statsSchema,
  },
  readListSums: {
    method: 'get', path: '/stats/sums', access: 'owner',
    summary: 'What all the pages of `GET /bookings` add up to, for the same filters',
    query: bookingsFilter, response: listSumsSchema,
  },
  exportStats: {
    method: 'get', path: '/stats/export', access: 'owner',
    summary: 'A CSV file or a workbook, with a row for each booking returned in the period',
    query: exportQuery, response: z.string(), produces: Object.values(EXPORT_TYPES),
  },
})
