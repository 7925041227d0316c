import { BOOKING_STATES, dayCount, type DayRange } from '@rental/rules'
import { z } from 'zod'
import { defineEndpoints } from './endpoint'
import { dayField, idField, under } from './fields'
import { LIMITS } from './limits'

/** Both days included. The server and the app's form for a custom period check it alike. */
export const statsPeriod = z.object({ from: dayField, to: dayField }).pipe(
  z.object({ from: z.string(), to: z.string() })
    .refine(({ from, to }) => to >= from, under('to', 'reversed_range'))
    .refine((period) => dayCount(period) <= LIMITS.statsDays, under('to', 'range_too_long')),
)

export const exportName = ({ from, to }: DayRange): string => `earnings-${from}-to-${to}.csv`

const statsQuery = z.object({ from: dayField.optional(), to: dayField.optional(), car_model_id: idField.optional() })

const range = z.object({ from: z.string(), to: z.string() })

/** From 0 to 1, unrounded. Null with nothing under the line. */
const ratio = z.number().nullable()

const usage = z.object({ booked_unit_days: z.int(), open_unit_days: z.int(), utilisation: ratio })

/** Of the bookings returned in a period. `earnings` is what is left after the platform's fee. */
const takings = z.object({ earnings: z.int(), rentals: z.int() })

const headlineSchema = range.extend({
  ...takings.shape,
  ...usage.shape,
  gross: z.int(),
  fees: z.int(),
  billed_days: z.int(),
  missed_earnings: z.int(),
  /** The bookings created in the period, by their state now. */
  bookings_by_state: z.record(z.enum(BOOKING_STATES), z.int()),
  /** Those that were ever accepted, and those together with the rejected and the expired. */
  accepted_requests: z.int(),
  decided_requests: z.int(),
  acceptance_rate: ratio,
  /** Those that were accepted or rejected, and how long they waited in all. */
  answered_requests: z.int(),
  total_response_seconds: z.number(),
  avg_response_seconds: z.number().nullable(),
})
export type Headline = z.infer<typeof headlineSchema>

const carFiguresSchema = takings.extend({
  ...usage.shape,
  car_model_id: z.string(),
  make: z.string(),
  model: z.string(),
  year: z.int(),
  photo: z.string().nullable(),
})
export type CarFigures = z.infer<typeof carFiguresSchema>

export const statsSchema = headlineSchema.extend({
  /** The same number of days, just before. */
  previous: headlineSchema,
  /** Of all bookings that are out or still to start, whatever the period. No-shows are left out, and counted apart. */
  upcoming_earnings: z.int(),
  upcoming_bookings: z.int(),
  no_shows: z.int(),
  /** By day up to 92 days, else by month. `previous` is the same stretch of the period before. */
  series: z.array(range.extend({ ...usage.shape, earnings: z.int(), previous: range.extend({ earnings: z.int() }) })),
  /** All seven; 1 is Monday. */
  weekdays: z.array(usage.extend({ weekday: z.int() })),
  /** Answers that took from `from_minutes` to just under `to_minutes`. */
  response_bands: z.array(z.object({ from_minutes: z.int(), to_minutes: z.int(), count: z.int() })),
  /** Every model that was in the fleet or earned in the period, deleted ones too, by earnings. */
  top_cars: z.array(carFiguresSchema),
  /** The plates of the model that `car_model_id` names, by earnings. Empty for the whole fleet. */
  units: z.array(takings.extend({ car_unit_id: z.string(), plate: z.string(), booked_days: z.int(), kilometres: z.int() })),
  /** 24 counts of expired requests, by the local hour in which they came. */
  expired_by_hour: z.array(z.int()),
  /** The five most given, without regard to case. */
  reject_reasons: z.array(z.object({ reason: z.string(), count: z.int() })),
  /** The days on which every open unit of a model was booked and that a rejected or expired request had asked for. Most requests first. */
  sold_out: z.array(z.object({ car_model_id: z.string(), dates: z.array(z.string()), requests: z.int() })),
  /** Each unit's longest run of days with no booking and no block, if 7 or more. Longest first. */
  idle_units: z.array(range.extend({ car_model_id: z.string(), car_unit_id: z.string(), plate: z.string(), days: z.int() })),
})
export type Stats = z.infer<typeof statsSchema>

export const statsEndpoints = defineEndpoints({
  readStats: {
    method: 'get', path: '/stats', access: 'owner', summary: 'The figures of a period of at most 1,830 days: the last 30 unless asked',
    query: statsQuery, response: statsSchema,
  },
  exportStats: {
    method: 'get', path: '/stats/export', access: 'owner', summary: 'A CSV row for each booking returned in the period',
    query: statsQuery, response: z.string(), produces: 'text/csv',
  },
})
