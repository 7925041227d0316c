import { createChat, picture } from '../testing/chat'
import { ok } from '../testing/client'
import { createOwner } from '../testing/world'
import { expect, test } from './fixtures'
import { controlLink } from './link'

const bubbles = (page) => page.getByTestId('message')

const send = async (app, text) => {
  await app.fill({ Message: text })
  await app.button('Send').click()
}

test('Acceptance check 9: Chat', async ({ app, page, server }) => {
  const chat = await createChat(server)
  await chat.say('Is there a child seat?')
  await app.open(chat.owner)
  await expect(app.tab('Chats')).toHaveAccessibleName('Chats, 1 unread')
  await app.tab('Chats').click()
  await app.button(/^Sari Wulandari, 1 unread, Is there a child seat/).click()

  await app.fill({ Message: 'Yes, at no charge' })
  await Promise.all([app.button('Send').click(), chat.say('For a two-year-old')])
  await expect(bubbles(page).filter({ hasText: 'For a two-year-old' })).toBeVisible()
  await expect(bubbles(page).filter({ hasText: 'Yes, at no charge' })).toBeVisible()
  await expect(bubbles(page)).toHaveCount(3)
  await expect(app.field('Message')).toHaveValue('')
  await expect.poll(chat.unread).toBe(0)

  await app.button('Back').click()
  await expect(app.tab('Chats')).toHaveAccessibleName('Chats')
  await expect(page.getByTestId('conversation')).not.toHaveAccessibleName(/unread/)
})

test('the latest chat comes first, and a thread under its booking is not read', async ({ app, page, server }) => {
  const sari = await createChat(server)
  await createChat(server, { owner: sari.owner, display_name: 'Budi Santoso' })
  await app.open(sari.owner, 'chats')
  await expect(page.getByTestId('conversation')).toContainText(['Budi Santoso', 'Sari Wulandari'])
  await sari.say('Halo')
  await expect(page.getByTestId('conversation')).toContainText(['Sari Wulandari', 'Budi Santoso'])

  await page.getByTestId('conversation').first().click()
  await expect.poll(sari.unread).toBe(0)
  await app.button(/^Open booking, Toyota Avanza/).click()
  await expect(app.button('Accept')).toBeVisible()
  await sari.say('Still there?')
  await expect(page.getByTestId('push-banner')).toContainText('Still there?')
  await app.button('Dismiss').click()
  expect(await sari.unread()).toBe(1)
  await app.button('Back').click()
  await expect.poll(sari.unread).toBe(0)
})

test('a photo and the pickup pin are sent, and a photo over 10 MB is not', async ({ app, page, server }) => {
  const chat = await createChat(server, { owner: await createOwner(server, { lat: -6.26012, lng: 106.81345 }) })
  const photo = await picture(2400, 1800).jpeg().toBuffer()
  const pick = async (buffer) => {
    const chooser = page.waitForEvent('filechooser')
    await app.button('Send a photo').click()
    await (await chooser).setFiles({ name: 'car.jpg', mimeType: 'image/jpeg', buffer })
  }
  await app.open(chat.owner, `chats/${chat.id}`)
  await pick(Buffer.concat([photo], 10 * 1024 * 1024 + 1))
  await expect(app.text('Images over 10 MB are refused')).toBeVisible()
  await pick(photo)
  await expect(bubbles(page).locator('img')).toHaveJSProperty('naturalWidth', 1600)

  await app.button('Share pickup location').click()
  await app.button('Share').click()
  await expect(bubbles(page).first()).toContainText('-6.26012, 106.81345')
  expect(await chat.stored()).toMatchObject([{ image_url: expect.stringMatching(/^\/uploads\//) }, { location: { lat: -6.26012, lng: 106.81345 } }])
})

test('older messages load as the thread is scrolled, also when a new one interrupts, and a reply returns to the newest', async ({ app, page, server }) => {
  const chat = await createChat(server)
  for (let number = 1; number <= 100; number += 1) {
    await chat.say(`Line ${number}`)
  }
  // The first older page never arrives: a new message comes in its place.
  await page.route(/messages\?cursor=/, () => chat.say('Meanwhile'), { times: 1 })
  await app.open(chat.owner, `chats/${chat.id}`)
  await expect(app.text('Line 100')).toBeInViewport()
  await expect(app.text('Line 1')).toHaveCount(0)
  await page.mouse.move(200, 400)
  await expect(async () => {
    await page.mouse.wheel(0, -1500)
    await expect(app.text('Line 1')).toBeInViewport({ timeout: 300 })
  }).toPass({ intervals: [50], timeout: 45_000 })

  await send(app, 'Back at the end')
  await expect(bubbles(page).filter({ hasText: 'Back at the end' })).toBeInViewport()
})

test('while the socket is down Send is disabled, and what was missed arrives after it', async ({ app, page, server }) => {
  const chat = await createChat(server)
  const link = await controlLink(page)
  await app.open(chat.owner, `chats/${chat.id}`)
  await send(app, 'Before')
  await expect(app.field('Message')).toHaveValue('')

  await link.cutSocket()
  await app.fill({ Message: 'Typed meanwhile' })
  await expect(app.text('Connecting to chat…')).toBeVisible()
  await expect(app.button('Send')).toBeDisabled()
  await chat.say('Missed one')
  await chat.say('Missed two')

  link.mend()
  await expect(bubbles(page)).toContainText(['Missed two', 'Missed one', 'Before'])
  await expect(app.button('Send')).toBeEnabled()
  await expect.poll(chat.unread).toBe(0)
  expect(await chat.stored()).toHaveLength(3)
})

test('a message whose answer was lost keeps its text, and Retry stores it once', async ({ app, page, server }) => {
  const chat = await createChat(server)
  const link = await controlLink(page)
  await app.open(chat.owner, `chats/${chat.id}`)
  link.losesAnswers = true
  await send(app, 'Only once')
  await expect(app.text(/^No answer from the server/)).toBeVisible()
  await expect(app.field('Message')).toHaveValue('Only once')

  link.mend()
  await expect(app.button('Send')).toBeEnabled()
  await app.button('Retry').click()
  await expect(app.field('Message')).toHaveValue('')
  await expect(bubbles(page)).toHaveCount(1)
  const [message, ...others] = await chat.stored()
  expect(others).toEqual([])
  expect(link.sent.filter(([name]) => name === 'message:send').map(([, { client_id }]) => client_id)).toEqual([message.client_id, message.client_id])
})

test.describe('banners', () => {
  const banner = (page) => page.getByTestId('push-banner')

  /** The token is sent once the socket is up. */
  const openListening = async (app, server, owner, path?) => {
    await app.open(owner, path)
    const tokens = () => server.sql('select token from devices d join sessions s on s.id = d.session_id join users u on u.id = s.user_id where email = $1', [owner.email])
    await expect.poll(tokens).toEqual([{ token: expect.stringMatching(/^local-/) }])
  }

  test('open the request or the thread', async ({ app, page, server }) => {
    const owner = await createOwner(server)
    await openListening(app, server, owner, 'fleet')
    const chat = await createChat(server, { owner })
    await app.button('New request Sari Wulandari · Toyota Avanza').click()
    await expect(page).toHaveURL(new RegExp(`bookings/${chat.booking.id}`))
    await expect(app.button('Accept')).toBeVisible()

    await chat.say('Can I come at nine?')
    await app.button('Message from Sari Wulandari Can I come at nine?').click()
    await expect(bubbles(page)).toContainText('Can I come at nine?')
    await expect(banner(page)).toHaveCount(0)
  })

  test('skip the open thread, and keep its draft from another renter', async ({ app, page, server }) => {
    const sari = await createChat(server)
    const budi = await createChat(server, { owner: sari.owner, display_name: 'Budi Santoso' })
    await openListening(app, server, sari.owner, `chats/${sari.id}`)
    await sari.say('In the open thread')
    await expect(bubbles(page)).toHaveCount(1)
    expect(await banner(page).count()).toBe(0)

    await app.fill({ Message: 'For Sari only' })
    await budi.say('In another')
    await app.button(/^Message from Budi Santoso/).click()
    await expect(app.field('Message')).toHaveValue('')
    await app.button('Back').click()
    await expect(app.field('Message')).toHaveValue('For Sari only')
  })

  for (const [off, shown] of [['requests', 'Message from'], ['messages', 'New request']]) {
    test(`obey the ${off} switch`, async ({ app, page, server }) => {
      const owner = await createOwner(server)
      await ok(owner.patch('/me', { notifications: { [off]: false } }))
      await openListening(app, server, owner)
      await (await createChat(server, { owner })).say('Halo')
      await expect(app.tab('Chats')).toHaveAccessibleName('Chats, 1 unread')
      await expect(banner(page).last()).toContainText(shown)
      expect(await banner(page).count()).toBe(1)
    })
  }
})
