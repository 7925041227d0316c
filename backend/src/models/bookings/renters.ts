import { type Renter, renterSchema } from '@rental/contract'
import { nameKey } from '@rental/rules'
import { type Insertable, sql } from 'kysely'
import type { Db, RentersTable } from '../../database/tables'
import { found } from '../../utils/errors'

type History = Pick<
  Insertable<RentersTable>, 'member_since' | 'completed_count' | 'cancel_count' | 'avg_rating' | 'rating_count'
>
type Profile = Pick<Renter, 'id' | 'display_name'> & Partial<Renter>

/** What the API gives of a renter or a customer. */
export const RENTER_COLUMNS = renterSchema.keyof().options

// The marketplace's renters belong to no business. A row that does is a customer, whom these two never reach.

/** The history is taken the first time only; from then on this server adds to it. A customer's id is not found. */
export const upsertRenter = async (db: Db, profile: Profile, history: History): Promise<Renter> => {
  const columns = { ...profile, name_key: nameKey(profile.display_name) }
  return found(await db.insertInto('renters').values({ ...history, ...columns })
    .onConflict((conflict) => conflict.column('id').doUpdateSet(columns).where('renters.business_id', 'is', null))
    .returning(RENTER_COLUMNS).executeTakeFirst())
}

export const findRenter = (db: Db, renterId: string): Promise<Renter | undefined> =>
  db.selectFrom('renters').select(RENTER_COLUMNS)
    .where('id', '=', renterId).where('business_id', 'is', null).executeTakeFirst()

export const countForRenter = async (
  db: Db,
  renterId: string,
  count: 'completed_count' | 'cancel_count',
  step = 1,
): Promise<void> => {
  await db.updateTable('renters').set(count, (row) => row(count, '+', step)).where('id', '=', renterId).execute()
}

/** Rounding recovers the exact sum of the ratings so far, so the average does not drift however many are added. */
export const addRating = async (db: Db, renterId: string, rating: number): Promise<void> => {
  await db.updateTable('renters').set({
    avg_rating: sql`(round((coalesce(avg_rating, 0) * rating_count)::numeric, 6) + ${rating})::float8
      / (rating_count + 1)`,
    rating_count: sql`rating_count + 1`,
  }).where('id', '=', renterId).execute()
}
