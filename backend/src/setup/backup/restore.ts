import fs from 'node:fs/promises'
import path from 'node:path'
import { isDeepStrictEqual } from 'node:util'
import { uploadUrlField } from '@rental/contract'
import { sql } from 'kysely'
import { readSettings } from '../../config/settings'
import { isRefusal } from '../../database/connect'
import { applyFormats, FORMATS, migrate } from '../../database/migrate'
import { openUnmigrated } from '../../database/open'
import type { Db } from '../../database/tables'
import { StartupError } from '../../utils/errors'
import { writeWhole } from '../../utils/files'
import { uploadsDir } from '../../utils/images'
import { parseJson } from '../../utils/json'
import { describeFault } from '../../utils/logger'
import { checkingKeysOnce } from '../sample/store'
import { damaged, type Entry, LAYOUT, MANIFEST, type Manifest, manifestSchema, readArchive } from './archive'
import { advanceSequences, listTables } from './catalog'

/** A server fills these though nobody has signed up. */
const BOOKKEEPING = ['currency', 'feed_marks', 'rate_limits', 'sign_in_codes', 'socket_io_attachments']

const readManifest = async (entries: AsyncGenerator<Entry>): Promise<Manifest> => {
  const first = await entries.next()
  const json = !first.done && first.value.path === MANIFEST ? parseJson(first.value.bytes.toString()) : undefined
  const versionSchema = manifestSchema.pick({ layout: true, format: true }).partial()
  const { layout = LAYOUT, format } = versionSchema.safeParse(json).data ?? {}
  if (layout > LAYOUT || (format && !FORMATS.includes(format))) {
    throw new StartupError('This backup was made by a newer version of Car Rental Owner. Restore it with that version.')
  }
  const { data } = manifestSchema.safeParse(json)
  if (!data) {
    throw damaged('it has no manifest')
  }
  return data
}

const requireEmpty = async (db: Db): Promise<void> => {
  for (const table of Object.keys(await listTables(db)).filter((name) => !BOOKKEEPING.includes(name))) {
    if ((await sql`select from ${sql.id(table)} limit 1`.execute(db)).rows.length > 0) {
      throw new StartupError(
        'This database already has data, so nothing was restored. Choose an empty DATA_DIR or DATABASE_URL.',
      )
    }
  }
}

const dropEmptyTables = async (db: Db, names: string[]): Promise<void> => {
  const tables = sql.join(names.map((table) => sql.id(table)))
  await sql`lock table ${tables}`.execute(db)
  await requireEmpty(db)
  await sql`drop table ${tables}`.execute(db)
}

/**
 * No name from the archive reaches SQL or the disk unless it is a table that we have,
 * or has the exact form of an upload's.
 */
const loadEntry = async (db: Db, tables: Manifest['tables'], staging: string, entry: Entry): Promise<void> => {
  const table = /^tables\/(\w+)\/\d+\.json$/.exec(entry.path)?.[1] ?? ''
  if (Object.hasOwn(tables, table)) {
    const columns = sql.join(tables[table]?.map((column) => sql.id(column)) ?? [])
    await sql`insert into ${sql.id(table)} (${columns}) overriding system value
      select ${columns} from json_populate_recordset(null::${sql.id(table)}, ${entry.bytes.toString()})`.execute(db)
  } else if (uploadUrlField.safeParse(`/${entry.path}`).success) {
    await writeWhole(path.join(staging, path.basename(entry.path)), entry.bytes)
  } else {
    throw damaged('it holds a path that no backup has')
  }
}

/** In one transaction: the tables as they were at the backup, its rows, then the migrations since. */
const load = async (db: Db, manifest: Manifest, entries: AsyncIterable<Entry>, staging: string): Promise<void> => {
  const known = FORMATS.indexOf(manifest.format) + 1
  const found = await listTables(db)
  await dropEmptyTables(db, Object.keys(found))
  await applyFormats(db, FORMATS.slice(0, known))
  const tables = await listTables(db)
  if (!isDeepStrictEqual(tables, manifest.tables)) {
    throw damaged(`its tables are not those of ${manifest.format}`)
  }
  await checkingKeysOnce(db, async () => {
    for await (const entry of entries) {
      await loadEntry(db, tables, staging, entry)
    }
  }).catch((error: unknown) => {
    throw isRefusal(error) ? damaged(describeFault(error)) : error
  })
  await advanceSequences(db)
  await applyFormats(db, FORMATS.slice(known))
  if (!isDeepStrictEqual(await listTables(db), found)) {
    throw new StartupError(
      'This database holds another program\'s tables, so nothing was restored. Give the server a database of its own.',
    )
  }
}

/**
 * All or nothing. Uploads wait aside until the whole archive has proved sound, and move in just before the commit.
 * Their names are random, so one that is there already is the same picture, as on the way up to PostgreSQL.
 */
export const restore = async (name: string): Promise<void> => {
  const settings = readSettings(process.env)
  const entries = readArchive(path.resolve(name))
  const manifest = await readManifest(entries)
  const { db, close } = await openUnmigrated(settings)
  const uploads = uploadsDir(settings)
  const staging = path.join(uploads, '.restoring')
  const clearStaging = (): Promise<void> => fs.rm(staging, { recursive: true, force: true })
  try {
    await requireEmpty(db)
    await migrate(db)
    await db.transaction().execute(async (trx) => {
      await clearStaging()
      await fs.mkdir(staging, { recursive: true, mode: 0o700 })
      await load(trx, manifest, entries, staging)
      for (const file of await fs.readdir(staging)) {
        await fs.rename(path.join(staging, file), path.join(uploads, file))
      }
    }).finally(clearStaging)
    await sql`vacuum analyze`.execute(db)
  } finally {
    await close()
  }
  console.log(`Restored the backup of ${new Date(manifest.made_at).toUTCString()}.`)
}
