// npm's `prepare` step, which it runs after an install in a clone, before packing, and when installing from a git URL.
// The first sets up the pre-commit hook, and only the last two need the builds.
import { execFileSync } from 'node:child_process'
import fs from 'node:fs'
import path from 'node:path'

const { npm_command: command, npm_config_cache: cache = '' } = process.env

// For a git URL, npm clones into its cache, and runs no other step before it packs the clone.
const fromGit = fs.existsSync(cache) && fs.realpathSync('.').startsWith(fs.realpathSync(cache) + path.sep)

// npm would link the global package to its temporary clone, and then delete that.
if (fromGit && process.env.npm_config_global === 'true') {
  console.error('npm cannot install this globally from a git URL. Run "npm pack" with that URL, then "npm install -g" with the file that it makes.')
  process.exit(1)
}

if (fromGit || command === 'pack' || command === 'publish') {
  // A dry run of the packing still needs a real install to build with.
  const env = { ...process.env, npm_config_dry_run: 'false' }
  execFileSync(process.execPath, ['scripts/prepare.mjs', 'server', 'web'], { env, stdio: ['ignore', 2, 2] })
} else if (!process.env.CI && fs.existsSync('node_modules/husky')) {
  // It does nothing where there is no git, or with HUSKY=0.
  (await import('husky')).default()
}
