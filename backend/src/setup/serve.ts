import { loadSettings } from '../config/settings'
import { openDatabase } from '../database/open'
import { startServer } from '../server'
import { logger } from '../utils/logger'

export const closeOnSignal = (close: () => Promise<void>): void => {
  let closing: Promise<void> | undefined
  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.on(signal, () => {
      closing ??= close().then(() => process.exit(0))
    })
  }
}

export const serve = async (): Promise<void> => {
  const settings = loadSettings(process.env)
  const server = await startServer(settings, await openDatabase(settings))
  closeOnSignal(server.close)
  logger.info(`Listening on ${server.url}`)
}
