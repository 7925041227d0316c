import { loadSettings, readSettings } from '../config/settings'
import { openDatabase } from '../database/open'
import { createListener } from '../listener'
import { startServer } from '../server'
import { logger } from '../utils/logger'

/** Only a database that hangs takes this long to close. */
const SHUTDOWN_LIMIT_MS = 25_000

export const closeOnSignal = (close: () => Promise<void>): void => {
  let closing: Promise<void> | undefined
  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.on(signal, () => {
      setTimeout(() => process.exit(1), SHUTDOWN_LIMIT_MS)
      closing ??= close().then(() => process.exit(0))
    })
  }
}

export const serve = async (): Promise<void> => {
  // An unsafe or broken way of listening is refused before any file is made or any migration runs.
  const listener = createListener(readSettings(process.env))
  const settings = loadSettings(process.env)
  const server = await startServer(settings, await openDatabase(settings), listener)
  closeOnSignal(server.close)
  logger.info(`Listening on ${server.url}`)
}
