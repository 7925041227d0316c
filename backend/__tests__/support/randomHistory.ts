// Plays random steps through the real routes, and writes down those that the server took.
import { randomUUID } from 'node:crypto'
import fc from 'fast-check'
import { createCar, createOwner, createRenter, signInAgain } from '../../../testing/world'
import { localTimeIn, shiftDay } from './naiveStats'
import { DAY, HOUR, MINUTE } from './suite'

const QUARTER = 15 * MINUTE
const WAITS = [0, 1234, 5 * MINUTE - 1, 5 * MINUTE, 20 * MINUTE, 40 * MINUTE, HOUR - 1, HOUR]
const WEIGHTS = {
  book: 22, reject: 7, ignore: 6, pickUp: 18, takeBack: 14, cancel: 2, wait: 10, toMidnight: 4,
  block: 4, endBlock: 2, override: 4, addUnit: 1, retireUnit: 1, addCar: 1, deleteCar: 1,
}

const choice = fc.noBias(fc.nat(9999))

/** A kind of step, and the numbers from which it makes its choices. */
export const anyStep = fc.tuple(fc.oneof(...Object.entries(WEIGHTS).map(([kind, weight]) => ({ weight, arbitrary: fc.constant(kind) }))), choice, choice, choice, choice)

export const startHistory = async (server, time_zone) => {
  let owner = await createOwner(server, { time_zone })
  let signedInAt = server.now()
  const renter = await createRenter(server)
  const ledger = { localTime: localTimeIn(time_zone), cars: [], blocks: [], bookings: new Map() }
  const today = () => ledger.localTime(server.now()).slice(0, 10)
  const pick = (items, number) => items[number % items.length]
  const liveCar = (number) => pick(ledger.cars.filter((car) => !car.deleted), number)
  const earliest = (state, by) => [...ledger.bookings.values()].filter((booking) => booking.state === state).sort((a, b) => Date.parse(a[by]) - Date.parse(b[by]))
  const midnightAfter = (instant) => {
    let next = (Math.floor(instant / QUARTER) + 1) * QUARTER
    while (ledger.localTime(next).slice(0, 10) === ledger.localTime(instant).slice(0, 10)) {
      next += QUARTER
    }
    return next
  }

  /** A rule may refuse a random step; nothing else may go wrong. */
  const attempt = async (request, record) => {
    const { status, body } = await request
    expect([200, 201, 204, 409, 422]).toContain(status)
    return status < 300 ? record(body) ?? body : undefined
  }
  const noteBooking = (booking) => void ledger.bookings.set(booking.id, booking)
  const act = (booking, action, body = {}) => booking && attempt(owner.post(`/bookings/${booking.id}/${action}`, body), noteBooking)
  const goTo = async (instant) => {
    await server.setClock(Math.max(instant, server.now()))
    if (server.now() - signedInAt > 25 * DAY) {
      [owner, signedInAt] = [await signInAgain(server, owner), server.now()]
    }
  }
  const request = async (a, b, c, wait = 0) => {
    const start = (Math.ceil(server.now() / QUARTER) + b % 200) * QUARTER
    const end = c % 5 === 0 ? midnightAfter(start + c % 2 * DAY) : start + (1 + c % 70) * HOUR
    const booking = await attempt(server.marketplace.post('/marketplace/bookings', {
      id: randomUUID(), car_model_id: liveCar(a).id, renter_id: renter.id, start_at: new Date(start).toISOString(), end_at: new Date(end).toISOString(),
    }), noteBooking)
    await goTo(server.now() + pick(WAITS, wait))
    return booking
  }
  const rangeOf = (b, c) => ({ from: shiftDay(today(), b % 3), to: shiftDay(today(), b % 3 + c % 4) })

  const steps = {
    book: async (a, b, c, d) => act(await request(a, b, c, d), 'accept'),
    reject: async (a, b, c, d) => act(await request(a, b, c, d), 'reject', { reason: `Reason ${(a + b) % 7}` }),
    ignore: (a, b, c) => request(a, b, c),
    pickUp: async (a, b) => {
      const [booking] = earliest('accepted', 'start_at').filter(({ end_at }) => Date.parse(end_at) > server.now())
      await goTo(booking ? Date.parse(booking.start_at) + (a % 8 - 4) * QUARTER : 0)
      await act(booking, 'pickup', { odometer_out: b })
    },
    takeBack: async (a, b) => {
      const [booking] = earliest('picked_up', 'end_at')
      await goTo(booking ? Date.parse(booking.end_at) + pick([-5 * DAY, -DAY, 0, 0, 3 * HOUR, DAY], a) : 0)
      await act(booking, 'return', { odometer_in: booking?.odometer_out + b })
    },
    cancel: (a) => act(pick(earliest('accepted', 'start_at'), a), 'cancel'),
    wait: (a, b) => goTo(server.now() + (a % 12 === 0 ? 6 * DAY : b % 600 * MINUTE)),
    toMidnight: (a) => goTo(midnightAfter(server.now()) - a % 2),
    block: (a, b, c, d) => {
      const block = { unit_id: pick(liveCar(a).units, d).id, ...rangeOf(b, c) }
      return attempt(owner.post(`/cars/${liveCar(a).id}/blocks`, block), ({ id }) => ledger.blocks.push({ ...block, id, car: liveCar(a) }))
    },
    endBlock: (a) => {
      const block = pick(ledger.blocks.filter(({ from, to, car, unit_id }) => to >= today() && to >= from && !car.units.find(({ id }) => id === unit_id).retired), a)
      return block && attempt(owner.delete(`/cars/${block.car.id}/blocks/${block.id}`), () => (block.to = shiftDay(today(), -1)))
    },
    override: (a, b, c, d) => {
      const { from, to } = rangeOf(b, c)
      const open_units = pick([0, 1, 1, 2, null], d)
      return attempt(owner.put(`/cars/${liveCar(a).id}/allotment`, { from, to, open_units }), () => {
        for (let date = from; date <= to; date = shiftDay(date, 1)) {
          liveCar(a).overrides[date] = open_units
        }
      })
    },
    addUnit: (a) => attempt(owner.post(`/cars/${liveCar(a).id}/units`, { plate: randomUUID().slice(0, 8) }), (unit) => liveCar(a).units.push({ ...unit, added: today() })),
    retireUnit: (a, b) => {
      const unit = pick(liveCar(a).units, b)
      return attempt(owner.patch(`/cars/${liveCar(a).id}/units/${unit.id}`, { status: 'retired' }), () => (unit.retired ??= today()))
    },
    addCar: async (a, b) => {
      const car = await createCar(owner, { units: 1 + a % 3, daily_price: 50_000 + b * 137 })
      ledger.cars.push({ ...car, overrides: {}, units: car.units.map((unit) => ({ ...unit, added: today() })) })
    },
    deleteCar: async (a, b) => {
      const car = liveCar(a)
      for (const booking of earliest('accepted', 'start_at').filter(({ car_model_id }) => car_model_id === car.id)) {
        await act(booking, 'cancel')
      }
      await attempt(owner.delete(`/cars/${car.id}`), () => Object.assign(car, { deleted: true }).units.forEach((unit) => (unit.retired ??= today())))
      await steps.addCar(a, b)
    },
  }

  await steps.addCar(1, 3000)
  await steps.addCar(2, 5555)
  return { ledger, today, get: (path) => owner.get(path), take: ([kind, ...numbers]) => steps[kind](...numbers) }
}
