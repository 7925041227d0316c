import { z } from 'zod'
import { bookingSchema, bookingSourceSchema } from './bookings'
import { defineEndpoints } from './endpoint'
import { idField, integerIn, optionalText } from './fields'
import { LIMITS } from './limits'
import { renterSchema } from './renters'

const reviewSchema = z.object({
  id: z.string(),
  booking_id: z.string(),
  business_id: z.string(),
  renter_id: z.string(),
  rating: z.int(),
  note: z.string().nullable(),
  created_at: z.string(),
})
export type Review = z.infer<typeof reviewSchema>

const renterProfileSchema = renterSchema.extend({
  /** `direct` for the business's own customer. */
  source: bookingSourceSchema,
  /**
   * The latest `returned` and `cancelled` bookings with this business, each with this business's own review.
   * A customer's live bookings are here too.
   */
  rentals: z.array(bookingSchema.extend({ review: reviewSchema.pick({ rating: true, note: true }).nullable() })),
})
export type RenterProfile = z.infer<typeof renterProfileSchema>

export const reviewEndpoints = defineEndpoints({
  readRenter: {
    method: 'get', path: '/renters/:id', access: 'member',
    summary: 'A renter who has asked this business for a car, or its own customer', response: renterProfileSchema,
  },
  createReview: {
    method: 'post', path: '/reviews', access: 'member', creates: true,
    summary: 'Rate the renter of a returned booking, once',
    body: z.object({
      booking_id: idField,
      rating: integerIn({ min: 1, max: 5 }, 'rating'),
      note: optionalText(LIMITS.noteLength),
    }),
    response: reviewSchema,
  },
})
