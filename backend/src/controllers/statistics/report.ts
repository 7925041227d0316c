import type { Stats } from '@rental/contract'
import {
  barsOf, carRows, comparedPeriod, type Comparison, type CountedPeriod, countPeriod, countsByHour, idleRows,
  responseBands, soldOutAhead, soldOutRows, sourceFigures, unitRows, upcomingFigures, weekdayUsage,
} from '@rental/rules'
import { readTogether } from '../../database/readTogether'
import type { Scope } from '../../models/scope'
import {
  directEarnings, earningsByDay, earningsByUnit, kilometresBeforeSwaps, liveBookings, returnedAndDue,
} from '../../models/statistics/earnings'
import { endedRuns, modelHistories, modelsAhead, turnedAwayRuns } from '../../models/statistics/fleetHistory'
import { type ChartedRequests, chartedRequests, expiredByHour, stateCounts, topRejectReasons } from '../../models/statistics/requests'
import type { Slice } from '../../models/statistics/slice'

const countCompared = async (scope: Scope, slice: Slice): Promise<CountedPeriod> => {
  const records = await readTogether(scope.db, {
    dayEarnings: earningsByDay(scope, slice),
    unitEarnings: earningsByUnit(scope, slice),
    beforeSwaps: kilometresBeforeSwaps(scope, slice),
    states: stateCounts(scope, slice),
    expired: expiredByHour(scope, slice),
    models: modelHistories(scope, slice),
    endedRuns: endedRuns(scope, slice),
  })
  return countPeriod(slice, records, scope.clock)
}

const readSoldOutAhead = async (scope: Scope, slice: Slice): Promise<Stats['sold_out_ahead']> => {
  const { models } = await readTogether(scope.db, { models: modelsAhead(scope, slice) })
  return soldOutAhead(models, scope.clock)
}

/**
 * Every figure of a period. Its money and its requests are one statement, and so one snapshot, since they must agree
 * with each other. The unit-days, the days ahead and the compared period are read beside that.
 */
export const readReport = async (scope: Scope, slice: Slice, comparison: Comparison): Promise<Stats> => {
  const { db, clock } = scope
  const [money, stock, before, sold_out_ahead] = await Promise.all([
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
      models: modelHistories(scope, slice, { withEndedStays: true }),
      endedRuns: endedRuns(scope, slice),
      turnedAway: turnedAwayRuns(scope, slice),
    }),
    countCompared(scope, { ...slice, ...comparedPeriod(slice, comparison) }),
    readSoldOutAhead(scope, slice),
  ])
  const { states, decisions, answeredBefore } = money.requests[0] as ChartedRequests
  const period = countPeriod(slice, { ...money, ...stock, states }, clock)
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
    sold_out: soldOutRows(period, stock.turnedAway, clock),
    sold_out_ahead,
    idle_units: idleRows(period, clock.today),
  }
}
