import { sql } from 'kysely'
import type { Db } from '../../database/tables'
import { iso } from '../../utils/time'
import type { Scope } from '../scope'

export const recordUpload = async ({ db, businessId, clock }: Scope, userId: string, url: string): Promise<void> => {
  await db.insertInto('uploads')
    .values({ url, business_id: businessId, user_id: userId, created_at: iso(clock.now) })
    .execute()
}

export const ownsUploads = async ({ db, businessId }: Scope, urls: string[]): Promise<boolean> => {
  const own = await db.selectFrom('uploads')
    .select('url')
    .where('business_id', '=', businessId)
    .where('url', '=', sql<string>`any(${urls})`)
    .execute()
  return own.length === new Set(urls).size
}

/** Every image that something shows. A deleted car's photos still show in its bookings. */
const SHOWN = sql`
  select unnest(photos) as url from car_models
  union select image_url from messages where image_url is not null
  union select photo_url from renters where photo_url like '/uploads/%'`

/** For every business: notes since when each upload has been unused, and clears that note on those in use again. */
export const markUnusedUploads = async (db: Db, now: number): Promise<void> => {
  await sql`
    update uploads set unused_since = case when unused_since is null then ${iso(now)}::timestamptz end
    where url in (
      select u.url from uploads u left join (${SHOWN}) shown using (url)
      where (shown.url is null) = (u.unused_since is null))`.execute(db)
}

const DELETED_AT_ONCE = 200

/** Deletes some of those that have been unused since this instant or longer, and gives their addresses. */
export const deleteUnusedUploads = async (db: Db, since: number): Promise<string[]> => {
  const { rows } = await sql<{ url: string }>`
    delete from uploads where url = any(array(
      select url from uploads where unused_since <= ${iso(since)} limit ${sql.lit(DELETED_AT_ONCE)}
      for update skip locked))
    returning url`.execute(db)
  return rows.map(({ url }) => url)
}
