import { sql } from 'kysely'
import type { Database } from '../../database/connect'
import type { Db } from '../../database/tables'
import { StartupError } from '../../utils/errors'
import type { Sample } from '.'

const BATCH = 5000

/** Columns that no row names keep their defaults. */
const insertRows = async (db: Db, table: string, rows: object[]): Promise<void> => {
  for (let first = 0; first < rows.length; first += BATCH) {
    const batch = rows.slice(first, first + BATCH)
    const columns = sql.join(Object.keys(Object.assign({}, ...batch) as object).map(sql.ref))
    await sql`insert into ${sql.table(table)} (${columns})
      select ${columns} from json_populate_recordset(null::${sql.table(table)}, ${JSON.stringify(batch)})`.execute(db)
  }
}

/** A foreign key is checked many times faster once, over the whole table, than row by row. Call it in a transaction. */
export const checkingKeysOnce = async (db: Db, load: () => Promise<void>): Promise<void> => {
  const { rows: keys } = await sql<{ remove: string, restore: string }>`
    select format('alter table %s drop constraint %I', conrelid::regclass, conname) as remove,
      format('alter table %s add constraint %I %s', conrelid::regclass, conname, pg_get_constraintdef(oid)) as restore
    from pg_constraint
    where contype = 'f' and connamespace = to_regnamespace(quote_ident(current_schema()))`.execute(db)
  await sql`set constraints all immediate`.execute(db)
  for (const { remove } of keys) {
    await sql.raw(remove).execute(db)
  }
  await load()
  for (const { restore } of keys) {
    await sql.raw(restore).execute(db)
  }
}

export const insertSample = async (db: Db, sample: Sample): Promise<void> => {
  for (const [table, rows] of Object.entries(sample)) {
    await insertRows(db, table, rows)
  }
}

/** All or nothing, and only into a database that nobody has used. */
export const storeSample = async ({ db }: Database, generate: () => Sample): Promise<void> => {
  await db.transaction().execute(async (trx) => {
    await sql`lock table users, businesses, renters in exclusive mode`.execute(trx)
    const used = await sql`
      select from users union all select from businesses union all select from renters limit 1`.execute(trx)
    if (used.rows.length > 0) {
      throw new StartupError(
        'This database already has data, so nothing was added. Choose an empty DATA_DIR or DATABASE_URL.',
      )
    }
    await checkingKeysOnce(trx, () => insertSample(trx, generate()))
  })
  await sql`vacuum analyze`.execute(db)
}
