import type { OfferedCar, Page } from '@rental/contract'
import { foldText } from '@rental/rules'
import { type SelectQueryBuilder, sql } from 'kysely'
import { byPosition, type PageRequest, readPage } from '../../database/paging'
import type { Db, Tables } from '../../database/tables'
import { type Scope, scopeOf } from '../scope'
import type { CarRow } from '../stock/cars'

// What the marketplace sees. These are the only reads that span businesses.

export type OfferRow = CarRow & Pick<OfferedCar, 'business'>

export const OFFER_ORDER = byPosition('car_models', 'asc')

const offers = (db: Db): SelectQueryBuilder<Tables, 'car_models' | 'businesses', OfferRow> =>
  db.selectFrom('car_models').innerJoin('businesses', 'businesses.id', 'car_models.business_id').selectAll('car_models')
    .select(sql<OfferedCar['business']>`json_build_object(
      'id', businesses.id, 'name', name, 'city', city, 'address', address,
      'lat', lat, 'lng', lng, 'time_zone', time_zone)`.as('business'))
    .where(sql<boolean>`active and deleted_at is null and status = 'active' and closed_at is null`)

export const findOffer = (db: Db, carId: string): Promise<OfferRow | undefined> =>
  offers(db).where('car_models.id', '=', carId).executeTakeFirst()

/** The ways in which businesses have written this city: with any case, accents, spacing or punctuation. */
const spellingsOf = async (db: Db, city: string): Promise<string[]> => {
  const wanted = foldText(city)
  const cities = await db.selectFrom('businesses').select('city').distinct().execute()
  return cities.map((row) => row.city).filter((spelling) => foldText(spelling) === wanted)
}

export const pageOfOffers = async (db: Db, city: string | undefined, page: PageRequest): Promise<Page<OfferRow>> => {
  const spellings = city && await spellingsOf(db, city)
  return readPage(spellings ? offers(db).where(sql<boolean>`city = any(${spellings})`) : offers(db), OFFER_ORDER, page)
}

/** The business behind a booking or a conversation that the marketplace names. It cannot name a direct booking. */
export const findScopeOf = async (
  db: Db,
  table: 'bookings' | 'conversations',
  id: string,
): Promise<Scope | undefined> => {
  const named = db.selectFrom(table).select('business_id').where('id', '=', id)
    .$if(table === 'bookings', (bookings) => bookings.where(sql<boolean>`source = 'marketplace'`))
  const business = await db.selectFrom('businesses').select(['id as businessId', 'time_zone as zone'])
    .where('id', '=', named).executeTakeFirst()
  return business && scopeOf(db, business)
}
