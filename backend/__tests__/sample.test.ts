import { addDays, clockAt, DAY_MS, eachDay, startOfDay, weekdayOf } from '@rental/rules'
import { ok } from '../../testing/client'
import { directBooking } from '../../testing/direct'
import { START, startTestServer } from '../../testing/server'
import { createOwner, createStaff } from '../../testing/world'
import { generateSample, SAMPLE_EMAILS } from '../src/setup/sample'

const ZONE = 'Asia/Jakarta'
const PLAN = { ...SAMPLE_EMAILS, seed: 3, now: Date.parse(START), units: [6, 5, 4, 3, 2, 1], bookings: 1700, historyDays: 400, feePercent: 12.5 }

const where = (rows, key, value) => rows.filter((row) => row[key] === value)

describe('the generated history', () => {
  it.each([0, 1, 7, 1700])('has exactly %i bookings', (bookings) => {
    expect(generateSample({ ...PLAN, bookings }).bookings).toHaveLength(bookings)
  })

  it('is the same for the same seed, and another for another', () => {
    const story = (seed) => generateSample({ ...PLAN, seed }).bookings.map(({ state, start_at, total }) => [state, start_at, total])
    expect(story(5)).toEqual(story(5))
    expect(story(5)).not.toEqual(story(6))
  })

  it('is busier on Fridays than on Tuesdays, and in July than in February', () => {
    const days = generateSample({ ...PLAN, historyDays: 365, bookings: 3000 }).bookings.map((booking) => booking.first_day)
    const count = (passes) => days.filter(passes).length
    expect(count((day) => weekdayOf(day) === 5)).toBeGreaterThan(1.3 * count((day) => weekdayOf(day) === 2))
    expect(count((day) => day.startsWith('2026-07'))).toBeGreaterThan(1.2 * count((day) => day.startsWith('2027-02')))
  })

  it.each(['2027-03-03T00:00:00', '2027-06-19T12:34:56', '2028-02-29T23:58:00'])('has a day of work to show at %s, and nothing from the future', (time) => {
    const { now, endOfToday, today } = clockAt(Date.parse(`${time}+07:00`), ZONE)
    const sample = generateSample({ ...PLAN, now })
    const due = (state, column, from, to) => where(sample.bookings, 'state', state).filter((row) => Date.parse(row[column]) > from && Date.parse(row[column]) <= to)
    const lateUnits = due('picked_up', 'end_at', 0, now).map((row) => row.car_unit_id)
    expect(due('accepted', 'start_at', now, endOfToday - 1).some((row) => lateUnits.includes(row.car_unit_id))).toBe(true)
    expect(due('picked_up', 'end_at', now, endOfToday).length).toBeGreaterThanOrEqual(2)
    expect(due('accepted', 'start_at', now, endOfToday - 1).length).toBeGreaterThanOrEqual(2)
    expect(sample.conversations.filter((conversation) => conversation.unread > 0).length).toBeGreaterThanOrEqual(2)
    const spare = where(sample.bookings, 'car_unit_id', sample.car_units[0].id).filter((row) => row.state !== 'cancelled')
    expect(spare.filter((row) => row.first_day <= addDays(today, 3) && row.last_day >= today)).toEqual([])
    const instants = [...sample.booking_events.map((event) => event.at), ...[...sample.messages, ...sample.renter_reviews].map((row) => row.created_at)]
    expect(Math.max(...instants.map(Date.parse))).toBeLessThanOrEqual(now)
  })

  it('holds no unit twice and overbooks no day, even with far more requests than cars', () => {
    const sample = generateSample({ ...PLAN, bookings: 12_000 })
    const held = sample.holds
      .flatMap((row) => eachDay({ from: row.first_day, to: row.last_day }).map((day) => ({ day, unit: row.car_unit_id, car: row.car_model_id })))
    const blocked = sample.unit_blocks.flatMap((block) => eachDay({ from: block.first_day, to: block.last_day }).map((day) => ({ day, unit: block.car_unit_id })))
    expect(new Set([...held, ...blocked].map(({ day, unit }) => day + unit)).size).toBe(held.length + blocked.length)
    for (const { car_model_id, date, open_units } of sample.allotment_overrides) {
      expect(held.filter(({ car, day }) => car === car_model_id && day === date).length).toBeLessThanOrEqual(open_units)
    }
  })

  it('keeps odometers rising, and conversations and renters in step with the bookings', () => {
    const sample = generateSample(PLAN)
    for (const unit of sample.car_units) {
      const rentals = where(sample.bookings, 'car_unit_id', unit.id).filter((row) => row.picked_up_at).sort((a, b) => a.picked_up_at.localeCompare(b.picked_up_at))
      const readings = rentals.flatMap((row) => [row.odometer_out, row.odometer_in ?? row.odometer_out])
      expect(readings).toEqual(readings.toSorted((a, b) => a - b))
      expect(where(sample.holds, 'car_unit_id', unit.id).filter((hold) => hold.out_at)).toHaveLength(rentals.length)
    }
    for (const renter of where(sample.renters, 'business_id', undefined)) {
      const own = where(sample.bookings, 'renter_id', renter.id)
      const [conversation, ...others] = where(sample.conversations, 'renter_id', renter.id)
      expect(others).toEqual([])
      expect(conversation).toMatchObject({
        booking_id: own.at(-1).id, last_message_at: where(sample.messages, 'conversation_id', conversation.id).at(-1)?.created_at ?? own[0].created_at,
      })
      expect(renter.completed_count).toBeGreaterThanOrEqual(where(own, 'state', 'returned').length)
      expect(renter.cancel_count).toBeGreaterThanOrEqual(where(own, 'cancelled_by', 'renter').filter((row) => row.responded_at).length)
      expect(renter.rating_count).toBeGreaterThanOrEqual(where(sample.renter_reviews, 'renter_id', renter.id).length)
    }
  })
})

describe('replayed through the real routes', () => {
  let server
  beforeAll(async () => (server = await startTestServer()))
  afterAll(() => server.stop())

  it('is refused nowhere, and leaves the same bookings', async () => {
    const sample = generateSample({ ...PLAN, units: [5, 4, 3, 3], bookings: 150, historyDays: 28, feePercent: 10 })
    await server.setClock(sample.businesses[0].created_at)
    const owner = await createOwner(server)
    const members = { [sample.users[0].id]: owner, [sample.users[1].id]: await createStaff(server, owner) }
    const realId = {}

    const fleetSteps = sample.car_units.map((unit) => ({
      at: startOfDay(unit.added_on, ZONE),
      play: async () => {
        if (realId[unit.car_model_id]) {
          realId[unit.id] = (await ok(owner.post(`/cars/${realId[unit.car_model_id]}/units`, unit))).id
        } else {
          const car = await ok(owner.post('/cars', { ...where(sample.car_models, 'id', unit.car_model_id)[0], plates: [unit.plate] }))
          Object.assign(realId, { [unit.car_model_id]: car.id, [unit.id]: car.units[0].id })
        }
        for (const { first_day, last_day, reason } of where(sample.unit_blocks, 'car_unit_id', unit.id)) {
          await ok(owner.post(`/cars/${realId[unit.car_model_id]}/blocks`, { unit_id: realId[unit.id], from: first_day, to: last_day, reason }))
        }
      },
    }))
    const overrideSteps = sample.allotment_overrides.map(({ car_model_id, date, open_units }) => ({
      at: server.now() + 1,
      play: () => ok(owner.put(`/cars/${realId[car_model_id]}/allotment`, { from: date, to: date, open_units })),
    }))
    const bookingSteps = sample.booking_events.filter(({ by }) => by !== 'system').map(({ booking_id, kind, at, user_id }) => {
      const [row] = where(sample.bookings, 'id', booking_id)
      const act = (action, body) => ok(members[user_id].post(`/bookings/${row.id}/${action}`, body))
      const actAsRenter = (action) => ok(server.marketplace.post(`/marketplace/bookings/${row.id}/${action}`))
      const enterDirectly = async () => {
        const [{ display_name: name, phone }] = where(sample.renters, 'id', row.renter_id)
        const rental = { id: row.id, unit_id: realId[row.car_unit_id], with_driver: row.with_driver, customer: { name, phone } }
        const car = { id: realId[row.car_model_id] }
        const { renter_id } = await directBooking(members[user_id], car, row.start_at, row.end_at, rental)
        realId[row.renter_id] ??= renter_id
      }
      const plays = {
        requested: async () => {
          await ok(server.marketplace.put(`/marketplace/renters/${row.renter_id}`, where(sample.renters, 'id', row.renter_id)[0]))
          await ok(server.marketplace.post('/marketplace/bookings', { ...row, car_model_id: realId[row.car_model_id] }))
        },
        accepted: () => (row.source === 'direct' ? enterDirectly() : act('accept', { unit_id: realId[row.car_unit_id] })),
        rejected: () => act('reject', { reason: row.reject_reason }),
        cancelled: () => (user_id ? act('cancel', { reason: row.cancel_reason }) : actAsRenter(row.responded_at ? 'cancel' : 'withdraw')),
        picked_up: () => act('pickup', row),
        returned: () => act('return', row),
      }
      return { at: Date.parse(at), play: plays[kind] }
    })
    for (const { at, play } of [...fleetSteps, ...overrideSteps, ...bookingSteps].sort((a, b) => a.at - b.at)) {
      await server.setClock(at)
      await play()
    }

    const comparable = ({ business_id: _business, conversation_id: _conversation, handled_by: _member, waited_ms: _generated, ...row }) => Object.fromEntries(
      Object.entries({ ...row, state: row.state === 'expired' ? 'requested' : row.state }).filter(([, value]) => value != null).map(([column, value]) => [column, realId[value] ?? value]))
    expect((await server.sql('select * from bookings order by created_at')).map(comparable)).toEqual(sample.bookings.map(comparable))
    expect(where(sample.bookings, 'source', 'direct').length).toBeGreaterThan(5)
    expect(new Set(sample.bookings.map((row) => row.state)).size).toBeGreaterThanOrEqual(6)
    expect(sample.bookings.some((row) => Date.parse(row.returned_at) > Date.parse(row.end_at))).toBe(true)
    expect(sample.bookings.some((row) => Date.parse(row.start_at) > PLAN.now + DAY_MS)).toBe(true)
  }, 180_000)
})
