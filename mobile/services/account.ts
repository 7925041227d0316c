import { endpoints, type Sent } from '@rental/contract'
import { languageStore } from '@/lang/i18n'
import { call, send } from '@/services/api'
import { startSession } from '@/services/session'

export const requestCode = (email: string): Promise<void> => call(endpoints.sendCode, { body: { email, language: languageStore.get() } })

export const signIn = async (body: Sent<typeof endpoints.login, 'body'>, signingUp = false): Promise<void> => {
  const { token, business_id } = await call(endpoints.login, { body })
  if (signingUp || business_id === null) {
    // A new account keeps the language that it was made in. The code is spent, so a failure here must not fail the sign-in.
    await send(endpoints.updateMe, { token, body: { language: languageStore.get() } }).catch(() => undefined)
  }
  await startSession(token)
}
