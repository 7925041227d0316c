// Installs the package outside the clone, and runs each of its commands there.
//   npm run test:package            what `npm pack` makes
//   npm run test:package -- --git   the last commit, from a git URL
import assert from 'node:assert/strict'
import { execFileSync, spawn } from 'node:child_process'
import { randomUUID } from 'node:crypto'
import { once } from 'node:events'
import fs from 'node:fs'
import os from 'node:os'
import path from 'node:path'
import { createInterface } from 'node:readline'
import { pathToFileURL } from 'node:url'

const root = process.cwd()
const folder = fs.mkdtempSync(path.join(os.tmpdir(), 'rental-package-'))
const command = path.join(folder, 'node_modules/.bin/car-rental-owner')
const options = (env) => ({ cwd: folder, env: { PATH: process.env.PATH, PORT: '0', ...env }, encoding: 'utf8', stdio: ['ignore', 'pipe', 'inherit'] })

const npm = (cwd, ...words) => execFileSync('npm', words, { ...options(), cwd, env: process.env })
const run = (words, env) => execFileSync(command, words, options(env))

/** Runs the check once the command has printed `ready`, and then expects it to stop cleanly. */
const serving = async (word, env, ready, check) => {
  const child = spawn(command, [word], options(env))
  const ended = once(child, 'close')
  try {
    let printed = ''
    for await (const line of createInterface(child.stdout)) {
      printed += `${line}\n`
      if (ready.test(line)) {
        break
      }
    }
    child.stdout.resume()
    await check(/http:\/\/127\.0\.0\.1:\d+/.exec(printed)?.[0] ?? assert.fail(`${word} did not start`), printed)
  } finally {
    child.kill()
  }
  assert.deepEqual(await ended, [0, null])
}

const get = async (url, type) => {
  const response = await fetch(url)
  assert.match(`${response.status} ${response.headers.get('Content-Type')}`, new RegExp(`^200 .*${type}`), url)
  return response.text()
}

const MARKETPLACE_KEY = randomUUID()

/** A request is accepted, picked up and returned, and its earnings show. */
const rentACar = async (url, password) => {
  const callAs = (token) => async (method, route, body) => {
    const headers = { Authorization: `Bearer ${token}` }
    const response = await fetch(url + route, { method, headers, body: JSON.stringify(body) })
    return response.ok ? response.json() : assert.fail(`${route}: ${await response.text()}`)
  }
  const marketplace = callAs(MARKETPLACE_KEY)
  const owner = callAs((await callAs('')('POST', '/auth/login', { email: 'owner@example.com', password })).token)
  const model = { make: 'Toyota', model: 'Calya', year: 2022, transmission: 'manual', seats: 7, fuel: 'petrol' }
  const car = await owner('POST', '/cars', { ...model, daily_price: 300_000, plates: ['D 1 PKG'] })
  const renter = await marketplace('PUT', `/marketplace/renters/${randomUUID()}`, { display_name: 'Sari' })
  const start = Date.now() + 60_000
  const { id } = await marketplace('POST', '/marketplace/bookings', {
    id: randomUUID(), car_model_id: car.id, renter_id: renter.id, start_at: new Date(start), end_at: new Date(start + 86_400_000),
  })
  await owner('POST', `/bookings/${id}/accept`, {})
  await owner('POST', `/bookings/${id}/pickup`, { odometer_out: 1000 })
  await owner('POST', `/bookings/${id}/return`, { odometer_in: 1200 })
  assert.equal((await owner('GET', `/stats?car_model_id=${car.id}`)).earnings, 270_000)
}

try {
  const source = process.argv.includes('--git')
    ? `git+${pathToFileURL(root)}`
    : `./${npm(root, 'pack', '--silent', '--pack-destination', folder).trim()}`
  fs.writeFileSync(path.join(folder, 'package.json'), '{}')
  npm(folder, 'install', '--no-audit', '--no-fund', source)

  let password
  await serving('demo', {}, /Password/, (url, printed) => {
    password = /Password +(\S+)/.exec(printed)[1]
    assert.match(run(['admin', 'businesses', '--demo', '--url', url]), / active /)
  })
  run(['backup', 'demo.tar.gz'], { DATA_DIR: 'demo-data' })
  run(['restore', 'demo.tar.gz'])
  await serving('serve', { MARKETPLACE_KEY }, /Listening/, async (url) => {
    await rentACar(url, password)
    assert.match(run(['admin', 'businesses', '--url', url]), / active /)
    await get(`${url}/uploads/${fs.readdirSync(path.join(folder, 'data/uploads'))[0]}`, 'image')
    await get(`${url}/openapi.json`, 'json')
    const script = await get(url + /<script src="([^"]+)"/.exec(await get(url, 'html'))[1], 'javascript')
    const fonts = script.match(/\/app\/assets\/[^"]+\.ttf/g) ?? assert.fail('the web build names no font')
    await Promise.all(fonts.map((font) => get(url + font, 'font')))
  })
  console.log('The installed command runs demo, admin, backup, restore and serve, with the web build and a whole rental.')
} finally {
  fs.rmSync(folder, { recursive: true })
}
