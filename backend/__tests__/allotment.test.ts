import { randomUUID } from 'node:crypto'
import { PROBLEM_TEXTS } from '@rental/contract'
import { ok } from '../../testing/client'
import { START } from '../../testing/server'
import { openSocket } from '../../testing/sockets'
import { until } from '../../testing/until'
import { acceptedBooking, createCar, createOwner, createStaff, requestBooking } from '../../testing/world'
import { at, day } from '../../testing/days'
import { serverForFile } from './support/suite'

const server = serverForFile()

let owner, car
beforeEach(async () => {
  await server.setClock(START)
  owner = await createOwner(server)
  car = await createCar(owner, { units: 3 })
})

const daysOf = async (from, to, { id } = car) => (await ok(owner.get(`/cars/${id}/allotment?from=${day(from)}&to=${day(to)}`))).days
const column = async (name, ...range) => (await daysOf(...range)).map((figures) => figures[name])
const put = (from, to, open_units, more = {}, { id } = car) => owner.put(`/cars/${id}/allotment`, { from: day(from), to: day(to), open_units, ...more })
const closeFleet = (from, to, more = {}) => owner.post('/allotment/close', { from: day(from), to: day(to), ...more })
const undo = ({ edit_id }, user = owner) => user.post(`/allotment/edits/${edit_id}/undo`)

const BAD_EDITS = [
  [{ from: day(-1) }, 'from', 'in_the_past'],
  [{ from: day(3), to: day(2) }, 'to', 'reversed_range'],
  [{ from: day(0), to: day(366) }, 'to', 'range_too_long'],
  [{ from: '1970-01-01', to: '2999-12-31' }, 'to', 'range_too_long'],
  [{ from: day(729), to: day(731) }, 'to', 'too_far_ahead'],
  [{ from: '2027-02-30' }, 'from', 'date'],
  [{ to: undefined }, 'to', 'required'],
  [{ weekdays: [1] }, 'weekdays', 'no_days'],
  [{ weekdays: [] }, 'weekdays', 'no_days'],
  [{ weekdays: [0] }, 'weekdays', 'out_of_range'],
  [{ note: 'x'.repeat(1001) }, 'note', 'too_long'],
]

describe('GET /cars/:id/allotment', () => {
  it('gives 30 days from today, which turns at the business\'s midnight', async () => {
    await server.setClock(at(1, '00:00'))
    const { days, blocks } = await ok(owner.get(`/cars/${car.id}/allotment`))
    expect(days.map(({ date }) => date)).toEqual(Array.from({ length: 30 }, (_, index) => day(index + 1)))
    expect(days[0]).toEqual({ date: day(1), in_service: 3, open: 3, booked: 0, free: 3, short: 0, override: null, note: null, requests: 0, daily_price: 450_000, min_days: 1, handover: true, price_override: null })
    expect(blocks).toEqual([])
  })

  it('counts bookings on each day that they touch, and requests apart until they expire', async () => {
    await acceptedBooking(server, owner, car, at(1), at(3, '00:00'))
    await requestBooking(server, car, at(2), at(3))
    await requestBooking(server, await createCar(owner), at(0), at(4))
    expect(await column('free', 0, 4)).toEqual([3, 2, 2, 3, 3])
    expect(await column('requests', 0, 4)).toEqual([0, 0, 1, 1, 0])
    await server.advanceClock(60 * 60_000)
    expect(await column('requests', 0, 4)).toEqual([0, 0, 0, 0, 0])
  })

  it('keeps an overdue car booked for today only', async () => {
    const { id } = await acceptedBooking(server, owner, car, at(0), at(1))
    await ok(owner.post(`/bookings/${id}/pickup`, { odometer_out: 1 }))
    await server.setClock(at(3))
    expect(await column('free', 3, 4)).toEqual([2, 3])
  })

  it.each([
    [`from=${day(2)}&to=${day(1)}`, { to: PROBLEM_TEXTS.reversed_range }],
    [`to=${day(-1)}`, { to: PROBLEM_TEXTS.reversed_range }],
    [`to=${day(366)}`, { to: PROBLEM_TEXTS.range_too_long }],
    ['from=tomorrow', { from: PROBLEM_TEXTS.date }],
  ])('refuses %s, like the other calendars', async (query, fields) => {
    for (const path of [`/cars/${car.id}/allotment`, `/cars/${car.id}/timeline`, '/allotment', '/timeline']) {
      expect((await owner.get(`${path}?${query}`).expect(422)).body.fields).toEqual(fields)
    }
  })

  it('serves staff and hidden cars, but no other business and no deleted car, whatever the range', async () => {
    await ok(owner.patch(`/cars/${car.id}`, { active: false }))
    const [staff, stranger] = [await createStaff(server, owner), await createOwner(server)]
    expect((await ok(staff.get(`/cars/${car.id}/allotment?to=${day(365)}`))).days).toHaveLength(366)
    await stranger.get(`/cars/${car.id}/allotment`).expect(404)
    await stranger.get(`/cars/${car.id}/allotment?from=x`).expect(404)
    await ok(owner.delete(`/cars/${car.id}`))
    await owner.get(`/cars/${car.id}/allotment`).expect(404)
  })
})

describe('PUT /cars/:id/allotment', () => {
  it('sets a number and a note, and answers with the range', async () => {
    const { days } = await ok(put(1, 1, 1, { note: ' Wedding ' }))
    expect(days).toMatchObject([{ date: day(1), open: 1, free: 1, override: 1, note: 'Wedding' }])
    expect(await column('free', 0, 2)).toEqual([3, 1, 3])
  })

  it('writes only the chosen weekdays', async () => {
    await ok(put(0, 6, 2))
    await ok(put(0, 6, 0, { weekdays: [6, 7] }))
    expect(await column('open', 0, 6)).toEqual([2, 2, 2, 0, 0, 2, 2])
  })

  it('clears the number and the note with null', async () => {
    await ok(put(1, 2, 0, { note: 'Holiday' }))
    await ok(put(2, 2, null, { note: 'Ignored' }))
    expect(await daysOf(1, 2)).toMatchObject([{ override: 0, note: 'Holiday' }, { open: 3, override: null, note: null }])
  })

  it('opens all in a way that covers a unit added later, where a number stays a limit', async () => {
    await ok(put(1, 2, 3))
    await ok(put(2, 2, 'all', { note: 'Long weekend' }))
    await ok(owner.post(`/cars/${car.id}/units`, { plate: 'B 4 NEW' }))
    expect(await daysOf(1, 2)).toMatchObject([{ open: 3, override: 3 }, { open: 4, override: null, note: 'Long weekend' }])
  })

  it('may go below what is booked: the bookings stay, the day is short and sales stop', async () => {
    const booking = await acceptedBooking(server, owner, car, at(1), at(1, '18:00'))
    const request = await requestBooking(server, car, at(1), at(1, '18:00'))
    expect((await ok(put(1, 1, 0))).days).toMatchObject([{ open: 0, booked: 1, free: 0, short: 1 }])
    expect((await ok(owner.get(`/bookings/${booking.id}`))).state).toBe('accepted')
    expect((await owner.post(`/bookings/${request.id}/accept`, {}).expect(422)).body.code).toBe('no_unit_free')
  })

  it('never counts for more than is in service, and does not count retired units', async () => {
    await ok(put(1, 1, 3))
    await ok(owner.patch(`/cars/${car.id}/units/${car.units[0].id}`, { status: 'retired' }))
    expect(await daysOf(1, 1)).toMatchObject([{ override: 3, open: 2 }])
    await put(1, 1, 3).expect(422)
  })

  it('takes 366 days up to the horizon', async () => {
    expect((await ok(put(365, 730, 1))).days.filter(({ open }) => open === 1)).toHaveLength(366)
  })

  it.each([
    ...BAD_EDITS,
    ...[4, -1, 1.5, '2', 1e30].map((open_units) => [{ open_units }, 'open_units', 'open_units']),
    [{ open_units: undefined }, 'open_units', 'empty_edit'],
  ])('refuses %j under %s and saves nothing', async (fault, field, problem) => {
    expect((await put(1, 2, 1, fault).expect(422)).body.fields).toEqual({ [field]: PROBLEM_TEXTS[problem] })
    expect(await server.sql('select 1 from allotment_overrides where car_model_id = $1', [car.id])).toEqual([])
  })

  it('is for the owner of that business only', async () => {
    const edit = { from: day(1), to: day(1), open_units: 0 }
    await (await createStaff(server, owner)).put(`/cars/${car.id}/allotment`, edit).expect(403)
    await (await createOwner(server)).put(`/cars/${car.id}/allotment`, edit).expect(404)
    expect(await column('open', 1, 1)).toEqual([3])
  })
})

describe('GET /allotment', () => {
  it('lists the models in the order added, hidden ones too, without deleted cars or retired plates', async () => {
    const [hidden, deleted] = [await createCar(owner, { model: 'Innova', units: 2 }), await createCar(owner)]
    await ok(owner.patch(`/cars/${hidden.id}`, { active: false }))
    await ok(owner.patch(`/cars/${hidden.id}/units/${hidden.units[0].id}`, { status: 'retired' }))
    await ok(owner.delete(`/cars/${deleted.id}`))
    await ok(put(1, 1, 1))
    const { cars } = await ok((await createStaff(server, owner)).get('/allotment'))
    expect(cars).toMatchObject([
      { car_model_id: car.id, active: true, days: await daysOf(0, 29) },
      { car_model_id: hidden.id, model: 'Innova', active: false, plates: [hidden.units[1].plate] },
    ])
    expect(await ok((await createOwner(server)).get('/allotment'))).toEqual({ cars: [] })
  })
})

describe('POST /allotment/close', () => {
  it('closes every model of this business on the chosen days', async () => {
    const second = await createCar(owner, { units: 2 })
    const stranger = await createOwner(server)
    await createCar(stranger)
    await ok(closeFleet(2, 5, { weekdays: [6, 7], note: 'Nyepi' }))
    expect(await column('open', 2, 5)).toEqual([3, 0, 0, 3])
    expect(await column('note', 2, 5, second)).toEqual([null, 'Nyepi', 'Nyepi', null])
    expect((await ok(stranger.get('/allotment'))).cars[0].days.every(({ open }) => open === 1)).toBe(true)
  })

  it.each(BAD_EDITS)('refuses %j under %s', async (fault, field, problem) => {
    expect((await closeFleet(1, 2, fault).expect(422)).body.fields).toEqual({ [field]: PROBLEM_TEXTS[problem] })
  })

  it('is not for staff', async () => {
    await (await createStaff(server, owner)).post('/allotment/close', { from: day(1), to: day(1) }).expect(403)
  })

  it('changes no model when the write fails for one', async () => {
    const second = await createCar(owner)
    await ok(put(1, 1, 2))
    await server.sql(`alter table allotment_overrides add constraint fault check (car_model_id <> '${second.id}')`)
    const { status } = await closeFleet(1, 2)
    await server.sql('alter table allotment_overrides drop constraint fault')
    expect(status).toBe(500)
    expect(await column('open', 1, 2)).toEqual([2, 3])
  })
})

describe('POST /allotment/edits/:id/undo', () => {
  it('restores each day\'s own number and note, once', async () => {
    await ok(put(1, 1, 1, { note: 'One' }))
    await ok(put(3, 3, 'all', { note: 'Three' }))
    const before = await daysOf(0, 4)
    for (const open_units of [0, null]) {
      const edit = await ok(put(0, 4, open_units, { note: 'Closed' }))
      await undo(edit).expect(204)
      expect(await daysOf(0, 4)).toEqual(before)
      await undo(edit).expect(409)
    }
  })

  it('restores 40 models over 366 days after the fleet was closed', async () => {
    for (let index = 1; index < 40; index += 1) {
      await ok(put(index, 365 - index, index % 2, { note: `Model ${index}` }, await createCar(owner)))
    }
    const year = () => ok(owner.get(`/allotment?to=${day(365)}`))
    const before = await year()
    const edit = await ok(closeFleet(0, 365, { note: 'Moving' }))
    expect((await year()).cars.flatMap(({ days }) => days).filter(({ open, note }) => open === 0 && note === 'Moving')).toHaveLength(40 * 366)
    await undo(edit).expect(204)
    expect(await year()).toEqual(before)
  }, 120_000)

  it('still restores the earlier days when the edit was sent twice', async () => {
    await ok(put(1, 2, 2))
    await ok(put(1, 2, 0, { note: 'Closed' }))
    await undo(await ok(put(1, 2, 0, { note: 'Closed' }))).expect(204)
    expect(await column('open', 1, 2)).toEqual([2, 2])
  })

  it('leaves a day that has passed as it was', async () => {
    await server.setClock(at(0, '23:59'))
    await ok(put(0, 1, 2))
    const edit = await ok(put(0, 1, 0))
    await server.setClock(at(1, '00:00'))
    await undo(edit).expect(204)
    expect(await column('open', 0, 1)).toEqual([0, 2])
  })

  it.each([[1], [0], [null]])('refuses after a later edit to %s on one of its days, until that one is undone', async (open_units) => {
    const edit = await ok(closeFleet(1, 3))
    const later = await ok(put(3, 4, open_units))
    const standing = await daysOf(1, 4)
    expect((await undo(edit).expect(409)).body.code).toBe('already_handled')
    expect(await daysOf(1, 4)).toEqual(standing)
    await undo(later).expect(204)
    await undo(edit).expect(204)
    expect(await column('open', 1, 4)).toEqual([3, 3, 3, 3])
  })

  it('is not held up by later edits of other days or models, and keeps them', async () => {
    const second = await createCar(owner)
    const edit = await ok(put(0, 6, 0, { weekdays: [6] }))
    await ok(put(2, 2, 1))
    await ok(put(3, 3, 0, {}, second))
    await undo(edit).expect(204)
    expect(await column('open', 2, 3)).toEqual([1, 3])
    expect(await column('open', 3, 3, second)).toEqual([0])
  })

  it('is for the owner of that business only', async () => {
    const edit = await ok(put(1, 1, 0))
    await undo(edit, await createStaff(server, owner)).expect(403)
    await undo(edit, await createOwner(server)).expect(404)
    await undo({ edit_id: randomUUID() }).expect(404)
    expect(await column('open', 1, 1)).toEqual([0])
  })
})

it('tells the business\'s open apps of each edit, close, undo and block', async () => {
  const second = await createCar(owner)
  const socket = await openSocket(server, (await createStaff(server, owner)).token)
  await ok(put(1, 1, 0))
  await ok(undo(await ok(closeFleet(2, 2))))
  const block = await ok(owner.post(`/cars/${car.id}/blocks`, { unit_id: car.units[0].id, from: day(1) }))
  await ok(owner.delete(`/cars/${car.id}/blocks/${block.id}`))
  const both = [car.id, second.id].sort()
  await until(() => expect(socket.heard('stock:changed').map((change) => change.car_model_ids)).toEqual([[car.id], both, both, [car.id], [car.id]]))
  socket.close()
})
