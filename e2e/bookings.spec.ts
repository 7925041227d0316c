import { addDays } from '@rental/rules'
import { ok } from '../testing/client'
import { acceptedBooking, createStaff, jakarta, requestBooking } from '../testing/world'
import { expect, test } from './fixtures'
import { by, fleetOf, read } from './rentals'

const NOW = jakarta('2027-03-03 09:30')
const IN_TWO_DAYS = jakarta('2027-03-05 09:30')

/** Scrolls the list on show until something comes into being at its end. */
const scrollUntil = (page, locator) => expect(async () => {
  await page.mouse.move(195, 400)
  await page.mouse.wheel(0, 2000)
  await expect(locator).toBeVisible({ timeout: 500 })
}).toPass()

test('Acceptance check 7: Lifecycle', async ({ app, page, server }) => {
  const { owner, car } = await fleetOf(server, 'B 1111 AA')
  const booking = await acceptedBooking(server, owner, car, NOW, IN_TWO_DAYS)
  await app.open(owner)
  await expect(page.getByTestId('month-earnings')).toContainText(/Rp.0$/)
  await app.button(/Sari Wulandari/).click()
  await app.button('Mark Picked Up').click()
  await app.fill({ Odometer: '1000' })
  await app.button('Confirm pickup').click()

  await app.button('Mark Returned').click()
  await app.fill({ Odometer: '900', 'Notes (optional)': 'Half a tank' })
  await app.button('Confirm return').click()
  await expect(app.text('Must be at least the reading at pick-up')).toBeVisible()
  expect((await read(owner, booking)).state).toBe('picked_up')

  await app.fill({ Odometer: '1200' })
  await app.button('Confirm return').click()
  await expect(app.text('Returned')).toBeVisible()
  expect(await read(owner, booking)).toMatchObject({ state: 'returned', odometer_out: 1000, odometer_in: 1200, notes: 'Half a tank', total: 900_000, platform_fee: 90_000 })
  await expect(app.text('200 km')).toBeVisible()
  await expect(app.button('Rate the renter')).toBeVisible()
  await app.button('Back').click()
  await expect(page.getByTestId('month-earnings')).toContainText(/Rp.810,000$/)
})

test('one tap on Home moves an at-risk booking, or says that no unit is free', async ({ app, page, server }) => {
  const { owner, car } = await fleetOf(server, 'B 1111 AA', 'B 2222 BB')
  const [broken, spare] = car.units
  const onDay = (day, unit) => acceptedBooking(server, owner, car, jakarta(`${day} 08:00`), jakarta(`${day} 18:00`), { unit_id: unit.id })
  const movable = await onDay('2027-03-10', broken)
  const stuck = await onDay('2027-03-12', broken)
  await onDay('2027-03-12', spare)
  await app.open(owner)
  await ok(owner.patch(`/cars/${car.id}/units/${broken.id}`, { status: 'maintenance' }))

  const move = ({ id }) => page.getByTestId(`booking-${id}`).getByRole('button', { name: 'Move to B 2222 BB' })
  await move(movable).click()
  await expect(app.text('Moved to B 2222 BB')).toBeVisible()
  await expect(move(movable)).toBeHidden()
  expect(await read(owner, movable)).toMatchObject({ plate: 'B 2222 BB', at_risk: false })

  await expect(page.getByTestId(`booking-${stuck.id}`))
    .toContainText('B 1111 AA is blocked on these dates. No other unit of this model is free.')
  await app.button('Offer another model').click()
  await expect(app.text('No other unit is free for these dates.')).toBeVisible()
  expect(await read(owner, stuck)).toMatchObject({ plate: 'B 1111 AA', at_risk: true })
})

test('Home leads with requests, counts what is overdue or missed, and hides earnings from staff', async ({ app, clock, page, server }) => {
  const { owner, car } = await fleetOf(server, 'B 1 A', 'B 2 B', 'B 3 C', 'B 4 D')
  const until = async (end, name) => acceptedBooking(server, owner, car, NOW, jakarta(`2027-03-03 ${end}`), await by(server, name))
  for (const out of [await until('12:00', 'Overdue Oki'), await until('20:00', 'Returning Rina')]) {
    await ok(owner.post(`/bookings/${out.id}/pickup`, { odometer_out: 10 }))
  }
  await until('13:00', 'Absent Adi')
  await until('21:00', 'Late Lina')
  await clock.set(jakarta('2027-03-03 14:00'))
  await requestBooking(server, car, jakarta('2027-03-10 10:00'), jakarta('2027-03-11 10:00'))
  await app.open(await createStaff(server, owner))

  await expect(page.getByRole('heading')).toHaveText(['Mentari Rental', 'Requests', 'Overdue', 'Missed pickups', 'Returns today'])
  await expect(app.button(/Sari Wulandari/)).toBeInViewport()
  await expect(app.button(/Overdue Oki/)).toContainText('Overdue by 2 h')
  await expect(app.button(/Absent Adi/)).toContainText('No-show')
  await expect(app.button(/Late Lina/)).toContainText(/Pickup 4 h 3\d min late/)
  await expect(page.getByTestId('month-earnings')).toBeHidden()

  await page.getByRole('checkbox', { name: 'Missed pickups: 2' }).click()
  await expect(page.getByRole('heading')).toHaveText(['Mentari Rental', 'Missed pickups'])
  await app.button(/Absent Adi/).click()
  await app.button('Cancel').click()
  await app.fill({ 'Reason (optional)': 'Never came' })
  await app.button('Cancel booking').click()
  await expect(app.text('Reason: Never came')).toBeVisible()
})

test('a pickup on a unit that is still out says so and offers another', async ({ app, clock, page, server }) => {
  const { owner, car } = await fleetOf(server, 'B 1111 AA', 'B 2222 BB')
  const onFirstUnit = (from, to) => acceptedBooking(server, owner, car, from, to, { unit_id: car.units[0].id })
  const earlier = await onFirstUnit(NOW, jakarta('2027-03-03 12:00'))
  const booking = await onFirstUnit(jakarta('2027-03-03 12:30'), IN_TWO_DAYS)
  await ok(owner.post(`/bookings/${earlier.id}/pickup`, { odometer_out: 10 }))
  await clock.set(jakarta('2027-03-03 11:40'))
  await app.open(owner, `bookings/${booking.id}`)
  await app.button('Mark Picked Up').click()
  await app.fill({ Odometer: '10' })
  await app.button('Confirm pickup').click()
  await expect(app.text(/^B 1111 AA is still out on another booking/)).toBeVisible()
  await app.button('Choose another unit').click()
  await expect(page.getByRole('radio', { name: 'B 2222 BB' })).toBeChecked()
  await app.button('Change unit').click()
  await app.button('Mark Picked Up').click()
  await app.fill({ Odometer: '45.210 km' })
  await app.button('Confirm pickup').click()
  await expect(app.button('Mark Returned')).toBeVisible()
  expect(await read(owner, booking)).toMatchObject({ state: 'picked_up', plate: 'B 2222 BB', odometer_out: 45_210 })
})

test('long lists load page by page, and a filtered one shows its whole sum from the start', async ({ app, page, server }) => {
  const { owner, car } = await fleetOf(server, 'B 1111 AA')
  for (let index = 0; index < 35; index += 1) {
    const day = addDays('2027-03-10', index)
    await acceptedBooking(server, owner, car, jakarta(`${day} 08:00`), jakarta(`${day} 18:00`), await by(server, `Renter ${index + 1}`))
  }
  await app.open(owner, 'bookings')
  await page.getByRole('tab', { name: 'Upcoming' }).click()
  await expect(app.text('Renter 1')).toBeVisible()
  await scrollUntil(page, app.text('Renter 35'))

  await app.open(owner, `booking-list?${new URLSearchParams({ title: 'Upcoming', filter: JSON.stringify({ state: 'accepted', car_model_id: car.id }) })}`)
  await expect(app.button(/Renter 1\b/)).toContainText(/To earn.*Rp.405,000.*of Rp.450,000/)
  await expect(app.text('Renter 35')).toBeHidden()
  await expect(app.text('To earn on 35 bookings')).toBeVisible()
  await expect(app.text(/^Rp.14,175,000$/)).toBeVisible()
})
