import sharp from 'sharp'
import { ok } from '../testing/client'
import { createCar, createOwner, jakarta, requestBooking } from '../testing/world'
import { expect, test } from './fixtures'

const CAR_FIELDS = { Make: 'Honda', Model: 'Brio', Year: '2023', Seats: '5', 'Daily price': '350.000', 'Plate numbers': 'B 1111 AA\nB 2222 BB, B 3333 CC' }

const carsOf = async (owner) => (await ok(owner.get('/cars'))).items

test('Acceptance check 2: Add a car', async ({ app, server }) => {
  await app.open(await createOwner(server), 'fleet')
  await app.button('Add a car').click()
  await app.fill(CAR_FIELDS)
  await app.button('Save').click()
  await expect(app.button(/Honda Brio/)).toContainText('3 units available today')
})

test('Acceptance check 3: Duplicate plate', async ({ app, server }) => {
  const owner = await createOwner(server)
  await createCar(owner, { plates: ['B 1234 XY'] })
  await app.open(owner, 'fleet')
  await app.button(/Toyota Avanza/).click()
  await app.button('Add unit').click()
  await app.fill({ 'Plate number': 'b1234xy' })
  await app.button('Save').click()
  await expect(app.text(/Duplicate plate/)).toBeVisible()
  await expect(app.field('Plate number')).toHaveValue('b1234xy')
  expect((await carsOf(owner))[0].units).toHaveLength(1)
})

test('a price typed as 350.000 is 350000, also after reopening and saving', async ({ app, server }) => {
  const owner = await createOwner(server)
  await app.open(owner, 'car-form')
  await app.fill({ ...CAR_FIELDS, 'Daily price': '350.00' })
  await expect(app.text('Enter a whole number, without decimals')).toBeVisible()
  await app.fill({ 'Daily price': '350' })
  await expect(app.text(/^Must be from Rp.50,000 to Rp.50,000,000$/)).toBeVisible()
  await app.fill({ 'Daily price': '350.000' })
  await app.button('Save').click()
  await app.tab('Fleet').click()
  await app.button(/Honda Brio/).click()
  expect(await carsOf(owner)).toMatchObject([{ daily_price: 350_000, driver_price: null }])

  await app.button('Edit car').click()
  await app.fill({ Seats: '4' })
  await app.button('Save').click()
  await expect(app.text('4 seats').last()).toBeVisible()
  expect(await carsOf(owner)).toMatchObject([{ daily_price: 350_000, seats: 4 }])
})

test('photos are shrunk and uploaded; one over 10 MB is refused, and the rest are kept', async ({ app, page, server }) => {
  const owner = await createOwner(server)
  const car = await createCar(owner)
  const photo = await sharp({ create: { width: 3200, height: 2400, channels: 3, background: 'teal' } }).jpeg().toBuffer()
  await app.open(owner, `car-form/${car.id}`)
  const chooser = page.waitForEvent('filechooser')
  await app.button('Add photos').click()
  await (await chooser).setFiles([
    { name: 'huge.jpg', mimeType: 'image/jpeg', buffer: Buffer.concat([photo, Buffer.alloc(10 * 1024 * 1024)]) },
    { name: 'front.jpg', mimeType: 'image/jpeg', buffer: photo },
  ])
  await expect(app.text('Images over 10 MB are refused')).toBeVisible()
  await expect(app.text('1 / 8')).toBeVisible()
  await app.button('Save').click()
  await expect(app.text('Car saved')).toBeVisible()

  const [{ photos }] = await carsOf(owner)
  expect(photos).toHaveLength(1)
  expect(await sharp(await ok(owner.get(photos[0]))).metadata()).toMatchObject({ width: 1600, height: 1200 })
})

test('a failed save keeps the form, and Retry sends what is typed by then', async ({ app, page, server }) => {
  const owner = await createOwner(server)
  await app.open(owner, 'car-form')
  await app.fill(CAR_FIELDS)
  await page.route(`${server.url}/cars`, (route) => route.abort(), { times: 1 })
  await app.button('Save').click()
  await expect(app.text(/No answer from the server/)).toBeVisible()
  await expect(app.field('Plate numbers')).toHaveValue(CAR_FIELDS['Plate numbers'])
  expect(await carsOf(owner)).toEqual([])

  await app.fill({ Model: 'Jazz' })
  await app.button('Retry').click()
  await expect(app.text('Car saved')).toBeVisible()
  expect(await carsOf(owner)).toMatchObject([{ model: 'Jazz' }])
})

test('leaving Car Form asks before dropping what was typed', async ({ app, server }) => {
  await app.open(await createOwner(server), 'fleet')
  await app.button('Add a car').click()
  await app.fill({ Make: 'Honda' })
  await app.button('Back').click()
  await app.button('Keep editing').click()
  await expect(app.field('Make')).toHaveValue('Honda')
  await app.button('Back').click()
  await app.button('Discard').click()
  await expect(app.field('Make')).toBeHidden()
  await expect(app.text('Add your first car')).toBeVisible()
})

test('units go into maintenance and retire; a car is hidden, and deleted only without active bookings', async ({ app, page, server }) => {
  const owner = await createOwner(server)
  const car = await createCar(owner, { plates: ['B 1 AA', 'B 2 BB', 'B 3 CC'] })
  const booking = await requestBooking(server, car, jakarta('2027-03-10 10:00'), jakarta('2027-03-11 10:00'))
  await app.open(owner, `cars/${car.id}`)

  await app.button(/B 1 AA/).click()
  await app.button(/Start maintenance/).click()
  await expect(app.text('2 units available today')).toBeVisible()
  await app.button(/B 2 BB/).click()
  await app.button(/Retire unit/).click()
  await app.button('Retire').click()
  await expect(app.text('Retired: B 2 BB')).toBeVisible()
  await page.getByRole('switch', { name: 'Shown to renters' }).click()
  await expect(app.text('Hidden')).toBeVisible()
  expect(await carsOf(owner)).toMatchObject([{ active: false, units: [{ status: 'maintenance' }, { status: 'retired' }, { status: 'available' }] }])

  await app.button('Delete car').click()
  await app.button('Delete').click()
  await expect(app.text('Not possible while there are active bookings')).toBeVisible()
  await ok(owner.post(`/bookings/${booking.id}/reject`, { reason: 'Selling the car' }))
  await app.button('Delete car').click()
  await app.button('Delete').click()
  await expect(app.text('Car deleted')).toBeVisible()
  expect(await carsOf(owner)).toEqual([])
})
