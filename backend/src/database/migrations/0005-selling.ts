/** Prices and selling rules by date, and the business's notice and handover hours. */
export default `
alter table businesses
  add notice_minutes int check (notice_minutes >= 0),
  -- {"from": "08:00", "to": "20:00"}
  add handover_hours json;

-- Runs of days on which a model has its own price, a minimum length or no handover. A model's runs never overlap.
-- They lie apart from allotment_overrides, so that reading stock never passes over prices.
-- No foreign keys: rows are written only under their model's lock, and the checks were half of a fleet edit's time.
create table terms_by_date (
  business_id uuid not null,
  car_model_id uuid not null,
  first_day date not null,
  last_day date not null check (last_day >= first_day),
  daily_price int check (daily_price > 0),
  min_days int check (min_days > 1),
  handover boolean not null,
  primary key (car_model_id, last_day)
);

-- The same holds for overrides, of which closing a fleet for a year writes one for each model and day.
alter table allotment_overrides
  drop constraint allotment_overrides_business_id_fkey,
  drop constraint allotment_overrides_car_model_id_fkey;

-- "replaced" and "replaced_terms" are null where the edit left that table alone.
alter table allotment_edits
  alter replaced drop not null,
  add replaced_terms json,
  add fingerprint text;
`
