import { ok } from '../testing/client'
import { at, day } from '../testing/days'
import { acceptedBooking, createCar, createOwner, createRenter, createStaff, requestBooking } from '../testing/world'
import { expect, test as base } from './fixtures'

const PLATES = ['B 1001 AA', 'B 1002 BB', 'B 1003 CC']

const test = base.extend({
  /** An owner with one car of three units, and the ways to change and read it. */
  shop: async ({ server }, use) => {
    const owner = await createOwner(server)
    const car = await createCar(owner, { plates: PLATES })
    const path = `/cars/${car.id}`
    await use({
      owner,
      car,
      calendar: `cars/${car.id}/allotment`,
      put: (from, to, open_units, note?) => ok(owner.put(`${path}/allotment`, { from: day(from), to: day(to), open_units, note })),
      block: (unit, from, to, more = {}) => ok(owner.post(`${path}/blocks`, { unit_id: car.units[unit].id, from: day(from), to: day(to), ...more })),
      book: async (display_name, unit, from, to) =>
        acceptedBooking(server, owner, car, at(from), at(to, '18:00'), { unit_id: car.units[unit].id, renter_id: (await createRenter(server, { display_name })).id }),
      saved: async (name, from, to) => (await ok(owner.get(`${path}/allotment?from=${day(from)}&to=${day(to)}`))).days.map((figures) => figures[name]),
    })
  },
  cell: ({ page }, use) => use((offset) => page.getByTestId(`day-${day(offset)}`).filter({ visible: true })),
})

const free = (cell) => cell.getByTestId('free')

const startEdit = async (app, page, action) => {
  await app.button('Edit days').click()
  await page.getByRole('tab', { name: action }).click()
}

const save = async (app) => {
  await app.button('Save').click()
  await expect(app.button('Undo')).toBeVisible()
}

test('Acceptance check 4: Override', async ({ app, page, shop, cell }) => {
  await app.open(shop.owner, 'fleet')
  await app.text('Toyota Avanza').click()
  await app.button('Allotment').click()
  await expect(free(cell(1))).toHaveText('3')
  await cell(1).click()
  await startEdit(app, page, 'Set number')
  await app.fill({ 'Open units': '1' })
  await save(app)

  await expect(free(cell(1))).toHaveText('1')
  await expect(free(cell(0))).toHaveText('3')
  await expect(free(cell(2))).toHaveText('3')
  expect(await shop.saved('override', 0, 2)).toEqual([null, 1, null])
})

test.describe('the calendar', () => {
  test('names each state, follows other people\'s changes, and explains a day', async ({ app, page, server, shop, cell }) => {
    await app.open(shop.owner, shop.calendar)
    await expect(page.getByTestId(/^day-\d/)).toHaveCount(30)
    const booking = await shop.book('Budi Santoso', 0, 2, 4)
    await requestBooking(server, shop.car, at(4), at(5))
    await shop.put(1, 2, 0)
    await shop.put(3, 3, 1)
    await shop.put(4, 4, 3, 'Expo week')
    await shop.block(1, 4, 4, { reason: 'repair' })
    await expect(cell(1)).toHaveAccessibleName('Thu 4 Mar: 0 free, 0 booked of 0 open. Closed. Override')
    await expect(cell(2)).toHaveAccessibleName(/1 booked of 0 open. Short/)
    await expect(cell(3)).toHaveAccessibleName(/1 booked of 1 open. Sold out/)
    await expect(cell(4)).toHaveAccessibleName(/1 free, 1 booked of 2 open. Override. 1 request waiting/)

    await cell(4).click()
    await expect(page.getByTestId('day-figures')).toContainText(/2In service2Open1Booked1Free.*Limited to 3, with only 2 in serviceExpo week.*B 1002 BB · Repair/)
    await expect(app.text('Sari Wulandari')).toBeVisible()
    await app.text('Budi Santoso').click()
    await expect(page).toHaveURL(new RegExp(`bookings/${booking.id}`))
  })

  test('opens on the day of a link, pages both ways and jumps more than a year', async ({ app, page, shop, cell }) => {
    await app.open(shop.owner, `${shop.calendar}?date=${day(75)}`)
    await expect(app.text('Monday, 17 May 2027')).toBeVisible()
    await app.button('Earlier days').click()
    await expect(cell(30)).toBeVisible()
    await app.button(/Go to month/).click()
    await page.getByRole('radiogroup', { name: '2028' }).getByRole('radio', { name: 'Jun' }).click()
    await expect(app.text('Thursday, 1 June 2028')).toBeVisible()
    await app.button('Later days').click()
    await expect(app.text('Saturday, 1 July 2028')).toBeVisible()
    await app.button('Today').click()
    await expect(cell(0)).toBeVisible()
    await expect(app.button('Earlier days')).toBeDisabled()
  })

  test('moves on at the business\'s midnight, and stays readable but locked offline', async ({ app, clock, context, shop, cell }) => {
    await app.open(shop.owner, shop.calendar)
    await expect(cell(0)).toBeVisible()
    await clock.set(at(1, '00:01'))
    await expect(cell(30)).toBeVisible()
    await expect(cell(0)).toBeHidden()
    await context.setOffline(true)
    await expect(app.text(/Offline – last updated/)).toBeVisible()
    await expect(free(cell(1))).toHaveText('3')
    await expect(app.button('Edit days')).toBeDisabled()
    await expect(app.button('Block unit')).toBeDisabled()
  })
})

test.describe('editing', () => {
  test('two taps and some weekdays close days after a preview, and Undo brings each day back', async ({ app, page, shop, cell }) => {
    await shop.book('Budi Santoso', 0, 3, 3)
    await shop.put(2, 2, 2, 'Wedding')
    await app.open(shop.owner, shop.calendar)
    await startEdit(app, page, 'Close all')
    await cell(5).click()
    await cell(2).click()
    await page.getByRole('checkbox', { name: 'Sunday' }).click()
    await app.fill({ 'Note (optional)': 'Holiday' })
    await expect(page.getByTestId('outcome')).toContainText(/3 days change.*1 day goes short/)
    await expect(app.text(/^2 → 0 open/)).toBeVisible()
    await expect(app.text('6 Mar: 1 short')).toBeVisible()
    expect(await shop.saved('open', 2, 5)).toEqual([2, 3, 3, 3])

    await save(app)
    expect(await shop.saved('note', 2, 5)).toEqual(['Holiday', 'Holiday', null, 'Holiday'])
    await expect(free(cell(2))).toHaveText('0')
    await app.button('Undo').click()
    await expect(free(cell(2))).toHaveText('2')
    expect(await shop.saved('note', 2, 5)).toEqual(['Wedding', null, null, null])
  })

  test('the date fields reach past the page; a bad range or number is named and saves nothing', async ({ app, page, shop }) => {
    await app.open(shop.owner, shop.calendar)
    await startEdit(app, page, 'Set number')
    await app.fill({ 'Open units': '4' })
    await app.button('Save').click()
    await expect(app.text('Must be from 0 to the number of units')).toBeVisible()
    await app.button('One fewer').click()
    await app.button('One fewer').click()
    await app.field('From').fill(day(40))
    await app.field('To').fill(day(39))
    await expect(app.text('The end must not come before the start')).toBeVisible()
    await app.button('Save').click()
    expect(await shop.saved('override', 39, 40)).toEqual([null, null])

    await app.field('To').fill(day(139))
    await expect(app.text('100 days change')).toBeVisible()
    await save(app)
    await expect(app.text('Limited to 2 units')).toBeVisible()
    expect(await shop.saved('open', 139, 140)).toEqual([2, 3])
  })

  test('Open all keeps a note and Clear removes it; Undo yields to a later edit', async ({ app, page, shop }) => {
    await shop.put(0, 0, 0)
    await app.open(shop.owner, shop.calendar)
    await startEdit(app, page, 'Open all')
    await app.fill({ 'Note (optional)': 'Back early' })
    await save(app)
    await expect(page.getByTestId('day-figures')).toContainText('All units openBack early')
    await startEdit(app, page, 'Clear')
    await save(app)
    await expect(app.text('Back early')).toBeHidden()

    await shop.put(0, 0, 1)
    await app.button('Undo').click()
    await expect(app.text(/Not undone/)).toBeVisible()
    expect(await shop.saved('open', 0, 0)).toEqual([1])
  })

  test('the whole fleet is closed in one action, and opened again by Undo', async ({ app, page, shop, cell }) => {
    await createCar(shop.owner, { model: 'Innova', units: 2 })
    await shop.book('Budi Santoso', 0, 21, 21)
    await app.open(shop.owner, 'fleet/overview')
    await app.button('Edit days for the fleet').click()
    await page.getByRole('tab', { name: 'Close all' }).click()
    await expect(free(cell(20))).toHaveText('5')
    await cell(20).click()
    await cell(21).click()
    await expect(app.text('Toyota Avanza, 24 Mar: 1 short')).toBeVisible()
    await expect(page.getByTestId('outcome')).toContainText('2 days change')
    await save(app)
    await expect(free(cell(20))).toHaveText(['0', '0'])
    await expect(cell(20).first()).toBeInViewport()
    await expect(app.text('Innova')).toBeInViewport()
    await app.button('Undo').click()
    await expect(free(cell(20))).toHaveText(['3', '2'])
  })
})

test('staff block a unit after seeing what it puts at risk, move the booking on Home, and end the block', async ({ app, page, server, shop, cell }) => {
  const movable = await shop.book('Budi Santoso', 0, 2, 3)
  await shop.book('Dewi Lestari', 0, 6, 6)
  await shop.book('Agus Prasetyo', 1, 6, 6)
  await shop.book('Putri Maharani', 2, 6, 6)
  const staff = await createStaff(server, shop.owner)
  await app.open(staff, shop.calendar)
  await cell(1).click()
  await expect(app.button('Edit days')).toBeHidden()
  await app.button('Block unit').click()
  await app.button('Save').click()
  await expect(app.text('Choose a unit')).toBeVisible()
  await page.getByRole('radio', { name: PLATES[0] }).click()
  await page.getByRole('radio', { name: 'Repair' }).click()
  await expect(app.text('No booking is affected.')).toBeVisible()
  await page.getByRole('switch', { name: 'Until further notice' }).click()
  await expect(app.text(`Can move to ${PLATES[1]}`)).toBeVisible()
  await expect(app.text('No other unit is free')).toBeVisible()
  await expect(app.text('9 Mar: 1 short')).toBeVisible()
  await app.button('Save').click()
  await expect(free(cell(29))).toHaveText('2')

  await app.button('Back').click()
  await page.getByTestId(`booking-${movable.id}`).filter({ visible: true }).getByRole('button', { name: `Move to ${PLATES[1]}` }).click()
  await expect(app.text(`Moved to ${PLATES[1]}`)).toBeVisible()

  await app.open(staff, shop.calendar)
  await app.text(`${PLATES[0]} · Repair`).click()
  await app.button('Remove block').click()
  await expect(free(cell(29))).toHaveText('3')
})

/** Scrolls to the end of a table, which must never hold more than some two screens of rows. */
const expectOnlyRowsInView = async (page, firstId, lastId) => {
  const rows = page.getByTestId(/^row-/)
  await expect(page.getByTestId(`row-${firstId}`)).toBeVisible()
  await expect(page.getByTestId(`row-${lastId}`)).toHaveCount(0)
  expect(await rows.count()).toBeLessThan(30)
  await expect(async () => {
    await page.getByTestId('day-table').evaluate((table) => (table.scrollTop = table.scrollHeight))
    await expect(page.getByTestId(`row-${lastId}`)).toBeInViewport({ timeout: 1000 })
    expect(await rows.count()).toBeLessThan(30)
  }).toPass({ timeout: 40_000 })
}

test('the timeline of 60 units draws only the rows in view', async ({ app, page, shop }) => {
  const { id, units } = await createCar(shop.owner, { units: 60 })
  await app.open(shop.owner, `cars/${id}/timeline`)
  await expectOnlyRowsInView(page, units[0].id, units[59].id)
})

test('the overview of 40 models draws only the rows in view, finds a car by name or plate, and leads to its day', async ({ app, page, shop, cell }) => {
  let last
  for (let index = 1; index < 40; index += 1) {
    last = await createCar(shop.owner, { make: 'Honda', model: index === 39 ? 'HR-V' : `Brio ${index}` })
  }
  await shop.put(2, 2, 1)
  await app.open(shop.owner, 'fleet')
  await app.text('Fleet overview').click()
  await expectOnlyRowsInView(page, shop.car.id, last.id)

  const rows = page.getByTestId(/^row-/)
  await app.fill({ 'Search by name or plate': ' hrv HONDA' })
  await expect(rows).toHaveText([/^HR-V/])
  await app.fill({ 'Search by name or plate': 'ferrari' })
  await expect(app.text('No car matches')).toBeVisible()
  await app.fill({ 'Search by name or plate': 'b1002bb' })
  await expect(rows).toHaveText([/^AvanzaB 1002 BB/])
  await expect(free(cell(2))).toHaveText('1')
  await cell(2).click()
  await expect(app.text('Friday, 5 March 2027')).toBeVisible()
})
