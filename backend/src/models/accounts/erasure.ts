import { type RawBuilder, sql } from 'kysely'
import type { Db, Tables } from '../../database/tables'
import { forgetMails } from '../bookings/waitingMails'
import { saveBusiness } from './businesses'
import { forgetClientsOf } from './knownClients'
import { eraseAnswersNaming, eraseAnswersOf } from './storedAnswers'
import { lockUser } from './users'

// Every statement here can run twice. A column that these erase also takes no statistics: see the schema.

/** The tables that have held a person's data. */
export const PERSON_TABLES = [
  'users', 'members', 'sign_in_codes', 'known_clients', 'devices', 'stored_answers',
] as const satisfies (keyof Tables)[]

/** Free text on rows that are kept. */
const TYPED_TEXT = {
  bookings: ['notes', 'reject_reason', 'cancel_reason', 'change_reject_reason', 'renter_note', 'delivery_address'],
  renter_reviews: ['note'],
  unit_blocks: ['note'],
  allotment_overrides: ['note'],
} satisfies { [Table in keyof Tables]?: (keyof Tables[Table])[] }

/** The tables that have held a business's details, its customers, or text that its members typed. */
export const BUSINESS_TABLES = [
  'businesses', 'messages', 'allotment_edits', 'renters', 'booking_events',
  ...Object.keys(TYPED_TEXT) as (keyof Tables)[],
] as const

/** Rows for each statement, so that a long history stays inside the statement time-out. */
const BATCH = sql.lit(5000)

const untilNoneLeft = async (db: Db, statement: RawBuilder<unknown>): Promise<void> => {
  if ((await statement.execute(db)).numAffectedRows) {
    await untilNoneLeft(db, statement)
  }
}

/** The owner's membership row outlives the erasure, so a repeat still finds the business. */
export const findOwnedBusinessId = async (db: Db, userId: string): Promise<string | undefined> =>
  (await db.selectFrom('members')
    .select('business_id')
    .where('user_id', '=', userId)
    .where('role', '=', 'owner')
    .executeTakeFirst())?.business_id

export const uploadUrlsOf = async (db: Db, businessId: string): Promise<string[]> =>
  (await db.selectFrom('uploads').select('url').where('business_id', '=', businessId).execute())
    .map((upload) => upload.url)

/**
 * The user's row stays, naming nobody, because bookings record who handled them. The address is free for a new account.
 */
export const erasePerson = async (db: Db, userId: string): Promise<void> => {
  const { email } = await lockUser(db, userId)
  await db.updateTable('members')
    .set({ invited_email: '', status: 'removed' })
    .where('invited_email', '=', email)
    .execute()
  await eraseAnswersNaming(db, userId, email)
  await forgetMails(db, 'user_id', userId)
  await forgetClientsOf(db, userId)
  await db.deleteFrom('sign_in_codes').where('email', '=', email).execute()
  await db.updateTable('users').set({ email: userId, password_hash: null }).where('id', '=', userId).execute()
}

/** A customer's row stays, naming nobody, because their bookings refer to it. */
const eraseCustomers = (db: Db, businessId: string): Promise<void> => untilNoneLeft(db, sql`
  update renters set display_name = '', phone = null, name_key = '', phone_digits = null, customer_key = null
  where id = any(array(
    select id from renters where business_id = ${businessId} and customer_key is not null limit ${BATCH}))`)

/** A correction keeps a booking's old and new notes in its history. */
const eraseCorrections = (db: Db, businessId: string): Promise<void> => untilNoneLeft(db, sql`
  update booking_events set changes = null where kind = 'corrected' and booking_id = any(array(
    select e.booking_id from booking_events e join bookings b on b.id = e.booking_id
    where b.business_id = ${businessId} and e.kind = 'corrected' and e.changes is not null limit ${BATCH}))`)

/**
 * Bookings, cars and ratings stay, as the marketplace's and the renters' records,
 * without any text that could name the owner.
 */
export const eraseBusiness = async (db: Db, businessId: string): Promise<void> => {
  await saveBusiness({ db, businessId }, {
    name: '',
    city: '',
    address: '',
    phone: '',
    lat: null,
    lng: null,
    bank_name: null,
    account_no: null,
  })
  await db.updateTable('members')
    .set({ invited_email: '', status: 'removed' })
    .where('business_id', '=', businessId)
    .execute()
  await db.updateTable('car_models').set({ photos: [] }).where('business_id', '=', businessId).execute()
  await eraseAnswersOf(db, businessId)
  await forgetMails(db, 'business_id', businessId)
  await eraseCustomers(db, businessId)
  await eraseCorrections(db, businessId)
  await db.deleteFrom('uploads').where('business_id', '=', businessId).execute()
  await db.deleteFrom('allotment_edits').where('business_id', '=', businessId).execute()
  await untilNoneLeft(db, sql`
    delete from messages where id = any(array(
      select m.id from messages m join conversations c on c.id = m.conversation_id
      where c.business_id = ${businessId} limit ${BATCH}))`)
  for (const [table, columns] of Object.entries(TYPED_TEXT)) {
    const emptied = sql.join(columns.map((column) => sql`${sql.ref(column)} = null`))
    const hasText = sql`coalesce(${sql.join(columns.map(sql.ref))}) is not null`
    await untilNoneLeft(db, sql`
      update ${sql.table(table)} set ${emptied} where id = any(array(
        select id from ${sql.table(table)} where business_id = ${businessId} and ${hasText} limit ${BATCH}))`)
  }
}
