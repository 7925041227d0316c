import { type RawBuilder, sql } from 'kysely'
import { jsonRows } from './json'
import type { Db } from './tables'

type RowsOf<Queries> = { [Name in keyof Queries]: Queries[Name] extends RawBuilder<infer Row> ? Row[] : never }

/** Runs several queries as one statement, and gives the rows of each under its name. */
export const readTogether = async <Queries extends Record<string, RawBuilder<unknown>>>(
  db: Db,
  queries: Queries,
): Promise<RowsOf<Queries>> => {
  const columns = Object.entries(queries).map(([name, query]) => sql`${jsonRows(query)} as ${sql.id(name)}`)
  return (await sql`select ${sql.join(columns)}`.execute(db)).rows[0] as RowsOf<Queries>
}
