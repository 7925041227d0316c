/** Indexes from which Statistics sums without reading the tables. Accept writes to none of them. */
export default `
create index bookings_returned_by_end on bookings (business_id, end_at)
  include (car_model_id, total, platform_fee) where state = 'returned';
create index bookings_direct_earnings on bookings (business_id, returned_on)
  include (car_model_id, total, platform_fee) where state = 'returned' and source = 'direct';
create index holds_after_swaps on holds (business_id, last_day) include (booking_id, position) where position > 0;

drop index bookings_business_id_created_on_car_model_id_total_platform_idx;
create index bookings_missed on bookings (business_id, created_on)
  include (car_model_id, total, platform_fee, created_at) where state = 'expired';
`
