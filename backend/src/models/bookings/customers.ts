import { randomUUID } from 'node:crypto'
import type { Customer } from '@rental/contract'
import { customerKey, type Day, foldText, nameKey, phoneDigits, soughtPhone } from '@rental/rules'
import { type Insertable, type RawBuilder, sql } from 'kysely'
import { violates } from '../../database/connect'
import { prepared } from '../../database/prepared'
import type { RentersTable } from '../../database/tables'
import { found, invalid } from '../../utils/errors'
import type { Scope } from '../scope'

// A customer is a row of `renters` that belongs to one business.

export type CustomerDetails = Pick<Customer, 'name'> & Partial<Pick<Customer, 'phone'>>

type DetailColumns = Pick<
  Insertable<RentersTable>, 'display_name' | 'phone' | 'name_key' | 'phone_digits' | 'customer_key'
>

const CUSTOMER = ['id', 'display_name as name', 'phone', 'completed_count'] as const

const MOST_SUGGESTIONS = 5

export const customerColumns = ({ name, phone = null }: CustomerDetails): DetailColumns => ({
  display_name: name,
  phone,
  name_key: nameKey(name),
  phone_digits: phone && phoneDigits(phone),
  customer_key: customerKey({ name, phone }),
})

type NewCustomer = DetailColumns & { id: string, businessId: string, since: Day }

const addCustomer = prepared((row: NewCustomer) => sql<{ id: string }>`
  insert into renters (id, business_id, member_since, display_name, phone, name_key, phone_digits, customer_key)
  values (${row.id}, ${row.businessId}, ${row.since}, ${row.display_name}, ${row.phone}, ${row.name_key},
    ${row.phone_digits}, ${row.customer_key})
  on conflict (business_id, customer_key) where business_id is not null
  do update set member_since = least(renters.member_since, excluded.member_since) returning id`)

/** The id of the customer with this name and phone, who is added if they are new. `since` is the rental's first day. */
export const customerFor = async ({ db, businessId }: Scope, details: CustomerDetails, since: Day): Promise<string> =>
  found((await addCustomer(db, { ...customerColumns(details), id: randomUUID(), businessId, since }))[0]).id

export const findCustomer = ({ db, businessId }: Scope, customerId: string): Promise<Customer | undefined> =>
  db.selectFrom('renters').select(CUSTOMER)
    .where('business_id', '=', businessId).where('id', '=', customerId).executeTakeFirst()

export const saveCustomer = (scope: Scope, customerId: string, details: CustomerDetails): Promise<Customer> =>
  scope.db.updateTable('renters').set(customerColumns(details))
    .where('business_id', '=', scope.businessId).where('id', '=', customerId)
    .returning(CUSTOMER).executeTakeFirstOrThrow()
    .catch((error: unknown) => {
      throw violates(error, 'renters_one_customer') ? invalid('name', 'customer_exists') : error
    })

const hasPhone = (typed: string): RawBuilder<boolean> => {
  const sought = soughtPhone(typed)
  return sought
    ? sql`phone_digits like any(${[`%${sought.within}%`, ...sought.startsWith.map((digits) => `${digits}%`)]}::text[])`
    : sql`false`
}

/** By part of a name or a phone. Names that begin with the text come first, and then those who have rented most. */
export const customersMatching = async ({ db, businessId }: Scope, typed: string): Promise<Customer[]> => {
  const key = foldText(typed)
  if (key === '') {
    return []
  }
  return db.selectFrom('renters').select(CUSTOMER)
    .where('business_id', '=', businessId)
    .where(sql<boolean>`(strpos(name_key, ${key}) > 0 or ${hasPhone(typed)})`)
    .orderBy(sql`starts_with(name_key, ${key})`, 'desc').orderBy('completed_count', 'desc').orderBy('name_key')
    .orderBy('id').limit(sql.lit(MOST_SUGGESTIONS)).execute()
}
