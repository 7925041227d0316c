import { randomBytes, randomUUID } from 'node:crypto'
import fs from 'node:fs'
import path from 'node:path'
import { StartupError } from '../utils/errors'

export type Secrets = Record<'MARKETPLACE_KEY' | 'ADMIN_KEY' | 'TOKEN_SECRET', string>

const randomSecret = (): string => randomBytes(32).toString('base64url')

/** The file appears whole or not at all, and of two processes that start together, the first one wins. */
const createSecretsFile = (file: string): void => {
  const draft = `${file}.${randomUUID()}`
  const secrets: Secrets = { MARKETPLACE_KEY: randomSecret(), ADMIN_KEY: randomSecret(), TOKEN_SECRET: randomSecret() }
  fs.writeFileSync(draft, `${JSON.stringify(secrets, null, 2)}\n`, { mode: 0o600, flush: true })
  try {
    fs.linkSync(draft, file)
  } catch (error) {
    if (!fs.existsSync(file)) {
      throw error
    }
  } finally {
    fs.rmSync(draft)
  }
}

const secretsFile = (dataDir: string): string => path.join(dataDir, 'secrets.json')

/** Those in the data folder, if a server has ever started there. */
export const keptSecrets = (dataDir: string): Secrets | undefined => {
  const file = secretsFile(dataDir)
  try {
    return JSON.parse(fs.readFileSync(file, 'utf8')) as Secrets
  } catch (error) {
    const { code } = error as NodeJS.ErrnoException
    if (code === 'ENOENT') {
      return undefined
    }
    // A parser's message would quote the file.
    throw new StartupError(`${file} cannot be read: ${code ?? 'it is not JSON'}.`)
  }
}

/** The given secrets, and for the rest those kept in the data folder, which are made at first start. */
export const loadSecrets = (dataDir: string, given: Partial<Secrets>): Secrets => {
  const file = secretsFile(dataDir)
  fs.mkdirSync(dataDir, { recursive: true, mode: 0o700 })
  if (!fs.existsSync(file)) {
    createSecretsFile(file)
  }
  const kept = keptSecrets(dataDir) as Secrets
  return {
    MARKETPLACE_KEY: given.MARKETPLACE_KEY ?? kept.MARKETPLACE_KEY,
    ADMIN_KEY: given.ADMIN_KEY ?? kept.ADMIN_KEY,
    TOKEN_SECRET: given.TOKEN_SECRET ?? kept.TOKEN_SECRET,
  }
}
