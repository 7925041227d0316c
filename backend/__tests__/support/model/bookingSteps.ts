// The steps that make a booking, answer it, or give it another unit.
import { randomUUID } from 'node:crypto'
import { ok } from '../../../../testing/client'
import { expectOptions } from './checks'
import { fits, isOwnUnitTaken, needsMoves, unitClaim } from './fit'
import { carOf, holdsOf, isAtRisk, unitsOf } from './holds'
import { act, promised, send, sendClaim, someBooking, someCar, someSpan, timesOf, update } from './moves'
import { billFor, brokenRules, isUpgrade, linesOf, meetsClosedDay } from './selling'
import { HOUR } from './time'

const draft = (world, car, span, { source = 'marketplace', withDriver = false } = {}) => {
  const booking = { id: randomUUID(), source, requestedCar: car, driverPrice: withDriver ? car.driver_price : 0 }
  return { ...booking, ...span, agreed: span, uses: [], bill: billFor(world, booking, span), change: null }
}

/** How the marketplace is refused before the stock is looked at, if it is. */
export const sellingRefusal = (world, { stockCar, termsCar = stockCar, span, present }) => {
  if (meetsClosedDay(world, stockCar, span, present)) {
    return 'no_unit_free'
  }
  return brokenRules(world, termsCar, span, present).length > 0 ? 'not_bookable' : null
}

const quoteOf = ({ bill }) => ({ total: bill.total, days: Object.keys(bill.prices).length, lines: linesOf(bill) })

const expectSearch = async ({ world, server, city }, span) => {
  const offered = world.cars.map((car) => draft(world, car, span)).filter((booking) =>
    !sellingRefusal(world, { stockCar: booking.requestedCar, span }) && fits(world, unitClaim(world, booking)))
  const { items } = await ok(server.marketplace.get('/marketplace/cars').query({ city, ...timesOf(span) }))
  expect(Object.fromEntries(items.map(({ id, quote }) => [id, quote])))
    .toEqual(Object.fromEntries(offered.map((booking) => [booking.requestedCar.id, quoteOf(booking)])))
}

/** A renter searches, gets a quote and asks, and the three must agree. */
const request = async (game, car = someCar(game), span = someSpan(game)) => {
  const { world, dice, server: { marketplace } } = game
  const with_driver = dice.chance(20)
  const booking = draft(world, car, span, { withDriver: with_driver })
  const refusal = sellingRefusal(world, { stockCar: car, span })
  const asked = { ...timesOf(span), with_driver }
  game.diary.push(`  a search for ${JSON.stringify(asked)}`)
  await expectSearch(game, span)

  const { body: quote } = await marketplace.get(`/marketplace/cars/${car.id}/quote`).query(asked)
  const available = fits(world, unitClaim(world, booking))
  expect(quote).toMatchObject(refusal ? { code: refusal } : { ...quoteOf(booking), available })
  if (refusal === 'not_bookable') {
    expect(brokenRules(world, car, span)).toContain(quote.details.cause)
    game.seen.push(`quote: ${quote.details.cause}`)
  }

  const isStale = dice.chance(5)
  const expected_total = booking.bill.total + Number(isStale)
  const body = { id: booking.id, car_model_id: car.id, renter_id: game.renter.id, expected_total, ...asked }
  const sent = marketplace.post('/marketplace/bookings', body)
  if (await send(game, 'request', sent, refusal ?? (isStale && 'price_changed'))) {
    world.bookings.push(Object.assign(booking, { state: 'requested', expiresAt: world.now + HOUR }))
    return booking
  }
}

/** One of the ways to ask for a unit: its name, its body and its claim. */
export const someChoice = ({ world, dice }, booking, ways, units = world.units) => {
  const way = dice.weighted(ways)
  const isNamed = way === 'named' || way === 'substitute'
  const unit = dice.pick(units.filter(({ car }) => (car === carOf(booking)) !== (way === 'substitute')))
  const claim = unitClaim(world, booking, isNamed ? unit.car : undefined)
  return {
    way,
    unit: isNamed ? unit : undefined,
    body: isNamed ? { unit_id: unit.id, substitute: way === 'substitute' } : { make_room: way === 'make_room' },
    claim: isNamed ? { ...claim, units: claim.units.filter((other) => other === unit) } : claim,
  }
}

const ACCEPTS = { plain: 2, named: 4, make_room: 4, substitute: 2 }

const accept = async (game, booking = someBooking(game, ['requested']), ways = ACCEPTS, units?) => {
  const { world } = game
  if (!booking) {
    return
  }
  const { way, body, claim } = someChoice(game, booking, ways, units)
  const [kind, sent] = [`accept ${way}`, act(game, booking, 'accept', body)]
  if (booking.end <= world.now || !isUpgrade(claim.car, booking.requestedCar)) {
    await send(game, kind, sent, booking.end <= world.now ? 'too_late' : 'invalid')
    return
  }
  const unit = await sendClaim(game, kind, sent, { claim, makeRoom: body.make_room, refusal: 'no_unit_free' })
  if (unit) {
    update(booking, { state: 'accepted', uses: [promised(unit)] })
  }
}

const expectAvailability = async ({ world, owner }, span) => {
  const { items } = await ok(owner.get('/availability').query(timesOf(span)))
  for (const car of world.cars) {
    const booking = draft(world, car, span, { source: 'direct' })
    const claim = unitClaim(world, booking)
    const item = items.find(({ car_model_id }) => car_model_id === car.id)
    expect([car.id, item?.total]).toEqual([car.id, fits(world, claim) ? booking.bill.total : undefined])
    expectOptions(world, claim, item?.unit_options ?? [])
    expect(item?.needs_moves).toBe(item && item.unit_options.length === 0)
  }
}

const DIRECTS = { plain: 2, named: 3, make_room: 3 }

const direct = async (game, { car = someCar(game), span = someSpan(game), ways = DIRECTS, units } = {}) => {
  const { world, dice, owner } = game
  const with_driver = dice.chance(20)
  const booking = draft(world, car, span, { source: 'direct', withDriver: with_driver })
  game.diary.push(`  availability for ${JSON.stringify(timesOf(span))}`)
  await expectAvailability(game, span)

  const { way, body, claim } = someChoice(game, booking, ways, units)
  const total = dice.chance(25) ? dice.pick([0, 100_000, 2_000_000]) : undefined
  const sent = owner.post('/bookings', {
    id: booking.id, car_model_id: car.id, customer: { name: 'Budi' }, with_driver, total, ...timesOf(span), ...body,
  })
  const kind = span.start < world.now ? 'direct back-dated' : `direct ${way}`
  const unit = await sendClaim(game, kind, sent, { claim, makeRoom: body.make_room, refusal: 'no_unit_free' })
  if (unit) {
    booking.bill.total = total ?? booking.bill.total
    world.bookings.push(Object.assign(booking, { state: 'accepted', uses: [promised(unit)] }))
  }
  return unit && booking
}

const book = async (game, { car, span, ways, units } = {}) => {
  const booking = await request(game, car, span)
  await (booking && accept(game, booking, ways, units))
  return booking
}

const BY_SOURCE = { marketplace: book, direct }

const someSource = ({ dice }) => dice.pick(['marketplace', 'direct'])

/** Chance alone seldom asks for a time that fits only if other bookings move, so this looks for one. */
const spanNeedingMoves = (game, source) => {
  const { world } = game
  const isSqueeze = (span) => needsMoves(world, unitClaim(world, draft(world, world.cars[0], span, { source })))
  return Array.from({ length: 25 }, () => someSpan(game)).find(isSqueeze) ?? someSpan(game)
}

const changeUnit = async (game, booking, ways) => {
  const { way, unit: named, body, claim } = someChoice(game, booking, ways)
  const kind = claim.kind === 'rescue' ? 'rescue' : `unit ${way}`
  const makeRoom = body.make_room ?? game.dice.chance(40)
  const sent = act(game, booking, 'unit', { ...body, make_room: makeRoom })
  if (named === booking.uses[0].unit) {
    await send(game, 'unit unchanged', sent, isOwnUnitTaken(game.world, booking) && 'unit_unavailable')
    return booking
  }
  const unit = await sendClaim(game, kind, sent, { claim, makeRoom, refusal: 'unit_unavailable' })
  booking.uses = [promised(unit ?? booking.uses[0].unit)]
  return booking
}

/** Ends a booking, which is mostly in the state for it. */
const ending = (kind, from, to, sendOf) => async (game) => {
  const strays = game.dice.chance(15) ? ['requested', 'accepted', 'picked_up', 'returned', 'expired', 'rejected'] : []
  const isKnown = (booking) => kind === 'reject' || kind === 'cancel' || booking.source === 'marketplace'
  const booking = someBooking(game, [from, ...strays], isKnown)
  const refusal = booking && (isKnown(booking) ? booking.state !== from && 'already_handled' : 'not_found')
  if (booking && await send(game, kind, sendOf(game, booking), refusal)) {
    update(booking, { state: to, endedBy: kind, lastUnit: booking.uses[0]?.unit, uses: [] })
  }
  return booking
}

const asRenter = (action) => ({ server }, { id }) => server.marketplace.post(`/marketplace/bookings/${id}/${action}`)

export const bookingSteps = {
  request: (game) => request(game),
  accept: (game) => accept(game),
  book: (game) => book(game),
  squeezeIn: (game) => {
    const source = someSource(game)
    const asked = { car: game.world.cars[0], span: spanNeedingMoves(game, source), ways: { plain: 1, make_room: 5 } }
    return BY_SOURCE[source](game, asked)
  },
  rentNow: (game) => {
    const start = game.world.now + game.dice.hours(0, 1)
    const span = { start, end: start + game.dice.hours(2, 50) }
    return BY_SOURCE[someSource(game)](game, { span, ways: { make_room: 1 } })
  },
  /** Books the story's unit for a time after its renter has brought it back, or should have. */
  reuseUnit: (game) => {
    const { world, dice, focus } = game
    const { unit, backAt } = focus.uses.at(-1)
    const start = Math.max(world.now, backAt ?? focus.end) + dice.hours(0, 20)
    const span = { start, end: start + dice.hours(2, 40) }
    return BY_SOURCE[someSource(game)](game, { car: unit.car, span, ways: { named: 1 }, units: [unit] })
  },
  direct: (game) => direct(game),
  backDatedDirect: (game) => direct(game, { span: someSpan(game, game.world.now - game.dice.hours(1, 60)) }),
  changeUnit: (game) => {
    const booking = someBooking(game, ['accepted'])
    return booking && changeUnit(game, booking, { named: 3, make_room: 2, substitute: 2 })
  },
  rescue: (game) => {
    const { world, dice } = game
    const atRisk = world.bookings.filter((booking) => holdsOf(world, booking).some((hold) => isAtRisk(world, hold)))
    const booking = dice.pick(atRisk.filter((other) => unitsOf(world, carOf(other)).length > 1))
    return booking && changeUnit(game, booking, { make_room: 1 })
  },
  reject: ending('reject', 'requested', 'rejected', (game, booking) => act(game, booking, 'reject', { reason: 'No' })),
  withdraw: ending('withdraw', 'requested', 'cancelled', asRenter('withdraw')),
  cancel: ending('cancel', 'accepted', 'cancelled', (game, booking) => act(game, booking, 'cancel')),
  renterCancel: ending('renter cancel', 'accepted', 'cancelled', asRenter('cancel')),
}
