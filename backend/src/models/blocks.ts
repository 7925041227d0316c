import { addDays } from '@rental/rules'
import { type Insertable, type RawBuilder, type Selectable, sql } from 'kysely'
import type { UnitBlocksTable } from '../database/tables'
import type { Scope } from './scope'

export type BlockRow = Selectable<UnitBlocksTable>

export const insertBlock = ({ db, businessId }: Scope, block: Omit<Insertable<UnitBlocksTable>, 'business_id'>): Promise<BlockRow> =>
  db.insertInto('unit_blocks').values({ ...block, business_id: businessId }).returningAll().executeTakeFirstOrThrow()

/** Past days never change: a block that began before today ends yesterday, and any other goes. */
const liftBlocks = async ({ db, businessId, clock }: Scope, which: RawBuilder<boolean>): Promise<void> => {
  await db.deleteFrom('unit_blocks').where('business_id', '=', businessId).where(which).where('first_day', '>=', clock.today).execute()
  await db.updateTable('unit_blocks').set({ last_day: addDays(clock.today, -1) })
    .where('business_id', '=', businessId).where(which).where(sql`coalesce(last_day, 'infinity')`, '>=', clock.today).execute()
}

export const liftTodaysBlocks = (scope: Scope, unitId: string): Promise<void> =>
  liftBlocks(scope, sql`car_unit_id = ${unitId} and first_day <= ${scope.clock.today}`)
