import { ok } from '../testing/client'
import { createOwner, newEmail, PASSWORD, signInAgain, signUp } from '../testing/world'
import { expect, test } from './fixtures'

const DETAILS = { 'Business name': 'Mentari Rental', 'Phone number': '0812-5550-1234', City: 'Denpasar', 'Pickup address': 'Jl. Sunset Road 88' }

const enterMailedCode = async (app, server, email) => {
  await expect(app.field('Code')).toBeVisible()
  await app.fill({ Code: server.lastCode(email) })
  await app.button('Confirm').click()
}

test.describe('on a phone in Bali', () => {
  test.use({ timezoneId: 'Asia/Makassar', geolocation: { latitude: -8.70512, longitude: 115.17834 }, permissions: ['geolocation'] })

  test('Acceptance check 1: Setup', async ({ app, page, server }) => {
    const email = newEmail()
    await app.open()
    await page.getByRole('tab', { name: 'Sign up' }).click()
    await app.fill({ 'E-mail': ` ${email.toUpperCase()} `, Password: PASSWORD })
    await app.button('Sign up').click()
    await enterMailedCode(app, server, email)

    await app.fill(DETAILS)
    await app.button('Use my location').click()
    await expect(app.text('-8.70512, 115.17834')).toBeVisible()
    await app.button('Save').click()

    await expect(app.text('Pending Review')).toBeVisible()
    await app.tab('Fleet').click()
    await expect(app.text('Add your first car')).toBeVisible()
    const business = await ok((await signInAgain(server, { email })).get('/business'))
    expect(business).toMatchObject({ name: 'Mentari Rental', status: 'pending_review', time_zone: 'Asia/Makassar', lat: -8.70512, lng: 115.17834 })

    await app.tab('Home').click()
    await expect(app.text('Pending Review')).toBeVisible()
    await ok(server.admin.patch(`/admin/businesses/${business.id}`, { status: 'active' }))
    await expect(app.text('Pending Review')).toBeHidden()
  })
})

test('with location denied, a typed address is enough', async ({ app, context, server }) => {
  const user = await signUp(server)
  await context.grantPermissions([])
  await app.open(user)
  await app.button('Use my location').click()
  await expect(app.text(/Location is not allowed.*Type the address instead/)).toBeVisible()
  await app.fill(DETAILS)
  await app.button('Save').click()
  await expect(app.text('Pending Review')).toBeVisible()
  expect(await ok(user.get('/business'))).toMatchObject({ address: 'Jl. Sunset Road 88', lat: null, lng: null })
})

test('a wrong password shows on the form, and a mailed code sets a new one', async ({ app, server }) => {
  const { email } = await createOwner(server)
  await app.open()
  await app.fill({ 'E-mail': email, Password: 'not my password' })
  await app.button('Sign in').click()
  await expect(app.text('Wrong e-mail or password')).toBeVisible()

  await app.button('Forgot password?').click()
  await app.fill({ 'New password': 'a brand new one' })
  await app.button('Send code').click()
  await enterMailedCode(app, server, email)
  await expect(app.tab('Home')).toBeVisible()
  await ok(server.anonymous.post('/auth/login', { email, password: 'a brand new one' }))
})

test('an ended token signs the user out and wipes the cache', async ({ app, page, server }) => {
  const owner = await createOwner(server)
  await app.open(owner)
  await expect.poll(() => page.evaluate(() => localStorage.getItem('cache'))).toContain('Mentari Rental')
  await ok(owner.post('/auth/logout'))
  await expect(app.button('Sign in')).toBeVisible()
  await expect.poll(() => page.evaluate(() => Object.keys(localStorage))).toEqual([])
})

test('the owner edits the business profile', async ({ app, server }) => {
  const owner = await createOwner(server, { bank_name: 'BCA', account_no: '1234567890' })
  await app.open(owner, 'settings/business')
  await app.fill({ 'Business name': 'Surya Rental', 'Account number': '987 654 321' })
  await app.button('Save').click()
  await expect(app.tab('Home')).toBeVisible()
  expect(await ok(owner.get('/business'))).toMatchObject({ name: 'Surya Rental', bank_name: 'BCA', account_no: '987 654 321', time_zone: 'Asia/Jakarta' })
})

test.describe('on a phone set to Indonesian', () => {
  test.use({ locale: 'id-ID' })

  test('a new account goes on in Indonesian', async ({ app, server }) => {
    const email = newEmail()
    await app.open()
    await app.button('Masuk dengan kode').click()
    await app.fill({ 'E-mail': email })
    await app.button('Kirim kode').click()
    await expect(app.field('Kode')).toBeVisible()
    await app.fill({ Kode: server.lastCode(email) })
    await app.button('Konfirmasi').click()
    await expect(app.field('Nama usaha')).toBeVisible()
    expect(await ok((await signUp(server, email)).get('/me'))).toMatchObject({ language: 'id' })
  })
})
