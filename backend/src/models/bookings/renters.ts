import type { Renter } from '@rental/contract'
import { type Insertable, sql } from 'kysely'
import type { Db, RentersTable } from '../../database/tables'

type History = Pick<Insertable<RentersTable>, 'member_since' | 'completed_count' | 'cancel_count' | 'avg_rating' | 'rating_count'>
type Profile = Omit<Insertable<RentersTable>, keyof History> & Partial<Pick<History, 'member_since'>>

// Renters belong to the marketplace, not to a business.

/** The history is taken the first time only; from then on this server adds to it. */
export const upsertRenter = (db: Db, profile: Profile, history: History): Promise<Renter> =>
  db.insertInto('renters').values({ ...history, ...profile }).onConflict((conflict) => conflict.column('id').doUpdateSet(profile))
    .returningAll().executeTakeFirstOrThrow()

export const findRenter = (db: Db, renterId: string): Promise<Renter | undefined> =>
  db.selectFrom('renters').selectAll().where('id', '=', renterId).executeTakeFirst()

export const countForRenter = async (db: Db, renterId: string, count: 'completed_count' | 'cancel_count'): Promise<void> => {
  await db.updateTable('renters').set(count, (row) => row(count, '+', 1)).where('id', '=', renterId).execute()
}

/** Rounding recovers the exact sum of the ratings so far, so the average does not drift however many are added. */
export const addRating = async (db: Db, renterId: string, rating: number): Promise<void> => {
  await db.updateTable('renters').set({
    avg_rating: sql`(round((coalesce(avg_rating, 0) * rating_count)::numeric, 6) + ${rating})::float8 / (rating_count + 1)`,
    rating_count: sql`rating_count + 1`,
  }).where('id', '=', renterId).execute()
}
