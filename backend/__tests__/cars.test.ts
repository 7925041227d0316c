import { ok } from '../../testing/client'
import { acceptedBooking, CAR, createCar, createOwner, createStaff, jakarta, requestBooking } from '../../testing/world'
import { DAY, faultedFields, HOUR, outcome, serverForFile, tally } from './support/suite'

const server = serverForFile()
const STAY = [jakarta('2027-03-10 10:00'), jakarta('2027-03-12 10:00')]

let owner
beforeEach(async () => {
  owner = await createOwner(server)
})

describe('POST /cars', () => {
  it('keeps the plates as typed and in order', async () => {
    const { body } = await owner.post('/cars', { ...CAR, plates: ['d 9 zz', ' B 1234 XY ', 'A1'] }).expect(201)
    expect(body).toMatchObject({ ...CAR, driver_price: null, active: true, free_today: 3 })
    expect(body.units.map((unit) => [unit.plate, unit.status])).toEqual([['d 9 zz', 'available'], ['B 1234 XY', 'available'], ['A1', 'available']])
  })

  it.each([
    ['daily_price', [50_000, 50_000_000], [49_999, 50_000_001, 50_000.5, '350000']],
    ['driver_price', [0, null], [-1, 50_000_001]],
    ['year', [1990, 2028], [1989, 2029]],
    ['seats', [2, 20], [1, 21]],
    ['photos', [[]], [['https://example.com/car.jpg'], [`/uploads/${'0'.repeat(32)}.jpg`]]],
    ['plates', [], [[], [' '], ['\u200b']]],
  ])('holds %s to its limits', async (field, good, bad) => {
    for (const value of bad) {
      expect(await faultedFields(owner.post('/cars', { ...CAR, plates: ['B 1 A'], [field]: value }))).toEqual([field])
    }
    for (const value of good) {
      expect((await createCar(owner, { [field]: value }))[field]).toEqual(value)
    }
    expect((await ok(owner.get('/cars'))).items).toHaveLength(good.length)
  })

  it.each([
    ['Asia/Jakarta', '2027-12-31T17:00:00Z', 2029],
    ['America/Los_Angeles', '2028-01-01T07:59:00Z', 2028],
  ])('takes the newest year from the calendar in %s', async (time_zone, now, year) => {
    await server.setClock(now)
    const local = await createOwner(server, { time_zone })
    const { id } = await createCar(local, { year })
    expect(await faultedFields(local.post('/cars', { ...CAR, plates: ['B 1 A'], year: year + 1, seats: 1 }))).toEqual(['seats', 'year'])
    expect(await faultedFields(local.patch(`/cars/${id}`, { year: year + 1 }))).toEqual(['year'])
  })

  it('refuses a plate repeated in the list, names it, and stores nothing', async () => {
    const { body } = await owner.post('/cars', { ...CAR, plates: ['B 1 A', 'B 2 A', 'ｂ1\u00a0a'] }).expect(422)
    expect(body).toMatchObject({ code: 'duplicate_plate', fields: { plates: expect.any(String) }, details: { plate: 'ｂ1\u00a0a' } })
    expect((await ok(owner.get('/cars'))).items).toEqual([])
  })

  it('lets another business use the same plate', async () => {
    await createCar(owner, { plates: ['B 1 A'] })
    await (await createOwner(server)).post('/cars', { ...CAR, plates: ['B 1 A'] }).expect(201)
  })
})

describe('GET /cars', () => {
  it('pages in the order added', async () => {
    for (const model of ['C', 'A', 'B']) {
      await createCar(owner, { model })
    }
    const first = await ok(owner.get('/cars?limit=2&cursor='))
    const second = await ok(owner.get(`/cars?limit=2&cursor=${first.next_cursor}`))
    expect([...first.items, ...second.items].map((car) => car.model)).toEqual(['C', 'A', 'B'])
    expect(second.next_cursor).toBeNull()
  })
})

describe('PATCH /cars/:id', () => {
  it('lets staff edit details and repeat a price, but not change one or hide the car', async () => {
    const [car, staff] = [await createCar(owner), await createStaff(server, owner)]
    expect(await ok(staff.patch(`/cars/${car.id}`, { seats: 5, daily_price: car.daily_price, driver_price: null }))).toMatchObject({ seats: 5 })
    for (const change of [{ daily_price: 500_000 }, { daily_price: 1 }, { driver_price: 0 }, { active: false }]) {
      await staff.patch(`/cars/${car.id}`, change).expect(403)
    }
  })

  it('leaves the price of a booking already requested', async () => {
    const car = await createCar(owner)
    const { id } = await requestBooking(server, car, ...STAY)
    await ok(owner.patch(`/cars/${car.id}`, { daily_price: 999_000 }))
    expect(await ok(owner.post(`/bookings/${id}/accept`))).toMatchObject({ total: 900_000, price: { days: 2, daily_price: 450_000 } })
  })
})

describe('DELETE /cars/:id', () => {
  it('waits for active bookings, then frees the plates and keeps the history', async () => {
    const car = await createCar(owner, { plates: ['B 1 A'] })
    const { id } = await requestBooking(server, car, ...STAY)
    expect(await outcome(owner.delete(`/cars/${car.id}`))).toBe('has_active_bookings')
    await server.advanceClock(HOUR)
    await owner.delete(`/cars/${car.id}`).expect(204)
    await owner.get(`/cars/${car.id}`).expect(404)
    await owner.delete(`/cars/${car.id}`).expect(404)
    expect(await ok(owner.get(`/bookings/${id}`))).toMatchObject({ state: 'expired', car: { model: 'Avanza' } })
    await owner.post('/cars', { ...CAR, plates: ['B 1 A'] }).expect(201)
  })
})

describe('POST /cars/:id/units', () => {
  it('gives a plate to one of several models that ask at once', async () => {
    const cars = [await createCar(owner), await createCar(owner), await createCar(owner)]
    expect(tally(await Promise.all(cars.map((car) => outcome(owner.post(`/cars/${car.id}/units`, { plate: 'B 7 X' })))))).toEqual({ 201: 1, duplicate_plate: 2 })
  })
})

describe('PATCH /cars/:id/units/:unit_id', () => {
  const unitPath = (car) => `/cars/${car.id}/units/${car.units[0].id}`
  const freeToday = async (car) => (await ok(owner.get(`/cars/${car.id}`))).free_today

  it('respells a unit\'s own plate', async () => {
    const car = await createCar(owner, { plates: ['b1a'] })
    expect((await ok(owner.patch(unitPath(car), { plate: 'B 1 A' }))).plate).toBe('B 1 A')
  })

  it('keeps a unit in maintenance until it is made available, and leaves the past days blocked', async () => {
    const car = await createCar(owner)
    expect((await ok(owner.patch(unitPath(car), { status: 'maintenance' }))).status).toBe('maintenance')
    await server.advanceClock(2 * DAY)
    expect(await freeToday(car)).toBe(0)
    expect((await ok(owner.patch(unitPath(car), { status: 'available' }))).status).toBe('available')
    const { days } = await ok(owner.get(`/cars/${car.id}/allotment?from=2027-03-03&to=2027-03-06`))
    expect(days.map((day) => day.open)).toEqual([0, 0, 1, 1])
  })

  it('retires a unit for good, once it has no booking', async () => {
    const car = await createCar(owner, { plates: ['B 1 A'] })
    const { id } = await acceptedBooking(server, owner, car, ...STAY)
    expect(await outcome(owner.patch(unitPath(car), { status: 'retired', plate: 'B 2 A' }))).toBe('has_active_bookings')
    await ok(owner.post(`/bookings/${id}/cancel`))
    await (await createStaff(server, owner)).patch(unitPath(car), { status: 'retired' }).expect(403)
    expect(await ok(owner.patch(unitPath(car), { status: 'retired' }))).toMatchObject({ plate: 'B 1 A', status: 'retired' })
    expect(await freeToday(car)).toBe(0)
    expect(await faultedFields(owner.patch(unitPath(car), { status: 'available' }))).toEqual(['status'])
    await owner.post(`/cars/${car.id}/units`, { plate: 'B 1 A' }).expect(201)
  })

  it('does not find a unit under another model', async () => {
    const [car, other] = [await createCar(owner), await createCar(owner)]
    await owner.patch(unitPath({ ...car, id: other.id }), { plate: 'X' }).expect(404)
  })
})
