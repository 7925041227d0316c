import { idField, instantField, LIMITS, type Page } from '@rental/contract'
import { type Expression, type SelectQueryBuilder, sql } from 'kysely'
import { z } from 'zod'
import { invalid } from '../utils/errors'

export interface PageRequest {
  cursor?: string
  limit: number
}

/** A total order on rows, and the sort key by which a cursor names a row in it. */
export interface Order<Row> {
  direction: 'asc' | 'desc'
  columns: Expression<unknown>[]
  sortKey: (row: Row) => (string | number)[]
  sortKeySchema: z.ZodType<unknown[]>
}

const timeKey = z.tuple([instantField.endsWith('Z'), idField])
const positionKey = z.tuple([z.string().regex(/^\d{1,15}$/)])

export const byTime = <Column extends string>(
  table: string,
  column: Column,
  direction: 'asc' | 'desc',
): Order<Record<Column | 'id', string>> => ({
  direction,
  columns: [sql.ref(`${table}.${column}`), sql.ref(`${table}.id`)],
  sortKey: (row) => [row[column], row.id],
  sortKeySchema: timeKey,
})

export const byPosition = (table: string, direction: 'asc' | 'desc'): Order<{ position: number }> => ({
  direction,
  columns: [sql.ref(`${table}.position`)],
  sortKey: (row) => [row.position],
  sortKeySchema: positionKey,
})

export const cursorAfter = <Row>(order: Order<Row>, row: Row): string =>
  Buffer.from(order.sortKey(row).join(' ')).toString('base64url')

/** One page, found by its place in the order and not by an offset, so the last page costs what the first does. */
export const readPage = async <DB, Table extends keyof DB, Row>(
  query: SelectQueryBuilder<DB, Table, Row>,
  order: Order<NoInfer<Row>>,
  { cursor, limit }: PageRequest,
): Promise<Page<Row>> => {
  // The database plans a statement anew at each call while its limit is a parameter, so the usual one is a literal.
  const rowsWanted = limit === LIMITS.page.default ? sql.lit(limit + 1) : limit + 1
  let page = order.columns
    .reduce<typeof query>((ordered, column) => ordered.orderBy(column, order.direction), query)
    .limit(rowsWanted)
  if (cursor) {
    const sortKey = order.sortKeySchema.safeParse(Buffer.from(cursor, 'base64url').toString().split(' ')).data
    if (!sortKey) {
      throw invalid('cursor', 'wrong_value')
    }
    const comesAfter = order.direction === 'asc' ? '>' : '<'
    page = page.where(sql`(${sql.join(order.columns)})`, comesAfter, sql`(${sql.join(sortKey)})`)
  }
  const rows: Row[] = await page.execute()
  const last = rows.length > limit ? rows[limit - 1] : undefined
  return { items: rows.slice(0, limit), next_cursor: last ? cursorAfter(order, last) : null }
}

export const mapPage = <Row, Item>(page: Page<Row>, toItem: (row: Row) => Item): Page<Item> => ({
  ...page,
  items: page.items.map(toItem),
})
