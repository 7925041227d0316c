import type { Day, DayRange, SellingTerms, Stay } from '@rental/rules'
import { type RawBuilder, sql } from 'kysely'
import { prepared } from '../../database/prepared'
import { found } from '../../utils/errors'
import type { Scope } from '../scope'
import type { Packed } from './packedStock'
import { completeStocks, type ModelStock, plannerColumns } from './stockAhead'
import { sellingTerms, termDays } from './terms'

/** All that it takes to place a direct booking on one model, and to price it. */
export interface PricedStock extends ModelStock {
  terms: SellingTerms
}

interface Asked extends DayRange {
  businessId: string
  today: Day
}

const ofLiveModels = (asked: Asked): RawBuilder<unknown> => sql`
  select ${sellingTerms(asked)} as terms, ${plannerColumns(asked.today)}
  from car_models c where c.business_id = ${asked.businessId} and c.deleted_at is null`

const readFleet = prepared((asked: Asked) => sql<Packed<PricedStock>>`${ofLiveModels(asked)} order by c.position`)

const readOne = prepared((asked: Asked & { carId: string }) =>
  sql<Packed<PricedStock>>`${ofLiveModels(asked)} and c.id = ${asked.carId}`)

const askedFor = ({ businessId, clock: { today, zone } }: Scope, stay: Stay): Asked =>
  ({ businessId, today, ...termDays(stay, zone) })

const complete = (scope: Scope, rows: Packed<PricedStock>[], { start, from }: Stay): Promise<PricedStock[]> =>
  completeStocks<PricedStock>(scope, rows, { start, from, isDirect: true })

/** In the fleet's order. */
export const loadPricedFleet = async (scope: Scope, stay: Stay): Promise<PricedStock[]> =>
  complete(scope, await readFleet(scope.db, askedFor(scope, stay)), stay)

export const loadPricedStock = async (scope: Scope, carId: string, stay: Stay): Promise<PricedStock> =>
  found((await complete(scope, await readOne(scope.db, { carId, ...askedFor(scope, stay) }), stay))[0])
