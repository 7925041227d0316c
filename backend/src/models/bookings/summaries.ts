import type { Day, Stock, UnitRisks } from '@rental/rules'
import { type RawBuilder, sql } from 'kysely'
import type { BookingRow } from '../../database/bookingTables'
import { epochMs } from '../../database/json'
import { notEndedBefore } from '../stock/stock'

// What a booking shows of its renter, its car and its unit.

// The renter and the car are arrays, since building two JSON objects for each row is a quarter of a list's time.
export type CarSummary = [make: string, model: string, year: string, photo: string | null]

interface UnitSummaries {
  plate: string | null
  /** While `accepted`, what could put it at risk: its unit's blocks ahead, and when that unit is due back. */
  unit_blocks: UnitRisks['blocks'] | null
  unit_due_at: UnitRisks['dueAt']
}

export interface Summaries extends UnitSummaries {
  renter: [name: string, photo: string | null]
  car: CarSummary
}

export type BookingView = BookingRow & Summaries

/** Of a row of `car_models`. */
export const CAR_SUMMARY = sql<CarSummary>`array[make, model, year::text, photos[1]]`

/** Of the booking `b`. A statement that knows fewer that may be at risk saves looking at the others' units. */
export const summaries = (
  today: Day,
  mayBeAtRisk: RawBuilder<boolean> = sql`b.state = 'accepted'`,
): Record<keyof Summaries, RawBuilder<unknown>> => ({
  renter: sql`(select array[display_name, photo_url] from renters where id = b.renter_id)`,
  car: sql`(select ${CAR_SUMMARY} from car_models where id = b.car_model_id limit 1)`,
  plate: sql`(select plate from car_units where id = b.car_unit_id)`,
  unit_blocks: sql`case when ${mayBeAtRisk} then (
    select json_agg(json_build_object('from', first_day, 'to', last_day))
    from unit_blocks k where k.car_unit_id = b.car_unit_id and ${notEndedBefore(today)}) end`,
  unit_due_at: sql`case when ${mayBeAtRisk} then (
    select ${epochMs('to_at')} from holds
    where car_unit_id = b.car_unit_id and state = 'picked_up' and booking_id <> b.id limit 1) end`,
})

export const summaryColumns = (today: Day): RawBuilder<unknown> =>
  sql.join(Object.entries(summaries(today)).map(([name, value]) => sql`to_json(${value})`.as(name)))

/** The unit's, where its model's stock is at hand. The booking's own hold may be out of date there. */
export const unitSummariesIn = ({ units, blocks, holds }: Stock, { id, car_unit_id }: BookingRow): UnitSummaries => ({
  plate: units.find((unit) => unit.id === car_unit_id)?.plate ?? null,
  unit_blocks: blocks.filter((block) => block.unitId === car_unit_id),
  unit_due_at: holds.find((hold) => hold.unitId === car_unit_id && hold.state === 'picked_up' && hold.id !== id)?.end
    ?? null,
})
