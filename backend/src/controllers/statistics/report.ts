import type { Headline, Stats } from '@rental/contract'
import { type DayRange, eachDay, periodBefore, stretchesOf, sumOf } from '@rental/rules'
import { type DayEarnings, earningsByDay, readUpcoming, type Slice } from '../../models/earnings'
import { topRejectReasons } from '../../models/requestFigures'
import type { Scope } from '../../models/scope'
import { type AnswerFigures, readAnswerFigures } from './answerFigures'
import { readFleetFigures } from './fleetFigures'

/** Every figure of a period. Run it in a snapshot, or a return between two of its statements would set them at odds. */
export const readReport = async (scope: Scope, slice: Slice): Promise<Stats> => {
  const before = periodBefore(slice)
  const both = { from: before.from, to: slice.to }
  const [earned, fleet, answers, answersBefore, upcoming, reject_reasons] = await Promise.all([
    earningsByDay(scope, { ...slice, ...both }),
    readFleetFigures(scope, slice, { ...both, dates: eachDay(both) }),
    readAnswerFigures(scope, slice),
    readAnswerFigures(scope, { ...slice, ...before }),
    readUpcoming(scope, slice.carId),
    topRejectReasons(scope, slice),
  ])
  const earnedIn = ({ from, to }: DayRange, figure: Exclude<keyof DayEarnings, 'day'> = 'earnings'): number =>
    sumOf(earned, (row) => (row.day >= from && row.day <= to ? row[figure] : 0))

  const headlineOf = (range: DayRange, { headline }: AnswerFigures): Headline => ({
    from: range.from,
    to: range.to,
    earnings: earnedIn(range),
    gross: earnedIn(range) + earnedIn(range, 'fees'),
    fees: earnedIn(range, 'fees'),
    rentals: earnedIn(range, 'rentals'),
    billed_days: earnedIn(range, 'billed_days'),
    ...fleet.usageIn(range),
    ...headline,
  })

  return {
    ...headlineOf(slice, answers),
    ...upcoming,
    ...answers.panels,
    ...fleet.panels,
    reject_reasons,
    previous: headlineOf(before, answersBefore),
    series: stretchesOf(slice).map((stretch) => {
      const earlier = periodBefore(slice, stretch)
      return { ...stretch, earnings: earnedIn(stretch), ...fleet.usageIn(stretch), previous: { ...earlier, earnings: earnedIn(earlier) } }
    }),
  }
}
