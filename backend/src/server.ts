import { once } from 'node:events'
import http from 'node:http'
import { type AddressInfo, isIPv6 } from 'node:net'
import { createApp } from './app'
import type { Settings } from './config/settings'
import type { Database } from './database/connect'
import { startJobs } from './jobs'
import { createRequestMails } from './jobs/requestMails'
import { createRateLimits } from './middlewares/rateLimits'
import { createBroadcast } from './realtime/broadcast'
import { acceptSockets, createSocketServer } from './realtime/sockets'
import type { Services } from './services'
import { createMailer } from './utils/mailer'
import { createTokens } from './utils/tokens'

export interface RunningServer {
  url: string
  /** Finishes the calls in flight, then closes the database. */
  close: () => Promise<void>
}

export const startServer = async (settings: Settings, database: Database): Promise<RunningServer> => {
  const { db, scrub } = database
  const io = createSocketServer()
  const tokens = await createTokens(settings.TOKEN_SECRET)
  const sendMail = createMailer(settings)
  const requestMails = createRequestMails(settings, sendMail)
  const services: Services = { settings, db, scrub, tokens, limits: createRateLimits(db, tokens), sendMail, requestMails, broadcast: createBroadcast(io) }

  const listener = http.createServer(createApp(services))
  acceptSockets(io.attach(listener), services)
  await once(listener.listen(settings.PORT, settings.HOST), 'listening')
  const stopJobs = startJobs(services, database)

  return {
    url: `http://${isIPv6(settings.HOST) ? `[${settings.HOST}]` : settings.HOST}:${(listener.address() as AddressInfo).port}`,
    close: async () => {
      await Promise.all([stopJobs(), io.close()])
      await requestMails.close()
      await database.close()
    },
  }
}
