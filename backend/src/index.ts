import { businessStatusSchema } from '@rental/contract'
import { Option, program } from 'commander'
import dotenv from 'dotenv'
import type { AdminTasks } from './setup/admin'
import type { SeedOptions } from './setup/seed'
import { ApiError, StartupError } from './utils/errors'
import { describeFault, traceFault } from './utils/logger'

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
  .option('--bookings <count>', 'how many bookings', '10000')
  .option('--days <count>', 'how many days of history they are spread over', '1095')
  .option('--fleet <shape>', 'the models and the units of each, such as 400x5 (default: 200 units in 40 models)')
  .action(async (options: SeedOptions) => (await import('./setup/seed')).seed(options))

program.command('backup <file>')
  .description('write the database and the uploads to one new .tar.gz file')
  .action(async (file: string) => (await import('./setup/backup/backup')).backup(file))

program.command('restore <file>')
  .description('fill an empty database, embedded or PostgreSQL, from a backup')
  .action(async (file: string) => (await import('./setup/backup/restore')).restore(file))

const admin = program.command('admin')
  .description('review businesses and deletion requests, on the running server')
  .option('--demo', 'talk to the demo that was started from this folder')
  .option('--url <address>', 'the server\'s address, where HOST and PORT do not give it')
const adminTasks = async (): Promise<AdminTasks> => (await import('./setup/admin')).adminTasks(admin.opts())

admin.command('businesses')
  .description('list businesses, newest first')
  .addOption(new Option('--status <status>', 'only those with this status').choices(businessStatusSchema.options))
  .action(async (options: { status?: string }) => (await adminTasks()).listBusinesses(options))

admin.command('activate <business-id>')
  .description('let a business take bookings')
  .action(async (id: string) => (await adminTasks()).setStatus(id, 'active'))

admin.command('suspend <business-id>')
  .description('hide a business\'s cars and stop it from accepting bookings')
  .action(async (id: string) => (await adminTasks()).setStatus(id, 'suspended'))

admin.command('deletions')
  .description('list deletion requests, newest first')
  .action(async () => (await adminTasks()).listDeletions())

admin.command('complete <request-id>')
  .description('complete a deletion request: erase the person\'s data for good')
  .action(async (id: string) => (await adminTasks()).completeDeletion(id))

/** Node would print every property of an error, which for pg includes rows and connection settings. */
const fail = (error: unknown): never => {
  const fromOutside = error instanceof ApiError || (error instanceof Error && 'syscall' in error)
  console.error(error instanceof StartupError ? error.message : (fromOutside ? describeFault : traceFault)(error))
  process.exit(1)
}

process.on('uncaughtException', fail)
await program.parseAsync().catch(fail)
