import type { OverrideBody } from '@rental/contract'
import type { Currency, Day } from '@rental/rules'
import { z } from 'zod'
import { typedAmount } from '@/utils/typedAmount'

/** What an edit can change. Those that are not ticked stay as they are. */
export const EDIT_TOPICS = ['units', 'price', 'minDays', 'handover'] as const
export type EditTopic = (typeof EDIT_TOPICS)[number]

/** `reopen` is the fleet's `clear`. */
export type UnitsAction = 'close' | 'open' | 'number' | 'clear' | 'reopen'
export type PriceAction = 'set' | 'raise' | 'lower' | 'usual'
export type HandoverAction = 'stop' | 'allow'

/** The editor's switches. Units start with no action, so that no day is closed by an oversight. */
export interface EditChoices {
  topics: EditTopic[]
  units: UnitsAction | null
  keepClosed: boolean
  price: PriceAction
  handover: HandoverAction
}

/** The editor's fields, as they are typed. */
export interface TypedEdit {
  from: Day
  to: Day
  weekdays: number[]
  /** Days that were chosen one by one. Null: the whole range. */
  dates: Day[] | null
  open_units: string
  daily_price: string
  price_percent: string
  min_days: string
  note: string
}

export const unitsActionOf = ({ topics, units }: EditChoices): UnitsAction | null =>
  (topics.includes('units') ? units : null)

export const removesNote = (choices: EditChoices): boolean => ['clear', 'reopen'].includes(unitsActionOf(choices) ?? '')

/** A field whose text does not count, because a switch has settled its value or left it out. */
const settled = <Value>(value: Value): z.ZodType<Value, string> => z.string().transform(() => value)

const OPEN_UNITS = { close: 0, open: 'all', clear: null, reopen: null } as const

const typedPercent = (sign: 1 | -1): z.ZodType<number, string> => z.string()
  .transform((typed) => typed.replace('%', ''))
  .pipe(typedAmount(z.number()))
  .transform((percent) => sign * percent)

/** Reads the fields that the switches call for into an edit that names only those, and checks it with `body`. */
export const typedEditSchema = (
  choices: EditChoices,
  body: z.ZodType<OverrideBody, OverrideBody>,
  money: Currency,
): z.ZodType<OverrideBody, TypedEdit> => {
  const has = (topic: EditTopic): boolean => choices.topics.includes(topic)
  const leftOut = settled(undefined)
  const units = unitsActionOf(choices)
  const price = has('price') ? choices.price : null
  const percents = { set: leftOut, raise: typedPercent(1), lower: typedPercent(-1), usual: settled(null) }
  return z.object({
    from: z.string(),
    to: z.string(),
    weekdays: z.array(z.number()),
    dates: z.array(z.string()).nullable(),
    open_units: units === 'number' ? typedAmount(z.number()) : settled(units ? OPEN_UNITS[units] : undefined),
    daily_price: price === 'set' ? typedAmount(z.number(), money) : leftOut,
    price_percent: price ? percents[price] : leftOut,
    min_days: has('minDays') ? typedAmount(z.number()) : leftOut,
    note: removesNote(choices) ? leftOut : z.string().transform((note) => note.trim() || undefined),
  }).transform((edit): OverrideBody => ({
    ...edit,
    keep_closed: units ? choices.keepClosed : undefined,
    handover: has('handover') ? choices.handover === 'allow' : undefined,
  })).pipe(body)
}
