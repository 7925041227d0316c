import { randomUUID } from 'node:crypto'
import { businessMessageBody, channelPayload, endpoints, readPayload } from '@rental/contract'
import { openSocket } from '../../testing/sockets'
import { signUp } from '../../testing/world'
import { callRoute, quietOwner, samplesFor, watchRows } from './support/everyRoute'
import { serverForFile } from './support/suite'

const server = serverForFile()

/** No field takes these. */
const NEVER_RIGHT = ['nul\0byte', [[{ $ne: null }]], 1e300, -(2 ** 53), 'x'.repeat(5000)]

/** Some fields take these, and the rest must say why not. */
const SELDOM_RIGHT = [
  null, true, '', 0.5, -1, 2 ** 31, {}, [], [null], 'half \ud83d pair', "'); drop table bookings; --",
  '2027-02-30', '0000-01-01', '9999-12-31', '2027-03-10T25:00:00Z', '2027-03-10T10:00:00+23:59', '00000000-0000-0000-0000-000000000000',
]

let storedRows
beforeAll(async () => {
  storedRows = await watchRows(server)
})

/** Sends each bad value in each field of a good sample. `send` gives the error body, or nothing for a success. */
const sweep = async (fields, makeSample, send) => {
  let sample, before
  for (const field of fields) {
    await server.sql('delete from rate_limits')
    for (const value of [...NEVER_RIGHT, ...SELDOM_RIGHT]) {
      if (!sample) {
        sample = await makeSample()
        before = await storedRows()
      }
      const refusal = await send(sample, field, value)
      const sent = `${field} = ${JSON.stringify(value).slice(0, 40)}`
      expect([sent, refusal?.code]).not.toEqual([sent, 'internal'])
      if (NEVER_RIGHT.includes(value)) {
        expect([sent, refusal]).toEqual([sent, expect.objectContaining({ message: expect.any(String) })])
      }
      if (refusal?.code === 'invalid') {
        expect(Object.keys(refusal.fields)).not.toEqual([])
      }
      const after = await storedRows()
      if (refusal) {
        expect([sent, after]).toEqual([sent, before])
      } else if (JSON.stringify(after) !== JSON.stringify(before)) {
        sample = undefined
      }
    }
  }
}

const callerOf = (name, owner) => ({ marketplace: server.marketplace, admin: server.admin })[endpoints[name].access] ?? owner

const refusalOf = async (request) => {
  const { status, body } = await request
  expect(status).toBeLessThan(500)
  return status >= 400 ? body : undefined
}

const routesWith = (has) => Object.keys(endpoints).filter((name) => has(endpoints[name]))

it.each(routesWith(({ body }) => body))('every field of the body of %s', async (name) => {
  const owner = await quietOwner(server)
  const makeSample = async () => ({ ...await samplesFor(server, owner)[name](), caller: name === 'createBusiness' ? await signUp(server) : callerOf(name, owner) })
  await sweep(Object.keys(endpoints[name].body.shape), makeSample, (sample, field, value) =>
    refusalOf(callRoute(sample.caller, name, { ...sample, body: { ...sample.body, [field]: value } })))
})

it.each(routesWith(({ query }) => query))('every parameter of the query of %s', async (name) => {
  const owner = await quietOwner(server)
  // A query carries only text, so any value but a string goes as a repeated parameter.
  const asQuery = (value) => (typeof value === 'string' ? value.toWellFormed() : NEVER_RIGHT.includes(value) ? [String(value), '1'] : String(value))
  await sweep(Object.keys(endpoints[name].query.shape), samplesFor(server, owner)[name], (sample, field, value) =>
    refusalOf(callRoute(callerOf(name, owner), name, { ...sample, query: { ...sample.query, [field]: asQuery(value) } })))
})

it.each([
  ['channel:join', channelPayload], ['message:send', businessMessageBody], ['conversation:read', readPayload],
])('every field of the event %s', async (event, schema) => {
  const owner = await quietOwner(server)
  await sweep(new Set(['chat_channel_id', ...Object.keys(schema.shape)]), samplesFor(server, owner)[event], async ({ body }, field, value) => {
    const socket = await openSocket(server, owner.token)
    const answer = await socket.ask(event, { ...body, [field]: value })
    socket.close()
    return answer.ok ? undefined : answer
  })
})

describe('whole calls', () => {
  let owner
  beforeAll(async () => {
    owner = await quietOwner(server)
  })

  it.each(routesWith(({ path }) => path.includes(':')))('a malformed id in the path of %s is a 404', async (name) => {
    const { method, path } = endpoints[name]
    for (const id of ['1', '%00', '%E0%A4%A', "'or'1"]) {
      expect((await callerOf(name, owner)[method](path.replace(/:\w+/g, id))).body.code).toBe('not_found')
    }
  })

  it.each([
    ['createReview', 'body', 'booking_id', { rating: 9 }],
    ['createBlock', 'body', 'unit_id', { from: 'soon' }],
    ['previewBlock', 'query', 'unit_id', { from: 'soon' }],
    ['readStats', 'query', 'car_model_id', { from: 'soon' }],
    ['requestBooking', 'body', 'car_model_id', { start_at: 'soon' }],
    ['requestBooking', 'body', 'renter_id', { start_at: 'soon' }],
  ])('in %s, a %s whose %s is malformed or unknown is a 404, before any 422', async (name, part, field, fault) => {
    const sample = await samplesFor(server, owner)[name]()
    for (const id of ['1', randomUUID()]) {
      const { body } = await callRoute(callerOf(name, owner), name, { ...sample, [part]: { ...sample[part], ...fault, [field]: id } })
      expect([id, body.code]).toEqual([id, 'not_found'])
    }
  })

  it.each([
    ['{"city":', 400], ['city=Bogor', 400], ['null', 400], ['[]', 422], [JSON.stringify({ city: 'x'.repeat(110_000) }), 413],
  ])('the body %# is refused with its status', async (text, status) => {
    expect((await owner.patch('/business').type('json').send(text)).status).toBe(status)
  })

  it('a missing token comes before a broken body', async () => {
    expect((await server.anonymous.patch('/business').type('json').send('{')).status).toBe(401)
  })
})
