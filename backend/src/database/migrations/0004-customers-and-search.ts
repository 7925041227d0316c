import { nameKey } from '@rental/rules'
import { sql } from 'kysely'
import type { Db } from '../tables'

const BATCH = 5000

const COLUMNS = `
create extension if not exists pg_trgm;

-- A renter with a business is that business's own customer, and the marketplace knows nothing of them.
-- The keys are those of the rules: nameKey for everyone; phoneDigits and customerKey for customers.
alter table renters
  add business_id uuid references businesses,
  add name_key text,
  add phone_digits text,
  add customer_key text;
alter table renters
  alter display_name set statistics 0, alter phone set statistics 0,
  alter name_key set statistics 0, alter phone_digits set statistics 0, alter customer_key set statistics 0;
`

const fillNameKeys = async (db: Db, afterId?: string): Promise<void> => {
  const { rows } = await sql<{ id: string, display_name: string }>`
    select id, display_name from renters where ${afterId ? sql`id > ${afterId}` : true} order by id limit ${BATCH}`
    .execute(db)
  const keys = rows.map(({ id, display_name }) => ({ id, key: nameKey(display_name) }))
  await sql`
    update renters set name_key = named.key
    from json_to_recordset(${JSON.stringify(keys)}::json) as named(id uuid, key text)
    where renters.id = named.id`.execute(db)
  if (rows.length === BATCH) {
    await fillNameKeys(db, rows.at(-1)?.id)
  }
}

const INDEXES = `
alter table renters alter name_key set not null;
create unique index renters_one_customer on renters (business_id, customer_key) where business_id is not null;

-- Every search reads through the entries that wait to join a trigram index, so few are let wait (in kB).
create index on renters using gin (name_key gin_trgm_ops) with (gin_pending_list_limit = 64);
create index bookings_references on bookings using gin (right(id::text, 8) gin_trgm_ops)
  with (gin_pending_list_limit = 64);

-- A customer has no conversation, so a profile finds its rentals by the renter.
drop index bookings_conversation_id_created_at_idx;
create index on bookings (renter_id, business_id);

-- With last_day, the bookings that ended before a period are passed over without reading the table.
create index bookings_by_start on bookings (business_id, start_at, id, last_day);
create index on bookings (business_id, start_at, id) where source = 'direct';

-- A cancelled booking shows a plate, and has no hold to be found by.
create index on bookings (car_unit_id) where state = 'cancelled';

-- The few bookings that were entered after their car had come back.
create index on bookings (business_id, (created_on - returned_on)) where created_on > returned_on;
`

export default [COLUMNS, fillNameKeys, INDEXES]
