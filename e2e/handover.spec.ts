import { ok } from '../testing/client'
import { at, day } from '../testing/days'
import { requestBooking } from '../testing/world'
import { expect, test } from './fixtures'
import { chooseMore, fleetOf, read, setTime } from './rentals'

const [A, B] = ['B 1111 AA', 'B 2222 BB']
const NOW = at(0, '09:00')

const iso = (time) => new Date(time).toISOString()

test('the main job: a request is accepted, picked up, swapped and returned, and its earnings show', async ({
  app, clock, page, server,
}) => {
  const { owner, car } = await fleetOf(server, A, B)
  const request = await requestBooking(server, car, at(0, '09:30'), at(2, '09:30'))
  await app.open(owner)
  await app.button(/^Sari Wulandari/).click()
  await app.button('Accept').click()
  await app.button('Mark Picked Up').click()
  await app.fill({ Odometer: '1000' })
  await app.button('Confirm pickup').click()
  await expect(app.text('Marked as picked up')).toBeVisible()

  await clock.set(at(1))
  await app.button('Swap').click()
  await expect(page.getByRole('radio', { name: B })).toBeChecked()
  await app.button('Next').click()
  await app.fill({ [`Odometer of ${A}`]: '1120', [`Odometer of ${B}`]: '7000' })
  await app.button('Swap car').click()
  await expect(app.text(`Block ${A}?`)).toBeVisible()
  await app.button('Block it').click()
  await app.button('Save').click()
  await expect(app.button('Mark Returned')).toBeVisible()
  expect((await ok(owner.get(`/cars/${car.id}/blocks`))).blocks).toMatchObject([{
    plate: A,
    reason: 'repair',
    from: day(1),
  }])

  await clock.set(at(2, '09:00'))
  await app.button('Mark Returned').click()
  await app.fill({ Odometer: '7080' })
  await app.button('Confirm return').click()
  await expect(page.getByTestId('leg')).toHaveText([/B 1111 AA.*1,000 km.*1,120 km/, /B 2222 BB.*7,000 km.*7,080 km/])
  await expect(app.text('200 km')).toBeVisible()
  await expect(app.text('Car swapped by you')).toBeVisible()

  await page.getByTestId('leg').first().getByRole('button', { name: 'Correct' }).click()
  await app.fill({ 'Odometer at return': '1130' })
  await app.button('Save').click()
  await expect(app.text('210 km')).toBeVisible()
  expect(await read(owner, request)).toMatchObject({ state: 'returned', plate: B, odometer_in: 7080 })
  await app.button('Back').click()
  await expect(page.getByTestId('month-earnings')).toContainText(/Rp.810,000$/)
})

test('a slip at the pickup is questioned, and if it is saved all the same, corrected at the return', async ({
  app, server,
}) => {
  const { owner, book, handOver, takeBack } = await fleetOf(server, A)
  await takeBack(await handOver(await book(0, NOW, at(1))))
  const booking = await book(0, at(0, '09:30'), at(1))
  await app.open(owner, `bookings/${booking.id}`)
  await app.button('Mark Picked Up').click()
  await expect(app.text('Last reading: 45,210 km')).toBeVisible()
  await app.fill({ Odometer: '452100' })
  await app.button('Confirm pickup').click()
  await expect(app.text(`452,100 km is 406,890 km more than the last reading of ${A}, 45,210 km.`)).toBeVisible()
  await app.button('Check again').click()
  expect((await read(owner, booking)).state).toBe('accepted')
  await app.button('Confirm pickup').click()
  await app.button('Yes, save it').click()

  await app.button('Mark Returned').click()
  await app.fill({ Odometer: '45400' })
  await app.button('Confirm return').click()
  await expect(app.text('Must be at least the reading at pick-up')).toBeVisible()
  await app.button('Correct').last().click()
  await app.fill({ 'Odometer at pickup': '45210' })
  await app.button('Save').click()
  await expect(app.field('Odometer')).toHaveValue('45400')
  await app.button('Confirm return').click()
  await expect(app.text('190 km')).toBeVisible()
  await expect(app.text('Odometer at pickup: 452,100 km → 45,210 km')).toBeVisible()
})

test('a return entered late is dated back into its month, and its unlikely reading is questioned', async ({
  app, clock, page, server,
}) => {
  const { owner, book, handOver } = await fleetOf(server, A)
  const booking = await book(0, at(27, '21:00'), at(28, '22:00'))
  await clock.set(at(27, '21:00'))
  await handOver(booking)
  await clock.set(at(29, '08:00'))
  await app.open(owner, `bookings/${booking.id}`)
  await app.button('Mark Returned').click()
  await app.fill({ Odometer: '454000' })
  await app.button('Earlier').click()
  await setTime(app, 'Returned', '2027-03-31', '21:00')
  await app.button('Confirm return').click()
  await expect(app.text(/^454,000 km is 408,790 km more than/)).toBeVisible()
  await app.button('Check again').click()
  await app.fill({ Odometer: '45400' })
  await app.button('Confirm return').click()

  await expect(page.getByTestId('leg')).toContainText('Returned 31 Mar, 21:00')
  expect((await ok(owner.get('/stats?from=2027-03-01&to=2027-03-31'))).earnings).toBe(810_000)
})

test('a rental that nobody entered is recorded whole, and times that clash name the other booking', async ({
  app, clock, page, server,
}) => {
  const { owner, book, handOver } = await fleetOf(server, A)
  const forgotten = await book(0, at(1, '09:00'), at(2, '09:00'))
  const next = await book(0, at(3, '08:00'), at(4), 'Budi Santoso')
  await clock.set(at(3, '08:00'))
  await handOver(next, 1300)
  await clock.set(at(3, '09:05'))
  await app.open(owner, `bookings/${forgotten.id}`)
  await app.button('Record the rental').click()
  await app.fill({ 'Odometer at pickup': '1000', 'Odometer at return': '1300' })
  await setTime(app, 'Returned', day(3), '08:30')
  await app.button('Record').click()

  await app.button(/^Budi Santoso/).click()
  await expect(app.button('Mark Returned')).toBeVisible()
  await app.button('Back').click()
  await expect(app.field('Odometer at return')).toHaveValue('1300')
  await setTime(app, 'Returned', day(2), '09:00')
  await app.button('Record').click()
  await expect(app.text('Rental recorded')).toBeVisible()
  expect(await read(owner, forgotten)).toMatchObject({
    state: 'returned',
    picked_up_at: iso(at(1, '09:00')),
    returned_at: iso(at(2, '09:00')),
  })
  await app.button('Back').click()
  await expect(page.getByTestId('month-earnings')).toContainText(/Rp.405,000$/)
})

test('a forgotten pickup is entered after the end while the car is still out, and can be undone', async ({
  app, clock, page, server,
}) => {
  const { owner, book } = await fleetOf(server, A)
  const booking = await book(0, at(1), at(2))
  await clock.set(at(2, '11:00'))
  await app.open(owner, `bookings/${booking.id}`)
  await app.button('Record the rental').click()
  await page.getByRole('switch', { name: 'The car is back' }).click()
  await app.fill({ 'Odometer at pickup': '1000' })
  await setTime(app, 'Picked up', day(1), '08:00')
  await app.button('Record').click()
  await expect(app.text('Must be from 1 hour before the start, and before the end')).toBeVisible()
  await setTime(app, 'Picked up', day(1), '09:30')
  await app.button('Record').click()
  await expect(app.text(/^Overdue by 1 h/)).toBeVisible()

  await chooseMore(app, page, /^Undo pickup/)
  await app.button('Undo pickup').click()
  await expect(app.text('State: Picked up → Accepted')).toBeVisible()
  expect(await read(owner, booking)).toMatchObject({ state: 'accepted', picked_up_at: null, odometer_out: null })
})

test('a return on the wrong booking is undone with its moves on show, or refused with who is in the way', async ({
  app, page, server,
}) => {
  const { owner, book, handOver, takeBack } = await fleetOf(server, A, B)
  const mistaken = await takeBack(await handOver(await book(0, NOW, at(7))))
  const movable = await book(0, at(2), at(4), 'Budi Santoso')
  const filling = await book(1, at(2), at(4), 'Citra Dewi')
  await app.open(owner, `bookings/${mistaken.id}`)
  await app.button(/^Undo return/).click()
  await expect(page.getByRole('alert')).toContainText(/That unit is not available.*Budi Santoso/)
  await expect(app.button('Undo return')).toBeDisabled()

  await ok(owner.post(`/bookings/${filling.id}/cancel`, {}))
  await expect(app.text(`${A} → ${B}`)).toBeVisible()
  await app.button('Undo return').click()
  await expect(app.button('Mark Returned')).toBeVisible()
  expect((await read(owner, movable)).plate).toBe(B)
})
