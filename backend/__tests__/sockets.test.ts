import { randomUUID } from 'node:crypto'
import { LIMITS } from '@rental/contract'
import pg from 'pg'
import { createChat, picture } from '../../testing/chat'
import { ok } from '../../testing/client'
import { POSTGRES_URL } from '../../testing/postgres'
import { KEYS } from '../../testing/server'
import { openSocket } from '../../testing/sockets'
import { createOwner, createStaff } from '../../testing/world'
import { eventually, serverForFile } from './support/suite'

const server = serverForFile()

const connect = ({ token }) => openSocket(server, token)
const send = (socket, chat, fields) => socket.ask('message:send', { chat_channel_id: chat.id, client_id: randomUUID(), ...fields })
const read = (socket, chat, message?) => socket.ask('conversation:read', { chat_channel_id: chat.id, message_id: message?.id })

/** Waits for those payloads, in any order, and then for one more round trip, in which no other may come. */
const expectHeard = async (socket, event, payloads) => {
  await eventually(() => expect(socket.heard(event)).toEqual(expect.arrayContaining(payloads)))
  await socket.ask('channel:join', {})
  expect(socket.heard(event)).toHaveLength(payloads.length)
}

const connectedChat = async () => {
  const chat = await createChat(server)
  return { chat, socket: await connect(chat.owner) }
}

describe('message:send', () => {
  it('is stored before it is acknowledged, and heard once by each member and the marketplace', async () => {
    const { chat, socket } = await connectedChat()
    const staff = await connect(await createStaff(server, chat.owner))
    const marketplace = await connect({ token: KEYS.MARKETPLACE_KEY })
    const stranger = await connect(await createOwner(server))
    expect(await socket.ask('channel:join', { chat_channel_id: chat.id })).toEqual({ ok: true })
    expect(await stranger.ask('channel:join', { chat_channel_id: chat.id })).toMatchObject({ ok: false, code: 'not_found' })

    const { message } = await send(socket, chat, { text: 'Ready at ten' })
    expect(await chat.stored()).toEqual([message])
    expect(message).toMatchObject({ chat_channel_id: chat.id, sender: 'business', text: 'Ready at ten' })
    expect(await chat.unread()).toBe(0)

    const reply = await chat.say('Thanks')
    for (const listener of [socket, staff, marketplace]) {
      await expectHeard(listener, 'message:new', [message, reply])
    }
    await expectHeard(stranger, 'message:new', [])
  })

  it('answers a repeated client_id with the first message, also from several sockets at once', async () => {
    const chat = await createChat(server)
    const sockets = await Promise.all(Array.from({ length: 6 }, () => connect(chat.owner)))
    const acks = await Promise.all(sockets.map((socket, index) => send(socket, chat, { client_id: 'same', text: `Try ${index}` })))
    const stored = await chat.stored()
    expect(stored).toHaveLength(1)
    expect(acks).toEqual(acks.map(() => ({ ok: true, message: stored[0] })))
    await expectHeard(sockets[0], 'message:new', stored)
    expect(await chat.say('Not a repeat', { client_id: 'same' })).toMatchObject({ sender: 'renter', text: 'Not a repeat' })
  })

  it('keeps one order under concurrent sends: a later list only adds to an earlier one', async () => {
    const { chat, socket } = await connectedChat()
    const texts = Array.from({ length: 30 }, (_, index) => String(index))
    const seen = []
    await Promise.all(texts.flatMap((text) => [send(socket, chat, { text }), chat.say(text).then(async () => seen.push(await chat.stored()))]))
    const all = await chat.stored()
    expect(all.filter(({ sender }) => sender === 'business').map(({ text }) => text)).toEqual(texts)
    expect(seen).toEqual(seen.map((earlier) => all.slice(0, earlier.length)))
    expect(await chat.unread()).toBe(30)
  })

  it('takes only the business\'s own uploads as images', async () => {
    const { chat, socket } = await connectedChat()
    const uploadAs = async (member) => (await ok(member.post('/uploads').attach('file', await picture().png().toBuffer(), 'a.png'))).url
    for (const image_url of [await uploadAs(await createOwner(server)), `/uploads/${'0'.repeat(32)}.jpg`, 'https://elsewhere.example/a.jpg']) {
      expect(await send(socket, chat, { image_url })).toMatchObject({ ok: false, code: 'invalid', fields: { image_url: expect.any(String) } })
    }
    const image_url = await uploadAs(chat.owner)
    await send(socket, chat, { image_url })
    expect(await chat.stored()).toMatchObject([{ image_url, text: null }])
  })
})

describe('conversation:read', () => {
  it('clears the count and tells the other members', async () => {
    const { chat, socket } = await connectedChat()
    const colleague = await connect(await createStaff(server, chat.owner))
    await chat.say('Halo')
    expect(await read(socket, chat)).toEqual({ ok: true })
    await read(socket, chat)
    expect(await chat.unread()).toBe(0)
    await expectHeard(colleague, 'conversation:changed', [{ chat_channel_id: chat.id }])
  })

  it('leaves messages after the named one unread, and never raises the count', async () => {
    const { chat, socket } = await connectedChat()
    const [first, second, third] = [await chat.say('1'), await chat.say('2'), await chat.say('3')]
    await send(socket, chat, { text: 'Own messages do not count' })
    for (const [seen, left] of [[second, 1], [first, 1], [third, 0]]) {
      await read(socket, chat, seen)
      expect(await chat.unread()).toBe(left)
    }
    expect(await read(socket, chat, await (await createChat(server)).say('Elsewhere'))).toMatchObject({ code: 'not_found' })
  })

  it('keeps the mark of a message that arrives just as the thread is read', async () => {
    const { chat, socket } = await connectedChat()
    let seen = await chat.say('First')
    for (let round = 0; round < 20; round += 1) {
      [seen] = await Promise.all([chat.say('Next'), read(socket, chat, seen)])
      expect(await chat.unread()).toBe(1)
    }
  })
})

describe('any event', () => {
  const EVENTS = ['channel:join', 'message:send', 'conversation:read']

  it('refuses a bad payload with a code, and survives one with no callback', async () => {
    const { chat, socket } = await connectedChat()
    const payloads = [[], [null], [7], ['text'], [[]], [{}], [Buffer.from('bytes')], [{ chat_channel_id: {} }], [{ chat_channel_id: 'a\0' }], [1, 2, 3]]
    for (const event of [...EVENTS, 'error', 'constructor', 42]) {
      for (const payload of payloads) {
        socket.emit(event, ...payload)
        expect(await socket.ask(event, ...payload)).toMatchObject({ ok: false, code: expect.stringMatching(/^(invalid|not_found)$/) })
      }
    }
    for (const fields of [{ text: 'a\0' }, { text: '\ud800' }, { text: 5 }, { text: 'a', client_id: '\0' }, { text: 'a', client_id: null }, { location: { lat: '1' } }]) {
      expect(await send(socket, chat, fields)).toMatchObject({ ok: false, code: 'invalid' })
    }
    socket.emit('message:send', { chat_channel_id: chat.id, client_id: 'no-callback', text: 'Stored', sender: 'renter' })
    await expectHeard(socket, 'message:new', [expect.objectContaining({ sender: 'business', text: 'Stored' })])
    expect(server.output()).not.toContain('error')
  })

  it.each([
    ['membership', 'not_allowed', 'update members set status = \'removed\' where invited_email = $1'],
    ['session', 'unauthorized', 'delete from sessions where user_id = (select id from users where email = $1)'],
  ])('reads the %s again, even if the socket was never closed', async (_, code, statement) => {
    const chat = await createChat(server)
    const staff = await createStaff(server, chat.owner)
    const socket = await connect(staff)
    await chat.say('Halo')
    expect(await socket.ask('channel:join', { chat_channel_id: chat.id })).toEqual({ ok: true })
    await server.sql(statement, [staff.email])
    for (const event of EVENTS) {
      expect(await socket.ask(event, { chat_channel_id: chat.id, client_id: 'late', text: 'Late' })).toMatchObject({ ok: false, code })
    }
    expect([(await chat.stored()).length, await chat.unread()]).toEqual([1, 1])
  })

  it('is limited for each socket', async () => {
    const { chat, socket } = await connectedChat()
    const join = (on) => on.ask('channel:join', { chat_channel_id: chat.id })
    const { count } = LIMITS.socketEvents
    const acks = await Promise.all(Array.from({ length: count + 2 }, () => join(socket)))
    expect(acks.map((ack) => ack.code)).toEqual([...Array(count).fill(undefined), 'rate_limited', 'rate_limited'])
    expect(await join(await connect(chat.owner))).toEqual({ ok: true })
  })
})

// The embedded database runs one statement at a time, so only PostgreSQL can hold a handshake back.
const onPostgres = POSTGRES_URL ? describe : describe.skip

onPostgres('the handshake', () => {
  const held = serverForFile()

  it('does not keep a socket whose member is removed meanwhile', async () => {
    const owner = await createOwner(held)
    const staff = await createStaff(held, owner)
    const { id } = await ok(staff.get('/me'))
    const gate = new pg.Client(held.databaseUrl)
    await gate.connect()
    // A read of this user's session now sees the tables as they are, then waits until the gate has gone.
    await gate.query(`
      select pg_advisory_lock(1);
      alter table sessions rename to all_sessions;
      create view sessions as select * from all_sessions where case when user_id = '${id}' then pg_advisory_xact_lock_shared(1)::text = '' else true end`)

    const connecting = openSocket(held, staff.token)
    await eventually(async () => expect(await held.sql('select pid from pg_stat_activity where datname = current_database() and wait_event = \'advisory\'')).toHaveLength(1))
    await ok(owner.delete(`/staff/${staff.member_id}`))
    await gate.end()

    const socket = await connecting
    await eventually(() => expect(socket.connected).toBe(false))
  })
})
