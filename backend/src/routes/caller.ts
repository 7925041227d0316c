import { setImmediate } from 'node:timers/promises'
import { isDeepStrictEqual } from 'node:util'
import { type Access, isUserAccess } from '@rental/contract'
import type { Db } from '../database/tables'
import { admit, guards, type MemberCaller, sessionOf } from '../middlewares/access'
import { findSignedIn, findSignedInAhead, type SignedIn } from '../models/accounts/sessions'
import type { Services } from '../services'
import { isUnavailable } from '../utils/errors'

// A user's session is read at every call, but seldom differs from the last time. So the work starts as the user who
// is recalled from then, and the session is read meanwhile. Nothing is answered or committed until the two agree.
// Where they differ, also because the work itself changed the user, it is done again with the guard first.

export interface AnyCaller extends Partial<MemberCaller> {
  /** The same as `user`, where that is yet to be confirmed. */
  recalled?: SignedIn
}

class OutdatedCaller extends Error {}

const requireSame = (recalled: SignedIn, actual: SignedIn | undefined): void => {
  if (!isDeepStrictEqual(recalled, actual)) {
    throw new OutdatedCaller()
  }
}

/** Throws unless the caller is still as recalled. It lets the work's own first statement leave before it. */
export const confirmCaller = async (db: Db, { recalled }: AnyCaller): Promise<void> => {
  if (recalled) {
    await setImmediate()
    requireSame(recalled, await findSignedIn(db, recalled.sessionId))
  }
}

/** The same for work in an open transaction. The read follows the work's first statements, and holds up none. */
export const confirmingCaller = async <Result>(
  trx: Db,
  { recalled }: AnyCaller,
  work: () => Promise<Result>,
): Promise<Result> => {
  if (!recalled) {
    return work()
  }
  const sending = setImmediate().then(() => findSignedInAhead(trx, recalled.sessionId))
  // Work that fails waits too, since nothing may be sent after the rollback.
  const [result, actual] = await Promise.all([work().finally(() => sending), sending])
  requireSame(recalled, await actual())
  return result
}

/**
 * Runs work that confirms a recalled caller, and that leaves no trace when it fails.
 * A refusal may have come of what was recalled, so it stands only if the guard then finds the same user.
 */
export const asCaller = async <Result>(
  services: Services,
  access: Access,
  token: string,
  work: (caller: AnyCaller) => Promise<Result>,
): Promise<Result> => {
  const recalled = isUserAccess(access) && services.admission.recall(await sessionOf(services.tokens, token))
  if (!recalled) {
    return work(await guards[access](services, token))
  }
  try {
    return await work({ recalled, ...admit[access](services, recalled) })
  } catch (error) {
    if (isUnavailable(error)) {
      throw error
    }
    const caller = await guards[access](services, token)
    if (error instanceof OutdatedCaller || !isDeepStrictEqual(caller.user, recalled)) {
      return work(caller)
    }
    throw error
  }
}
