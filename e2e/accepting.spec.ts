import { MINUTE_MS } from '@rental/rules'
import { ok } from '../testing/client'
import { acceptedBooking, createCar, createOwner, createRenter, createStaff, jakarta, requestBooking } from '../testing/world'
import { expect, test } from './fixtures'
import { read } from './rentals'

const FROM = jakarta('2027-03-10 10:00')
const TO = jakarta('2027-03-12 10:00')
const PLATES = ['B 1111 AA', 'B 2222 BB', 'B 3333 CC']

const pendingRequest = async (server, units = 1) => {
  const owner = await createOwner(server)
  const car = await createCar(owner, { plates: PLATES.slice(0, units) })
  return { owner, car, request: await requestBooking(server, car, FROM, TO) }
}

/** Leaves a unit free on each day of the request, but neither on all of them. */
const splitAcrossUnits = (server, owner, car) => Promise.all(['2027-03-10', '2027-03-12'].map((day, index) =>
  acceptedBooking(server, owner, car, jakarta(`${day} 08:00`), jakarta(`${day} 18:00`), { unit_id: car.units[index].id })))

/** The screen then hears of no change, as when a change and a tap cross on the way. */
const muteLiveUpdates = async (page) => {
  await page.route(/socket\.io/, (route) => route.abort())
  await page.routeWebSocket(/socket\.io/, () => {})
}

test('a new request appears on Home without a refresh, and is accepted in two taps with all that matters in view', async ({ app, page, server }) => {
  const owner = await createOwner(server)
  const car = await createCar(owner, { plates: PLATES.slice(0, 2) })
  await acceptedBooking(server, owner, car, jakarta('2027-03-12 12:00'), jakarta('2027-03-13 12:00'), { unit_id: car.units[0].id })
  await app.open(owner)
  await expect(app.text('Nothing needs you right now')).toBeVisible()

  const renter = await createRenter(server, { display_name: 'Budi Santoso', id_verified: true, completed_count: 14, cancel_count: 2 })
  const request = await requestBooking(server, car, FROM, TO, { renter_id: renter.id })
  await requestBooking(server, car, jakarta('2027-03-12 08:00'), jakarta('2027-03-12 20:00'))
  await expect(app.button(/^Budi Santoso/)).toContainText(/(60|59|58):\d\d left/)
  await app.button(/^Budi Santoso/).click()

  for (const part of [
    page.getByTestId('countdown'), app.text(/^Rp.810,000$/).first(), app.text(/Wed 10 Mar/).first(), app.text('14 completed · 2 cancelled'),
    app.field('ID verified'), app.field('Licence not verified'), app.button('Thu 11 Mar: 2 free'), app.button('Fri 12 Mar: 1 free'),
    app.text('B 2222 BB'), app.text('Accepting shuts out 1 other request'), app.button(/^Sari Wulandari/), app.button('Reject'),
  ]) {
    await expect(part).toBeInViewport({ ratio: 0.99 })
  }
  await app.button('Accept').click()
  await expect(app.text('Accepted on B 2222 BB')).toBeVisible()
  expect(await read(owner, request)).toMatchObject({ state: 'accepted', plate: 'B 2222 BB' })
  await expect(app.text('Pickup opens Wed 10 Mar, 09:00')).toBeVisible()
  await expect(app.button('Mark Picked Up')).toBeDisabled()
})

test('Acceptance check 5: Accept limit', async ({ app, page, server }) => {
  const { owner, car, request } = await pendingRequest(server, 3)
  await ok(owner.put(`/cars/${car.id}/allotment`, { from: '2027-03-10', to: '2027-03-14', open_units: 1 }))
  await acceptedBooking(server, owner, car, jakarta('2027-03-11 10:00'), jakarta('2027-03-14 10:00'))
  await app.open(owner)
  await app.button(/Sari Wulandari/).click()
  await app.button('Accept').click()
  await expect(app.text('No unit free')).toBeVisible()
  await expect(app.text('Requested')).toBeVisible()
  expect((await read(owner, request)).state).toBe('requested')

  await expect(page.getByRole('alert').getByRole('button')).toHaveText(['Thu 11 Mar', 'Fri 12 Mar', /^Sari Wulandari · B \d+ \w+11 Mar, 10:00 – 14 Mar/])
  await app.button('Fri 12 Mar').click()
  await expect(page).toHaveURL(new RegExp(`/cars/${car.id}/allotment\\?date=2027-03-12`))
})

test('Acceptance check 6: Expiry moves the request to Past', async ({ app, clock, page, server }) => {
  const { owner } = await pendingRequest(server)
  await app.open(owner, 'bookings')
  await expect(app.button(/Sari Wulandari/)).toContainText('Requested')
  await clock.advance(60 * MINUTE_MS)
  await expect(app.text('No requests waiting')).toBeVisible()
  await page.getByRole('tab', { name: 'Past' }).click()
  await expect(app.button(/Sari Wulandari/)).toContainText('Expired')
  await app.button(/Sari Wulandari/).click()
  await expect(app.text('Expired without an answer')).toBeVisible()
  await expect(app.button('Accept')).toBeHidden()
})

test('a request leaves Home when its countdown ends, though the server says nothing', async ({ app, clock, page, server }) => {
  const { owner } = await pendingRequest(server)
  await muteLiveUpdates(page)
  await app.open(owner)
  await expect(app.button(/Sari Wulandari/)).toBeVisible()
  await clock.advance(60 * MINUTE_MS)
  await expect(app.text('Nothing needs you right now')).toBeVisible()
})

test('losing a race shows "Already handled" and who did what', async ({ app, page, server }) => {
  const { owner, request } = await pendingRequest(server)
  const staff = await createStaff(server, owner)
  await muteLiveUpdates(page)
  await app.open(owner, `bookings/${request.id}`)
  await expect(app.text('B 1111 AA')).toBeVisible()
  await ok(staff.post(`/bookings/${request.id}/reject`, { reason: 'Car in maintenance' }))
  await app.button('Accept').click()
  await expect(page.getByRole('alert')).toContainText(new RegExp(`Already handled.*Rejected by ${staff.email}`))
  await expect(app.text('Reason: Car in maintenance')).toBeVisible()
  await expect(app.button('Accept')).toBeHidden()
})

test('an accept from another phone of the same account is "Already handled" too', async ({ app, page, server }) => {
  const { owner, request } = await pendingRequest(server)
  await muteLiveUpdates(page)
  await app.open(owner, `bookings/${request.id}`)
  await expect(app.text('B 1111 AA')).toBeVisible()
  await ok(owner.post(`/bookings/${request.id}/accept`))
  await app.button('Accept').click()
  await expect(page.getByRole('alert')).toContainText(/Already handled.*Accepted by/)
})

test('when the answer to an accept is lost, the screen finds out that it worked', async ({ app, page, server }) => {
  const { owner, request } = await pendingRequest(server)
  await muteLiveUpdates(page)
  await page.route('**/accept', async (route) => {
    await route.fetch()
    await route.abort()
  })
  await app.open(owner, `bookings/${request.id}`)
  await app.button('Accept').click()
  await expect(app.button('Mark Picked Up')).toBeVisible()
  await expect(app.text('Accepted by you')).toBeVisible()
  await expect(app.text(/Already handled|No answer/)).toBeHidden()
})

test('a suggested unit that was taken meanwhile gives way to another', async ({ app, page, server }) => {
  const { owner, car, request } = await pendingRequest(server, 2)
  await muteLiveUpdates(page)
  await app.open(owner, `bookings/${request.id}`)
  await expect(app.text('B 1111 AA')).toBeVisible()
  await acceptedBooking(server, owner, car, FROM, TO, { unit_id: car.units[0].id })
  await app.button('Accept').click()
  await expect(app.text('Accepted on B 2222 BB')).toBeVisible()
})

test('a chosen unit that was taken meanwhile is never swapped in silence', async ({ app, page, server }) => {
  const { owner, car, request } = await pendingRequest(server, 3)
  await muteLiveUpdates(page)
  await app.open(owner, `bookings/${request.id}`)
  await app.button('Change').click()
  await page.getByRole('radio', { name: 'B 3333 CC' }).click()
  await acceptedBooking(server, owner, car, FROM, TO, { unit_id: car.units[2].id })
  await app.button('Accept').click()
  await expect(app.text('B 3333 CC is no longer free, so Accept gives B 1111 AA.')).toBeVisible()
  await expect(app.text('No unit free')).toBeHidden()
  expect((await read(owner, request)).state).toBe('requested')
  await app.button('Accept').click()
  await expect(app.text('Accepted on B 1111 AA')).toBeVisible()
})

test('making room shows the move and applies it with the accept', async ({ app, server }) => {
  const { owner, car, request } = await pendingRequest(server, 2)
  const [early, late] = await splitAcrossUnits(server, owner, car)
  await app.open(owner, `bookings/${request.id}`)
  await expect(app.text(/^B (1111 AA → B 2222 BB|2222 BB → B 1111 AA)$/)).toBeVisible()
  await app.button('Accept and move 1 booking').click()
  await expect(app.text(/^Accepted on/)).toBeVisible()
  const [accepted, first, second] = await Promise.all([request, early, late].map((booking) => read(owner, booking)))
  expect(accepted.state).toBe('accepted')
  expect(first.plate).toBe(second.plate)
  expect(accepted.plate).not.toBe(first.plate)
})

test('an accept that turns out to need a move asks first', async ({ app, page, server }) => {
  const { owner, car, request } = await pendingRequest(server, 2)
  await muteLiveUpdates(page)
  await app.open(owner, `bookings/${request.id}`)
  await expect(app.text('B 1111 AA')).toBeVisible()
  await splitAcrossUnits(server, owner, car)
  await app.button('Accept').click()
  await expect(app.text('No unit free')).toBeVisible()
  await expect(app.button('Accept and move 1 booking')).toBeEnabled()
  expect((await read(owner, request)).state).toBe('requested')
})

test('a request that would be shut out is a link, and Back returns to the first', async ({ app, server }) => {
  const { owner, car, request } = await pendingRequest(server)
  const renter = await createRenter(server, { display_name: 'Budi Santoso' })
  await requestBooking(server, car, jakarta('2027-03-11 10:00'), jakarta('2027-03-16 10:00'), { renter_id: renter.id })
  await app.open(owner, `bookings/${request.id}`)
  await app.button(/Budi Santoso.*2,025,000/).click()
  await expect(app.button('Chat with Budi Santoso')).toBeVisible()
  await app.button('Back').click()
  await expect(app.button('Chat with Sari Wulandari')).toBeVisible()
})

test('a suspended business is told why it cannot accept, and can still reject', async ({ app, page, server }) => {
  const { owner, request } = await pendingRequest(server)
  await app.open(owner, `bookings/${request.id}`)
  await expect(app.button('Accept')).toBeEnabled()
  await ok(server.admin.patch(`/admin/businesses/${owner.business_id}`, { status: 'suspended' }))
  await expect(app.text('Your business must be active to accept bookings')).toBeVisible()
  await expect(app.button('Accept')).toBeDisabled()
  await app.button('Reject').click()
  await page.getByRole('radio', { name: 'No car available' }).click()
  await app.button('Reject request').click()
  await expect(app.text('Reason: No car available')).toBeVisible()
})
