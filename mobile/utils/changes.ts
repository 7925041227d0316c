import { MINUTE_MS } from '@rental/rules'
import type { TextKey, Translate } from '@/lang/i18n'
import type { Format } from '@/utils/format'

export interface Wording {
  t: Translate
  format: Format
  /** A text whose plural follows `count`, with that number grouped in thousands as `%{n}`. */
  counted: (key: TextKey, count: number) => string
}

export interface Change {
  direction: 'up' | 'down' | 'same'
  good: boolean
  amount: string
}

/** How one kind of value is written, and how its change is measured. */
export interface Scale {
  text: (value: number, wording: Wording) => string
  /** How far it moved, in the unit that `moved` words, rounded as shown. Null where that has no meaning. */
  difference: (now: number, before: number) => number | null
  moved: (size: number, wording: Wording) => string
  lowerIsBetter?: true
}

/** A scale whose change is a percentage of the value before. */
export const amountScale = (text: Scale['text']): Scale => ({
  text,
  difference: (now, before) => (before === 0 ? null : Math.round((now / before - 1) * 100)),
  moved: (size, { format }) => `${format.number(size)}%`,
})

export const MONEY = amountScale((value, { format }) => format.money(value))

export const SHARE: Scale = {
  text: (value, { format }) => format.percent(value),
  difference: (now, before) => Math.round(now * 100) - Math.round(before * 100),
  moved: (size, { counted }) => counted('statistics.change.points', size),
}

/** In milliseconds: to the second below a minute, and to the minute from there on. */
const roundedWait = (seconds: number): number =>
  (seconds < 60 ? Math.round(seconds) * 1000 : Math.round(seconds / 60) * MINUTE_MS)

export const WAIT: Scale = {
  text: (seconds, { format }) => format.duration(roundedWait(seconds)),
  difference: (now, before) => roundedWait(now) - roundedWait(before),
  moved: (size, { format }) => format.duration(size),
  lowerIsBetter: true,
}

export const valueText = (scale: Scale, value: number | null, wording: Wording): string =>
  (value === null ? '–' : scale.text(value, wording))

/** Null when either period has nothing to compare. */
export const changeOn = (scale: Scale, now: number | null, before: number | null, wording: Wording): Change | null => {
  const size = now === null || before === null ? null : scale.difference(now, before)
  if (size === null) {
    return null
  }
  if (size === 0) {
    return { direction: 'same', good: true, amount: wording.t('statistics.change.same') }
  }
  const good = scale.lowerIsBetter ? size < 0 : size > 0
  return { direction: size > 0 ? 'up' : 'down', good, amount: scale.moved(Math.abs(size), wording) }
}

/** What a screen reader says for the arrow and its amount. */
export const spokenChange = (change: Change | null, t: Translate): string =>
  (change?.direction === 'same'
    ? change.amount
    : t(`statistics.change.${change?.direction ?? 'none'}`, { amount: change?.amount ?? '' }))
