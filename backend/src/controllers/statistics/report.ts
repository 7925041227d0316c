import type { Stats } from '@rental/contract'
import {
  barsOf, carRows, comparedPeriod, type Comparison, countPeriod, countsByHour, daysBetween, fleetUsage, idleRows,
  responseBands, soldOutAhead, soldOutRows, sourceFigures, type StockRecords, unitRows, upcomingFigures, type UsedFleet,
  weekdayUsage,
} from '@rental/rules'
import type { Scope } from '../../models/scope'
import { splitEarnings } from '../../models/statistics/earnings'
import { unpackRuns } from '../../models/statistics/fleetHistory'
import {
  readCompared, readEndedRuns, readModels, readMoney, readRequests, readSoldOut,
} from '../../models/statistics/records'
import type { ChartedRequests } from '../../models/statistics/requests'
import type { Slice } from '../../models/statistics/slice'
import { unpackStock } from '../../models/stock/packedStock'

/** Reading the days between two periods costs less than a second read, up to this many. */
const LONGEST_GAP = 31

const readStock = async (scope: Scope, slice: Slice): Promise<StockRecords> => {
  const [{ models }, { runs }] = await Promise.all([readModels(scope, slice), readEndedRuns(scope, slice)])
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

/** Every figure of a period. Its statements run side by side, and the unit-days are counted while the rest is read. */
export const readReport = async (scope: Scope, slice: Slice, comparison: Comparison): Promise<Stats> => {
  const { clock } = scope
  const compared = { ...slice, ...comparedPeriod(slice, comparison) }
  const [[usage, usageBefore], money, requests, earlier, { ahead, turnedAway, stays }] = await Promise.all([
    readUsage(scope, slice, compared),
    readMoney(scope, slice),
    readRequests(scope, slice),
    readCompared(scope, compared),
    readSoldOut(scope, slice),
  ])
  const { states, decisions, answeredAfter } = requests.charted[0] as ChartedRequests
  const { expired, rejectReasons } = requests
  const period = countPeriod(usage, { states, expired, ...money, ...splitEarnings(money.earnings) }, clock.today)
  const before = countPeriod(usageBefore, { ...earlier, ...splitEarnings(earlier.earnings) }, clock.today)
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
    response_bands: responseBands(period.headline.answered_requests, answeredAfter),
    top_cars: carRows(ranked, period.days, before),
    units: unitRows(period, before),
    expired_by_hour: countsByHour(expired),
    reject_reasons: rejectReasons,
    sold_out: soldOutRows(usage, soldOutRecords, clock),
    sold_out_ahead: soldOutAhead(unpackRuns(ahead, clock.today).map(unpackStock), clock),
    idle_units: idleRows(period, clock.today),
  }
}
