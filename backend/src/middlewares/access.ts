import type { Access, UserAccess } from '@rental/contract'
import type { Settings } from '../config/settings'
import { findSignedIn, type Membership, type SignedIn } from '../models/accounts/sessions'
import { scopeOf, type Scope } from '../models/scope'
import type { Services } from '../services'
import { ApiError } from '../utils/errors'
import { sameSecret, type Tokens } from '../utils/tokens'

export interface MemberCaller {
  user: SignedIn
  member: Membership
  scope: Scope
}

/** What is known of the caller once a guard has let them through. */
export type Caller<Level extends Access> = Level extends 'member' | 'owner'
  ? MemberCaller
  : Level extends 'user' ? { user: SignedIn } : object

type Guard<Level extends Access> = (services: Services, token: string) => Promise<Caller<Level>>

/** The session that a genuine token names. It may have ended since. */
export const sessionOf = async (tokens: Tokens, token: string): Promise<string> => {
  const sessionId = await tokens.verify(token)
  if (!sessionId) {
    throw new ApiError('unauthorized')
  }
  return sessionId
}

export const requireOwner = (member: Membership): void => {
  if (member.role !== 'owner') {
    throw new ApiError('not_allowed')
  }
}

const inBusiness = ({ db }: Services, user: SignedIn): MemberCaller => {
  const member = user.membership
  if (!member) {
    throw new ApiError('not_allowed')
  }
  return { user, member, scope: scopeOf(db, member) }
}

/** What each level of access asks of a user who is signed in. */
export const admit: { [Level in UserAccess]: (services: Services, user: SignedIn) => Caller<Level> } = {
  user: (_services, user) => ({ user }),
  member: inBusiness,
  owner: (services, user) => {
    const caller = inBusiness(services, user)
    requireOwner(caller.member)
    return caller
  },
}

/** The session and the membership are read at every call, so removing someone takes effect at once. */
const signedIn = <Level extends UserAccess>(level: Level): Guard<Level> => async (services, token) => {
  const sessionId = await sessionOf(services.tokens, token)
  const user = await findSignedIn(services.db, sessionId)
  services.admission.remember(sessionId, user)
  if (!user) {
    throw new ApiError('unauthorized')
  }
  return admit[level](services, user)
}

const KEY_SETTINGS = { marketplace: 'MARKETPLACE_KEY', admin: 'ADMIN_KEY' } as const

export const checkKey = (settings: Settings, holder: keyof typeof KEY_SETTINGS, token: string): void => {
  if (!sameSecret(token, settings[KEY_SETTINGS[holder]])) {
    throw new ApiError('unauthorized')
  }
}

const holdsKey = (holder: keyof typeof KEY_SETTINGS): Guard<typeof holder> => async ({ settings }, token) => {
  checkKey(settings, holder, token)
  return {}
}

export const guards: { [Level in Access]: Guard<Level> } = {
  public: async () => ({}),
  user: signedIn('user'),
  member: signedIn('member'),
  owner: signedIn('owner'),
  marketplace: holdsKey('marketplace'),
  admin: holdsKey('admin'),
}
