import sharp from 'sharp'
import { ok } from '../testing/client'
import { createCar, createOwner } from '../testing/world'
import { expect, test } from './fixtures'

const BRIO = { Make: 'Honda', Model: 'Brio', Year: '2023', Seats: '5', 'Daily price': '300.000' }
const DRIVER = 'With-driver price (optional)'

const carsOf = async (owner) => (await ok(owner.get('/cars'))).items

test('a list from a sheet shows its plates one by one, or names the line that is unclear', async ({
  app, page, server,
}) => {
  const owner = await createOwner(server)
  await app.open(owner, 'car-form')
  await app.fill({ ...BRIO, 'Plate numbers': 'B 1234 XY\nB 5678 ZZ\tCX-5\tPutih' })
  await app.button('Save').click()
  await expect(app.text(/^Which is the plate on line 2, “B 5678 ZZ CX-5 Putih”\?/)).toBeVisible()

  await app.fill({ 'Plate numbers': 'No.\tNo. Polisi\n1\tB 1234 XY\n2\tB 5678 ZZ\n3\t-\n4. D 9 AA' })
  await expect(page.getByTestId('plates').getByText(/\d/)).toHaveText(['B 1234 XY', 'B 5678 ZZ', 'D 9 AA'])
  await expect(app.text(/^Left out, as not plates: No., No. Polisi/)).toBeVisible()
  await app.button('Save').click()
  await expect(app.text('Car saved')).toBeVisible()
  expect((await carsOf(owner))[0].units.map((unit) => unit.plate)).toEqual(['B 1234 XY', 'B 5678 ZZ', 'D 9 AA'])
})

test('another currency is refused, and a driver for 150 is asked about', async ({ app, server }) => {
  const owner = await createOwner(server)
  await app.open(owner, 'car-form')
  await app.fill({ ...BRIO, 'Daily price': 'MYR 90000', [DRIVER]: '$350,000', 'Plate numbers': 'B 1 A' })
  await expect(app.text(/^That is another currency/)).toHaveCount(2)

  await app.fill({ 'Daily price': '\u202aRp 300.000\u202c', [DRIVER]: '150' })
  await app.button('Save').click()
  await expect(app.text('That is very little. If you meant 150,000, type the whole amount.')).toBeVisible()
  await app.button('Change it').click()
  expect(await carsOf(owner)).toEqual([])
  await app.button('Save').click()
  await app.button('Save anyway').click()
  await expect(app.text('Car saved')).toBeVisible()
  expect(await carsOf(owner)).toMatchObject([{ daily_price: 300_000, driver_price: 150 }])
})

test('a car\'s page points out a twin in another model, until it is renamed', async ({ app, server }) => {
  const owner = await createOwner(server)
  await createCar(owner, { plates: ['B 1234 XY'] })
  const car = await createCar(owner, { model: 'Veloz', plates: ['B 1 A', 'B 2 A'] })
  const asReleased = "update car_units set plate = 'B-1234-XY', plate_key = 'B1234XY', twin_no = 1 where id = $1"
  await server.sql(asReleased, [car.units[0].id])

  await app.open(owner, `cars/${car.id}`)
  const warning = app.text('One car may be entered twice')
  await expect(warning).toBeVisible()
  await app.button(/B-1234-XY.*Same plate as B 1234 XY \(Toyota Avanza\)/).click()
  await app.fill({ 'Plate number': 'D 2 AA, D 3 AA' })
  await app.button('Save').click()
  await expect(app.text(/^Enter one plate/)).toBeVisible()
  await app.fill({ 'Plate number': 'B.2.A' })
  await app.button('Save').click()
  await expect(app.text(/^Duplicate plate/)).toBeVisible()
  await app.fill({ 'Plate number': 'B 1243 XY' })
  await app.button('Save').click()
  await expect(warning).toBeHidden()
})

test('a cut-out picture gets a white background', async ({ app, page, server }) => {
  const owner = await createOwner(server)
  const car = await createCar(owner)
  const buffer = await sharp({ create: { width: 2000, height: 900, channels: 4, background: '#0000' } })
    .png().toBuffer()
  await app.open(owner, `car-form/${car.id}`)
  const [chooser, upload] = [page.waitForEvent('filechooser'), page.waitForResponse('**/uploads')]
  await app.button('Add photos').click()
  await (await chooser).setFiles({ name: 'car.png', mimeType: 'image/png', buffer })
  const { body } = await server.anonymous.get((await (await upload).json()).url)
  expect((await sharp(body).stats()).channels.map((channel) => channel.min)).toEqual([255, 255, 255])
})
