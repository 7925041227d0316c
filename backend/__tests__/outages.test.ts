import { randomUUID } from 'node:crypto'
import { createChat } from '../../testing/chat'
import { clientOf, ok } from '../../testing/client'
import { startCluster } from '../../testing/cluster'
import { startLink } from '../../testing/network'
import { describeOnPostgres } from '../../testing/postgres'
import { startTestServer } from '../../testing/server'
import { openSocket } from '../../testing/sockets'
import { until } from '../../testing/until'
import { createCar, createOwner, createRenter, createStaff, requestBooking } from '../../testing/world'
import { DAY, march, outcome } from './support/suite'

const APP_TIMEOUT_MS = 15_000
const SLOW_MS = 180_000

describeOnPostgres('when PostgreSQL fails', () => {
  let cluster, link, server, other
  const sockets = []
  beforeAll(async () => {
    cluster = await startCluster()
    link = await startLink(cluster.port)
    server = await startTestServer({ env: { DATABASE_URL: cluster.urlAt(link.port) } })
    other = await startTestServer({ env: { DATABASE_URL: cluster.urlAt() } })
  }, SLOW_MS)
  afterEach(() => sockets.splice(0).forEach((socket) => socket.close()))
  afterAll(async () => {
    await Promise.all([server.stop(), other.stop()])
    link.stop()
    await cluster.remove()
  })

  const open = async (on, token) => {
    sockets.push(await until(() => openSocket(on, token)))
    return sockets.at(-1)
  }

  /** A broadcast that was lost drops sockets once more, so this opens a new one until an event gets through. */
  const expectEventsToCross = (from, to, { token }) => until(async () => {
    const socket = await openSocket(to, token)
    const heard = new Promise((resolve, reject) => socket.once('business:changed', resolve).once('disconnect', reject))
    const unheard = setTimeout(() => socket.close(), 2000)
    await Promise.all([heard, ok(clientOf(from.url, token).patch('/business', { name: 'Renamed' }))]).finally(() => socket.close() && clearTimeout(unheard))
  })

  it.each(['fast', 'immediate'])('a restart (%s) under load gives 503, then recovery, with nothing acknowledged lost', async (mode) => {
    const owner = await createOwner(server)
    const renter_id = (await createRenter(server)).id
    const cars = await Promise.all([1, 2, 3, 4].map(() => createCar(owner, { units: 20 })))
    const socket = await open(server, owner.token)
    const acknowledged = []
    const statuses = new Set()
    let busy = true
    const load = Promise.all(cars.map(async (car) => {
      for (let turn = 0; busy; turn += 1) {
        const [start_at, end_at] = [0, DAY / 2].map((ms) => new Date(Date.parse(march(10)) + (turn % 700) * DAY + ms).toISOString())
        const id = randomUUID()
        const request = await server.marketplace.post('/marketplace/bookings', { id, car_model_id: car.id, renter_id, start_at, end_at })
        const accept = request.ok ? await owner.post(`/bookings/${id}/accept`) : request
        statuses.add(request.status).add(accept.status)
        if (accept.ok) {
          acknowledged.push(id)
        }
      }
    }))
    const moreAccepts = (before = acknowledged.length) => until(() => expect(acknowledged.length).toBeGreaterThan(before + 20))

    try {
      await moreAccepts()
      await cluster.stop(mode)
      await server.anonymous.get('/health').expect(503)
      await until(() => expect(statuses).toContain(503))
      await cluster.start()
      await moreAccepts()
    } finally {
      busy = false
      await load
    }
    expect([...statuses].sort()).toEqual([200, 201, 503])
    expect(await server.sql("select id from bookings where state = 'accepted' and id = any($1)", [acknowledged])).toHaveLength(acknowledged.length)
    // Dropped in the way after which a client comes back by itself, and refetches.
    await until(() => expect(socket).toMatchObject({ connected: false, active: true }))
    await expectEventsToCross(server, other, owner)
    await expectEventsToCross(other, server, owner)
  }, SLOW_MS)

  it('a hang gives 503 before the app gives up, also to calls that wait their turn, then recovery', async () => {
    const owner = await createOwner(server)
    const booking = await requestBooking(server, await createCar(owner), march(10), march(12))
    const accept = () => outcome(owner.post(`/bookings/${booking.id}/accept`).timeout(APP_TIMEOUT_MS))
    link.frozen = true
    const answers = await Promise.all(Array.from({ length: 25 }, accept)).finally(() => (link.frozen = false))
    expect(new Set(answers)).toEqual(new Set(['unavailable']))
    await until(async () => expect(await accept()).toBe(200))
    await expectEventsToCross(other, server, owner)
  }, SLOW_MS)

  it('a process that was cut off drops its sockets, so someone removed meanwhile stays out', async () => {
    const { owner } = await createChat(other)
    const staff = await createStaff(other, owner)
    const socket = await open(server, staff.token)
    link.frozen = true
    await ok(owner.delete(`/staff/${staff.member_id}`))
    link.cut()
    link.frozen = false
    await until(() => expect(socket.connected).toBe(false))
    await until(() => expect(openSocket(server, staff.token)).rejects.toThrow(/not_allowed|unauthorized/))
  }, SLOW_MS)
})
