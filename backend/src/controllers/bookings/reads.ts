import type { Booking, BookingDetail } from '@rental/contract'
import { monthOf, suitableUnits } from '@rental/rules'
import { findBookingDetail } from '../../models/bookings/detail'
import { bookingsDueToday, pageOfBookings } from '../../models/bookings/lists'
import { toBooking } from '../../models/bookings/view'
import { stayOf } from '../../models/bookings/writes'
import { countUnreadConversations } from '../../models/chat/conversations'
import { sumEarnings } from '../../models/statistics/earnings'
import { loadStockAhead } from '../../models/stock/stock'
import type { Controller } from '../controller'
import { found } from '../../utils/errors'
import { iso } from '../../utils/time'
import { outlookOf, toOption } from './outlook'

export const listBookings: Controller<'listBookings'> = ({ scope, query }) => pageOfBookings(scope, query())

export const readBooking: Controller<'readBooking'> = async ({ scope, params }) => {
  const row = found(await findBookingDetail(scope, params.id))
  const detail: BookingDetail = {
    ...toBooking(row, scope.clock), renter: row.renter_profile, events: row.events, review: row.review, last_odometer: row.last_odometer,
  }
  if (detail.state === 'requested') {
    return { ...detail, ...await outlookOf(scope, row) }
  }
  if (detail.state === 'accepted') {
    const units = suitableUnits(await loadStockAhead(scope, row.car_model_id), stayOf(row), scope.clock)
    return { ...detail, unit_options: units.filter((unit) => unit.id !== row.car_unit_id).map(toOption) }
  }
  if (detail.state !== row.state) {
    detail.events.push({ kind: 'expired', at: row.expires_at, by: 'system', user_id: null, user_email: null, plate: null })
  }
  return detail
}

export const readHome: Controller<'readHome'> = async ({ scope, member }) => {
  const [due, unreadChats, monthEarnings] = await Promise.all([
    bookingsDueToday(scope),
    countUnreadConversations(scope),
    member.role === 'owner' ? sumEarnings(scope, monthOf(scope.clock.today)) : undefined,
  ])
  const tomorrow = iso(scope.clock.endOfToday)
  const listed = (by: 'expires_at' | 'start_at' | 'end_at', keep: (booking: Booking) => boolean): Booking[] =>
    due.filter(keep).sort((a, b) => (a[by] + a.id < b[by] + b.id ? -1 : 1))
  return {
    requests: listed('expires_at', ({ state }) => state === 'requested'),
    pickups: listed('start_at', ({ state, start_at }) => state === 'accepted' && start_at < tomorrow),
    returns: listed('end_at', ({ state, overdue }) => state === 'picked_up' && !overdue),
    overdue: listed('end_at', ({ overdue }) => overdue),
    at_risk: listed('start_at', ({ at_risk }) => at_risk),
    unread_chats: unreadChats,
    month_earnings: monthEarnings,
  }
}
