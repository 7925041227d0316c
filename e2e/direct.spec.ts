import { ok } from '../testing/client'
import { at, day } from '../testing/days'
import { CUSTOMER, directBooking } from '../testing/direct'
import { acceptedBooking, createCar, createOwner, createRenter, createStaff, requestBooking } from '../testing/world'
import { expect, test } from './fixtures'

const fleetOf = async (server) => {
  const owner = await createOwner(server)
  const avanza = await createCar(owner, {
    plates: ['B 1111 AA', 'B 2222 BB'], daily_price: 300_000, driver_price: 150_000,
  })
  const brio = await createCar(owner, { make: 'Honda', model: 'Brio', plates: ['D 3333 CC'], daily_price: 250_000 })
  return { owner, avanza, brio }
}

const directBookings = async (member) => (await ok(member.get('/bookings?source=direct&order=start'))).items

const iso = (time) => new Date(time).toISOString()

test('a customer is booked from Home in three taps, and suggested the next time', async ({ app, page, server }) => {
  const { owner } = await fleetOf(server)
  await app.open(owner)
  await app.button('New booking').click()
  await app.field('Pickup').fill(day(2))
  await app.field('Pickup, time').fill('10:00')
  await app.field('Return').fill(day(4))
  await expect(page.getByRole('radio', { name: /Honda Brio/ })).toContainText(/Rp.500/)
  await page.getByRole('radio', { name: /Toyota Avanza.*2 units free/ }).click()
  await app.fill({ Name: CUSTOMER.name, 'Phone (optional)': CUSTOMER.phone })
  await app.button(/^Save · Rp.600/).click()

  await expect(app.text('Booking Detail')).toBeVisible()
  await expect(app.text('Direct')).toBeVisible()
  const [first] = await directBookings(owner)
  expect(first).toMatchObject({ state: 'accepted', start_at: iso(at(2)), end_at: iso(at(4)), total: 600_000 })

  await app.button('Back').click()
  await app.tab('Bookings').click()
  await app.button('New booking').click()
  await page.getByRole('radio', { name: /Honda Brio/ }).click()
  await app.fill({ 'Phone (optional)': '+62 812 34' })
  await app.button(/Budi Santoso.*0812/).click()
  await app.button(/^Save · Rp.250/).click()
  await app.button(/Budi Santoso/).first().click()

  await expect(app.text('Rentals with you')).toBeVisible()
  await expect(page.getByTestId(/^rental-/)).toHaveCount(2)
  await app.button('Edit name or phone').click()
  await app.fill({ Name: 'Budi Santosa' })
  await app.button('Save').click()
  await expect(page.getByRole('heading', { name: 'Budi Santosa' })).toBeVisible()
})

test('slips are named beside their fields, and a full model says what is in the way', async ({ app, page, server }) => {
  const { owner, brio } = await fleetOf(server)
  await acceptedBooking(server, owner, brio, at(2), at(4))
  await app.open(owner, `new-booking?date=${day(2)}`)
  await app.button('Save').click()
  await expect(app.text('Choose a car')).toBeVisible()
  await expect(app.text('Required')).toBeVisible()

  await app.field('Return').fill(day(1))
  await expect(app.text('The end must come after the start')).toBeVisible()
  await app.field('Pickup').fill(day(-40))
  await page.getByRole('radio', { name: '2 days' }).click()
  await expect(app.text('Must be within the last 31 days')).toBeVisible()
  await app.field('Pickup').fill(day(2))

  await app.button('Show 1 model with no unit free').click()
  await page.getByRole('radio', { name: /Honda Brio/ }).click()
  await expect(app.button(/Sari Wulandari · D 3333 CC/)).toBeVisible()
  await app.button('Other car').click()
  await page.getByRole('radio', { name: /Toyota Avanza/ }).click()
  await app.field('With driver').click()
  await expect(app.button(/^Save · Rp.900/)).toBeVisible()

  await app.fill({ Name: 'Wayan', 'Agreed total (optional)': '800' })
  await app.button(/^Save/).click()
  await app.button('Change it').click()
  expect(await directBookings(owner)).toEqual([])
  await app.fill({ 'Agreed total (optional)': 'Rp 800.000' })
  await app.button(/^Save/).click()
  await expect(app.text('Booking Detail')).toBeVisible()
  expect(await directBookings(owner)).toMatchObject([{ total: 800_000, with_driver: true }])
})

test('from a calendar day, staff see the moves, and a lost answer makes one booking', async ({ app, page, server }) => {
  const { owner, avanza } = await fleetOf(server)
  for (const [index, unit] of avanza.units.entries()) {
    await acceptedBooking(server, owner, avanza, at(1 + index), at(1 + index, '18:00'), { unit_id: unit.id })
  }
  await app.open(await createStaff(server, owner), `cars/${avanza.id}/allotment?date=${day(1)}`)
  await app.button('New booking on this day').click()
  await app.field('Return, time').fill('17:00')
  await expect(app.text('It fits if 1 booking changes unit')).toBeVisible()
  await expect(app.field('Agreed total (optional)')).toHaveCount(0)
  await app.fill({ Name: 'Wayan' })

  await page.route('**/bookings', (route) => route.fetch().then(() => route.abort()), { times: 1 })
  await app.button(/^Save and move 1/).click()
  await app.button('Retry').click()
  await expect(app.text('Booking Detail')).toBeVisible()
  expect(await directBookings(owner)).toMatchObject([{ start_at: iso(at(1, '09:00')), end_at: iso(at(2, '17:00')) }])
})

test('the block reason "Rented outside" leads to a booking of that unit and days', async ({ app, page, server }) => {
  const { owner, avanza } = await fleetOf(server)
  await app.open(owner, `cars/${avanza.id}/block?date=${day(3)}&unitId=${avanza.units[1].id}`)
  await app.field('To').fill(day(5))
  await page.getByRole('radio', { name: 'Rented outside' }).click()
  await app.fill({ Name: 'Wedding party' })
  await app.button(/^Save · Rp.900/).click()
  await expect(app.text('Booking Detail')).toBeVisible()
  expect(await directBookings(owner)).toMatchObject([{ plate: 'B 2222 BB', start_at: iso(at(3, '09:00')) }])
  expect((await ok(owner.get(`/cars/${avanza.id}/blocks`))).blocks).toEqual([])
})

test('one search covers all segments, and filters narrow it', async ({ app, page, server }) => {
  const { owner, avanza, brio } = await fleetOf(server)
  const jose = { renter_id: (await createRenter(server, { display_name: 'José Nguyễn' })).id }
  const rejected = await requestBooking(server, avanza, at(1), at(2), jose)
  await ok(owner.post(`/bookings/${rejected.id}/reject`, { reason: 'No driver' }))
  const upcoming = await acceptedBooking(server, owner, brio, at(40), at(41), jose)
  const direct = await directBooking(owner, brio, at(5), at(6))
  const cards = page.getByTestId(/^booking-[\da-f]{8}-/).filter({ visible: true })
  const expectFound = (...bookings) => expect
    .poll(() => cards.evaluateAll((all) => all.map((card) => card.dataset.testid)))
    .toEqual(bookings.map(({ id }) => `booking-${id}`))

  await app.open(owner, 'bookings')
  const field = page.getByRole('searchbox')
  await field.fill('jose nguyen')
  await expectFound(upcoming, rejected)
  await field.fill(direct.reference.toLowerCase())
  await expectFound(direct)
  await field.fill('nobody')
  await expect(app.text('No booking found')).toBeVisible()
  await field.fill('d-3333')
  await expectFound(upcoming, direct)

  await app.button('Filters').click()
  await page.getByRole('radio', { name: 'Marketplace' }).click()
  await app.button('Show bookings').click()
  await expectFound(upcoming)
  await app.button('Clear the search').click()
  await app.button('Remove the filter: Marketplace').click()
  await expect(page.getByRole('tab', { name: 'Requests' })).toBeVisible()

  await app.button('Filters').click()
  await app.field('Only some dates').click()
  await app.button('Show bookings').click()
  await expectFound(direct, rejected)
  await app.button('Filters').click()
  await page.getByRole('radio', { name: 'Toyota Avanza' }).click()
  await app.button('Show bookings').click()
  await expectFound(rejected)
})
