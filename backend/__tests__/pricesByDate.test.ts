import { randomUUID } from 'node:crypto'
import { ok } from '../../testing/client'
import { at, day } from '../../testing/days'
import { createCar, createOwner, createStaff } from '../../testing/world'
import { serverForFile } from './support/suite'

const server = serverForFile()

let owner, car
beforeEach(async () => {
  owner = await createOwner(server)
  car = await createCar(owner, { units: 3 })
})

const daysOf = async (from, to, { id } = car) =>
  (await ok(owner.get(`/cars/${id}/allotment?from=${day(from)}&to=${day(to)}`))).days
const column = async (name, ...range) => (await daysOf(...range)).map((figures) => figures[name])
const put = (from, to, edit, { id } = car) => owner.put(`/cars/${id}/allotment`, { from: day(from), to: day(to), ...edit })
const putFleet = (from, to, edit, user = owner) => user.put('/allotment', { from: day(from), to: day(to), ...edit })
const undo = ({ edit_id }) => owner.post(`/allotment/edits/${edit_id}/undo`)
const faults = async (request) => (await request.expect(422)).body.field_codes

const EVERYTHING = { open_units: 1, note: 'Lebaran', daily_price: 600_000, min_days: 3, handover: false }
const WITH_EVERYTHING = { override: 1, note: 'Lebaran', daily_price: 600_000, min_days: 3, handover: false }

describe('PUT /cars/:id/allotment', () => {
  it.each([
    [{ open_units: 2 }, { override: 2 }],
    [{ open_units: 'all' }, { override: null }],
    [{ open_units: null }, { override: null, note: null }],
    [{ note: 'Nyepi' }, { note: 'Nyepi' }],
    [{ note: '' }, { note: null }],
    [{ daily_price: 700_000 }, { daily_price: 700_000 }],
    [{ daily_price: null }, { daily_price: 450_000, price_override: null }],
    [{ price_percent: -10 }, { daily_price: 405_000 }],
    [{ min_days: null }, { min_days: 1 }],
    [{ min_days: 1 }, { min_days: 1 }],
    [{ handover: true }, { handover: true }],
  ])('%j changes only what it names, only on its days, and is undone', async (edit, changed) => {
    await ok(put(1, 3, EVERYTHING))
    const before = await daysOf(0, 4)
    const saved = await ok(put(2, 2, edit))
    expect(await daysOf(1, 3)).toMatchObject([WITH_EVERYTHING, { ...WITH_EVERYTHING, ...changed }, WITH_EVERYTHING])
    await undo(saved).expect(204)
    expect(await daysOf(0, 4)).toEqual(before)
  })

  it('keeps closed days closed when asked to, and still sets their price', async () => {
    await ok(put(4, 4, { open_units: 0 }))
    await ok(put(0, 6, { weekdays: [6, 7], open_units: 2, daily_price: 500_000, keep_closed: true }))
    expect(await column('open', 2, 5)).toEqual([3, 2, 0, 3])
    expect(await column('daily_price', 2, 5)).toEqual([450_000, 500_000, 500_000, 450_000])
  })

  it('takes single dates within its range', async () => {
    await ok(put(1, 4, { dates: [day(4), day(1)], min_days: 2 }))
    expect(await column('min_days', 1, 4)).toEqual([2, 1, 1, 2])
  })

  it('leaves a date\'s price alone when the model\'s own changes', async () => {
    await ok(put(1, 1, { price_percent: 10 }))
    await ok(owner.patch(`/cars/${car.id}`, { daily_price: 100_000 }))
    expect(await column('daily_price', 1, 2)).toEqual([495_000, 100_000])
  })

  it.each([
    [{ daily_price: 49_999 }, { daily_price: 'daily_price' }],
    [{ daily_price: 50_000_001 }, { daily_price: 'daily_price' }],
    [{ daily_price: 60_000.5 }, { daily_price: 'no_decimals' }],
    [{ daily_price: 60_000, price_percent: 5 }, { price_percent: 'price_or_percent' }],
    [{ min_days: 0 }, { min_days: 'min_days' }],
    [{ min_days: 31 }, { min_days: 'min_days' }],
    [{ handover: 'no' }, { handover: 'wrong_value' }],
    [{ dates: [day(3)] }, { dates: 'out_of_range' }],
  ])('refuses %j and saves nothing', async (edit, codes) => {
    const before = await daysOf(1, 2)
    expect(await faults(put(1, 2, { open_units: 0, ...edit }))).toEqual(codes)
    expect(await daysOf(1, 2)).toEqual(before)
  })
})

describe('PUT /allotment', () => {
  it('raises each model\'s own price, half up, and does not compound', async () => {
    const second = await createCar(owner, { daily_price: 333_335 })
    await ok(put(1, 1, { daily_price: 900_000, open_units: 0 }))
    await ok(putFleet(1, 2, { price_percent: 30, min_days: 3 }))
    await ok(putFleet(2, 3, { price_percent: 30 }))
    expect(await column('daily_price', 1, 4)).toEqual([585_000, 585_000, 585_000, 450_000])
    expect(await daysOf(2, 3, second)).toMatchObject([{ daily_price: 433_336, min_days: 3 }, { min_days: 1 }])
    expect(await column('open', 1, 2)).toEqual([0, 3])
  })

  it('edits only the named models, and one undo restores them all', async () => {
    const [second, third] = [await createCar(owner), await createCar(owner)]
    await ok(put(0, 9, { weekdays: [6, 7], ...EVERYTHING }))
    const before = await ok(owner.get('/allotment'))
    const edit = { car_model_ids: [car.id, second.id], open_units: 0, price_percent: null, handover: false }
    await ok(putFleet(2, 5, edit))
    const repeat = await ok(putFleet(2, 5, edit))
    expect(await daysOf(3, 3)).toMatchObject([{ open: 0, daily_price: 450_000, min_days: 3, note: 'Lebaran' }])
    expect(await daysOf(3, 3, second)).toMatchObject([{ open: 0, handover: false }])
    expect(await daysOf(3, 3, third)).toMatchObject([{ open: 1, handover: true }])
    await undo(repeat).expect(204)
    expect(await ok(owner.get('/allotment'))).toEqual(before)
  })

  it('undoes around a later edit of other days in the same run, and leaves the days that have passed', async () => {
    await ok(put(0, 5, { daily_price: 500_000 }))
    const edit = await ok(putFleet(0, 2, { price_percent: 100 }))
    await ok(put(4, 4, { daily_price: 700_000 }))
    await server.setClock(at(1))
    await undo(edit).expect(204)
    expect(await column('daily_price', 0, 5)).toEqual([900_000, 500_000, 500_000, 500_000, 700_000, 500_000])
  })

  it.each([
    [{ price_percent: -50 }, { price_percent: 'price_percent' }],
    [{ price_percent: 1e300 }, { price_percent: 'out_of_range' }],
    [{ open_units: 1 }, { open_units: 'wrong_value' }],
    [{ car_model_ids: [], min_days: 2 }, { car_model_ids: 'no_cars' }],
    [{}, { open_units: 'empty_edit' }],
  ])('refuses %j and changes no model', async (edit, codes) => {
    await createCar(owner, { daily_price: 99_998 })
    const before = await ok(owner.get('/allotment'))
    expect(await faults(putFleet(1, 2, edit))).toEqual(codes)
    expect(await ok(owner.get('/allotment'))).toEqual(before)
  })

  it('knows no model of another business, and is not for staff', async () => {
    const foreign = await createCar(await createOwner(server))
    for (const id of [foreign.id, randomUUID(), 'x']) {
      await putFleet(1, 2, { car_model_ids: [car.id, id], min_days: 99 }).expect(404)
    }
    await putFleet(1, 2, { min_days: 2 }, await createStaff(server, owner)).expect(403)
  })
})

it('undoes an edit that the first release stored', async () => {
  await ok(put(1, 2, { daily_price: 500_000, open_units: 0 }))
  const replaced = [{ car_model_id: car.id, date: day(1), open_units: 2, note: 'Wedding' }]
  const [{ id }] = await server.sql(
    `insert into allotment_edits (business_id, car_model_ids, dates, replaced, created_at)
    values ($1, $2, $3, $4, $5) returning id`,
    [owner.business_id, [car.id], [day(1), day(2)], JSON.stringify(replaced), at(0)],
  )
  await undo({ edit_id: id }).expect(204)
  expect(await daysOf(1, 2)).toMatchObject([{ override: 2, note: 'Wedding' }, { override: null, daily_price: 500_000 }])
})
