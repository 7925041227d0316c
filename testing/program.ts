import { spawn } from 'node:child_process'
import { once } from 'node:events'
import fs from 'node:fs'
import path from 'node:path'
import { pathToFileURL } from 'node:url'
import { createDatabase, POSTGRES_URL } from './postgres'
import { KEYS, projectPath, serverAt, START, temporaryFolder } from './server'

/** Runs the built `car-rental-owner` command as an operator would, with only the given settings. */
export const runProgram = (words, { env = {}, cwd }) => {
  const child = spawn(process.execPath, [projectPath('testing/dist/index.mjs'), ...words], { cwd, env: { PORT: '0', ...env } })
  let output = ''
  const streams = [child.stdout, child.stderr].map((stream) => stream.on('data', (text) => (output += text)))
  const ended = once(child, 'close').then(([code]) => ({ code, output }))
  return {
    ended,
    /** The first group of the pattern, once it has been printed. */
    prints: (pattern) => new Promise((resolve, reject) => {
      const look = () => pattern.test(output) && resolve(pattern.exec(output)[1])
      streams.forEach((stream) => stream.on('data', look))
      look()
      ended.then(() => reject(new Error(`It ended without printing ${pattern}:\n${output}`)))
    }),
    pid: child.pid,
    stop: (signal?) => {
      child.kill(signal)
      return ended
    },
  }
}

/**
 * A folder in which the command is run again and again on the same data, which outlives each process.
 * Its database is embedded, unless `postgres` is true. `remove` ends whatever still runs there.
 */
const createSite = async ({ postgres = Boolean(POSTGRES_URL), env: shared = {} } = {}) => {
  const cwd = temporaryFolder()
  const dataDir = path.join(cwd, 'data')
  const database = postgres ? await createDatabase() : undefined
  const programs = []
  const start = (words, env = {}) => {
    programs.push(runProgram(words, { cwd, env: { ...KEYS, DATA_DIR: dataDir, DATABASE_URL: database?.url, ...shared, ...env } }))
    return programs.at(-1)
  }
  return {
    cwd,
    dataDir,
    databaseUrl: database?.url,
    start,
    run: (words, env?) => start(words, env).ended,
    /** Its clock runs on from `now`. */
    serve: async (env = {}, now = START) => {
      const program = start(['serve'], { NODE_OPTIONS: `--import=${pathToFileURL(projectPath('testing/dist/clock.mjs'))}`, CLOCK_START: now, ...env })
      return { ...program, ...serverAt(await program.prints(/Listening on (\S+)\n/), dataDir) }
    },
    remove: async () => {
      await Promise.all(programs.map((program) => program.stop('SIGKILL')))
      await database?.drop()
      fs.rmSync(cwd, { recursive: true })
    },
  }
}

/** `createSite` for a test file, whose sites are removed after each test. */
export const sitesPerTest = () => {
  const sites = []
  afterEach(() => Promise.all(sites.splice(0).map((site) => site.remove())))
  return async (options?) => {
    const site = await createSite(options)
    sites.push(site)
    return site
  }
}

/** How a command ends that the operator must put right: one line, and no stack. */
export const refusal = (words) => ({ code: 1, output: expect.stringMatching(new RegExp(`^.*${words}.*\\n$`)) })
