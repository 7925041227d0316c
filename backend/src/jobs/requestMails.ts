import { setTimeout } from 'node:timers/promises'
import type { Booking } from '@rental/contract'
import { formatMoney, type Language, wallClock } from '@rental/rules'
import PQueue from 'p-queue'
import type { Settings } from '../config/settings'
import { mails } from '../lang'
import type { Scope } from '../models/scope'
import { requestMailRecipients } from '../models/accounts/users'
import { logger } from '../utils/logger'
import type { Mail, SendMail } from '../utils/mailer'

const AT_ONCE = 4
const MOST_WAITING = 10_000
const SHUTDOWN_WAIT_MS = 3000

export interface RequestMails {
  /** Returns at once and never throws. Call it after the commit, from the one call that made the request. */
  announce: (scope: Scope, booking: Booking) => void
  /** Gives waiting mails a short time to leave. */
  close: () => Promise<void>
}

const LOCALES: Record<Language, string> = { en: 'en-GB', id: 'id' }

const WALL_CLOCK: Intl.DateTimeFormatOptions = { timeZone: 'UTC', weekday: 'short', day: 'numeric', month: 'short', year: 'numeric', hour: '2-digit', minute: '2-digit' }

const requestMail = (booking: Booking, zone: string, settings: Settings, language: Language): Mail => {
  const time = (instant: string): string => new Date(wallClock(Date.parse(instant), zone)).toLocaleString(LOCALES[language], WALL_CLOCK)
  return mails[language].newRequest({
    renter: booking.renter.display_name,
    car: `${booking.car.make} ${booking.car.model}`,
    period: `${time(booking.start_at)} – ${time(booking.end_at)} (${zone})`,
    earnings: formatMoney(booking.total - booking.platform_fee, { currency: settings.CURRENCY, currency_decimals: settings.CURRENCY_DECIMALS }, language),
    deadline: time(booking.expires_at),
  })
}

/** A closed app hears nothing, so members are mailed about each request. A failed mail is logged, and not sent again. */
export const createRequestMails = (settings: Settings, sendMail: SendMail): RequestMails => {
  const queue = new PQueue({ concurrency: AT_ONCE })

  const enqueue = (booking: Booking, task: () => Promise<void>): void => {
    const giveUp = (reason: string): void => void logger.warn(`A mail about request ${booking.id} was not sent: ${reason}`)
    if (queue.size >= MOST_WAITING) {
      giveUp('too many are waiting')
      return
    }
    // The code only, since a mail server's answer can name the recipient.
    queue.add(async () => (Date.now() < Date.parse(booking.expires_at) ? task() : giveUp('the request has expired')))
      .catch((error: Error & { code?: string }) => giveUp(error.code ?? error.message))
  }

  return {
    announce: (scope, booking) => enqueue(booking, async () => {
      for (const { email, language } of await requestMailRecipients(scope)) {
        enqueue(booking, () => sendMail(email, requestMail(booking, scope.clock.zone, settings, language)))
      }
    }),
    close: async () => {
      await Promise.race([queue.onIdle(), setTimeout(SHUTDOWN_WAIT_MS, undefined, { ref: false })])
      queue.clear()
    },
  }
}
