import bcrypt from 'bcrypt'

const HASH_COST = 10

/** Matches no password, and takes as long to say so as a real hash, so timing does not tell who has an account. */
const DECOY_HASH = `$2b$${HASH_COST}$${'.'.repeat(53)}`

export const toPasswordHash = (password: string): Promise<string> => bcrypt.hash(password, HASH_COST)

export const matchesHash = (password: string, hash?: string | null): Promise<boolean> =>
  bcrypt.compare(password, hash ?? DECOY_HASH)
