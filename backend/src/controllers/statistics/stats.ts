import { type endpoints, EXPORT_TYPES, exportName, statsPeriod } from '@rental/contract'
import { type Day, laterDay, presetPeriod } from '@rental/rules'
import { everHadCar } from '../../models/statistics/fleetHistory'
import { sumList } from '../../models/statistics/listSums'
import { returnedRentals } from '../../models/statistics/returnedRentals'
import type { Slice } from '../../models/statistics/slice'
import { ApiError, checked, namedId } from '../../utils/errors'
import type { Call, Controller } from '../controller'
import { earningsCsv } from './earningsCsv'
import { earningsWorkbook } from './earningsWorkbook'
import { exportColumns } from './exportColumns'
import { readReport } from './report'

type SliceCall = Pick<Call<typeof endpoints.readStats>, 'scope' | 'request'> & { query: () => { from?: Day, to?: Day } }

const WRITERS = { csv: earningsCsv, xlsx: earningsWorkbook }

const sliceOf = async ({ scope, query, request }: SliceCall): Promise<Slice> => {
  const carId = namedId(request.query, 'car_model_id')
  if (carId && !await everHadCar(scope, carId)) {
    throw new ApiError('not_found')
  }
  const { from, to = laterDay(scope.clock.today, from ?? '') } = query()
  return { ...checked(statsPeriod, { from: from ?? presetPeriod('month', to).from, to }), carId }
}

export const readStats: Controller<'readStats'> = async (call) =>
  readReport(call.scope, await sliceOf(call), call.query().compare)

export const readListSums: Controller<'readListSums'> = ({ scope, query }) => sumList(scope, query())

export const exportStats: Controller<'exportStats'> = async (call) => {
  const { scope, settings, response } = call
  const slice = await sliceOf(call)
  const { format } = call.query()
  response.type(EXPORT_TYPES[format])
  response.setHeader('Content-Disposition', `attachment; filename="${exportName(slice, format)}"`)
  return WRITERS[format]({
    columns: exportColumns(scope.clock.zone, settings),
    readRentals: () => returnedRentals(scope, slice),
    decimals: settings.CURRENCY_DECIMALS,
  })
}
