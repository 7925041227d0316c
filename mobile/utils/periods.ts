import {
  type Comparison, type Day, type DayRange, monthOf, monthPeriod, PRESET_PERIODS, type PresetPeriod, presetPeriod,
} from '@rental/rules'

/** A preset or a month is kept by name, so that it moves on at midnight. */
export type PeriodChoice
  = | { kind: PresetPeriod }
    | { kind: 'calendarMonth', day: Day }
    | { kind: 'custom', range: DayRange }

/** A period as it is handed from one screen to the next. A link may leave any of it out. */
export type PeriodParams = Partial<DayRange> & { compare?: Comparison }

export const sameDays = (a: DayRange, b: DayRange): boolean => a.from === b.from && a.to === b.to

export const daysOf = (choice: PeriodChoice, today: Day): DayRange => {
  switch (choice.kind) {
    case 'calendarMonth':
      return monthPeriod(choice.day, today)
    case 'custom':
      return choice.range
    default:
      return presetPeriod(choice.kind, today)
  }
}

/** What starts on a first is compared with the same part of the months before. 7 and 30 days only happen to. */
export const usualComparison = (choice: PeriodChoice, today: Day): Comparison => {
  const { from } = daysOf(choice, today)
  return choice.kind !== 'week' && choice.kind !== 'month' && from === monthOf(from).from ? 'months' : 'days'
}

/** The choice that gives these days. On the 7th, the comparison tells a month so far from 7 days. */
export const choiceOf = (range: DayRange, comparison: Comparison | undefined, today: Day): PeriodChoice => {
  const presets = PRESET_PERIODS.map((kind) => ({ kind }))
  const named: PeriodChoice[] = [...presets, { kind: 'calendarMonth', day: range.from }]
  const fitting = named.filter((choice) => sameDays(daysOf(choice, today), range))
  const usual = fitting.find((choice) => usualComparison(choice, today) === comparison)
  return usual ?? fitting[0] ?? { kind: 'custom', range }
}
