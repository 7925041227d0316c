import { endpoints, type Me } from '@rental/contract'
import type { QueryClient } from '@tanstack/react-query'
import { nanoid } from 'nanoid/non-secure'
import { languageStore } from '@/lang/i18n'
import { type BodyOf, call } from '@/services/data/api'
import { type Read, read } from '@/services/data/read'
import { refetchNow } from '@/services/data/refetch'
import { type Write, write } from '@/services/data/write'
import { loadSecret, saveSecret } from '@/services/secrets'
import { endSession, startSession } from '@/services/session'

const PHONE_KEY = 'phone-key'

/** The server knows this phone by it, on any network. It outlives signing out, and by itself signs nobody in. */
const loadPhoneKey = async (): Promise<string> => {
  const key = await loadSecret(PHONE_KEY) ?? nanoid(32)
  await saveSecret(PHONE_KEY, key)
  return key
}

/** Signing in works without the key, where the secure store fails. */
const aboutThisPhone = async (): Promise<Pick<BodyOf<'login'>, 'language' | 'phone_key'>> =>
  ({ language: languageStore.get(), phone_key: await loadPhoneKey().catch(() => undefined) })

export const requestCode = async (email: string): Promise<void> =>
  call(endpoints.sendCode, { body: { email, ...await aboutThisPhone() } })

export const signIn = async (body: BodyOf<'login'>): Promise<void> => {
  const { token } = await call(endpoints.login, { body: { ...body, ...await aboutThisPhone() } })
  await startSession(token)
}

/** Works offline too: the phone forgets the token whether or not the server hears of it. */
export const signOut = (): Promise<void> => {
  call(endpoints.logout).catch(() => undefined)
  return endSession()
}

export const readMe = (): Read<Me> => read('me', endpoints.readMe, {})

/** Finds out whether the token or the membership has ended. */
export const checkSession = (client: QueryClient): Promise<void> => refetchNow(client, ['me'])

export const storeMe = (client: QueryClient, me: Me): void => void client.setQueryData(readMe().queryKey, me)

export const updateMe = (body: BodyOf<'updateMe'>): Write<Me> =>
  write(endpoints.updateMe, { body }, { stale: ['me'], store: storeMe })

export const addDevice = (token: string): Promise<void> => call(endpoints.addDevice, { body: { token } })

/** Signs out too, since the server ends the user's tokens. */
export const requestDeletion = (): Write<void> => async (context) => {
  await write(endpoints.requestDeletion, {}, { stale: [] })(context)
  await endSession()
}
