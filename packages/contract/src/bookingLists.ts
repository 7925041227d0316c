import { z } from 'zod'
import { bookingSchema, bookingStateSchema } from './bookings'
import { defineEndpoints } from './endpoint'
import { dayField, idField, pageOf, pageQuery } from './fields'

const statesField = z.string()
  .transform((states) => states.toLowerCase().split(',').map((state) => state.trim()).filter(Boolean))
  .pipe(z.array(bookingStateSchema).max(20))

export const bookingsQuery = pageQuery.extend({
  state: statesField.optional(),
  car_model_id: idField.optional(),
  car_unit_id: idField.optional(),
  /** Bookings whose booked time touches this day. */
  on: dayField.optional(),
  created_from: dayField.optional(),
  created_to: dayField.optional(),
  returned_from: dayField.optional(),
  returned_to: dayField.optional(),
})

export const bookingListEndpoints = defineEndpoints({
  listBookings: {
    method: 'get', path: '/bookings', access: 'member', summary: 'List bookings in one state, or several with commas',
    query: bookingsQuery, response: pageOf(bookingSchema),
  },
})
