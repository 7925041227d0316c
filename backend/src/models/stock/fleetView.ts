import type { Car, Unit } from '@rental/contract'
import { type Clock, type Day, findTwins, isBlocked, type Stock, stockDays } from '@rental/rules'
import { type RawBuilder, sql } from 'kysely'
import { jsonRows } from '../../database/json'
import { prepared } from '../../database/prepared'
import type { Scope } from '../scope'
import { type CarRow, toCarModel } from './cars'
import { type Packed, unpackStock } from './packedStock'
import { stockColumns } from './stock'

type TodayRow = Stock & { id: string, twinCandidates: Pick<Unit, 'id' | 'plate'>[] }

/** The business's units that may have a twin. Most businesses have none, which one look at an index shows. */
const twinCandidates = (businessId: string): RawBuilder<unknown> => sql`
  select id, plate from car_units
  where business_id = ${businessId} and retired_on is null and plate_key = any(array(
    select plate_key from car_units where business_id = ${businessId} and twin_no > 0))`

const selectToday = ({ businessId, today }: { businessId: string, today: Day }): RawBuilder<unknown> => sql`
  select c.id, ${stockColumns({ range: { from: today, to: today } })},
    ${jsonRows(twinCandidates(businessId))} as "twinCandidates"
  from car_models c where c.business_id = ${businessId}`

const readOneToday = prepared((values: { businessId: string, today: Day, carId: string }) =>
  sql<Packed<TodayRow>>`${selectToday(values)} and c.id = ${values.carId}`)

const readManyToday = prepared((values: { businessId: string, today: Day, carIds: string[] }) =>
  sql<Packed<TodayRow>>`${selectToday(values)} and c.id = any(${values.carIds})`)

const toFleetFacts = (stock: TodayRow | undefined, clock: Clock): Pick<Car, 'units' | 'free_today'> => {
  if (!stock) {
    return { units: [], free_today: 0 }
  }
  const today = { from: clock.today, to: clock.today }
  const twins = findTwins(stock.twinCandidates)
  const units = stock.units.map(({ id, plate, retiredOn }): Unit => {
    const inFleet = isBlocked(stock.blocks, id, today) ? 'maintenance' : 'available'
    return { id, plate, status: retiredOn ? 'retired' : inFleet, twin: twins.has(id) || undefined }
  })
  return { units, free_today: stockDays(stock, today, clock, [clock.today])[0]?.free ?? 0 }
}

/** Gives the function that adds to each of these cars its units and today's free number. */
export const loadFleetView = async (
  { db, businessId, clock }: Scope,
  cars: CarRow[],
): Promise<(car: CarRow) => Car> => {
  const rows = await readManyToday(db, { businessId, today: clock.today, carIds: cars.map((car) => car.id) })
  const stocks = new Map(rows.map((row) => [row.id, unpackStock(row)]))
  return (car) => Object.assign(toCarModel(car), toFleetFacts(stocks.get(car.id), clock))
}

/** One car's units and today's free number. */
export const loadFleetFacts = async (scope: Scope, carId: string): Promise<Pick<Car, 'units' | 'free_today'>> => {
  const { db, businessId, clock } = scope
  const [stock] = await readOneToday(db, { businessId, today: clock.today, carId })
  return toFleetFacts(stock && unpackStock(stock), clock)
}

export const viewCar = async (scope: Scope, car: CarRow): Promise<Car> =>
  Object.assign(toCarModel(car), await loadFleetFacts(scope, car.id))
