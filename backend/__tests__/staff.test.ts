import { randomUUID } from 'node:crypto'
import fs from 'node:fs'
import path from 'node:path'
import { ok } from '../../testing/client'
import { startTestServer } from '../../testing/server'
import { openSocket } from '../../testing/sockets'
import { createOwner, createStaff, newEmail, signInAgain, signUp } from '../../testing/world'

let server
beforeAll(async () => {
  server = await startTestServer()
})
afterAll(() => server.stop())

const teamOf = async (owner) => Object.fromEntries((await ok(owner.get('/staff?limit=200'))).items.map((member) => [member.invited_email, member.status]))

const invite = (owner, email) => owner.post('/staff/invite', { email })

describe('POST /staff/invite', () => {
  it('mails the address, and takes effect once it is accepted', async () => {
    const owner = await createOwner(server, { name: 'Bali Wheels' })
    const email = newEmail()
    const { body } = await invite(owner, ` ${email.toUpperCase()} `).expect(201)
    expect(body).toMatchObject({ invited_email: email, role: 'staff', status: 'invited', user_id: null })
    expect(server.mailsTo(email)).toEqual([expect.stringContaining('Subject: Join Bali Wheels on Car Rental Owner')])

    const user = await signUp(server, email)
    expect(await teamOf(owner)).toEqual({ [owner.email]: 'active', [email]: 'invited' })
    await ok(user.post(`/invitations/${body.id}/accept`))
    expect(await teamOf(owner)).toEqual({ [owner.email]: 'active', [email]: 'active' })
  })

  it('writes in the owner\'s language, and keeps the business\'s name out of the other headers', async () => {
    const owner = await createOwner(server, { name: 'Sewa\r\nBcc: other@example.com' })
    await ok(owner.patch('/me', { language: 'id' }))
    const email = newEmail()
    await ok(invite(owner, email))
    const [headers] = server.mailsTo(email)[0].split(/\r?\n\r?\n/)
    expect(headers).toContain('Subject: Bergabunglah dengan Sewa')
    expect(headers).not.toMatch(/^Bcc:/m)
  })

  it('answers alike for a stranger, a user and another business\'s owner, who stays where they are', async () => {
    const owner = await createOwner(server)
    const other = await createOwner(server)
    const answers = []
    for (const email of [newEmail(), (await signUp(server)).email, other.email]) {
      answers.push({ ...(await invite(owner, email).expect(201)).body, id: null, invited_email: null })
    }
    expect(answers).toEqual([answers[0], answers[0], answers[0]])
    expect(await signInAgain(server, other)).toMatchObject({ role: 'owner', business_id: other.business_id })
    expect((await teamOf(owner))[other.email]).toBe('invited')
  })

  it('refuses a bad address, and one that is on the team already, without a mail', async () => {
    const owner = await createOwner(server)
    const email = newEmail()
    await ok(invite(owner, email))
    for (const repeated of [email.toUpperCase(), owner.email]) {
      expect((await invite(owner, repeated).expect(422)).body.fields).toEqual({ email: 'That address is already on your team' })
    }
    expect((await invite(owner, 'budi at example.com').expect(422)).body.fields).toEqual({ email: 'Enter a valid e-mail address' })
    expect(server.mailsTo(email)).toHaveLength(1)
  })

  it('stores one invitation when it is sent three times at once', async () => {
    const owner = await createOwner(server)
    const email = newEmail()
    const answers = await Promise.all([1, 2, 3].map(() => invite(owner, email)))
    expect(answers.map((answer) => answer.status).sort()).toEqual([201, 422, 422])
  })

  it('lists nothing when the mail fails, and works when tried again', async () => {
    const broken = await startTestServer()
    try {
      const owner = await createOwner(broken)
      const email = newEmail()
      const outbox = path.join(broken.dataDir, 'outbox')
      fs.rmSync(outbox, { recursive: true, force: true })
      fs.writeFileSync(outbox, 'not a folder')
      expect((await invite(owner, email).expect(503)).body.code).toBe('unavailable')
      expect(await teamOf(owner)).toEqual({ [owner.email]: 'active' })

      fs.rmSync(outbox)
      await invite(owner, email).expect(201)
      expect(broken.mailsTo(email)).toHaveLength(1)
    } finally {
      await broken.stop()
    }
  })

  it('mails one address at most 5 times in 15 minutes, whoever invites', async () => {
    const owners = [await createOwner(server), await createOwner(server)]
    const email = newEmail()
    for (let sent = 0; sent < 5; sent += 1) {
      const owner = owners[sent % 2]
      await ok(owner.delete(`/staff/${(await ok(invite(owner, email))).id}`))
    }
    await invite(owners[1], email).expect(429).expect('Retry-After', '900')
    expect(server.mailsTo(email)).toHaveLength(5)

    await server.advanceClock(15 * 60_000 + 1)
    await invite(owners[1], email).expect(201)
  })

  it('sends at most 30 invitations for one business in 15 minutes', async () => {
    const owner = await createOwner(server)
    const answers = await Promise.all(Array.from({ length: 32 }, () => invite(owner, newEmail())))
    expect(answers.map((answer) => answer.status).sort()).toEqual([...Array(30).fill(201), 429, 429])
  })
})

describe('GET /staff', () => {
  it('pages through this business\'s team, oldest first', async () => {
    const owner = await createOwner(server)
    await createStaff(server, await createOwner(server))
    const emails = [newEmail(), newEmail()]
    for (const email of emails) {
      await server.advanceClock(1000)
      await ok(invite(owner, email))
    }
    const first = await ok(owner.get('/staff?limit=2'))
    const second = await ok(owner.get(`/staff?limit=2&cursor=${first.next_cursor}`))
    expect([...first.items, ...second.items].map((member) => member.invited_email)).toEqual([owner.email, ...emails])
    expect(second.next_cursor).toBeNull()
  })
})

describe('DELETE /staff/:id', () => {
  it('cuts off the person\'s calls and sockets at once, and they can be invited again', async () => {
    const owner = await createOwner(server)
    const staff = await createStaff(server, owner)
    const socket = await openSocket(server, staff.token)
    const cut = new Promise((resolve) => socket.once('disconnect', resolve))

    await owner.delete(`/staff/${staff.member_id}`).expect(204)
    expect(await cut).toBe('io server disconnect')
    await staff.get('/bookings').expect(403)
    await expect(openSocket(server, staff.token)).rejects.toThrow('not_allowed')
    expect(await signInAgain(server, staff)).toMatchObject({ role: null, business_id: null })
    expect(await teamOf(owner)).toEqual({ [owner.email]: 'active' })
    await owner.delete(`/staff/${staff.member_id}`).expect(404)

    await ok(staff.post(`/invitations/${(await ok(invite(owner, staff.email))).id}/accept`))
    expect(await signInAgain(server, staff)).toMatchObject({ role: 'staff', business_id: owner.business_id })
  })

  it('withdraws an open invitation', async () => {
    const owner = await createOwner(server)
    const email = newEmail()
    await owner.delete(`/staff/${(await ok(invite(owner, email))).id}`).expect(204)
    expect(await ok((await signUp(server, email)).get('/invitations'))).toEqual({ items: [] })
  })

  it('lets staff leave, and do nothing else to the team', async () => {
    const owner = await createOwner(server)
    const [staff, colleague] = [await createStaff(server, owner), await createStaff(server, owner)]
    await staff.get('/staff').expect(403)
    await invite(staff, newEmail()).expect(403)
    for (const id of [colleague.member_id, (await ok(owner.get('/me'))).member_id, randomUUID()]) {
      await staff.delete(`/staff/${id}`).expect(403)
    }
    await staff.delete(`/staff/${staff.member_id}`).expect(204)
    expect(await teamOf(owner)).toEqual({ [owner.email]: 'active', [colleague.email]: 'active' })
  })

  it('keeps the owner, and cannot reach another business\'s staff', async () => {
    const owner = await createOwner(server)
    const stranger = await createStaff(server, await createOwner(server))
    expect((await owner.delete(`/staff/${(await ok(owner.get('/me'))).member_id}`).expect(422)).body.code).toBe('invalid')
    await owner.delete(`/staff/${stranger.member_id}`).expect(404)
    await stranger.get('/bookings').expect(200)
  })
})
