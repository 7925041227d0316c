import { sql } from 'kysely'
import type { Db } from '../../database/tables'

/** Every table and its stored columns, as the database itself lists them, so that a new one cannot be forgotten. */
export const listTables = async (db: Db): Promise<Record<string, string[]>> => {
  const { rows } = await sql<{ name: string, columns: string[] }>`
    select relname as name, array_agg(attname::text order by attnum) as columns
    from pg_class join pg_attribute on attrelid = pg_class.oid
    where relkind = 'r' and relnamespace = to_regnamespace(quote_ident(current_schema()))
      and relname not like 'kysely\\_%'
      and attnum > 0 and not attisdropped and attgenerated = ''
    group by relname order by relname`.execute(db)
  return Object.fromEntries(rows.map(({ name, columns }) => [name, columns]))
}

/** Makes each counted column go on from the highest value that it holds. */
export const advanceSequences = async (db: Db): Promise<void> => {
  const { rows } = await sql<{ statement: string }>`
    select format('select setval(%L, max(%I)) from %I', sequence, column_name, table_name) as statement
    from information_schema.columns,
      pg_get_serial_sequence(format('%I.%I', table_schema, table_name), column_name) as sequence
    where table_schema = current_schema() and sequence is not null`.execute(db)
  for (const { statement } of rows) {
    await sql.raw(statement).execute(db)
  }
}
