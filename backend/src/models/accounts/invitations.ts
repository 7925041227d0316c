import { type Invitation, LIMITS } from '@rental/contract'
import { type RawBuilder, sql, type Updateable } from 'kysely'
import type { Db, MembersTable } from '../../database/tables'
import type { MemberRow } from './members'

// The invitee's side. They have no business yet, so these find rows by the user's own address and not by a scope.

const addressOf = (userId: string): RawBuilder<string> => sql<string>`(select email from users where id = ${userId})`

export const openInvitationsOf = (db: Db, userId: string): Promise<Invitation[]> =>
  db.selectFrom('members as invitee')
    .innerJoin('businesses as b', 'b.id', 'invitee.business_id')
    .innerJoin('members as owner', 'owner.business_id', 'b.id')
    .select(['invitee.id', 'b.name as business_name', 'b.city as business_city', 'owner.invited_email as invited_by'])
    .where('invitee.invited_email', '=', addressOf(userId))
    .where(sql<boolean>`invitee.status = 'invited' and owner.role = 'owner' and owner.status = 'active'`)
    .orderBy('invitee.created_at', 'desc').orderBy('invitee.id')
    .limit(LIMITS.page.max)
    .execute()

/** The user's invitation, open or already taken up, in an open business. It cannot be withdrawn meanwhile. */
export const lockInvitation = (db: Db, userId: string, id: string): Promise<MemberRow | undefined> =>
  db.selectFrom('members').selectAll()
    .where('id', '=', id).where('invited_email', '=', addressOf(userId))
    .where('role', '=', 'staff').where('status', '<>', 'removed')
    .where(sql<boolean>`(select closed_at is null from businesses where id = business_id)`)
    .forNoKeyUpdate().executeTakeFirst()

export const saveInvitation = async (db: Db, id: string, changes: Updateable<MembersTable>): Promise<void> => {
  await db.updateTable('members').set(changes).where('id', '=', id).execute()
}
