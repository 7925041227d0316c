import { randomUUID } from 'node:crypto'
import { ok } from '../../testing/client'
import { at, day } from '../../testing/days'
import { acceptedBooking, createCar, createOwner, createRenter, createStaff, requestBooking } from '../../testing/world'
import { serverForFile } from './support/suite'

const server = serverForFile()

let owner, car, renter, city
beforeEach(async () => {
  city = `Kota ${randomUUID()}`
  owner = await createOwner(server, { city })
  car = await createCar(owner, { daily_price: 300_000, driver_price: 100_000 })
  renter = await createRenter(server)
})

const put = (from, to, edit) => ok(owner.put(`/cars/${car.id}/allotment`, { from: day(from), to: day(to), ...edit }))
const setRules = (rules) => ok(owner.patch('/business', rules))
const quote = (query) => server.marketplace.get(`/marketplace/cars/${car.id}/quote`).query(query)
const search = async (query) => (await ok(server.marketplace.get('/marketplace/cars').query({ city, ...query }))).items
const send = (fields) =>
  server.marketplace.post('/marketplace/bookings', { id: randomUUID(), car_model_id: car.id, renter_id: renter.id, ...fields })
const offeredDays = async (from, to) =>
  (await ok(server.marketplace.get(`/marketplace/cars/${car.id}`).query({ from: day(from), to: day(to) }))).days

/** What search, a quote and Accept each say of these times. */
const verdicts = async (start_at, end_at) => {
  const times = { start_at, end_at }
  const found = (await search(times)).some(({ id }) => id === car.id)
  const { available } = await ok(quote(times))
  const { status } = await owner.post(`/bookings/${(await ok(send(times))).id}/accept`, { make_room: true })
  return [found, available, status === 200]
}
const FITS = [true, true, true]
const DOES_NOT_FIT = [false, false, false]

describe('PATCH /business', () => {
  const OFF = { turnaround_minutes: null, notice_minutes: null, handover_hours: null }

  it('sets each rule by itself, for staff to read', async () => {
    expect(owner.business).toMatchObject(OFF)
    await setRules({ turnaround_minutes: 0, handover_hours: { from: '8.00', to: '02:30' } })
    await setRules({ notice_minutes: 10_080 })
    expect(await ok((await createStaff(server, owner)).get('/business')))
      .toMatchObject({ turnaround_minutes: 0, notice_minutes: 10_080, handover_hours: { from: '08:00', to: '02:30' } })
    expect(await setRules(OFF)).toMatchObject(OFF)
  })

  it.each([
    ['turnaround_minutes', 1441], ['turnaround_minutes', -1], ['notice_minutes', 10_081], ['notice_minutes', 1.5],
    ['handover_hours', { from: '08:00' }], ['handover_hours', { from: '08:00', to: '24:00' }], ['handover_hours', '8-20'],
  ])('refuses %s of %j and saves nothing', async (field, value) => {
    const { body } = await owner.patch('/business', { name: 'Other', [field]: value }).expect(422)
    expect(Object.keys(body.fields)).toEqual([field])
    expect(await ok(owner.get('/business'))).toEqual(owner.business)
  })
})

describe('prices', () => {
  const times = { start_at: at(2), end_at: at(5, '10:30') }
  const lines = [
    { from: day(2), days: 1, daily_price: 300_000 },
    { from: day(3), days: 2, daily_price: 390_000 },
    { from: day(5), days: 1, daily_price: 300_000 },
  ]
  beforeEach(() => put(3, 4, { daily_price: 390_000 }))

  it('are the same in search, a quote and the request, and stay with the request', async () => {
    expect((await search(times))[0].quote).toEqual({ total: 1_380_000, days: 4, lines })
    expect((await search({}))[0]).not.toHaveProperty('quote')
    expect(await ok(quote({ ...times, with_driver: true }))).toEqual({ total: 1_780_000, days: 4, lines, available: true })
    const { id } = await ok(send({ ...times, with_driver: true, expected_total: 1_780_000 }))
    await put(2, 5, { daily_price: 900_000, min_days: 9, handover: false })
    expect(await ok(owner.post(`/bookings/${id}/accept`, {})))
      .toMatchObject({ total: 1_780_000, platform_fee: 178_000, price: { days: 4, daily_price: 300_000, lines } })
  })

  it('refuse a request that expects another total, and say the present one', async () => {
    const { body } = await send({ ...times, expected_total: 1_200_000 }).expect(422)
    expect(body).toMatchObject({ code: 'price_changed', details: { total: 1_380_000 } })
    expect((await ok(owner.get('/bookings'))).items).toEqual([])
  })
})

describe('selling rules', () => {
  beforeEach(async () => {
    await put(5, 5, { min_days: 3 })
    await put(10, 10, { handover: false })
    await put(15, 15, { open_units: 0 })
    await setRules({ notice_minutes: 120, handover_hours: { from: '08:00', to: '20:00' } })
  })

  it.each([
    [at(5), at(7), { code: 'not_bookable', details: { cause: 'min_days' } }],
    [at(9), at(10), { code: 'not_bookable', details: { cause: 'no_handover' } }],
    [at(9), at(10, '00:00'), { code: 'not_bookable', details: { cause: 'no_handover' } }],
    [at(0, '10:59'), at(1), { code: 'not_bookable', details: { cause: 'notice' } }],
    [at(1), at(2, '20:01'), { code: 'not_bookable', details: { cause: 'hours' } }],
    [at(14), at(16), { code: 'no_unit_free', details: { days: [day(15)] } }],
  ])('refuse %s to %s alike in search, a quote and a request', async (start_at, end_at, refusal) => {
    expect(await search({ start_at, end_at })).toEqual([])
    expect((await quote({ start_at, end_at }).expect(422)).body).toMatchObject(refusal)
    expect((await send({ start_at, end_at }).expect(422)).body).toMatchObject(refusal)
  })

  it('let a rental run through a minimum and a day with no handover', async () => {
    expect(await verdicts(at(4, '08:00'), at(6))).toEqual(FITS)
    expect(await verdicts(at(9), at(11, '20:00'))).toEqual(FITS)
  })

  it('go by each business\'s own zone in one search', async () => {
    const abroad = await createOwner(server, { city, time_zone: 'Europe/Berlin' })
    await createCar(abroad)
    await ok(abroad.patch('/business', { handover_hours: { from: '08:00', to: '20:00' } }))
    const sellers = async (time) => (await search({ start_at: at(1, time), end_at: at(2, time) })).map(({ business }) => business.id)
    expect(await sellers('09:00')).toEqual([owner.business_id])
    expect(await sellers('23:00')).toEqual([abroad.business_id])
  })
})

describe('room', () => {
  it('on the changeover day needs a turnaround, and all of it', async () => {
    await acceptedBooking(server, owner, car, at(1), at(3))
    expect(await verdicts(at(3, '14:00'), at(4))).toEqual(DOES_NOT_FIT)
    await setRules({ turnaround_minutes: 180 })
    expect(await verdicts(at(3, '12:59'), at(4))).toEqual(DOES_NOT_FIT)
    expect(await verdicts(at(3, '13:00'), at(4))).toEqual(FITS)
  })

  it('waits for the turnaround of a car that has just come back', async () => {
    await setRules({ turnaround_minutes: 180 })
    const { id } = await acceptedBooking(server, owner, car, at(0, '09:00'), at(1))
    await ok(owner.post(`/bookings/${id}/pickup`, { odometer_out: 1 }))
    await server.setClock(at(1, '09:00'))
    await ok(owner.post(`/bookings/${id}/return`, { odometer_in: 2 }))
    expect(await verdicts(at(1, '11:00'), at(2))).toEqual(DOES_NOT_FIT)
    expect(await verdicts(at(1, '12:00'), at(2))).toEqual(FITS)
  })

  it.each([[false, FITS], [true, DOES_NOT_FIT]])('is made by moves, unless blocks far off forbid them: %s', async (isBlocked, expected) => {
    car = await createCar(owner, { units: 2 })
    const [a, b] = car.units.map(({ id }) => id)
    await acceptedBooking(server, owner, car, at(1), at(10), { unit_id: a })
    await acceptedBooking(server, owner, car, at(11), at(20), { unit_id: b })
    if (isBlocked) {
      await ok(owner.post(`/cars/${car.id}/blocks`, { unit_id: b, from: day(2), to: day(2) }))
      await ok(owner.post(`/cars/${car.id}/blocks`, { unit_id: a, from: day(19), to: day(19) }))
    }
    expect(await verdicts(at(10, '08:00'), at(11, '18:00'))).toEqual(expected)
  })
})

describe('GET /marketplace/cars/:id', () => {
  it('gives each day\'s terms and whether it can be had, and nothing of the business\'s own', async () => {
    await put(1, 1, { open_units: 0, note: 'Family trip' })
    await put(2, 2, { daily_price: 500_000, min_days: 2, handover: false })
    await requestBooking(server, car, at(3), at(3, '18:00'))
    await acceptedBooking(server, owner, car, at(4), at(4, '18:00'))
    const usual = { daily_price: 300_000, min_days: 1, handover: true }
    expect(await offeredDays(-1, 4)).toEqual([
      { date: day(-1), available: false, ...usual },
      { date: day(0), available: true, ...usual },
      { date: day(1), available: false, ...usual },
      { date: day(2), available: true, daily_price: 500_000, min_days: 2, handover: false },
      { date: day(3), available: true, ...usual },
      { date: day(4), available: false, ...usual },
    ])
    const { body, text } = await server.marketplace.get(`/marketplace/cars/${car.id}`)
    expect(body.days).toHaveLength(30)
    expect(text).not.toMatch(/plate|Family|position|deleted_at/)
  })

  it('offers the days on which a booking starts or ends, given a turnaround', async () => {
    await setRules({ turnaround_minutes: 180 })
    await acceptedBooking(server, owner, car, at(1), at(3))
    await acceptedBooking(server, owner, car, at(5, '02:00'), at(6, '22:00'))
    expect((await offeredDays(1, 6)).map(({ available }) => available)).toEqual([true, false, true, true, false, false])
  })

  it('does not know a hidden car, nor does a quote', async () => {
    await ok(owner.patch(`/cars/${car.id}`, { active: false }))
    await server.marketplace.get(`/marketplace/cars/${car.id}?from=x`).expect(404)
    await quote({}).expect(404)
  })
})
