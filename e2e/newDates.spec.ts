import { randomUUID } from 'node:crypto'
import { MINUTE_MS } from '@rental/rules'
import { ok } from '../testing/client'
import { at, day } from '../testing/days'
import { directBooking } from '../testing/direct'
import { createStaff, requestBooking } from '../testing/world'
import { expect, test } from './fixtures'
import { chooseMore, fleetOf, read, setTime } from './rentals'

const [A, B] = ['B 1111 AA', 'B 2222 BB']
const NOW = at(0, '09:00')

const iso = (time) => new Date(time).toISOString()

const askFor = (server, { id, start_at }, end_at) =>
  ok(server.marketplace.post(`/marketplace/bookings/${id}/changes`, { id: randomUUID(), start_at, end_at }))

test('a renter\'s change arrives with a banner, stands with the requests, and is accepted with its move', async ({
  app, page, server,
}) => {
  const { owner, book, handOver } = await fleetOf(server, A, B)
  const booking = await handOver(await book(0, NOW, at(2, '09:00')))
  const next = await book(0, at(3), at(5), 'Budi Santoso')
  await app.open(await createStaff(server, owner))
  await expect(app.text('Nothing needs you right now')).toBeVisible()
  await askFor(server, booking, at(4, '09:00'))

  await expect(page.getByTestId('push-banner')).toContainText('Request for new dates')
  await expect(page.getByRole('heading', { name: 'Requests' })).toBeVisible()
  await app.tab('Bookings').click()
  const card = app.button(/^Sari Wulandari.*New dates/)
  await expect(card).toContainText(/New dates: 3 Mar, 09:00 – 7 Mar, 09:00.*(60|59|58):\d\d left.*\+.Rp.900,000/)
  await card.click()
  await expect(app.field('Return: Fri 5 Mar, 09:00 → Sun 7 Mar, 09:00')).toBeVisible()
  await expect(app.button(/^Budi Santoso/)).toContainText(`${A} → ${B}`)
  await app.button('Accept and move 1 booking').click()

  await expect(app.text('End: Fri 5 Mar, 09:00 → Sun 7 Mar, 09:00').last()).toBeVisible()
  await expect(app.button('Mark Returned')).toBeVisible()
  expect(await read(owner, booking)).toMatchObject({ end_at: iso(at(4, '09:00')), total: 1_800_000, plate: A })
  expect((await read(owner, next)).plate).toBe(B)
  await app.button('Back').click()
  await expect(app.text('No requests waiting')).toBeVisible()
})

test('a change with no room is rejected, and one that nobody answers leaves with its countdown', async ({
  app, clock, page, server,
}) => {
  const { owner, book } = await fleetOf(server, A)
  const booking = await book(0, at(5), at(6))
  await book(0, at(8), at(9), 'Budi Santoso')
  await askFor(server, booking, at(8, '18:00'))
  await app.open(owner, `bookings/${booking.id}`)
  await app.button('Accept new dates').click()
  await expect(page.getByRole('alert')).toContainText(/No unit free.*Budi Santoso/)
  await app.button('Reject').click()
  await app.button('Reject new dates').click()
  await expect(app.text('New dates rejected by you')).toBeVisible()
  expect(await read(owner, booking)).toMatchObject({ end_at: booking.end_at, change: { state: 'rejected' } })

  await app.button('Back').click()
  await askFor(server, booking, at(7))
  await expect(page.getByRole('heading', { name: 'Requests' })).toBeVisible()
  await clock.advance(60 * MINUTE_MS)
  await expect(app.text('Nothing needs you right now')).toBeVisible()
})

test('the owner extends an overdue rental from Home at no charge, which staff cannot', async ({
  app, clock, server,
}) => {
  const { owner, book, handOver } = await fleetOf(server, A)
  const booking = await handOver(await book(0, NOW, at(1, '09:00')))
  await clock.set(at(1, '12:00'))
  await app.open(await createStaff(server, owner))
  await expect(app.button(/^Sari Wulandari/)).toContainText('Overdue by 3 h')
  await expect(app.button('Extend')).toBeHidden()

  await app.open(owner)
  await app.button('Extend').click()
  await expect(app.field('End')).toHaveValue(day(2))
  await app.button('Save dates').click()
  await expect(app.button(/^Sari Wulandari/)).toContainText('Return at 09:00')
  expect(await read(owner, booking)).toMatchObject({
    end_at: iso(at(2, '09:00')),
    total: booking.total,
    overdue: false,
  })
})

test('a direct booking has no chat and no fee, and its new dates show their price before they are saved', async ({
  app, page, server,
}) => {
  const { owner, car, book } = await fleetOf(server, A)
  const booking = await directBooking(owner, car, at(0, '09:30'), at(1, '09:30'))
  await book(0, at(5), at(6), 'Citra Dewi')
  await app.open(owner, `bookings/${booking.id}`)
  await expect(app.text('Direct')).toBeVisible()
  await expect(app.button('Call Budi Santoso')).toBeVisible()
  await expect(app.button(/^Chat with/)).toBeHidden()
  await expect(app.text('Platform fee')).toBeHidden()
  await app.button('Mark Picked Up').click()
  await app.fill({ Odometer: '10' })
  await app.button('Confirm pickup').click()

  await chooseMore(app, page, 'Change dates')
  await setTime(app, 'End', day(6), '09:30')
  await expect(page.getByTestId('dialog')).toContainText(/No unit free.*Citra Dewi/)
  await expect(app.button('Save dates')).toBeDisabled()
  await setTime(app, 'End', day(3), '09:30')
  await expect(page.getByTestId('dialog')).toContainText(/New totalRp.1,350,000/)
  await app.fill({ 'Another total (optional)': '1.200.000' })
  await app.button('Save dates').click()
  await expect(app.text(/^−.Rp.150,000$/)).toBeVisible()

  await app.button('Mark Returned').click()
  await app.fill({ Odometer: '20' })
  await app.button('Confirm return').click()
  await expect(app.text('Taken back by you')).toBeVisible()
  await expect(app.button('Rate the renter')).toBeHidden()
  expect(await read(owner, booking)).toMatchObject({ total: 1_200_000, end_at: iso(at(3, '09:30')) })
})

test('a withdrawn request leaves the list live, and reads "Withdrawn"', async ({ app, page, server }) => {
  const { owner, car } = await fleetOf(server, A)
  const request = await requestBooking(server, car, at(5), at(6))
  await app.open(owner, 'bookings')
  await expect(app.button(/^Sari Wulandari/)).toContainText('Requested')
  await ok(server.marketplace.post(`/marketplace/bookings/${request.id}/withdraw`))
  await expect(app.text('No requests waiting')).toBeVisible()
  await page.getByRole('tab', { name: 'Past' }).click()
  await app.button(/^Sari Wulandari.*Withdrawn/).click()
  await expect(app.text('Withdrawn by Sari Wulandari')).toBeVisible()
  await expect(app.text(/^Cancelled/)).toBeHidden()
})

test('a booking shows its reference, note, address and price by date, and stands on Home the day before', async ({
  app, page, server,
}) => {
  const { owner, car } = await fleetOf(server, A)
  await ok(owner.put(`/cars/${car.id}/allotment`, { from: day(3), to: day(3), daily_price: 600_000 }))
  const request = await requestBooking(server, car, at(1), at(4), {
    renter_note: 'A child seat, please',
    delivery_address: 'Hotel Melati, lobby',
  })
  await ok(owner.post(`/bookings/${request.id}/accept`))
  await app.open(owner)
  await expect(page.getByRole('heading', { name: 'Tomorrow' })).toBeVisible()
  await app.button(new RegExp(`${request.reference}.*Pickup at 10:00`)).click()
  for (const text of [
    `Ref. ${request.reference}`, 'A child seat, please', 'Hotel Melati, lobby',
    /^4 – 5 Mar: 2 × Rp.450,000$/, /^6 Mar: 1 × Rp.600,000$/,
  ]) {
    await expect(app.text(text)).toBeVisible()
  }
})
