// What the steps of a game share: choosing a booking and its times, sending a write, and judging the answer.
import { ok } from '../../../../testing/client'
import { arrangements, fits, hasTightPair, owesLoosePlan, plainOptions } from './fit'
import { allHolds } from './holds'
import { HOUR, iso, MINUTE } from './time'

export const timesOf = ({ start, end }) => ({ start_at: iso(start), end_at: iso(end) })

export const promised = (unit) => ({ unit, outAt: null, backAt: null, kmOut: null, kmIn: null })

export const readBookings = async ({ owner }) =>
  new Map((await ok(owner.get('/bookings?limit=200'))).items.map((booking) => [booking.id, booking]))

export const act = ({ owner }, booking, action, body?) => owner.post(`/bookings/${booking.id}/${action}`, body)

/** Mostly the first model, so that it fills up. */
export const someCar = ({ world, dice }) => (dice.chance(75) ? world.cars[0] : dice.pick(world.cars))

/** The story's own booking; else mostly one that passes `isLikely`, if there is any. */
export const someBooking = ({ world, dice, focus }, states, isLikely = () => true) => {
  const able = world.bookings.filter((booking) => states.includes(booking.state))
  return able.find((booking) => booking === focus)
    || (dice.chance(85) && dice.pick(able.filter(isLikely)))
    || dice.pick(able)
}

/** The instants at which an answer could turn: where a hold or its turnaround ends, and midnight. */
export const edgesOf = (world) => {
  const turnaround = (world.turnaround ?? 0) * MINUTE
  const edges = allHolds(world).flatMap(({ start, end }) => [start - turnaround, start, end, end + turnaround])
  return [...edges, world.nextMidnight(world.now), world.nextMidnight(world.now + 48 * HOUR)]
}

/** An instant in this span, often on an edge or half an hour beside it. */
export const someInstant = ({ world, dice }, earliest, latest) => {
  const edges = edgesOf(world).map((edge) => edge + dice.pick([0, 0, dice.hours(-0.5, 0.5)]))
  const onEdge = dice.chance(40) && dice.pick(edges.filter((edge) => earliest <= edge && edge <= latest))
  return onEdge || earliest + dice.hours(0, Math.max(0, latest - earliest) / HOUR)
}

export const someSpan = (game, earliest = game.world.now) => {
  const start = someInstant(game, earliest, earliest + game.dice.pick([1, 12, 48, 96, 96]) * HOUR)
  return { start, end: someInstant(game, start + HOUR, start + game.dice.pick([8, 30, 54]) * HOUR) }
}

const wordFor = ({ status, body }) => (status < 300 ? 'ok' : body.code)

const note = (game, kind, request, word) => {
  game.seen.push(`${kind}: ${word}`)
  game.diary.push(`${iso(game.world.now)} ${request.method} ${request.url} ${JSON.stringify(request._data)}: ${word}`)
}

/** Sends a write that must get this refusal, or succeed if there is none. Gives the answer's body if it succeeded. */
export const send = async (game, kind, request, refusal?) => {
  const response = await request
  note(game, kind, request, wordFor(response))
  expect([kind, wordFor(response), response.body]).toEqual([kind, refusal || 'ok', response.body])
  return refusal ? null : response.body
}

/** Without `make_room`, a booking keeps its unit if it may, and otherwise gets one of the best rank. */
const expectBestUnit = (claim, options, unit) => {
  const own = options.filter((option) => option.unit === claim.booking.uses.at(-1)?.unit)
  const best = options.filter(({ rank }) => options.every((other) => rank <= other.rank))
  expect((own.length > 0 ? own : best).map((option) => option.unit.id)).toContain(unit.id)
}

/**
 * Sends a write that promises time on a unit. It must succeed exactly when the oracle finds room, and what the server
 * then arranges must pass the oracle's tests. Gives the booking's unit, or null, and follows the other bookings' moves.
 */
export const sendClaim = async (game, kind, request, { claim, makeRoom, refusal }) => {
  const { world } = game
  const options = plainOptions(world, claim)
  if (makeRoom ? !fits(world, claim) : options.length === 0) {
    return send(game, kind, request, refusal)
  }
  const answer = await send(game, kind, request)
  const shown = makeRoom ? await readBookings(game) : new Map()
  const unitIn = ({ car_unit_id }) => world.units.find(({ id }) => id === car_unit_id)
  const unit = unitIn(answer)
  const unitsFor = (hold) => [makeRoom ? unitIn(shown.get(hold.booking.id)) : hold.unit]
  const [placed] = arrangements(world, { ...claim, units: claim.units.filter((own) => own === unit) }, unitsFor)
  expect([kind, unit.id, placed ? 'passes both tests' : 'fails a test']).toEqual([kind, unit.id, 'passes both tests'])

  const moved = placed.slice(1).filter((hold) => hold.unit !== hold.was.unit)
  if (!makeRoom) {
    expectBestUnit(claim, options, unit)
  } else if (options.some((option) => option.caution === null) && claim.kind !== 'undo' && claim.kind !== 'swap') {
    expect(moved.map(({ booking }) => booking.id)).toEqual([])
  } else if (owesLoosePlan(world, claim)) {
    expect(hasTightPair(world, placed)).toBe(false)
  }
  for (const hold of moved) {
    hold.booking.uses = [promised(hold.unit)]
    game.seen.push(`${kind}: moved another`)
    game.diary.push(`  which moved ${hold.booking.id} to ${hold.unit.id}`)
  }
  game.diary.push(`  which gave ${answer.id} ${unit.id}`)
  return unit
}

/** A booking's state or dates have changed, so a change that was asked of it no longer stands. */
export const update = (booking, changes) => {
  const isOutdated = ['state', 'start', 'end'].some((field) => field in changes && changes[field] !== booking[field])
  if (isOutdated && booking.change?.state === 'pending') {
    booking.change.state = 'expired'
  }
  Object.assign(booking, changes)
}
