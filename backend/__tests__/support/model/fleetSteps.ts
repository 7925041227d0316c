// The steps that change the fleet, its settings, or the time.
import { randomUUID } from 'node:crypto'
import { ok } from '../../../../testing/client'
import { allHolds, daysAhead, isAtRisk, todayOf, unitsOf } from './holds'
import { send, someCar } from './moves'
import { DAY, daysFrom, HOUR, iso, plusDays } from './time'

const MOST_UNITS = 4
const DAYTIME = { from: '06:00', to: '22:00' }
const PAST_MIDNIGHT = { from: '08:00', to: '02:00' }

const someDays = ({ world, dice }) => {
  const from = plusDays(todayOf(world), dice.between(0, 4))
  return { from, to: plusDays(from, dice.pick([0, 0, 1, 2])) }
}

const someUnit = (game) => game.dice.pick(unitsOf(game.world, someCar(game)))

const atRiskIds = (world) => allHolds(world).filter((hold) => isAtRisk(world, hold)).map(({ booking }) => booking.id)

/** The preview must name the bookings that the block then puts at risk. */
const block = async (game, unit = someUnit(game), period = someDays(game)) => {
  const { world, dice, owner } = game
  const days = { ...period, ...dice.chance(10) && { to: undefined } }
  const body = { unit_id: unit.id, ...days }
  const before = atRiskIds(world)
  const preview = await ok(owner.get(`/cars/${unit.car.id}/block-preview`).query(body))
  const { id } = await send(game, 'block', owner.post(`/cars/${unit.car.id}/blocks`, body))
  world.blocks = [...world.blocks.filter((other) => other.id !== id), { id, unit, ...days }]
  expect(new Set([...before, ...preview.at_risk.map((booking) => booking.id)])).toEqual(new Set(atRiskIds(world)))
}

/** Blocks a unit on a day for which it is booked. */
const breakDown = async (game) => {
  const { world, dice } = game
  const hold = dice.pick(allHolds(world).filter(({ isLive, end }) => isLive && end > world.now))
  const day = hold && dice.pick(daysAhead(world, hold))
  await (hold && block(game, hold.unit, { from: day, to: day }))
}

const editBlock = async (game) => {
  const { world, dice, owner } = game
  const edited = dice.pick(world.blocks.filter(({ unit }) => !unit.isRetired))
  if (edited) {
    const days = someDays(game)
    await send(game, 'edit block', owner.patch(`/cars/${edited.unit.car.id}/blocks/${edited.id}`, days))
    Object.assign(edited, days)
  }
}

const endBlock = async (game) => {
  const { world, dice, owner } = game
  const ended = dice.pick(world.blocks)
  if (ended) {
    await send(game, 'end block', owner.delete(`/cars/${ended.unit.car.id}/blocks/${ended.id}`))
    world.blocks = world.blocks.filter((other) => other !== ended)
  }
}

const retire = async (game) => {
  const { world, owner } = game
  const unit = someUnit(game)
  if (unitsOf(world, unit.car).length > 1) {
    const isHeld = allHolds(world).some((hold) => hold.unit === unit && hold.isLive)
    const sent = owner.patch(`/cars/${unit.car.id}/units/${unit.id}`, { status: 'retired' })
    await send(game, 'retire', sent, isHeld && 'has_active_bookings')
    unit.isRetired = !isHeld
  }
}

const addUnit = async (game) => {
  const { world, owner } = game
  const car = someCar(game)
  if (unitsOf(world, car).length < MOST_UNITS) {
    const plate = `B 9 ${randomUUID().slice(0, 8)}`
    const { id } = await send(game, 'add unit', owner.post(`/cars/${car.id}/units`, { plate }))
    world.units.push({ id, car })
  }
}

/** Edits some days of one model or of all, and keeps what an undo would bring back. */
const editDays = (kind, someEdit) => async (game) => {
  const { world, dice, owner } = game
  const isFleetWide = dice.chance(25)
  const cars = isFleetWide ? world.cars : [someCar(game)]
  const days = someDays(game)
  const [body, changeOf] = someEdit(game, isFleetWide ? null : cars[0])
  const sent = owner.put(isFleetWide ? '/allotment' : `/cars/${cars[0].id}/allotment`, { ...days, ...body })
  const { edit_id } = await send(game, kind, sent)
  const replaced = cars.flatMap((car) => daysFrom(days.from, days.to).map((day) => ({ car, day, was: car.days[day] })))
  for (const { car, day, was } of replaced) {
    car.days[day] = { ...was, ...changeOf(car, was) }
  }
  world.lastEdit = { id: edit_id, at: world.now, replaced }
}

const someLimit = ({ world, dice }, car) => {
  const limit = dice.pick(car ? [null, 0, 1, 1, Math.min(2, unitsOf(world, car).length)] : [null, null, 0])
  const keep_closed = car !== null && dice.chance(30)
  return [{ open_units: limit, keep_closed }, (_, was) => ({ limit: keep_closed && was?.limit === 0 ? 0 : limit })]
}

const somePrice = ({ dice }, car) => {
  const percent = dice.pick([-15, 30, 33])
  const price = dice.pick([null, 123_455, 999_995])
  return car
    ? [{ daily_price: price }, () => ({ price })]
    : [{ price_percent: percent }, ({ daily_price }) => ({ price: Math.round(daily_price * (100 + percent) / 100) })]
}

const someMinimum = ({ dice }) => {
  const minDays = dice.pick([null, 2, 2, 3])
  return [{ min_days: minDays }, () => ({ minDays })]
}

const someHandover = ({ dice }) => {
  const handover = dice.chance(30)
  return [{ handover }, () => ({ handover })]
}

const undoEdit = async (game) => {
  const { world, owner } = game
  const { lastEdit } = world
  if (lastEdit && world.now < lastEdit.at + DAY) {
    await send(game, 'undo edit', owner.post(`/allotment/edits/${lastEdit.id}/undo`))
    for (const { car, day, was } of lastEdit.replaced.filter((cell) => cell.day >= todayOf(world))) {
      car.days[day] = was
    }
    world.lastEdit = null
  }
}

const basePrice = async (game) => {
  const car = someCar(game)
  car.daily_price = game.dice.pick([250_005, 300_000, 520_000])
  await send(game, 'base price', game.owner.patch(`/cars/${car.id}`, { daily_price: car.daily_price }))
}

const setting = (name, field, values) => async (game) => {
  game.world[name] = game.dice.pick(values)
  await send(game, name, game.owner.patch('/business', { [field]: game.world[name] }))
}

const moveClock = async ({ world, server, diary }, instant) => {
  world.now = Math.max(world.now, instant)
  await server.setClock(world.now)
  diary.push(`${iso(world.now)} has come`)
  world.blocks = world.blocks.filter(({ to = '9999' }) => to >= todayOf(world))
  for (const waiting of world.bookings.flatMap((booking) => [booking, booking.change ?? []].flat())) {
    if (['requested', 'pending'].includes(waiting.state) && world.now >= waiting.expiresAt) {
      waiting.state = 'expired'
    }
  }
}

/** Moves the clock a little, a lot, or to where something is about to turn. */
const wait = (game) => {
  const { world: { now, bookings, nextMidnight }, dice } = game
  const turns = bookings.filter(({ state }) => state === 'accepted' || state === 'picked_up')
    .flatMap(({ start, end }) => [start - HOUR, start, end])
  const nextTurn = Math.min(nextMidnight(now), ...turns.filter((turn) => turn > now))
  return moveClock(game, dice.pick([nextTurn, nextTurn, now + dice.hours(0.5, 1), now + dice.hours(2, 26)]))
}

export const fleetSteps = {
  wait,
  runLate: (game) => moveClock(game, game.focus.end + game.dice.hours(0, 6)),
  block: (game) => block(game),
  breakDown,
  editBlock,
  endBlock,
  retire,
  addUnit,
  override: editDays('override', someLimit),
  price: editDays('price', somePrice),
  minDays: editDays('minimum days', someMinimum),
  noHandover: editDays('no handover', someHandover),
  undoEdit,
  basePrice,
  turnaround: setting('turnaround', 'turnaround_minutes', [null, null, 0, 60, 180, 600, 1440]),
  notice: setting('notice', 'notice_minutes', [null, null, 0, 120, 720]),
  hours: setting('hours', 'handover_hours', [null, null, DAYTIME, PAST_MIDNIGHT]),
}
