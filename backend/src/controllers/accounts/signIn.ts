import { fitsPasswordHash } from '@rental/contract'
import { DAY_MS } from '@rental/rules'
import { isLoopback } from '../../config/settings'
import type { Db } from '../../database/tables'
import { mails } from '../../lang'
import { forgetClientsOf, rememberClients } from '../../models/accounts/knownClients'
import { endSession, endSessionsOf, openSession } from '../../models/accounts/sessions'
import { issueCode, redeemCode } from '../../models/accounts/signInCodes'
import { findUserByEmail, lockUser, readProfile, saveVerifiedUser, type UserRow } from '../../models/accounts/users'
import { inTransaction } from '../../models/scope'
import { ApiError } from '../../utils/errors'
import { matchesHash, toPasswordHash } from '../../utils/passwords'
import type { Controller } from '../controller'
import { identifyClient, networkOf } from './clients'

const TOKEN_LIFE_MS = 30 * DAY_MS

const wrongCredentials = (): ApiError =>
  new ApiError('unauthorized', { message: 'Wrong e-mail address, password or code' })

const userByPassword = async (db: Db, email: string, password: string): Promise<UserRow | undefined> => {
  const user = await findUserByEmail(db, email)
  return await matchesHash(password, user?.password_hash) && fitsPasswordHash(password) ? user : undefined
}

export const sendCode: Controller<'sendCode'> = async ({ db, settings, tokens, limits, sendMail, body, request }) => {
  const { email, language = 'en', phone_key } = body()
  await limits.codesPerClient.spend(networkOf(request))
  const client = await identifyClient({ db, tokens }, request, { email, phone_key })
  await limits.codes.spend(client.id)
  if (!client.isKnown) {
    await limits.codesByStrangers.spend(email)
  }
  const code = await issueCode({ db, tokens, email, client: client.asker, now: Date.now() })
  await sendMail(email, mails[language].signInCode(code)).catch((cause: unknown) => {
    throw new ApiError('unavailable', { message: 'The code could not be mailed. Try again', cause })
  })
  const behindProxy = settings.TLS_PROXY || request.get('X-Forwarded-For') || request.get('Forwarded')
  if (!settings.SMTP_URL && isLoopback(settings.HOST) && !behindProxy) {
    console.log(`Sign-in code for ${email}: ${code}`)
  }
}

/** A try is counted as a failure first and refunded if it succeeds, so tries sent at once cannot pass the limits. */
export const login: Controller<'login'> = async ({ db, tokens, limits, broadcast, body, request }) => {
  const { email, password, code, new_password, language, phone_key } = body()
  const client = await identifyClient({ db, tokens }, request, { email, phone_key })
  await limits.failedSignIns.spend(client.id)
  if (!client.isKnown) {
    await limits.failedSignInsByStrangers.spend(email)
  }
  const known = password === undefined ? undefined : await userByPassword(db, email, password)
  if (!known && !(code && await redeemCode({ db, tokens, email, client: client.asker, now: Date.now() }, code))) {
    throw wrongCredentials()
  }
  const newHash = new_password && await toPasswordHash(new_password)
  const expiresAt = Date.now() + TOKEN_LIFE_MS

  const { sessionId, ended, me } = await inTransaction(db, async (trx) => {
    const user = known
      ? await lockUser(trx, known.id)
      : await saveVerifiedUser(trx, { email, language, password_hash: newHash }, Date.now())
    if (user.closed_at || (known && known.password_hash !== user.password_hash)) {
      throw wrongCredentials()
    }
    if (newHash) {
      await forgetClientsOf(trx, user.id)
    }
    await rememberClients(trx, user.id, client.names, Date.now())
    return {
      ended: newHash ? await endSessionsOf(trx, user.id) : [],
      sessionId: await openSession(trx, user.id, expiresAt),
      me: await readProfile(trx, user.id),
    }
  })
  broadcast.endSessions(ended)
  await limits.failedSignIns.refund(client.id)
  if (!client.isKnown) {
    await limits.failedSignInsByStrangers.refund(email)
  }
  return { token: await tokens.sign(sessionId, expiresAt), role: me.role, business_id: me.business_id }
}

export const logout: Controller<'logout'> = async ({ db, user, broadcast }) => {
  broadcast.endSessions(await endSession(db, user.sessionId))
}
