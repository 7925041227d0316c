import { ok } from '../../testing/client'
import { acceptedBooking, completedBooking, createCar, createOwner } from '../../testing/world'
import { march, serverForFile } from './support/suite'

const server = serverForFile()

it('counts a blocked unit as in service while it was out, also if its next rental ended on the same day', async () => {
  const owner = await createOwner(server)
  const car = await createCar(owner)
  const first = await acceptedBooking(server, owner, car, march(3), march(8, '09:00'))
  await ok(owner.post(`/bookings/${first.id}/pickup`, { odometer_out: 500 }))
  await ok(owner.post(`/cars/${car.id}/blocks`, { unit_id: car.units[0].id, from: '2027-03-05', to: '2027-03-06' }))
  await server.setClock(march(8, '09:00'))
  await ok(owner.post(`/bookings/${first.id}/return`, { odometer_in: 900 }))
  await completedBooking(server, owner, car, march(8, '12:00'), march(8, '18:00'))
  // This stores the earlier hold after the later one.
  await ok(owner.patch(`/bookings/${first.id}/handover`, { odometer_in: 950 }))
  await server.setClock(march(10))

  const { days } = await ok(owner.get(`/cars/${car.id}/allotment?from=2027-03-05&to=2027-03-06`))
  expect(days.map((day) => day.in_service)).toEqual([1, 1])
})
