// Installs the package outside the clone, and runs each of its commands there.
//   npm run test:package            what `npm pack` makes
//   npm run test:package -- --git   the last commit, from a git URL
import assert from 'node:assert/strict'
import { execFileSync, spawn } from 'node:child_process'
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

/** Runs the check while the command serves, and then expects it to stop cleanly. */
const serving = async (word, env, check) => {
  const child = spawn(command, [word], options(env))
  const ended = once(child, 'close')
  try {
    let url
    for await (const line of createInterface(child.stdout)) {
      if ((url = /http:\/\/127\.0\.0\.1:\d+/.exec(line)?.[0])) {
        break
      }
    }
    child.stdout.resume()
    await check(url ?? assert.fail(`${word} did not start`))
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

try {
  const source = process.argv.includes('--git')
    ? `git+${pathToFileURL(root)}`
    : `./${npm(root, 'pack', '--silent', '--pack-destination', folder).trim()}`
  fs.writeFileSync(path.join(folder, 'package.json'), '{}')
  npm(folder, 'install', '--no-audit', '--no-fund', source)

  await serving('demo', {}, (url) => assert.match(run(['admin', 'businesses', '--demo', '--url', url]), / active /))
  run(['backup', 'demo.tar.gz'], { DATA_DIR: 'demo-data' })
  run(['restore', 'demo.tar.gz'])
  await serving('serve', {}, async (url) => {
    assert.match(run(['admin', 'businesses', '--url', url]), / active /)
    await get(`${url}/uploads/${fs.readdirSync(path.join(folder, 'data/uploads'))[0]}`, 'image')
    await get(`${url}/openapi.json`, 'json')
    const script = await get(url + /<script src="([^"]+)"/.exec(await get(url, 'html'))[1], 'javascript')
    const fonts = script.match(/\/app\/assets\/[^"]+\.ttf/g) ?? assert.fail('the web build names no font')
    await Promise.all(fonts.map((font) => get(url + font, 'font')))
  })
  console.log('The installed command runs demo, admin, backup, restore and serve, with the web build.')
} finally {
  fs.rmSync(folder, { recursive: true })
}
