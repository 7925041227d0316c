import { mails } from '../../lang'
import { requireOwner } from '../../middlewares/access'
import { findBusiness } from '../../models/accounts/businesses'
import { addInvitation, hasSeat, pageOfMembers, removeMember } from '../../models/accounts/members'
import { readProfile } from '../../models/accounts/users'
import { ApiError, found, invalid } from '../../utils/errors'
import type { Controller, PreparedController } from '../controller'

export const listStaff: Controller<'listStaff'> = ({ scope, query }) => pageOfMembers(scope, query())

/**
 * The mail goes first, so the list never shows an invitation that was not sent.
 * Nothing here looks the address up among the accounts, so neither the answer nor its timing tells whether it has one.
 */
export const inviteStaff: PreparedController<'inviteStaff'> = {
  prepare: async ({ db, scope, user, limits, sendMail, body }) => {
    const { email } = body()
    if (await hasSeat(scope, email)) {
      throw invalid('email', 'already_invited')
    }
    await limits.invitationsPerBusiness.spend(scope.businessId)
    await limits.invitationsPerEmail.spend(email)
    const { language } = await readProfile(db, user.id)
    const { name } = found(await findBusiness(scope))
    // By this header the outbox's copy is erased with the business.
    const mail = { ...mails[language].invitation(name), headers: { 'X-Business': scope.businessId } }
    await sendMail(email, mail).catch((cause: unknown) => {
      throw new ApiError('unavailable', { message: 'The invitation could not be mailed. Try again', cause })
    })
    return async (call) => {
      const invitation = await addInvitation(call.scope, email)
      if (!invitation) {
        throw invalid('email', 'already_invited')
      }
      return invitation
    }
  },
}

export const removeStaff: Controller<'removeStaff'> = async ({ scope, member, broadcast, params }) => {
  if (params.id !== member.id) {
    requireOwner(member)
  } else if (member.role === 'owner') {
    throw invalid('id', 'owner_stays')
  }
  const { user_id } = found(await removeMember(scope, params.id))
  if (user_id) {
    broadcast.disconnectUser(user_id)
  }
}
