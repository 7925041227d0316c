import { randomUUID } from 'node:crypto'
import { endpoints, takesIdempotencyKey } from '@rental/contract'
import { picture } from '../../testing/chat'
import { clientOf, ok } from '../../testing/client'
import { describeOnPostgres } from '../../testing/postgres'
import { startTestServer } from '../../testing/server'
import { openSocket } from '../../testing/sockets'
import {
  BUSINESS, CAR, createCar, createOwner, createStaff, newEmail, requestBooking, signUp,
} from '../../testing/world'
import { callRoute, quietOwner, samplesFor, watchRows } from './support/everyRoute'
import { DAY, eventually, march, outcome, serverForFile } from './support/suite'

const server = serverForFile()

const keyed = (request, key) => request.set('Idempotency-Key', key)
const answerOf = async (request) => {
  const { status, text } = await request
  return { status, text }
}
const newCar = () => ({ ...CAR, plates: [randomUUID().slice(0, 8)] })
const carCount = async (owner) => (await ok(owner.get('/cars'))).items.length

/** Their caller's token is gone afterwards, or they are for a user with no business. */
const NOT_FOR_A_MEMBER = ['logout', 'requestDeletion', 'createBusiness', 'acceptInvitation', 'declineInvitation']
const WRITES = Object.keys(endpoints)
  .filter((name) => takesIdempotencyKey(endpoints[name]) && !NOT_FOR_A_MEMBER.includes(name))

describe('a write with an Idempotency-Key', () => {
  it.each(WRITES)('%s gives its first answer again, and changes nothing more', async (name) => {
    const owner = await quietOwner(server)
    const sample = await samplesFor(server, owner)[name]()
    const storedRows = await watchRows(server)
    const send = () => answerOf(keyed(callRoute(owner, name, sample), 'one'))
    const first = await send()
    expect(first.status).toBeLessThan(300)
    const before = await storedRows()
    expect(await Promise.all([send(), send()])).toEqual([first, first])
    expect(await storedRows()).toEqual(before)
  })

  it('sets up one business, though its user had none at the first call', async () => {
    const user = await signUp(server)
    const send = () => answerOf(keyed(user.post('/business', BUSINESS), 'setup'))
    const first = await send()
    expect([first.status, await send()]).toEqual([201, first])
  })

  it('sends one invitation and stores one photo for repeats that arrive together', async () => {
    const [owner, email, photo] = [await createOwner(server), newEmail(), await picture().png().toBuffer()]
    const thrice = async (send) =>
      new Set(await Promise.all([1, 2, 3].map(async () => (await send().expect(201)).text)))
    expect((await thrice(() => keyed(owner.post('/staff/invite', { email }), 'invite'))).size).toBe(1)
    expect(server.mailsTo(email)).toHaveLength(1)
    expect((await thrice(() => keyed(owner.post('/uploads').attach('file', photo, 'a.png'), 'photo'))).size).toBe(1)
    const other = await picture(10, 10).png().toBuffer()
    expect(await outcome(keyed(owner.post('/uploads').attach('file', other, 'a.png'), 'photo'))).toBe('invalid')
  })

  it('is refused, and undone, where the key was used for another route or body', async () => {
    const [owner, car] = [await createOwner(server), newCar()]
    await ok(keyed(owner.post('/cars', car), 'car'))
    expect(await outcome(keyed(owner.post('/cars', newCar()), 'car'))).toBe('invalid')
    expect(await outcome(keyed(owner.patch('/me', { language: 'id' }), 'car'))).toBe('invalid')
    expect(await outcome(keyed(owner.post('/cars', newCar()), 'k'.repeat(256)))).toBe('invalid')
    await keyed(owner.post('/cars', Object.fromEntries(Object.entries(car).reverse())), 'car').expect(201)
    expect([await carCount(owner), (await ok(owner.get('/me'))).language]).toEqual([1, 'en'])
  })

  it('keeps no refusal, shares no key between users, and forgets after 24 hours', async () => {
    const owner = await createOwner(server)
    const staff = await createStaff(server, owner)
    const setLanguage = (user, language) => outcome(keyed(user.patch('/me', { language }), 'language'))
    expect(await setLanguage(owner, 'xx')).toBe('invalid')
    expect([await setLanguage(owner, 'id'), await setLanguage(staff, 'en')]).toEqual([200, 200])
    await server.advanceClock(DAY - 1)
    expect(await setLanguage(owner, 'en')).toBe('invalid')
    await server.advanceClock(1)
    expect([await setLanguage(owner, 'en'), await setLanguage(owner, 'id')]).toEqual([200, 'invalid'])
  })

  it('is announced once, and neither kept nor announced if its answer cannot be stored', async () => {
    const owner = await createOwner(server)
    const { id } = await requestBooking(server, await createCar(owner), march(10), march(11))
    const socket = await openSocket(server, owner.token)
    const accept = () => outcome(keyed(owner.post(`/bookings/${id}/accept`), 'accept'))
    await server.sql('alter table stored_answers add constraint fault check (false) not valid')
    expect(await accept()).toBe('internal')
    await server.sql('alter table stored_answers drop constraint fault')
    expect((await ok(owner.get(`/bookings/${id}`))).state).toBe('requested')
    expect([await accept(), await accept()]).toEqual([200, 200])
    await ok(owner.post(`/bookings/${id}/cancel`))
    const states = () => socket.heard('booking:changed').map(({ state }) => state)
    await eventually(() => expect(states()).toEqual(['accepted', 'cancelled']))
    socket.close()
  })

  it('may come from a browser', async () => {
    const asked = { Origin: 'https://app.example', 'Access-Control-Request-Headers': 'idempotency-key' }
    const { headers } = await fetch(`${server.url}/cars`, { method: 'OPTIONS', headers: asked })
    expect(headers.get('Access-Control-Allow-Headers')).toBe('idempotency-key')
  })

  it('has its answer erased with whoever it names, and with its business', async () => {
    const [owner, email] = [await createOwner(server), newEmail()]
    const erase = async (user) =>
      ok(server.admin.post(`/admin/deletion-requests/${(await ok(user.post('/deletion-requests'))).id}/complete`))
    const stored = () => server.sql('select body from stored_answers where business_id = $1', [owner.business_id])
    const invited = await signUp(server, email)
    await ok(keyed(owner.post('/staff/invite', { email }), 'invite'))
    await ok(keyed((await createStaff(server, owner)).patch('/me', { language: 'id' }), 'language'))
    await erase(invited)
    expect(await stored()).toEqual([{ body: expect.not.stringContaining(email) }])
    await erase(owner)
    expect(await stored()).toEqual([])
  })
})

describeOnPostgres('repeats that reach two processes together', () => {
  it('take effect once', async () => {
    const second = await startTestServer({ env: { DATABASE_URL: server.databaseUrl } })
    const owner = await createOwner(server)
    const both = (send) =>
      Promise.all([owner, clientOf(second.url, owner.token)].map((client) => answerOf(send(client))))
    try {
      for (let round = 1; round <= 5; round += 1) {
        const car = newCar()
        const [here, there] = await both((client) => keyed(client.post('/cars', car), `car ${round}`))
        expect([here.status, there]).toEqual([201, here])
        // This write would succeed twice, so only the key can stop the second.
        const days = { from: '2027-03-20', to: '2027-03-20', open_units: 0 }
        const path = `/cars/${JSON.parse(here.text).id}/allotment`
        const edits = await both((client) => keyed(client.put(path, days), `edit ${round}`))
        expect([edits[0].status, edits[1]]).toEqual([200, edits[0]])
      }
      expect(await carCount(owner)).toBe(5)
    } finally {
      await second.stop()
    }
  })
})
