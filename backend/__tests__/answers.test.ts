// One booking is told the same way by every route, and answers are packed and labelled as browsers need.
import { bookingSchema } from '@rental/contract'
import { ok } from '../../testing/client'
import { createCar, createOwner, createRenter, requestBooking } from '../../testing/world'
import { march, serverForFile } from './support/suite'

const server = serverForFile()

const AWKWARD = 'a|b, "c"\x1f \\ {d} NULL'

it('answers each write with the booking as a list and its detail then show it', async () => {
  const owner = await createOwner(server)
  const [car, other] = [await createCar(owner, { units: 2 }), await createCar(owner, { model: AWKWARD, plates: ['B 5%20 É%'] })]
  const renter = await createRenter(server, { display_name: AWKWARD })
  const place = { delivery_lat: -6.123456789, delivery_lng: 0, delivery_address: AWKWARD, renter_note: AWKWARD }
  const { id } = await requestBooking(server, car, march(3, '09:30'), march(6), { renter_id: renter.id, ...place })
  const atRisk = []
  const write = async (action, body) => {
    const answer = await ok(owner.post(`/bookings/${id}/${action}`, body))
    expect((await ok(owner.get('/bookings'))).items).toEqual([answer])
    expect(bookingSchema.parse(await ok(owner.get(`/bookings/${id}`)))).toEqual(answer)
    atRisk.push(answer.at_risk)
    return answer
  }

  expect(await write('accept', { unit_id: car.units[0].id })).toMatchObject(place)
  await write('pickup', { odometer_out: 0 })
  await ok(owner.post(`/cars/${car.id}/blocks`, { unit_id: car.units[0].id, from: '2027-03-05', to: '2027-03-05' }))
  await write('undo', { state: 'picked_up' })
  await write('unit', { unit_id: car.units[1].id })
  await write('dates', { end_at: march(7) })
  await write('pickup', { odometer_out: 0 })
  const swapped = await write('swap', { unit_id: other.units[0].id, substitute: true, odometer_in: 5, odometer_out: 0 })
  expect([swapped.car.model, swapped.plate]).toEqual([AWKWARD, 'B 5%20 É%'])
  expect((await write('return', { odometer_in: 0, notes: AWKWARD })).notes).toBe(AWKWARD)
  expect(atRisk).toEqual([false, false, true, false, false, false, false, false])
})

it.each([[1, undefined], [60, 'gzip'], [500, 'gzip']])('sends a car of %i units whole, as %s', async (units, encoding) => {
  const owner = await createOwner(server)
  const { id } = await createCar(owner, { units })
  await ok(owner.post('/cars', { ...await ok(owner.get(`/cars/${id}`)), plates: Array.from({ length: units }, (_, n) => `D ${n + 1} A`) }))
  // Among other calls, a large answer is packed on another thread.
  const [packed] = await Promise.all([1, 2, 3].map(() => owner.get('/cars').set('Accept-Encoding', 'br, gzip').expect(200)))
  const plain = await owner.get('/cars').set('Accept-Encoding', 'identity').expect(200)
  expect([packed.headers['content-encoding'], plain.headers['content-encoding']]).toEqual([encoding, undefined])
  expect(packed.body).toEqual(plain.body)
  expect(plain.body.items.map((car) => car.units.length)).toEqual([units, units])
})

it('lets no browser run, frame or keep an answer of the API, also a refusal', async () => {
  const owner = await createOwner(server)
  for (const { headers } of [await owner.get('/me'), await server.anonymous.get('/me'), await owner.get('/stats/export')]) {
    expect(headers).toMatchObject({
      'content-security-policy': "default-src 'none';frame-ancestors 'none'",
      'x-content-type-options': 'nosniff',
      'strict-transport-security': expect.stringContaining('max-age'),
      'cache-control': 'no-store',
    })
    expect(headers).not.toHaveProperty('x-powered-by')
  }
})

it('lets a page of any origin read answers and refusals, and a cached file too', async () => {
  const owner = await createOwner(server)
  const fromPage = [owner.get('/me'), server.anonymous.get('/me')].map((call) => call.set('Origin', 'https://app.example'))
  for (const { headers } of await Promise.all([...fromPage, server.anonymous.get('/uploads/none.webp')])) {
    expect(headers).toMatchObject({ 'access-control-allow-origin': '*', 'access-control-expose-headers': expect.stringContaining('Date') })
  }
})

it('reads a body as UTF-8, and refuses other bytes and lone values without storing anything', async () => {
  const owner = await createOwner(server)
  const rename = (body) => fetch(`${server.url}/business`, { method: 'PATCH', headers: { Authorization: `Bearer ${owner.token}` }, body })
  expect((await rename(Buffer.from('\ufeff{"name": "Caf\u00e9 Rental"}'))).status).toBe(200)
  for (const body of [Buffer.from('{"name": "Andr\u00e9"}', 'latin1'), 'null', '"name"', ' ']) {
    expect(await (await rename(body)).json()).toMatchObject({ code: 'bad_request' })
  }
  expect((await ok(owner.get('/business'))).name).toBe('Caf\u00e9 Rental')
})
