import type { Timeline, TimelineBooking } from '@rental/contract'
import type { DayRange } from '@rental/rules'
import { sql } from 'kysely'
import { loadBlocks } from './blocks'
import { selectBookings, toBooking } from '../bookings/view'
import type { Scope } from '../scope'

const liveBookings = async (scope: Scope, carId: string, range: DayRange): Promise<TimelineBooking[]> => {
  const rows = await selectBookings(scope).where('b.car_model_id', '=', carId).where(sql<boolean>`
    b.state in ('accepted', 'picked_up') and b.first_day <= ${range.to}
    and (b.last_day >= ${range.from} or (b.state = 'picked_up' and ${range.from <= scope.clock.today}))`)
    .orderBy('b.start_at').execute()
  return rows.map((row) => toBooking(row, scope.clock)).map(({ id, car_unit_id, state, start_at, end_at, overdue, at_risk, renter }) =>
    ({ id, unit_id: car_unit_id ?? '', state: state as TimelineBooking['state'], start_at, end_at, overdue, at_risk, renter_name: renter.display_name }))
}

export const loadTimeline = async (scope: Scope, carId: string, range: DayRange): Promise<Timeline> => ({
  units: await scope.db.selectFrom('car_units').select(['id', 'plate'])
    .where('business_id', '=', scope.businessId).where('car_model_id', '=', carId).where('retired_on', 'is', null).orderBy('position').execute(),
  bookings: await liveBookings(scope, carId, range),
  blocks: await loadBlocks(scope, carId, range),
})
