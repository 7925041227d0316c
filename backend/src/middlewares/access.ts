import type { Access } from '@rental/contract'
import { scopeOf, type Scope } from '../models/scope'
import { findSignedIn, type Membership, type SignedIn } from '../models/accounts/sessions'
import type { Services } from '../services'
import { ApiError } from '../utils/errors'
import { sameSecret } from '../utils/tokens'

export interface MemberCaller {
  user: SignedIn
  member: Membership
  scope: Scope
}

/** What is known of the caller once a guard has let them through. */
export type Caller<Level extends Access> = Level extends 'member' | 'owner' ? MemberCaller : Level extends 'user' ? { user: SignedIn } : object

type Guard<Level extends Access> = (services: Services, token: string) => Promise<Caller<Level>>

/** The session and the membership are read at every call, so removing someone takes effect at once. */
const signedIn: Guard<'user'> = async ({ db, tokens }, token) => {
  const sessionId = await tokens.verify(token)
  const user = sessionId && await findSignedIn(db, sessionId)
  if (!user) {
    throw new ApiError('unauthorized')
  }
  return { user }
}

const inBusiness: Guard<'member'> = async (services, token) => {
  const { user } = await signedIn(services, token)
  const member = user.membership
  if (!member) {
    throw new ApiError('not_allowed')
  }
  return { user, member, scope: scopeOf(services.db, member) }
}

export const requireOwner = (member: Membership): void => {
  if (member.role !== 'owner') {
    throw new ApiError('not_allowed')
  }
}

const holdsKey = (name: 'MARKETPLACE_KEY' | 'ADMIN_KEY'): ((services: Services, token: string) => Promise<object>) => async ({ settings }, token) => {
  if (!sameSecret(token, settings[name])) {
    throw new ApiError('unauthorized')
  }
  return {}
}

export const guards: { [Level in Access]: Guard<Level> } = {
  public: async () => ({}),
  user: signedIn,
  member: inBusiness,
  owner: async (services, token) => {
    const caller = await inBusiness(services, token)
    requireOwner(caller.member)
    return caller
  },
  marketplace: holdsKey('MARKETPLACE_KEY'),
  admin: holdsKey('ADMIN_KEY'),
}
