import { type Day, type DayRange, weekdayOf } from '../days'
import { indexesOf } from '../stock'
import {
  type CountedFleet, countUnits, type UnitRecords, usageBetween, type UsageFigures, type UsedFleet, type Yield, yieldOf,
} from './fleet'
import { comparedStretch, type Comparison, stretchesOf } from './periods'
import { type DayDecisions, type ExpiredInHour, requestFigures, type RequestFigures, type StateCount } from './requests'
import { sumOf, sumWithin } from './sums'

/** Days with no return have no row. */
export interface DayEarnings {
  day: Day
  earnings: number
}

/** The money and the requests of one period: the one asked for, or the one that it is compared with. */
export interface PeriodRecords extends UnitRecords {
  dayEarnings: DayEarnings[]
  states: StateCount[]
  expired: ExpiredInHour[]
}

export interface Headline extends DayRange, Yield, UsageFigures, RequestFigures {
  gross: number
  fees: number
  billed_days: number
  missed_earnings: number
}

export interface CountedPeriod extends CountedFleet {
  headline: Headline
  dayEarnings: DayEarnings[]
}

export const countPeriod = (fleet: UsedFleet, records: PeriodRecords, today: Day): CountedPeriod => {
  const { days } = fleet
  const models = countUnits(fleet, records, today)
  const fleetYield = yieldOf(models.flatMap((model) => model.counted))
  const fees = sumOf(records.unitEarnings, (unit) => unit.fees)
  const headline = {
    from: days.from,
    to: days.to,
    ...fleetYield,
    gross: fleetYield.earnings + fees,
    fees,
    billed_days: sumOf(records.unitEarnings, (unit) => unit.billed_days),
    missed_earnings: sumOf(records.expired, (hour) => hour.net),
    ...usageBetween(models, [0, days.dates.length]),
    ...requestFigures(records.states),
  }
  return { days, models, headline, dayEarnings: records.dayEarnings }
}

export interface Bar extends DayRange, UsageFigures {
  earnings: number
  accepted_requests: number
  decided_requests: number
  previous: (DayRange & { earnings: number }) | null
}

const earnedIn = (range: DayRange, period: CountedPeriod): number =>
  sumWithin(period.dayEarnings, range, (day) => day.earnings)

/** A bar for each day or month of a period. */
export const barsOf = (
  period: CountedPeriod,
  decisions: DayDecisions[],
  before: CountedPeriod,
  comparison: Comparison,
): Bar[] => stretchesOf(period.days).map((stretch) => {
  const earlier = comparedStretch(stretch, period.days, comparison)
  return {
    from: stretch.from,
    to: stretch.to,
    earnings: earnedIn(stretch, period),
    ...usageBetween(period.models, indexesOf(period.days.dates, stretch)),
    accepted_requests: sumWithin(decisions, stretch, (day) => day.accepted),
    decided_requests: sumWithin(decisions, stretch, (day) => day.decided),
    previous: earlier && { from: earlier.from, to: earlier.to, earnings: earnedIn(earlier, before) },
  }
})

/** All seven; 1 is Monday. */
export const weekdayUsage = ({ models, days }: CountedFleet): (UsageFigures & { weekday: number })[] =>
  [1, 2, 3, 4, 5, 6, 7].map((weekday) => {
    const first = (weekday - weekdayOf(days.from) + 7) % 7
    return { weekday, ...usageBetween(models, [first, days.dates.length], 7) }
  })
