import type { TimelineBooking, TimelineHold } from '@rental/contract'
import { findCar } from '../../models/stock/cars'
import { loadTimeline } from '../../models/stock/timeline'
import { found } from '../../utils/errors'
import type { Controller } from '../controller'
import { calendarDaysAsked } from './calendarDays'

const liveBookings = (holds: TimelineHold[]): TimelineBooking[] => holds
  .flatMap(({ booking_id: id, unit_id, state, start_at, end_at, renter_name, overdue, at_risk }) =>
    (state === 'accepted' || state === 'picked_up'
      ? { id, unit_id, state, start_at, end_at, renter_name, overdue, at_risk }
      : []))
  .sort((a, b) => a.start_at.localeCompare(b.start_at))

export const readFleetTimeline: Controller<'readFleetTimeline'> = ({ scope, query }) =>
  loadTimeline(scope, calendarDaysAsked(query(), scope.clock))

export const readTimeline: Controller<'readTimeline'> = async ({ scope, params, query }) => {
  const car = found(await findCar(scope, params.id))
  const timeline = await loadTimeline(scope, calendarDaysAsked(query(), scope.clock), car.id)
  return { ...timeline, bookings: liveBookings(timeline.holds) }
}
