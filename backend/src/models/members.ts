import { sql } from 'kysely'
import type { Db } from '../database/tables'
import { iso } from '../utils/time'
import type { Scope } from './scope'
import type { UserRow } from './users'

export const addOwner = async ({ db, businessId, clock }: Scope, user: UserRow): Promise<void> => {
  await db.insertInto('members')
    .values({ business_id: businessId, user_id: user.id, role: 'owner', invited_email: user.email, status: 'active', created_at: iso(clock.now) })
    .execute()
}

/** A user with no business joins the one that invited them last. */
export const takeUpInvitation = async (db: Db, user: UserRow): Promise<void> => {
  await sql`
    update members set user_id = ${user.id}, status = 'active'
    where status = 'invited'
      and not exists (select from members where user_id = ${user.id} and status = 'active')
      and id = (select m.id from members m join businesses b on b.id = m.business_id
        where m.invited_email = ${user.email} and m.status = 'invited' and b.closed_at is null
        order by m.created_at desc limit 1)`.execute(db)
}
