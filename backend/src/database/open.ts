import path from 'node:path'
import type { Settings } from '../config/settings'
import { connect, type Database, SESSION_OPTIONS } from './connect'
import { migrate } from './migrate'

const openServer = (connectionString: string): Database => {
  const db = connect({ connectionString, max: 10, keepAlive: true, options: SESSION_OPTIONS.join(' ') })
  return { db, close: () => db.destroy() }
}

const openFolder = async (dataDir: string): Promise<Database> => {
  const [{ lockFolder }, { openEmbedded }] = await Promise.all([import('./folderLock'), import('./embedded')])
  const unlock = lockFolder(dataDir)
  const database = await openEmbedded({ folder: path.join(dataDir, 'database') })
  return { ...database, close: () => database.close().finally(unlock) }
}

/** PostgreSQL when `DATABASE_URL` is set, else the embedded database in `DATA_DIR`; migrated either way. */
export const openDatabase = async ({ DATABASE_URL, DATA_DIR }: Pick<Settings, 'DATABASE_URL' | 'DATA_DIR'>): Promise<Database> => {
  const database = DATABASE_URL ? openServer(DATABASE_URL) : await openFolder(DATA_DIR)
  try {
    await migrate(database.db)
  } catch (error) {
    await database.close()
    throw error
  }
  return database
}
