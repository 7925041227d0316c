import { isUpgrade } from '@rental/rules'
import { sql } from 'kysely'
import type { BookingRow } from '../../database/bookingTables'
import type { Scope } from '../scope'
import { CAR_SUMMARY, type CarSummary } from './summaries'
import { requestedCarOf } from './view'

export interface OtherModel {
  id: string
  summary: CarSummary
  /** Against the model that the renter asked for. */
  upgrade: boolean
}

/** The models that could stand in for a booking's present one, cheapest first; with `unitId`, only that unit's. */
export const otherModels = async (
  { db, businessId }: Scope,
  booking: BookingRow,
  unitId?: string,
): Promise<OtherModel[]> => {
  const requestedId = requestedCarOf(booking)
  const offered = sql<boolean>`deleted_at is null and id <> ${booking.car_model_id}
    ${unitId ? sql`and id = (select car_model_id from car_units where id = ${unitId})` : sql``}`
  const models = await db.selectFrom('car_models')
    .select(['id', 'seats', 'daily_price', 'transmission'])
    .select([sql<CarSummary>`to_json(${CAR_SUMMARY})`.as('summary'), sql<boolean>`(${offered})`.as('offered')])
    .where('business_id', '=', businessId).where(sql<boolean>`(id = ${requestedId} or (${offered}))`)
    .orderBy('daily_price').orderBy('position').execute()
  const requested = models.find(({ id }) => id === requestedId)
  return models.filter((car) => car.offered)
    .map((car) => ({
      id: car.id,
      summary: car.summary,
      upgrade: requested !== undefined && isUpgrade(car, requested),
    }))
}
