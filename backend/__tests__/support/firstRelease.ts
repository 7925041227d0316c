// What version 0.1.0 stored through its own routes, and what it then answered. Neither file is ever made again.
import fs from 'node:fs'
import { gunzipSync } from 'node:zlib'
import { Migrator, sql } from 'kysely'
import { projectPath } from '../../../testing/server'
import { applyFormats, FORMATS } from '../../src/database/migrate'
import { openUnmigrated } from '../../src/database/open'
import { readArchive } from '../../src/setup/backup/archive'
import { advanceSequences } from '../../src/setup/backup/catalog'
import { checkingKeysOnce } from '../../src/setup/sample/store'

const fixture = (ending) => projectPath(`backend/__tests__/fixtures/handovers-0001.${ending}`)

export const releasedBackup = () => fixture('tar.gz')

/**
 * `now` is when it answered, `bookings` has each id under its renter's name, which says what happened to it,
 * `edit_id` is the last edit of overrides, and `answers` has each owner's answers by path.
 */
export const released = () => JSON.parse(gunzipSync(fs.readFileSync(fixture('answers.json.gz'))))

/** Works on a site's database as it stands, while no server runs there. */
export const onDatabaseOf = async ({ databaseUrl, dataDir }, work) => {
  const { db, close } = await openUnmigrated({ DATABASE_URL: databaseUrl, DATA_DIR: dataDir })
  return work(db).finally(close)
}

/** Leaves the database as a release left it: at one format, with the rows of a backup in that format. */
export const storeFormat = async (db, format, backup) => {
  const migrations = FORMATS.slice(0, FORMATS.indexOf(format) + 1)
    .map((name) => [name, { up: (trx) => applyFormats(trx, [name]) }])
  const provider = { getMigrations: async () => Object.fromEntries(migrations) }
  expect((await new Migrator({ db, provider }).migrateToLatest()).error).toBeUndefined()
  await db.transaction().execute((trx) => checkingKeysOnce(trx, async () => {
    let tables
    for await (const { path, bytes } of readArchive(backup)) {
      tables ??= JSON.parse(bytes).tables
      const table = /^tables\/(\w+)/.exec(path)?.[1]
      if (table) {
        const columns = sql.join(tables[table].map((column) => sql.id(column)))
        await sql`insert into ${sql.id(table)} (${columns}) overriding system value
          select ${columns} from json_populate_recordset(null::${sql.id(table)}, ${bytes.toString()})`.execute(trx)
      }
    }
  }))
  await advanceSequences(db)
}

export const storeFirstFormat = (db) => storeFormat(db, FORMATS[0], releasedBackup())
