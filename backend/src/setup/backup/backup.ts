import { existsSync } from 'node:fs'
import fs from 'node:fs/promises'
import path from 'node:path'
import { uploadUrlField } from '@rental/contract'
import { sql } from 'kysely'
import { readSettings } from '../../config/settings'
import { storedFormat } from '../../database/migrate'
import { embeddedFolder, openUnmigrated } from '../../database/open'
import type { Db } from '../../database/tables'
import { StartupError } from '../../utils/errors'
import { unlessMissing } from '../../utils/files'
import { uploadsDir } from '../../utils/images'
import { type Entry, jsonEntry, LAYOUT, MANIFEST, type Manifest, writeArchive } from './archive'
import { listTables } from './catalog'

const ROWS_PER_ENTRY = 1000

/** The database writes the JSON itself, so every value comes back exactly, on either engine. */
const tableEntries = async function* (db: Db, table: string): AsyncGenerator<Entry> {
  await sql`declare dump no scroll cursor for
    select row_to_json(whole.*)::text as json from ${sql.id(table)} whole`.execute(db)
  for (let part = 1; ; part += 1) {
    const { rows } = await sql<{ json: string }>`fetch ${sql.lit(ROWS_PER_ENTRY)} from dump`.execute(db)
    if (rows.length === 0) {
      break
    }
    yield { path: `tables/${table}/${part}.json`, bytes: Buffer.from(`[${rows.map((row) => row.json).join(',\n')}]`) }
  }
  await sql`close dump`.execute(db)
}

/**
 * A file is written before the row that names it,
 * so listing them after the snapshot misses none but those being erased.
 */
const uploadEntries = async function* (folder: string): AsyncGenerator<Entry> {
  for await (const { name } of await fs.opendir(folder).catch(unlessMissing) ?? []) {
    const bytes = uploadUrlField.safeParse(`/uploads/${name}`).success
      && await fs.readFile(path.join(folder, name)).catch(unlessMissing)
    if (bytes) {
      yield { path: `uploads/${name}`, bytes }
    }
  }
}

const allEntries = async function* (db: Db, manifest: Manifest, uploads: string): AsyncGenerator<Entry> {
  yield jsonEntry(MANIFEST, manifest)
  for (const table of Object.keys(manifest.tables)) {
    yield* tableEntries(db, table)
  }
  yield* uploadEntries(uploads)
}

const nothingAt = (place: string): StartupError =>
  new StartupError(`There is nothing to back up: no server has used ${place}.`)

/** It changes nothing, and runs no migration, so a new version can back up an old one's data before the upgrade. */
export const backup = async (name: string): Promise<void> => {
  const settings = readSettings(process.env)
  const file = path.resolve(name)
  if (existsSync(file)) {
    throw new StartupError(`${file} exists already. Choose another name.`)
  }
  if (!settings.DATABASE_URL && !existsSync(embeddedFolder(settings.DATA_DIR))) {
    throw nothingAt(settings.DATA_DIR)
  }
  const database = await openUnmigrated(settings)
  await database.db
    .transaction()
    .setIsolationLevel('repeatable read')
    .setAccessMode('read only')
    .execute(async (db) => {
      const format = await storedFormat(db)
      if (!format) {
        throw nothingAt('this database')
      }
      const anyUpload = db.selectFrom('uploads').select('url').limit(1)
      if (!existsSync(uploadsDir(settings)) && await anyUpload.executeTakeFirst()) {
        throw new StartupError(
          `This database has photos, but ${uploadsDir(settings)} does not exist. Use the server's DATA_DIR.`,
        )
      }
      const manifest = { layout: LAYOUT, format, made_at: new Date().toISOString(), tables: await listTables(db) }
      await writeArchive(file, allEntries(db, manifest, uploadsDir(settings)))
    })
    .finally(database.close)
  console.log(`Wrote ${file}. It holds personal data, but not the settings or secrets.json.`)
}
