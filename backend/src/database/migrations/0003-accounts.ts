import { plateKey } from '@rental/rules'
import { sql } from 'kysely'
import type { Db } from '../tables'

const signIn = `
-- An address has a code for each client that asked. A code that has a seed can be mailed again.
alter table sign_in_codes add client text not null default '', add seed uuid,
  drop constraint sign_in_codes_pkey, add primary key (email, client);

-- The fingerprints of the phones and networks from which a user has signed in.
create table known_clients (
  fingerprint text primary key,
  user_id uuid not null references users on delete cascade,
  expires_at timestamptz not null
);
create index on known_clients (user_id);
alter table known_clients alter fingerprint set statistics 0;
`

const freePlates = `
drop index car_units_one_plate;
-- 0, except to tell apart the units that were stored with one plate. Every plate written from now on has 0.
alter table car_units add twin_no int not null default 0;
`

/** Keys used to keep a plate's punctuation. */
const rekeyPlates = async (db: Db): Promise<void> => {
  const units = await db.selectFrom('car_units').select(['id', 'plate', 'plate_key']).execute()
  const changed = units.filter((unit) => plateKey(unit.plate) !== unit.plate_key)
  const ids = changed.map((unit) => unit.id)
  const keys = changed.map((unit) => plateKey(unit.plate))
  await sql`
    update car_units set plate_key = fresh.key
    from unnest(${ids}::uuid[], ${keys}::text[]) as fresh (id, key) where fresh.id = car_units.id`.execute(db)
}

const numberTwins = `
update car_units set twin_no = ranked.twin_no
from (
  select id, row_number() over (partition by business_id, plate_key order by position) - 1 as twin_no
  from car_units where retired_on is null
) as ranked
where ranked.id = car_units.id and ranked.twin_no > 0;
create unique index car_units_one_plate on car_units (business_id, plate_key, twin_no) where retired_on is null;
create index on car_units (business_id) where twin_no > 0;
`

export default [signIn, freePlates, rekeyPlates, numberTwins]
