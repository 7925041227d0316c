import { randomUUID } from 'node:crypto'
import { once } from 'node:events'
import { simpleParser } from 'mailparser'
import { SMTPServer } from 'smtp-server'
import { ok } from '../../testing/client'
import { POSTGRES_URL } from '../../testing/postgres'
import { START, startTestServer } from '../../testing/server'
import { createCar, createOwner, createRenter, createStaff, jakarta, newEmail, requestBooking } from '../../testing/world'
import { eventually } from './support/suite'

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
