import { screen } from '@testing-library/react-native'
import { ok } from '../../testing/client'
import { at, day } from '../../testing/days'
import { acceptedBooking, createCar, createOwner } from '../../testing/world'
import { device, fill, press, renderApp, server } from './support/app'
import { pick } from './support/picker'

const read = (member, { id }) => ok(member.get(`/bookings/${id}`))

test('a pickup is dated back with the phone\'s pickers, in the business\'s zone', async () => {
  const owner = await createOwner(server, { time_zone: 'Asia/Makassar' })
  const booking = await acceptedBooking(server, owner, await createCar(owner), at(0), at(4))
  await server.setClock(at(2))
  await renderApp(owner, 'BookingDetail', { id: booking.id })
  await press('Mark Picked Up')
  await fill({ Odometer: '100' })
  await press('Earlier')
  await pick('Picked up', day(1))
  await pick('Picked up, time', '00:15')
  await press('Confirm pickup')
  await screen.findByText('Marked as picked up')
  expect((await read(owner, booking)).picked_up_at).toBe(new Date(`${day(1)}T00:15+08:00`).toISOString())
})

test('a swap that never arrived keeps its readings, and asks about an unlikely one only once', async () => {
  const owner = await createOwner(server)
  const car = await createCar(owner, { plates: ['B 1111 AA', 'B 2222 BB'] })
  const booking = await acceptedBooking(server, owner, car, at(0), at(4), { unit_id: car.units[0].id })
  await ok(owner.post(`/bookings/${booking.id}/pickup`, { odometer_out: 100 }))
  await renderApp(owner, 'BookingDetail', { id: booking.id })
  await press('Swap')
  await press('Next')
  await fill({ 'Odometer of B 1111 AA': '9100', 'Odometer of B 2222 BB': '50' })
  device.lose = (call) => (call.endsWith('/swap') ? 'request' : undefined)
  await press('Swap car')
  await press('Yes, save it')
  await screen.findByText(/^No answer from the server/)

  device.lose = () => undefined
  await press('Retry')
  await press('Keep on sale')
  expect((await read(owner, booking)).holds)
    .toMatchObject([{ plate: 'B 1111 AA', odometer_in: 9100 }, { plate: 'B 2222 BB', odometer_out: 50 }])
  expect((await ok(owner.get(`/cars/${car.id}/blocks`))).blocks).toEqual([])
})
