import type { BookingState } from '@rental/rules'
import { sql } from 'kysely'
import type { Db } from '../../database/tables'
import { iso } from '../../utils/time'

const BATCH = 500

interface Expired {
  id: string
  business_id: string
  state: BookingState
}

/** Stores what reads already show, for every business. A request that someone is answering is left for the next round. */
export const recordExpiries = async (db: Db, now: number): Promise<Expired[]> => {
  const { rows } = await sql<Expired>`
    with due as (
      select id from bookings where state = 'requested' and expires_at <= ${iso(now)} limit ${sql.lit(BATCH)} for no key update skip locked
    ), expired as (
      update bookings set state = 'expired' where id = any(array(select id from due)) returning id, business_id, state, expires_at
    ), events as (
      insert into booking_events (booking_id, kind, at, by) select id, 'expired', expires_at, 'system' from expired
    )
    select id, business_id, state from expired`.execute(db)
  return rows
}
