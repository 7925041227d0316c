import type { Settings } from './config/settings'
import type { Database } from './database/connect'
import type { Db } from './database/tables'
import type { RequestMails } from './jobs/requestMails'
import type { Admission } from './middlewares/admission'
import type { RateLimits } from './models/accounts/rateLimits'
import type { Broadcast } from './realtime/broadcast'
import type { InFlight } from './utils/inFlight'
import type { SendMail } from './utils/mailer'
import type { Tokens } from './utils/tokens'

/** All that one running server shares between its routes, sockets and jobs. */
export interface Services {
  settings: Settings
  db: Db
  scrub: Database['scrub']
  tokens: Tokens
  limits: RateLimits
  sendMail: SendMail
  requestMails: RequestMails
  broadcast: Broadcast
  inFlight: InFlight
  admission: Admission
}
