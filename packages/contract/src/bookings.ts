import { BOOKING_STATES } from '@rental/rules'
import { z } from 'zod'
import { renterSchema } from './renters'

export const bookingStateSchema = z.enum(BOOKING_STATES)

export const bookingSourceSchema = z.enum(['marketplace', 'direct'])
export type BookingSource = z.infer<typeof bookingSourceSchema>

/** A run of billed days at one price, without the driver. */
export const priceLineSchema = z.object({ from: z.string(), days: z.int(), daily_price: z.int() })

/** Other dates that the renter has asked for, and what the booking would then cost. */
const dateChangeSchema = z.object({
  id: z.string(),
  state: z.enum(['pending', 'accepted', 'rejected', 'expired']),
  start_at: z.string(),
  end_at: z.string(),
  total: z.int(),
  platform_fee: z.int(),
  expires_at: z.string(),
  reject_reason: z.string().nullable(),
})
export type DateChange = z.infer<typeof dateChangeSchema>

/** What people call a booking by. */
export const referenceOf = (bookingId: string): string => bookingId.slice(-8).toUpperCase()

export const bookingSchema = z.object({
  id: z.string(),
  /** The last 8 characters of the id, in capitals. */
  reference: z.string(),
  source: bookingSourceSchema,
  business_id: z.string(),
  /** The model of its unit. It differs from the requested one after a substitute. */
  car_model_id: z.string(),
  requested_car_model_id: z.string(),
  car_unit_id: z.string().nullable(),
  renter_id: z.string(),
  /** Null for a direct booking. */
  conversation_id: z.string().nullable(),
  start_at: z.string(),
  end_at: z.string(),
  with_driver: z.boolean(),
  delivery_lat: z.number().nullable(),
  delivery_lng: z.number().nullable(),
  delivery_address: z.string().nullable(),
  renter_note: z.string().nullable(),
  total: z.int(),
  platform_fee: z.int(),
  /** As agreed. `daily_price` is the first day's, and `driver_price` is 0 without a driver. */
  price: z.object({ days: z.int(), daily_price: z.int(), driver_price: z.int(), lines: z.array(priceLineSchema) }),
  /** The renter's latest change of dates. */
  change: dateChangeSchema.nullable(),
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

/** Another booking, in the few words needed to recognise it. */
export const briefBookingSchema = z.object({
  id: z.string(),
  renter_name: z.string(),
  start_at: z.string(),
  end_at: z.string(),
})

/** A request that the renter took back before anyone had answered it. */
export const isWithdrawn = (booking: Pick<Booking, 'state' | 'source' | 'responded_at'>): boolean =>
  booking.state === 'cancelled' && booking.source === 'marketplace' && booking.responded_at === null
