import { spawnSync } from 'node:child_process'
import fs from 'node:fs'
import path from 'node:path'
import { projectPath, temporaryFolder } from '../../testing/server'

// A tiny project of the same shape, with nothing to download.
let root
const write = (file, content) => {
  fs.mkdirSync(path.dirname(path.join(root, file)), { recursive: true })
  fs.writeFileSync(path.join(root, file), typeof content === 'string' ? content : JSON.stringify(content))
}
const prepare = () => {
  const { status, stderr } = spawnSync(process.execPath, [path.join(root, 'scripts/prepare.mjs'), 'server'], { encoding: 'utf8', env: { ...process.env, npm_config_offline: 'true' } })
  return { status, steps: stderr.match(/^(Installing|Building)/gm) ?? [] }
}

beforeEach(() => {
  root = temporaryFolder()
  const workspaces = ['packages/rules']
  write('scripts/prepare.mjs', fs.readFileSync(projectPath('scripts/prepare.mjs'), 'utf8'))
  write('package.json', { workspaces, scripts: { 'build:server': 'node backend/scripts/build.cjs' } })
  write('package-lock.json', { lockfileVersion: 3, packages: { '': { workspaces } } })
  write('tsconfig.base.json', {})
  write('packages/rules/package.json', { name: 'rules', version: '1.0.0' })
  write('backend/src/index.ts', 'first')
  write('backend/scripts/build.cjs', "require('fs').cpSync('backend/src', 'backend/dist', { recursive: true })")
})
afterEach(() => fs.rmSync(root, { recursive: true }))

it('installs and builds once, and builds again only for a changed source or a lost output', () => {
  expect(prepare()).toEqual({ status: 0, steps: ['Installing', 'Building'] })
  write('packages/rules/__tests__/new.test.ts', '')
  expect(prepare()).toEqual({ status: 0, steps: [] })

  write('backend/src/index.ts', 'second')
  expect(prepare().steps).toEqual(['Building'])
  expect(fs.readFileSync(path.join(root, 'backend/dist/index.ts'), 'utf8')).toBe('second')

  fs.rmSync(path.join(root, 'backend/dist'), { recursive: true })
  expect(prepare().steps).toEqual(['Building'])
})

it('fails with a build that fails, and tries it again the next time', () => {
  write('backend/scripts/build.cjs', "require('fs').mkdirSync('backend/dist', { recursive: true }); process.exit(1)")
  expect(prepare().status).toBe(1)
  expect(prepare()).toEqual({ status: 1, steps: ['Building'] })
})
