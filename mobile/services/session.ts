import AsyncStorage from '@react-native-async-storage/async-storage'
import { forgetDrafts, loadDrafts } from '@/services/chatDrafts'
import { loadSecret, saveSecret } from '@/services/secrets'
import { createStore } from '@/utils/store'

const TOKEN_KEY = 'token'

export const CACHE_KEY = 'cache'

/** Undefined until the secure store has been read; null while signed out. */
export const tokenStore = createStore<string | null | undefined>(undefined)

export const restoreSession = async (): Promise<void> => {
  const [token] = await Promise.all([loadSecret(TOKEN_KEY).catch(() => null), loadDrafts()])
  tokenStore.set(token)
}

export const startSession = async (token: string): Promise<void> => {
  await saveSecret(TOKEN_KEY, token)
  tokenStore.set(token)
}

/** Forgets the token and wipes the cache and the chat drafts, without telling the server. */
export const endSession = async (): Promise<void> => {
  tokenStore.set(null)
  await Promise.all([saveSecret(TOKEN_KEY, null), AsyncStorage.removeItem(CACHE_KEY), forgetDrafts()])
}
