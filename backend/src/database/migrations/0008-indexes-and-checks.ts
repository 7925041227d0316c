const HOLD_INDEXES = `
-- Live and ended holds are never looked for together, so each kind has an index of its own, with both its days.
create index holds_live on holds (car_model_id, car_unit_id, last_day, first_day) where state <> 'ended';
create index holds_ended on holds (car_unit_id, last_day, first_day) where state = 'ended';
-- A model's longest ended hold tells how far past some days a scan for those that touch them must go.
create index holds_longest on holds (car_model_id, (last_day - first_day)) where state = 'ended';
`

// A table's checks are parsed again at each write, and a domain's are not. The domains get theirs last, which saves
// rewriting the tables.
const DOMAINS = `
-- First, so that the change of type below does not rebuild them.
drop index holds_of_unit, holds_live;

drop domain if exists booking_state, booking_source, canceller, change_state, hold_state, actor;
create domain booking_state as text;
create domain booking_source as text;
create domain canceller as text;
create domain change_state as text;
create domain hold_state as text;
create domain actor as text;

alter table bookings
  drop constraint bookings_state_check, alter state type booking_state,
  drop constraint bookings_source_check, alter source type booking_source,
  drop constraint bookings_cancelled_by_check, alter cancelled_by type canceller,
  drop constraint bookings_change_state_check, alter change_state type change_state,
  -- The same write stores these two in the booking's hold and its history, whose own keys check them.
  drop constraint bookings_car_model_id_car_unit_id_fkey,
  drop constraint bookings_handled_by_fkey;
alter table holds drop constraint holds_state_check, alter state type hold_state;
alter table booking_events drop constraint booking_events_by_check, alter by type actor;

alter domain booking_state
  add check (value in ('requested', 'accepted', 'rejected', 'expired', 'picked_up', 'returned', 'cancelled'));
alter domain booking_source add check (value in ('marketplace', 'direct'));
alter domain canceller add check (value in ('business', 'renter'));
alter domain change_state add check (value in ('pending', 'accepted', 'rejected', 'expired'));
alter domain hold_state add check (value in ('accepted', 'picked_up', 'ended'));
alter domain actor add check (value in ('business', 'renter', 'system'));
`

/** The same rows, read and written with less work. */
export default [DOMAINS, HOLD_INDEXES]
