import { type Migration, Migrator, sql } from 'kysely'
import initial from './migrations/0001-initial'
import type { Db } from './tables'

/** A released migration is never edited. A change of format is a new entry. */
const SCRIPTS: Record<string, string> = {
  '0001-initial': initial,
}

const migrations = Object.fromEntries(Object.entries(SCRIPTS).map(([name, script]): [string, Migration] => [name, {
  up: async (db) => {
    for (const statement of script.split(/;\n/).filter((text) => text.trim())) {
      await sql.raw(statement).execute(db)
    }
  },
}]))

/** Runs in one transaction and under a lock, so several processes may start together. */
export const migrate = async (db: Db): Promise<void> => {
  const { error } = await new Migrator({ db, provider: { getMigrations: async () => migrations } }).migrateToLatest()
  if (error) {
    throw error
  }
}
