import fs from 'node:fs'
import { DAY_MS } from '@rental/rules'
import { clientOf, ok } from '../../testing/client'
import { createDatabase, POSTGRES_URL } from '../../testing/postgres'
import { runProgram } from '../../testing/program'
import { KEYS, temporaryFolder } from '../../testing/server'
import { requestBooking } from '../../testing/world'

describe('the seed command', () => {
  const cwd = temporaryFolder()
  let database
  let server
  const run = (...words) => runProgram(words, { cwd, env: { ...KEYS, DATABASE_URL: database?.url } })

  beforeAll(async () => (database = POSTGRES_URL ? await createDatabase() : undefined))
  afterAll(async () => {
    await server?.stop()
    await database?.drop()
    fs.rmSync(cwd, { recursive: true })
  })

  it.each(['many', '-5', '1.5', '9999999'])('refuses %s bookings before it makes anything', async (count) => {
    expect(await run('seed', '--bookings', count).ended).toEqual({ code: 1, output: expect.stringContaining('--bookings must be a whole number') })
    expect(fs.readdirSync(cwd)).toEqual([])
  })

  it.each([['--fleet', '400'], ['--fleet', '0x5'], ['--fleet', '2x501'], ['--days', '3']])(
    'refuses %s %s before it makes anything',
    async (option, value) => {
      const refusal = { code: 1, output: expect.stringContaining(`${option} must be`) }
      expect(await run('seed', option, value).ended).toEqual(refusal)
      expect(fs.readdirSync(cwd)).toEqual([])
    },
  )

  it('fills an empty database once, with a business that the API reads and that has room left', async () => {
    expect((await run('seed', '--bookings', '1,000').ended).code).toBe(0)
    expect(await run('seed', '--bookings', '10').ended).toEqual({ code: 1, output: expect.stringContaining('already has data') })

    server = run('serve')
    const url = await server.prints(/Listening on (\S+)/)
    await ok(clientOf(url).post('/auth/code', { email: 'owner@example.com' }))
    const { token } = await ok(clientOf(url).post('/auth/login', { email: 'owner@example.com', code: await server.prints(/code for \S+ (\d{6})/) }))
    const owner = clientOf(url, token)

    const { items: cars } = await ok(owner.get('/cars?limit=200'))
    expect([cars.length, cars.flatMap((car) => car.units).length]).toEqual([40, 200])
    const bookings = []
    for (let cursor = ''; cursor !== null;) {
      const page = await ok(owner.get(`/bookings?limit=200&cursor=${cursor}`))
      bookings.push(...page.items)
      cursor = page.next_cursor
    }
    expect(bookings).toHaveLength(1000)
    const lateUnits = (await ok(owner.get('/home'))).overdue.map((booking) => booking.car_unit_id)
    const atRisk = bookings.filter((booking) => booking.at_risk)
    expect(atRisk).not.toEqual([])
    expect(atRisk.filter((booking) => !lateUnits.includes(booking.car_unit_id))).toEqual([])
    const returned = await ok(owner.get(`/bookings/${bookings.find(({ state, source }) => state === 'returned' && source === 'marketplace').id}`))
    expect(returned.events.map((event) => event.kind)).toEqual(['requested', 'accepted', 'picked_up', 'returned'])

    const inDays = (days) => new Date(Date.now() + days * DAY_MS).toISOString()
    const request = await requestBooking({ marketplace: clientOf(url, KEYS.MARKETPLACE_KEY) }, cars[0], inDays(1), inDays(2))
    expect((await ok(owner.post(`/bookings/${request.id}/accept`))).state).toBe('accepted')
  }, 180_000)
})
