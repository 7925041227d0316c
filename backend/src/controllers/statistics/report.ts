import type { Stats } from '@rental/contract'
import {
  barsOf, carRows, comparedPeriod, type Comparison, countPeriod, countsByHour, fleetUsage, idleRows, responseBands,
  soldOutAhead, soldOutRows, sourceFigures, unitRows, upcomingFigures, type UsedFleet, weekdayUsage,
} from '@rental/rules'
import { readTogether } from '../../database/readTogether'
import type { Scope } from '../../models/scope'
import {
  directEarnings, earningsByDay, earningsByUnit, kilometresBeforeSwaps, liveBookings, returnedAndDue,
} from '../../models/statistics/earnings'
import { endedRuns, modelHistories, modelsAhead, turnedAwayRuns } from '../../models/statistics/fleetHistory'
import {
  type ChartedRequests, chartedRequests, expiredByHour, stateCounts, topRejectReasons,
} from '../../models/statistics/requests'
import type { Slice } from '../../models/statistics/slice'
import { unpackStock } from '../../models/stock/packedHolds'

const readUsage = async (scope: Scope, slice: Slice): Promise<UsedFleet & Pick<Stats, 'sold_out'>> => {
  const records = await readTogether(scope.db, {
    models: modelHistories(scope, slice, { withEndedStays: true }),
    endedRuns: endedRuns(scope, slice),
    turnedAway: turnedAwayRuns(scope, slice),
  })
  const fleet = fleetUsage(slice, { ...records, models: records.models.map(unpackStock) }, scope.clock)
  return { ...fleet, sold_out: soldOutRows(fleet, records.turnedAway, scope.clock) }
}

const readUsageBefore = async (scope: Scope, slice: Slice): Promise<UsedFleet> => {
  const records = await readTogether(scope.db, {
    models: modelHistories(scope, slice),
    endedRuns: endedRuns(scope, slice),
  })
  return fleetUsage(slice, { ...records, models: records.models.map(unpackStock) }, scope.clock)
}

/**
 * Every figure of a period. Its money and its requests are one statement, and so one snapshot, since they must agree
 * with each other. Three more run beside it, and the unit-days are counted while the others are still being read.
 */
export const readReport = async (scope: Scope, slice: Slice, comparison: Comparison): Promise<Stats> => {
  const { db, clock } = scope
  const compared = { ...slice, ...comparedPeriod(slice, comparison) }
  const [usage, usageBefore, money, { ahead, ...moneyBefore }] = await Promise.all([
    readUsage(scope, slice),
    readUsageBefore(scope, compared),
    readTogether(db, {
      dayEarnings: earningsByDay(scope, slice),
      unitEarnings: earningsByUnit(scope, slice),
      beforeSwaps: kilometresBeforeSwaps(scope, slice),
      direct: directEarnings(scope, slice),
      returnedAndDue: returnedAndDue(scope, slice),
      live: liveBookings(scope, slice),
      requests: chartedRequests(scope, slice),
      expired: expiredByHour(scope, slice),
      rejectReasons: topRejectReasons(scope, slice),
    }),
    readTogether(db, {
      dayEarnings: earningsByDay(scope, compared),
      unitEarnings: earningsByUnit(scope, compared),
      beforeSwaps: kilometresBeforeSwaps(scope, compared),
      states: stateCounts(scope, compared),
      expired: expiredByHour(scope, compared),
      ahead: modelsAhead(scope, slice),
    }),
  ])
  const { states, decisions, answeredBefore } = money.requests[0] as ChartedRequests
  const period = countPeriod(usage, { ...money, states }, clock.today)
  const before = countPeriod(usageBefore, moneyBefore, clock.today)
  // A model that is asked for by name has its row, also for days before it was added.
  const ranked = period.models.filter((model) => slice.carId ?? model.counted.some((unit) => unit.tookPart))

  return {
    ...period.headline,
    previous: before.headline,
    ...upcomingFigures(money.live, money.returnedAndDue),
    by_source: sourceFigures(period.headline, money.direct),
    series: barsOf(period, decisions, before, comparison),
    weekdays: weekdayUsage(period),
    response_bands: responseBands(answeredBefore),
    top_cars: carRows(ranked, period.days, before),
    units: unitRows(period, before),
    expired_by_hour: countsByHour(money.expired),
    reject_reasons: money.rejectReasons,
    sold_out: usage.sold_out,
    sold_out_ahead: soldOutAhead(ahead.map(unpackStock), clock),
    idle_units: idleRows(period, clock.today),
  }
}
