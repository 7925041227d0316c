import { z } from 'zod'
import { blockedBooking, blockSchema, calendarQuery } from './allotment'
import { bookingSourceSchema } from './bookings'
import { defineEndpoints } from './endpoint'

const timelineCarSchema = z.object({ id: z.string(), make: z.string(), model: z.string(), year: z.int() })
export type TimelineCar = z.infer<typeof timelineCarSchema>

const timelineUnitSchema = z.object({ id: z.string(), plate: z.string(), car_model_id: z.string() })
export type TimelineUnit = z.infer<typeof timelineUnitSchema>

const timelineHoldSchema = z.object({
  booking_id: z.string(),
  unit_id: z.string(),
  /** The first two are live. `swapped`: the booking went on with another unit. */
  state: z.enum(['accepted', 'picked_up', 'swapped', 'returned']),
  /** The time that it takes on this unit, with an early pickup and an overdue stretch. */
  from: z.string(),
  to: z.string(),
  /** The booked time. */
  start_at: z.string(),
  end_at: z.string(),
  renter_name: z.string(),
  source: bookingSourceSchema,
  overdue: z.boolean(),
  at_risk: z.boolean(),
  /** The plates that the booking had before this one, and after it. */
  swapped_from: z.string().nullable(),
  swapped_to: z.string().nullable(),
})
export type TimelineHold = z.infer<typeof timelineHoldSchema>

const timelineSchema = z.object({
  cars: z.array(timelineCarSchema),
  /** Those that are not retired, model by model. */
  units: z.array(timelineUnitSchema),
  /** Model by model, and then in order of `from`. */
  holds: z.array(timelineHoldSchema),
  blocks: z.array(blockSchema),
})
export type Timeline = z.infer<typeof timelineSchema>

/** A live hold, with its booked time. */
const timelineBookingSchema = blockedBooking.extend({
  unit_id: z.string(),
  state: z.enum(['accepted', 'picked_up']),
  overdue: z.boolean(),
  at_risk: z.boolean(),
})
export type TimelineBooking = z.infer<typeof timelineBookingSchema>

export const timelineEndpoints = defineEndpoints({
  readFleetTimeline: {
    method: 'get', path: '/timeline', access: 'member',
    summary: 'Every unit, with its holds and blocks: 30 days from today unless asked, at most 366',
    query: calendarQuery, response: timelineSchema,
  },
  readTimeline: {
    method: 'get', path: '/cars/:id/timeline', access: 'member',
    summary: 'The timeline of one model, and its live bookings',
    query: calendarQuery, response: timelineSchema.extend({ bookings: z.array(timelineBookingSchema) }),
  },
})
