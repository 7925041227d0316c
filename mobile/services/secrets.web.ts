export const loadSecret = async (name: string): Promise<string | null> => localStorage.getItem(name)

export const saveSecret = async (name: string, secret: string | null): Promise<void> =>
  secret === null ? localStorage.removeItem(name) : localStorage.setItem(name, secret)
