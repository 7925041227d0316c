// Random operations through the real routes, each compared with a model that shares no code with the product.
import { randomUUID } from 'node:crypto'
import fc from 'fast-check'
import { ok } from '../../testing/client'
import { createCar, createOwner, createRenter } from '../../testing/world'
import { DAY, HOUR, outcome, serverForFile, tally } from './support/suite'

const server = serverForFile()

const pick = fc.nat(50)
const operation = fc.oneof(
  { weight: 8, arbitrary: fc.record({ kind: fc.constant('book'), inHours: fc.nat(60), hours: fc.integer({ min: 1, max: 50 }), makeRoom: fc.boolean() }) },
  { weight: 2, arbitrary: fc.record({ kind: fc.constant('acceptAgain'), pick, unit: pick }) },
  { weight: 4, arbitrary: fc.record({ kind: fc.constant('wait'), hours: fc.integer({ min: 1, max: 14 }) }) },
  { weight: 5, arbitrary: fc.record({ kind: fc.constant('pickup'), pick }) },
  { weight: 3, arbitrary: fc.record({ kind: fc.constantFrom('return', 'cancel', 'unit'), pick, unit: pick }) },
  { weight: 2, arbitrary: fc.record({ kind: fc.constantFrom('override', 'block'), inDays: fc.nat(3), days: fc.nat(1), unit: pick }) },
  { weight: 1, arbitrary: fc.record({ kind: fc.constant('retire'), unit: pick }) },
)

const modelOf = (zone, unitIds) => {
  const format = new Intl.DateTimeFormat('en-CA', { timeZone: zone })
  const model = { units: [...unitIds], bookings: [], blocks: [], overrides: {}, dayOf: (ms) => format.format(ms) }
  const today = () => model.dayOf(server.now())
  /** The whole hours that a booking holds; an overdue one holds on to the end of today. */
  model.hoursOf = ({ start, end, state }) => {
    const hours = []
    const overdue = state === 'picked_up' && end <= server.now()
    for (let hour = start; hour < end || (overdue && model.dayOf(hour) <= today()); hour += HOUR) {
      hours.push(hour)
    }
    return hours
  }
  model.daysOf = (booking) => [...new Set(model.hoursOf(booking).map(model.dayOf))].filter((day) => day >= today())
  model.live = () => model.bookings.filter(({ state }) => state === 'accepted' || state === 'picked_up')
  model.blocked = (unit, day) => model.blocks.some((block) => block.unit === unit && block.from <= day && day <= block.to)
  model.figures = (day) => {
    const booked = model.live().filter((booking) => model.daysOf(booking).includes(day))
    const inService = model.units.filter((unit) => !model.blocked(unit, day) || booked.some((booking) => booking.unit === unit && booking.state === 'picked_up'))
    const open = Math.min(model.overrides[day] ?? Infinity, inService.length)
    return { open, booked: booked.length, free: Math.max(0, open - booked.length) }
  }
  /** A car that left early is gone from now on. */
  const goneHours = (booking) => [...model.hoursOf(booking), ...booking.state === 'picked_up' ? [server.now()] : []]
  model.fits = (unit, booking) => model.units.includes(unit) && !model.daysOf(booking).some((day) => model.blocked(unit, day))
    && !model.live().some((other) => other !== booking && other.unit === unit && goneHours(other).some((hour) => booking.start <= hour && hour < booking.end))
  model.hasRoom = (booking) => model.daysOf(booking).every((day) => model.figures(day).free > 0)
  return model
}

const play = async (zone, start, operations, seen) => {
  await server.setClock(start)
  const owner = await createOwner(server, { time_zone: zone })
  const [car, renter] = [await createCar(owner, { units: 3 }), await createRenter(server)]
  const model = modelOf(zone, car.units.map((unit) => unit.id))
  const unitAt = (index) => car.units[index % 3].id
  const dayIn = (days) => new Date(Date.parse(model.dayOf(server.now())) + days * DAY).toISOString().slice(0, 10)
  const oneOf = (state, index) => model.bookings.filter((booking) => booking.state === state).find((_, place, all) => place === index % all.length)
  const answers = async (name, request, expected) => {
    expect([name, await outcome(request)]).toEqual([name, expected])
    seen.push(`${name} ${expected}`)
    return typeof expected === 'number'
  }

  const accept = async (booking, body) => {
    const hadRoom = model.hasRoom(booking)
    const plain = hadRoom && (body.unit_id ? [body.unit_id] : model.units).some((unit) => model.fits(unit, booking))
    const answer = await outcome(owner.post(`/bookings/${booking.id}/accept`, body))
    expect(plain ? [200] : body.make_room && hadRoom ? [200, 'no_unit_free'] : ['no_unit_free']).toContain(answer)
    seen.push(`accept ${answer}`)
    if (answer === 200) {
      booking.state = 'accepted'
      const { items } = await ok(owner.get('/bookings?state=accepted,picked_up&limit=200'))
      const placed = model.live().filter((live) => live.unit !== items.find(({ id }) => id === live.id).car_unit_id)
      placed.forEach((live) => (live.unit = items.find(({ id }) => id === live.id).car_unit_id))
      expect(placed.filter((live) => live.state !== 'accepted' || !model.fits(live.unit, live))).toEqual([])
      expect(placed.length > 1).toBe(!plain)
    }
  }

  const steps = {
    book: async ({ inHours, hours, makeRoom }) => {
      const booking = { id: randomUUID(), start: server.now() + inHours * HOUR, end: server.now() + (inHours + hours) * HOUR, state: 'requested' }
      const body = { id: booking.id, car_model_id: car.id, renter_id: renter.id, start_at: new Date(booking.start), end_at: new Date(booking.end) }
      const closed = model.daysOf(booking).some((day) => model.figures(day).open === 0)
      if (await answers('request', server.marketplace.post('/marketplace/bookings', body), closed ? 'no_unit_free' : 201)) {
        model.bookings.push(booking)
        await accept(booking, { make_room: makeRoom })
      }
    },
    acceptAgain: ({ pick: index, unit }) => oneOf('requested', index) && accept(oneOf('requested', index), { unit_id: unitAt(unit) }),
    wait: async ({ hours }) => {
      await server.advanceClock(hours * HOUR)
      model.bookings = model.bookings.filter(({ state }) => state !== 'requested')
    },
    pickup: async ({ pick: index }) => {
      const booking = model.live().find(({ state, start, end }) => state === 'accepted' && start - HOUR <= server.now() && server.now() < end) ?? oneOf('accepted', index)
      if (booking) {
        const unavailable = model.blocked(booking.unit, dayIn(0)) || model.live().some((other) => other.unit === booking.unit && other.state === 'picked_up')
        const expected = server.now() < booking.start - HOUR ? 'too_early' : server.now() >= booking.end ? 'too_late' : unavailable ? 'unit_unavailable' : 200
        if (await answers('pickup', owner.post(`/bookings/${booking.id}/pickup`, { odometer_out: 0 }), expected)) {
          booking.state = 'picked_up'
        }
      }
    },
    return: async ({ pick: index }) => {
      const booking = oneOf('picked_up', index)
      if (booking && await answers('return', owner.post(`/bookings/${booking.id}/return`, { odometer_in: 1 }), 200)) {
        booking.state = 'returned'
      }
    },
    cancel: async ({ pick: index }) => {
      const booking = oneOf('accepted', index)
      if (booking && await answers('cancel', owner.post(`/bookings/${booking.id}/cancel`), 200)) {
        booking.state = 'cancelled'
      }
    },
    unit: async ({ pick: index, unit }) => {
      const booking = oneOf('accepted', index)
      if (booking && await answers('unit', owner.post(`/bookings/${booking.id}/unit`, { unit_id: unitAt(unit) }), model.fits(unitAt(unit), booking) ? 200 : 'unit_unavailable')) {
        booking.unit = unitAt(unit)
      }
    },
    override: async ({ inDays, days, unit }) => {
      const open_units = unit % (model.units.length + 1)
      await ok(owner.put(`/cars/${car.id}/allotment`, { from: dayIn(inDays), to: dayIn(inDays + days), open_units }))
      Object.assign(model.overrides, { [dayIn(inDays)]: open_units, [dayIn(inDays + days)]: open_units })
    },
    block: async ({ inDays, days, unit }) => {
      const block = { unit: unitAt(unit), from: dayIn(inDays), to: dayIn(inDays + days) }
      if (model.units.includes(block.unit)) {
        await ok(owner.post(`/cars/${car.id}/blocks`, { unit_id: block.unit, from: block.from, to: block.to }))
        model.blocks.push(block)
      }
    },
    retire: async ({ unit }) => {
      const held = model.live().some((booking) => booking.unit === unitAt(unit))
      if (await answers('retire', owner.patch(`/cars/${car.id}/units/${unitAt(unit)}`, { status: 'retired' }), held ? 'has_active_bookings' : 200)) {
        model.units = model.units.filter((id) => id !== unitAt(unit))
      }
    },
  }

  for (const step of operations) {
    await steps[step.kind](step)
    const { days } = await ok(owner.get(`/cars/${car.id}/allotment?from=${dayIn(0)}&to=${dayIn(5)}`))
    expect(days).toMatchObject(days.map(({ date }) => model.figures(date)))
  }
}

it.each([
  ['Asia/Jakarta', '2027-03-30T09:00:00+07:00'],
  ['Europe/Berlin', '2027-10-29T09:00:00+02:00'],
  ['America/Santiago', '2027-09-03T09:00:00-04:00'],
])('in %s no unit is held twice, and no accept takes a day past its open count', async (zone, start) => {
  const seen = []
  await fc.assert(fc.asyncProperty(fc.array(operation, { minLength: 45, maxLength: 45 }), (operations) => play(zone, start, operations, seen)), { seed: zone.length, numRuns: 8, endOnFailure: true })
  expect(Object.keys(tally(seen))).toEqual(expect.arrayContaining(['accept 200', 'accept no_unit_free', 'pickup 200', 'return 200']))
}, 180_000)
