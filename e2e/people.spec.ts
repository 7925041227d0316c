import { ok } from '../testing/client'
import {
  acceptedBooking, createCar, createOwner, createRenter, createStaff, jakarta, newEmail, PASSWORD, requestBooking, returnedBooking,
} from '../testing/world'
import { expect, test } from './fixtures'

const LATER = [jakarta('2027-08-10 10:00'), jakarta('2027-08-12 10:00')]

const answer = (page, name) => page.getByRole('dialog').getByRole('button', { name, exact: true }).click()

const figure = (page, name) => page.getByRole('group', { name, exact: true })

test.describe('a renter', () => {
  test('Acceptance check 8: Renter profile', async ({ app, page, server }) => {
    const [owner, other] = [await createOwner(server), await createOwner(server)]
    const car = await createCar(owner)
    const { id: renter_id } = await createRenter(server, { id_verified: true, licence_verified: true, member_since: '2024-05-01', completed_count: 10, cancel_count: 3 })
    const past = await returnedBooking(server, owner, car, { renter_id })
    const elsewhere = await returnedBooking(server, other, await createCar(other, { model: 'Innova' }), { renter_id })
    await ok(other.post('/reviews', { booking_id: elsewhere.id, rating: 4, note: 'Came late' }))
    const request = await requestBooking(server, car, ...LATER, { renter_id })

    await app.open(owner, `bookings/${request.id}`)
    await page.getByTestId('renter-link').click()

    for (const text of ['Member since 1 May 2024', 'ID verified', 'Licence verified', 'Phone not verified']) {
      await expect(app.text(text)).toBeVisible()
    }
    for (const name of ['Completed: 12', 'Cancelled: 3', '1 rating: 4.0']) {
      await expect(figure(page, name)).toBeVisible()
    }
    await expect(page.getByTestId(/^rental-/)).toHaveCount(1)
    await expect(page.getByTestId(`rental-${past.id}`)).toContainText(/Toyota Avanza.*3 – 4 Mar.*450,000.*Returned/s)
    await expect(page.getByText(/Came late|Innova/)).toHaveCount(0)
  })

  test('is rated once for a returned rental, and the average follows', async ({ app, page, server }) => {
    const owner = await createOwner(server)
    const renter = await createRenter(server, { avg_rating: 5, rating_count: 3 })
    await returnedBooking(server, owner, await createCar(owner), { renter_id: renter.id })
    await app.open(owner, `renters/${renter.id}`)

    await app.button('Rate this rental').click()
    await app.fill({ 'Note (optional)': 'Came back with an empty tank' })
    await answer(page, 'Save')
    await expect(app.text('Choose 1 to 5')).toBeVisible()
    await page.getByRole('radio', { name: '3 of 5' }).click()
    await answer(page, 'Save')

    await expect(figure(page, '4 ratings: 4.5')).toBeVisible()
    await expect(page.getByTestId(/^rental-/)).toContainText(/3 of 5.*Came back with an empty tank/)
    await expect(app.button('Rate this rental')).toBeHidden()
  })
})

test.describe('staff', () => {
  test('Acceptance check 11: Staff limits', async ({ app, server }) => {
    const owner = await createOwner(server)
    const car = await createCar(owner, { driver_price: 150_000 })
    const staff = await createStaff(server, owner)
    await app.open()
    await app.fill({ 'E-mail': staff.email, Password: PASSWORD })
    await app.button('Sign in').click()

    await app.button('Settings').click()
    await expect(app.button('Leave this business')).toBeVisible()
    await expect(app.text(/^Staff$|^Business profile$/)).toHaveCount(0)

    await app.open(staff, `car-form/${car.id}`)
    await expect(app.field('Model')).toBeEditable()
    await expect(app.field('Daily price')).not.toBeEditable()
    await expect(app.field('With-driver price (optional)')).not.toBeEditable()

    await app.open(staff, 'settings/staff')
    await expect(app.tab('Home')).toBeVisible()
    await expect(app.button('Invite by e-mail')).toBeHidden()
  })

  test('are invited, sign in, and lose the business the moment they are removed', async ({ app, page, server, browser }) => {
    const owner = await createOwner(server)
    await createCar(owner)
    const email = newEmail()
    await app.open(owner, 'settings')
    await app.button(/^Staff/).click()
    await app.button('Invite by e-mail').click()
    await app.fill({ 'E-mail': ` ${email.toUpperCase()} ` })
    await answer(page, 'Send')
    await expect(app.text('Invited, has not joined yet')).toBeVisible()
    expect(server.mailsTo(email)).toEqual([expect.stringContaining('Join Mentari Rental')])

    const phone = await browser.newPage()
    await phone.goto(`${server.url}/app/`)
    await phone.getByRole('button', { name: 'Sign in with a code' }).click()
    await phone.getByRole('textbox', { name: 'E-mail' }).fill(email)
    await phone.getByRole('button', { name: 'Send code' }).click()
    await expect(phone.getByText('Check your e-mail')).toBeVisible()
    await phone.getByRole('textbox', { name: 'Code' }).fill(server.lastCode(email))
    await phone.getByRole('button', { name: 'Confirm' }).click()
    await phone.getByRole('button', { name: 'Join' }).click()
    await phone.getByTestId('tab-Fleet').click()
    const cache = () => phone.evaluate(() => localStorage.getItem('cache'))
    await expect.poll(cache).toContain('Avanza')

    await app.button('Back').click()
    await app.button(/^Staff/).click()
    await expect(app.text('Invited, has not joined yet')).toBeHidden()
    await app.button(`Remove ${email}`).click()
    await answer(page, 'Remove')
    await expect(app.text(email)).toBeHidden()

    await expect(phone.getByRole('textbox', { name: 'Business name' })).toBeVisible()
    await expect.poll(cache).not.toMatch(/Avanza|Mentari/)
    await phone.close()
  })
})

test.describe('settings', () => {
  test('Acceptance check 12: Deletion', async ({ app, page, server }) => {
    const owner = await createOwner(server)
    const booking = await acceptedBooking(server, owner, await createCar(owner), ...LATER)
    const recorded = async () => (await ok(server.admin.get('/admin/deletion-requests'))).items.filter(({ email }) => email === owner.email)
    const requestDeletion = async () => {
      await app.button('Request Data Deletion').click()
      await answer(page, 'Delete my data')
    }
    await app.open(owner)
    await app.button('Settings').click()

    await requestDeletion()
    await expect(app.text(/^You still have active bookings/)).toBeVisible()
    expect(await recorded()).toEqual([])

    await ok(owner.post(`/bookings/${booking.id}/cancel`, {}))
    await requestDeletion()
    await expect(app.text('Your deletion request was received')).toBeVisible()
    await expect(app.button('Sign in')).toBeVisible()
    expect(await recorded()).toMatchObject([{ status: 'received' }])
    await expect.poll(() => page.evaluate(() => [localStorage.getItem('token'), localStorage.getItem('cache')])).toEqual([null, null])
  })

  test('change the language at once, dates and money included, and keep it for the account', async ({ app, page, server }) => {
    const owner = await createOwner(server)
    const booking = await requestBooking(server, await createCar(owner), ...LATER)
    const card = page.getByTestId(`booking-${booking.id}`).filter({ visible: true })
    await app.open(owner, 'bookings')
    await expect(card).toContainText(/10 Aug, 10:00.*Rp\s900,000/)

    await app.button('Settings').click()
    await page.getByRole('radio', { name: 'Bahasa Indonesia' }).click()
    await expect(app.button('Ajukan Penghapusan Data')).toBeVisible()
    await app.button('Kembali').click()
    await expect(card).toContainText(/10 Agu, 10\.00.*Rp\s900\.000/)
    await expect.poll(async () => (await ok(owner.get('/me'))).language).toBe('id')

    await app.open()
    await app.open(owner, 'settings')
    await expect(page.getByRole('radio', { name: 'Bahasa Indonesia' })).toBeChecked()
  })
})
