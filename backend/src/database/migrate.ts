import { type Migration, Migrator, sql } from 'kysely'
import { StartupError } from '../utils/errors'
import initial from './migrations/0001-initial'
import holds from './migrations/0002-holds'
import accounts from './migrations/0003-accounts'
import customersAndSearch from './migrations/0004-customers-and-search'
import selling from './migrations/0005-selling'
import statistics from './migrations/0006-statistics'
import delivery from './migrations/0007-delivery'
import indexesAndChecks from './migrations/0008-indexes-and-checks'
import type { Db } from './tables'

/** SQL, or code for what SQL cannot do, such as filling a column by one of the rules. */
export type MigrationStep = string | ((db: Db) => Promise<void>)

/** A released migration is never edited. A change of format is a new entry. */
const SCRIPTS: Record<string, string | MigrationStep[]> = {
  '0001-initial': initial,
  '0002-holds': holds,
  '0003-accounts': accounts,
  '0004-customers-and-search': customersAndSearch,
  '0005-selling': selling,
  '0006-statistics': statistics,
  '0007-delivery': delivery,
  '0008-indexes-and-checks': indexesAndChecks,
}

/** The formats of data that this version knows, oldest first. */
export const FORMATS = Object.keys(SCRIPTS)

const runScript = async (db: Db, script: string): Promise<void> => {
  for (const statement of script.split(/;\n/).filter((text) => text.trim())) {
    await sql.raw(statement).execute(db)
  }
}

/** Runs these migrations' steps, and records nothing. */
export const applyFormats = async (db: Db, names: string[]): Promise<void> => {
  for (const step of names.flatMap((name): MigrationStep | MigrationStep[] => SCRIPTS[name] ?? [])) {
    await (typeof step === 'string' ? runScript(db, step) : step(db))
  }
}

/** The last migration that has run on this database, if any. */
export const storedFormat = async (db: Db): Promise<string | undefined> => {
  const { rows } = await sql`select where to_regclass('kysely_migration') is not null`.execute(db)
  if (rows.length === 0) {
    return undefined
  }
  const last = await sql<{ name: string }>`select name from kysely_migration order by name desc limit 1`.execute(db)
  return last.rows[0]?.name
}

const migrations = Object.fromEntries(
  FORMATS.map((name): [string, Migration] => [name, { up: (db) => applyFormats(db, [name]) }]),
)

/** Runs in one transaction and under a lock, so several processes may start together. */
export const migrate = async (db: Db): Promise<void> => {
  const stored = await storedFormat(db)
  if (stored && !FORMATS.includes(stored)) {
    throw new StartupError(
      'This database was written by a newer version of Car Rental Owner. '
      + 'Run that version, or restore an earlier backup.',
    )
  }
  if (stored !== FORMATS.at(-1)) {
    const { error } = await new Migrator({ db, provider: { getMigrations: async () => migrations } }).migrateToLatest()
    if (error) {
      throw error
    }
    if (stored) {
      // Until then, the database would plan its statements as if the new tables were empty.
      await sql`vacuum analyze`.execute(db)
    }
  }
}
