import { sql } from 'kysely'
import { iso } from '../utils/time'
import type { Scope } from './scope'

/** One conversation for each renter, made with their first request. It points at their latest. */
export const conversationForRequest = async ({ db, businessId, clock }: Scope, renterId: string, bookingId: string): Promise<string> => {
  const { id } = await db.insertInto('conversations')
    .values({ business_id: businessId, renter_id: renterId, booking_id: bookingId, last_message_at: iso(clock.now) })
    .onConflict((conflict) => conflict.columns(['business_id', 'renter_id']).doUpdateSet({ booking_id: bookingId }))
    .returning('id').executeTakeFirstOrThrow()
  return id
}

export const countUnreadConversations = async ({ db, businessId }: Scope): Promise<number> => {
  const { count } = await db.selectFrom('conversations').select((row) => row.fn.countAll<number>().as('count'))
    .where('business_id', '=', businessId).where('unread', '>', sql.lit(0)).executeTakeFirstOrThrow()
  return count
}
