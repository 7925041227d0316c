import fs from 'node:fs'
import path from 'node:path'
import { buffer } from 'node:stream/consumers'
import { gunzipSync, gzipSync } from 'node:zlib'
import { pack } from 'tar-stream'
import { createChat } from '../../testing/chat'
import { clientOf, ok } from '../../testing/client'
import { describeOnPostgres, onPostgres } from '../../testing/postgres'
import { refusal, sitesPerTest } from '../../testing/program'
import { projectPath } from '../../testing/server'
import { createCar, createOwner, PASSWORD, requestBooking } from '../../testing/world'
import { FORMATS } from '../src/database/migrate'
import { jsonEntry, readArchive, writeArchive } from '../src/setup/backup/archive'
import { march } from './support/suite'

const SLOW_MS = 240_000
const newSite = sitesPerTest()

/** A backup of the first format. Every later version must open it, so it is never made again. */
const fixture = () => projectPath('backend/__tests__/fixtures/backup-0001.tar.gz')

const succeeds = (words) => ({ code: 0, output: expect.stringContaining(words) })

const entriesOf = async (file) => {
  const entries = []
  for await (const entry of readArchive(file)) {
    entries.push(entry)
  }
  return entries
}

/** Each table's rows and each upload's bytes, in no particular order. */
const contentsOf = async (file) => (await entriesOf(file)).slice(1).flatMap(({ path, bytes }) => (path.startsWith('uploads/')
  ? [`${path} ${bytes.toString('base64')}`]
  : JSON.parse(bytes).map((row) => `${path.split('/')[1]} ${JSON.stringify(row)}`))).sort()

const backUp = async (site, name = 'copy.tar.gz') => {
  expect(await site.run(['backup', name])).toEqual(succeeds('Wrote'))
  return path.join(site.cwd, name)
}

const restore = async (site, file) => expect(await site.run(['restore', file])).toEqual(succeeds('Restored'))

describe('the first format', () => {
  it('has rows in every one of its tables', async () => {
    const [manifest, ...entries] = await entriesOf(fixture())
    const { format, tables } = JSON.parse(manifest.bytes)
    expect(format).toBe(FORMATS[0])
    expect(entries.flatMap((entry) => /^tables\/(\w+)/.exec(entry.path)?.[1] ?? [])).toEqual(Object.keys(tables))
  })

  it('opens, gives the figures that it gave then, and goes on from there', async () => {
    const site = await newSite()
    await restore(site, fixture())
    const server = await site.serve({}, march(8, '12:00'))
    const owner = clientOf(server.url, (await ok(server.anonymous.post('/auth/login', { email: 'owner@example.com', password: PASSWORD }))).token)

    expect(await ok(owner.get('/business'))).toMatchObject({ name: 'Sewa "Mobil" 🚗', status: 'active', account_no: '0012345678', lat: -6.2607, currency: 'IDR' })
    // Two days at 450,000 were returned, and three more are accepted, less the fee of 10%.
    expect(await ok(owner.get('/stats?from=2027-03-01&to=2027-03-31'))).toMatchObject({
      earnings: 810_000, upcoming_earnings: 1_215_000, acceptance_rate: 0.5, bookings_by_state: { returned: 1, accepted: 1, rejected: 1, expired: 1 },
    })
    const { items: [car] } = await ok(owner.get('/cars'))
    await owner.get(car.photos[0]).expect(200).expect('Content-Type', 'image/jpeg')
    const { days } = await ok(owner.get(`/cars/${car.id}/allotment?from=2027-03-09&to=2027-03-16`))
    expect(days.map((day) => day.free)).toEqual([3, 2, 2, 2, 2, 3, 1, 2])

    // What is added now sorts after what was restored.
    const added = await createCar(owner)
    expect((await ok(owner.get('/cars'))).items.map(({ id }) => id)).toEqual([car.id, added.id])
    const { items: [{ id }] } = await ok(owner.get('/conversations'))
    await ok(server.marketplace.post(`/marketplace/conversations/${id}/messages`, { client_id: 'new', text: 'Later' }))
    expect((await ok(owner.get(`/conversations/${id}/messages`))).items.map(({ text }) => text)).toEqual(['Later', 'Siap\\\n"ya"', 'Halo'])
    const booking = await requestBooking(server, car, march(11), march(12))
    expect((await ok(owner.post(`/bookings/${booking.id}/accept`))).state).toBe('accepted')
  }, SLOW_MS)
})

describe('a round trip', () => {
  it('keeps every row and file, from the embedded database up and back', async () => {
    const [first, second] = [await newSite({ postgres: false }), await newSite()]
    expect((await first.run(['seed', '--bookings', '1200'])).code).toBe(0)
    const server = await first.serve()
    await (await createChat(server)).say('Tab\t, quote \', 🚗')
    expect(await first.run(['backup', 'copy.tar.gz'])).toEqual(refusal('in use by another process'))
    await server.stop()
    fs.mkdirSync(path.join(first.dataDir, 'uploads'))
    fs.writeFileSync(path.join(first.dataDir, `uploads/${'a'.repeat(32)}.jpg`), Buffer.alloc(100_001, 7))

    const original = await backUp(first)
    expect(fs.statSync(original).mode & 0o777).toBe(0o600)
    expect(await first.run(['backup', 'copy.tar.gz'])).toEqual(refusal('exists already'))
    await restore(second, original)
    const contents = await contentsOf(original)
    expect(contents.filter((row) => /^(bookings |uploads\/)/.test(row))).toHaveLength(1202)
    expect(await contentsOf(await backUp(second))).toEqual(contents)
    expect(await second.run(['restore', fixture()])).toEqual(refusal('already has data'))

    if (second.databaseUrl) {
      const third = await newSite({ postgres: false })
      await restore(third, path.join(second.cwd, 'copy.tar.gz'))
      expect(await contentsOf(await backUp(third))).toEqual(contents)
    }
  }, SLOW_MS)

  it('does not begin where no server has been', async () => {
    const site = await newSite()
    expect(await site.run(['backup', 'copy.tar.gz'])).toEqual(refusal('nothing to back up'))
    expect(fs.readdirSync(site.cwd)).toEqual([])
  })
})

describeOnPostgres('on PostgreSQL', () => {
  it('restore leaves another program\'s tables alone', async () => {
    const site = await newSite()
    await onPostgres(site.databaseUrl, 'create table invoices (id int)')
    expect(await site.run(['restore', fixture()])).toEqual(refusal('another program'))
    expect(await onPostgres(site.databaseUrl, 'select from invoices union all select from bookings')).toEqual([])
  })

  it('a backup of a running server is one consistent snapshot', async () => {
    const [site, copy] = [await newSite(), await newSite()]
    const server = await site.serve()
    const car = await createCar(await createOwner(server))
    const request = () => requestBooking(server, car, march(10), march(12))
    await request()
    let busy = true
    const load = Promise.all([1, 2, 3].map(async () => {
      while (busy) {
        await request()
      }
    }))
    const file = await backUp(site).finally(() => (busy = false))
    await load
    const rows = await contentsOf(file)
    const counts = ['bookings', 'booking_events', 'conversations'].map((table) => rows.filter((row) => row.startsWith(`${table} `)).length)
    expect(new Set(counts).size).toBe(1)
    await restore(copy, file)
  }, SLOW_MS)
})

describe('restore', () => {
  it('refuses a bad archive, keeps none of it, and still takes a good one', async () => {
    const site = await newSite()
    const file = path.join(site.cwd, 'bad.tar.gz')
    const bytes = fs.readFileSync(fixture())
    const [first, ...rest] = await entriesOf(fixture())
    const manifest = JSON.parse(first.bytes)
    const raw = (content) => () => fs.writeFileSync(file, content)
    const packed = (...entries) => () => writeArchive(file, entries)
    const plus = (name) => packed(first, ...rest, jsonEntry(name, []))
    const linking = pack()
    linking.entry({ name: `uploads/${'b'.repeat(32)}.jpg`, type: 'symlink', linkname: '../secrets.json' })
    linking.finalize()
    const link = (await buffer(linking)).subarray(0, 512)
    const tar = gunzipSync(bytes)

    for (const [write, words] of [
      [() => undefined, 'cannot be read: ENOENT'],
      [raw('not an archive'), 'damaged'],
      [raw(bytes.subarray(0, -4)), 'damaged'],
      [raw(Buffer.concat([bytes.subarray(0, -8), Buffer.alloc(4), bytes.subarray(-4)])), 'damaged'],
      [raw(gzipSync(tar.subarray(0, tar.lastIndexOf('end.json')))), 'a part is missing'],
      [raw(gzipSync(Buffer.concat([link, tar]))), 'a link'],
      [packed(...rest), 'no manifest'],
      [packed(jsonEntry(first.path, { ...manifest, format: '9999-future' }), ...rest), 'newer version'],
      [packed(jsonEntry(first.path, { layout: 2 })), 'newer version'],
      [packed(jsonEntry(first.path, { ...manifest, tables: { ...manifest.tables, extra: ['id'] } }), ...rest), 'its tables'],
      [packed(first, ...rest.filter((entry) => !entry.path.startsWith('tables/renters/'))), 'database error 23503'],
      [plus('uploads/../../escaped'), 'a path that no backup has'],
      [plus(path.join(site.cwd, 'escaped')), 'a path that no backup has'],
      [plus('tables/kysely_migration/1.json'), 'a path that no backup has'],
    ]) {
      await write()
      expect(await site.run(['restore', file])).toEqual(refusal(words))
    }
    expect(fs.readdirSync(site.cwd).sort()).toEqual(['bad.tar.gz', 'data'])
    expect(fs.readdirSync(path.join(site.dataDir, 'uploads'))).toEqual([])
    await restore(site, fixture())
  }, SLOW_MS)
})
