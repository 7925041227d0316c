import { setImmediate } from 'node:timers/promises'
import { jest } from '@jest/globals'
import pg from 'pg'
import { ok } from '../../testing/client'
import { describeOnPostgres } from '../../testing/postgres'
import { createCar, createOwner, createStaff, requestBooking } from '../../testing/world'
import { createLane } from '../src/middlewares/lanes'
import { logger } from '../src/utils/logger'
import { eventually, march, outcome, serverForFile, tally } from './support/suite'

const CALLS_PER_MINUTE = 500

const server = serverForFile({ env: { CALLS_PER_MINUTE: String(CALLS_PER_MINUTE) } })

const many = (count, make) => Promise.all(Array.from({ length: count }, (_, index) => make(index)))

describe('a lane', () => {
  beforeAll(() => jest.spyOn(logger, 'warn').mockImplementation(() => logger))

  /** Each call runs until `finishOne` ends the oldest. */
  const laneOf = (size, hasCompany = () => false) => {
    const lane = createLane('calls', { total: 1, each: 1, waiting: 9, next: 9, ...size }, hasCompany)
    const [started, running] = [[], []]
    return {
      started,
      call: (party) => lane(party, () => new Promise((resolve) => running.push(resolve) && started.push(party))),
      finishOne: async () => {
        running.shift()()
        await setImmediate()
      },
    }
  }

  it('gives parties turns, however many calls one of them has sent', async () => {
    const { call, finishOne, started } = laneOf({})
    const calls = [...'aaaabbc'].map(call)
    while (calls.pop()) {
      await finishOne()
    }
    expect(started.join('')).toBe('abcabaa')
  })

  it('narrows a party\'s line while others are calling', async () => {
    let company = false
    const { call, finishOne, started } = laneOf({ total: 9, each: 3, eachInCompany: 1 }, () => company)
    void many(6, () => call('a'))
    company = true
    const counts = [started.length]
    while (counts.length < 5) {
      await finishOne()
      counts.push(started.length)
    }
    expect(counts).toEqual([3, 3, 3, 4, 5])
  })

  it('turns away a party with too many calls, a party too many, and a call that has waited too long', async () => {
    const { call, finishOne, started } = laneOf({ waiting: 1, next: 1 })
    const late = Promise.allSettled([...'aab'].map(call))
    await expect(call('a')).rejects.toMatchObject({ status: 429, retryAfterSeconds: 2 })
    await expect(call('c')).rejects.toMatchObject({ status: 503, retryAfterSeconds: 2 })
    const clock = jest.spyOn(performance, 'now').mockReturnValue(performance.now() + 10_001)
    await finishOne()
    clock.mockRestore()
    expect((await late).map(({ reason }) => reason?.status)).toEqual([undefined, 503, 503])
    expect(started).toEqual(['a'])
  })
})

describe('the server', () => {
  it('lets 100 writes at once wait their turn', async () => {
    const owner = await createOwner(server)
    const car = await createCar(owner, { units: 100 })
    const requests = await many(100, () => requestBooking(server, car, march(10), march(11)))
    const accept = ({ id }) => outcome(owner.post(`/bookings/${id}/accept`).set('Idempotency-Key', id))
    expect(tally(await Promise.all(requests.map(accept)))).toEqual({ 200: 100 })
  })

  it('refuses a user who is past the rate limit, but neither a colleague nor the marketplace', async () => {
    const owner = await createOwner(server)
    const staff = await createStaff(server, owner)
    const batches = async (call) => {
      const outcomes = []
      while (outcomes.length <= CALLS_PER_MINUTE) {
        outcomes.push(...await many(20, () => outcome(call())))
      }
      return tally(outcomes)
    }
    expect((await batches(() => staff.get('/me')))[200]).toBeGreaterThan(CALLS_PER_MINUTE - 5)
    await staff.get('/me').expect(429).expect('Retry-After', '60')
    await owner.get('/me').expect(200)
    expect(Object.keys(await batches(() => server.marketplace.get('/marketplace/events')))).toEqual(['200'])
    await server.advanceClock(60_001)
    await staff.get('/me').expect(200)
  })
})

describeOnPostgres('a business whose writes are all stuck', () => {
  it('fills its own line only, and then gets 429', async () => {
    const [stuck, other] = [await createOwner(server), await createOwner(server)]
    const car = await createCar(stuck)
    const blocker = new pg.Client(server.databaseUrl)
    await blocker.connect()
    await blocker.query(`begin; select from car_models where id = '${car.id}' for update`)
    const answers = []
    const writes = many(310, async () => answers.push(await stuck.patch(`/cars/${car.id}`, { seats: 5 })))
    await eventually(() => expect(answers).toHaveLength(6))
    expect(answers.map(({ body, headers }) => [body.code, headers['retry-after']]))
      .toEqual(Array(6).fill(['rate_limited', '2']))

    await Promise.all([createCar(other), ok(other.get('/home')), ok(stuck.get('/home'))])
    expect(answers).toHaveLength(6)
    await blocker.end()
    await writes
    await stuck.patch(`/cars/${car.id}`, { seats: 4 }).expect(200)
  })
})
