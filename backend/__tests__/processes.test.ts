import pg from 'pg'
import { createChat } from '../../testing/chat'
import { clientOf, ok } from '../../testing/client'
import { describeOnPostgres } from '../../testing/postgres'
import { START, startTestServer } from '../../testing/server'
import { openSocket } from '../../testing/sockets'
import { until } from '../../testing/until'
import { createStaff, newEmail, requestBooking } from '../../testing/world'
import { HOUR, march, outcome, tally } from './support/suite'

describeOnPostgres('two server processes on one PostgreSQL', () => {
  let first, second, chat, here, there
  beforeAll(async () => {
    first = await startTestServer()
    second = await startTestServer({ env: { DATABASE_URL: first.databaseUrl } })
  })
  beforeEach(async () => {
    await Promise.all([first.setClock(START), second.setClock(START)])
    chat = await createChat(first)
    here = await openSocket(first, chat.owner.token)
    there = await openSocket(second, chat.owner.token)
  })
  afterEach(() => [here, there].forEach((socket) => socket.close()))
  afterAll(async () => {
    await second.stop()
    await first.stop()
  })

  const texts = (socket) => socket.heard('message:new').map((message) => message.text)
  const states = (socket, id) => socket.heard('booking:changed').filter((change) => change.id === id).map((change) => change.state)

  it('carry chat both ways, once and in order', async () => {
    const sent = Array.from({ length: 30 }, (_, index) => `Message ${index}`)
    await Promise.all(sent.map((text) => there.ask('message:send', { chat_channel_id: chat.id, client_id: text, text })))
    await until(() => expect(texts(here)).toEqual(sent))
    await chat.say('Reply')
    await until(() => expect([texts(here), texts(there)]).toEqual([[...sent, 'Reply'], [...sent, 'Reply']]))
  })

  it('carry messages of every size around the limit of a notification', async () => {
    const listener = new pg.Client(first.databaseUrl)
    const payloads = []
    await listener.on('notification', ({ payload }) => payloads.push(payload)).connect()
    await listener.query('listen "socket.io#/"')
    await chat.say('Measure')
    const frame = await until(() => payloads.find((payload) => payload.includes('Measure')).length - 'Measure'.length).finally(() => listener.end())

    const sizes = [7900, 8000].flatMap((limit) => [-3, -2, -1, 0, 1, 2, 3].map((step) => limit + step - frame))
    const sent = sizes.map((bytes) => `${'é'.repeat(bytes >> 1)}${'!'.repeat(bytes % 2)}`)
    for (const text of sent) {
      await chat.say(text)
    }
    await until(() => expect(texts(there).sort()).toEqual(['Measure', ...sent].sort()))
  })

  it('carry a request, its answer and an expiry, each once, and mail each request once', async () => {
    const answered = await requestBooking(second, chat.car, march(20), march(21))
    // A process tells its own sockets only after it has told the others, so a quick answer could overtake the request there.
    await until(() => expect([states(here, answered.id), states(there, answered.id)]).toEqual([['requested'], ['requested']]))
    await ok(chat.owner.post(`/bookings/${answered.id}/accept`))
    await until(() => expect(states(there, answered.id)).toEqual(['requested', 'accepted']))
    const requestMails = () => [first, second].map((server) => server.mailsTo(chat.owner.email).length)
    await until(() => expect(requestMails()).toEqual([1, 1]))

    await Promise.all([first, second].map((server) => server.advanceClock(HOUR)))
    for (const socket of [here, there]) {
      await until(() => expect(states(socket, chat.booking.id).filter((state) => state !== 'requested')).toEqual(['expired']))
    }
    expect(requestMails()).toEqual([1, 1])
  })

  it('cut off a removed member at the other one', async () => {
    const staff = await createStaff(first, chat.owner)
    const socket = await openSocket(second, staff.token)
    await ok(chat.owner.delete(`/staff/${staff.member_id}`))
    await chat.say('Not for them')
    await until(() => expect([socket.connected, texts(there)]).toEqual([false, ['Not for them']]))
    expect(texts(socket)).toEqual([])
    expect((await clientOf(second.url, staff.token).get('/bookings')).clientError).toBe(true)
  })

  it('share their rate limits', async () => {
    const email = newEmail()
    const answers = await Promise.all(Array.from({ length: 8 }, (_, index) => outcome([first, second][index % 2].anonymous.post('/auth/code', { email }))))
    expect(tally(answers)).toEqual({ 204: 5, rate_limited: 3 })
  })

  it('still book when an event cannot be passed on, and afterwards make every client refetch', async () => {
    await first.sql('alter table socket_io_attachments add constraint refused check (false) not valid')
    const long = await chat.say('é'.repeat(4000))
    await until(() => expect(texts(here)).toEqual([long.text]))
    await ok(chat.owner.post(`/bookings/${chat.booking.id}/accept`))
    await until(() => expect([here, there]).toMatchObject([{ connected: false, active: true }, { connected: false, active: true }]))
    expect(first.output()).toContain('Live updates are not reaching other processes')
  })
})
