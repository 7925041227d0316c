import { z } from 'zod'
import { bookingSchema } from './bookings'
import { defineEndpoints } from './endpoint'
import { idField, optionalText, requiredText, under } from './fields'
import { LIMITS } from './limits'

/** How a booking gets its unit: the named one, one of another model, or by moving other bookings. */
export const unitChoice = z.object({
  unit_id: idField.nullish(),
  substitute: z.boolean().optional(),
  make_room: z.boolean().optional(),
})

const namingSubstitute = unitChoice.refine((body) => body.unit_id || !body.substitute, under('unit_id', 'required'))

export const answerEndpoints = defineEndpoints({
  acceptBooking: {
    method: 'post', path: '/bookings/:id/accept', access: 'member',
    summary: 'Accept a request: on the best unit, a named one or an upgrade',
    body: namingSubstitute.refine((body) => !(body.unit_id && body.make_room), under('unit_id', 'unit_or_make_room')),
    response: bookingSchema,
  },
  rejectBooking: {
    method: 'post', path: '/bookings/:id/reject', access: 'member', summary: 'Reject a request',
    body: z.object({ reason: requiredText(LIMITS.noteLength) }), response: bookingSchema,
  },
  cancelBooking: {
    method: 'post', path: '/bookings/:id/cancel', access: 'member', summary: 'Cancel an accepted booking',
    body: z.object({ reason: optionalText(LIMITS.noteLength) }), response: bookingSchema,
  },
  changeBookingUnit: {
    method: 'post', path: '/bookings/:id/unit', access: 'member', summary: 'Give an accepted booking another unit',
    body: namingSubstitute.refine((body) => body.unit_id || body.make_room, under('unit_id', 'required')),
    response: bookingSchema,
  },
})
