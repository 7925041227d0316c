import type { BookingEvent, BookingSource, DateChange } from '@rental/contract'
import type { BookingState, Day, HeldTime, PriceLine } from '@rental/rules'
import type { Generated, Selectable } from 'kysely'
import type { Instant } from './tables'

/** When a booking is, and what that costs. */
export interface PricedDates {
  start_at: Instant
  end_at: Instant
  first_day: Day
  last_day: Day
  billed_days: number
  daily_price: number
  price_lines: PriceLine[] | null
  total: number
  platform_fee: number
}

export interface BookingsTable extends PricedDates {
  id: string
  source: Generated<BookingSource>
  business_id: string
  car_model_id: string
  requested_car_model_id: string | null
  car_unit_id: string | null
  renter_id: string
  conversation_id: string | null
  state: BookingState
  agreed_start_at: Instant | null
  agreed_end_at: Instant | null
  with_driver: boolean
  delivery_lat: number | null
  delivery_lng: number | null
  delivery_address: string | null
  renter_note: string | null
  driver_price: number
  created_at: Instant
  created_on: Day
  expires_at: Instant
  responded_at: Instant | null
  handled_by: string | null
  reject_reason: string | null
  picked_up_at: Instant | null
  odometer_out: number | null
  returned_at: Instant | null
  returned_on: Day | null
  odometer_in: number | null
  notes: string | null
  cancelled_at: Instant | null
  cancelled_by: 'business' | 'renter' | null
  cancel_reason: string | null
  change_id: string | null
  change_state: DateChange['state'] | null
  change_expires_at: Instant | null
  change_terms: PricedDates | null
  change_reject_reason: string | null
}

export type BookingRow = Selectable<BookingsTable>

export interface HoldsTable {
  booking_id: string
  position: number
  business_id: string
  car_model_id: string
  car_unit_id: string
  state: HeldTime['state']
  from_at: Instant
  to_at: Instant
  first_day: Day
  last_day: Day
  booked_from: Instant
  out_at: Instant | null
  odometer_out: number | null
  odometer_in: number | null
  is_direct: boolean
}

export interface BookingEventsTable {
  position: Generated<number>
  booking_id: string
  kind: BookingEvent['kind']
  at: Instant
  by: BookingEvent['by']
  user_id: string | null
  car_unit_id: string | null
  changes: BookingEvent['changes'] | null
  change_id: string | null
}
