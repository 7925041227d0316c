import { DAY_MS } from '@rental/rules'
import type { Db } from '../../database/tables'
import { iso } from '../../utils/time'

// A client is stored as a fingerprint of the e-mail address with a phone's key or a network, so it names neither.

const KNOWN_FOR_MS = 180 * DAY_MS

/** Those of these clients that have signed in before. */
export const keepKnown = async (db: Db, fingerprints: string[], now: number): Promise<string[]> => {
  const known = await db.selectFrom('known_clients').select('fingerprint')
    .where('fingerprint', 'in', fingerprints).where('expires_at', '>', iso(now)).execute()
  return known.map((client) => client.fingerprint)
}

export const rememberClients = async (db: Db, userId: string, fingerprints: string[], now: number): Promise<void> => {
  const fresh = { user_id: userId, expires_at: iso(now + KNOWN_FOR_MS) }
  await db.insertInto('known_clients').values(fingerprints.map((fingerprint) => ({ fingerprint, ...fresh })))
    .onConflict((conflict) => conflict.column('fingerprint').doUpdateSet(fresh)).execute()
}

export const forgetClientsOf = async (db: Db, userId: string): Promise<void> => {
  await db.deleteFrom('known_clients').where('user_id', '=', userId).execute()
}

export const forgetOldClients = async (db: Db, now: number): Promise<void> => {
  await db.deleteFrom('known_clients').where('expires_at', '<=', iso(now)).execute()
}
