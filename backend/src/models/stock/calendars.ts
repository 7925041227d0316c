import type { Calendar, CalendarDay, FleetRow } from '@rental/contract'
import {
  calendarTerms, countPerDay, type Day, type DayRange, eachDay, type Stock, stockDays, type TermsRun, termsSetOn,
} from '@rental/rules'
import { type RawBuilder, sql } from 'kysely'
import { jsonRows } from '../../database/json'
import { inStates } from '../bookings/states'
import type { Scope } from '../scope'
import { blockRows } from './blocks'
import { type Packed, unpackStock } from './packedStock'
import { stockColumns } from './stock'
import { termRuns } from './terms'

// Each calendar is one statement, so its figures, requests and blocks are of the same instant.

type Counted = Stock & { noted: Stock['overrides'], requests: DayRange[], base_price: number, runs: TermsRun[] }

const liveCars = ({ businessId }: Scope): RawBuilder<unknown> =>
  sql`car_models c where c.business_id = ${businessId} and c.deleted_at is null`

const countedColumns = ({ businessId, clock }: Scope, range: DayRange): RawBuilder<unknown> => sql`
  ${stockColumns({ range, past: range.from < clock.today })},
  ${jsonRows(sql`
    select date, open_units as "openUnits", note from allotment_overrides
    where car_model_id = c.id and date between ${range.from} and ${range.to} and note is not null`)} as noted,
  c.daily_price as base_price,
  ${termRuns(range)} as runs,
  ${jsonRows(sql`
    select first_day as "from", last_day as "to" from bookings b
    where b.business_id = ${businessId} and b.car_model_id = c.id and ${inStates(['requested'], clock)}`)} as requests`

const calendarDays = ({ clock }: Scope, car: Counted, range: DayRange, dates: Day[]): CalendarDay[] => {
  const requests = countPerDay(car.requests, dates)
  // A day's later override stands, and these have its note too.
  car.overrides.push(...car.noted)
  return stockDays(car, range, clock, dates).map((day, index) => Object.assign(
    day,
    { requests: requests[index] ?? 0 },
    calendarTerms(termsSetOn(car.runs, day.date), car.base_price),
  ))
}

export const findCalendar = async (scope: Scope, carId: string, range: DayRange): Promise<Calendar | undefined> => {
  const { rows: [car] } = await sql<Packed<Counted> & { listed: Calendar['blocks'] }>`
    select ${countedColumns(scope, range)}, ${blockRows(range)} as listed
    from ${liveCars(scope)} and c.id = ${carId}`.execute(scope.db)
  return car && {
    base_price: car.base_price,
    days: calendarDays(scope, unpackStock(car), range, eachDay(range)),
    blocks: car.listed,
  }
}

export const loadFleetCalendar = async (scope: Scope, range: DayRange): Promise<FleetRow[]> => {
  const { rows } = await sql<Packed<Counted> & Omit<FleetRow, 'plates' | 'days'>>`
    select c.id as car_model_id, c.make, c.model, c.year, c.active, ${countedColumns(scope, range)}
    from ${liveCars(scope)} order by c.position`.execute(scope.db)
  const dates = eachDay(range)
  return rows.map(unpackStock).map((car) => ({
    car_model_id: car.car_model_id,
    make: car.make,
    model: car.model,
    year: car.year,
    active: car.active,
    base_price: car.base_price,
    plates: car.units.filter((unit) => !unit.retiredOn).map((unit) => unit.plate),
    days: calendarDays(scope, car, range, dates),
  }))
}
