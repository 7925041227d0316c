import { randomUUID } from 'node:crypto'
import { ok } from '../../testing/client'
import { newEmail, PASSWORD } from '../../testing/world'
import { DAY, HOUR, MINUTE, outcome, serverForFile, tally } from './support/suite'

const server = serverForFile({ env: { TLS_PROXY: 'loopback' } })

let email
beforeEach(() => {
  email = newEmail()
})

/** A client at this address, as the proxy in front of the server reports it. */
const clientAt = (address, phone_key?) => {
  const post = (path, body) =>
    server.anonymous.post(path, { email, phone_key, ...body }).set('X-Forwarded-For', address)
  const client = {
    ask: () => outcome(post('/auth/code', {})),
    code: async () => {
      const earlier = server.mailsTo(email)
      await ok(post('/auth/code', {}))
      return /^Subject: (\d{6})/m.exec(server.mailsTo(email).find((mail) => !earlier.includes(mail)))[1]
    },
    login: (body) => outcome(post('/auth/login', body)),
    signUp: async (new_password = PASSWORD) => ok(post('/auth/login', { code: await client.code(), new_password })),
  }
  return client
}

const stranger = (number) => clientAt(`198.51.100.${number}`)
const times = async (count, call) => tally(await Promise.all(Array.from({ length: count }, (_, index) => call(index))))
const wrongFor = (...codes) => ['111111', '222222', '333333'].find((code) => !codes.includes(code))

/** Uses up the address's allowance for clients that it does not know. */
const besiege = () => times(105, (index) => stranger(index % 11).login({ code: '111111' }))

describe('failed sign-ins', () => {
  it('stop the client that made them, and nobody else', async () => {
    await clientAt('192.0.2.1').signUp()
    expect(await times(12, () => stranger(1).login({ password: 'a guess' })))
      .toEqual({ unauthorized: 10, rate_limited: 2 })
    expect(await stranger(1).login({ password: PASSWORD })).toBe('rate_limited')
    expect(await clientAt('192.0.2.1').login({ password: PASSWORD })).toBe(200)
    expect(await clientAt('192.0.2.2').login({ password: PASSWORD })).toBe(200)
  })

  it('count together for made-up phone keys, and for the addresses of one IPv6 network', async () => {
    const guess = (client) => client.login({ code: '111111' })
    const bounded = { unauthorized: 10, rate_limited: 2 }
    expect(await times(12, () => guess(clientAt('198.51.100.1', randomUUID())))).toEqual(bounded)
    expect(await times(12, (index) => guess(clientAt(`2001:db8:0:1::${index + 1}`)))).toEqual(bounded)
    expect(await guess(clientAt('::ffff:198.51.100.1'))).toBe('rate_limited')
    expect(await guess(clientAt('2001:db8:0:2::1'))).toBe('unauthorized')
  })

  it('are 100 an hour from all together, which holds no phone or network that has signed in before', async () => {
    const key = randomUUID()
    await clientAt('192.0.2.1', key).signUp()
    await server.advanceClock(40 * DAY)
    expect(await besiege()).toEqual({ unauthorized: 100, rate_limited: 5 })

    expect(await clientAt('192.0.2.9', randomUUID()).login({ password: PASSWORD })).toBe('rate_limited')
    expect(await clientAt('192.0.2.1').login({ password: PASSWORD })).toBe(200)
    // Even on a network that a guesser has used up.
    expect(await clientAt('198.51.100.1', key).login({ password: PASSWORD })).toBe(200)
    expect(await times(11, () => clientAt('192.0.2.3', key).login({ code: '111111' })))
      .toEqual({ unauthorized: 10, rate_limited: 1 })

    await server.advanceClock(HOUR - MINUTE)
    expect(await clientAt('192.0.2.9').login({ password: PASSWORD })).toBe('rate_limited')
    await server.advanceClock(MINUTE)
    expect(await clientAt('192.0.2.9').login({ password: PASSWORD })).toBe(200)
  })

  it('hold a client that is known only to another address, or only from before a new password', async () => {
    const [former, neighbour] = [clientAt('192.0.2.1', randomUUID()), clientAt('192.0.2.2', randomUUID())]
    await neighbour.signUp()
    email = newEmail()
    await former.signUp()
    await clientAt('192.0.2.3').signUp('a new password')
    await besiege()
    expect([await former.login({ code: '111111' }), await neighbour.login({ code: '111111' })])
      .toEqual(['rate_limited', 'rate_limited'])
  })
})

describe('a code', () => {
  it('outlives a stranger\'s requests and guesses, and works from another network', async () => {
    const code = await clientAt('192.0.2.1').code()
    expect(await times(6, stranger(1).ask)).toEqual({ 204: 5, rate_limited: 1 })
    expect(await times(10, () => stranger(1).login({ code: wrongFor(code) }))).toEqual({ unauthorized: 10 })
    expect(await clientAt('192.0.2.2').login({ code })).toBe(200)
    expect(await clientAt('192.0.2.1').login({ code })).toBe('unauthorized')
  })

  it('belongs to the phone that asked, and not to others on its network', async () => {
    const phone = clientAt('192.0.2.1', randomUUID())
    const code = await phone.code()
    const other = await clientAt('192.0.2.1').code()
    await times(5, () => clientAt('192.0.2.1').login({ code: wrongFor(code, other) }))
    expect([await phone.login({ code: other }), await phone.login({ code })]).toEqual(['unauthorized', 200])
  })

  it('is each phone\'s own, and a phone\'s new one ends its last', async () => {
    const [first, second] = [clientAt('192.0.2.1'), clientAt('192.0.2.2')]
    const [replaced, secondCode, firstCode] = [await first.code(), await second.code(), await first.code()]
    expect(await first.login({ code: replaced })).toBe('unauthorized')
    expect([await first.login({ code: firstCode }), await second.login({ code: secondCode })]).toEqual([200, 200])
  })

  it('is one of at most three, however many ask, and works once', async () => {
    await times(12, (index) => stranger(index).ask())
    const code = await clientAt('192.0.2.1').code()
    await times(12, (index) => stranger(index + 6).ask())
    const live = await server.sql('select distinct fingerprint from sign_in_codes where email = $1', [email])
    expect(live).toHaveLength(3)
    expect(await times(4, (index) => clientAt(`192.0.2.${index + 2}`).login({ code })))
      .toEqual({ 200: 1, unauthorized: 3 })
  })

  it('is mailed 100 times an hour for strangers, and still for a phone that has signed in', async () => {
    const owner = clientAt('192.0.2.1')
    await owner.signUp()
    await server.advanceClock(HOUR)
    expect(await times(105, (index) => stranger(index % 21).ask())).toEqual({ 204: 100, rate_limited: 5 })
    expect(await owner.login({ code: await owner.code() })).toBe(200)
  })
})
