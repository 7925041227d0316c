import { type Insertable, type RawBuilder, sql } from 'kysely'
import type { BookingEventsTable, BookingRow, BookingsTable, HoldsTable } from '../../database/bookingTables'
import { type Columns, forEachShape, prepared, preparedAhead } from '../../database/prepared'
import type { Db, Tables } from '../../database/tables'
import { found } from '../../utils/errors'
import { iso } from '../../utils/time'
import { draftBookingItems } from '../marketplace/feed'
import type { Scope } from '../scope'
import { type BookingView, summaryColumns } from './summaries'

// The statements that store a booking, its holds and its history, in a transaction that has locked its model.
// Only a new booking's row is waited for. The rest is sent ahead, and leaves with the commit.

export type EventRow = Omit<Insertable<BookingEventsTable>, 'booking_id'>

const inserting = (table: keyof Tables, names: string[], row: Columns): RawBuilder<unknown> => sql`
  insert into ${sql.table(table)} (${sql.join(names.map(sql.ref))})
  values (${sql.join(names.map((name) => row[name]))})`

const insertWithItem = forEachShape((names) => prepared((row: Columns) => sql<BookingView>`
  with b as (${inserting('bookings', names, row)} returning *),
    item as (${draftBookingItems(sql`b`, row.now as string)})
  select b.*, ${summaryColumns(row.today as string)} from b`))

const updateWithItem = forEachShape((names) => preparedAhead((row: Columns) => sql`
  with b as (
    update bookings set ${sql.join(names.map((name) => sql`${sql.ref(name)} = ${row[name]}`))}
    where id = ${row.bookingId} and business_id = ${row.businessId} returning id, state, source)
  ${draftBookingItems(sql`b`, row.now as string)}`))

/** With its item for the marketplace's feed. */
export const insertRow = async ({ db, clock }: Scope, row: Insertable<BookingsTable>): Promise<BookingView> =>
  found((await insertWithItem(db, row, { now: iso(clock.now), today: clock.today }))[0])

/** Likewise. */
export const updateRow = async (
  { db, businessId, clock }: Scope,
  bookingId: string,
  columns: Partial<BookingRow>,
): Promise<void> => {
  await updateWithItem(db, columns, { bookingId, businessId, now: iso(clock.now) })
}

const insertAhead = (table: keyof Tables): ((trx: Db, row: object) => Promise<unknown>) =>
  forEachShape((names) => preparedAhead((row: Columns) => inserting(table, names, row)))

const insertHold = insertAhead('holds')

const deleteHolds = preparedAhead(({ bookingId }: { bookingId: string }) =>
  sql`delete from holds where booking_id = ${bookingId}`)

const backDateUnit = preparedAhead(({ car_unit_id, first_day }: HoldsTable) =>
  sql`update car_units set added_on = ${first_day} where id = ${car_unit_id} and added_on > ${first_day}`)

export const releaseHolds = async ({ db }: Scope, bookingId: string): Promise<void> => {
  await deleteHolds(db, { bookingId })
}

/** A unit that was held before the day of being added counts as added from then. */
export const addHolds = async ({ db, clock }: Scope, holds: HoldsTable[]): Promise<void> => {
  for (const hold of holds) {
    await insertHold(db, hold)
    if (hold.first_day < clock.today) {
      await backDateUnit(db, hold)
    }
  }
}

const insertEvent = insertAhead('booking_events')

export const addEvent = async ({ db }: Scope, bookingId: string, event: EventRow): Promise<void> => {
  await insertEvent(db, { booking_id: bookingId, ...event })
}
