import { SMTPServer } from 'smtp-server'
import { clientOf, ok } from '../../testing/client'
import { freePort, listenOnLoopback } from '../../testing/network'
import { refusal, sitesPerTest } from '../../testing/program'
import { KEYS, startTestServer } from '../../testing/server'
import { openSocket } from '../../testing/sockets'
import { until } from '../../testing/until'
import { createOwner, newEmail, PASSWORD } from '../../testing/world'

const ACCOUNT = '8830011223344'
const SECRET = 'hunter2hunter2'
const newSite = sitesPerTest()

describe('the log', () => {
  let smtp, server
  beforeAll(async () => {
    smtp = new SMTPServer({
      allowInsecureAuth: true, disabledCommands: ['STARTTLS'], disableReverseLookup: true, closeTimeout: 1,
      onAuth: ({ password }, _, answer) => answer(new Error(`Wrong password: ${password}`)),
    })
    server = await startTestServer({ env: { SMTP_URL: `smtp://mailer:${SECRET}@127.0.0.1:${await listenOnLoopback(smtp.server)}` } })
  })
  afterAll(() => Promise.all([server.stop(), new Promise((resolve) => smtp.close(resolve))]))

  it('holds no token, password or bank number, even where the database or the mail server quotes one', async () => {
    const owner = await createOwner(server, { account_no: ACCOUNT })
    const socket = await openSocket(server, owner.token)
    await socket.ask('message:send', { text: ACCOUNT })
    socket.close()
    await clientOf(server.url, `${owner.token}x`).get(`/me?token=${owner.token}`).expect(401)
    await server.anonymous.post('/auth/login', `{"password": "${PASSWORD}`).expect(400)
    await server.anonymous.post('/auth/code', { email: newEmail() }).expect(503)

    await server.sql('alter table businesses add constraint spoiled check (bank_name is null)')
    await owner.patch('/business', { bank_name: 'BCA', account_no: ACCOUNT }).expect(500)
    await server.sql('alter table businesses alter phone type int using 0')
    await owner.patch('/business', { phone: ACCOUNT }).expect(500)
    await server.sql('alter table users add constraint frozen check (false) not valid')
    await server.plantCode(owner.email)
    await server.anonymous.post('/auth/login', { email: owner.email, code: '000000', new_password: PASSWORD }).expect(500)
    await ok(server.anonymous.get('/health'))

    await until(() => expect(server.output()).toMatch(/mail server refused: EAUTH 535.*23514 on spoiled.*22003.*23514 on frozen/s))
    for (const secret of [owner.token, PASSWORD, '$2b$', ACCOUNT, SECRET, ...Object.values(KEYS)]) {
      expect(server.output()).not.toContain(secret)
    }
  })
})

describe('a failed command', () => {
  it('keeps the password of an address to itself', async () => {
    const site = await newSite({ postgres: false })
    const place = `127.0.0.1:${await freePort()}`
    for (const [words, env, expected] of [
      [['serve'], { DATABASE_URL: `postgres://rental:${SECRET}@${place}/rental` }, 'cannot be reached: connect ECONNREFUSED'],
      [['backup', 'copy.tar.gz'], { DATABASE_URL: `postgres://rental:${SECRET}@${place}/rental` }, 'cannot be reached'],
      [['serve'], { DATABASE_URL: `postgres://rental:${SECRET}/x@${place}/rental` }, 'not a valid URL'],
      [['serve'], { DATABASE_URL: `mysql://rental:${SECRET}@${place}/rental` }, 'must start with postgres'],
      [['serve'], { SMTP_URL: `smtp://mailer:25#${SECRET}@${place}` }, 'write / as %2F'],
    ]) {
      const ended = await site.run(words, env)
      expect(ended).toEqual(refusal(expected))
      expect(ended.output).not.toContain(SECRET)
    }
  })
})
