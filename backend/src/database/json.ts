import { type RawBuilder, sql } from 'kysely'

/** A query's rows as one JSON array, so that they can be a column of another statement. */
export const jsonRows = <Row>(query: RawBuilder<Row>): RawBuilder<Row[]> =>
  sql`to_json(array(select r from (${query}) r))`

/** An instant, as a column's name or an expression, in epoch milliseconds, as the rules take it. */
export const epochMs = (instant: string | RawBuilder<unknown>): RawBuilder<number> =>
  sql`(date_part('epoch', ${typeof instant === 'string' ? sql.ref(instant) : instant}) * 1000)::bigint`
