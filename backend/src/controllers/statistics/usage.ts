import type { Stats } from '@rental/contract'
import {
  daysBetween, endsUnderBlocks, fleetUsage, soldOutAhead, type StockRecords, type UsedFleet, withEnded,
} from '@rental/rules'
import type { Scope } from '../../models/scope'
import { holdsEndedOn, splitEndedRuns } from '../../models/statistics/fleetHistory'
import { unpackRuns } from '../../models/statistics/packedRuns'
import { readEndedRuns, readModels } from '../../models/statistics/records'
import type { Slice } from '../../models/statistics/slice'
import { unpackStock } from '../../models/stock/packedStock'

/** Reading the days between two periods costs less than a second read, up to this many. */
const LONGEST_GAP = 31

interface StockFigures {
  usage: UsedFleet
  usageBefore: UsedFleet
  ahead: Stats['sold_out_ahead']
}

const readRuns = async (scope: Scope, slice: Slice): Promise<StockRecords['endedRuns']> =>
  unpackRuns(splitEndedRuns((await readEndedRuns(scope, slice)).runs), slice.from)

/** The fleet's use in a period and in the earlier one that it is compared with, and its sold-out days ahead. */
export const readUsage = async (scope: Scope, slice: Slice, compared: Slice): Promise<StockFigures> => {
  const { clock } = scope
  const isNear = daysBetween(compared.to, slice.from) <= LONGEST_GAP
  const [fleet, runs, runsApart] = await Promise.all([
    readModels(scope, { ...slice, comparedFrom: compared.from }),
    readRuns(scope, isNear ? { ...slice, from: compared.from } : slice),
    isNear ? undefined : readRuns(scope, compared),
  ])
  const stocks = unpackRuns(fleet.models, clock.today).map(unpackStock)
  const models = withEnded(stocks, await holdsEndedOn(scope, endsUnderBlocks(stocks, runs.concat(runsApart ?? []))))
  return {
    usage: fleetUsage(slice, { models, endedRuns: runs }, clock),
    usageBefore: fleetUsage(compared, { models, endedRuns: runsApart ?? runs }, clock),
    ahead: soldOutAhead(stocks, clock),
  }
}
