// The real `serve` command on a real DATA_DIR, whose every byte is searched: with the embedded database that includes tables, indexes and WAL.
import fs from 'node:fs'
import path from 'node:path'
import { PGlite } from '@electric-sql/pglite'
import { btree_gist } from '@electric-sql/pglite/contrib/btree_gist'
import { pg_trgm } from '@electric-sql/pglite/contrib/pg_trgm'
import { dayOf } from '@rental/rules'
import pg from 'pg'
import sharp from 'sharp'
import { clientOf, ok } from '../../testing/client'
import { directBooking } from '../../testing/direct'
import { createDatabase, POSTGRES_URL } from '../../testing/postgres'
import { runProgram } from '../../testing/program'
import { KEYS, temporaryFolder } from '../../testing/server'
import { openSocket } from '../../testing/sockets'
import { BUSINESS, createCar, PASSWORD, requestBooking, returnedBooking } from '../../testing/world'

const OWNER = {
  // Long enough for a mail's header to fold.
  email: 'dewi.anggraini.kusumawardhani.pemilik.usaha.sewa.mobil.denpasar@example.com',
  name: 'Sewa Mobil Dewi Anggraini',
  address: 'Jl. Tukad Badung 41',
  phone: '+62 811 7345 9921',
  bank_name: 'Bank Sinar Harapan',
  account_no: '7730 4418 2265',
}
const FORMER_PHONE = '+62 811 2200 4417'
const CUSTOMER = { name: 'Ketut Suardana', phone: '0813 6620 7754' }
const CUSTOMER_AS_SEARCHED = ['ketutsuardana', '81366207754']
const STAFF_EMAIL = 'ana@example.com'
const BYSTANDER = { ...BUSINESS, email: 'wayan@example.com', account_no: '1188 5520 3094' }
const NAMESAKE_EMAIL = `di${STAFF_EMAIL}`

const dataDir = temporaryFolder()
let database
let program
let server

const start = async () => {
  program = runProgram(['serve'], { cwd: dataDir, env: { ...KEYS, DATA_DIR: dataDir, DATABASE_URL: database?.url } })
  const url = await program.prints(/Listening on (\S+)/)
  server = { url, now: Date.now, anonymous: clientOf(url), admin: clientOf(url, KEYS.ADMIN_KEY), marketplace: clientOf(url, KEYS.MARKETPLACE_KEY) }
}

const AS_THE_SERVER_OPENS_IT = { extensions: { btree_gist, pg_trgm }, startParams: [...PGlite.defaultStartParams, '-c', 'wal_recycle=off'] }

/** Stops the server, runs a statement on its database, and starts it again. */
const whileDown = async (statement) => {
  await program.stop()
  const client = database ? new pg.Client(database.url) : await PGlite.create(path.join(dataDir, 'database'), AS_THE_SERVER_OPENS_IT)
  await client.connect?.()
  const { rows } = await client.query(statement)
  await (database ? client.end() : client.close())
  await start()
  return rows
}

const EVERY_ROW = `
  select query_to_xml(format('select * from %I', tablename), false, false, '')::text as text from pg_tables where schemaname = 'public'
  union all select concat(most_common_vals, histogram_bounds) from pg_stats where schemaname = 'public'`

const filesIn = (folder) => fs.readdirSync(folder, { recursive: true }).map((name) => path.join(folder, name)).filter((file) => fs.statSync(file).isFile())

/** Each of the texts that is still on disk, with its file. */
const onDisk = (texts) => filesIn(dataDir).flatMap((file) => {
  const bytes = fs.readFileSync(file)
  return texts.filter((text) => bytes.includes(text)).map((text) => [text, path.relative(dataDir, file)])
})

const mails = () => filesIn(path.join(dataDir, 'outbox')).filter((file) => file.endsWith('.eml')).sort().map((file) => fs.readFileSync(file, 'utf8'))

const signUp = async (email) => {
  await ok(server.anonymous.post('/auth/code', { email }))
  const [, code] = /^Subject: (\d{6})/m.exec(mails().findLast((mail) => mail.includes(email) && /^Subject: \d/m.test(mail)))
  return clientOf(server.url, (await ok(server.anonymous.post('/auth/login', { email, code, new_password: PASSWORD }))).token)
}

const openBusiness = async ({ email, ...details }) => {
  const owner = await signUp(email)
  const { id } = await ok(owner.post('/business', { ...BUSINESS, ...details }))
  await ok(server.admin.patch(`/admin/businesses/${id}`, { status: 'active' }))
  return owner
}

/** Uploads a photo and types `text` wherever a business can type. Gives the photo's address. */
const useEverything = async (owner, text, customer) => {
  const image = await sharp({ create: { width: 8, height: 8, channels: 3, background: 'red' } }).png().toBuffer()
  const { url } = await ok(owner.post('/uploads').attach('file', image, 'car.png'))
  const car = await createCar(owner, { photos: [url] })
  const booking = await returnedBooking(server, owner, car, { notes: text })
  await ok(owner.post('/reviews', { booking_id: booking.id, rating: 4, note: text }))
  for (const action of ['reject', 'cancel']) {
    const { id } = await requestBooking(server, car, booking.start_at, booking.end_at)
    await (action === 'cancel' && ok(owner.post(`/bookings/${id}/accept`, {})))
    await ok(owner.post(`/bookings/${id}/${action}`, { reason: text }))
  }
  const direct = await directBooking(owner, await createCar(owner), booking.start_at, booking.end_at, { customer, notes: text })
  await ok(owner.post(`/bookings/${direct.id}/cancel`))
  const day = dayOf(Date.now() + 5 * 86_400_000, 'Asia/Jakarta')
  for (const open_units of [0, 1]) {
    await ok(owner.put(`/cars/${car.id}/allotment`, { from: day, to: day, open_units, note: text }))
  }
  await ok(owner.post(`/cars/${car.id}/blocks`, { unit_id: car.units[0].id, from: day, to: day, note: text }))
  const socket = await openSocket(server, owner.token)
  expect(await socket.ask('message:send', { chat_channel_id: booking.conversation_id, client_id: 'first', text })).toMatchObject({ ok: true })
  socket.disconnect()
  return url
}

const requests = {}
const photos = {}
const complete = (request) => server.admin.post(`/admin/deletion-requests/${request.id}/complete`)

const expectGone = async (texts, kept) => {
  expect(onDisk(texts)).toEqual([])
  const rows = (await whileDown(EVERY_ROW)).map((row) => row.text).join()
  expect([...texts, ...kept].filter((text) => rows.includes(text))).toEqual(kept)
  expect(onDisk(texts)).toEqual([])
}

beforeAll(async () => {
  database = POSTGRES_URL ? await createDatabase() : undefined
  await start()
  const bystander = await openBusiness(BYSTANDER)
  photos.kept = await useEverything(bystander, 'Keys are at the desk', { name: 'Nyoman Tetap' })
  const owner = await openBusiness({ ...OWNER, phone: FORMER_PHONE, lat: -8.70512, lng: 115.17834 })
  await ok(owner.patch('/business', { phone: OWNER.phone }))
  photos.erased = await useEverything(owner, `Call ${OWNER.phone}, write to ${OWNER.email} or pay into ${OWNER.account_no}`, CUSTOMER)
  await ok(owner.post('/staff/invite', { email: 'new.colleague@example.com' }))
  for (const email of [OWNER.email, STAFF_EMAIL]) {
    await ok(bystander.post('/staff/invite', { email }))
  }
  const staff = await signUp(STAFF_EMAIL)
  await ok(staff.post(`/invitations/${(await ok(staff.get('/invitations'))).items[0].id}/accept`))
  await returnedBooking(server, staff, await createCar(bystander))
  for (const [name, user, email] of [['staff', staff, STAFF_EMAIL], ['owner', owner, OWNER.email]]) {
    await ok(user.post('/devices', { token: `push-token-of-${name}` }))
    await ok(server.anonymous.post('/auth/code', { email }))
    requests[name] = await ok(user.post('/deletion-requests'))
  }
  await whileDown('vacuum analyze')
}, 300_000)

afterAll(async () => {
  await program.stop()
  await database?.drop()
  fs.rmSync(dataDir, { recursive: true, force: true })
})

describe('a completed deletion', () => {
  it('leaves nothing of a staff member', async () => {
    const texts = [STAFF_EMAIL, 'push-token-of-staff']
    expect(onDisk(texts)).not.toEqual([])
    await complete(requests.staff).expect(200)
    await expectGone(texts, [OWNER.email, BYSTANDER.email])
  }, 180_000)

  it('leaves nothing of an owner, though it was cut short twice', async () => {
    const texts = [...Object.values(OWNER), FORMER_PHONE, ...Object.values(CUSTOMER), ...CUSTOMER_AS_SEARCHED]
    if (!database) {
      expect(new Set(onDisk(texts).map(([text]) => text))).toEqual(new Set(texts))
    }
    // The first try fails after the files have gone, and the second after the rows.
    for (const [table, holds] of [['businesses', 'phone <> \'\''], ['deletion_requests', 'status <> \'done\'']]) {
      await whileDown(`alter table ${table} add constraint fault check (${holds}) not valid`)
      await complete(requests.owner).expect(500)
      expect((await ok(server.admin.get('/admin/deletion-requests'))).items).toContainEqual(expect.objectContaining({ id: requests.owner.id, status: 'received' }))
      await whileDown(`alter table ${table} drop constraint fault`)
    }
    expect((await complete(requests.owner).expect(200)).body.status).toBe('done')

    await expectGone([...texts, 'push-token-of-owner', '115.17834'], [BYSTANDER.email, BYSTANDER.account_no, 'Keys are at the desk', 'Nyoman Tetap'])
    await server.anonymous.get(photos.erased).expect(404)
    await server.anonymous.get(photos.kept).expect(200)
  }, 300_000)

  it('spares the mails of an address that only ends like the erased one', async () => {
    await signUp(NAMESAKE_EMAIL)
    await complete(await ok((await signUp(STAFF_EMAIL)).post('/deletion-requests'))).expect(200)
    expect(mails().filter((mail) => mail.includes(STAFF_EMAIL))).toEqual([expect.stringContaining(`To: ${NAMESAKE_EMAIL}`)])
  })
})
