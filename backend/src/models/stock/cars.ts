import type { CarModel, Page } from '@rental/contract'
import { type Insertable, type Selectable, type SelectQueryBuilder, type Updateable } from 'kysely'
import { byPosition, type PageRequest, readPage } from '../../database/paging'
import type { CarModelsTable, Tables } from '../../database/tables'
import type { Scope } from '../scope'

export type CarRow = Selectable<CarModelsTable>

export const toCarModel = ({ position: _position, deleted_at: _deletedAt, ...car }: CarRow): CarModel => car

const fleetOf = ({ db, businessId }: Scope): SelectQueryBuilder<Tables, 'car_models', CarRow> =>
  db.selectFrom('car_models').selectAll().where('business_id', '=', businessId).where('deleted_at', 'is', null)

export const findCar = (scope: Scope, carId: string): Promise<CarRow | undefined> =>
  fleetOf(scope).where('id', '=', carId).executeTakeFirst()

export const pageOfCars = (scope: Scope, page: PageRequest): Promise<Page<CarRow>> =>
  readPage(fleetOf(scope), byPosition('car_models', 'asc'), page)

/** Deleted cars count: their history is stored by the business's days. */
export const hasEverHadCar = async ({ db, businessId }: Scope): Promise<boolean> =>
  await db.selectFrom('car_models')
    .select('id')
    .where('business_id', '=', businessId)
    .limit(1)
    .executeTakeFirst() !== undefined

export const insertCar = (
  { db, businessId }: Scope,
  car: Omit<Insertable<CarModelsTable>, 'business_id'>,
): Promise<CarRow> =>
  db.insertInto('car_models').values({ ...car, business_id: businessId }).returningAll().executeTakeFirstOrThrow()

export const saveCar = (
  { db, businessId }: Scope,
  carId: string,
  changes: Updateable<CarModelsTable>,
): Promise<CarRow> =>
  db.updateTable('car_models')
    .set({ ...changes, id: carId })
    .where('business_id', '=', businessId)
    .where('id', '=', carId)
    .returningAll().executeTakeFirstOrThrow()
