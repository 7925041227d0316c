import { HOUR_MS, MINUTE_MS } from '@rental/rules'
import type { Database } from '../database/connect'
import { forgetOldClients } from '../models/accounts/knownClients'
import { forgetOldLimits } from '../models/accounts/rateLimits'
import { forgetExpiredSessions } from '../models/accounts/sessions'
import { forgetExpiredCodes } from '../models/accounts/signInCodes'
import { forgetOldAnswers } from '../models/accounts/storedAnswers'
import { recordExpiries } from '../models/bookings/expiry'
import { tidyFeed } from '../models/marketplace/feed'
import { forgetOldEdits } from '../models/stock/edits'
import type { Services } from '../services'
import { repeat } from './repeat'
import { sweepUploads } from './unusedUploads'

/** No answer depends on a job having run: they announce, record and tidy what the clock has already decided. */
export const startJobs = ({ db, settings, broadcast }: Services, database: Database): (() => Promise<void>) => {
  const stops = [
    repeat('Expiring requests', 1000, async () => {
      (await recordExpiries(db, Date.now())).forEach(broadcast.bookingChanged)
    }),
    repeat('Upkeep', 10 * MINUTE_MS, async () => {
      broadcast.endSessions(await forgetExpiredSessions(db, Date.now()))
      await forgetExpiredCodes(db, Date.now())
      await forgetOldAnswers(db, Date.now())
      await forgetOldEdits(db, Date.now())
      await forgetOldClients(db, Date.now())
      await forgetOldLimits(db, Date.now())
      await tidyFeed(db, Date.now())
      await database.upkeep?.()
    }),
    repeat('Sweeping uploads', HOUR_MS, () => sweepUploads(db, settings)),
  ]
  return async () => {
    await Promise.all(stops.map((stop) => stop()))
  }
}
