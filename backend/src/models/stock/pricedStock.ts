import type { Day, DayRange, SellingTerms, Span, Stock } from '@rental/rules'
import { type RawBuilder, sql } from 'kysely'
import { prepared } from '../../database/prepared'
import { found } from '../../utils/errors'
import type { Scope } from '../scope'
import { type Packed, unpackStock } from './packedStock'
import { plannerColumns } from './stock'
import { sellingTerms, termDays } from './terms'

/** All that it takes to place a direct booking on one model, and to price it. */
export interface PricedStock extends Stock {
  carId: string
  terms: SellingTerms
}

interface Asked extends DayRange {
  businessId: string
  today: Day
  endedSince: Day | null
}

const ofLiveModels = (asked: Asked): RawBuilder<unknown> => sql`
  select c.id as "carId", ${sellingTerms(asked)} as terms, ${plannerColumns(asked)}
  from car_models c where c.business_id = ${asked.businessId} and c.deleted_at is null`

const readFleet = prepared((asked: Asked) => sql<Packed<PricedStock>>`${ofLiveModels(asked)} order by c.position`)

const readOne = prepared((asked: Asked & { carId: string }) =>
  sql<Packed<PricedStock>>`${ofLiveModels(asked)} and c.id = ${asked.carId}`)

/** Ended holds are in the way only of a booking that reaches back to today or before. */
const askedFor = ({ businessId, clock: { today, zone } }: Scope, span: Span): Asked => {
  const days = termDays(span, zone)
  return { ...days, businessId, today, endedSince: days.from <= today ? days.from : null }
}

/** In the fleet's order. */
export const loadPricedFleet = async (scope: Scope, span: Span): Promise<PricedStock[]> =>
  (await readFleet(scope.db, askedFor(scope, span))).map(unpackStock)

export const loadPricedStock = async (scope: Scope, carId: string, span: Span): Promise<PricedStock> =>
  unpackStock(found((await readOne(scope.db, { ...askedFor(scope, span), carId }))[0]))
