// What people type and paste gives the same result as the clean value, or a message that names the cause.
import { randomUUID } from 'node:crypto'
import { PROBLEM_TEXTS } from '@rental/contract'
import sharp from 'sharp'
import { picture } from '../../testing/chat'
import { ok } from '../../testing/client'
import { CAR, createCar, createOwner, createRenter, newEmail, PASSWORD, signUp } from '../../testing/world'
import { march, serverForFile } from './support/suite'

const server = serverForFile()
let owner
beforeAll(async () => {
  owner = await createOwner(server)
})

it('a field error has a code beside its sentence', async () => {
  const { body } = await owner.post('/cars', { ...CAR, make: '\u200b', seats: 1, fuel: 'coal' }).expect(422)
  expect(body.field_codes).toEqual({ make: 'required', seats: 'seats', fuel: 'wrong_value', plates: 'required' })
  expect(body.fields).toEqual({
    make: 'Required', seats: 'Must be from 2 to 20', fuel: 'Not a valid value', plates: 'Required',
  })
})

it.each(['200B', '200E', '202A', '202B', '202C', '202D', '202E', '2066', 'FEFF'])(
  'U+%s around a code, an address, a phone or an account number is dropped',
  async (hex) => {
    const mark = String.fromCodePoint(parseInt(hex, 16))
    const marked = (text) => `${mark} ${text}${mark}`
    const email = newEmail()
    await ok(server.anonymous.post('/auth/code', { email: marked(email) }))
    await ok(server.anonymous.post('/auth/login', { email: marked(email), code: marked(server.lastCode(email)) }))
    const details = { phone: marked('+62 812\u20115550\u20111234'), account_no: marked('123\u2011456') }
    expect(await ok(owner.patch('/business', details)))
      .toMatchObject({ phone: '+62 812-5550-1234', account_no: '123-456' })
  },
)

it('free text keeps its joiners', async () => {
  const name = 'Sewa 👨\u200d👩\u200d👧 ٱل\u200cسيارة'
  expect((await ok(owner.patch('/business', { name }))).name).toBe(name)
})

it('an address with no dot still signs in', async () => {
  await signUp(server, 'dewi@gmail')
  await server.anonymous.post('/auth/login', { email: 'dewi@gmail', password: PASSWORD }).expect(200)
})

it.each([
  ['Jakarta  Selatan', ['Jakarta Selatan', 'jakarta-selatan'], 'Selatan'],
  ['Díli', ['Dili', 'DI\u0301LI', '\u200eDíli '], 'D%'],
])('the city %j is found as %j, and not as %j', async (city, spellings, other) => {
  const car = await createCar(await createOwner(server, { city }))
  const found = async (asked) => (await ok(server.marketplace.get('/marketplace/cars').query({ city: asked }))).items
  for (const spelling of spellings) {
    expect(await found(spelling)).toMatchObject([{ id: car.id, business: { city } }])
  }
  expect(await found(other)).toEqual([])
})

describe('a time', () => {
  let request
  beforeAll(async () => {
    const ids = { car_model_id: (await createCar(owner)).id, renter_id: (await createRenter(server)).id }
    request = (start_at) =>
      server.marketplace.post('/marketplace/bookings', { id: randomUUID(), ...ids, start_at, end_at: march(11) })
  })

  it.each([
    '2027-03-10T09:00+07:00', '2027-03-10T09:00:00+0700', '2027-03-10T09+07', '20270310T090000+0700', '20270310T0200Z',
    '2027-03-10 09:00:00 +0700', '2027-03-10t02:00:00z', '2027-03-10T09:00:00,000000+07:00',
    '2027-03-09T22:30\u221203:30',
  ])('is read from %s', async (start) => {
    expect((await ok(request(start))).start_at).toBe('2027-03-10T02:00:00.000Z')
  })

  it.each(['2027-03-10T09:00', '2027-03-10', '2027-02-30T09:00+07', '2027-03-10T09:60+07', '10/03/2027 09:00 +07'])(
    'is not guessed from %s',
    async (start) => {
      expect((await request(start).expect(422)).body.fields).toEqual({ start_at: PROBLEM_TEXTS.instant })
    },
  )
})

describe('a picture', () => {
  const storedPixel = async (bytes) => {
    const { url } = await ok(owner.post('/uploads').attach('file', bytes, 'photo'))
    return [...(await sharp((await server.anonymous.get(url)).body).raw().toBuffer()).subarray(0, 3)]
  }

  it('is taken though the JPEG decoder warns about it', async () => {
    const jpeg = await picture().jpeg().toBuffer()
    const scan = jpeg.indexOf(Buffer.from([0xff, 0xda]))
    const strayBytes = Buffer.concat([jpeg.subarray(0, scan), Buffer.from([1, 2, 3]), jpeg.subarray(scan)])
    // Some cameras write a wrong last coefficient in the scan's header, which a sequential JPEG does not use.
    const wrongHeader = Buffer.from(jpeg).fill(0, scan + 12, scan + 13)
    for (const quirky of [strayBytes, wrongHeader]) {
      await expect(sharp(quirky).raw().toBuffer()).rejects.toThrow()
      expect(await storedPixel(quirky)).toEqual(await storedPixel(jpeg))
    }
  })

  it.each(['png', 'webp'])('with a clear background, as %s, is stored on white', async (format) => {
    const clear = sharp({ create: { width: 8, height: 8, channels: 4, background: '#0000' } })
    expect(await storedPixel(await clear.toFormat(format).toBuffer())).toEqual([255, 255, 255])
  })
})
