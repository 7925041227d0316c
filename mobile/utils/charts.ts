import { dayCount, type DayRange, isChartedByDay, monthOf } from '@rental/rules'
import type { Format } from '@/utils/format'

/** The round values at which an axis has its lines, from 0 up to at least `most`. All are whole numbers. */
export const axisValues = (most: number): number[] => {
  const rough = Math.max(1, most / 4)
  const power = 10 ** Math.floor(Math.log10(rough))
  const roundSteps = [1, 2, 2.5, 5].map((multiple) => multiple * power)
  const step = roundSteps.find((each) => each >= rough && Number.isInteger(each)) ?? 10 * power
  return Array.from({ length: Math.max(1, Math.ceil(most / step)) + 1 }, (_, index) => index * step)
}

/** How a day or a month of a period is named: briefly under the axis, and in full. */
export const stretchNames = (stretch: DayRange, period: DayRange, format: Format): { tick: string, name: string } => {
  const days = dayCount(period)
  if (isChartedByDay(period)) {
    return { tick: format.day(stretch.from, days <= 7 ? 'ddd' : 'D MMM'), name: format.day(stretch.from) }
  }
  const isWhole = dayCount(stretch) === dayCount(monthOf(stretch.from))
  return {
    tick: format.day(stretch.from, days <= 366 ? 'MMM' : 'MMM YY'),
    name: isWhole ? format.day(stretch.from, 'MMMM YYYY') : format.dayRange(stretch),
  }
}
