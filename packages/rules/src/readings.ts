import { DAY_MS } from './days'

/** More than a car covers in a day, even with two drivers on a toll road. */
const MOST_KM_A_DAY = 1500
/** What a car may gather between two rentals: the workshop, a delivery, the owner's own trip. */
const MOST_KM_BETWEEN_RENTALS = 2000

/** Why an odometer reading is probably a slip. It may still be true, so the app asks and the server takes it. */
export type ReadingDoubt = 'lower' | 'too_far'

/** For a reading as a unit goes out, against the one at its last return. */
export const doubtGoingOut = (reading: number, last: number | null | undefined): ReadingDoubt | null => {
  if (last === null || last === undefined) {
    return null
  }
  if (reading < last) {
    return 'lower'
  }
  return reading - last > MOST_KM_BETWEEN_RENTALS ? 'too_far' : null
}

/** For a reading as a unit comes back, `outMs` after it went out. A lower one is not doubted but refused. */
export const doubtComingBack = (reading: number, atPickup: number, outMs: number): ReadingDoubt | null => {
  const days = Math.max(1, Math.ceil(outMs / DAY_MS))
  return reading - atPickup > days * MOST_KM_A_DAY ? 'too_far' : null
}
