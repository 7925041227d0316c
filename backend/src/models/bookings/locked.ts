import type { BusinessStatus } from '@rental/contract'
import {
  type BookingAction, type Claim, type Day, isOnlyForRequests, stateAllows, type Stay, type Stock, undoDeadline,
} from '@rental/rules'
import { type RawBuilder, sql } from 'kysely'
import type { BookingRow } from '../../database/bookingTables'
import { preparedAhead } from '../../database/prepared'
import { ApiError, found } from '../../utils/errors'
import { inTransaction, lockModels, type Scope, scopeOf } from '../scope'
import type { Packed } from '../stock/packedStock'
import { completeStocks, type ModelStock, plannerColumns } from '../stock/stockAhead'
import { type UnitUse, USES } from './holds'
import { type Summaries, summaryColumns } from './summaries'
import { stateOf, stayOf } from './view'

interface OwnRecord extends BookingRow {
  /** Only an active business may accept. */
  business_status: BusinessStatus
}

interface UseRecord {
  uses: UnitUse[]
  /** While `picked_up` or `returned`: when that was entered. */
  entered_at: string | null
}

/** A booking with all that an action on it needs to know. */
export type BookingRecord = OwnRecord & UseRecord

export interface BookingRef {
  businessId: string
  bookingId: string
}

const OWN_COLUMNS = sql`b.*, (select status from businesses where id = b.business_id) as business_status`

const USE_COLUMNS = sql`
  ${USES} as uses,
  case when b.state in ('picked_up', 'returned') then (
    select at from booking_events where booking_id = b.id and kind = b.state
    order by position desc limit 1) end as entered_at`

/** The columns of a `BookingRecord`, for the booking `b`. */
export const RECORD_COLUMNS = sql`${OWN_COLUMNS}, ${USE_COLUMNS}`

/** The booking `b` and its model `c`, as far as a stock's columns need that. */
export const bookingAndModel = ({ businessId, bookingId }: BookingRef): RawBuilder<unknown> => sql`
  bookings b, lateral (select b.car_model_id as id, b.business_id) c
  where b.id = ${bookingId} and b.business_id = ${businessId}`

/** What a booking may claim of time that has passed, with its own dates or with others. Only an accepted one can. */
export const claimOf = (booking: BookingRow, { start, from }: Stay = stayOf(booking)): Claim | undefined =>
  (booking.state === 'accepted' ? { start, from, isDirect: booking.source === 'direct' } : undefined)

export const undoDeadlineOf = ({ state, entered_at, end_at, uses }: BookingRecord): number | null =>
  undoDeadline({
    state,
    enteredAt: Date.parse(entered_at ?? end_at),
    end: Date.parse(end_at),
    swapped: uses.length > 1,
  })

/** These get their model's stock with the booking, which saves a round trip while the lock is held. */
const NEED_STOCK = { accept: true, change_unit: true, pickup: true, swap: true, undo: true } as const

export type LockedBooking<Action extends BookingAction> = BookingRecord & {
  stock: Action extends keyof typeof NEED_STOCK ? Stock : null
  /** Only the answer needs these, so the database reads them while the action is being decided. */
  summaries: () => Promise<Summaries>
}

interface Target extends BookingRef {
  /** A unit that the booking is to get, which may be another model's. */
  unitId: string | null
  today: Day
}

/**
 * Actions on one booking take turns before any of them looks for its model, since a substitute changes the model.
 * This is not the row's lock: a plan moves other bookings' rows while it holds the model, and would deadlock with it.
 * An answer that names no unit needs no turn: it changes no model, and a request keeps its own until it is answered.
 */
const takeTurn = preparedAhead(({ bookingId }: Target) =>
  sql`select pg_advisory_xact_lock(hashtextextended(${bookingId}, 0))`)

const modelOfBooking = (bookingId: string): RawBuilder<string> =>
  sql`(select car_model_id from bookings where id = ${bookingId})`

/**
 * Locks some models, and then the booking's row, against the job that records expiries. A row that is locked comes as
 * it is after the wait. Other tables would come as they were before it, so the holds are read by later statements.
 */
const lockedRow = (target: Target, models: RawBuilder<unknown>): RawBuilder<OwnRecord> => sql`
  select ${OWN_COLUMNS} from bookings b
  where b.id = ${target.bookingId} and b.business_id = ${target.businessId}
    and (select count(*) from (${lockModels(target.businessId, models)}) locked) > 0
  for no key update of b`

const lockWithItsModel = preparedAhead((target: Target) =>
  lockedRow(target, sql`id = ${modelOfBooking(target.bookingId)}`))

const lockWithBothModels = preparedAhead((target: Target) => lockedRow(target, sql`
  id in (${modelOfBooking(target.bookingId)}, (select car_model_id from car_units where id = ${target.unitId}))`))

const readUses = preparedAhead((target: Target) =>
  sql<UseRecord>`select ${USE_COLUMNS} from ${bookingAndModel(target)}`)

const readStock = preparedAhead((target: Target) =>
  sql<Packed<ModelStock>>`select ${plannerColumns(target.today)} from ${bookingAndModel(target)}`)

const readSummaries = preparedAhead((target: Target) =>
  sql<Summaries>`select ${summaryColumns(target.today)} from ${bookingAndModel(target)}`)

export const requireState = (booking: BookingRow, action: BookingAction, now: number): void => {
  if (!stateAllows(stateOf(booking, now), action)) {
    throw new ApiError('already_handled')
  }
}

/**
 * Runs a write on a booking under its model's stock lock. The locks and the reads leave together and run in order, so
 * the stock is read once they are held. The work gets the clock as it is after the wait.
 */
export const withBooking = <Action extends BookingAction, Result>(
  { db: outer, businessId, clock }: Scope,
  { bookingId, unitId = null, action }: { bookingId: string, unitId?: string | null, action: Action },
  work: (locked: Scope, booking: LockedBooking<Action>) => Promise<Result>,
): Promise<Result> => inTransaction(outer, async (db) => {
  const target = { businessId, bookingId, unitId, today: clock.today }
  const isAnswer = isOnlyForRequests(action)
  if (unitId || !isAnswer) {
    await takeTurn(db, target)
  }
  const row = await (unitId ? lockWithBothModels : lockWithItsModel)(db, target)
  // A request has had no unit yet.
  const used = isAnswer ? undefined : await readUses(db, target)
  const stocks = action in NEED_STOCK ? await readStock(db, target) : undefined
  const { answer: summarised } = await readSummaries(db, target)
  const summaries = async (): Promise<Summaries> => found((await summarised).rows[0])
  const booking = found((await row.answer).rows[0])
  const { uses = [], entered_at = null } = (await used?.answer)?.rows[0] ?? {}
  const scope = scopeOf(db, { businessId, zone: clock.zone })
  const packed = (await stocks?.answer)?.rows ?? []
  const [stock = null] = await completeStocks<ModelStock>(scope, packed, claimOf(booking))
  return work(scope, Object.assign(booking, { uses, entered_at, stock, summaries }) as LockedBooking<Action>)
})

/** Without any lock, for a preview. */
export const findRecord = async ({ db, businessId }: Scope, bookingId: string): Promise<BookingRecord | undefined> => {
  const { rows } = await sql<BookingRecord>`
    select ${RECORD_COLUMNS} from bookings b where b.id = ${bookingId} and b.business_id = ${businessId}`.execute(db)
  return rows[0]
}
