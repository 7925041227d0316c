import { randomInt } from 'node:crypto'
import { fitsPasswordHash } from '@rental/contract'
import { DAY_MS } from '@rental/rules'
import { isLoopback } from '../../config/settings'
import type { Db } from '../../database/tables'
import { mails } from '../../lang'
import { takeUpInvitation } from '../../models/accounts/members'
import { endSession, endSessionsOf, openSession } from '../../models/accounts/sessions'
import { redeemCode, saveCode } from '../../models/accounts/signInCodes'
import { findUserByEmail, lockUser, readProfile, saveVerifiedUser, type UserRow } from '../../models/accounts/users'
import { inTransaction } from '../../models/scope'
import type { Controller } from '../controller'
import { ApiError } from '../../utils/errors'
import { hashPassword, matchesHash } from '../../utils/passwords'

const TOKEN_LIFE_MS = 30 * DAY_MS

const wrongCredentials = (): ApiError => new ApiError('unauthorized', { message: 'Wrong e-mail address, password or code' })

const userByPassword = async (db: Db, email: string, password: string): Promise<UserRow | undefined> => {
  const user = await findUserByEmail(db, email)
  return await matchesHash(password, user?.password_hash) && fitsPasswordHash(password) ? user : undefined
}

export const sendCode: Controller<'sendCode'> = async ({ db, settings, tokens, limits, sendMail, body, request }) => {
  const { email, language = 'en' } = body()
  await limits.codesPerClient.spend(request.ip ?? '')
  await limits.codesPerEmail.spend(email)
  const code = String(randomInt(1_000_000)).padStart(6, '0')
  await saveCode(db, email, tokens.fingerprint(`${email} ${code}`), Date.now())
  await sendMail(email, mails[language].signInCode(code)).catch((cause: unknown) => {
    throw new ApiError('unavailable', { message: 'The code could not be mailed. Try again', cause })
  })
  const behindProxy = settings.TLS_PROXY || request.get('X-Forwarded-For') || request.get('Forwarded')
  if (!settings.SMTP_URL && isLoopback(settings.HOST) && !behindProxy) {
    console.log(`Sign-in code for ${email}: ${code}`)
  }
}

export const login: Controller<'login'> = async ({ db, tokens, limits, broadcast, body }) => {
  const { email, password, code, new_password, language } = body()
  await limits.failedSignIns.spend(email)
  const known = password === undefined ? undefined : await userByPassword(db, email, password)
  if (!known && !(code && await redeemCode(db, email, tokens.fingerprint(`${email} ${code}`), Date.now()))) {
    throw wrongCredentials()
  }
  const newHash = new_password && await hashPassword(new_password)
  const expiresAt = Date.now() + TOKEN_LIFE_MS

  const { sessionId, ended, me } = await inTransaction(db, async (trx) => {
    const user = known ? await lockUser(trx, known.id) : await saveVerifiedUser(trx, { email, language, password_hash: newHash }, Date.now())
    if (user.closed_at || (known && known.password_hash !== user.password_hash)) {
      throw wrongCredentials()
    }
    await takeUpInvitation(trx, user)
    return {
      ended: newHash ? await endSessionsOf(trx, user.id) : [],
      sessionId: await openSession(trx, user.id, expiresAt),
      me: await readProfile(trx, user.id),
    }
  })
  broadcast.endSessions(ended)
  await limits.failedSignIns.refund(email)
  return { token: await tokens.sign(sessionId, expiresAt), role: me.role, business_id: me.business_id }
}

export const logout: Controller<'logout'> = async ({ db, user, broadcast }) => {
  broadcast.endSessions(await endSession(db, user.sessionId))
}
