import { addDays, type Day, dayCount, type DayRange, eachDay, earlierDay, monthOf } from '../days'

export const PRESET_PERIODS = ['week', 'month', 'year'] as const
export type PresetPeriod = (typeof PRESET_PERIODS)[number]

const LONGEST_BY_DAY = 92

/** 7 days, 30 days, or this month and the 11 before. Each ends today, so days that can still be sold do not drag it down. */
export const presetPeriod = (preset: PresetPeriod, today: Day): DayRange =>
  ({ from: preset === 'year' ? monthOf(today, -11).from : addDays(today, preset === 'week' ? -6 : -29), to: today })

/** Where a stretch of a period lies in the period before, which has the same number of days. */
export const periodBefore = (period: DayRange, stretch: DayRange = period): DayRange =>
  ({ from: addDays(stretch.from, -dayCount(period)), to: addDays(stretch.to, -dayCount(period)) })

export const isChartedByDay = (period: DayRange): boolean => dayCount(period) <= LONGEST_BY_DAY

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
