import fs from 'node:fs'
import path from 'node:path'
import { clientOf, ok } from '../../testing/client'
import { newEmail, PASSWORD, signUp } from '../../testing/world'
import { DAY, eventually, faultedFields, MINUTE, outcome, serverForFile, tally } from './support/suite'

const server = serverForFile()
const login = (body) => server.anonymous.post('/auth/login', body)
const mailCode = async (email) => {
  await server.anonymous.post('/auth/code', { email }).expect(204)
  return server.lastCode(email)
}
const otherThan = (code) => (code === '111111' ? '222222' : '111111')

describe('POST /auth/code', () => {
  it('writes the code into the outbox and prints it on a loopback server', async () => {
    const email = newEmail()
    const code = await mailCode(email)
    expect(code).toMatch(/^\d{6}$/)
    await eventually(() => expect(server.output()).toContain(`${email}: ${code}`))
  })

  it('sends an address 5 codes in 15 minutes for one client', async () => {
    const email = newEmail()
    const answers = await Promise.all(Array.from({ length: 7 }, () => server.anonymous.post('/auth/code', { email })))
    expect(tally(answers.map((answer) => answer.status))).toEqual({ 204: 5, 429: 2 })
    expect(answers.find((answer) => answer.status === 429).headers['retry-after']).toBe('900')
    await server.advanceClock(15 * MINUTE)
    await server.anonymous.post('/auth/code', { email }).expect(204)
  })

  it('sends one client 200 codes in 15 minutes', async () => {
    await server.advanceClock(DAY)
    const statuses = []
    for (let count = 0; count < 201; count += 1) {
      statuses.push(await outcome(server.anonymous.post('/auth/code', { email: newEmail() })))
    }
    expect(tally(statuses)).toEqual({ 204: 200, rate_limited: 1 })
    await server.sql('delete from rate_limits')
  })
})

describe('POST /auth/login', () => {
  it('signs up with a code, however the address and the code are typed', async () => {
    const email = newEmail()
    const code = await mailCode(email)
    const session = await ok(login({ email: ` ${email.toUpperCase()} `, code: `${code.slice(0, 3)} ${code.slice(3)}`, new_password: PASSWORD }))
    expect(session).toEqual({ token: expect.any(String), role: null, business_id: null })
    expect(await ok(clientOf(server.url, session.token).get('/me'))).toMatchObject({ email, language: 'en' })
    await login({ email, password: PASSWORD }).expect(200)
  })

  it('gives a new account the language that it was made in, and leaves an old one its own', async () => {
    const email = newEmail()
    await ok(login({ email, code: await mailCode(email), language: 'id' }))
    const { token } = await ok(login({ email, code: await mailCode(email), language: 'en' }))
    expect((await ok(clientOf(server.url, token).get('/me'))).language).toBe('id')
  })

  it('does not take the stand-in code 000000 by itself', async () => {
    await login({ email: newEmail(), code: '000000' }).expect(401)
  })

  it('takes a code once, even when it is sent several times at once', async () => {
    const email = newEmail()
    const code = await mailCode(email)
    expect(tally(await Promise.all([1, 2, 3, 4].map(() => outcome(login({ email, code })))))).toEqual({ 200: 1, unauthorized: 3 })
  })

  it.each([[4, 200], [5, 401]])('after %i wrong tries answers the right code with %i', async (tries, status) => {
    const email = newEmail()
    const code = await mailCode(email)
    for (let count = 0; count < tries; count += 1) {
      await login({ email, code: otherThan(code) }).expect(401)
    }
    await login({ email, code }).expect(status)
  })

  it('ends a code after 10 minutes, or when a newer one is sent', async () => {
    const email = newEmail()
    await server.plantCode(email, '123456')
    await server.plantCode(email, '654321')
    await login({ email, code: '123456' }).expect(401)
    await server.advanceClock(10 * MINUTE)
    await login({ email, code: '654321' }).expect(401)
  })

  it('answers a wrong password and an unknown address alike', async () => {
    const { email } = await signUp(server)
    const [known, unknown] = await Promise.all([email, newEmail()].map((address) => login({ email: address, password: 'not the password' }).expect(401)))
    expect(known.body).toEqual(unknown.body)
  })

  it('allows 10 failures in 15 minutes, and does not count successes', async () => {
    const { email } = await signUp(server)
    await login({ email, password: PASSWORD }).expect(200)
    const guesses = await Promise.all(Array.from({ length: 12 }, () => outcome(login({ email, password: 'a wrong guess' }))))
    expect(tally(guesses)).toEqual({ unauthorized: 10, rate_limited: 2 })
    await login({ email, password: PASSWORD }).expect(429)
    await server.advanceClock(15 * MINUTE)
    await login({ email, password: PASSWORD }).expect(200)
  })

  it('refuses a password that is short or past 72 bytes, and keeps the code for the next try', async () => {
    const email = newEmail()
    const code = await mailCode(email)
    expect(await faultedFields(login({ email, code, new_password: 'short' }))).toEqual(['new_password'])
    expect(await faultedFields(login({ email, code, new_password: 'é'.repeat(37) }))).toEqual(['new_password'])
    await login({ email, code, new_password: 'é'.repeat(36) }).expect(200)
    await login({ email, password: `${'é'.repeat(36)}x` }).expect(401)
  })

  it('ends every other token when a new password is set, and none when only a code is used', async () => {
    const user = await signUp(server)
    await login({ email: user.email, code: await mailCode(user.email) }).expect(200)
    await user.get('/me').expect(200)
    await login({ email: user.email, code: await mailCode(user.email), new_password: 'another password' }).expect(200)
    await user.get('/me').expect(401)
    await login({ email: user.email, password: PASSWORD }).expect(401)
  })

  it('gives a token that lasts 30 days', async () => {
    const user = await signUp(server)
    await server.advanceClock(30 * DAY - MINUTE)
    await user.get('/me').expect(200)
    await server.advanceClock(MINUTE)
    await user.get('/me').expect(401)
  })
})

describe('POST /auth/logout', () => {
  it('ends that token and its device, and no other', async () => {
    const user = await signUp(server)
    const other = clientOf(server.url, (await ok(login({ email: user.email, password: PASSWORD }))).token)
    await user.post('/devices', { token: 'local-1' }).expect(204)
    await other.post('/devices', { token: 'local-2' }).expect(204)
    await user.post('/auth/logout').expect(204)
    await user.get('/me').expect(401)
    await other.get('/me').expect(200)
    expect(await server.sql('select token from devices')).toEqual([{ token: 'local-2' }])
  })
})

describe('PATCH /me', () => {
  it('changes what is sent and keeps the rest', async () => {
    const user = await signUp(server)
    await ok(user.patch('/me', { language: 'id' }))
    expect(await ok(user.patch('/me', { notifications: { messages: false } })))
      .toMatchObject({ language: 'id', notifications: { requests: true, messages: false, request_emails: true } })
  })
})

describe('generated secrets', () => {
  it('are readable by their owner alone', () => {
    expect(fs.statSync(path.join(server.dataDir, 'secrets.json')).mode & 0o777).toBe(0o600)
  })
})
