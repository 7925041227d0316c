import { execFile, execFileSync } from 'node:child_process'
import fs from 'node:fs'
import path from 'node:path'
import { promisify } from 'node:util'
import { freePort } from './network'
import { temporaryFolder } from './server'

/** Debian keeps PostgreSQL's server programs off the PATH. */
const DEBIAN = '/usr/lib/postgresql'
const programs = () => (fs.existsSync(DEBIAN) ? path.join(DEBIAN, String(Math.max(...fs.readdirSync(DEBIAN).map(Number))), 'bin') : '')

/** PostgreSQL refuses to run as root. */
const account = () => (process.getuid?.() === 0
  ? Object.fromEntries([['uid', '-u'], ['gid', '-g']].map(([name, flag]) => [name, Number(execFileSync('id', [flag, 'postgres']))]))
  : undefined)

/** A throw-away PostgreSQL on loopback, for tests that stop it. */
export const startCluster = async () => {
  const cwd = temporaryFolder()
  const owner = account()
  if (owner) {
    fs.chownSync(cwd, owner.uid, owner.gid)
  }
  const run = (program, ...words) => promisify(execFile)(path.join(programs(), program), ['-D', 'data', ...words], { cwd, ...owner })
  const port = await freePort()
  const cluster = {
    port,
    urlAt: (at = port) => `postgres://postgres@127.0.0.1:${at}/postgres`,
    start: () => run('pg_ctl', '-w', '-l', 'log', '-o', `-p ${port} -c listen_addresses=127.0.0.1 -c unix_socket_directories=`, 'start'),
    /** `immediate` is a crash. */
    stop: (mode) => run('pg_ctl', '-w', '-m', mode, 'stop'),
    remove: async () => {
      await cluster.stop('immediate').catch(() => undefined)
      fs.rmSync(cwd, { recursive: true })
    },
  }
  await run('initdb', '-A', 'trust', '-E', 'UTF8', '-U', 'postgres', '--no-sync')
  await cluster.start()
  return cluster
}
