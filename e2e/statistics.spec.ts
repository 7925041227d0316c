import fs from 'node:fs'
import { ok } from '../testing/client'
import { acceptedBooking, completedBooking, createCar, createOwner, createRenter, createStaff, jakarta, requestBooking } from '../testing/world'
import { expect, test } from './fixtures'

const march = (day, time = '10:00') => jakarta(`2027-03-${day} ${time}`)

/** On 13 March: the Avanza earned 810,000 on the 5th and 405,000 on the 10th, and the Innova 1,800,000 on the 12th. */
const tradingOwner = async (server, clock) => {
  const owner = await createOwner(server)
  const avanza = await createCar(owner, { plates: ['B 1 AV', 'B 2 AV'] })
  const innova = await createCar(owner, { model: 'Innova', daily_price: 2_000_000, plates: ['B 3 IN'] })
  const { id: renter_id } = await createRenter(server, { display_name: '=Zoë' })
  await completedBooking(server, owner, avanza, march('03'), march('05'), { unit_id: avanza.units[0].id, kilometres: 1234, renter_id })
  await completedBooking(server, owner, avanza, march('09'), march('10'), { unit_id: avanza.units[0].id })
  await completedBooking(server, owner, innova, march('11'), march('12'))
  await clock.set(march('13'))
  return { owner, avanza, innova }
}

test('Acceptance check 6: Expiry (the rate falls)', async ({ app, clock, server }) => {
  const owner = await createOwner(server)
  const car = await createCar(owner, { units: 2 })
  await acceptedBooking(server, owner, car, march('10'), march('12'))
  await requestBooking(server, car, march('10'), march('12'))
  await app.open(owner, 'statistics')
  await expect(app.button(/^Acceptance rate: 100%/)).toBeVisible()

  await clock.advance(60 * 60_000)
  await expect(app.button(/^Acceptance rate: 50%/)).toBeVisible()
  await expect(app.text('09:00 – 10:00')).toBeVisible()
  await app.button(/Rp.810,000.*What 1 expired request would have earned/).click()
  await expect(app.text('Missed on 1 request').locator('..')).toContainText(/Rp.810,000/)
})

test('Acceptance check 7: Lifecycle (earnings rise)', async ({ app, page, server }) => {
  const owner = await createOwner(server)
  await acceptedBooking(server, owner, await createCar(owner), march('03', '09:30'), march('05', '09:30'))
  await app.open(owner, 'statistics')
  await expect(app.button(/^Earnings: Rp.0,/)).toBeVisible()
  await expect(app.text('Upcoming earnings').locator('..')).toContainText(/Rp.810,000/)

  await app.tab('Home').click()
  await app.button(/Sari Wulandari/).click()
  await app.button('Mark Picked Up').click()
  await app.fill({ Odometer: '1000' })
  await app.button('Confirm pickup').click()
  await app.button('Mark Returned').click()
  await app.fill({ Odometer: '1200' })
  await app.button('Confirm return').click()
  await expect(page.getByRole('dialog')).toBeHidden()
  await app.button('Back').click()
  await app.tab('Statistics').click()

  await expect(app.button(/^Earnings: Rp.810,000/)).toBeVisible()
  await expect(app.text('Upcoming earnings').locator('..')).toContainText(/Rp.0/)
})

test('an empty business sees dashes and the way to its first car', async ({ app, server }) => {
  await app.open(await createOwner(server), 'statistics')
  for (const figure of ['Utilisation', 'Acceptance rate', 'Average response']) {
    await expect(app.button(`${figure}: –, nothing to compare with`)).toBeVisible()
  }
  await expect(app.text(/NaN|0%/)).toHaveCount(0)
  await app.button('Add a car').click()
  await expect(app.field('Plate numbers')).toBeVisible()
})

test('each period has its own figures and its change', async ({ app, clock, page, server }) => {
  await app.open((await tradingOwner(server, clock)).owner, 'statistics')
  await expect(app.text('12 Feb – 13 Mar')).toBeVisible()
  await expect(app.button(/^Earnings: Rp.3,015,000, nothing to compare with/)).toBeVisible()

  await page.getByRole('tab', { name: '7 days' }).click()
  await expect(app.button(/^Earnings: Rp.2,205,000, up 172%/)).toBeVisible()
  await expect(app.button('Utilisation: 19%, down 6 pts')).toBeVisible()

  await page.getByRole('tab', { name: '12 months' }).click()
  await expect(app.text('1 Apr 2026 – 13 Mar 2027')).toBeVisible()
  await expect(page.getByRole('img', { name: /^Earnings\. April 2026: Rp.0;.* 1 – 13 Mar: Rp.3,015,000$/ })).toBeVisible()

  await page.getByRole('tab', { name: 'Custom' }).click()
  await app.field('From').fill('2027-03-14')
  await expect(app.text('The end must not come before the start')).toBeVisible()
  await expect(app.button('Show')).toBeDisabled()
  await app.field('From').fill('2020-01-01')
  await expect(app.text('The period is too long')).toBeVisible()
  await app.field('From').fill('2027-03-05')
  await app.field('To').fill('2027-03-10')
  await app.button('Show').click()
  await expect(app.button(/^Earnings: Rp.1,215,000/)).toBeVisible()
})

test('a tap explains each figure with its own numbers', async ({ app, clock, page, server }) => {
  await app.open((await tradingOwner(server, clock)).owner, 'statistics')
  for (const [figure, sum] of [
    [/^Earnings:/, /Paid by rentersRp.3,350,000Platform fee−.Rp.335,000EarningsRp.3,015,000/],
    [/^Utilisation:/, /Booked unit-days7Open unit-days÷.33Utilisation21%/],
    [/^Acceptance rate:/, /Accepted3Accepted, rejected or expired÷.3Acceptance rate100%/],
    [/^Average response:/, /Time waited in all\d+ sRequests answered÷.3Average response\d+ s/],
  ]) {
    await app.button(figure).click()
    await expect(page.getByRole('dialog')).toContainText(sum)
    await app.button('Close').click()
  }
})

test('a bar, the earnings and a state count open bookings that add up to them', async ({ app, clock, page, server }) => {
  await app.open((await tradingOwner(server, clock)).owner, 'statistics')
  const expectSum = async (label, amount) => {
    await expect(app.text(label).locator('..')).toContainText(amount)
    await app.button('Back').click()
  }
  const chart = page.getByRole('img', { name: /^Earnings/ })
  await chart.click({ position: { x: (await chart.boundingBox()).width * 21.5 / 30, y: 20 } })
  await app.button(/^Fri 5 Mar.*Rp.810,000/).click()
  await expectSum('Earned on 1 booking', '810,000')
  await app.button('See the 3 rentals').click()
  await expectSum('Earned on 3 bookings', '3,015,000')
  await app.button('Returned: 3').click()
  await expectSum('Earned on 3 bookings', '3,015,000')
})

test('cars are ranked three ways, and a deleted one opens down to its plates', async ({ app, clock, page, server }) => {
  const { owner, avanza } = await tradingOwner(server, clock)
  await ok(owner.delete(`/cars/${avanza.id}`))
  await app.open(owner, 'statistics')
  const ranked = app.button(/^Toyota \w+ .*(booked|rental)/)
  await expect(ranked).toContainText([/InnovaRp.1,800,000/, /AvanzaRp.1,215,000Deleted/])
  await page.getByRole('radio', { name: 'Utilisation' }).click()
  await expect(ranked).toContainText(['Avanza25%', 'Innova18%'])
  await page.getByRole('radio', { name: 'Rentals' }).click()
  await expect(ranked).toContainText(['Avanza2 rentals', 'Innova1 rental'])

  await ranked.first().click()
  await expect(page.getByRole('heading', { name: 'Toyota Avanza 2022' })).toBeVisible()
  await app.button(/B 1 AV.*2 rentals · 5 days booked · 1,434 km/).click()
  await expect(app.text('Earned on 2 bookings').locator('..')).toContainText('1,215,000')
})

test('a sold-out day and an idle unit lead to Allotment', async ({ app, clock, page, server }) => {
  const { owner, avanza, innova } = await tradingOwner(server, clock)
  await acceptedBooking(server, owner, innova, march('13', '12:00'), march('14'))
  const refused = await requestBooking(server, innova, march('13', '14:00'), march('14'))
  await ok(owner.post(`/bookings/${refused.id}/reject`, { reason: 'Nothing left' }))
  await app.open(owner, 'statistics')

  await expect(app.text('Nothing left')).toBeVisible()
  await app.button(/Innova 2022.*1 turned away.*1 day · 13 Mar/).click()
  await expect(page).toHaveURL(new RegExp(`cars/${innova.id}/allotment\\?date=2027-03-13`))
  await page.goBack()
  await app.button(/B 2 AV.*11 days.*3 – 13 Mar/).click()
  await expect(page).toHaveURL(new RegExp(`cars/${avanza.id}/allotment`))
})

test('the export downloads a file that a spreadsheet can read', async ({ app, clock, page, server }) => {
  await app.open((await tradingOwner(server, clock)).owner, 'statistics')
  const [download] = await Promise.all([page.waitForEvent('download'), app.button('Export CSV').click()])
  const [header, ...rows] = fs.readFileSync(await download.path(), 'utf8').trimEnd().split('\r\n').map((line) => line.split(','))

  expect(download.suggestedFilename()).toBe('earnings-2027-02-12-to-2027-03-13.csv')
  expect([header[0], rows[0][4]]).toEqual(['\ufeffbooking_id', "'=Zoë"])
  expect(rows.map((row) => row.at(-1))).toEqual(['810000', '405000', '1800000'])
})

test('staff have no Statistics, by tab or by link', async ({ app, clock, server }) => {
  const { owner, avanza } = await tradingOwner(server, clock)
  const staff = await createStaff(server, owner)
  for (const path of ['statistics', `cars/${avanza.id}/statistics`]) {
    await app.open(staff, path)
    await expect(app.tab('Home')).toBeVisible()
    await expect(app.tab('Statistics')).toHaveCount(0)
    await expect(app.text(/Earnings/i)).toHaveCount(0)
  }
})
