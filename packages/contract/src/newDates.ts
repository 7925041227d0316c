import { z } from 'zod'
import { bookingSchema } from './bookings'
import { defineEndpoints } from './endpoint'
import { idField, instantField, optionalText } from './fields'
import { LIMITS } from './limits'
import { expectedTotalField, marketplaceBookingSchema } from './marketplace'
import { planSchema } from './plans'

/** What a whole rental costs: at most the longest one at the highest prices. */
export const totalField = z.int().min(0).max(LIMITS.rangeDays * (LIMITS.dailyPrice.max + LIMITS.driverPrice.max))

const newDates = z.object({ start_at: instantField, end_at: instantField })

export const newDateEndpoints = defineEndpoints({
  changeDates: {
    method: 'post', path: '/bookings/:id/dates', access: 'member',
    summary: 'Change a direct booking\'s dates; the owner may also widen a marketplace booking\'s, at no charge',
    body: newDates.extend({ total: totalField.nullable(), make_room: z.boolean() }).partial(), response: bookingSchema,
  },
  previewDates: {
    method: 'get', path: '/bookings/:id/dates-preview', access: 'member',
    summary: 'What new dates would cost and move; refused as the change would be',
    query: newDates.partial(), response: planSchema.extend({ total: z.int() }),
  },
  acceptChange: {
    method: 'post', path: '/bookings/:id/changes/:change_id/accept', access: 'member',
    summary: 'Give the booking the dates and the price that the renter asked for',
    body: z.object({ make_room: z.boolean().optional() }), response: bookingSchema,
  },
  rejectChange: {
    method: 'post', path: '/bookings/:id/changes/:change_id/reject', access: 'member',
    summary: 'Refuse the renter\'s change; the booking stays as it is',
    body: z.object({ reason: optionalText(LIMITS.noteLength) }), response: bookingSchema,
  },
  askForChange: {
    method: 'post', path: '/marketplace/bookings/:id/changes', access: 'marketplace', creates: true, repeatable: true,
    summary: 'Ask for other dates; a repeated id answers 200 and changes nothing',
    body: newDates.extend({ id: idField, expected_total: expectedTotalField }), response: marketplaceBookingSchema,
  },
  withdrawRequest: {
    method: 'post', path: '/marketplace/bookings/:id/withdraw', access: 'marketplace',
    summary: 'Take back an unanswered request; it counts against nobody', response: marketplaceBookingSchema,
  },
})
