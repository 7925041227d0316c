import { addDays, type Day, dayCount, type DayRange, eachDay, earlierDay, monthOf } from '../days'

export const PRESET_PERIODS = ['week', 'month', 'year'] as const
export type PresetPeriod = (typeof PRESET_PERIODS)[number]

/** How far a period is moved back to be compared: by its days, by the months that it touches, or by a year. */
export const COMPARISONS = ['days', 'months', 'year'] as const
export type Comparison = (typeof COMPARISONS)[number]

const LONGEST_BY_DAY = 92

/** 7 days, 30 days, or this month and the 11 before. Each ends today, so days still on sale do not drag it down. */
export const presetPeriod = (preset: PresetPeriod, today: Day): DayRange => ({
  from: preset === 'year' ? monthOf(today, -11).from : addDays(today, preset === 'week' ? -6 : -29),
  to: today,
})

/** The month of this day as a period. The present month ends today, as the presets do. */
export const monthPeriod = (day: Day, today: Day): DayRange => {
  const month = monthOf(day)
  return month.from <= today ? { from: month.from, to: earlierDay(month.to, today) } : month
}

const monthNumber = (day: Day): number => Number(day.slice(0, 4)) * 12 + Number(day.slice(5, 7))

const monthsBack = (period: DayRange, comparison: Exclude<Comparison, 'days'>): number =>
  (comparison === 'year' ? 12 : monthNumber(period.to) - monthNumber(period.from) + 1)

/** The same day of the month, some months before. Null where that month is too short to have it. */
const sameDayBefore = (day: Day, months: number): Day | null => {
  const month = monthOf(day, -months)
  const same = month.from.slice(0, 8) + day.slice(8)
  return same <= month.to ? same : null
}

const movedBack = (stretch: DayRange, period: DayRange, comparison: Comparison): DayRange => {
  if (comparison === 'days') {
    return { from: addDays(stretch.from, -dayCount(period)), to: addDays(stretch.to, -dayCount(period)) }
  }
  const months = monthsBack(period, comparison)
  const lastDayBefore = (day: Day): Day => monthOf(day, -months).to
  const moved = (day: Day): Day => sameDayBefore(day, months) ?? lastDayBefore(day)
  const endsMonth = stretch.to === monthOf(stretch.to).to
  return { from: moved(stretch.from), to: endsMonth ? lastDayBefore(stretch.to) : moved(stretch.to) }
}

/** The days that a period is compared with. March is compared with all of February, and April with all of March. */
export const comparedPeriod = (period: DayRange, comparison: Comparison): DayRange =>
  movedBack(period, period, comparison)

export const isChartedByDay = (period: DayRange): boolean => dayCount(period) <= LONGEST_BY_DAY

/** The days that one bar of a period is compared with. Null for a day that the earlier month lacks. */
export const comparedStretch = (stretch: DayRange, period: DayRange, comparison: Comparison): DayRange | null => {
  const isLacking = comparison !== 'days' && sameDayBefore(stretch.from, monthsBack(period, comparison)) === null
  return isLacking && isChartedByDay(period) ? null : movedBack(stretch, period, comparison)
}

/** A period's days, or its months cut to fit it, with no gaps. */
export const stretchesOf = (period: DayRange): DayRange[] => {
  if (isChartedByDay(period)) {
    return eachDay(period).map((day) => ({ from: day, to: day }))
  }
  const months: DayRange[] = []
  for (let from = period.from; from <= period.to; from = monthOf(from, 1).from) {
    months.push({ from, to: earlierDay(monthOf(from).to, period.to) })
  }
  return months
}
