import type { Block } from '@rental/contract'
import { addDays, type Day, type DayRange, earlierDay } from '@rental/rules'
import { type Insertable, type RawBuilder, type Selectable, sql } from 'kysely'
import { jsonRows } from '../../database/json'
import type { UnitBlocksTable } from '../../database/tables'
import type { Scope } from '../scope'
import { notEndedBefore, meetsRange } from './stock'

export type BlockRow = Selectable<UnitBlocksTable>

/** The blocks of the model `c` that meet the range while their unit is in the fleet, soonest first. */
export const blockRows = (range: DayRange): RawBuilder<unknown> => jsonRows(sql`
  select k.id, u.id as unit_id, u.plate, k.first_day as "from", k.last_day as "to", k.reason, k.note
  from unit_blocks k join car_units u on u.id = k.car_unit_id
  where ${meetsRange(range)} and coalesce(u.retired_on, 'infinity') > greatest(k.first_day, ${range.from}::date)
  order by k.first_day, u.position, k.id`)

export const loadBlocks = async ({ db, businessId }: Scope, carId: string, range: DayRange): Promise<Block[]> => {
  const { rows: [car] } = await sql<{ blocks: Block[] }>`
    select ${blockRows(range)} as blocks from car_models c
    where c.business_id = ${businessId} and c.id = ${carId}`.execute(db)
  return car?.blocks ?? []
}

export const findBlock = ({ db, businessId }: Scope, carId: string, blockId: string): Promise<BlockRow | undefined> =>
  db.selectFrom('unit_blocks')
    .selectAll()
    .where('business_id', '=', businessId)
    .where('car_model_id', '=', carId)
    .where('id', '=', blockId)
    .executeTakeFirst()

export const insertBlock = (
  { db, businessId }: Scope,
  block: Omit<Insertable<UnitBlocksTable>, 'business_id'>,
): Promise<BlockRow> =>
  db.insertInto('unit_blocks').values({ ...block, business_id: businessId }).returningAll().executeTakeFirstOrThrow()

export type BlockTerms = Pick<BlockRow, 'first_day' | 'last_day' | 'reason' | 'note'>

/**
 * Gives a block new terms, which lie from today on, and returns its first day. Its past days never change: they stay
 * part of it where the new terms carry straight on, and else become a block of their own.
 */
export const rewriteBlock = async (scope: Scope, stored: BlockRow, terms: BlockTerms): Promise<Day> => {
  const { id, ...columns } = stored
  const yesterday = addDays(scope.clock.today, -1)
  const past = { ...columns, last_day: earlierDay(stored.last_day ?? yesterday, yesterday) }
  const hasBegun = past.first_day <= yesterday
  const carriesOn = hasBegun && addDays(past.last_day, 1) === terms.first_day
    && past.reason === terms.reason && past.note === terms.note
  if (hasBegun && !carriesOn) {
    await insertBlock(scope, past)
  }
  const first_day = carriesOn ? past.first_day : terms.first_day
  await scope.db.updateTable('unit_blocks').set({ ...terms, first_day })
    .where('business_id', '=', scope.businessId).where('id', '=', id).execute()
  return first_day
}

/** Past days never change: a block that began before today ends yesterday, and any other goes. */
const liftBlocks = async ({ db, businessId, clock }: Scope, which: RawBuilder<boolean>): Promise<void> => {
  await db.deleteFrom('unit_blocks')
    .where('business_id', '=', businessId)
    .where(which)
    .where('first_day', '>=', clock.today)
    .execute()
  await db.updateTable('unit_blocks as k').set({ last_day: addDays(clock.today, -1) })
    .where('business_id', '=', businessId).where(which).where(notEndedBefore(clock.today)).execute()
}

export const liftBlock = (scope: Scope, blockId: string): Promise<void> => liftBlocks(scope, sql`id = ${blockId}`)

export const liftTodaysBlocks = (scope: Scope, unitId: string): Promise<void> =>
  liftBlocks(scope, sql`car_unit_id = ${unitId} and first_day <= ${scope.clock.today}`)
