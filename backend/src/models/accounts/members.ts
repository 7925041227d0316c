import type { Member, Page } from '@rental/contract'
import { type Selectable, type SelectQueryBuilder, sql } from 'kysely'
import { byTime, type PageRequest, readPage } from '../../database/paging'
import type { MembersTable, Tables } from '../../database/tables'
import { iso } from '../../utils/time'
import type { Scope } from '../scope'
import type { UserRow } from './users'

export type MemberRow = Selectable<MembersTable>

/** Members and open invitations. Removed rows stay as a record, and hold no seat. */
const seats = ({ db, businessId }: Scope): SelectQueryBuilder<Tables, 'members', MemberRow> =>
  db.selectFrom('members').selectAll().where('business_id', '=', businessId)
    .where('status', '<>', sql.lit<Member['status']>('removed'))

export const pageOfMembers = (scope: Scope, page: PageRequest): Promise<Page<MemberRow>> =>
  readPage(seats(scope), byTime('members', 'created_at', 'asc'), page)

export const hasSeat = async (scope: Scope, email: string): Promise<boolean> =>
  await seats(scope).where('invited_email', '=', email).executeTakeFirst() !== undefined

/** Gives nothing where the address already has a seat. */
export const addInvitation = ({ db, businessId, clock }: Scope, email: string): Promise<MemberRow | undefined> =>
  db.insertInto('members').values({
    business_id: businessId, role: 'staff', invited_email: email, status: 'invited', created_at: iso(clock.now),
  })
    .onConflict((conflict) => conflict.doNothing()).returningAll().executeTakeFirst()

export const removeMember = ({ db, businessId }: Scope, memberId: string): Promise<MemberRow | undefined> =>
  db.updateTable('members').set({ status: 'removed' })
    .where('business_id', '=', businessId).where('id', '=', memberId)
    .where('status', '<>', 'removed').returningAll().executeTakeFirst()

/** Ends every membership and invitation. Gives the ids of the users who were members. */
export const removeAllMembers = async ({ db, businessId }: Scope): Promise<string[]> => {
  const removed = await db.updateTable('members').set({ status: 'removed' })
    .where('business_id', '=', businessId).where('status', '<>', 'removed').returning('user_id').execute()
  return removed.flatMap((member) => member.user_id ?? [])
}

export const addOwner = async ({ db, businessId, clock }: Scope, user: UserRow): Promise<void> => {
  await db.insertInto('members').values({
    business_id: businessId, user_id: user.id, role: 'owner', invited_email: user.email, status: 'active',
    created_at: iso(clock.now),
  }).execute()
}
