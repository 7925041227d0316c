import { ok } from '../testing/client'
import { createOwner, newEmail, PASSWORD, signUp } from '../testing/world'
import { expect, test } from './fixtures'

const invite = (owner, { email }) => ok(owner.post('/staff/invite', { email }))

test('an invitation names who invites; Decline leads to Business Setup, and Join into the business', async ({
  app, page, server,
}) => {
  const [stranger, owner] = [await createOwner(server, { name: 'Sewa Kilat' }), await createOwner(server)]
  const user = await signUp(server)
  await invite(stranger, user)
  await app.open(user)
  await expect(page.getByTestId('invitation')).toContainText(new RegExp(`Sewa Kilat.*Jakarta.*${stranger.email}`))
  await app.button('Decline').click()
  await app.fill({ 'Business name': 'Dewi Rental' })

  // One that arrives meanwhile costs nothing that was typed, and one that is withdrawn says so.
  const { id } = await invite(owner, user)
  await page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')))
  await expect(app.button('Join')).toBeVisible({ timeout: 20_000 })
  await page.route('**/accept', (route) => ok(owner.delete(`/staff/${id}`)).then(() => route.continue()), { times: 1 })
  await app.button('Join').click()
  await expect(app.text('The invitation from Mentari Rental is no longer open')).toBeVisible()
  await expect(app.field('Business name')).toHaveValue('Dewi Rental')

  await invite(owner, user)
  await page.reload()
  await app.button('Join').click()
  await expect(app.tab('Home')).toBeVisible()
  expect(await ok(user.get('/me'))).toMatchObject({ role: 'staff', business_id: owner.business_id })
})

test('an address with no dot is refused at sign-up and in an invitation, and still signs in', async ({
  app, server,
}) => {
  const email = newEmail().replace('.com', '')
  const refusal = app.text('The address lacks its ending, such as .com')
  await app.open()
  await app.text('Sign up').click()
  await app.fill({ 'E-mail': email, Password: PASSWORD })
  await app.button('Sign up').click()
  await expect(refusal).toBeVisible()

  await createOwner(server, { email })
  await app.text('Sign in').click()
  await app.fill({ Password: PASSWORD })
  await app.button('Sign in').click()
  await app.button('Settings').click()
  await app.button(/^Staff/).click()
  await app.button('Invite by e-mail').click()
  await app.fill({ 'E-mail': 'dewi@gmail' })
  await app.button('Send').click()
  await expect(refusal).toBeVisible()
  expect([...server.mailsTo(email), ...server.mailsTo('dewi@gmail')]).toEqual([])
})

test('a phone that has signed in gets in again, though its network has used up its tries', async ({ app, server }) => {
  const { email } = await createOwner(server)
  const signIn = async () => {
    await app.fill({ 'E-mail': email, Password: PASSWORD })
    await app.button('Sign in').click()
    await expect(app.tab('Home')).toBeVisible()
  }
  await app.open()
  await signIn()
  await app.button('Settings').click()
  await app.button(/^Sign out/).click()

  const guess = () => server.anonymous.post('/auth/login', { email, code: '111111' })
  await Promise.all(Array.from({ length: 10 }, () => guess().expect(401)))
  await guess().expect(429)
  await signIn()
})
