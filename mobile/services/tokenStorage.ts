import * as SecureStore from 'expo-secure-store'

const KEY = 'token'

export const loadToken = (): Promise<string | null> => SecureStore.getItemAsync(KEY)

export const saveToken = (token: string | null): Promise<void> =>
  token === null ? SecureStore.deleteItemAsync(KEY) : SecureStore.setItemAsync(KEY, token)
