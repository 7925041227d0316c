import { sql } from 'kysely'
import type { Db, Tables } from '../database/tables'
import { saveBusiness } from './businesses'
import { lockUser } from './users'

// Every statement here can run twice. A column that these erase also takes no statistics: see the schema.

/** The tables that have held a person's data. */
export const PERSON_TABLES = ['users', 'members', 'sign_in_codes', 'devices'] as const satisfies (keyof Tables)[]

/** The tables that have held a business's details, or text that its members typed. */
export const BUSINESS_TABLES = [
  'businesses', 'messages', 'bookings', 'renter_reviews', 'unit_blocks', 'allotment_overrides', 'allotment_edits',
] as const satisfies (keyof Tables)[]

/** The owner's membership row outlives the erasure, so a repeat still finds the business. */
export const findOwnedBusinessId = async (db: Db, userId: string): Promise<string | undefined> =>
  (await db.selectFrom('members').select('business_id').where('user_id', '=', userId).where('role', '=', 'owner').executeTakeFirst())?.business_id

export const uploadUrlsOf = async (db: Db, businessId: string): Promise<string[]> =>
  (await db.selectFrom('uploads').select('url').where('business_id', '=', businessId).execute()).map((upload) => upload.url)

/** The user's row stays, naming nobody, because bookings record who handled them. The address is free for a new account. */
export const erasePerson = async (db: Db, userId: string): Promise<void> => {
  const { email } = await lockUser(db, userId)
  await db.updateTable('members').set({ invited_email: '', status: 'removed' }).where('invited_email', '=', email).execute()
  await db.deleteFrom('sign_in_codes').where('email', '=', email).execute()
  await db.updateTable('users').set({ email: userId, password_hash: null }).where('id', '=', userId).execute()
}

/** Bookings, cars and ratings stay, as the marketplace's and the renters' records, without any text that could name the owner. */
export const eraseBusiness = async (db: Db, businessId: string): Promise<void> => {
  await saveBusiness({ db, businessId }, { name: '', city: '', address: '', phone: '', lat: null, lng: null, bank_name: null, account_no: null })
  await db.updateTable('members').set({ invited_email: '', status: 'removed' }).where('business_id', '=', businessId).execute()
  await db.updateTable('car_models').set({ photos: [] }).where('business_id', '=', businessId).execute()
  await db.deleteFrom('uploads').where('business_id', '=', businessId).execute()
  await db.deleteFrom('allotment_edits').where('business_id', '=', businessId).execute()
  await db.deleteFrom('messages').where('conversation_id', 'in', db.selectFrom('conversations').select('id').where('business_id', '=', businessId)).execute()
  await db.updateTable('bookings').set({ notes: null, reject_reason: null, cancel_reason: null })
    .where('business_id', '=', businessId).where(sql<boolean>`coalesce(notes, reject_reason, cancel_reason) is not null`).execute()
  for (const table of ['renter_reviews', 'unit_blocks', 'allotment_overrides'] as const) {
    await db.updateTable(table).set({ note: null }).where('business_id', '=', businessId).where('note', 'is not', null).execute()
  }
}
