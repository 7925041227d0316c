// The steps that hand a car over, take it back, or put that right.
import { someChoice } from './bookingSteps'
import { needsMoves, undoClaim } from './fit'
import { isBlocked, rivalsOf, todayOf } from './holds'
import { act, promised, send, sendClaim, someBooking, someInstant, update } from './moves'
import { DAY, HOUR, iso } from './time'

const isInWindow = (booking, outAt) => booking.start - HOUR <= outAt && outAt < booking.end

const hasBegun = (world) => (booking) => booking.start - HOUR <= world.now

const withLast = ({ uses }, changes) => [...uses.slice(0, -1), { ...uses.at(-1), ...changes }]

/** Mostly between `earliest` and now, and at times just outside. */
const somePastTime = (game, earliest, latest = game.world.now) => (game.dice.chance(12)
  ? game.dice.pick([earliest - HOUR / 2, latest + HOUR / 2])
  : someInstant(game, earliest, latest))

const somePickupTime = (game, booking) =>
  somePastTime(game, booking.start - HOUR, Math.min(game.world.now, booking.end - HOUR / 2))

const someReading = ({ dice }, after) => (after ?? 1000) + dice.pick([-1, 0, 40, 90, 120, 150, 200, 300, 400, 500])

const pickupRefusal = (world, booking, use) => {
  const today = todayOf(world)
  if (use.outAt > world.now) {
    return 'invalid'
  }
  if (!isInWindow(booking, use.outAt)) {
    return use.outAt < booking.start ? 'too_early' : 'too_late'
  }
  const isOffRoad = world.dayOf(use.outAt) === today && isBlocked(world, use.unit, today)
  return (isOffRoad || rivalsOf(world, booking, use).length > 0) && 'unit_unavailable'
}

const pickUp = async (game, booking, isBackDated) => {
  const { world } = game
  const outAt = isBackDated ? somePickupTime(game, booking) : world.now
  const uses = withLast(booking, { outAt, kmOut: someReading(game) })
  const body = { odometer_out: uses[0].kmOut, picked_up_at: isBackDated ? iso(outAt) : undefined }
  const kind = isBackDated ? 'pickup back-dated' : 'pickup'
  if (await send(game, kind, act(game, booking, 'pickup', body), pickupRefusal(world, booking, uses[0]))) {
    update(booking, { state: 'picked_up', uses, pickupEnteredAt: world.now })
  }
  return booking
}

const runsForward = (world, { outAt, backAt, kmOut, kmIn }) =>
  outAt <= (backAt ?? world.now) && (backAt ?? outAt) <= world.now && kmOut <= (kmIn ?? Infinity)

const takeBack = async (game, booking, isBackDated) => {
  const { world } = game
  const { outAt, kmOut } = booking.uses.at(-1)
  const [backAt, kmIn] = [isBackDated ? somePastTime(game, outAt) : world.now, someReading(game, kmOut)]
  const uses = withLast(booking, { backAt, kmIn })
  const sent = act(game, booking, 'return', { odometer_in: kmIn, returned_at: isBackDated ? iso(backAt) : undefined })
  const kind = isBackDated ? 'return back-dated' : 'return'
  if (await send(game, kind, sent, !runsForward(world, uses.at(-1)) && 'invalid')) {
    update(booking, { state: 'returned', uses, returnEnteredAt: world.now })
  }
  return booking
}

const swap = async (game, booking) => {
  const { world, dice } = game
  const choices = [1, 2, 3].map(() => someChoice(game, booking, { named: 3, substitute: 2 }))
  const { way, body, claim } = choices.find((choice) => needsMoves(world, choice.claim)) ?? choices[0]
  const make_room = dice.chance(70)
  const [kmIn, kmOut] = [someReading(game, booking.uses.at(-1).kmOut), someReading(game)]
  const uses = withLast(booking, { backAt: world.now, kmIn })
  const sent = act(game, booking, 'swap', { ...body, make_room, odometer_in: kmIn, odometer_out: kmOut })
  const kind = world.now >= booking.end ? 'swap overdue' : `swap ${way}`
  const unit = runsForward(world, uses.at(-1))
    ? await sendClaim(game, kind, sent, { claim, makeRoom: make_room, refusal: 'unit_unavailable' })
    : await send(game, kind, sent, 'invalid')
  if (unit) {
    booking.uses = [...uses, { ...promised(unit), outAt: world.now, kmOut }]
  }
  return booking
}

/** Sends a correction that would leave these uses. Where it has two faults, either may be named. */
const sendCorrection = async (game, kind, booking, body, uses) => {
  const { world, owner } = game
  const isInvalid = !uses.every((use) => runsForward(world, use))
    || (uses[0].outAt !== booking.uses[0].outAt && !isInWindow(booking, uses[0].outAt))
  const isShared = uses.some((use) => rivalsOf(world, booking, use).length > 0)
  const sent = owner.patch(`/bookings/${booking.id}/handover`, body)
  const refusals = [...isInvalid ? ['invalid'] : [], ...isShared ? ['unit_unavailable'] : []]
  const { code } = (await sent).body
  if (await send(game, kind, sent, refusals.find((refusal) => refusal === code) ?? refusals[0])) {
    const recorded = { state: 'returned', pickupEnteredAt: world.now, returnEnteredAt: world.now }
    update(booking, { uses, ...booking.state === 'accepted' && recorded })
  }
  return booking
}

const correct = (game, booking) => {
  const { dice } = game
  const uses = booking.uses.map((use) => ({ ...use }))
  const body = { hold: dice.between(0, uses.length - 1) }
  const [first, last, read] = [uses[0], uses.at(-1), uses[body.hold]]
  if (dice.chance(50)) {
    first.outAt = somePickupTime(game, booking)
    body.picked_up_at = iso(first.outAt)
  }
  if (last.backAt !== null && dice.chance(60)) {
    last.backAt = somePastTime(game, last.outAt)
    body.returned_at = iso(last.backAt)
  }
  if (dice.chance(30)) {
    body.odometer_out = read.kmOut = someReading(game, read.kmOut - 100)
  }
  if (read.kmIn !== null && dice.chance(30)) {
    body.odometer_in = read.kmIn = someReading(game, read.kmOut)
  }
  return sendCorrection(game, 'correction', booking, body, uses)
}

const recordWhole = (game, booking) => {
  const [outAt, kmOut] = [somePickupTime(game, booking), someReading(game)]
  const [backAt, kmIn] = [somePastTime(game, outAt), someReading(game, kmOut)]
  const body = { picked_up_at: iso(outAt), odometer_out: kmOut, returned_at: iso(backAt), odometer_in: kmIn }
  return sendCorrection(game, 'whole recording', booking, body, withLast(booking, { outAt, backAt, kmOut, kmIn }))
}

const undoPickup = async (game, booking) => {
  const { world } = game
  const isTooLate = booking.uses.length > 1 || world.now >= booking.pickupEnteredAt + DAY
  if (await send(game, 'undo pickup', act(game, booking, 'undo', { state: 'picked_up' }), isTooLate && 'too_late')) {
    update(booking, { state: 'accepted', uses: [promised(booking.uses[0].unit)] })
  }
  return booking
}

const canUndoReturn = (world, booking) => world.now < Math.max(booking.returnEnteredAt + DAY, booking.end)

const undoReturn = async (game, booking) => {
  const { world } = game
  const uses = withLast(booking, { backAt: null, kmIn: null })
  const isGone = uses.at(-1).unit.isRetired || rivalsOf(world, booking, uses.at(-1)).length > 0
  const refusal = canUndoReturn(world, booking) ? isGone && 'unit_unavailable' : 'too_late'
  const sent = act(game, booking, 'undo', { state: 'returned' })
  const claimed = { claim: undoClaim(booking), makeRoom: true, refusal: 'unit_unavailable' }
  if (await (refusal ? send(game, 'undo return', sent, refusal) : sendClaim(game, 'undo return', sent, claimed))) {
    update(booking, { state: 'picked_up', uses })
  }
  return booking
}

/** A step on some booking in one of these states, if there is any. */
const on = (states, step, likelyIn?) => (game) => {
  const booking = someBooking(game, states, likelyIn?.(game.world))
  return booking && step(game, booking)
}

const isDue = (world) => (booking) => isInWindow(booking, world.now)

export const handoverSteps = {
  pickUp: on(['accepted'], (game, booking) => pickUp(game, booking, false), isDue),
  backDatedPickUp: on(['accepted'], (game, booking) => pickUp(game, booking, true), hasBegun),
  takeBack: on(['picked_up'], (game, booking) => takeBack(game, booking, false)),
  backDatedTakeBack: on(['picked_up'], (game, booking) => takeBack(game, booking, true)),
  swap: on(['picked_up'], swap),
  correct: on(['picked_up', 'returned'], correct),
  recordWhole: on(['accepted'], recordWhole, hasBegun),
  undoPickup: on(['picked_up'], undoPickup),
  undoReturn: on(['returned'], undoReturn, (world) => (booking) => canUndoReturn(world, booking)),
}
