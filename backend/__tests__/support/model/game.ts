// One game: a new business, and a seeded run of steps through the real routes, with the oracle beside it.
import { randomUUID } from 'node:crypto'
import { createCar, createOwner, createRenter } from '../../../../testing/world'
import { bookingSteps } from './bookingSteps'
import { expectAgreement, expectEarnings, expectRenterCounts } from './checks'
import { dateSteps } from './dateSteps'
import { diceOf } from './dice'
import { fleetSteps } from './fleetSteps'
import { handoverSteps } from './handoverSteps'
import { calendarOf } from './time'

const STEPS = { ...bookingSteps, ...handoverSteps, ...dateSteps, ...fleetSteps }

/**
 * How often each story is drawn. Most are one step. A longer one leads to a state that chance seldom reaches: its steps
 * keep to the booking of its first, and it ends early if `rentNow` finds no unit.
 */
const STORIES = {
  wait: 14, book: 10, squeezeIn: 5, request: 3, accept: 2, direct: 4, backDatedDirect: 4, changeUnit: 4, rescue: 3,
  reject: 1, withdraw: 1, cancel: 1, renterCancel: 1,
  pickUp: 5, backDatedPickUp: 4, takeBack: 3, backDatedTakeBack: 2, swap: 4, correct: 4, recordWhole: 4,
  undoPickup: 2, undoReturn: 3, widen: 3, redate: 3, askChange: 5, answerChange: 2,
  block: 1, editBlock: 2, endBlock: 2, retire: 1, addUnit: 1, override: 3, undoEdit: 1,
  price: 2, minDays: 1, noHandover: 1, basePrice: 1, turnaround: 1, notice: 1, hours: 1,
  'request reject': 1,
  'request withdraw': 1,
  'breakDown rescue': 3,
  'rentNow pickUp swap': 1,
  'rentNow pickUp takeBack reuseUnit undoReturn': 3,
  'rentNow pickUp reuseUnit runLate rescue': 2,
  'rentNow pickUp wait takeBack reuseUnit wait pickUp correct': 1,
}

/** The steps that fill the fleet before anything else happens to it. */
const OPENING = ['turnaround', 'price', 'book', 'direct', 'book', 'book', 'direct', 'book']

const STORIES_PER_GAME = 60

/** The one that most bookings ask for, an upgrade of it, and a lesser one. */
const CARS = [
  { units: 3, seats: 5, transmission: 'automatic', daily_price: 300_000, driver_price: 150_000 },
  { units: 2, seats: 7, transmission: 'automatic', daily_price: 450_005, driver_price: 200_000 },
  { units: 1, seats: 7, transmission: 'manual', daily_price: 400_000, driver_price: 100_000 },
]

const openGame = async (server, { zone, start, seed, seen }) => {
  await server.setClock(start)
  const city = randomUUID()
  const owner = await createOwner(server, { time_zone: zone, city })
  await owner.patch('/me', { notifications: { request_emails: false } }).expect(200)
  const world = {
    ...calendarOf(zone),
    now: server.now(),
    turnaround: null,
    notice: null,
    hours: null,
    cars: [],
    units: [],
    blocks: [],
    bookings: [],
  }
  for (const fields of CARS) {
    const { id, units } = await createCar(owner, fields)
    const car = { ...fields, id, days: {} }
    world.cars.push(car)
    world.units.push(...units.map((unit) => ({ id: unit.id, car })))
  }
  return { server, owner, city, world, seen, renter: await createRenter(server), dice: diceOf(seed), diary: [] }
}

/** With short names for ids, which a reader can tell apart. */
const legible = (text, { cars, units, bookings }) => [
  ...cars.map(({ id }, index) => [id, `car${index}`]),
  ...units.map(({ id, car }, index) => [id, `car${cars.indexOf(car)}.unit${index}`]),
  ...bookings.map(({ id }, index) => [id, `booking${index}`]),
].reduce((named, [id, name]) => named.replaceAll(id, name), text)

const tell = async (game, story) => {
  game.focus = null
  for (const step of story.split(' ')) {
    const written = game.diary.length
    const touched = await STEPS[step](game)
    if (game.diary.length > written) {
      await expectAgreement(game, touched)
    }
    if (touched?.uses.some((use) => use.outAt !== null)) {
      await expectEarnings(game)
    }
    game.focus ??= touched
    if (step === 'rentNow' && !touched?.uses.length) {
      return
    }
  }
}

/** Adds each write's kind and outcome to `seen`. A failure lists the writes that led to it. */
export const play = async (server, options) => {
  const game = await openGame(server, options)
  try {
    for (let count = 0; count < STORIES_PER_GAME; count += 1) {
      await tell(game, OPENING[count] ?? game.dice.weighted(STORIES))
    }
    await expectRenterCounts(game)
  } catch (error) {
    const report = [`Seed ${options.seed}, in ${options.zone}:`, ...game.diary, '', error.stack].join('\n')
    throw new Error(legible(report, game.world), { cause: error })
  }
}
