import { sql } from 'kysely'
import type { Db } from './tables'

/** Throws unless the database answers. */
export const ping = async (db: Db): Promise<void> => {
  await sql`select`.execute(db)
}
