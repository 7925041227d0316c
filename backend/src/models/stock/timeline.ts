import type { Timeline, TimelineBooking } from '@rental/contract'
import { type DayRange, isOverdue } from '@rental/rules'
import { sql } from 'kysely'
import { loadBlocks } from './blocks'
import { isAtRisk } from '../bookings/states'
import type { Scope } from '../scope'

const liveBookings = async (scope: Scope, carId: string, range: DayRange): Promise<TimelineBooking[]> => {
  const { db, businessId, clock } = scope
  const { rows } = await sql<Omit<TimelineBooking, 'overdue'>>`
    select b.id, b.car_unit_id as unit_id, b.state, b.start_at, b.end_at, ${isAtRisk(scope)} as at_risk,
      (select display_name from renters where id = b.renter_id) as renter_name
    from bookings b
    where b.business_id = ${businessId} and b.car_model_id = ${carId} and b.state in ('accepted', 'picked_up')
      and b.first_day <= ${range.to} and (b.last_day >= ${range.from} or (b.state = 'picked_up' and ${range.from <= clock.today}))
    order by b.start_at`.execute(db)
  return rows.map((row) => ({ ...row, overdue: isOverdue(row.state, Date.parse(row.end_at), clock.now) }))
}

export const loadTimeline = async (scope: Scope, carId: string, range: DayRange): Promise<Timeline> => ({
  units: await scope.db.selectFrom('car_units').select(['id', 'plate'])
    .where('business_id', '=', scope.businessId).where('car_model_id', '=', carId).where('retired_on', 'is', null).orderBy('position').execute(),
  bookings: await liveBookings(scope, carId, range),
  blocks: await loadBlocks(scope, carId, range),
})
