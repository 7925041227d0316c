import { setImmediate, setTimeout } from 'node:timers/promises'
import { addRoutes } from './app'
import type { Settings } from './config/settings'
import type { Database } from './database/connect'
import { startJobs } from './jobs'
import { startRequestMails } from './jobs/requestMails'
import { answerCalls, createListener, listen } from './listener'
import { createAdmission } from './middlewares/admission'
import { keepCurrency } from './models/accounts/currency'
import { createRateLimits } from './models/accounts/rateLimits'
import { openFeed } from './models/marketplace/feed'
import { createBroadcast } from './realtime/broadcast'
import { startRelay } from './realtime/relay'
import { acceptSockets, createSocketServer, dropSockets } from './realtime/sockets'
import type { Services } from './services'
import { InFlight } from './utils/inFlight'
import { createMailer } from './utils/mailer'
import { createTokens } from './utils/tokens'

/** By then the app has given up on its call. */
const CALLS_WAIT_MS = 15_000
const SOCKETS_WAIT_MS = 1000

export interface RunningServer {
  url: string
  /** Takes no new calls, finishes those in flight, then closes the database. */
  close: () => Promise<void>
}

const atMost = (ms: number, work: Promise<unknown>): Promise<unknown> =>
  Promise.race([work, setTimeout(ms, undefined, { ref: false })])

export const startServer = async (
  settings: Settings,
  database: Database,
  listener = createListener(settings),
): Promise<RunningServer> => {
  const { db, scrub } = database
  await keepCurrency(db, settings)
  await openFeed(db, Date.now())
  const io = createSocketServer()
  const relay = settings.DATABASE_URL ? await startRelay(io, settings.DATABASE_URL) : undefined
  const tokens = await createTokens(settings.TOKEN_SECRET)
  const sendMail = createMailer(settings)
  const requestMails = startRequestMails(db, settings, sendMail)
  const inFlight = new InFlight()
  const services: Services = {
    settings,
    db,
    scrub,
    tokens,
    limits: createRateLimits(db, tokens),
    sendMail,
    requestMails,
    broadcast: createBroadcast(io),
    inFlight,
    admission: createAdmission(settings, tokens),
  }

  addRoutes(listener.app, services)
  const cutConnections = answerCalls(listener, inFlight)
  acceptSockets(io.attach(listener.server), services)
  const url = await listen(listener, settings)
  const stopJobs = startJobs(services, database)

  return {
    url,
    close: async () => {
      listener.server.close()
      await atMost(CALLS_WAIT_MS, Promise.all([inFlight.finish(), stopJobs()]))
      // A booking's event is sent just after its call's answer.
      await setImmediate()
      await atMost(SOCKETS_WAIT_MS, Promise.resolve(relay?.flush()).then(() => dropSockets(io)))
      cutConnections()
      await Promise.all([io.close(), requestMails.close()])
      await Promise.all([relay?.close(), database.close()])
    },
  }
}
