import { z } from 'zod'
import { calendarQuery, dayTermsSchema } from './allotment'
import { bookingSchema, priceLineSchema } from './bookings'
import { businessSchema } from './business'
import { carModelSchema } from './cars'
import { defineEndpoints } from './endpoint'
import {
  anyText, dayField, idField, instantField, latField, lngField, optionalText, pageOf, pageQuery, phoneField,
  requiredText, under,
} from './fields'
import { LIMITS } from './limits'
import { renterSchema } from './renters'

const countField = z.int().min(0).max(1_000_000)

const renterBody = z.object({
  photo_url: anyText(2000).regex(/^(https?:\/\/|\/)\S+$/i).nullable(),
  phone: phoneField.nullable(),
  id_verified: z.boolean(),
  licence_verified: z.boolean(),
  phone_verified: z.boolean(),
  member_since: dayField,
  completed_count: countField,
  cancel_count: countField,
  avg_rating: z.number().min(1).max(5).nullable(),
  rating_count: countField,
}).partial().extend({ display_name: requiredText(LIMITS.nameLength) })

/** The total that the renter was shown. Any other is refused with `price_changed`. */
export const expectedTotalField = z.int().min(0).nullish()

const requestBody = z.object({
  id: idField,
  car_model_id: idField,
  renter_id: idField,
  start_at: instantField,
  end_at: instantField,
  with_driver: z.boolean().default(false),
  delivery_lat: latField.nullish(),
  delivery_lng: lngField.nullish(),
  delivery_address: optionalText(300),
  renter_note: optionalText(LIMITS.noteLength),
  expected_total: expectedTotalField,
}).refine(
  (body) => (body.delivery_lat == null) === (body.delivery_lng == null),
  under('delivery_lat', 'pin_incomplete'),
)

const searchQuery = pageQuery
  .extend({
    city: anyText(LIMITS.nameLength).optional(),
    start_at: instantField.optional(),
    end_at: instantField.optional(),
  })
  .refine((query) => !query.end_at || query.start_at, under('start_at', 'required'))
  .refine((query) => !query.start_at || query.end_at, under('end_at', 'required'))

const quoteQuery = z.object({ start_at: instantField, end_at: instantField, with_driver: z.stringbool().optional() })

/** What the marketplace sees of a car. A new field stays with the business until it is listed here. */
export const offeredCarSchema = carModelSchema.pick({
  id: true, business_id: true, make: true, model: true, year: true, transmission: true, seats: true, fuel: true,
  daily_price: true, driver_price: true, photos: true, active: true,
}).extend({
  business: businessSchema.pick({
    id: true,
    name: true,
    city: true,
    address: true,
    lat: true,
    lng: true,
    time_zone: true,
  }),
})
export type OfferedCar = z.infer<typeof offeredCarSchema>

const quoteSchema = z.object({
  total: z.int(),
  /** Billed days. */
  days: z.int(),
  /** Runs of billed days at one price, without the driver. */
  lines: z.array(priceLineSchema),
})
export type OfferedQuote = z.infer<typeof quoteSchema>

const offeredDaySchema = z.object({
  date: z.string(),
  /** Some rental could touch this day. Only a quote says whether a given one fits. */
  available: z.boolean(),
  ...dayTermsSchema.shape,
})

/** What the marketplace sees of a booking. A new field stays with the business until it is listed here. */
export const marketplaceBookingSchema = bookingSchema.pick({
  id: true, reference: true, source: true, business_id: true, renter_id: true, renter: true,
  car_model_id: true, requested_car_model_id: true, car: true, car_unit_id: true, plate: true,
  start_at: true, end_at: true, with_driver: true, change: true,
  delivery_lat: true, delivery_lng: true, delivery_address: true, renter_note: true,
  total: true, platform_fee: true, price: true,
  state: true, overdue: true, created_at: true, expires_at: true, responded_at: true, reject_reason: true,
  picked_up_at: true, odometer_out: true, returned_at: true, odometer_in: true,
  cancelled_at: true, cancelled_by: true, cancel_reason: true,
}).extend({
  // Only a direct booking has none, and the marketplace never sees one.
  conversation_id: z.string(),
})
export type MarketplaceBooking = z.infer<typeof marketplaceBookingSchema>

export const marketplaceEndpoints = defineEndpoints({
  putRenter: {
    method: 'put', path: '/marketplace/renters/:id', access: 'marketplace',
    summary: 'Create or update a renter; counts and rating are taken the first time only',
    body: renterBody, response: renterSchema,
  },
  searchCars: {
    method: 'get', path: '/marketplace/cars', access: 'marketplace',
    summary: 'Cars on offer; with dates, those that could be requested and accepted, each with its quote',
    query: searchQuery, response: pageOf(offeredCarSchema.extend({ quote: quoteSchema.optional() })),
  },
  readOfferedCar: {
    method: 'get', path: '/marketplace/cars/:id', access: 'marketplace',
    summary: 'One car with its days, for a date picker: 30 from today unless asked, at most 366',
    query: calendarQuery, response: offeredCarSchema.extend({ days: z.array(offeredDaySchema) }),
  },
  quoteCar: {
    method: 'get', path: '/marketplace/cars/:id/quote', access: 'marketplace',
    summary: 'The price of a rental, and whether a unit is free for it; refused as a request would be',
    query: quoteQuery, response: quoteSchema.extend({ available: z.boolean() }),
  },
  requestBooking: {
    method: 'post', path: '/marketplace/bookings', access: 'marketplace', creates: true, repeatable: true,
    summary: 'Create a request; a repeated id answers 200 with the first',
    body: requestBody, response: marketplaceBookingSchema,
  },
  readMarketplaceBooking: {
    method: 'get',
    path: '/marketplace/bookings/:id',
    access: 'marketplace',
    summary: 'One booking',
    response: marketplaceBookingSchema,
  },
  cancelAsRenter: {
    method: 'post', path: '/marketplace/bookings/:id/cancel', access: 'marketplace',
    summary: 'Cancel an accepted booking for the renter',
    response: marketplaceBookingSchema,
  },
})
