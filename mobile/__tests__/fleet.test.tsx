import { screen, waitFor } from '@testing-library/react-native'
import { ok } from '../../testing/client'
import { projectPath } from '../../testing/server'
import { createCar, createOwner, createStaff } from '../../testing/world'
import { device, fill, navigate, press, renderApp, server } from './support/app'

const TYPED = { Make: 'Suzuki', Model: 'Ertiga', Year: '2021', Seats: '7', 'Daily price': 'Rp 350.000', 'Plate numbers': 'D 10 AB; D 20 AB; D 30 AB' }

const readCar = (user, { id }) => ok(user.get(`/cars/${id}`))

test('Acceptance check 2: Add a car', async () => {
  const owner = await createOwner(server)
  await renderApp(owner, 'Fleet')
  await press('Add a car')
  await fill(TYPED)
  await press('Save')
  await screen.findByText('3 units available today')
  expect((await ok(owner.get('/cars'))).items).toMatchObject([{ model: 'Ertiga', daily_price: 350_000 }])
})

test('Acceptance check 3: Duplicate plate', async () => {
  const owner = await createOwner(server)
  const car = await createCar(owner, { plates: ['B 1234 XY'] })
  await renderApp(owner, 'CarDetail', { id: car.id })
  await press('Add unit')
  await fill({ 'Plate number': 'b1234xy' })
  await press('Save')
  await screen.findByText(/Duplicate plate/)
  await press('Cancel')

  await navigate('CarForm')
  await fill({ ...TYPED, 'Plate numbers': 'D 10 AB\nb1234xy' })
  await press('Save')
  await screen.findByText('Duplicate plate: b1234xy')
  expect((await ok(owner.get('/cars'))).items).toMatchObject([{ units: [{ plate: 'B 1234 XY' }] }])
})

test('a save that gets no answer is sent once, keeps the form and offers Retry', async () => {
  const owner = await createOwner(server)
  await renderApp(owner, 'CarForm')
  await fill(TYPED)
  device.lose = (call) => call === 'POST /cars' && 'request'
  await press('Save')
  await screen.findByText(/No answer from the server/)
  expect(device.calls.filter((call) => call === 'POST /cars')).toHaveLength(1)
  expect(screen.getByLabelText('Daily price')).toHaveDisplayValue('Rp 350.000')

  device.lose = () => undefined
  await press('Retry')
  await screen.findByText('Car saved')
  expect((await ok(owner.get('/cars'))).items).toHaveLength(1)
})

test('a photo is shrunk before upload, one over 10 MB is never sent, and Retry resumes the rest', async () => {
  const owner = await createOwner(server)
  const car = await createCar(owner)
  const photo = { uri: projectPath('mobile/assets/logo.png'), width: 3000, height: 4000, fileSize: 3_000_000 }
  const uploads = () => device.calls.filter((call) => call === 'POST /uploads').length
  await renderApp(owner, 'CarForm', { id: car.id })

  device.pickedImages = [{ ...photo, fileSize: 10 * 1024 * 1024 + 1 }]
  await press('Add photos')
  await screen.findByText('Images over 10 MB are refused')
  expect(uploads()).toBe(0)

  device.pickedImages = [photo, photo]
  device.lose = (call) => call === 'POST /uploads' && uploads() === 2 && 'request'
  await press('Add photos')
  await press('Retry')
  await screen.findByText('2 / 8')
  await press('Save')
  await screen.findByText('Car saved')
  expect(device.resizes[0]).toEqual({ height: 1600 })
  expect((await readCar(owner, car)).photos).toHaveLength(2)
})

test('staff edit details but not prices, and leave alone a price that the owner changed meanwhile', async () => {
  const owner = await createOwner(server)
  const car = await createCar(owner, { driver_price: 0 })
  await renderApp(await createStaff(server, owner), 'CarForm', { id: car.id })
  await fill({ Seats: '6' })
  expect(screen.getByLabelText('Daily price')).toHaveProp('readOnly', true)
  await ok(owner.patch(`/cars/${car.id}`, { daily_price: 500_000 }))
  await press('Save')
  await waitFor(async () => expect(await readCar(owner, car)).toMatchObject({ seats: 6, daily_price: 500_000, driver_price: 0 }))
})
