import type { Booking } from '@rental/contract'
import { type Language, MINUTE_MS } from '@rental/rules'
import { type Selectable, sql } from 'kysely'
import type { WaitingMailsTable } from '../../database/deliveryTables'
import type { Db } from '../../database/tables'
import { iso } from '../../utils/time'
import type { Scope } from '../scope'

const REMINDER_LEAD_MS = 15 * MINUTE_MS

export interface DueMail extends Selectable<WaitingMailsTable> {
  email: string
  language: Language
  zone: string
}

const WANTS_MAIL = sql`(u.notifications -> 'request_emails')::boolean`

/**
 * Stores a mail and a reminder for each member, about the booking's pending change or else the request itself.
 * Call it in the transaction that stores that. Whoever turns mails on before the reminder is due gets the reminder.
 */
export const queueRequestMails = async ({ db, businessId, clock }: Scope, booking: Booking): Promise<void> => {
  const remindAt = Date.parse((booking.change ?? booking).expires_at) - REMINDER_LEAD_MS
  await sql`
    insert into waiting_mails (business_id, booking_id, change_id, user_id, is_reminder, due_at)
    select m.business_id, ${booking.id}, ${booking.change?.id ?? null}, u.id, mail.is_reminder, mail.due_at
    from members m join users u on u.id = m.user_id,
      (values (false, ${iso(clock.now)}::timestamptz), (true, ${iso(remindAt)})) mail (is_reminder, due_at)
    where m.business_id = ${businessId} and m.status = 'active' and (mail.is_reminder or ${WANTS_MAIL})`.execute(db)
}

/** Due mails that are looked at in one go. Most are reminders of requests that were answered long since. */
const BATCH = 200

/**
 * Takes some mails that are due, and keeps other processes off them until `until`.
 * Deletes those whose request no longer waits, or whose recipient has left or has turned mails off.
 */
export const claimMails = async (db: Db, most: number, now: number, until: number): Promise<DueMail[]> => {
  const { rows } = await sql<DueMail>`
    with due as (
      select * from waiting_mails where due_at <= ${iso(now)} order by due_at limit ${sql.lit(BATCH)}
      for update skip locked
    ), wanted as (
      select due.id, due.due_at, u.email, u.language,
        (select time_zone from businesses where id = due.business_id) as zone
      from due join users u on u.id = due.user_id
      where ${WANTS_MAIL} and u.closed_at is null
        and exists (select from members where user_id = u.id and business_id = due.business_id and status = 'active')
        and (
          select case when due.change_id is null then state = 'requested' and expires_at > ${iso(now)}
            else change_id = due.change_id and change_state = 'pending' and change_expires_at > ${iso(now)} end
          from bookings where id = due.booking_id)
    ), dropped as (
      delete from waiting_mails where id = any(array(select id from due except select id from wanted))
    ), claimed as (
      update waiting_mails set due_at = ${iso(until)}, tries = tries + 1
      where id = any(array(select id from wanted order by due_at limit ${most})) returning *
    )
    select claimed.*, email, language, zone from claimed join wanted using (id)`.execute(db)
  return rows
}

export const postponeMails = async (db: Db, ids: string[], until: number): Promise<void> => {
  await sql`update waiting_mails set due_at = ${iso(until)} where id = any(${ids})`.execute(db)
}

export const forgetMails = async (db: Db, column: 'id' | 'user_id' | 'business_id', id: string): Promise<void> => {
  await db.deleteFrom('waiting_mails').where(column, '=', id).execute()
}
