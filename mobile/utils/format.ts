import {
  type Currency, type Day, type DayRange, dayOf, formatAmount, formatMoney, HOUR_MS, type Language, MINUTE_MS,
  wallClock,
} from '@rental/rules'
import moment from 'moment'
import 'moment/locale/id'
import { translators } from '@/lang/i18n'
import { serverNow } from '@/services/clock'

// Loading a locale also makes it the default.
moment.locale('en')

/** An ISO instant, or epoch milliseconds. */
type Instant = string | number

export interface Format {
  /** `Rp 350.000` */
  money: (minorUnits: number) => string
  /** `1.2M` or `1,2 jt`, without the currency, for chart axes. */
  shortMoney: (minorUnits: number) => string
  /** `350.000`: money as it is typed into a field. */
  amount: (minorUnits: number) => string
  /** `12,500` or `4.5` */
  number: (value: number, decimals?: number) => string
  /** `85%` from 0.85, and `–` from null. Only none is `0%`, and only all is `100%`. */
  percent: (ratio: number | null) => string
  /** `Wed 6 Jan`, with the year when it is not this one; or any moment pattern. */
  day: (day: Day, pattern?: string) => string
  /** `6 – 9 Jan` */
  dayRange: (range: DayRange) => string
  /** The business's day at that instant. */
  dayOf: (instant: Instant) => Day
  /** `14:30` */
  time: (instant: Instant) => string
  /** `09:30` as the language writes it. */
  timeOfDay: (time: string) => string
  /** `09:00` from 9. */
  hour: (hour: number) => string
  /** `Wed 6 Jan, 14:30` */
  dateTime: (instant: Instant) => string
  /** The time for today; else `6 Jan, 14:30`. */
  recent: (instant: Instant) => string
  /** `6 Jan, 10:00 – 9 Jan, 10:00` */
  span: (start: Instant, end: Instant) => string
  /** `45 s`, `12 min`, `3 h 20 min` or `2 d 4 h` */
  duration: (ms: number) => string
  /** `42:07`, never below `00:00`. */
  countdown: (ms: number) => string
}

const SHORT_UNITS = [[1e12, 'trillion'], [1e9, 'billion'], [1e6, 'million'], [1e3, 'thousand']] as const

const twoDigits = (value: number): string => String(value).padStart(2, '0')

export const createFormat = (business: Currency & { time_zone: string }, language: Language): Format => {
  const t = translators[language]
  const msOf = (instant: Instant): number => new Date(instant).getTime()
  const localDay = (instant: Instant): Day => dayOf(msOf(instant), business.time_zone)
  const yearOf = (day: Day): string => (day.slice(0, 4) === localDay(serverNow()).slice(0, 4) ? '' : ' YYYY')
  const number: Format['number'] = (value, decimals = 0) => formatAmount(value * 10 ** decimals, decimals, language)
  const day: Format['day'] = (date, pattern = `ddd D MMM${yearOf(date)}`) =>
    moment.utc(date).locale(language).format(pattern)
  const shortDay = (date: Day): string => day(date, `D MMM${yearOf(date)}`)
  const time: Format['time'] = (instant) =>
    moment
      .utc(wallClock(msOf(instant), business.time_zone))
      .locale(language)
      .format(language === 'id' ? 'HH.mm' : 'HH:mm')
  const timeOfDay: Format['timeOfDay'] = (text) => (language === 'id' ? text.replace(':', '.') : text)
  const shortDateTime = (instant: Instant): string => `${shortDay(localDay(instant))}, ${time(instant)}`

  return {
    number,
    day,
    time,
    timeOfDay,
    dayOf: localDay,
    money: (minorUnits) => formatMoney(minorUnits, business, language),
    amount: (minorUnits) => formatAmount(minorUnits, business.currency_decimals, language),
    shortMoney: (minorUnits) => {
      const value = Number((minorUnits / 10 ** business.currency_decimals).toPrecision(3))
      const [size, unit] = SHORT_UNITS.find(([least]) => Math.abs(value) >= least) ?? [1]
      const amount = number(value / size, 2).replace(/[.,]?0{1,2}$/, '')
      return unit ? t(`units.${unit}`, { amount }) : amount
    },
    percent: (ratio) => {
      if (ratio === null) {
        return '–'
      }
      const whole = Math.round(ratio * 100)
      return whole % 100 === 0 && whole !== ratio * 100 ? (whole === 0 ? '<1%' : '>99%') : `${whole}%`
    },
    hour: (hour) => timeOfDay(`${twoDigits(hour)}:00`),
    dayRange: ({ from, to }) => {
      if (from === to) {
        return shortDay(from)
      }
      if (from.slice(0, 4) !== to.slice(0, 4)) {
        return `${day(from, 'D MMM YYYY')} – ${day(to, 'D MMM YYYY')}`
      }
      return `${day(from, from.slice(0, 7) === to.slice(0, 7) ? 'D' : 'D MMM')} – ${shortDay(to)}`
    },
    dateTime: (instant) => `${day(localDay(instant))}, ${time(instant)}`,
    recent: (instant) => (localDay(instant) === localDay(serverNow()) ? time(instant) : shortDateTime(instant)),
    span: (start, end) =>
      `${shortDateTime(start)} – ${localDay(start) === localDay(end) ? time(end) : shortDateTime(end)}`,
    duration: (ms) => {
      if (ms < MINUTE_MS) {
        return t('units.seconds', { count: Math.max(0, Math.floor(ms / 1000)) })
      }
      const hours = Math.floor(ms / HOUR_MS)
      const parts = hours >= 24
        ? [['days', Math.floor(hours / 24)], ['hours', hours % 24]] as const
        : [['hours', hours], ['minutes', Math.floor(ms / MINUTE_MS) % 60]] as const
      return parts.flatMap(([unit, count]) => (count > 0 ? t(`units.${unit}`, { count }) : [])).join(' ')
    },
    countdown: (ms) => {
      const seconds = Math.max(0, Math.floor(ms / 1000))
      return `${twoDigits(Math.floor(seconds / 60))}:${twoDigits(seconds % 60)}`
    },
  }
}
