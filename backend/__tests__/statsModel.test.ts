import fc from 'fast-check'
import { filterOf } from '../../mobile/utils/figureLists'
import { ok } from '../../testing/client'
import { csvRows, workbookRows } from './support/exports'
import { pick } from './support/historyDesk'
import { daysOf, naiveFleet, shiftDay, sum } from './support/naiveFleet'
import { naiveStats } from './support/naiveStats'
import { anyStep, startHistory } from './support/randomHistory'
import { serverForFile } from './support/suite'

const STEPS = 200
const CHECK_EVERY = 25
const COMPARISONS = ['days', 'months', 'year']

const server = serverForFile()

/** The kinds of write and of figure that occurred, in all histories together. */
const seen = new Set()

const queryOf = (fields) => new URLSearchParams(Object.entries(fields).filter(([, value]) => value !== undefined))

const total = (rows, figure) => sum(rows, (row) => Number(row[figure]))

const expectPartsToAddUp = (stats) => {
  const { series, top_cars, units, weekdays, by_source } = stats
  const parts = {
    earnings: [series, top_cars, units, Object.values(by_source)],
    rentals: [top_cars, units, Object.values(by_source)],
    booked_unit_days: [series, top_cars, weekdays, units.map((unit) => ({ booked_unit_days: unit.booked_days }))],
    open_unit_days: [series, top_cars, weekdays],
    fleet_unit_days: [top_cars, units],
    accepted_requests: [series],
    decided_requests: [series],
  }
  for (const [figure, tables] of Object.entries(parts)) {
    expect([figure, ...tables.map((rows) => total(rows, figure))]).toEqual([figure, ...tables.map(() => stats[figure])])
  }
}

/** Opens every list that the app can open, with the app's own filters. Each must match its figure and its sums. */
const expectListsToMatch = async (history, stats, carId) => {
  const open = async (list, filter = {}, range = stats) => {
    const query = queryOf({ ...filterOf(list, range, carId), ...filter })
    const { items } = await ok(history.owner.get(`/bookings?limit=200&${query}`))
    const { count, ...kinds } = await ok(history.owner.get(`/stats/sums?${query}`))
    expect(count).toBe(items.length)
    const net = sum(items, (booking) => booking.total - booking.platform_fee)
    return { count, net, summed: total(Object.values(kinds), 'net'), ids: items.map(({ id }) => id).sort() }
  }
  const expectMoney = async (count, net, ...list) => expect(await open(...list)).toMatchObject({ count, net, summed: net })
  const expectCount = async (count, ...list) => expect([list, (await open(...list)).count]).toEqual([list, count])
  const { holders } = naiveFleet(history.ledger, server.now())
  const allUnits = history.ledger.cars.filter((car) => !carId || car.id === carId).flatMap((car) => car.units)
  const expectHeld = async (dates, units, ...list) => {
    const ids = units.flatMap((unit) => dates.flatMap((date) => holders(unit, date))).map((hold) => hold.booking.id)
    expect((await open('held', ...list)).ids).toEqual([...new Set(ids)].sort())
  }
  const dates = daysOf(stats.from, stats.to)

  await expectMoney(stats.rentals, stats.earnings, 'earned')
  await expectMoney(stats.bookings_on_the_books, stats.on_the_books, 'onTheBooks')
  await expectMoney(stats.upcoming_bookings, stats.upcoming_earnings, 'upcoming')
  await expectMoney(stats.bookings_by_state.expired, stats.missed_earnings, 'created', { state: 'expired' })
  await expectCount(stats.no_shows, 'noShows')
  for (const bar of stats.series) {
    expect(await open('earned', {}, bar)).toMatchObject({ net: bar.earnings, summed: bar.earnings })
    await expectCount(bar.decided_requests, 'decided', {}, bar)
    await expectHeld(daysOf(bar.from, bar.to), allUnits, {}, bar)
  }
  for (const [source, { rentals, earnings }] of Object.entries(stats.by_source)) {
    await expectMoney(rentals, earnings, 'earned', { source })
  }
  for (const { rentals, earnings, car_model_id } of stats.top_cars) {
    await expectMoney(rentals, earnings, 'earned', { car_model_id })
  }
  for (const { rentals, earnings, car_unit_id } of stats.units) {
    await expectMoney(rentals, earnings, 'earned', { car_unit_id })
    await expectHeld(dates, [{ id: car_unit_id }], { held_car_unit_id: car_unit_id })
  }
  for (const { weekday } of stats.weekdays) {
    await expectHeld(dates.filter((date) => new Date(date).getUTCDay() === weekday % 7), allUnits, { held_weekday: weekday })
  }
  for (const [state, count] of Object.entries(stats.bookings_by_state)) {
    await expectCount(count, 'created', { state })
  }
  for (const { count, from_minutes, to_minutes } of stats.response_bands) {
    await expectCount(count, 'answered', { waited_from: from_minutes, waited_under: to_minutes })
  }
  for (const [hour, count] of [...stats.expired_by_hour.entries()].filter(([, expired]) => expired > 0)) {
    await expectCount(count, 'created', { state: 'expired', created_hour: hour })
  }
  for (const { reason, count } of stats.reject_reasons) {
    await expectCount(count, 'created', { state: 'rejected', reject_reason: reason.toUpperCase() })
  }
  await expectCount(stats.bookings_by_state.rejected - total(stats.reject_reasons, 'count'), 'created', { other_reason: true })
  for (const { car_model_id, dates: days, requests } of stats.sold_out) {
    await expectCount(requests, 'turnedAway', { car_model_id, on_days: days.join() })
  }
  for (const { car_model_id, dates: days, requests, net } of stats.sold_out_ahead) {
    await expectMoney(requests, net, 'turnedAway', { car_model_id, on_days: days.join(), ...filterOf('created', stats, car_model_id) })
  }
}

const expectExportsToMatch = async (history, stats, query) => {
  for (const rows of [await csvRows(history.owner, queryOf(query)), await workbookRows(history.owner, queryOf(query))]) {
    expect([rows.length, total(rows, 'net'), total(rows, 'platform_fee')]).toEqual([stats.rentals, stats.earnings, stats.fees])
    expect(total(rows.filter((row) => row.source === 'direct'), 'net')).toBe(stats.by_source.direct.earnings)
    if (!query.car_model_id) {
      expect(total(rows, 'kilometres')).toBe(total(stats.units, 'kilometres'))
    }
  }
}

// Each history runs over a month's end. Santiago's clocks change at midnight, and Kathmandu's hours begin at a quarter past.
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
    const check = async (query, { inDepth = false } = {}) => {
      const stats = await ok(history.owner.get(`/stats?${queryOf(query)}`))
      expect(stats).toEqual(naiveStats(history.ledger, server.now(), query))
      expectPartsToAddUp(stats)
      if (inDepth) {
        await expectListsToMatch(history, stats, query.car_model_id)
        await expectExportsToMatch(history, stats, query)
      }
      Object.keys(stats).filter((figure) => stats[figure]?.length > 0 || stats[figure] > 0).forEach((figure) => seen.add(figure))
    }

    for (const [index, step] of steps.entries()) {
      await history.take(step)
      if ((index + 1) % CHECK_EVERY === 0) {
        const [, a, b, c, d] = step
        const from = shiftDay(history.today(), -(a % 15))
        const query = { from, to: shiftDay(from, b % 20), compare: pick(COMPARISONS, d) }
        await check(query)
        await check({ ...query, car_model_id: pick(history.ledger.cars, c).id }, { inDepth: index + 1 === STEPS / 2 })
      }
    }
    const today = history.today()
    await check({ from: shiftDay(today, -100), to: shiftDay(today, 5), compare: 'months' }, { inDepth: true })
    await check({ from: `${today.slice(0, 8)}01`, to: shiftDay(today, 31), compare: 'months' })
    history.taken.forEach((kind) => seen.add(kind))
  }), { seed, numRuns: Number(process.env.STATS_RUNS ?? 1), endOnFailure: true })
}, 600_000)

it('has met every kind of write and of finding in those histories', () => {
  const expected = [
    'accept', 'upgrade', 'reject', 'withdraw', 'direct', 'back-dated direct', 'cancel', 'substitute', 'new dates',
    'change accepted', 'change rejected', 'pickup', 'return', 'swap', 'swap to another model', 'correction', 'whole rental',
    'undo of picked_up', 'undo of returned', 'block', 'override', 'price', 'turnaround', 'new unit', 'retirement', 'deletion',
    'rentals', 'no_shows', 'on_the_books', 'missed_earnings', 'sold_out', 'sold_out_ahead', 'idle_units',
  ]
  expect(expected.filter((kind) => !seen.has(kind))).toEqual([])
})
