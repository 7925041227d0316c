import { screen } from '@testing-library/react-native'
import { ok } from '../../testing/client'
import { at, day } from '../../testing/days'
import { acceptedBooking, createCar, createOwner } from '../../testing/world'
import { fill, press, renderApp, server } from './support/app'
import { pick } from './support/picker'

it('books the times from the phone\'s own pickers, and keeps the form when the car has just gone', async () => {
  const owner = await createOwner(server)
  const car = await createCar(owner, { plates: ['B 1111 AA'], daily_price: 300_000 })
  await renderApp(owner, 'DirectBooking')
  await pick('Pickup', day(2))
  await pick('Pickup, time', '14:30')
  await press('3 days', 'radio')
  await fill({ Name: 'Wayan' })
  await screen.findByRole('button', { name: /^Save · Rp.900/ })

  await acceptedBooking(server, owner, car, at(4), at(6))
  await press(/^Save/)
  await screen.findByText('Sari Wulandari · B 1111 AA')
  await press('1 day', 'radio')
  await press(/^Save · Rp.300/)

  await screen.findByText('Booking Detail')
  const { items } = await ok(owner.get('/bookings?source=direct'))
  expect(items).toMatchObject([{ renter: { display_name: 'Wayan' }, start_at: new Date(at(2, '14:30')).toISOString() }])
})
