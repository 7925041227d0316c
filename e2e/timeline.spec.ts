import { randomUUID } from 'node:crypto'
import { ok } from '../testing/client'
import { at, day } from '../testing/days'
import { acceptedBooking, createCar, createOwner, createRenter } from '../testing/world'
import { expect, test as base } from './fixtures'

const PLATES = ['B 1001 AA', 'B 1002 BB', 'B 1003 CC']

const test = base.extend({
  /** An owner with one car of three units, and the ways to fill them. */
  shop: async ({ server }, use) => {
    const owner = await createOwner(server)
    const car = await createCar(owner, { plates: PLATES })
    const blocks = `/cars/${car.id}/blocks`
    await use({
      owner,
      car,
      block: (unit, from, to, more = {}) =>
        ok(owner.post(blocks, { unit_id: car.units[unit].id, from: day(from), to: day(to), ...more })),
      blocks: async () => (await ok(owner.get(blocks))).blocks,
      book: async (display_name, unit, start, end) => {
        const renter = await createRenter(server, { display_name })
        return acceptedBooking(server, owner, car, start, end, { unit_id: car.units[unit].id, renter_id: renter.id })
      },
      act: ({ id }, action, body) => ok(owner.post(`/bookings/${id}/${action}`, body)),
    })
  },

  /** The hours after the midnight that begins this day at which a bar starts and ends, by where it is drawn. */
  hoursOf: ({ app }, use) => use(async (bar, date) => {
    const [drawn, column] = [await bar.boundingBox(), await app.button(date).boundingBox()]
    return [drawn.x, drawn.x + drawn.width].map((x) => Math.round((x - column.x) / column.width * 24))
  }),

  /** Taps a unit's row under a date, at this hour. */
  tapAt: ({ app, page, shop }, use) => use(async (unit, date, hour) => {
    await expect(page.getByTestId('dialog')).toBeHidden()
    const row = await page.getByTestId(`row-${shop.car.units[unit].id}`).boundingBox()
    const column = await app.button(date).boundingBox()
    await page.mouse.click(column.x + column.width * hour / 24, row.y + row.height / 2)
  }),
})

test('draws bars to the hour at both scales; a bar moves or opens', async ({ app, page, shop, hoursOf }) => {
  const booking = await shop.book('Budi Santoso', 0, at(1), at(2, '18:00'))
  await shop.block(1, 1, 1, { reason: 'own_use' })
  await app.open(shop.owner, `cars/${shop.car.id}/allotment`)
  await app.button('Unit timeline').click()
  const bar = app.button(/Budi Santoso/)
  expect(await hoursOf(bar, 'Thu 4 Mar')).toEqual([10, 42])
  expect(await hoursOf(app.button(/Blocked, Own use, 4 Mar/), 'Thu 4 Mar')).toEqual([0, 24])

  await app.button('Thu 4 Mar').click()
  await expect(app.button('Show days')).toBeVisible()
  await expect(app.button('Thu 4 Mar')).toBeInViewport({ ratio: 1 })
  expect(await hoursOf(bar, 'Thu 4 Mar')).toEqual([10, 42])
  await app.button('Show days').click()

  await bar.click()
  await app.button('Change unit').click()
  await expect(page.getByRole('dialog', { name: 'Change unit' })).toContainText(PLATES[2])
  await app.button('Change unit').click()
  await app.button(`${PLATES[2]}: Budi Santoso, 4 Mar, 10:00 – 5 Mar, 18:00, Accepted`).click()
  await page.getByRole('dialog').getByText('Budi Santoso').click()
  await expect(page).toHaveURL(new RegExp(`bookings/${booking.id}`))
})

test('shows an early pickup, a swap, lateness and its risk', async ({ app, page, clock, shop, hoursOf }) => {
  const booking = await shop.book('Budi Santoso', 0, at(0, '12:00'), at(2))
  await clock.set(at(0, '11:01'))
  await shop.act(booking, 'pickup', { odometer_out: 1 })
  await clock.set(at(1, '15:00'))
  await shop.act(booking, 'swap', { unit_id: shop.car.units[1].id, odometer_in: 2, odometer_out: 1 })
  await clock.set(at(2, '09:00'))
  await ok(shop.owner.patch('/business', { turnaround_minutes: 60 }))
  await ok(shop.owner.post('/bookings', {
    id: randomUUID(), car_model_id: shop.car.id, unit_id: shop.car.units[1].id, customer: { name: 'Pak Joko' },
    start_at: at(2, '14:00'), end_at: at(3, '14:00'),
  }))
  await clock.set(at(2, '13:00'))
  await app.open(shop.owner, 'fleet/timeline')

  const swapped = app.button(/AA: Budi.*Swapped, Picked up early on Wed 3 Mar, 11:01, Swapped to B 1002 BB/)
  const overdue = app.button(/BB: Budi.*Overdue, Swapped from B 1001 AA on Thu 4 Mar, 15:00/)
  const waiting = app.button(/BB: Pak Joko.*At risk, Direct booking/)
  expect(await hoursOf(swapped, 'Thu 4 Mar')).toEqual([-13, 15])
  expect(await hoursOf(overdue, 'Thu 4 Mar')).toEqual([15, 48])
  const [upper, lower] = [await overdue.boundingBox(), await waiting.boundingBox()]
  expect(lower.y).toBeGreaterThanOrEqual(upper.y + upper.height)

  await shop.act(booking, 'return', { odometer_in: 2 })
  await expect(app.button(/Pak Joko.*Accepted/)).toBeVisible()
  await app.button(/BB: Budi.*Returned/).click()
  await expect(page.getByRole('dialog')).toContainText('Back late on Fri 5 Mar, 13:00')
})

test('a gap is booked from when its unit is ready, or blocked', async ({ app, page, shop, tapAt }) => {
  await ok(shop.owner.patch('/business', { turnaround_minutes: 180 }))
  await shop.book('Budi Santoso', 1, at(0, '12:00'), at(1))
  await app.open(shop.owner, 'fleet/timeline')
  await tapAt(2, 'Fri 5 Mar', 12)
  await expect(page.getByRole('dialog', { name: PLATES[2] })).toContainText('Fri 5 Mar, 09:00')
  await app.button(/Block unit/).click()
  await app.button('Save').click()
  await expect(app.button(`${PLATES[2]}: Blocked, Service, 5 Mar`)).toBeVisible()

  await app.button('Thu 4 Mar').click()
  await tapAt(2, 'Thu 4 Mar', 16.5)
  await expect(page.getByRole('dialog')).toContainText(/Free until Fri 5 Mar, 00:00.*Thu 4 Mar, 16:00/)
  await app.button('Close').click()
  await tapAt(1, 'Thu 4 Mar', 11.5)
  await app.button(/New booking/).click()
  await expect(app.field('Pickup, time')).toHaveValue('13:00')
  await app.fill({ Name: 'Pak Joko' })
  await app.button(/^Save · /).click()
  await expect(page).toHaveURL(/bookings\//)
  await app.button('Back').click()
  await expect(app.button(`${PLATES[1]}: Pak Joko, 4 Mar, 13:00 – 5 Mar, 13:00, Accepted, Direct booking`))
    .toBeVisible()
})

test('the fleet is grouped by model and searched; a link finds its unit and day', async ({ app, page, shop }) => {
  const other = await createCar(shop.owner, { make: 'Citroën', model: 'C3', units: 60 })
  const rows = page.getByTestId(/^row-/)
  await app.open(shop.owner, 'fleet')
  await app.text('Unit timeline').click()
  await expect(page.getByTestId('day-table').getByRole('heading')).toHaveText(['Toyota Avanza', 'Citroën C3'])
  await app.fill({ 'Search by name or plate': 'b-1002.bb' })
  await expect(rows).toHaveText([PLATES[1]])
  await app.fill({ 'Search by name or plate': 'c3 CITROEN' })
  await expect(app.text('60 units')).toBeVisible()
  await app.fill({ 'Search by name or plate': 'ferrari' })
  await expect(app.text('No car matches')).toBeVisible()

  const { id } = other.units[45]
  await app.open(shop.owner, `cars/${other.id}/timeline?unitId=${id}&date=${day(-40)}`)
  await expect(page.getByTestId(`row-${id}`).getByTestId('marked-unit')).toBeInViewport()
  await expect(app.button('Fri 22 Jan')).toBeInViewport()
  await app.button('Earlier days').click()
  await expect(app.button(/^4 – 17 Jan/)).toBeVisible()
  await app.button('Today').click()
  await expect(app.button('Wed 3 Mar')).toBeInViewport()
  await app.button('Show all cars').click()
  await expect(app.text('63 units')).toBeVisible()
})

test('a block that has begun is edited after a preview, and its past days stay', async ({ app, page, clock, shop }) => {
  const block = await shop.block(0, 0, 3, { note: 'Oil' })
  await shop.book('Budi Santoso', 0, at(5), at(6))
  await clock.set(at(1))
  await app.open(shop.owner, 'fleet/timeline')
  await app.button(/Blocked, Service/).click()
  await app.button('Edit block').click()
  await expect(app.text(/Blocked since Wed 3 Mar/)).toBeVisible()
  await expect(app.text('No booking is affected.')).toBeVisible()
  await app.field('To').fill(day(0))
  await expect(app.text('The end must not come before the start')).toBeVisible()
  await app.field('To').fill(day(5))
  await expect(app.text(`Can move to ${PLATES[1]}`)).toBeVisible()
  await app.button('Save').click()
  await expect(app.button(/Budi Santoso.*At risk/)).toBeVisible()
  expect(await shop.blocks()).toEqual([{ ...block, to: day(5) }])

  await app.button(/Blocked, Service/).click()
  await app.button('Edit block').click()
  await page.getByRole('radio', { name: 'Repair' }).click()
  await app.field('To').fill(day(2))
  await app.button('Save').click()
  await expect(app.button(/Budi Santoso.*Accepted/)).toBeVisible()
  await app.button(/Blocked, Repair, 4 – 5 Mar/).click()
  await app.button('End block').click()
  await expect(app.button(/Blocked, Repair/)).toBeHidden()
  await app.button(/Blocked, Service, 3 Mar/).click()
  await expect(app.text(/This block is over/)).toBeVisible()

  await app.open(shop.owner, `cars/${shop.car.id}/block?blockId=${block.id}`)
  await expect(app.text('This block has ended or was removed')).toBeVisible()
})
