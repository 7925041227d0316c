import { CompiledQuery } from 'kysely'
import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible'
import type { Db } from '../../database/tables'
import { ApiError } from '../../utils/errors'
import type { Tokens } from '../../utils/tokens'

const ALLOWANCES = {
  /** For one e-mail address, from one client. */
  failedSignIns: { points: 10, minutes: 15 },
  /** For one e-mail address, from all the clients together that have never signed in to it. */
  failedSignInsByStrangers: { points: 100, minutes: 60 },
  codes: { points: 5, minutes: 15 },
  codesByStrangers: { points: 100, minutes: 60 },
  /** For all addresses, from one network. */
  codesPerClient: { points: 200, minutes: 15 },
  invitationsPerBusiness: { points: 30, minutes: 15 },
  invitationsPerEmail: { points: 5, minutes: 15 },
}

interface RateLimit {
  /** Throws `rate_limited` once the key has used up its allowance. */
  spend: (key: string) => Promise<void>
  refund: (key: string) => Promise<void>
}

export type RateLimits = Record<keyof typeof ALLOWANCES, RateLimit>

/** Counts are kept in the database, so all processes share them, under fingerprints, so they name nobody. */
export const createRateLimits = (db: Db, { fingerprint }: Tokens): RateLimits => {
  const storeClient = {
    query: async ({ text, values }: { text: string, values: unknown[] }) => {
      const { rows } = await db.executeQuery(CompiledQuery.raw(text, values))
      return { rows, rowCount: rows.length }
    },
  }
  const limit = (keyPrefix: string, { points, minutes }: { points: number, minutes: number }): RateLimit => {
    const limiter = new RateLimiterPostgres({
      storeClient, storeType: 'client', tableName: 'rate_limits', tableCreated: true, clearExpiredByTimeout: false,
      keyPrefix, points, duration: minutes * 60,
    })
    return {
      spend: async (key) => {
        await limiter.consume(fingerprint(key)).catch((refusal: unknown) => {
          throw refusal instanceof RateLimiterRes
            ? new ApiError('rate_limited', { retryAfterSeconds: Math.max(1, Math.ceil(refusal.msBeforeNext / 1000)) })
            : refusal
        })
      },
      refund: async (key) => {
        await limiter.reward(fingerprint(key))
      },
    }
  }
  const limits = Object.entries(ALLOWANCES).map(([name, allowance]) => [name, limit(name, allowance)])
  return Object.fromEntries(limits) as RateLimits
}

export const forgetOldLimits = async (db: Db, now: number): Promise<void> => {
  await db.deleteFrom('rate_limits').where('expire', '<', now).execute()
}
