import { type RawBuilder, sql } from 'kysely'

// For rows that come as one text, in which a null is an empty field. As JSON objects they take twice as long to write
// and to read.

/** Gives the text of the next field. */
export type NextField = () => string

export const orNull = <Value>(text: string, parse: (text: string) => Value): Value | null => (text ? parse(text) : null)

/** The rows of a query, whose one column has a space between any two fields. */
export const packRows = (query: RawBuilder<unknown>): RawBuilder<string> => sql`array_to_string(array(${query}), ' ')`

export const unpackRows = <Row>(text: string, readRow: (next: NextField) => Row): Row[] => {
  const fields = text ? text.split(' ') : []
  const rows: Row[] = []
  let index = 0
  const next = (): string => fields[index++] ?? ''
  while (index < fields.length) {
    rows.push(readRow(next))
  }
  return rows
}
