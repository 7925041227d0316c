import type { z } from 'zod'

/** What can be wrong with one field, by code. The API sends both; the app translates the code. */
export const PROBLEM_TEXTS = {
  required: 'Required',
  wrong_value: 'Not a valid value',
  too_long: 'Too long',
  too_many: 'Too many',
  out_of_range: 'Out of range',
  bad_characters: 'Contains characters that cannot be stored',
  not_a_number: 'Enter a number, in digits',
  no_decimals: 'Enter a whole number, without decimals',
  unclear_separators: 'The dots and commas are unclear. Enter digits only',
  other_currency: 'That is another currency. Enter the amount in your business\'s own',
  email: 'Enter a valid e-mail address',
  email_ending: 'The address lacks its ending, such as .com',
  password_short: 'Use at least 8 characters',
  password_long: 'Use at most 72 bytes',
  code: 'Enter the 6-digit code',
  password_or_code: 'Send either a password or a code',
  phone: 'Enter a phone number of 6 to 15 digits',
  account_no: 'Use digits and letters only',
  time_zone: 'Not a known time zone',
  time_zone_fixed: 'The time zone cannot change once a car exists',
  pin_incomplete: 'A pin needs both latitude and longitude',
  business_exists: 'You already belong to a business',
  daily_price: 'Must be from 50,000 to 50,000,000 minor units',
  driver_price: 'Must be from 0 to 50,000,000 minor units',
  year: 'Must be from 1990 to next year',
  seats: 'Must be from 2 to 20',
  plates_missing: 'Add at least one plate',
  plate: 'A plate needs letters or digits',
  one_plate: 'Enter one plate, and nothing else',
  duplicate_plate: 'Duplicate plate: your fleet already has it',
  no_unit_free: 'No unit free',
  unit_unavailable: 'That unit is not available',
  unit_retired: 'A retired unit cannot be changed',
  unknown_image: 'Upload the image first',
  not_an_image: 'Not a JPEG, PNG, WebP, GIF or AVIF image',
  too_many_pixels: 'The image has too many pixels',
  date: 'Use a real date, as YYYY-MM-DD',
  instant: 'Use an ISO 8601 time with an offset',
  reversed_range: 'The end must not come before the start',
  end_before_start: 'The end must come after the start',
  range_too_long: 'The period is too long',
  in_the_past: 'Must not be in the past',
  too_far_ahead: 'Must be within 730 days',
  open_units: 'Must be from 0 to the number of units',
  min_days: 'Must be from 1 to 30',
  price_percent: 'A car\'s price would pass its limits',
  price_or_percent: 'Name a price or a percentage, not both',
  empty_edit: 'Name at least one thing to change',
  no_cars: 'Choose at least one car',
  turnaround_minutes: 'Must be from 0 to 1,440 minutes',
  notice_minutes: 'Must be from 0 to 10,080 minutes',
  time_of_day: 'Use a time of day, as HH:mm',
  no_days: 'No day in the range falls on those weekdays',
  odometer: 'Must be from 0 to 9,999,999',
  odometer_backwards: 'Must be at least the reading at pick-up',
  odometer_past_return: 'Must be at most the reading at the return',
  in_the_future: 'Must not be in the future',
  pickup_window: 'Must be from 1 hour before the start, and before the end',
  return_before_pickup: 'Must not be before the car was handed over',
  pickup_after_return: 'Must not be after the car came back',
  not_back_yet: 'The car has not come back yet',
  not_an_upgrade: 'A request can only be given an upgrade',
  start_fixed: 'The start cannot change once the car is picked up',
  agreed_dates: 'Must enclose the dates that the renter agreed to',
  price_agreed: 'Only the renter can agree to another price',
  too_long_ago: 'Must be within the last 31 days',
  no_driver: 'This car is not offered with a driver',
  unit_or_make_room: 'Name a unit or make room, not both',
  rating: 'Choose 1 to 5',
  not_returned: 'Only a returned booking can be rated',
  not_rated: 'A direct booking cannot be rated',
  customer_exists: 'Another customer has this name and phone',
  already_invited: 'That address is already on your team',
  owner_stays: 'The owner cannot be removed',
  cursor_too_old: 'Events after this cursor are no longer kept. Start again without one',
  key_reused: 'This key was already used for another call',
  one_kind_of_message: 'Send one of text, image or location',
} as const

export type Problem = keyof typeof PROBLEM_TEXTS

/** The codes by name. A schema's check gives one as its message. */
export const PROBLEMS = Object.fromEntries(Object.keys(PROBLEM_TEXTS).map((code) => [code, code])) as {
  [Code in Problem]: Code
}

export const isProblem = (text: string): text is Problem => Object.hasOwn(PROBLEM_TEXTS, text)

/** The problem of a check that names none of its own. */
export const defaultProblem = (issue: z.core.$ZodRawIssue): Problem => {
  if (issue.input === undefined) {
    return PROBLEMS.required
  }
  if (issue.code === 'too_big' && issue.origin === 'string') {
    return PROBLEMS.too_long
  }
  if (issue.code === 'too_big' && issue.origin === 'array') {
    return PROBLEMS.too_many
  }
  return issue.code === 'too_big' || issue.code === 'too_small' ? PROBLEMS.out_of_range : PROBLEMS.wrong_value
}

/** The first problem of each top-level field. A fault of the whole input stands under `body`. */
export const fieldErrors = (error: z.ZodError): Record<string, Problem> => {
  const problems: Record<string, Problem> = {}
  for (const { path, message } of error.issues) {
    problems[String(path[0] ?? 'body')] ??= isProblem(message) ? message : PROBLEMS.wrong_value
  }
  return problems
}
