import { randomUUID } from 'node:crypto'
import { ok } from '../../testing/client'
import { acceptedBooking, createCar, createOwner, createRenter, jakarta, requestBooking } from '../../testing/world'
import { faultedFields, HOUR, march, outcome, serverForFile, tally } from './support/suite'

const server = serverForFile()

let owner, car, renter, city
beforeEach(async () => {
  city = `Kota ${randomUUID()}`
  owner = await createOwner(server, { city })
  car = await createCar(owner)
  renter = await createRenter(server)
})
const send = (fields = {}) =>
  server.marketplace.post('/marketplace/bookings', { id: randomUUID(), car_model_id: car.id, renter_id: renter.id, start_at: march(10), end_at: march(12), ...fields })
const search = (query = {}) => ok(server.marketplace.get('/marketplace/cars').query({ city: ` ${city.toUpperCase()} `, ...query }))

describe('PUT /marketplace/renters/:id', () => {
  it('takes the history the first time only, and the profile every time', async () => {
    const { id } = await createRenter(server, { completed_count: 4, avg_rating: 4.5, rating_count: 2, id_verified: true })
    expect(await ok(server.marketplace.put(`/marketplace/renters/${id}`, { display_name: 'Sari W.', completed_count: 0, avg_rating: 1 })))
      .toMatchObject({ display_name: 'Sari W.', id_verified: true, completed_count: 4, avg_rating: 4.5, rating_count: 2 })
  })
})

describe('GET /marketplace/cars', () => {
  it('shows no plates or bank details', async () => {
    const { items } = await search()
    expect(items).toMatchObject([{ id: car.id, business: { city } }])
    expect(JSON.stringify(items)).not.toMatch(/plate|account_no/)
  })

  it.each([
    ['hidden', () => owner.patch(`/cars/${car.id}`, { active: false })],
    ['deleted', () => owner.delete(`/cars/${car.id}`)],
    ['of a business in review', () => server.admin.patch(`/admin/businesses/${owner.business_id}`, { status: 'pending_review' })],
    ['of a suspended business', () => server.admin.patch(`/admin/businesses/${owner.business_id}`, { status: 'suspended' })],
  ])('leaves out a car that is %s, which cannot be requested either', async (_case, hide) => {
    await ok(hide())
    expect((await search()).items).toEqual([])
    await send().expect(404)
  })

  it('fills each page with cars that are free on the dates', async () => {
    const cars = [car]
    for (let count = 0; count < 5; count += 1) {
      cars.push(await createCar(owner))
    }
    await Promise.all([0, 1, 2, 4].map((index) => acceptedBooking(server, owner, cars[index], march(11), march(13))))
    const dates = { start_at: march(10), end_at: march(11, '08:00'), limit: 1 }
    const first = await search(dates)
    expect(first.items).toMatchObject([{ id: cars[3].id }])
    expect(await search({ ...dates, cursor: first.next_cursor })).toMatchObject({ items: [{ id: cars[5].id }], next_cursor: null })
  })
})

describe('POST /marketplace/bookings', () => {
  it('prices the request, past 32 bits, and gives it 60 minutes', async () => {
    await ok(owner.patch(`/cars/${car.id}`, { daily_price: 50_000_000, driver_price: 55 }))
    const { body } = await send({ end_at: jakarta('2027-06-08 10:01'), with_driver: true }).expect(201)
    expect(body).toMatchObject({
      state: 'requested', price: { days: 91, daily_price: 50_000_000, driver_price: 55 }, total: 4_550_005_005, platform_fee: 455_000_501,
      start_at: '2027-03-10T03:00:00.000Z', expires_at: '2027-03-03T03:00:00.000Z',
    })
  })

  it('answers a repeat with the first booking, also at once and after its start has passed', async () => {
    const request = { id: randomUUID(), start_at: march(3, '09:00') }
    expect(tally(await Promise.all([1, 2, 3, 4].map(() => outcome(send(request)))))).toEqual({ 201: 1, 200: 3 })
    await server.advanceClock(HOUR)
    expect((await send({ ...request, end_at: march(20) }).expect(200)).body).toMatchObject({ end_at: '2027-03-12T03:00:00.000Z', state: 'expired' })
  })

  it.each([
    [{ start_at: march(3, '08:54') }, 'start_at'],
    [{ start_at: jakarta('2029-03-03 10:00'), end_at: jakarta('2029-03-04 10:00') }, 'start_at'],
    [{ start_at: '2027-03-10T10:00:00' }, 'start_at'],
    [{ end_at: march(10) }, 'end_at'],
    [{ end_at: jakarta('2028-03-10 10:01') }, 'end_at'],
    [{ with_driver: true }, 'with_driver'],
    [{ delivery_lat: -6.2 }, 'delivery_lat'],
  ])('refuses %j', async (fields, field) => {
    expect(await faultedFields(send(fields))).toEqual([field])
  })

  it('takes a request for a sold-out day, but not for a closed one', async () => {
    await acceptedBooking(server, owner, car, march(10), march(12))
    await send().expect(201)
    await ok(owner.put(`/cars/${car.id}/allotment`, { from: '2027-03-12', to: '2027-03-12', open_units: 0 }))
    expect(await outcome(send())).toBe('no_unit_free')
  })

  it('keeps one conversation for a renter, and does not know an unknown one', async () => {
    expect((await ok(send())).conversation_id).toBe((await ok(send())).conversation_id)
    await send({ renter_id: randomUUID() }).expect(404)
  })
})

describe('GET /marketplace/bookings/:id', () => {
  it('leaves out the business\'s notes', async () => {
    const { id } = await acceptedBooking(server, owner, car, march(3), march(4))
    await ok(owner.post(`/bookings/${id}/pickup`, { odometer_out: 1 }))
    await ok(owner.post(`/bookings/${id}/return`, { odometer_in: 2, notes: 'Smelt of smoke' }))
    const { body, text } = await server.marketplace.get(`/marketplace/bookings/${id}`)
    expect(body.state).toBe('returned')
    expect(text).not.toContain('smoke')
  })
})

describe('POST /marketplace/bookings/:id/cancel', () => {
  it('counts once against the renter', async () => {
    const { id } = await requestBooking(server, car, march(10), march(12))
    const cancel = () => outcome(server.marketplace.post(`/marketplace/bookings/${id}/cancel`))
    expect(await cancel()).toBe('already_handled')
    await ok(owner.post(`/bookings/${id}/accept`))
    expect(tally(await Promise.all([cancel(), cancel()]))).toEqual({ 200: 1, already_handled: 1 })
    expect(await ok(owner.get(`/bookings/${id}`))).toMatchObject({ cancelled_by: 'renter', renter: { cancel_count: 1 } })
  })
})
