import { sql } from 'kysely'
import { iso } from '../../utils/time'
import type { Scope } from '../scope'

export const recordUpload = async ({ db, businessId, clock }: Scope, userId: string, url: string): Promise<void> => {
  await db.insertInto('uploads').values({ url, business_id: businessId, user_id: userId, created_at: iso(clock.now) }).execute()
}

export const ownsUploads = async ({ db, businessId }: Scope, urls: string[]): Promise<boolean> => {
  const own = await db.selectFrom('uploads').select('url').where('business_id', '=', businessId).where('url', '=', sql<string>`any(${urls})`).execute()
  return own.length === new Set(urls).size
}
