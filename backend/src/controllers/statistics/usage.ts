import type { Stats } from '@rental/contract'
import {
  daysBetween, endsUnderBlocks, fleetUsage, type ModelAhead, soldOutAhead, type StockRecords, type UsedFleet, withEnded,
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

/** The fleet's stock on a slice's days, and on the earlier ones that it names. */
const readStock = async (scope: Scope, slice: Slice): Promise<StockRecords & { models: ModelAhead[] }> => {
  const from = slice.stockFrom ?? slice.from
  const [fleet, { runs }] = await Promise.all([readModels(scope, slice), readEndedRuns(scope, { ...slice, from })])
  const models = unpackRuns(fleet.models, scope.clock.today).map(unpackStock)
  const endedRuns = unpackRuns(splitEndedRuns(runs), from)
  return { models: withEnded(models, await holdsEndedOn(scope, endsUnderBlocks(models, endedRuns))), endedRuns }
}

/** The fleet's use in a period and in the earlier one that it is compared with, and its sold-out days ahead. */
export const readUsage = async (scope: Scope, slice: Slice, compared: Slice): Promise<StockFigures> => {
  const { clock } = scope
  const isNear = daysBetween(compared.to, slice.from) <= LONGEST_GAP
  const [own, earlier = own] = await Promise.all([
    readStock(scope, isNear ? { ...slice, stockFrom: compared.from } : slice),
    isNear ? undefined : readStock(scope, compared),
  ])
  return {
    usage: fleetUsage(slice, own, clock),
    usageBefore: fleetUsage(compared, earlier, clock),
    ahead: soldOutAhead(own.models, clock),
  }
}
