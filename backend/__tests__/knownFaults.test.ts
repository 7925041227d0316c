// Faults that are common in booking systems, each with the right result.
import { ok } from '../../testing/client'
import { acceptedBooking, CAR, createCar, createOwner, jakarta, requestBooking } from '../../testing/world'
import { march, outcome, serverForFile, tally } from './support/suite'

const server = serverForFile()

let owner, car
beforeEach(async () => {
  owner = await createOwner(server)
  car = await createCar(owner, { plates: ['B 1234 XY'] })
})
const request = (start, end) => requestBooking(server, car, start, end)
const accept = ({ id }) => outcome(owner.post(`/bookings/${id}/accept`))
const dayOf = async (date) => (await ok(owner.get(`/cars/${car.id}/allotment?from=${date}&to=${date}`))).days[0]

it.each([
  ['in turn', async ([a, b]) => [await accept(a), await accept(b)]],
  ['at once', (both) => Promise.all(both.map(accept))],
])('approval rechecks the stock, %s', async (_case, acceptBoth) => {
  expect(tally(await acceptBoth([await request(march(10), march(12)), await request(march(10), march(12))]))).toEqual({ 200: 1, no_unit_free: 1 })
  expect((await ok(owner.get('/bookings?state=requested'))).items).toHaveLength(1)
})

it.each([
  ['encloses it', '06-29', '07-04'], ['sits inside it', '07-01', '07-02'], ['equals it', '06-30', '07-03'],
  ['shares its start', '06-30', '07-01'], ['shares its end', '07-02', '07-03'],
  ['ends on its first day', '06-28', '06-30'], ['starts on its last day', '07-03', '07-05'],
])('the overlap test catches a range that %s', async (_shape, from, to) => {
  await acceptedBooking(server, owner, car, jakarta('2027-06-30 10:00'), jakarta('2027-07-03 10:00'))
  expect(await accept(await request(jakarta(`2027-${from} 10:00`), jakarta(`2027-${to} 10:00`)))).toBe('no_unit_free')
})

it('an unreturned car is not shown as free', async () => {
  const [late, next] = [await acceptedBooking(server, owner, car, march(3), march(8)), await acceptedBooking(server, owner, car, march(10), march(11))]
  await ok(owner.post(`/bookings/${late.id}/pickup`, { odometer_out: 0 }))
  await server.setClock(march(9))
  expect(await dayOf('2027-03-09')).toMatchObject({ booked: 1, free: 0 })
  expect(await accept(await request(march(9, '14:00'), march(9, '20:00')))).toBe('no_unit_free')
  await server.setClock(march(10))
  expect(await outcome(owner.post(`/bookings/${next.id}/pickup`, { odometer_out: 0 }))).toBe('unit_unavailable')
})

it('midnight does not count as a day', async () => {
  await ok(owner.put(`/cars/${car.id}/allotment`, { from: '2027-05-06', to: '2027-05-06', open_units: 0 }))
  expect(await accept(await request(jakarta('2027-05-04 10:00'), jakarta('2027-05-06 00:00')))).toBe(200)
  expect(await dayOf('2027-05-06')).toMatchObject({ booked: 0, short: 0 })
})

it('a clock change adds no day', async () => {
  car = await createCar(await createOwner(server, { time_zone: 'Europe/Berlin' }))
  expect(await request('2027-10-30T10:00:00+02:00', '2027-10-31T10:00:00+01:00')).toMatchObject({ price: { days: 1 }, total: CAR.daily_price })
})

it('stock is not given back twice', async () => {
  car = await createCar(owner, { units: 3 })
  const { id } = await acceptedBooking(server, owner, car, march(10), march(12))
  expect(tally(await Promise.all([1, 2].map(() => outcome(owner.post(`/bookings/${id}/cancel`)))))).toEqual({ 200: 1, already_handled: 1 })
  expect((await dayOf('2027-03-11')).free).toBe(3)
  expect((await ok(owner.get(`/bookings/${id}`))).events.filter((event) => event.kind === 'cancelled')).toHaveLength(1)
})

it('the plate check holds on every path', async () => {
  const other = await createCar(owner)
  expect([
    await outcome(owner.post('/cars', { ...CAR, plates: ['b1234xy'] })),
    await outcome(owner.post(`/cars/${other.id}/units`, { plate: 'b1234xy' })),
    await outcome(owner.patch(`/cars/${other.id}/units/${other.units[0].id}`, { plate: 'b1234xy' })),
  ]).toEqual(['duplicate_plate', 'duplicate_plate', 'duplicate_plate'])
})
