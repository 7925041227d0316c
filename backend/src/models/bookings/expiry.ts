import type { Booking } from '@rental/contract'
import { type RawBuilder, sql } from 'kysely'
import type { Db } from '../../database/tables'
import { iso } from '../../utils/time'
import { draftBookingItems } from '../marketplace/feed'

const BATCH = 500

type Expired = Pick<Booking, 'id' | 'business_id' | 'source' | 'state'>

/** What waits for an answer: its state's column and value, its deadline, and the history's word for running out. */
const WAITING = [
  { column: 'state', waiting: 'requested', deadline: 'expires_at', kind: 'expired' },
  { column: 'change_state', waiting: 'pending', deadline: 'change_expires_at', kind: 'change_expired' },
]

const expire = ({ column, waiting, deadline, kind }: (typeof WAITING)[number], now: number): RawBuilder<Expired> => sql`
  with due as (
    select id from bookings where ${sql.ref(column)} = ${sql.lit(waiting)} and ${sql.ref(deadline)} <= ${iso(now)}
    limit ${sql.lit(BATCH)} for no key update skip locked
  ), expired as (
    update bookings set ${sql.ref(column)} = 'expired' where id = any(array(select id from due))
    returning id, business_id, source, state, ${sql.ref(deadline)} as deadline
  ), events as (
    insert into booking_events (booking_id, kind, at, by) select id, ${sql.lit(kind)}, deadline, 'system' from expired
  ), items as (${draftBookingItems(sql`expired`, iso(now))})
  select id, business_id, source, state from expired`

/**
 * Stores what reads already show, for every business: that requests and renters' changes have expired.
 * One that someone is answering is left for the next round.
 */
export const recordExpiries = async (db: Db, now: number): Promise<Expired[]> => {
  const expired: Expired[] = []
  for (const kind of WAITING) {
    expired.push(...(await expire(kind, now).execute(db)).rows)
  }
  return expired
}
