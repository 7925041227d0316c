import { MINUTE_MS } from '@rental/rules'
import type { Db } from '../../database/tables'
import { iso } from '../../utils/time'

const CODE_LIFE_MS = 10 * MINUTE_MS
const MOST_TRIES = 5

/** An address has one code at a time: a newer one replaces the last. */
export const saveCode = async (db: Db, email: string, fingerprint: string, now: number): Promise<void> => {
  const code = { fingerprint, tries: 0, expires_at: iso(now + CODE_LIFE_MS) }
  await db.insertInto('sign_in_codes').values({ email, ...code }).onConflict((conflict) => conflict.column('email').doUpdateSet(code)).execute()
}

/** The try is counted before it is judged, so guesses sent at once get no more tries than guesses sent in turn. */
export const redeemCode = async (db: Db, email: string, fingerprint: string, now: number): Promise<boolean> => {
  const alive = await db.updateTable('sign_in_codes').set((row) => ({ tries: row('tries', '+', 1) }))
    .where('email', '=', email).where('tries', '<', MOST_TRIES).where('expires_at', '>', iso(now))
    .returning('email').executeTakeFirst()
  const used = alive && await db.deleteFrom('sign_in_codes').where('email', '=', email).where('fingerprint', '=', fingerprint).returning('email').executeTakeFirst()
  return used !== undefined
}

export const forgetExpiredCodes = async (db: Db, now: number): Promise<void> => {
  await db.deleteFrom('sign_in_codes').where('expires_at', '<=', iso(now)).execute()
}
