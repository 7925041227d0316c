import { randomUUID } from 'node:crypto'
import path from 'node:path'
import pg from 'pg'
import { createChat } from '../../testing/chat'
import { clientOf, ok } from '../../testing/client'
import { describeOnPostgres } from '../../testing/postgres'
import { sitesPerTest } from '../../testing/program'
import { START, startTestServer } from '../../testing/server'
import { openSocket } from '../../testing/sockets'
import { acceptedBooking, createCar, createOwner, requestBooking } from '../../testing/world'
import { DAY, eventually, HOUR, march, outcome, serverForFile } from './support/suite'

const SLOW_MS = 240_000

const server = serverForFile()
const newSite = sitesPerTest()

/** Keeps its cursor. `next` gives all that has come since, read in small pages. */
const createReader = (cursor = '') => {
  const reader = {
    cursor,
    next: async (on = server) => {
      const page = await ok(on.marketplace.get('/marketplace/events').query({ cursor: reader.cursor, limit: 2 }))
      reader.cursor = page.next_cursor
      return page.items.length > 0 ? [...page.items, ...await reader.next(on)] : []
    },
  }
  return reader
}

const upToDateReader = async () => {
  const reader = createReader()
  await reader.next()
  return reader
}

const booking = ({ id }, state) => ({ kind: 'booking', id, state })
const message = ({ id, chat_channel_id }) => ({ kind: 'message', id, conversation_id: chat_channel_id })

describe('the marketplace\'s feed', () => {
  it('has each change and message once, in order, and nothing of a refused or repeated call', async () => {
    const reader = await upToDateReader()
    const chat = await createChat(server)
    const asked = await chat.say('Halo', { client_id: 'first' })
    await chat.say('Halo', { client_id: 'first' })
    const socket = await openSocket(server, chat.owner.token)
    const reply = await socket.ask('message:send', { chat_channel_id: chat.id, client_id: 'reply', text: 'Siap' })
    socket.close()
    const accept = () => chat.owner.post(`/bookings/${chat.booking.id}/accept`).set('Idempotency-Key', 'accept')
    expect([await outcome(accept()), await outcome(accept())]).toEqual([200, 200])
    expect(await outcome(chat.owner.post(`/bookings/${chat.booking.id}/reject`))).toBe('already_handled')
    await ok(server.marketplace.post(`/marketplace/bookings/${chat.booking.id}/cancel`))

    const items = [
      booking(chat.booking, 'requested'), message(asked), message(reply.message),
      booking(chat.booking, 'accepted'), booking(chat.booking, 'cancelled'),
    ]
    const other = createReader(reader.cursor)
    expect([await reader.next(), await reader.next(), await other.next()]).toEqual([items, [], items])
  })

  it('has a renter\'s change when it is asked, answered or expired, and a request\'s expiry', async () => {
    const owner = await createOwner(server)
    const car = await createCar(owner)
    const accepted = await acceptedBooking(server, owner, car, march(10), march(12))
    const reader = await upToDateReader()
    const ask = async () => (await ok(server.marketplace.post(`/marketplace/bookings/${accepted.id}/changes`, {
      id: randomUUID(), start_at: march(10), end_at: march(13),
    }))).change
    await ok(owner.post(`/bookings/${accepted.id}/changes/${(await ask()).id}/reject`))
    await ask()
    const request = await requestBooking(server, car, march(20), march(21))
    expect(await reader.next()).toEqual([
      ...Array(3).fill(booking(accepted, 'accepted')), booking(request, 'requested'),
    ])

    await server.advanceClock(HOUR)
    const expiries = []
    await eventually(async () => expect(expiries.push(...await reader.next())).toBe(2))
    expect(expiries).toEqual(expect.arrayContaining([booking(request, 'expired'), booking(accepted, 'accepted')]))
  })

  it('has nothing of a direct booking', async () => {
    const owner = await createOwner(server)
    const car = await createCar(owner)
    const reader = await upToDateReader()
    const { id } = await ok(owner.post('/bookings', {
      id: randomUUID(), car_model_id: car.id, start_at: march(10), end_at: march(12), customer: { name: 'Budi' },
    }))
    await ok(owner.post(`/bookings/${id}/cancel`))
    expect(await reader.next()).toEqual([])
  })

  it('keeps items for 30 days, and refuses a cursor only once it has missed one', async () => {
    const chat = await createChat(server)
    await ok(chat.owner.post(`/bookings/${chat.booking.id}/reject`, { reason: 'Full' }))
    const late = await upToDateReader()
    const said = await chat.say('Halo')
    await server.advanceClock(30 * DAY - 1)
    const prompt = createReader(late.cursor)
    expect(await prompt.next()).toEqual([message(said)])

    await server.advanceClock(2 * HOUR)
    const read = (cursor) => server.marketplace.get('/marketplace/events').query({ cursor })
    expect((await read(late.cursor).expect(422)).body.field_codes).toEqual({ cursor: 'cursor_too_old' })
    expect(await outcome(read('not a cursor'))).toBe('invalid')
    const fresh = await upToDateReader()
    const later = await chat.say('Lagi')
    expect([await prompt.next(), await fresh.next()]).toEqual([[message(later)], [message(later)]])
  })

  it('goes on across a crash, and a restore of a backup that the reader is ahead of', async () => {
    const [site, copy] = [await newSite({ postgres: false }), await newSite()]
    const first = await site.serve()
    const chat = await createChat(first)
    const say = async (on) =>
      message(await ok(on.marketplace.post(chat.path, { client_id: randomUUID(), text: 'Halo' })))
    const reader = createReader()
    await reader.next(first)
    const behind = createReader(reader.cursor)
    const unread = [await say(first), await say(first)]
    await first.stop('SIGKILL')
    expect((await site.run(['backup', 'copy.tar.gz'])).code).toBe(0)

    const second = await site.serve({}, march(3, '09:10'))
    const lost = await say(second)
    expect(await reader.next(second)).toEqual([...unread, lost])
    await second.stop()

    // Its clock is behind the last server's, as a new machine's may be.
    expect((await copy.run(['restore', path.join(site.cwd, 'copy.tar.gz')])).code).toBe(0)
    const restored = await copy.serve({}, START)
    const added = [await say(restored), await say(restored)]
    expect([await reader.next(restored), await behind.next(restored)]).toEqual([added, [...unread, ...added]])
  }, SLOW_MS)
})

describeOnPostgres('with two processes', () => {
  let second
  beforeAll(async () => {
    second = await startTestServer({ env: { DATABASE_URL: server.databaseUrl } })
  })
  afterAll(() => second.stop())

  it('the feed misses no write that commits after a later one', async () => {
    const [slow, quick] = [await createChat(server), await createChat(server)]
    const reader = await upToDateReader()
    // The accept has written its item by the time it stops to store its answer.
    const blocker = new pg.Client(server.databaseUrl)
    await blocker.connect()
    await blocker.query('begin; lock table stored_answers')
    const accepting = ok(slow.owner.post(`/bookings/${slow.booking.id}/accept`).set('Idempotency-Key', 'slow'))
    const waiting = 'select from pg_stat_activity where datname = current_database() and wait_event_type = \'Lock\''
    await eventually(async () => expect(await second.sql(waiting)).toHaveLength(1))

    await ok(clientOf(second.url, quick.owner.token).post(`/bookings/${quick.booking.id}/accept`))
    expect(await reader.next(second)).toEqual([booking(quick.booking, 'accepted')])
    await blocker.end()
    await accepting
    expect(await reader.next(second)).toEqual([booking(slow.booking, 'accepted')])
  })

  it('readers of both get every item once, in one order, while both are written to', async () => {
    const chats = await Promise.all([1, 2, 3].map(() => createChat(server)))
    const { cursor } = await upToDateReader()
    let writing = true
    const reading = [server, second].map(async (on) => {
      const [reader, items] = [createReader(cursor), []]
      while (writing) {
        items.push(...await reader.next(on))
      }
      return [...items, ...await reader.next(on)].map(({ id }) => id)
    })
    const said = await Promise.all(Array.from({ length: 120 }, (_, index) => {
      const { marketplace } = [server, second][index % 2]
      return ok(marketplace.post(chats[index % 3].path, { client_id: String(index), text: 'Halo' }))
    }))
    writing = false
    const [here, there] = await Promise.all(reading)
    expect(here.toSorted()).toEqual(said.map(({ id }) => id).sort())
    expect(there).toEqual(here)
  })
})
