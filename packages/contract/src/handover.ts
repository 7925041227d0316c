import { z } from 'zod'
import { unitChoice } from './answers'
import { bookingSchema } from './bookings'
import { defineEndpoints } from './endpoint'
import { idField, instantField, integerIn, optionalText } from './fields'
import { LIMITS } from './limits'
import { planSchema } from './plans'

export const odometerField = integerIn({ min: 0, max: LIMITS.odometer }, 'odometer')

const notesField = optionalText(LIMITS.noteLength)

export const handoverEndpoints = defineEndpoints({
  pickUpBooking: {
    method: 'post', path: '/bookings/:id/pickup', access: 'member', summary: 'Hand the car over, now or earlier',
    body: z.object({ odometer_out: odometerField, picked_up_at: instantField.nullish() }), response: bookingSchema,
  },
  returnBooking: {
    method: 'post', path: '/bookings/:id/return', access: 'member', summary: 'Take the car back, now or earlier',
    body: z.object({ odometer_in: odometerField, returned_at: instantField.nullish(), notes: notesField }),
    response: bookingSchema,
  },
  swapUnit: {
    method: 'post', path: '/bookings/:id/swap', access: 'member',
    summary: 'Exchange the car in mid-rental; `odometer_in` is the old unit\'s reading, `odometer_out` the new one\'s',
    body: unitChoice.extend({ unit_id: idField, odometer_in: odometerField, odometer_out: odometerField }),
    response: bookingSchema,
  },
  correctHandover: {
    method: 'patch', path: '/bookings/:id/handover', access: 'member',
    summary: 'Correct times, readings or notes, or record a whole rental that nobody entered',
    body: z.object({
      picked_up_at: instantField,
      odometer_out: odometerField,
      returned_at: instantField,
      odometer_in: odometerField,
      notes: notesField,
      /** Whose readings these are, from 0. The last hold's unless given. */
      hold: z.int().min(0),
    }).partial(),
    response: bookingSchema,
  },
  undoHandover: {
    method: 'post', path: '/bookings/:id/undo', access: 'member',
    summary: 'Undo a pickup or a return; `state` is the state to leave',
    body: z.object({ state: z.enum(['picked_up', 'returned']) }), response: bookingSchema,
  },
  previewUndo: {
    method: 'get', path: '/bookings/:id/undo-preview', access: 'member',
    summary: 'What undoing the return would move; refused as the undo would be', response: planSchema,
  },
})
