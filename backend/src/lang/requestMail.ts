import type { Booking } from '@rental/contract'
import { formatMoney, type Language, wallClock } from '@rental/rules'
import type { Settings } from '../config/settings'
import type { Mail } from '../utils/mailer'
import { mails } from '.'

const LOCALES: Record<Language, string> = { en: 'en-GB', id: 'id' }

const WALL_CLOCK: Intl.DateTimeFormatOptions = {
  timeZone: 'UTC',
  weekday: 'short', day: 'numeric', month: 'short', year: 'numeric', hour: '2-digit', minute: '2-digit',
}

interface Occasion {
  language: Language
  zone: string
  is_reminder: boolean
}

/** The mail about a booking's change if it has one, and else about the request itself. */
export const requestMail = (booking: Booking, { language, zone, is_reminder }: Occasion, settings: Settings): Mail => {
  const texts = mails[language]
  const time = (instant: string): string =>
    new Date(wallClock(Date.parse(instant), zone)).toLocaleString(LOCALES[language], WALL_CLOCK)
  const periodOf = ({ start_at, end_at }: Pick<Booking, 'start_at' | 'end_at'>): string =>
    `${time(start_at)} – ${time(end_at)} (${zone})`
  const asked = booking.change ?? booking
  const currency = { currency: settings.CURRENCY, currency_decimals: settings.CURRENCY_DECIMALS }
  const facts = {
    renter: booking.renter.display_name,
    car: `${booking.car.make} ${booking.car.model}`,
    period: periodOf(asked),
    earnings: formatMoney(asked.total - asked.platform_fee, currency, language),
    deadline: time(asked.expires_at),
  }
  const mail = booking.change ? texts.newDates(facts, periodOf(booking)) : texts.newRequest(facts)
  return is_reminder ? texts.reminder(mail) : mail
}
