import type { CompiledQuery, RawBuilder } from 'kysely'
import type { Db } from './tables'

/** Stands in a compiled statement for the value of this name. */
class Slot {
  constructor(readonly name: string) {}
}

const SLOTS = new Proxy({}, { get: (_, name: string) => new Slot(name) })

/**
 * A statement whose text is built once, for the busiest paths: building a long one costs more than running it.
 * `build` is called with stand-ins, so it may only place its values, never look at them.
 */
export const prepared = <Values extends object, Row>(
  build: (values: Values) => RawBuilder<Row>,
): ((db: Db, values: Values) => Promise<Row[]>) => {
  let compiled: CompiledQuery<Row> | undefined
  return async (db, values) => {
    compiled ??= build(SLOTS as Values).compile(db)
    const parameters = compiled.parameters
      .map((slot) => (slot instanceof Slot ? values[slot.name as keyof Values] : slot))
    return (await db.executeQuery<Row>({ ...compiled, parameters })).rows
  }
}
