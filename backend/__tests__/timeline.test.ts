import { randomUUID } from 'node:crypto'
import { ok } from '../../testing/client'
import { at, day } from '../../testing/days'
import { START } from '../../testing/server'
import { acceptedBooking, completedBooking, createCar, createOwner, requestBooking } from '../../testing/world'
import { serverForFile } from './support/suite'

const server = serverForFile()

let owner, car, first, second
beforeEach(async () => {
  await server.setClock(START)
  owner = await createOwner(server)
  car = await createCar(owner, { units: 2 });
  [first, second] = car.units
})

const utc = (...time) => new Date(at(...time)).toISOString()
const timeline = (from, to, path = '') => ok(owner.get(`${path}/timeline`).query({ from: day(from), to: day(to) }))
const holds = async (from, to) => (await timeline(from, to)).holds
const idsOn = async (offset) => (await holds(offset, offset)).map((hold) => hold.booking_id)
const book = (unit, start, end) => acceptedBooking(server, owner, car, start, end, { unit_id: unit.id })
const actAt = async (time, { id }, action, body) => {
  await server.setClock(time)
  await ok(owner.post(`/bookings/${id}/${action}`, body))
}

it('has every model\'s plates in order, and one model\'s route is the same, filtered', async () => {
  const other = await createCar(owner, { model: 'Innova', units: 2 })
  await ok(owner.patch(`/cars/${other.id}/units/${other.units[0].id}`, { status: 'retired' }))
  await ok(owner.delete(`/cars/${(await createCar(owner)).id}`))
  await createCar(await createOwner(server))
  await book(second, at(1), at(2))
  await requestBooking(server, car, at(4), at(5))
  const direct = await ok(owner.post('/bookings', {
    id: randomUUID(), car_model_id: other.id, start_at: at(0, '14:00'), end_at: at(1), customer: { name: 'Pak Joko' },
  }))
  const block = await ok(owner.post(`/cars/${other.id}/blocks`, { unit_id: other.units[1].id, from: day(3) }))

  const fleet = await ok(owner.get('/timeline'))
  expect(fleet.cars.map(({ model }) => model)).toEqual(['Avanza', 'Innova'])
  expect(fleet.units.map(({ id, car_model_id }) => [id, car_model_id]))
    .toEqual([[first.id, car.id], [second.id, car.id], [other.units[1].id, other.id]])
  expect(fleet.holds).toMatchObject([
    { unit_id: second.id, state: 'accepted', source: 'marketplace', renter_name: 'Sari Wulandari' },
    { booking_id: direct.id, source: 'direct', renter_name: 'Pak Joko', from: utc(0, '14:00'), to: utc(1) },
  ])
  expect(await ok(owner.get(`/cars/${other.id}/timeline`))).toMatchObject({
    cars: [fleet.cars[1]], units: [fleet.units[2]], holds: [fleet.holds[1]], blocks: [block],
    bookings: [{ id: direct.id }],
  })
})

it('starts at an early pickup, runs to the end of today while overdue, and ends at the return', async () => {
  const booking = await book(first, at(1, '00:30'), at(2))
  const booked = { start_at: utc(1, '00:30'), end_at: utc(2) }
  expect(await holds(0, 0)).toEqual([])
  await actAt(at(0, '23:40'), booking, 'pickup', { odometer_out: 1 })
  expect(await holds(0, 0)).toMatchObject([{ ...booked, state: 'picked_up', from: utc(0, '23:40'), to: utc(2) }])

  await server.setClock(at(4))
  expect(await holds(4, 9)).toMatchObject([{ ...booked, overdue: true, to: utc(5, '00:00') }])
  expect(await holds(5, 9)).toEqual([])
  await actAt(at(4, '11:00'), booking, 'return', { odometer_in: 2 })
  expect(await timeline(4, 9, `/cars/${car.id}`)).toMatchObject({
    holds: [{ ...booked, state: 'returned', overdue: false, to: utc(4, '11:00') }],
    bookings: [],
  })
})

it.each([[2, false], [4, true]])('shows a swap on day %i as two holds of one booking', async (swapDay, overdue) => {
  const booking = await book(first, at(1), at(3))
  await actAt(at(1), booking, 'pickup', { odometer_out: 1 })
  await actAt(at(swapDay, '15:00'), booking, 'swap', { unit_id: second.id, odometer_in: 2, odometer_out: 1 })
  const swap = utc(swapDay, '15:00')
  expect(await timeline(0, 9, `/cars/${car.id}`)).toMatchObject({
    holds: [
      { unit_id: first.id, state: 'swapped', from: utc(1), to: swap, swapped_from: null, swapped_to: second.plate },
      { unit_id: second.id, state: 'picked_up', from: swap, overdue, swapped_from: first.plate, swapped_to: null },
    ],
    bookings: [{ id: booking.id, unit_id: second.id, start_at: utc(1), end_at: utc(3), overdue }],
  })
})

it('marks what Home has at risk, also where the cause lies outside the days asked for', async () => {
  const late = await book(first, at(0), at(1))
  await actAt(at(0), late, 'pickup', { odometer_out: 1 })
  const [waiting, blocked] = [await book(first, at(3), at(4)), await book(second, at(4), at(8))]
  const safe = await book(first, at(5), at(6))
  await ok(owner.post(`/cars/${car.id}/blocks`, { unit_id: second.id, from: day(8) }))
  await server.setClock(at(2))
  expect((await holds(3, 5)).map((hold) => [hold.booking_id, hold.at_risk]))
    .toEqual([[waiting.id, true], [blocked.id, true], [safe.id, false]])
  expect((await ok(owner.get('/home'))).at_risk.map(({ id }) => id).sort()).toEqual([waiting.id, blocked.id].sort())
})

it('finds the ended holds of each past day, and no others', async () => {
  const rent = async (from, to) =>
    (await completedBooking(server, owner, car, at(from), at(to), { unit_id: first.id })).id
  const [short, long, last] = [await rent(0, 1), await rent(2, 6), await rent(8, 9)]
  expect([await idsOn(0), await idsOn(4), await idsOn(7), await idsOn(9), await idsOn(10)])
    .toEqual([[short], [long], [], [last], []])
})
