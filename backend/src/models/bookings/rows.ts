import { type Insertable, type RawBuilder, sql } from 'kysely'
import type { BookingEventsTable, BookingRow, BookingsTable, HoldsTable } from '../../database/bookingTables'
import { type Columns, forEachShape, prepared, preparedAhead } from '../../database/prepared'
import type { Tables } from '../../database/tables'
import { found } from '../../utils/errors'
import { draftBookingItems } from '../marketplace/feed'
import type { Scope } from '../scope'
import { type BookingView, summaryColumns } from './summaries'

// The statements that store a booking, its holds and its history, in a transaction that has locked its model.
// Only a new booking's row is waited for. The rest is sent ahead, and leaves with the commit.

export type EventRow = Omit<Insertable<BookingEventsTable>, 'booking_id'>

const inserting = (table: keyof Tables, names: string[], row: Columns): RawBuilder<unknown> => sql`
  insert into ${sql.table(table)} (${sql.join(names.map(sql.ref))})
  values (${sql.join(names.map((name) => row[name]))})`

/** Under names that no column of a booking has. */
const eventValues = ({ kind, at, by, user_id, car_unit_id, changes, change_id }: EventRow): Columns => ({
  kind,
  at,
  by,
  userId: user_id,
  unitId: car_unit_id,
  changes: changes && JSON.stringify(changes),
  changeId: change_id,
})

/** Ends a `with` that has written the booking `b`: its item for the marketplace's feed, and a line of its history. */
const withNews = ({ kind, at, by, userId, unitId, changes, changeId }: Columns): RawBuilder<unknown> => sql`
  item as (${draftBookingItems(sql`b`, at as string)}),
  line as (
    insert into booking_events (booking_id, kind, at, by, user_id, car_unit_id, changes, change_id)
    select id, ${kind}, ${at}, ${by}, ${userId}, ${unitId}, ${changes}, ${changeId} from b)`

const insertWithNews = forEachShape((names) => prepared((row: Columns) => sql<BookingView>`
  with b as (${inserting('bookings', names, row)} returning *), ${withNews(row)}
  select b.*, ${summaryColumns(row.today as string)} from b`))

const updateWithNews = forEachShape((names) => preparedAhead((row: Columns) => sql`
  with b as (
    update bookings set ${sql.join(names.map((name) => sql`${sql.ref(name)} = ${row[name]}`))}
    where id = ${row.bookingId} and business_id = ${row.businessId} returning id, state, source), ${withNews(row)}
  select`))

export const insertRow = async (
  { db, clock }: Scope,
  row: Insertable<BookingsTable>,
  event: EventRow,
): Promise<BookingView> => found((await insertWithNews(db, row, { today: clock.today, ...eventValues(event) }))[0])

export const updateRow = async (
  { db, businessId }: Scope,
  bookingId: string,
  columns: Partial<BookingRow>,
  event: EventRow,
): Promise<void> => {
  await updateWithNews(db, columns, { bookingId, businessId, ...eventValues(event) })
}

const insertHold = forEachShape((names) => preparedAhead((row: Columns) => inserting('holds', names, row)))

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
