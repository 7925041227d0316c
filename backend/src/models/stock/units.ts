import { firstDuplicatePlate, plateKey } from '@rental/rules'
import { sql, type Updateable } from 'kysely'
import { violates } from '../../database/connect'
import type { CarUnitsTable } from '../../database/tables'
import { ApiError } from '../../utils/errors'
import type { Scope } from '../scope'

/**
 * Every path that stores a plate goes through here. The look-up names the plate at fault;
 * the unique index catches one that another call stores in the same moment.
 */
const storingPlates = async <Result>(
  { db, businessId }: Scope,
  { field, plates }: { field: string, plates: string[] },
  write: () => Promise<Result>,
): Promise<Result> => {
  const refusal = (plate?: string): ApiError =>
    new ApiError('duplicate_plate', { problems: { [field]: 'duplicate_plate' }, details: { plate } })
  const taken = await db.selectFrom('car_units').select('plate_key')
    .where('business_id', '=', businessId).where('retired_on', 'is', null)
    .where('plate_key', '=', sql<string>`any(${plates.map(plateKey)})`).execute()
  const duplicate = firstDuplicatePlate(plates, taken.map((unit) => unit.plate_key))
  if (duplicate) {
    throw refusal(duplicate)
  }
  return write().catch((error: unknown) => {
    throw violates(error, 'car_units_one_plate') ? refusal() : error
  })
}

const updateUnits = async (
  { db, businessId }: Scope,
  by: 'id' | 'car_model_id',
  id: string,
  changes: Updateable<CarUnitsTable>,
): Promise<void> => {
  await db.updateTable('car_units').set(changes).where('business_id', '=', businessId).where(by, '=', id)
    .where('retired_on', 'is', null).execute()
}

/** Those that are not retired. */
export const countUnits = async ({ db, businessId }: Scope, carId: string): Promise<number> => {
  const { count } = await db.selectFrom('car_units').select(db.fn.countAll<number>().as('count'))
    .where('business_id', '=', businessId).where('car_model_id', '=', carId)
    .where('retired_on', 'is', null).executeTakeFirstOrThrow()
  return count
}

/** `field` is where the caller sent the plates, for the error. */
export const insertUnits = (
  scope: Scope,
  carId: string,
  plates: string[],
  field: 'plate' | 'plates',
): Promise<{ id: string }[]> => {
  const shared = { business_id: scope.businessId, car_model_id: carId, added_on: scope.clock.today }
  const units = plates.map((plate) => ({ ...shared, plate, plate_key: plateKey(plate) }))
  const write = (): Promise<{ id: string }[]> => scope.db.insertInto('car_units')
    .values(units).returning('id').execute()
  return storingPlates(scope, { field, plates }, write)
}

/** A unit may always respell its own plate, even while it has a twin. */
export const renameUnit = (scope: Scope, unit: { id: string, plate: string }, plate: string): Promise<void> => {
  const key = plateKey(plate)
  if (key === plateKey(unit.plate)) {
    return updateUnits(scope, 'id', unit.id, { plate })
  }
  const write = (): Promise<void> => updateUnits(scope, 'id', unit.id, { plate, plate_key: key, twin_no: 0 })
  return storingPlates(scope, { field: 'plate', plates: [plate] }, write)
}

export const retireUnit = (scope: Scope, unitId: string): Promise<void> =>
  updateUnits(scope, 'id', unitId, { retired_on: scope.clock.today })

export const retireUnitsOf = (scope: Scope, carId: string): Promise<void> =>
  updateUnits(scope, 'car_model_id', carId, { retired_on: scope.clock.today })
