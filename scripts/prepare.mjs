// Installs and builds what a command needs, and only when its sources have changed. It runs before anything is
// installed, on any OS, so it uses Node alone.
//   node scripts/prepare.mjs [server] [web]
import { spawnSync } from 'node:child_process'
import { createHash } from 'node:crypto'
import fs from 'node:fs'
import { fileURLToPath } from 'node:url'

const NOT_SOURCES = new Set(['node_modules', 'dist', '__tests__', 'android', 'ios'])
const SHARED = ['package-lock.json', 'tsconfig.base.json', 'packages']

const BUILDS = {
  server: { doing: 'Building the server', sources: [...SHARED, 'backend/src', 'backend/scripts'], output: 'backend/dist' },
  web: { doing: 'Building the app for the web (about a minute the first time)', sources: [...SHARED, 'mobile'], output: 'mobile/dist/web' },
}

const read = (file) => (fs.existsSync(file) ? fs.readFileSync(file, 'utf8') : undefined)

/** On Windows npm is a script, which only a shell can start. Its output goes to stderr, to keep the command's own clean. */
const npm = (doing, command) => {
  console.error(`${doing}…`)
  if (spawnSync(`npm ${command}`, { shell: true, stdio: ['ignore', 2, 2] }).status !== 0) {
    console.error(`"npm ${command}" failed.`)
    process.exit(1)
  }
}

/** npm writes its hidden lockfile last, so an install that was cut short has none. */
const isInstalled = () => fs.existsSync('node_modules/.package-lock.json') && Object.entries(JSON.parse(read('package-lock.json')).packages)
  .filter(([folder, { optional, link }]) => folder.includes('node_modules/') && !optional && !link)
  .every(([folder, { version }]) => JSON.parse(read(`${folder}/package.json`) ?? '{}').version === version)

const filesIn = (source) => (fs.statSync(source).isDirectory()
  ? fs.readdirSync(source).filter((name) => !name.startsWith('.') && !NOT_SOURCES.has(name)).sort().flatMap((name) => filesIn(`${source}/${name}`))
  : [source])

const fingerprint = (sources) => sources.flatMap(filesIn).reduce((hash, file) => hash.update(file).update(fs.readFileSync(file)), createHash('sha256')).digest('hex')

/** The stamp lies in the output, so removing the output also builds it again. */
const build = (name) => {
  const { doing, sources, output } = BUILDS[name]
  const stamp = `${output}/.sources`
  const current = fingerprint(sources)
  if (read(stamp) !== current) {
    fs.rmSync(stamp, { force: true })
    npm(doing, `run build:${name}`)
    fs.writeFileSync(stamp, current)
  }
}

process.chdir(fileURLToPath(new URL('..', import.meta.url)))
if (!isInstalled()) {
  // Whoever only runs a command has not asked for a git hook.
  process.env.HUSKY = '0'
  npm('Installing packages', 'install --no-save --include=dev --no-audit --no-fund')
}
process.argv.slice(2).forEach(build)
