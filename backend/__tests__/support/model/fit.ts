// The oracle's Count and Unit tests, and a search through every way to give out the units.
//
// A claim is the time that a write asks for:
//   booking, car, start, end
//   limit     what `booked` may not pass: 'open', 'in_service', or 'none' to skip the Count test
//   units     those that it may get
//   kind      'swap', 'undo' or 'rescue', where that matters
import {
  allHolds, areTight, bookedShare, carOf, daysAhead, figuresOf, holdsOf, isAtRisk, isBlocked, unitsOf, waitsForOverdue,
} from './holds'
import { overlap } from './time'

/** A request's claim; or for a booking that has a unit, its claim to another one. */
export const unitClaim = (world, booking, car = carOf(booking)) => {
  const present = holdsOf(world, booking).at(-1)
  const units = unitsOf(world, car).filter((unit) => unit !== present?.unit)
  const claim = { booking, car, units, start: booking.start, end: booking.end }
  if (!present) {
    return { ...claim, limit: booking.source === 'direct' ? 'in_service' : 'open' }
  }
  const limit = car === present.unit.car ? 'none' : 'in_service'
  if (present.isOut) {
    return { ...claim, limit, kind: 'swap', start: world.now, end: present.end }
  }
  return { ...claim, limit, kind: limit === 'none' && isAtRisk(world, present) ? 'rescue' : undefined }
}

export const datesClaim = (world, booking, span) => {
  const car = carOf(booking)
  const limit = booking.source === 'direct' ? 'in_service' : 'open'
  return booking.state === 'picked_up'
    ? { booking, car, limit, units: [booking.uses.at(-1).unit], ...bookedShare(booking, span.end) }
    : { booking, car, limit, units: unitsOf(world, car), ...span }
}

export const undoClaim = (booking) => {
  const units = [booking.uses.at(-1).unit]
  return { booking, car: carOf(booking), units, limit: 'in_service', kind: 'undo', ...bookedShare(booking) }
}

/** The holds of the claim's model once it is granted. Each has what it `was`; the wanted one has no unit yet. */
const holdsAround = (world, claim) => {
  const { booking, start, end, kind } = claim
  const before = allHolds(world)
  const was = before.findLast((hold) => hold.booking === booking)
  const isOut = kind === 'undo' || booking.state === 'picked_up'
  const isOverdue = kind === 'swap' ? was.isOverdue : isOut && end <= world.now
  const handedIn = kind === 'swap' ? [{ ...was, end: world.now, isLive: false, isOut: false, isOverdue: false }] : []
  const others = [...before.filter((hold) => hold !== was), ...handedIn]
    .filter((hold) => hold.unit.car === claim.car)
    .map((hold) => ({ ...hold, was: hold }))
  const canMove = (hold) => hold.isLive && !hold.isOut && hold.end > world.now
  // With the nearest first, a search that must fail does so early.
  const distance = (hold) => Math.max(hold.start - end, start - hold.end)
  return {
    before,
    wanted: { booking, start, end, isLive: true, isOut, isOverdue, was },
    movable: others.filter(canMove).sort((a, b) => distance(a) - distance(b)),
    fixed: others.filter((hold) => !canMove(hold)),
  }
}

const passesCount = (world, claim, { before, wanted, movable, fixed }) => {
  const { car, limit, units: [unit] } = claim
  const shortOn = (day, holds) => figuresOf(world, car, day, { holds, heedsOverride: limit === 'open' }).short
  // Only a car that stays with its renter counts as in service under a block.
  const after = [...movable, ...fixed, { ...wanted, unit, isOut: wanted.isOut && claim.kind !== 'swap' }]
  const had = wanted.was?.isLive && wanted.was.unit.car === car ? world.daysOf(wanted.was) : []
  return limit === 'none'
    || daysAhead(world, wanted).every((day) => shortOn(day, after) <= (had.includes(day) ? shortOn(day, before) : 0))
}

const staysPut = (hold) => hold.unit === hold.was?.unit

/** A booking keeps the blocked days that it has on its own unit: it is at risk there already. */
const isInService = (world, hold) => {
  const kept = staysPut(hold) ? world.daysOf(hold.was) : []
  return daysAhead(world, hold).every((day) => kept.includes(day) || !isBlocked(world, hold.unit, day))
}

/** A pair that is tight already does not become so. */
const becomeTight = (world, a, b) =>
  areTight(world, a, b) && !(a.was && a.was.unit === b.was?.unit && areTight(world, a.was, b.was))

/** The last renter's late return can reach into a direct booking's time, which may then still get other dates. */
const mustClearEnded = (hold, ended) => hold.booking.source === 'direct' && !hold.isOut
  && !(staysPut(hold) && hold.start >= hold.was.start && ended.end <= hold.was.end)

const clash = (world, hold, other) => hold.unit === other.unit && (
  (overlap(hold, other) && (other.isLive || mustClearEnded(hold, other)))
  || (world.turnaround !== null && becomeTight(world, hold, other)))

/** A move never puts a booking at risk, except that a rescue may put there one that starts later. */
const mayMove = (world, claim, hold, before, after) => !waitsForOverdue(world, hold, after)
  || isAtRisk(world, hold.was, before)
  || waitsForOverdue(world, hold.was, after)
  || (claim.kind === 'rescue' && hold.start > claim.start)

/** Every arrangement that passes both tests, as a list of holds that starts with the wanted one. */
export const arrangements = function* (world, claim, unitsFor = () => unitsOf(world, claim.car)) {
  const around = holdsAround(world, claim)
  const { before, movable, fixed } = around
  const isClear = (hold, placed) => [...fixed, ...placed].every((other) => !clash(world, hold, other))

  const placeRest = function* (placed) {
    const [wanted] = placed
    const next = movable[placed.length - 1]
    if (!next) {
      yield placed
      return
    }
    for (const unit of unitsFor(next)) {
      const hold = { ...next, unit }
      const isAllowed = staysPut(hold)
        ? placed.every((other) => (other !== wanted && staysPut(other)) || !clash(world, other, hold))
        : isInService(world, hold) && isClear(hold, placed) && mayMove(world, claim, hold, before, [...fixed, wanted])
      if (isAllowed) {
        yield* placeRest([...placed, hold])
      }
    }
  }

  if (claim.start >= claim.end) {
    yield [{ ...around.wanted, unit: claim.units[0] }]
  } else if (claim.units.length > 0 && passesCount(world, claim, around)) {
    for (const wanted of claim.units.map((unit) => ({ ...around.wanted, unit }))) {
      if ((claim.kind === 'undo' || isInService(world, wanted)) && isClear(wanted, [])) {
        yield* placeRest([wanted])
      }
    }
  }
}

const canArrange = (world, claim, isGood) => {
  for (const placed of arrangements(world, claim)) {
    if (isGood(placed)) {
      return true
    }
  }
  return false
}

/** The units that fit with nothing moved, each with its caution and its rank. */
export const plainOptions = (world, claim) => {
  const others = allHolds(world).filter((hold) => hold.isLive && hold.booking !== claim.booking)
  return [...arrangements(world, claim, (hold) => [hold.unit])].map(([wanted]) => {
    const neighbours = others.filter((hold) => hold.unit === wanted.unit)
    const isTight = neighbours.some((hold) => areTight(world, wanted, hold))
    const caution = waitsForOverdue(world, wanted, others) ? 'overdue' : isTight ? 'tight' : null
    const rank = [null, 'tight', 'overdue'].indexOf(caution) * 2 + Number(neighbours.some((hold) => hold.isOverdue))
    return { unit: wanted.unit, caution, rank }
  })
}

/** Whether it fits, plainly or with moves. Nobody is moved for a rescue that would leave the booking at risk. */
export const fits = (world, claim) => {
  const holds = allHolds(world)
  const isWorthMoving = ([wanted]) => claim.kind !== 'rescue' || !waitsForOverdue(world, wanted, holds)
  return plainOptions(world, claim).length > 0 || canArrange(world, claim, isWorthMoving)
}

export const needsMoves = (world, claim) => plainOptions(world, claim).length === 0 && fits(world, claim)

/** Whether an accepted booking's unit is blocked on its days, or another live hold has reached into its time. */
export const isOwnUnitTaken = (world, booking) => {
  const [hold] = holdsOf(world, booking)
  const isRival = (other) => other.isLive && other.booking !== booking && other.unit === hold.unit
  return daysAhead(world, hold).some((day) => isBlocked(world, hold.unit, day))
    || allHolds(world).some((other) => isRival(other) && overlap(other, hold))
}

export const hasTightPair = (world, holds) =>
  holds.some((a) => holds.some((b) => a !== b && a.unit === b.unit && areTight(world, a, b)))

/** Whether the planner promises a plan with no tight pair here, and there is one. */
export const owesLoosePlan = (world, claim) => {
  const { before, fixed } = holdsAround(world, claim)
  const live = before.filter((hold) => hold.isLive && hold.unit.car === claim.car)
  const isCalm = !world.blocks.some((block) => block.unit.car === claim.car) && !live.some((hold) => hold.isOverdue)
  const isLoose = (placed) => !hasTightPair(world, [...fixed.filter((hold) => hold.isLive), ...placed])
  return isCalm && claim.units.length === unitsOf(world, claim.car).length && !hasTightPair(world, live)
    && canArrange(world, claim, isLoose)
}
