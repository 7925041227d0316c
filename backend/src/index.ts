import { program } from 'commander'
import dotenv from 'dotenv'
import { StartupError } from './utils/errors'

dotenv.config({ quiet: true })

// Each command is loaded when it is run, so that `serve` starts without the others' code.
program.name('car-rental-owner')

program.command('serve')
  .description('start the server')
  .action(async () => (await import('./setup/serve')).serve())

program.command('demo')
  .description('start the server with a sample business and a simulated marketplace, in ./demo-data')
  .option('--lan', 'listen on the local network, and start Expo for a phone')
  .action(async (options: { lan?: boolean }) => (await import('./setup/demo')).demo(options))

program.command('seed')
  .description('fill an empty database with one large business, for trying things at scale')
  .option('--bookings <count>', 'how many bookings, over three years', '10000')
  .action(async (options: { bookings: string }) => (await import('./setup/seed')).seed(options))

await program.parseAsync().catch((error: unknown) => {
  console.error(error instanceof StartupError ? error.message : error)
  process.exit(1)
})
