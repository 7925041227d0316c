import type { Headline, Stats } from '@rental/contract'
import { MINUTE_MS } from '@rental/rules'
import type { TextKey, Translate } from '@/lang/i18n'
import type { Format } from '@/utils/format'

export type FigureName = 'earnings' | 'utilisation' | 'acceptance' | 'response'

export interface Wording {
  t: Translate
  format: Format
  /** A text whose plural follows `count`, with that number grouped in thousands as `%{n}`. */
  counted: (key: TextKey, count: number) => string
}

type Report = Wording & { stats: Stats }

export interface Change {
  direction: 'up' | 'down' | 'same'
  good: boolean
  amount: string
}

interface Figure {
  value: (period: Headline) => number | null
  text: (value: number, wording: Wording) => string
  /** How far it moved, in the unit that `moved` words, rounded as shown. Null where that has no meaning. */
  difference: (now: number, before: number) => number | null
  moved: (size: number, wording: Wording) => string
  lowerIsBetter?: true
  /** The two numbers that it is made of. */
  parts: (period: Headline, wording: Wording) => [label: string, value: string][]
}

const SHARE = {
  text: (value, { format }) => format.percent(value),
  difference: (now, before) => Math.round(now * 100) - Math.round(before * 100),
  moved: (size, { counted }) => counted('statistics.change.points', size),
} satisfies Partial<Figure>

/** In milliseconds: to the second below a minute, and to the minute from there on. */
const roundedWait = (seconds: number): number => (seconds < 60 ? Math.round(seconds) * 1000 : Math.round(seconds / 60) * MINUTE_MS)

const FIGURES: Record<FigureName, Figure> = {
  earnings: {
    value: (period) => period.earnings,
    text: (value, { format }) => format.money(value),
    difference: (now, before) => (before === 0 ? null : Math.round((now / before - 1) * 100)),
    moved: (size, { format }) => `${format.number(size)}%`,
    parts: ({ gross, fees }, { t, format }) => [[t('statistics.money.gross'), format.money(gross)], [t('statistics.money.fees'), `−\u00a0${format.money(fees)}`]],
  },
  utilisation: {
    ...SHARE,
    value: (period) => period.utilisation,
    parts: (period, { t, format }) =>
      [[t('statistics.explain.booked'), format.number(period.booked_unit_days)], [t('statistics.explain.open'), `÷\u00a0${format.number(period.open_unit_days)}`]],
  },
  acceptance: {
    ...SHARE,
    value: (period) => period.acceptance_rate,
    parts: (period, { t, format }) =>
      [[t('statistics.explain.accepted'), format.number(period.accepted_requests)], [t('statistics.explain.decided'), `÷\u00a0${format.number(period.decided_requests)}`]],
  },
  response: {
    value: (period) => period.avg_response_seconds,
    text: (seconds, { format }) => format.duration(roundedWait(seconds)),
    difference: (now, before) => roundedWait(now) - roundedWait(before),
    moved: (size, { format }) => format.duration(size),
    lowerIsBetter: true,
    parts: ({ total_response_seconds: seconds, answered_requests }, { t, format }) => [
      [t('statistics.explain.waited'), seconds < 600 ? t('units.seconds', { count: Math.round(seconds) }) : t('units.minutes', { count: format.number(seconds / 60) })],
      [t('statistics.explain.answered'), `÷\u00a0${format.number(answered_requests)}`],
    ],
  },
}

export const figureText = (name: FigureName, period: Headline, wording: Wording): string => {
  const value = FIGURES[name].value(period)
  return value === null ? '–' : FIGURES[name].text(value, wording)
}

export const figureParts = (name: FigureName, period: Headline, wording: Wording): [label: string, value: string][] => FIGURES[name].parts(period, wording)

/** Against the period before. Null when either period has nothing to compare. */
export const changeOf = (name: FigureName, report: Report): Change | null => {
  const { value, difference, moved, lowerIsBetter } = FIGURES[name]
  const [now, before] = [value(report.stats), value(report.stats.previous)]
  const size = now === null || before === null ? null : difference(now, before)
  if (size === null) {
    return null
  }
  return size === 0
    ? { direction: 'same', good: true, amount: report.t('statistics.change.same') }
    : { direction: size > 0 ? 'up' : 'down', good: lowerIsBetter ? size < 0 : size > 0, amount: moved(Math.abs(size), report) }
}

/** What a screen reader says for a headline card. */
export const figureLabel = (name: FigureName, report: Report): string => {
  const { t, stats } = report
  const change = changeOf(name, report)
  const moved = change?.direction === 'same' ? change.amount : t(`statistics.change.${change?.direction ?? 'none'}`, { amount: change?.amount ?? '' })
  return `${t(`statistics.figures.${name}`)}: ${figureText(name, stats, report)}, ${moved}`
}
