// The oracle's holds and stock figures. It works everything out anew from plain facts, however slowly.
import { MINUTE, plusDays } from './time'

export const todayOf = (world) => world.dayOf(world.now)

export const daysAhead = (world, span) => world.daysOf(span).filter((day) => day >= todayOf(world))

export const unitsOf = (world, car) => world.units.filter((unit) => unit.car === car && !unit.isRetired)

export const carOf = (booking) => booking.uses.at(-1)?.unit.car ?? booking.lastUnit?.car ?? booking.requestedCar

export const holdsOf = (world, booking) => booking.uses.map(({ unit, outAt, backAt }, position) => {
  const isLive = backAt === null
  const isOut = isLive && outAt !== null
  const isOverdue = isOut && world.now >= booking.end
  const start = position === 0 ? Math.min(booking.start, outAt ?? Infinity) : outAt
  const end = backAt ?? (isOverdue ? world.nextMidnight(world.now) : booking.end)
  return { booking, position, unit, start, end, isLive, isOut, isOverdue }
})

export const allHolds = (world) => world.bookings.flatMap((booking) => holdsOf(world, booking))

/** The part of the booked time that falls to a booking's last unit. It is empty after a swap while overdue. */
export const bookedShare = (booking, end = booking.end) =>
  ({ start: Math.max(booking.start, booking.uses.length > 1 ? booking.uses.at(-1).outAt : 0), end })

export const areTight = (world, a, b) => (world.turnaround === null
  ? world.daysOf(a).some((day) => world.daysOf(b).includes(day))
  : Math.max(a.start - b.end, b.start - a.end) < world.turnaround * MINUTE)

export const isBlocked = (world, unit, day) =>
  world.blocks.some((block) => block.unit === unit && block.from <= day && day <= (block.to ?? day))

const fewestUnitsFor = (world, holds) => {
  const lanes = []
  for (const hold of holds.toSorted((a, b) => a.start - b.start)) {
    const lane = lanes.find((taken) => taken.every((other) => !areTight(world, hold, other)))
    if (lane) {
      lane.push(hold)
    } else {
      lanes.push([hold])
    }
  }
  return lanes.length
}

/** One model's figures for a day from today on. */
export const figuresOf = (world, car, day, { holds = allHolds(world), heedsOverride = true } = {}) => {
  const live = holds.filter((hold) => hold.isLive && hold.unit.car === car && world.daysOf(hold).includes(day))
  const isOut = (unit) => live.some((hold) => hold.unit === unit && hold.isOut)
  const in_service = unitsOf(world, car).filter((unit) => !isBlocked(world, unit, day) || isOut(unit)).length
  const open = Math.min(in_service, (heedsOverride ? car.days[day]?.limit : null) ?? Infinity)
  const booked = fewestUnitsFor(world, live)
  return { in_service, open, booked, free: Math.max(0, open - booked), short: Math.max(0, booked - open) }
}

/** Whether the unit is overdue on another booking, and this hold needs it by tomorrow. A no-show waits for nothing. */
export const waitsForOverdue = (world, hold, holds) =>
  hold.end > world.now
  && world.dayOf(hold.start) <= plusDays(todayOf(world), 1)
  && holds.some((other) => other.unit === hold.unit && other.isOverdue && other.booking !== hold.booking)

export const isAtRisk = (world, hold, holds = allHolds(world)) => {
  const isUnitBlocked = daysAhead(world, hold).some((day) => isBlocked(world, hold.unit, day))
  const isWaiting = hold.isLive && !hold.isOut && hold.end > world.now
  return isWaiting && (isUnitBlocked || waitsForOverdue(world, hold, holds))
}

/** The other bookings whose renters had this unit at some time of this use. */
export const rivalsOf = (world, booking, { unit, outAt, backAt }) => world.bookings.filter((other) =>
  other !== booking && other.uses.some((use) => use.unit === unit && use.outAt !== null
    && use.outAt < (backAt ?? Infinity) && outAt < (use.backAt ?? Infinity)))
