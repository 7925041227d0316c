import fc from 'fast-check'
import { ok } from '../../testing/client'
import { naiveStats, shiftDay } from './support/naiveStats'
import { anyStep, startHistory } from './support/randomHistory'
import { serverForFile } from './support/suite'

const STEPS = 150
const CHECK_EVERY = 25

const server = serverForFile()

const sum = (rows, value) => rows.reduce((total, row) => total + value(row), 0)

/** The lists that the app opens behind the figures. */
const expectBookingsToAddUp = async (history, stats, { from, to, car_model_id = '' }) => {
  const list = async (filter) => (await ok(history.get(`/bookings?limit=200&car_model_id=${car_model_id}&${filter}`))).items
  expect(sum(await list(`state=returned&returned_from=${from}&returned_to=${to}`), (booking) => booking.total - booking.platform_fee)).toBe(stats.earnings)
  for (const [state, count] of Object.entries(stats.bookings_by_state)) {
    expect(await list(`state=${state}&created_from=${from}&created_to=${to}`)).toHaveLength(count)
  }
}

// Each history runs over a month's end. Santiago's clocks change at midnight, and Kathmandu's hours begin at a quarter past UTC's.
it.each([
  ['Asia/Jakarta', '2027-12-22T02:00:00Z', 1],
  ['Europe/Berlin', '2027-03-20T08:00:00Z', 2],
  ['Europe/Berlin', '2027-10-23T08:00:00Z', 3],
  ['America/Santiago', '2027-08-28T12:00:00Z', 4],
  ['Asia/Kathmandu', '2028-02-20T03:00:00Z', 5],
])('agrees with a day-by-day count over a random history in %s from %s', async (zone, start, seed) => {
  await fc.assert(fc.asyncProperty(fc.noBias(fc.array(anyStep, { minLength: STEPS, maxLength: STEPS })), async (steps) => {
    await server.setClock(start)
    const history = await startHistory(server, zone)
    const check = async (query) => {
      const stats = await ok(history.get(`/stats?${new URLSearchParams(query)}`))
      expect(stats).toEqual(naiveStats(history.ledger, server.now(), query))
      for (const figure of ['earnings', 'booked_unit_days', 'open_unit_days']) {
        expect([sum(stats.series, (row) => row[figure]), sum(stats.top_cars, (row) => row[figure])]).toEqual([stats[figure], stats[figure]])
      }
      return stats
    }

    for (const [index, step] of steps.entries()) {
      await history.take(step)
      if ((index + 1) % CHECK_EVERY === 0) {
        const [, a, b, c] = step
        const from = shiftDay(history.today(), -(a % 15))
        const query = { from, to: shiftDay(from, b % 20) }
        await expectBookingsToAddUp(history, await check(query), query)
        await check({ ...query, car_model_id: history.ledger.cars[c % history.ledger.cars.length].id })
      }
    }
    const whole = await check({ from: shiftDay(history.today(), -100), to: shiftDay(history.today(), 5) })
    expect(whole.rentals).toBeGreaterThan(0)
  }), { seed, numRuns: Number(process.env.STATS_RUNS ?? 1), endOnFailure: true })
}, 600_000)
