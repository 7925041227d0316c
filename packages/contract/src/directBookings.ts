import { z } from 'zod'
import { bookingSchema } from './bookings'
import { customerBody } from './customers'
import { defineEndpoints } from './endpoint'
import { idField, instantField, optionalText, under } from './fields'
import { LIMITS } from './limits'
import { totalField } from './newDates'
import { planSchema, unitOptionSchema } from './plans'

const timesQuery = z.object({ start_at: instantField, end_at: instantField })

export const directBookingFields = timesQuery.extend({
  id: idField,
  car_model_id: idField,
  customer: customerBody,
  unit_id: idField.nullish(),
  make_room: z.boolean().optional(),
  with_driver: z.boolean().default(false),
  /** In place of the list price. Only the owner may name one. */
  total: totalField.nullish(),
  notes: optionalText(LIMITS.noteLength),
})

const availableCarSchema = z.object({
  car_model_id: z.string(),
  /** Best first. */
  unit_options: z.array(unitOptionSchema),
  /** No unit is free throughout, but `make_room` would free one. */
  needs_moves: z.boolean(),
  /** The list price, without a driver. */
  total: z.int(),
  /** Null where the model has no driver. */
  total_with_driver: z.int().nullable(),
})
export type AvailableCar = z.infer<typeof availableCarSchema>

export const directBookingEndpoints = defineEndpoints({
  readAvailability: {
    method: 'get', path: '/availability', access: 'member',
    summary: 'The models that could take a direct booking at these times, with their list prices',
    query: timesQuery, response: z.object({ items: z.array(availableCarSchema) }),
  },
  planDirectBooking: {
    method: 'get', path: '/cars/:id/availability', access: 'member',
    summary: 'The unit and the moves that `make_room` would give a direct booking; refused as that would be',
    query: timesQuery, response: planSchema,
  },
  createDirectBooking: {
    method: 'post', path: '/bookings', access: 'member', creates: true, repeatable: true,
    summary: 'Enter a booking for the business\'s own customer; a repeated id answers 200 with the first',
    body: directBookingFields
      .refine((body) => !(body.unit_id && body.make_room), under('unit_id', 'unit_or_make_room')),
    response: bookingSchema,
  },
})
