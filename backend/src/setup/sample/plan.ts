import type { Clock, Day } from '@rental/rules'
import type { Random } from './random'

/** What to generate. The same plan gives the same business, apart from its ids. */
export interface SamplePlan {
  seed: number
  now: number
  /** The number of units of each car model. */
  units: number[]
  bookings: number
  historyDays: number
  feePercent: number
  ownerEmail: string
  staffEmail: string
  /** With none, the two sign in by code. */
  passwordHash?: string
  /** One uploaded picture for each of the first models. */
  photos?: string[]
}

/** What every part of the generator works from. */
export interface World extends SamplePlan {
  random: Random
  clock: Clock
  businessId: string
  userIds: string[]
  /** The business's first day. */
  openedOn: Day
}

/** No rental is requested further ahead, so every car is free beyond this and its longest stay. */
export const LONGEST_LEAD_DAYS = 60

export const PREMISES = { lat: -7.7829, lng: 110.3671 }
