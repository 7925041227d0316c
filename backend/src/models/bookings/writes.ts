import { type Booking, type BookingEvent, TRACED_FIELDS } from '@rental/contract'
import { type Day, dayOf, type Plan, type Stock } from '@rental/rules'
import { type Insertable, type RawBuilder, sql } from 'kysely'
import type { BookingEventsTable, BookingsTable, HoldsTable } from '../../database/bookingTables'
import { SENT_AHEAD } from '../../database/connect'
import { prepared } from '../../database/prepared'
import { found } from '../../utils/errors'
import { iso } from '../../utils/time'
import { draftBookingItems } from '../marketplace/feed'
import type { Scope } from '../scope'
import { holdRows, promisedUnit, type UnitUse } from './holds'
import type { BookingRecord } from './locked'
import { type BookingRow, type BookingView, requestedCarOf, stayOf, type Summaries, summaries, toBooking } from './view'
import { queueRequestMails } from './waitingMails'

// Every write of a booking is one statement here, which also stores its holds, a line of its history and its feed item.

/** Who acts: a member, or with no user the renter. */
export type Actor = { userId: string } | 'renter'

const CHANGEABLE = [
  'state', 'car_model_id', 'requested_car_model_id', 'car_unit_id', 'responded_at', 'handled_by', 'reject_reason',
  'start_at', 'end_at', 'first_day', 'last_day', 'agreed_start_at', 'agreed_end_at',
  'billed_days', 'daily_price', 'price_lines', 'total', 'platform_fee',
  'picked_up_at', 'odometer_out', 'returned_at', 'returned_on', 'odometer_in', 'notes',
  'cancelled_at', 'cancelled_by', 'cancel_reason',
  'change_id', 'change_state', 'change_expires_at', 'change_terms', 'change_reject_reason',
] as const satisfies (keyof BookingRow)[]

export type BookingChanges = Partial<Pick<BookingRow, (typeof CHANGEABLE)[number]>>

type EventRow = Omit<Insertable<BookingEventsTable>, 'booking_id'>

interface Written {
  businessId: string
  bookingId: string
  today: Day
  at: string
  /** Each as JSON. */
  columns: string
  holds: string
  event: string
  holdCount: number
}

const columnList = (names: readonly string[], prefix = ''): RawBuilder<unknown> =>
  sql.raw(names.map((name) => prefix + name).join(', '))

const HOLD_FACTS = [
  'car_model_id', 'car_unit_id', 'state', 'from_at', 'to_at', 'first_day', 'last_day', 'booked_from', 'out_at',
  'odometer_out', 'odometer_in',
] satisfies (keyof HoldsTable)[]

const EVENT_FACTS = ['kind', 'at', 'by', 'user_id', 'car_unit_id', 'changes', 'change_id'] satisfies (keyof EventRow)[]

/**
 * The first part of a statement, after which the booking is `b`. `row` inserts or updates it.
 * A unit that it held before the day of being added counts as added from then.
 */
const withHoldsAndEvent = (values: Written, row: RawBuilder<unknown>): RawBuilder<unknown> => sql`
  with b as (${row} returning *),
  released as (delete from holds where booking_id = (select id from b) and position >= ${values.holdCount}),
  held as (
    insert into holds select h.* from b, json_populate_recordset(null::holds, ${values.holds}) h
    on conflict (booking_id, position)
    do update set (${columnList(HOLD_FACTS)}) = (${columnList(HOLD_FACTS, 'excluded.')})
    returning car_unit_id, first_day
  ),
  back_dated as (
    update car_units u set added_on = held.first_day from held
    where u.id = held.car_unit_id and u.added_on > held.first_day
  ),
  event as (
    insert into booking_events (booking_id, ${columnList(EVENT_FACTS)})
    select b.id, ${columnList(EVENT_FACTS, 'e.')} from b, json_populate_record(null::booking_events, ${values.event}) e
  ),
  item as (${draftBookingItems(sql`b`, values.at)})`

const updating = (values: Written): RawBuilder<unknown> => withHoldsAndEvent(values, sql`
  update bookings set (${columnList(CHANGEABLE)}) = (
    select ${columnList(CHANGEABLE)} from json_populate_record(bookings, ${values.columns}))
  where id = ${values.bookingId} and business_id = ${values.businessId}`)

const update = prepared((values: Written) =>
  sql<Summaries>`${updating(values)} select ${sql.join(summaries(values.today))} from b`)

const updateAhead = prepared((values: Written) => sql`${SENT_AHEAD} ${updating(values)} select`)

const toWrite = (
  { businessId, clock }: Scope,
  bookingId: string,
  columns: object,
  holds: HoldsTable[],
  event: EventRow,
): Written => ({
  businessId,
  bookingId,
  today: clock.today,
  at: iso(clock.now),
  columns: JSON.stringify(columns),
  holds: JSON.stringify(holds),
  event: JSON.stringify(event),
  holdCount: holds.length,
})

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
const outdatesChange = (before: BookingRow, after: BookingRow): boolean => after.change_state === 'pending'
  && (before.state !== after.state || before.start_at !== after.start_at || before.end_at !== after.end_at)

/** What waits for an answer is mailed to the members, and the mails commit with it. */
const withMails = async (scope: Scope, kind: EventRow['kind'], booking: Booking): Promise<Booking> => {
  if (kind === 'requested' || kind === 'change_asked') {
    await queueRequestMails(scope, booking)
  }
  return booking
}

/** Changes a booking, and gives it as it then is. */
export const saveBooking = async (
  scope: Scope,
  before: BookingRecord,
  actor: Actor,
  entry: Entry,
): Promise<Booking> => {
  const { db, businessId, clock } = scope
  const { kind, uses = before.uses, position = -1 } = entry
  const given = Object.entries(entry.set ?? {}).filter(([, value]) => value !== undefined)
  const columns: BookingChanges = { ...columnsFollowing(before, uses, clock.zone), ...Object.fromEntries(given) }
  const after = { ...before, ...columns }
  if (outdatesChange(before, after)) {
    after.change_state = columns.change_state = 'expired'
  }
  const event = { ...eventBy(scope, actor, kind), ...entry.event }
  if (KINDS_NAMING_UNIT.includes(kind)) {
    event.car_unit_id = uses.at(position)?.unitId
  }
  if (KINDS_TRACED.includes(kind)) {
    event.changes = differences(withReadings(before, before.uses.at(position)), withReadings(after, uses.at(position)))
  }
  const isDirect = before.source === 'direct'
  const holds = holdRows({ ...stayOf(after), id: before.id, businessId, isDirect }, uses, clock.zone)
  const [summarised] = await update(db, toWrite(scope, before.id, columns, holds, event))
  return withMails(scope, kind, toBooking(Object.assign(after, found(summarised)), clock))
}

/** A plan, with the model and the stock that it was made for. */
export interface Placement {
  carId: string
  stock: Stock
  plan: Plan
}

export type MovedBooking = Pick<Booking, 'id' | 'business_id' | 'source' | 'state'>

/** Gives the accepted bookings that a plan moves their new units. The write that follows waits for them all. */
export const applyMoves = async (
  scope: Scope,
  actor: Actor,
  { carId, stock, plan }: Placement,
): Promise<MovedBooking[]> => {
  const { db, businessId, clock } = scope
  const moved: MovedBooking[] = []
  for (const { bookingId, toUnitId } of plan.moves) {
    const hold = found(stock.holds.find(({ id }) => id === bookingId))
    const holds = holdRows({ ...hold, businessId }, [promisedUnit(carId, toUnitId)], clock.zone)
    const event = { ...eventBy(scope, actor, 'unit_changed'), car_unit_id: toUnitId }
    await updateAhead(db, toWrite(scope, bookingId, { car_unit_id: toUnitId }, holds, event))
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
  const { db, businessId, clock } = scope
  const { id, car_model_id, car_unit_id } = booking
  const state = car_unit_id ? 'accepted' : 'requested'
  const uses = car_unit_id ? [promisedUnit(car_model_id, car_unit_id)] : []
  const isDirect = booking.source === 'direct'
  const holds = holdRows({ ...stayOf(booking), id, businessId, isDirect }, uses, clock.zone)
  const columns = { source: 'marketplace', ...booking, business_id: businessId, state }
  const values = toWrite(scope, id, columns, holds, { ...eventBy(scope, actor, state), car_unit_id })
  const names = sql.join(Object.keys(columns).sort().map(sql.ref))
  const inserting = sql`
    insert into bookings (${names}) select ${names} from json_populate_record(null::bookings, ${values.columns})`
  const { rows: [row] } = await sql<BookingView>`
    ${withHoldsAndEvent(values, inserting)} select b.*, ${sql.join(summaries(clock.today))} from b`.execute(db)
  return withMails(scope, state, toBooking(found(row), clock))
}

/** Whether the renter has sent this change before, even if a later one has replaced it. */
export const hasAskedFor = async ({ db }: Scope, booking: BookingRow, changeId: string): Promise<boolean> => {
  const asked = await db.selectFrom('booking_events').select('position')
    .where('booking_id', '=', booking.id).where('change_id', '=', changeId).executeTakeFirst()
  return asked !== undefined
}
