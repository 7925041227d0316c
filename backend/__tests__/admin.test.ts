import fs from 'node:fs'
import path from 'node:path'
import { ok } from '../../testing/client'
import { freePort } from '../../testing/network'
import { refusal, sitesPerTest } from '../../testing/program'
import { KEYS } from '../../testing/server'
import { createOwner } from '../../testing/world'
import { serverForFile } from './support/suite'

const server = serverForFile()
const newSite = sitesPerTest()
let site
beforeEach(async () => (site = await newSite({ postgres: false, env: { PORT: new URL(server.url).port } })))

const admin = (words, env?) => site.run(['admin', ...words], env)
const rows = async (...words) => {
  const { code, output } = await admin(words)
  expect(code).toBe(0)
  return output.trimEnd().split('\n').slice(1)
}

describe('the admin command', () => {
  it('lists, activates and suspends a business', async () => {
    const owner = await createOwner(server, { status: 'pending_review', name: 'Sewa Mobil Bali', account_no: '8830011223' })
    const id = owner.business_id
    expect(await rows('businesses', '--status', 'pending_review')).toEqual([`${id}  pending_review  2027-03-03  +62 21 555 0100  Jakarta  Sewa Mobil Bali`])
    expect(await rows('activate', ` ${id.toUpperCase()} `)).toEqual([expect.stringContaining(`${id}  active`)])
    expect((await ok(owner.get('/business'))).status).toBe('active')
    expect((await admin(['businesses', '--status', 'pending_review'])).output).toBe('No businesses.\n')
    await rows('suspend', id)
    expect((await ok(owner.get('/business'))).status).toBe('suspended')
  })

  it('follows pages', async () => {
    await server.sql(`insert into businesses (name, city, address, phone, status, time_zone, created_at)
      select 'Branch ' || n, 'Solo', '-', '-', 'active', 'Asia/Jakarta', '2027-01-01' from generate_series(1, 450) n`)
    const branches = (await rows('businesses')).filter((row) => row.includes('Branch'))
    expect([branches.length, new Set(branches).size]).toEqual([450, 450])
  })

  it('keeps users\' text from driving the terminal or forging a row', async () => {
    const { business_id } = await createOwner(server, { name: 'A\x1b[2J\x9b31m\x07\r\nforged\u202e' })
    expect(await rows('suspend', business_id)).toEqual([expect.stringMatching(/ A.\[2J.31m...forged.$/)])
    expect((await rows('businesses')).join('')).not.toMatch(/[\p{Cc}\u202e]/u)
  })

  it('lists and completes a deletion request', async () => {
    const owner = await createOwner(server)
    const { id } = await ok(owner.post('/deletion-requests'))
    expect(await rows('deletions')).toEqual([`${id}  received  2027-03-03  ${owner.email}`])
    expect(await rows('complete', id)).toEqual([expect.stringMatching(/ done .*\(erased\)$/)])
    expect(await server.sql('select id from users where email = $1', [owner.email])).toEqual([])
  })

  it('reads the key from the data folder, or with --demo from the demo\'s', async () => {
    fs.mkdirSync(path.join(site.cwd, 'demo-data'))
    fs.writeFileSync(path.join(site.cwd, 'demo-data/secrets.json'), JSON.stringify(KEYS))
    expect(await admin(['deletions'], { ADMIN_KEY: '' })).toEqual(refusal('add --demo'))
    expect((await admin(['deletions', '--demo'], { ADMIN_KEY: 'of-the-real-server' })).code).toBe(0)
    expect((await admin(['deletions'], { ADMIN_KEY: '', DATA_DIR: 'demo-data' })).code).toBe(0)
  })

  it('says what is wrong, and makes no file', async () => {
    expect(await admin(['businesses'], { ADMIN_KEY: '' })).toEqual(refusal('no admin key'))
    expect(await admin(['businesses'], { ADMIN_KEY: 'wrong' })).toEqual(refusal('refused the admin key'))
    expect(await admin(['businesses'], { PORT: await freePort() })).toEqual(refusal('No server answers'))
    expect(await admin(['activate', 'nothing'])).toEqual(refusal('Nothing has that id'))
    expect(await admin(['businesses', '--url', server.url.replace('http', 'ftp')])).toEqual(refusal('must start with https'))
    expect(fs.readdirSync(site.cwd)).toEqual([])
  })
})
