// The embedded database has one connection and cannot show a race, so these need TEST_DATABASE_URL.
import { randomUUID } from 'node:crypto'
import { clientOf, ok } from '../../testing/client'
import { POSTGRES_URL } from '../../testing/postgres'
import { START, startTestServer } from '../../testing/server'
import { createCar, createOwner, createRenter, requestBooking } from '../../testing/world'
import { holdLocks, pauseWritesOf, untilWaiting, waitingCalls } from './support/locks'
import { eventually, HOUR, march, outcome, tally } from './support/suite'

const ROUNDS = 25
const times = (count, make) => Promise.all(Array.from({ length: count }, (_, index) => make(index)))

;(POSTGRES_URL ? describe : describe.skip)('two server processes on one PostgreSQL', () => {
  let first, second, here, there, renter_id
  beforeAll(async () => {
    first = await startTestServer()
    second = await startTestServer({ env: { DATABASE_URL: first.databaseUrl } })
    here = await createOwner(first)
    there = clientOf(second.url, here.token)
    renter_id = (await createRenter(first)).id
    await ok(here.patch('/me', { notifications: { request_emails: false } }))
  })
  afterEach(() => Promise.all([first.setClock(START), second.setClock(START)]))
  afterAll(async () => {
    await second.stop()
    await first.stop()
  })

  const either = (index) => (index % 2 ? here : there)
  const request = (car, start = march(10), end = march(12)) => requestBooking(first, car, start, end, { renter_id })
  const accept = ({ id }, member = here, body = {}) => outcome(member.post(`/bookings/${id}/accept`, body))
  const bookedWhenClosed = async (car) => (await ok(there.put(`/cars/${car.id}/allotment`, { from: '2027-03-11', to: '2027-03-11', open_units: 0 }))).days[0].booked
  const history = async ({ id }) => (await first.sql('select kind from booking_events where booking_id = $1 order by position', [id])).map((event) => event.kind)

  /** Races an accept against another call, on a new car each round, and checks each pair of outcomes. */
  const raceAccept = async (rival, serialOutcomes, beforeRace = async () => {}) => {
    for (let round = 0; round < ROUNDS; round += 1) {
      await second.setClock(START)
      const car = await createCar(here)
      const booking = await request(car)
      await beforeRace()
      expect(serialOutcomes).toContainEqual(await Promise.all([accept(booking), rival(car, booking)]))
    }
  }

  it('50 simultaneous accepts of one booking give one 200 and 49 409s', async () => {
    // Several rounds, since the first one is slowed by opening connections and may not race at all.
    for (let round = 0; round < 5; round += 1) {
      const booking = await request(await createCar(here, { units: 50 }))
      expect(tally(await times(50, (index) => accept(booking, either(index))))).toEqual({ 200: 1, already_handled: 49 })
      expect(await history(booking)).toEqual(['requested', 'accepted'])
    }
  })

  it('50 requests for 3 open units give exactly 3', async () => {
    // Each names a unit of its own, so only the lock, and not the exclusion constraint, can hold the count.
    const car = await createCar(here, { units: 50 })
    await ok(here.put(`/cars/${car.id}/allotment`, { from: '2027-03-11', to: '2027-03-11', open_units: 3 }))
    const bookings = await times(50, () => request(car))
    expect(tally(await times(50, (index) => accept(bookings[index], either(index), { unit_id: car.units[index].id })))).toEqual({ 200: 3, no_unit_free: 47 })
  })

  it('50 requests for 3 units give each unit to one', async () => {
    const car = await createCar(here, { units: 3 })
    const bookings = await times(50, () => request(car))
    expect(tally(await times(50, (index) => accept(bookings[index], either(index), { make_room: index % 3 === 0 })))).toEqual({ 200: 3, no_unit_free: 47 })
    expect((await ok(here.get(`/bookings?state=accepted&car_model_id=${car.id}`))).items.map((booking) => booking.plate).sort())
      .toEqual(car.units.map((unit) => unit.plate).sort())
  })

  it('an accept and a reject end as one of them', () => raceAccept(
    (_car, { id }) => outcome(there.post(`/bookings/${id}/reject`, { reason: 'No' })),
    [[200, 'already_handled'], ['already_handled', 200]],
  ))

  it('an accept is either seen by a closing override, or refused by it', () => raceAccept(
    bookedWhenClosed,
    [[200, 1], ['no_unit_free', 0]],
  ))

  it('an accept and its unit\'s retirement never both pass', () => raceAccept(
    (car) => outcome(there.patch(`/cars/${car.id}/units/${car.units[0].id}`, { status: 'retired' })),
    [[200, 'has_active_bookings'], ['no_unit_free', 200]],
  ))

  it('an accept and its car\'s deletion never both pass, even where the deleting process sees the request as expired', () => raceAccept(
    (car) => outcome(there.delete(`/cars/${car.id}`)),
    [[200, 'has_active_bookings'], ['no_unit_free', 204], ['already_handled', 204]],
    () => second.advanceClock(HOUR),
  ))

  it('a new request and its car\'s deletion never both pass', async () => {
    for (let round = 0; round < ROUNDS; round += 1) {
      const car = await createCar(here)
      const sent = first.marketplace.post('/marketplace/bookings', { id: randomUUID(), car_model_id: car.id, renter_id, start_at: march(10), end_at: march(12) })
      expect([[201, 'has_active_bookings'], ['not_found', 204]]).toContainEqual(await Promise.all([outcome(sent), outcome(there.delete(`/cars/${car.id}`))]))
    }
  })

  /** Keeps a holder's locks until a call waits for them and `meanwhile` is done. */
  const whileHeld = async (holder, start, meanwhile) => {
    const answers = start()
    await untilWaiting(second, 1).then(meanwhile).finally(holder.release)
    return answers
  }

  const whileHolding = async (statement, values, ...calls) => whileHeld(await holdLocks(first, statement, values), ...calls)

  const duringAccept = async (booking, meanwhile) =>
    whileHeld(await pauseWritesOf(first, here), () => accept(booking), meanwhile)

  it('a closing override waits for an accept that has passed its checks, and sees it', async () => {
    const car = await createCar(here)
    let closing
    let answered = false
    const answer = await duringAccept(await request(car), async () => {
      closing = bookedWhenClosed(car).finally(() => (answered = true))
      await eventually(async () => expect(answered || await waitingCalls(second) === 2).toBe(true))
    })
    expect([answer, await closing]).toEqual([200, 1])
  })

  it('an accept that waits for the lock past the hour is too late', async () => {
    const car = await createCar(here)
    const booking = await request(car)
    expect(await whileHolding('select from car_models where id = $1 for update', [car.id], () => accept(booking), () => first.advanceClock(HOUR))).toBe('already_handled')
  })

  it('an accept does not undo an expiry that is being recorded', async () => {
    const booking = await request(await createCar(here))
    expect(await whileHolding("update bookings set state = 'expired' where id = $1", [booking.id], () => accept(booking), () => {})).toBe('already_handled')
  })

  it('the other process\'s expiry job does not undo an accept in flight', async () => {
    const [answered, ignored] = await times(2, async () => request(await createCar(here)))
    const answer = await duringAccept(answered, async () => {
      await second.advanceClock(HOUR)
      await eventually(async () => expect(await history(ignored)).toEqual(['requested', 'expired']))
    })
    expect([answer, await history(answered)]).toEqual([200, ['requested', 'accepted']])
  })
})
