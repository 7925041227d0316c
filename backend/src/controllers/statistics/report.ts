import { setImmediate } from 'node:timers/promises'
import type { Headline, Stats } from '@rental/contract'
import { type DayRange, eachDay, periodBefore, stretchesOf, sumOf } from '@rental/rules'
import { type DayEarnings, earningsByDay, earningsByUnit, liveBookings, type Slice } from '../../models/earnings'
import { modelHistories, returnedRuns, turnedDownRuns } from '../../models/fleetHistory'
import { readTogether } from '../../models/readTogether'
import { answerGroups, expiredSlots, topRejectReasons } from '../../models/requestFigures'
import type { Scope } from '../../models/scope'
import { type AnswerFigures, answerFigures } from './answerFigures'
import { fleetFigures } from './fleetFigures'

/** Every figure of a period. Run it in a snapshot, or a return between its two statements would set them at odds. */
export const readReport = async (scope: Scope, slice: Slice): Promise<Stats> => {
  const { db, clock } = scope
  const before = { ...slice, ...periodBefore(slice) }
  const both = { ...slice, from: before.from }
  const history = await readTogether(db, {
    models: modelHistories(scope, both),
    returned: returnedRuns(scope, both),
    turnedDown: turnedDownRuns(scope, slice, both),
    earned: earningsByUnit(scope, slice),
  })
  const [{ earned, live, reject_reasons, ...requests }, fleet] = await Promise.all([
    readTogether(db, {
      earned: earningsByDay(scope, both),
      live: liveBookings(scope, slice.carId),
      reject_reasons: topRejectReasons(scope, slice),
      groups: answerGroups(scope, slice, { charted: true }),
      slots: expiredSlots(scope, slice, { charted: true }),
      groupsBefore: answerGroups(scope, before, { charted: false }),
      slotsBefore: expiredSlots(scope, before, { charted: false }),
    }),
    // The days are counted here while the database works on that statement.
    setImmediate().then(() => fleetFigures(history, slice, { ...both, dates: eachDay(both) }, clock)),
  ])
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
