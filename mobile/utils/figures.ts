import type { Headline, Stats } from '@rental/contract'
import { type Change, changeOn, MONEY, type Scale, SHARE, valueText, WAIT, type Wording } from '@/utils/changes'
import type { FigureList } from '@/utils/figureLists'

export type FigureName = 'earnings' | 'utilisation' | 'acceptance' | 'response'

type Part = [label: string, value: string]

interface Figure {
  scale: Scale
  value: (period: Headline) => number | null
  /** The two numbers that it is made of. */
  parts: (period: Headline, wording: Wording) => Part[]
  /** The bookings behind it, and whether there are any. */
  list: FigureList
  hasBookings: (period: Headline) => boolean
}

const dividedBy = (count: number, { format }: Wording): string => `÷\u00a0${format.number(count)}`

const totalWait = (seconds: number, { t, format }: Wording): string => (seconds < 600
  ? t('units.seconds', { count: Math.round(seconds) })
  : t('units.minutes', { count: format.number(seconds / 60) }))

export const FIGURES: Record<FigureName, Figure> = {
  earnings: {
    scale: MONEY,
    value: (period) => period.earnings,
    parts: ({ gross, fees }, { t, format }) => [
      [t('statistics.money.gross'), format.money(gross)],
      [t('statistics.money.fees'), `−\u00a0${format.money(fees)}`],
    ],
    list: 'earned',
    hasBookings: (period) => period.rentals > 0,
  },
  utilisation: {
    scale: SHARE,
    value: (period) => period.utilisation,
    parts: (period, wording) => [
      [wording.t('statistics.explain.booked'), wording.format.number(period.booked_unit_days)],
      [wording.t('statistics.explain.open'), dividedBy(period.open_unit_days, wording)],
    ],
    list: 'held',
    hasBookings: (period) => period.booked_unit_days > 0,
  },
  acceptance: {
    scale: SHARE,
    value: (period) => period.acceptance_rate,
    parts: (period, wording) => [
      [wording.t('statistics.explain.accepted'), wording.format.number(period.accepted_requests)],
      [wording.t('statistics.explain.decided'), dividedBy(period.decided_requests, wording)],
    ],
    list: 'decided',
    hasBookings: (period) => period.decided_requests > 0,
  },
  response: {
    scale: WAIT,
    value: (period) => period.avg_response_seconds,
    parts: (period, wording) => [
      [wording.t('statistics.explain.waited'), totalWait(period.total_response_seconds, wording)],
      [wording.t('statistics.explain.answered'), dividedBy(period.answered_requests, wording)],
    ],
    list: 'answered',
    hasBookings: (period) => period.answered_requests > 0,
  },
}

export const figureText = (name: FigureName, period: Headline, wording: Wording): string =>
  valueText(FIGURES[name].scale, FIGURES[name].value(period), wording)

/** Against the compared period. */
export const changeOf = (name: FigureName, stats: Stats, wording: Wording): Change | null => {
  const { scale, value } = FIGURES[name]
  return changeOn(scale, value(stats), value(stats.previous), wording)
}
