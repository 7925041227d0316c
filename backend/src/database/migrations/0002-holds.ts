/** Holds, the one record of who has which unit; substitutes, the turnaround, and the renter's change of dates. */
export default `
alter table businesses add turnaround_minutes int check (turnaround_minutes between 0 and 1440);

-- One unit, kept for one booking over [from_at, to_at). A booking has one for each unit that it has had.
create table holds (
  booking_id uuid not null,
  position int not null,
  business_id uuid not null,
  car_model_id uuid not null,
  car_unit_id uuid not null,
  state text not null check (state in ('accepted', 'picked_up', 'ended')),
  -- The booked start, an earlier pickup, or the swap to this unit.
  from_at timestamptz not null,
  -- The booked end; once ended, the swap or the return.
  to_at timestamptz not null,
  -- The days that it touches. An overdue stretch follows the clock, and is not stored.
  first_day date not null,
  last_day date not null,
  -- Where its share of the booked time begins.
  booked_from timestamptz not null,
  -- When the unit was handed over.
  out_at timestamptz,
  odometer_out int,
  odometer_in int check (odometer_in >= odometer_out),
  is_direct boolean not null
);

insert into holds
select id, 0, business_id, car_model_id, car_unit_id, case state when 'returned' then 'ended' else state end,
  least(start_at, picked_up_at), coalesce(returned_at, end_at),
  least(first_day, picked_up_on), coalesce(held_to_day, last_day),
  start_at, picked_up_at, odometer_out, odometer_in, false
from bookings where state in ('accepted', 'picked_up', 'returned') order by start_at;

alter table holds
  add primary key (booking_id, position),
  add foreign key (booking_id) references bookings,
  add foreign key (car_model_id, car_unit_id) references car_units (car_model_id, id),
  -- Deferred, so that two bookings can exchange units inside one transaction.
  add constraint holds_one_holder exclude using gist (car_unit_id with =, tstzrange(booked_from, to_at) with &&)
    where (state <> 'ended') deferrable initially deferred;
create index holds_live on holds (car_model_id, first_day) where state <> 'ended';
create index holds_out on holds (car_unit_id) include (to_at, booking_id) where state = 'picked_up';
create index holds_of_unit on holds (car_unit_id, last_day) include (first_day, state);

drop index bookings_car_unit_id_last_day_first_day_idx;
alter table bookings
  drop constraint bookings_one_holder,
  -- A withdrawn request is cancelled, and has no unit.
  drop constraint bookings_check2,
  add check (car_unit_id is not null or state not in ('accepted', 'picked_up', 'returned')),
  drop picked_up_on,
  drop held_to_day,
  alter conversation_id drop not null,
  add source text not null default 'marketplace' check (source in ('marketplace', 'direct')),
  -- Null unless it has a substitute.
  add requested_car_model_id uuid references car_models,
  -- Null where every billed day has daily_price, counted from first_day.
  add price_lines json,
  -- Null unless the owner has widened the dates that the renter agreed to.
  add agreed_start_at timestamptz,
  add agreed_end_at timestamptz,
  add delivery_address text,
  add renter_note text,
  -- The renter's latest change of dates. change_terms has the columns that accepting it would set.
  add change_id uuid,
  add change_state text check (change_state in ('pending', 'accepted', 'rejected', 'expired')),
  add change_expires_at timestamptz,
  add change_terms json,
  add change_reject_reason text;
create index bookings_pending_changes on bookings (business_id) where change_state = 'pending';

-- A unit's last reading is that of its latest ended hold.
alter table car_units drop odometer;

alter table booking_events add changes json, add change_id uuid;

alter table bookings alter delivery_address set statistics 0, alter renter_note set statistics 0,
  alter change_reject_reason set statistics 0;
alter table booking_events alter changes set statistics 0;
`
