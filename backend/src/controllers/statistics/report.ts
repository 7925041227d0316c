import type { Stats } from '@rental/contract'
import {
  barsOf, carRows, comparedPeriod, type Comparison, countPeriod, countsByHour, idleRows, responseBands, soldOutRows,
  sourceFigures, unitRows, upcomingFigures, weekdayUsage,
} from '@rental/rules'
import type { Scope } from '../../models/scope'
import { splitEarnings } from '../../models/statistics/earnings'
import { unpackRuns } from '../../models/statistics/packedRuns'
import { readCompared, readPeriod, readTurnedAway } from '../../models/statistics/records'
import type { ChartedRequests } from '../../models/statistics/requests'
import type { Slice } from '../../models/statistics/slice'
import { readUsage } from './usage'

/** Every figure of a period. Its statements run side by side, and the unit-days are counted while the rest is read. */
export const readReport = async (scope: Scope, slice: Slice, comparison: Comparison): Promise<Stats> => {
  const { clock } = scope
  const compared = { ...slice, ...comparedPeriod(slice, comparison) }
  const [own, { usage, usageBefore, ahead }, earlier, { rejectReasons, turnedAway, stays }] = await Promise.all([
    readPeriod(scope, slice),
    readUsage(scope, slice, compared),
    readCompared(scope, compared),
    readTurnedAway(scope, slice),
  ])
  const { states, decisions, answeredAfter } = own.charted[0] as ChartedRequests
  const period = countPeriod(usage, { states, ...own, ...splitEarnings(own.earnings) }, clock.today)
  const before = countPeriod(usageBefore, { ...earlier, ...splitEarnings(earlier.earnings) }, clock.today)
  // A model that is asked for by name has its row, also for days before it was added.
  const ranked = period.models.filter((model) => slice.carId ?? model.counted.some((unit) => unit.tookPart))
  const soldOutRecords = { turnedAway: unpackRuns(turnedAway, slice.from), endedStays: unpackRuns(stays, slice.from) }

  return {
    ...period.headline,
    previous: before.headline,
    ...upcomingFigures(own.live, own.returnedAndDue),
    by_source: sourceFigures(period.headline, own.direct),
    series: barsOf(period, decisions, before, comparison),
    weekdays: weekdayUsage(period),
    response_bands: responseBands(period.headline.answered_requests, answeredAfter),
    top_cars: carRows(ranked, period.days, before),
    units: unitRows(period, before),
    expired_by_hour: countsByHour(own.expired),
    reject_reasons: rejectReasons,
    sold_out: soldOutRows(usage, soldOutRecords, clock),
    sold_out_ahead: ahead,
    idle_units: idleRows(period, clock.today),
  }
}
