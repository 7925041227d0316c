// What the server must show after every step of a game.
import { ok } from '../../../../testing/client'
import { fits, plainOptions, unitClaim } from './fit'
import { bookedShare, carOf, figuresOf, holdsOf, isAtRisk, rivalsOf, todayOf } from './holds'
import { readBookings, timesOf } from './moves'
import { isUpgrade, linesOf, termsOf } from './selling'
import { daysFrom, iso, overlap, plusDays } from './time'

const isLive = ({ state }) => state === 'accepted' || state === 'picked_up'

/** The point of it all. The oracle's units and times are the server's, as `expectBookings` shows. */
const expectNoUnitTwice = (world) => {
  const unitOf = (booking) => booking.uses.at(-1).unit
  const live = world.bookings.filter((booking) => isLive(booking) && bookedShare(booking).start < booking.end)
  const promisedTwice = live.filter((a) =>
    live.some((b) => a !== b && unitOf(a) === unitOf(b) && overlap(bookedShare(a), bookedShare(b))))
  const outTwice = world.bookings.filter((booking) =>
    booking.uses.some((use) => use.outAt !== null && rivalsOf(world, booking, use).length > 0))
  const onRetired = live.filter((booking) => unitOf(booking).isRetired)
  expect([...promisedTwice, ...outTwice, ...onRetired].map(({ id }) => id)).toEqual([])
}

const viewOf = (world, booking) => {
  const { id, state, uses, bill, change } = booking
  const last = uses.at(-1)
  return {
    id,
    state,
    ...timesOf(booking),
    car_model_id: carOf(booking).id,
    requested_car_model_id: booking.requestedCar.id,
    ...last && { car_unit_id: last.unit.id, odometer_out: last.kmOut, odometer_in: last.kmIn },
    picked_up_at: iso(uses[0]?.outAt ?? null),
    returned_at: iso(last?.backAt ?? null),
    total: bill.total,
    platform_fee: bill.fee,
    price: { lines: linesOf(bill), driver_price: booking.driverPrice },
    change: change && { id: change.id, state: change.state, total: change.bill.total, platform_fee: change.bill.fee },
    overdue: holdsOf(world, booking).some((hold) => hold.isOverdue),
    at_risk: holdsOf(world, booking).some((hold) => isAtRisk(world, hold)),
  }
}

const expectBookings = async (game) => {
  const { world } = game
  const shown = await readBookings(game)
  const views = world.bookings.map((booking) => viewOf(world, booking))
  expect(shown.size).toBe(views.length)
  expect(views.map(({ id }) => shown.get(id))).toMatchObject(views)
}

const expectCalendars = async ({ world, dice, owner }) => {
  const from = plusDays(todayOf(world), dice.pick([0, 0, 0, 1, 2]))
  const range = { from, to: plusDays(from, dice.pick([0, 6, 6])) }
  const daysOf = (car) =>
    daysFrom(range.from, range.to).map((date) => ({ date, ...figuresOf(world, car, date), ...termsOf(car, date) }))
  const { cars } = await ok(owner.get('/allotment').query(range))
  const shownFor = (car) => cars.find((row) => row.car_model_id === car.id).days
  expect(world.cars.map(shownFor)).toMatchObject(world.cars.map(daysOf))
}

/** The same units with the same cautions, best first. */
export const expectOptions = (world, claim, shown) => {
  const options = plainOptions(world, claim)
  const ranks = shown.map(({ id }) => options.find(({ unit }) => unit.id === id)?.rank)
  expect(Object.fromEntries(shown.map(({ id, caution }) => [id, caution])))
    .toEqual(Object.fromEntries(options.map(({ unit, caution }) => [unit.id, caution])))
  expect(ranks).toEqual(ranks.toSorted())
}

const expectSubstitutes = async ({ world, owner }, booking) => {
  const { items } = await ok(owner.get(`/bookings/${booking.id}/substitutes`))
  const withRoom = world.cars
    .filter((car) => car !== carOf(booking) && plainOptions(world, unitClaim(world, booking, car)).length > 0)
  expect(Object.fromEntries(items.map((item) => [item.car_model_id, item.upgrade])))
    .toEqual(Object.fromEntries(withRoom.map((car) => [car.id, isUpgrade(car, booking.requestedCar)])))
}

const expectDetail = async (game, booking) => {
  const { world, owner, seen } = game
  const detail = await ok(owner.get(`/bookings/${booking.id}`))
  expect(detail.holds).toMatchObject(holdsOf(world, booking).map(({ unit, start, end, position }) => ({
    car_unit_id: unit.id,
    from: iso(start),
    to: iso(end),
    odometer_out: booking.uses[position].kmOut,
    odometer_in: booking.uses[position].kmIn,
  })))
  const isAnswerable = booking.state === 'requested' && booking.end > world.now
  if (isAnswerable || isLive(booking)) {
    const claim = unitClaim(world, booking)
    expectOptions(world, claim, detail.unit_options)
    seen.push(...detail.unit_options.map(({ caution }) => `caution: ${caution}`))
    if (booking.state !== 'accepted' || detail.at_risk) {
      expect(detail.unit_options.length + detail.moves.length > 0).toBe(fits(world, claim))
    }
    await expectSubstitutes(game, booking)
  }
}

/** `touched` is the booking that the step was about, if any. */
export const expectAgreement = async (game, touched) => {
  const { world, dice } = game
  const inspected = dice.chance(50) && touched ? touched : dice.pick(world.bookings.filter(isLive))
  await Promise.all([expectBookings(game), expectCalendars(game), inspected && expectDetail(game, inspected)])
  expectNoUnitTwice(world)
}

/** Earnings go to the day of the return and to the last unit's model. */
export const expectEarnings = async ({ world, dice, owner }) => {
  const from = plusDays(todayOf(world), -dice.pick([0, 1, 2, 20, 20]))
  const car = dice.pick([undefined, undefined, ...world.cars])
  const earning = world.bookings.filter((booking) => booking.state === 'returned'
    && world.dayOf(booking.uses.at(-1).backAt) >= from && (!car || carOf(booking) === car))
  const netOf = (source?) => earning.filter((booking) => !source || booking.source === source)
    .reduce((sum, { bill }) => sum + bill.total - bill.fee, 0)
  expect(await ok(owner.get('/stats').query({ from, to: todayOf(world), car_model_id: car?.id }))).toMatchObject({
    earnings: netOf(),
    by_source: { marketplace: { earnings: netOf('marketplace') }, direct: { earnings: netOf('direct') } },
  })
}

/** A withdrawal counts against nobody, and an undone return is no rental. */
export const expectRenterCounts = async ({ world, owner, renter }) => {
  const own = world.bookings.filter(({ source }) => source === 'marketplace')
  if (own.length > 0) {
    expect(await ok(owner.get(`/renters/${renter.id}`))).toMatchObject({
      completed_count: own.filter(({ state }) => state === 'returned').length,
      cancel_count: own.filter(({ endedBy }) => endedBy === 'renter cancel').length,
    })
  }
}
