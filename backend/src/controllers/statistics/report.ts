import type { Headline, Stats } from '@rental/contract'
import { type DayRange, eachDay, periodBefore, stretchesOf, sumOf } from '@rental/rules'
import { type DayEarnings, earningsByDay, earningsByUnit, liveBookings, type Slice } from '../../models/earnings'
import { modelHistories, returnedRuns, turnedDownRuns } from '../../models/fleetHistory'
import { readTogether } from '../../models/readTogether'
import { answerGroups, expiredSlots, topRejectReasons } from '../../models/requestFigures'
import type { Scope } from '../../models/scope'
import { type AnswerFigures, answerFigures } from './answerFigures'
import { fleetFigures } from './fleetFigures'

/**
 * Every figure of a period. Money, requests and unit-days are read side by side, each in one statement,
 * so the figures that must add up to each other come from one snapshot.
 */
export const readReport = async (scope: Scope, slice: Slice): Promise<Stats> => {
  const { db, clock } = scope
  const before = { ...slice, ...periodBefore(slice) }
  const both = { ...slice, from: before.from }
  const [{ earned, earnedByUnit, live }, { reject_reasons, ...requests }, history] = await Promise.all([
    readTogether(db, {
      earned: earningsByDay(scope, both),
      earnedByUnit: earningsByUnit(scope, slice),
      live: liveBookings(scope, slice.carId),
    }),
    readTogether(db, {
      reject_reasons: topRejectReasons(scope, slice),
      groups: answerGroups(scope, slice, { charted: true }),
      slots: expiredSlots(scope, slice, { charted: true }),
      groupsBefore: answerGroups(scope, before, { charted: false }),
      slotsBefore: expiredSlots(scope, before, { charted: false }),
    }),
    readTogether(db, {
      models: modelHistories(scope, both),
      returned: returnedRuns(scope, both),
      turnedDown: turnedDownRuns(scope, slice, both),
    }),
  ])
  const fleet = fleetFigures({ ...history, earned: earnedByUnit }, slice, { ...both, dates: eachDay(both) }, clock)
  const answers = answerFigures(requests.groups, requests.slots, clock.zone)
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
    previous: headlineOf(before, answerFigures(requests.groupsBefore, requests.slotsBefore, clock.zone)),
    series: stretchesOf(slice).map((stretch) => {
      const earlier = periodBefore(slice, stretch)
      return { ...stretch, earnings: earnedIn(stretch), ...fleet.usageIn(stretch), previous: { ...earlier, earnings: earnedIn(earlier) } }
    }),
  }
}
