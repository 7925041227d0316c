import type { Block, Timeline, TimelineCar, TimelineHold } from '@rental/contract'
import {
  atRiskIds, type Clock, type Day, type DayRange, heldStay, type Hold, isLive, isOverdueHold, rangesMeet,
  remembering, type Stock,
} from '@rental/rules'
import { type RawBuilder, sql } from 'kysely'
import { epochMs } from '../../database/json'
import { iso } from '../../utils/time'
import type { Scope } from '../scope'
import { blockRows } from './blocks'
import { unpackBlocks, unpackUnits } from './packedStock'
import { endedHoldsOf, fromToday, stockBlocks, stockUnits } from './stock'

/** A hold, with what its bar says of the booking. */
interface NamedHold extends Hold {
  bookedStart: number
  bookedEnd: number
  name: string
  swappedFrom: string | null
  swappedTo: string | null
}

/**
 * A `NamedHold` as the database sends it. A fleet has over a thousand, and building a JSON object for each takes
 * longer than finding them. Instants are epoch milliseconds; a booked one is null where it is the hold's own.
 */
type PackedHold = [
  id: string, unitId: string, state: Hold['state'], start: string, end: string, from: Day, to: Day,
  source: 'direct' | null, bookedStart: string | null, bookedEnd: string | null, name: string,
  swappedFrom: string | null, swappedTo: string | null,
]

interface CarRow extends TimelineCar, Pick<Stock, 'units'> {
  blocks: string
  holds: PackedHold[] | null
  listed: Block[]
}

const msText = (instant: string): RawBuilder<string> => sql`${epochMs(sql.raw(instant))}::text`

/** The plate of the booking's hold that comes this many places after `h`. */
const plateOfHold = (step: 1 | -1): RawBuilder<string | null> => sql`(
  select (select plate from car_units where id = other.car_unit_id) from holds other
  where other.booking_id = h.booking_id and other.position = h.position + ${sql.lit(step)})`

/** The holds of the model `c` that may meet the range. A car that is out always counts: it may be overdue. */
const packedHolds = (range: DayRange): RawBuilder<unknown> => sql`(
  select to_json(array_agg(array[
    h.booking_id::text, h.car_unit_id::text, h.state, ${msText('h.from_at')}, ${msText('h.to_at')},
    h.first_day::text, h.last_day::text, case when h.is_direct then 'direct' end,
    ${msText('nullif(b.start_at, h.from_at)')}, ${msText('nullif(b.end_at, h.to_at)')},
    (select display_name from renters where id = b.renter_id),
    case when h.position > 0 then ${plateOfHold(-1)} end,
    case when h.state = 'ended' then ${plateOfHold(1)} end]))
  from (
    select * from holds where car_model_id = c.id and state <> 'ended'
      and (state = 'picked_up' or (first_day <= ${range.to} and last_day >= ${range.from}))
    union all
    select ended.* from car_units u
    cross join lateral ${endedHoldsOf('u.id', range.from, range.to)} ended
    where u.car_model_id = c.id and u.retired_on is null
  ) h cross join lateral (select start_at, end_at, renter_id from bookings where id = h.booking_id offset 0) b)`

const unpack = (
  [id, unitId, state, start, end, from, to, source, bookedStart, bookedEnd, name, swappedFrom, swappedTo]: PackedHold,
): NamedHold => ({
  id, unitId, state, from, to, name, swappedFrom, swappedTo,
  start: Number(start),
  end: Number(end),
  bookedStart: Number(bookedStart ?? start),
  bookedEnd: Number(bookedEnd ?? end),
  isDirect: source !== null,
  // No rule that the timeline asks looks at this.
  outAt: null,
})

/** Most holds share their instants with their booking, and with other holds. */
const isoOf = remembering(iso)

const stateOf = ({ state, swappedTo }: NamedHold): TimelineHold['state'] => {
  if (state !== 'ended') {
    return state
  }
  return swappedTo === null ? 'returned' : 'swapped'
}

const holdsInRange = (car: CarRow, range: DayRange, clock: Clock): TimelineHold[] => {
  const holds = car.holds?.map(unpack) ?? []
  const atRisk = atRiskIds({ units: car.units, blocks: unpackBlocks(car.blocks), holds }, clock)
  const rows = new Map(car.units.map((unit, index) => [unit.id, index]))
  const rowOf = (hold: Hold): number => rows.get(hold.unitId) ?? 0
  return holds
    .filter((hold) => rangesMeet(heldStay(hold, clock), range))
    .sort((a, b) => a.start - b.start || rowOf(a) - rowOf(b))
    .map((hold) => ({
      booking_id: hold.id,
      unit_id: hold.unitId,
      state: stateOf(hold),
      from: isoOf(hold.start),
      to: isoOf(heldStay(hold, clock).end),
      start_at: isoOf(hold.bookedStart),
      end_at: isoOf(hold.bookedEnd),
      renter_name: hold.name,
      source: hold.isDirect ? 'direct' : 'marketplace',
      overdue: isOverdueHold(hold, clock),
      at_risk: isLive(hold) && atRisk.has(hold.id),
      swapped_from: hold.swappedFrom,
      swapped_to: hold.swappedTo,
    }))
}

/** The whole fleet's timeline, or one model's. One statement, so that all of it is of the same instant. */
export const loadTimeline = async (scope: Scope, range: DayRange, carId?: string): Promise<Timeline> => {
  // A block outside the range can put a booking inside it at risk, so the rules get all the blocks ahead.
  const { rows } = await sql<Omit<CarRow, 'units'> & { units: string }>`
    select c.id, c.make, c.model, c.year, ${stockUnits} as units,
      ${stockBlocks(fromToday(scope.clock))} as blocks, ${packedHolds(range)} as holds, ${blockRows(range)} as listed
    from car_models c
    where c.business_id = ${scope.businessId} and c.deleted_at is null ${carId ? sql`and c.id = ${carId}` : sql``}
    order by c.position`.execute(scope.db)
  const cars = rows.map((row): CarRow => ({ ...row, units: unpackUnits(row.units) }))
  return {
    cars: cars.map(({ id, make, model, year }) => ({ id, make, model, year })),
    units: cars.flatMap((car) =>
      car.units.filter((unit) => !unit.retiredOn).map(({ id, plate }) => ({ id, plate, car_model_id: car.id }))),
    holds: cars.flatMap((car) => holdsInRange(car, range, scope.clock)),
    blocks: cars.flatMap((car) => car.listed),
  }
}
