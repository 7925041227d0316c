import { type RawBuilder, sql } from 'kysely'

/** A query's rows as one JSON array, so that they can be a column of another statement. */
export const jsonRows = <Row>(query: RawBuilder<Row>): RawBuilder<Row[]> =>
  sql`(select coalesce(json_agg(r), '[]') from (${query}) r)`
