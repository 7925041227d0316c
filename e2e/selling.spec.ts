import { ok } from '../testing/client'
import { at, day } from '../testing/days'
import { acceptedBooking, createCar, createOwner, createStaff, requestBooking } from '../testing/world'
import { expect, test as base } from './fixtures'

const test = base.extend({
  /** An owner with one car of three units at Rp 450,000, and the ways to change and read its days. */
  shop: async ({ server }, use) => {
    const owner = await createOwner(server)
    const car = await createCar(owner, { units: 3 })
    await use({
      owner,
      car,
      calendar: `cars/${car.id}/allotment`,
      put: (from, to, edit) => ok(owner.put(`/cars/${car.id}/allotment`, { from: day(from), to: day(to), ...edit })),
      saved: async (name, from, to, { id } = car) => {
        const { days } = await ok(owner.get(`/cars/${id}/allotment?from=${day(from)}&to=${day(to)}`))
        return days.map((figures) => figures[name])
      },
    })
  },
  cell: ({ page }, use) => use((offset) => page.getByTestId(`day-${day(offset)}`).filter({ visible: true })),
  /** Taps a tab, a checkbox or a switch by its name. */
  tap: ({ page }, use) => use((role, name) => page.getByRole(role, { name, exact: true }).click()),
})

const save = async (app) => {
  await app.button('Save').click()
  await expect(app.button('Undo')).toBeVisible()
}

test.describe('selling rules', () => {
  test('a turnaround, suggested at 3 hours, sells the changeover day', async ({ app, server, shop, tap }) => {
    const car = await createCar(shop.owner)
    await acceptedBooking(server, shop.owner, car, at(1), at(2, '10:00'))
    const { id } = await requestBooking(server, car, at(2, '14:00'), at(3))
    await shop.owner.post(`/bookings/${id}/accept`, {}).expect(422)

    await app.open(shop.owner, 'settings')
    await app.text('Selling rules').click()
    await expect(app.text('A car back at 10:00 can go out again the next day.')).toBeVisible()
    await expect(app.button('Save')).toBeDisabled()
    await tap('switch', 'Turnaround')
    await expect(app.text('A car back at 10:00 can go out again at 13:00.')).toBeVisible()
    await app.button('Turnaround: shorter').click()
    await expect(app.text(/Many returns are late/)).toBeVisible()
    await app.button('Save').click()
    await expect(app.text('2 h 30 min turnaround')).toBeVisible()
    await ok(shop.owner.post(`/bookings/${id}/accept`, {}))
  })

  test('notice and hours reach the marketplace, and staff can only read them', async ({ app, page, server, shop, tap }) => {
    const cause = async (start_at, end_at) =>
      (await server.marketplace.get(`/marketplace/cars/${shop.car.id}/quote`).query({ start_at, end_at })).body.details?.cause
    await app.open(shop.owner, shop.calendar)
    await app.text('Selling rules').click()
    await tap('switch', 'Notice')
    await app.button('Notice: longer').click()
    await tap('switch', 'Handover hours')
    await app.field('Until').fill('02:00')
    await expect(app.text('Pickups and returns from 08:00 to 02:00 the next day.')).toBeVisible()
    await app.button('Back').click()
    await app.button('Keep editing').click()
    await app.button('Save').click()
    await expect(app.text('3 h notice · 08:00 – 02:00')).toBeVisible()
    expect(await cause(at(0, '11:00'), at(1))).toBe('notice')
    expect(await cause(at(1, '07:00'), at(2))).toBe('hours')
    expect(await cause(at(1, '01:00'), at(2))).toBeUndefined()

    await app.open(await createStaff(server, shop.owner), 'settings/selling')
    await expect(app.text('08:00 – 02:00')).toBeVisible()
    await expect(page.getByRole('switch')).toHaveCount(0)
    await expect(app.button('Save')).toBeHidden()
  })
})

test.describe('prices and rules by date', () => {
  test('one edit sets all three, leaves the stock alone, and is undone', async ({ app, page, shop, cell, tap }) => {
    await shop.put(3, 3, { open_units: 1, note: 'Wedding' })
    await app.open(shop.owner, shop.calendar)
    await tap('tab', 'Prices')
    await expect(cell(3).getByTestId('price')).toHaveText('450K')
    await app.button('Edit days').click()
    await app.fill({ 'Price per day': '1.250' })
    await app.button('Save').click()
    await expect(app.text(/^Must be from Rp\s50,000 to/)).toBeVisible()

    await app.fill({ 'Price per day': 'Rp 1.250.000' })
    await tap('checkbox', 'Min. days')
    await app.button('One day more').click()
    await tap('checkbox', 'Handover')
    await cell(3).click()
    await cell(4).click()
    await expect(cell(4).getByTestId('price')).toHaveText('1.25M')
    await expect(app.text(/Rp\s450,000 → Rp\s1,250,000\sAt least 3 days\sNo handover/)).toBeVisible()
    await save(app)

    await expect(cell(3)).toHaveAccessibleName(/1 free.*Rp\s1,250,000 a day. At least 3 days. No handover/)
    await expect(page.getByTestId('day-figures')).toContainText('Limited to 1 unitWedding')
    await expect(page.getByTestId('day-terms')).toContainText(/usual price is Rp\s450,000.*At least 3 days.*No handover/)
    expect(await shop.saved('daily_price', 2, 5)).toEqual([450_000, 1_250_000, 1_250_000, 450_000])
    await app.button('Undo').click()
    await expect(cell(3).getByTestId('price')).toHaveText('450K')
    expect(await shop.saved('handover', 3, 4)).toEqual([true, true])
  })

  test('limiting weekends keeps a closed day closed, unless the owner says otherwise', async ({ app, page, shop, cell, tap }) => {
    await shop.put(4, 4, { open_units: 0 })
    await app.open(shop.owner, shop.calendar)
    await app.button('Edit days').click()
    await expect(app.button('Save')).toBeDisabled()
    await tap('tab', 'Set number')
    await app.fill({ 'Open units': '2' })
    await cell(0).click()
    await cell(6).click()
    for (const weekday of ['Monday', 'Tuesday', 'Wednesday', 'Thursday', 'Friday']) {
      await tap('checkbox', weekday)
    }
    await tap('switch', 'Keep the closed day closed')
    await expect(page.getByTestId('outcome')).toContainText(/2 days change.*1 closed day reopens/)
    await tap('switch', 'Keep the closed day closed')
    await expect(page.getByTestId('outcome')).toHaveText('1 day changes')
    await save(app)
    expect(await shop.saved('open', 2, 5)).toEqual([3, 2, 0, 3])
  })

  test('a link chooses single days, and a tap adds one', async ({ app, shop, cell, tap }) => {
    await app.open(shop.owner, `${shop.calendar}/edit?view=prices&dates=${[day(5), day(-1), day(2)]}`)
    await tap('tab', 'Lower')
    await app.fill({ 'Lower by': '10%' })
    await cell(6).click()
    await save(app)
    expect(await shop.saved('price_override', 1, 6)).toEqual([null, 405_000, null, null, 405_000, 405_000])
  })

  test('one edit raises some of the fleet by 30% with a minimum, and one Undo takes it back', async ({ app, page, shop, cell, tap }) => {
    const innova = await createCar(shop.owner, { model: 'Innova', daily_price: 1_000_000 })
    const hiace = await createCar(shop.owner, { model: 'Hiace' })
    await app.open(shop.owner, 'fleet/overview')
    await app.button('Edit days for the fleet').click()
    await app.text('All 3 cars').click()
    await tap('checkbox', 'Toyota Hiace 2022')
    await app.button('Done').click()
    await tap('checkbox', 'Price')
    await tap('tab', 'Lower')
    await app.fill({ 'Lower by': '90' })
    await app.button('Save').click()
    await expect(app.text('A car\'s price would pass its limits')).toBeVisible()

    await tap('tab', 'Raise')
    await app.fill({ 'Raise by': '30' })
    await tap('checkbox', 'Min. days')
    await app.fill({ 'Shortest rental': '3' })
    await app.field('From').fill(day(17))
    await app.field('To').fill(day(24))
    await expect(page.getByTestId('outcome')).toHaveText('8 days change')
    await expect(app.text(/Rp\s1,000,000 → Rp\s1,300,000/)).toBeVisible()
    await save(app)

    await expect(cell(17).getByTestId('price')).toHaveText(['585K', '1.3M', '450K'])
    expect(await shop.saved('min_days', 24, 25, innova)).toEqual([3, 1])
    expect(await shop.saved('min_days', 24, 25, hiace)).toEqual([1, 1])
    expect(await shop.saved('open', 17, 17)).toEqual([3])
    await app.button('Undo').click()
    await expect(cell(17).getByTestId('price')).toHaveText(['450K', '1M', '450K'])
  })
})
