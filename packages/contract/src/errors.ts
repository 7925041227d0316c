import { NOT_BOOKABLE_CAUSES } from '@rental/rules'
import { z } from 'zod'
import { obstaclesSchema } from './plans'

export const ERRORS = {
  bad_request: { status: 400, message: 'The request could not be read' },
  unauthorized: { status: 401, message: 'Sign in to continue' },
  not_allowed: { status: 403, message: 'Not allowed' },
  not_found: { status: 404, message: 'Not found' },
  already_handled: { status: 409, message: 'Already handled' },
  too_large: { status: 413, message: 'Too large' },
  invalid: { status: 422, message: 'Some fields need attention' },
  duplicate_plate: { status: 422, message: 'Duplicate plate' },
  no_unit_free: { status: 422, message: 'No unit free' },
  business_not_active: { status: 422, message: 'The business is not active' },
  too_early: { status: 422, message: 'Pick-up opens 1 hour before the start' },
  too_late: { status: 422, message: 'The rental period has ended' },
  unit_unavailable: { status: 422, message: 'That unit is not available' },
  has_active_bookings: { status: 422, message: 'There are active bookings' },
  not_bookable: { status: 422, message: 'The business\'s selling rules do not allow these times' },
  price_changed: { status: 422, message: 'The price has changed' },
  rate_limited: { status: 429, message: 'Too many tries. Wait a little' },
  internal: { status: 500, message: 'Something went wrong on the server' },
  unavailable: { status: 503, message: 'The service is briefly unavailable. Try again' },
} as const

export type ErrorCode = keyof typeof ERRORS

export const errorSchema = z.object({
  code: z.enum(Object.keys(ERRORS) as ErrorCode[]),
  message: z.string(),
  /** What is wrong with each field, in English. */
  fields: z.record(z.string(), z.string()).optional(),
  /** The same as codes, for a client that has words of its own. Later versions may add codes. */
  field_codes: z.record(z.string(), z.string()).optional(),
  details: z.object({
    // With `no_unit_free`, `unit_unavailable` and `has_active_bookings`.
    ...obstaclesSchema.partial().shape,
    /** With `duplicate_plate`: the plate as it was sent. */
    plate: z.string().optional(),
    /** With `unit_unavailable` at a handover; and with `not_bookable`, the selling rule that is broken. */
    cause: z.enum(['still_out', 'blocked', 'with_another', 'retired', ...NOT_BOOKABLE_CAUSES]).optional(),
    /** With `price_changed`: the total as it is now. */
    total: z.int().optional(),
  }).optional(),
})
export type ErrorBody = z.infer<typeof errorSchema>
