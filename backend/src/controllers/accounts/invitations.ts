import type { endpoints, Me } from '@rental/contract'
import { lockInvitation, openInvitationsOf, saveInvitation } from '../../models/accounts/invitations'
import { lockUser, readProfile } from '../../models/accounts/users'
import { inTransaction } from '../../models/scope'
import { ApiError, found } from '../../utils/errors'
import type { Call, Controller } from '../controller'

export const listInvitations: Controller<'listInvitations'> = async ({ db, user }) =>
  ({ items: await openInvitationsOf(db, user.id) })

/** Under the user's lock, so that they cannot join two businesses at once, or join one while setting up their own. */
const answerInvitation = async (
  { db, user, params, broadcast }: Call<typeof endpoints.acceptInvitation | typeof endpoints.declineInvitation>,
  { joins }: { joins: boolean },
): Promise<Me> => {
  const { businessId, me } = await inTransaction(db, async (trx) => {
    if ((await lockUser(trx, user.id)).closed_at) {
      throw new ApiError('unauthorized')
    }
    const invitation = found(await lockInvitation(trx, user.id, params.id))
    const hasBusiness = (await readProfile(trx, user.id)).business_id !== null
    if (invitation.status !== 'invited' || (joins && hasBusiness)) {
      throw new ApiError('already_handled')
    }
    await saveInvitation(trx, invitation.id, joins ? { status: 'active', user_id: user.id } : { status: 'removed' })
    return { businessId: invitation.business_id, me: await readProfile(trx, user.id) }
  })
  broadcast.businessChanged(businessId)
  return me
}

export const acceptInvitation: Controller<'acceptInvitation'> = (call) => answerInvitation(call, { joins: true })

export const declineInvitation: Controller<'declineInvitation'> = (call) => answerInvitation(call, { joins: false })
