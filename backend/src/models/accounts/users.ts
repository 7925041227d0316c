import type { Me, Notifications } from '@rental/contract'
import type { Language } from '@rental/rules'
import { type Selectable, sql } from 'kysely'
import type { Db, UsersTable } from '../../database/tables'
import { iso } from '../../utils/time'

export type UserRow = Selectable<UsersTable>

export const findUserByEmail = (db: Db, email: string): Promise<UserRow | undefined> =>
  db.selectFrom('users').selectAll().where('email', '=', email).executeTakeFirst()

/** Only for an address whose code has just been entered. Without a new password, the present one stays. */
export const saveVerifiedUser = (
  db: Db,
  user: { email: string, language?: Language, password_hash?: string },
  now: number,
): Promise<UserRow> =>
  db.insertInto('users').values({ ...user, created_at: iso(now) })
    .onConflict((conflict) => conflict
      .column('email')
      .doUpdateSet({ password_hash: sql`coalesce(excluded.password_hash, users.password_hash)` }))
    .returningAll().executeTakeFirstOrThrow()

/** Orders what one user does at once, such as setting up two businesses or signing in during a change of password. */
export const lockUser = (db: Db, userId: string): Promise<UserRow> =>
  db.selectFrom('users').selectAll().where('id', '=', userId).forNoKeyUpdate().executeTakeFirstOrThrow()

export const readProfile = (db: Db, userId: string): Promise<Me> =>
  db.selectFrom('users as u')
    .leftJoin('members as m', (join) => join.onRef('m.user_id', '=', 'u.id').on('m.status', '=', sql.lit('active')))
    .select(['u.id', 'u.email', 'm.role', 'm.business_id', 'm.id as member_id', 'u.language', 'u.notifications'])
    .where('u.id', '=', userId).executeTakeFirstOrThrow()

export const savePreferences = async (
  db: Db,
  userId: string,
  changes: { language?: Language, notifications?: Partial<Notifications> },
): Promise<void> => {
  await db.updateTable('users')
    .set({
      language: changes.language,
      notifications: sql`notifications || ${JSON.stringify(changes.notifications ?? {})}::jsonb`,
    })
    .where('id', '=', userId).execute()
}
