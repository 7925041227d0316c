import AsyncStorage from '@react-native-async-storage/async-storage'
import { forgetDrafts, loadDrafts } from '@/services/chatDrafts'
import { loadToken, saveToken } from '@/services/tokenStorage'
import { createStore } from '@/utils/store'

export const CACHE_KEY = 'cache'

/** Undefined until the secure store has been read; null while signed out. */
export const tokenStore = createStore<string | null | undefined>(undefined)

export const restoreSession = async (): Promise<void> => {
  const [token] = await Promise.all([loadToken().catch(() => null), loadDrafts()])
  tokenStore.set(token)
}

export const startSession = async (token: string): Promise<void> => {
  await saveToken(token)
  tokenStore.set(token)
}

/** Forgets the token and wipes the cache and the chat drafts, without telling the server. */
export const endSession = async (): Promise<void> => {
  tokenStore.set(null)
  await Promise.all([saveToken(null), AsyncStorage.removeItem(CACHE_KEY), forgetDrafts()])
}
