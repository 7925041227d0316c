import { foldText } from '@rental/rules'
import { type RawBuilder, sql } from 'kysely'
import { jsonRows } from '../../database/json'
import type { Scope } from '../scope'

// A search is answered in one of two ways. Where few bookings can match, indexes list them, and they are sorted.
// Where many do, the list is read in its own order and each is tested, which soon fills a page.

/** Up to these, the matching bookings count as few. */
const FEW = { renters: 400, units: 3 }

/** A trigram index finds nothing shorter. */
const TRIGRAM = 3

const PART_OF_REFERENCE = /^[\da-f]{1,8}$/

/** Of the booking `b`, as its index has it. */
const REFERENCE = sql`right(b.id::text, 8)`

type Condition = RawBuilder<boolean>

interface Sought {
  /** For `like`. Folded text has only letters and digits, so nothing typed can act as a wildcard. */
  pattern: string
  couldBeReference: boolean
  unitIds: string[]
  /** Cut off once they are more than few. */
  renterIds: string[]
}

const lookUp = async ({ db, businessId }: Scope, key: string): Promise<Sought> => {
  const pattern = `%${key}%`
  // For less than a trigram, reading the table is quicker than reading the whole index.
  const isNamed = key.length < TRIGRAM ? sql`strpos(name_key, ${key}) > 0` : sql`name_key like ${pattern}`
  // Materialized, so that the limit cannot make reading the whole table look cheaper than the index.
  const renterIds = sql<string[]>`to_json(array(
    with named as materialized (
      select id from renters where ${isNamed} and (business_id is null or business_id = ${businessId}))
    select id from named limit ${sql.lit(FEW.renters + 1)}))`
  const units = jsonRows(sql<{ id: string, plate: string }>`
    select u.id, u.plate from car_models c join car_units u on u.car_model_id = c.id
    where c.business_id = ${businessId}`)
  const row = await db.selectNoFrom([renterIds.as('renterIds'), units.as('units')]).executeTakeFirstOrThrow()
  return {
    pattern,
    couldBeReference: PART_OF_REFERENCE.test(key),
    unitIds: row.units.filter((unit) => foldText(unit.plate).includes(key)).map((unit) => unit.id),
    renterIds: row.renterIds,
  }
}

/** `offset 0` holds the database to the order written: from each renter or unit to its bookings. */
const listedByIndexes = (
  { businessId }: Scope,
  { pattern, couldBeReference, unitIds, renterIds }: Sought,
): Condition => {
  const lists = [
    sql`select b.id from unnest(${renterIds}::uuid[]) as named(id) cross join lateral (
      select id from bookings where renter_id = named.id and business_id = ${businessId} offset 0) b`,
    sql`select b.id from unnest(${unitIds}::uuid[]) as unit(id) cross join lateral (
      select booking_id as id from holds where car_unit_id = unit.id and state = 'ended'
      union all select booking_id from holds where car_unit_id = unit.id and state <> 'ended'
      union all select id from bookings where car_unit_id = unit.id and state = 'cancelled' offset 0) b`,
    couldBeReference && sql`select b.id from bookings b where ${REFERENCE} like ${pattern}`,
  ].filter((list) => list !== false)
  return sql`b.id = any(array(${sql.join(lists, sql` union all `)}))`
}

/** The cheapest tests come first. */
const testedOneByOne = ({ pattern, couldBeReference, unitIds, renterIds }: Sought): Condition => {
  const tests = [
    couldBeReference && sql`${REFERENCE} like ${pattern}`,
    unitIds.length > 0 && sql`b.car_unit_id = any(${unitIds}::uuid[])
      or exists (select from holds where booking_id = b.id and car_unit_id = any(${unitIds}::uuid[]) offset 0)`,
    renterIds.length > 0 && sql`(select name_key from renters where id = b.renter_id) like ${pattern}`,
  ].filter((test) => test !== false)
  return sql`(${sql.join(tests, sql` or `)})`
}

/**
 * A condition on `bookings as b`: the text is part of its renter's name, of a plate that it had, or of its reference.
 */
export const matchingText = async (scope: Scope, text: string): Promise<Condition> => {
  const key = foldText(text)
  if (key === '') {
    return sql`false`
  }
  const sought = await lookUp(scope, key)
  const matchesMany = sought.renterIds.length > FEW.renters
    || sought.unitIds.length > FEW.units
    || (sought.couldBeReference && key.length < TRIGRAM)
  return matchesMany ? testedOneByOne(sought) : listedByIndexes(scope, sought)
}
