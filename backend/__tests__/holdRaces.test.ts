// Two server processes want one unit. Each race is staged: the first call is stopped between its checks and its commit
// until the second has got as far as it can. The times clash by a rule, and never overlap, so that the database's own
// constraint cannot stand in for a missing lock.
import { randomUUID } from 'node:crypto'
import { clientOf, ok } from '../../testing/client'
import { describeOnPostgres } from '../../testing/postgres'
import { START, startTestServer } from '../../testing/server'
import { acceptedBooking, createCar, createStaff, requestBooking } from '../../testing/world'
import { holdLocks, pauseWritesOf, untilWaiting } from './support/locks'
import { march, outcome, tally } from './support/suite'
import { openYard } from './support/yard'

describeOnPostgres('two server processes on one PostgreSQL', () => {
  let first, second
  beforeAll(async () => {
    first = await startTestServer()
    second = await startTestServer({ env: { DATABASE_URL: first.databaseUrl } })
  })
  afterAll(async () => {
    await second.stop()
    await first.stop()
  })

  /** A call is a function of the client that sends it. */
  const post = (booking, action, body?) => (client) => client.post(`/bookings/${booking.id}/${action}`, body)

  const enter = (car, start_at, end_at) => (client) =>
    client.post('/bookings', { id: randomUUID(), car_model_id: car.id, start_at, end_at, customer: { name: 'Budi' } })

  const substitute = (booking, car) => post(booking, 'unit', { unit_id: car.units.at(-1).id, substitute: true })

  const swap = (booking, unit_id, more?) =>
    post(booking, 'swap', { unit_id, odometer_in: 1000, odometer_out: 0, ...more })

  /** Starts the calls in turn, at the two processes in turn, each once all before it wait. Then the holder lets go. */
  const race = async (holder, member, calls) => {
    const answers = []
    try {
      for (const [index, call] of calls.entries()) {
        answers.push(outcome(call(clientOf([first, second][index % 2].url, member.token))))
        await untilWaiting(first, index + 1)
      }
    } finally {
      await holder.release()
    }
    return Promise.all(answers)
  }

  const racePaused = async ({ owner }, calls) => race(await pauseWritesOf(first, owner), owner, calls)

  /** `stage` gives two calls, each with its refusal. Whichever comes first wins, and the other is refused. */
  const expectFirstWins = async (units, stage) => {
    for (const isReversed of [false, true]) {
      const yard = await openYard(first, { units })
      const rivals = await stage(yard)
      const [[winner], [loser, refusal]] = isReversed ? rivals.toReversed() : rivals
      expect(await racePaused(yard, [winner, loser])).toEqual([200, refusal])
    }
  }

  const accepting = async (car, start, end, body?) =>
    [post(await requestBooking(first, car, start, end), 'accept', body), 'no_unit_free']

  it('an undone return and an accept do not share a day', () => expectFirstWins(1, async (yard) => {
    const booking = await yard.out(START, march(5))
    await ok(yard.act(booking, 'return', { odometer_in: 1000 }))
    return [
      [post(booking, 'undo', { state: 'returned' }), 'unit_unavailable'],
      await accepting(yard.car, march(5, '14:00'), march(6)),
    ]
  }))

  it('a swap and an accept leave the unit its turnaround', () => expectFirstWins(2, async (yard) => {
    await ok(yard.owner.patch('/business', { turnaround_minutes: 180 }))
    return [
      [swap(await yard.out(START, march(5), 0), yard.unit(1)), 'unit_unavailable'],
      await accepting(yard.car, march(5, '11:00'), march(6), { unit_id: yard.unit(1) }),
    ]
  }))

  it.each([
    ['a request', 'no_unit_free', async (yard, upgrade) =>
      post(await yard.request(START, march(5)), 'accept', { unit_id: upgrade.units[0].id, substitute: true })],
    ['an accepted booking', 'unit_unavailable', async (yard, upgrade) =>
      substitute(await yard.accepted(START, march(5)), upgrade)],
    ['a car that is out', 'unit_unavailable', async (yard, upgrade) =>
      swap(await yard.out(START, march(5)), upgrade.units[0].id, { substitute: true })],
  ])('a substitute for %s and an accept on its new model do not share a day', (_name, refusal, substituting) =>
    expectFirstWins(1, async (yard) => {
      const upgrade = await createCar(yard.owner)
      return [[await substituting(yard, upgrade), refusal], await accepting(upgrade, march(5, '14:00'), march(6))]
    }))

  it('a correction and a pickup do not put one unit with two renters', () => expectFirstWins(1, async (yard) => {
    const earlier = await ok(enter(yard.car, march(2), march(2, '20:00'))(yard.owner))
    const next = await ok(enter(yard.car, march(3, '08:00'), march(4))(yard.owner))
    const readings = { odometer_out: 1000, odometer_in: 1100 }
    await ok(yard.correct(earlier, { picked_up_at: march(2), returned_at: march(2, '20:00'), ...readings }))
    const correction = (client) => client.patch(`/bookings/${earlier.id}/handover`, { returned_at: march(3, '08:45') })
    return [
      [correction, 'unit_unavailable'],
      [post(next, 'pickup', { picked_up_at: march(3, '08:30'), odometer_out: 1100 }), 'unit_unavailable'],
    ]
  }))

  /** A booking's pickup, and an accept that fits only by moving that booking from the second unit to the first. */
  const stagePickupAndPlan = async () => {
    const yard = await openYard(first, { units: 2 })
    const booking = await yard.accepted(START, march(4), 1)
    await yard.block(0, '2027-03-05')
    const [accept] = await accepting(yard.car, march(4, '08:00'), march(5), { make_room: true })
    return { yard, booking, accept, pickup: post(booking, 'pickup', { odometer_out: 0 }) }
  }

  it('a plan does not move a car that is being handed over', async () => {
    const { yard, booking, accept, pickup } = await stagePickupAndPlan()
    expect(await racePaused(yard, [pickup, accept])).toEqual([200, 'no_unit_free'])
    expect(await yard.read(booking)).toMatchObject({ state: 'picked_up', holds: [{ car_unit_id: yard.unit(1) }] })
  })

  it('an action that waited for a plan finds its booking on the unit that the plan gave it', async () => {
    const { yard, booking, accept, pickup } = await stagePickupAndPlan()
    expect(await racePaused(yard, [accept, pickup])).toEqual([200, 200])
    expect(await yard.read(booking)).toMatchObject({ car_unit_id: yard.unit(0), holds: [{ car_unit_id: yard.unit(0) }] })
  })

  it('of two answers to one request, the one that waited sees the other', async () => {
    const yard = await openYard(first, { units: 2 })
    const request = await yard.request(march(5), march(6))
    const answers = [post(request, 'accept'), post(request, 'reject', { reason: 'Full' })]
    expect(await racePaused(yard, answers)).toEqual([200, 'already_handled'])
  })

  // If each locked its own model first, the first call would get the held one, and then wait for the second's.
  it.each([0, 1])('two substitutes in opposite directions do not deadlock behind model %i', async (held) => {
    const { owner, car } = await openYard(first, { units: 2 })
    const cars = [car, await createCar(owner, { units: 2 })].sort((a, b) => a.id.localeCompare(b.id))
    const [here, there] = held === 0 ? cars : cars.toReversed()
    const booked = (model) => acceptedBooking(first, owner, model, march(10), march(12), { unit_id: model.units[0].id })
    const calls = [substitute(await booked(here), there), substitute(await booked(there), here)]
    const holder = await holdLocks(first, 'select from car_models where id = $1 for no key update', [here.id])
    expect(await race(holder, owner, calls)).toEqual([200, 200])
  })

  it('an action that waited for a substitute locks the booking\'s new model', async () => {
    const { owner, car } = await openYard(first, { units: 1 })
    const [other, staff] = [await createCar(owner), await createStaff(first, owner)]
    const booking = await ok(enter(car, march(10), march(11))(owner))
    const [accept] = await accepting(other, march(12, '14:00'), march(13))
    const [ownerPause, staffPause] = [await pauseWritesOf(first, owner), await pauseWritesOf(first, staff)]
    const answers = []
    try {
      answers.push(outcome(substitute(booking, other)(owner)))
      await untilWaiting(first, 1)
      answers.push(outcome(post(booking, 'dates', { end_at: march(12) })(clientOf(second.url, staff.token))))
      await untilWaiting(first, 2)
      await ownerPause.release()
      await untilWaiting(first, 1, staffPause)
      answers.push(outcome(accept(staff)))
      await untilWaiting(first, 2)
    } finally {
      await Promise.all([ownerPause.release(), staffPause.release()])
    }
    expect(await Promise.all(answers)).toEqual([200, 200, 'no_unit_free'])
  })

  // A process runs four writes of one business at once, so eight is all that can race.
  it.each([0, 1, 2, 3])('of accepts, direct bookings and extensions for one car, one wins (order %i)', async (turn) => {
    const yard = await openYard(first, { units: 1 })
    const [before, after] = [await yard.out(START, march(5)), await yard.accepted(march(12), march(13))]
    const { change } = await ok(yard.askChange(before, { end_at: march(10, '08:00') }))
    const hour = (from) => [march(10, `${from}:00`), march(10, `${from}:30`)]
    const accept = async (from) => (await accepting(yard.car, ...hour(from)))[0]
    const accepts = await Promise.all([10, 12, 14].map(accept))
    const calls = [
      post(before, `changes/${change.id}/accept`),
      post(after, 'dates', { start_at: march(10, '20:00') }),
      ...accepts.flatMap((call, index) => [call, enter(yard.car, ...hour(15 + index))]),
    ]
    const [winner, ...others] = await racePaused(yard, [...calls.slice(turn), ...calls.slice(0, turn)])
    expect([winner, tally(others)]).toEqual([[200, 200, 200, 201][turn], { no_unit_free: 7 }])
    expect((await ok(yard.owner.get(`/cars/${yard.car.id}/allotment?from=2027-03-10&to=2027-03-10`))).days)
      .toMatchObject([{ booked: 1, short: 0 }])
  })
})
