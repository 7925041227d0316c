import { endpoints, type Me } from '@rental/contract'
import type { QueryClient } from '@tanstack/react-query'
import { languageStore } from '@/lang/i18n'
import { type BodyOf, call } from '@/services/data/api'
import { type Read, read } from '@/services/data/read'
import { refetchNow } from '@/services/data/refetch'
import { type Write, write } from '@/services/data/write'
import { endSession, startSession } from '@/services/session'

export const requestCode = (email: string): Promise<void> =>
  call(endpoints.sendCode, { body: { email, language: languageStore.get() } })

export const signIn = async (body: BodyOf<'login'>): Promise<void> => {
  const { token } = await call(endpoints.login, { body: { ...body, language: languageStore.get() } })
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

export const updateMe = (body: BodyOf<'updateMe'>): Write<Me> => write(endpoints.updateMe, { body }, {
  stale: ['me'],
  store: (client, me) => client.setQueryData(readMe().queryKey, me),
})

export const addDevice = (token: string): Promise<void> => call(endpoints.addDevice, { body: { token } })

/** Signs out too, since the server ends the user's tokens. */
export const requestDeletion = (): Write<void> => async (context) => {
  await write(endpoints.requestDeletion, {}, { stale: [] })(context)
  await endSession()
}
