import { parse } from 'csv-parse/sync'
import { ok } from '../../testing/client'
import { completedBooking, createCar, createOwner, createRenter } from '../../testing/world'
import { march, serverForFile } from './support/suite'

const MARCH = 'from=2027-03-01&to=2027-03-31'

const server = serverForFile({ env: { CURRENCY: 'EUR', CURRENCY_DECIMALS: '2' } })
let owner
let car
beforeEach(async () => {
  owner = await createOwner(server)
  car = await createCar(owner, { daily_price: 50_005, plates: ['B 1234 XY'] })
})

const rows = async (query = MARCH) => parse((await owner.get(`/stats/export?${query}`).expect(200)).text, { bom: true, columns: true })

const rentOn = async (day, display_name = 'Sari Wulandari', model = car) => completedBooking(
  server, owner, model, march(day, '00:30'), march(day, '06:00'), { renter_id: (await createRenter(server, { display_name })).id },
)

describe('GET /stats/export', () => {
  it('is a named UTF-8 file with a header, even when nothing was returned', async () => {
    const { headers, text } = await owner.get(`/stats/export?${MARCH}`).expect(200)

    expect(headers).toMatchObject({ 'content-type': 'text/csv; charset=utf-8', 'content-disposition': 'attachment; filename="earnings-2027-03-01-to-2027-03-31.csv"' })
    expect(text).toBe('\ufeffbooking_id,returned_at,start_at,end_at,renter,car,plate,billed_days,kilometres,currency,total,platform_fee,net\r\n')
  })

  it('writes local times and plain amounts, for the model asked', async () => {
    const { id } = await rentOn('10', 'Zoë "Ayu", S.E.\nJakarta')
    await rentOn('11', 'Budi', await createCar(owner))

    expect(await rows(`${MARCH}&car_model_id=${car.id}`)).toEqual([{
      booking_id: id, returned_at: '2027-03-10 06:00', start_at: '2027-03-10 00:30', end_at: '2027-03-10 06:00', renter: 'Zoë "Ayu", S.E.\nJakarta',
      car: 'Toyota Avanza', plate: 'B 1234 XY', billed_days: '1', kilometres: '200', currency: 'EUR', total: '500.05', platform_fee: '50.01', net: '450.04',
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
    const { id } = await rentOn('10')
    const [{ id: _id, total: _total, waited_ms: _generated, ...copied }] = await server.sql('select * from bookings where id = $1', [id])
    const columns = Object.keys(copied).join()
    await server.sql(`insert into bookings (id, total, ${columns})
      select gen_random_uuid(), total + n, ${columns} from bookings, generate_series(1, 1100) n where id = $1`, [id])
    await rentOn('11')

    const exported = await rows()
    expect(exported).toHaveLength(1102)
    expect(new Set(exported.map((row) => row.booking_id)).size).toBe(1102)
    expect(exported.reduce((sum, row) => sum + Math.round(Number(row.net) * 100), 0)).toBe((await ok(owner.get(`/stats?${MARCH}`))).earnings)
  })
})
