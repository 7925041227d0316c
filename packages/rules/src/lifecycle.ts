import { HOUR_MS, MINUTE_MS } from './days'
import type { Span } from './zones'

export const BOOKING_STATES = [
  'requested', 'accepted', 'rejected', 'expired', 'picked_up', 'returned', 'cancelled',
] as const
export type BookingState = (typeof BOOKING_STATES)[number]

export const ACTIVE_STATES = ['requested', 'accepted', 'picked_up'] as const
export const PAST_STATES = ['returned', 'rejected', 'expired', 'cancelled'] as const

export const isActive = (state: BookingState): boolean => ACTIVE_STATES.some((active) => active === state)

export const ANSWER_WINDOW_MS = 60 * MINUTE_MS
export const EARLY_PICKUP_MS = HOUR_MS

/** The states from which each action may be taken. */
const STATES_BEFORE = {
  accept: ['requested'],
  reject: ['requested'],
  withdraw: ['requested'],
  pickup: ['accepted'],
  cancel: ['accepted'],
  change_unit: ['accepted'],
  new_dates: ['accepted', 'picked_up'],
  swap: ['picked_up'],
  return: ['picked_up'],
  correct: ['accepted', 'picked_up', 'returned'],
  undo: ['picked_up', 'returned'],
} as const satisfies Record<string, BookingState[]>

export type BookingAction = keyof typeof STATES_BEFORE

export const stateAllows = (state: BookingState, action: BookingAction): boolean =>
  STATES_BEFORE[action].some((allowed) => allowed === state)

export const isOnlyForRequests = (action: BookingAction): boolean =>
  STATES_BEFORE[action].every((allowed) => allowed === 'requested')

/** A request is expired from the instant `expiresAt`, whatever is stored. */
export const stateAt = (stored: BookingState, expiresAt: number, now: number): BookingState =>
  stored === 'requested' && now >= expiresAt ? 'expired' : stored

export const isOverdue = (state: BookingState, end: number, now: number): boolean => state === 'picked_up' && now >= end

export const isNoShow = (state: BookingState, end: number, now: number): boolean => state === 'accepted' && now >= end

/** Null while a car may be handed over: from an hour before the start until just before the end. */
export const pickupTimingProblem = ({ start, end }: Span, now: number): 'too_early' | 'too_late' | null => {
  if (now < start - EARLY_PICKUP_MS) {
    return 'too_early'
  }
  return now >= end ? 'too_late' : null
}
