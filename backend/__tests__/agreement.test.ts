// Whatever has happened to a fleet, everything that shows or uses its stock tells the same story.
import { randomUUID } from 'node:crypto'
import fc from 'fast-check'
import { ok } from '../../testing/client'
import { at, day } from '../../testing/days'
import { START } from '../../testing/server'
import { createCar, createOwner, createRenter } from '../../testing/world'
import { outcome, serverForFile } from './support/suite'

const server = serverForFile()

const KINDS = ['book', 'book', 'book', 'handOver', 'override', 'override', 'closeFleet', 'undo', 'block', 'block', 'lift', 'addUnit', 'retire', 'cancel', 'nextDay']
const step = fc.record({ kind: fc.constantFrom(...KINDS), first: fc.nat(3), length: fc.nat(2), pick: fc.nat(11), probe: fc.tuple(fc.nat(3), fc.nat(2)) })

const play = async (steps, seen) => {
  await server.setClock(START)
  const city = randomUUID()
  const owner = await createOwner(server, { city })
  const [car, renter] = [await createCar(owner, { units: 2 }), await createRenter(server)]
  const path = `/cars/${car.id}`
  let today = 0
  let lastEdit

  const stay = (first, length) => ({ start_at: at(today + first, '09:30'), end_at: at(today + first + length, '18:00') })
  const request = (times) => server.marketplace.post('/marketplace/bookings', { id: randomUUID(), car_model_id: car.id, renter_id: renter.id, ...times })
  const accept = async (times) => {
    const { body } = await request(times)
    return body.id && (await owner.post(`/bookings/${body.id}/accept`, { make_room: true })).body
  }
  const oneOf = (items, pick) => items[pick % items.length]
  const unitAt = async (pick) => oneOf((await ok(owner.get(`${path}/timeline`))).units, pick)?.id

  // A step that the server refuses is part of the game.
  const actions = {
    book: ({ first, length }) => accept(stay(first, length)),
    handOver: async ({ length }) => owner.post(`/bookings/${(await accept(stay(0, length)))?.id}/pickup`, { odometer_out: 0 }),
    override: async ({ days, pick }) => (lastEdit = (await owner.put(`${path}/allotment`, { ...days, open_units: oneOf([0, 1, 1, 2, 'all', null], pick) })).body.edit_id),
    closeFleet: async ({ days }) => (lastEdit = (await ok(owner.post('/allotment/close', days))).edit_id),
    undo: () => owner.post(`/allotment/edits/${lastEdit}/undo`),
    block: async ({ days, pick }) => {
      const block = { unit_id: await unitAt(pick), ...days, ...pick > 8 && { to: null } }
      const atRisk = async () => (await ok(owner.get('/home'))).at_risk.map(({ id }) => id)
      const [before, { body: preview }] = [await atRisk(), await owner.get(`${path}/block-preview`).query(block)]
      await owner.post(`${path}/blocks`, block)
      expect(new Set(await atRisk())).toEqual(new Set([...before, ...preview.at_risk?.map(({ id }) => id) ?? []]))
    },
    lift: async ({ pick }) => owner.delete(`${path}/blocks/${oneOf((await ok(owner.get(`${path}/blocks`))).blocks, pick)?.id}`),
    addUnit: () => ok(owner.post(`${path}/units`, { plate: randomUUID().slice(0, 12) })),
    retire: async ({ pick }) => owner.patch(`${path}/units/${await unitAt(pick)}`, { status: 'retired' }),
    cancel: async ({ pick }) => owner.post(`/bookings/${oneOf((await ok(owner.get('/bookings?state=accepted'))).items, pick)?.id}/cancel`),
    nextDay: () => server.setClock(at(today += 1, '09:00')),
  }

  const pastOpen = [car.units.length]
  for (const { kind, first, length, pick, probe } of steps) {
    await actions[kind]({ first, length, pick, days: { from: day(today + first), to: day(today + first + length) } })

    const range = `?from=${day(0)}&to=${day(today + 6)}`
    const { days } = await ok(owner.get(`${path}/allotment${range}`))
    expect((await ok(owner.get(`/allotment${range}`))).cars[0].days).toEqual(days)
    expect((await ok(owner.get('/cars'))).items[0].free_today).toBe(days[today].free)
    expect(days.slice(0, today).map(({ open }) => open)).toEqual(pastOpen.slice(0, today))
    pastOpen[today] = days[today].open

    const times = stay(...probe)
    const asked = days.slice(today + probe[0], today + probe[0] + probe[1] + 1)
    const hasRoom = asked.every(({ free }) => free > 0)
    const { items: offered } = await ok(server.marketplace.get('/marketplace/cars').query({ city, ...times }))

    const { status, body: { id } } = await request(times)
    expect(status).toBe(asked.some(({ open }) => open === 0) ? 422 : 201)
    expect(offered.length).toBeLessThanOrEqual(Number(hasRoom))
    if (id) {
      const { unit_options, moves } = await ok(owner.get(`/bookings/${id}`))
      const answer = await outcome(owner.post(`/bookings/${id}/accept`, { make_room: true }))
      expect(answer).toBe(unit_options.length + moves.length > 0 ? 200 : 'no_unit_free')
      expect(offered).toHaveLength(Number(answer === 200))
      // Over several days, blocks and cars that are out can leave a free unit on each day and no way to join them.
      expect(hasRoom && asked.length > 1 ? [200, 'no_unit_free'] : [hasRoom ? 200 : 'no_unit_free']).toContain(answer)
      await ok(owner.post(`/bookings/${id}/${answer === 200 ? 'cancel' : 'reject'}`, { reason: 'Only a probe' }))
      seen.add(answer)
    }
    seen.add(status)
  }
}

it('the calendar, the overview, Fleet, the search and Accept agree, and no past day changes', async () => {
  const seen = new Set()
  await fc.assert(fc.asyncProperty(fc.array(step, { minLength: 14, maxLength: 14 }), (steps) => play(steps, seen)), { seed: 3, numRuns: 12, endOnFailure: true })
  expect(seen).toEqual(new Set([200, 201, 422, 'no_unit_free']))
}, 300_000)
