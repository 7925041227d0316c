import { type Custody, dayOf, heldTime, type Span } from '@rental/rules'
import { type RawBuilder, sql } from 'kysely'
import type { HoldsTable } from '../../database/bookingTables'
import { epochMs, jsonRows } from '../../database/json'
import { iso } from '../../utils/time'
import type { Scope } from '../scope'

/** One unit's part in a booking. A booking's holds follow from these and its booked time. */
export interface UnitUse extends Custody {
  carId: string
  odometerOut: number | null
  odometerIn: number | null
}

/** A unit that is promised and not yet handed over. */
export const promisedUnit = (carId: string, unitId: string): UnitUse =>
  ({ carId, unitId, outAt: null, backAt: null, odometerOut: null, odometerIn: null })

const CUSTODY_COLUMNS = sql`
  h.car_unit_id as "unitId", ${epochMs('h.out_at')} as "outAt",
  case when h.state = 'ended' then ${epochMs('h.to_at')} end as "backAt"`

/** Those of the booking `b`, oldest first. */
export const USES = jsonRows(sql<UnitUse>`
  select ${CUSTODY_COLUMNS}, h.car_model_id as "carId", h.odometer_out as "odometerOut", h.odometer_in as "odometerIn"
  from holds h where h.booking_id = b.id order by h.position`)

interface Holder extends Span {
  id: string
  businessId: string
  isDirect?: boolean
}

/** The stored form of a booking's holds. */
export const holdRows = (booking: Holder, uses: UnitUse[], zone: string): HoldsTable[] => uses.map((use, position) => {
  const held = heldTime(booking, uses, position, zone)
  return {
    booking_id: booking.id,
    position,
    business_id: booking.businessId,
    car_model_id: use.carId,
    car_unit_id: use.unitId,
    state: held.state,
    from_at: iso(held.start),
    to_at: iso(held.end),
    first_day: held.from,
    last_day: held.to,
    booked_from: iso(held.bookedFrom),
    out_at: use.outAt === null ? null : iso(use.outAt),
    odometer_out: use.odometerOut,
    odometer_in: use.odometerIn,
    is_direct: booking.isDirect ?? false,
  }
})

/** The other bookings' custodies of this unit that could clash with this one: on the same days, or still out. */
export const custodiesNear = async (
  { db, businessId, clock }: Scope,
  bookingId: string,
  { unitId, outAt, backAt }: Custody,
): Promise<(Custody & { id: string })[]> => {
  const others = sql`
    select h.booking_id as id, ${CUSTODY_COLUMNS} from holds h
    where h.car_unit_id = ${unitId} and h.business_id = ${businessId} and h.booking_id <> ${bookingId}`
  const { rows } = await sql<Custody & { id: string }>`
    ${others} and h.state = 'picked_up'
    union all ${others} and h.state = 'ended'
      and h.last_day >= ${dayOf(outAt ?? clock.now, clock.zone)}
      and h.first_day <= ${dayOf(backAt ?? clock.now, clock.zone)}`
    .execute(db)
  return rows
}

/** A unit's reading when it last came back. */
export const lastOdometer = (unitId: RawBuilder<unknown>): RawBuilder<number | null> => sql`(
  select odometer_in from holds where car_unit_id = ${unitId} and state = 'ended'
  order by last_day desc, to_at desc, odometer_in desc limit 1)`

export const lastOdometers = async (
  { db, businessId }: Scope,
  unitIds: string[],
): Promise<Map<string, number | null>> => {
  const { rows } = await sql<{ id: string, odometer: number | null }>`
    select u.id, ${lastOdometer(sql`u.id`)} as odometer
    from car_units u where u.business_id = ${businessId} and u.id = any(${unitIds})`.execute(db)
  return new Map(rows.map(({ id, odometer }) => [id, odometer]))
}
