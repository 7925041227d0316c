import { createChat } from '../testing/chat'
import { ok } from '../testing/client'
import { createOwner, PASSWORD } from '../testing/world'
import { expect, test } from './fixtures'
import { controlLink } from './link'

/** In the business's zone, where each test starts at 09:00. */
const OFFLINE_BAR = /^Offline – last updated 09:0\d$/

const cache = (page) => page.evaluate(() => localStorage.getItem('cache') ?? '')

const untilCached = (page, list, text) => expect.poll(async () => {
  const { queries = [] } = JSON.parse(await cache(page) || '{}').clientState ?? {}
  return JSON.stringify(queries.filter(({ queryKey, cached_at }) => cached_at && queryKey[1] === list))
}).toContain(text)

const expectRequestIsReadOnly = async (app, page, booking) => {
  await app.tab('Bookings').click()
  await expect(app.text('Upcoming')).toBeVisible()
  await expect(app.text(OFFLINE_BAR).last()).toBeVisible()
  await page.getByTestId(`booking-${booking.id}`).getByRole('button', { name: /Sari Wulandari/ }).click()
  await expect(app.button('Accept')).toBeDisabled()
  await expect(app.button('Reject')).toBeDisabled()
}

test('Acceptance check 10: Offline', async ({ app, clock, context, page, server }) => {
  const { owner, booking } = await createChat(server)
  await app.open(owner)
  await untilCached(page, '/home', booking.id)

  await context.setOffline(true)
  await expect(app.text(OFFLINE_BAR)).toBeVisible()
  await clock.advance(20 * 60_000)
  await expectRequestIsReadOnly(app, page, booking)
  await app.button('Accept').click({ force: true })

  await context.setOffline(false)
  await expect(app.button('Accept')).toBeEnabled()
  await expect(app.text(/^Offline/)).toHaveCount(0)
  expect((await ok(owner.get(`/bookings/${booking.id}`))).state).toBe('requested')
})

test('restarted with only the server unreachable, the app shows its lists and catches up by itself', async ({ app, clock, page, server }) => {
  const { owner, booking } = await createChat(server)
  const link = await controlLink(page)
  await app.open(owner)
  await untilCached(page, '/home', booking.id)

  await link.cut()
  await clock.advance(20 * 60_000)
  await page.reload()
  await expectRequestIsReadOnly(app, page, booking)

  await ok(owner.post(`/bookings/${booking.id}/accept`, {}))
  link.mend()
  await expect(app.button('Mark Picked Up')).toBeVisible()
  await expect(app.text(/^Offline/)).toHaveCount(0)
})

test('a new request, and one just accepted, are in their lists offline', async ({ app, context, page, server }) => {
  const { owner, booking } = await createChat(server)
  await app.open(owner)
  await untilCached(page, '/home', booking.id)
  await createChat(server, { owner, display_name: 'Budi Santoso' })
  await page.getByTestId(`booking-${booking.id}`).getByRole('button').click()
  await app.button('Accept').click()
  await expect(app.text('Accepted by you')).toBeVisible()
  await app.button('Back').click()
  await expect(app.text('Budi Santoso')).toBeVisible()

  await context.setOffline(true)
  await app.tab('Bookings').click()
  await expect(app.button(/^(?!New request).*Budi Santoso/)).toBeVisible()
  await expect(app.button(/Sari Wulandari/)).toHaveCount(0)
  await page.getByRole('tab', { name: 'Upcoming' }).click()
  await expect(app.button(/Sari Wulandari/)).toBeVisible()
})

test('a thread is readable offline, and nothing typed there is queued', async ({ app, page, server }) => {
  const chat = await createChat(server)
  const link = await controlLink(page)
  await app.open(chat.owner, `chats/${chat.id}`)
  await expect(app.text('Say hello, or share the pickup location.')).toBeVisible()
  await chat.say('Gate 3, please')
  await untilCached(page, '/conversations/:id/messages', 'Gate 3')

  await link.cut()
  await page.reload()
  await expect(page.getByTestId('message')).toContainText('Gate 3, please')
  await expect(app.text(OFFLINE_BAR)).toBeVisible()
  await app.fill({ Message: 'Not sent' })
  for (const name of ['Send', 'Send a photo', 'Share pickup location']) {
    await expect(app.button(name)).toBeDisabled()
  }

  link.mend()
  await expect(app.button('Send')).toBeEnabled()
  await expect(app.field('Message')).toHaveValue('Not sent')
  expect(await chat.stored()).toHaveLength(1)
})

test('signing out, also offline, wipes the cache, and the next user sees none of it', async ({ app, page, server }) => {
  const { owner, booking } = await createChat(server)
  const next = await createOwner(server, { name: 'Surya Rental' })
  const link = await controlLink(page)
  await app.open(owner, 'settings')
  await untilCached(page, '/home', booking.id)

  await link.cut()
  await expect(app.text(OFFLINE_BAR)).toBeVisible()
  await app.button(/^Sign out/).click()
  await expect(app.button('Sign in')).toBeVisible()
  await expect.poll(() => page.evaluate(() => Object.keys(localStorage))).toEqual([])

  link.mend()
  await app.fill({ 'E-mail': next.email, Password: PASSWORD })
  await app.button('Sign in').click()
  await expect.poll(() => cache(page)).toMatch(/^(?=.*Surya Rental)(?=.*"\/conversations")/)
  await link.cut()
  await page.goto(`${server.url}/app/chats`)
  await expect(app.text('No chats yet')).toBeVisible()
  expect(await cache(page)).not.toMatch(/Sari|Mentari|Avanza/)
})
