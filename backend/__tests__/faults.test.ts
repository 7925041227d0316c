import { execFileSync } from 'node:child_process'
import { randomBytes } from 'node:crypto'
import fs from 'node:fs'
import path from 'node:path'
import sharp from 'sharp'
import { clientOf, ok } from '../../testing/client'
import { sitesPerTest } from '../../testing/program'
import { startTestServer } from '../../testing/server'
import { until } from '../../testing/until'
import { acceptedBooking, createCar, createOwner, createRenter, requestBooking } from '../../testing/world'
import { march, outcome } from './support/suite'

const SLOW_MS = 600_000
const newSite = sitesPerTest()

describe('kill -9', () => {
  const KILLS = 20
  const [UNITS, REQUESTS, AT_ONCE] = [9, 12, 4]

  it('during accepts, 20 times, loses none that was acknowledged and leaves none half done', async () => {
    const site = await newSite()
    let server = await site.serve()
    const { token } = await createOwner(server)
    const owner = () => clientOf(server.url, token)
    const renter_id = (await createRenter(server)).id
    await ok(owner().patch('/me', { notifications: { request_emails: false } }))
    const acknowledged = new Map()
    let cutShort = 0

    for (let round = 0; round < KILLS; round += 1) {
      const car = await createCar(owner(), { units: UNITS })
      const requests = await Promise.all(Array.from({ length: REQUESTS }, () => requestBooking(server, car, march(10), march(12), { renter_id })))
      const waiting = [...requests]
      const killAt = acknowledged.size + 1 + round % 6
      await Promise.all(Array.from({ length: AT_ONCE }, async () => {
        for (let next = waiting.pop(); next; next = waiting.pop()) {
          const answer = await owner().post(`/bookings/${next.id}/accept`).catch(() => undefined)
          cutShort += Number(!answer)
          if (answer?.ok && acknowledged.set(next.id, answer.body.car_unit_id).size >= killAt) {
            await server.stop('SIGKILL')
          }
        }
      }))
      expect((await server.ended).code).toBeNull()

      server = await site.serve()
      // A commit that PostgreSQL had received may still be under way. This waits behind it, for the car's lock.
      await ok(owner().post(`/cars/${car.id}/units`, { plate: `K ${round} X` }))
      for (const { id } of requests) {
        const { state, car_unit_id, events } = await ok(owner().get(`/bookings/${id}`))
        expect([['requested', false, 1], ['accepted', true, 2]]).toContainEqual([state, car_unit_id !== null, events.length])
      }
    }

    const { items } = await ok(owner().get('/bookings?state=accepted&limit=200'))
    expect(Object.fromEntries(items.map((booking) => [booking.id, booking.car_unit_id]))).toMatchObject(Object.fromEntries(acknowledged))
    expect(new Set(items.map((booking) => booking.car_unit_id)).size).toBe(items.length)
    expect(cutShort).toBeGreaterThan(0)
  }, SLOW_MS)
})

describe('downtime', () => {
  it('expires the requests whose hour passed meanwhile, at their own time, and no others', async () => {
    const site = await newSite()
    const before = await site.serve()
    const member = await createOwner(before)
    const car = await createCar(member, { units: 2 })
    const missed = await requestBooking(before, car, march(10), march(12))
    const kept = await acceptedBooking(before, member, car, march(10), march(12))
    await before.stop('SIGKILL')

    const owner = clientOf((await site.serve({}, march(3, '14:00'))).url, member.token)
    expect(await outcome(owner.post(`/bookings/${missed.id}/accept`))).toBe('already_handled')
    expect((await ok(owner.get('/home'))).requests).toEqual([])
    expect((await ok(owner.get(`/bookings/${kept.id}`))).state).toBe('accepted')
    await until(async () => expect(await ok(owner.get(`/bookings/${missed.id}`)))
      .toMatchObject({ state: 'expired', events: [{ kind: 'requested' }, { kind: 'expired', at: missed.expires_at }] }))
  }, SLOW_MS)
})

// The kernel's limit on file size fails a write halfway, as a full disk does.
;(process.platform === 'linux' ? describe : describe.skip)('a full disk', () => {
  let server
  beforeAll(async () => (server = await startTestServer()))
  afterAll(() => server.stop())
  const limitFiles = (bytes, { pid } = server) => execFileSync('prlimit', ['--pid', String(pid), `--fsize=${bytes}:`])

  it('refuses an upload with 503, keeps no part of it, and takes it once there is room', async () => {
    const owner = await createOwner(server)
    const noise = await sharp(randomBytes(400 * 400 * 3), { raw: { width: 400, height: 400, channels: 3 } }).png().toBuffer()
    const upload = () => owner.post('/uploads').attach('file', noise, 'car.png')
    const { url } = await ok(upload())

    limitFiles(20_000)
    expect(await outcome(upload())).toBe('unavailable')
    expect(fs.readdirSync(path.join(server.dataDir, 'uploads'))).toEqual([path.basename(url)])
    expect(await server.sql('select url from uploads')).toEqual([{ url }])
    await until(() => expect(server.output()).toContain('EFBIG'))
    await owner.get(url).expect(200)

    limitFiles('unlimited')
    await upload().expect(201)
  })

  it('under the embedded database ends the process, and the next start has all that was acknowledged', async () => {
    const site = await newSite({ postgres: false })
    const full = await site.serve()
    const member = await createOwner(full)
    const { id } = await acceptedBooking(full, member, await createCar(member), march(10), march(12))
    limitFiles(20_000, full)
    await expect(ok(member.post(`/bookings/${id}/cancel`))).rejects.toThrow()
    expect(await full.ended).toEqual({ code: 1, output: expect.stringContaining('The embedded database has stopped') })
    expect((await ok(clientOf((await site.serve()).url, member.token).get(`/bookings/${id}`))).state).toBe('accepted')
  }, SLOW_MS)
})
