import { saveBusiness } from '../../models/accounts/businesses'
import {
  findDeletionRequest, markDeletionDone, pageOfDeletionRequests, recordDeletionRequest,
} from '../../models/accounts/deletionRequests'
import {
  BUSINESS_TABLES, eraseBusiness, erasePerson, findOwnedBusinessId, PERSON_TABLES, uploadUrlsOf,
} from '../../models/accounts/erasure'
import { removeAllMembers, removeMember } from '../../models/accounts/members'
import { endSessionsOf, findSignedIn, type Membership } from '../../models/accounts/sessions'
import { lockUser } from '../../models/accounts/users'
import { activeBookingIds } from '../../models/bookings/lists'
import { inTransaction, type Scope, scopeOf, withBusinessLock, withStockLock } from '../../models/scope'
import { eraseImages, eraseMailsNaming } from '../../utils/eraseFiles'
import { ApiError, found } from '../../utils/errors'
import { iso } from '../../utils/time'
import { requireNoneActive } from '../bookings/planning'
import type { Controller } from '../controller'

/**
 * Staff leave; an owner closes the business, for all its members. Gives the users who have lost it.
 * With the whole fleet locked, a request that arrives now is either seen here, or finds the business closed.
 */
const withdraw = (scope: Scope, member: Membership): Promise<string[]> =>
  withBusinessLock(scope, (business) => withStockLock(business, 'fleet', async (locked) => {
    await requireNoneActive(locked, await activeBookingIds(locked))
    if (member.role === 'staff') {
      await removeMember(locked, member.id)
      return []
    }
    await saveBusiness(locked, { status: 'suspended', closed_at: iso(locked.clock.now) })
    return removeAllMembers(locked)
  }))

export const requestDeletion: Controller<'requestDeletion'> = async ({ db, user, broadcast }) => {
  const { request, dismissed } = await inTransaction(db, async (trx) => {
    // Read again under the lock: on another phone the user may just have set up a business, or sent this same request.
    await lockUser(trx, user.id)
    const current = await findSignedIn(trx, user.sessionId)
    if (!current) {
      throw new ApiError('unauthorized')
    }
    const others = current.membership ? await withdraw(scopeOf(trx, current.membership), current.membership) : []
    await endSessionsOf(trx, user.id)
    return { request: await recordDeletionRequest(trx, user.id, Date.now()), dismissed: new Set([user.id, ...others]) }
  })
  dismissed.forEach((userId) => broadcast.disconnectUser(userId))
  return request
}

export const adminListDeletionRequests: Controller<'adminListDeletionRequests'> = ({ db, query }) =>
  pageOfDeletionRequests(db, query())

/**
 * Files go before the rows that name them, and `done` is written last,
 * so after a crash at any point a repeat finishes the work.
 */
export const adminCompleteDeletion: Controller<'adminCompleteDeletion'> = async ({ db, settings, scrub, params }) => {
  const request = found(await findDeletionRequest(db, params.id))
  if (request.status === 'done') {
    return request
  }
  const businessId = await findOwnedBusinessId(db, request.user_id)
  await eraseMailsNaming(settings, [request.email, businessId].flatMap((name) => name ?? []))
  await eraseImages(settings, businessId ? await uploadUrlsOf(db, businessId) : [])
  await inTransaction(db, async (trx) => {
    await erasePerson(trx, request.user_id)
    if (businessId) {
      await eraseBusiness(trx, businessId)
    }
  })
  await scrub?.([...PERSON_TABLES, ...businessId ? BUSINESS_TABLES : []])
  return markDeletionDone(db, request.id)
}
