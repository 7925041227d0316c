import { type Day, eachDay, rangesMeet } from '../days'
import { heldStay, type Hold, isLive } from '../holds'
import { daysAhead, openAndBooked, shortOf, type Stock } from '../stock'
import type { Clock } from '../zones'
import { replacedHold, type Want, wantedStay } from './want'

/**
 * The Count test. Gives the days, from today on, that fail it: those that the booking would newly touch and leave
 * short, and those that it touches already and would leave shorter.
 */
export const fullDays = (stock: Stock, want: Want, clock: Clock): Day[] => {
  const { start, end, from, to } = wantedStay(want, clock)
  const range = daysAhead({ from, to }, clock)
  if (want.limit === 'none' || range.from > range.to) {
    return []
  }
  const dates = eachDay(range)
  const overrides = want.limit === 'open' ? stock.overrides : []
  const shortWith = (holds: Hold[]): number[] => {
    const { open, booked } = openAndBooked({ ...stock, overrides, holds }, dates, clock)
    return booked.map((units, index) => shortOf(open[index] ?? 0, units))
  }

  const replaced = replacedHold(stock, want)
  const holds = stock.holds.filter((hold) => isLive(hold) && rangesMeet(heldStay(hold, clock), range))
  // A car that stays out counts as in service under a block. Any other unit is tested for blocks by itself.
  const staysOut = want.ignoresBlocks || (replaced?.state === 'picked_up' && !want.leavesUnit)
  const unitId = want.unitId ?? replaced?.unitId ?? ''
  const wanted: Hold = { id: want.id, start, end, from, to, unitId, state: 'accepted', outAt: staysOut ? start : null }
  const shortAfter = shortWith([...holds.filter((hold) => hold !== replaced), wanted])

  const present = replaced && isLive(replaced) ? heldStay(replaced, clock) : null
  const shortBefore = present ? shortWith(holds) : []
  return dates.filter((date, index) => {
    const isTouchedNow = present !== null && present.from <= date && date <= present.to
    return (shortAfter[index] ?? 0) > (isTouchedNow ? shortBefore[index] ?? 0 : 0)
  })
}
