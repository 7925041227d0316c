import type { RenterProfile, Review } from '@rental/contract'
import { sql } from 'kysely'
import { iso } from '../../utils/time'
import { inStates } from './states'
import { selectBookings, toBooking } from './view'
import { addRating } from './renters'
import { inTransaction, type Scope } from '../scope'

type Rental = RenterProfile['rentals'][number]

const MOST_RENTALS = 30

/** The review of the booking `b`. A booking belongs to one business, so no other's note can be reached this way. */
export const OWN_REVIEW = sql<Rental['review']>`(select json_build_object('rating', rating, 'note', note) from renter_reviews where booking_id = b.id)`.as('review')

/** The renter's latest past rentals here. Gives nothing for a renter who has never made a request here, and so has no conversation. */
export const findRentals = async (scope: Scope, renterId: string): Promise<Rental[] | undefined> => {
  const conversation = await scope.db.selectFrom('conversations').select('id')
    .where('business_id', '=', scope.businessId).where('renter_id', '=', renterId).executeTakeFirst()
  const rows = conversation && await selectBookings(scope).select(OWN_REVIEW)
    .where('b.renter_id', '=', renterId).where(inStates(['returned', 'cancelled'], scope.clock))
    .orderBy('b.start_at', 'desc').orderBy('b.id').limit(MOST_RENTALS).execute()
  return rows?.map((row) => ({ ...toBooking(row, scope.clock), review: row.review }))
}

export const findReviewTarget = ({ db, businessId }: Scope, bookingId: string): Promise<Pick<Rental, 'state' | 'renter_id' | 'review'> | undefined> =>
  db.selectFrom('bookings as b').select(['b.state', 'b.renter_id', OWN_REVIEW]).where('b.business_id', '=', businessId).where('b.id', '=', bookingId).executeTakeFirst()

/** Stores the review and counts it in the renter's average, both or neither. Gives nothing where the booking already has one. */
export const addReview = (
  { db, businessId, clock }: Scope,
  fields: Pick<Review, 'booking_id' | 'renter_id' | 'rating'> & Partial<Pick<Review, 'note'>>,
): Promise<Review | undefined> => inTransaction(db, async (trx) => {
  const review = await trx.insertInto('renter_reviews').values({ ...fields, business_id: businessId, created_at: iso(clock.now) })
    .onConflict((conflict) => conflict.column('booking_id').doNothing()).returningAll().executeTakeFirst()
  if (review) {
    await addRating(trx, review.renter_id, review.rating)
  }
  return review
})
