import { screen, waitFor } from '@testing-library/react-native'
import { ok } from '../../testing/client'
import { at, day } from '../../testing/days'
import { acceptedBooking, createCar, createOwner } from '../../testing/world'
import { device, fill, press, renderApp, server } from './support/app'
import { pick } from './support/picker'

test('Acceptance check 4: Override, through the phone\'s date picker, and undone after a lost answer', async () => {
  const owner = await createOwner(server)
  const car = await createCar(owner, { units: 3 })
  const overrides = async () => (await ok(owner.get(`/cars/${car.id}/allotment?to=${day(2)}`))).days.map(({ override }) => override)
  await renderApp(owner, 'Allotment', { carId: car.id })
  await screen.findByLabelText(/^Thu 4 Mar: 3 free/)
  await press('Edit days')
  await press('Set number', 'tab')
  await fill({ 'Open units': '1' })
  await pick('From', day(1))
  await screen.findByText('3 → 1 open')

  device.lose = (call) => (call.startsWith('PUT') ? 'answer' : undefined)
  await press('Save')
  await screen.findByRole('button', { name: 'Retry' })
  device.lose = () => undefined
  await press('Retry')
  await screen.findByText('Days saved')
  await screen.findByLabelText(/^Thu 4 Mar: 1 free/)
  expect(await overrides()).toEqual([null, 1, null])

  await press('Undo')
  await screen.findByLabelText(/^Thu 4 Mar: 3 free/)
  expect(await overrides()).toEqual([null, null, null])
})

test('the timeline draws the first of 60 units only, and ends a block from its bar', async () => {
  const owner = await createOwner(server)
  const car = await createCar(owner, { units: 60 })
  await acceptedBooking(server, owner, car, at(1), at(9), { unit_id: car.units[0].id })
  await ok(owner.post(`/cars/${car.id}/blocks`, { unit_id: car.units[0].id, from: day(0) }))
  await renderApp(owner, 'UnitTimeline', { carId: car.id })
  await screen.findByLabelText(/Sari Wulandari.*At risk/)
  expect(screen.getAllByTestId(/^row-/).length).toBeLessThan(30)
  await press(/Blocked, Service/)
  await press('End block')
  await waitFor(() => expect(screen.getByLabelText(/Sari Wulandari.*Accepted/)).toBeOnTheScreen())
})
