import { randomUUID } from 'node:crypto'
import { ok } from '../../testing/client'
import { at, day } from '../../testing/days'
import { CUSTOMER, directBody, directBooking } from '../../testing/direct'
import {
  acceptedBooking, completedBooking, createCar, createOwner, createStaff, requestBooking,
} from '../../testing/world'
import { watchRows } from './support/everyRoute'
import { faultedFields, outcome, serverForFile, tally } from './support/suite'

const server = serverForFile()

const withCar = async (fields = {}, business = {}) => {
  const owner = await createOwner(server, business)
  return { owner, car: await createCar(owner, { daily_price: 300_000, ...fields }) }
}

const enter = (member, ...rental) => member.post('/bookings', directBody(...rental))

const available = async (member, start_at, end_at) =>
  (await ok(member.get('/availability').query({ start_at, end_at }))).items

/** Each of two units has one of the days 1 and 2, so neither can take both. */
const splitFleet = async () => {
  const { owner, car } = await withCar({ units: 2 })
  const book = (offset, unit) =>
    acceptedBooking(server, owner, car, at(offset), at(offset, '18:00'), { unit_id: unit.id })
  return { owner, car, others: [await book(1, car.units[0]), await book(2, car.units[1])] }
}

describe('a direct booking', () => {
  it('starts as accepted at the list price, with no fee and no chat, and takes stock', async () => {
    const { owner, car } = await withCar({ driver_price: 100_000 })
    await ok(owner.put(`/cars/${car.id}/allotment`, { from: day(2), to: day(2), daily_price: 500_000 }))
    const { body } = await enter(owner, car, at(1), at(3), { with_driver: true, notes: 'Paid half' }).expect(201)

    expect(body).toMatchObject({
      state: 'accepted', source: 'direct', total: 1_000_000, platform_fee: 0, conversation_id: null, notes: 'Paid half',
      car_unit_id: car.units[0].id, responded_at: null, renter: { id: body.renter_id, display_name: CUSTOMER.name },
    })
    expect(body.price.lines.map((line) => line.daily_price)).toEqual([300_000, 500_000])
    const detail = await ok(owner.get(`/bookings/${body.id}`))
    expect(detail.events).toEqual([expect.objectContaining({ kind: 'accepted', user_email: owner.email })])
    expect((await ok(owner.get('/conversations'))).items).toEqual([])
    const request = await requestBooking(server, car, at(2), at(4))
    expect(await outcome(owner.post(`/bookings/${request.id}/accept`))).toBe('no_unit_free')
  })

  it('earns its whole total, cannot be rated, and is not in the acceptance rate', async () => {
    const { owner, car } = await withCar()
    const { id, renter_id } = await directBooking(owner, car, at(0, '09:00'), at(1, '09:00'), { total: 250_000 })
    await ok(owner.post(`/bookings/${id}/pickup`, { odometer_out: 100 }))
    await ok(owner.post(`/bookings/${id}/return`, { odometer_in: 180 }))

    expect(await ok(owner.get('/stats').query({ from: day(0), to: day(0) }))).toMatchObject({
      earnings: 250_000, acceptance_rate: null, by_source: { direct: { earnings: 250_000, rentals: 1 } },
    })
    expect(await faultedFields(owner.post('/reviews', { booking_id: id, rating: 5 }))).toEqual(['booking_id'])
    expect(await ok(owner.get(`/renters/${renter_id}`))).toMatchObject({ completed_count: 1, rating_count: 0 })
  })

  it('ignores overrides, the selling rules, a hidden car and a business under review', async () => {
    const { owner, car } = await withCar({ active: false }, { status: 'pending_review' })
    await ok(owner.patch('/business', { notice_minutes: 4320, handover_hours: { from: '12:00', to: '13:00' } }))
    const closed = { from: day(0), to: day(5), open_units: 0, min_days: 5, handover: false }
    await ok(owner.put(`/cars/${car.id}/allotment`, closed))
    expect(await available(owner, at(1), at(2))).toHaveLength(1)
    await enter(owner, car, at(1), at(2)).expect(201)
  })

  it('is refused by a block, a booking and the turnaround, naming what is in the way', async () => {
    const { owner, car } = await withCar()
    await ok(owner.post(`/cars/${car.id}/blocks`, { unit_id: car.units[0].id, from: day(8), to: day(8) }))
    const other = await acceptedBooking(server, owner, car, at(1), at(2))
    const refusal = async (start, end) => (await enter(owner, car, start, end).expect(422)).body

    expect(await refusal(at(7), at(9))).toMatchObject({ code: 'no_unit_free', details: { days: [day(8)] } })
    expect((await refusal(at(1, '12:00'), at(3))).details.booking_ids).toEqual([other.id])
    expect((await refusal(at(2, '11:00'), at(3))).details.changeovers).toHaveLength(1)
    await ok(owner.patch('/business', { turnaround_minutes: 120 }))
    expect((await refusal(at(2, '11:59'), at(3))).details.booking_ids).toEqual([other.id])
    await enter(owner, car, at(2, '12:00'), at(3)).expect(201)
  })

  it('moves other bookings only when asked to', async () => {
    const { owner, car, others } = await splitFleet()
    const times = { start_at: at(1), end_at: at(2, '18:00') }
    expect(await available(owner, ...Object.values(times))).toMatchObject([{ unit_options: [], needs_moves: true }])
    const plan = await ok(owner.get(`/cars/${car.id}/availability`).query(times))
    expect(await outcome(enter(owner, car, ...Object.values(times)))).toBe('no_unit_free')

    const booking = await directBooking(owner, car, ...Object.values(times), { make_room: true })
    expect(booking.car_unit_id).toBe(plan.unit.id)
    for (const { id } of others) {
      expect((await ok(owner.get(`/bookings/${id}`))).car_unit_id).toBe(plan.moves[0].to_unit_id)
    }
  })

  it('lets only the owner name a total, 0 included', async () => {
    const { owner, car } = await withCar()
    const staff = await createStaff(server, owner)
    await enter(staff, car, at(1), at(2), { total: 300_000 }).expect(403)
    expect((await directBooking(staff, car, at(1), at(2))).total).toBe(300_000)
    expect((await directBooking(owner, car, at(4), at(5), { total: 0 })).total).toBe(0)
  })

  it('answers a repeat of its id with the first booking, and refuses any other booking\'s id', async () => {
    const { owner, car } = await withCar({ units: 3 })
    const elsewhere = await withCar()
    const first = await directBooking(owner, car, at(1), at(2))
    expect((await enter(owner, car, at(5), at(6), { id: first.id }).expect(200)).body).toEqual(first)

    await enter(elsewhere.owner, elsewhere.car, at(1), at(2), { id: first.id }).expect(409)
    await enter(owner, car, at(1), at(2), { id: (await requestBooking(server, car, at(1), at(2))).id }).expect(409)
    await enter(owner, elsewhere.car, at(1), at(2)).expect(404)
  })

  it('goes to exactly one of those who want the last unit at once', async () => {
    const { owner, car } = await withCar()
    const request = await requestBooking(server, car, at(1), at(3))
    const entries = [1, 2, 3].map(() => enter(owner, car, at(2), at(4)))
    const calls = [owner.post(`/bookings/${request.id}/accept`), ...entries]
    expect(tally(await Promise.all(calls.map(outcome))).no_unit_free).toBe(3)
  })

  it('faults the field of a bad input, and saves nothing', async () => {
    const { owner, car } = await withCar()
    const storedRows = await watchRows(server)
    const before = await storedRows()
    for (const [field, fields] of [
      ['start_at', { start_at: at(-31, '08:59') }],
      ['start_at', { start_at: at(731), end_at: at(732) }],
      ['end_at', { end_at: at(1) }],
      ['end_at', { end_at: at(368) }],
      ['customer', { customer: { name: ' \u200b' } }],
      ['customer', { customer: { name: 'Budi', phone: 'later' } }],
      ['with_driver', { with_driver: true }],
      ['total', { total: -1 }],
      ['total', { total: 10.5 }],
      ['unit_id', { unit_id: car.units[0].id, make_room: true }],
      ['unit_id', { unit_id: randomUUID() }],
    ]) {
      expect([fields, await faultedFields(enter(owner, car, at(1), at(2), fields))]).toEqual([fields, [field]])
    }
    const { renters, bookings, holds } = before
    expect(await storedRows()).toMatchObject({ renters, bookings, holds })
  })
})

describe('a back-dated booking', () => {
  const recordWhole = (owner, { id, start_at, end_at }) => ok(owner.patch(`/bookings/${id}/handover`, {
    picked_up_at: start_at, odometer_out: 100, returned_at: end_at, odometer_in: 400,
  }))

  it('counts its unit as added from then, and opens from the figure of the day on which it came back', async () => {
    const { owner, car } = await withCar()
    const booking = await directBooking(owner, car, at(-31, '09:00'), at(-29, '09:00'))
    await recordWhole(owner, booking)

    const period = { from: day(-31), to: day(-29) }
    expect(await ok(owner.get('/stats').query(period))).toMatchObject({ earnings: 600_000, fleet_unit_days: 3 })
    const { items } = await ok(owner.get('/bookings').query({ returned_from: period.from, returned_to: period.to }))
    expect(items.map(({ id }) => id)).toEqual([booking.id])
    expect((await ok(owner.get(`/renters/${booking.renter_id}`))).member_since).toBe(day(-31))
  })

  it('needs a unit that nobody else had then', async () => {
    const { owner, car } = await withCar({ units: 2 })
    const [taken, free] = car.units
    const other = await completedBooking(server, owner, car, at(1), at(3), { unit_id: taken.id })
    await server.setClock(at(10))

    expect(await available(owner, at(2), at(4))).toMatchObject([{ unit_options: [{ id: free.id }] }])
    const { body } = await enter(owner, car, at(2), at(4), { unit_id: taken.id }).expect(422)
    expect(body.details.booking_ids).toEqual([other.id])
    expect((await directBooking(owner, car, at(2), at(4))).car_unit_id).toBe(free.id)
    expect(await available(owner, at(2), at(4))).toEqual([])
    expect((await directBooking(owner, car, at(3), at(4))).car_unit_id).toBe(taken.id)
  })
})

describe('availability', () => {
  it('lists the business\'s own models that have room, with their units and list prices', async () => {
    const { owner, car } = await withCar({ units: 2, driver_price: 100_000 })
    const [full, deleted] = [await createCar(owner), await createCar(owner)]
    await directBooking(owner, full, at(2), at(5))
    await ok(owner.delete(`/cars/${deleted.id}`))
    await withCar()

    expect(await available(owner, at(1), at(3))).toEqual([{
      car_model_id: car.id,
      unit_options: car.units.map(({ id, plate }) => ({ id, plate, caution: null, neighbour: null })),
      needs_moves: false,
      total: 600_000,
      total_with_driver: 800_000,
    }])
    const refusal = owner.get(`/cars/${full.id}/availability`).query({ start_at: at(1), end_at: at(3) })
    expect((await refusal.expect(422)).body.details.days).toEqual([day(2), day(3)])
    const reversed = { start_at: at(3), end_at: at(1) }
    expect(await faultedFields(owner.get('/availability').query(reversed))).toEqual(['end_at'])
  })
})

describe('a customer', () => {
  const bookerFor = async () => {
    const { owner, car } = await withCar({ units: 6 })
    const book = (name, phone?) => directBooking(owner, car, at(1), at(2), { customer: { name, phone } })
    const suggested = async (q) => (await ok(owner.get('/customers').query({ q }))).items.map(({ name }) => name)
    return { owner, car, book, suggested }
  }

  it('is recognised by name and phone together, within one business, and their profile has their rentals', async () => {
    const { owner, book } = await bookerFor()
    const first = await book('Budi Santoso', '0812 3456 7890')
    const again = await book('budi  santoso', '+62 812-3456-7890')
    const namesake = await book('Budi Santoso', '0813 0000 1111')
    const noPhone = [await book('Budi Santoso'), await book('BUDI SANTOSO', '')]
    const elsewhere = await bookerFor()
    const theirs = await elsewhere.book('Budi Santoso', '0812 3456 7890')

    expect([again.renter_id, noPhone[1].renter_id]).toEqual([first.renter_id, noPhone[0].renter_id])
    expect(new Set([first, namesake, noPhone[0], theirs].map((booking) => booking.renter_id)).size).toBe(4)
    const profile = await ok(owner.get(`/renters/${first.renter_id}`))
    expect(profile).toMatchObject({ source: 'direct', display_name: 'Budi Santoso', phone: '0812 3456 7890' })
    expect(profile.rentals.map(({ id }) => id).sort()).toEqual([first.id, again.id].sort())
    await elsewhere.owner.get(`/renters/${first.renter_id}`).expect(404)
  })

  it('is suggested by part of a name or a phone, and a renter of the marketplace is not', async () => {
    const { car, book, suggested } = await bookerFor()
    await book('Ratna Sari', '+62 813 5555 0001')
    await book('Sarí Dewi', '0812 7777 0002')
    await requestBooking(server, car, at(1), at(2))
    await (await bookerFor()).book('Sari Elsewhere')

    expect(await suggested('SARI')).toEqual(['Sarí Dewi', 'Ratna Sari'])
    expect(await suggested('0813 55')).toEqual(['Ratna Sari'])
    expect(await suggested('+62 812 77')).toEqual(['Sarí Dewi'])
    expect([await suggested('%'), await suggested('')]).toEqual([[], []])
  })

  it('can be corrected, and is then found and recognised as corrected', async () => {
    const { owner, car, book, suggested } = await bookerFor()
    const { id, renter_id } = await book('Bdui')
    await book('Sari', '0812 7777 0002')
    const correct = (body, customerId = renter_id) => owner.patch(`/customers/${customerId}`, body)
    await ok(correct({ phone: '0812 3456 7890' }))
    expect(await ok(correct({ name: 'Budi' }))).toMatchObject({ name: 'Budi', phone: '0812 3456 7890' })

    expect(await suggested('bdui')).toEqual([])
    expect((await ok(owner.get('/bookings?q=budi'))).items.map((booking) => booking.id)).toEqual([id])
    expect((await book('Budi', '081234567890')).renter_id).toBe(renter_id)
    expect(await faultedFields(correct({ name: 'Sari', phone: '0812 7777 0002' }))).toEqual(['name'])
    await correct({ name: 'Mine now' }, (await requestBooking(server, car, at(5), at(6))).renter_id).expect(404)
  })
})
