import { setTimeout } from 'node:timers/promises'
import { MINUTE_MS } from '@rental/rules'
import PQueue from 'p-queue'
import type { Settings } from '../config/settings'
import type { Db } from '../database/tables'
import { requestMail } from '../lang/requestMail'
import { findBooking } from '../models/bookings/view'
import { claimMails, type DueMail, forgetMails, postponeMails } from '../models/bookings/waitingMails'
import { scopeOf } from '../models/scope'
import { found } from '../utils/errors'
import { describeFault, logger } from '../utils/logger'
import type { SendMail } from '../utils/mailer'
import { repeat } from './repeat'

const AT_ONCE = 4
const LOOK_EVERY_MS = 1000
const SHUTDOWN_WAIT_MS = 3000

/** How long other processes leave a mail to the one that took it. That one renews its claim while it is sending. */
const CLAIM_MS = 15_000

/** 2 s after the first failure, then twice as long each time. A request waits only an hour, so a minute at most. */
const backoffMs = (tries: number): number => Math.min(1000 * 2 ** tries, MINUTE_MS)

export interface RequestMails {
  /** Looks for due mails now, not within the second. Returns at once and never throws. Call it after the commit. */
  wake: () => void
  /** Gives due mails a short time to leave. The rest stay stored. */
  close: () => Promise<void>
}

/**
 * A closed app hears nothing, so members are mailed about each request. This sends the stored mails of all processes.
 * One leaves twice only if its process stops between the mail server's answer and the note of it.
 */
export const startRequestMails = (db: Db, settings: Settings, sendMail: SendMail): RequestMails => {
  const rounds = new PQueue({ concurrency: 1 })
  const sending = new Map<string, { claimedAt: number, done: Promise<void> }>()

  const deliver = async (mail: DueMail): Promise<void> => {
    try {
      const scope = scopeOf(db, { businessId: mail.business_id, zone: mail.zone })
      const booking = found(await findBooking(scope, mail.booking_id))
      await sendMail(mail.email, { ...requestMail(booking, mail, settings), id: mail.id })
    } catch (error) {
      if (mail.tries === 1) {
        const reason = describeFault(error)
        logger.warn(`A mail about request ${mail.booking_id} was not sent, and will be tried again: ${reason}`)
      }
      return postponeMails(db, [mail.id], Date.now() + backoffMs(mail.tries))
    }
    await forgetMails(db, 'id', mail.id)
  }

  const renewClaims = async (now: number): Promise<void> => {
    const aging = [...sending].filter(([, { claimedAt }]) => now - claimedAt > CLAIM_MS / 3)
    if (aging.length > 0) {
      await postponeMails(db, aging.map(([id]) => id), now + CLAIM_MS)
      aging.forEach(([, claim]) => (claim.claimedAt = now))
    }
  }

  const round = async (): Promise<void> => {
    const now = Date.now()
    await renewClaims(now)
    const room = AT_ONCE - sending.size
    for (const mail of room > 0 ? await claimMails(db, room, now, now + CLAIM_MS) : []) {
      // Where the outcome cannot be stored, the claim runs out and the mail is taken again.
      const done = deliver(mail).catch(() => undefined).then(() => {
        sending.delete(mail.id)
        wake()
      })
      sending.set(mail.id, { claimedAt: now, done })
    }
  }

  const wake = (): void => {
    if (rounds.size === 0) {
      // The next regular round meets the same fault, and logs it.
      rounds.add(round).catch(() => undefined)
    }
  }

  const drain = async (): Promise<void> => {
    do {
      await Promise.all([...sending.values()].map(({ done }) => done))
      wake()
      await rounds.onIdle()
    } while (sending.size > 0)
  }

  const stopLooking = repeat('Sending mails', LOOK_EVERY_MS, () => rounds.add(round))
  return {
    wake,
    close: async () => {
      await Promise.race([stopLooking().then(drain), setTimeout(SHUTDOWN_WAIT_MS, undefined, { ref: false })])
      rounds.pause()
    },
  }
}
