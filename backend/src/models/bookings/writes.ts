import { type Booking, type BookingEvent, TRACED_FIELDS } from '@rental/contract'
import { type BookingAction, dayOf, type Plan, type Stock } from '@rental/rules'
import type { Insertable } from 'kysely'
import type { BookingRow, BookingsTable } from '../../database/bookingTables'
import { found } from '../../utils/errors'
import { iso } from '../../utils/time'
import type { Scope } from '../scope'
import { holdRows, promisedUnit, type UnitUse } from './holds'
import type { LockedBooking } from './locked'
import { addHolds, type EventRow, insertRow, releaseHolds, updateRow } from './rows'
import { type CarSummary, unitSummariesIn } from './summaries'
import { requestedCarOf, stayOf, toBooking } from './view'
import { queueRequestMails } from './waitingMails'

// Every write of a booking is here, and also stores its holds, a line of its history and its feed item.

/** Who acts: a member, or with no user the renter. */
export type Actor = { userId: string } | 'renter'

export type BookingChanges = Partial<Pick<BookingRow,
  | 'state' | 'car_model_id' | 'requested_car_model_id' | 'car_unit_id' | 'responded_at' | 'handled_by'
  | 'reject_reason' | 'start_at' | 'end_at' | 'first_day' | 'last_day' | 'agreed_start_at' | 'agreed_end_at'
  | 'billed_days' | 'daily_price' | 'price_lines' | 'total' | 'platform_fee'
  | 'picked_up_at' | 'odometer_out' | 'returned_at' | 'returned_on' | 'odometer_in' | 'notes'
  | 'cancelled_at' | 'cancelled_by' | 'cancel_reason'
  | 'change_id' | 'change_state' | 'change_expires_at' | 'change_terms' | 'change_reject_reason'>>

const eventBy = ({ clock }: Scope, actor: Actor, kind: EventRow['kind']): EventRow => (actor === 'renter'
  ? { kind, at: iso(clock.now), by: 'renter' }
  : { kind, at: iso(clock.now), by: 'business', user_id: actor.userId })

const instantOf = (ms: number | null | undefined): string | null => (ms == null ? null : iso(ms))

/** A booking's state, unit, times and readings all follow from its uses. One with no unit keeps what it has. */
const columnsFollowing = (before: BookingRow, uses: UnitUse[], zone: string): BookingChanges => {
  const last = uses.at(-1)
  const requested = requestedCarOf(before)
  return last === undefined ? {} : {
    state: last.backAt !== null ? 'returned' : last.outAt === null ? 'accepted' : 'picked_up',
    car_model_id: last.carId,
    requested_car_model_id: last.carId === requested ? null : requested,
    car_unit_id: last.unitId,
    picked_up_at: instantOf(uses[0]?.outAt),
    odometer_out: last.odometerOut,
    returned_at: instantOf(last.backAt),
    returned_on: last.backAt === null ? null : dayOf(last.backAt, zone),
    odometer_in: last.odometerIn,
  }
}

/** What the history says of the difference between two versions of a booking. */
export const differences = (before: BookingChanges, after: BookingChanges): BookingEvent['changes'] => TRACED_FIELDS
  .map((field) => ({ field, from: before[field] ?? null, to: after[field] ?? null }))
  .filter(({ from, to }) => from !== to)

const withReadings = (row: BookingRow, use?: UnitUse): BookingChanges =>
  ({ ...row, odometer_out: use?.odometerOut, odometer_in: use?.odometerIn })

const KINDS_NAMING_UNIT: EventRow['kind'][] = ['accepted', 'unit_changed', 'swapped', 'corrected']
const KINDS_TRACED: EventRow['kind'][] = ['corrected', 'undone', 'dates_changed']

export interface Entry {
  /** What the history calls it. */
  kind: EventRow['kind']
  /** All of the booking's uses afterwards. They stay as they are unless given. */
  uses?: UnitUse[]
  /** The columns that do not follow from the uses. */
  set?: BookingChanges
  /** The use that the entry is about, if not the last. */
  position?: number
  /** The plan that gives it its unit, where one was made. */
  placement?: Placement
  /** More for its line of the history. */
  event?: Partial<EventRow>
}

/** A cancelled booking holds nothing. */
export const cancellation = ({ clock }: Scope, by: 'business' | 'renter', reason?: string | null): Entry => ({
  kind: 'cancelled',
  uses: [],
  set: { state: 'cancelled', cancelled_at: iso(clock.now), cancelled_by: by, cancel_reason: reason },
})

/** A pending change was asked of the booking as it stood. */
const outdatesChange = (before: BookingRow, columns: BookingChanges): boolean =>
  (columns.change_state ?? before.change_state) === 'pending'
  && (['state', 'start_at', 'end_at'] as const).some((name) => (columns[name] ?? before[name]) !== before[name])

/** What waits for an answer is mailed to the members, and the mails commit with it. */
const withMails = async (scope: Scope, kind: EventRow['kind'], booking: Booking): Promise<Booking> => {
  if (kind === 'requested' || kind === 'change_asked') {
    await queueRequestMails(scope, booking)
  }
  return booking
}

/** Changes a booking, and gives it as it then is. That is worked out here, while the database is still writing. */
export const saveBooking = async (
  scope: Scope,
  before: LockedBooking<BookingAction>,
  actor: Actor,
  entry: Entry,
): Promise<Booking> => {
  const { businessId, clock } = scope
  const { kind, uses = before.uses, position = -1, placement } = entry
  const given = Object.entries(entry.set ?? {}).filter(([, value]) => value !== undefined)
  const columns: BookingChanges = Object.assign(columnsFollowing(before, uses, clock.zone), Object.fromEntries(given))
  if (outdatesChange(before, columns)) {
    columns.change_state = 'expired'
  }
  const event = Object.assign(eventBy(scope, actor, kind), entry.event)
  if (KINDS_NAMING_UNIT.includes(kind)) {
    event.car_unit_id = uses.at(position)?.unitId
  }
  if (KINDS_TRACED.includes(kind)) {
    const changed = withReadings({ ...before, ...columns }, uses.at(position))
    event.changes = differences(withReadings(before, before.uses.at(position)), changed)
  }
  await updateRow(scope, before.id, columns, event)
  const after = { ...before, ...columns }

  if (before.uses.length > 0) {
    await releaseHolds(scope, before.id)
  }
  const isDirect = before.source === 'direct'
  await addHolds(scope, holdRows({ ...stayOf(after), id: before.id, businessId, isDirect }, uses, clock.zone))

  const stock = placement?.stock ?? before.stock
  const summaries = await before.summaries()
  const view = Object.assign(after, summaries, stock && unitSummariesIn(stock, after))
  view.car = placement?.car ?? view.car
  return withMails(scope, kind, toBooking(view, clock))
}

/** A plan, with the model and the stock that it was made for. */
export interface Placement {
  carId: string
  stock: Stock
  plan: Plan
  /** Where that is another model than the booking has now. */
  car?: CarSummary
}

export type MovedBooking = Pick<Booking, 'id' | 'business_id' | 'source' | 'state'>

/** Gives the accepted bookings that a plan moves their new units. */
export const applyMoves = async (
  scope: Scope,
  actor: Actor,
  { carId, stock, plan }: Placement,
): Promise<MovedBooking[]> => {
  const { businessId, clock } = scope
  const moved: MovedBooking[] = []
  for (const { bookingId, toUnitId } of plan.moves) {
    const hold = found(stock.holds.find(({ id }) => id === bookingId))
    const event = { ...eventBy(scope, actor, 'unit_changed'), car_unit_id: toUnitId }
    await updateRow(scope, bookingId, { car_unit_id: toUnitId }, event)
    await releaseHolds(scope, bookingId)
    await addHolds(scope, holdRows({ ...hold, businessId }, [promisedUnit(carId, toUnitId)], clock.zone))
    moved.push({
      id: bookingId,
      business_id: businessId,
      source: hold.isDirect ? 'direct' : 'marketplace',
      state: 'accepted',
    })
  }
  return moved
}

export type NewBooking = Omit<Insertable<BookingsTable>, 'business_id' | 'state'>

/** Stores a request; or, with a `car_unit_id`, a booking that starts as accepted. */
export const insertBooking = async (scope: Scope, actor: Actor, booking: NewBooking): Promise<Booking> => {
  const { businessId, clock } = scope
  const { id, car_model_id, car_unit_id } = booking
  const state = car_unit_id ? 'accepted' : 'requested'
  const uses = car_unit_id ? [promisedUnit(car_model_id, car_unit_id)] : []
  const isDirect = booking.source === 'direct'
  const event = { ...eventBy(scope, actor, state), car_unit_id }
  const row = await insertRow(scope, { ...booking, business_id: businessId, state }, event)
  await addHolds(scope, holdRows({ ...stayOf(booking), id, businessId, isDirect }, uses, clock.zone))
  return withMails(scope, state, toBooking(row, clock))
}

/** Whether the renter has sent this change before, even if a later one has replaced it. */
export const hasAskedFor = async ({ db }: Scope, booking: BookingRow, changeId: string): Promise<boolean> => {
  const asked = await db.selectFrom('booking_events').select('position')
    .where('booking_id', '=', booking.id).where('change_id', '=', changeId).executeTakeFirst()
  return asked !== undefined
}
