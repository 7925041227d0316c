import type { BookingDetail } from '@rental/contract'
import { acceptableUnits, daysAhead, fullDays, planRoom, type RoomPlan, type Stock, type StockDay, stockDays, type StockUnit } from '@rental/rules'
import { briefBookingsById, pendingRequestsDuring } from '../../models/bookings/detail'
import type { BookingRow, BookingToAnswer } from '../../models/bookings/view'
import { stayOf } from '../../models/bookings/writes'
import type { Scope } from '../../models/scope'
import { loadStockAhead } from '../../models/stock/stock'

type Outlook = Required<Pick<BookingDetail, 'unit_options' | 'moves' | 'days' | 'shuts_out'>>

export const toOption = ({ id, plate }: StockUnit): Outlook['unit_options'][number] => ({ id, plate })

const describeMoves = async (scope: Scope, stock: Stock, { moves }: RoomPlan): Promise<Outlook['moves']> => {
  const plateOf = (unitId?: string): string => stock.units.find((unit) => unit.id === unitId)?.plate ?? ''
  const targets = new Map(moves.map((move) => [move.bookingId, move.toUnitId]))
  return (await briefBookingsById(scope, [...targets.keys()])).map(({ id, renter_name, start_at, end_at }) => ({
    booking_id: id,
    to_unit_id: targets.get(id) ?? '',
    from_plate: plateOf(stock.holds.find((hold) => hold.id === id)?.unitId),
    to_plate: plateOf(targets.get(id)),
    renter_name,
    start_at,
    end_at,
  }))
}

/** The other requests that have room now, and need a day on which this one would take the last free unit. */
const shutOutBy = async (scope: Scope, stock: Stock, request: BookingRow, days: StockDay[]): Promise<Outlook['shuts_out']> => {
  const lastUnitDays = days.filter((day) => day.free === 1).map((day) => day.date)
  const others = lastUnitDays.length > 0 ? await pendingRequestsDuring(scope, request.car_model_id, stayOf(request)) : []
  return others
    .filter((other) => other.id !== request.id && lastUnitDays.some((day) => other.first_day <= day && day <= other.last_day))
    .filter((other) => fullDays(stock, stayOf(other), scope.clock).length === 0)
    .map(({ first_day: _firstDay, last_day: _lastDay, ...other }) => other)
}

/** What answering a pending request would mean, as things stand. */
export const outlookOf = async (scope: Scope, request: BookingToAnswer): Promise<Outlook> => {
  const { clock } = scope
  const stay = stayOf(request)
  const stock = await loadStockAhead(scope, request.car_model_id)
  const days = stockDays(stock, daysAhead(stay, clock), clock)
  const open = stay.end > clock.now && request.business_status === 'active'
  const units = open ? acceptableUnits(stock, stay, clock) : []
  const plan = open && units.length === 0 ? planRoom(stock, stay, clock) : null
  return {
    unit_options: units.map(toOption),
    moves: plan ? await describeMoves(scope, stock, plan) : [],
    days: days.map(({ date, open: openUnits, booked, free }) => ({ date, open: openUnits, booked, free })),
    shuts_out: plan || units.length > 0 ? await shutOutBy(scope, stock, request, days) : [],
  }
}
