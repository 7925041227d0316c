import { ok } from '../../testing/client'
import { createCar } from '../../testing/world'
import { march, outcome, serverForFile } from './support/suite'
import { openYard, refusalOf, utc } from './support/yard'

const server = serverForFile()

let yard
beforeEach(async () => {
  yard = await openYard(server)
})

describe('the choice of a unit', () => {
  it('passes over a unit that is overdue, and says why', async () => {
    await yard.out(march(3), march(4, '09:00'), 0)
    await server.setClock(march(4, '20:00'))
    const request = await yard.request(march(5, '08:00'), march(6))
    expect((await yard.read(request)).unit_options).toMatchObject([
      { id: yard.unit(1), caution: null },
      { id: yard.unit(0), caution: 'overdue', neighbour: { end_at: utc(march(4, '09:00')) } },
    ])
    expect((await ok(yard.act(request, 'accept'))).car_unit_id).toBe(yard.unit(1))
  })

  it('rescues a renter who waits for an overdue car, by moving a later booking', async () => {
    const waiting = await yard.accepted(march(5), march(9), 0)
    const later = await yard.accepted(march(8), march(10), 1)
    await yard.out(march(3), march(4), 0)
    await server.setClock(march(5, '09:30'))
    expect((await ok(yard.owner.get('/home'))).at_risk).toMatchObject([{ id: waiting.id }])
    expect(await yard.read(waiting)).toMatchObject({
      unit_due_at: utc(march(4)),
      unit_options: [],
      plan_unit: { id: yard.unit(1) },
      moves: [{ booking_id: later.id, to_unit_id: yard.unit(0), at_risk: false }],
    })
    expect(await ok(yard.act(waiting, 'unit', { make_room: true }))).toMatchObject({ car_unit_id: yard.unit(1), at_risk: false })
    expect((await yard.read(later)).car_unit_id).toBe(yard.unit(0))
    expect((await ok(yard.owner.get('/home'))).at_risk).toEqual([])
  })

  it('offers the plan first where it avoids a same-day changeover, and a plain accept still takes the unit', async () => {
    await yard.accepted(march(8), march(10), 0)
    await yard.accepted(march(12, '18:00'), march(14), 1)
    const request = await yard.request(march(10, '14:00'), march(12))
    const detail = await yard.read(request)
    expect(detail.unit_options.map((option) => option.caution)).toEqual(['tight', 'tight'])
    expect([detail.moves.length, detail.plan_unit.caution]).toEqual([1, null])
    expect((await ok(yard.act(request, 'accept'))).car_unit_id).toBe(detail.unit_options[0].id)
  })

  it('is the same for the marketplace\'s search: no unit is in service on both days', async () => {
    await yard.block(0, '2027-03-10')
    await yard.block(1, '2027-03-11')
    expect([await yard.isOffered(march(10), march(11)), await yard.isOffered(march(11), march(12))]).toEqual([false, true])
    expect(await outcome(yard.act(await yard.request(march(10), march(11)), 'accept', { make_room: true }))).toBe('no_unit_free')
  })

  it('says when only the whole-day rule refuses, which a turnaround then lifts', async () => {
    yard = await openYard(server, { units: 1 })
    await yard.accepted(march(8), march(10))
    const request = await yard.request(march(10, '14:00'), march(12))
    const changeovers = [{ plate: yard.car.units[0].plate, back_at: utc(march(10)) }]
    expect((await refusalOf(yard.act(request, 'accept'))).details).toMatchObject({ days: ['2027-03-10'], changeovers })
    expect((await yard.read(request)).obstacles).toMatchObject({ changeovers })
    await ok(yard.owner.patch('/business', { turnaround_minutes: 180 }))
    await ok(yard.act(request, 'accept'))
  })

  it('keeps the turnaround after a car that has just come back', async () => {
    yard = await openYard(server, { units: 1 })
    await ok(yard.owner.patch('/business', { turnaround_minutes: 180 }))
    const first = await yard.out(march(4), march(6))
    await server.setClock(march(5, '23:00'))
    await ok(yard.act(first, 'return', { odometer_in: 1100 }))
    await server.setClock(march(6, '00:30'))
    expect(await outcome(yard.act(await yard.request(march(6, '01:59'), march(7)), 'accept'))).toBe('no_unit_free')
    await ok(yard.act(await yard.request(march(6, '02:00'), march(7)), 'accept'))
  })
})

describe('a substitute', () => {
  let better, lesser
  beforeEach(async () => {
    yard = await openYard(server, { units: 1 })
    lesser = await createCar(yard.owner, { model: 'Agya', seats: 4, daily_price: 200_000 })
    better = await createCar(yard.owner, { model: 'Innova', daily_price: 600_000 })
  })
  const on = (car) => ({ unit_id: car.units[0].id, substitute: true })

  it('gives a request an upgrade at the agreed price, and nothing less', async () => {
    await yard.accepted(march(10), march(12))
    const request = await yard.request(march(10), march(12))
    expect((await ok(yard.owner.get(`/bookings/${request.id}/substitutes`))).items).toMatchObject([
      { id: better.units[0].id, plate: better.units[0].plate, car_model_id: better.id, upgrade: true },
      { car_model_id: lesser.id, upgrade: false },
    ])
    expect(await outcome(yard.act(request, 'accept', { unit_id: better.units[0].id }))).toBe('no_unit_free')
    expect((await refusalOf(yard.act(request, 'accept', on(lesser)))).field_codes).toEqual({ unit_id: 'not_an_upgrade' })
    expect(await ok(yard.act(request, 'accept', on(better))))
      .toMatchObject({ car_model_id: better.id, requested_car_model_id: yard.car.id, total: 600_000, car: { model: 'Innova' } })
    expect(await yard.free('2027-03-11', '2027-03-11', better.id)).toEqual([0])
  })

  it('obeys the other model\'s override for a request, but not for a booking that is already promised', async () => {
    await ok(yard.owner.put(`/cars/${better.id}/allotment`, { from: '2027-03-10', to: '2027-03-12', open_units: 0 }))
    const request = await yard.request(march(10), march(12))
    expect(await outcome(yard.act(request, 'accept', on(better)))).toBe('no_unit_free')
    await ok(yard.act(request, 'accept'))
    await ok(yard.act(request, 'unit', on(better)))
    expect(await yard.free('2027-03-11')).toEqual([1])
    expect(await ok(yard.act(request, 'unit', on(yard.car)))).toMatchObject({ car_model_id: yard.car.id, requested_car_model_id: yard.car.id })
  })

  it('may be a lesser car in mid-rental, whose model then earns', async () => {
    const booking = await yard.out(march(4), march(6))
    await server.setClock(march(5))
    await ok(yard.act(booking, 'swap', { ...on(lesser), odometer_in: 1100, odometer_out: 10 }))
    await ok(yard.act(booking, 'return', { odometer_in: 20 }))
    const { top_cars } = await ok(yard.owner.get('/stats?from=2027-03-01&to=2027-03-31'))
    expect(top_cars[0]).toMatchObject({ car_model_id: lesser.id, earnings: 540_000 })
  })

  it('is never another business\'s unit', async () => {
    const stranger = await openYard(server, { daily_price: 900_000 })
    const booking = await yard.accepted(march(10), march(12))
    expect(await outcome(yard.act(booking, 'unit', on(stranger.car)))).toBe('unit_unavailable')
  })
})

it('names the bookings that keep a unit or a car from being removed', async () => {
  const { id } = await yard.accepted(march(10), march(12), 0)
  const retire = yard.owner.patch(`/cars/${yard.car.id}/units/${yard.unit(0)}`, { status: 'retired' })
  for (const removal of [retire, yard.owner.delete(`/cars/${yard.car.id}`)]) {
    expect(await refusalOf(removal)).toMatchObject({ code: 'has_active_bookings', details: { booking_ids: [id] } })
  }
})

it('lists tomorrow\'s handovers on Home, and cuts only the handovers to the limit', async () => {
  yard = await openYard(server, { units: 5 })
  const dueBack = await yard.out(march(3), march(4, '12:00'))
  const [first] = [await yard.accepted(march(3, '12:00'), march(6)), await yard.accepted(march(3, '13:00'), march(6))]
  const [early, late] = [await yard.accepted(march(4, '00:00'), march(6)), await yard.accepted(march(4, '23:59'), march(6))]
  await Promise.all([yard.request(march(20), march(21)), yard.request(march(20), march(21))])
  expect((await ok(yard.owner.get('/home'))).tomorrow.map(({ id }) => id)).toEqual([early.id, dueBack.id, late.id])
  expect(await ok(yard.owner.get('/home?limit=1'))).toMatchObject({
    pickups: [{ id: first.id }], tomorrow: [{ id: early.id }], requests: [{}, {}], counts: { pickups: 2, returns: 0, tomorrow: 3 },
  })
})

it('naming a booking\'s own unit changes nothing, and is refused once that unit is blocked', async () => {
  const booking = await yard.accepted(march(10), march(12), 0)
  const stay = () => outcome(yard.act(booking, 'unit', { unit_id: yard.unit(0) }))
  expect(await stay()).toBe(200)
  await yard.block(0, '2027-03-11')
  expect(await stay()).toBe('unit_unavailable')
})

it('an old no-show gets no unit whose past rentals would leave it no turnaround', async () => {
  await ok(yard.owner.patch('/business', { turnaround_minutes: 180 }))
  const noShow = await yard.accepted(march(4, '13:00'), march(4, '18:00'), 0)
  const earlier = await yard.out(march(4, '08:00'), march(4, '12:00'), 1)
  await server.setClock(march(10))
  await ok(yard.act(earlier, 'return', { odometer_in: 1100, returned_at: march(4, '12:00') }))
  expect((await yard.read(noShow)).unit_options).toEqual([])
  expect(await outcome(yard.act(noShow, 'unit', { unit_id: yard.unit(1) }))).toBe('unit_unavailable')
})
