/** Live and ended holds are never looked for together, so each kind has an index of its own, with both its days. */
export default `
drop index holds_of_unit, holds_live;
create index holds_live on holds (car_model_id, car_unit_id, last_day, first_day) where state <> 'ended';
create index holds_ended on holds (car_unit_id, last_day, first_day) where state = 'ended';
-- A model's longest ended hold tells how far past some days a scan for those that touch them must go.
create index holds_longest on holds (car_model_id, (last_day - first_day)) where state = 'ended';
`
