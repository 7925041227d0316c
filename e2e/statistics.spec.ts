import fs from 'node:fs'
import ExcelJS from 'exceljs'
import { ok } from '../testing/client'
import { directBooking } from '../testing/direct'
import {
  acceptedBooking, completedBooking, createCar, createOwner, createRenter, createStaff, jakarta, requestBooking, signInAgain,
} from '../testing/world'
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

/** Checks the sum under the list that is open, and goes back. */
const expectSum = async (app, label, amount) => {
  await expect(app.text(label).locator('..')).toContainText(amount)
  await app.button('Back').click()
}

/** Taps one of a chart's columns, counted from 0. */
const pickColumn = async (page, title, index, columns) => {
  const chart = page.getByRole('img', { name: new RegExp(`^${title}\\. `) })
  await chart.click({ position: { x: (await chart.boundingBox()).width * (index + 0.5) / columns, y: 20 } })
}

const choosePeriod = async (app, page, from, to) => {
  await page.getByRole('tab', { name: 'Custom' }).click()
  await app.field('From').fill(from)
  await app.field('To').fill(to)
  await app.button('Show').click()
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
  await app.button(/^Money missed.*Rp.810,000/).click()
  await expect(app.text('09:00 – 10:00')).toBeVisible()
  await app.button(/Rp.810,000.*What 1 expired request would have earned/).click()
  await expect(app.text('Missed on 1 request').locator('..')).toContainText(/Rp.810,000/)
})

test('Acceptance check 7: Lifecycle (earnings rise)', async ({ app, page, server }) => {
  const owner = await createOwner(server)
  await acceptedBooking(server, owner, await createCar(owner), march('03', '09:30'), march('05', '09:30'))
  await app.open(owner, 'statistics')
  await expect(app.button(/^Earnings: Rp.0,/)).toBeVisible()
  await expect(app.text(/^Rp.810,000 still to earn/)).toBeVisible()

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
  await expect(app.text(/^Rp.0 still to earn/)).toBeVisible()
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

test('every chart, count and source opens bookings that add up to it', async ({ app, clock, page, server }) => {
  const { owner, avanza } = await tradingOwner(server, clock)
  const { id } = await directBooking(owner, avanza, march('07'), march('08'), { total: 500_000 })
  const handover = { picked_up_at: march('07'), odometer_out: 0, returned_at: march('08'), odometer_in: 90 }
  await ok(owner.patch(`/bookings/${id}/handover`, handover))
  await app.open(owner, 'statistics')

  await pickColumn(page, 'Earnings', 21, 30)
  await app.button(/^Fri 5 Mar.*Rp.810,000/).click()
  await expectSum(app, 'Earned on 1 booking', '810,000')
  await pickColumn(page, 'Utilisation over time', 27, 30)
  await app.button(/^Thu 11 Mar.*33%.*1 of 3 unit-days/).click()
  await expectSum(app, 'Earned on 1 booking', '1,800,000')
  await app.button(/^0 to 5 min.*3 requests/).click()
  await expectSum(app, 'Earned on 3 bookings', '3,015,000')
  await app.button('Returned: 4').click()
  await expectSum(app, 'Earned on 4 bookings', '3,515,000')

  await app.button(/^Sources, fees and export/).click()
  await app.button('See the 4 rentals').click()
  await expectSum(app, 'Earned on 4 bookings', '3,515,000')
  await app.button(/^Marketplace.*Rp.3,015,000.*86% · 3 rentals · after Rp.335,000 in fees/).click()
  await expectSum(app, 'Earned on 3 bookings', '3,015,000')
  await app.button(/^Direct bookings.*Rp.500,000.*1 rental · no fee/).click()
  await expectSum(app, 'Earned on 1 booking', '500,000')
})

test('the acceptance rate has a chart, whose bars open their requests', async ({ app, clock, page, server }) => {
  const { owner, innova } = await tradingOwner(server, clock)
  await acceptedBooking(server, owner, innova, march('20'), march('21'))
  const refused = await requestBooking(server, innova, march('25'), march('26'))
  await ok(owner.post(`/bookings/${refused.id}/reject`, { reason: 'Too far' }))
  await app.open(owner, 'statistics')

  await expect(page.getByRole('img', { name: /^Acceptance rate\. .*Wed 3 Mar: 100% \(1 of 1 accepted\)/ })).toBeVisible()
  await pickColumn(page, 'Acceptance rate', 29, 30)
  await app.button(/^Sat 13 Mar.*50%.*1 of 2 accepted/).click()
  await expect(app.text('2 bookings in all')).toBeVisible()
  await expectSum(app, 'Turned down on 1 request', '1,800,000')
})

test('cars are ranked several ways, and a deleted one opens down to its plates', async ({ app, clock, page, server }) => {
  const { owner, avanza } = await tradingOwner(server, clock)
  await ok(owner.delete(`/cars/${avanza.id}`))
  await app.open(owner, 'statistics')
  const ranked = app.button(/^Toyota \w+ .*(booked|rental)/)
  await expect(ranked).toContainText([/InnovaRp.1,800,000/, /AvanzaRp.1,215,000Deleted/])
  await page.getByRole('tab', { name: 'Utilisation' }).click()
  await expect(ranked).toContainText(['Avanza25%', 'Innova18%'])
  await page.getByRole('tab', { name: 'Rentals' }).click()
  await expect(ranked).toContainText(['Avanza2 rentals', 'Innova1 rental'])

  await ranked.first().click()
  await expect(page.getByRole('heading', { name: 'Toyota Avanza 2022' })).toBeVisible()
  await app.button(/B 1 AV.*2 rentals.*50%.booked · 1,434.km/).click()
  await expectSum(app, 'Earned on 2 bookings', '1,215,000')
})

test('the weakest car and its plates show how each did the period before', async ({ app, clock, page, server }) => {
  await app.open((await tradingOwner(server, clock)).owner, 'statistics')
  await page.getByRole('tab', { name: '7 days' }).click()
  await app.button('Highest first').click()
  const weakest = app.button(/^Toyota \w+ .*rental/).first()
  await expect(weakest).toHaveAccessibleName(/Avanza Rp.405,000 2022 was Rp.810,000 down 50%/)

  await weakest.click()
  await expect(app.button(/^B 1 AV Rp.405,000 1 rental was Rp.810,000 down 50%/)).toBeVisible()
  await expect(app.button(/^B 2 AV Rp.0 0 rentals was Rp.0/)).toBeVisible()
  await page.getByRole('tab', { name: 'Kilometres' }).click()
  await expect(app.button(/^B 1 AV 200 km .*was 1,234 km down 84%/)).toBeVisible()
})

test('across the fleet, a plate added this week is judged on its own days', async ({ app, clock, page, server }) => {
  const { owner } = await tradingOwner(server, clock)
  const late = await createCar(owner, { model: 'Xenia', daily_price: 1_000_000, plates: ['B 4 XE'] })
  await completedBooking(server, owner, late, march('13', '12:00'), march('14'))
  await clock.set(march('14', '12:00'))
  await app.open(owner, 'statistics')
  await app.button(/^Compare every plate/).click()

  const plates = app.button(/^B \d \w\w /)
  await expect(plates).toContainText(['B 3 IN', 'B 1 AV', 'B 4 XE', 'B 2 AV'])
  await page.getByRole('tab', { name: 'Per unit-day' }).click()
  await expect(plates).toContainText([/B 4 XERp.450,000.*2 days in the fleet/, /B 3 INRp.150,000/, 'B 1 AV', 'B 2 AV'])
})

test('1 to 31 March is compared with February, and months step both ways', async ({ app, clock, page, server }) => {
  await clock.set(jakarta('2027-01-29 09:00'))
  let owner = await createOwner(server)
  const car = await createCar(owner)
  for (const [start, end] of [['01-29', '01-30'], ['02-01', '02-02'], ['02-20', '02-22']]) {
    await completedBooking(server, owner, car, jakarta(`2027-${start} 10:00`), jakarta(`2027-${end} 10:00`))
  }
  await clock.set(march('03', '09:00'))
  owner = await signInAgain(server, owner)
  await completedBooking(server, owner, car, march('03'), march('05'))
  await acceptedBooking(server, owner, car, jakarta('2027-04-10 10:00'), jakarta('2027-04-12 10:00'))
  await clock.set(march('13'))
  await app.open(owner, 'statistics')

  await choosePeriod(app, page, '2027-03-01', '2027-03-31')
  await expect(app.button(/^1 – 31 Mar vs 1 – 28 Feb/)).toBeVisible()
  await expect(app.button(/^Earnings: Rp.810,000, down 33%/)).toBeVisible()
  await pickColumn(page, 'Earnings', 29, 31)
  await expect(app.text('The month compared has no such day')).toBeVisible()

  await page.getByRole('tab', { name: 'Month', exact: true }).click()
  await expect(app.button(/^Earnings: Rp.810,000, up 100%/)).toBeVisible()
  await app.button(/^1 – 13 Mar vs 1 – 13 Feb/).click()
  await app.button(/^The year before/).click()
  await expect(app.button(/^Earnings: Rp.810,000, nothing to compare with/)).toBeVisible()
  await app.button('Earlier month').click()
  await expect(app.button(/^1 – 28 Feb vs 1 – 28 Feb 2026/)).toBeVisible()
  await expect(app.button(/^Earnings: Rp.1,215,000/)).toBeVisible()

  await app.button('Later month').click()
  await app.button('Later month').click()
  await expect(page.getByRole('img', { name: /^How full your fleet is\. .*Fri 9 Apr: 0%.*Sat 10 Apr: 100%/ })).toBeVisible()
  await app.button(/^On the books.*Rp.810,000/).click()
  await expectSum(app, 'To earn on 1 booking', '810,000')
})

test('the expired requests lead on to notifications and staff', async ({ app, clock, page, server }) => {
  const owner = await createOwner(server)
  await requestBooking(server, await createCar(owner), march('10'), march('12'))
  await clock.advance(60 * 60_000)
  await app.open(owner, 'statistics')
  await app.button('Expired: 1').click()

  await app.button(/Check your notifications/).click()
  await expect(page.getByRole('heading', { name: 'Notifications' })).toBeVisible()
  await app.button('Back').click()
  await app.button(/Invite staff to answer/).click()
  await expect(page).toHaveURL(/settings\/staff/)
})

test('sold-out days open the editor, and an idle unit its timeline', async ({ app, clock, page, server }) => {
  const { owner, avanza, innova } = await tradingOwner(server, clock)
  await acceptedBooking(server, owner, innova, march('20'), march('21'))
  const refused = await requestBooking(server, innova, march('19'), march('22'))
  await ok(owner.post(`/bookings/${refused.id}/reject`, { reason: 'Nothing left' }))
  await app.open(owner, 'statistics')

  await app.button(/^Money missed/).click()
  await app.button(/^Nothing left/).click()
  await expectSum(app, 'Turned down on 1 request', '5,400,000')
  await app.button(/Innova 2022.*Rp.5,400,000.*1 turned away · 2 days · 20 – 21 Mar/).click()
  await expectSum(app, 'Turned down on 1 request', '5,400,000')
  await app.button('Back').click()

  await app.button(/Ahead.*Rp.1,800,000 still to earn/).click()
  await app.button(/^On the books.*Rp.4,815,000/).click()
  await expectSum(app, '4 bookings in all', '4,815,000')
  await app.button('Edit the 2 coming days').click()
  await expect(page).toHaveURL(new RegExp(`cars/${innova.id}/allotment/edit`))
  await expect(app.field('From')).toHaveValue('2027-03-20')
  await expect(app.field('To')).toHaveValue('2027-03-21')
  await app.button('Back').click()
  await app.button(/B 2 AV.*11 days.*3 – 13 Mar/).click()
  await expect(page).toHaveURL(new RegExp(`fleet/timeline\\?carId=${avanza.id}&unitId=${avanza.units[1].id}`))
})

test('the exports download files that a spreadsheet can read', async ({ app, clock, page, server }) => {
  await app.open((await tradingOwner(server, clock)).owner, 'statistics/money')
  const download = async (label) => (await Promise.all([page.waitForEvent('download'), app.button(label).click()]))[0]

  const workbook = await download(/Export workbook/)
  const [sheet] = (await new ExcelJS.Workbook().xlsx.readFile(await workbook.path())).worksheets
  expect(workbook.suggestedFilename()).toBe('earnings-2027-02-12-to-2027-03-13.xlsx')
  expect(sheet.getColumn('M').values.slice(1)).toEqual(['net', 810_000, 405_000, 1_800_000])

  const csv = await download(/Export CSV/)
  const [header, ...rows] = fs.readFileSync(await csv.path(), 'utf8').trimEnd().split('\r\n').map((line) => line.split(','))
  expect(csv.suggestedFilename()).toBe('earnings-2027-02-12-to-2027-03-13.csv')
  expect([header[0], rows[0][4]]).toEqual(['\ufeffbooking_id', "'=Zoë"])
  expect(rows.map((row) => row[header.indexOf('net')])).toEqual(['810000', '405000', '1800000'])
})

test('staff have no Statistics, by tab or by link', async ({ app, clock, server }) => {
  const { owner, avanza } = await tradingOwner(server, clock)
  const staff = await createStaff(server, owner)
  for (const path of ['statistics', 'statistics/money', 'statistics/ahead', `cars/${avanza.id}/statistics`]) {
    await app.open(staff, path)
    await expect(app.tab('Home')).toBeVisible()
    await expect(app.tab('Statistics')).toHaveCount(0)
    await expect(app.text(/Earnings/i)).toHaveCount(0)
  }
})
