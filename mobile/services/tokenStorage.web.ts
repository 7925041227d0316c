const KEY = 'token'

export const loadToken = async (): Promise<string | null> => localStorage.getItem(KEY)

export const saveToken = async (token: string | null): Promise<void> =>
  token === null ? localStorage.removeItem(KEY) : localStorage.setItem(KEY, token)
