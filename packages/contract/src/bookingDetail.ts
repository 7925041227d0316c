import { BOOKING_STATES } from '@rental/rules'
import { z } from 'zod'
import { bookingSchema, briefBookingSchema } from './bookings'
import { defineEndpoints } from './endpoint'
import { moveSchema, obstaclesSchema, planSchema, unitOptionSchema } from './plans'
import { renterSchema } from './renters'

/** The fields whose old and new values the history keeps. */
export const TRACED_FIELDS = [
  'state', 'start_at', 'end_at', 'total', 'picked_up_at', 'odometer_out', 'returned_at', 'odometer_in', 'notes',
] as const
export type TracedField = (typeof TRACED_FIELDS)[number]

const tracedValue = z.union([z.string(), z.number()]).nullable()

const bookingEventSchema = z.object({
  /** The state that it entered, or what else happened to it. */
  kind: z.enum([
    ...BOOKING_STATES, 'unit_changed', 'swapped', 'corrected', 'undone',
    'dates_changed', 'change_asked', 'change_rejected', 'change_expired',
  ]),
  /** When it was entered. */
  at: z.string(),
  by: z.enum(['business', 'renter', 'system']),
  user_id: z.string().nullable(),
  user_email: z.string().nullable(),
  /** The unit that it was given, or whose readings were corrected. */
  plate: z.string().nullable(),
  /** What a correction, an undo or new dates changed, or what the renter asked for. */
  changes: z.array(z.object({ field: z.enum(TRACED_FIELDS), from: tracedValue, to: tracedValue })),
})
export type BookingEvent = z.infer<typeof bookingEventSchema>

const holdSchema = z.object({
  car_unit_id: z.string(),
  plate: z.string(),
  from: z.string(),
  to: z.string(),
  odometer_out: z.int().nullable(),
  odometer_in: z.int().nullable(),
})

const bookingDetailSchema = bookingSchema.extend({
  renter: renterSchema,
  /** The model that was asked for, where the booking has a substitute. */
  requested_car: z.object({ make: z.string(), model: z.string() }).nullable(),
  /** The dates that the renter agreed to. The owner's own may only enclose them. */
  agreed_start_at: z.string(),
  agreed_end_at: z.string(),
  /** Oldest first, as are the holds. */
  events: z.array(bookingEventSchema),
  holds: z.array(holdSchema),
  /** Until when its pickup or its return can be undone. Null where that is not possible. */
  undo_until: z.string().nullable(),
  /** While `requested`, `accepted` or `picked_up`: best first, and never the unit that it has. */
  unit_options: z.array(unitOptionSchema).optional(),
  /** What `make_room` would move. Empty unless that is needed, or avoids a caution, and would work. */
  moves: z.array(moveSchema).optional(),
  /** With `moves`: the unit that the booking itself would get. */
  plan_unit: planSchema.shape.unit.nullish(),
  /** While `requested` and no plan exists. */
  obstacles: obstaclesSchema.nullish(),
  /** While at risk: when its unit was due back, or null if a block is the cause. */
  unit_due_at: z.string().nullish(),
  /** While a change is pending: what accepting it would do, or what is in its way. */
  change_outlook: z.object({ plan: planSchema.nullable(), obstacles: obstaclesSchema.nullable() }).optional(),
  /** While `requested`: the model's stock on each of its days from today on. */
  days: z.array(z.object({ date: z.string(), open: z.int(), booked: z.int(), free: z.int() })).optional(),
  /** While `requested`: pending requests that could be accepted now, and no longer once this one is. */
  shuts_out: z.array(briefBookingSchema.extend({ total: z.int(), platform_fee: z.int() })).optional(),
  /** The unit's reading at its latest return. */
  last_odometer: z.int().nullish(),
  /** This business's rating of the renter, if given. */
  review: z.object({ rating: z.int(), note: z.string().nullable() }).nullish(),
})
export type BookingDetail = z.infer<typeof bookingDetailSchema>

const substituteSchema = unitOptionSchema.extend({
  car_model_id: z.string(),
  make: z.string(),
  model: z.string(),
  /** It has at least the seats and the price of the requested model, and is automatic if that is. */
  upgrade: z.boolean(),
})
export type Substitute = z.infer<typeof substituteSchema>

export const bookingDetailEndpoints = defineEndpoints({
  readBooking: {
    method: 'get', path: '/bookings/:id', access: 'member', summary: 'One booking, with what is needed to act on it',
    response: bookingDetailSchema,
  },
  listSubstitutes: {
    method: 'get', path: '/bookings/:id/substitutes', access: 'member',
    summary: 'The best unit of each other model that has room; upgrades first, cheapest first',
    response: z.object({ items: z.array(substituteSchema) }),
  },
})
