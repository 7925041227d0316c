import { randomUUID } from 'node:crypto'
import type { BookingSource, Renter } from '@rental/contract'
import { addDays, type Day, earlierDay, HOUR_MS, nameKey } from '@rental/rules'
import type { Insertable } from 'kysely'
import type { RenterReviewsTable, RentersTable } from '../../database/tables'
import { customerColumns } from '../../models/bookings/customers'
import { iso } from '../../utils/time'
import type { SampleBooking } from './bookings'
import type { World } from './plan'
import type { Random } from './random'
import { FAMILY_NAMES, GIVEN_NAMES, REVIEW_NOTES } from './words'

export interface SampleRenter {
  row: Renter & Insertable<RentersTable>
  /** Null for the business's own customer. */
  conversationId: string | null
}

const RATINGS = [5, 5, 5, 5, 5, 5, 5, 5, 5, 5, 5, 5, 4, 4, 4, 4, 4, 3, 3, 2, 1]

const inventName = (random: Random): string => `${random.pick(GIVEN_NAMES)} ${random.pick(FAMILY_NAMES)}`

/** A renter who joined the marketplace before this day, with what they have done at other businesses. */
export const inventRenter = (random: Random, before: Day): Renter => {
  const completed = Math.floor(random.around(5))
  const ratings = random.int(0, completed)
  return {
    id: randomUUID(),
    display_name: inventName(random),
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

const newRenter = ({ random, openedOn }: World): SampleRenter => {
  const renter = inventRenter(random, openedOn)
  return { row: { ...renter, name_key: nameKey(renter.display_name) }, conversationId: randomUUID() }
}

/** The number makes each one's phone their own, so that two of one name stay two customers. */
const newCustomer = ({ random, businessId, clock }: World, number: number): SampleRenter => {
  const details = { name: inventName(random), phone: `+62 800 0001 ${String(number).padStart(4, '0')}` }
  const row = {
    ...customerColumns(details),
    id: randomUUID(),
    business_id: businessId,
    phone: details.phone,
    photo_url: null,
    id_verified: false,
    licence_verified: false,
    phone_verified: false,
    member_since: clock.today,
    completed_count: 0,
    cancel_count: 0,
    avg_rating: null,
    rating_count: 0,
  }
  return { row, conversationId: null }
}

export type RenterSupply = (source: BookingSource, mustBeNew: boolean) => SampleRenter

/** Gives the renter or the customer of each booking: a new one, or more often one who was here before. */
export const renterSupply = (world: World): RenterSupply => {
  const known: Record<BookingSource, SampleRenter[]> = { marketplace: [], direct: [] }
  return (source, mustBeNew) => {
    const earlier = known[source]
    if (!mustBeNew && earlier.length > 0 && world.random.chance(0.7)) {
      return world.random.pick(earlier)
    }
    const renter = source === 'direct' ? newCustomer(world, earlier.length + 1) : newRenter(world)
    earlier.push(renter)
    return renter
  }
}

/** Adds the booking to its renter's counts and, if the business rated it, to their average. Gives that review. */
export const settleWithRenter = (
  { random, clock }: World,
  { story, row, renter: { row: renter } }: SampleBooking,
): Insertable<RenterReviewsTable>[] => {
  if (row.source === 'direct') {
    renter.member_since = earlierDay(renter.member_since, row.created_on)
  }
  renter.cancel_count += Number(row.cancelled_by === 'renter' && row.responded_at != null)
  renter.completed_count += Number(row.state === 'returned')
  const ratedAt = story.returnedAt + random.int(1, HOUR_MS)
  if (row.state !== 'returned' || row.source === 'direct' || ratedAt > clock.now || !random.chance(0.4)) {
    return []
  }
  const rating = random.pick(RATINGS)
  renter.avg_rating = ((renter.avg_rating ?? 0) * renter.rating_count + rating) / (renter.rating_count + 1)
  renter.rating_count += 1
  const note = random.chance(0.4) ? REVIEW_NOTES[rating - 1] : null
  return [
    { booking_id: row.id, business_id: row.business_id, renter_id: renter.id, rating, note, created_at: iso(ratedAt) },
  ]
}
