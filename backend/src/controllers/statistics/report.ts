import type { Headline, Stats } from '@rental/contract'
import { type DayRange, eachDay, periodBefore, stretchesOf, sumOf } from '@rental/rules'
import { type DayEarnings, earningsByDay, earningsByUnit, liveBookings, type Slice } from '../../models/statistics/earnings'
import { modelHistories, returnedRuns, turnedDownRuns } from '../../models/statistics/fleetHistory'
import { readTogether } from '../../database/readTogether'
import { answerGroups, expiredSlots, topRejectReasons } from '../../models/statistics/requestFigures'
import type { Scope } from '../../models/scope'
import { type AnswerFigures, answerFigures } from './answerFigures'
import { fleetFigures } from './fleetFigures'

/**
 * Every figure of a period. Its money and its requests are one statement, and so one snapshot, since they must agree
 * with each other. The requests of the period before, and the unit-days, are read beside that.
 */
export const readReport = async (scope: Scope, slice: Slice): Promise<Stats> => {
  const { db, clock } = scope
  const before = { ...slice, ...periodBefore(slice) }
  const both = { ...slice, from: before.from }
  const [{ earned, earnedByUnit, live, reject_reasons, ...requests }, requestsBefore, history] = await Promise.all([
    readTogether(db, {
      earned: earningsByDay(scope, both),
      earnedByUnit: earningsByUnit(scope, slice),
      live: liveBookings(scope, slice.carId),
      reject_reasons: topRejectReasons(scope, slice),
      groups: answerGroups(scope, slice, { charted: true }),
      slots: expiredSlots(scope, slice, { charted: true }),
    }),
    readTogether(db, {
      groups: answerGroups(scope, before, { charted: false }),
      slots: expiredSlots(scope, before, { charted: false }),
    }),
    readTogether(db, {
      models: modelHistories(scope, both),
      returned: returnedRuns(scope, both),
      turnedDown: turnedDownRuns(scope, slice, both),
    }),
  ])
  const fleet = fleetFigures({ ...history, earned: earnedByUnit }, slice, { ...both, dates: eachDay(both) }, clock)
  const answers = answerFigures(requests, clock.zone)
  const upcoming = live.find((group) => !group.no_show)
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
    upcoming_earnings: upcoming?.net ?? 0,
    upcoming_bookings: upcoming?.count ?? 0,
    no_shows: live.find((group) => group.no_show)?.count ?? 0,
    ...answers.panels,
    ...fleet.panels,
    reject_reasons,
    previous: headlineOf(before, answerFigures(requestsBefore, clock.zone)),
    series: stretchesOf(slice).map((stretch) => {
      const earlier = periodBefore(slice, stretch)
      return { ...stretch, earnings: earnedIn(stretch), ...fleet.usageIn(stretch), previous: { ...earlier, earnings: earnedIn(earlier) } }
    }),
  }
}
