import { randomUUID } from 'node:crypto'
import { sql } from 'kysely'
import { ok } from '../../testing/client'
import { createDatabase, POSTGRES_URL } from '../../testing/postgres'
import { acceptedBooking, CAR, createCar, createOwner } from '../../testing/world'
import { connect } from '../src/database/connect'
import { openEmbedded } from '../src/database/embedded'
import { applyFormats, FORMATS } from '../src/database/migrate'
import { march, outcome, serverForFile, tally } from './support/suite'

const server = serverForFile()
let owner
beforeEach(async () => {
  owner = await createOwner(server)
})

const addUnit = (car, plate) => owner.post(`/cars/${car.id}/units`, { plate })
const editUnit = (car, changes) => owner.patch(`/cars/${car.id}/units/${car.units[0].id}`, changes)

describe('a new plate', () => {
  it.each(['B-1234-XY', 'B.1234.XY', 'b\u20111234\u2011xy', 'B,1234,XY'])('%j is B 1234 XY on every path', async (
    plate,
  ) => {
    await createCar(owner, { plates: ['B 1234 XY'] })
    const other = await createCar(owner)
    const calls = [owner.post('/cars', { ...CAR, plates: [plate] }), addUnit(other, plate), editUnit(other, { plate })]
    expect(tally(await Promise.all(calls.map(outcome)))).toEqual({ duplicate_plate: 3 })
  })

  it('goes to one of several calls that spell it differently at once', async () => {
    const cars = await Promise.all([1, 2, 3, 4].map(() => createCar(owner)))
    const answers = await Promise.all([
      addUnit(cars[0], 'B 7 X'), addUnit(cars[1], 'B-7-X'), editUnit(cars[2], { plate: 'b.7.x' }),
      editUnit(cars[3], { plate: 'B7X' }), owner.post('/cars', { ...CAR, plates: ['B/7/X'] }),
    ].map(outcome))
    expect(tally(answers).duplicate_plate).toBe(4)
  })

  it.each([
    ['-', 'plate'], ['D 2 AA, D 3 AA', 'one_plate'], ['D 2 AA D 3 AA', 'one_plate'], ['1\tB 1234 XY', 'one_plate'],
    ['1. B 1234 XY', 'one_plate'], ['No. Polisi', 'one_plate'],
  ])('%j is refused as %s', async (plate, problem) => {
    expect((await addUnit(await createCar(owner), plate).expect(422)).body.field_codes).toEqual({ plate: problem })
  })
})

describe('twins that the first release stored', () => {
  /** A car whose one unit is as the migration leaves it. */
  const storedCar = async (plate, key, twinNo) => {
    const car = await createCar(owner)
    const values = [plate, key, twinNo, car.id]
    await server.sql('update car_units set plate = $1, plate_key = $2, twin_no = $3 where car_model_id = $4', values)
    return car
  }
  const marked = async () => (await ok(owner.get('/cars'))).items
    .flatMap((car) => car.units).filter((unit) => unit.twin).map((unit) => unit.plate)

  let first, second
  beforeEach(async () => {
    [first, second] = [await storedCar('B 1 A', 'B1A', 0), await storedCar('B-1-A', 'B1A', 1)]
  })

  it('are marked across models, and can still be booked and edited', async () => {
    expect(await marked()).toEqual(['B 1 A', 'B-1-A'])
    expect((await ok(owner.get(`/cars/${second.id}`))).units).toMatchObject([{ twin: true }])
    expect(await acceptedBooking(server, owner, second, march(10), march(11))).toMatchObject({ plate: 'B-1-A' })
    expect(await ok(editUnit(second, { plate: 'B.1.A', status: 'maintenance' })))
      .toMatchObject({ plate: 'B.1.A', status: 'maintenance', twin: true })
  })

  it.each([{ plate: 'B 2 A' }, { status: 'retired' }])('lose their marks after %j, and get no new twin', async (
    change,
  ) => {
    await ok(editUnit(first, change))
    expect(await marked()).toEqual([])
    expect(await outcome(addUnit(first, 'B 1 A'))).toBe('duplicate_plate')
  })

  it('are guarded against a race like any other unit, once renamed', async () => {
    const answers = await Promise.all([editUnit(second, { plate: 'B 3 A' }), addUnit(first, 'B-3-A')].map(outcome))
    expect(tally(answers).duplicate_plate).toBe(1)
    await ok(editUnit(second, { plate: 'B 4 A' }))
    expect(await server.sql('select twin_no from car_units where id = $1', [second.units[0].id]))
      .toEqual([{ twin_no: 0 }])
  })

  it('do not include plates of punctuation alone, which stay editable', async () => {
    const [dash, dot] = [await storedCar('-', '', 0), await storedCar('.', '', 1)]
    expect(await marked()).toEqual(['B 1 A', 'B-1-A'])
    expect(await ok(editUnit(dash, { plate: '-', status: 'maintenance' }))).toMatchObject({ status: 'maintenance' })
    expect(await ok(editUnit(dot, { plate: 'D 5 E' }))).toMatchObject({ plate: 'D 5 E' })
  })
})

it('the migration keeps every unit, and numbers those that share a plate', async () => {
  const place = POSTGRES_URL && await createDatabase()
  const embedded = place ? undefined : await openEmbedded({})
  const db = embedded?.db ?? connect({ connectionString: place.url })
  try {
    await applyFormats(db, FORMATS.slice(0, 1))
    const [business, car] = [randomUUID(), randomUUID()]
    await sql`insert into businesses (id, name, city, address, phone, status, time_zone, created_at)
      values (${business}, '', '', '', '', 'active', 'UTC', now())`.execute(db)
    await sql`insert into car_models (id, business_id, make, model, year, transmission, seats, fuel, daily_price)
      values (${car}, ${business}, '', '', 2022, 'manual', 5, 'petrol', 50000)`.execute(db)
    const plates = ['B/1/A', 'B-1-A', 'B 1 A', 'b.1.a', '-', '..', 'TÖL-1', 'TOL 1']
    await db.insertInto('car_units').values(plates.map((plate, index) => ({
      business_id: business, car_model_id: car, plate, plate_key: plate.toUpperCase().replaceAll(' ', ''),
      added_on: '2027-01-01', retired_on: index === 0 ? '2027-02-01' : null,
    }))).execute()

    await db.transaction().execute((trx) => applyFormats(trx, FORMATS.slice(1)))
    const units = await db.selectFrom('car_units').select(['plate', 'plate_key', 'twin_no'])
      .orderBy('position').execute()
    expect(units.map(Object.values)).toEqual([
      ['B/1/A', 'B1A', 0], ['B-1-A', 'B1A', 0], ['B 1 A', 'B1A', 1], ['b.1.a', 'B1A', 2],
      ['-', '', 0], ['..', '', 1], ['TÖL-1', 'TÖL1', 0], ['TOL 1', 'TOL1', 0],
    ])
  } finally {
    await (embedded ? embedded.close() : db.destroy())
    await place?.drop()
  }
})
