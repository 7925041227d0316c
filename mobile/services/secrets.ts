import * as SecureStore from 'expo-secure-store'

export const loadSecret = (name: string): Promise<string | null> => SecureStore.getItemAsync(name)

export const saveSecret = (name: string, secret: string | null): Promise<void> =>
  secret === null ? SecureStore.deleteItemAsync(name) : SecureStore.setItemAsync(name, secret)
