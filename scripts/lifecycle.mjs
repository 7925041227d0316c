// npm's `prepare` step, which it runs after an install in a clone, before packing, and when installing from a git URL.
// Only the last two need the builds.
import { execFileSync } from 'node:child_process'
import fs from 'node:fs'
import path from 'node:path'

const { npm_command: command, npm_config_cache: cache = '' } = process.env

// For a git URL, npm clones into its cache, and runs no other step before it packs the clone.
const fromGit = fs.existsSync(cache) && fs.realpathSync('.').startsWith(fs.realpathSync(cache) + path.sep)

if (fromGit || command === 'pack' || command === 'publish') {
  // The outer command's options would reach the install that the builds need.
  const env = { ...process.env, HUSKY: '0', npm_config_global: 'false', npm_config_location: 'project', npm_config_dry_run: 'false' }
  execFileSync(process.execPath, ['scripts/prepare.mjs', 'server', 'web'], { env, stdio: ['ignore', 2, 2] })
}
