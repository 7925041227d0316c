import { type ErrorCode, ERRORS, type Problem, PROBLEM_TEXTS } from '@rental/contract'
import type { FailureCode } from '@/services/failure'

const serverMessages = Object.fromEntries(
  Object.entries(ERRORS).map(([code, { message }]) => [code, message]),
) as Record<ErrorCode, string>

export const errors: Record<FailureCode, string> = {
  ...serverMessages,
  not_found: 'This no longer exists',
  too_large: 'Images over 10 MB are refused',
  business_not_active: 'Your business must be active to accept bookings',
  has_active_bookings: 'Not possible while there are active bookings',
  no_answer: 'No answer from the server. Check your connection.',
  unexpected: 'Something went wrong',
}

/** The API's wording, except where that is meant for programmers. */
export const problems: Record<Problem, string> = {
  ...PROBLEM_TEXTS,
  daily_price: 'Must be from %{min} to %{max}',
  driver_price: 'Must be from %{min} to %{max}',
  password_long: 'That password is too long',
}
