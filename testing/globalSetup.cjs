const { execFileSync } = require('node:child_process')
const path = require('node:path')

/** For Jest and Playwright alike: builds the server under test, and tells the tests where the project is. */
module.exports = async () => {
  process.env.PROJECT_ROOT = path.dirname(__dirname)
  execFileSync(process.execPath, ['--import', 'tsx', 'testing/prepare.mts'], { cwd: process.env.PROJECT_ROOT, stdio: 'inherit' })
}
