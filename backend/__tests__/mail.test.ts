import { randomUUID } from 'node:crypto'
import { once } from 'node:events'
import { simpleParser } from 'mailparser'
import { SMTPServer } from 'smtp-server'
import { ok } from '../../testing/client'
import { freePort } from '../../testing/network'
import { describeOnPostgres, POSTGRES_URL } from '../../testing/postgres'
import { sitesPerTest } from '../../testing/program'
import { START, startTestServer } from '../../testing/server'
import {
  acceptedBooking, createCar, createOwner, createRenter, createStaff, jakarta, newEmail, requestBooking,
} from '../../testing/world'
import { eventually, march, MINUTE } from './support/suite'

/** A real SMTP server. While `stalled` is a list, it leaves connections there without a greeting. */
const startSmtp = async () => {
  const smtp = { mails: [], stalled: null, refuses: null }
  const listener = new SMTPServer({
    authOptional: true,
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 1,
    onConnect: (_, greet) => (smtp.stalled ? smtp.stalled.push(greet) : greet()),
    onRcptTo: ({ address }, _, answer) => answer(address === smtp.refuses ? new Error(`No such user: ${address}`) : undefined),
    onData: async (stream, { envelope }, done) => {
      const recipients = envelope.rcptTo.map(({ address }) => address)
      smtp.mails.push({ ...await simpleParser(stream), recipients })
      done()
    },
  }).on('error', () => undefined)
  await once(listener.listen(0, '127.0.0.1'), 'listening')
  return Object.assign(smtp, {
    url: `smtp://127.0.0.1:${listener.server.address().port}`,
    resume: () => {
      const waiting = smtp.stalled
      smtp.stalled = null
      waiting.forEach((greet) => greet())
    },
    stop: () => new Promise((resolve) => listener.close(resolve)),
  })
}

const newSite = sitesPerTest()

let smtp
let server
beforeEach(async () => {
  smtp = await startSmtp()
  server = await startTestServer({ env: { SMTP_URL: smtp.url, MAIL_FROM: 'Rentals <hello@rentals.example>' } })
})
afterEach(() => Promise.all([server.stop(), smtp.stop()]))

const request = (car, fields?, on = server) => requestBooking(on, car, jakarta('2027-03-10 23:30'), jakarta('2027-03-12 23:30'), fields)

const mailed = (count) => eventually(() => expect(smtp.mails.length).toBeGreaterThanOrEqual(count))

/** Who has been mailed, once the server has shut down and no more can come. */
const finalRecipients = async (count) => {
  await mailed(count)
  await server.close()
  return smtp.mails.flatMap((mail) => mail.recipients).sort()
}

describe('a sign-in code', () => {
  it('arrives before the call answers, works, and is not printed', async () => {
    const email = newEmail()
    await server.anonymous.post('/auth/code', { email }).expect(204)
    expect(smtp.mails).toMatchObject([{ recipients: [email], from: { value: [{ name: 'Rentals', address: 'hello@rentals.example' }] } }])
    const [code] = /\d{6}/.exec(smtp.mails[0].subject)
    await ok(server.anonymous.post('/auth/login', { email, code }))
    expect(server.output()).not.toContain(code)
  })

  it('answers "unavailable" when the mail server is dead', async () => {
    await smtp.stop()
    expect((await server.anonymous.post('/auth/code', { email: newEmail() }).expect(503)).body.code).toBe('unavailable')
  })
})

describe('an invitation', () => {
  it('names the business, whose name stays text', async () => {
    const owner = await createOwner(server, { name: 'Sewa "Mobil" 🚗\r\nBcc: other@example.com' })
    const { email } = await createStaff(server, owner)
    expect(smtp.mails).toMatchObject([{ recipients: [email], subject: expect.stringMatching(/^Join Sewa "Mobil" 🚗 +Bcc: other@example.com on /) }])
    expect(smtp.mails[0].headers.has('bcc')).toBe(false)
  })
})

describe('the mail about a request', () => {
  it('goes to each active member who wants it, in their language and the business\'s zone', async () => {
    const owner = await createOwner(server, { time_zone: 'Asia/Makassar' })
    const [staff, quiet, removed] = [await createStaff(server, owner), await createStaff(server, owner), await createStaff(server, owner)]
    await ok(staff.patch('/me', { language: 'id' }))
    await ok(quiet.patch('/me', { notifications: { request_emails: false } }))
    await ok(owner.delete(`/staff/${removed.member_id}`))
    await ok(owner.post('/staff/invite', { email: newEmail() }))
    await createOwner(server)
    smtp.mails.length = 0

    await request(await createCar(owner))
    expect(await finalRecipients(2)).toEqual([owner.email, staff.email].sort())
    const [english, indonesian] = [owner, staff].map(({ email }) => smtp.mails.find(({ recipients }) => recipients[0] === email))
    expect(english.subject).toBe('New request: Toyota Avanza')
    expect(english.text).toMatch(/Sari Wulandari.*11 Mar 2027, 00:30 – .*13 Mar 2027, 00:30 \(Asia\/Makassar\).*Rp\s810,000.* by .*3 Mar 2027, 11:00/s)
    expect(indonesian.subject).toBe('Permintaan baru: Toyota Avanza')
    expect(indonesian.text).toMatch(/Kam, 11 Mar 2027, 00\.30.*Rp\s810\.000/s)
  })

  it('goes once for a repeated id, with two servers where they can share a database, and not for a refused request', async () => {
    const owner = await createOwner(server)
    const car = await createCar(owner)
    const fields = { id: randomUUID(), renter_id: (await createRenter(server)).id }
    const second = POSTGRES_URL ? await startTestServer({ env: { SMTP_URL: smtp.url, DATABASE_URL: server.databaseUrl } }) : undefined
    await expect(request(car, { with_driver: true })).rejects.toThrow('422')
    await Promise.all([server, second, server, second].map((on) => request(car, fields, on)))
    await request(car, fields)
    await mailed(1)
    await second?.close()
    await second?.stop()
    expect(await finalRecipients(1)).toEqual([owner.email])
  })

  it('keeps a hostile car or renter name as text', async () => {
    const owner = await createOwner(server)
    const renter = await createRenter(server, { display_name: '<b>Sari</b>\r\n.\r\nRCPT TO:<other@example.com>' })
    await request(await createCar(owner, { model: 'X\r\nBcc: other@example.com' }), { renter_id: renter.id })
    expect(await finalRecipients(1)).toEqual([owner.email])
    expect(smtp.mails[0]).toMatchObject({ html: false, subject: expect.stringMatching(/^New request: Toyota X +Bcc: other@example.com$/) })
    expect(smtp.mails[0].headers.has('bcc')).toBe(false)
    expect(smtp.mails[0].text).toContain('<b>Sari</b>\n.\nRCPT TO:<other@example.com> asks for')
  })

  it('reaches the others when one address is refused, which the log does not name', async () => {
    const owner = await createOwner(server)
    const staff = await createStaff(server, owner)
    smtp.mails.length = 0
    smtp.refuses = owner.email
    await request(await createCar(owner))
    expect(await finalRecipients(1)).toEqual([staff.email])
    await eventually(() => expect(server.output()).toContain('was not sent'))
    expect(server.output()).not.toContain(owner.email)
  })

  it('does not hold bookings while the mail server stalls, opens four connections, and catches up', async () => {
    const car = await createCar(await createOwner(server))
    smtp.stalled = []
    await Promise.all(Array.from({ length: 10 }, () => request(car)))
    await eventually(() => expect(smtp.stalled.length).toBeGreaterThanOrEqual(4))
    await request(car)
    expect([smtp.stalled.length, smtp.mails.length]).toEqual([4, 0])
    smtp.resume()
    expect(await finalRecipients(11)).toHaveLength(11)
  })

  it('is dropped when its request has expired while it waited', async () => {
    const car = await createCar(await createOwner(server))
    smtp.stalled = []
    for (let count = 1; count <= 5; count += 1) {
      await request(car)
      await eventually(() => expect(smtp.stalled).toHaveLength(Math.min(count, 4)))
    }
    await server.setClock(Date.parse(START) + 3_600_000)
    smtp.resume()
    expect(await finalRecipients(4)).toHaveLength(4)
  })

  it('does not fail a booking when the mail server is dead', async () => {
    const car = await createCar(await createOwner(server))
    await smtp.stop()
    const { id } = await request(car)
    await eventually(() => expect(server.output()).toContain(`A mail about request ${id} was not sent`))
    expect(await request(car)).toMatchObject({ state: 'requested' })
  })

  it('leaves before a clean shutdown ends', async () => {
    await request(await createCar(await createOwner(server)))
    await server.close()
    expect(smtp.mails).toHaveLength(1)
  })

  it('does not hold a shutdown when the mail server stalls', async () => {
    smtp.stalled = []
    await request(await createCar(await createOwner(server)))
    await server.close()
    expect([smtp.stalled.length, server.output()]).toEqual([1, expect.not.stringContaining('ETIMEDOUT')])
  })
})

describe('a mail that waits', () => {
  const subjects = () => smtp.mails.map(({ subject }) => subject)
  const waitingFor = (ms) => server.sql(
    'select tries from waiting_mails where not is_reminder and due_at = $1', [new Date(server.now() + ms).toISOString()])
  const noneWaits = () => eventually(async () => expect(await server.sql('select from waiting_mails')).toEqual([]))

  it('is tried again at growing intervals, until it leaves or its request is answered', async () => {
    const owner = await createOwner(server)
    const car = await createCar(owner)
    smtp.refuses = owner.email
    const [answered] = [await request(car), await request(await createCar(owner, { model: 'Rush' }))]
    for (const [index, ms] of [2000, 4000, 8000].entries()) {
      await eventually(async () => expect(await waitingFor(ms)).toEqual([{ tries: index + 1 }, { tries: index + 1 }]))
      if (ms === 8000) {
        await ok(owner.post(`/bookings/${answered.id}/reject`, { reason: 'Full' }))
        smtp.refuses = null
      }
      await server.advanceClock(ms)
    }
    expect(await finalRecipients(1)).toEqual([owner.email])
    expect(subjects()).toEqual(['New request: Toyota Rush'])
  })

  it('arrives after a dead mail server and a kill -9', async () => {
    const site = await newSite()
    const preparing = await site.serve()
    const owner = await createOwner(preparing)
    const car = await createCar(owner)
    await preparing.stop()
    const doomed = await site.serve({ SMTP_URL: `smtp://127.0.0.1:${await freePort()}` })
    await request(car, {}, doomed)
    await doomed.prints(/(was not sent)/)
    await doomed.stop('SIGKILL')

    await site.serve({ SMTP_URL: smtp.url }, march(3, '09:05'))
    await mailed(1)
    expect(smtp.mails).toMatchObject([{ recipients: [owner.email], subject: 'New request: Toyota Avanza' }])
  }, 120_000)

  it('reminds once, 15 minutes before the end, those who then want mails of a request that still waits', async () => {
    const owner = await createOwner(server)
    const [tired, keen] = [await createStaff(server, owner), await createStaff(server, owner)]
    const wantsMails = (user, request_emails) => ok(user.patch('/me', { notifications: { request_emails } }))
    await wantsMails(keen, false)
    smtp.mails.length = 0
    const car = await createCar(owner)
    const [answered] = [await request(car), await request(car)]
    await mailed(4)
    await ok(owner.post(`/bookings/${answered.id}/accept`))
    await Promise.all([wantsMails(tired, false), wantsMails(keen, true)])

    await server.advanceClock(45 * MINUTE - 1)
    await request(await createCar(await createOwner(server)))
    await mailed(5)
    await server.advanceClock(1)
    await finalRecipients(7)
    expect(smtp.mails.slice(5).map(({ recipients, subject }) => [recipients[0], subject]).sort()).toEqual(
      [owner, keen].map(({ email }) => [email, 'Reminder, expires soon. New request: Toyota Avanza']).sort())
  })

  it('tells of a renter\'s change, and reminds only of the latest', async () => {
    const owner = await createOwner(server)
    await ok(owner.patch('/me', { notifications: { request_emails: false } }))
    const { id } = await acceptedBooking(server, owner, await createCar(owner), march(10), march(12))
    await ok(owner.patch('/me', { notifications: { request_emails: true } }))
    for (const [index, end_at] of [march(13), march(14)].entries()) {
      const change = { id: randomUUID(), start_at: march(10), end_at }
      await server.marketplace.post(`/marketplace/bookings/${id}/changes`, change).expect(201)
      await server.marketplace.post(`/marketplace/bookings/${id}/changes`, change).expect(200)
      await mailed(index + 1)
    }
    await server.advanceClock(45 * MINUTE)
    await noneWaits()
    const subject = 'Request for new dates: Toyota Avanza'
    expect(subjects()).toEqual([subject, subject, `Reminder, expires soon. ${subject}`])
    expect(smtp.mails[2].text).toMatch(/Booked: .*12 Mar.*\nAsked for: .*14 Mar.*\n.*Rp\s1,620,000/)
  })

  it('is erased with its user, and with its business', async () => {
    const owner = await createOwner(server)
    const staff = await createStaff(server, owner)
    await ok(owner.post(`/bookings/${(await request(await createCar(owner))).id}/reject`, { reason: 'Full' }))
    const erase = async (user) =>
      ok(server.admin.post(`/admin/deletion-requests/${(await ok(user.post('/deletion-requests'))).id}/complete`))
    const reminded = () => server.sql('select email from waiting_mails join users u on u.id = user_id where is_reminder')
    await erase(staff)
    expect(await reminded()).toEqual([{ email: owner.email }])
    await erase(owner)
    expect(await server.sql('select from waiting_mails')).toEqual([])
  })

  describeOnPostgres('with two processes', () => {
    let second
    beforeEach(async () => {
      second = await startTestServer({ env: { SMTP_URL: smtp.url, DATABASE_URL: server.databaseUrl } })
    })

    it('leaves once, and so does its reminder', async () => {
      const car = await createCar(await createOwner(server))
      await Promise.all(Array.from({ length: 20 }, (_, index) => request(car, {}, [server, second][index % 2])))
      await mailed(20)
      await eventually(async () => expect(await server.sql('select from waiting_mails')).toHaveLength(20))
      await Promise.all([server, second].map((each) => each.advanceClock(45 * MINUTE)))
      await noneWaits()
      await second.stop()
      expect(await finalRecipients(40)).toHaveLength(40)
      expect(new Set(smtp.mails.map(({ messageId }) => messageId)).size).toBe(40)
    })

    it('stays with a process that is still sending it, and passes on once that has died', async () => {
      const car = await createCar(await createOwner(server))
      await server.advanceClock(-MINUTE)
      smtp.stalled = []
      await request(car, {}, second)
      await eventually(() => expect(smtp.stalled).toHaveLength(1))
      await second.advanceClock(10_000)
      await server.setClock(second.now())
      await eventually(async () => expect(await waitingFor(15_000)).toEqual([{ tries: 1 }]))
      await second.stop()
      smtp.stalled = null
      await server.advanceClock(15_000)
      expect(await finalRecipients(1)).toHaveLength(1)
    })
  })
})
