import { Kysely, PostgresDialect } from 'kysely'
import { ok } from '../../testing/client'
import { completedBooking, createCar, createOwner, createRenter } from '../../testing/world'
import { MOST_ROWS_SHARED } from '../src/controllers/statistics/earningsWorkbook'
import { returnedRentals } from '../src/models/statistics/returnedRentals'
import { csvRows, fetchWorkbook, workbookRows } from './support/exports'
import { march, serverForFile } from './support/suite'

const MARCH = 'from=2027-03-01&to=2027-03-31'

const server = serverForFile({ env: { CURRENCY: 'EUR', CURRENCY_DECIMALS: '2' } })
let owner
let car
beforeEach(async () => {
  owner = await createOwner(server)
  car = await createCar(owner, { daily_price: 50_005, plates: ['B 1234 XY'] })
})

const rows = (query = MARCH) => csvRows(owner, query)

const rentOn = async (day, display_name = 'Sari Wulandari', model = car) => completedBooking(
  server, owner, model, march(day, '00:30'), march(day, '06:00'), { renter_id: (await createRenter(server, { display_name })).id },
)

/** Adds copies of a returned booking, each with a total of its own. */
const multiply = async ({ id }, copies) => {
  const [{ id: _id, total: _total, waited_ms: _generated, ...copied }] = await server.sql('select * from bookings where id = $1', [id])
  const columns = Object.keys(copied).join()
  await server.sql(`insert into bookings (id, total, ${columns})
    select gen_random_uuid(), total + n, ${columns} from bookings, generate_series(1, ${copies}) n where id = $1`, [id])
}

/** The server's database, on either engine, for calling a model from here. */
const serverDatabase = () => {
  const connection = { query: async (text, values) => ({ rows: await server.sql(text, values) }), release: () => {} }
  return new Kysely({ dialect: new PostgresDialect({ pool: { connect: async () => connection, end: async () => {} } }) })
}

describe('GET /stats/export', () => {
  it('is a named UTF-8 file with a header, even when nothing was returned', async () => {
    const { headers, text } = await owner.get(`/stats/export?${MARCH}`).expect(200)

    expect(headers).toMatchObject({ 'content-type': 'text/csv; charset=utf-8', 'content-disposition': 'attachment; filename="earnings-2027-03-01-to-2027-03-31.csv"' })
    expect(text).toBe('\ufeffbooking_id,returned_at,start_at,end_at,renter,car,plate,billed_days,kilometres,currency,total,platform_fee,net,source,reference\r\n')
  })

  it('writes local times and plain amounts, for the model asked', async () => {
    const { id, reference } = await rentOn('10', 'Zoë "Ayu", S.E.\nJakarta')
    await rentOn('11', 'Budi', await createCar(owner))

    expect(await rows(`${MARCH}&car_model_id=${car.id}`)).toEqual([{
      booking_id: id, returned_at: '2027-03-10 06:00', start_at: '2027-03-10 00:30', end_at: '2027-03-10 06:00', renter: 'Zoë "Ayu", S.E.\nJakarta',
      car: 'Toyota Avanza', plate: 'B 1234 XY', billed_days: '1', kilometres: '200', currency: 'EUR', total: '500.05', platform_fee: '50.01', net: '450.04',
      source: 'marketplace', reference,
    }])
  })

  it('keeps as text a name that a spreadsheet would run', async () => {
    const names = ['=1+1', '+62 Sari', '-Budi', '@Ayu']
    for (const [index, name] of names.entries()) {
      await rentOn(`1${index}`, name)
    }

    expect((await rows()).map((row) => row.renter)).toEqual(names.map((name) => `'${name}`))
  })

  it('has each booking once across batches, with a net that sums to the earnings', async () => {
    await multiply(await rentOn('10'), 1100)
    await rentOn('11')
    const { earnings } = await ok(owner.get(`/stats?${MARCH}`))

    for (const exported of [await rows(), await workbookRows(owner, MARCH)]) {
      expect(exported).toHaveLength(1102)
      expect(new Set(exported.map((row) => row.booking_id)).size).toBe(1102)
      expect(exported.reduce((sum, row) => sum + Math.round(Number(row.net) * 100), 0)).toBe(earnings)
    }
  })

  it('neither repeats nor skips a return that is corrected while the file is read', async () => {
    const [first, middle, last] = [await rentOn('10'), await rentOn('11'), await rentOn('12')]
    await multiply(middle, 1100)
    const moveReturn = ({ id }, day) =>
      server.sql('update bookings set returned_at = $2, returned_on = $3 where id = $1', [id, march(day), `2027-03-${day}`])
    const scope = { db: serverDatabase(), businessId: owner.business_id }
    const { batches } = await returnedRentals(scope, { from: '2027-03-01', to: '2027-03-31' })

    const ids = []
    for await (const batch of batches) {
      ids.push(...batch.map((rental) => rental.id))
      await moveReturn(first, '20')
      await moveReturn(last, '05')
    }
    expect([ids.length, new Set(ids).size, ids[0], ids.at(-1)]).toEqual([1103, 1103, first.id, last.id])
  })
})

describe('GET /stats/export?format=xlsx', () => {
  it('is a named workbook, also with no rows', async () => {
    expect((await fetchWorkbook(owner, MARCH)).headers).toMatchObject({
      'content-type': 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
      'content-disposition': 'attachment; filename="earnings-2027-03-01-to-2027-03-31.xlsx"',
    })
    expect(await workbookRows(owner, MARCH)).toEqual([])
  })

  it('has the columns of the CSV file, with real dates and numbers', async () => {
    const { id, reference } = await rentOn('10')
    const [row] = await workbookRows(owner, MARCH)

    expect(Object.keys(row)).toEqual(Object.keys((await rows())[0]))
    expect(row).toMatchObject({
      booking_id: id, returned_at: new Date('2027-03-10T06:00Z'), start_at: new Date('2027-03-10T00:30Z'), plate: 'B 1234 XY',
      billed_days: 1, kilometres: 200, total: 500.05, platform_fee: 50.01, net: 450.04, source: 'marketplace', reference,
    })
  })

  it('has the same cells in a file that is too long for a table of shared text', async () => {
    const rental = await rentOn('10', '=1+1 <b>Zoë</b>')
    const [short] = await workbookRows(owner, MARCH)
    await multiply(rental, MOST_ROWS_SHARED)

    const long = await workbookRows(owner, MARCH)
    expect(long).toHaveLength(MOST_ROWS_SHARED + 1)
    expect(long.find((row) => row.booking_id === rental.id)).toEqual(short)
  })

  it('keeps any name as the text that it is', async () => {
    const names = ['=1+1', '0812', '1/2', '<b>Zoë</b> & "Ayu"', 'A_x0041_', 'B\uffff']
    for (const [index, name] of names.entries()) {
      await rentOn(`1${index}`, name)
    }

    expect((await workbookRows(owner, MARCH)).map((row) => row.renter)).toEqual(names)
  })
})
