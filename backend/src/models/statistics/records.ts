import { type RawBuilder, sql } from 'kysely'
import { jsonRows } from '../../database/json'
import { prepared } from '../../database/prepared'
import type { Scope } from '../scope'
import { directEarnings, earningsByDayAndUnit, kilometresBeforeSwaps, liveBookings, returnedAndDue } from './earnings'
import { endedRuns, endedStays, modelHistories, turnedAwayRuns } from './fleetHistory'
import { chartedRequests, expiredByHour, stateCounts, topRejectReasons } from './requests'
import { type Asked, askedOf, type Slice } from './slice'

// The statements behind Statistics. Each is one snapshot, so the figures that must agree come from the same one.

type Column<Value> = (asked: Asked) => RawBuilder<Value>

const rowsOf = <Row>(query: Column<Row>): Column<Row[]> => (asked) => jsonRows(query(asked))

/** Several values as one statement, which gives each under its name. */
const together = <Values>(
  columns: { [Name in keyof Values]: Column<Values[Name]> },
): ((scope: Scope, slice: Slice) => Promise<Values>) => {
  const build = (asked: Asked): RawBuilder<Values> =>
    sql`select ${sql.join(Object.entries<Column<unknown>>(columns).map(([name, column]) => column(asked).as(name)))}`
  const ofModel = prepared(build)
  const ofFleet = prepared(build, { carId: undefined })
  return async (scope, slice) => (await (slice.carId ? ofModel : ofFleet)(scope.db, askedOf(scope, slice)))[0] as Values
}

export const readModels = together({ models: rowsOf(modelHistories) })

export const readEndedRuns = together({ runs: endedRuns })

export const readPeriod = together({
  earnings: earningsByDayAndUnit,
  beforeSwaps: rowsOf(kilometresBeforeSwaps),
  direct: rowsOf(directEarnings),
  returnedAndDue: rowsOf(returnedAndDue),
  live: rowsOf(liveBookings),
  charted: rowsOf(chartedRequests),
  expired: rowsOf(expiredByHour),
})

/** As much of that as a compared period shows. */
export const readCompared = together({
  earnings: earningsByDayAndUnit,
  beforeSwaps: rowsOf(kilometresBeforeSwaps),
  states: rowsOf(stateCounts),
  expired: rowsOf(expiredByHour),
})

export const readTurnedAway = together({
  rejectReasons: rowsOf(topRejectReasons),
  turnedAway: rowsOf(turnedAwayRuns),
  stays: rowsOf(endedStays),
})
