import { type CompiledQuery, type RawBuilder, sql } from 'kysely'
import { SENT_AHEAD, type SentAhead } from './connect'
import type { Db } from './tables'

/** Stands in a compiled statement for the value of this name. */
class Slot {
  constructor(readonly name: string) {}
}

const slotsBeside = (fixed: object): object =>
  new Proxy(fixed, { get: (_, name: string) => (name in fixed ? Reflect.get(fixed, name) : new Slot(name)) })

/**
 * A statement whose text is built once, for the busiest paths: building a long one costs more than running it.
 * `build` is called with stand-ins, so it may only place its values, never look at them, unless they are `fixed`.
 */
export const prepared = <Values extends object, Row>(
  build: (values: Values) => RawBuilder<Row>,
  fixed: Partial<Values> = {},
): ((db: Db, values: Values) => Promise<Row[]>) => {
  let compiled: CompiledQuery<Row> | undefined
  return async (db, values) => {
    compiled ??= build(slotsBeside(fixed) as Values).compile(db)
    const parameters = compiled.parameters
      .map((slot) => (slot instanceof Slot ? values[slot.name as keyof Values] : slot))
    return (await db.executeQuery<Row>({ ...compiled, parameters })).rows
  }
}

/** The same for a statement of a transaction that is not waited for: see `SENT_AHEAD`. */
export const preparedAhead = <Values extends object, Row>(
  build: (values: Values) => RawBuilder<Row>,
): ((trx: Db, values: Values) => Promise<SentAhead<Row>>) => {
  const send = prepared((values: Values) => sql<SentAhead<Row>>`${SENT_AHEAD} ${build(values)}`)
  return async (trx, values) => (await send(trx, values))[0] as SentAhead<Row>
}

/** Some columns of a row. */
export type Columns = Record<string, unknown>

/** Objects and arrays are for JSON columns. The driver would send an array as one of PostgreSQL's own. */
const asParameter = (value: unknown): unknown => (typeof value === 'object' && value ? JSON.stringify(value) : value)

/** A statement that is prepared once for each set of columns that it is given. One that is undefined is left out. */
export const forEachShape = <Result>(
  prepare: (names: string[]) => (db: Db, values: Columns) => Promise<Result>,
): ((db: Db, columns: object, more?: Columns) => Promise<Result>) => {
  const statements = new Map<string, ReturnType<typeof prepare>>()
  return (db, columns, more) => {
    const names: string[] = []
    const values: Columns = Object.assign({}, more)
    for (const [name, value] of Object.entries(columns)) {
      if (value !== undefined) {
        names.push(name)
        values[name] = asParameter(value)
      }
    }
    const shape = names.join()
    const statement = statements.get(shape) ?? prepare(names)
    statements.set(shape, statement)
    return statement(db, values)
  }
}
