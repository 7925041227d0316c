import { program } from 'commander'
import dotenv from 'dotenv'
import { StartupError } from './utils/errors'

dotenv.config({ quiet: true })

// Each command is loaded when it is run, so that `serve` starts without the others' code.
program.name('car-rental-owner')

program.command('serve')
  .description('start the server')
  .action(async () => (await import('./setup/serve')).serve())

await program.parseAsync().catch((error: unknown) => {
  console.error(error instanceof StartupError ? error.message : error)
  process.exit(1)
})
