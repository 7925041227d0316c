// The app on a connection that is slow, busy or broken. Each write's Retry is in retries.spec.ts.
import { createChat } from '../testing/chat'
import { ok } from '../testing/client'
import { at } from '../testing/days'
import { acceptedBooking, createCar, createOwner, createRenter, PASSWORD, requestBooking } from '../testing/world'
import { expect } from './fixtures'
import { test } from './proxy'

const bubbles = (page) => page.getByTestId('message')

const untilListening = (network) => expect.poll(() => network.callsTo(/^POST \/devices/)).not.toEqual([])

const requestBy = async (server, car, display_name, offset) =>
  requestBooking(server, car, at(offset), at(offset, '18:00'), { renter_id: (await createRenter(server, { display_name })).id })

test('after events were missed, every tab is right again', async ({ app, page, network, server }) => {
  const chat = await createChat(server)
  const { owner, car, booking } = chat
  await app.open(owner)
  const tabs = { Fleet: /Toyota Avanza/, Chats: /^Sari Wulandari/, Bookings: /Sari Wulandari/, Home: /Sari Wulandari/ }
  for (const [tab, row] of Object.entries(tabs)) {
    await app.tab(tab).click()
    await expect(app.button(row)).toBeVisible()
  }
  await untilListening(network)

  network.cutSocket()
  await ok(owner.post(`/bookings/${booking.id}/accept`, {}))
  await requestBy(server, car, 'Budi Santoso', 20)
  await createCar(owner, { model: 'Innova' })
  await chat.say('Missed this')
  await ok(owner.patch('/business', { name: 'Surya Rental' }))
  network.mend()

  await expect(page.getByRole('heading', { name: 'Surya Rental' })).toBeVisible()
  await expect(app.button(/Budi Santoso|Sari Wulandari/)).toContainText(['Budi Santoso'])
  await expect(app.tab('Chats')).toHaveAccessibleName('Chats, 1 unread')
  await app.tab('Chats').click()
  await expect(app.button(/^Sari Wulandari, 1 unread, Missed this/)).toBeVisible()
  await app.tab('Fleet').click()
  await expect(app.button(/Toyota Innova/)).toBeVisible()
  await app.tab('Bookings').click()
  await expect(app.button(/Sari Wulandari/)).toHaveCount(0)
  await page.getByRole('tab', { name: 'Upcoming' }).click()
  await expect(app.button(/Sari Wulandari/)).toBeVisible()
})

test('an event refetches only the tab on show, and another tab catches up when it is opened', async ({ app, network, server }) => {
  const { owner } = await createChat(server)
  await app.open(owner, 'fleet')
  await expect(app.button(/Toyota Avanza/)).toBeVisible()
  await app.tab('Bookings').click()
  await untilListening(network)
  // Once this shows, the refetch that follows connecting is over.
  await createChat(server, { owner, display_name: 'Budi Santoso' })
  await expect(app.text('Budi Santoso')).toBeVisible()

  network.calls.length = 0
  await createCar(owner, { model: 'Innova' })
  await expect.poll(() => network.callsTo(/^GET \/home$/)).not.toEqual([])
  expect(network.callsTo(/^GET \/(cars|bookings|conversations)$/)).toEqual([])
  await app.tab('Fleet').click()
  await expect(app.button(/Toyota Innova/)).toBeVisible()
})

test('an accept shows from its own answer, and older answers that come late do not undo it', async ({ app, network, server }) => {
  const { owner, car } = await createChat(server)
  await app.open(owner, 'bookings')
  await app.button(/Sari Wulandari/).click()
  await expect(app.text('The only free unit')).toBeVisible()
  await untilListening(network)

  network.calls.length = 0
  await ok(owner.patch(`/cars/${car.id}`, { seats: 5 }))
  network.fate = () => network.holdNews()
  await expect.poll(() => network.callsTo(/^GET \/bookings\//)[0]?.status).toBe(200)
  await app.button('Accept').click()
  await expect(app.text(/^Accepted on B/)).toBeVisible()
  await app.button('Back').click()
  await expect(app.button(/Sari Wulandari/)).toHaveCount(0)

  network.mend()
  await app.tab('Home').click()
  await expect(app.text('Nothing needs you right now')).toBeVisible()
})

test('Home asks for its first handovers, and for the rest on a tap', async ({ app, page, network, server }) => {
  const owner = await createOwner(server)
  const car = await createCar(owner, { units: 7 })
  for (let hour = 11; hour < 18; hour += 1) {
    const { id: renter_id } = await createRenter(server, { display_name: `Renter ${hour}` })
    await acceptedBooking(server, owner, car, at(0, `${hour}:00`), at(3), { renter_id })
  }
  await page.setViewportSize({ width: 390, height: 1600 })
  await app.open(owner)
  await expect(app.button(/Renter \d+/)).toHaveCount(4)
  expect(new Set(network.callsTo(/^GET \/home/).map(({ query }) => query))).toEqual(new Set(['limit=4']))

  await app.button('Show 3 more').click()
  await expect(app.button(/Renter \d+/)).toHaveCount(7)
  await expect(app.button(/^Show \d+ more/)).toHaveCount(0)
})

test('a busy server says how long to wait, and Retry then works', async ({ app, network, server }) => {
  const refusal = (status, code, seconds) =>
    ({ status, headers: { 'retry-after': seconds }, body: JSON.stringify({ code, message: 'Wait' }) })
  const { owner, booking } = await createChat(server)
  // A socket that connects late would refetch the list, and do Retry's work.
  network.cutSocket()
  network.fate = (call) => call === 'GET /staff' && refusal(503, 'unavailable', '30')
  await app.open(owner, 'settings/staff')
  await expect(app.text('The server is busy. Try again in 30 s.')).toBeVisible()
  network.fate = () => undefined
  await app.button('Retry').click()
  await expect(app.text(owner.email)).toBeVisible()

  network.mend()
  network.fate = (call) => call.endsWith('/accept') && refusal(429, 'rate_limited', '90')
  await app.open(owner, `bookings/${booking.id}`)
  await app.button('Accept').click()
  await expect(app.text('Too many tries. Try again in 2 min.')).toBeVisible()
  expect(network.callsTo(/accept$/)).toHaveLength(1)
  network.mend()
  await app.button('Retry').click()
  await expect(app.text(/^Accepted on B/)).toBeVisible()
})

test('a form that is changed after a lost answer is a new intent, and can take the first one back', async ({ app, network, server }) => {
  const owner = await createOwner(server)
  await app.open(owner, 'settings/business')
  await app.fill({ City: 'Bogor' })
  network.fate = (call) => call === 'PATCH /business' && 'cut'
  await app.button('Save').click()
  await expect(app.text(/^No answer from the server/)).toBeVisible()

  network.mend()
  await app.fill({ City: 'Jakarta' })
  await app.button('Retry').click()
  await expect(app.tab('Home')).toBeVisible()
  expect(await ok(owner.get('/business'))).toMatchObject({ city: 'Jakarta' })
})

test.describe('the business form', () => {
  test.use({ geolocation: { latitude: -6.2, longitude: 106.9 }, permissions: ['geolocation'] })

  test('sends only what was changed, with both numbers of the pin', async ({ app, network, server }) => {
    const owner = await createOwner(server, { lat: -6.2, lng: 106.8 })
    await app.open(owner, 'settings/business')
    await app.fill({ City: 'Bogor' })
    await ok(owner.patch('/business', { phone: '0812 5550 9999', bank_name: 'BCA' }))
    await app.button('Use my location').click()
    await expect(app.text('-6.20000, 106.90000')).toBeVisible()
    await app.button('Save').click()
    await expect(app.tab('Home')).toBeVisible()

    expect(JSON.parse(network.callsTo(/^PATCH \/business/)[0].sent)).toEqual({ city: 'Bogor', lat: -6.2, lng: 106.9 })
    expect(await ok(owner.get('/business'))).toMatchObject({ city: 'Bogor', phone: '0812 5550 9999', bank_name: 'BCA' })
  })
})

test.describe('chat', () => {
  /** Taps Send while the server's answers are held back, and breaks the socket once the server has the message. */
  const loseAcknowledgement = async (app, network, chat, button) => {
    await expect(app.button(button)).toBeEnabled()
    network.holdNews()
    await app.button(button).click()
    await expect.poll(chat.stored).toHaveLength(1)
    network.cutSocket()
    await expect(app.text(/^No answer from the server/)).toBeVisible()
  }

  /** The thread's messages do not load, so the app cannot tell whether the one that waits has arrived. */
  const restartWithoutThread = async (page, network) => {
    const thread = page.url()
    await page.goto('about:blank')
    network.mend()
    network.fate = (call) => call.endsWith('/messages') && { status: 429, headers: { 'retry-after': '60' } }
    await page.goto(thread)
  }

  test('a draft survives leaving and a restart, and signing out erases it', async ({ app, page, server }) => {
    const { owner, id } = await createChat(server)
    await app.open(owner, 'chats')
    await page.getByTestId('conversation').click()
    await app.fill({ Message: 'Half a thou' })
    await app.button('Back').click()
    await page.getByTestId('conversation').click()
    await expect(app.field('Message')).toHaveValue('Half a thou')
    await app.open(owner, `chats/${id}`)
    await expect(app.field('Message')).toHaveValue('Half a thou')

    await app.open(owner, 'settings')
    await app.button(/^Sign out/).click()
    await expect.poll(() => page.evaluate(() => Object.keys(localStorage).join())).not.toContain('drafts')
    await app.fill({ 'E-mail': owner.email, Password: PASSWORD })
    await app.button('Sign in').click()
    await expect.poll(() => page.evaluate(() => localStorage.getItem('token'))).toBeTruthy()
    await page.goto(new URL(`/app/chats/${id}`, page.url()).href)
    await expect(app.field('Message')).toHaveValue('')
  })

  test('a message that waits for Retry survives a restart, and is stored once', async ({ app, page, network, server }) => {
    const chat = await createChat(server)
    await app.open(chat.owner, `chats/${chat.id}`)
    await app.fill({ Message: 'Only once' })
    await loseAcknowledgement(app, network, chat, 'Send')

    await restartWithoutThread(page, network)
    await expect(app.text('This message may not have been sent.')).toBeVisible()
    await expect(app.field('Message')).toHaveValue('Only once')
    await page.getByRole('alert').getByRole('button', { name: 'Retry' }).click()
    await expect(app.field('Message')).toHaveValue('')
    expect(await chat.stored()).toHaveLength(1)
  })

  test('a pin that was left waiting stops waiting once the thread shows it', async ({ app, page, network, server }) => {
    const chat = await createChat(server, { owner: await createOwner(server, { lat: -6.2, lng: 106.8 }) })
    await app.open(chat.owner, `chats/${chat.id}`)
    await app.button('Share pickup location').click()
    await loseAcknowledgement(app, network, chat, 'Share')

    await restartWithoutThread(page, network)
    await expect(app.text('Your map pin may not have been sent.')).toBeVisible()
    network.mend()
    await page.reload()
    await expect(bubbles(page)).toHaveCount(1)
    await expect(app.button('Retry')).toHaveCount(0)
    await expect(app.button('Share pickup location')).toBeEnabled()
  })
})
