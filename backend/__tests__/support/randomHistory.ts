// Random steps of every kind that changes a figure. Each takes four numbers, from which it makes its choices.
import { randomUUID } from 'node:crypto'
import fc from 'fast-check'
import { createCar } from '../../../testing/world'
import { iso, openDesk, pick, QUARTER } from './historyDesk'
import { daysOf, shiftDay } from './naiveFleet'
import { DAY, HOUR, MINUTE } from './suite'

const WAITS = [0, 1234, 5 * MINUTE - 1, 5 * MINUTE, 20 * MINUTE, 40 * MINUTE, HOUR - 1, HOUR]
const WEIGHTS = {
  book: 20, upgrade: 3, reject: 9, ignore: 6, withdraw: 2, bookDirect: 6, bookPast: 4, cancel: 2, giveSubstitute: 2,
  newDates: 4, askForChange: 4, pickUp: 20, takeBack: 14, swap: 7, correct: 5, recordWhole: 4, undo: 4,
  wait: 8, toMidnight: 4, block: 4, endBlock: 2, override: 4, setPrice: 2, setTurnaround: 2,
  addUnit: 1, retireUnit: 1, addCar: 1, deleteCar: 1,
}

const choice = fc.noBias(fc.nat(9999))
const anyKind = fc.oneof(...Object.entries(WEIGHTS).map(([kind, weight]) => ({ weight, arbitrary: fc.constant(kind) })))

export const anyStep = fc.tuple(anyKind, choice, choice, choice, choice)

const timesOf = (booking) => ({ start: Date.parse(booking.start_at), end: Date.parse(booking.end_at) })

const act = (desk, kind, booking, action, body = {}, uses?) =>
  booking && desk.write(kind, desk.owner.post(`/bookings/${booking.id}/${action}`, body), uses)

const anyUnit = (desk, a, b) => pick(desk.liveCar(a).units, b)

const bookingSteps = (desk) => {
  const { server, ledger, liveCar, inState } = desk
  const spanFrom = (start, c) => {
    const end = c % 5 === 0 ? ledger.midnightAfter(start + c % 2 * DAY) : start + (1 + c % 70) * HOUR
    return { start_at: iso(start), end_at: iso(end) }
  }
  const quartersAhead = (count) => (Math.ceil(server.now() / QUARTER) + count) * QUARTER
  const request = async (a, b, c, wait = 0) => {
    const body = { id: randomUUID(), car_model_id: liveCar(a).id, renter_id: desk.renter.id, ...spanFrom(quartersAhead(b % 200), c) }
    const booking = await desk.write('request', server.marketplace.post('/marketplace/bookings', body))
    await desk.goTo(server.now() + pick(WAITS, wait))
    return booking
  }
  const enterDirect = (kind, start, a, c, d) => desk.write(kind, desk.owner.post('/bookings', {
    id: randomUUID(), car_model_id: liveCar(a).id, customer: { name: 'Pak Budi' }, make_room: true,
    total: pick([null, null, 0, 123_457], d), ...spanFrom(start, c),
  }))
  const anyLive = (a) => pick([...inState('accepted', 'start_at'), ...inState('picked_up', 'end_at')], a)

  return {
    book: async (a, b, c, d) => act(desk, 'accept', await request(a, b, c, d), 'accept', { make_room: a % 2 === 0 }),
    upgrade: async (a, b, c, d) =>
      act(desk, 'upgrade', await request(a, b, c), 'accept', { unit_id: anyUnit(desk, a + 1, d).id, substitute: true }),
    reject: async (a, b, c, d) => act(desk, 'reject', await request(a, b, c, d), 'reject', { reason: `Reason ${(a + b) % 7}` }),
    ignore: (a, b, c) => request(a, b, c),
    withdraw: async (a, b, c, d) => {
      const booking = await request(a, b, c, d)
      const withdrawn = booking && await desk.write('withdraw', server.marketplace.post(`/marketplace/bookings/${booking.id}/withdraw`))
      Object.assign(withdrawn ?? {}, { wasWithdrawn: true })
    },
    bookDirect: (a, b, c, d) => enterDirect('direct', quartersAhead(b % 200), a, c, d),
    bookPast: (a, b, c, d) => enterDirect('back-dated direct', quartersAhead(-(b % 1500)), a, c, d),
    cancel: (a) => act(desk, 'cancel', pick(inState('accepted', 'start_at'), a), 'cancel'),
    giveSubstitute: (a, b, c) => act(
      desk, 'substitute', pick(inState('accepted', 'start_at'), a), 'unit', { unit_id: anyUnit(desk, b, c).id, substitute: true },
    ),
    newDates: (a, b, c) => {
      const booking = anyLive(a)
      const end_at = booking && iso(Math.max(timesOf(booking).end, server.now()) + (b % 40 - 8) * HOUR)
      return act(desk, 'new dates', booking, 'dates', { end_at, make_room: c % 2 === 0 })
    },
    askForChange: async (a, b, c) => {
      const booking = anyLive(a)
      if (booking?.source === 'marketplace') {
        const end_at = iso(Math.max(timesOf(booking).end, server.now()) + (b % 60 - 10) * HOUR)
        const change = { id: randomUUID(), start_at: booking.start_at, end_at }
        await desk.attempt('change asked', server.marketplace.post(`/marketplace/bookings/${booking.id}/changes`, change), () => {})
        const answer = pick(['accept', 'accept', 'reject'], c)
        await act(desk, `change ${answer}ed`, booking, `changes/${change.id}/${answer}`)
      }
    },
  }
}

const handoverSteps = (desk) => {
  const { server, inState } = desk
  const withLast = (booking, change) => [...booking.uses.slice(0, -1), { ...booking.uses.at(-1), ...change }]
  const correct = (kind, booking, body, uses) =>
    desk.write(kind, desk.owner.patch(`/bookings/${booking.id}/handover`, body), uses)

  return {
    pickUp: async (a, b, c) => {
      const booking = inState('accepted', 'start_at').find((each) => timesOf(each).end > server.now())
      if (booking) {
        await desk.goTo(timesOf(booking).start + (a % 8 - 4) * QUARTER)
        const out = server.now() - pick([0, 0, 0, QUARTER], c)
        const uses = withLast(booking, { out, odometerOut: b })
        await act(desk, 'pickup', booking, 'pickup', { odometer_out: b, picked_up_at: iso(out) }, uses)
      }
    },
    takeBack: async (a, b, c) => {
      const [booking] = inState('picked_up', 'end_at')
      if (booking) {
        await desk.goTo(timesOf(booking).end + pick([-5 * DAY, -DAY, 0, 0, 3 * HOUR, DAY], a))
        const [back, odometerIn] = [server.now() - pick([0, 0, 14 * HOUR], c), booking.uses.at(-1).odometerOut + b]
        const body = { odometer_in: odometerIn, returned_at: iso(back) }
        await act(desk, 'return', booking, 'return', body, withLast(booking, { back, odometerIn }))
      }
    },
    swap: async (a, b, c, d) => {
      const booking = pick(inState('picked_up', 'end_at'), a)
      if (booking) {
        await desk.goTo(server.now() + pick([0, 5 * HOUR, DAY], a + b))
        const unit = anyUnit(desk, c, d)
        const odometerIn = booking.uses.at(-1).odometerOut + b
        const uses = [...withLast(booking, { back: server.now(), odometerIn }), { unitId: unit.id, out: server.now(), odometerOut: c }]
        const substitute = desk.liveCar(c).id !== booking.car_model_id
        const body = { unit_id: unit.id, odometer_in: odometerIn, odometer_out: c, substitute, make_room: true }
        await act(desk, substitute ? 'swap to another model' : 'swap', booking, 'swap', body, uses)
      }
    },
    correct: async (a, b, c, d) => {
      const booking = pick(inState('returned', 'returned_at'), a)
      if (booking) {
        const uses = booking.uses.map((use) => ({ ...use }))
        const hold = c % uses.length
        uses[hold].odometerIn = uses[hold].odometerOut + d
        uses[0].out += pick([0, 0, -QUARTER, QUARTER], d)
        uses.at(-1).back += (b % 60 - 40) * HOUR
        const times = { picked_up_at: iso(uses[0].out), returned_at: iso(uses.at(-1).back) }
        await correct('correction', booking, { hold, odometer_in: uses[hold].odometerIn, ...times }, uses)
      }
    },
    recordWhole: async (a, b, c) => {
      const booking = pick(inState('accepted', 'start_at').filter((each) => timesOf(each).end <= server.now()), a)
      if (booking) {
        const { start: out, end } = timesOf(booking)
        const back = Math.min(server.now(), end + pick([0, 2 * HOUR], c))
        const body = { picked_up_at: iso(out), returned_at: iso(back), odometer_out: b, odometer_in: b + c }
        await correct('whole rental', booking, body, withLast(booking, { out, back, odometerOut: b, odometerIn: b + c }))
      }
    },
    undo: async (a) => {
      const state = pick(['picked_up', 'returned', 'returned'], a)
      const booking = inState(state, `${state}_at`).at(-1)
      const uses = booking && withLast(booking, { back: undefined, odometerIn: undefined })
      await act(desk, `undo of ${state}`, booking, 'undo', { state }, uses)
    },
  }
}

const fleetSteps = (desk) => {
  const { ledger, liveCar, today, attempt } = desk
  const rangeOf = (b, c) => ({ from: shiftDay(today(), b % 3), to: shiftDay(today(), b % 3 + c % 4) })
  const retire = (unit) => (unit.retired ??= today())
  const addCar = async (a, b) => {
    const car = await createCar(desk.owner, { units: 1 + a % 3, daily_price: 50_000 + b * 137 })
    ledger.cars.push({ ...car, overrides: {}, units: car.units.map((unit) => ({ ...unit, added: today() })) })
  }

  return {
    addCar,
    block: (a, b, c, d) => {
      const [car, unit] = [liveCar(a), anyUnit(desk, a, d)]
      const block = { unit_id: unit.id, ...rangeOf(b, c) }
      const record = ({ id }) => ledger.blocks.push({ ...block, id, car, unit })
      return attempt('block', desk.owner.post(`/cars/${car.id}/blocks`, block), record)
    },
    endBlock: (a) => {
      const block = pick(ledger.blocks.filter(({ from, to, unit }) => to >= today() && to >= from && !unit.retired), a)
      const record = () => (block.to = shiftDay(today(), -1))
      return block && attempt('end of block', desk.owner.delete(`/cars/${block.car.id}/blocks/${block.id}`), record)
    },
    override: (a, b, c, d) => {
      const { from, to } = rangeOf(b, c)
      const open_units = pick([0, 1, 1, 2, null], d)
      const record = () => daysOf(from, to).forEach((date) => (liveCar(a).overrides[date] = open_units))
      return attempt('override', desk.owner.put(`/cars/${liveCar(a).id}/allotment`, { from, to, open_units }), record)
    },
    setPrice: (a, b, c, d) =>
      attempt('price', desk.owner.put(`/cars/${liveCar(a).id}/allotment`, { ...rangeOf(b, c), daily_price: 50_000 + d * 91 }), () => {}),
    setTurnaround: (a) => {
      const turnaround_minutes = pick([null, 60, 600], a)
      return attempt('turnaround', desk.owner.patch('/business', { turnaround_minutes }), () => (ledger.turnaround = turnaround_minutes))
    },
    addUnit: (a) => {
      const record = (unit) => liveCar(a).units.push({ ...unit, added: today() })
      return attempt('new unit', desk.owner.post(`/cars/${liveCar(a).id}/units`, { plate: `B ${randomUUID().slice(0, 8)} 1` }), record)
    },
    retireUnit: (a, b) => {
      const unit = anyUnit(desk, a, b)
      return attempt('retirement', desk.owner.patch(`/cars/${liveCar(a).id}/units/${unit.id}`, { status: 'retired' }), () => retire(unit))
    },
    deleteCar: async (a, b) => {
      const car = liveCar(a)
      for (const booking of desk.inState('accepted', 'start_at').filter(({ car_model_id }) => car_model_id === car.id)) {
        await act(desk, 'cancel', booking, 'cancel')
      }
      await attempt('deletion', desk.owner.delete(`/cars/${car.id}`), () => Object.assign(car, { deleted: true }).units.forEach(retire))
      await addCar(a, b)
    },
  }
}

/** A business with two models, and a way to `take` a step in it. */
export const startHistory = async (server, zone) => {
  const desk = await openDesk(server, zone)
  const steps = {
    ...bookingSteps(desk),
    ...handoverSteps(desk),
    ...fleetSteps(desk),
    wait: (a, b) => desk.goTo(server.now() + (a % 12 === 0 ? 6 * DAY : b % 600 * MINUTE)),
    toMidnight: (a) => desk.goTo(desk.ledger.midnightAfter(server.now()) - a % 2),
  }
  await steps.addCar(1, 3000)
  await steps.addCar(2, 5555)
  return Object.assign(desk, { take: ([kind, ...numbers]) => steps[kind](...numbers) })
}
