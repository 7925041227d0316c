import { randomUUID } from 'node:crypto'
import { PROBLEM_TEXTS } from '@rental/contract'
import { ok } from '../../testing/client'
import { at, day } from '../../testing/days'
import { START } from '../../testing/server'
import { acceptedBooking, createCar, createOwner, createStaff, requestBooking, signInAgain } from '../../testing/world'
import { serverForFile } from './support/suite'

const server = serverForFile()

let owner, car, first, second
beforeEach(async () => {
  await server.setClock(START)
  owner = await createOwner(server)
  car = await createCar(owner, { units: 2 });
  [first, second] = car.units
})

const period = (from, to, more = {}) => ({ unit_id: first.id, from: day(from), to: to === null ? null : day(to), ...more })
const block = (...given) => owner.post(`/cars/${car.id}/blocks`, period(...given))
const preview = (...given) => owner.get(`/cars/${car.id}/block-preview`).query(period(...given))
const lift = ({ id }, user = owner) => user.delete(`/cars/${car.id}/blocks/${id}`)
const edit = ({ id }, changes) => owner.patch(`/cars/${car.id}/blocks/${id}`, changes)
const listed = async () => (await ok(owner.get(`/cars/${car.id}/blocks`))).blocks
const column = async (name, from, to) => (await ok(owner.get(`/cars/${car.id}/allotment?from=${day(from)}&to=${day(to)}`))).days.map((figures) => figures[name])
const book = (unit, from, to) => acceptedBooking(server, owner, car, at(from), at(to), { unit_id: unit.id })
const handOver = async (unit, to) => ok(owner.post(`/bookings/${(await book(unit, 0, to)).id}/pickup`, { odometer_out: 1 }))
const retire = (unit) => ok(owner.patch(`/cars/${car.id}/units/${unit.id}`, { status: 'retired' }))

describe('POST /cars/:id/blocks', () => {
  it('takes the unit out on both end days, and shows in the calendars that it meets', async () => {
    const { body } = await block(1, 2, { reason: 'repair', note: 'Clutch' }).expect(201)
    expect(body).toEqual({ id: expect.any(String), unit_id: first.id, plate: first.plate, from: day(1), to: day(2), reason: 'repair', note: 'Clutch' })
    expect(await column('free', 0, 3)).toEqual([2, 1, 1, 2])
    expect((await ok(owner.get(`/cars/${car.id}/allotment`))).blocks).toEqual([body])
    expect((await ok(owner.get(`/cars/${car.id}/allotment?from=${day(3)}`))).blocks).toEqual([])
  })

  it.each([null, undefined])('lasts until further notice with `to` %s', async (to) => {
    expect(await ok(block(0, null, { to }))).toMatchObject({ to: null, reason: 'service', note: null })
    expect(await column('open', 900, 900)).toEqual([1])
    expect((await ok(owner.get(`/cars/${car.id}`))).units[0].status).toBe('maintenance')
  })

  it('subtracts a unit once where two blocks overlap, and stores a repeated call once', async () => {
    const blocks = [await ok(block(1, 2)), await ok(block(2, 3))]
    expect(await ok(block(2, 3))).toEqual(blocks[1])
    expect(await listed()).toEqual(blocks)
    expect(await column('open', 1, 3)).toEqual([1, 1, 1])
  })

  it('does not subtract a unit twice while it is out with a renter, nor change those days once it is back', async () => {
    const booking = await handOver(first, 2)
    await ok(block(0, null))
    expect(await column('open', 0, 3)).toEqual([2, 2, 2, 1])
    expect(await column('free', 0, 3)).toEqual([1, 1, 1, 1])
    await server.setClock(at(2))
    await ok(owner.post(`/bookings/${booking.id}/return`, { odometer_in: 2 }))
    expect(await column('open', 0, 3)).toEqual([2, 2, 1, 1])
  })

  it('keeps Accept off that unit', async () => {
    await ok(block(2, 2))
    const { id } = await requestBooking(server, car, at(1), at(3))
    await owner.post(`/bookings/${id}/accept`, { unit_id: first.id }).expect(422)
    expect((await ok(owner.post(`/bookings/${id}/accept`, {}))).car_unit_id).toBe(second.id)
  })

  it.each([
    [{ from: day(-1) }, 'from', 'in_the_past'],
    [{ to: day(0) }, 'to', 'reversed_range'],
    [{ to: day(367) }, 'to', 'range_too_long'],
    [{ from: day(730), to: day(731) }, 'to', 'too_far_ahead'],
    [{ from: day(731), to: null }, 'from', 'too_far_ahead'],
    [{ to: '2027-13-01' }, 'to', 'date'],
    [{ unit_id: undefined }, 'unit_id', 'required'],
  ])('refuses %j under %s, as its preview does', async (fault, field, problem) => {
    for (const call of [block, preview]) {
      expect((await call(1, 2, fault).expect(422)).body.fields).toEqual({ [field]: PROBLEM_TEXTS[problem] })
    }
    expect(await listed()).toEqual([])
  })

  it('refuses an unknown reason, a retired unit and another model\'s unit', async () => {
    await block(1, 2, { reason: 'holiday' }).expect(422)
    await block(1, 2, { unit_id: (await createCar(owner)).units[0].id }).expect(404)
    await retire(first)
    expect((await block(1, 2).expect(422)).body.fields).toEqual({ unit_id: PROBLEM_TEXTS.unit_retired })
  })

  it('is open to staff, and to no other business', async () => {
    const [staff, stranger] = [await createStaff(server, owner), await createOwner(server)]
    const made = await ok(staff.post(`/cars/${car.id}/blocks`, period(1, 2)))
    await stranger.post(`/cars/${car.id}/blocks`, period(1, 2)).expect(404)
    for (const path of ['blocks', 'block-preview', 'timeline']) {
      await stranger.get(`/cars/${car.id}/${path}`).query(period(1, 2)).expect(404)
      await staff.get(`/cars/${car.id}/${path}`).query(period(1, 2)).expect(200)
    }
    await lift(made, stranger).expect(404)
    await lift(made, staff).expect(204)
  })
})

describe('GET /cars/:id/block-preview', () => {
  it('names what Home then shows at risk, the spare units and the short days, and saves nothing', async () => {
    const out = await handOver(first, 1)
    const [movable, stuck] = [await book(first, 2, 3), await book(first, 5, 6), await book(second, 6, 7)]
    expect(await ok(preview(1, null))).toMatchObject({
      at_risk: [{ id: movable.id, renter_name: 'Sari Wulandari', spare_plate: second.plate }, { id: stuck.id, spare_plate: second.plate }],
      still_out: [{ id: out.id }],
      short_days: [{ date: day(6), short: 1 }],
    })
    expect(await listed()).toEqual([])

    await acceptedBooking(server, owner, car, at(4), at(5, '12:00'), { unit_id: second.id })
    expect((await ok(preview(1, null))).at_risk.map(({ spare_plate }) => spare_plate)).toEqual([second.plate, null])
    await ok(block(1, null))
    expect((await ok(owner.get('/home'))).at_risk.map(({ id }) => id).sort()).toEqual([movable.id, stuck.id].sort())
  })

  it('leaves out bookings on other days, and no-shows', async () => {
    await acceptedBooking(server, owner, car, at(0), at(0, '12:00'), { unit_id: first.id })
    await book(first, 3, 4)
    await server.setClock(at(0, '13:00'))
    expect(await ok(preview(0, 2))).toEqual({ at_risk: [], still_out: [], short_days: [] })
  })
})

describe('GET /cars/:id/blocks', () => {
  it('lists those that have not ended, soonest first, without retired units', async () => {
    const [later] = [await ok(block(400, 401)), await ok(block(0, 0))]
    const sooner = await ok(block(1, null, { unit_id: second.id }))
    await server.setClock(at(1))
    expect(await listed()).toEqual([sooner, later])
    await retire(second)
    expect(await listed()).toEqual([later])
  })
})

describe('DELETE /cars/:id/blocks/:block_id', () => {
  it('removes a block that begins today or later, and only that one', async () => {
    const [today, kept] = [await ok(block(0, 1)), await ok(block(1, 1))]
    await lift(today).expect(204)
    expect(await listed()).toEqual([kept])
    await lift(today).expect(404)
  })

  it.each([5, null])('makes yesterday the last day of one that has begun (to: %s), and never moves it again', async (to) => {
    const begun = await ok(block(0, to))
    for (const offset of [2, 4]) {
      await server.setClock(at(offset))
      await lift(begun).expect(204)
      expect(await column('open', 0, 4)).toEqual([1, 1, 2, 2, 2])
    }
  })

  it('finds no block under another car or an unknown id', async () => {
    const { id } = await ok(block(1, 1))
    await owner.delete(`/cars/${(await createCar(owner)).id}/blocks/${id}`).expect(404)
    await lift({ id: randomUUID() }).expect(404)
    expect(await listed()).toHaveLength(1)
  })
})

describe('PATCH /cars/:id/blocks/:block_id', () => {
  const everyBlock = async () => (await ok(owner.get(`/cars/${car.id}/allotment?from=${day(0)}`))).blocks

  it('changes only what it names', async () => {
    const made = await ok(block(1, 2, { note: 'Clutch' }))
    expect(await ok(edit(made, {}))).toEqual(made)
    expect(await ok(edit(made, { to: day(3) }))).toEqual({ ...made, to: day(3) })
    expect(await ok(edit(made, { from: day(2), reason: 'repair' }))).toMatchObject({ to: day(3), note: 'Clutch' })
    expect(await column('open', 1, 4)).toEqual([2, 1, 1, 2])
    await ok(edit(made, { to: null, note: ' ' }))
    expect(await listed()).toEqual([{ ...made, from: day(2), to: null, reason: 'repair', note: null }])
  })

  it('keeps a block that has begun in one piece while only its end moves', async () => {
    const made = await ok(block(0, null))
    await server.setClock(at(400))
    owner = await signInAgain(server, owner)
    for (const from of [undefined, day(0), day(400)]) {
      expect(await ok(edit(made, { from, to: day(401) }))).toEqual({ ...made, to: day(401) })
    }
    expect(await everyBlock()).toEqual([{ ...made, to: day(401) }])
  })

  it.each([
    [{ reason: 'repair' }, 2, [1, 1, 1, 1, 1, 2]],
    [{ note: 'Gearbox' }, 2, [1, 1, 1, 1, 1, 2]],
    [{ from: day(4) }, 4, [1, 1, 2, 2, 1, 2]],
  ])('leaves the past days as a block of their own after %j, once', async (changes, from, open) => {
    const made = await ok(block(0, 4, { note: 'Oil' }))
    await server.setClock(at(2))
    const changed = await ok(edit(made, changes))
    expect(changed).toEqual({ ...made, ...changes, from: day(from) })
    expect(await ok(edit(made, changes))).toEqual(changed)
    expect(await everyBlock()).toEqual([{ ...made, id: expect.any(String), to: day(1) }, changed])
    expect(await column('open', 0, 5)).toEqual(open)
  })

  it('takes up a block that has ended from today, and leaves the days between open', async () => {
    const made = await ok(block(0, 0))
    await server.setClock(at(3))
    expect((await edit(made, { reason: 'repair' }).expect(422)).body.field_codes).toEqual({ to: 'in_the_past' })
    expect(await ok(edit(made, { to: day(4) }))).toMatchObject({ from: day(3), to: day(4) })
    expect(await column('open', 0, 5)).toEqual([1, 2, 2, 1, 1, 2])
  })

  it.each([
    [{ from: day(0) }, 'from', 'in_the_past'],
    [{ from: day(2) }, 'from', 'in_the_past'],
    [{ to: day(2) }, 'to', 'in_the_past'],
    [{ from: day(6) }, 'to', 'reversed_range'],
    [{ to: day(369) }, 'to', 'range_too_long'],
    [{ from: day(734), to: null }, 'from', 'too_far_ahead'],
    [{ from: null }, 'from', 'wrong_value'],
    [{ reason: 'holiday' }, 'reason', 'wrong_value'],
  ])('refuses %j under %s, and saves nothing', async (changes, field, problem) => {
    const made = await ok(block(1, 5))
    await server.setClock(at(3))
    expect((await edit(made, { note: 'New', ...changes }).expect(422)).body.field_codes).toEqual({ [field]: problem })
    expect(await everyBlock()).toEqual([made])
  })

  it('answers 404 before 422, and refuses a retired unit', async () => {
    const made = await ok(block(1, 2))
    await edit({ id: randomUUID() }, { to: 'soon' }).expect(404)
    await owner.patch(`/cars/${(await createCar(owner)).id}/blocks/${made.id}`, {}).expect(404)
    await preview(1, 2, { block_id: randomUUID(), to: 'soon' }).expect(404)
    await retire(first)
    expect((await edit(made, { to: day(3) }).expect(422)).body.field_codes).toEqual({ unit_id: 'unit_retired' })
  })

  it('is previewed in place of the old days, and then puts just those bookings at risk', async () => {
    const [freed, covered] = [await book(first, 1, 2), await book(first, 5, 6), await book(second, 6, 7)]
    const made = await ok(block(1, 2))
    const atRisk = async () => (await ok(owner.get('/home'))).at_risk.map(({ id }) => id)
    expect(await ok(preview(4, 6, { block_id: made.id }))).toMatchObject({
      at_risk: [{ id: covered.id }],
      short_days: [{ date: day(6), short: 1 }],
    })
    expect(await atRisk()).toEqual([freed.id])
    await ok(edit(made, { from: day(4), to: day(6) }))
    expect(await atRisk()).toEqual([covered.id])
  })
})

describe('GET /cars/:id/timeline', () => {
  const timeline = (query = '') => ok(owner.get(`/cars/${car.id}/timeline${query}`))

  it('has the live bookings and the blocks of the range, with what is overdue or at risk', async () => {
    const out = await handOver(first, 1)
    const [blocked, far, cancelled] = [await book(second, 4, 5), await book(second, 40, 41), await book(first, 6, 7)]
    await ok(owner.post(`/bookings/${cancelled.id}/cancel`))
    const made = await ok(block(5, 5, { unit_id: second.id }))
    await server.setClock(at(3))
    expect(await timeline()).toMatchObject({
      units: [{ id: first.id, plate: first.plate }, { id: second.id }],
      bookings: [{ id: out.id, unit_id: first.id, state: 'picked_up', overdue: true, at_risk: false }, { id: blocked.id, overdue: false, at_risk: true }],
      blocks: [made],
    })
    expect(await timeline(`?from=${day(33)}`)).toMatchObject({ bookings: [{ id: far.id }], blocks: [] })
  })

  it('has no row for a retired unit, and none at all for a deleted car', async () => {
    await retire(first)
    expect((await timeline()).units).toEqual([{ id: second.id, plate: second.plate, car_model_id: car.id }])
    await ok(owner.delete(`/cars/${car.id}`))
    await owner.get(`/cars/${car.id}/timeline`).expect(404)
  })
})
