import type { BookingSource, RenterProfile, Review } from '@rental/contract'
import { BOOKING_STATES } from '@rental/rules'
import { sql } from 'kysely'
import { iso } from '../../utils/time'
import { inTransaction, type Scope } from '../scope'
import { unpackRow } from './packedRow'
import { addRating, RENTER_COLUMNS } from './renters'
import { inStates } from './states'
import { selectBookings, toBooking } from './view'

type Rental = RenterProfile['rentals'][number]

const MOST_RENTALS = 30

/** The review of the booking `b`. A booking belongs to one business, so no other's note can be reached this way. */
export const OWN_REVIEW = sql<Rental['review']>`(
  select json_build_object('rating', rating, 'note', note) from renter_reviews where booking_id = b.id)`.as('review')

/** One of the business's own customers, or a renter who has made a request here and so has a conversation. */
const findKnownRenter = (
  { db, businessId }: Scope,
  renterId: string,
): Promise<Omit<RenterProfile, 'rentals'> | undefined> =>
  db.selectFrom('renters').select(RENTER_COLUMNS)
    .select(sql<BookingSource>`case when business_id is null then 'marketplace' else 'direct' end`.as('source'))
    .where('id', '=', renterId)
    .where(sql<boolean>`(business_id = ${businessId}
      or exists (select from conversations where business_id = ${businessId} and renter_id = ${renterId}))`)
    .executeTakeFirst()

/** With their latest rentals here: a renter's past ones, and all of a customer's. */
export const findProfile = async (scope: Scope, renterId: string): Promise<RenterProfile | undefined> => {
  const renter = await findKnownRenter(scope, renterId)
  if (!renter) {
    return undefined
  }
  const states = renter.source === 'direct' ? BOOKING_STATES : ['returned', 'cancelled'] as const
  const rows = await selectBookings(scope).select(OWN_REVIEW)
    .where('b.renter_id', '=', renterId).where(inStates(states, scope.clock))
    .orderBy('b.start_at', 'desc').orderBy('b.id').limit(MOST_RENTALS).execute()
  const rentals = rows.map((row) => ({ review: row.review, ...toBooking(unpackRow(row), scope.clock) }))
  return { ...renter, rentals }
}

type ReviewTarget = Pick<Rental, 'state' | 'source' | 'renter_id' | 'review'>

export const findReviewTarget = ({ db, businessId }: Scope, bookingId: string): Promise<ReviewTarget | undefined> =>
  db.selectFrom('bookings as b').select(['b.state', 'b.source', 'b.renter_id', OWN_REVIEW])
    .where('b.business_id', '=', businessId).where('b.id', '=', bookingId).executeTakeFirst()

/**
 * Stores the review and counts it in the renter's average, both or neither. Gives nothing where the booking already
 * has one.
 */
export const addReview = (
  { db, businessId, clock }: Scope,
  fields: Pick<Review, 'booking_id' | 'renter_id' | 'rating'> & Partial<Pick<Review, 'note'>>,
): Promise<Review | undefined> => inTransaction(db, async (trx) => {
  const review = await trx.insertInto('renter_reviews')
    .values({ ...fields, business_id: businessId, created_at: iso(clock.now) })
    .onConflict((conflict) => conflict.column('booking_id').doNothing()).returningAll().executeTakeFirst()
  if (review) {
    await addRating(trx, review.renter_id, review.rating)
  }
  return review
})
