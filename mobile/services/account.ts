import { endpoints, type Sent } from '@rental/contract'
import { languageStore } from '@/lang/i18n'
import { call } from '@/services/api'
import { startSession } from '@/services/session'

export const requestCode = (email: string): Promise<void> => call(endpoints.sendCode, { body: { email, language: languageStore.get() } })

export const signIn = async (body: Sent<typeof endpoints.login, 'body'>): Promise<void> => {
  const { token } = await call(endpoints.login, { body: { ...body, language: languageStore.get() } })
  await startSession(token)
}
