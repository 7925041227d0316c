import { type Day, dayNumber, type DayRuns } from '@rental/rules'
import { type RawBuilder, sql } from 'kysely'

// A year has tens of thousands of runs of days, and writing them as digits takes as long as finding them. So each is
// four bytes: its first day, counted from an origin, and in the low bits its further days.

const RUN_BYTES = 4
const LENGTH_BITS = 16

/** A row whose runs are still packed, or null for none. */
export type WithRuns<Row> = Omit<Row, keyof DayRuns> & { runs: string | null }

/** An aggregate over bookings `b` or holds `h`. Its text has no spaces. */
export const packRuns = (table: 'b' | 'h', origin: Day): RawBuilder<string | null> => {
  const [first, last] = [sql.ref(`${table}.first_day`), sql.ref(`${table}.last_day`)]
  const run = sql`(${first} - ${origin}::date) * ${sql.lit(1 << LENGTH_BITS)} + (${last} - ${first})`
  return sql`encode(string_agg(int4send(${run}), ''), 'base64')`
}

/** Changes the rows in place. */
export const unpackRuns = <Row extends WithRuns<object>>(rows: Row[], origin: Day): (Row & DayRuns)[] => {
  const base = dayNumber(origin)
  return rows.map((row) => {
    const bytes = Buffer.from(row.runs ?? '', 'base64')
    const firsts: number[] = []
    const lasts: number[] = []
    for (let offset = 0; offset < bytes.length; offset += RUN_BYTES) {
      const run = bytes.readInt32BE(offset)
      const first = base + (run >> LENGTH_BITS)
      firsts.push(first)
      lasts.push(first + (run & ((1 << LENGTH_BITS) - 1)))
    }
    return Object.assign(row, { firsts, lasts })
  })
}
