import { z } from 'zod'
import { bookingSchema, bookingSourceSchema, bookingStateSchema } from './bookings'
import { defineEndpoints } from './endpoint'
import { anyText, dayField, idField, pageOf, pageQuery, under } from './fields'
import { LIMITS } from './limits'
import { figureFilters } from './statsFilters'

const statesField = z.string()
  .transform((states) => states.toLowerCase().split(',').map((state) => state.trim()).filter(Boolean))
  .pipe(z.array(bookingStateSchema).max(20))

const filterFields = {
  /** Part of a name, a plate or a reference, whatever its case, accents, spacing or punctuation. */
  q: anyText(LIMITS.nameLength).optional(),
  state: statesField.optional(),
  source: bookingSourceSchema.optional(),
  car_model_id: idField.optional(),
  car_unit_id: idField.optional(),
  /** Bookings whose booked time touches this day. */
  on: dayField.optional(),
  /** Bookings whose booked time touches a day of this period. Either end may be left out. */
  from: dayField.optional(),
  to: dayField.optional(),
  created_from: dayField.optional(),
  created_to: dayField.optional(),
  returned_from: dayField.optional(),
  returned_to: dayField.optional(),
  ...figureFilters.shape,
}

/** Which bookings a list has, whatever its order and its pages. */
export const bookingsFilter = z.object(filterFields)
  .refine(({ from, to }) => !from || !to || from <= to, under('to', 'reversed_range'))

export const bookingsQuery = bookingsFilter.safeExtend({
  ...pageQuery.shape,
  /** `start`: the latest start first. */
  order: z.enum(['start']).optional(),
})

export const bookingListEndpoints = defineEndpoints({
  listBookings: {
    method: 'get', path: '/bookings', access: 'member',
    summary: 'List or search bookings; `state` takes several with commas',
    query: bookingsQuery, response: pageOf(bookingSchema),
  },
})
