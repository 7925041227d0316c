import { fork } from 'node:child_process'
import { once } from 'node:events'
import fs from 'node:fs'
import os from 'node:os'
import path from 'node:path'
import { clientOf } from './client'
import { createDatabase, POSTGRES_URL } from './postgres'

export const KEYS = { MARKETPLACE_KEY: 'marketplace-key-for-tests', ADMIN_KEY: 'admin-key-for-tests', TOKEN_SECRET: 'token-secret-for-tests-only-0123456789' }

/** A Wednesday morning, 09:00 in Jakarta. Every test server starts here, so no test depends on the real date. */
export const START = '2027-03-03T09:00:00+07:00'

export const projectPath = (...parts) => path.join(process.env.PROJECT_ROOT, ...parts)

export const temporaryFolder = () => fs.mkdtempSync(path.join(os.tmpdir(), 'rental-test-'))

/** The ways into a running server. */
export const serverAt = (url, dataDir) => {
  /** The outbox's mails to an address, as raw text, oldest first. */
  const mailsTo = (email) => {
    const outbox = path.join(dataDir, 'outbox')
    return (fs.existsSync(outbox) ? fs.readdirSync(outbox) : []).filter((name) => name.endsWith('.eml')).map((name) => path.join(outbox, name))
      .sort((a, b) => fs.statSync(a).mtimeMs - fs.statSync(b).mtimeMs)
      .map((file) => fs.readFileSync(file, 'utf8')).filter((mail) => mail.split(/\r?\n/).includes(`To: ${email}`))
  }
  return {
    url,
    dataDir,
    anonymous: clientOf(url),
    marketplace: clientOf(url, KEYS.MARKETPLACE_KEY),
    admin: clientOf(url, KEYS.ADMIN_KEY),
    mailsTo,
    lastCode: (email) => mailsTo(email).map((mail) => /^Subject: (\d{6})/m.exec(mail)?.[1]).findLast(Boolean),
  }
}

/**
 * Starts the real server in a child process. `env` adds settings; give two servers one DATABASE_URL to share a database.
 * Its clock stands still unless `frozen` is false.
 */
export const startTestServer = async ({ env = {}, now = START, frozen = true } = {}) => {
  const database = POSTGRES_URL && !('DATABASE_URL' in env) ? await createDatabase() : undefined
  const dataDir = temporaryFolder()
  const child = fork(projectPath('testing/dist/standIn.mjs'), {
    env: { ...KEYS, PORT: '0', DATA_DIR: dataDir, DATABASE_URL: database?.url, WEB_DIR: process.env.WEB_DIR ?? projectPath('mobile/dist/web'), ...env },
    execArgv: [],
    silent: true,
  })
  let output = ''
  for (const stream of [child.stdout, child.stderr]) {
    stream.on('data', (text) => (output += text))
  }
  const exited = once(child, 'close')
  const [{ url }] = await Promise.race([once(child, 'message'), exited.then(() => [{}])])
  if (!url) {
    throw new Error(`The server did not start:\n${output}`)
  }

  const waiting = new Map()
  child.on('message', ({ id, result, error }) => waiting.get(id)(result, error))
  const ask = (command, ...values) => new Promise((resolve, reject) => {
    const id = waiting.size
    waiting.set(id, (result, error) => (error ? reject(new Error(error)) : resolve(result)))
    child.send({ id, command, values })
  })

  let setTo = { now: 0, at: 0 }
  const server = {
    ...serverAt(url, dataDir),
    pid: child.pid,
    databaseUrl: env.DATABASE_URL ?? database?.url,
    /** All that it has printed. */
    output: () => output,
    now: () => Math.round(setTo.now + (frozen ? 0 : performance.now() - setTo.at)),
    setClock: async (instant) => {
      setTo = { now: new Date(instant).getTime(), at: performance.now() }
      await ask('setClock', setTo.now, frozen)
    },
    advanceClock: (ms) => server.setClock(server.now() + ms),
    /** Makes a code work for this address without a mail: the stand-in's `000000`. */
    plantCode: (email, code = '000000') => ask('plantCode', email, code),
    /** The hourly job, now. */
    sweepUploads: () => ask('sweepUploads'),
    sql: (text, values = []) => ask('sql', text, values),
    /** The clean shutdown that a signal starts. `stop` must still follow. */
    close: () => ask('close'),
    stop: async () => {
      child.kill('SIGKILL')
      await exited
      await database?.drop()
      fs.rmSync(dataDir, { recursive: true, force: true })
    },
  }
  await server.setClock(now)
  return server
}
