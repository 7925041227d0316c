import type { Access, Endpoint, endpoints } from '@rental/contract'
import { RateLimiterMemory, type RateLimiterRes } from 'rate-limiter-flexible'
import type { Settings } from '../config/settings'
import type { SignedIn } from '../models/accounts/sessions'
import { ApiError } from '../utils/errors'
import type { Tokens } from '../utils/tokens'
import { checkKey, sessionOf } from './access'
import { createLane, type Lane, type LaneSize } from './lanes'

/** The kinds of work, each with a lane of its own, sized for PostgreSQL's pool of ten connections. */
const LANES = {
  reads: { total: 32, each: 8, eachInCompany: 2, waiting: 300, next: 1000 },
  writes: { total: 16, each: 4, waiting: 300, next: 1000 },
  reports: { total: 4, each: 3, eachInCompany: 1, waiting: 100, next: 100, rests: true },
  searches: { total: 4, each: 4, eachInCompany: 2, waiting: 200, next: 1, rests: true },
  // Hashes and images take three of Node's four worker threads at most. Files and gzip need the last.
  'sign-ins': { total: 2, each: 2, eachInCompany: 1, waiting: 100, next: 40 },
  images: { total: 1, each: 1, waiting: 100, next: 100 },
  // These mostly wait, for a phone's slow link or for the mail server.
  uploads: { total: 128, each: 16, waiting: 100, next: 100 },
  downloads: { total: 16, each: 2, waiting: 20, next: 100 },
  mails: { total: 32, each: 8, waiting: 100, next: 100 },
} satisfies Record<string, LaneSize>

export type WorkKind = keyof typeof LANES

/** The embedded database runs one statement at a time, on the server's own thread. More calls at once gain nothing. */
const EMBEDDED_LANES: Record<WorkKind, LaneSize> = {
  ...LANES,
  reads: { ...LANES.reads, eachInCompany: 1 },
  writes: { ...LANES.writes, each: 2 },
  reports: { ...LANES.reports, total: 1, each: 1 },
  searches: { ...LANES.searches, total: 1, each: 1, eachInCompany: 1 },
}

/** Any other route is a plain read or write. Reports are the reads whose work grows with the fleet or the period. */
const KINDS: Partial<Record<string, WorkKind>> = {
  listCars: 'reports',
  readFleetCalendar: 'reports',
  readFleetTimeline: 'reports',
  readTimeline: 'reports',
  readAvailability: 'reports',
  listSubstitutes: 'reports',
  readStats: 'reports',
  readListSums: 'reports',
  exportStats: 'downloads',
  searchCars: 'searches',
  login: 'sign-ins',
  upload: 'uploads',
  sendCode: 'mails',
  inviteStaff: 'mails',
} satisfies Partial<Record<keyof typeof endpoints, WorkKind>>

export const workKindOf = (name: string, { method }: Endpoint): WorkKind =>
  KINDS[name] ?? (method === 'get' ? 'reads' : 'writes')

/** How long after its last call a party still counts as company for the others. */
export const COMPANY_MS = 2000
const MOST_SESSIONS = 20_000

/** Decides when a call's work may run, so that no caller stalls the others. All its counts are this process's own. */
export interface Admission {
  /**
   * Whose call this is, found without the database, so that a flood waits before it costs a statement.
   * Refuses a false token or key, and a user who is past the rate limit. The guard still follows, in the call's turn.
   */
  partyOf: (access: Access, token: string, client?: string) => Promise<string>
  /** Notes what the guard found. Until then, a session is a party of its own. */
  remember: (sessionId: string, user: SignedIn | undefined) => void
  /** What the guard last found. It may be out of date. */
  recall: (sessionId: string) => SignedIn | undefined
  lanes: Record<WorkKind, Lane>
}

export const createAdmission = (settings: Settings, tokens: Tokens): Admission => {
  const allowance = new RateLimiterMemory({ points: settings.CALLS_PER_MINUTE, duration: 60 })
  const sessions = new Map<string, SignedIn | undefined>()

  // The two parties that called last. One of them is another's, whoever asks.
  let latest = { party: '', at: -Infinity }
  let earlier = latest
  const hasCompany = (party: string): boolean =>
    performance.now() - (latest.party === party ? earlier : latest).at < COMPANY_MS

  const identify: Admission['partyOf'] = async (access, token, client = '') => {
    if (access === 'public') {
      return client
    }
    if (access === 'marketplace' || access === 'admin') {
      checkKey(settings, access, token)
      return access
    }
    const sessionId = await sessionOf(tokens, token)
    const user = sessions.get(sessionId)
    await allowance.consume(user?.id ?? sessionId).catch(({ msBeforeNext }: RateLimiterRes) => {
      throw new ApiError('rate_limited', { retryAfterSeconds: Math.max(1, Math.ceil(msBeforeNext / 1000)) })
    })
    return user?.membership?.businessId ?? user?.id ?? sessionId
  }

  const sizes = Object.entries(settings.DATABASE_URL ? LANES : EMBEDDED_LANES)
  const lanes = Object.fromEntries(sizes.map(([kind, size]) => [kind, createLane(kind, size, hasCompany)]))
  return {
    partyOf: async (...call) => {
      const party = await identify(...call)
      earlier = latest.party === party ? earlier : latest
      latest = { party, at: performance.now() }
      return party
    },
    remember: (sessionId, user) => {
      if (sessions.size >= MOST_SESSIONS) {
        sessions.clear()
      }
      sessions.set(sessionId, user)
    },
    recall: (sessionId) => sessions.get(sessionId),
    lanes: lanes as Admission['lanes'],
  }
}
