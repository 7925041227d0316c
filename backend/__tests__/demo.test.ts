import fs from 'node:fs'
import path from 'node:path'
import { setTimeout } from 'node:timers/promises'
import { isWithdrawn } from '@rental/contract'
import { clientOf, ok } from '../../testing/client'
import { runProgram } from '../../testing/program'
import { temporaryFolder } from '../../testing/server'
import { openSocket } from '../../testing/sockets'
import { until } from '../../testing/until'

const SLOW_MS = 180_000

describe('the demo command', () => {
  const cwd = temporaryFolder()
  // Settings for real data, which the demo must not use. With either address it would fail to start.
  const env = { DATA_DIR: 'real-data', DATABASE_URL: `postgres:///real?host=${cwd}`, SMTP_URL: 'not an address' }
  let demo
  let url
  let owner
  const startedAt = Date.now()
  const signIn = async (email) => clientOf(url, (await ok(clientOf(url).post('/auth/login', { email, password: await demo.prints(/Password +(\S+)/) }))).token)
  const start = async () => {
    demo = runProgram(['demo'], { cwd, env })
    url = await demo.prints(/Open +(http:\/\/127\.0\.0\.1:\d+)\/app\//)
    owner = await signIn(await demo.prints(/Owner +(\S+)/))
  }

  beforeAll(start, SLOW_MS)
  afterAll(async () => {
    await demo.stop()
    fs.rmSync(cwd, { recursive: true })
  })

  it('keeps to its own folder, and has cars with pictures and a staff member', async () => {
    expect(fs.readdirSync(cwd)).toEqual(['demo-data'])
    const { items: cars } = await ok(owner.get('/cars'))
    expect(new Set(cars.map((car) => car.photos[0])).size).toBe(6)
    expect((await owner.get(cars[0].photos[0])).type).toBe('image/jpeg')
    expect((await ok((await signIn('staff@example.com')).get('/me'))).role).toBe('staff')
  })

  it('sends a request that can be accepted, picked up and returned at once', async () => {
    const { requests } = await ok(owner.get('/home'))
    expect(requests.length).toBeGreaterThanOrEqual(2)
    const [soonest] = requests.sort((a, b) => a.start_at.localeCompare(b.start_at))
    await ok(owner.post(`/bookings/${soonest.id}/accept`))
    await ok(owner.post(`/bookings/${soonest.id}/pickup`, { odometer_out: 90_000 }))
    expect((await ok(owner.post(`/bookings/${soonest.id}/return`, { odometer_in: 90_120 }))).state).toBe('returned')
  })

  it('has direct customers, and an overdue car whose next renter can be moved to another', async () => {
    expect((await ok(owner.get('/bookings?source=direct&state=returned'))).items.length).toBeGreaterThan(10)
    const { overdue, at_risk } = await ok(owner.get('/home'))
    const waiting = at_risk.find(({ car_unit_id }) => overdue.some((late) => late.car_unit_id === car_unit_id))
    expect((await ok(owner.post(`/bookings/${waiting.id}/unit`, { make_room: true }))).at_risk).toBe(false)
  })

  it('asks for a change that can be accepted, and withdraws a request', async () => {
    const { changes: [{ id, change }] } = await ok(owner.get('/home'))
    const accepted = await ok(owner.post(`/bookings/${id}/changes/${change.id}/accept`, { make_room: true }))
    expect(accepted.end_at).toBe(change.end_at)

    await until(async () => {
      await setTimeout(500)
      const { items } = await ok(owner.get('/bookings?limit=3'))
      expect(items.some((booking) => isWithdrawn(booking) && Date.parse(booking.created_at) > startedAt)).toBe(true)
    })
  }, SLOW_MS)

  it('answers a chat message as the renter', async () => {
    const { items: [{ chat_channel_id }] } = await ok(owner.get('/conversations'))
    const socket = await openSocket({ url }, owner.token)
    const reply = new Promise((resolve) => socket.on('message:new', (message) => message.sender === 'renter' && message.chat_channel_id === chat_channel_id && resolve(message)))
    await socket.ask('message:send', { chat_channel_id, client_id: 'pin', location: { lat: -7.78, lng: 110.37 } })
    expect((await reply.finally(() => socket.close())).text).toContain('pin')
  })

  it('does not erase a demo that is running', async () => {
    expect(await runProgram(['demo'], { cwd }).ended).toEqual({ code: 1, output: expect.stringContaining('in use by another process') })
    await ok(owner.get('/home'))
  })

  it('does not erase a folder that it did not make', async () => {
    const other = path.join(cwd, 'other')
    fs.mkdirSync(path.join(other, 'demo-data', 'database'), { recursive: true })
    expect(await runProgram(['demo'], { cwd: other }).ended).toEqual({ code: 1, output: expect.stringContaining('did not make') })
    expect(fs.readdirSync(path.join(other, 'demo-data'))).toEqual(['database'])
  })

  it('stops cleanly, and starts afresh with a new password', async () => {
    const firstPassword = await demo.prints(/Password +(\S+)/)
    await ok(owner.patch('/business', { name: 'Renamed' }))
    expect((await demo.stop()).code).toBe(0)
    await start()
    expect(await demo.prints(/Password +(\S+)/)).not.toBe(firstPassword)
    expect((await ok(owner.get('/business'))).name).toBe('Merapi Jaya Rental')
  }, SLOW_MS)
})
