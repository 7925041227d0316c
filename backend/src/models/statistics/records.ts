import { type RawBuilder, sql } from 'kysely'
import { jsonRows } from '../../database/json'
import { prepared } from '../../database/prepared'
import type { Scope } from '../scope'
import { directEarnings, earningsByDayAndUnit, kilometresBeforeSwaps, liveBookings, returnedAndDue } from './earnings'
import { endedRuns, endedStays, modelHistories, modelsAhead, turnedAwayRuns } from './fleetHistory'
import { chartedRequests, expiredByHour, stateCounts, topRejectReasons } from './requests'
import { type Asked, askedOf, type Slice } from './slice'

// The statements behind Statistics. Each is one snapshot, so the figures that must agree come from the same one.

type Query<Row = unknown> = (asked: Asked) => RawBuilder<Row>

type RowsOf<Queries> = { [Name in keyof Queries]: Queries[Name] extends Query<infer Row> ? Row[] : never }

/** Several queries as one statement, which gives the rows of each under its name. */
const together = <Queries extends Record<string, Query>>(
  queries: Queries,
): ((scope: Scope, slice: Slice) => Promise<RowsOf<Queries>>) => {
  const build = (asked: Asked): RawBuilder<unknown> => {
    const columns = Object.entries(queries).map(([name, query]) => sql`${jsonRows(query(asked))} as ${sql.id(name)}`)
    return sql`select ${sql.join(columns)}`
  }
  const ofModel = prepared(build)
  const ofFleet = prepared(build, { carId: undefined })
  return async (scope, slice) =>
    (await (slice.carId ? ofModel : ofFleet)(scope.db, askedOf(scope, slice)))[0] as RowsOf<Queries>
}

export const readModels = together({ models: modelHistories })

export const readEndedRuns = together({ runs: endedRuns })

export const readMoney = together({
  earnings: earningsByDayAndUnit,
  beforeSwaps: kilometresBeforeSwaps,
  direct: directEarnings,
  returnedAndDue,
  live: liveBookings,
})

export const readRequests = together({
  charted: chartedRequests,
  expired: expiredByHour,
  rejectReasons: topRejectReasons,
})

/** As much of those two as a compared period shows. */
export const readCompared = together({
  earnings: earningsByDayAndUnit,
  beforeSwaps: kilometresBeforeSwaps,
  states: stateCounts,
  expired: expiredByHour,
})

export const readSoldOut = together({ ahead: modelsAhead, turnedAway: turnedAwayRuns, stays: endedStays })
