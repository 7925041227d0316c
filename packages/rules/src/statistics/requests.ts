import { type Day, MINUTE_MS } from '../days'
import { ANSWER_WINDOW_MS, BOOKING_STATES, type BookingState } from '../lifecycle'
import { ratioOf, sumOf } from './sums'

/** Where one band of response times ends and the next begins, in minutes. */
export const RESPONSE_BAND_BORDERS = [5, 15, 30, 45]

/** What can become of a request that counts in the acceptance rate. `accepted` holds whatever happened afterwards. */
export const REQUEST_OUTCOMES = ['accepted', 'rejected', 'expired'] as const
export type RequestOutcome = (typeof REQUEST_OUTCOMES)[number]

/** The bookings that were created in a period and are in one state now. */
export interface StateCount {
  state: BookingState
  count: number
  /** Those that the business answered: neither a direct booking nor a withdrawn request is. */
  answered: number
  waitedMs: number
}

/** The requests that came on one day and count in the acceptance rate. */
export interface DayDecisions {
  day: Day
  accepted: number
  decided: number
}

/** The expired requests that came in one local hour of the day. */
export interface ExpiredInHour {
  hour: number
  count: number
  net: number
}

export interface RequestFigures {
  bookings_by_state: Record<BookingState, number>
  accepted_requests: number
  decided_requests: number
  acceptance_rate: number | null
  answered_requests: number
  total_response_seconds: number
  avg_response_seconds: number | null
}

export const requestFigures = (states: StateCount[]): RequestFigures => {
  const countIn = (state: BookingState): number => states.find((row) => row.state === state)?.count ?? 0
  const byState = Object.fromEntries(BOOKING_STATES.map((state) => [state, countIn(state)]))
  const answered = sumOf(states, (row) => row.answered)
  const accepted = answered - countIn('rejected')
  const decided = answered + countIn('expired')
  const seconds = sumOf(states, (row) => row.waitedMs) / 1000
  return {
    bookings_by_state: byState as Record<BookingState, number>,
    accepted_requests: accepted,
    decided_requests: decided,
    acceptance_rate: ratioOf(accepted, decided),
    answered_requests: answered,
    total_response_seconds: seconds,
    avg_response_seconds: ratioOf(seconds, answered),
  }
}

export interface ResponseBand {
  from_minutes: number
  to_minutes: number
  count: number
}

/**
 * From the number of all answers, and of those that came at or after each of `RESPONSE_BAND_BORDERS`.
 * The last band ends when a request expires.
 */
export const responseBands = (answered: number, answeredAfter: number[]): ResponseBand[] =>
  [0, ...RESPONSE_BAND_BORDERS].map((from_minutes, index) => ({
    from_minutes,
    to_minutes: RESPONSE_BAND_BORDERS[index] ?? ANSWER_WINDOW_MS / MINUTE_MS,
    count: (answeredAfter[index - 1] ?? answered) - (answeredAfter[index] ?? 0),
  }))

export const countsByHour = (expired: ExpiredInHour[]): number[] =>
  Array.from({ length: 24 }, (_, hour) => expired.find((row) => row.hour === hour)?.count ?? 0)
