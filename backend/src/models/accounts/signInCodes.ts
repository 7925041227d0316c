import { randomUUID } from 'node:crypto'
import { MINUTE_MS } from '@rental/rules'
import { type RawBuilder, sql } from 'kysely'
import type { Db } from '../../database/tables'
import { iso } from '../../utils/time'
import type { Tokens } from '../../utils/tokens'
import { inTransaction } from '../scope'

const CODE_LIFE_MS = 10 * MINUTE_MS
const MOST_TRIES = 5

/** A guess is compared with each of an address's codes, so their number multiplies a guesser's chances. */
const MOST_LIVE_CODES = 3

/** One client's dealings with one address's codes. */
export interface CodeScope {
  db: Db
  tokens: Tokens
  email: string
  client: string
  now: number
}

const fingerprintOf = ({ tokens, email }: CodeScope, code: string): string => tokens.fingerprint(`${email} ${code}`)

/** Only the server's secret turns a seed into its code, so the database alone gives no code away. */
const codeFrom = ({ tokens }: CodeScope, seed: string): string => {
  const number = parseInt(tokens.fingerprint(`code ${seed}`).slice(0, 12), 16)
  return String(number % 1_000_000).padStart(6, '0')
}

const isLive = ({ email, now }: CodeScope): RawBuilder<boolean> =>
  sql`email = ${email} and expires_at > ${iso(now)} and tries < ${MOST_TRIES}`

/** Replaces this client's last code, and nobody else's. */
export const saveCode = async (scope: CodeScope, code: string, seed: string | null = null): Promise<void> => {
  const { db, email, client, now } = scope
  const fresh = { fingerprint: fingerprintOf(scope, code), seed, tries: 0, expires_at: iso(now + CODE_LIFE_MS) }
  await db.insertInto('sign_in_codes').values({ email, client, ...fresh })
    .onConflict((conflict) => conflict.columns(['email', 'client']).doUpdateSet(fresh)).execute()
}

/** Gives the code to mail. Once the address has its most, that is the newest of them again: none is ever pushed out. */
export const issueCode = (scope: CodeScope): Promise<string> => inTransaction(scope.db, async (db) => {
  await sql`select pg_advisory_xact_lock(hashtextextended(${scope.email}, 0))`.execute(db)
  const others = await db.selectFrom('sign_in_codes').select(['fingerprint', 'seed'])
    .where(isLive(scope)).where('client', '<>', scope.client).orderBy('expires_at', 'desc').execute()
  const isFull = new Set(others.map((other) => other.fingerprint)).size >= MOST_LIVE_CODES
  const seed = (isFull && others.find((other) => other.seed)?.seed) || randomUUID()
  const code = codeFrom(scope, seed)
  await saveCode({ ...scope, db }, code, seed)
  return code
})

/**
 * Uses up a live code of the address, whichever client asked for it: a phone may change networks meanwhile.
 * A try wears out only the client's own code. It is counted before it is judged, so guesses sent at once get no more
 * tries than guesses sent in turn.
 */
export const redeemCode = async (scope: CodeScope, code: string): Promise<boolean> => {
  const { db, email, client } = scope
  const fingerprint = fingerprintOf(scope, code)
  const own = await db.updateTable('sign_in_codes').set((row) => ({ tries: row('tries', '+', 1) }))
    .where(isLive(scope)).where('client', '=', client).returning('fingerprint').executeTakeFirst()
  const matches = own?.fingerprint === fingerprint
    ? sql<boolean>`true`
    : sql<boolean>`exists (select from sign_in_codes where ${isLive(scope)} and fingerprint = ${fingerprint})`
  const { numDeletedRows } = await db.deleteFrom('sign_in_codes')
    .where('email', '=', email).where('fingerprint', '=', fingerprint).where(matches).executeTakeFirstOrThrow()
  return numDeletedRows > 0
}

export const forgetExpiredCodes = async (db: Db, now: number): Promise<void> => {
  await db.deleteFrom('sign_in_codes').where('expires_at', '<=', iso(now)).execute()
}
