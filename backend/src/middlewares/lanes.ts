import { setImmediate, setTimeout } from 'node:timers/promises'
import PQueue from 'p-queue'
import { ApiError } from '../utils/errors'
import { logger } from '../utils/logger'

/** Less than the app's 15 s, so that it hears why. */
const LONGEST_WAIT_MS = 10_000
const RETRY_AFTER_SECONDS = 2
const WARNING_PAUSE_MS = 60_000

/** A party that rests twice as long as it worked leaves most callers a free thread. */
const REST = { timesWork: 2, longestMs: 1000, afterMs: 50 }

/** A party is whoever shares one allowance: a business, the marketplace, or a client that has not signed in. */
export interface LaneSize {
  /** Calls that run at once, of all parties. */
  total: number
  /** Calls that one party runs at once. */
  each: number
  /** The same, while other parties are calling too. */
  eachInCompany?: number
  /** Calls of one party that wait. One more is 429. */
  waiting: number
  /** Calls that are next in their party's line. A further party gets 503. */
  next: number
  /** In company, a party pauses after a long call, or one that has others of its own behind it. */
  rests?: boolean
}

/** Runs work when its party's turn comes. */
export type Lane = <Result>(party: string, work: () => Promise<Result>) => Promise<Result>

/** Each party has a line of its own, and only its first few calls join the common one, so parties take turns. */
export const createLane = (name: string, size: LaneSize, hasCompany: (party: string) => boolean): Lane => {
  const common = new PQueue({ concurrency: size.total })
  const lines = new Map<string, PQueue>()
  let warnedAt = -Infinity

  const refusal = (code: 'rate_limited' | 'unavailable'): ApiError => {
    if (performance.now() - warnedAt > WARNING_PAUSE_MS) {
      warnedAt = performance.now()
      logger.warn(`Too many ${name} at once: some are being turned away.`)
    }
    return new ApiError(code, { retryAfterSeconds: RETRY_AFTER_SECONDS })
  }

  const widthFor = (party: string): number => (size.eachInCompany && hasCompany(party) ? size.eachInCompany : size.each)

  const lineOf = (party: string): PQueue => {
    let line = lines.get(party)
    if (!line) {
      if (common.size >= size.next) {
        throw refusal('unavailable')
      }
      line = new PQueue({ concurrency: widthFor(party) }).on('idle', () => lines.delete(party))
      lines.set(party, line)
    }
    if (line.size >= size.waiting) {
      throw refusal('rate_limited')
    }
    return line
  }

  const rest = async (party: string, line: PQueue, workedMs: number): Promise<void> => {
    // Calls that came in meanwhile are noticed first: one round accepts a connection, and the next reads it.
    await setImmediate()
    await setImmediate()
    if (hasCompany(party) && (line.size > 0 || workedMs > REST.afterMs)) {
      await setTimeout(Math.min(REST.timesWork * workedMs, REST.longestMs))
    }
  }

  return (party, work) => new Promise((resolve, reject) => {
    const line = lineOf(party)
    const deadline = performance.now() + LONGEST_WAIT_MS

    /** Gives the time for which the server's one thread was busy meanwhile. */
    const run = async (): Promise<number> => {
      if (performance.now() > deadline) {
        reject(refusal('unavailable'))
        return 0
      }
      const before = size.rests && performance.eventLoopUtilization()
      await work().then(resolve, reject)
      return before ? performance.eventLoopUtilization(before).active : 0
    }

    line.add(async () => {
      const workedMs = await common.add(run, { throwOnTimeout: true })
      if (size.rests) {
        await rest(party, line, workedMs)
      }
      line.concurrency = widthFor(party)
    }).catch(reject)
  })
}
