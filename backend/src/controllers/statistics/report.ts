import type { Stats } from '@rental/contract'
import {
  barsOf, carRows, comparedPeriod, type Comparison, countPeriod, countsByHour, daysBetween, fleetUsage, idleRows,
  responseBands, soldOutAhead, soldOutRows, sourceFigures, type StockRecords, unitRows, upcomingFigures, type UsedFleet,
  weekdayUsage,
} from '@rental/rules'
import { readTogether } from '../../database/readTogether'
import type { Scope } from '../../models/scope'
import {
  directEarnings, earningsByDayAndUnit, kilometresBeforeSwaps, liveBookings, returnedAndDue, splitEarnings,
} from '../../models/statistics/earnings'
import {
  endedRuns, endedStays, modelHistories, modelsAhead, turnedAwayRuns, unpackRuns,
} from '../../models/statistics/fleetHistory'
import {
  type ChartedRequests, chartedRequests, expiredByHour, stateCounts, topRejectReasons,
} from '../../models/statistics/requests'
import type { Slice } from '../../models/statistics/slice'
import { unpackStock } from '../../models/stock/packedStock'

/** Reading the days between two periods costs less than a second read, up to this many. */
const LONGEST_GAP = 31

const readStock = async (scope: Scope, slice: Slice): Promise<StockRecords> => {
  const [{ models }, { runs }] = await Promise.all([
    readTogether(scope.db, { models: modelHistories(scope, slice) }),
    readTogether(scope.db, { runs: endedRuns(scope, slice) }),
  ])
  return { models: models.map(unpackStock), endedRuns: unpackRuns(runs, slice.from) }
}

/** The fleet's use in a period, and in the earlier one that it is compared with. */
const readUsage = (scope: Scope, slice: Slice, compared: Slice): Promise<[UsedFleet, UsedFleet]> => {
  const isNear = daysBetween(compared.to, slice.from) <= LONGEST_GAP
  const both = isNear ? readStock(scope, { ...slice, from: compared.from }) : undefined
  const usageIn = async (period: Slice): Promise<UsedFleet> =>
    fleetUsage(period, await (both ?? readStock(scope, period)), scope.clock)
  return Promise.all([usageIn(slice), usageIn(compared)])
}

/**
 * Every figure of a period. Its money and its requests are one statement, and so one snapshot, since they must agree
 * with each other. The rest runs beside it, and the unit-days are counted while the others are still being read.
 */
export const readReport = async (scope: Scope, slice: Slice, comparison: Comparison): Promise<Stats> => {
  const { db, clock } = scope
  const compared = { ...slice, ...comparedPeriod(slice, comparison) }
  const [[usage, usageBefore], money, moneyBefore, { ahead, turnedAway, stays }] = await Promise.all([
    readUsage(scope, slice, compared),
    readTogether(db, {
      earnings: earningsByDayAndUnit(scope, slice),
      beforeSwaps: kilometresBeforeSwaps(scope, slice),
      direct: directEarnings(scope, slice),
      returnedAndDue: returnedAndDue(scope, slice),
      live: liveBookings(scope, slice),
      requests: chartedRequests(scope, slice),
      expired: expiredByHour(scope, slice),
      rejectReasons: topRejectReasons(scope, slice),
    }),
    readTogether(db, {
      earnings: earningsByDayAndUnit(scope, compared),
      beforeSwaps: kilometresBeforeSwaps(scope, compared),
      states: stateCounts(scope, compared),
      expired: expiredByHour(scope, compared),
    }),
    readTogether(db, {
      ahead: modelsAhead(scope, slice),
      turnedAway: turnedAwayRuns(scope, slice),
      stays: endedStays(scope, slice),
    }),
  ])
  const { states, decisions, answeredBefore } = money.requests[0] as ChartedRequests
  const period = countPeriod(usage, { states, ...money, ...splitEarnings(money.earnings) }, clock.today)
  const before = countPeriod(usageBefore, { ...moneyBefore, ...splitEarnings(moneyBefore.earnings) }, clock.today)
  // A model that is asked for by name has its row, also for days before it was added.
  const ranked = period.models.filter((model) => slice.carId ?? model.counted.some((unit) => unit.tookPart))
  const soldOutRecords = { turnedAway: unpackRuns(turnedAway, slice.from), endedStays: unpackRuns(stays, slice.from) }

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
    sold_out: soldOutRows(usage, soldOutRecords, clock),
    sold_out_ahead: soldOutAhead(unpackRuns(ahead, clock.today).map(unpackStock), clock),
    idle_units: idleRows(period, clock.today),
  }
}
