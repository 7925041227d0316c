import { randomUUID } from 'node:crypto'
import type { Renter } from '@rental/contract'
import { addDays, type Day, HOUR_MS } from '@rental/rules'
import type { Insertable } from 'kysely'
import type { RenterReviewsTable } from '../../database/tables'
import { iso } from '../../utils/time'
import type { SampleBooking } from './bookings'
import type { World } from './plan'
import type { Random } from './random'
import { FAMILY_NAMES, GIVEN_NAMES, REVIEW_NOTES } from './words'

export interface SampleRenter {
  row: Renter
  conversationId: string
}

const RATINGS = [5, 5, 5, 5, 5, 5, 5, 5, 5, 5, 5, 5, 4, 4, 4, 4, 4, 3, 3, 2, 1]

/** A renter who joined the marketplace before this day, with what they have done at other businesses. */
export const inventRenter = (random: Random, before: Day): Renter => {
  const completed = Math.floor(random.around(5))
  const ratings = random.int(0, completed)
  return {
    id: randomUUID(),
    display_name: `${random.pick(GIVEN_NAMES)} ${random.pick(FAMILY_NAMES)}`,
    photo_url: null,
    // 800 is no mobile prefix, so a tap on Call cannot ring a real person's phone.
    phone: `+62 800 0000 ${random.int(1000, 9999)}`,
    id_verified: random.chance(0.92),
    licence_verified: random.chance(0.85),
    phone_verified: random.chance(0.97),
    member_since: addDays(before, -random.int(30, 1200)),
    completed_count: completed,
    cancel_count: Math.floor(random.around(0.6)),
    avg_rating: ratings > 0 ? random.int(4 * ratings, 5 * ratings) / ratings : null,
    rating_count: ratings,
  }
}

/** Gives the renter of each request: a new one, or more often one who has asked before. */
export const renterSupply = ({ random, openedOn }: World): ((mustBeNew: boolean) => SampleRenter) => {
  const known: SampleRenter[] = []
  return (mustBeNew) => {
    if (!mustBeNew && known.length > 0 && random.chance(0.7)) {
      return random.pick(known)
    }
    const renter = { row: inventRenter(random, openedOn), conversationId: randomUUID() }
    known.push(renter)
    return renter
  }
}

/** Adds the booking to its renter's counts and, if the business rated it, to their average. Gives that review. */
export const settleWithRenter = ({ random, clock }: World, { story, row, renter: { row: renter } }: SampleBooking): Insertable<RenterReviewsTable>[] => {
  renter.cancel_count += Number(row.cancelled_by === 'renter')
  renter.completed_count += Number(row.state === 'returned')
  const ratedAt = story.returnedAt + random.int(1, HOUR_MS)
  if (row.state !== 'returned' || ratedAt > clock.now || !random.chance(0.4)) {
    return []
  }
  const rating = random.pick(RATINGS)
  renter.avg_rating = ((renter.avg_rating ?? 0) * renter.rating_count + rating) / (renter.rating_count + 1)
  renter.rating_count += 1
  const note = random.chance(0.4) ? REVIEW_NOTES[rating - 1] : null
  return [{ booking_id: row.id, business_id: row.business_id, renter_id: renter.id, rating, note, created_at: iso(ratedAt) }]
}
