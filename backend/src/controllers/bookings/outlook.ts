import type { BookingDetail } from '@rental/contract'
import {
  type Clock, daysAhead, fits, type Plan, planFor, type Stock, stockDays, type UnitOption, unitOptions, type Want,
} from '@rental/rules'
import type { DetailRow, Rival, StockAround } from '../../models/bookings/detail'
import type { Scope } from '../../models/scope'
import { iso } from '../../utils/time'
import { acceptRefusal, showObstacles, showOption, showPlan, unitWant } from './planning'

// What Booking Detail says about the units that a booking could have, as things stand.

type Outlook = Partial<BookingDetail>

/** A plan is worth making only where no unit fits plainly, or the best one has a caution. */
const bestPlan = (stock: Stock, want: Want, [best]: UnitOption[], clock: Clock): Plan | null =>
  (best && !best.caution
    ? { unitId: best.unit.id, caution: null, moves: [] }
    : planFor(stock, want, clock, { makeRoom: true }))

const showMoves = async (scope: Scope, stock: Stock, plan: Plan | null): Promise<Outlook> => {
  const shown = plan?.moves.length ? await showPlan(scope, stock, plan) : null
  return { moves: shown?.moves ?? [], plan_unit: shown?.unit ?? null }
}

const stockAfter = (stock: Stock, want: Want, { unitId, moves }: Plan): Stock => {
  const movedTo = new Map(moves.map((move) => [move.bookingId, move.toUnitId]))
  const others = stock.holds.map((hold) => ({ ...hold, unitId: movedTo.get(hold.id) ?? hold.unitId }))
  return { ...stock, holds: [...others, { ...want, unitId, state: 'accepted', outAt: null }] }
}

/** The other requests that fit now, and would not once this plan is carried out. */
const shutOut = (stock: Stock, want: Want, plan: Plan, rivals: Rival[], clock: Clock): Outlook['shuts_out'] => {
  const after = rivals.length > 0 ? stockAfter(stock, want, plan) : stock
  const fitsIn = (within: Stock, rival: Rival): boolean => fits(within, { ...rival, limit: 'open' }, clock)
  return rivals.filter((rival) => !fitsIn(after, rival) && fitsIn(stock, rival))
    .map(({ start, end, from: _from, to: _to, ...rival }) => ({ ...rival, start_at: iso(start), end_at: iso(end) }))
}

const requestOutlook = async (scope: Scope, row: DetailRow, stock: StockAround, want: Want): Promise<Outlook> => {
  const { clock } = scope
  const acceptable = !acceptRefusal(row, row.end_at, clock.now)
  const options = acceptable ? unitOptions(stock, want, clock) : []
  const plan = acceptable ? bestPlan(stock, want, options, clock) : null
  const days = stockDays(stock, daysAhead(want, clock), clock)
  return {
    unit_options: options.map(showOption),
    ...await showMoves(scope, stock, plan),
    obstacles: acceptable && !plan ? await showObstacles(scope, stock, want) : null,
    days: days.map(({ date, open, booked, free }) => ({ date, open, booked, free })),
    shuts_out: plan ? shutOut(stock, want, plan, stock.rivals, clock) : [],
  }
}

/** For a booking in the state given, which is its state now. */
export const outlookOf = async (
  scope: Scope,
  row: DetailRow,
  stock: StockAround,
  { state, at_risk }: BookingDetail,
): Promise<Outlook> => {
  const { clock } = scope
  const want = unitWant(row, row.car_model_id, clock)
  if (state === 'requested') {
    return requestOutlook(scope, row, stock, want)
  }
  const options = unitOptions(stock, want, clock)
  if (state === 'accepted') {
    const dueAt = row.unit_due_at ?? Infinity
    return {
      unit_options: options.map(showOption),
      ...await showMoves(scope, stock, at_risk ? bestPlan(stock, want, options, clock) : null),
      unit_due_at: at_risk && dueAt <= clock.now ? iso(dueAt) : null,
    }
  }
  const readings = stock.odometers ?? {}
  return {
    unit_options: options.map((option) => ({ ...showOption(option), last_odometer: readings[option.unit.id] })),
    ...await showMoves(scope, stock, options.length === 0 ? bestPlan(stock, want, options, clock) : null),
  }
}
