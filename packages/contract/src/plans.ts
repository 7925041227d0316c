import { z } from 'zod'
import { briefBookingSchema } from './bookings'

// What the planner has to say about a booking: the units that it could have, the moves, or what is in the way.

export const unitOptionSchema = z.object({
  id: z.string(),
  plate: z.string(),
  caution: z.enum(['tight', 'overdue']).nullable(),
  /** The booked time of the unit's other booking that causes the caution. */
  neighbour: z.object({ start_at: z.string(), end_at: z.string() }).nullable(),
  /** For a swap: the unit's reading at its latest return. */
  last_odometer: z.int().nullish(),
})
export type UnitChoice = z.infer<typeof unitOptionSchema>

export const moveSchema = briefBookingSchema.omit({ id: true }).extend({
  booking_id: z.string(),
  to_unit_id: z.string(),
  from_plate: z.string(),
  to_plate: z.string(),
  /** It would be at risk on its new unit. Only the rescue of an earlier booking does this. */
  at_risk: z.boolean(),
})
export type BookingMove = z.infer<typeof moveSchema>

export const planSchema = z.object({
  /** The unit that the booking itself would have. */
  unit: unitOptionSchema.omit({ neighbour: true }),
  /** In order of their start. */
  moves: z.array(moveSchema),
})
export type ShownPlan = z.infer<typeof planSchema>

export const obstaclesSchema = z.object({
  /** The full or closed days. */
  days: z.array(z.string()),
  /** Some of the bookings that are in the way, and the same in words. */
  booking_ids: z.array(z.string()),
  bookings: z.array(briefBookingSchema.extend({ plate: z.string().nullable() })),
  /** Where only the whole-day rule refuses: the units that are back in time on the first day. */
  changeovers: z.array(z.object({ plate: z.string(), back_at: z.string() })),
})
export type ShownObstacles = z.infer<typeof obstaclesSchema>
