import { randomUUID } from 'node:crypto'
import { ok } from '../../testing/client'
import { startTestServer } from '../../testing/server'
import { openSocket } from '../../testing/sockets'
import {
  acceptedBooking, BUSINESS, createCar, createOwner, createRenter, createStaff, newEmail, PASSWORD, requestBooking, returnedBooking, signInAgain, signUp,
} from '../../testing/world'

let server
beforeAll(async () => {
  server = await startTestServer()
})
afterAll(() => server.stop())

const nextDay = () => [0, 86_400_000].map((ms) => new Date(server.now() + ms).toISOString())

const askForDeletion = (user) => user.post('/deletion-requests')

const isOffered = async (car) => (await ok(server.marketplace.get('/marketplace/cars?limit=200'))).items.some(({ id }) => id === car.id)

const cutOff = async (user) => {
  const socket = await openSocket(server, user.token)
  return { reason: new Promise((resolve) => socket.once('disconnect', resolve)) }
}

describe('POST /deletion-requests', () => {
  it('ends every token and socket, and bars sign-in by password and by code', async () => {
    const owner = await createOwner(server)
    const secondPhone = await signInAgain(server, owner)
    const cut = await cutOff(secondPhone)

    expect((await askForDeletion(owner).expect(201)).body).toMatchObject({ id: expect.any(String), status: 'received' })
    expect(await cut.reason).toBe('io server disconnect')
    await owner.get('/me').expect(401)
    await secondPhone.get('/me').expect(401)
    await server.anonymous.post('/auth/login', { email: owner.email, password: PASSWORD }).expect(401)
    await expect(signUp(server, owner.email)).rejects.toThrow('401')
  })

  it('closes an owner\'s business for good: cars, staff and open invitations', async () => {
    const owner = await createOwner(server)
    const car = await createCar(owner)
    const staff = await createStaff(server, owner)
    const cut = await cutOff(staff)
    const invited = await ok(owner.post('/staff/invite', { email: newEmail() }))
    expect(await isOffered(car)).toBe(true)

    await ok(askForDeletion(owner))
    await ok(server.admin.patch(`/admin/businesses/${owner.business_id}`, { status: 'active' }))
    expect(await isOffered(car)).toBe(false)
    await expect(requestBooking(server, car, ...nextDay())).rejects.toThrow('404')
    expect(await cut.reason).toBe('io server disconnect')
    expect(await ok(staff.get('/me'))).toMatchObject({ role: null, business_id: null })
    expect(await signUp(server, invited.invited_email)).toMatchObject({ role: null })
  })

  it('is refused, to owner and staff, from request to return', async () => {
    const owner = await createOwner(server)
    const staff = await createStaff(server, owner)
    const { id } = await requestBooking(server, await createCar(owner), ...nextDay())
    for (const [action, body] of [['accept', {}], ['pickup', { odometer_out: 1 }], ['return', { odometer_in: 2 }]]) {
      for (const user of [owner, staff]) {
        expect((await askForDeletion(user).expect(422)).body.code).toBe('has_active_bookings')
      }
      await ok(staff.post(`/bookings/${id}/${action}`, body))
    }
    await askForDeletion(owner).expect(201)
  })

  it('is not held up by a request that has expired', async () => {
    const owner = await createOwner(server)
    await requestBooking(server, await createCar(owner), ...nextDay())
    await server.advanceClock(60 * 60_000)
    await askForDeletion(owner).expect(201)
  })

  it('lets staff leave a busy business first', async () => {
    const owner = await createOwner(server)
    const staff = await createStaff(server, owner)
    await acceptedBooking(server, owner, await createCar(owner), ...nextDay())
    await ok(staff.delete(`/staff/${staff.member_id}`))
    await askForDeletion(staff).expect(201)
  })

  it('takes staff off the team, and leaves the business open', async () => {
    const owner = await createOwner(server)
    const car = await createCar(owner)
    await ok(askForDeletion(await createStaff(server, owner)))
    expect((await ok(owner.get('/staff'))).items).toMatchObject([{ role: 'owner' }])
    expect(await isOffered(car)).toBe(true)
  })

  it('never lets both itself and a booking request through', async () => {
    const renter = await createRenter(server)
    const [start_at, end_at] = nextDay()
    for (let round = 0; round < 15; round += 1) {
      const owner = await createOwner(server)
      const car = await createCar(owner)
      const [deletion, request] = await Promise.all([
        askForDeletion(owner),
        // A varying head start, so that each side wins some rounds.
        Array.from({ length: round % 5 }).reduce((wait) => wait.then(() => server.anonymous.get('/health')), Promise.resolve())
          .then(() => server.marketplace.post('/marketplace/bookings', { id: randomUUID(), car_model_id: car.id, renter_id: renter.id, start_at, end_at })),
      ])
      expect([[201, 404], [422, 201]]).toContainEqual([deletion.status, request.status])
    }
  })

  it('is recorded once when sent twice, and leaves no business open that is set up in the same moment', async () => {
    for (let round = 0; round < 5; round += 1) {
      const user = await signUp(server)
      const [first, second] = await Promise.all([askForDeletion(user), askForDeletion(user), user.post('/business', BUSINESS)])
      expect([first.status, second.status].sort()).toEqual([201, 401])
      expect(await server.sql('select from members where invited_email = $1 and status = \'active\'', [user.email])).toEqual([])
    }
  })
})

describe('GET /admin/deletion-requests', () => {
  it('lists who asked, newest first, to the admin only', async () => {
    const users = [await signUp(server), await signUp(server)]
    await users[0].get('/admin/deletion-requests').expect(401)
    for (const user of users) {
      await server.advanceClock(1000)
      await ok(askForDeletion(user))
    }
    const first = await ok(server.admin.get('/admin/deletion-requests?limit=1'))
    const second = await ok(server.admin.get(`/admin/deletion-requests?limit=1&cursor=${first.next_cursor}`))
    expect([...first.items, ...second.items]).toMatchObject([{ email: users[1].email, status: 'received' }, { email: users[0].email }])
  })
})

describe('POST /admin/deletion-requests/:id/complete', () => {
  const complete = ({ id }) => server.admin.post(`/admin/deletion-requests/${id}/complete`)

  it('frees the address, and a repeat leaves the new account alone', async () => {
    const owner = await createOwner(server)
    const request = await ok(askForDeletion(owner))
    const answers = await Promise.all([complete(request).expect(200), complete(request).expect(200)])
    expect(answers.map((answer) => answer.body)).toEqual(Array(2).fill({ ...request, email: null, status: 'done' }))
    await server.anonymous.post('/auth/login', { email: owner.email, password: PASSWORD }).expect(401)

    const afresh = await createOwner(server, { email: owner.email })
    await complete(request).expect(200)
    expect(await ok(afresh.get('/me'))).toMatchObject({ email: owner.email, business_id: afresh.business_id })
  })

  it('keeps the work that staff did for the business, without their name', async () => {
    const owner = await createOwner(server)
    const staff = await createStaff(server, owner)
    const { id } = await returnedBooking(server, staff, await createCar(owner), { notes: 'Scratch on the left door' })
    await ok(complete(await ok(askForDeletion(staff))))

    const { body, text } = await owner.get(`/bookings/${id}`)
    expect(body).toMatchObject({ state: 'returned', notes: 'Scratch on the left door' })
    expect(text).not.toContain(staff.email)
    expect(await ok(owner.get('/business'))).toMatchObject(BUSINESS)
  })

  it('answers 404 for an unknown request', () => complete({ id: randomUUID() }).expect(404))
})
