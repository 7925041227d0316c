import { BOOKING_STATES } from '@rental/rules'
import { z } from 'zod'
import { defineEndpoints } from './endpoint'
import { idField, integerIn, optionalText, requiredText, under } from './fields'
import { LIMITS } from './limits'
import { renterSchema } from './renters'

export const bookingStateSchema = z.enum(BOOKING_STATES)

export const bookingSchema = z.object({
  id: z.string(),
  business_id: z.string(),
  car_model_id: z.string(),
  car_unit_id: z.string().nullable(),
  renter_id: z.string(),
  conversation_id: z.string(),
  start_at: z.string(),
  end_at: z.string(),
  with_driver: z.boolean(),
  delivery_lat: z.number().nullable(),
  delivery_lng: z.number().nullable(),
  total: z.int(),
  platform_fee: z.int(),
  /** As priced when requested. `driver_price` is 0 without a driver. */
  price: z.object({ days: z.int(), daily_price: z.int(), driver_price: z.int() }),
  state: bookingStateSchema,
  reject_reason: z.string().nullable(),
  cancel_reason: z.string().nullable(),
  created_at: z.string(),
  expires_at: z.string(),
  responded_at: z.string().nullable(),
  /** The user who accepted or rejected it. */
  handled_by: z.string().nullable(),
  picked_up_at: z.string().nullable(),
  returned_at: z.string().nullable(),
  cancelled_at: z.string().nullable(),
  cancelled_by: z.enum(['business', 'renter']).nullable(),
  odometer_out: z.int().nullable(),
  odometer_in: z.int().nullable(),
  notes: z.string().nullable(),
  overdue: z.boolean(),
  at_risk: z.boolean(),
  plate: z.string().nullable(),
  renter: renterSchema.pick({ id: true, display_name: true, photo_url: true }),
  car: z.object({ id: z.string(), make: z.string(), model: z.string(), year: z.int(), photo: z.string().nullable() }),
})
export type Booking = z.infer<typeof bookingSchema>

export const bookingEventSchema = z.object({
  /** The state that it entered, or a change of unit. */
  kind: z.enum([...BOOKING_STATES, 'unit_changed']),
  at: z.string(),
  by: z.enum(['business', 'renter', 'system']),
  user_id: z.string().nullable(),
  user_email: z.string().nullable(),
  /** The unit that it was given. */
  plate: z.string().nullable(),
})
export type BookingEvent = z.infer<typeof bookingEventSchema>

/** Another booking, in the few words needed to recognise it. */
const briefBooking = z.object({ renter_name: z.string(), start_at: z.string(), end_at: z.string() })

export const bookingDetailSchema = bookingSchema.extend({
  renter: renterSchema,
  /** Oldest first. */
  events: z.array(bookingEventSchema),
  /** While `requested` or `accepted`: best first. Empty where a plain accept would fail; never the unit that it has. */
  unit_options: z.array(z.object({ id: z.string(), plate: z.string() })).optional(),
  /** While `requested`: what `make_room` would move. Empty unless that is needed and would work. */
  moves: z.array(briefBooking.extend({ booking_id: z.string(), to_unit_id: z.string(), from_plate: z.string(), to_plate: z.string() })).optional(),
  /** While `requested`: the model's stock on each of its days from today on. */
  days: z.array(z.object({ date: z.string(), open: z.int(), booked: z.int(), free: z.int() })).optional(),
  /** While `requested`: pending requests that could be accepted now, and no longer once this one is. */
  shuts_out: z.array(briefBooking.extend({ id: z.string(), total: z.int(), platform_fee: z.int() })).optional(),
  /** While `accepted` or `picked_up`: the unit's reading at its latest return. */
  last_odometer: z.int().nullish(),
  /** While `returned`: this business's rating of the renter, if given. */
  review: z.object({ rating: z.int(), note: z.string().nullable() }).nullish(),
})
export type BookingDetail = z.infer<typeof bookingDetailSchema>

export const homeSchema = z.object({
  /** `accepted`, starting today or earlier: missed pickups and no-shows stay here. */
  pickups: z.array(bookingSchema),
  returns: z.array(bookingSchema),
  requests: z.array(bookingSchema),
  overdue: z.array(bookingSchema),
  at_risk: z.array(bookingSchema),
  unread_chats: z.int(),
  /** Owners only. */
  month_earnings: z.int().optional(),
})
export type Home = z.infer<typeof homeSchema>

export const odometerField = integerIn({ min: 0, max: LIMITS.odometer }, 'odometer')

export const bookingEndpoints = defineEndpoints({
  readHome: { method: 'get', path: '/home', access: 'member', summary: 'What needs attention today', response: homeSchema },
  readBooking: { method: 'get', path: '/bookings/:id', access: 'member', summary: 'One booking, with what is needed to answer it', response: bookingDetailSchema },
  acceptBooking: {
    method: 'post', path: '/bookings/:id/accept', access: 'member', summary: 'Accept a request, on a named unit or the best one',
    body: z.object({ unit_id: idField.nullish(), make_room: z.boolean().optional() })
      .refine((body) => !(body.unit_id && body.make_room), under('unit_id', 'unit_or_make_room')),
    response: bookingSchema,
  },
  rejectBooking: {
    method: 'post', path: '/bookings/:id/reject', access: 'member', summary: 'Reject a request',
    body: z.object({ reason: requiredText(LIMITS.noteLength) }), response: bookingSchema,
  },
  pickUpBooking: {
    method: 'post', path: '/bookings/:id/pickup', access: 'member', summary: 'Hand the car over',
    body: z.object({ odometer_out: odometerField }), response: bookingSchema,
  },
  returnBooking: {
    method: 'post', path: '/bookings/:id/return', access: 'member', summary: 'Take the car back',
    body: z.object({ odometer_in: odometerField, notes: optionalText(LIMITS.noteLength) }), response: bookingSchema,
  },
  cancelBooking: {
    method: 'post', path: '/bookings/:id/cancel', access: 'member', summary: 'Cancel an accepted booking',
    body: z.object({ reason: optionalText(LIMITS.noteLength) }), response: bookingSchema,
  },
  changeBookingUnit: {
    method: 'post', path: '/bookings/:id/unit', access: 'member', summary: 'Give an accepted booking another unit',
    body: z.object({ unit_id: idField }), response: bookingSchema,
  },
})
