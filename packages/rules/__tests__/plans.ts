import { fullDays, heldStay, rangesMeet, spansOverlap, unitServes } from '../src'
import { clock } from './fixtures'

/** The make-room rules stated the slow, obvious way, sharing no code with the planner. */

const canMove = (hold) => hold.state === 'accepted' && hold.end > clock.now

const entry = (booking, unitId) => ({ id: booking.id, span: heldStay(booking, clock), home: booking.unitId, unitId, booking })
const isPlaced = ({ home, unitId }) => home !== unitId
const clash = (a, b) => a.unitId === b.unitId && (isPlaced(a) || isPlaced(b)) && spansOverlap(a.span, b.span)
const served = (stock, each) => !isPlaced(each) || unitServes(stock, stock.units.find(({ id }) => id === each.unitId), each.booking, clock)

const entriesAfter = (stock, request, plan) => {
  const targets = new Map(plan.moves.map((move) => [move.bookingId, move.toUnitId]))
  return [entry(request, plan.unitId), ...stock.holds.map((hold) => entry(hold, targets.get(hold.id) ?? hold.unitId))]
}

const turnaroundsOf = (entries) => {
  const rank = ({ booking }) => (booking.state === 'picked_up' ? 0 : booking.start)
  const row = entries.filter(({ booking }) => booking.state !== 'accepted' || canMove(booking))
    .sort((a, b) => a.unitId.localeCompare(b.unitId) || rank(a) - rank(b))
  return row.slice(1).filter((next, index) =>
    row[index].unitId === next.unitId && row[index].home !== next.home && rangesMeet(row[index].span, next.span)).length
}

export const costOf = (stock, request, plan) =>
  plan && { moves: plan.moves.length, turnarounds: turnaroundsOf(entriesAfter(stock, request, plan)) }

export const faultsOf = (stock, request, plan) => {
  const entries = entriesAfter(stock, request, plan)
  const placed = entries.filter(isPlaced)
  return [
    ...(placed.length === plan.moves.length + 1 ? [] : ['a move is repeated, unknown or changes nothing']),
    ...placed.filter(({ booking }) => booking !== request && !canMove(booking)).map(({ id }) => `${id} may not move`),
    ...placed.filter((each) => !served(stock, each)).map(({ id }) => `${id} is on a unit out of service`),
    ...placed.filter((each) => entries.some((other) => other !== each && clash(each, other))).map(({ id }) => `${id} overlaps`),
  ]
}

/** Tries every unit for every booking. Null when nothing fits. */
export const leastCost = (stock, request) => {
  let least = null
  const visit = (entries, [booking, ...rest]) => {
    if (!booking) {
      const cost = { moves: entries.filter(isPlaced).length - 1, turnarounds: turnaroundsOf(entries) }
      least = !least || (cost.moves - least.moves || cost.turnarounds - least.turnarounds) < 0 ? cost : least
      return
    }
    stock.units.map(({ id }) => entry(booking, id))
      .filter((next) => served(stock, next) && !entries.some((other) => clash(next, other)))
      .forEach((next) => visit([...entries, next], rest))
  }
  if (fullDays(stock, request, clock).length === 0) {
    visit(stock.holds.filter((hold) => !canMove(hold)).map((hold) => entry(hold, hold.unitId)), [request, ...stock.holds.filter(canMove)])
  }
  return least
}
